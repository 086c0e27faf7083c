"""Create schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "hubs",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("locale", sa.Text(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_table(
        "reason_codes",
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column(
            "applies_to",
            postgresql.ARRAY(sa.Enum("DELIVERY", "PICKUP", name="reasonscope")),
            nullable=False,
        ),
        sa.Column("display_order", sa.Integer(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("code"),
    )
    op.create_table(
        "sign_in_attempts",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("account_key", sa.Text(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("has_failed", sa.Boolean(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_sign_in_attempts_account_key"), "sign_in_attempts", ["account_key"], unique=False
    )
    op.create_index(
        op.f("ix_sign_in_attempts_address"), "sign_in_attempts", ["address"], unique=False
    )
    op.create_index(
        op.f("ix_sign_in_attempts_created_at"), "sign_in_attempts", ["created_at"], unique=False
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("hub_id", sa.Text(), nullable=False),
        sa.Column("employee_id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("role", sa.Enum("agent", "supervisor", name="role"), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("token_version", sa.Integer(), nullable=False),
        sa.Column("last_sign_in_address", sa.Text(), nullable=True),
        sa.Column("last_sync_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["hub_id"], ["hubs.id"]),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("ix_users_hub_id"), "users", ["hub_id"], unique=False)
    op.create_index("uq_users_email", "users", [sa.literal_column("lower(email)")], unique=True)
    op.create_index(
        "uq_users_employee_id", "users", [sa.literal_column("lower(employee_id)")], unique=True
    )
    op.create_table(
        "agent_positions",
        sa.Column("agent_id", sa.Uuid(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("accuracy_m", sa.Double(), nullable=True),
        sa.Column("battery_pct", sa.Integer(), nullable=True),
        sa.Column("charging", sa.Boolean(), nullable=False),
        sa.Column("is_mock_location", sa.Boolean(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["agent_id"], ["users.id"]),
        sa.PrimaryKeyConstraint("agent_id"),
    )
    op.create_table(
        "audit_events",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("hub_id", sa.Text(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("action", sa.Text(), nullable=False),
        sa.Column("entity_id", sa.Uuid(), nullable=True),
        sa.Column("details", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"]),
        sa.ForeignKeyConstraint(["hub_id"], ["hubs.id"]),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("ix_audit_events_entity_id"), "audit_events", ["entity_id"], unique=False)
    op.create_index(
        op.f("ix_audit_events_hub_id_created_at"),
        "audit_events",
        ["hub_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "daily_summaries",
        sa.Column("hub_id", sa.Text(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("recipient_id", sa.Uuid(), nullable=False),
        sa.Column(
            "sent_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False
        ),
        sa.ForeignKeyConstraint(["hub_id"], ["hubs.id"]),
        sa.ForeignKeyConstraint(["recipient_id"], ["users.id"]),
        sa.PrimaryKeyConstraint("hub_id", "date", "recipient_id"),
    )
    op.create_table(
        "location_pings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("agent_id", sa.Uuid(), nullable=False),
        sa.Column(
            "received_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("accuracy_m", sa.Double(), nullable=True),
        sa.Column("battery_pct", sa.Integer(), nullable=True),
        sa.Column("charging", sa.Boolean(), nullable=False),
        sa.Column("is_mock_location", sa.Boolean(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["agent_id"], ["users.id"]),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_location_pings_agent_id_at"), "location_pings", ["agent_id", "at"], unique=False
    )
    op.create_index(
        op.f("ix_location_pings_received_at"), "location_pings", ["received_at"], unique=False
    )
    op.create_table(
        "run_sheets",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("hub_id", sa.Text(), nullable=False),
        sa.Column("agent_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("source", sa.Enum("ASSIGNED", "SELF", name="runsheetsource"), nullable=False),
        sa.Column("status", sa.Enum("OPEN", "CLOSED", name="runsheetstatus"), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("closed_by_id", sa.Uuid(), nullable=True),
        sa.Column("counted_cash", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("expected_cash_at_closing", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("closing_note", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(["agent_id"], ["users.id"]),
        sa.ForeignKeyConstraint(["closed_by_id"], ["users.id"]),
        sa.ForeignKeyConstraint(["hub_id"], ["hubs.id"]),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_run_sheets_agent_id_date"), "run_sheets", ["agent_id", "date"], unique=False
    )
    op.create_index(
        op.f("ix_run_sheets_agent_id_status"), "run_sheets", ["agent_id", "status"], unique=False
    )
    op.create_index(
        op.f("ix_run_sheets_hub_id_date"), "run_sheets", ["hub_id", "date"], unique=False
    )
    op.create_index(
        "uq_run_sheets_open_assigned",
        "run_sheets",
        ["agent_id", "date"],
        unique=True,
        postgresql_where=sa.text("source = 'ASSIGNED' AND status = 'OPEN'"),
    )
    op.create_table(
        "tasks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("hub_id", sa.Text(), nullable=False),
        sa.Column("run_sheet_id", sa.Uuid(), nullable=True),
        sa.Column("awb", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("DELIVERY", "FORWARD_PICKUP", "REVERSE_PICKUP", name="tasktype"),
            nullable=False,
        ),
        sa.Column("consignee_name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("pieces", sa.Integer(), nullable=False),
        sa.Column("weight_kg", sa.Double(), nullable=False),
        sa.Column("payment_mode", sa.Enum("PREPAID", "COD", name="paymentmode"), nullable=False),
        sa.Column("cod_amount", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column(
            "status",
            sa.Enum("PENDING", "PENDING_VERIFY", "DONE", "FAILED", name="taskstatus"),
            nullable=False,
        ),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column(
            "updated_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.CheckConstraint("(lat IS NULL) = (lng IS NULL)", name=op.f("ck_tasks_coordinates")),
        sa.CheckConstraint(
            "cod_amount >= 0 AND weight_kg >= 0 AND pieces >= 1", name=op.f("ck_tasks_quantities")
        ),
        sa.ForeignKeyConstraint(["created_by_id"], ["users.id"]),
        sa.ForeignKeyConstraint(["hub_id"], ["hubs.id"]),
        sa.ForeignKeyConstraint(["run_sheet_id"], ["run_sheets.id"]),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("awb", "type"),
    )
    op.create_index(
        op.f("ix_tasks_hub_id_created_at"), "tasks", ["hub_id", "created_at"], unique=False
    )
    op.create_index(op.f("ix_tasks_hub_id_status"), "tasks", ["hub_id", "status"], unique=False)
    op.create_index(op.f("ix_tasks_run_sheet_id"), "tasks", ["run_sheet_id"], unique=False)
    op.create_table(
        "attempts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("task_id", sa.Uuid(), nullable=False),
        sa.Column("run_sheet_id", sa.Uuid(), nullable=False),
        sa.Column("agent_id", sa.Uuid(), nullable=False),
        sa.Column("hub_id", sa.Text(), nullable=False),
        sa.Column("outcome", sa.Enum("DONE", "FAILED", name="outcome"), nullable=False),
        sa.Column("receiver_name", sa.Text(), nullable=True),
        sa.Column(
            "relation",
            sa.Enum("SELF", "FAMILY", "SECURITY", "COLLEAGUE", "OTHER", name="relation"),
            nullable=True,
        ),
        sa.Column("cod_collected", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("reason_code", sa.Text(), nullable=True),
        sa.Column("remark", sa.Text(), nullable=True),
        sa.Column("reattempt_date", sa.Date(), nullable=True),
        sa.Column("signature_media_id", sa.Uuid(), nullable=True),
        sa.Column("pod_media_id", sa.Uuid(), nullable=True),
        sa.Column("photo_media_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("accuracy_m", sa.Double(), nullable=True),
        sa.Column("is_mock_location", sa.Boolean(), nullable=False),
        sa.Column("bulk_group_id", sa.Uuid(), nullable=True),
        sa.Column("captured_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "received_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column(
            "response_task_status",
            sa.Enum("PENDING", "PENDING_VERIFY", "DONE", "FAILED", name="taskstatus"),
            nullable=False,
        ),
        sa.Column(
            "review_reasons",
            postgresql.ARRAY(
                sa.Enum(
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
            ),
            nullable=False,
        ),
        sa.Column("is_applied", sa.Boolean(), nullable=False),
        sa.Column(
            "review_decision", sa.Enum("KEEP", "ACCEPT", name="reviewdecision"), nullable=True
        ),
        sa.Column("review_note", sa.Text(), nullable=True),
        sa.Column("reviewed_by_id", sa.Uuid(), nullable=True),
        sa.Column("reviewed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_cash_voided", sa.Boolean(), nullable=False),
        sa.CheckConstraint("(lat IS NULL) = (lng IS NULL)", name=op.f("ck_attempts_coordinates")),
        sa.CheckConstraint("cod_collected >= 0", name=op.f("ck_attempts_cod_collected")),
        sa.ForeignKeyConstraint(["agent_id"], ["users.id"]),
        sa.ForeignKeyConstraint(["hub_id"], ["hubs.id"]),
        sa.ForeignKeyConstraint(["reviewed_by_id"], ["users.id"]),
        sa.ForeignKeyConstraint(["run_sheet_id"], ["run_sheets.id"]),
        sa.ForeignKeyConstraint(["task_id"], ["tasks.id"]),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        "ix_attempts_awaiting_review",
        "attempts",
        ["hub_id", "received_at"],
        unique=False,
        postgresql_where=sa.text("cardinality(review_reasons) > 0 AND reviewed_at IS NULL"),
    )
    op.create_index(
        op.f("ix_attempts_hub_id_received_at"), "attempts", ["hub_id", "received_at"], unique=False
    )
    op.create_index(op.f("ix_attempts_run_sheet_id"), "attempts", ["run_sheet_id"], unique=False)
    op.create_index(op.f("ix_attempts_task_id"), "attempts", ["task_id"], unique=False)
    op.create_table(
        "sheet_claims",
        sa.Column("run_sheet_id", sa.Uuid(), nullable=False),
        sa.Column("item_index", sa.Integer(), nullable=False),
        sa.Column("task_id", sa.Uuid(), nullable=False),
        sa.Column(
            "claim_status",
            sa.Enum(
                "LINKED", "UNKNOWN_AWB", "ALREADY_DONE", "ASSIGNED_ELSEWHERE", name="claimstatus"
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["run_sheet_id"], ["run_sheets.id"]),
        sa.ForeignKeyConstraint(["task_id"], ["tasks.id"]),
        sa.PrimaryKeyConstraint("run_sheet_id", "item_index"),
    )
    op.create_index(op.f("ix_sheet_claims_task_id"), "sheet_claims", ["task_id"], unique=False)
    op.create_table(
        "sheet_memberships",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("run_sheet_id", sa.Uuid(), nullable=False),
        sa.Column("task_id", sa.Uuid(), nullable=False),
        sa.Column(
            "assigned_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("assigned_by_id", sa.Uuid(), nullable=True),
        sa.Column("removed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("removed_by_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status_at_removal",
            sa.Enum("PENDING", "PENDING_VERIFY", "DONE", "FAILED", name="taskstatus"),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(["assigned_by_id"], ["users.id"]),
        sa.ForeignKeyConstraint(["removed_by_id"], ["users.id"]),
        sa.ForeignKeyConstraint(["run_sheet_id"], ["run_sheets.id"]),
        sa.ForeignKeyConstraint(["task_id"], ["tasks.id"]),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_sheet_memberships_run_sheet_id"),
        "sheet_memberships",
        ["run_sheet_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_sheet_memberships_task_id"), "sheet_memberships", ["task_id"], unique=False
    )
    op.create_index(
        "uq_sheet_memberships_current",
        "sheet_memberships",
        ["task_id"],
        unique=True,
        postgresql_where=sa.text("removed_at IS NULL"),
    )
    op.create_table(
        "media",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("attempt_id", sa.Uuid(), nullable=False),
        sa.Column("agent_id", sa.Uuid(), nullable=False),
        sa.Column("hub_id", sa.Text(), nullable=False),
        sa.Column(
            "kind", sa.Enum("SIGNATURE", "POD", "FAIL_PHOTO", name="mediakind"), nullable=False
        ),
        sa.Column("remote_key", sa.Text(), nullable=False),
        sa.Column("content_type", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("sha256", sa.Text(), nullable=False),
        sa.Column(
            "received_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["agent_id"], ["users.id"]),
        sa.ForeignKeyConstraint(["attempt_id"], ["attempts.id"]),
        sa.ForeignKeyConstraint(["hub_id"], ["hubs.id"]),
        sa.PrimaryKeyConstraint("id"),
    )


def downgrade() -> None:
    for table_name in [
        "media",
        "sheet_memberships",
        "sheet_claims",
        "attempts",
        "tasks",
        "run_sheets",
        "location_pings",
        "daily_summaries",
        "audit_events",
        "agent_positions",
        "users",
        "sign_in_attempts",
        "reason_codes",
        "hubs",
    ]:
        op.drop_table(table_name)
    for enum_name in [
        "claimstatus",
        "mediakind",
        "outcome",
        "paymentmode",
        "reasonscope",
        "relation",
        "reviewdecision",
        "reviewreason",
        "role",
        "runsheetsource",
        "runsheetstatus",
        "taskstatus",
        "tasktype",
    ]:
        sa.Enum(name=enum_name).drop(op.get_bind())
