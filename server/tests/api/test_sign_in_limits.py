import httpx2
import pytest
from passlib.context import CryptContext
from sqlalchemy import update

from app.core import security
from app.models import SignInAttempt
from app.services import password_checks
from tests.support.concurrency import run_concurrently
from tests.support.factory import PASSWORD

HUB_ADDRESS = "192.0.2.1"
OTHER_ADDRESS = "192.0.2.2"


@pytest.fixture
def sign_in(client, run_async, monkeypatch):
    """Returns the status code. `address` is only the client field of an in-process request."""
    fast_context = CryptContext(["bcrypt_sha256"], bcrypt_sha256__rounds=4)
    monkeypatch.setattr(security, "password_context", fast_context)

    async def post_login(identifier, password, address):
        transport = httpx2.ASGITransport(client.app, client=(address, 1))
        async with httpx2.AsyncClient(transport=transport, base_url=client.base_url) as caller:
            body = {"identifier": identifier, "password": password}
            return (await caller.post("/auth/login", json=body)).status_code

    return lambda identifier, password=PASSWORD, address=HUB_ADDRESS: run_async(
        post_login, identifier, password, address
    )


@pytest.fixture
def locked_agent(agent, sign_in):
    for _ in range(password_checks.MAX_ACCOUNT_FAILURES_AT_ADDRESS):
        sign_in(agent.employee_id, "wrong")
    return agent


@pytest.mark.parametrize("identifier", ["BLR-0142", "NOBODY"])
def test_sixth_failure_is_429_whether_or_not_the_account_exists(agent, sign_in, identifier):
    assert [sign_in(identifier, "wrong") for _ in range(6)] == [401] * 5 + [429]


def test_lockout_holds_for_the_correct_password(locked_agent, sign_in):
    assert sign_in(locked_agent.employee_id.lower()) == 429


def test_lockout_spares_colleagues_and_other_addresses(locked_agent, other_agent, sign_in):
    assert sign_in(other_agent.employee_id) == 200
    assert sign_in(locked_agent.employee_id, address=OTHER_ADDRESS) == 200


def test_lockout_ends_after_the_window(session, locked_agent, sign_in):
    created_at = SignInAttempt.created_at - password_checks.RATE_LIMIT_WINDOW
    session.execute(update(SignInAttempt).values(created_at=created_at))
    session.commit()

    assert sign_in(locked_agent.employee_id) == 200


def test_password_reset_ends_the_lockout(factory, locked_agent, sign_in):
    locked_agent.token_version += 1
    factory.save(locked_agent)

    assert sign_in(locked_agent.employee_id) == 200


def test_success_clears_earlier_failures(agent, sign_in):
    passwords = (["wrong"] * 4 + [PASSWORD]) * 2

    assert [sign_in(agent.employee_id, value) for value in passwords] == ([401] * 4 + [200]) * 2


def test_parallel_guesses_from_many_addresses_are_bounded(agent, sign_in):
    addresses = [f"192.0.2.{index}" for index in range(40)]

    statuses = run_concurrently(lambda value: sign_in(agent.employee_id, "wrong", value), addresses)

    assert statuses.count(401) <= password_checks.MAX_ACCOUNT_ATTEMPTS
    assert set(statuses) <= {401, 429}


def test_blocked_address_still_serves_accounts_that_signed_in_there(agent, sign_in):
    sign_in(agent.employee_id)
    for index in range(password_checks.MAX_FAILED_ACCOUNTS_AT_ADDRESS):
        sign_in(f"GUESS-{index}")

    assert sign_in("ANOTHER-GUESS") == 429
    assert sign_in(agent.employee_id) == 200
