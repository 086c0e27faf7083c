from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import Base, CreationTime, HubId, UserId
from app.models.enums import MediaKind


class Media(Base):
    """An uploaded file. The row exists only once the file is on disk."""

    __tablename__ = "media"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    # The attempts of a bulk delivery share one signature; this is any one of them.
    attempt_id: Mapped[UUID] = mapped_column(ForeignKey("attempts.id"))
    agent_id: Mapped[UserId]
    hub_id: Mapped[HubId]
    kind: Mapped[MediaKind]
    remote_key: Mapped[str]
    content_type: Mapped[str]
    size_bytes: Mapped[int]
    sha256: Mapped[str]
    received_at: Mapped[CreationTime]
