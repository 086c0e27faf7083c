"""PostgreSQL renders the body of `GET /runsheets`, so that no task becomes a Python object.

The columns come from the response schemas, which therefore remain the only definition of the body.
"""

from datetime import date
from decimal import Decimal
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import (
    JSON,
    ColumnElement,
    Select,
    Text,
    Uuid,
    and_,
    bindparam,
    case,
    cast,
    func,
    select,
)
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from app.models import Attempt, Base, RunSheet, Task
from app.models.run_sheet import IS_OPEN_SHEET
from app.schemas.attempts import AttemptResponse
from app.schemas.base import Schema
from app.schemas.run_sheets import DetachedAttemptResponse, RunSheetResponse
from app.schemas.tasks import TaskResponse


def select_fields(schema: type[Schema], model: type[Base], **overrides: Any) -> Select[Any]:
    """Selects a column per field of `schema`, from `overrides` or `model`, under its JSON name."""
    columns = []
    for name in schema.model_fields:
        column = overrides[name] if name in overrides else getattr(model, name)
        is_money = column.type.python_type is Decimal
        columns.append((cast(column, Text) if is_money else column).label(to_camel(name)))
    return select(*columns)


def build_json_array(rows: Select[Any]) -> ColumnElement[Any]:
    """Unlike `json_agg`, `ARRAY(subquery)` keeps the order of `rows` and is never null."""
    elements = select(rows.subquery().table_valued()).scalar_subquery()
    return func.to_json(func.array(elements), type_=JSON)


# An agent who knew another's media id could upload under it first, and so block the real file.
IS_OWN_ATTEMPT = Attempt.agent_id == bindparam("agent_id")
OWN_MEDIA_IDS = {
    "signature_media_id": case((IS_OWN_ATTEMPT, Attempt.signature_media_id)),
    "pod_media_id": case((IS_OWN_ATTEMPT, Attempt.pod_media_id)),
    "photo_media_ids": case((IS_OWN_ATTEMPT, Attempt.photo_media_ids), else_=array([], type_=Uuid)),
}
TASK_ATTEMPTS = (
    select_fields(AttemptResponse, Attempt, **OWN_MEDIA_IDS)
    .where(Attempt.task_id == Task.id, Attempt.hub_id == Task.hub_id)
    .order_by(Attempt.received_at, Attempt.id)
    .correlate(Task)
)
TASKS = select_fields(TaskResponse, Task, attempts=build_json_array(TASK_ATTEMPTS))

DETACHED_ATTEMPTS = (
    select_fields(DetachedAttemptResponse, Attempt, awb=Task.awb, task_type=Task.type)
    .join_from(Attempt, Task)
    .where(Attempt.run_sheet_id == RunSheet.id, Task.run_sheet_id.is_distinct_from(RunSheet.id))
    .order_by(Attempt.received_at, Attempt.id)
    .correlate(RunSheet)
)
SHEET_TASKS = (
    TASKS.where(Task.run_sheet_id == RunSheet.id).order_by(Task.awb, Task.type).correlate(RunSheet)
)
SHEETS = (
    select_fields(
        RunSheetResponse,
        RunSheet,
        tasks=build_json_array(SHEET_TASKS),
        detached_attempts=build_json_array(DETACHED_ATTEMPTS),
    )
    .where(
        RunSheet.agent_id == bindparam("agent_id"),
        (RunSheet.date == bindparam("date"))
        | and_(RunSheet.date < bindparam("date"), IS_OPEN_SHEET),
    )
    .order_by(RunSheet.date, RunSheet.created_at, RunSheet.id)
)
DOCUMENT = select(build_json_array(SHEETS).label("runSheets")).subquery()
RENDER_DOCUMENT = select(cast(func.to_json(DOCUMENT.table_valued()), Text))


async def render_run_sheets(connection: AsyncConnection, agent_id: UUID, sheet_date: date) -> str:
    """Returns the JSON text of a `RunSheetListResponse`."""
    result = await connection.execute(RENDER_DOCUMENT, {"agent_id": agent_id, "date": sheet_date})
    return result.scalar_one()


async def get_task_response(session: AsyncSession, agent_id: UUID, task_id: UUID) -> TaskResponse:
    result = await session.execute(TASKS.where(Task.id == task_id), {"agent_id": agent_id})
    return TaskResponse.model_validate(result.mappings().one())
