"""Row locks, held until the transaction ends.

Every transaction keeps this order, which rules out deadlocks:

1. Run sheets. Several assigned sheets are taken in `(agent_id, date)` order.
2. Inserts of new tasks, in `(awb, type)` order.
3. Existing tasks, in one call of `lock_tasks`.
4. Attempts.

The locks are FOR NO KEY UPDATE, so they do not block the foreign key checks of other inserts.
"""

from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.models import RunSheet, Task
from app.models.enums import RunSheetSource
from app.models.run_sheet import IS_OPEN_ASSIGNED_SHEET


async def lock_run_sheet(session: AsyncSession, *criteria: ColumnElement[bool]) -> RunSheet | None:
    return await session.scalar(
        select(RunSheet)
        .where(*criteria)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )


async def lock_assigned_sheet(
    session: AsyncSession, hub_id: str, agent_id: UUID, sheet_date: date
) -> RunSheet:
    """Returns the agent's open ASSIGNED sheet for `sheet_date`, creating it if there is none."""
    criteria = (RunSheet.agent_id == agent_id, RunSheet.date == sheet_date, IS_OPEN_ASSIGNED_SHEET)
    while (sheet := await lock_run_sheet(session, *criteria)) is None:
        await session.execute(
            insert(RunSheet)
            .values(
                hub_id=hub_id, agent_id=agent_id, date=sheet_date, source=RunSheetSource.ASSIGNED
            )
            .on_conflict_do_nothing()
        )
    return sheet


async def lock_tasks(session: AsyncSession, *criteria: ColumnElement[bool]) -> Sequence[Task]:
    tasks = await session.scalars(
        select(Task)
        .where(*criteria)
        .order_by(Task.id)
        .with_for_update(key_share=True, of=Task)
        .execution_options(populate_existing=True)
    )
    return tasks.all()
