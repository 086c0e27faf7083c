from datetime import timedelta

import pytest
from sqlalchemy import select

from app.core.events import EventType
from app.crud.locks import lock_assigned_sheet, lock_tasks
from app.models import SheetMembership, Task
from app.models.enums import TaskStatus
from app.services.task_moves import move_tasks


@pytest.fixture
def move_task(context, run_async, supervisor, sheet):
    async def move_locked_tasks(task, agent, sheet_date=sheet.date, should_commit=True):
        async with context.create_session() as session:
            target = agent and await lock_assigned_sheet(
                session, agent.hub_id, agent.id, sheet_date
            )
            tasks = await lock_tasks(session, Task.id == task.id)
            await move_tasks(session, tasks, target, supervisor.id)
            await (session.commit() if should_commit else session.rollback())
            return tasks[0]

    return lambda *arguments, **options: run_async(lambda: move_locked_tasks(*arguments, **options))


def test_reassignment_reopens_a_failed_task(factory, hub, sheet, move_task):
    task = factory.create_task(sheet, status=TaskStatus.FAILED)

    moved_task = move_task(task, factory.create_agent(hub))

    assert moved_task.status is TaskStatus.PENDING
    assert moved_task.run_sheet_id != sheet.id


def test_failed_task_without_details_reopens_as_pending_verify(factory, agent, sheet, move_task):
    task = factory.create_task(sheet, status=TaskStatus.FAILED, consignee_name="")

    assert move_task(task, agent).status is TaskStatus.PENDING_VERIFY


def test_history_keeps_the_status_on_the_earlier_sheet(factory, session, agent, sheet, move_task):
    task = factory.create_task(sheet, status=TaskStatus.FAILED)

    moved_task = move_task(task, agent, sheet.date + timedelta(days=1))

    history = session.execute(
        select(SheetMembership.run_sheet_id, SheetMembership.status_at_removal).order_by("id")
    )
    assert history.all() == [(sheet.id, TaskStatus.FAILED), (moved_task.run_sheet_id, None)]


def test_unassigned_failed_task_stays_failed(factory, sheet, move_task):
    moved_task = move_task(factory.create_task(sheet, status=TaskStatus.FAILED), None)

    assert (moved_task.run_sheet_id, moved_task.status) == (None, TaskStatus.FAILED)


def test_done_task_does_not_move(factory, sheet, move_task):
    task = factory.create_task(sheet, status=TaskStatus.DONE)

    assert move_task(task, None).run_sheet_id == sheet.id


def test_both_agents_are_notified(factory, hub, agent, sheet, move_task, published_events):
    other_agent = factory.create_agent(hub)

    move_task(factory.create_task(sheet), other_agent)

    assert {(event.type, event.agent_id) for event in published_events} == {
        (EventType.RUN_SHEETS_CHANGED, agent.id),
        (EventType.RUN_SHEETS_CHANGED, other_agent.id),
    }


def test_rollback_publishes_nothing(factory, sheet, move_task, published_events):
    move_task(factory.create_task(sheet), None, should_commit=False)

    assert published_events == []
