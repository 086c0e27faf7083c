from fastapi import APIRouter

from app.api.dependencies import CurrentUser, DatabaseSession
from app.api.error_handlers import describe_errors
from app.crud.reason_codes import list_active_reason_codes
from app.schemas.reason_codes import ReasonCodeListResponse

router = APIRouter(tags=["Agent"])


@router.get("/reason-codes", responses=describe_errors(401))
async def list_reason_codes(user: CurrentUser, session: DatabaseSession) -> ReasonCodeListResponse:
    return ReasonCodeListResponse.model_validate({"items": await list_active_reason_codes(session)})
