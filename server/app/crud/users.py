from collections.abc import Collection
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Uuid, any_, bindparam, func, or_, select, update
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from app.models import Hub, User

SELECT_ACTIVE_USERS = (
    select(User.id, User.hub_id, User.role, User.token_version, User.last_sync_at, Hub.time_zone)
    .join(Hub)
    .where(User.id == any_(bindparam("user_ids", type_=ARRAY(Uuid))), User.active)
)


async def find_active_users(
    connection: AsyncConnection, user_ids: Collection[UUID]
) -> dict[UUID, Row[*tuple[Any, ...]]]:
    rows = await connection.execute(SELECT_ACTIVE_USERS, {"user_ids": list(user_ids)})
    return {row.id: row for row in rows}


async def find_user_by_identifier(session: AsyncSession, identifier: str) -> User | None:
    lowered = func.lower(identifier)
    return await session.scalar(
        select(User).where(
            or_(func.lower(User.employee_id) == lowered, func.lower(User.email) == lowered)
        )
    )


async def set_last_sync(connection: AsyncConnection, user_id: UUID, synced_at: datetime) -> None:
    await connection.execute(update(User).where(User.id == user_id).values(last_sync_at=synced_at))
