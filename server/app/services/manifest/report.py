from collections import Counter

from app.schemas.imports import (
    ColumnMapping,
    ImportAction,
    ImportFieldResponse,
    ImportPreviewRow,
    ImportProblem,
    ImportResponse,
    ImportSkippedRow,
)
from app.services.manifest.fields import FIELD_DEFINITIONS, REQUIRED_FIELDS
from app.services.manifest.plan import ImportPlan, PlannedRow
from app.services.manifest.table import Table

MAX_LISTED_ROW_COUNT = 1000
PREVIEW_ROW_COUNT = 20


def list_mapping_problems(
    table: Table, mapping: ColumnMapping, requested_mapping: ColumnMapping
) -> list[ImportProblem]:
    """A field needs a choice if it is required, or if several columns have its header."""
    repeated_fields = table.repeated_fields - requested_mapping.keys()
    return [
        ImportProblem(
            row_number=table.header_row_number,
            column_name=FIELD_DEFINITIONS[field].label,
            value=None,
            message=f"Choose the column that holds the field {FIELD_DEFINITIONS[field].label}.",
        )
        for field, header in mapping.items()
        if header is None and (field in REQUIRED_FIELDS or field in repeated_fields)
    ]


def build_report(
    table: Table, mapping: ColumnMapping, plan: ImportPlan, is_dry_run: bool, is_written: bool
) -> ImportResponse:
    counted_rows = plan.rows if is_dry_run or is_written else []
    action_counts = Counter(planned.action for planned in counted_rows)
    skipped_rows = [planned for planned in counted_rows if planned.action is ImportAction.SKIP]
    problem_row_numbers = {problem.row_number for problem in plan.problems}
    return ImportResponse(
        is_written=is_written,
        row_count=len(table.rows),
        created_count=action_counts[ImportAction.CREATE],
        updated_count=action_counts[ImportAction.UPDATE],
        skipped_count=len(skipped_rows),
        assigned_count=sum(planned.sheet_date is not None for planned in counted_rows),
        invalid_row_count=len(problem_row_numbers - {table.header_row_number}),
        error_count=len(plan.problems),
        errors=plan.problems[:MAX_LISTED_ROW_COUNT],
        skipped_rows=list(map(describe_skipped_row, skipped_rows[:MAX_LISTED_ROW_COUNT])),
        headers=table.headers,
        column_mapping=mapping,
        is_mapping_complete=table.header_row_number not in problem_row_numbers,
        fields=[
            ImportFieldResponse(
                name=field,
                label=definition.label,
                description=definition.description,
                is_required=definition.is_required,
            )
            for field, definition in FIELD_DEFINITIONS.items()
        ],
        preview=list(map(describe_preview_row, plan.rows[:PREVIEW_ROW_COUNT])),
    )


def describe_skipped_row(planned: PlannedRow) -> ImportSkippedRow:
    row = planned.row
    return ImportSkippedRow(
        row_number=row.source.number, awb=row.task.awb, message=planned.skip_message
    )


def describe_preview_row(planned: PlannedRow) -> ImportPreviewRow:
    row = planned.row
    return ImportPreviewRow(
        **row.task.get_initial_columns(),
        row_number=row.source.number,
        action=planned.action,
        agent_name=row.agent.name if row.agent else None,
        date=planned.sheet_date or row.date,
    )
