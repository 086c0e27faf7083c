"""One statement stores a batch of pings and advances the agent's position."""

from collections.abc import Collection, Sequence
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import JSON, RowMapping, Text, Uuid, bindparam, cast, column, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from app.core.clock import MAX_CLOCK_LEAD
from app.crud.expressions import match_any
from app.models import AgentPosition, LocationPing
from app.schemas.pings import PingRequest

PING_COLUMN_NAMES = list(PingRequest.model_fields)
POSITION_COLUMN_NAMES = AgentPosition.__table__.columns.keys()

ping_list_adapter = TypeAdapter(list[PingRequest])

# The batch is one JSON parameter, so the statement is the same, and prepared, for any length.
BATCH = (
    func.json_to_recordset(cast(bindparam("batch", type_=Text), JSON))
    .table_valued(*(column(name, getattr(LocationPing, name).type) for name in PING_COLUMN_NAMES))
    .render_derived(with_types=True)
)
INSERTED_PINGS = (
    insert(LocationPing)
    .from_select(
        ["agent_id", *PING_COLUMN_NAMES],
        # Ordered by id, so that overlapping batches cannot deadlock.
        select(bindparam("sender_id", type_=Uuid), BATCH).order_by(BATCH.c.id),
    )
    .on_conflict_do_nothing()
    .returning(*LocationPing.__table__.columns)
    .cte()
)
# Capped at the server's time, or a fast phone clock would block the pings that follow.
POSITION_VALUES = {name: INSERTED_PINGS.c[name] for name in POSITION_COLUMN_NAMES} | {
    "at": func.least(INSERTED_PINGS.c.at, func.now())
}
INSERT_POSITION = insert(AgentPosition).from_select(
    POSITION_COLUMN_NAMES,
    select(*POSITION_VALUES.values())
    .where(INSERTED_PINGS.c.at <= func.now() + MAX_CLOCK_LEAD)
    .order_by(INSERTED_PINGS.c.at.desc())
    .limit(1),
)
ADVANCE_POSITION = INSERT_POSITION.on_conflict_do_update(
    index_elements=[AgentPosition.agent_id],
    set_=dict(INSERT_POSITION.excluded.items()),
    where=AgentPosition.at < INSERT_POSITION.excluded.at,
)
STORE_PINGS = select(func.count()).select_from(INSERTED_PINGS).add_cte(ADVANCE_POSITION.cte())


async def store_pings(connection: AsyncConnection, agent_id: UUID, pings: list[PingRequest]) -> int:
    """Skips the ids that exist, and returns the number of new pings."""
    batch = ping_list_adapter.dump_json(pings, by_alias=False).decode()
    result = await connection.execute(STORE_PINGS, {"sender_id": agent_id, "batch": batch})
    return result.scalar_one()


async def list_pings(
    connection: AsyncConnection, agent_id: UUID, ping_ids: Collection[UUID]
) -> Sequence[RowMapping]:
    result = await connection.execute(
        select(LocationPing).where(
            match_any(LocationPing.id, ping_ids), LocationPing.agent_id == agent_id
        )
    )
    return result.mappings().all()
