import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError

from app.api.dependencies import Context
from app.api.error_handlers import DATABASE_OUTAGE_ERRORS
from app.core.context import AppContext
from app.core.errors import UnauthenticatedError
from app.core.event_dispatcher import Subscription
from app.models.enums import Role
from app.schemas.events import EventMessage, SocketGreeting
from app.services.principals import authenticate_token

GREETING_TIMEOUT_SECONDS = 10
# Catches expiry, and a revocation whose event was lost while Redis was down.
TOKEN_CHECK_INTERVAL_SECONDS = 30
UNAUTHENTICATED_CLOSE_CODE = 4401

router = APIRouter()


@router.websocket("/events")
async def stream_events(websocket: WebSocket, context: Context) -> None:
    await websocket.accept()
    try:
        await serve_socket(websocket, context)
    except* WebSocketDisconnect:
        pass
    except* (UnauthenticatedError, ValidationError):
        await close_socket(websocket, UNAUTHENTICATED_CLOSE_CODE)
    except* (TimeoutError, *DATABASE_OUTAGE_ERRORS):
        await close_socket(websocket, status.WS_1013_TRY_AGAIN_LATER)


async def serve_socket(websocket: WebSocket, context: AppContext) -> None:
    """Runs until the client disconnects or its token fails a check, and raises either way."""
    async with asyncio.timeout(GREETING_TIMEOUT_SECONDS):
        token = SocketGreeting.model_validate_json(await receive_text(websocket)).token
    user = await authenticate_token(context, token)
    subscription = Subscription(user.id, user.hub_id, user.role is Role.SUPERVISOR)
    with context.dispatcher.register(subscription):
        await websocket.send_json({"type": "READY"})
        async with asyncio.TaskGroup() as tasks:
            tasks.create_task(send_events(websocket, subscription))
            tasks.create_task(watch_token(context, token, subscription))
            while True:
                await receive_text(websocket)


async def receive_text(websocket: WebSocket) -> str:
    """Unlike `WebSocket.receive_text`, reads a binary frame as empty text instead of failing."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""


async def send_events(websocket: WebSocket, subscription: Subscription) -> None:
    while True:
        message = EventMessage.model_validate(await subscription.events.get())
        await websocket.send_text(message.model_dump_json(exclude_none=True))


async def watch_token(context: AppContext, token: str, subscription: Subscription) -> None:
    while True:
        with suppress(TimeoutError):
            async with asyncio.timeout(TOKEN_CHECK_INTERVAL_SECONDS):
                await subscription.needs_token_check.wait()
        subscription.needs_token_check.clear()
        await authenticate_token(context, token)


async def close_socket(websocket: WebSocket, code: int) -> None:
    with suppress(WebSocketDisconnect):
        await websocket.close(code)
