"""The form in which both file formats reach the parser."""

from collections.abc import Collection, Iterable, Sequence
from dataclasses import dataclass
from itertools import islice

from openpyxl.utils import get_column_letter

from app.schemas.imports import ImportField
from app.services.manifest.fields import match_header
from app.services.manifest.limits import MAX_COLUMN_COUNT, MAX_HEADER_ROW_NUMBER, check_row_count

# A title may name one field by chance ("Date"), which a header in another language does not.
MIN_HEADER_MATCH_COUNT = 2


class WorkbookCell(str):
    """The text of a cell about which a workbook knows more than a CSV file would."""

    # The cell is merged across several filled rows.
    is_shared = False


class DateCell(WorkbookCell):
    """A date or a time, in ISO 8601."""


class NumberCell(WorkbookCell):
    """The text that a workbook's number cell displays as an identifier, and its exact value."""

    value: int | float


@dataclass(frozen=True, slots=True)
class Row:
    number: int
    cells: Sequence[str]


@dataclass(frozen=True, slots=True)
class Header:
    row_number: int
    cells: Sequence[str]
    fields: frozenset[ImportField]
    score: tuple[int, int]


@dataclass(frozen=True, slots=True)
class Table:
    header_row_number: int
    headers: list[str]
    # The fields whose header stands over several columns.
    repeated_fields: frozenset[ImportField]
    rows: list[Row]


def build_header(row_number: int, cells: Sequence[str], mapped_headers: Collection[str]) -> Header:
    names = [collapse_spaces(cell) for cell in cells[:MAX_COLUMN_COUNT]]
    fields = match_fields(names)
    match_count = len(fields) + sum(name in mapped_headers for name in names)
    filled_count = sum(map(bool, names))
    is_recognized = match_count >= MIN_HEADER_MATCH_COUNT and 4 * match_count >= filled_count
    score = (match_count if is_recognized else 0, sum(map(is_header_like, names)))
    return Header(row_number, names, fields, score)


def match_fields(names: Iterable[str]) -> frozenset[ImportField]:
    return frozenset(match[0] for name in names if (match := match_header(name)))


def is_header_like(name: str) -> bool:
    return name.lstrip("*# ")[:1].isalpha()


def find_header(rows: Iterable[Sequence[str]], mapped_headers: Collection[str]) -> Header:
    """Returns the first row that names the most fields, or else the first with the most words."""
    headers = (
        build_header(number, cells, mapped_headers)
        for number, cells in enumerate(islice(rows, MAX_HEADER_ROW_NUMBER), start=1)
    )
    return max(headers, key=lambda header: header.score, default=build_header(1, [], []))


def build_table(header: Header, rows: Iterable[Sequence[str]]) -> Table:
    """`rows` starts at the file's first row. Empty rows and repeats of the header are dropped."""
    data_rows: list[Row] = []
    for number, cells in islice(enumerate(rows, start=1), header.row_number, None):
        if "".join(cells).strip() and not is_header_repeat(header, cells):
            data_rows.append(Row(number, cells))
            check_row_count(len(data_rows))
    repeated_fields = match_fields(name for name in header.cells if header.cells.count(name) > 1)
    return Table(header.row_number, name_columns(header.cells), repeated_fields, data_rows)


def is_header_repeat(header: Header, cells: Sequence[str]) -> bool:
    pairs = zip(header.cells, cells, strict=False)
    return len(cells) >= len(header.cells) and all(
        name == collapse_spaces(cell) for name, cell in pairs
    )


def name_columns(header_cells: Sequence[str]) -> list[str]:
    """Gives each column a unique name, by which a mapping can refer to it."""
    names: list[str] = []
    for column_number, cell in enumerate(header_cells, start=1):
        letter = get_column_letter(column_number)
        name = cell or f"Column {letter}"
        names.append(f"{name} (column {letter})" if header_cells.count(name) > 1 else name)
    return names


def collapse_spaces(text: str) -> str:
    return " ".join(text.split())
