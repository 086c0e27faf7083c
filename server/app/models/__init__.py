from app.models.agent_position import AgentPosition
from app.models.attempt import Attempt
from app.models.audit_event import AuditEvent
from app.models.base import Base
from app.models.daily_summary import DailySummary
from app.models.hub import Hub
from app.models.location_ping import LocationPing
from app.models.media import Media
from app.models.reason_code import ReasonCode
from app.models.run_sheet import RunSheet
from app.models.sheet_claim import SheetClaim
from app.models.sheet_membership import SheetMembership
from app.models.sign_in_attempt import SignInAttempt
from app.models.task import Task
from app.models.user import User

__all__ = [
    "AgentPosition",
    "Attempt",
    "AuditEvent",
    "Base",
    "DailySummary",
    "Hub",
    "LocationPing",
    "Media",
    "ReasonCode",
    "RunSheet",
    "SheetClaim",
    "SheetMembership",
    "SignInAttempt",
    "Task",
    "User",
]
