from datetime import timedelta

import pytest

from app.core.events import EventType
from app.models import RunSheet, Task
from app.models.enums import TaskStatus, TaskType
from tests.support.concurrency import run_concurrently
from tests.support.payloads import build_attempt, build_self_sheet


@pytest.fixture
def submit_sheet(post_as_agent):
    return lambda *arguments: post_as_agent("/runsheets", *arguments)


@pytest.fixture
def look_up_awb(client, agent_headers):
    return lambda awb: client.get(
        "/tasks/lookup", params={"awb": awb}, headers=agent_headers
    ).json()


def list_statuses(response):
    return [result["claimStatus"] for result in response.json()["results"]]


def test_each_awb_gets_its_own_answer(factory, hub, other_agent, submit_sheet):
    tasks = [
        factory.create_task(hub),
        factory.create_task(hub, status=TaskStatus.DONE),
        factory.create_task(factory.create_sheet(other_agent)),
        factory.create_task(factory.create_hub()),
    ]

    response = submit_sheet(build_self_sheet(*(task.awb for task in tasks)))

    assert response.status_code == 201
    assert list_statuses(response) == ["LINKED", "ALREADY_DONE", *["ASSIGNED_ELSEWHERE"] * 2]
    assert [row["taskId"] for row in response.json()["results"]] == [str(t.id) for t in tasks]


def test_unknown_awb_becomes_an_unverified_task_under_the_phones_id(session, submit_sheet):
    body = build_self_sheet(" ds4820 1734 ")

    response = submit_sheet(body)

    task = session.get(Task, body["items"][0]["taskId"])
    assert list_statuses(response) == ["UNKNOWN_AWB"]
    assert (task.awb, task.status) == ("DS48201734", TaskStatus.PENDING_VERIFY)
    assert session.get(RunSheet, task.run_sheet_id).source == "SELF"


def test_own_failed_task_moves_and_reopens(factory, sheet, submit_sheet):
    task = factory.create_task(sheet, status=TaskStatus.FAILED)
    body = build_self_sheet(items=[{"taskId": str(task.id), "awb": task.awb}])

    assert list_statuses(submit_sheet(body)) == ["LINKED"]
    assert (factory.reload(task).status, str(task.run_sheet_id)) == ("PENDING", body["id"])


def test_repeated_awb_creates_one_task(submit_sheet, count_rows):
    results = submit_sheet(build_self_sheet("DS0001", "ds0001")).json()["results"]

    assert results[0] == results[1]
    assert count_rows(Task) == 1


def test_future_date_is_stored_as_the_hubs_today(session, sheet, submit_sheet):
    body = build_self_sheet("DS0001", date=str(sheet.date + timedelta(days=400)))

    assert [submit_sheet(body).status_code for _ in range(2)] == [201, 200]
    assert session.get(RunSheet, body["id"]).date == sheet.date


def test_replay_repeats_the_first_result(session, submit_sheet, reassign_task):
    body = build_self_sheet("DS0001")
    first = submit_sheet(body)
    reassign_task(session.get(Task, body["items"][0]["taskId"]), None)

    replay = submit_sheet(body)

    assert (replay.status_code, replay.json()) == (200, first.json())


def test_sheet_id_reused_for_other_items_is_refused(submit_sheet):
    body = build_self_sheet("DS0001")
    submit_sheet(body)

    assert submit_sheet(build_self_sheet("DS0002", id=body["id"])).json()["code"] == "ID_REUSED"


def test_task_id_of_another_awb_is_refused(factory, hub, submit_sheet, count_rows):
    item = {"taskId": str(factory.create_task(hub).id), "awb": "DS-OTHER"}

    assert submit_sheet(build_self_sheet(items=[item])).json()["code"] == "ID_REUSED"
    assert count_rows(RunSheet) == 0


@pytest.mark.parametrize(("item_count", "status_code"), [(0, 422), (200, 201), (201, 422)])
def test_sheet_has_1_to_200_items(submit_sheet, item_count, status_code):
    body = build_self_sheet(*(f"DS{index:04}" for index in range(item_count)))

    assert submit_sheet(body).status_code == status_code


def test_attempt_on_a_rejected_item_is_kept_and_leaves_the_task_alone(
    factory, other_agent, submit_sheet, post_as_agent
):
    task = factory.create_task(factory.create_sheet(other_agent))
    sheet_id = submit_sheet(build_self_sheet(task.awb)).json()["id"]

    response = post_as_agent("/attempts", build_attempt(task, runSheetId=sheet_id))

    assert (response.status_code, response.json()["reviewReasons"]) == (409, ["CONFLICT"])
    assert (factory.reload(task).status, task.attempt_count) == (TaskStatus.PENDING, 0)


def test_own_sheet_notifies_supervisors_only(submit_sheet, published_events):
    submit_sheet(build_self_sheet("DS0001"))

    assert [event.type for event in published_events] == [EventType.TASKS_CHANGED]


def test_concurrent_claims_give_each_awb_to_exactly_one_agent(factory, hub, submit_sheet):
    awbs = [factory.create_task(hub).awb for _ in range(10)]
    awbs += [f"NEW{index:03}" for index in range(10)]
    requests = [
        (build_self_sheet(*awbs[::step]), factory.build_headers(factory.create_agent(hub)))
        for step in (1, -1) * 4
    ]

    responses = run_concurrently(lambda request: submit_sheet(*request), requests)

    accepted_awbs = [
        result["awb"]
        for response in responses
        for result in response.json()["results"]
        if result["claimStatus"] != "ASSIGNED_ELSEWHERE"
    ]
    assert sorted(accepted_awbs) == sorted(awbs)


def test_20_concurrent_replays_create_one_sheet(submit_sheet):
    responses = run_concurrently(submit_sheet, [build_self_sheet("DS0001", "DS0002")] * 20)

    assert sorted(response.status_code for response in responses) == [200] * 19 + [201]
    assert len({response.text for response in responses}) == 1


def test_lookup_prefers_the_delivery_leg(factory, hub, look_up_awb):
    factory.create_task(hub, awb="DS0001", type=TaskType.REVERSE_PICKUP)
    delivery = factory.create_task(hub, awb="DS0001")

    assert look_up_awb("ds0001")["task"]["id"] == str(delivery.id)


def test_lookup_offers_the_return_leg_of_a_delivered_shipment(factory, hub, look_up_awb):
    factory.create_task(hub, awb="DS0001", status=TaskStatus.DONE)
    factory.create_task(hub, awb="DS0001", type=TaskType.REVERSE_PICKUP)

    assert look_up_awb("DS0001")["task"]["type"] == "REVERSE_PICKUP"


def test_lookup_reveals_no_task_that_the_agent_cannot_claim(factory, look_up_awb):
    task = factory.create_task(factory.create_hub())

    assert look_up_awb(task.awb) == {"claimStatus": "ASSIGNED_ELSEWHERE", "task": None}
    assert look_up_awb("UNKNOWN1") == {"claimStatus": "UNKNOWN_AWB", "task": None}
