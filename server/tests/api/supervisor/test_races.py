"""Each test holds for every order in which the concurrent requests take their locks."""

from decimal import Decimal
from functools import partial
from operator import call

import pytest
from sqlalchemy import select

from app.models import RunSheet, SheetMembership, Task
from tests.support.concurrency import run_concurrently
from tests.support.payloads import build_attempt, build_self_sheet
from tests.support.supervisor_client import build_counters, build_task_input

TASK_COUNT = 10


@pytest.fixture
def tasks(create_cod_task, sheet):
    return [create_cod_task(sheet) for _ in range(TASK_COUNT)]


@pytest.fixture
def deliveries(tasks, post_as_agent):
    return [partial(post_as_agent, "/attempts", build_attempt(task)) for task in tasks]


def send_concurrently(requests):
    return [response.status_code for response in run_concurrently(call, requests)]


@pytest.mark.parametrize("change", ["edit", "batch update", "assign", "unassign"])
def test_attempt_that_races_a_change_loses_nothing(
    api, sheet, other_agent, tasks, deliveries, change
):
    change_task = {
        "edit": lambda task: api.patch(f"/tasks/{task.id}", pieces=2),
        "batch update": lambda task: api.post("/tasks", tasks=[build_task_input(awb=task.awb)]),
        "assign": partial(api.assign_tasks, other_agent),
        "unassign": api.unassign_tasks,
    }[change]

    statuses = [
        send_concurrently([partial(change_task, task), deliver])
        for task, deliver in zip(tasks, deliveries, strict=True)
    ]

    assert all(changed in (200, 201, 409) and delivered == 201 for changed, delivered in statuses)
    assert api.list_values("/tasks", "status") == ["DONE"] * TASK_COUNT
    detail = api.get_sheet(sheet)
    assert (detail["counters"], detail["expectedCash"]) == (
        build_counters(done=TASK_COUNT),
        "5000.00",
    )


def test_attempts_that_race_a_closing_are_in_the_total_or_after_it(api, sheet, deliveries):
    statuses = send_concurrently(
        [*deliveries[:3], partial(api.close_sheet, sheet), *deliveries[3:]]
    )

    detail = api.get_sheet(sheet)
    late_cash = sum(
        Decimal(item["amount"]) for item in detail["cashItems"] if item["isAfterClosing"]
    )
    assert sorted(statuses) == [200] + [201] * TASK_COUNT
    assert detail["expectedCash"] == "5000.00"
    assert Decimal(detail["closing"]["cashChange"]) == late_cash


def test_one_of_several_concurrent_closings_stands(api, sheet, tasks):
    statuses = send_concurrently([partial(api.close_sheet, sheet)] * 5)

    assert sorted(statuses) == [200, 409, 409, 409, 409]


def test_assignment_that_races_a_closing_leaves_no_task_on_the_closed_sheet(
    api, factory, session, hub, agent, sheet
):
    assignments = [
        partial(api.assign_tasks, agent, factory.create_task(hub)) for _ in range(TASK_COUNT)
    ]

    statuses = send_concurrently(
        [*assignments[:3], partial(api.close_sheet, sheet), *assignments[3:]]
    )

    assert set(statuses) == {200}
    assert session.scalars(select(Task).where(Task.run_sheet_id == sheet.id)).all() == []


def test_concurrent_assignments_to_one_agent_share_one_sheet(api, factory, hub, agent, count_rows):
    assignments = [
        partial(api.assign_tasks, agent, factory.create_task(hub)) for _ in range(TASK_COUNT)
    ]

    assert set(send_concurrently(assignments)) == {200}
    assert count_rows(RunSheet) == 1


def test_overlapping_assignments_and_self_sheets_leave_each_task_one_holder(
    api, client, factory, session, hub
):
    tasks = [factory.create_task(hub) for _ in range(TASK_COUNT)]
    requests = []
    for index in range(TASK_COUNT):
        agent = factory.create_agent(hub)
        selection = (tasks[index:] + tasks[:index])[:6]
        self_sheet = build_self_sheet("UNKNOWN1", *(task.awb for task in reversed(selection)))
        requests += [
            partial(api.assign_tasks, agent, *selection),
            partial(
                client.post, "/runsheets", json=self_sheet, headers=factory.build_headers(agent)
            ),
        ]

    statuses = send_concurrently(requests)

    current_memberships = select(SheetMembership.task_id, SheetMembership.run_sheet_id).where(
        SheetMembership.removed_at.is_(None)
    )
    holders = dict(session.execute(select(Task.id, Task.run_sheet_id)).all())
    assert statuses == [200, 201] * TASK_COUNT
    assert len(holders) == TASK_COUNT + 1
    assert dict(session.execute(current_memberships).all()) == holders


def test_overlapping_batches_create_each_task_once(api):
    inputs = [build_task_input(awb=f"DS{number:08}") for number in range(200)]
    batches = [inputs, inputs[::-1], inputs[100:] + inputs[:100]] * 2

    responses = run_concurrently(lambda batch: api.post("/tasks", tasks=batch), batches)

    results = [item["result"] for response in responses for item in response.json()["items"]]
    assert (results.count("CREATED"), results.count("UNCHANGED")) == (200, 1000)
