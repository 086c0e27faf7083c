from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from app.schemas.base import Schema
from app.schemas.supervisor.base import PageQuery
from app.schemas.supervisor.users import UserReference


class AuditAction(StrEnum):
    USER_CREATED = "USER_CREATED"
    USER_UPDATED = "USER_UPDATED"
    PASSWORD_RESET = "PASSWORD_RESET"
    TASKS_CREATED = "TASKS_CREATED"
    TASK_EDITED = "TASK_EDITED"
    TASK_VERIFIED = "TASK_VERIFIED"
    TASKS_ASSIGNED = "TASKS_ASSIGNED"
    TASKS_UNASSIGNED = "TASKS_UNASSIGNED"
    ATTEMPT_REVIEWED = "ATTEMPT_REVIEWED"
    CASH_VOIDED = "CASH_VOIDED"
    CASH_RESTORED = "CASH_RESTORED"
    SHEET_CLOSED = "SHEET_CLOSED"


class FieldChange(Schema):
    field: str
    old_value: str | None
    new_value: str | None


class AuditDetails(Schema):
    label: str | None = Field(default=None, description="The AWB or the employee ID concerned.")
    task_count: int | None = None
    note: str | None = None
    changes: list[FieldChange] = Field(default_factory=list)


class AuditQuery(PageQuery):
    action: AuditAction | None = None
    actor_id: UUID | None = None
    entity_id: UUID | None = None


class AuditEventResponse(Schema):
    id: int
    action: AuditAction
    actor: UserReference | None
    entity_id: UUID | None
    details: AuditDetails
    created_at: datetime
