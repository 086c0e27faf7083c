"""Create schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


TIMESTAMP = sa.DateTime(timezone=True)
MONEY = sa.Numeric(12, 2)
NOW = sa.text("now()")
REASON_SCOPE = sa.Enum("DELIVERY", "PICKUP", name="reasonscope")
ROLE = sa.Enum("agent", "supervisor", name="role")
RUN_SHEET_SOURCE = sa.Enum("ASSIGNED", "SELF", name="runsheetsource")
RUN_SHEET_STATUS = sa.Enum("OPEN", "CLOSED", name="runsheetstatus")
TASK_TYPE = sa.Enum("DELIVERY", "FORWARD_PICKUP", "REVERSE_PICKUP", name="tasktype")
PAYMENT_MODE = sa.Enum("PREPAID", "COD", name="paymentmode")
TASK_STATUS = sa.Enum("PENDING", "PENDING_VERIFY", "DONE", "FAILED", name="taskstatus")
OUTCOME = sa.Enum("DONE", "FAILED", name="outcome")
RELATION = sa.Enum("SELF", "FAMILY", "SECURITY", "COLLEAGUE", "OTHER", name="relation")
REVIEW_REASON = sa.Enum(
    "CONFLICT",
    "REASSIGNED",
    "COD_MISMATCH",
    "UNVERIFIED_AWB",
    "NO_LOCATION",
    "MOCK_LOCATION",
    "OUTSIDE_GEOFENCE",
    "CLOCK_SKEW",
    name="reviewreason",
)
REVIEW_DECISION = sa.Enum("KEEP", "ACCEPT", name="reviewdecision")
CLAIM_STATUS = sa.Enum(
    "LINKED", "UNKNOWN_AWB", "ALREADY_DONE", "ASSIGNED_ELSEWHERE", name="claimstatus"
)
MEDIA_KIND = sa.Enum("SIGNATURE", "POD", "FAIL_PHOTO", name="mediakind")
CLOCK_TIME = sa.text("clock_timestamp()")
SEARCH_TEXT = "lower(awb || ' ' || consignee_name || ' ' || phone || ' ' || address)"
IS_OPEN_ASSIGNED = sa.text("source = 'ASSIGNED' AND status = 'OPEN'")
IS_UNREVIEWED = sa.text("cardinality(review_reasons) > 0 AND reviewed_at IS NULL")
IS_CURRENT = sa.text("removed_at IS NULL")


def upgrade() -> None:
    op.create_table(
        "hubs",
        sa.Column("id", sa.Text(), primary_key=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("locale", sa.Text(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
    )
    op.create_table(
        "reason_codes",
        sa.Column("code", sa.Text(), primary_key=True),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("applies_to", postgresql.ARRAY(REASON_SCOPE), nullable=False),
        sa.Column("display_order", sa.Integer(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
    )
    op.create_table(
        "sign_in_attempts",
        sa.Column("id", sa.BigInteger(), sa.Identity(), primary_key=True),
        sa.Column("account_key", sa.Text(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("has_failed", sa.Boolean(), nullable=False),
        sa.Column("created_at", TIMESTAMP, server_default=NOW, nullable=False),
    )
    op.create_index(None, "sign_in_attempts", ["account_key"])
    op.create_index(None, "sign_in_attempts", ["address"])
    op.create_index(None, "sign_in_attempts", ["created_at"])
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("hub_id", sa.Text(), sa.ForeignKey("hubs.id"), nullable=False),
        sa.Column("employee_id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("email", sa.Text()),
        sa.Column("role", ROLE, nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("token_version", sa.Integer(), nullable=False),
        sa.Column("last_sign_in_address", sa.Text()),
        sa.Column("last_sync_at", TIMESTAMP),
        sa.Column("created_at", TIMESTAMP, server_default=NOW, nullable=False),
    )
    op.create_index(None, "users", ["hub_id"])
    op.create_index("uq_users_email", "users", [sa.text("lower(email)")], unique=True)
    op.create_index("uq_users_employee_id", "users", [sa.text("lower(employee_id)")], unique=True)
    op.create_table(
        "agent_positions",
        sa.Column("agent_id", sa.Uuid(), sa.ForeignKey("users.id"), primary_key=True),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("accuracy_m", sa.Double()),
        sa.Column("battery_pct", sa.Integer()),
        sa.Column("charging", sa.Boolean(), nullable=False),
        sa.Column("is_mock_location", sa.Boolean(), nullable=False),
        sa.Column("at", TIMESTAMP, nullable=False),
    )
    op.create_table(
        "audit_events",
        sa.Column("id", sa.BigInteger(), sa.Identity(), primary_key=True),
        sa.Column("hub_id", sa.Text(), sa.ForeignKey("hubs.id"), nullable=False),
        sa.Column("actor_id", sa.Uuid(), sa.ForeignKey("users.id")),
        sa.Column("action", sa.Text(), nullable=False),
        sa.Column("entity_id", sa.Uuid()),
        sa.Column("details", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", TIMESTAMP, server_default=NOW, nullable=False),
    )
    op.create_index(None, "audit_events", ["entity_id"])
    op.create_index(None, "audit_events", ["hub_id", "created_at"])
    op.create_table(
        "daily_summaries",
        sa.Column("hub_id", sa.Text(), sa.ForeignKey("hubs.id"), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("recipient_id", sa.Uuid(), sa.ForeignKey("users.id"), nullable=False),
        sa.Column("sent_at", TIMESTAMP, server_default=NOW, nullable=False),
        sa.PrimaryKeyConstraint("hub_id", "date", "recipient_id"),
    )
    op.create_table(
        "location_pings",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("agent_id", sa.Uuid(), sa.ForeignKey("users.id"), nullable=False),
        sa.Column("received_at", TIMESTAMP, server_default=NOW, nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("accuracy_m", sa.Double()),
        sa.Column("battery_pct", sa.Integer()),
        sa.Column("charging", sa.Boolean(), nullable=False),
        sa.Column("is_mock_location", sa.Boolean(), nullable=False),
        sa.Column("at", TIMESTAMP, nullable=False),
    )
    op.create_index(None, "location_pings", ["agent_id", "at"])
    op.create_index(None, "location_pings", ["received_at"])
    op.create_table(
        "run_sheets",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("hub_id", sa.Text(), sa.ForeignKey("hubs.id"), nullable=False),
        sa.Column("agent_id", sa.Uuid(), sa.ForeignKey("users.id"), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("source", RUN_SHEET_SOURCE, nullable=False),
        sa.Column("status", RUN_SHEET_STATUS, nullable=False),
        sa.Column("created_at", TIMESTAMP, server_default=NOW, nullable=False),
        sa.Column("closed_at", TIMESTAMP),
        sa.Column("closed_by_id", sa.Uuid(), sa.ForeignKey("users.id")),
        sa.Column("counted_cash", MONEY),
        sa.Column("expected_cash_at_closing", MONEY),
        sa.Column("closing_note", sa.Text()),
    )
    op.create_index(None, "run_sheets", ["agent_id", "date"])
    op.create_index(None, "run_sheets", ["agent_id", "status"])
    op.create_index(None, "run_sheets", ["hub_id", "date"])
    op.create_index(
        "uq_run_sheets_open_assigned",
        "run_sheets",
        ["agent_id", "date"],
        unique=True,
        postgresql_where=IS_OPEN_ASSIGNED,
    )
    op.create_table(
        "tasks",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("hub_id", sa.Text(), sa.ForeignKey("hubs.id"), nullable=False),
        sa.Column("run_sheet_id", sa.Uuid(), sa.ForeignKey("run_sheets.id")),
        sa.Column("awb", sa.Text(), nullable=False),
        sa.Column("type", TASK_TYPE, nullable=False),
        sa.Column("consignee_name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double()),
        sa.Column("lng", sa.Double()),
        sa.Column("pieces", sa.Integer(), nullable=False),
        sa.Column("weight_kg", sa.Double(), nullable=False),
        sa.Column("payment_mode", PAYMENT_MODE, nullable=False),
        sa.Column("cod_amount", MONEY, nullable=False),
        sa.Column("status", TASK_STATUS, nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column(
            "search_text", sa.Text(), sa.Computed(SEARCH_TEXT, persisted=True), nullable=False
        ),
        sa.Column("created_by_id", sa.Uuid(), sa.ForeignKey("users.id")),
        sa.Column("created_at", TIMESTAMP, server_default=NOW, nullable=False),
        sa.Column("updated_at", TIMESTAMP, server_default=NOW, nullable=False),
        sa.CheckConstraint("(lat IS NULL) = (lng IS NULL)", name=op.f("ck_tasks_coordinates")),
        sa.CheckConstraint(
            "cod_amount >= 0 AND weight_kg >= 0 AND pieces >= 1", name=op.f("ck_tasks_quantities")
        ),
        sa.UniqueConstraint("awb", "type"),
    )
    op.create_index(None, "tasks", ["hub_id", "created_at"])
    op.create_index(None, "tasks", ["hub_id", "status"])
    op.create_index(None, "tasks", ["run_sheet_id"])
    op.create_table(
        "attempts",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("task_id", sa.Uuid(), sa.ForeignKey("tasks.id"), nullable=False),
        sa.Column("run_sheet_id", sa.Uuid(), sa.ForeignKey("run_sheets.id"), nullable=False),
        sa.Column("agent_id", sa.Uuid(), sa.ForeignKey("users.id"), nullable=False),
        sa.Column("hub_id", sa.Text(), sa.ForeignKey("hubs.id"), nullable=False),
        sa.Column("outcome", OUTCOME, nullable=False),
        sa.Column("receiver_name", sa.Text()),
        sa.Column("relation", RELATION),
        sa.Column("cod_collected", MONEY),
        sa.Column("reason_code", sa.Text()),
        sa.Column("remark", sa.Text()),
        sa.Column("reattempt_date", sa.Date()),
        sa.Column("signature_media_id", sa.Uuid()),
        sa.Column("pod_media_id", sa.Uuid()),
        sa.Column("photo_media_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("lat", sa.Double()),
        sa.Column("lng", sa.Double()),
        sa.Column("accuracy_m", sa.Double()),
        sa.Column("is_mock_location", sa.Boolean(), nullable=False),
        sa.Column("bulk_group_id", sa.Uuid()),
        sa.Column("captured_at", TIMESTAMP, nullable=False),
        sa.Column("received_at", TIMESTAMP, server_default=CLOCK_TIME, nullable=False),
        sa.Column("response_task_status", TASK_STATUS, nullable=False),
        sa.Column("review_reasons", postgresql.ARRAY(REVIEW_REASON), nullable=False),
        sa.Column("is_applied", sa.Boolean(), nullable=False),
        sa.Column("review_decision", REVIEW_DECISION),
        sa.Column("review_note", sa.Text()),
        sa.Column("reviewed_by_id", sa.Uuid(), sa.ForeignKey("users.id")),
        sa.Column("reviewed_at", TIMESTAMP),
        sa.Column("is_cash_voided", sa.Boolean(), nullable=False),
        sa.CheckConstraint("(lat IS NULL) = (lng IS NULL)", name=op.f("ck_attempts_coordinates")),
        sa.CheckConstraint("cod_collected >= 0", name=op.f("ck_attempts_cod_collected")),
    )
    op.create_index(
        "ix_attempts_awaiting_review",
        "attempts",
        ["hub_id", "received_at"],
        postgresql_where=IS_UNREVIEWED,
    )
    op.create_index(None, "attempts", ["hub_id", "received_at"])
    op.create_index(
        "ix_attempts_reviewed",
        "attempts",
        ["hub_id", "reviewed_at"],
        postgresql_where=sa.text("reviewed_at IS NOT NULL"),
    )
    op.create_index(None, "attempts", ["run_sheet_id"])
    op.create_index(None, "attempts", ["task_id"])
    op.create_table(
        "sheet_claims",
        sa.Column("run_sheet_id", sa.Uuid(), sa.ForeignKey("run_sheets.id"), nullable=False),
        sa.Column("item_index", sa.Integer(), nullable=False),
        sa.Column("task_id", sa.Uuid(), sa.ForeignKey("tasks.id"), nullable=False),
        sa.Column("claim_status", CLAIM_STATUS, nullable=False),
        sa.PrimaryKeyConstraint("run_sheet_id", "item_index"),
    )
    op.create_index(None, "sheet_claims", ["task_id"])
    op.create_table(
        "sheet_memberships",
        sa.Column("id", sa.BigInteger(), sa.Identity(), primary_key=True),
        sa.Column("run_sheet_id", sa.Uuid(), sa.ForeignKey("run_sheets.id"), nullable=False),
        sa.Column("task_id", sa.Uuid(), sa.ForeignKey("tasks.id"), nullable=False),
        sa.Column("assigned_at", TIMESTAMP, server_default=NOW, nullable=False),
        sa.Column("assigned_by_id", sa.Uuid(), sa.ForeignKey("users.id")),
        sa.Column("removed_at", TIMESTAMP),
        sa.Column("removed_by_id", sa.Uuid(), sa.ForeignKey("users.id")),
        sa.Column("status_at_removal", TASK_STATUS),
    )
    op.create_index(None, "sheet_memberships", ["run_sheet_id"])
    op.create_index(None, "sheet_memberships", ["task_id"])
    op.create_index(
        "uq_sheet_memberships_current",
        "sheet_memberships",
        ["task_id"],
        unique=True,
        postgresql_where=IS_CURRENT,
    )
    op.create_table(
        "media",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("attempt_id", sa.Uuid(), sa.ForeignKey("attempts.id"), nullable=False),
        sa.Column("agent_id", sa.Uuid(), sa.ForeignKey("users.id"), nullable=False),
        sa.Column("hub_id", sa.Text(), sa.ForeignKey("hubs.id"), nullable=False),
        sa.Column("kind", MEDIA_KIND, nullable=False),
        sa.Column("remote_key", sa.Text(), nullable=False),
        sa.Column("content_type", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("sha256", sa.Text(), nullable=False),
        sa.Column("received_at", TIMESTAMP, server_default=NOW, nullable=False),
    )


def downgrade() -> None:
    op.execute(
        "DROP TABLE media, sheet_memberships, sheet_claims, attempts, tasks, run_sheets, "
        "location_pings, daily_summaries, audit_events, agent_positions, users, sign_in_attempts,"
        " reason_codes, hubs"
    )
    op.execute(
        "DROP TYPE claimstatus, mediakind, outcome, paymentmode, reasonscope, relation, "
        "reviewdecision, reviewreason, role, runsheetsource, runsheetstatus, taskstatus, tasktype"
    )
