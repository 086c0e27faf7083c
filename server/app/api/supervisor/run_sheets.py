from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from app.api.dependencies import CurrentSupervisor, DatabaseSession
from app.api.error_handlers import describe_errors
from app.schemas.base import Page
from app.schemas.supervisor.run_sheets import (
    CloseSheetRequest,
    HubRunSheet,
    RunSheetDetail,
    RunSheetQuery,
)
from app.services.supervisor import run_sheets, sheet_closing

router = APIRouter(prefix="/runsheets", tags=["Run sheets"])


@router.get("")
async def list_hub_run_sheets(
    session: DatabaseSession,
    supervisor: CurrentSupervisor,
    query: Annotated[RunSheetQuery, Query()],
) -> Page[HubRunSheet]:
    return await run_sheets.list_run_sheets(session, supervisor.hub_id, query)


@router.get("/{sheet_id}", responses=describe_errors(404))
async def get_run_sheet(
    session: DatabaseSession, supervisor: CurrentSupervisor, sheet_id: UUID
) -> RunSheetDetail:
    return await run_sheets.get_run_sheet(session, supervisor.hub_id, sheet_id)


@router.post("/{sheet_id}/close", responses=describe_errors(404, 409))
async def close_run_sheet(
    session: DatabaseSession,
    supervisor: CurrentSupervisor,
    sheet_id: UUID,
    request: CloseSheetRequest,
) -> RunSheetDetail:
    """Records the counted cash, and unassigns the tasks that are not DONE."""
    await sheet_closing.close_sheet(session, supervisor, sheet_id, request)
    return await run_sheets.get_run_sheet(session, supervisor.hub_id, sheet_id)
