import csv
from collections.abc import Collection, Iterator
from contextlib import suppress
from io import StringIO
from itertools import islice

from babel import Locale
from bs4 import UnicodeDammit

from app.services.manifest.errors import InvalidManifestError
from app.services.manifest.limits import MAX_HEADER_ROW_NUMBER
from app.services.manifest.table import Header, Table, build_table, find_header

DELIMITERS = ",;\t|"

# Excel's plain "CSV" is saved in the Windows code page of the hub's language.
WINDOWS_CODE_PAGES = {
    language: code_page
    for code_page, languages in {
        "cp874": "th",
        "cp932": "ja",
        "cp936": "zh",
        "cp949": "ko",
        "cp950": "zh_HK zh_MO zh_TW",
        "cp1250": "cs hr hu pl ro sk sl sq",
        "cp1251": "be bg kk mk ru sr uk",
        "cp1253": "el",
        "cp1254": "az tr",
        "cp1255": "he",
        "cp1256": "ar fa ur",
        "cp1257": "et lt lv",
        "cp1258": "vi",
    }.items()
    for language in languages.split()
}


def read_csv(content: bytes, locale: Locale, mapped_headers: Collection[str]) -> Table:
    text = decode_text(content, locale)
    headers = {
        delimiter: find_csv_header(text, delimiter, mapped_headers) for delimiter in DELIMITERS
    }
    delimiter = max(headers, key=lambda delimiter: headers[delimiter].score)
    return build_table(headers[delimiter], read_rows(text, delimiter))


def decode_text(content: bytes, locale: Locale) -> str:
    language_code_page = WINDOWS_CODE_PAGES.get(locale.language, "cp1252")
    code_page = WINDOWS_CODE_PAGES.get(f"{locale.language}_{locale.territory}", language_code_page)
    decoded = UnicodeDammit(content, user_encodings=["utf-8", code_page])
    text = decoded.unicode_markup or ""
    # Any other encoding is the library's guess.
    is_expected = decoded.original_encoding in ("utf-8", "utf-16le", "utf-16be", code_page)
    if text and (not is_expected or "\x00" in text):
        raise InvalidManifestError(
            "This is not a CSV or .xlsx file that can be read. Save it as CSV UTF-8 or .xlsx."
        )
    return text


def find_csv_header(text: str, delimiter: str, mapped_headers: Collection[str]) -> Header:
    leading_rows: list[list[str]] = []
    # With a wrong `delimiter`, quoted cells are malformed. The right one reports real faults later.
    with suppress(InvalidManifestError):
        leading_rows.extend(islice(read_rows(text, delimiter), MAX_HEADER_ROW_NUMBER))
    return find_header(leading_rows, mapped_headers)


def read_rows(text: str, delimiter: str) -> Iterator[list[str]]:
    # Without `strict`, an unclosed quotation mark would merge all later rows into one cell.
    reader = csv.reader(
        StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=True
    )
    row_number = 1
    try:
        for cells in reader:
            yield cells
            row_number += 1
    except csv.Error as error:
        raise InvalidManifestError(
            f'Row {row_number} has a quotation mark (") that is not closed at the end of its cell, '
            "or a cell that is far too long. Correct that row."
        ) from error
