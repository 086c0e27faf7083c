from datetime import datetime
from uuid import UUID

from app.models.enums import PaymentMode, TaskStatus, TaskType
from app.schemas.attempts import AttemptResponse
from app.schemas.base import Schema
from app.schemas.fields import Money


class TaskFields(Schema):
    """What an order system or a manifest says about a task."""

    awb: str
    type: TaskType
    consignee_name: str
    phone: str
    address: str
    lat: float | None
    lng: float | None
    pieces: int
    weight_kg: float
    payment_mode: PaymentMode
    cod_amount: Money


class TaskSummary(TaskFields):
    id: UUID
    run_sheet_id: UUID | None
    status: TaskStatus
    attempt_count: int
    updated_at: datetime


class TaskResponse(TaskSummary):
    attempts: list[AttemptResponse]
