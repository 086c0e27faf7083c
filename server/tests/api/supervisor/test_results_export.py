import csv
from datetime import UTC, datetime, timedelta
from io import StringIO

import pytest

from app.core.csv_files import Identifier, escape_cell


@pytest.fixture
def export_rows(api):
    def get_rows(*columns, **query):
        text = api.get("/exports/results", **query).raise_for_status().content.decode("utf-8-sig")
        return [tuple(row[name] for name in columns) for row in csv.DictReader(StringIO(text))]

    return get_rows


def test_lists_done_failed_and_pending_tasks(export_rows, factory, sheet, create_cod_task):
    factory.create_attempt(create_cod_task(sheet, awb="DS01"))
    factory.create_attempt(factory.create_task(sheet, awb="DS02"), outcome="FAILED")
    factory.create_task(sheet, awb="DS03")

    assert export_rows("Employee ID", "AWB", "Result", "Cash collected", "Failure reason") == [
        ("BLR-0142", "DS01", "DONE", "500.00", ""),
        ("BLR-0142", "DS02", "FAILED", "", "Consignee not available"),
        ("BLR-0142", "DS03", "PENDING", "", ""),
    ]


def test_keeps_a_duplicates_voided_cash_out_of_the_collected_column(
    export_rows, factory, sheet, create_cod_task
):
    task = create_cod_task(sheet)
    factory.create_attempt(task)
    factory.create_attempt(task, is_applied=False, is_cash_voided=True)

    assert export_rows("Superseded", "Cash collected", "Cash voided") == [
        ("No", "500.00", ""),
        ("Yes", "", "500.00"),
    ]


def test_a_later_delivery_does_not_change_an_earlier_day(api, export_rows, factory, agent, sheet):
    earlier_sheet = factory.create_sheet(agent, date=sheet.date - timedelta(days=1))
    task = factory.create_task(earlier_sheet)
    api.close_sheet(earlier_sheet)
    api.assign_tasks(agent, task)
    factory.create_attempt(factory.reload(task))

    assert export_rows("Result", date=earlier_sheet.date) == [("NOT_ATTEMPTED",)]


def test_times_are_in_the_hubs_zone_and_coordinates_stay_numbers(export_rows, factory, sheet):
    captured_at = datetime(2027, 3, 24, 20, 0, tzinfo=UTC)
    factory.create_attempt(factory.create_task(sheet, lat=-33.86), captured_at=captured_at)

    assert export_rows("Captured at", "Latitude") == [("2027-03-25 01:30:00", "-33.86")]


def test_shows_nothing_of_another_hub(export_rows, factory, sheet):
    other_sheet = factory.create_sheet(factory.create_agent(factory.create_hub()))
    task = factory.create_task(other_sheet)
    factory.create_attempt(task)
    factory.create_attempt(task, sheet, is_applied=False)

    assert export_rows("Employee ID", "Consignee name", "Address") == [("BLR-0142", "", "")]


def test_users_text_cannot_become_a_formula(export_rows, factory, sheet):
    task = factory.create_task(sheet, awb="0012345678", consignee_name="=SUM(A1)")
    factory.create_attempt(task, receiver_name="@ಮೀರಾ")

    assert export_rows("AWB", "Consignee name", "Phone", "Receiver") == [
        ("'0012345678", "'=SUM(A1)", "'+919000000014", "'@ಮೀರಾ")
    ]


@pytest.mark.parametrize(
    ("value", "expected"),
    [
        ("-1+2", "'-1+2"),
        (" =A1", "' =A1"),
        ("Flat 2;=A1", "Flat 2;'=A1"),
        ("<b>Shop</b>", "<b>Shop</b>"),
        (Identifier("DS48201734"), "DS48201734"),
        (Identifier("12345678901"), "12345678901"),
        (Identifier("123456789012"), "'123456789012"),
        (Identifier("12E45"), "'12E45"),
        (Identifier("10-12"), "'10-12"),
        (Identifier("=A1+1"), "'=A1+1"),
    ],
)
def test_marks_only_text_that_a_spreadsheet_would_interpret(value, expected):
    assert escape_cell(value) == expected
