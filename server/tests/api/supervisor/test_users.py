import pytest

from tests.support.concurrency import run_concurrently
from tests.support.factory import PASSWORD
from tests.support.supervisor_client import get_error

NEW_USER = {"employeeId": "BLR-0200", "name": "Divya Rao", "role": "agent", "password": PASSWORD}


def sign_in(client, identifier, password=PASSWORD):
    return client.post("/auth/login", json={"identifier": identifier, "password": password})


def test_creates_an_agent_without_email_who_can_sign_in(api, client):
    response = api.post("/users", **NEW_USER)

    assert response.status_code == 201
    assert (response.json()["hubId"], response.json()["email"]) == ("BLR", None)
    assert sign_in(client, "BLR-0200").json()["user"]["id"] == response.json()["id"]


@pytest.mark.parametrize("email", ["divya@courier.local", "divya@courier.test"])
def test_email_of_a_private_domain_signs_in(api, client, email):
    api.post("/users", **NEW_USER, email=email)

    assert sign_in(client, email).status_code == 200


def test_refuses_an_employee_id_that_differs_only_in_case(api, agent):
    response = api.post("/users", **NEW_USER | {"employeeId": "blr-0142"})

    assert get_error(response) == (409, "EMPLOYEE_ID_TAKEN")


def test_refuses_an_edit_to_an_email_in_use(api, factory, hub, agent):
    factory.create_agent(hub, email="divya@example.com")

    response = api.patch(f"/users/{agent.id}", email="Divya@example.com")

    assert get_error(response) == (409, "EMAIL_TAKEN")


def test_edit_changes_only_the_given_fields_and_keeps_tokens(api, client, agent, agent_headers):
    user = api.patch(f"/users/{agent.id}", name="Ravi K", role="agent", active=True).json()

    assert (user["name"], user["employeeId"]) == ("Ravi K", "BLR-0142")
    assert client.get("/runsheets", headers=agent_headers).status_code == 200


def test_null_clears_the_email_and_no_other_field(api, factory, hub):
    agent = factory.create_agent(hub, email="ravi@example.com")

    user = api.patch(f"/users/{agent.id}", email=None, name=None).json()

    assert (user["email"], user["name"]) == (None, "Ravi Kumar")


@pytest.mark.parametrize(
    "change", [{"active": False}, {"password": "another-password"}, {"role": "supervisor"}]
)
def test_revokes_tokens(api, client, agent, agent_headers, change):
    api.patch(f"/users/{agent.id}", **change)

    assert client.post("/auth/refresh", headers=agent_headers).status_code == 401


def test_reactivation_allows_sign_in_but_not_the_old_token(api, client, agent, agent_headers):
    api.patch(f"/users/{agent.id}", active=False)

    api.patch(f"/users/{agent.id}", active=True)

    assert client.get("/runsheets", headers=agent_headers).status_code == 401
    assert sign_in(client, agent.employee_id).status_code == 200


def test_password_reset_replaces_the_password(api, client, agent):
    api.patch(f"/users/{agent.id}", password="another-password")

    assert sign_in(client, agent.employee_id).status_code == 401
    assert sign_in(client, agent.employee_id, "another-password").status_code == 200


@pytest.mark.parametrize(
    "change", [{"active": False}, {"role": "agent"}, {"password": "another-password"}]
)
def test_supervisor_cannot_lock_themselves_out(api, supervisor, change):
    response = api.patch(f"/users/{supervisor.id}", **change)

    assert get_error(response) == (409, "SELF_LOCKOUT")


def test_two_supervisors_cannot_deactivate_each_other_at_once(
    api, create_supervisor_client, factory, hub, supervisor
):
    colleague = factory.create_supervisor(hub)
    calls = [(api, colleague.id), (create_supervisor_client(colleague), supervisor.id)]

    responses = run_concurrently(
        lambda call: call[0].patch(f"/users/{call[1]}", active=False), calls
    )

    assert sorted(response.status_code for response in responses) == [200, 401]


def test_counts_open_sheets_for_the_deactivation_warning(api, factory, agent, sheet):
    factory.create_sheet(agent, status="CLOSED")

    assert api.get_json(f"/users/{agent.id}")["openSheetCount"] == 1


@pytest.mark.parametrize(
    ("query", "expected_names"),
    [
        ({}, ["Anita Desai", "Divya Rao", "Ravi Kumar"]),
        ({"search": "blr-01"}, ["Ravi Kumar"]),
        ({"search": "divya"}, ["Divya Rao"]),
        ({"role": "agent", "active": True}, ["Ravi Kumar"]),
        ({"active": False}, ["Divya Rao"]),
    ],
)
def test_filters_users(api, factory, hub, agent, query, expected_names):
    factory.create_agent(hub, name="Divya Rao", active=False)

    assert api.list_values("/users", "name", **query) == expected_names
