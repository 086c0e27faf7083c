from collections.abc import Collection, Mapping, Sequence
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, Select, and_, func, literal, select
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.crud.expressions import match_any
from app.crud.supervisor.queries import match_filters
from app.models import AuditEvent, RunSheet, SheetMembership, Task
from app.models.enums import TaskStatus, TaskType
from app.schemas.fields import compact_awb
from app.schemas.supervisor.audit import AuditAction
from app.schemas.supervisor.task_inputs import TaskInput
from app.schemas.supervisor.tasks import TaskQuery

IS_UNASSIGNED = and_(Task.run_sheet_id.is_(None), Task.status != TaskStatus.DONE)


def select_tasks(hub_id: str, query: TaskQuery) -> Select[Task]:
    criteria = match_filters((Task.awb, query.awb), (Task.type, query.type))
    if query.search:
        criteria.append(match_search(query.search))
    if query.status:
        criteria.append(Task.status.in_(query.status))
    if query.unassigned is not None:
        criteria.append(IS_UNASSIGNED if query.unassigned else ~IS_UNASSIGNED)
    sheet_criteria = match_filters((RunSheet.agent_id, query.agent_id), (RunSheet.date, query.date))
    if sheet_criteria:
        sheet_ids = select(RunSheet.id).where(RunSheet.hub_id == hub_id, *sheet_criteria)
        criteria.append(Task.run_sheet_id.in_(sheet_ids))
    return (
        select(Task)
        .where(Task.hub_id == hub_id, *criteria)
        .order_by(Task.created_at.desc(), Task.awb, Task.type)
    )


def match_search(text: str) -> ColumnElement[bool]:
    # Labels print an AWB in groups, and people type it that way.
    is_awb = Task.awb == compact_awb(text)
    return is_awb | (func.strpos(Task.search_text, func.lower(text)) > 0)


async def insert_missing_tasks(
    session: AsyncSession,
    hub_id: str,
    actor_id: UUID,
    inputs: Sequence[TaskInput],
    initial_sheet_ids: Mapping[tuple[str, TaskType], UUID],
) -> set[UUID]:
    """Inserts the inputs whose AWB and type exist in no hub, and returns the new ids."""
    sorted_inputs = sorted(inputs, key=lambda item: item.key)
    rows = [
        {"id": uuid4(), "run_sheet_id": initial_sheet_ids.get(item.key)}
        | item.get_initial_columns()
        for item in sorted_inputs
    ]
    # One array a column: a VALUES list would exceed PostgreSQL's 65,535 parameters.
    arrays = {name: [row[name] for row in rows] for name in rows[0]}
    columns = [
        func.unnest(literal(values, ARRAY(Task.__table__.c[name].type)))
        for name, values in arrays.items()
    ]
    task_ids = await session.scalars(
        insert(Task)
        .from_select(
            ["hub_id", "created_by_id", *arrays],
            select(literal(hub_id), literal(actor_id), *columns),
        )
        .on_conflict_do_nothing(index_elements=[Task.awb, Task.type])
        .returning(Task.id)
    )
    return set(task_ids)


async def load_tasks(session: AsyncSession, task_ids: Collection[UUID]) -> dict[UUID, Task]:
    tasks = await session.scalars(select(Task).where(match_any(Task.id, task_ids)))
    return {task.id: task for task in tasks}


async def load_sheets(
    session: AsyncSession, sheet_ids: Collection[UUID | None]
) -> dict[UUID | None, RunSheet]:
    sheets = await session.scalars(select(RunSheet).where(match_any(RunSheet.id, sheet_ids)))
    return {sheet.id: sheet for sheet in sheets}


async def list_memberships(session: AsyncSession, task_id: UUID) -> Sequence[SheetMembership]:
    memberships = await session.scalars(
        select(SheetMembership)
        .where(SheetMembership.task_id == task_id)
        .order_by(SheetMembership.id)
    )
    return memberships.all()


async def list_task_edits(session: AsyncSession, task_id: UUID) -> Sequence[AuditEvent]:
    events = await session.scalars(
        select(AuditEvent)
        .where(
            AuditEvent.entity_id == task_id,
            AuditEvent.action.in_([AuditAction.TASK_EDITED, AuditAction.TASK_VERIFIED]),
        )
        .order_by(AuditEvent.id)
    )
    return events.all()
