from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import Base, RunSheetId, TaskId
from app.models.enums import ClaimStatus


class SheetClaim(Base):
    """The answer to one item of a self-DRS. A rejected item has no `SheetMembership`."""

    __tablename__ = "sheet_claims"

    run_sheet_id: Mapped[RunSheetId] = mapped_column(primary_key=True)
    item_index: Mapped[int] = mapped_column(primary_key=True)
    task_id: Mapped[TaskId] = mapped_column(index=True)
    claim_status: Mapped[ClaimStatus]
