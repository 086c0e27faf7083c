from decimal import Decimal
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, Computed, Index, UniqueConstraint, func
from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import Base, CreationTime, HubId, RunSheetId, UserId
from app.models.enums import PaymentMode, TaskStatus, TaskType


class Task(Base):
    """One leg of a shipment. `run_sheet_id` changes only through `app.services.task_moves`."""

    __tablename__ = "tasks"
    __table_args__ = (
        UniqueConstraint("awb", "type"),
        Index(None, "hub_id", "created_at"),
        Index(None, "hub_id", "status"),
        CheckConstraint("cod_amount >= 0 AND weight_kg >= 0 AND pieces >= 1", name="quantities"),
        CheckConstraint("(lat IS NULL) = (lng IS NULL)", name="coordinates"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    hub_id: Mapped[HubId]
    run_sheet_id: Mapped[RunSheetId | None] = mapped_column(index=True)
    awb: Mapped[str]
    type: Mapped[TaskType]
    # Empty until a supervisor verifies a task that an agent created from an unknown AWB.
    consignee_name: Mapped[str] = mapped_column(default="")
    phone: Mapped[str] = mapped_column(default="")
    address: Mapped[str] = mapped_column(default="")
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    pieces: Mapped[int] = mapped_column(default=1)
    weight_kg: Mapped[float] = mapped_column(default=0)
    payment_mode: Mapped[PaymentMode] = mapped_column(default=PaymentMode.PREPAID)
    cod_amount: Mapped[Decimal] = mapped_column(default=Decimal(0))
    status: Mapped[TaskStatus] = mapped_column(default=TaskStatus.PENDING)
    attempt_count: Mapped[int] = mapped_column(default=0)
    # Stored, because lower-casing every row dominates a search. A trigram index would instead
    # slow each attempt, whose status change rewrites all of the task's index entries.
    search_text: Mapped[str] = mapped_column(
        Computed(
            "lower(awb || ' ' || consignee_name || ' ' || phone || ' ' || address)", persisted=True
        ),
        deferred=True,
    )
    # The supervisor; null when the task came from an unknown AWB on a self-DRS.
    created_by_id: Mapped[UserId | None]
    created_at: Mapped[CreationTime]
    updated_at: Mapped[CreationTime] = mapped_column(onupdate=func.now())
