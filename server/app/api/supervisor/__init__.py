from fastapi import APIRouter, Depends

from app.api.dependencies import require_supervisor
from app.api.error_handlers import describe_errors
from app.api.supervisor import (
    assignments,
    exports,
    imports,
    monitoring,
    reviews,
    run_sheets,
    tasks,
    users,
)

router = APIRouter(
    prefix="/supervisor",
    dependencies=[Depends(require_supervisor)],
    responses=describe_errors(400, 401, 403, 422),
)
router.include_router(users.router)
router.include_router(tasks.router)
router.include_router(assignments.router)
router.include_router(monitoring.router)
router.include_router(reviews.router)
router.include_router(run_sheets.router)
router.include_router(imports.router)
router.include_router(exports.router)
