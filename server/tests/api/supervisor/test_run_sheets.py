from datetime import timedelta

import pytest

from tests.support.payloads import build_attempt, build_failed_attempt, build_self_sheet
from tests.support.supervisor_client import build_counters


@pytest.fixture
def previous_sheet(factory, agent, sheet):
    return factory.create_sheet(agent, date=sheet.date - timedelta(days=1))


def list_flagged_awbs(detail, flag):
    return [task["awb"] for task in detail["tasks"] if task[flag]]


def test_counts_each_result(api, factory, create_unverified_task, sheet):
    factory.create_attempt(factory.create_task(sheet))
    factory.create_attempt(factory.create_task(sheet), outcome="FAILED")
    factory.create_task(sheet)
    create_unverified_task(sheet)

    assert api.get_sheet(sheet)["counters"] == build_counters(done=1, failed=1, pending=2)


def test_task_withdrawn_on_the_same_day_does_not_count(api, factory, sheet, other_agent):
    api.assign_tasks(other_agent, factory.create_task(sheet))

    detail = api.get_sheet(sheet)

    assert (detail["counters"], detail["tasks"]) == (build_counters(), [])


def test_reassignment_does_not_change_the_previous_day(api, factory, previous_sheet, agent):
    tasks = [factory.create_task(previous_sheet) for _ in range(2)]
    factory.create_attempt(tasks[0], outcome="FAILED")

    api.assign_tasks(agent, *tasks)
    for task in tasks:
        factory.create_attempt(factory.reload(task))

    assert api.get_sheet(previous_sheet)["counters"] == build_counters(failed=1, pending=1)


def test_failed_task_reassigned_to_its_own_sheet_counts_once(api, factory, agent, sheet):
    task = factory.create_task(sheet)
    factory.create_attempt(task, outcome="FAILED")

    api.assign_tasks(agent, task)

    assert api.get_sheet(sheet)["counters"] == build_counters(pending=1)


def test_offline_delivery_counts_for_its_agent_after_a_reassignment(
    api, create_cod_task, agent, sheet, other_agent, other_sheet, send_attempt
):
    task = create_cod_task(sheet)
    api.assign_tasks(other_agent, task)

    send_attempt(agent, build_attempt(task))

    first, second = api.get_sheet(sheet), api.get_sheet(other_sheet)
    assert (first["counters"], first["expectedCash"]) == (build_counters(done=1), "500.00")
    assert (second["counters"], second["expectedCash"]) == (build_counters(), "0.00")


def test_offline_failure_counts_for_its_agent_after_a_reassignment(
    api, factory, agent, sheet, other_agent, other_sheet, send_attempt
):
    task = factory.create_task(sheet)
    api.assign_tasks(other_agent, task)

    send_attempt(agent, build_failed_attempt(task))

    assert api.get_sheet(sheet)["counters"] == build_counters(failed=1)
    assert api.get_sheet(other_sheet)["counters"] == build_counters(pending=1)


def test_itemizes_the_expected_cash_to_the_coin(api, create_cod_task, factory, sheet):
    for amount in ["0.10", "0.20"]:
        factory.create_attempt(create_cod_task(sheet, cod_amount=amount))
    factory.create_attempt(create_cod_task(sheet), is_applied=False, is_cash_voided=True)
    factory.create_attempt(factory.create_task(sheet))

    detail = api.get_sheet(sheet)

    assert detail["expectedCash"] == "0.30"
    assert [(item["amount"], item["isCashVoided"]) for item in detail["cashItems"]] == [
        ("0.10", False),
        ("0.20", False),
        ("500.00", True),
    ]


def test_lists_undelivered_parcels_and_collected_pickups(api, factory, sheet):
    factory.create_task(sheet, awb="PENDING")
    factory.create_attempt(factory.create_task(sheet, awb="FAILED"), outcome="FAILED")
    factory.create_attempt(factory.create_task(sheet, awb="DELIVERED"))
    factory.create_attempt(factory.create_task(sheet, awb="COLLECTED", type="REVERSE_PICKUP"))
    factory.create_task(sheet, awb="UNCOLLECTED", type="FORWARD_PICKUP")

    detail = api.get_sheet(sheet)

    assert list_flagged_awbs(detail, "isToReturn") == ["FAILED", "PENDING"]
    assert list_flagged_awbs(detail, "isCollected") == ["COLLECTED"]


def test_failed_parcel_that_moved_to_a_self_drs_is_not_to_return(
    api, factory, sheet, post_as_agent
):
    task = factory.create_task(sheet)
    factory.create_attempt(task, outcome="FAILED")

    post_as_agent("/runsheets", build_self_sheet(task.awb))

    [item] = api.get_sheet(sheet)["tasks"]
    assert (item["result"], item["isToReturn"]) == ("FAILED", False)


def test_counts_open_reviews(api, factory, sheet):
    factory.create_attempt(factory.create_task(sheet), review_reasons=["NO_LOCATION"])
    factory.create_attempt(factory.create_task(sheet))

    assert api.list_values("/runsheets", "openReviewCount") == [1]


def test_filters_sheets(api, agent, sheet, previous_sheet, other_sheet):
    api.close_sheet(other_sheet)

    assert api.list_values("/runsheets", "id", date=previous_sheet.date) == [str(previous_sheet.id)]
    assert api.list_values("/runsheets", "id", status="CLOSED") == [str(other_sheet.id)]
    assert api.list_values("/runsheets", "id", agentId=agent.id) == [
        str(sheet.id),
        str(previous_sheet.id),
    ]
