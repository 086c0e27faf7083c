"""Turns an uploaded file into a table, and matches its columns to fields."""

from babel import Locale

from app.schemas.imports import ColumnMapping, ImportField
from app.services.manifest.csv_reader import read_csv
from app.services.manifest.errors import InvalidManifestError
from app.services.manifest.fields import match_header
from app.services.manifest.table import Table
from app.services.manifest.xlsx_reader import read_xlsx

ZIP_SIGNATURE = b"PK\x03\x04"
# The container of .xls files and of password-protected .xlsx files.
OLE_SIGNATURE = b"\xd0\xcf\x11\xe0"


def read_table(content: bytes, locale: Locale, requested_mapping: ColumnMapping) -> Table:
    if content.startswith(OLE_SIGNATURE):
        raise InvalidManifestError(
            "This is an .xls file or has a password. Save it as .xlsx without a password."
        )
    mapped_headers = set(filter(None, requested_mapping.values()))
    if content.startswith(ZIP_SIGNATURE):
        table = read_xlsx(content, mapped_headers)
    else:
        table = read_csv(content, locale, mapped_headers)
    if not table.headers:
        raise InvalidManifestError("The file is empty.")
    return table


def resolve_mapping(headers: list[str], requested_mapping: ColumnMapping) -> ColumnMapping:
    """Returns a header or None for every field. `requested_mapping` overrides header matching."""
    for header in requested_mapping.values():
        if header is not None and header not in headers:
            raise InvalidManifestError(
                f'The column mapping names "{header}", but the file has no such column.'
            )
    matches = sorted(
        (match, index, header)
        for index, header in enumerate(headers)
        if header not in requested_mapping.values() and (match := match_header(header))
    )
    mapping: ColumnMapping = dict.fromkeys(ImportField)
    for (field, _), _, header in matches:
        mapping[field] = mapping[field] or header
    return mapping | requested_mapping
