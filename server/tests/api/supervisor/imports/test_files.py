from datetime import date
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from app.services.manifest.limits import MAX_FILE_BYTES, MAX_ROW_COUNT
from tests.support.manifests import (
    build_csv,
    build_grid,
    build_row,
    build_workbook,
    build_xlsx,
    encode_csv,
    encode_workbook,
    list_errors,
    post_manifest,
)
from tests.support.supervisor_client import get_error

HEADER = ["AWB", "Name", "Address", "Weight", "COD"]
GRID = [
    HEADER,
    ["0012345678", "Zoë Müller", "14, 5th Cross", "1.4", "1250.50"],
    ["DS48201735", 'Café "Été"; Ltd', "9 MG Road", "0.5", ""],
]
DECIMAL_COMMA_GRID = [[cell.replace(".", ",") for cell in cells] for cells in GRID]
TITLED_GRID = [["Manifest"], ["Date", "2027-03-25"], [], *GRID[:2], [""] * 5, HEADER, GRID[2], []]


def build_workbook_with_notes():
    workbook = build_workbook(GRID)
    workbook.create_sheet("Notes", 0).append(["AWB", "is printed under the barcode"])
    return encode_workbook(workbook)


def rewrite_worksheet(content, rewrite):
    output = BytesIO()
    with ZipFile(BytesIO(content)) as source, ZipFile(output, "w", ZIP_DEFLATED) as target:
        for name in source.namelist():
            member = source.read(name)
            target.writestr(name, rewrite(member) if "worksheets/" in name else member)
    return output.getvalue()


SAVED_FORMS = {
    "utf-8 with a byte-order mark": encode_csv(GRID, encoding="utf-8-sig"),
    "windows-1252": encode_csv(GRID, encoding="cp1252"),
    "utf-16 with tabs": encode_csv(GRID, "\t", "utf-16"),
    "semicolons and decimal commas": encode_csv(DECIMAL_COMMA_GRID, ";"),
    "separator line": b"sep=;\r\n" + encode_csv(GRID, ";"),
    "carriage returns": encode_csv(GRID).replace(b"\r\n", b"\r"),
    "title, empty rows and a repeated header": encode_csv(TITLED_GRID),
    "xlsx": encode_workbook(build_workbook(TITLED_GRID)),
    "xlsx with a worksheet of notes": build_workbook_with_notes(),
    "xlsx that understates its range": rewrite_worksheet(
        encode_workbook(build_workbook(GRID)), lambda xml: xml.replace(b"A1:E3", b"A1:A1")
    ),
}


@pytest.mark.parametrize("form", SAVED_FORMS)
def test_reads_the_same_values_however_the_file_is_saved(preview_file, form):
    report = preview_file(SAVED_FORMS[form])

    fields = ["awb", "consigneeName", "address", "weightKg", "codAmount"]
    assert report["errors"] == []
    assert [[row[field] for field in fields] for row in report["preview"]] == [
        ["0012345678", "Zoë Müller", "14, 5th Cross", 1.4, "1250.50"],
        ["DS48201735", 'Café "Été"; Ltd', "9 MG Road", 0.5, "0.00"],
    ]


@pytest.mark.parametrize(
    ("locale", "encoding", "name"), [("ru-RU", "cp1251", "Анна"), ("zh-TW", "cp950", "陳美玲")]
)
def test_reads_the_windows_code_page_of_the_hubs_locale(
    preview_file, factory, hub, locale, encoding, name
):
    hub.locale = locale
    factory.save(hub)

    report = preview_file(encode_csv(build_grid(build_row(Name=name)), encoding=encoding))

    assert report["preview"][0]["consigneeName"] == name


@pytest.mark.parametrize("file_format", ["csv", "xlsx"])
def test_template_imports_without_errors_and_maps_every_field(api, import_file, file_format):
    template = api.get("/imports/template", format=file_format)

    report = import_file(template.content)

    assert f"doorstamp-manifest.{file_format}" in template.headers["Content-Disposition"]
    assert (report["isWritten"], report["errors"], report["rowCount"]) == (True, [], 0)
    assert list(report["columnMapping"].values()) == report["headers"]


@pytest.mark.parametrize(
    ("number", "number_format", "expected"),
    [
        (12345678, "0000000000", "0012345678"),
        (1734, '"DS"000000', "DS001734"),
        (17612345675, "000\\-00000000", "176-12345675"),
        (123456789012345, "General", "123456789012345"),
        (12345678, "0", "12345678"),
    ],
)
def test_reads_a_number_cell_as_its_awb(preview_file, number, number_format, expected):
    workbook = build_workbook(build_grid(build_row(number)))
    workbook.active["A2"].number_format = number_format

    assert preview_file(encode_workbook(workbook))["preview"][0]["awb"] == expected


def test_refuses_a_number_cell_with_more_digits_than_excel_keeps(preview_file):
    report = preview_file(build_xlsx(build_row(9400110000000000000000)))

    assert list_errors(report) == [(2, "AWB", "9.40011E+21")]


def test_number_and_date_cells_are_never_ambiguous(preview_file, agent):
    content = build_xlsx(build_row(Weight=1.255, Agent="BLR-0142", Date=date(2099, 1, 2)))

    [row] = preview_file(content)["preview"]

    assert (row["weightKg"], row["date"]) == (1.255, "2099-01-02")


def test_refuses_a_row_that_an_unquoted_comma_shifted(preview_file):
    report = preview_file(b"AWB,Name,Address\nDS01,Nair, Meera,14 5th Cross\n")

    assert list_errors(report) == [(2, None, None)]


def test_refuses_a_shifted_row_whose_last_cell_is_empty(preview_file):
    content = b"AWB,Name,Address,COD,Pieces\nDS01,Meera,HAL,1,250,\nDS02,Arjun,HSR,500,\n"

    assert list_errors(preview_file(content)) == [(2, None, None)]


def test_accepts_a_delimiter_at_the_end_of_every_row(preview_file):
    assert preview_file(b"AWB,Name,Address\nDS01,Meera,HAL,\nDS02,Arjun,HSR,\n")["errors"] == []


@pytest.mark.parametrize("header", ["AWB", "Address"])
def test_refuses_text_that_a_spreadsheet_turned_into_a_date(preview_file, header):
    report = preview_file(build_xlsx(build_row() | {header: date(2027, 2, 14)}))

    assert list_errors(report) == [(2, header, "2027-02-14")]


def build_two_manifests():
    workbook = build_workbook(GRID)
    workbook.copy_worksheet(workbook.active)
    return encode_workbook(workbook)


UNREADABLE_FILES = {
    "is empty": b"",
    "Row 2 has a quotation mark": b'AWB,Name,Address\nDS01,"Meera,HAL\nDS02,Arjun,HSR\n',
    "is not a CSV": b"\x89PNG\r\n\x1a\n\x00\x00",
    "Save it as CSV UTF-8": encode_csv(build_grid(build_row(Name="山田　花子")), encoding="cp932"),
    "is an .xls file": b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1",
    "is damaged": build_xlsx(build_row())[:-200],
    "cell D2 has no saved result": build_xlsx(build_row(COD="=250*2")),
    "each hold shipments": build_two_manifests(),
}


@pytest.mark.parametrize("cause", UNREADABLE_FILES)
def test_names_the_cause_of_an_unreadable_file(api, cause):
    response = post_manifest(api, UNREADABLE_FILES[cause])

    assert get_error(response) == (422, "INVALID_MANIFEST")
    assert cause in response.json()["detail"]


def add_xlsx_rows(row_count):
    rows = b"<row><c><v>1</v></c></row>" * row_count + b"</sheetData>"
    content = build_xlsx(build_row())
    return rewrite_worksheet(content, lambda xml: xml.replace(b"</sheetData>", rows))


OVERSIZED_FILES = {
    "csv rows": lambda: build_csv(build_row()) + b"DS01,A,B\n" * MAX_ROW_COUNT,
    "xlsx rows": lambda: add_xlsx_rows(MAX_ROW_COUNT),
    "bytes": lambda: b" " * (MAX_FILE_BYTES + 1),
    "unpacked bytes": lambda: rewrite_worksheet(
        build_xlsx(build_row()), lambda xml: xml + b" " * MAX_FILE_BYTES
    ),
}


@pytest.mark.parametrize("limit", OVERSIZED_FILES)
def test_refuses_a_file_past_a_limit(api, limit):
    response = post_manifest(api, OVERSIZED_FILES[limit]())

    assert response.status_code == 413
    assert "Split it" in response.json()["detail"]


def test_accepts_the_largest_row_count_and_caps_the_error_list(preview_file):
    report = preview_file(b"AWB,Name,Address\n" + b"DS01,,HAL\n" * MAX_ROW_COUNT)

    assert (report["errorCount"], len(report["errors"])) == (MAX_ROW_COUNT, 1000)
