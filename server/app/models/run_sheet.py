import datetime as dt
from decimal import Decimal
from uuid import UUID, uuid4

from sqlalchemy import Index, and_
from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import Base, CreationTime, HubId, UserId
from app.models.enums import RunSheetSource, RunSheetStatus


class RunSheet(Base):
    __tablename__ = "run_sheets"
    __table_args__ = (
        Index(None, "agent_id", "date"),
        Index(None, "agent_id", "status"),
        Index(None, "hub_id", "date"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    hub_id: Mapped[HubId]
    agent_id: Mapped[UserId]
    date: Mapped[dt.date]
    source: Mapped[RunSheetSource]
    status: Mapped[RunSheetStatus] = mapped_column(default=RunSheetStatus.OPEN)
    created_at: Mapped[CreationTime]

    closed_at: Mapped[dt.datetime | None]
    closed_by_id: Mapped[UserId | None]
    counted_cash: Mapped[Decimal | None]
    # A snapshot: an attempt that arrives after closing shows as a difference from it.
    expected_cash_at_closing: Mapped[Decimal | None]
    closing_note: Mapped[str | None]


IS_OPEN_SHEET = RunSheet.status == RunSheetStatus.OPEN
IS_OPEN_ASSIGNED_SHEET = and_(RunSheet.source == RunSheetSource.ASSIGNED, IS_OPEN_SHEET)

Index(
    "uq_run_sheets_open_assigned",
    RunSheet.agent_id,
    RunSheet.date,
    unique=True,
    postgresql_where=IS_OPEN_ASSIGNED_SHEET,
)
