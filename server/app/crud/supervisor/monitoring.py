from collections.abc import Collection
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Select, exists, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.crud.expressions import match_any
from app.crud.supervisor.tasks import IS_UNASSIGNED
from app.crud.supervisor.users import select_users
from app.models import AgentPosition, Attempt, LocationPing, RunSheet, Task, User
from app.models.attempt import IS_AWAITING_REVIEW
from app.models.enums import Role, TaskStatus
from app.models.run_sheet import IS_OPEN_SHEET
from app.schemas.supervisor.users import UserQuery


def select_monitored_agents(hub_id: str, day: date, search: str | None) -> Select[User]:
    """Active agents, and any other account with a sheet that is open or dated `day`."""
    has_open_sheet = exists().where(RunSheet.agent_id == User.id, IS_OPEN_SHEET)
    has_day_sheet = exists().where(RunSheet.agent_id == User.id, RunSheet.date == day)
    return select_users(hub_id, UserQuery(search=search)).where(
        or_(User.active & (User.role == Role.AGENT), has_open_sheet, has_day_sheet)
    )


async def load_positions(
    session: AsyncSession, agent_ids: Collection[UUID]
) -> dict[UUID, AgentPosition]:
    positions = await session.scalars(
        select(AgentPosition).where(match_any(AgentPosition.agent_id, agent_ids))
    )
    return {position.agent_id: position for position in positions}


def select_pings(agent_id: UUID, start: datetime, end: datetime) -> Select[LocationPing]:
    return (
        select(LocationPing)
        .where(LocationPing.agent_id == agent_id, LocationPing.at >= start, LocationPing.at < end)
        .order_by(LocationPing.at, LocationPing.id)
    )


async def count_open_work(session: AsyncSession, hub_id: str) -> dict[str, int]:
    counts: dict[str, tuple[ColumnElement[bool], ...]] = {
        "open_sheet_count": (RunSheet.hub_id == hub_id, IS_OPEN_SHEET),
        "unassigned_count": (Task.hub_id == hub_id, IS_UNASSIGNED),
        "pending_verify_count": (Task.hub_id == hub_id, Task.status == TaskStatus.PENDING_VERIFY),
        "open_review_count": (Attempt.hub_id == hub_id, IS_AWAITING_REVIEW),
    }
    columns = [select(func.count()).where(*where).label(name) for name, where in counts.items()]
    return dict(zip(counts, (await session.execute(select(*columns))).one(), strict=True))
