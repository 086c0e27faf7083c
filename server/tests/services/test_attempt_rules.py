from datetime import timedelta
from decimal import Decimal
from uuid import uuid4

import pytest

from app.core.clock import get_now
from app.models import Task
from app.models.enums import TaskStatus
from app.schemas.attempts import AttemptRequest
from app.services.attempt_rules import Placement, decide_attempt
from tests.support.payloads import HUB_LAT, HUB_LNG, build_attempt

LAT_600_M_AWAY = HUB_LAT + 600 / 111_195
NOW = get_now()


def get_decision(task_columns=None, **attempt_fields):
    columns = {"status": TaskStatus.PENDING, "cod_amount": Decimal(500)}
    columns |= {"lat": HUB_LAT, "lng": HUB_LNG} | (task_columns or {})
    task = Task(id=uuid4(), run_sheet_id=uuid4(), **columns)
    body = build_attempt(task, **{"capturedAt": NOW} | attempt_fields)
    return decide_attempt(AttemptRequest.model_validate(body), task, Placement.ON_SHEET, NOW)


@pytest.mark.parametrize(
    ("attempt_fields", "expected_reasons"),
    [
        ({"codCollected": "500.00"}, []),
        ({"codCollected": "450"}, ["COD_MISMATCH"]),
        ({"codCollected": None}, ["COD_MISMATCH"]),
        ({"lat": None, "lng": None}, ["NO_LOCATION"]),
        ({"isMockLocation": True}, ["MOCK_LOCATION"]),
        ({"lat": LAT_600_M_AWAY, "accuracyM": 95}, ["OUTSIDE_GEOFENCE"]),
        ({"lat": LAT_600_M_AWAY, "accuracyM": 105}, []),
        ({"lat": -HUB_LAT, "lng": HUB_LNG - 180}, ["OUTSIDE_GEOFENCE"]),
        ({"capturedAt": NOW + timedelta(minutes=4)}, []),
        ({"capturedAt": NOW + timedelta(minutes=6)}, ["CLOCK_SKEW"]),
        ({"capturedAt": NOW - timedelta(days=4)}, []),
        ({"capturedAt": "1970-01-01T00:00:00Z"}, ["CLOCK_SKEW"]),
    ],
)
def test_doubtful_attempt_wins_with_its_review_reasons(attempt_fields, expected_reasons):
    decision = get_decision(**attempt_fields)

    assert (decision.is_applied, decision.review_reasons) == (True, expected_reasons)


def test_cash_on_a_prepaid_task_is_a_mismatch():
    assert get_decision({"cod_amount": 0}, codCollected="20").review_reasons == ["COD_MISMATCH"]


def test_unverified_task_accepts_any_cash():
    decision = get_decision(
        {"status": TaskStatus.PENDING_VERIFY, "cod_amount": 0}, codCollected="320"
    )

    assert decision.review_reasons == ["UNVERIFIED_AWB"]


def test_task_without_coordinates_has_no_geofence():
    assert get_decision({"lat": None, "lng": None}, lat=0, lng=0).review_reasons == []
