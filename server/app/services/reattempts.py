from datetime import date, datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from app.core.clock import get_local_date
from app.core.context import AppContext
from app.crud.expressions import match_any
from app.crud.hubs import list_hubs
from app.crud.locks import lock_assigned_sheet, lock_tasks
from app.crud.reattempts import list_due_task_ids
from app.models import Task
from app.services.task_moves import move_tasks


async def assign_due_reattempts(context: AppContext, now: datetime) -> int:
    """Puts each FAILED task whose reattempt date has come on its agent's sheet for today.

    Returns the number of tasks moved. A moved task is PENDING, so a second run skips it.
    """
    async with context.create_session() as session:
        hubs = await list_hubs(session)
    task_count = 0
    for hub in hubs:
        today = get_local_date(now, hub.time_zone)
        async with context.create_session() as session:
            due_task_ids = await list_due_task_ids(session, hub.id, today)
            for agent_id, task_ids in due_task_ids.items():
                task_count += await assign_to_agent(session, hub.id, agent_id, task_ids, today)
    return task_count


async def assign_to_agent(
    session: AsyncSession, hub_id: str, agent_id: UUID, task_ids: list[UUID], today: date
) -> int:
    """One transaction per agent keeps each lock short."""
    sheet = await lock_assigned_sheet(session, hub_id, agent_id, today)
    is_candidate = match_any(Task.id, task_ids)
    tasks = await lock_tasks(session, is_candidate)
    # A supervisor, an agent or another run may have taken a task before it was locked.
    due_ids = (await list_due_task_ids(session, hub_id, today, is_candidate))[agent_id]
    moved_tasks = await move_tasks(
        session, [task for task in tasks if task.id in due_ids], sheet, actor_id=None
    )
    # The rollback discards a sheet that was created for nothing.
    await (session.commit() if moved_tasks else session.rollback())
    return len(moved_tasks)
