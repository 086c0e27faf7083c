from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from app.api.dependencies import Context, CurrentSupervisor
from app.api.downloads import (
    CSV_MEDIA_TYPE,
    PDF_MEDIA_TYPE,
    build_download_response,
    describe_download,
)
from app.api.error_handlers import describe_errors
from app.core.clock import get_today
from app.core.processes import run_service_in_process
from app.schemas.fields import Date
from app.services import proof_export, results_export

router = APIRouter(tags=["Exports"])


@router.get(
    "/exports/results", response_class=Response, responses=describe_download(CSV_MEDIA_TYPE)
)
async def export_results(
    context: Context,
    supervisor: CurrentSupervisor,
    date: Annotated[Date | None, Query(description="Defaults to the hub's today.")] = None,
) -> Response:
    """A row per attempt on that date's run sheets, and a row per task that is still open."""
    day = date or get_today(supervisor.time_zone)
    content = await run_service_in_process(
        context.settings, results_export.export_results, supervisor, day
    )
    file_name = f"results-{supervisor.hub_id}-{day}.csv"
    return build_download_response(content, CSV_MEDIA_TYPE, file_name)


@router.get(
    "/tasks/{task_id}/proof-of-delivery",
    response_class=Response,
    responses=describe_download(PDF_MEDIA_TYPE) | describe_errors(404, 409),
)
async def export_proof_of_delivery(
    context: Context, supervisor: CurrentSupervisor, task_id: UUID
) -> Response:
    """One page for the winning attempt of a DONE task."""
    awb, content = await run_service_in_process(
        context.settings, proof_export.export_proof, supervisor.hub_id, task_id
    )
    return build_download_response(content, PDF_MEDIA_TYPE, f"proof-{awb}.pdf")
