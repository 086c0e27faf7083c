from datetime import date, timedelta

from app.core.clock import get_now, get_today
from app.core.context import AppContext
from app.crud.run_sheet_documents import render_run_sheets
from app.crud.users import set_last_sync
from app.services.principals import Principal

# Recording every download would turn each read into a commit.
LAST_SYNC_RESOLUTION = timedelta(minutes=1)


async def download_run_sheets(
    context: AppContext, agent: Principal, sheet_date: date | None
) -> bytes:
    """Returns the JSON of the agent's sheets for `sheet_date` and of their earlier open sheets."""
    now = get_now()
    async with context.autocommit_engine.connect() as connection:
        document = await render_run_sheets(
            connection, agent.id, sheet_date or get_today(agent.time_zone)
        )
        if agent.last_sync_at is None or now - agent.last_sync_at > LAST_SYNC_RESOLUTION:
            await set_last_sync(connection, agent.id, now)
    return document.encode()
