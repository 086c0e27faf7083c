"""Reads numbers whose decimal separator is a point or a comma."""

import re
from collections.abc import Iterable
from decimal import Decimal

from app.services.manifest.errors import InvalidCellError
from app.services.manifest.table import NumberCell

# For each decimal separator: plain digits, groups of three, or the Indian groups of 1,25,000.
NUMBER_PATTERNS = {
    decimal_separator: re.compile(
        rf"(?=.*\d)([-+]?(?:\d*|[1-9]\d{{0,2}}(?:{group}\d{{2,3}})*{group}\d{{3}}))"
        rf"(?:[{decimal_separator}](\d+))?"
    )
    for decimal_separator, group in {".": "[, '’]", ",": "[. '’]"}.items()
}
GROUP_SEPARATOR_PATTERN = re.compile("[., '’]")
# "12E45678" is left alone: it is a plausible AWB, and no spreadsheet writes a number so.
SCIENTIFIC_PATTERN = re.compile(r"\d(?:[.,]\d+E[-+]?|E\+)\d+", re.IGNORECASE)
MAX_NUMBER_LENGTH = 40


def reject_scientific_notation(text: str) -> None:
    if SCIENTIFIC_PATTERN.fullmatch(text):
        raise InvalidCellError(
            "A spreadsheet turned this into scientific notation, which drops digits. "
            "Format the column as Text and enter the value again."
        )


def list_readings(text: str) -> dict[str, Decimal]:
    """Maps each decimal separator under which `text` is a number to that number."""
    if len(text) > MAX_NUMBER_LENGTH:
        return {}
    return {
        separator: Decimal(f"{GROUP_SEPARATOR_PATTERN.sub('', match[1])}.{match[2] or 0}")
        for separator, pattern in NUMBER_PATTERNS.items()
        if (match := pattern.fullmatch(text.replace("−", "-")))
    }


def find_decimal_separator(texts: Iterable[str]) -> str | None:
    """Returns the separator that the unambiguous `texts` agree on, if there is one."""
    readings = map(list_readings, set(texts))
    separators = {next(iter(reading)) for reading in readings if len(reading) == 1}
    return separators.pop() if len(separators) == 1 else None


def parse_number(text: str, decimal_separator: str | None) -> Decimal:
    if isinstance(text, NumberCell):
        return Decimal(f"{text.value:.15g}")
    readings = list_readings(text)
    values = set(readings.values())
    if not values:
        reject_scientific_notation(text)
        raise InvalidCellError("This is not a number.")
    if len(values) == 1:
        return values.pop()
    if decimal_separator is None:
        smaller, larger = (f"{value.normalize():f}" for value in sorted(values))
        raise InvalidCellError(
            f"This could mean {larger} or {smaller}, and the rest of the file does not show "
            "which. Write the one that you mean."
        )
    return readings[decimal_separator]


def parse_coordinate(text: str) -> float:
    """A coordinate is below 1,000, so its only separator is the decimal one."""
    number = text if isinstance(text, NumberCell) else text.removesuffix("°").replace(",", ".")
    return float(parse_number(number, "."))
