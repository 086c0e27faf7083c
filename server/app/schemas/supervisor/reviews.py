from pydantic import Field

from app.models.enums import ReviewDecision, TaskType
from app.schemas.base import Schema
from app.schemas.fields import Money
from app.schemas.supervisor.attempts import AttemptDetail
from app.schemas.supervisor.base import Note, PageQuery
from app.schemas.tasks import TaskSummary


class ReviewQuery(PageQuery):
    reviewed: bool = Field(default=False, description="True lists settled reviews, newest first.")


class ReviewOption(Schema):
    decision: ReviewDecision
    voidable_cash: Money | None = Field(description="What `voidCash` voids with this decision.")


class Review(Schema):
    attempt: AttemptDetail
    awb: str
    task_type: TaskType
    task: TaskSummary | None = Field(description="Null when the task belongs to another hub.")
    winning_attempt: AttemptDetail | None = Field(
        description="The other attempt that decides the task's status, if there is one."
    )
    other_attempts: list[AttemptDetail] = Field(description="The rest of the task's history.")
    options: list[ReviewOption] = Field(description="Empty once the review is settled.")


class ReviewRequest(Schema):
    decision: ReviewDecision
    note: Note | None = None
    void_cash: bool = Field(default=False, description="Voids the cash of the attempt that loses.")


class CashCorrectionRequest(Schema):
    is_cash_voided: bool
    note: Note | None = None
