import pytest

from tests.support.manifests import build_csv, build_row, list_errors

pytestmark = pytest.mark.usefixtures("agent")


def build_column(header, *values):
    return build_csv(
        *(
            build_row(f"DS{index:04}", Agent="BLR-0142") | {header: value}
            for index, value in enumerate(values)
        )
    )


@pytest.mark.parametrize(
    ("header", "text", "field", "expected"),
    [
        ("AWB", " ds4820 1734 ", "awb", "DS48201734"),
        ("AWB", '="0012345678"', "awb", "0012345678"),
        ("AWB", "'0012345678", "awb", "0012345678"),
        ("AWB", "12E45678", "awb", "12E45678"),
        ("Name", "=SUM(A1)", "consigneeName", "=SUM(A1)"),
        ("Name", "<b>Shop</b>", "consigneeName", "<b>Shop</b>"),
        ("Address", "Flat 2,\r\nMG Road", "address", "Flat 2, MG Road"),
        ("Phone", "\u202a+91 90000 00014\u202c", "phone", "+91 90000 00014"),
        ("Phone", "N/A", "phone", ""),
        ("Type", "pick-up", "type", "FORWARD_PICKUP"),
        ("COD", "₹ 1,25,000.50", "codAmount", "125000.50"),
        ("COD", "Rs. 500/-", "codAmount", "500.00"),
        ("COD", "1.250,00", "codAmount", "1250.00"),
        ("COD", "1\u00a0250", "codAmount", "1250.00"),
        ("Weight", "0,500 kg", "weightKg", 0.5),
        ("Pieces", "2.0", "pieces", 2),
        ("Date", "25/03/2099", "date", "2099-03-25"),
        ("Date", "3/25/2099 0:00", "date", "2099-03-25"),
        ("Date", "2-Mar-2099", "date", "2099-03-02"),
    ],
)
def test_reads_a_value(preview_file, header, text, field, expected):
    assert preview_file(build_column(header, text))["preview"][0][field] == expected


@pytest.mark.parametrize(
    ("header", "text", "cause"),
    [
        ("AWB", "9.40011E+21", "scientific notation"),
        ("AWB", "12345678.0", "formatted this as a quantity"),
        ("AWB", "D1", "4 to 40"),
        ("Name", "#N/A", "spreadsheet error"),
        ("Name", "???? ????", "question marks"),
        ("Address", "Stra\ufffde 1", "question marks"),
        ("Name", "x" * 101, "longer than 100"),
        ("Address", "", "Address is empty"),
        ("Phone", "9.19E+11", "scientific notation"),
        ("Pincode", "560008.0", "formatted this as a quantity"),
        ("COD", "1.25E+03", "scientific notation"),
        ("Type", "Exchange", "Delivery, Pickup or Reverse pickup"),
        ("COD", "1,250", "1250 or 1.25"),
        ("COD", "1.250", "1250 or 1.25"),
        ("COD", "$500", "not a number"),
        ("COD", "-5", "at least 0"),
        ("COD", "10.0051", "at most 2 decimals"),
        ("COD", "99999999999", "too large"),
        ("Weight", "500 g", "not a number"),
        ("Pieces", "1.5", "whole number"),
        ("Lat", "12.97", "both latitude and longitude"),
        ("Lat", "120", "at most 90"),
        ("Date", "01/02/2099", "2 January 2099 or 1 February 2099"),
        ("Date", "27/01/28", "28 January 2027 or 27 January 2028"),
        ("Date", "31/02/2099", "not a date"),
    ],
)
def test_refuses_a_value_with_its_row_column_and_cause(preview_file, header, text, cause):
    report = preview_file(build_column(header, text))

    assert list_errors(report) == [(2, header, text)]
    assert cause in report["errors"][0]["message"]


@pytest.mark.parametrize(
    ("header", "texts", "field", "expected"),
    [
        ("COD", ["1,250", "99.50"], "codAmount", "1250.00"),
        ("COD", ["1.250", "99,50"], "codAmount", "1250.00"),
        ("Date", ["01/02/2099", "13/02/2099"], "date", "2099-02-01"),
        ("Date", ["01/02/2099", "01/13/2099"], "date", "2099-01-02"),
    ],
)
def test_other_rows_settle_an_ambiguous_value(preview_file, header, texts, field, expected):
    assert preview_file(build_column(header, *texts))["preview"][0][field] == expected


def test_amount_with_three_digits_after_the_decimal_separator_stays_ambiguous(preview_file):
    report = preview_file(build_csv(build_row(Weight="1,5", COD="1,250")))

    assert list_errors(report) == [(2, "COD", "1,250")]


def test_contradicting_rows_settle_nothing(preview_file):
    report = preview_file(build_column("COD", "1,250", "99.50", "99,50"))

    assert list_errors(report) == [(2, "COD", "1,250")]


def test_names_a_short_phone_and_accepts_a_foreign_one(preview_file):
    phones = ["90000 00014"] * 35 + ["12", "+44 20 7946 0958"]

    assert list_errors(preview_file(build_column("Phone", *phones))) == [(37, "Phone", "12")]


@pytest.mark.parametrize(("payment_mode", "amount"), [("COD", ""), ("Prepaid", "500")])
def test_refuses_an_amount_that_contradicts_the_payment_mode(preview_file, payment_mode, amount):
    report = preview_file(build_csv(build_row(Payment=payment_mode, COD=amount)))

    assert list_errors(report) == [(2, "COD", amount)]


def test_reports_every_invalid_cell_of_a_row(preview_file):
    report = preview_file(build_csv(build_row("D1", Phone="12", Payment="COD", COD="lots")))

    assert {error["columnName"] for error in report["errors"]} == {"AWB", "Phone", "COD"}


def test_zero_coordinates_mean_an_unknown_position(preview_file):
    [row] = preview_file(build_csv(build_row(Lat="0", Lng="0")))["preview"]

    assert (row["lat"], row["lng"]) == (None, None)
