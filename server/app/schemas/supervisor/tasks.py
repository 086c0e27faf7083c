import datetime as dt
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from app.models.enums import TaskStatus, TaskType
from app.schemas.base import Schema
from app.schemas.fields import Awb, Date
from app.schemas.supervisor.attempts import AttemptDetail
from app.schemas.supervisor.audit import FieldChange
from app.schemas.supervisor.base import PageQuery, SearchText
from app.schemas.supervisor.users import UserReference
from app.schemas.tasks import TaskSummary


class TaskQuery(PageQuery):
    awb: Awb | None = Field(default=None, description="The whole AWB.")
    search: SearchText | None = Field(
        default=None, description="Part of the AWB, consignee name, phone or address."
    )
    status: list[TaskStatus] = Field(default_factory=list)
    type: TaskType | None = None
    agent_id: UUID | None = None
    unassigned: bool | None = Field(default=None, description="On no run sheet and not DONE.")
    date: Date | None = Field(default=None, description="The date of the task's run sheet.")


class HubTask(TaskSummary):
    created_at: dt.datetime
    agent: UserReference | None
    run_sheet_date: dt.date | None
    is_verified: bool
    can_edit: bool
    can_assign: bool


class TimelineEntryType(StrEnum):
    CREATED = "CREATED"
    ASSIGNED = "ASSIGNED"
    UNASSIGNED = "UNASSIGNED"
    EDITED = "EDITED"
    VERIFIED = "VERIFIED"
    ATTEMPTED = "ATTEMPTED"
    REVIEWED = "REVIEWED"


class TimelineEntry(Schema):
    type: TimelineEntryType
    at: dt.datetime
    actor: UserReference | None = Field(description="Null for a background job.")
    agent: UserReference | None = Field(default=None, description="The run sheet's agent.")
    run_sheet_id: UUID | None = None
    run_sheet_date: dt.date | None = None
    attempt_id: UUID | None = Field(default=None, description="An id in the task's `attempts`.")
    changes: list[FieldChange] = Field(default_factory=list)


class TaskDetail(HubTask):
    attempts: list[AttemptDetail]
    timeline: list[TimelineEntry]


class SaveResult(StrEnum):
    CREATED = "CREATED"
    UPDATED = "UPDATED"
    UNCHANGED = "UNCHANGED"


class SkipReason(StrEnum):
    ALREADY_DONE = "ALREADY_DONE"
    ALREADY_EXISTS = "ALREADY_EXISTS"
    OTHER_HUB = "OTHER_HUB"
    DUPLICATE = "DUPLICATE"


class SavedTask(TaskSummary):
    result: SaveResult


class SkippedTask(Schema):
    index: int = Field(description="The position in the request's `tasks`, from 0.")
    awb: str
    type: TaskType
    reason: SkipReason


class TaskBatchResponse(Schema):
    items: list[SavedTask]
    skipped: list[SkippedTask]
