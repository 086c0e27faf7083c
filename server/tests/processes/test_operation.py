import json
import subprocess
import sys
from http.client import HTTPConnection

import pytest

from tests.support.databases import SERVER_DIRECTORY
from tests.support.factory import PASSWORD
from tests.support.payloads import build_attempt
from tests.support.processes import WAIT_TIMEOUT_SECONDS, build_environment, wait_until


def send_headers_only(api, path, headers):
    """Announces a body and never sends it, so any response precedes reading the body."""
    connection = HTTPConnection("127.0.0.1", api.port, timeout=WAIT_TIMEOUT_SECONDS)
    connection.request("POST", path, headers=headers)
    response = connection.getresponse()
    return response.status, json.load(response)["code"]


def test_uploads_are_refused_before_their_body_is_read(start_api, agent_headers):
    api = start_api()
    multipart = {"Content-Type": "multipart/form-data; boundary=x"}

    anonymous = send_headers_only(api, "/media", multipart | {"Content-Length": "4000000"})
    oversized = send_headers_only(
        api, "/media", multipart | agent_headers | {"Content-Length": "6000000"}
    )

    assert anonymous == (401, "UNAUTHENTICATED")
    assert oversized == (413, "PAYLOAD_TOO_LARGE")


def test_log_is_json_with_request_ids_and_no_private_data(factory, agent, sheet, start_api):
    token = factory.create_token(agent)
    api = start_api({"Authorization": f"Bearer {token}"})
    api.client.post("/auth/login", json={"identifier": agent.employee_id, "password": PASSWORD})
    api.client.post("/attempts", json=build_attempt(factory.create_task(sheet)))

    request_id = api.client.get("/tasks/lookup?awb=Meera").headers["X-Request-ID"]

    wait_until(lambda: request_id in api.log_path.read_text())
    log = api.log_path.read_text()
    entry = [json.loads(line) for line in log.splitlines()][-1]
    assert (entry["request_id"], entry["path"], entry["status"], entry["user_id"]) == (
        request_id,
        "/tasks/lookup",
        200,
        str(agent.id),
    )
    assert [secret for secret in (token, PASSWORD, "Meera") if secret in log] == []


@pytest.mark.parametrize(("name", "value"), [("JWT_SECRET", "too-short"), ("DATABASE_URL", "")])
def test_server_refuses_to_start_with_an_invalid_setting(settings, name, value):
    result = subprocess.run(
        [sys.executable, "-m", "uvicorn", "app.main:app", "--port", "0"],
        cwd=SERVER_DIRECTORY,
        env=build_environment(settings) | {name: value},
        capture_output=True,
        text=True,
        timeout=WAIT_TIMEOUT_SECONDS,
    )

    assert result.returncode == 1
    [message] = result.stderr.splitlines()
    assert name in message
    assert "too-short" not in message
