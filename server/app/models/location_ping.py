from datetime import datetime
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import Base, CreationTime, UserId


class PingColumns:
    lat: Mapped[float]
    lng: Mapped[float]
    accuracy_m: Mapped[float | None]
    battery_pct: Mapped[int | None]
    charging: Mapped[bool] = mapped_column(default=False)
    is_mock_location: Mapped[bool] = mapped_column(default=False)
    at: Mapped[datetime]


class LocationPing(PingColumns, Base):
    __tablename__ = "location_pings"
    __table_args__ = (Index(None, "agent_id", "at"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)
    agent_id: Mapped[UserId] = mapped_column(sort_order=-1)
    received_at: Mapped[CreationTime] = mapped_column(index=True)
