from hashlib import sha256
from typing import Annotated

from fastapi import APIRouter, Header, Response

from app.api.dependencies import Context, CurrentAgent, DatabaseSession
from app.api.error_handlers import describe_errors
from app.api.responses import build_receipt_response, describe_replay
from app.schemas.fields import Awb, Date
from app.schemas.run_sheets import (
    RunSheetListResponse,
    SelfRunSheetRequest,
    SelfRunSheetResult,
    TaskLookupResponse,
)
from app.services import run_sheets, self_run_sheets

router = APIRouter(tags=["Agent"], responses=describe_errors(401, 403, 422))


@router.get(
    "/runsheets",
    response_model=RunSheetListResponse,
    responses={304: {"description": "The body still has the ETag in `If-None-Match`"}},
)
async def download_run_sheets(
    agent: CurrentAgent,
    context: Context,
    date: Date | None = None,
    if_none_match: Annotated[str, Header()] = "",
) -> Response:
    """Returns the sheets of `date`, by default the hub's today, and every earlier open sheet."""
    body = await run_sheets.download_run_sheets(context, agent, date)
    # A digest of the body cannot go stale, whichever code path changed the data.
    entity_tag = f'"{sha256(body).hexdigest()[:32]}"'
    headers = {"ETag": f"W/{entity_tag}", "Cache-Control": "private, no-cache"}
    if entity_tag in if_none_match:
        return Response(status_code=304, headers=headers)
    return Response(body, headers=headers, media_type="application/json")


@router.post(
    "/runsheets",
    status_code=201,
    response_model=SelfRunSheetResult,
    responses=describe_replay(SelfRunSheetResult) | describe_errors(400),
)
async def create_self_run_sheet(
    body: SelfRunSheetRequest, agent: CurrentAgent, session: DatabaseSession
) -> Response:
    return build_receipt_response(await self_run_sheets.create_self_sheet(session, agent, body))


@router.get("/tasks/lookup")
async def look_up_task(
    awb: Awb, agent: CurrentAgent, session: DatabaseSession
) -> TaskLookupResponse:
    """Tells what a self-DRS would answer for `awb`, without claiming it."""
    return await self_run_sheets.look_up_task(session, agent, awb)
