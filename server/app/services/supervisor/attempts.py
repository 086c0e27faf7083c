from collections.abc import Mapping, Sequence
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from app.crud.supervisor.attempts import load_media_owners, load_reason_labels
from app.crud.supervisor.users import load_user_references
from app.models import Attempt, Task
from app.models.enums import MediaKind
from app.schemas.supervisor.attempts import AttemptDetail, ProofMedia
from app.services.attempt_rules import compute_distance_m
from app.services.supervisor.responses import build_response
from app.services.supervisor.review_rules import can_void_cash


async def describe_attempts(
    session: AsyncSession, attempts: Sequence[Attempt], tasks: Mapping[UUID, Task]
) -> list[AttemptDetail]:
    """`tasks` holds the task of every attempt, by id."""
    media_ids = [media_id for attempt in attempts for media_id in get_media_kinds(attempt)]
    media_owners = await load_media_owners(session, media_ids)
    reason_labels = await load_reason_labels(session)
    users = await load_user_references(
        session, (user_id for item in attempts for user_id in (item.agent_id, item.reviewed_by_id))
    )
    return [
        build_response(
            AttemptDetail,
            attempt,
            agent=users[attempt.agent_id],
            reviewed_by=users.get(attempt.reviewed_by_id),
            reason_label=reason_labels.get(attempt.reason_code, attempt.reason_code),
            distance_m=get_distance_from_address(attempt, tasks[attempt.task_id]),
            media=describe_media(attempt, media_owners),
            can_void_cash=can_void_cash(attempt),
        )
        for attempt in attempts
    ]


def get_media_kinds(attempt: Attempt) -> dict[UUID, MediaKind]:
    references = [
        (attempt.signature_media_id, MediaKind.SIGNATURE),
        (attempt.pod_media_id, MediaKind.POD),
        *((media_id, MediaKind.FAIL_PHOTO) for media_id in attempt.photo_media_ids),
    ]
    return {media_id: kind for media_id, kind in references if media_id}


def describe_media(attempt: Attempt, media_owners: Mapping[UUID, UUID]) -> list[ProofMedia]:
    # The owner check keeps an attempt from presenting another agent's file as its proof.
    return [
        ProofMedia(
            id=media_id, kind=kind, is_uploaded=media_owners.get(media_id) == attempt.agent_id
        )
        for media_id, kind in get_media_kinds(attempt).items()
    ]


def get_distance_from_address(attempt: Attempt, task: Task) -> int | None:
    distance_m = compute_distance_m(attempt, task) if task.hub_id == attempt.hub_id else None
    return None if distance_m is None else round(distance_m)
