from enum import StrEnum


class Role(StrEnum):
    AGENT = "agent"
    SUPERVISOR = "supervisor"


class RunSheetSource(StrEnum):
    ASSIGNED = "ASSIGNED"
    SELF = "SELF"


class RunSheetStatus(StrEnum):
    OPEN = "OPEN"
    CLOSED = "CLOSED"


class TaskType(StrEnum):
    DELIVERY = "DELIVERY"
    FORWARD_PICKUP = "FORWARD_PICKUP"
    REVERSE_PICKUP = "REVERSE_PICKUP"


class TaskStatus(StrEnum):
    PENDING = "PENDING"
    PENDING_VERIFY = "PENDING_VERIFY"
    DONE = "DONE"
    FAILED = "FAILED"


class PaymentMode(StrEnum):
    PREPAID = "PREPAID"
    COD = "COD"


class ClaimStatus(StrEnum):
    LINKED = "LINKED"
    UNKNOWN_AWB = "UNKNOWN_AWB"
    ALREADY_DONE = "ALREADY_DONE"
    ASSIGNED_ELSEWHERE = "ASSIGNED_ELSEWHERE"


class Outcome(StrEnum):
    DONE = "DONE"
    FAILED = "FAILED"


class Relation(StrEnum):
    SELF = "SELF"
    FAMILY = "FAMILY"
    SECURITY = "SECURITY"
    COLLEAGUE = "COLLEAGUE"
    OTHER = "OTHER"


class ReviewReason(StrEnum):
    CONFLICT = "CONFLICT"
    REASSIGNED = "REASSIGNED"
    COD_MISMATCH = "COD_MISMATCH"
    UNVERIFIED_AWB = "UNVERIFIED_AWB"
    NO_LOCATION = "NO_LOCATION"
    MOCK_LOCATION = "MOCK_LOCATION"
    OUTSIDE_GEOFENCE = "OUTSIDE_GEOFENCE"
    CLOCK_SKEW = "CLOCK_SKEW"


class ReviewDecision(StrEnum):
    # The task stays as it is.
    KEEP = "KEEP"
    # The reviewed attempt replaces the winning one.
    ACCEPT = "ACCEPT"


class MediaKind(StrEnum):
    SIGNATURE = "SIGNATURE"
    POD = "POD"
    FAIL_PHOTO = "FAIL_PHOTO"


class ReasonScope(StrEnum):
    DELIVERY = "DELIVERY"
    PICKUP = "PICKUP"
