"""Statements of `POST /attempts`. They are built once: building one costs more than running it."""

from collections.abc import Mapping
from decimal import Decimal
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import RowMapping, Text, bindparam, cast, exists, literal_column, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from app.models import Attempt, RunSheet, SheetClaim, SheetMembership, Task
from app.models.enums import TaskStatus, TaskType
from app.schemas.attempts import AttemptRequest


class TaskSnapshot(NamedTuple):
    hub_id: str
    run_sheet_id: UUID | None
    type: TaskType
    status: TaskStatus
    cod_amount: Decimal
    lat: float | None
    lng: float | None
    version: str


# PostgreSQL's system column `xmin` changes with every update of a row.
TASK_VERSION = cast(literal_column("tasks.xmin"), Text)

SELECT_TASK = select(
    *(getattr(Task, name) for name in TaskSnapshot._fields if name != "version"), TASK_VERSION
).where(
    Task.id == bindparam("task_id"),
    exists().where(
        RunSheet.id == bindparam("run_sheet_id"), RunSheet.agent_id == bindparam("agent_id")
    ),
)

LOCKED_TASK = (
    select(Task.id)
    .where(Task.id == bindparam("new_task_id"), bindparam("task_version") == TASK_VERSION)
    .with_for_update(key_share=True)
    .cte()
)
INSERTED_COLUMN_NAMES = [
    *AttemptRequest.model_fields,
    *("agent_id", "hub_id", "review_reasons", "response_task_status", "is_applied"),
    "is_cash_voided",
]
# SQLAlchemy reserves bare column names as parameter names in INSERT and UPDATE.
INSERTED_VALUES = select(
    *(
        cast(bindparam(f"new_{name}"), Attempt.__table__.c[name].type)
        for name in INSERTED_COLUMN_NAMES
    )
).select_from(LOCKED_TASK)
INSERTED_ATTEMPT = (
    insert(Attempt)
    .from_select(INSERTED_COLUMN_NAMES, INSERTED_VALUES, include_defaults=False)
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


async def find_attempted_task(
    connection: AsyncConnection, task_id: UUID, run_sheet_id: UUID, agent_id: UUID
) -> TaskSnapshot | None:
    """Returns None when the task does not exist or the sheet is not the agent's."""
    parameters = {"task_id": task_id, "run_sheet_id": run_sheet_id, "agent_id": agent_id}
    row = (await connection.execute(SELECT_TASK, parameters)).first()
    return TaskSnapshot._make(row) if row else None


async def insert_attempt(
    connection: AsyncConnection,
    columns: Mapping[str, Any],
    task: TaskSnapshot,
    *,
    should_update_task: bool,
) -> bool:
    """Locks the task and stores the attempt in one statement.

    Returns False, and changes nothing, when the task differs from `task` or the id exists.
    """
    statement = INSERT_ATTEMPT_AND_UPDATE_TASK if should_update_task else INSERT_ATTEMPT_ONLY
    parameters = {f"new_{name}": value for name, value in columns.items()}
    parameters["task_version"] = task.version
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
