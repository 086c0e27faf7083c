"""Statements of `POST /attempts`. They are built once: building one costs more than running it."""

from collections.abc import Mapping
from decimal import Decimal
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import RowMapping, bindparam, exists, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from app.models import Attempt, RunSheet, SheetClaim, SheetMembership, Task
from app.models.enums import TaskStatus, TaskType
from app.schemas.attempts import AttemptRequest


class LockedTask(NamedTuple):
    hub_id: str
    run_sheet_id: UUID | None
    type: TaskType
    status: TaskStatus
    cod_amount: Decimal
    lat: float | None
    lng: float | None


LOCK_TASK = (
    select(*(getattr(Task, name) for name in LockedTask._fields))
    .where(
        Task.id == bindparam("task_id"),
        exists().where(
            RunSheet.id == bindparam("run_sheet_id"), RunSheet.agent_id == bindparam("agent_id")
        ),
    )
    .with_for_update(key_share=True)
)

INSERTED_COLUMN_NAMES = [
    *AttemptRequest.model_fields,
    *("agent_id", "hub_id", "review_reasons", "response_task_status", "is_applied"),
    "is_cash_voided",
]
# SQLAlchemy reserves bare column names as parameter names in INSERT and UPDATE.
INSERTED_ATTEMPT = (
    insert(Attempt)
    .values({name: bindparam(f"new_{name}") for name in INSERTED_COLUMN_NAMES})
    .on_conflict_do_nothing()
    .returning(Attempt.task_id, Attempt.response_task_status)
    .cte()
)
INSERT_ATTEMPT_ONLY = select(INSERTED_ATTEMPT.c.task_id)
INSERT_ATTEMPT_AND_UPDATE_TASK = (
    update(Task)
    .where(Task.id == INSERTED_ATTEMPT.c.task_id)
    .values(status=INSERTED_ATTEMPT.c.response_task_status, attempt_count=Task.attempt_count + 1)
)


async def lock_attempted_task(
    connection: AsyncConnection, task_id: UUID, run_sheet_id: UUID, agent_id: UUID
) -> LockedTask | None:
    """Returns None when the task does not exist or the sheet is not the agent's."""
    parameters = {"task_id": task_id, "run_sheet_id": run_sheet_id, "agent_id": agent_id}
    row = (await connection.execute(LOCK_TASK, parameters)).first()
    return LockedTask(*row) if row else None


async def insert_attempt(
    connection: AsyncConnection, columns: Mapping[str, Any], *, should_update_task: bool
) -> bool:
    """Returns False, and changes nothing, when an attempt with this id exists."""
    statement = INSERT_ATTEMPT_AND_UPDATE_TASK if should_update_task else INSERT_ATTEMPT_ONLY
    parameters = {f"new_{name}": value for name, value in columns.items()}
    return (await connection.execute(statement, parameters)).rowcount == 1


async def find_attempt(connection: AsyncConnection, attempt_id: UUID) -> RowMapping | None:
    result = await connection.execute(select(Attempt).where(Attempt.id == attempt_id))
    return result.mappings().first()


async def has_sheet_record(
    connection: AsyncConnection,
    model: type[SheetMembership] | type[SheetClaim],
    run_sheet_id: UUID,
    task_id: UUID,
) -> bool:
    record = exists().where(model.run_sheet_id == run_sheet_id, model.task_id == task_id)
    return bool(await connection.scalar(select(record)))


async def find_sheet_agent_id(connection: AsyncConnection, run_sheet_id: UUID) -> UUID | None:
    return await connection.scalar(select(RunSheet.agent_id).where(RunSheet.id == run_sheet_id))
