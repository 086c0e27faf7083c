from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import Base


class Hub(Base):
    __tablename__ = "hubs"

    id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    time_zone: Mapped[str]
    locale: Mapped[str]
    currency: Mapped[str]
