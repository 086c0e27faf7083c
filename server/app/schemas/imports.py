import datetime as dt
from enum import StrEnum

from pydantic import Field

from app.schemas.base import Schema
from app.schemas.fields import Date
from app.schemas.tasks import TaskFields


class ImportField(StrEnum):
    AWB = "awb"
    TYPE = "type"
    CONSIGNEE_NAME = "consigneeName"
    PHONE = "phone"
    ADDRESS = "address"
    ADDRESS_LINE_2 = "addressLine2"
    CITY = "city"
    STATE = "state"
    POSTAL_CODE = "postalCode"
    LAT = "lat"
    LNG = "lng"
    PIECES = "pieces"
    WEIGHT_KG = "weightKg"
    PAYMENT_MODE = "paymentMode"
    COD_AMOUNT = "codAmount"
    AGENT = "agent"
    DATE = "date"


# Maps a field to a header of the file, or to None for a field that is not read.
ColumnMapping = dict[ImportField, str | None]


class TemplateFormat(StrEnum):
    CSV = "csv"
    XLSX = "xlsx"


class ImportQuery(Schema):
    dry_run: bool = False
    skip_invalid_rows: bool = False
    date: Date | None = Field(
        default=None, description="For rows with an agent and no date; defaults to the hub's today"
    )


class ImportAction(StrEnum):
    CREATE = "CREATE"
    UPDATE = "UPDATE"
    SKIP = "SKIP"


class ImportFieldResponse(Schema):
    name: ImportField
    label: str
    description: str
    is_required: bool


class ImportProblem(Schema):
    row_number: int = Field(description="As a spreadsheet numbers it: the first row is 1")
    column_name: str | None = Field(description="The file's header; null for the whole row")
    value: str | None
    message: str = Field(description="Worded for the supervisor")


class ImportSkippedRow(Schema):
    row_number: int
    awb: str
    message: str


class ImportPreviewRow(TaskFields):
    row_number: int
    action: ImportAction
    agent_name: str | None
    date: dt.date | None


class ImportResponse(Schema):
    """The counts of a dry run are those that importing the valid rows would give."""

    is_written: bool = Field(description="False for a dry run, and when errors stopped the import")
    row_count: int
    created_count: int
    updated_count: int
    skipped_count: int = Field(description="Valid rows that change nothing")
    assigned_count: int = Field(description="Created or updated rows that join a run sheet")
    invalid_row_count: int
    error_count: int
    errors: list[ImportProblem] = Field(description="The first 1,000")
    skipped_rows: list[ImportSkippedRow] = Field(description="The first 1,000")
    headers: list[str] = Field(description="Unique; an empty header is named by its column letter")
    column_mapping: ColumnMapping = Field(description="Every field, with its header or null")
    is_mapping_complete: bool = Field(description="If false, no row was read; see `errors`")
    fields: list[ImportFieldResponse]
    preview: list[ImportPreviewRow] = Field(description="The first 20 valid rows, as parsed")
