"""A workbook stores the value of a merged range in its first cell only."""

import re
from collections import defaultdict
from collections.abc import Iterable, Iterator

from openpyxl.worksheet.cell_range import CellRange

from app.services.manifest.table import WorkbookCell

# In read-only mode, which bounds its memory, openpyxl does not report merged ranges.
MERGED_RANGE_PATTERN = re.compile(rb'[<:]mergeCell ref="([A-Z]+\d+:[A-Z]+\d+)"')

# Maps a row number to the column index and the last row number of each range that starts there.
RowSpans = dict[int, list[tuple[int, int]]]


def find_row_spans(worksheet_xml: bytes) -> RowSpans:
    spans = defaultdict(list)
    for reference in MERGED_RANGE_PATTERN.findall(worksheet_xml):
        cells = CellRange(reference.decode())
        if cells.max_row > cells.min_row:
            spans[cells.min_row].append((cells.min_col - 1, cells.max_row))
    return spans


def fill_row_spans(rows: Iterable[list[str]], spans: RowSpans) -> Iterator[list[str]]:
    """Repeats a merged value in each row that it spans, unless that row has no other value."""
    merged_cells: dict[int, WorkbookCell] = {}
    last_row_numbers: dict[int, int] = {}
    for row_number, cells in enumerate(rows, start=1):
        spanned_indexes = [index for index, last in last_row_numbers.items() if last >= row_number]
        for index in spanned_indexes:
            # LibreOffice can keep a value under a merged cell, where nobody sees it.
            cells[index] = ""
        if any(cells):
            for index in spanned_indexes:
                cells[index] = merged_cells[index]
                merged_cells[index].is_shared = True
        for index, last_row_number in spans.get(row_number, ()):
            if index < len(cells):
                cell = cells[index]
                merged_cell = cell if isinstance(cell, WorkbookCell) else WorkbookCell(cell)
                cells[index] = merged_cells[index] = merged_cell
                last_row_numbers[index] = last_row_number
        yield cells
