from datetime import date, datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from app.models.enums import Outcome, Relation, ReviewReason, TaskStatus
from app.schemas.base import Schema
from app.schemas.fields import AccuracyMeters, Date, Latitude, Longitude, Money, Text, Timestamp


class AttemptRequest(Schema):
    id: UUID
    task_id: UUID
    run_sheet_id: UUID
    outcome: Outcome
    receiver_name: Annotated[Text, Field(min_length=2, max_length=60)] | None = None
    relation: Relation | None = None
    cod_collected: Money | None = None
    reason_code: Annotated[Text, Field(min_length=1, max_length=60)] | None = None
    remark: Annotated[Text, Field(max_length=200)] | None = None
    reattempt_date: Date | None = None
    signature_media_id: UUID | None = None
    pod_media_id: UUID | None = None
    photo_media_ids: list[UUID] = Field(default_factory=list, max_length=3)
    lat: Latitude | None = None
    lng: Longitude | None = None
    accuracy_m: AccuracyMeters | None = None
    captured_at: Timestamp
    bulk_group_id: UUID | None = None
    is_mock_location: bool = False

    @model_validator(mode="after")
    def check_required_fields(self) -> Self:
        if (self.lat is None) != (self.lng is None):
            raise ValueError("lat and lng must both be set or both be null")
        if self.outcome is Outcome.DONE and self.receiver_name is None:
            raise ValueError("receiverName is required when outcome=DONE")
        if self.outcome is Outcome.FAILED and self.reason_code is None:
            raise ValueError("reasonCode is required when outcome=FAILED")
        if self.outcome is Outcome.FAILED and not self.photo_media_ids:
            raise ValueError("photoMediaIds needs at least 1 item when outcome=FAILED")
        return self


class AttemptResult(Schema):
    id: UUID
    task_status: TaskStatus
    review_reasons: list[ReviewReason]


class AttemptResponse(Schema):
    id: UUID
    task_id: UUID
    run_sheet_id: UUID
    agent_id: UUID
    outcome: Outcome
    receiver_name: str | None
    relation: Relation | None
    cod_collected: Money | None
    reason_code: str | None
    remark: str | None
    reattempt_date: date | None
    signature_media_id: UUID | None
    pod_media_id: UUID | None
    photo_media_ids: list[UUID]
    captured_at: datetime
    received_at: datetime
    bulk_group_id: UUID | None
    lat: float | None
    lng: float | None
    accuracy_m: float | None
    review_reasons: list[ReviewReason]
    is_reviewed: bool
    is_cash_voided: bool
