"""Reads dates whose day may come before or after the month."""

import re
from collections.abc import Iterable
from contextlib import suppress
from datetime import date, datetime

from app.core.formatting import format_date
from app.services.manifest.errors import InvalidCellError

TIME_SUFFIX_PATTERN = re.compile(r"[T ]\d{1,2}:\d\d(?::\d\d(?:\.\d+)?)?(?: ?[AP]M)?$", re.I)
WEEKDAY_PREFIX_PATTERN = re.compile(r"^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*", re.I)
ORDINAL_SUFFIX_PATTERN = re.compile(r"(?<=\d)(?:st|nd|rd|th)\b", re.I)

# Day first, month first, and a two-digit year first.
DATE_ORDERS = (("%d %m %Y", "%d %m %y"), ("%m %d %Y", "%m %d %y"), ("%y %m %d",))
UNAMBIGUOUS_FORMATS = (
    "%Y %m %d",
    *(f"%d {month} {year}" for month in ("%b", "%B") for year in ("%Y", "%y")),
    *(f"{month} %d %Y" for month in ("%b", "%B")),
)
COMPACT_DATE_PATTERN = re.compile(r"^(20\d\d)(\d\d)(\d\d)$")


def read_date(text: str, formats: Iterable[str]) -> date | None:
    for pattern in (TIME_SUFFIX_PATTERN, WEEKDAY_PREFIX_PATTERN, ORDINAL_SUFFIX_PATTERN):
        text = pattern.sub("", text)
    parts = re.sub(r"[-/., ]+", " ", COMPACT_DATE_PATTERN.sub(r"\1 \2 \3", text)).strip()
    for date_format in formats:
        with suppress(ValueError):
            return datetime.strptime(parts, date_format).date()  # noqa: DTZ007 (no time is read)
    return None


def find_date_formats(texts: Iterable[str]) -> tuple[str, ...] | None:
    """Returns the order of day and month that the unambiguous `texts` agree on, if there is one."""
    orders = set()
    for text in set(texts):
        matches = [formats for formats in DATE_ORDERS if read_date(text, formats)]
        if len(matches) == 1:
            orders.update(matches)
    return orders.pop() if len(orders) == 1 else None


def parse_date(text: str, file_formats: tuple[str, ...] | None) -> date:
    if value := read_date(text, (*UNAMBIGUOUS_FORMATS, *(file_formats or ()))):
        return value
    readings = {read_date(text, formats) for formats in DATE_ORDERS}
    values = sorted(filter(None, readings))
    if not values:
        raise InvalidCellError("This is not a date. Write it as year-month-day: 2027-03-25.")
    if len(values) > 1:
        readings_text = " or ".join(map(format_date, values))
        raise InvalidCellError(
            f"This could mean {readings_text}. Write the month's name, or save the file as "
            ".xlsx, which keeps dates exact."
        )
    return values[0]
