from collections import defaultdict
from collections.abc import Collection
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from app.crud.expressions import match_any
from app.crud.supervisor.queries import match_filters
from app.models import Attempt, RunSheet, Task, User
from app.models.attempt import IS_AWAITING_REVIEW
from app.schemas.supervisor.run_sheets import CashItem, RunSheetQuery


def select_run_sheets(hub_id: str, query: RunSheetQuery) -> Select[RunSheet]:
    criteria = match_filters(
        (RunSheet.date, query.date),
        (RunSheet.agent_id, query.agent_id),
        (RunSheet.status, query.status),
    )
    return (
        select(RunSheet)
        .join(User, User.id == RunSheet.agent_id)
        .where(RunSheet.hub_id == hub_id, *criteria)
        .order_by(RunSheet.date.desc(), User.name, RunSheet.created_at, RunSheet.id)
    )


async def sum_expected_cash(
    session: AsyncSession, group: InstrumentedAttribute[Any], *criteria: ColumnElement[bool]
) -> defaultdict[Any, Decimal]:
    """Sums the cash that is not voided. `group` and `criteria` use the columns of `RunSheet`."""
    rows = await session.execute(
        select(group, func.sum(Attempt.cod_collected))
        .join_from(RunSheet, Attempt)
        .where(Attempt.cod_collected > 0, ~Attempt.is_cash_voided, *criteria)
        .group_by(group)
    )
    return defaultdict(Decimal, {group_id: total for group_id, total in rows if total})


async def count_open_reviews(session: AsyncSession, sheet_ids: Collection[UUID]) -> dict[UUID, int]:
    rows = await session.execute(
        select(Attempt.run_sheet_id, func.count())
        .where(match_any(Attempt.run_sheet_id, sheet_ids), IS_AWAITING_REVIEW)
        .group_by(Attempt.run_sheet_id)
    )
    return dict(rows.all())


async def list_cash_items(session: AsyncSession, sheet_id: UUID) -> list[CashItem]:
    rows = await session.execute(
        select(
            Attempt.id.label("attempt_id"),
            Attempt.task_id,
            Task.awb,
            Attempt.cod_collected.label("amount"),
            Attempt.received_at,
            Attempt.is_cash_voided,
            (Attempt.received_at > RunSheet.closed_at).is_(True).label("is_after_closing"),
        )
        .join_from(Attempt, Task)
        .join(RunSheet, RunSheet.id == Attempt.run_sheet_id)
        .where(RunSheet.id == sheet_id, Attempt.cod_collected > 0)
        .order_by(Attempt.received_at, Attempt.id)
    )
    return [CashItem.model_validate(row) for row in rows]
