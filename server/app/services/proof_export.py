from pathlib import Path
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from app.core.context import AppContext
from app.core.errors import ConflictError, ServiceUnavailableError
from app.core.formatting import format_amount, format_local_time
from app.core.media_storage import get_media_path
from app.core.settings import load_settings
from app.crud.exports import find_attempt_media
from app.crud.supervisor.attempts import list_task_attempts
from app.crud.supervisor.queries import get_hub_row
from app.models import Attempt, Hub, Task, User
from app.models.enums import ReviewReason, TaskStatus, TaskType
from app.services.proof_pdf.fonts import FontSettings
from app.services.proof_pdf.layout import ProofContent, ProofImage, render_proof
from app.services.supervisor.attempts import get_distance_from_address
from app.services.supervisor.review_rules import find_winning_attempt

# The flags that put a printed fact in doubt.
CAVEATS = {
    ReviewReason.MOCK_LOCATION: "The phone reported a simulated position.",
    ReviewReason.CLOCK_SKEW: "The phone's clock was wrong.",
}


class TaskNotCompletedError(ConflictError):
    code = "NOT_COMPLETED"


async def export_proof(context: AppContext, hub_id: str, task_id: UUID) -> tuple[str, bytes]:
    """Returns the AWB and the PDF. CPU-bound: call it through `run_service_in_process`."""
    async with context.create_session() as session:
        task = await get_hub_row(session, Task, hub_id, task_id)
        attempt = find_winning_attempt(task, await list_task_attempts(session, hub_id, [task_id]))
        if attempt is None or task.status is not TaskStatus.DONE:
            raise TaskNotCompletedError(f"Task awb={task.awb} has status={task.status}, not DONE")
        agent = await session.get_one(User, attempt.agent_id)
        hub = await session.get_one(Hub, hub_id)
        signature, document = [
            await find_image(session, context.settings.media_directory, attempt, media_id)
            for media_id in (attempt.signature_media_id, attempt.pod_media_id)
        ]

    received_at = format_local_time(attempt.received_at, hub.time_zone)
    content = ProofContent(
        title="Proof of delivery" if task.type is TaskType.DELIVERY else "Proof of pickup",
        awb=task.awb,
        shipment_facts=describe_shipment(task, hub),
        handover_facts=describe_handover(task, attempt, agent, hub),
        signature=signature,
        document=document,
        footer=f"Doorstamp record {attempt.id}, received from the phone on {received_at}.",
    )
    return task.awb, render_proof(content, load_settings(FontSettings).font_directory)


async def find_image(
    session: AsyncSession, media_directory: Path, attempt: Attempt, media_id: UUID | None
) -> ProofImage:
    if media_id is None:
        return ProofImage(None, "Not captured")
    media = await find_attempt_media(session, attempt, media_id)
    if media is None:
        return ProofImage(None, "Captured; not yet received from the agent's phone")
    path = get_media_path(media_directory, media.remote_key)
    if not path.is_file():
        raise ServiceUnavailableError(f"file of media id={media_id} is not in MEDIA_DIRECTORY")
    return ProofImage(path, "")


def describe_shipment(task: Task, hub: Hub) -> dict[str, str]:
    pieces = f"{task.pieces} piece{'' if task.pieces == 1 else 's'}"
    cod_amount = format_amount(task.cod_amount, hub.currency, hub.locale)
    details = {
        "Consignee" if task.type is TaskType.DELIVERY else "Sender": task.consignee_name,
        "Address": task.address,
        "Phone": task.phone,
        "Parcels": f"{pieces}, {task.weight_kg:g} kg" if task.weight_kg else pieces,
        "Payment": f"Cash on delivery, {cod_amount}" if task.cod_amount else "Prepaid",
    }
    unverified = {"Details": "Not yet verified by the hub"}
    return (details if task.consignee_name else unverified) | {"Hub": hub.name}


def describe_handover(task: Task, attempt: Attempt, agent: User, hub: Hub) -> dict[str, str]:
    cash = attempt.cod_collected
    distance_m = get_distance_from_address(attempt, task)
    return {
        "Received by" if task.type is TaskType.DELIVERY else "Handed over by": (
            attempt.receiver_name or "Not recorded"
        ),
        "Relation to the consignee": (attempt.relation or "").capitalize(),
        "Time": format_local_time(attempt.captured_at, hub.time_zone),
        "Position": describe_position(attempt),
        "Distance from the address": "" if distance_m is None else f"{distance_m} m",
        "Cash collected": format_amount(cash, hub.currency, hub.locale) if cash else "",
        f"Agent {agent.employee_id}": agent.name,
        "Remark": attempt.remark or "",
        "Note": " ".join(CAVEATS[item] for item in attempt.review_reasons if item in CAVEATS),
    }


def describe_position(attempt: Attempt) -> str:
    if attempt.lat is None or attempt.lng is None:
        return "Not recorded"
    accuracy = "" if attempt.accuracy_m is None else f" (± {round(attempt.accuracy_m, 1):g} m)"
    return f"{attempt.lat:.6f}, {attempt.lng:.6f}{accuracy}"
