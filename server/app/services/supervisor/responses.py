from typing import Any, TypeVar

from app.schemas.base import Schema

SchemaT = TypeVar("SchemaT", bound=Schema)


def build_response(schema: type[SchemaT], source: object, **fields: Any) -> SchemaT:
    """Fills `schema` from `fields`, and its other fields from the attributes of `source`."""
    attributes = {name: getattr(source, name) for name in schema.model_fields if name not in fields}
    return schema.model_validate(attributes | fields)
