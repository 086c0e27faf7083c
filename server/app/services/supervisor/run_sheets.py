from collections.abc import Sequence
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlalchemy.ext.asyncio import AsyncSession

from app.crud.expressions import match_any
from app.crud.supervisor import run_sheets as sheet_queries
from app.crud.supervisor.queries import fetch_page, get_hub_row
from app.crud.supervisor.results import count_results, list_task_results
from app.crud.supervisor.users import load_user_references
from app.models import RunSheet
from app.models.enums import TaskType
from app.schemas.base import Page
from app.schemas.supervisor.run_sheets import (
    HubRunSheet,
    RunSheetDetail,
    RunSheetQuery,
    SheetClosing,
    SheetResult,
    SheetTask,
)
from app.schemas.supervisor.users import UserReference
from app.services.supervisor.responses import build_response

UNFINISHED_RESULTS = {SheetResult.PENDING, SheetResult.FAILED, SheetResult.NOT_ATTEMPTED}


async def list_run_sheets(
    session: AsyncSession, hub_id: str, query: RunSheetQuery
) -> Page[HubRunSheet]:
    statement = sheet_queries.select_run_sheets(hub_id, query)
    sheets, total_count = await fetch_page(session, statement, query)
    return Page(items=await describe_sheets(session, sheets), total_count=total_count)


async def get_run_sheet(session: AsyncSession, hub_id: str, sheet_id: UUID) -> RunSheetDetail:
    sheet = await get_hub_row(session, RunSheet, hub_id, sheet_id)
    [summary] = await describe_sheets(session, [sheet])
    return RunSheetDetail(
        **dict(summary),
        tasks=await list_sheet_tasks(session, RunSheet.id == sheet_id),
        cash_items=await sheet_queries.list_cash_items(session, sheet_id),
    )


async def describe_sheets(session: AsyncSession, sheets: Sequence[RunSheet]) -> list[HubRunSheet]:
    sheet_ids = [sheet.id for sheet in sheets]
    is_listed = match_any(RunSheet.id, sheet_ids)
    counters = await count_results(session, RunSheet.id, is_listed)
    cash = await sheet_queries.sum_expected_cash(session, RunSheet.id, is_listed)
    review_counts = await sheet_queries.count_open_reviews(session, sheet_ids)
    users = await load_user_references(
        session, (user_id for sheet in sheets for user_id in (sheet.agent_id, sheet.closed_by_id))
    )
    return [
        build_response(
            HubRunSheet,
            sheet,
            agent=users[sheet.agent_id],
            counters=counters[sheet.id],
            expected_cash=cash[sheet.id],
            open_review_count=review_counts.get(sheet.id, 0),
            closing=describe_closing(sheet, cash[sheet.id], users.get(sheet.closed_by_id)),
        )
        for sheet in sheets
    ]


def describe_closing(
    sheet: RunSheet, expected_cash: Decimal, closed_by: UserReference | None
) -> SheetClosing | None:
    if sheet.counted_cash is None or sheet.expected_cash_at_closing is None:
        return None
    return build_response(
        SheetClosing,
        sheet,
        closed_by=closed_by,
        note=sheet.closing_note,
        cash_change=expected_cash - sheet.expected_cash_at_closing,
        cash_difference=sheet.counted_cash - expected_cash,
    )


async def list_sheet_tasks(
    session: AsyncSession, *sheet_criteria: ColumnElement[bool]
) -> list[SheetTask]:
    return [
        build_response(
            SheetTask,
            task,
            result=result,
            is_on_sheet=is_on_sheet,
            is_to_return=(
                task.type is TaskType.DELIVERY and is_on_sheet and result in UNFINISHED_RESULTS
            ),
            is_collected=task.type is not TaskType.DELIVERY and result is SheetResult.DONE,
        )
        for task, result, is_on_sheet in await list_task_results(session, *sheet_criteria)
    ]
