import pytest

from app.api import pings
from app.application import MAX_BODY_BYTES
from app.core.logging import describe_exception
from tests.support.payloads import build_ping

JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.mark.parametrize("is_chunked", [False, True])
def test_oversized_body_gets_the_error_body(client, is_chunked):
    body = b" " * (MAX_BODY_BYTES + 1)

    response = client.post("/auth/login", content=iter([body]) if is_chunked else body)

    assert (response.status_code, response.json()["code"]) == (413, "PAYLOAD_TOO_LARGE")


@pytest.mark.parametrize("body", [b"{", b"\xff\xfe\x00", b"[" * 100_000, b"1" * 10_000, b"null"])
def test_malformed_json_gets_the_error_body(client, agent_headers, body):
    response = client.post("/attempts", content=body, headers=agent_headers | JSON_HEADERS)

    assert response.status_code in (400, 422)
    assert response.json().keys() == {"code", "detail"}


def test_unknown_path_gets_the_error_body(client):
    assert client.get("/unknown").json() == {"code": "NOT_FOUND", "detail": "Not Found"}


def test_supervisor_may_not_use_agent_routes(client, supervisor_headers):
    assert client.get("/runsheets", headers=supervisor_headers).status_code == 403


def test_unhandled_exception_answers_500_with_only_the_request_id(post_as_agent, monkeypatch):
    async def raise_error(*arguments):
        raise ValueError("Meera Nair")

    monkeypatch.setattr(pings, "record_pings", raise_error)

    response = post_as_agent("/pings", {"pings": [build_ping()]})

    assert response.status_code == 500
    assert response.json()["detail"] == f"request_id={response.headers['X-Request-ID']}"


def test_logged_exception_has_its_stack_but_not_its_message():
    with pytest.raises(ValueError, match="Meera") as raised:
        int("Meera Nair")

    entry = describe_exception(None, "error", {"exc_info": (raised.type, raised.value, raised.tb)})

    assert (entry["error_type"], len(entry["stack"])) == ("ValueError", 1)
    assert "Meera" not in str(entry)
