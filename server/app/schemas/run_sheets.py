import datetime as dt
from uuid import UUID

from pydantic import Field

from app.models.enums import ClaimStatus, RunSheetSource, RunSheetStatus, TaskType
from app.schemas.attempts import AttemptResponse
from app.schemas.base import Schema
from app.schemas.fields import Awb, Date
from app.schemas.tasks import TaskResponse


class DetachedAttemptResponse(AttemptResponse):
    """An attempt that names a sheet while its task is not on it. Its cash counts for the sheet."""

    awb: str
    task_type: TaskType


class RunSheetResponse(Schema):
    id: UUID
    agent_id: UUID
    date: dt.date
    source: RunSheetSource
    status: RunSheetStatus
    created_at: dt.datetime
    tasks: list[TaskResponse]
    detached_attempts: list[DetachedAttemptResponse]


class RunSheetListResponse(Schema):
    run_sheets: list[RunSheetResponse]


class ClaimRequest(Schema):
    task_id: UUID
    awb: Awb
    type: TaskType = TaskType.DELIVERY


class SelfRunSheetRequest(Schema):
    id: UUID
    date: Date
    items: list[ClaimRequest] = Field(min_length=1, max_length=200)


class ClaimResult(Schema):
    awb: str
    claim_status: ClaimStatus
    task_id: UUID


class SelfRunSheetResult(Schema):
    id: UUID
    results: list[ClaimResult]


class TaskLookupResponse(Schema):
    claim_status: ClaimStatus
    task: TaskResponse | None
