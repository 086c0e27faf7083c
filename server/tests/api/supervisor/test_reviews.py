from types import SimpleNamespace

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.payloads import build_attempt, build_failed_attempt
from tests.support.supervisor_client import build_counters, get_error, list_notified_agents


@pytest.fixture
def create_clash(
    api, factory, create_cod_task, agent, sheet, other_agent, other_sheet, send_attempt
):
    """The task moves to `other_agent`, who wins. The attempt of `agent` then syncs and clashes."""

    def send_both_attempts(build_winner=build_attempt, build_loser=build_attempt):
        task = create_cod_task(sheet)
        loser = build_loser(task)
        api.assign_tasks(other_agent, task)
        winner = build_winner(factory.reload(task))
        send_attempt(other_agent, winner)
        send_attempt(agent, loser)
        path = f"/reviews/{loser['id']}"
        return SimpleNamespace(task=task, winner=winner, loser=loser, path=path)

    return send_both_attempts


def list_cash(api, *sheets):
    return [api.get_sheet(sheet)["expectedCash"] for sheet in sheets]


def test_lists_flagged_attempts_oldest_first(api, factory, sheet):
    attempts = [
        factory.create_attempt(factory.create_task(sheet), review_reasons=reasons)
        for reasons in (["NO_LOCATION"], [], ["CLOCK_SKEW"])
    ]

    listed_ids = [attempt["id"] for attempt in api.list_values("/reviews", "attempt")]

    assert listed_ids == [str(attempts[0].id), str(attempts[2].id)]


def test_shows_a_clash_with_its_winner_and_options(api, create_clash):
    clash = create_clash()

    [review] = api.get_json("/reviews")["items"]

    assert review["attempt"]["id"] == clash.loser["id"]
    assert (review["winningAttempt"]["id"], review["otherAttempts"]) == (clash.winner["id"], [])
    assert review["options"] == [
        {"decision": "KEEP", "voidableCash": "500.00"},
        {"decision": "ACCEPT", "voidableCash": "500.00"},
    ]


def test_keep_settles_the_review_and_leaves_task_and_cash(api, create_clash, sheet, other_sheet):
    clash = create_clash(build_winner=build_failed_attempt)

    review = api.post(clash.path, decision="KEEP", note="Called the consignee").json()

    attempt = review["attempt"]
    assert (attempt["reviewNote"], attempt["reviewedBy"]["name"]) == (
        "Called the consignee",
        "Anita Desai",
    )
    assert (review["task"]["status"], review["options"]) == ("FAILED", [])
    assert list_cash(api, sheet, other_sheet) == ["500.00", "0.00"]


def test_settled_review_moves_to_the_history(api, create_clash):
    clash = create_clash()

    api.post(clash.path, decision="KEEP")

    assert api.list_values("/reviews", "awb") == []
    assert api.list_values("/reviews", "awb", reviewed=True) == [clash.task.awb]


@pytest.mark.parametrize(
    ("decision", "expected_cash"), [("KEEP", ["0.00", "500.00"]), ("ACCEPT", ["500.00", "0.00"])]
)
def test_voids_the_cash_of_the_loser(
    api, create_clash, sheet, other_sheet, decision, expected_cash
):
    api.post(create_clash().path, decision=decision, voidCash=True)

    assert list_cash(api, sheet, other_sheet) == expected_cash


def test_accept_replaces_the_winner_and_keeps_both_on_record(api, create_clash, sheet):
    clash = create_clash(build_winner=build_failed_attempt)

    api.post(clash.path, decision="ACCEPT")

    task = api.get_task(clash.task)
    assert (task["status"], task["timeline"][-1]["type"]) == ("DONE", "REVIEWED")
    assert [attempt["isApplied"] for attempt in task["attempts"]] == [False, True]
    assert api.get_sheet(sheet)["counters"] == build_counters(done=1)


def test_accept_leaves_the_winner_of_an_earlier_assignment(api, factory, agent, sheet):
    task = factory.create_task(sheet)
    factory.create_attempt(task, outcome="FAILED")
    api.assign_tasks(agent, task)
    factory.create_attempt(factory.reload(task), outcome="FAILED")
    clashing = factory.create_attempt(task, is_applied=False, review_reasons=["CONFLICT"])

    api.post(f"/reviews/{clashing.id}", decision="ACCEPT")

    attempts = api.get_task(task)["attempts"]
    assert [attempt["isApplied"] for attempt in attempts] == [True, False, True]


def test_accepted_failure_on_a_closed_sheet_becomes_unassigned(api, create_clash, other_sheet):
    clash = create_clash(build_loser=build_failed_attempt)
    api.close_sheet(other_sheet)

    task = api.post(clash.path, decision="ACCEPT").json()["task"]

    assert (task["status"], task["runSheetId"]) == ("FAILED", None)


def test_old_failure_cannot_cancel_a_new_assignment(api, create_clash, other_agent):
    clash = create_clash(build_failed_attempt, build_failed_attempt)
    api.assign_tasks(other_agent, clash.task)

    assert get_error(api.post(clash.path, decision="ACCEPT")) == (409, "DECISION_NOT_ALLOWED")


def test_accept_restores_cash_that_was_voided(api, create_clash):
    clash = create_clash()
    api.patch(f"/attempts/{clash.loser['id']}", isCashVoided=True)

    assert api.post(clash.path, decision="ACCEPT").json()["attempt"]["isCashVoided"] is False


def test_decision_notifies_both_agents(api, create_clash, agent, other_agent, published_events):
    clash = create_clash()
    published_events.clear()

    api.post(clash.path, decision="ACCEPT")

    assert list_notified_agents(published_events) == {agent.id, other_agent.id}


def test_replay_after_the_decision_repeats_the_first_response(
    api, create_clash, agent, send_attempt
):
    clash = create_clash(build_winner=build_failed_attempt)
    api.post(clash.path, decision="ACCEPT")

    replay = send_attempt(agent, clash.loser)

    assert (replay.status_code, replay.json()["taskStatus"]) == (409, "FAILED")
    assert api.get_task(clash.task)["status"] == "DONE"


def test_one_of_several_concurrent_decisions_stands(api, create_clash, sheet, other_sheet):
    path = create_clash().path

    responses = run_concurrently(
        lambda decision: api.post(path, decision=decision, voidCash=True), ["KEEP", "ACCEPT"] * 3
    )

    assert sorted(response.status_code for response in responses) == [200] + [409] * 5
    assert sorted(list_cash(api, sheet, other_sheet)) == ["0.00", "500.00"]


def test_flag_on_a_winner_can_only_be_acknowledged(api, factory, create_cod_task, sheet):
    attempt = factory.create_attempt(create_cod_task(sheet), review_reasons=["OUTSIDE_GEOFENCE"])
    path = f"/reviews/{attempt.id}"

    assert api.list_values("/reviews", "options") == [[{"decision": "KEEP", "voidableCash": None}]]
    assert get_error(api.post(path, decision="ACCEPT")) == (409, "DECISION_NOT_ALLOWED")
    assert get_error(api.post(path, decision="KEEP", voidCash=True)) == (409, "CASH_NOT_VOIDABLE")
    assert api.post(path, decision="KEEP").json()["attempt"]["isReviewed"] is True


def test_cash_of_the_winner_cannot_be_voided(api, create_clash):
    response = api.patch(f"/attempts/{create_clash().winner['id']}", isCashVoided=True)

    assert get_error(response) == (409, "CASH_NOT_VOIDABLE")


def test_voided_cash_can_be_restored(api, create_clash, sheet):
    clash = create_clash()
    api.post(clash.path, decision="KEEP", voidCash=True)

    api.patch(f"/attempts/{clash.loser['id']}", isCashVoided=False)

    assert list_cash(api, sheet) == ["500.00"]
