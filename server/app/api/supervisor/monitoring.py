from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from app.api.dependencies import Context, CurrentSupervisor, DatabaseSession
from app.api.error_handlers import describe_errors
from app.core.clock import get_today
from app.schemas.base import Page
from app.schemas.fields import Date
from app.schemas.supervisor.audit import AuditEventResponse, AuditQuery
from app.schemas.supervisor.monitoring import (
    AgentPing,
    AgentQuery,
    AgentStatus,
    DayQuery,
    HubSettings,
    HubSummary,
)
from app.schemas.supervisor.run_sheets import SheetTask
from app.services.supervisor import audit, monitoring

router = APIRouter(tags=["Monitoring"])


@router.get("/settings")
async def get_hub_settings(
    session: DatabaseSession, supervisor: CurrentSupervisor, context: Context
) -> HubSettings:
    return await monitoring.get_hub_settings(session, supervisor.hub_id, context.settings)


@router.get("/summary")
async def get_hub_summary(
    session: DatabaseSession, supervisor: CurrentSupervisor, date: Date | None = None
) -> HubSummary:
    day = date or get_today(supervisor.time_zone)
    return await monitoring.get_hub_summary(session, supervisor.hub_id, day)


@router.get("/agents")
async def list_agents(
    session: DatabaseSession, supervisor: CurrentSupervisor, query: Annotated[AgentQuery, Query()]
) -> Page[AgentStatus]:
    """Active agents, and inactive ones with a sheet that is open or dated `date`."""
    return await monitoring.list_agents(session, supervisor, query)


@router.get("/agents/{agent_id}/stops", responses=describe_errors(404))
async def list_agent_stops(
    session: DatabaseSession,
    supervisor: CurrentSupervisor,
    agent_id: UUID,
    query: Annotated[DayQuery, Query()],
) -> Page[SheetTask]:
    return await monitoring.list_stops(session, supervisor, agent_id, query)


@router.get("/agents/{agent_id}/pings", responses=describe_errors(404))
async def list_agent_pings(
    session: DatabaseSession,
    supervisor: CurrentSupervisor,
    agent_id: UUID,
    query: Annotated[DayQuery, Query()],
) -> Page[AgentPing]:
    """One day's location history, oldest first."""
    return await monitoring.list_pings(session, supervisor, agent_id, query)


@router.get("/audit-events")
async def list_audit_events(
    session: DatabaseSession, supervisor: CurrentSupervisor, query: Annotated[AuditQuery, Query()]
) -> Page[AuditEventResponse]:
    """Every change that a supervisor made, newest first."""
    return await audit.list_events(session, supervisor.hub_id, query)
