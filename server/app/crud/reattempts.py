from collections import defaultdict
from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from app.models import Attempt, Task, User
from app.models.enums import Role, TaskStatus


async def list_due_task_ids(
    session: AsyncSession, hub_id: str, today: date, *criteria: ColumnElement[bool]
) -> defaultdict[UUID, list[UUID]]:
    """Maps each active agent's id to the FAILED tasks whose `reattempt_date` is at most `today`."""
    last_attempt = (
        select(Attempt.agent_id, Attempt.reattempt_date)
        .where(Attempt.task_id == Task.id, Attempt.is_applied)
        .order_by(Attempt.received_at.desc())
        .limit(1)
        .lateral()
    )
    rows = await session.execute(
        select(Task.id, last_attempt.c.agent_id)
        .select_from(Task)
        .join(last_attempt, true())
        .join(User, User.id == last_attempt.c.agent_id)
        .where(
            Task.hub_id == hub_id,
            Task.status == TaskStatus.FAILED,
            last_attempt.c.reattempt_date <= today,
            User.active,
            User.role == Role.AGENT,
            *criteria,
        )
    )
    task_ids = defaultdict(list)
    for task_id, agent_id in rows:
        task_ids[agent_id].append(task_id)
    return task_ids
