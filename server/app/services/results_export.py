"""A day's results as CSV: a row per attempt, and a row per task that is still open."""

from collections.abc import Mapping
from datetime import date, datetime
from typing import Any
from zoneinfo import ZoneInfo

from sqlalchemy import Row

from app.core.context import AppContext
from app.core.csv_files import Identifier, build_csv
from app.crud import exports
from app.crud.supervisor.attempts import load_reason_labels
from app.crud.supervisor.results import RESULTS_BY_RANK
from app.models import Attempt
from app.services.principals import Principal

HEADERS = [
    *("Date", "Employee ID", "Agent name", "AWB", "Type", "Consignee name", "Phone", "Address"),
    *("Payment mode", "COD amount", "Result", "Superseded", "Cash collected", "Cash voided"),
    *("Receiver", "Relation", "Failure reason", "Remark", "Reattempt date", "Captured at"),
    *("Received at", "Latitude", "Longitude", "Accuracy (m)", "Review reasons", "Review decision"),
    "Review note",
]

Cells = dict[str, object]


async def export_results(context: AppContext, actor: Principal, day: date) -> bytes:
    """CPU-bound for a large day: call it through `run_service_in_process`."""
    async with context.create_session() as session:
        # Both queries must see one snapshot, or a task delivered in between would be left out.
        await session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
        attempt_rows = await exports.list_day_attempts(session, actor.hub_id, day)
        open_rows = await exports.list_day_open_tasks(session, actor.hub_id, day)
        reason_labels = await load_reason_labels(session)

    zone = ZoneInfo(actor.time_zone)
    rows = [
        describe_task(row, actor.hub_id) | describe_attempt(row.Attempt, reason_labels, zone)
        for row in attempt_rows
    ]
    rows += [
        describe_task(row, actor.hub_id) | {"Result": RESULTS_BY_RANK[row.rank]}
        for row in open_rows
    ]
    rows.sort(key=lambda cells: (cells["Employee ID"], cells["AWB"]))
    return build_csv([HEADERS, *([day, *map(cells.get, HEADERS[1:])] for cells in rows)])


def describe_task(row: Row[*tuple[Any, ...]], hub_id: str) -> Cells:
    cells: Cells = {
        "Employee ID": Identifier(row.employee_id),
        "Agent name": row.agent_name,
        "AWB": Identifier(row.awb),
        "Type": row.type,
    }
    # After a rejected claim on another hub's AWB, only the attempt belongs to this hub.
    if row.hub_id != hub_id:
        return cells
    return cells | {
        "Consignee name": row.consignee_name,
        "Phone": Identifier(row.phone),
        "Address": row.address,
        "Payment mode": row.payment_mode,
        "COD amount": row.cod_amount,
    }


def describe_attempt(
    attempt: Attempt, reason_labels: Mapping[str | None, str], zone: ZoneInfo
) -> Cells:
    return {
        "Result": attempt.outcome,
        "Superseded": "No" if attempt.is_applied else "Yes",
        "Cash voided" if attempt.is_cash_voided else "Cash collected": attempt.cod_collected,
        "Receiver": attempt.receiver_name,
        "Relation": attempt.relation,
        "Failure reason": reason_labels.get(attempt.reason_code, attempt.reason_code),
        "Remark": attempt.remark,
        "Reattempt date": attempt.reattempt_date,
        "Captured at": format_time(attempt.captured_at, zone),
        "Received at": format_time(attempt.received_at, zone),
        "Latitude": attempt.lat,
        "Longitude": attempt.lng,
        "Accuracy (m)": attempt.accuracy_m,
        "Review reasons": " ".join(attempt.review_reasons),
        "Review decision": attempt.review_decision,
        "Review note": attempt.review_note,
    }


def format_time(moment: datetime, zone: ZoneInfo) -> str:
    """Without an offset, which would keep a spreadsheet from reading the cell as a time."""
    return f"{moment.astimezone(zone):%Y-%m-%d %H:%M:%S}"
