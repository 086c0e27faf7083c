from collections.abc import Collection
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.clock import get_local_date, get_now
from app.core.errors import IdReusedError
from app.crud import claims
from app.crud.locks import lock_tasks
from app.crud.run_sheet_documents import get_task_response
from app.models import RunSheet, SheetClaim, Task
from app.models.enums import ClaimStatus, TaskStatus
from app.schemas.run_sheets import (
    ClaimRequest,
    ClaimResult,
    SelfRunSheetRequest,
    SelfRunSheetResult,
    TaskLookupResponse,
)
from app.services.idempotency import Receipt
from app.services.principals import Principal
from app.services.task_moves import move_tasks

ACCEPTED_STATUSES = (ClaimStatus.LINKED, ClaimStatus.UNKNOWN_AWB)


async def create_self_sheet(
    session: AsyncSession, agent: Principal, request: SelfRunSheetRequest
) -> Receipt[SelfRunSheetResult]:
    now = get_now()
    sheet = await claims.insert_self_sheet(
        session,
        id=request.id,
        hub_id=agent.hub_id,
        agent_id=agent.id,
        date=resolve_sheet_date(request, agent, now),
        created_at=now,
    )
    if sheet is None:
        return await replay_self_sheet(session, agent, request)

    results = await claim_tasks(session, agent, sheet, request.items)
    session.add_all(
        SheetClaim(
            run_sheet_id=sheet.id,
            item_index=index,
            task_id=result.task_id,
            claim_status=result.claim_status,
        )
        for index, result in enumerate(results)
    )
    await session.commit()
    return Receipt(SelfRunSheetResult(id=sheet.id, results=results), is_replay=False)


def resolve_sheet_date(
    request: SelfRunSheetRequest, agent: Principal, received_at: datetime
) -> date:
    """A future date comes from a wrong phone clock, and would hide the sheet from downloads."""
    return min(request.date, get_local_date(received_at, agent.time_zone))


async def claim_tasks(
    session: AsyncSession, agent: Principal, sheet: RunSheet, items: list[ClaimRequest]
) -> list[ClaimResult]:
    created_ids = await claims.insert_unknown_tasks(session, agent.hub_id, items)
    keys = [(item.awb, item.type) for item in items]
    tasks = await lock_tasks(session, tuple_(Task.awb, Task.type).in_(keys))
    tasks_by_key = {(task.awb, task.type): task for task in tasks}
    statuses = await decide_claims(session, agent, tasks)
    statuses |= dict.fromkeys(created_ids, ClaimStatus.UNKNOWN_AWB)

    results = []
    for item in items:
        task = tasks_by_key.get((item.awb, item.type))
        if task is None:
            raise IdReusedError(f"taskId={item.task_id} belongs to a different task")
        results.append(ClaimResult(awb=task.awb, claim_status=statuses[task.id], task_id=task.id))

    accepted_tasks = [task for task in tasks if statuses[task.id] in ACCEPTED_STATUSES]
    await move_tasks(session, accepted_tasks, sheet, agent.id)
    return results


async def decide_claims(
    session: AsyncSession, agent: Principal, tasks: Collection[Task]
) -> dict[UUID, ClaimStatus]:
    held_sheet_ids = await claims.list_sheet_ids_held_by_others(session, agent.id, tasks)

    def decide_claim(task: Task) -> ClaimStatus:
        if task.hub_id != agent.hub_id:
            return ClaimStatus.ASSIGNED_ELSEWHERE
        if task.status is TaskStatus.DONE:
            return ClaimStatus.ALREADY_DONE
        if task.run_sheet_id in held_sheet_ids:
            return ClaimStatus.ASSIGNED_ELSEWHERE
        return ClaimStatus.LINKED

    return {task.id: decide_claim(task) for task in tasks}


async def replay_self_sheet(
    session: AsyncSession, agent: Principal, request: SelfRunSheetRequest
) -> Receipt[SelfRunSheetResult]:
    sheet = await session.get_one(RunSheet, request.id)
    stored_claims = await claims.list_claims(session, request.id)
    is_same_request = (
        sheet.agent_id == agent.id
        and sheet.date == resolve_sheet_date(request, agent, sheet.created_at)
        and [(claim.awb, claim.type) for claim in stored_claims]
        == [(item.awb, item.type) for item in request.items]
    )
    if not is_same_request:
        raise IdReusedError(f"id={request.id} belongs to a different run sheet")
    results = [ClaimResult.model_validate(claim) for claim in stored_claims]
    return Receipt(SelfRunSheetResult(id=sheet.id, results=results), is_replay=True)


async def look_up_task(session: AsyncSession, agent: Principal, awb: str) -> TaskLookupResponse:
    """Answers for the first leg that the agent can claim, or else for the first leg."""
    tasks = await claims.list_tasks_by_awb(session, awb)
    if not tasks:
        return TaskLookupResponse(claim_status=ClaimStatus.UNKNOWN_AWB, task=None)
    statuses = await decide_claims(session, agent, tasks)
    for task in tasks:
        if statuses[task.id] is ClaimStatus.LINKED:
            task_response = await get_task_response(session, agent.id, task.id)
            return TaskLookupResponse(claim_status=ClaimStatus.LINKED, task=task_response)
    return TaskLookupResponse(claim_status=statuses[tasks[0].id], task=None)
