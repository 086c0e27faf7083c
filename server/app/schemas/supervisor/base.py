from typing import Annotated, Any, ClassVar

from pydantic import Field

from app.schemas.base import Schema
from app.schemas.fields import Text

SearchText = Annotated[Text, Field(max_length=100)]
Note = Annotated[Text, Field(max_length=500)]


class PageQuery(Schema):
    limit: int = Field(default=50, ge=1, le=500)
    offset: int = Field(default=0, ge=0, le=1_000_000_000)


class PatchSchema(Schema):
    """An omitted or null field keeps its value, except that null clears `nullable_fields`."""

    nullable_fields: ClassVar[frozenset[str]] = frozenset()

    def get_changed_columns(self) -> dict[str, Any]:
        return {
            name: value
            for name, value in self.model_dump(by_alias=False, exclude_unset=True).items()
            if value is not None or name in self.nullable_fields
        }
