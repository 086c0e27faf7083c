import os
import secrets
from functools import partial

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import create_engine, func, select
from sqlalchemy.orm import Session

from app.application import create_app
from app.core.database import build_engine_url
from app.core.settings import Settings
from app.crud.locks import lock_tasks
from app.models import Base, ReasonCode, Task
from app.services.task_moves import move_tasks
from tests.support.databases import create_temporary_database
from tests.support.factory import Factory


@pytest.fixture(scope="session")
def settings(tmp_path_factory):
    with create_temporary_database() as database_url:
        yield Settings(
            database_url=database_url,
            redis_url=os.environ.get("TEST_REDIS_URL", "redis://localhost:6379"),
            jwt_secret=secrets.token_hex(32),
            media_directory=tmp_path_factory.mktemp("media"),
        )


@pytest.fixture(scope="session")
def engine(settings):
    engine = create_engine(build_engine_url(settings.database_url))
    yield engine
    engine.dispose()


@pytest.fixture
def session(engine):
    """A synchronous session for set-up and assertions. The tables are emptied after each test."""
    with Session(engine, expire_on_commit=False) as session:
        yield session
    with engine.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            if table is not ReasonCode.__table__:
                connection.execute(table.delete())


@pytest.fixture(scope="session")
def running_client(settings):
    with TestClient(create_app(settings)) as client:
        yield client


@pytest.fixture
def client(running_client, session):
    """Threads may share it: their requests run concurrently on the application's event loop."""
    return running_client


@pytest.fixture
def context(client):
    return client.app.state.context


@pytest.fixture
def run_async(client):
    """`run_async(function, *arguments)` awaits `function` on the event loop of `context`."""
    return client.portal.call


@pytest.fixture
def published_events(context, monkeypatch):
    events = []
    monkeypatch.setattr(context.events, "publish", events.append)
    return events


@pytest.fixture
def factory(session, settings):
    return Factory(session, settings)


@pytest.fixture
def hub(factory):
    return factory.create_hub(id="BLR")


@pytest.fixture
def agent(factory, hub):
    return factory.create_agent(hub, employee_id="BLR-0142")


@pytest.fixture
def supervisor(factory, hub):
    return factory.create_supervisor(hub, employee_id="S-001")


@pytest.fixture
def sheet(factory, agent):
    return factory.create_sheet(agent)


@pytest.fixture
def agent_headers(factory, agent):
    return factory.build_headers(agent)


@pytest.fixture
def supervisor_headers(factory, supervisor):
    return factory.build_headers(supervisor)


@pytest.fixture
def post_as_agent(client, agent_headers):
    """`post_as_agent(path, body, headers=agent_headers)` sends JSON."""
    return lambda path, body, headers=agent_headers: client.post(path, json=body, headers=headers)


@pytest.fixture
def other_agent(factory, hub):
    return factory.create_agent(hub, name="Imran Pasha")


@pytest.fixture
def count_rows(session):
    return lambda model: session.scalar(select(func.count()).select_from(model))


@pytest.fixture
def reassign_task(context, run_async):
    """`reassign_task(task, target_sheet)` moves a task as a job would; None unassigns it."""

    async def move_task(task, target_sheet):
        async with context.create_session() as session:
            tasks = await lock_tasks(session, Task.id == task.id)
            await move_tasks(session, tasks, target_sheet, actor_id=None)
            await session.commit()

    return partial(run_async, move_task)
