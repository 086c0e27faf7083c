"""Generated from the route table: a new route is tested, or fails here until it has a request."""

from types import SimpleNamespace

import pytest
from sqlalchemy import select

from app.application import create_api
from app.models import Base
from tests.support.factory import PASSWORD
from tests.support.payloads import build_attempt, build_ping, build_self_sheet, build_upload
from tests.support.supervisor_client import SupervisorClient, build_task_input

PUBLIC_ROUTES = {"POST /auth/login", "GET /health"}
ROUTES_OF_BOTH_ROLES = {
    "POST /auth/refresh",
    "POST /auth/password",
    "GET /media/{id}",
    "GET /reason-codes",
}
ROUTES_WITH_IDS_IN_BODY = {
    "POST /attempts",
    "POST /media",
    "POST /supervisor/assignments",
    "POST /supervisor/unassignments",
}
ROUTES = [
    f"{method.upper()} {path}"
    for path, operations in create_api().openapi()["paths"].items()
    for method in operations
]
PROTECTED_ROUTES = [route for route in ROUTES if route not in PUBLIC_ROUTES]
ROLE_ROUTES = [route for route in PROTECTED_ROUTES if route not in ROUTES_OF_BOTH_ROLES]
RECORD_ROUTES = [
    route for route in PROTECTED_ROUTES if "{" in route or route in ROUTES_WITH_IDS_IN_BODY
]
COLLECTION_ROUTES = [route for route in PROTECTED_ROUTES if route not in RECORD_ROUTES]


def is_supervisor_route(route):
    return " /supervisor/" in route


@pytest.fixture
def records(client, factory, agent, sheet, supervisor_headers):
    """One hub's records of every kind."""
    done_task = factory.create_task(sheet, awb="PRIVATE1", payment_mode="COD", cod_amount=731)
    attempt = factory.create_attempt(done_task, review_reasons=["NO_LOCATION"])
    task = factory.create_task(sheet)
    SupervisorClient(client, supervisor_headers).patch(f"/users/{agent.id}", name="Private Agent")
    return SimpleNamespace(
        agent=agent,
        sheet=sheet,
        task=task,
        done_task=done_task,
        attempt=attempt,
        media=factory.create_media(attempt),
        attempt_without_media=factory.create_attempt(factory.create_task(sheet)),
        private_texts=["PRIVATE1", "Private Agent", "731.00", task.phone, str(sheet.id)],
    )


def build_options(records):
    """The arguments that make each route's request valid for the hub of `records`."""
    task = records.task
    task_ids = {"taskIds": [str(task.id)]}
    attempt = records.attempt_without_media
    manifest = f"AWB,Consignee,Phone,Address\n{task.awb},Arjun Shetty,9845012345,2 MG Road\n"
    new_user = {"employeeId": "NEW", "name": "Divya", "role": "agent", "password": PASSWORD}
    json_bodies = {
        "POST /auth/password": {"currentPassword": PASSWORD, "newPassword": "another-password"},
        "POST /attempts": build_attempt(task),
        "POST /pings": {"pings": [build_ping()]},
        "POST /runsheets": build_self_sheet(task.awb),
        "POST /supervisor/users": new_user,
        "PATCH /supervisor/users/{user_id}": {"active": False},
        "POST /supervisor/tasks": {"tasks": [build_task_input(awb=task.awb)]},
        "PATCH /supervisor/tasks/{task_id}": {"pieces": 2},
        "POST /supervisor/assignments": {"agentId": str(records.agent.id)} | task_ids,
        "POST /supervisor/unassignments": task_ids,
        "POST /supervisor/reviews/{attempt_id}": {"decision": "KEEP"},
        "PATCH /supervisor/attempts/{attempt_id}": {"isCashVoided": False},
        "POST /supervisor/runsheets/{sheet_id}/close": {"countedCash": "0"},
    }
    return {route: {"json": body} for route, body in json_bodies.items()} | {
        "GET /tasks/lookup": {"params": {"awb": task.awb}},
        "POST /media": build_upload(
            {"id": str(attempt.id), "signatureMediaId": str(attempt.signature_media_id)}
        ),
        "POST /supervisor/imports": {"files": {"file": ("manifest.csv", manifest)}},
    }


@pytest.fixture
def call_route(client, factory, records):
    """`call_route(route, user)` sends a valid request; `user=None` sends no token."""

    def send_request(route, user):
        method, template = route.split()
        path = template.format(
            user_id=records.agent.id,
            agent_id=records.agent.id,
            sheet_id=records.sheet.id,
            task_id=(records.done_task if method == "GET" else records.task).id,
            attempt_id=records.attempt.id,
            id=records.media.id,
        )
        headers = factory.build_headers(user) if user else {}
        return client.request(
            method, path, headers=headers, **build_options(records).get(route, {})
        )

    return send_request


@pytest.fixture
def call_from_other_hub(call_route, factory, session, hub):
    """Also asserts that the request changes no row of `hub`."""

    def list_hub_rows():
        tables = [table for table in Base.metadata.sorted_tables if "hub_id" in table.c]
        statements = [
            select(table).where(table.c.hub_id == hub.id).order_by(*table.primary_key)
            for table in tables
        ]
        return [session.execute(statement).all() for statement in statements]

    def send_request(route):
        role = "supervisor" if is_supervisor_route(route) else "agent"
        expected_rows = list_hub_rows()
        response = call_route(route, factory.create_agent(factory.create_hub(), role=role))
        assert list_hub_rows() == expected_rows
        return response

    return send_request


@pytest.mark.parametrize("route", PROTECTED_ROUTES)
def test_accepts_the_right_role_of_the_hub(call_route, agent, supervisor, route):
    response = call_route(route, supervisor if is_supervisor_route(route) else agent)

    assert response.is_success, response.text


@pytest.mark.parametrize("route", PROTECTED_ROUTES)
def test_refuses_a_request_without_a_token(call_route, route):
    assert call_route(route, None).status_code == 401


@pytest.mark.parametrize("route", ROLE_ROUTES)
def test_refuses_the_wrong_role(call_route, agent, supervisor, route):
    assert call_route(route, agent if is_supervisor_route(route) else supervisor).status_code == 403


@pytest.mark.parametrize("route", RECORD_ROUTES)
def test_record_does_not_exist_for_another_hub(call_from_other_hub, route):
    assert call_from_other_hub(route).status_code == 404


@pytest.mark.parametrize("route", COLLECTION_ROUTES)
def test_reveals_nothing_to_another_hub(call_from_other_hub, records, route):
    response = call_from_other_hub(route)

    assert response.is_success
    assert [text for text in records.private_texts if text in response.text] == []
