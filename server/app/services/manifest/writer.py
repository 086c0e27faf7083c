from collections import defaultdict
from datetime import date
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from app.crud.locks import lock_assigned_sheet
from app.models import Task
from app.schemas.imports import ImportAction
from app.schemas.supervisor.tasks import SaveResult
from app.services.manifest.plan import SKIP_MESSAGES, ImportPlan, PlannedRow
from app.services.principals import Principal
from app.services.supervisor.assignments import audit_assignment
from app.services.supervisor.task_batches import save_tasks
from app.services.task_moves import is_changed_by_move, move_tasks

SheetKey = tuple[UUID, date]


async def write_plan(session: AsyncSession, actor: Principal, plan: ImportPlan) -> None:
    """Commits the plan, and corrects the rows whose task changed after the plan was made.

    Rows that change nothing are left out, so their tasks are never locked.
    """
    rows = [planned for planned in plan.rows if planned.action is not ImportAction.SKIP]
    if not rows:
        return
    sheets = {
        key: await lock_assigned_sheet(session, actor.hub_id, *key)
        for key in sorted(set(filter(None, map(get_sheet_key, rows))))
    }
    sheet_ids = {
        planned.row.task.key: sheets[key].id for planned in rows if (key := get_sheet_key(planned))
    }
    inputs = [planned.row.task for planned in rows]
    batch = await save_tasks(session, actor, inputs, sheet_ids)
    for skipped in batch.skipped:
        planned = rows[skipped.index]
        planned.action, planned.sheet_date = ImportAction.SKIP, None
        planned.skip_message = SKIP_MESSAGES[skipped.reason]

    saved_rows = [planned for planned in rows if planned.action is not ImportAction.SKIP]
    sheet_tasks: dict[SheetKey, list[Task]] = defaultdict(list)
    for planned, (task, result) in zip(saved_rows, batch.saved, strict=True):
        key = get_sheet_key(planned)
        if key and (result is SaveResult.CREATED or is_changed_by_move(task, sheets[key].id)):
            sheet_tasks[key].append(task)
        else:
            planned.sheet_date = None
        planned.action = get_final_action(result, is_moved=planned.sheet_date is not None)

    for key, tasks in sheet_tasks.items():
        await move_tasks(session, tasks, sheets[key], actor.id)
        await audit_assignment(session, actor, sheets[key], len(tasks))
    await session.commit()


def get_sheet_key(planned: PlannedRow) -> SheetKey | None:
    agent = planned.row.agent
    return (agent.id, planned.sheet_date) if agent and planned.sheet_date else None


def get_final_action(result: SaveResult, is_moved: bool) -> ImportAction:
    if result is SaveResult.CREATED:
        return ImportAction.CREATE
    return ImportAction.UPDATE if is_moved or result is SaveResult.UPDATED else ImportAction.SKIP
