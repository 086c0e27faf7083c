"""Building blocks of the hub-scoped queries."""

from collections.abc import Sequence
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from app.core.errors import NotFoundError
from app.models import Attempt, RunSheet, Task, User
from app.schemas.supervisor.base import PageQuery

RowT = TypeVar("RowT")
HubRowT = TypeVar("HubRowT", Attempt, RunSheet, Task, User)


async def get_hub_row(
    session: AsyncSession, model: type[HubRowT], hub_id: str, row_id: UUID
) -> HubRowT:
    """Raises the same `NotFoundError` for another hub's row as for a missing one."""
    row = await session.get(model, row_id)
    if row is None or row.hub_id != hub_id:
        raise NotFoundError(f"{model.__name__} id={row_id} does not exist in this hub")
    return row


async def count_rows(session: AsyncSession, statement: Select[Any]) -> int:
    rows = statement.order_by(None).subquery()
    return (await session.execute(select(func.count()).select_from(rows))).scalar_one()


async def fetch_page(
    session: AsyncSession, statement: Select[RowT], query: PageQuery
) -> tuple[Sequence[RowT], int]:
    """Returns the rows of the page and the total row count."""
    rows = (await session.scalars(statement.limit(query.limit).offset(query.offset))).all()
    is_last_page = len(rows) < query.limit and (len(rows) > 0 or query.offset == 0)
    return rows, query.offset + len(rows) if is_last_page else await count_rows(session, statement)


def match_filters(*filters: tuple[InstrumentedAttribute[Any], Any]) -> list[ColumnElement[bool]]:
    """Returns `column = value` for each `(column, value)` whose value is not None."""
    return [column == value for column, value in filters if value is not None]
