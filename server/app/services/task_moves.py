from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from app.core.events import Event, EventType, publish_after_commit
from app.crud import memberships
from app.models import RunSheet, Task
from app.models.enums import TaskStatus


async def move_tasks(
    session: AsyncSession,
    tasks: Sequence[Task],
    target_sheet: RunSheet | None,
    actor_id: UUID | None,
) -> list[Task]:
    """Puts `tasks` on `target_sheet`, or unassigns them when it is None, and returns those moved.

    A FAILED task that joins a sheet is reopened. DONE tasks never move. The caller holds the
    locks on `target_sheet` and `tasks` (see `app.crud.locks`) and commits.
    """
    target_sheet_id = target_sheet.id if target_sheet else None
    moved_tasks = [task for task in tasks if is_changed_by_move(task, target_sheet_id)]
    if not moved_tasks:
        return []

    await notify_agents(session, moved_tasks, target_sheet_id, actor_id)
    task_ids = [task.id for task in moved_tasks]
    await memberships.end_memberships(session, task_ids, actor_id)
    await memberships.set_task_sheet(session, task_ids, target_sheet_id)
    if target_sheet:
        await memberships.start_memberships(session, task_ids, actor_id)
    return moved_tasks


async def record_initial_sheets(
    session: AsyncSession, new_tasks: Sequence[Task], actor_id: UUID
) -> None:
    """Starts the history of the tasks that were inserted on a sheet, and notifies its agent."""
    assigned_tasks = [task for task in new_tasks if task.run_sheet_id]
    if assigned_tasks:
        await notify_agents(session, assigned_tasks, None, actor_id)
        await memberships.start_memberships(session, [task.id for task in assigned_tasks], actor_id)


def is_changed_by_move(task: Task, target_sheet_id: UUID | None) -> bool:
    if task.status is TaskStatus.DONE:
        return False
    is_reopened = task.status is TaskStatus.FAILED and target_sheet_id is not None
    return is_reopened or task.run_sheet_id != target_sheet_id


async def notify_agents(
    session: AsyncSession,
    tasks: Sequence[Task],
    target_sheet_id: UUID | None,
    actor_id: UUID | None,
) -> None:
    hub_id = tasks[0].hub_id
    sheet_ids = {target_sheet_id, *(task.run_sheet_id for task in tasks)}
    agent_ids = await memberships.list_sheet_agent_ids(session, list(filter(None, sheet_ids)))
    for sheet_id, agent_id in agent_ids.items():
        is_own_change = agent_id == actor_id
        event_type = EventType.TASKS_CHANGED if is_own_change else EventType.RUN_SHEETS_CHANGED
        publish_after_commit(session, Event(event_type, hub_id, agent_id, run_sheet_id=sheet_id))
