from collections.abc import Iterator, Mapping, Sequence
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from app.crud.supervisor.tasks import list_memberships, list_task_edits, load_sheets
from app.crud.supervisor.users import load_user_references
from app.models import AuditEvent, RunSheet, SheetMembership, Task
from app.schemas.supervisor.attempts import AttemptDetail
from app.schemas.supervisor.audit import AuditAction, AuditDetails
from app.schemas.supervisor.tasks import TimelineEntry, TimelineEntryType
from app.schemas.supervisor.users import UserReference

Users = Mapping[UUID | None, UserReference]


async def build_timeline(
    session: AsyncSession, task: Task, attempts: Sequence[AttemptDetail]
) -> list[TimelineEntry]:
    """Oldest first, by the server's clock. An attempt stands at the time it was received."""
    memberships = await list_memberships(session, task.id)
    edits = await list_task_edits(session, task.id)
    sheets = await load_sheets(session, {membership.run_sheet_id for membership in memberships})
    # A task without a creator came from the self-DRS of its first membership.
    creator_id = task.created_by_id or next((item.assigned_by_id for item in memberships), None)
    users = await load_user_references(
        session,
        [
            creator_id,
            *(membership.assigned_by_id for membership in memberships),
            *(membership.removed_by_id for membership in memberships),
            *(sheet.agent_id for sheet in sheets.values()),
            *(edit.actor_id for edit in edits),
        ],
    )

    entries = [describe_edit(edit, users) for edit in edits]
    for membership in memberships:
        entries += describe_membership(membership, sheets[membership.run_sheet_id], users)
    for attempt in attempts:
        entries += describe_attempt(attempt)
    creation = TimelineEntry(
        type=TimelineEntryType.CREATED, at=task.created_at, actor=users.get(creator_id)
    )
    return [creation, *sorted(entries, key=lambda entry: entry.at)]


def describe_edit(edit: AuditEvent, users: Users) -> TimelineEntry:
    is_verification = edit.action == AuditAction.TASK_VERIFIED
    return TimelineEntry(
        type=TimelineEntryType.VERIFIED if is_verification else TimelineEntryType.EDITED,
        at=edit.created_at,
        actor=users.get(edit.actor_id),
        changes=AuditDetails.model_validate(edit.details).changes,
    )


def describe_membership(
    membership: SheetMembership, sheet: RunSheet, users: Users
) -> Iterator[TimelineEntry]:
    for entry_type, at, actor_id in [
        (TimelineEntryType.ASSIGNED, membership.assigned_at, membership.assigned_by_id),
        (TimelineEntryType.UNASSIGNED, membership.removed_at, membership.removed_by_id),
    ]:
        if at:
            yield TimelineEntry(
                type=entry_type,
                at=at,
                actor=users.get(actor_id),
                agent=users[sheet.agent_id],
                run_sheet_id=sheet.id,
                run_sheet_date=sheet.date,
            )


def describe_attempt(attempt: AttemptDetail) -> Iterator[TimelineEntry]:
    for entry_type, at, actor in [
        (TimelineEntryType.ATTEMPTED, attempt.received_at, attempt.agent),
        (TimelineEntryType.REVIEWED, attempt.reviewed_at, attempt.reviewed_by),
    ]:
        if at:
            yield TimelineEntry(
                type=entry_type,
                at=at,
                actor=actor,
                agent=attempt.agent,
                run_sheet_id=attempt.run_sheet_id,
                attempt_id=attempt.id,
            )
