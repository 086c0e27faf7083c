"""Works out what each row would change. It takes no locks, so a dry run delays no agent."""

from collections.abc import Iterable
from dataclasses import dataclass, field
from datetime import date

from sqlalchemy.ext.asyncio import AsyncSession

from app.core.clock import get_today
from app.core.formatting import format_date
from app.crud import imports
from app.models import Hub, Task
from app.models.enums import TaskStatus, TaskType
from app.schemas.imports import ImportAction, ImportField, ImportProblem
from app.schemas.supervisor.tasks import SkipReason
from app.services.manifest.row_parser import ManifestRow, RowParser
from app.services.supervisor.task_batches import get_updated_columns

UNCHANGED_MESSAGE = "Already imported; nothing to change."
SKIP_MESSAGES = {
    SkipReason.ALREADY_DONE: "Already completed, so it cannot be changed.",
    SkipReason.OTHER_HUB: "Another hub has this shipment.",
}


@dataclass(slots=True)
class PlannedRow:
    row: ManifestRow
    action: ImportAction
    # The date of the sheet that the task joins; None when it is not assigned or moved.
    sheet_date: date | None = None
    skip_message: str = UNCHANGED_MESSAGE


@dataclass(slots=True)
class ImportPlan:
    rows: list[PlannedRow] = field(default_factory=list)
    problems: list[ImportProblem] = field(default_factory=list)


async def plan_import(
    session: AsyncSession, hub: Hub, parser: RowParser, default_date: date | None
) -> ImportPlan:
    plan = ImportPlan()
    rows = drop_duplicates(parse_rows(parser, plan), parser, plan)
    tasks = await imports.load_tasks(session, {row.task.awb for row in rows})
    assignments = await imports.load_assignments(session, [task.id for task in tasks.values()])
    today = get_today(hub.time_zone)

    for row in rows:
        task = tasks.get(row.task.key)
        if skip_reason := get_skip_reason(task, hub):
            plan.rows.append(PlannedRow(row, ImportAction.SKIP, None, SKIP_MESSAGES[skip_reason]))
            continue
        sheet_date = row.date or default_date or today
        # Each assignment is applied once. Otherwise a second import would reopen failed tasks and
        # undo the day's reassignments.
        if row.agent is None or (task and (task.id, row.agent.id, sheet_date) in assignments):
            plan.rows.append(PlannedRow(row, get_action(task, row)))
        elif not row.agent.active:
            message = "This agent's account is deactivated."
            plan.problems.append(parser.build_problem(row.source, ImportField.AGENT, message))
        elif sheet_date < today:
            message = f"The run sheet date, {format_date(sheet_date)}, is in the past."
            plan.problems.append(parser.build_problem(row.source, ImportField.DATE, message))
        else:
            action = ImportAction.UPDATE if task else ImportAction.CREATE
            plan.rows.append(PlannedRow(row, action, sheet_date))

    plan.rows.sort(key=lambda planned: planned.row.source.number)
    plan.problems.sort(key=lambda problem: problem.row_number)
    return plan


def parse_rows(parser: RowParser, plan: ImportPlan) -> Iterable[ManifestRow]:
    for row in parser.table.rows:
        result = parser.parse_row(row)
        if isinstance(result, ManifestRow):
            yield result
        else:
            plan.problems += result


def drop_duplicates(
    rows: Iterable[ManifestRow], parser: RowParser, plan: ImportPlan
) -> list[ManifestRow]:
    first_rows: dict[tuple[str, TaskType], ManifestRow] = {}
    for row in rows:
        first = first_rows.setdefault(row.task.key, row)
        if first is row:
            continue
        if (first.task, first.agent, first.date) == (row.task, row.agent, row.date):
            message = f"The same as row {first.source.number}."
            plan.rows.append(PlannedRow(row, ImportAction.SKIP, None, message))
        else:
            message = f"Row {first.source.number} has the same AWB with other details."
            plan.problems.append(parser.build_problem(row.source, ImportField.AWB, message))
    return list(first_rows.values())


def get_skip_reason(task: Task | None, hub: Hub) -> SkipReason | None:
    if task is None:
        return None
    if task.hub_id != hub.id:
        return SkipReason.OTHER_HUB
    return SkipReason.ALREADY_DONE if task.status is TaskStatus.DONE else None


def get_action(task: Task | None, row: ManifestRow) -> ImportAction:
    if task is None:
        return ImportAction.CREATE
    columns = get_updated_columns(task, row.task)
    is_changed = any(getattr(task, name) != value for name, value in columns.items())
    return ImportAction.UPDATE if is_changed else ImportAction.SKIP
