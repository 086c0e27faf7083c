"""Routes the events that this process receives to its open sockets."""

import asyncio
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from uuid import UUID

from app.core.events import Event, EventType

MAX_QUEUED_EVENTS = 1000


@dataclass(eq=False)
class Subscription:
    user_id: UUID
    hub_id: str
    is_supervisor: bool
    events: asyncio.Queue[Event] = field(default_factory=lambda: asyncio.Queue(MAX_QUEUED_EVENTS))
    needs_token_check: asyncio.Event = field(default_factory=asyncio.Event)

    def deliver(self, event: Event) -> None:
        if event.type is EventType.USER_CHANGED and event.user_id == self.user_id:
            self.needs_token_check.set()
        is_own_work = event.type is EventType.RUN_SHEETS_CHANGED and event.agent_id == self.user_id
        if not self.is_supervisor and not is_own_work:
            return
        if self.events.full():
            self.resynchronize()
        else:
            self.events.put_nowait(event)

    def resynchronize(self) -> None:
        """Replaces the queued and any missed events with one event without ids: reload all."""
        while not self.events.empty():
            self.events.get_nowait()
        self.events.put_nowait(Event(EventType.RUN_SHEETS_CHANGED, self.hub_id))
        self.needs_token_check.set()


class EventDispatcher:
    def __init__(self) -> None:
        # A supervisor listens to a hub id, and an agent to their own id.
        self._subscriptions: defaultdict[str | UUID, set[Subscription]] = defaultdict(set)

    @contextmanager
    def register(self, subscription: Subscription) -> Iterator[None]:
        topic = subscription.hub_id if subscription.is_supervisor else subscription.user_id
        self._subscriptions[topic].add(subscription)
        try:
            yield
        finally:
            self._subscriptions[topic].remove(subscription)

    def dispatch(self, event: Event) -> None:
        for topic in filter(None, {event.hub_id, event.agent_id, event.user_id}):
            for subscription in self._subscriptions.get(topic, ()):
                subscription.deliver(event)

    def resynchronize(self) -> None:
        for subscriptions in self._subscriptions.values():
            for subscription in subscriptions:
                subscription.resynchronize()
