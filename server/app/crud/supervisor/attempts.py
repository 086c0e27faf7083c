from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.crud.expressions import match_any
from app.models import Attempt, Media, ReasonCode
from app.models.attempt import IS_AWAITING_REVIEW


async def list_task_attempts(
    session: AsyncSession, hub_id: str, task_ids: Collection[UUID]
) -> Sequence[Attempt]:
    """Oldest first. An attempt on a claim from another hub belongs to that hub and is left out."""
    attempts = await session.scalars(
        select(Attempt)
        .where(match_any(Attempt.task_id, task_ids), Attempt.hub_id == hub_id)
        .order_by(Attempt.received_at, Attempt.id)
        .execution_options(populate_existing=True)
    )
    return attempts.all()


def select_reviews(hub_id: str, is_reviewed: bool) -> Select[Attempt]:
    attempts = select(Attempt).where(Attempt.hub_id == hub_id)
    if is_reviewed:
        return attempts.where(Attempt.reviewed_at.is_not(None)).order_by(
            Attempt.reviewed_at.desc(), Attempt.id
        )
    return attempts.where(IS_AWAITING_REVIEW).order_by(Attempt.received_at, Attempt.id)


async def load_media_owners(session: AsyncSession, media_ids: Collection[UUID]) -> dict[UUID, UUID]:
    """Maps each uploaded file's id to the id of the agent who uploaded it."""
    rows = await session.execute(
        select(Media.id, Media.agent_id).where(match_any(Media.id, media_ids))
    )
    return dict(rows.all())


async def load_reason_labels(session: AsyncSession) -> dict[str | None, str]:
    return dict((await session.execute(select(ReasonCode.code, ReasonCode.label))).all())
