import datetime as dt

from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import Base, CreationTime, HubId, UserId


class DailySummary(Base):
    """Records that a supervisor was mailed a day's summary, so that a repeated job skips them."""

    __tablename__ = "daily_summaries"

    hub_id: Mapped[HubId] = mapped_column(primary_key=True)
    date: Mapped[dt.date] = mapped_column(primary_key=True)
    recipient_id: Mapped[UserId] = mapped_column(primary_key=True)
    sent_at: Mapped[CreationTime]
