from uuid import UUID

from app.models.enums import Role
from app.schemas.base import Schema
from app.schemas.fields import Email, EmployeeId, NewPassword, PersonName


class HubResponse(Schema):
    id: str
    name: str
    time_zone: str
    locale: str
    currency: str


class UserResponse(Schema):
    id: UUID
    employee_id: str
    name: str
    email: str | None
    role: Role
    hub_id: str
    active: bool
    hub: HubResponse


class UserCreateRequest(Schema):
    employee_id: EmployeeId
    name: PersonName
    role: Role
    password: NewPassword
    email: Email | None = None
