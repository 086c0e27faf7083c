"""Decides what an attempt does to its task, and why a supervisor should look at it."""

import math
from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import Enum, auto

from app.core.clock import MAX_CLOCK_LEAD
from app.crud.attempts import TaskSnapshot
from app.models import Attempt, Task
from app.models.enums import Outcome, ReviewReason, TaskStatus
from app.schemas.attempts import AttemptRequest

GEOFENCE_RADIUS_M = 500
EARTH_RADIUS_M = 6_371_000
# A phone can hold proof for days, so only a much older capture time points to a wrong clock.
MAX_CAPTURE_AGE = timedelta(days=30)


class Placement(Enum):
    """Where the task is, relative to the sheet that the attempt names."""

    ON_SHEET = auto()
    UNASSIGNED = auto()
    ON_OTHER_SHEET = auto()
    CLAIM_REJECTED = auto()
    # The claim was rejected because the task belongs to another hub.
    IN_OTHER_HUB = auto()

    @property
    def is_rejected(self) -> bool:
        return self in (Placement.CLAIM_REJECTED, Placement.IN_OTHER_HUB)


@dataclass(frozen=True, slots=True)
class AttemptDecision:
    is_applied: bool
    task_status: TaskStatus
    review_reasons: list[ReviewReason]


def decide_attempt(
    attempt: AttemptRequest, task: TaskSnapshot, placement: Placement, received_at: datetime
) -> AttemptDecision:
    is_finished = task.status in (TaskStatus.DONE, TaskStatus.FAILED)
    is_conflict = is_finished or placement.is_rejected
    # A failure must not cancel the task's newer assignment.
    is_superseded = attempt.outcome is Outcome.FAILED and placement is Placement.ON_OTHER_SHEET
    is_applied = not is_conflict and not is_superseded
    capture_age = received_at - attempt.captured_at
    # A comparison with another hub's task would disclose its amount and its position.
    is_comparable = placement is not Placement.IN_OTHER_HUB
    has_amount = task.status is not TaskStatus.PENDING_VERIFY
    checks = {
        ReviewReason.CONFLICT: is_conflict,
        ReviewReason.REASSIGNED: placement in (Placement.UNASSIGNED, Placement.ON_OTHER_SHEET),
        ReviewReason.COD_MISMATCH: is_comparable and has_amount and is_cod_mismatch(attempt, task),
        ReviewReason.UNVERIFIED_AWB: task.status is TaskStatus.PENDING_VERIFY,
        ReviewReason.NO_LOCATION: attempt.lat is None,
        ReviewReason.MOCK_LOCATION: attempt.is_mock_location,
        ReviewReason.OUTSIDE_GEOFENCE: is_comparable and is_outside_geofence(attempt, task),
        ReviewReason.CLOCK_SKEW: not -MAX_CLOCK_LEAD <= capture_age <= MAX_CAPTURE_AGE,
    }
    return AttemptDecision(
        is_applied=is_applied,
        task_status=TaskStatus(attempt.outcome) if is_applied else task.status,
        review_reasons=[reason for reason, is_present in checks.items() if is_present],
    )


def is_cod_mismatch(attempt: AttemptRequest | Attempt, task: TaskSnapshot | Task) -> bool:
    expected_amount = task.cod_amount if attempt.outcome is Outcome.DONE else 0
    return (attempt.cod_collected or 0) != expected_amount


def is_outside_geofence(attempt: AttemptRequest, task: TaskSnapshot) -> bool:
    return (compute_distance_m(attempt, task) or 0) > GEOFENCE_RADIUS_M + (attempt.accuracy_m or 0)


def compute_distance_m(
    attempt: AttemptRequest | Attempt, task: TaskSnapshot | Task
) -> float | None:
    """Returns the haversine distance, or None when either position is unknown."""
    if attempt.lat is None or attempt.lng is None or task.lat is None or task.lng is None:
        return None
    degrees = (attempt.lat, attempt.lng, task.lat, task.lng)
    start_lat, start_lng, end_lat, end_lng = map(math.radians, degrees)
    haversine = (
        math.sin((end_lat - start_lat) / 2) ** 2
        + math.cos(start_lat) * math.cos(end_lat) * math.sin((end_lng - start_lng) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_M * math.asin(min(1, math.sqrt(haversine)))
