from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from app.api.dependencies import Context, CurrentSupervisor, DatabaseSession, UploadRoute
from app.api.error_handlers import describe_errors
from app.core.processes import run_service_in_process
from app.schemas.base import Page
from app.schemas.supervisor.task_inputs import TaskBatchRequest, TaskUpdateRequest
from app.schemas.supervisor.tasks import HubTask, TaskBatchResponse, TaskDetail, TaskQuery
from app.services.supervisor import task_batches, task_edits, tasks

MAX_BATCH_BYTES = 5 * 1024 * 1024
# A larger batch would delay agents' requests. A smaller one must not queue behind imports.
MAX_INLINE_BATCH_SIZE = 100

router = APIRouter(prefix="/tasks", tags=["Shipments"], route_class=UploadRoute)


@router.get("")
async def list_tasks(
    session: DatabaseSession, supervisor: CurrentSupervisor, query: Annotated[TaskQuery, Query()]
) -> Page[HubTask]:
    """Newest first."""
    return await tasks.list_tasks(session, supervisor.hub_id, query)


@router.post("", status_code=201, response_model=TaskBatchResponse, max_body_size=MAX_BATCH_BYTES)
async def create_tasks(
    context: Context, supervisor: CurrentSupervisor, request: TaskBatchRequest
) -> Response:
    """Creates each task, or updates the one with the same AWB and type. Safe to repeat."""
    service = task_batches.create_tasks
    if len(request.tasks) <= MAX_INLINE_BATCH_SIZE:
        body = await service(context, supervisor, request)
    else:
        body = await run_service_in_process(context.settings, service, supervisor, request)
    return Response(body, 201, media_type="application/json")


@router.get("/{task_id}", responses=describe_errors(404))
async def get_task(
    session: DatabaseSession, supervisor: CurrentSupervisor, task_id: UUID
) -> TaskDetail:
    return await tasks.get_task(session, supervisor.hub_id, task_id)


@router.patch("/{task_id}", responses=describe_errors(404, 409))
async def update_task(
    session: DatabaseSession,
    supervisor: CurrentSupervisor,
    task_id: UUID,
    request: TaskUpdateRequest,
) -> TaskDetail:
    """Edits a task. Giving an unverified task its `consigneeName` and `address` verifies it."""
    await task_edits.update_task(session, supervisor, task_id, request)
    return await tasks.get_task(session, supervisor.hub_id, task_id)
