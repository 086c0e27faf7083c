from dataclasses import dataclass
from hashlib import sha256
from pathlib import Path
from uuid import UUID

import aiofiles.os
import structlog
from sqlalchemy import RowMapping

from app.core.context import AppContext
from app.core.errors import (
    IdReusedError,
    InvalidRequestError,
    NotFoundError,
    PayloadTooLargeError,
    ServiceUnavailableError,
)
from app.core.events import Event, EventType
from app.core.images import detect_image_format
from app.core.media_storage import get_media_path, write_media_file
from app.crud import media
from app.models.enums import Role
from app.schemas.media import MediaUploadRequest, MediaUploadResult
from app.services.idempotency import Receipt
from app.services.principals import Principal

MAX_MEDIA_BYTES = 5 * 1024 * 1024

logger = structlog.get_logger()


@dataclass(frozen=True, slots=True)
class MediaFile:
    path: Path
    content_type: str


async def store_media(
    context: AppContext, agent: Principal, request: MediaUploadRequest
) -> Receipt[MediaUploadResult]:
    content = await request.file.read()
    if len(content) > MAX_MEDIA_BYTES:
        raise PayloadTooLargeError(
            f"size_bytes={len(content)} exceeds max_media_bytes={MAX_MEDIA_BYTES}"
        )
    digest = sha256(content).hexdigest()
    if stored := await find_referenced_media(context, agent, request):
        receipt = replay_upload(agent, request, digest, stored)
        # The phone deletes its copy after this response, so the row alone is not enough.
        if not await has_file(context, stored["remote_key"]):
            await write_file(context, stored["remote_key"], content)
        return receipt

    image_format = await detect_image_format(content)
    # With the digest in the name, a concurrent upload of other bytes cannot replace the file.
    remote_key = f"{digest[:2]}/{request.id}-{digest[:16]}.{image_format}"
    await write_file(context, remote_key, content)
    columns = {
        "id": request.id,
        "attempt_id": request.attempt_id,
        "agent_id": agent.id,
        "hub_id": agent.hub_id,
        "kind": request.kind,
        "remote_key": remote_key,
        "content_type": f"image/{image_format}",
        "size_bytes": len(content),
        "sha256": digest,
    }
    async with context.autocommit_engine.connect() as connection:
        if not await media.insert_media(connection, columns):
            stored = await media.find_media(connection, request.id)
    if stored:
        return replay_upload(agent, request, digest, stored)

    ids = {"agent_id": agent.id, "attempt_id": request.attempt_id, "media_id": request.id}
    context.events.publish(Event(EventType.MEDIA_RECEIVED, agent.hub_id, **ids))
    return Receipt(MediaUploadResult(id=request.id, remote_key=remote_key), is_replay=False)


async def find_referenced_media(
    context: AppContext, agent: Principal, request: MediaUploadRequest
) -> RowMapping | None:
    """Raises unless the agent's attempt references the id. Returns None before its upload."""
    async with context.autocommit_engine.connect() as connection:
        references = await media.find_media_references(connection, request.attempt_id, agent.id)
        if references is None:
            raise NotFoundError(f"attemptId={request.attempt_id} is not an attempt of the agent")
        if request.id not in references[request.kind]:
            raise InvalidRequestError(
                f"id={request.id} is not a {request.kind} of attemptId={request.attempt_id}"
            )
        return await media.find_media(connection, request.id)


def replay_upload(
    agent: Principal, request: MediaUploadRequest, digest: str, stored: RowMapping
) -> Receipt[MediaUploadResult]:
    # `attempt_id` may differ: a bulk delivery's signature is sent under any of its attempts.
    if (stored["agent_id"], stored["kind"], stored["sha256"]) != (agent.id, request.kind, digest):
        raise IdReusedError(f"id={request.id} belongs to a different file")
    return Receipt(MediaUploadResult.model_validate(stored), is_replay=True)


async def has_file(context: AppContext, remote_key: str) -> bool:
    path = get_media_path(context.settings.media_directory, remote_key)
    return await aiofiles.os.path.isfile(path)


async def write_file(context: AppContext, remote_key: str, content: bytes) -> None:
    try:
        await write_media_file(context.settings.media_directory, remote_key, content)
    except OSError as error:
        logger.error("media_write_failed", reason=error.strerror)
        raise ServiceUnavailableError("media storage is unavailable") from error


async def get_media_file(context: AppContext, user: Principal, media_id: UUID) -> MediaFile:
    async with context.autocommit_engine.connect() as connection:
        stored = await media.find_media(connection, media_id)
    if stored is None or not can_read_media(user, stored):
        raise NotFoundError(f"media id={media_id} does not exist")
    if not await has_file(context, stored["remote_key"]):
        logger.error("media_file_missing", remote_key=stored["remote_key"])
        raise ServiceUnavailableError("media storage is unavailable")
    path = get_media_path(context.settings.media_directory, stored["remote_key"])
    return MediaFile(path, stored["content_type"])


def can_read_media(user: Principal, stored: RowMapping) -> bool:
    is_hub_supervisor = user.role is Role.SUPERVISOR and user.hub_id == stored["hub_id"]
    return bool(is_hub_supervisor or user.id == stored["agent_id"])
