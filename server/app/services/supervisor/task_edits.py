from collections.abc import Iterable, Mapping
from typing import Any
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from app.core.clock import get_now
from app.core.errors import ConflictError, InvalidRequestError
from app.core.events import Event, EventType, publish_after_commit
from app.crud.locks import lock_tasks
from app.crud.memberships import list_sheet_agent_ids
from app.crud.supervisor.attempts import list_task_attempts
from app.crud.supervisor.queries import get_hub_row
from app.models import Task
from app.models.enums import ReviewReason, TaskStatus
from app.schemas.supervisor.audit import AuditAction
from app.schemas.supervisor.task_inputs import TaskUpdateRequest
from app.services.attempt_rules import is_cod_mismatch
from app.services.principals import Principal
from app.services.supervisor.audit import apply_changes, record_event


class TaskDoneError(ConflictError):
    code = "TASK_DONE"


def is_verified(task: Task) -> bool:
    return task.consignee_name != ""


def can_edit(task: Task) -> bool:
    """An unknown AWB may be delivered before it is verified; its details are filled in later."""
    return task.status is not TaskStatus.DONE or not is_verified(task)


async def update_task(
    session: AsyncSession, actor: Principal, task_id: UUID, request: TaskUpdateRequest
) -> None:
    await get_hub_row(session, Task, actor.hub_id, task_id)
    [task] = await lock_tasks(session, Task.id == task_id)
    if not can_edit(task):
        raise TaskDoneError(f"Task awb={task.awb} is DONE and cannot be edited")
    if not is_verified(task) and not (request.consignee_name and request.address):
        raise InvalidRequestError("consigneeName and address are required to verify a task")

    is_late_verification = task.status is TaskStatus.DONE
    if edit_task(session, actor, task, request.get_changed_columns()):
        if is_late_verification:
            await flag_cod_mismatches(session, task)
        await notify_sheet_agents(session, actor.hub_id, [task.run_sheet_id])
        publish_after_commit(session, Event(EventType.TASKS_CHANGED, actor.hub_id, task_id=task.id))
    await session.commit()


def edit_task(
    session: AsyncSession, actor: Principal, task: Task, columns: Mapping[str, Any]
) -> bool:
    """Changes a locked task, verifying it if it was unverified. Returns whether it changed."""
    action = AuditAction.TASK_EDITED if is_verified(task) else AuditAction.TASK_VERIFIED
    changes = apply_changes(task, columns)
    if not changes:
        return False
    if task.status is TaskStatus.PENDING_VERIFY:
        task.status = TaskStatus.PENDING
    # With the column's SQL default, the ORM would send one UPDATE ... RETURNING per task.
    task.updated_at = get_now()
    record_event(session, actor, action, task.id, label=task.awb, changes=changes)
    return True


async def flag_cod_mismatches(session: AsyncSession, task: Task) -> None:
    """Returns to review the cash that was collected before the task had a COD amount."""
    for attempt in await list_task_attempts(session, task.hub_id, [task.id]):
        is_unchecked = ReviewReason.UNVERIFIED_AWB in attempt.review_reasons
        if is_unchecked and is_cod_mismatch(attempt, task):
            attempt.review_reasons = [*attempt.review_reasons, ReviewReason.COD_MISMATCH]
            # An earlier decision stays in the audit trail.
            attempt.review_decision = attempt.review_note = None
            attempt.reviewed_by_id = attempt.reviewed_at = None


async def notify_sheet_agents(
    session: AsyncSession, hub_id: str, sheet_ids: Iterable[UUID | None]
) -> None:
    agent_ids = await list_sheet_agent_ids(session, set(filter(None, sheet_ids)))
    for sheet_id, agent_id in agent_ids.items():
        event = Event(EventType.RUN_SHEETS_CHANGED, hub_id, agent_id, run_sheet_id=sheet_id)
        publish_after_commit(session, event)
