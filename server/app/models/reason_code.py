from sqlalchemy import Enum
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import Base
from app.models.enums import ReasonScope


class ReasonCode(Base):
    __tablename__ = "reason_codes"

    code: Mapped[str] = mapped_column(primary_key=True)
    label: Mapped[str]
    applies_to: Mapped[list[ReasonScope]] = mapped_column(ARRAY(Enum(ReasonScope)))
    display_order: Mapped[int]
    active: Mapped[bool] = mapped_column(default=True)
