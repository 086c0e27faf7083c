from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import Base, UserId
from app.models.location_ping import PingColumns


class AgentPosition(PingColumns, Base):
    """A copy of each agent's newest ping that is not dated in the future."""

    __tablename__ = "agent_positions"

    agent_id: Mapped[UserId] = mapped_column(primary_key=True, sort_order=-1)
