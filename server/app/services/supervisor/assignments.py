from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from app.core.clock import get_today
from app.core.errors import ConflictError, NotFoundError
from app.crud.expressions import match_any
from app.crud.locks import lock_assigned_sheet, lock_tasks
from app.models import RunSheet, Task, User
from app.models.enums import TaskStatus
from app.schemas.supervisor.audit import AuditAction
from app.schemas.supervisor.run_sheets import AssignmentRequest, AssignmentResponse, MoveResult
from app.services.principals import Principal
from app.services.supervisor.audit import record_event
from app.services.supervisor.run_sheets import get_run_sheet
from app.services.supervisor.task_edits import TaskDoneError
from app.services.supervisor.users import get_agent
from app.services.task_moves import move_tasks


class AgentInactiveError(ConflictError):
    code = "AGENT_INACTIVE"


async def assign_tasks(
    session: AsyncSession, actor: Principal, request: AssignmentRequest
) -> AssignmentResponse:
    agent = await get_agent(session, actor.hub_id, request.agent_id)
    if not agent.active:
        raise AgentInactiveError(f"Agent employeeId={agent.employee_id} is inactive")
    sheet_date = request.date or get_today(actor.time_zone)
    sheet = await lock_assigned_sheet(session, actor.hub_id, agent.id, sheet_date)
    tasks = await lock_selected_tasks(session, actor.hub_id, request.task_ids)
    if len(list_done_ids(tasks)) == len(tasks):
        raise TaskDoneError("every task in taskIds is DONE")

    moved_count = len(await move_tasks(session, tasks, sheet, actor.id))
    await audit_assignment(session, actor, sheet, moved_count)
    await session.commit()
    return AssignmentResponse(
        **dict(await get_run_sheet(session, actor.hub_id, sheet.id)),
        moved_count=moved_count,
        skipped_task_ids=list_done_ids(tasks),
    )


async def audit_assignment(
    session: AsyncSession, actor: Principal, sheet: RunSheet, task_count: int
) -> None:
    if task_count:
        label = (await session.get_one(User, sheet.agent_id)).employee_id
        action = AuditAction.TASKS_ASSIGNED
        record_event(session, actor, action, sheet.id, label=label, task_count=task_count)


async def unassign_tasks(
    session: AsyncSession, actor: Principal, task_ids: Collection[UUID]
) -> MoveResult:
    tasks = await lock_selected_tasks(session, actor.hub_id, task_ids)
    moved_count = len(await move_tasks(session, tasks, None, actor.id))
    if moved_count:
        record_event(session, actor, AuditAction.TASKS_UNASSIGNED, task_count=moved_count)
    await session.commit()
    return MoveResult(moved_count=moved_count, skipped_task_ids=list_done_ids(tasks))


async def lock_selected_tasks(
    session: AsyncSession, hub_id: str, task_ids: Collection[UUID]
) -> Sequence[Task]:
    tasks = await lock_tasks(session, Task.hub_id == hub_id, match_any(Task.id, task_ids))
    if missing_ids := set(task_ids) - {task.id for task in tasks}:
        raise NotFoundError(f"Task id={min(missing_ids)} does not exist in this hub")
    return tasks


def list_done_ids(tasks: Sequence[Task]) -> list[UUID]:
    return [task.id for task in tasks if task.status is TaskStatus.DONE]
