from fastapi import APIRouter, Response

from app.api.dependencies import Context, CurrentAgent
from app.api.error_handlers import describe_errors
from app.api.responses import build_receipt_response, describe_replay
from app.schemas.pings import PingBatchRequest, PingBatchResult
from app.services.pings import record_pings

router = APIRouter(tags=["Agent"])


@router.post(
    "/pings",
    status_code=201,
    response_model=PingBatchResult,
    responses=describe_replay(PingBatchResult) | describe_errors(400, 401, 403, 422),
)
async def create_pings(body: PingBatchRequest, agent: CurrentAgent, context: Context) -> Response:
    return build_receipt_response(await record_pings(context, agent, body.pings))
