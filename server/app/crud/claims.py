from collections.abc import Collection, Sequence
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import Row, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.crud.expressions import match_any
from app.models import RunSheet, SheetClaim, Task
from app.models.enums import ClaimStatus, RunSheetSource, TaskStatus, TaskType
from app.models.run_sheet import IS_OPEN_SHEET
from app.schemas.run_sheets import ClaimRequest


async def insert_self_sheet(
    session: AsyncSession, **columns: UUID | str | date | datetime
) -> RunSheet | None:
    """Returns None when the id exists. A concurrent insert of that id is awaited first."""
    return await session.scalar(
        insert(RunSheet)
        .values(source=RunSheetSource.SELF, **columns)
        .on_conflict_do_nothing()
        .returning(RunSheet)
    )


async def insert_unknown_tasks(
    session: AsyncSession, hub_id: str, items: Sequence[ClaimRequest]
) -> set[UUID]:
    """Creates an unassigned task for each item that has none, and returns the created ids."""
    rows = [
        {
            "id": item.task_id,
            "hub_id": hub_id,
            "awb": item.awb,
            "type": item.type,
            "status": TaskStatus.PENDING_VERIFY,
        }
        for item in sorted(items, key=lambda item: (item.awb, item.type))
    ]
    statement = insert(Task).on_conflict_do_nothing().returning(Task.id)
    return set(await session.scalars(statement, rows))


async def list_sheet_ids_held_by_others(
    session: AsyncSession, agent_id: UUID, tasks: Collection[Task]
) -> set[UUID]:
    """Of the sheets that `tasks` are on, returns the open ones of other agents."""
    statement = select(RunSheet.id).where(
        match_any(RunSheet.id, {task.run_sheet_id for task in tasks}),
        RunSheet.agent_id != agent_id,
        IS_OPEN_SHEET,
    )
    return set(await session.scalars(statement))


async def list_claims(
    session: AsyncSession, run_sheet_id: UUID
) -> Sequence[Row[UUID, ClaimStatus, str, TaskType]]:
    result = await session.execute(
        select(SheetClaim.task_id, SheetClaim.claim_status, Task.awb, Task.type)
        .join(Task)
        .where(SheetClaim.run_sheet_id == run_sheet_id)
        .order_by(SheetClaim.item_index)
    )
    return result.all()


async def list_tasks_by_awb(session: AsyncSession, awb: str) -> Sequence[Task]:
    """The delivery leg comes first: an enum sorts in the order of its declaration."""
    return (await session.scalars(select(Task).where(Task.awb == awb).order_by(Task.type))).all()
