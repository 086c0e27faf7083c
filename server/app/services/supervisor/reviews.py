from collections import defaultdict
from collections.abc import Mapping, Sequence
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from app.crud.supervisor.attempts import list_task_attempts, select_reviews
from app.crud.supervisor.queries import fetch_page
from app.crud.supervisor.tasks import load_tasks
from app.models import Attempt, Task
from app.schemas.base import Page
from app.schemas.supervisor.attempts import AttemptDetail
from app.schemas.supervisor.reviews import Review, ReviewOption, ReviewQuery
from app.schemas.tasks import TaskSummary
from app.services.supervisor.attempts import describe_attempts
from app.services.supervisor.review_rules import (
    find_winning_attempt,
    get_losing_attempts,
    has_counted_cash,
)


async def list_reviews(session: AsyncSession, hub_id: str, query: ReviewQuery) -> Page[Review]:
    attempts, total_count = await fetch_page(session, select_reviews(hub_id, query.reviewed), query)
    return Page(items=await describe_reviews(session, hub_id, attempts), total_count=total_count)


async def describe_reviews(
    session: AsyncSession, hub_id: str, attempts: Sequence[Attempt]
) -> list[Review]:
    tasks = await load_tasks(session, {attempt.task_id for attempt in attempts})
    all_attempts = await list_task_attempts(session, hub_id, tasks)
    details = {item.id: item for item in await describe_attempts(session, all_attempts, tasks)}
    histories = defaultdict(list)
    for attempt in all_attempts:
        histories[attempt.task_id].append(attempt)
    return [
        describe_review(attempt, tasks[attempt.task_id], histories[attempt.task_id], details)
        for attempt in attempts
    ]


def describe_review(
    attempt: Attempt, task: Task, history: Sequence[Attempt], details: Mapping[UUID, AttemptDetail]
) -> Review:
    winner = None if attempt.is_applied else find_winning_attempt(task, history)
    return Review(
        attempt=details[attempt.id],
        awb=task.awb,
        task_type=task.type,
        task=TaskSummary.model_validate(task) if task.hub_id == attempt.hub_id else None,
        winning_attempt=details[winner.id] if winner else None,
        other_attempts=[details[item.id] for item in history if item not in (attempt, winner)],
        options=[
            ReviewOption(
                decision=decision,
                voidable_cash=loser.cod_collected if loser and has_counted_cash(loser) else None,
            )
            for decision, loser in get_losing_attempts(attempt, task, winner).items()
        ],
    )
