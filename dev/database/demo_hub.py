"""Loads `dev/demo/hub.json` as a day in progress."""

import json
from datetime import date, datetime, time, timedelta
from decimal import Decimal
from hashlib import sha256
from itertools import pairwise
from pathlib import Path
from typing import Any
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from demo_images import draw_door_photo, draw_signature
from pydantic.alias_generators import to_snake
from sqlalchemy import select
from sqlalchemy.orm import Session

from app import models
from app.core.clock import get_now, get_today
from app.core.media_storage import get_media_path
from app.core.security import password_context
from app.models.enums import (
    MediaKind,
    Outcome,
    ReviewReason,
    RunSheetSource,
    RunSheetStatus,
    TaskStatus,
)

DEMO_PATH = Path(__file__).resolve().parents[1] / "demo" / "hub.json"
SHIFT_START = time(7, 45)
PINGS_PER_LEG = 2
CLASH_AWB = "DS48202680"
CLASH_AGENT = "BLR-0147"
DISTANT_AWB = "DS48202797"
# About 780 m.
DISTANT_LAT_OFFSET = 0.007


def convert_keys(record: dict[str, Any]) -> dict[str, Any]:
    return {to_snake(key): value for key, value in record.items()}


def load_demo_hub(session: Session, media_directory: Path) -> None:
    """Leaves an existing hub and its data as they are, but brings its open sheets to today."""
    demo = json.loads(DEMO_PATH.read_text(), object_hook=convert_keys)
    if hub := session.get(models.Hub, demo["hub"]["id"]):
        carry_sheets_forward(session, hub)
    else:
        DemoLoader(session, media_directory, demo).load()


def carry_sheets_forward(session: Session, hub: models.Hub) -> None:
    statement = select(models.RunSheet).filter_by(hub_id=hub.id, status=RunSheetStatus.OPEN)
    sheets = session.scalars(statement.order_by(models.RunSheet.date)).all()
    today = get_today(hub.time_zone)
    for sheet in {sheet.agent_id: sheet for sheet in sheets}.values():
        sheet.date = max(sheet.date, today)


class DemoLoader:
    def __init__(self, session: Session, media_directory: Path, demo: dict[str, Any]) -> None:
        self.session = session
        self.media_directory = media_directory
        self.demo = demo
        self.hub_position = (demo["hub"].pop("lat"), demo["hub"].pop("lng"))
        self.hub = models.Hub(**demo["hub"])
        self.users: dict[str, models.User] = {}
        self.sheets: dict[tuple[str, int], models.RunSheet] = {}
        # Before the time of the day's last attempt, the day is compressed to end in the past.
        elapsed = get_now() - self.get_day_start(0)
        self.time_scale = min(1.0, elapsed / timedelta(hours=11))

    def load(self) -> None:
        self.save(self.hub)
        password_hash = password_context.hash(self.demo["password"])
        for record in self.demo["users"]:
            user = models.User(hub=self.hub, password_hash=password_hash, **record)
            self.users[user.employee_id] = self.save(user)
        for record in self.demo["tasks"]:
            self.add_task(record)
        for (employee_id, days_ago), sheet in self.sheets.items():
            if days_ago == 0:
                self.add_pings(self.users[employee_id], sheet)
        self.add_reviews()

    def save(self, row: Any) -> Any:
        self.session.add(row)
        self.session.flush()
        return row

    def get_date(self, days_ago: int) -> date:
        return get_today(self.hub.time_zone) - timedelta(days=days_ago)

    def get_day_start(self, days_ago: int) -> datetime:
        return datetime.combine(self.get_date(days_ago), time.min, ZoneInfo(self.hub.time_zone))

    def get_timestamp(self, days_ago: int, time_of_day: time) -> datetime:
        offset = timedelta(hours=time_of_day.hour, minutes=time_of_day.minute)
        return self.get_day_start(days_ago) + offset * (1 if days_ago else self.time_scale)

    def get_sheet(self, employee_id: str, days_ago: int) -> models.RunSheet:
        if (employee_id, days_ago) not in self.sheets:
            sheet = models.RunSheet(
                hub_id=self.hub.id,
                agent_id=self.users[employee_id].id,
                date=self.get_date(days_ago),
                source=RunSheetSource.ASSIGNED,
                created_at=self.get_timestamp(days_ago, SHIFT_START),
            )
            if days_ago:
                sheet.status = RunSheetStatus.CLOSED
                sheet.closed_at = self.get_timestamp(days_ago, time(19))
                sheet.closed_by_id = self.get_supervisor_id()
                sheet.counted_cash = sheet.expected_cash_at_closing = Decimal(0)
            self.sheets[employee_id, days_ago] = self.save(sheet)
        return self.sheets[employee_id, days_ago]

    def get_supervisor_id(self) -> UUID:
        return next(user.id for user in self.users.values() if user.role == "supervisor")

    def add_task(self, record: dict[str, Any]) -> None:
        employee_id = record.pop("agent")
        attempts = record.pop("attempts", [])
        record["cod_amount"] = Decimal(record["cod_amount"])
        days = sorted({0, *(attempt["days_ago"] for attempt in attempts)}, reverse=True)
        created_at = self.get_timestamp(days[0], time(7))
        task = self.save(models.Task(hub_id=self.hub.id, created_at=created_at, **record))
        if employee_id is None:
            return
        for days_ago in days:
            sheet = self.get_sheet(employee_id, days_ago)
            task.run_sheet_id = sheet.id
            self.save(
                models.SheetMembership(
                    run_sheet_id=sheet.id,
                    task_id=task.id,
                    assigned_at=sheet.created_at,
                    assigned_by_id=self.get_supervisor_id(),
                    removed_at=sheet.closed_at,
                    removed_by_id=sheet.closed_by_id,
                    status_at_removal=TaskStatus.FAILED if days_ago else None,
                )
            )
        for attempt in attempts:
            self.add_attempt(task, employee_id, attempt)

    def add_reviews(self) -> None:
        """Adds a second delivery of one COD parcel, and moves one delivery off its address."""
        task = self.get_task(CLASH_AWB)
        record = {"outcome": Outcome.DONE, "receiver_name": "Lokesh M", "relation": "SECURITY"}
        clash = self.add_attempt(task, CLASH_AGENT, record | {"days_ago": 0, "time": "08:55"})
        clash.is_applied = False
        clash.review_reasons = [ReviewReason.CONFLICT]

        statement = select(models.Attempt).filter_by(task_id=self.get_task(DISTANT_AWB).id)
        distant_attempt = self.session.scalars(statement).one()
        distant_attempt.lat += DISTANT_LAT_OFFSET
        distant_attempt.review_reasons = [ReviewReason.OUTSIDE_GEOFENCE]

    def get_task(self, awb: str) -> models.Task:
        return self.session.scalars(select(models.Task).filter_by(awb=awb)).one()

    def add_attempt(
        self, task: models.Task, employee_id: str, record: dict[str, Any]
    ) -> models.Attempt:
        days_ago = record.pop("days_ago")
        captured_at = self.get_timestamp(days_ago, time.fromisoformat(record.pop("time")))
        sheet = self.get_sheet(employee_id, days_ago)
        is_done = record["outcome"] == Outcome.DONE
        media_id = uuid4()
        attempt = models.Attempt(
            id=uuid4(),
            task_id=task.id,
            run_sheet_id=sheet.id,
            agent_id=sheet.agent_id,
            hub_id=self.hub.id,
            cod_collected=task.cod_amount if is_done and task.cod_amount else None,
            signature_media_id=media_id if is_done else None,
            photo_media_ids=[] if is_done else [media_id],
            lat=task.lat,
            lng=task.lng,
            accuracy_m=8,
            captured_at=captured_at,
            received_at=captured_at,
            response_task_status=record["outcome"],
            is_applied=True,
            **record,
        )
        task.attempt_count += 1
        if days_ago == 0:
            task.status = TaskStatus(record["outcome"])
        self.add_media(self.save(attempt), media_id, task.awb)
        return attempt

    def add_media(self, attempt: models.Attempt, media_id: UUID, awb: str) -> None:
        if attempt.receiver_name:
            kind, image_format = MediaKind.SIGNATURE, "png"
            content = draw_signature(attempt.receiver_name)
        else:
            kind, image_format = MediaKind.FAIL_PHOTO, "jpeg"
            content = draw_door_photo(awb)
        remote_key = f"demo/{media_id}.{image_format}"
        path = get_media_path(self.media_directory, remote_key)
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_bytes(content)
        self.save(
            models.Media(
                id=media_id,
                attempt_id=attempt.id,
                agent_id=attempt.agent_id,
                hub_id=self.hub.id,
                kind=kind,
                remote_key=remote_key,
                content_type=f"image/{image_format}",
                size_bytes=len(content),
                sha256=sha256(content).hexdigest(),
                received_at=attempt.received_at,
            )
        )

    def add_pings(self, agent: models.User, sheet: models.RunSheet) -> None:
        """Traces the agent from the hub through the day's attempts, with a last ping now."""
        statement = select(models.Attempt).filter_by(run_sheet_id=sheet.id).order_by("captured_at")
        stops = [(sheet.created_at, *self.hub_position)]
        stops += [(row.captured_at, row.lat, row.lng) for row in self.session.scalars(statement)]
        points = [
            [start + (end - start) * step / PINGS_PER_LEG for start, end in zip(*leg, strict=True)]
            for leg in pairwise(stops)
            for step in range(PINGS_PER_LEG)
        ]
        points.append([get_now(), *stops[-1][1:]])
        for index, (at, lat, lng) in enumerate(points):
            ping = {"agent_id": agent.id, "at": at, "lat": lat, "lng": lng, "accuracy_m": 12}
            ping["battery_pct"] = 97 - index // 2
            self.session.add(models.LocationPing(id=uuid4(), received_at=at, **ping))
        self.session.add(models.AgentPosition(**ping))
        agent.last_sync_at = ping["at"]
