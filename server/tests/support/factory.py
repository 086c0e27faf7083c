from hashlib import sha256
from itertools import count
from uuid import uuid4

from passlib.hash import bcrypt_sha256

from app.core.clock import get_now, get_today
from app.core.media_storage import get_media_path
from app.core.security import create_token
from app.models import Attempt, Hub, Media, RunSheet, SheetMembership, Task, User
from app.models.enums import MediaKind, Outcome, Role, RunSheetSource, TaskStatus, TaskType
from tests.support.payloads import HUB_LAT, HUB_LNG, build_image

PASSWORD = "correct-horse-battery"
PASSWORD_HASH = bcrypt_sha256.using(rounds=4).hash(PASSWORD)


class Factory:
    """Creates committed rows. Keyword arguments override columns."""

    def __init__(self, session, settings):
        self.session = session
        self.settings = settings
        self.sequence = count(1)

    def save(self, row):
        self.session.add(row)
        self.session.commit()
        return row

    def reload(self, row):
        self.session.refresh(row)
        return row

    def create_token(self, user):
        return create_token(user.id, user.token_version, self.settings.jwt_secret)

    def build_headers(self, user):
        return {"Authorization": f"Bearer {self.create_token(user)}"}

    def create_hub(self, **columns):
        defaults = {
            "id": f"HUB{next(self.sequence)}",
            "name": "Indiranagar",
            "time_zone": "Asia/Kolkata",
            "locale": "en-IN",
            "currency": "INR",
        }
        return self.save(Hub(**defaults | columns))

    def create_agent(self, hub, **columns):
        defaults = {
            "employee_id": f"E-{next(self.sequence):04}",
            "name": "Ravi Kumar",
            "role": Role.AGENT,
            "password_hash": PASSWORD_HASH,
        }
        return self.save(User(hub=hub, **defaults | columns))

    def create_supervisor(self, hub, **columns):
        return self.create_agent(hub, **{"role": Role.SUPERVISOR, "name": "Anita Desai"} | columns)

    def create_sheet(self, agent, **columns):
        defaults = {"date": get_today(agent.hub.time_zone), "source": RunSheetSource.ASSIGNED}
        return self.save(RunSheet(hub_id=agent.hub_id, agent_id=agent.id, **defaults | columns))

    def create_task(self, owner, **columns):
        """`owner` is a run sheet, or a hub for an unassigned task."""
        defaults = {
            "awb": f"DS{next(self.sequence):08}",
            "type": TaskType.DELIVERY,
            "consignee_name": "Meera Nair",
            "phone": "+919000000014",
            "address": "14, 5th Cross, HAL 2nd Stage",
            "lat": HUB_LAT,
            "lng": HUB_LNG,
            "weight_kg": 1.4,
        }
        if isinstance(owner, Hub):
            return self.save(Task(hub_id=owner.id, **defaults | columns))
        task = self.save(Task(hub_id=owner.hub_id, run_sheet_id=owner.id, **defaults | columns))
        self.save(SheetMembership(run_sheet_id=owner.id, task_id=task.id))
        return task

    def create_attempt(self, task, sheet=None, **columns):
        """Unless `is_applied=False`, the attempt also sets the task's status to its outcome."""
        sheet = sheet or self.session.get(RunSheet, task.run_sheet_id)
        outcome = Outcome(columns.pop("outcome", Outcome.DONE))
        defaults = {"id": uuid4(), "is_applied": True, "captured_at": get_now()}
        defaults |= {"lat": task.lat, "lng": task.lng, "accuracy_m": 8}
        if outcome is Outcome.DONE:
            defaults |= {"receiver_name": "Meera Nair", "signature_media_id": uuid4()}
            defaults |= {"cod_collected": task.cod_amount or None}
        else:
            defaults |= {"reason_code": "CONSIGNEE_UNAVAILABLE", "photo_media_ids": [uuid4()]}
        columns = defaults | columns
        task.attempt_count += 1
        if columns["is_applied"]:
            task.status = TaskStatus(outcome)
        owner = {"run_sheet_id": sheet.id, "agent_id": sheet.agent_id, "hub_id": sheet.hub_id}
        return self.save(
            Attempt(
                task_id=task.id,
                outcome=outcome,
                response_task_status=task.status,
                **owner | columns,
            )
        )

    def create_media(self, attempt, media_id=None, kind=MediaKind.SIGNATURE, content=None):
        """Stores a PNG file, by default as the attempt's signature."""
        media_id = media_id or attempt.signature_media_id
        content = content or build_image()
        remote_key = f"{media_id}.png"
        get_media_path(self.settings.media_directory, remote_key).write_bytes(content)
        return self.save(
            Media(
                id=media_id,
                attempt_id=attempt.id,
                agent_id=attempt.agent_id,
                hub_id=attempt.hub_id,
                kind=kind,
                remote_key=remote_key,
                content_type="image/png",
                size_bytes=len(content),
                sha256=sha256(content).hexdigest(),
            )
        )
