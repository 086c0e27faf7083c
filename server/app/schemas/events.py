from uuid import UUID

from pydantic import Field

from app.core.events import EventType
from app.schemas.base import Schema


class SocketGreeting(Schema):
    token: str = Field(max_length=2048)


class EventMessage(Schema):
    type: EventType
    agent_id: UUID | None = None
    user_id: UUID | None = None
    run_sheet_id: UUID | None = None
    task_id: UUID | None = None
    attempt_id: UUID | None = None
    media_id: UUID | None = None
