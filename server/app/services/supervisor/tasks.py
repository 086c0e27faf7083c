from collections.abc import Collection
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from app.crud.supervisor.attempts import list_task_attempts
from app.crud.supervisor.queries import fetch_page, get_hub_row
from app.crud.supervisor.tasks import load_sheets, select_tasks
from app.crud.supervisor.users import load_user_references
from app.models import Task
from app.models.enums import TaskStatus
from app.schemas.base import Page
from app.schemas.supervisor.tasks import HubTask, TaskDetail, TaskQuery
from app.services.supervisor.attempts import describe_attempts
from app.services.supervisor.responses import build_response
from app.services.supervisor.task_edits import can_edit, is_verified
from app.services.supervisor.timeline import build_timeline


async def list_tasks(session: AsyncSession, hub_id: str, query: TaskQuery) -> Page[HubTask]:
    tasks, total_count = await fetch_page(session, select_tasks(hub_id, query), query)
    return Page(items=await describe_tasks(session, tasks), total_count=total_count)


async def get_task(session: AsyncSession, hub_id: str, task_id: UUID) -> TaskDetail:
    task = await get_hub_row(session, Task, hub_id, task_id)
    [summary] = await describe_tasks(session, [task])
    stored_attempts = await list_task_attempts(session, hub_id, [task_id])
    attempts = await describe_attempts(session, stored_attempts, {task_id: task})
    timeline = await build_timeline(session, task, attempts)
    return TaskDetail(**dict(summary), attempts=attempts, timeline=timeline)


async def describe_tasks(session: AsyncSession, tasks: Collection[Task]) -> list[HubTask]:
    sheets = await load_sheets(session, {task.run_sheet_id for task in tasks})
    agents = await load_user_references(session, (sheet.agent_id for sheet in sheets.values()))

    def describe_task(task: Task) -> HubTask:
        sheet = sheets.get(task.run_sheet_id)
        return build_response(
            HubTask,
            task,
            agent=agents[sheet.agent_id] if sheet else None,
            run_sheet_date=sheet.date if sheet else None,
            is_verified=is_verified(task),
            can_edit=can_edit(task),
            can_assign=task.status is not TaskStatus.DONE,
        )

    return [describe_task(task) for task in tasks]
