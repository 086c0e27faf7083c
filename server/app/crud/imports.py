from collections.abc import Collection, Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from app.crud.expressions import match_any
from app.models import RunSheet, SheetMembership, Task, User
from app.models.enums import Role, TaskType


async def list_agents(session: AsyncSession, hub_id: str) -> Sequence[User]:
    agents = await session.scalars(
        select(User).where(User.hub_id == hub_id, User.role == Role.AGENT)
    )
    return agents.all()


async def load_tasks(
    session: AsyncSession, awbs: Collection[str]
) -> dict[tuple[str, TaskType], Task]:
    """Returns the tasks of every hub, by AWB and type."""
    tasks = await session.scalars(select(Task).where(match_any(Task.awb, awbs)))
    return {(task.awb, task.type): task for task in tasks}


async def load_assignments(
    session: AsyncSession, task_ids: Collection[UUID]
) -> set[tuple[UUID, UUID, date]]:
    """Returns `(task_id, agent_id, sheet date)` for every past and present assignment."""
    rows = await session.execute(
        select(SheetMembership.task_id, RunSheet.agent_id, RunSheet.date)
        .join_from(SheetMembership, RunSheet)
        .where(match_any(SheetMembership.task_id, task_ids))
    )
    return {(task_id, agent_id, sheet_date) for task_id, agent_id, sheet_date in rows}
