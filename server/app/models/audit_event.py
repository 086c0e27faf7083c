from typing import Any
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import Base, CreationTime, HubId, SerialKey, UserId


class AuditEvent(Base):
    __tablename__ = "audit_events"
    __table_args__ = (Index(None, "hub_id", "created_at"),)

    id: Mapped[SerialKey]
    hub_id: Mapped[HubId]
    # Null for a background job.
    actor_id: Mapped[UserId | None]
    action: Mapped[str]
    # The user, task, run sheet or attempt that `action` changed; null for a batch.
    entity_id: Mapped[UUID | None] = mapped_column(index=True)
    details: Mapped[dict[str, Any]] = mapped_column(JSONB, default=dict)
    created_at: Mapped[CreationTime]
