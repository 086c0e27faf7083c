from datetime import date

import pytest

from app.core.clock import get_now


@pytest.fixture(autouse=True)
def create_tasks(factory, hub, agent, other_sheet):
    sheet = factory.create_sheet(agent, date=date(2026, 3, 2))
    now = get_now()
    factory.create_task(sheet, awb="AWB1", created_at=now, consignee_name="Arjun Shetty")
    factory.create_task(sheet, awb="AWB2", created_at=now, status="FAILED", phone="+918012345")
    factory.create_task(other_sheet, awb="AWB3", created_at=now, type="FORWARD_PICKUP")
    factory.create_task(hub, awb="AWB4", created_at=now, address="100% Cotton Mills")
    factory.create_task(hub, awb="AWB44", created_at=now, status="DONE")


@pytest.mark.parametrize(
    ("query", "expected_awbs"),
    [
        ({"awb": " awb 4"}, ["AWB4"]),
        ({"search": "wb4"}, ["AWB4", "AWB44"]),
        ({"search": "awb 44"}, ["AWB44"]),
        ({"search": "SHETTY"}, ["AWB1"]),
        ({"search": "8012"}, ["AWB2"]),
        ({"search": "%"}, ["AWB4"]),
        ({"search": "_"}, []),
        ({"status": ["FAILED", "DONE"]}, ["AWB2", "AWB44"]),
        ({"type": "FORWARD_PICKUP"}, ["AWB3"]),
        ({"unassigned": True}, ["AWB4"]),
        ({"date": "2026-03-02"}, ["AWB1", "AWB2"]),
        ({"date": "2026-03-02", "status": "PENDING"}, ["AWB1"]),
    ],
)
def test_filters_tasks(api, query, expected_awbs):
    assert api.list_values("/tasks", "awb", **query) == expected_awbs


def test_filters_by_agent(api, other_agent):
    assert api.list_values("/tasks", "awb", agentId=other_agent.id) == ["AWB3"]


def test_search_follows_an_edit(api):
    [task_id] = api.list_values("/tasks", "id", awb="AWB1")

    api.patch(f"/tasks/{task_id}", consigneeName="Fatima Khan")

    assert api.list_values("/tasks", "awb", search="khan") == ["AWB1"]


def test_names_the_agent_and_the_sheet_date(api):
    [task] = api.get_json("/tasks", awb="AWB1")["items"]

    assert (task["agent"]["employeeId"], task["runSheetDate"]) == ("BLR-0142", "2026-03-02")


def test_lists_the_newest_task_first(api, factory, hub):
    factory.create_task(hub, awb="NEWEST", created_at=get_now())

    assert api.list_values("/tasks", "awb", limit=2) == ["NEWEST", "AWB1"]


@pytest.mark.parametrize(
    ("offset", "expected_awbs"), [(0, ["AWB1", "AWB2"]), (4, ["AWB44"]), (9, [])]
)
def test_every_page_has_the_total_count(api, offset, expected_awbs):
    page = api.get_json("/tasks", limit=2, offset=offset)

    assert [task["awb"] for task in page["items"]] == expected_awbs
    assert page["totalCount"] == 5


@pytest.mark.parametrize("query", [{"limit": 501}, {"offset": -1}, {"search": "a\x00"}])
def test_refuses_an_invalid_query(api, query):
    assert api.get("/tasks", **query).status_code == 422
