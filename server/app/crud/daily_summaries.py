from collections.abc import Sequence
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import any_, exists, func, select
from sqlalchemy.dialects.postgresql import array, insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.models import Attempt, DailySummary, Media, RunSheet, Task, User
from app.models.enums import Role


async def list_pending_recipients(
    session: AsyncSession, hub_id: str, day: date, due_at: datetime
) -> Sequence[User]:
    """Returns the supervisors who lack the summary of `day`; none if the hub did not work then."""
    recipients = await session.scalars(
        select(User).where(
            User.hub_id == hub_id,
            User.role == Role.SUPERVISOR,
            User.active,
            User.email.is_not(None),
            User.created_at < due_at,
            exists().where(RunSheet.hub_id == hub_id, RunSheet.date == day),
            ~exists().where(
                DailySummary.hub_id == hub_id,
                DailySummary.date == day,
                DailySummary.recipient_id == User.id,
            ),
        )
    )
    return recipients.all()


async def claim_summary(session: AsyncSession, recipient: User, day: date) -> bool:
    """A concurrent claim waits for this transaction, and succeeds only if it is rolled back."""
    recipient_id = await session.scalar(
        insert(DailySummary)
        .values(hub_id=recipient.hub_id, date=day, recipient_id=recipient.id)
        .on_conflict_do_nothing()
        .returning(DailySummary.recipient_id)
    )
    return recipient_id is not None


async def list_day_sheets(session: AsyncSession, hub_id: str, day: date) -> Sequence[RunSheet]:
    sheets = await session.scalars(
        select(RunSheet)
        .join(User, User.id == RunSheet.agent_id)
        .where(RunSheet.hub_id == hub_id, RunSheet.date == day)
        .order_by(User.name, RunSheet.created_at)
    )
    return sheets.all()


async def list_missing_proof(
    session: AsyncSession, hub_id: str, first_day: date, last_day: date
) -> list[tuple[UUID, str]]:
    """Returns `(agent_id, awb)` for attempts that name a file which has not been uploaded."""
    media_ids = func.array_remove(
        Attempt.photo_media_ids + array([Attempt.signature_media_id, Attempt.pod_media_id]), None
    )
    uploaded_ids = (
        select(Media.id)
        .where(Media.id == any_(media_ids), Media.agent_id == Attempt.agent_id)
        .correlate(Attempt)
    )
    rows = await session.execute(
        select(Attempt.agent_id, Task.awb)
        .join_from(RunSheet, Attempt)
        .join(Task, Task.id == Attempt.task_id)
        .where(RunSheet.hub_id == hub_id, RunSheet.date.between(first_day, last_day))
        .where(~func.array(uploaded_ids.scalar_subquery()).bool_op("@>")(media_ids))
        .distinct()
        .order_by(Task.awb)
    )
    return [(agent_id, awb) for agent_id, awb in rows]
