from sqlalchemy.ext.asyncio import AsyncConnection

from app.core.clock import get_now
from app.core.context import AppContext
from app.core.errors import IdReusedError, InvalidRequestError, NotFoundError
from app.core.events import Event, EventType
from app.crud import attempts
from app.crud.attempts import TaskSnapshot
from app.models import SheetClaim, SheetMembership
from app.models.enums import Outcome, ReviewReason, TaskType
from app.schemas.attempts import AttemptRequest, AttemptResult
from app.services.attempt_rules import Placement, decide_attempt
from app.services.idempotency import Receipt
from app.services.principals import Principal


async def record_attempt(
    context: AppContext, agent: Principal, request: AttemptRequest
) -> Receipt[AttemptResult]:
    async with context.autocommit_engine.connect() as connection:
        while task := await attempts.find_attempted_task(
            connection, request.task_id, request.run_sheet_id, agent.id
        ):
            placement = await find_placement(connection, agent, request, task)
            if placement is None:
                break
            if result := await store_attempt(connection, agent, request, task, placement):
                for event in await build_events(connection, agent, request, task, placement):
                    context.events.publish(event)
                return Receipt(result, is_replay=False)
            if await attempts.find_attempt(connection, request.id):
                break
            # Another request changed the task before the lock was granted, so decide again.
        return await replay_attempt(connection, agent, request)


async def store_attempt(
    connection: AsyncConnection,
    agent: Principal,
    request: AttemptRequest,
    task: TaskSnapshot,
    placement: Placement,
) -> AttemptResult | None:
    """Returns None when `task` is out of date or the attempt is stored already."""
    check_signature(request, task)
    decision = decide_attempt(request, task, placement, get_now())
    columns = dict(
        request,
        agent_id=agent.id,
        hub_id=agent.hub_id,
        review_reasons=decision.review_reasons,
        response_task_status=decision.task_status,
        is_applied=decision.is_applied,
        is_cash_voided=False,
    )
    if not await attempts.insert_attempt(
        connection, columns, task, should_update_task=not placement.is_rejected
    ):
        return None
    return AttemptResult(
        id=request.id, task_status=decision.task_status, review_reasons=decision.review_reasons
    )


async def find_placement(
    connection: AsyncConnection, agent: Principal, request: AttemptRequest, task: TaskSnapshot
) -> Placement | None:
    """Returns None when the task has never been on the sheet, nor been claimed for it."""
    if task.run_sheet_id == request.run_sheet_id:
        return Placement.ON_SHEET
    ids = (request.run_sheet_id, request.task_id)
    if await attempts.has_sheet_record(connection, SheetMembership, *ids):
        return Placement.ON_OTHER_SHEET if task.run_sheet_id else Placement.UNASSIGNED
    if await attempts.has_sheet_record(connection, SheetClaim, *ids):
        return Placement.CLAIM_REJECTED if task.hub_id == agent.hub_id else Placement.IN_OTHER_HUB
    return None


def check_signature(request: AttemptRequest, task: TaskSnapshot) -> None:
    is_delivery = request.outcome is Outcome.DONE and task.type is TaskType.DELIVERY
    if is_delivery and request.signature_media_id is None:
        raise InvalidRequestError("signatureMediaId is required when a DELIVERY has outcome=DONE")


async def replay_attempt(
    connection: AsyncConnection, agent: Principal, request: AttemptRequest
) -> Receipt[AttemptResult]:
    stored = await attempts.find_attempt(connection, request.id)
    if stored is None:
        raise NotFoundError(
            f"taskId={request.task_id} is not a task of the agent's "
            f"runSheetId={request.run_sheet_id}"
        )
    if stored["agent_id"] != agent.id or any(stored[name] != value for name, value in request):
        raise IdReusedError(f"id={request.id} belongs to a different attempt")
    result = AttemptResult(
        id=request.id,
        task_status=stored["response_task_status"],
        review_reasons=list_first_review_reasons(stored["review_reasons"]),
    )
    return Receipt(result, is_replay=True)


def list_first_review_reasons(reasons: list[ReviewReason]) -> list[ReviewReason]:
    """An unverified task has no amount, so its COD_MISMATCH dates from the later verification."""
    if ReviewReason.UNVERIFIED_AWB in reasons:
        return [reason for reason in reasons if reason is not ReviewReason.COD_MISMATCH]
    return reasons


async def build_events(
    connection: AsyncConnection,
    agent: Principal,
    request: AttemptRequest,
    task: TaskSnapshot,
    placement: Placement,
) -> list[Event]:
    events = [
        Event(
            EventType.ATTEMPT_RECEIVED,
            agent.hub_id,
            agent.id,
            run_sheet_id=request.run_sheet_id,
            task_id=request.task_id,
            attempt_id=request.id,
        )
    ]
    if placement is Placement.ON_OTHER_SHEET and task.run_sheet_id:
        holder_id = await attempts.find_sheet_agent_id(connection, task.run_sheet_id)
        if holder_id != agent.id:
            events.append(Event(EventType.RUN_SHEETS_CHANGED, agent.hub_id, holder_id))
    return events
