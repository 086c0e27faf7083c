import re
import zlib
from collections.abc import Collection, Iterator
from contextlib import closing
from dataclasses import dataclass
from datetime import date, time, timedelta
from io import BytesIO
from typing import Any
from xml.etree.ElementTree import ParseError
from zipfile import BadZipFile, ZipFile

from openpyxl.reader.excel import ExcelReader
from openpyxl.utils.escape import unescape

from app.services.manifest.errors import InvalidManifestError
from app.services.manifest.fields import REQUIRED_FIELDS
from app.services.manifest.limits import MAX_COLUMN_COUNT, check_file_size, check_row_count
from app.services.manifest.merged_cells import RowSpans, fill_row_spans, find_row_spans
from app.services.manifest.table import (
    DateCell,
    Header,
    NumberCell,
    Table,
    build_table,
    find_header,
)

MAX_WORKSHEET_ROW_NUMBER = 1_048_576
# Excel keeps 15 significant digits and replaces the rest with zeros.
MAX_EXACT_NUMBER = 10**15

# openpyxl has no error type of its own for a damaged workbook.
DAMAGE_ERRORS = (
    *(BadZipFile, zlib.error, ParseError, EOFError, OSError),
    *(LookupError, ValueError, TypeError, RuntimeError),
)
DIGIT_FORMAT_PATTERN = re.compile(r'(?:0|[-+() ]|\\.|"[^"]*")+')
FORMAT_TOKEN_PATTERN = re.compile(r'(0)|\\(.)|"([^"]*)"|(.)')
UNCALCULATED_CELL_PATTERN = re.compile(
    rb'<c r="(\w+)"(?![^<>]*t="str")[^<>]*><f[^<]*</f>(?:<v ?/>|<v></v>)?</c>'
)


@dataclass(frozen=True, slots=True)
class Worksheet:
    source: Any
    row_spans: RowSpans


def read_xlsx(content: bytes, mapped_headers: Collection[str]) -> Table:
    try:
        check_archive(content)
        reader = ExcelReader(BytesIO(content), read_only=True, data_only=True)
        reader.read()
        with closing(reader.wb):
            worksheet, header = choose_worksheet(list_visible_worksheets(reader), mapped_headers)
            return build_table(header, read_rows(worksheet, len(header.cells)))
    except DAMAGE_ERRORS as error:
        raise InvalidManifestError(
            "The file is damaged or is not an Excel workbook. Save it again as .xlsx or CSV."
        ) from error


def check_archive(content: bytes) -> None:
    """Applies the limits to the raw XML, because parsing an oversized worksheet takes seconds."""
    with ZipFile(BytesIO(content)) as archive:
        # `ZipFile` never inflates a member beyond its declared `file_size`.
        check_file_size(sum(item.file_size for item in archive.infolist()), "Unpacked, the file")
        for name in archive.namelist():
            if name.startswith("xl/worksheets/"):
                check_worksheet_xml(archive.read(name))


def check_worksheet_xml(xml: bytes) -> None:
    filled_row_count = sum(b"</v>" in row or b"</is>" in row for row in xml.split(b"</row>"))
    check_row_count(filled_row_count - 1)
    # openpyxl would read such a cell as empty, which turns a COD shipment into a prepaid one.
    if match := UNCALCULATED_CELL_PATTERN.search(xml):
        raise InvalidManifestError(
            f"The formula in cell {match[1].decode()} has no saved result. "
            "Open the file in a spreadsheet program and save it again."
        )


def list_visible_worksheets(reader: ExcelReader) -> list[Worksheet]:
    xml_paths = {sheet.name: relation.target for sheet, relation in reader.parser.find_sheets()}
    return [
        Worksheet(source, find_row_spans(reader.archive.read(xml_paths[source.title])))
        for source in reader.wb.worksheets
        if source.sheet_state == "visible"
    ]


def choose_worksheet(
    worksheets: list[Worksheet], mapped_headers: Collection[str]
) -> tuple[Worksheet, Header]:
    candidates = [
        (worksheet, find_header(map(trim_row, read_rows(worksheet)), mapped_headers))
        for worksheet in worksheets
    ]
    manifests = [
        (worksheet, header)
        for worksheet, header in candidates
        if header.fields.issuperset(REQUIRED_FIELDS) and has_data_rows(worksheet, header)
    ]
    if len(manifests) > 1:
        titles = " and ".join(f'"{worksheet.source.title}"' for worksheet, _ in manifests)
        raise InvalidManifestError(
            f"The worksheets {titles} each hold shipments. Hide or delete all but one of them."
        )
    return max(manifests or candidates, key=lambda candidate: candidate[1].score)


def has_data_rows(worksheet: Worksheet, header: Header) -> bool:
    rows = enumerate(read_rows(worksheet, len(header.cells)), start=1)
    return any(number > header.row_number and any(cells) for number, cells in rows)


def trim_row(cells: list[str]) -> list[str]:
    return cells[: max((index + 1 for index, cell in enumerate(cells) if cell), default=0)]


def read_rows(worksheet: Worksheet, column_count: int = MAX_COLUMN_COUNT) -> Iterator[list[str]]:
    return fill_row_spans(read_stored_rows(worksheet.source, column_count), worksheet.row_spans)


def read_stored_rows(worksheet: Any, column_count: int) -> Iterator[list[str]]:
    # Some programs declare a smaller range than they write, and openpyxl would stop at its end.
    worksheet.reset_dimensions()
    for row_number, row in enumerate(worksheet.iter_rows(max_col=column_count or 1), start=1):
        if row_number > MAX_WORKSHEET_ROW_NUMBER:
            raise ValueError(f"row_number exceeds {MAX_WORKSHEET_ROW_NUMBER}")
        yield ["" if cell.value is None else format_cell(cell) for cell in row]


def format_cell(cell: Any) -> str:
    value = cell.value
    if isinstance(value, str):
        # An escape such as `_xD800_` yields a lone surrogate, which JSON cannot carry.
        return unescape(value).encode(errors="replace").decode() if "_x" in value else value
    if isinstance(value, date):
        return DateCell(f"{value:%Y-%m-%d}")
    if isinstance(value, time | timedelta):
        return DateCell(value)
    if type(value) in (int, float):
        number_cell = NumberCell(format_number(value, cell.number_format or ""))
        number_cell.value = value
        return number_cell
    return str(value)


def format_number(value: float, number_format: str) -> str:
    if abs(value) >= MAX_EXACT_NUMBER:
        return f"{value:.5E}"
    if value >= 0 and value == int(value) and DIGIT_FORMAT_PATTERN.fullmatch(number_format):
        return apply_digit_format(str(int(value)), number_format)
    return f"{value:.15g}"


def apply_digit_format(digits: str, number_format: str) -> str:
    """Applies a format such as `0000000000` or `"DS"00000000`, whose zeros are part of the AWB."""
    tokens = FORMAT_TOKEN_PATTERN.findall(number_format)
    placeholder_count = sum(bool(token[0]) for token in tokens)
    digits = digits.zfill(placeholder_count)
    # The first placeholder also takes the digits for which the format has no placeholder.
    first_length = len(digits) - placeholder_count + 1
    groups = iter([digits[:first_length], *digits[first_length:]])
    return "".join(next(groups) if token[0] else "".join(token) for token in tokens)
