from datetime import timedelta

import jwt
import pytest

from app.core import security
from app.core.clock import get_now
from tests.support.factory import PASSWORD

NEW_PASSWORD = "a-new-password"


@pytest.fixture
def sign_in(client):
    def post_login(identifier, password=PASSWORD):
        return client.post("/auth/login", json={"identifier": identifier, "password": password})

    return post_login


@pytest.fixture
def refresh_session(client):
    return lambda headers: client.post("/auth/refresh", headers=headers)


@pytest.fixture
def change_password(post_as_agent):
    return lambda current, new: post_as_agent(
        "/auth/password", {"currentPassword": current, "newPassword": new}
    )


def build_headers(token):
    return {"Authorization": f"Bearer {token}"}


@pytest.mark.parametrize("identifier", ["BLR-0007", " blr-0007 ", "RAVI@Example.com"])
def test_identifier_is_an_employee_id_or_email_in_any_case(factory, hub, sign_in, identifier):
    agent = factory.create_agent(hub, employee_id="BLR-0007", email="ravi@example.com")

    user = sign_in(identifier).json()["user"]

    assert (user["id"], user["hub"]["timeZone"]) == (str(agent.id), "Asia/Kolkata")


def test_token_lasts_72_hours(agent, sign_in):
    token = sign_in(agent.employee_id).json()["token"]

    claims = jwt.decode(token, options={"verify_signature": False})

    assert claims["exp"] - claims["iat"] == 72 * 3600


def test_unknown_account_and_wrong_password_look_the_same(agent, sign_in):
    unknown, wrong = sign_in("NOBODY"), sign_in(agent.employee_id, "wrong")

    assert (unknown.status_code, unknown.json()["code"]) == (401, "INVALID_CREDENTIALS")
    assert (wrong.status_code, wrong.json()) == (401, unknown.json())


def test_unknown_account_costs_a_password_hash(sign_in, monkeypatch):
    calls = []
    monkeypatch.setattr(security.password_context, "dummy_verify", lambda: calls.append("hash"))

    sign_in("NOBODY")

    assert calls == ["hash"]


def test_acceptance_check_1_inactive_account_gets_no_token(factory, hub, sign_in):
    response = sign_in(factory.create_agent(hub, active=False).employee_id)

    assert response.status_code == 403
    assert response.json() == {"code": "ACCOUNT_INACTIVE", "detail": "account is inactive"}


def test_wrong_password_does_not_reveal_an_inactive_account(factory, hub, sign_in):
    assert sign_in(factory.create_agent(hub, active=False).employee_id, "wrong").status_code == 401


def test_refresh_returns_a_working_token(agent_headers, refresh_session):
    token = refresh_session(agent_headers).json()["token"]

    assert refresh_session(build_headers(token)).status_code == 200


def test_token_that_worked_is_refused_after_72_hours(agent_headers, refresh_session, monkeypatch):
    assert refresh_session(agent_headers).status_code == 200

    monkeypatch.setattr(security, "get_now", lambda: get_now() + timedelta(hours=72))

    assert refresh_session(agent_headers).status_code == 401


@pytest.mark.parametrize(
    ("key", "algorithm"), [(jwt.Key.load("x" * 32, "HS256"), "HS256"), (None, "none")]
)
def test_token_without_the_servers_signature_is_refused(agent, refresh_session, key, algorithm):
    claims = {"sub": str(agent.id), "ver": 0, "exp": get_now() + timedelta(hours=1)}

    assert refresh_session(build_headers(jwt.encode(claims, key, algorithm))).status_code == 401


def test_deactivation_takes_effect_at_the_next_request(
    factory, agent, agent_headers, refresh_session
):
    agent.active = False
    factory.save(agent)

    assert refresh_session(agent_headers).status_code == 401


def test_password_change_revokes_earlier_tokens(agent_headers, change_password, refresh_session):
    token = change_password(PASSWORD, NEW_PASSWORD).json()["token"]

    assert refresh_session(agent_headers).status_code == 401
    assert refresh_session(build_headers(token)).status_code == 200


def test_every_character_of_a_long_password_counts(agent, change_password, sign_in):
    change_password(PASSWORD, "x" * 100 + "a")

    assert sign_in(agent.employee_id, "x" * 100 + "b").status_code == 401
    assert sign_in(agent.employee_id, "x" * 100 + "a").status_code == 200


def test_wrong_current_password_does_not_end_the_session(change_password):
    response = change_password("wrong", NEW_PASSWORD)

    assert (response.status_code, response.json()["code"]) == (422, "WRONG_CURRENT_PASSWORD")


def test_short_new_password_is_refused_and_not_echoed(change_password):
    detail = change_password(PASSWORD, "s3cret").json()["detail"]

    assert "newPassword" in detail
    assert "s3cret" not in detail
