from datetime import datetime

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncConnection

from app.models import AgentPosition, LocationPing


async def delete_pings(connection: AsyncConnection, received_before: datetime, limit: int) -> int:
    ping_ids = (
        select(LocationPing.id)
        .where(LocationPing.received_at < received_before)
        .limit(limit)
        .with_for_update(skip_locked=True)
    )
    result = await connection.execute(delete(LocationPing).where(LocationPing.id.in_(ping_ids)))
    return result.rowcount


async def delete_positions(connection: AsyncConnection, dated_before: datetime) -> None:
    """An agent's last position is a copy of a ping, and must not outlive it."""
    await connection.execute(delete(AgentPosition).where(AgentPosition.at < dated_before))
