from contextlib import ExitStack

import pytest
from starlette.websockets import WebSocketDisconnect

from app.api import events
from app.core.events import Event, EventType
from tests.support.factory import PASSWORD
from tests.support.payloads import build_attempt, build_ping, build_upload


@pytest.fixture
def open_socket(client):
    with ExitStack() as sockets:
        yield lambda: sockets.enter_context(client.websocket_connect("/events"))


@pytest.fixture
def open_subscription(factory, open_socket):
    def subscribe_user(user):
        socket = open_socket()
        socket.send_json({"token": factory.create_token(user)})
        assert socket.receive_json() == {"type": "READY"}
        return socket

    return subscribe_user


def receive_close_code(socket):
    with pytest.raises(WebSocketDisconnect) as closed:
        socket.receive_json()
    return closed.value.code


@pytest.mark.parametrize("greeting", ['{"token": "invalid"}', "{}", "not JSON"])
def test_socket_without_a_valid_token_is_closed(open_socket, greeting):
    socket = open_socket()

    socket.send_text(greeting)

    assert receive_close_code(socket) == 4401


def test_binary_greeting_is_closed(open_socket):
    socket = open_socket()

    socket.send_bytes(b"\x00")

    assert receive_close_code(socket) == 4401


def test_silent_socket_is_closed(open_socket, monkeypatch):
    monkeypatch.setattr(events, "GREETING_TIMEOUT_SECONDS", 0)

    assert receive_close_code(open_socket()) == 1013


def test_agent_hears_only_of_changes_that_others_make_to_their_work(
    factory, hub, agent, other_agent, sheet, open_subscription, post_as_agent, reassign_task
):
    socket = open_subscription(agent)
    post_as_agent("/attempts", build_attempt(factory.create_task(sheet)))
    reassign_task(factory.create_task(hub), factory.create_sheet(other_agent))

    reassign_task(factory.create_task(hub), sheet)

    assert socket.receive_json() == {
        "type": "RUN_SHEETS_CHANGED",
        "agentId": str(agent.id),
        "runSheetId": str(sheet.id),
    }


def test_supervisor_hears_of_pings_attempts_and_media(
    client, factory, supervisor, sheet, agent_headers, open_subscription, post_as_agent
):
    socket = open_subscription(supervisor)
    attempt = build_attempt(factory.create_task(sheet))

    post_as_agent("/pings", {"pings": [build_ping()]})
    post_as_agent("/attempts", attempt)
    client.post("/media", headers=agent_headers, **build_upload(attempt))

    assert [socket.receive_json()["type"] for _ in range(3)] == [
        "PINGS_RECEIVED",
        "ATTEMPT_RECEIVED",
        "MEDIA_RECEIVED",
    ]


def test_supervisor_receives_no_event_of_another_hub(
    context, run_async, factory, open_subscription
):
    supervisor = factory.create_supervisor(factory.create_hub(id="DEL"))
    socket = open_subscription(supervisor)

    run_async(context.events.publish, Event(EventType.PINGS_RECEIVED, "BLR"))
    run_async(context.events.publish, Event(EventType.TASKS_CHANGED, "DEL"))

    assert socket.receive_json() == {"type": "TASKS_CHANGED"}


def test_revocation_closes_the_socket(agent, open_subscription, post_as_agent, monkeypatch):
    monkeypatch.setattr(events, "TOKEN_CHECK_INTERVAL_SECONDS", 3600)
    socket = open_subscription(agent)

    post_as_agent("/auth/password", {"currentPassword": PASSWORD, "newPassword": "new-password"})

    assert receive_close_code(socket) == 4401


def test_revocation_without_an_event_closes_the_socket_at_the_next_check(
    factory, agent, open_subscription, monkeypatch
):
    monkeypatch.setattr(events, "TOKEN_CHECK_INTERVAL_SECONDS", 0.05)
    socket = open_subscription(agent)

    agent.active = False
    factory.save(agent)

    assert receive_close_code(socket) == 4401
