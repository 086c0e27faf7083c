from fastapi import APIRouter, Depends

from app.api.dependencies import require_supervisor
from app.api.error_handlers import describe_errors

router = APIRouter(
    prefix="/supervisor",
    dependencies=[Depends(require_supervisor)],
    responses=describe_errors(400, 401, 403, 413, 422, 503),
)
