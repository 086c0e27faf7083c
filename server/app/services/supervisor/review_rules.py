"""Which decisions a review allows, and which attempt loses under each."""

from collections.abc import Sequence

from app.models import Attempt, Task
from app.models.enums import Outcome, ReviewDecision, ReviewReason, TaskStatus


def is_awaiting_review(attempt: Attempt) -> bool:
    return bool(attempt.review_reasons) and not attempt.is_reviewed


def find_winning_attempt(task: Task, attempts: Sequence[Attempt]) -> Attempt | None:
    """`attempts` are oldest first. Winners of earlier assignments no longer decide the status."""
    winners = (item for item in reversed(attempts) if item.is_applied)
    return next((item for item in winners if TaskStatus(item.outcome) is task.status), None)


def get_losing_attempts(
    attempt: Attempt, task: Task, winner: Attempt | None
) -> dict[ReviewDecision, Attempt | None]:
    """Maps each decision allowed on `attempt` to the attempt that would lose, if any."""
    if not is_awaiting_review(attempt):
        return {}
    if attempt.is_applied:
        return {ReviewDecision.KEEP: None}
    if can_accept(attempt, task, winner):
        return {ReviewDecision.KEEP: attempt, ReviewDecision.ACCEPT: winner}
    return {ReviewDecision.KEEP: attempt}


def can_accept(attempt: Attempt, task: Task, winner: Attempt | None) -> bool:
    if ReviewReason.CONFLICT not in attempt.review_reasons or task.hub_id != attempt.hub_id:
        return False
    # Without a winner the task is open again, and an old failure must not cancel that assignment.
    return winner is not None or attempt.outcome is Outcome.DONE


def can_void_cash(attempt: Attempt) -> bool:
    """Only a duplicate's cash can be voided. A shortfall of the winner shows at closing."""
    return has_counted_cash(attempt) and not attempt.is_applied


def has_counted_cash(attempt: Attempt) -> bool:
    return bool(attempt.cod_collected) and not attempt.is_cash_voided
