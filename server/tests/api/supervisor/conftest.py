from functools import partial

import pytest

from tests.support.supervisor_client import SupervisorClient


@pytest.fixture
def create_supervisor_client(client, factory):
    return lambda user: SupervisorClient(client, factory.build_headers(user))


@pytest.fixture
def api(create_supervisor_client, supervisor):
    return create_supervisor_client(supervisor)


@pytest.fixture
def other_sheet(factory, other_agent):
    return factory.create_sheet(other_agent)


@pytest.fixture
def create_cod_task(factory):
    return partial(factory.create_task, payment_mode="COD", cod_amount=500)


@pytest.fixture
def send_attempt(client, factory):
    """`send_attempt(agent, payload)` posts the attempt and returns the response."""
    return lambda agent, payload: client.post(
        "/attempts", json=payload, headers=factory.build_headers(agent)
    )


@pytest.fixture
def create_unverified_task(factory):
    return partial(factory.create_task, status="PENDING_VERIFY", consignee_name="", address="")
