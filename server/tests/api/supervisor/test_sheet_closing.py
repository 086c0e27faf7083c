import pytest

from tests.support.payloads import build_attempt
from tests.support.supervisor_client import build_counters, get_error, list_notified_agents


@pytest.fixture
def delivered_task(factory, create_cod_task, sheet):
    task = create_cod_task(sheet)
    factory.create_attempt(task)
    return task


def test_records_the_counted_cash_and_the_difference(api, sheet, delivered_task):
    detail = api.close_sheet(sheet, "450.50", note="Short of change").json()

    closing = detail["closing"]
    assert (detail["status"], detail["expectedCash"]) == ("CLOSED", "500.00")
    assert (closing["countedCash"], closing["cashDifference"]) == ("450.50", "-49.50")
    assert (closing["closedBy"]["employeeId"], closing["note"]) == ("S-001", "Short of change")


def test_unassigns_the_tasks_that_are_not_done(api, factory, sheet, delivered_task):
    tasks = [factory.create_task(sheet), factory.create_task(sheet, status="FAILED")]

    api.close_sheet(sheet)

    states = [(factory.reload(task).status, task.run_sheet_id) for task in [*tasks, delivered_task]]
    assert states == [("PENDING", None), ("FAILED", None), ("DONE", sheet.id)]


def test_keeps_counters_and_returns_after_the_parcels_go_out_again(
    api, factory, sheet, other_agent
):
    tasks = [factory.create_task(sheet), factory.create_task(sheet)]
    factory.create_attempt(tasks[1], outcome="FAILED")
    api.close_sheet(sheet)

    api.assign_tasks(other_agent, *tasks)
    factory.create_attempt(factory.reload(tasks[0]))

    detail = api.get_sheet(sheet)
    assert detail["counters"] == build_counters(failed=1, pending=1)
    assert [(task["result"], task["isToReturn"]) for task in detail["tasks"]] == [
        ("NOT_ATTEMPTED", True),
        ("FAILED", True),
    ]


def test_notifies_the_agent_when_no_task_moves(api, agent, sheet, delivered_task, published_events):
    api.close_sheet(sheet)

    assert list_notified_agents(published_events) == {agent.id}


def test_refuses_a_second_closing(api, sheet):
    api.close_sheet(sheet, "500")

    assert get_error(api.close_sheet(sheet, "0")) == (409, "SHEET_CLOSED")
    assert api.get_sheet(sheet)["closing"]["countedCash"] == "500.00"


def test_refuses_when_the_total_changed_since_it_was_shown(api, sheet, delivered_task):
    response = api.close_sheet(sheet, "0", expectedCash="0.00")

    assert get_error(response) == (409, "CASH_CHANGED")
    assert api.get_sheet(sheet)["status"] == "OPEN"


def test_late_attempt_shows_as_a_change_to_the_total(
    api, create_cod_task, agent, sheet, delivered_task, send_attempt
):
    late_task = create_cod_task(sheet, cod_amount=200)
    api.close_sheet(sheet, "500", expectedCash="500.00")

    send_attempt(agent, build_attempt(late_task))

    detail = api.get_sheet(sheet)
    closing = detail["closing"]
    assert (closing["expectedCashAtClosing"], detail["expectedCash"]) == ("500.00", "700.00")
    assert (closing["cashChange"], closing["cashDifference"]) == ("200.00", "-200.00")
    assert [item["isAfterClosing"] for item in detail["cashItems"]] == [False, True]
    assert detail["counters"] == build_counters(done=2)


def test_late_void_shows_as_a_change_to_the_total(api, factory, sheet, delivered_task):
    duplicate = factory.create_attempt(delivered_task, is_applied=False)
    api.close_sheet(sheet, "500")

    api.patch(f"/attempts/{duplicate.id}", isCashVoided=True)

    closing = api.get_sheet(sheet)["closing"]
    assert (closing["cashChange"], closing["cashDifference"]) == ("-500.00", "0.00")
