from datetime import date, timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from app.core.clock import get_day_bounds, get_now, get_today
from app.core.settings import Settings
from app.crud.expressions import match_any
from app.crud.supervisor import monitoring
from app.crud.supervisor.queries import fetch_page, get_hub_row
from app.crud.supervisor.results import count_results
from app.crud.supervisor.run_sheets import sum_expected_cash
from app.crud.supervisor.users import count_open_sheets
from app.models import AgentPosition, Hub, RunSheet, User
from app.models.run_sheet import IS_OPEN_SHEET
from app.schemas.base import Page
from app.schemas.supervisor.monitoring import (
    AgentPing,
    AgentQuery,
    AgentStatus,
    DayQuery,
    HubSettings,
    HubSummary,
)
from app.schemas.supervisor.run_sheets import Counters, SheetTask
from app.services.principals import Principal
from app.services.supervisor.responses import build_response
from app.services.supervisor.run_sheets import list_sheet_tasks

# Three missed pings, which a phone on duty sends every 5 minutes.
STALE_PING_AGE = timedelta(minutes=15)
LOW_BATTERY_PCT = 20


async def get_hub_settings(session: AsyncSession, hub_id: str, settings: Settings) -> HubSettings:
    hub = await session.get_one(Hub, hub_id)
    return build_response(HubSettings, settings, hub=hub, today=get_today(hub.time_zone))


async def get_hub_summary(session: AsyncSession, hub_id: str, day: date) -> HubSummary:
    is_in_hub = RunSheet.hub_id == hub_id
    is_on_day = RunSheet.date == day
    counters = await count_results(session, RunSheet.hub_id, is_in_hub, is_on_day)
    collected_cash = await sum_expected_cash(session, RunSheet.hub_id, is_in_hub, is_on_day)
    cash_in_hand = await sum_expected_cash(session, RunSheet.hub_id, is_in_hub, IS_OPEN_SHEET)
    return HubSummary(
        date=day,
        counters=counters[hub_id],
        collected_cash=collected_cash[hub_id],
        cash_in_hand=cash_in_hand[hub_id],
        **await monitoring.count_open_work(session, hub_id),
    )


async def list_agents(
    session: AsyncSession, actor: Principal, query: AgentQuery
) -> Page[AgentStatus]:
    day = query.date or get_today(actor.time_zone)
    statement = monitoring.select_monitored_agents(actor.hub_id, day, query.search)
    agents, total_count = await fetch_page(session, statement, query)
    agent_ids = [agent.id for agent in agents]
    is_listed = match_any(RunSheet.agent_id, agent_ids)
    counters = await count_results(session, RunSheet.agent_id, is_listed, RunSheet.date == day)
    cash = await sum_expected_cash(session, RunSheet.agent_id, is_listed, IS_OPEN_SHEET)
    sheet_counts = await count_open_sheets(session, agent_ids)
    positions = await monitoring.load_positions(session, agent_ids)
    items = [
        build_response(
            AgentStatus,
            agent,
            counters=counters[agent.id],
            cash_in_hand=cash[agent.id],
            open_sheet_count=sheet_counts.get(agent.id, 0),
            last_ping=positions.get(agent.id),
            is_ping_stale=is_ping_stale(positions.get(agent.id), counters[agent.id]),
            is_battery_low=is_battery_low(positions.get(agent.id)),
        )
        for agent in agents
    ]
    return Page(items=items, total_count=total_count)


def is_ping_stale(position: AgentPosition | None, counters: Counters) -> bool:
    """An agent who has never sent a ping stands out only when work is pending."""
    return get_now() - position.at > STALE_PING_AGE if position else counters.pending > 0


def is_battery_low(position: AgentPosition | None) -> bool:
    if position is None or position.battery_pct is None:
        return False
    return position.battery_pct <= LOW_BATTERY_PCT and not position.charging


async def list_stops(
    session: AsyncSession, actor: Principal, agent_id: UUID, query: DayQuery
) -> Page[SheetTask]:
    await get_hub_row(session, User, actor.hub_id, agent_id)
    day = query.date or get_today(actor.time_zone)
    stops = await list_sheet_tasks(session, RunSheet.agent_id == agent_id, RunSheet.date == day)
    return Page(items=stops[query.offset : query.offset + query.limit], total_count=len(stops))


async def list_pings(
    session: AsyncSession, actor: Principal, agent_id: UUID, query: DayQuery
) -> Page[AgentPing]:
    await get_hub_row(session, User, actor.hub_id, agent_id)
    bounds = get_day_bounds(query.date or get_today(actor.time_zone), actor.time_zone)
    pings, total_count = await fetch_page(
        session, monitoring.select_pings(agent_id, *bounds), query
    )
    return Page(items=[AgentPing.model_validate(ping) for ping in pings], total_count=total_count)
