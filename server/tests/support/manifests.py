"""Builds manifest files. A row is a dict of header to cell."""

import csv
import json
from io import BytesIO, StringIO

from openpyxl import Workbook


def build_row(awb="DS48201734", **cells):
    """Keyword arguments add or override cells; an underscore in a name stands for a space."""
    row = {"AWB": awb, "Name": "Meera Nair", "Address": "14, 5th Cross"}
    return row | {name.replace("_", " "): value for name, value in cells.items()}


def build_grid(*rows):
    headers = list(dict.fromkeys(header for row in rows for header in row))
    return [headers, *([row.get(header) for header in headers] for row in rows)]


def encode_csv(grid, delimiter=",", encoding="utf-8"):
    output = StringIO()
    csv.writer(output, delimiter=delimiter).writerows(grid)
    return output.getvalue().encode(encoding)


def build_csv(*rows):
    return encode_csv(build_grid(*rows))


def build_workbook(grid):
    workbook = Workbook()
    for cells in grid:
        workbook.active.append(cells)
    return workbook


def encode_workbook(workbook):
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def build_xlsx(*rows):
    return encode_workbook(build_workbook(build_grid(*rows)))


def post_manifest(api, content, mapping=None, **query):
    return api.client.post(
        "/supervisor/imports",
        params=query,
        files={"file": ("manifest", content)},
        data={"columnMapping": json.dumps(mapping)} if mapping else None,
        headers=api.headers,
    )


def list_errors(report):
    return [(item["rowNumber"], item["columnName"], item["value"]) for item in report["errors"]]
