from datetime import datetime

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import Base, CreationTime, RunSheetId, SerialKey, TaskId, UserId
from app.models.enums import TaskStatus


class SheetMembership(Base):
    """One assignment of a task to a sheet. Reassigning a FAILED task in place adds a row."""

    __tablename__ = "sheet_memberships"

    id: Mapped[SerialKey]
    run_sheet_id: Mapped[RunSheetId] = mapped_column(index=True)
    task_id: Mapped[TaskId] = mapped_column(index=True)
    assigned_at: Mapped[CreationTime]
    # Null when a background job assigned the task.
    assigned_by_id: Mapped[UserId | None]
    removed_at: Mapped[datetime | None]
    removed_by_id: Mapped[UserId | None]
    status_at_removal: Mapped[TaskStatus | None]


Index(
    "uq_sheet_memberships_current",
    SheetMembership.task_id,
    unique=True,
    postgresql_where=SheetMembership.removed_at.is_(None),
)
