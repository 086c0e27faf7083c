from collections import defaultdict
from datetime import date
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from app.crud.locks import lock_assigned_sheet
from app.models import Task
from app.schemas.imports import ImportAction
from app.schemas.supervisor.tasks import SaveResult
from app.services.manifest.plan import SKIP_MESSAGES, ImportPlan, PlannedRow
from app.services.principals import Principal
from app.services.supervisor.assignments import assign_locked_tasks
from app.services.supervisor.task_batches import save_tasks
from app.services.task_moves import is_changed_by_move

SheetKey = tuple[UUID, date]


async def write_plan(session: AsyncSession, actor: Principal, plan: ImportPlan) -> None:
    """Commits the plan, and corrects the rows whose task changed after the plan was made.

    Rows that change nothing are left out, so their tasks are never locked.
    """
    rows = [planned for planned in plan.rows if planned.action is not ImportAction.SKIP]
    if not rows:
        return
    sheets = {
        key: await lock_assigned_sheet(session, actor.hub_id, *key)
        for key in sorted(set(filter(None, map(get_sheet_key, rows))))
    }
    batch = await save_tasks(session, actor, [planned.row.task for planned in rows])
    for skipped in batch.skipped:
        planned = rows[skipped.index]
        planned.action, planned.sheet_date = ImportAction.SKIP, None
        planned.skip_message = SKIP_MESSAGES[skipped.reason]

    saved_rows = [planned for planned in rows if planned.action is not ImportAction.SKIP]
    sheet_tasks: dict[SheetKey, list[Task]] = defaultdict(list)
    for planned, (task, result) in zip(saved_rows, batch.saved, strict=True):
        key = get_sheet_key(planned)
        if key and is_changed_by_move(task, sheets[key].id):
            sheet_tasks[key].append(task)
        else:
            planned.sheet_date = None
        planned.action = get_final_action(result, is_moved=planned.sheet_date is not None)

    for key, tasks in sheet_tasks.items():
        await assign_locked_tasks(session, actor, tasks, sheets[key])
    await session.commit()


def get_sheet_key(planned: PlannedRow) -> SheetKey | None:
    agent = planned.row.agent
    return (agent.id, planned.sheet_date) if agent and planned.sheet_date else None


def get_final_action(result: SaveResult, is_moved: bool) -> ImportAction:
    if result is SaveResult.CREATED:
        return ImportAction.CREATE
    return ImportAction.UPDATE if is_moved or result is SaveResult.UPDATED else ImportAction.SKIP
