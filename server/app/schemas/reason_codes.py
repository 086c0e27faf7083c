from app.models.enums import ReasonScope
from app.schemas.base import Schema


class ReasonCodeResponse(Schema):
    code: str
    label: str
    applies_to: list[ReasonScope]


class ReasonCodeListResponse(Schema):
    items: list[ReasonCodeResponse]
