from collections.abc import Mapping
from decimal import Decimal
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.clock import get_now
from app.crud.supervisor.audit import select_audit_events
from app.crud.supervisor.queries import fetch_page
from app.crud.supervisor.users import load_user_references
from app.models import AuditEvent
from app.schemas.base import Page
from app.schemas.fields import format_money
from app.schemas.supervisor.audit import (
    AuditAction,
    AuditDetails,
    AuditEventResponse,
    AuditQuery,
    FieldChange,
)
from app.services.principals import Principal
from app.services.supervisor.responses import build_response


def record_event(
    session: AsyncSession,
    actor: Principal,
    action: AuditAction,
    entity_id: UUID | None = None,
    **details: Any,
) -> None:
    """Adds an event to the caller's transaction. `details` are the fields of `AuditDetails`."""
    session.add(
        AuditEvent(
            hub_id=actor.hub_id,
            actor_id=actor.id,
            action=action,
            entity_id=entity_id,
            details=AuditDetails(**details).model_dump(mode="json", exclude_defaults=True),
            created_at=get_now(),
        )
    )


def apply_changes(row: object, columns: Mapping[str, Any]) -> list[FieldChange]:
    """Sets `columns` on `row`, and describes those whose value differs."""
    changes = []
    for name, new_value in columns.items():
        old_value = getattr(row, name)
        if old_value != new_value:
            setattr(row, name, new_value)
            changes.append(
                FieldChange(
                    field=to_camel(name),
                    old_value=format_value(old_value),
                    new_value=format_value(new_value),
                )
            )
    return changes


def format_value(value: object) -> str | None:
    if isinstance(value, Decimal):
        return format_money(value)
    if isinstance(value, bool):
        return str(value).lower()
    return None if value is None else str(value)


async def list_events(
    session: AsyncSession, hub_id: str, query: AuditQuery
) -> Page[AuditEventResponse]:
    events, total_count = await fetch_page(session, select_audit_events(hub_id, query), query)
    users = await load_user_references(session, (event.actor_id for event in events))
    items = [
        build_response(AuditEventResponse, event, actor=users.get(event.actor_id))
        for event in events
    ]
    return Page(items=items, total_count=total_count)
