from typing import Annotated

from fastapi import APIRouter, Form, Query, Response, UploadFile
from pydantic import TypeAdapter, ValidationError

from app.api.dependencies import Context, CurrentSupervisor, UploadRoute
from app.api.downloads import (
    CSV_MEDIA_TYPE,
    XLSX_MEDIA_TYPE,
    build_download_response,
    describe_download,
)
from app.api.error_handlers import describe_problems
from app.core.errors import InvalidRequestError
from app.core.processes import preload_service, run_service_in_process
from app.schemas.imports import ColumnMapping, ImportQuery, ImportResponse, TemplateFormat
from app.services import imports
from app.services.manifest.limits import MAX_FILE_BYTES, check_file_size
from app.services.manifest.template import build_csv_template, build_xlsx_template

# Allows for the multipart framing and `columnMapping`.
MAX_BODY_BYTES = MAX_FILE_BYTES + 64 * 1024
MAPPING_DESCRIPTION = 'A JSON object of field to header or null, such as `{"awb": "Ref"}`.'

router = APIRouter(
    prefix="/imports",
    tags=["Imports"],
    route_class=UploadRoute,
    lifespan=lambda app: preload_service(imports.import_manifest),
)
mapping_adapter = TypeAdapter(ColumnMapping)


@router.post("", max_body_size=MAX_BODY_BYTES)
async def import_manifest(
    context: Context,
    supervisor: CurrentSupervisor,
    query: Annotated[ImportQuery, Query()],
    file: UploadFile,
    column_mapping: Annotated[
        str, Form(alias="columnMapping", description=MAPPING_DESCRIPTION)
    ] = "{}",
    skip_invalid_rows: Annotated[
        bool, Form(alias="skipInvalidRows", description="The same as the query parameter.")
    ] = False,
) -> ImportResponse:
    """Imports a CSV or XLSX file. Row errors are answered with 200 and `isWritten=false`."""
    check_file_size(file.size or 0)
    query.skip_invalid_rows |= skip_invalid_rows
    request = imports.ImportRequest(await file.read(), parse_mapping(column_mapping), query)
    return await run_service_in_process(
        context.settings, imports.import_manifest, supervisor, request
    )


@router.get(
    "/template",
    response_class=Response,
    responses=describe_download(CSV_MEDIA_TYPE, XLSX_MEDIA_TYPE),
)
def get_import_template(
    file_format: Annotated[TemplateFormat, Query(alias="format")] = TemplateFormat.CSV,
) -> Response:
    file_name = f"doorstamp-manifest.{file_format}"
    if file_format is TemplateFormat.XLSX:
        return build_download_response(build_xlsx_template(), XLSX_MEDIA_TYPE, file_name)
    return build_download_response(build_csv_template(), CSV_MEDIA_TYPE, file_name)


def parse_mapping(text: str) -> ColumnMapping:
    try:
        return mapping_adapter.validate_json(text)
    except ValidationError as error:
        raise InvalidRequestError(f"columnMapping: {describe_problems(error.errors())}") from None
