from uuid import UUID

from sqlalchemy import func
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.errors import ConflictError, NotFoundError
from app.crud.locks import lock_run_sheet, lock_tasks
from app.crud.supervisor.run_sheets import sum_expected_cash
from app.models import RunSheet, Task, User
from app.models.enums import RunSheetStatus
from app.schemas.fields import format_money
from app.schemas.supervisor.audit import AuditAction
from app.schemas.supervisor.run_sheets import CloseSheetRequest
from app.services.principals import Principal
from app.services.supervisor.audit import apply_changes, record_event
from app.services.supervisor.task_edits import notify_sheet_agents
from app.services.task_moves import move_tasks


class SheetClosedError(ConflictError):
    code = "SHEET_CLOSED"


class CashChangedError(ConflictError):
    code = "CASH_CHANGED"


async def close_sheet(
    session: AsyncSession, actor: Principal, sheet_id: UUID, request: CloseSheetRequest
) -> None:
    sheet = await lock_run_sheet(session, RunSheet.id == sheet_id, RunSheet.hub_id == actor.hub_id)
    if sheet is None:
        raise NotFoundError(f"RunSheet id={sheet_id} does not exist in this hub")
    if sheet.status is RunSheetStatus.CLOSED:
        raise SheetClosedError(f"RunSheet id={sheet_id} is already closed")

    # Locking the tasks first puts a racing attempt either inside the total or after the closing.
    tasks = await lock_tasks(session, Task.run_sheet_id == sheet_id)
    expected_cash = (await sum_expected_cash(session, RunSheet.id, RunSheet.id == sheet_id))[
        sheet_id
    ]
    if request.expected_cash not in (None, expected_cash):
        raise CashChangedError(f"expectedCash is now {format_money(expected_cash)}")

    label = (await session.get_one(User, sheet.agent_id)).employee_id
    cash = {"counted_cash": request.counted_cash, "expected_cash_at_closing": expected_cash}
    changes = apply_changes(sheet, cash)
    sheet.status = RunSheetStatus.CLOSED
    sheet.closed_by_id = actor.id
    sheet.closing_note = request.note or None
    # The database's clock, because results compare it with the memberships' `removed_at`.
    sheet.closed_at = func.statement_timestamp()
    action = AuditAction.SHEET_CLOSED
    record_event(session, actor, action, sheet_id, label=label, note=request.note, changes=changes)
    await session.flush()

    await move_tasks(session, tasks, None, actor.id)
    await notify_sheet_agents(session, actor.hub_id, [sheet_id])
    await session.commit()
