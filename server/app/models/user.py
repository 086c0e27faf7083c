from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import Index, func
from sqlalchemy.orm import Mapped, mapped_column, relationship

from app.models.base import Base, CreationTime, HubId
from app.models.enums import Role
from app.models.hub import Hub


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    hub_id: Mapped[HubId] = mapped_column(index=True)
    employee_id: Mapped[str]
    name: Mapped[str]
    email: Mapped[str | None]
    role: Mapped[Role]
    active: Mapped[bool] = mapped_column(default=True)
    password_hash: Mapped[str]
    # A token is valid only while its `ver` claim equals this value.
    token_version: Mapped[int] = mapped_column(default=0)
    last_sign_in_address: Mapped[str | None]
    last_sync_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]

    hub: Mapped[Hub] = relationship(lazy="joined", innerjoin=True)


Index("uq_users_employee_id", func.lower(User.employee_id), unique=True)
Index("uq_users_email", func.lower(User.email), unique=True)
