"""An agent delivers offline a parcel whose AWB turns out to belong to another hub."""

from types import SimpleNamespace

import pytest

from tests.support.payloads import build_attempt, build_self_sheet
from tests.support.supervisor_client import get_error


@pytest.fixture
def claim(factory, create_cod_task, post_as_agent):
    foreign_hub = factory.create_hub()
    task = create_cod_task(foreign_hub)
    sheet = build_self_sheet(task.awb)
    post_as_agent("/runsheets", sheet)
    attempt = build_attempt(task, runSheetId=sheet["id"])
    post_as_agent("/attempts", attempt)
    return SimpleNamespace(
        hub=foreign_hub, task=task, sheet_id=sheet["id"], attempt_id=attempt["id"]
    )


def test_review_shows_only_the_awb_of_the_task(api, claim):
    [review] = api.get_json("/reviews")["items"]

    assert (review["awb"], review["task"]) == (claim.task.awb, None)
    assert review["attempt"]["distanceM"] is None


def test_attempt_cannot_be_accepted(api, claim):
    response = api.post(f"/reviews/{claim.attempt_id}", decision="ACCEPT")

    assert get_error(response) == (409, "DECISION_NOT_ALLOWED")


def test_sheet_has_the_cash_without_the_task(api, claim):
    detail = api.get_json(f"/runsheets/{claim.sheet_id}")

    assert (detail["expectedCash"], detail["tasks"]) == ("500.00", [])
    assert [item["awb"] for item in detail["cashItems"]] == [claim.task.awb]


def test_hub_of_the_task_does_not_see_the_attempt(create_supervisor_client, factory, claim):
    foreign_api = create_supervisor_client(factory.create_supervisor(claim.hub))

    assert foreign_api.get_task(claim.task)["attempts"] == []
    assert foreign_api.get_json("/reviews")["items"] == []


def test_review_reasons_reveal_neither_amount_nor_position_of_the_task(claim, post_as_agent):
    attempt = build_attempt(claim.task, runSheetId=claim.sheet_id, codCollected="1", lat=0, lng=0)

    assert post_as_agent("/attempts", attempt).json()["reviewReasons"] == ["CONFLICT"]
