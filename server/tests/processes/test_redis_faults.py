import json

import pytest
from websockets.sync.client import connect

from tests.support.factory import PASSWORD
from tests.support.payloads import build_attempt, build_ping, build_self_sheet, build_upload
from tests.support.processes import WAIT_TIMEOUT_SECONDS, RedisProcess, wait_until

RELOAD_EVENT = {"type": "RUN_SHEETS_CHANGED"}


@pytest.fixture
def redis(exit_stack):
    return exit_stack.enter_context(RedisProcess())


@pytest.fixture
def open_subscription(factory, supervisor, exit_stack):
    def subscribe_supervisor(api):
        socket = exit_stack.enter_context(connect(f"ws://127.0.0.1:{api.port}/events", proxy=None))
        socket.send(json.dumps({"token": factory.create_token(supervisor)}))
        assert receive_event(socket) == {"type": "READY"}
        return socket

    return subscribe_supervisor


def receive_event(socket):
    return json.loads(socket.recv(WAIT_TIMEOUT_SECONDS))


def test_event_crosses_from_one_api_process_to_another(
    redis, start_api, open_subscription, agent, agent_headers
):
    socket = open_subscription(start_api(redis_url=redis.url))
    sender = start_api(agent_headers, redis_url=redis.url)

    sender.client.post("/pings", json={"pings": [build_ping()]})

    expected = {"type": "PINGS_RECEIVED", "agentId": str(agent.id)}
    assert wait_until(lambda: receive_event(socket) == expected)


@pytest.mark.parametrize("fault", [RedisProcess.shut_down, RedisProcess.freeze])
def test_agents_work_without_redis_and_sockets_recover(
    factory, redis, start_api, open_subscription, agent, agent_headers, sheet, fault
):
    api = start_api(agent_headers, redis_url=redis.url)
    socket = open_subscription(api)
    attempt = build_attempt(factory.create_task(sheet))
    credentials = {"identifier": agent.employee_id, "password": PASSWORD}

    with fault(redis):
        responses = [
            api.client.post("/auth/login", json=credentials),
            api.client.post("/attempts", json=attempt),
            api.client.post("/media", **build_upload(attempt)),
            api.client.post("/runsheets", json=build_self_sheet("DS0001")),
            api.client.get("/runsheets"),
            api.client.get("/health"),
        ]
        wait_until(lambda: "redis_publish_failed" in api.log_path.read_text())
        wait_until(lambda: "redis_subscription_failed" in api.log_path.read_text())

    assert [response.status_code for response in responses] == [200, 201, 201, 201, 200, 200]
    wait_until(lambda: receive_event(socket) == RELOAD_EVENT)
    api.client.post("/pings", json={"pings": [build_ping()]})
    assert wait_until(lambda: receive_event(socket)["type"] == "PINGS_RECEIVED")
