"""Add default reason codes"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"

DEFAULT_REASON_CODES = [
    ("CONSIGNEE_UNAVAILABLE", "Consignee not available", ["DELIVERY"]),
    ("SHIPPER_UNAVAILABLE", "Sender not available", ["PICKUP"]),
    ("PREMISES_CLOSED", "Premises closed", ["DELIVERY", "PICKUP"]),
    ("ADDRESS_NOT_FOUND", "Address wrong or incomplete", ["DELIVERY", "PICKUP"]),
    ("RESCHEDULE_REQUESTED", "Asked to come another day", ["DELIVERY", "PICKUP"]),
    ("COD_NOT_READY", "Cash not ready", ["DELIVERY"]),
    ("REFUSED", "Refused by consignee", ["DELIVERY"]),
    ("SHIPMENT_NOT_READY", "Parcel not ready", ["PICKUP"]),
    ("PICKUP_CANCELLED", "Pickup cancelled", ["PICKUP"]),
    ("ITEM_MISMATCH", "Item does not match the order", ["PICKUP"]),
    ("DAMAGED", "Parcel damaged", ["DELIVERY", "PICKUP"]),
    ("ACCESS_RESTRICTED", "Entry not allowed", ["DELIVERY", "PICKUP"]),
    ("OTHER", "Other reason", ["DELIVERY", "PICKUP"]),
]

reason_codes = sa.table(
    "reason_codes",
    sa.column("code"),
    sa.column("label"),
    sa.column("applies_to", postgresql.ARRAY(sa.Enum("DELIVERY", "PICKUP", name="reasonscope"))),
    sa.column("display_order"),
    sa.column("active"),
)


def upgrade() -> None:
    rows = [(*reason, index, True) for index, reason in enumerate(DEFAULT_REASON_CODES)]
    op.execute(reason_codes.insert().values(rows))


def downgrade() -> None:
    codes = [code for code, _, _ in DEFAULT_REASON_CODES]
    op.execute(reason_codes.delete().where(reason_codes.c.code.in_(codes)))
