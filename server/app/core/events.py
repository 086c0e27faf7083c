"""Invalidation events. They carry ids only: a client reads the data through the API."""

from dataclasses import dataclass
from enum import StrEnum
from uuid import UUID

from sqlalchemy.event import listens_for
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Session


class EventType(StrEnum):
    """Every event reaches the supervisors of its hub."""

    # Also reaches the agent `agent_id`, whose phone then downloads its run sheets.
    RUN_SHEETS_CHANGED = "RUN_SHEETS_CHANGED"
    # Also makes the sockets of `user_id` verify their token again.
    USER_CHANGED = "USER_CHANGED"
    TASKS_CHANGED = "TASKS_CHANGED"
    ATTEMPT_RECEIVED = "ATTEMPT_RECEIVED"
    ATTEMPT_REVIEWED = "ATTEMPT_REVIEWED"
    MEDIA_RECEIVED = "MEDIA_RECEIVED"
    PINGS_RECEIVED = "PINGS_RECEIVED"


@dataclass(frozen=True, slots=True)
class Event:
    type: EventType
    hub_id: str
    agent_id: UUID | None = None
    user_id: UUID | None = None
    run_sheet_id: UUID | None = None
    task_id: UUID | None = None
    attempt_id: UUID | None = None
    media_id: UUID | None = None


def publish_after_commit(session: AsyncSession, event: Event) -> None:
    """Publishes `event` when `session` commits. A rollback discards it."""
    pending_events = session.info.setdefault("pending_events", [])
    if event not in pending_events:
        pending_events.append(event)


@listens_for(Session, "after_commit")
def publish_pending_events(session: Session) -> None:
    # SQLAlchemy also fires `after_commit` for a savepoint, when nothing is durable yet.
    if not session.in_nested_transaction():
        for event in session.info.pop("pending_events", []):
            session.info["event_publisher"].publish(event)


@listens_for(Session, "after_rollback")
def discard_pending_events(session: Session) -> None:
    if not session.in_nested_transaction():
        session.info.pop("pending_events", None)
