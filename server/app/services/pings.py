from sqlalchemy.ext.asyncio import AsyncConnection

from app.core.context import AppContext
from app.core.errors import IdReusedError
from app.core.events import Event, EventType
from app.crud.pings import list_pings, store_pings
from app.schemas.pings import PingBatchResult, PingRequest
from app.services.idempotency import Receipt
from app.services.principals import Principal


async def record_pings(
    context: AppContext, agent: Principal, pings: list[PingRequest]
) -> Receipt[PingBatchResult]:
    """A batch is a replay when none of its pings is new."""
    async with context.autocommit_engine.connect() as connection:
        new_count = await store_pings(connection, agent.id, pings)
        if new_count:
            context.events.publish(Event(EventType.PINGS_RECEIVED, agent.hub_id, agent.id))
        if new_count < len(pings):
            await check_replayed_pings(connection, agent, pings)
    return Receipt(PingBatchResult(ping_ids=[ping.id for ping in pings]), is_replay=new_count == 0)


async def check_replayed_pings(
    connection: AsyncConnection, agent: Principal, pings: list[PingRequest]
) -> None:
    rows = await list_pings(connection, agent.id, [ping.id for ping in pings])
    stored_pings = {row["id"]: row for row in rows}
    for ping in pings:
        stored = stored_pings.get(ping.id)
        if stored is None or any(stored[name] != value for name, value in ping):
            raise IdReusedError(f"id={ping.id} belongs to a different ping")
