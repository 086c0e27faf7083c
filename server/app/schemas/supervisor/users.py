from datetime import datetime
from uuid import UUID

from app.models.enums import Role
from app.schemas.base import Schema
from app.schemas.fields import Email, EmployeeId, NewPassword, PersonName
from app.schemas.supervisor.base import PageQuery, PatchSchema, SearchText
from app.schemas.users import UserResponse


class UserReference(Schema):
    id: UUID
    employee_id: str
    name: str


class HubUser(UserResponse):
    last_sync_at: datetime | None
    open_sheet_count: int


class UserQuery(PageQuery):
    search: SearchText | None = None
    role: Role | None = None
    active: bool | None = None


class UserUpdateRequest(PatchSchema):
    nullable_fields = frozenset({"email"})

    employee_id: EmployeeId | None = None
    name: PersonName | None = None
    email: Email | None = None
    role: Role | None = None
    active: bool | None = None
    password: NewPassword | None = None
