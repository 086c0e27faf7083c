"""An unknown AWB is delivered, with the cash that the agent entered, before it is verified."""

import pytest

from tests.support.payloads import build_attempt


@pytest.fixture
def task(create_unverified_task, sheet):
    return create_unverified_task(sheet)


@pytest.fixture
def attempt(task, agent, send_attempt):
    body = build_attempt(task, codCollected="500")
    send_attempt(agent, body).raise_for_status()
    return body


@pytest.fixture
def verify_task(api, task):
    return lambda cod_amount: api.patch(
        f"/tasks/{task.id}", consigneeName="Arjun Rao", address="2, MG Road", codAmount=cod_amount
    ).raise_for_status()


def list_review_reasons(api):
    return [attempt["reviewReasons"] for attempt in api.list_values("/reviews", "attempt")]


@pytest.mark.usefixtures("attempt")
@pytest.mark.parametrize(
    ("cod_amount", "expected"),
    [
        ("500", ["UNVERIFIED_AWB"]),
        ("700", ["UNVERIFIED_AWB", "COD_MISMATCH"]),
        ("0", ["UNVERIFIED_AWB", "COD_MISMATCH"]),
    ],
)
def test_compares_the_cash_with_the_verified_amount(api, verify_task, cod_amount, expected):
    verify_task(cod_amount)

    assert list_review_reasons(api) == [expected]


def test_mismatch_reopens_a_settled_review(api, attempt, verify_task):
    api.post(f"/reviews/{attempt['id']}", decision="KEEP")

    verify_task("700")

    assert list_review_reasons(api) == [["UNVERIFIED_AWB", "COD_MISMATCH"]]


def test_replay_repeats_the_first_review_reasons(attempt, verify_task, agent, send_attempt):
    verify_task("700")

    assert send_attempt(agent, attempt).json()["reviewReasons"] == ["UNVERIFIED_AWB"]
