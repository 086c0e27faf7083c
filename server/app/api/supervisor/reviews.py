from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from app.api.dependencies import CurrentSupervisor, DatabaseSession
from app.api.error_handlers import describe_errors
from app.schemas.base import Page
from app.schemas.supervisor.attempts import AttemptDetail
from app.schemas.supervisor.reviews import CashCorrectionRequest, Review, ReviewQuery, ReviewRequest
from app.services.supervisor import review_decisions, reviews

router = APIRouter(tags=["Review"])


@router.get("/reviews")
async def list_reviews(
    session: DatabaseSession, supervisor: CurrentSupervisor, query: Annotated[ReviewQuery, Query()]
) -> Page[Review]:
    """Attempts with review reasons, oldest first."""
    return await reviews.list_reviews(session, supervisor.hub_id, query)


@router.post("/reviews/{attempt_id}", responses=describe_errors(404, 409))
async def settle_review(
    session: DatabaseSession,
    supervisor: CurrentSupervisor,
    attempt_id: UUID,
    request: ReviewRequest,
) -> Review:
    """KEEP leaves the task as it is. ACCEPT makes this attempt the winner."""
    return await review_decisions.settle_review(session, supervisor, attempt_id, request)


@router.patch("/attempts/{attempt_id}", responses=describe_errors(404, 409))
async def correct_cash(
    session: DatabaseSession,
    supervisor: CurrentSupervisor,
    attempt_id: UUID,
    request: CashCorrectionRequest,
) -> AttemptDetail:
    """Voids or restores the cash of an attempt that did not win."""
    return await review_decisions.correct_cash(session, supervisor, attempt_id, request)
