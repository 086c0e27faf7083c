from fastapi import APIRouter

from app.api.dependencies import CurrentSupervisor, DatabaseSession
from app.api.error_handlers import describe_errors
from app.schemas.supervisor.run_sheets import (
    AssignmentRequest,
    AssignmentResponse,
    MoveResult,
    TaskSelection,
)
from app.services.supervisor import assignments

router = APIRouter(tags=["Shipments"])


@router.post("/assignments", responses=describe_errors(404, 409))
async def assign_tasks(
    session: DatabaseSession, supervisor: CurrentSupervisor, request: AssignmentRequest
) -> AssignmentResponse:
    """Moves tasks to the agent's open sheet for `date`. FAILED tasks become PENDING."""
    return await assignments.assign_tasks(session, supervisor, request)


@router.post("/unassignments", responses=describe_errors(404))
async def unassign_tasks(
    session: DatabaseSession, supervisor: CurrentSupervisor, request: TaskSelection
) -> MoveResult:
    return await assignments.unassign_tasks(session, supervisor, request.task_ids)
