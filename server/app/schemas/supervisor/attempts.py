from datetime import datetime
from uuid import UUID

from pydantic import Field

from app.models.enums import MediaKind, ReviewDecision
from app.schemas.attempts import AttemptResponse
from app.schemas.base import Schema
from app.schemas.supervisor.users import UserReference


class ProofMedia(Schema):
    id: UUID
    kind: MediaKind
    is_uploaded: bool = Field(description="When true, `GET /media/{id}` returns the file.")


class AttemptDetail(AttemptResponse):
    agent: UserReference
    is_applied: bool = Field(description="The attempt decided the status of its assignment.")
    reason_label: str | None
    distance_m: int | None = Field(description="From the task's coordinates, in a straight line.")
    media: list[ProofMedia]
    can_void_cash: bool
    review_decision: ReviewDecision | None
    review_note: str | None
    reviewed_by: UserReference | None
    reviewed_at: datetime | None
