from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import Base, CreationTime, SerialKey


class SignInAttempt(Base):
    """A password check that failed or is in progress. A successful one is deleted."""

    __tablename__ = "sign_in_attempts"

    id: Mapped[SerialKey]
    # A digest, because people type passwords into the identifier field.
    account_key: Mapped[str] = mapped_column(index=True)
    address: Mapped[str] = mapped_column(index=True)
    has_failed: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime] = mapped_column(index=True)
