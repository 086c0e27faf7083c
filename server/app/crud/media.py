from collections.abc import Mapping
from typing import Any
from uuid import UUID

from sqlalchemy import RowMapping, bindparam, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from app.models import Attempt, Media
from app.models.enums import MediaKind

SELECT_MEDIA = select(Media).where(Media.id == bindparam("media_id"))
INSERT_MEDIA = insert(Media).on_conflict_do_nothing().returning(Media.id)
SELECT_REFERENCES = select(
    Attempt.signature_media_id, Attempt.pod_media_id, Attempt.photo_media_ids
).where(Attempt.id == bindparam("attempt_id"), Attempt.agent_id == bindparam("agent_id"))


async def find_media(connection: AsyncConnection, media_id: UUID) -> RowMapping | None:
    return (await connection.execute(SELECT_MEDIA, {"media_id": media_id})).mappings().first()


async def insert_media(connection: AsyncConnection, columns: Mapping[str, Any]) -> bool:
    """Returns False when the id exists."""
    return await connection.scalar(INSERT_MEDIA, columns) is not None


async def find_media_references(
    connection: AsyncConnection, attempt_id: UUID, agent_id: UUID
) -> dict[MediaKind, list[UUID | None]] | None:
    """Returns the media ids that the agent's attempt references, by kind."""
    parameters = {"attempt_id": attempt_id, "agent_id": agent_id}
    attempt = (await connection.execute(SELECT_REFERENCES, parameters)).first()
    if attempt is None:
        return None
    return {
        MediaKind.SIGNATURE: [attempt.signature_media_id],
        MediaKind.POD: [attempt.pod_media_id],
        MediaKind.FAIL_PHOTO: attempt.photo_media_ids,
    }
