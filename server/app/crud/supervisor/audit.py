from sqlalchemy import Select, select

from app.crud.supervisor.queries import match_filters
from app.models import AuditEvent
from app.schemas.supervisor.audit import AuditQuery


def select_audit_events(hub_id: str, query: AuditQuery) -> Select[AuditEvent]:
    criteria = match_filters(
        (AuditEvent.action, query.action),
        (AuditEvent.actor_id, query.actor_id),
        (AuditEvent.entity_id, query.entity_id),
    )
    return (
        select(AuditEvent)
        .where(AuditEvent.hub_id == hub_id, *criteria)
        .order_by(AuditEvent.created_at.desc(), AuditEvent.id.desc())
    )
