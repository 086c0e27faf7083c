from datetime import UTC, date, datetime, timedelta

import pytest

from app.core.events import EventType
from app.models import Attempt, RunSheet, SheetMembership
from app.services import reattempts
from tests.support.concurrency import run_concurrently
from tests.support.supervisor_client import SupervisorClient

DUE_DATE = date(2027, 3, 25)
# 00:00 on `DUE_DATE` in the hub's zone, Asia/Kolkata.
DUE_TIME = datetime(2027, 3, 24, 18, 30, tzinfo=UTC)


@pytest.fixture
def sheet(factory, agent):
    return factory.create_sheet(agent, date=DUE_DATE - timedelta(days=2))


@pytest.fixture
def task(create_due_task, sheet):
    return create_due_task(sheet, DUE_DATE)


@pytest.fixture
def run_job(context, run_async):
    return lambda now=DUE_TIME: run_async(reattempts.assign_due_reattempts, context, now)


@pytest.fixture
def get_placement(factory, session):
    def get_task_placement(task):
        sheet = session.get(RunSheet, factory.reload(task).run_sheet_id)
        return task.status, sheet.agent_id, sheet.date

    return get_task_placement


def test_puts_the_task_on_its_agents_sheet_for_the_day(run_job, task, agent, get_placement):
    run_job()

    assert get_placement(task) == ("PENDING", agent.id, DUE_DATE)


def test_waits_for_midnight_in_each_hubs_zone(run_job, task, factory, create_due_task):
    hub = factory.create_hub(time_zone="America/New_York")
    create_due_task(factory.create_sheet(factory.create_agent(hub)), DUE_DATE)
    new_york_midnight = datetime(2027, 3, 25, 4, tzinfo=UTC)
    second = timedelta(seconds=1)

    times = [DUE_TIME - second, DUE_TIME, new_york_midnight - second, new_york_midnight]

    assert [run_job(now) for now in times] == [0, 1, 0, 1]


def test_repeated_runs_leave_one_pending_task_with_its_history(run_job, task, count_rows):
    task_counts = [*run_concurrently(run_job, [DUE_TIME] * 4), run_job()]

    assert sum(task_counts) == 1
    assert [count_rows(model) for model in (RunSheet, SheetMembership, Attempt)] == [2, 2, 1]


def test_catches_up_onto_todays_sheet_after_downtime(run_job, task, agent, get_placement):
    run_job(DUE_TIME + timedelta(days=3))

    assert get_placement(task) == ("PENDING", agent.id, DUE_DATE + timedelta(days=3))


def test_assigns_a_task_that_closing_the_sheet_unassigned(
    run_job, client, supervisor_headers, sheet, task, agent, get_placement
):
    SupervisorClient(client, supervisor_headers).close_sheet(sheet).raise_for_status()

    run_job()

    assert get_placement(task) == ("PENDING", agent.id, DUE_DATE)


def test_ignores_the_date_of_an_earlier_failure(run_job, factory, task):
    run_job()
    factory.create_attempt(factory.reload(task), outcome="FAILED")

    assert run_job() == 0


def test_leaves_the_task_of_a_deactivated_agent_failed(run_job, factory, task, agent):
    agent.active = False
    factory.save(agent)

    assert (run_job(), factory.reload(task).status) == (0, "FAILED")


def test_leaves_a_task_that_is_reassigned_while_the_job_runs(
    context, run_async, factory, task, agent, other_agent, reassign_task, count_rows
):
    other_sheet = factory.create_sheet(other_agent)
    reassign_task(task, other_sheet)

    async def assign_listed_task():
        async with context.create_session() as session:
            return await reattempts.assign_to_agent(session, "BLR", agent.id, [task.id], DUE_DATE)

    assert run_async(assign_listed_task) == 0
    assert (factory.reload(task).run_sheet_id, count_rows(RunSheet)) == (other_sheet.id, 2)


def test_notifies_the_agent(run_job, task, agent, published_events):
    run_job()

    notified = {(event.type, event.agent_id) for event in published_events}
    assert notified == {(EventType.RUN_SHEETS_CHANGED, agent.id)}
