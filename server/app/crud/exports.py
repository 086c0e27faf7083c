from collections.abc import Sequence
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import Row, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.crud.supervisor.results import NOT_ATTEMPTED, PENDING, select_results
from app.models import Attempt, Media, RunSheet, Task, User

TASK_COLUMNS = (
    *(Task.hub_id, Task.awb, Task.type, Task.consignee_name, Task.phone, Task.address),
    *(Task.payment_mode, Task.cod_amount, User.employee_id, User.name.label("agent_name")),
)


async def list_day_attempts(
    session: AsyncSession, hub_id: str, day: date
) -> Sequence[Row[*tuple[Any, ...]]]:
    """Returns `TASK_COLUMNS` and `Attempt` for the attempts on the hub's sheets of `day`."""
    rows = await session.execute(
        select(*TASK_COLUMNS, Attempt)
        .join_from(RunSheet, Attempt)
        .join(Task, Task.id == Attempt.task_id)
        .join(User, User.id == RunSheet.agent_id)
        .where(RunSheet.hub_id == hub_id, RunSheet.date == day)
        .order_by(Attempt.received_at)
    )
    return rows.all()


async def list_day_open_tasks(
    session: AsyncSession, hub_id: str, day: date
) -> Sequence[Row[*tuple[Any, ...]]]:
    """Returns `TASK_COLUMNS` and `rank` for the tasks that the counters show as pending."""
    results = select_results(RunSheet.agent_id, RunSheet.hub_id == hub_id, RunSheet.date == day)
    rows = await session.execute(
        select(*TASK_COLUMNS, results.c.rank)
        .join_from(results, Task, Task.id == results.c.task_id)
        .join(User, User.id == results.c.group_id)
        .where(results.c.rank.in_([PENDING, NOT_ATTEMPTED]))
    )
    return rows.all()


async def find_attempt_media(
    session: AsyncSession, attempt: Attempt, media_id: UUID | None
) -> Media | None:
    # The owner check keeps an attempt from presenting another agent's file as its proof.
    return await session.scalar(
        select(Media).where(Media.id == media_id, Media.agent_id == attempt.agent_id)
    )
