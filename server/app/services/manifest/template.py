"""The template has no example rows, because a forgotten one would become a shipment."""

from io import BytesIO

from openpyxl import Workbook
from openpyxl.styles import Font, PatternFill
from openpyxl.styles.numbers import FORMAT_DATE_YYYYMMDD2, FORMAT_TEXT
from openpyxl.utils import get_column_letter

from app.core.csv_files import build_csv
from app.schemas.imports import ImportField
from app.services.manifest.fields import FIELD_DEFINITIONS

# Excel would drop these columns' leading zeros, or round their long numbers, as they are typed.
NUMBER_FORMATS = {
    ImportField.AWB: FORMAT_TEXT,
    ImportField.PHONE: FORMAT_TEXT,
    ImportField.POSTAL_CODE: FORMAT_TEXT,
    ImportField.AGENT: FORMAT_TEXT,
    ImportField.DATE: FORMAT_DATE_YYYYMMDD2,
}
HEADER_FONT = Font(bold=True, color="FFFFFF")
HEADER_FILL = PatternFill("solid", start_color="0F3D26")
HEADERS = [definition.label for definition in FIELD_DEFINITIONS.values()]


def build_csv_template() -> bytes:
    return build_csv([HEADERS])


def build_xlsx_template() -> bytes:
    workbook = Workbook()
    shipments = workbook.worksheets[0]
    shipments.title = "Shipments"
    shipments.append(HEADERS)
    shipments.freeze_panes = "B2"
    for column_number, field in enumerate(FIELD_DEFINITIONS, start=1):
        column = shipments.column_dimensions[get_column_letter(column_number)]
        column.width = 40 if field is ImportField.ADDRESS else 18
        column.number_format = NUMBER_FORMATS.get(field, "General")

    notes = workbook.create_sheet("Notes")
    notes.append(["Column", "Required", "What to enter"])
    for item in FIELD_DEFINITIONS.values():
        notes.append([item.label, "Yes" if item.is_required else "No", item.description])
    notes.column_dimensions["A"].width = 18
    notes.column_dimensions["C"].width = 90

    for cell in (*shipments[1], *notes[1]):
        cell.font, cell.fill = HEADER_FONT, HEADER_FILL
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()
