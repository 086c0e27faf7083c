"""Carries events between processes through one Redis channel."""

import asyncio
from collections import deque
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

import structlog
from pydantic import TypeAdapter, ValidationError
from redis.asyncio import Redis
from redis.asyncio.client import PubSub
from redis.exceptions import RedisError
from sqlalchemy import make_url

from app.core.event_dispatcher import EventDispatcher
from app.core.events import Event
from app.core.settings import Settings

REDIS_TIMEOUT_SECONDS = 1
RETRY_DELAY_SECONDS = 1
BATCH_DELAY_SECONDS = 0.05
KEEPALIVE_INTERVAL_SECONDS = 5
MAX_PENDING_EVENTS = 10_000

logger = structlog.get_logger()
event_batch_adapter = TypeAdapter(list[Event])


class RedisEventBus:
    def __init__(self, settings: Settings) -> None:
        self._redis = Redis.from_url(
            settings.redis_url,
            socket_timeout=REDIS_TIMEOUT_SECONDS,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        )
        # Redis channels ignore the database number, so installations are separated by name.
        self._channel = f"doorstamp:events:{make_url(settings.database_url).database}"
        self._pending_events: deque[Event] = deque(maxlen=MAX_PENDING_EVENTS)
        self._has_pending_events = asyncio.Event()

    def publish(self, event: Event) -> None:
        """Never blocks and never raises; delivery is best effort."""
        self._pending_events.append(event)
        self._has_pending_events.set()

    @asynccontextmanager
    async def run_publisher(self) -> AsyncIterator[None]:
        """Sends events from a background task, so that no request waits for Redis."""
        sender = asyncio.create_task(self._send_batches())
        try:
            yield
        finally:
            sender.cancel()
            await asyncio.wait([sender])
            with suppress(RedisError):
                await self._send_pending_events()
            await self._redis.aclose()

    async def run_subscriber(self, dispatcher: EventDispatcher) -> None:
        """Runs until it is cancelled, and reconnects after any failure."""
        while True:
            try:
                async with self._redis.pubsub() as subscription:
                    await subscription.subscribe(self._channel)
                    await self._receive_events(subscription, dispatcher)
            except (RedisError, ValidationError) as error:
                logger.warning("redis_subscription_failed", error_type=type(error).__name__)
            await asyncio.sleep(RETRY_DELAY_SECONDS)

    async def _receive_events(self, subscription: PubSub, dispatcher: EventDispatcher) -> None:
        """Returns when Redis answers no ping: a frozen server leaves the socket open."""
        while True:
            message = await subscription.get_message(timeout=KEEPALIVE_INTERVAL_SECONDS)
            if message is None:
                await subscription.ping()
                message = await subscription.get_message(timeout=REDIS_TIMEOUT_SECONDS)
            if message is None:
                return
            if message["type"] == "subscribe":
                dispatcher.resynchronize()
            elif message["type"] == "message":
                for event in event_batch_adapter.validate_json(message["data"]):
                    dispatcher.dispatch(event)

    async def _send_batches(self) -> None:
        while True:
            await self._has_pending_events.wait()
            await asyncio.sleep(BATCH_DELAY_SECONDS)
            try:
                await self._send_pending_events()
            except RedisError as error:
                logger.warning("redis_publish_failed", error_type=type(error).__name__)
                await asyncio.sleep(RETRY_DELAY_SECONDS)

    async def _send_pending_events(self) -> None:
        events = list(dict.fromkeys(self._pending_events))
        self._pending_events.clear()
        self._has_pending_events.clear()
        if not events:
            return
        try:
            message = event_batch_adapter.dump_json(events, exclude_none=True)
            await self._redis.publish(self._channel, message)
        except (RedisError, asyncio.CancelledError):
            for event in events:
                self.publish(event)
            raise
