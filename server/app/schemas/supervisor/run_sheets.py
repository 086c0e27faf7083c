import datetime as dt
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from app.models.enums import RunSheetSource, RunSheetStatus
from app.schemas.base import Schema
from app.schemas.fields import Date, Money, MoneyTotal
from app.schemas.supervisor.base import Note, PageQuery
from app.schemas.supervisor.task_inputs import MAX_BATCH_SIZE
from app.schemas.supervisor.users import UserReference
from app.schemas.tasks import TaskSummary


class SheetResult(StrEnum):
    """What became of a task on one run sheet, whatever happened to it on later sheets."""

    DONE = "DONE"
    PENDING = "PENDING"
    FAILED = "FAILED"
    NOT_ATTEMPTED = "NOT_ATTEMPTED"
    WITHDRAWN = "WITHDRAWN"


class Counters(Schema):
    assigned: int = 0
    done: int = 0
    failed: int = 0
    pending: int = 0


class RunSheetQuery(PageQuery):
    date: Date | None = None
    agent_id: UUID | None = None
    status: RunSheetStatus | None = None


class SheetClosing(Schema):
    closed_at: dt.datetime
    closed_by: UserReference
    note: str | None
    counted_cash: MoneyTotal
    expected_cash_at_closing: MoneyTotal
    cash_change: MoneyTotal = Field(description="`expectedCash` minus `expectedCashAtClosing`.")
    cash_difference: MoneyTotal = Field(description="`countedCash` minus `expectedCash`.")


class HubRunSheet(Schema):
    id: UUID
    agent_id: UUID
    agent: UserReference
    date: dt.date
    source: RunSheetSource
    status: RunSheetStatus
    created_at: dt.datetime
    counters: Counters
    expected_cash: MoneyTotal
    open_review_count: int
    closing: SheetClosing | None


class SheetTask(TaskSummary):
    result: SheetResult
    is_on_sheet: bool = Field(description="On the sheet now, or when the sheet was closed.")
    is_to_return: bool = Field(description="An undelivered parcel that the agent hands back.")
    is_collected: bool = Field(description="A picked-up parcel that the agent hands in.")


class CashItem(Schema):
    attempt_id: UUID
    task_id: UUID
    awb: str
    amount: Money
    received_at: dt.datetime
    is_cash_voided: bool
    is_after_closing: bool


class RunSheetDetail(HubRunSheet):
    tasks: list[SheetTask]
    cash_items: list[CashItem]


class CloseSheetRequest(Schema):
    counted_cash: Money
    expected_cash: MoneyTotal | None = Field(
        default=None, description="The total last shown; 409 CASH_CHANGED if it is outdated."
    )
    note: Note | None = None


class TaskSelection(Schema):
    task_ids: list[UUID] = Field(min_length=1, max_length=MAX_BATCH_SIZE)


class AssignmentRequest(TaskSelection):
    agent_id: UUID
    date: Date | None = Field(default=None, description="Defaults to the hub's today.")


class MoveResult(Schema):
    moved_count: int
    skipped_task_ids: list[UUID] = Field(description="DONE tasks, which never move.")


class AssignmentResponse(RunSheetDetail, MoveResult):
    pass
