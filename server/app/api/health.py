from fastapi import APIRouter
from sqlalchemy import select

from app.api.dependencies import Context
from app.schemas.health import HealthResponse

router = APIRouter(tags=["Operation"])


@router.get("/health")
async def check_health(context: Context) -> HealthResponse:
    """Answers 200 when the database does. Redis is not needed to serve agents."""
    async with context.autocommit_engine.connect() as connection:
        await connection.execute(select(1))
    return HealthResponse(status="ok")
