import json
from datetime import timedelta
from decimal import Decimal

import pytest

from app.core.clock import get_now
from app.core.events import EventType
from app.crud import attempts
from app.models import Attempt
from app.models.enums import PaymentMode, RunSheetStatus, TaskStatus, TaskType
from tests.support.concurrency import run_concurrently
from tests.support.payloads import build_attempt, build_failed_attempt, create_id


@pytest.fixture
def task(factory, sheet):
    return factory.create_task(sheet, payment_mode=PaymentMode.COD, cod_amount=Decimal(500))


@pytest.fixture
def post_attempt(post_as_agent):
    return lambda *arguments: post_as_agent("/attempts", *arguments)


@pytest.mark.parametrize(
    ("build_body", "status"), [(build_attempt, "DONE"), (build_failed_attempt, "FAILED")]
)
def test_first_attempt_sets_the_task_status(factory, task, post_attempt, build_body, status):
    body = build_body(task)

    response = post_attempt(body)

    assert response.status_code == 201
    assert response.json() == {"id": body["id"], "taskStatus": status, "reviewReasons": []}
    assert (factory.reload(task).status, task.attempt_count) == (status, 1)


def test_offline_attempt_keeps_both_capture_and_receipt_time(session, agent, task, post_attempt):
    captured_at = get_now() - timedelta(hours=8, minutes=30)
    body = build_attempt(task, capturedAt=captured_at.isoformat(), agentId=create_id())

    post_attempt(body)

    stored = session.get(Attempt, body["id"])
    assert (stored.captured_at, stored.agent_id, stored.review_reasons) == (
        captured_at,
        agent.id,
        [],
    )
    assert stored.received_at - captured_at > timedelta(hours=8)


def test_replay_repeats_the_first_result(factory, sheet, task, post_attempt, reassign_task):
    body = build_failed_attempt(task)
    first = post_attempt(body)
    reassign_task(task, sheet)

    replay = post_attempt(body)

    assert (replay.status_code, replay.json()) == (200, first.json())
    assert (factory.reload(task).status, task.attempt_count) == (TaskStatus.PENDING, 1)


def test_id_reused_for_a_different_attempt_is_refused(factory, sheet, task, post_attempt):
    body = build_attempt(task)
    post_attempt(body)
    other_task = factory.create_task(sheet)

    response = post_attempt(build_attempt(other_task, id=body["id"]))

    assert (response.status_code, response.json()["code"]) == (422, "ID_REUSED")
    assert factory.reload(other_task).status is TaskStatus.PENDING


@pytest.mark.parametrize("outcome", ["DONE", "FAILED"])
def test_clash_is_stored_for_review(factory, session, task, post_attempt, outcome):
    factory.create_attempt(task, outcome=outcome)
    body = build_attempt(task)

    response = post_attempt(body)

    assert response.status_code == 409
    assert response.json() == {
        "id": body["id"],
        "taskStatus": outcome,
        "reviewReasons": ["CONFLICT"],
    }
    assert session.get(Attempt, body["id"]).is_applied is False


def test_replayed_clash_is_409_again(factory, task, post_attempt, count_rows):
    factory.create_attempt(task)
    body = build_attempt(task)

    assert [post_attempt(body).status_code for _ in range(2)] == [409, 409]
    assert count_rows(Attempt) == 2


@pytest.mark.parametrize(
    ("build_body", "status"), [(build_attempt, "DONE"), (build_failed_attempt, "PENDING")]
)
def test_only_a_done_attempt_changes_a_reassigned_task(
    factory, other_agent, task, post_attempt, reassign_task, build_body, status
):
    body = build_body(task)
    reassign_task(task, factory.create_sheet(other_agent))

    response = post_attempt(body)

    assert (response.status_code, response.json()["reviewReasons"]) == (201, ["REASSIGNED"])
    assert factory.reload(task).status == status


def test_new_holder_of_a_reassigned_task_is_notified(
    factory, other_agent, task, post_attempt, reassign_task, published_events
):
    reassign_task(task, factory.create_sheet(other_agent))
    published_events.clear()

    post_attempt(build_attempt(task))

    changes = [event for event in published_events if event.type is EventType.RUN_SHEETS_CHANGED]
    assert [event.agent_id for event in changes] == [other_agent.id]


def test_closed_sheet_and_unknown_reason_code_are_accepted(
    factory, sheet, task, post_attempt, reassign_task
):
    reassign_task(task, None)
    sheet.status = RunSheetStatus.CLOSED
    factory.save(sheet)

    response = post_attempt(build_failed_attempt(task, reasonCode="WITHDRAWN_CODE"))

    assert (response.status_code, response.json()["taskStatus"]) == (201, "FAILED")


def test_pickup_needs_no_signature(factory, sheet, post_attempt):
    pickup = factory.create_task(sheet, type=TaskType.FORWARD_PICKUP)

    response = post_attempt(build_attempt(pickup, signatureMediaId=None, relation=None))

    assert response.status_code == 201


def test_another_agents_task_is_not_found(factory, other_agent, sheet, post_attempt, count_rows):
    task = factory.create_task(factory.create_sheet(other_agent))

    bodies = [build_attempt(task), build_attempt(task, runSheetId=str(sheet.id))]

    assert [post_attempt(body).status_code for body in bodies] == [404, 404]
    assert count_rows(Attempt) == 0


@pytest.mark.parametrize(
    ("build_body", "field", "value"),
    [
        (build_attempt, "id", "not-a-uuid"),
        (build_attempt, "receiverName", None),
        (build_attempt, "receiverName", " A "),
        (build_attempt, "receiverName", "A" * 61),
        (build_attempt, "receiverName", "Meera\x00"),
        (build_attempt, "receiverName", "Meera\ud800"),
        (build_attempt, "signatureMediaId", None),
        (build_attempt, "codCollected", "-1"),
        (build_attempt, "codCollected", "0.001"),
        (build_attempt, "codCollected", "1e30"),
        (build_attempt, "codCollected", "NaN"),
        (build_attempt, "lat", 91),
        (build_attempt, "lng", None),
        (build_attempt, "accuracyM", float("nan")),
        (build_attempt, "capturedAt", "2027-01-11T10:00:00"),
        (build_attempt, "capturedAt", "0001-01-01T00:00:00+05:30"),
        (build_failed_attempt, "reasonCode", None),
        (build_failed_attempt, "photoMediaIds", []),
        (build_failed_attempt, "photoMediaIds", [create_id() for _ in range(4)]),
        (build_failed_attempt, "remark", "x" * 201),
    ],
)
def test_invalid_field_is_named_and_nothing_is_written(
    client, agent_headers, task, count_rows, build_body, field, value
):
    response = client.post(
        "/attempts",
        content=json.dumps(build_body(task, **{field: value})),
        headers=agent_headers | {"Content-Type": "application/json"},
    )

    assert response.status_code == 422
    assert field in response.json()["detail"]
    assert count_rows(Attempt) == 0


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("codCollected", "0e-99999"),
        ("accuracyM", 1e308),
        ("capturedAt", "2027-01-11T10:00:00+23:59"),
    ],
)
def test_extreme_valid_value_is_stored_and_replayed(task, post_attempt, field, value):
    body = build_attempt(task, **{field: value})

    assert [post_attempt(body).status_code for _ in range(2)] == [201, 200]


def test_text_length_counts_code_points(task, post_attempt):
    assert post_attempt(build_failed_attempt(task, remark="🚪" * 200)).status_code == 201


def test_decides_again_when_the_task_changes_before_its_lock(
    factory, task, post_attempt, monkeypatch
):
    insert_attempt = attempts.insert_attempt

    async def deliver_then_insert(*arguments, **options):
        monkeypatch.setattr(attempts, "insert_attempt", insert_attempt)
        factory.create_attempt(task)
        return await insert_attempt(*arguments, **options)

    monkeypatch.setattr(attempts, "insert_attempt", deliver_then_insert)

    response = post_attempt(build_failed_attempt(task))

    assert (response.status_code, response.json()["taskStatus"]) == (409, "DONE")


def test_20_concurrent_attempts_have_one_winner(factory, session, task, post_attempt):
    responses = run_concurrently(post_attempt, [build_attempt(task) for _ in range(20)])

    assert sorted(response.status_code for response in responses) == [201] + [409] * 19
    assert session.query(Attempt).filter_by(is_applied=True).count() == 1
    assert factory.reload(task).attempt_count == 20


def test_20_concurrent_replays_store_one_attempt(factory, task, post_attempt, count_rows):
    responses = run_concurrently(post_attempt, [build_attempt(task)] * 20)

    assert sorted(response.status_code for response in responses) == [200] * 19 + [201]
    assert len({response.text for response in responses}) == 1
    assert (count_rows(Attempt), factory.reload(task).attempt_count) == (1, 1)
