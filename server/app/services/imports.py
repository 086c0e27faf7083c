from dataclasses import dataclass

from babel import Locale

from app.core.context import AppContext
from app.crud.imports import list_agents
from app.models import Hub
from app.schemas.imports import ColumnMapping, ImportQuery, ImportResponse
from app.services.manifest.plan import ImportPlan, plan_import
from app.services.manifest.reader import read_table, resolve_mapping
from app.services.manifest.report import build_report, list_mapping_problems
from app.services.manifest.row_parser import RowParser
from app.services.manifest.writer import write_plan
from app.services.principals import Principal


@dataclass(frozen=True, slots=True)
class ImportRequest:
    content: bytes
    column_mapping: ColumnMapping
    options: ImportQuery


async def import_manifest(
    context: AppContext, actor: Principal, request: ImportRequest
) -> ImportResponse:
    """CPU-bound for seconds: call it through `run_service_in_process`."""
    options = request.options
    async with context.create_session() as session:
        hub = await session.get_one(Hub, actor.hub_id)
        locale = Locale.parse(hub.locale, sep="-")
        table = read_table(request.content, locale, request.column_mapping)
        mapping = resolve_mapping(table.headers, request.column_mapping)
        if problems := list_mapping_problems(table, mapping, request.column_mapping):
            plan = ImportPlan(problems=problems)
            return build_report(table, mapping, plan, options.dry_run, is_written=False)

        parser = RowParser(table, mapping, hub, await list_agents(session, hub.id))
        plan = await plan_import(session, hub, parser, options.date)
        is_accepted = options.skip_invalid_rows or not plan.problems
        should_write = is_accepted and not options.dry_run
        if should_write:
            await write_plan(session, actor, plan)
        return build_report(table, mapping, plan, options.dry_run, is_written=should_write)
