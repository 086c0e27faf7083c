"""The result of each task on each run sheet, derived from membership history and attempts.

Every function takes `criteria` on the columns of `RunSheet`.
"""

from collections import defaultdict
from typing import Any

from sqlalchemy import ColumnElement, Date, Subquery, Text, case, cast, false, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from app.models import Attempt, Hub, RunSheet, SheetMembership, Task
from app.models.enums import Outcome, ReviewReason, TaskStatus
from app.schemas.supervisor.run_sheets import Counters, SheetResult

# A task can have several memberships and attempts. The one with the lowest rank is its result.
RESULTS_BY_RANK = list(SheetResult)
DONE, PENDING, FAILED, NOT_ATTEMPTED, WITHDRAWN = range(len(RESULTS_BY_RANK))

IS_CURRENT = SheetMembership.removed_at.is_(None)
IS_REMOVED_BY_CLOSING = SheetMembership.removed_at >= RunSheet.closed_at
IS_REMOVED_ON_LATER_DAY = (
    cast(func.timezone(Hub.time_zone, SheetMembership.removed_at), Date) > RunSheet.date
)
CURRENT_STATUS = select(Task.status).where(Task.id == SheetMembership.task_id).scalar_subquery()

# A DONE task ranks as WITHDRAWN here: only the winning attempt credits a sheet with it.
MEMBERSHIP_RANK = case(
    (
        IS_CURRENT,
        case(
            {TaskStatus.DONE: WITHDRAWN, TaskStatus.FAILED: FAILED},
            value=cast(CURRENT_STATUS, Text),
            else_=PENDING,
        ),
    ),
    (SheetMembership.status_at_removal == TaskStatus.FAILED, FAILED),
    (or_(IS_REMOVED_BY_CLOSING, IS_REMOVED_ON_LATER_DAY), NOT_ATTEMPTED),
    else_=WITHDRAWN,
)
ATTEMPT_RANK = case(
    (Attempt.outcome == Outcome.DONE, case((Attempt.is_applied, DONE), else_=WITHDRAWN)),
    (or_(Attempt.is_applied, Attempt.review_reasons.contains([ReviewReason.REASSIGNED])), FAILED),
    else_=WITHDRAWN,
)


def select_results(group: InstrumentedAttribute[Any], *criteria: ColumnElement[bool]) -> Subquery:
    """One row per value of `group` and task: `group_id`, `task_id`, `rank`, `is_on_sheet`."""
    memberships = (
        select(
            group.label("group_id"),
            SheetMembership.task_id,
            MEMBERSHIP_RANK.label("rank"),
            or_(IS_CURRENT, IS_REMOVED_BY_CLOSING).is_(True).label("is_on_sheet"),
        )
        .join_from(RunSheet, SheetMembership)
        .join(Hub, Hub.id == RunSheet.hub_id)
        .where(*criteria)
    )
    attempts = (
        select(group, Attempt.task_id, ATTEMPT_RANK, false())
        .join_from(RunSheet, Attempt)
        .where(*criteria)
    )
    rows = memberships.union_all(attempts).subquery()
    return (
        select(
            rows.c.group_id,
            rows.c.task_id,
            func.min(rows.c.rank).label("rank"),
            func.bool_or(rows.c.is_on_sheet).label("is_on_sheet"),
        )
        .group_by(rows.c.group_id, rows.c.task_id)
        .subquery()
    )


async def count_results(
    session: AsyncSession, group: InstrumentedAttribute[Any], *criteria: ColumnElement[bool]
) -> defaultdict[Any, Counters]:
    """Counts each task once per value of `group`, which is a column of `RunSheet`."""
    results = select_results(group, *criteria)
    rows = await session.execute(
        select(
            results.c.group_id,
            func.count().filter(results.c.rank != WITHDRAWN).label("assigned"),
            func.count().filter(results.c.rank == DONE).label("done"),
            func.count().filter(results.c.rank == FAILED).label("failed"),
            func.count().filter(results.c.rank.in_([PENDING, NOT_ATTEMPTED])).label("pending"),
        ).group_by(results.c.group_id)
    )
    return defaultdict(Counters, {row.group_id: Counters.model_validate(row) for row in rows})


async def list_task_results(
    session: AsyncSession, *criteria: ColumnElement[bool]
) -> list[tuple[Task, SheetResult, bool]]:
    """Returns `(task, result, is_on_sheet)` in AWB order, without tasks that were withdrawn."""
    results = select_results(RunSheet.hub_id, *criteria)
    rows = await session.execute(
        select(Task, results.c.rank, results.c.is_on_sheet)
        .join(results, results.c.task_id == Task.id)
        .where(Task.hub_id == results.c.group_id)
        .where(or_(results.c.rank != WITHDRAWN, results.c.is_on_sheet))
        .order_by(Task.awb, Task.type)
    )
    return [(task, RESULTS_BY_RANK[rank], is_on_sheet) for task, rank, is_on_sheet in rows]
