from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from app.models import Hub


async def list_hubs(session: AsyncSession) -> Sequence[Hub]:
    return (await session.scalars(select(Hub).order_by(Hub.id))).all()
