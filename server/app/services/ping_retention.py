from datetime import datetime, timedelta

from app.core.context import AppContext
from app.crud import ping_retention

# Each batch is a transaction of its own, so a backlog never makes one long transaction.
BATCH_SIZE = 10_000


async def delete_expired_pings(context: AppContext, now: datetime) -> int:
    """Returns the number of pings deleted. Age counts from receipt: phone clocks can be wrong."""
    cutoff = now - timedelta(days=context.settings.ping_retention_days)
    total_count = 0
    async with context.autocommit_engine.connect() as connection:
        while deleted_count := await ping_retention.delete_pings(connection, cutoff, BATCH_SIZE):
            total_count += deleted_count
        await ping_retention.delete_positions(connection, cutoff)
    return total_count
