from fastapi import APIRouter, Response

from app.api.dependencies import Context, CurrentAgent
from app.api.error_handlers import describe_errors
from app.api.responses import build_receipt_response, describe_replay
from app.models.enums import ReviewReason
from app.schemas.attempts import AttemptRequest, AttemptResult
from app.services.attempts import record_attempt

router = APIRouter(tags=["Agent"])


@router.post(
    "/attempts",
    status_code=201,
    response_model=AttemptResult,
    responses={
        **describe_replay(AttemptResult),
        409: {"model": AttemptResult, "description": "Stored for review; another attempt won"},
        **describe_errors(400, 401, 403, 404, 422),
    },
)
async def create_attempt(body: AttemptRequest, agent: CurrentAgent, context: Context) -> Response:
    receipt = await record_attempt(context, agent, body)
    is_conflict = ReviewReason.CONFLICT in receipt.result.review_reasons
    return build_receipt_response(receipt, 409 if is_conflict else None)
