"""Reads the text of one cell as the value of a field."""

import re
import unicodedata

import phonenumbers

from app.models.enums import PaymentMode, TaskType
from app.schemas.imports import ImportField
from app.services.manifest.errors import InvalidCellError
from app.services.manifest.fields import normalize_header
from app.services.manifest.numbers import reject_scientific_notation
from app.services.manifest.table import DateCell, NumberCell, WorkbookCell, collapse_spaces

QUANTITY_FIELDS = [ImportField.PIECES, ImportField.WEIGHT_KG, ImportField.COD_AMOUNT]
PLACEHOLDERS = {"-", "--", "–", "—", "n/a", "na", "null", "none"}
SPREADSHEET_ERROR_PATTERN = re.compile(r"#(?:N/A|NAME\?|(?:DIV/0|NULL|NUM|REF|VALUE|SPILL)!|#+)")
# Excel writes "?" for each letter that the code page lacks; other programs write U+FFFD.
LOST_LETTERS_PATTERN = re.compile(r"\?{3}|\ufffd")
# `="0012"` and `'0012` are the two ways to make a spreadsheet keep a number as text.
TEXT_MARKER_PATTERN = re.compile(r"""="(.*)"|'(.*)""")
FORMATTED_NUMBER_PATTERN = re.compile(r"\d+[.,]0+|\d{1,3}(?:,\d{2,3})*,\d{3}(?:\.0+)?")

TASK_TYPES = {
    **dict.fromkeys(["delivery", "deliver", "drop"], TaskType.DELIVERY),
    **dict.fromkeys(["pickup", "forwardpickup"], TaskType.FORWARD_PICKUP),
    **dict.fromkeys(["reversepickup", "reverse", "returnpickup", "rvp"], TaskType.REVERSE_PICKUP),
}
PAYMENT_MODES = {
    **dict.fromkeys(["prepaid", "paid", "ppd"], PaymentMode.PREPAID),
    **dict.fromkeys(["cod", "cash", "cashondelivery"], PaymentMode.COD),
}


def clean_text(cell: str) -> str:
    """For names and addresses. A line break separates parts, as a comma does."""
    lines = (collapse_spaces(line) for line in cell.splitlines())
    return ", ".join(line.rstrip(",") for line in lines if line)


def clean_code(cell: str) -> str:
    """For every other field. Returns "" for a placeholder such as "N/A"."""
    if isinstance(cell, NumberCell):
        return cell
    if not cell.isascii():
        # Text that is pasted from a browser or a messenger carries invisible direction marks.
        cell = "".join(item for item in cell if unicodedata.category(item) != "Cf")
        cell = unicodedata.normalize("NFKC", cell)
    text = collapse_spaces(cell)
    if match := TEXT_MARKER_PATTERN.fullmatch(text):
        text = match[1] or match[2] or ""
    return "" if text.lower() in PLACEHOLDERS else text


def check_cell(field: ImportField, cell: str) -> None:
    """Refuses a cell whose text is not what its author entered or meant."""
    if SPREADSHEET_ERROR_PATTERN.fullmatch(cell.strip()):
        raise InvalidCellError("The cell holds a spreadsheet error instead of a value.")
    if LOST_LETTERS_PATTERN.search(cell):
        raise InvalidCellError(
            "Letters were replaced by question marks when the file was saved. "
            "Save the original as CSV UTF-8 or .xlsx."
        )
    if isinstance(cell, DateCell) and field is not ImportField.DATE:
        raise InvalidCellError(
            "A spreadsheet turned this into a date or a time. "
            "Format the column as Text and enter the value again."
        )
    if cell and isinstance(cell, WorkbookCell) and cell.is_shared and field in QUANTITY_FIELDS:
        raise InvalidCellError(
            "This cell is merged across several shipments, so it could be their total or the "
            "value of each. Unmerge it and give each row its own value."
        )


def parse_identifier(text: str) -> str:
    reject_scientific_notation(text)
    if FORMATTED_NUMBER_PATTERN.fullmatch(text):
        raise InvalidCellError(
            "A spreadsheet formatted this as a quantity, and leading zeros may be lost. "
            "Format the column as Text and enter the value again."
        )
    return str(text)


def parse_phone(text: str, region: str | None) -> str:
    """The number is stored as written, which is how the agent's phone dials it."""
    phone = parse_identifier(text)
    try:
        reason = phonenumbers.is_possible_number_with_reason(phonenumbers.parse(phone, region))
    except phonenumbers.NumberParseException:
        reason = None
    if reason != phonenumbers.ValidationResult.IS_POSSIBLE:
        raise InvalidCellError(
            "This is not one complete phone number. A number in another country starts with + "
            "and its country code."
        )
    return phone


def parse_task_type(text: str) -> TaskType:
    if task_type := TASK_TYPES.get(normalize_header(text)):
        return task_type
    raise InvalidCellError("The type must be Delivery, Pickup or Reverse pickup.")


def parse_payment_mode(text: str) -> PaymentMode:
    if payment_mode := PAYMENT_MODES.get(normalize_header(text)):
        return payment_mode
    raise InvalidCellError("The payment mode must be Prepaid or COD.")
