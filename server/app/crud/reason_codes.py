from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from app.models import ReasonCode


async def list_active_reason_codes(session: AsyncSession) -> Sequence[ReasonCode]:
    statement = select(ReasonCode).where(ReasonCode.active).order_by(ReasonCode.display_order)
    return (await session.scalars(statement)).all()
