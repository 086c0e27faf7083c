"""Valid request bodies. Keyword arguments override fields by their JSON names."""

from io import BytesIO
from uuid import uuid4

from PIL import Image

from app.core.clock import get_now, get_today

HUB_LAT = 12.9719
HUB_LNG = 77.6412


def create_id():
    return str(uuid4())


def build_attempt(task, **fields):
    """A delivery of `task` with a signature and the exact cash, at the task's position."""
    return {
        "id": create_id(),
        "taskId": str(task.id),
        "runSheetId": str(task.run_sheet_id),
        "outcome": "DONE",
        "receiverName": "Meera Nair",
        "relation": "SELF",
        "codCollected": str(task.cod_amount) if task.cod_amount else None,
        "signatureMediaId": create_id(),
        "lat": task.lat or HUB_LAT,
        "lng": task.lng or HUB_LNG,
        "accuracyM": 8,
        "capturedAt": get_now().isoformat(),
    } | fields


def build_failed_attempt(task, **fields):
    failure = {
        "outcome": "FAILED",
        "reasonCode": "CONSIGNEE_UNAVAILABLE",
        "photoMediaIds": [create_id()],
        **dict.fromkeys(["receiverName", "relation", "codCollected", "signatureMediaId"]),
    }
    return build_attempt(task, **(failure | fields))


def build_ping(**fields):
    return {
        "id": create_id(),
        "lat": HUB_LAT,
        "lng": HUB_LNG,
        "accuracyM": 12,
        "batteryPct": 76,
        "charging": False,
        "at": get_now().isoformat(),
    } | fields


def build_image(image_format="PNG", color="navy", size=(120, 60)):
    output = BytesIO()
    Image.new("RGB", size, color).save(output, image_format)
    return output.getvalue()


def build_self_sheet(*awbs, **fields):
    items = [{"taskId": create_id(), "awb": awb} for awb in awbs]
    return {"id": create_id(), "date": str(get_today("Asia/Kolkata")), "items": items} | fields


def build_upload(attempt, content=None, filename="signature.png", **fields):
    """The `data` and `files` arguments that upload the signature of the body `attempt`."""
    data = {"id": attempt["signatureMediaId"], "attemptId": attempt["id"], "kind": "SIGNATURE"}
    content = build_image() if content is None else content
    return {"data": data | fields, "files": {"file": (filename, content)}}
