"""Settles reviews and corrects cash. No attempt is deleted, and no captured field is changed."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from app.core.clock import get_now
from app.core.errors import ConflictError
from app.core.events import Event, EventType, publish_after_commit
from app.crud.locks import lock_tasks
from app.crud.supervisor.attempts import list_task_attempts
from app.crud.supervisor.queries import get_hub_row
from app.models import Attempt, RunSheet, Task
from app.models.enums import ReviewDecision, RunSheetStatus, TaskStatus
from app.schemas.supervisor.attempts import AttemptDetail
from app.schemas.supervisor.audit import AuditAction
from app.schemas.supervisor.reviews import CashCorrectionRequest, Review, ReviewRequest
from app.services.principals import Principal
from app.services.supervisor import review_rules
from app.services.supervisor.attempts import describe_attempts
from app.services.supervisor.audit import apply_changes, record_event
from app.services.supervisor.reviews import describe_reviews
from app.services.supervisor.task_edits import notify_sheet_agents
from app.services.task_moves import move_tasks


class ReviewSettledError(ConflictError):
    code = "REVIEW_SETTLED"


class DecisionNotAllowedError(ConflictError):
    code = "DECISION_NOT_ALLOWED"


class CashNotVoidableError(ConflictError):
    code = "CASH_NOT_VOIDABLE"


async def settle_review(
    session: AsyncSession, actor: Principal, attempt_id: UUID, request: ReviewRequest
) -> Review:
    attempt, task, history = await lock_attempt(session, actor.hub_id, attempt_id)
    winner = review_rules.find_winning_attempt(task, history)
    losers = review_rules.get_losing_attempts(attempt, task, winner)
    if not losers:
        raise ReviewSettledError(f"Attempt id={attempt_id} is not awaiting review")
    if request.decision not in losers:
        raise DecisionNotAllowedError(f"decision={request.decision} is not in the review's options")

    note = request.note or None
    changes = apply_changes(attempt, {"review_decision": request.decision})
    attempt.review_note = note
    attempt.reviewed_by_id = actor.id
    attempt.reviewed_at = get_now()
    action = AuditAction.ATTEMPT_REVIEWED
    record_event(session, actor, action, attempt.id, label=task.awb, note=note, changes=changes)

    loser = losers[request.decision]
    await notify_clients(session, attempt, task, loser)
    if request.decision is ReviewDecision.ACCEPT:
        await accept_attempt(session, actor, attempt, task, winner)
    if request.void_cash:
        if loser is None:
            raise CashNotVoidableError(f"no attempt loses under decision={request.decision}")
        set_cash_voided(session, actor, loser, task, is_voided=True, note=note)
    await session.commit()
    [review] = await describe_reviews(session, actor.hub_id, [attempt])
    return review


async def correct_cash(
    session: AsyncSession, actor: Principal, attempt_id: UUID, request: CashCorrectionRequest
) -> AttemptDetail:
    attempt, task, _ = await lock_attempt(session, actor.hub_id, attempt_id)
    set_cash_voided(session, actor, attempt, task, request.is_cash_voided, request.note)
    await notify_clients(session, attempt, task)
    await session.commit()
    [detail] = await describe_attempts(session, [attempt], {task.id: task})
    return detail


async def lock_attempt(
    session: AsyncSession, hub_id: str, attempt_id: UUID
) -> tuple[Attempt, Task, Sequence[Attempt]]:
    """Returns the attempt, its task and the task's attempts, all guarded by the task's lock."""
    attempt = await get_hub_row(session, Attempt, hub_id, attempt_id)
    [task] = await lock_tasks(session, Task.id == attempt.task_id)
    # Also refreshes `attempt`, which was read before the lock.
    history = await list_task_attempts(session, hub_id, [task.id])
    return attempt, task, history


async def accept_attempt(
    session: AsyncSession, actor: Principal, attempt: Attempt, task: Task, winner: Attempt | None
) -> None:
    if winner:
        winner.is_applied = False
    attempt.is_applied = True
    set_cash_voided(session, actor, attempt, task, is_voided=False, note=attempt.review_note)
    task.status = TaskStatus(attempt.outcome)

    # A closed sheet keeps only DONE tasks; `move_tasks` leaves those where they are.
    sheet = await session.get(RunSheet, task.run_sheet_id) if task.run_sheet_id else None
    if sheet and sheet.status is RunSheetStatus.CLOSED:
        await move_tasks(session, [task], None, actor.id)


def set_cash_voided(
    session: AsyncSession,
    actor: Principal,
    attempt: Attempt,
    task: Task,
    is_voided: bool,
    note: str | None,
) -> None:
    if attempt.is_cash_voided == is_voided:
        return
    if is_voided and not review_rules.can_void_cash(attempt):
        raise CashNotVoidableError(f"Attempt id={attempt.id} is a winner or has no cash")
    attempt.is_cash_voided = is_voided
    action = AuditAction.CASH_VOIDED if is_voided else AuditAction.CASH_RESTORED
    record_event(session, actor, action, attempt.id, label=task.awb, note=note)


async def notify_clients(
    session: AsyncSession, attempt: Attempt, task: Task, loser: Attempt | None = None
) -> None:
    sheet_ids = [
        attempt.run_sheet_id,
        loser.run_sheet_id if loser else None,
        task.run_sheet_id if task.hub_id == attempt.hub_id else None,
    ]
    await notify_sheet_agents(session, attempt.hub_id, sheet_ids)
    event = Event(
        EventType.ATTEMPT_REVIEWED, attempt.hub_id, task_id=task.id, attempt_id=attempt.id
    )
    publish_after_commit(session, event)
