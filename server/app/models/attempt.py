from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import CheckConstraint, Enum, Index, Uuid, and_, func, literal_column
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import Base, HubId, RunSheetId, TaskId, UserId
from app.models.enums import Outcome, Relation, ReviewDecision, ReviewReason, TaskStatus


class Attempt(Base):
    __tablename__ = "attempts"
    __table_args__ = (
        Index(None, "hub_id", "received_at"),
        CheckConstraint("cod_collected >= 0", name="cod_collected"),
        CheckConstraint("(lat IS NULL) = (lng IS NULL)", name="coordinates"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    task_id: Mapped[TaskId] = mapped_column(index=True)
    run_sheet_id: Mapped[RunSheetId] = mapped_column(index=True)
    agent_id: Mapped[UserId]
    # The hub of the sheet. It differs from the task's after a rejected claim on another hub's AWB.
    hub_id: Mapped[HubId]
    outcome: Mapped[Outcome]
    receiver_name: Mapped[str | None]
    relation: Mapped[Relation | None]
    cod_collected: Mapped[Decimal | None]
    # No foreign key: a code that was withdrawn while the phone was offline is still accepted.
    reason_code: Mapped[str | None]
    remark: Mapped[str | None]
    reattempt_date: Mapped[date | None]
    # No foreign keys: the files are uploaded after the attempt.
    signature_media_id: Mapped[UUID | None]
    pod_media_id: Mapped[UUID | None]
    photo_media_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    accuracy_m: Mapped[float | None]
    is_mock_location: Mapped[bool] = mapped_column(default=False)
    bulk_group_id: Mapped[UUID | None]
    captured_at: Mapped[datetime]
    # `now()` would precede the wait for the task's lock, and so a closing that won the lock.
    received_at: Mapped[datetime] = mapped_column(server_default=func.clock_timestamp())

    # The status in the first response, which a replay repeats.
    response_task_status: Mapped[TaskStatus]
    # Fixed at receipt, except that verifying the task may add COD_MISMATCH.
    review_reasons: Mapped[list[ReviewReason]] = mapped_column(
        ARRAY(Enum(ReviewReason)), default=list
    )
    # True when the attempt set the task's status: it is the winner of its assignment.
    is_applied: Mapped[bool]

    review_decision: Mapped[ReviewDecision | None]
    review_note: Mapped[str | None]
    reviewed_by_id: Mapped[UserId | None]
    reviewed_at: Mapped[datetime | None]
    is_cash_voided: Mapped[bool] = mapped_column(default=False)

    @hybrid_property
    def is_reviewed(self) -> bool:
        return self.reviewed_at != None  # noqa: E711 (also evaluated as an SQL expression)


# The zero is a literal because a prepared statement cannot match a partial index by a parameter.
IS_AWAITING_REVIEW = and_(
    func.cardinality(Attempt.review_reasons) > literal_column("0"), Attempt.reviewed_at.is_(None)
)

Index(
    "ix_attempts_awaiting_review",
    Attempt.hub_id,
    Attempt.received_at,
    postgresql_where=IS_AWAITING_REVIEW,
)
Index(
    "ix_attempts_reviewed",
    Attempt.hub_id,
    Attempt.reviewed_at,
    postgresql_where=Attempt.reviewed_at.is_not(None),
)
