from dataclasses import replace
from datetime import timedelta
from uuid import uuid4

import pytest

from app.core.clock import get_now
from app.models import AgentPosition, LocationPing
from app.services import ping_retention

NOW = get_now()


@pytest.fixture
def create_ping(factory, agent):
    def create_aged_ping(age, **columns):
        defaults = {"at": NOW - age, "received_at": NOW - age, "lat": 12.97, "lng": 77.64}
        return factory.save(LocationPing(id=uuid4(), agent_id=agent.id, **defaults | columns))

    return create_aged_ping


@pytest.fixture
def run_job(context, run_async):
    def run_with_settings(**settings):
        job_context = replace(context, settings=context.settings.model_copy(update=settings))
        return run_async(ping_retention.delete_expired_pings, job_context, NOW)

    return run_with_settings


def test_deletes_pings_after_90_days_once(run_job, create_ping, session):
    create_ping(timedelta(days=90, seconds=1))
    kept_ping = create_ping(timedelta(days=90))

    assert [run_job(), run_job()] == [1, 0]
    assert session.query(LocationPing).all() == [kept_ping]


def test_retention_period_is_a_setting(run_job, create_ping):
    create_ping(timedelta(days=8))

    assert run_job(ping_retention_days=7) == 1


def test_keeps_a_new_ping_from_a_phone_with_a_wrong_clock(run_job, create_ping):
    create_ping(timedelta(0), at=NOW - timedelta(days=400))

    assert run_job() == 0


def test_deletes_a_backlog_larger_than_one_batch(run_job, create_ping, monkeypatch):
    monkeypatch.setattr(ping_retention, "BATCH_SIZE", 2)
    for _ in range(5):
        create_ping(timedelta(days=100))

    assert run_job() == 5


def test_deletes_only_expired_last_positions(run_job, factory, session, agent, other_agent):
    for user, age in ((agent, 91), (other_agent, 89)):
        factory.save(AgentPosition(agent_id=user.id, lat=1, lng=1, at=NOW - timedelta(days=age)))

    run_job()

    assert [item.agent_id for item in session.query(AgentPosition)] == [other_agent.id]
