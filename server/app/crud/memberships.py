from collections.abc import Collection
from uuid import UUID

from sqlalchemy import Uuid, case, func, insert, literal, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from app.crud.expressions import match_any
from app.models import RunSheet, SheetMembership, Task
from app.models.enums import TaskStatus

REOPENED_STATUS = case(
    (Task.status != TaskStatus.FAILED, Task.status),
    (Task.consignee_name == "", literal(TaskStatus.PENDING_VERIFY, Task.status.type)),
    else_=literal(TaskStatus.PENDING, Task.status.type),
)


async def end_memberships(
    session: AsyncSession, task_ids: Collection[UUID], actor_id: UUID | None
) -> None:
    await session.execute(
        update(SheetMembership)
        .where(
            match_any(SheetMembership.task_id, task_ids),
            SheetMembership.removed_at.is_(None),
            SheetMembership.task_id == Task.id,
        )
        .values(
            removed_at=func.statement_timestamp(),
            removed_by_id=actor_id,
            status_at_removal=Task.status,
        )
        .execution_options(synchronize_session=False)
    )


async def start_memberships(
    session: AsyncSession, task_ids: Collection[UUID], actor_id: UUID | None
) -> None:
    # `now()` is the start of the transaction, which may precede the wait for the task's lock.
    rows = select(Task.run_sheet_id, Task.id, literal(actor_id, Uuid), func.statement_timestamp())
    await session.execute(
        insert(SheetMembership).from_select(
            ["run_sheet_id", "task_id", "assigned_by_id", "assigned_at"],
            rows.where(match_any(Task.id, task_ids)),
        )
    )


async def set_task_sheet(
    session: AsyncSession, task_ids: Collection[UUID], run_sheet_id: UUID | None
) -> None:
    """Also reopens FAILED tasks unless `run_sheet_id` is None, and refreshes the loaded tasks."""
    tasks = await session.scalars(
        update(Task)
        .where(match_any(Task.id, task_ids))
        .values(run_sheet_id=run_sheet_id, status=REOPENED_STATUS if run_sheet_id else Task.status)
        .returning(Task)
        .execution_options(synchronize_session=False, populate_existing=True)
    )
    tasks.all()


async def list_sheet_agent_ids(
    session: AsyncSession, run_sheet_ids: Collection[UUID]
) -> dict[UUID, UUID]:
    """Maps each sheet's id to its agent's id."""
    rows = await session.execute(
        select(RunSheet.id, RunSheet.agent_id).where(match_any(RunSheet.id, run_sheet_ids))
    )
    return {row.id: row.agent_id for row in rows}
