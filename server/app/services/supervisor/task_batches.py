"""Creates or updates tasks in bulk, for order systems and manifest imports."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from app.core.context import AppContext
from app.core.events import Event, EventType, publish_after_commit
from app.crud.expressions import match_any
from app.crud.locks import lock_tasks
from app.crud.supervisor.tasks import insert_missing_tasks
from app.models import Task
from app.models.enums import TaskStatus, TaskType
from app.schemas.supervisor.audit import AuditAction
from app.schemas.supervisor.task_inputs import TaskBatchRequest, TaskInput
from app.schemas.supervisor.tasks import (
    SavedTask,
    SaveResult,
    SkippedTask,
    SkipReason,
    TaskBatchResponse,
)
from app.services.principals import Principal
from app.services.supervisor.audit import record_event
from app.services.supervisor.responses import build_response
from app.services.supervisor.task_edits import edit_task, notify_sheet_agents
from app.services.task_moves import record_initial_sheets


@dataclass(frozen=True, slots=True)
class TaskBatch:
    """Both lists are in input order. The tasks in `saved` stay locked until the commit."""

    saved: list[tuple[Task, SaveResult]] = field(default_factory=list)
    skipped: list[SkippedTask] = field(default_factory=list)


async def create_tasks(context: AppContext, actor: Principal, request: TaskBatchRequest) -> str:
    """Returns a `TaskBatchResponse` as JSON, which crosses a process boundary without any work."""
    async with context.create_session() as session:
        batch = await save_tasks(
            session,
            actor,
            request.tasks,
            initial_sheet_ids={},
            update_existing=request.update_existing,
        )
        await session.commit()
    items = [build_response(SavedTask, task, result=result) for task, result in batch.saved]
    return TaskBatchResponse(items=items, skipped=batch.skipped).model_dump_json()


async def save_tasks(
    session: AsyncSession,
    actor: Principal,
    inputs: Sequence[TaskInput],
    initial_sheet_ids: Mapping[tuple[str, TaskType], UUID],
    update_existing: bool = True,
) -> TaskBatch:
    """A new task starts on the sheet that `initial_sheet_ids` has for its AWB and type.

    The caller locks any run sheets beforehand (see `app.crud.locks`), and commits.
    """
    created_ids = await insert_missing_tasks(
        session, actor.hub_id, actor.id, inputs, initial_sheet_ids
    )
    awbs = {item.awb for item in inputs}
    locked_tasks = await lock_tasks(session, Task.hub_id == actor.hub_id, match_any(Task.awb, awbs))
    tasks = {(task.awb, task.type): task for task in locked_tasks}
    new_tasks = [task for task in locked_tasks if task.id in created_ids]
    await record_initial_sheets(session, new_tasks, actor.id)

    batch = TaskBatch()
    seen_keys: set[tuple[str, TaskType]] = set()
    for index, item in enumerate(inputs):
        task = tasks.get(item.key)
        reason = None
        if item.key in seen_keys:
            reason = SkipReason.DUPLICATE
        elif task is None:
            reason = SkipReason.OTHER_HUB
        elif task.id in created_ids:
            batch.saved.append((task, SaveResult.CREATED))
        elif task.status is TaskStatus.DONE:
            reason = SkipReason.ALREADY_DONE
        elif not update_existing:
            reason = SkipReason.ALREADY_EXISTS
        else:
            is_changed = edit_task(session, actor, task, get_updated_columns(task, item))
            batch.saved.append((task, SaveResult.UPDATED if is_changed else SaveResult.UNCHANGED))
        if reason:
            batch.skipped.append(build_response(SkippedTask, item, index=index, reason=reason))
        seen_keys.add(item.key)

    await announce_batch(session, actor, batch, len(created_ids))
    return batch


def get_updated_columns(task: Task, item: TaskInput) -> dict[str, Any]:
    # The coordinates of the previous address would send the agent to the wrong position.
    cleared_columns = {"lat": None, "lng": None} if item.address != task.address else {}
    return cleared_columns | item.get_changed_columns()


async def announce_batch(
    session: AsyncSession, actor: Principal, batch: TaskBatch, created_count: int
) -> None:
    sheet_ids = [task.run_sheet_id for task, result in batch.saved if result is SaveResult.UPDATED]
    if created_count:
        record_event(session, actor, AuditAction.TASKS_CREATED, task_count=created_count)
    if sheet_ids:
        await notify_sheet_agents(session, actor.hub_id, sheet_ids)
    if created_count or sheet_ids:
        publish_after_commit(session, Event(EventType.TASKS_CHANGED, actor.hub_id))
