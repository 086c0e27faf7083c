import pytest

from tests.support.manifests import (
    build_grid,
    build_row,
    build_workbook,
    encode_workbook,
    list_errors,
)


def build_merged_xlsx(grid, *cell_ranges):
    workbook = build_workbook(grid)
    for cell_range in cell_ranges:
        workbook.active.merge_cells(cell_range)
    return encode_workbook(workbook)


def build_merged_column(header, value):
    """The value spans the first two of three rows."""
    rows = build_row("DS01", **{header: value}), build_row("DS02"), build_row("DS03")
    return build_merged_xlsx(build_grid(*rows), "D2:D3")


@pytest.mark.usefixtures("agent")
@pytest.mark.parametrize(
    ("header", "value", "field", "expected"),
    [
        ("Type", "Pickup", "type", ["FORWARD_PICKUP", "FORWARD_PICKUP", "DELIVERY"]),
        ("Agent", "BLR-0142", "agentName", ["Ravi Kumar", "Ravi Kumar", None]),
    ],
)
def test_value_applies_to_every_row_that_it_spans(preview_file, header, value, field, expected):
    report = preview_file(build_merged_column(header, value))

    assert [row[field] for row in report["preview"]] == expected


@pytest.mark.parametrize("header", ["COD", "Weight", "Pieces"])
def test_refuses_a_quantity_that_spans_several_shipments(preview_file, header):
    report = preview_file(build_merged_column(header, 500))

    assert list_errors(report) == [(2, header, "500"), (3, header, "500")]
    assert "merged" in report["errors"][0]["message"]


def test_reads_a_header_of_two_rows_under_a_merged_title(preview_file):
    grid = [
        ["Manifest"],
        ["AWB", "Deliver to", None, "COD"],
        [None, "Name", "Address", None],
        ["DS01", "Meera Nair", "HAL", 500],
    ]

    report = preview_file(build_merged_xlsx(grid, "A1:D1", "A2:A3", "B2:C2", "D2:D3"))

    assert [(row["awb"], row["codAmount"]) for row in report["preview"]] == [("DS01", "500.00")]
