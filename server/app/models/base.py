from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated, Any, ClassVar
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    DateTime,
    Double,
    Enum,
    ForeignKey,
    Identity,
    MetaData,
    Numeric,
    Text,
    func,
)
from sqlalchemy.orm import DeclarativeBase, mapped_column

SerialKey = Annotated[int, mapped_column(BigInteger, Identity(), primary_key=True)]
CreationTime = Annotated[datetime, mapped_column(server_default=func.now())]
HubId = Annotated[str, mapped_column(ForeignKey("hubs.id"))]
UserId = Annotated[UUID, mapped_column(ForeignKey("users.id"))]
RunSheetId = Annotated[UUID, mapped_column(ForeignKey("run_sheets.id"))]
TaskId = Annotated[UUID, mapped_column(ForeignKey("tasks.id"))]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        float: Double,
        Decimal: Numeric(12, 2),
        datetime: DateTime(timezone=True),
        StrEnum: Enum(StrEnum, values_callable=lambda members: [item.value for item in members]),
    }
    # An async session cannot lazily load a value that the database generated.
    __mapper_args__: Any = {"eager_defaults": True}  # noqa: RUF012
