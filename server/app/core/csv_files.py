"""Writes CSV files that a spreadsheet opens without evaluating or altering their text."""

import csv
import re
from collections.abc import Iterable
from io import StringIO

# A spreadsheet whose list separator is ";" or a tab starts a new cell there, even inside quotes.
FORMULA_START_PATTERN = re.compile(r"""(^|[;\t\r\n])(?=[\s"]*[-=+@＝＋－＠])""")
# Text that a spreadsheet would convert to a number or a date: "0012", "12E45", "10-12", "MAR25".
NUMBER_LIKE_PATTERN = re.compile(
    r"(?:[\d\s.,:/%()$E-]|jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)+", re.IGNORECASE
)
# Up to 11 digits, a number is displayed and saved again as it was written.
STABLE_NUMBER_PATTERN = re.compile(r"[1-9]\d{0,10}")


class Identifier(str):
    """Text such as an AWB or a phone number, in which every character matters."""


def escape_cell(value: object) -> object:
    """Marks text with an apostrophe where a spreadsheet would otherwise interpret it."""
    if not isinstance(value, str):
        return value
    if isinstance(value, Identifier) and is_altered_by_spreadsheet(value):
        return f"'{value}"
    return FORMULA_START_PATTERN.sub(r"\1'", value)


def is_altered_by_spreadsheet(text: str) -> bool:
    return bool(NUMBER_LIKE_PATTERN.fullmatch(text)) and not STABLE_NUMBER_PATTERN.fullmatch(text)


def build_csv(rows: Iterable[Iterable[object]]) -> bytes:
    output = StringIO()
    csv.writer(output).writerows(map(escape_cell, row) for row in rows)
    # Without the byte-order mark, Excel reads UTF-8 in the system's code page.
    return output.getvalue().encode("utf-8-sig")
