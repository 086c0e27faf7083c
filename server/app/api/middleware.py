"""Pure ASGI middleware: `BaseHTTPMiddleware` would add a task and a stream to every request."""

import secrets
import time
from collections.abc import Mapping

import structlog
from starlette.datastructures import MutableHeaders
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from app.api.error_handlers import build_error_response
from app.core.errors import PayloadTooLargeError

logger = structlog.get_logger()


class RequestLogMiddleware:
    """Gives each request an id and one log line, and answers an unhandled exception with 500."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)

        request_id = secrets.token_hex(8)
        structlog.contextvars.bind_contextvars(request_id=request_id)
        start_time = time.perf_counter()
        status_code = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                MutableHeaders(scope=message).append("X-Request-ID", request_id)
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        except Exception:
            logger.exception("unhandled_exception")
            if status_code is None:
                response = build_error_response(500, "INTERNAL_ERROR", f"request_id={request_id}")
                await response(scope, receive, send_with_request_id)
        principal = scope.get("state", {}).get("principal")
        logger.info(
            "request",
            method=scope["method"],
            path=scope["path"],
            status=status_code,
            duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
            user_id=principal.id if principal else None,
        )
        return None


class BodyLimitMiddleware:
    """Starlette's body limit, with this API's error body in place of its plain-text 413.

    The app retries a 4xx without that body, because it takes it for a proxy's answer.
    """

    def __init__(self, app: ASGIApp, max_body_size: int) -> None:
        self.app = RequestBodyLimitMiddleware(app, max_body_size)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_with_error_body(message: Message) -> None:
            nonlocal is_replaced
            if is_plain_text_refusal(message):
                is_replaced = True
                detail = "request body exceeds the size limit of this route"
                response = build_error_response(413, PayloadTooLargeError.code, detail)
                await response(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self.app(scope, receive, send_with_error_body)


def is_plain_text_refusal(message: Message) -> bool:
    return (
        message.get("status") == PayloadTooLargeError.status_code
        and MutableHeaders(scope=message).get("Content-Type") != "application/json"
    )


class ResponseHeadersMiddleware:
    def __init__(self, app: ASGIApp, headers: Mapping[str, str]) -> None:
        self.app = app
        self.headers = headers

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message).update(self.headers)
            await send(message)

        await self.app(scope, receive, send_with_headers)
