import pytest


@pytest.fixture
def create_due_task(factory):
    """`create_due_task(sheet, reattempt_date)` returns a FAILED task."""

    def create_task(sheet, reattempt_date):
        task = factory.create_task(sheet)
        factory.create_attempt(task, outcome="FAILED", reattempt_date=reattempt_date)
        return task

    return create_task
