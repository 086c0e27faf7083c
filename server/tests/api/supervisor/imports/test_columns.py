import pytest

from app.services.manifest.fields import match_header
from tests.support.manifests import build_csv, build_row, encode_csv, post_manifest
from tests.support.supervisor_client import get_error

GERMAN_FILE = encode_csv(
    [["Tourenliste"], ["Sendung", "Empfänger", "Anschrift"], ["DS01", "Zoë", "Ring 1"]], ";"
)


@pytest.mark.parametrize(
    ("header", "expected"),
    [
        ("*Customer Mobile", "phone"),
        ("Tracking No.", "awb"),
        ("AWB  No", "awb"),
        ("Consignee\nName", "consigneeName"),
        ("weightKg", "weightKg"),
        ("COD Amount (INR)", "codAmount"),
        ("Employee ID", "agent"),
    ],
)
def test_matches_a_header(header, expected):
    assert match_header(header)[0] == expected


@pytest.mark.parametrize("header", ["Weight (g)", "Weight (LBS)", "Customer No.", "Order date"])
def test_leaves_a_header_with_another_meaning_unmatched(header):
    assert match_header(header) is None


def test_prefers_the_more_specific_of_two_headers(preview_file):
    report = preview_file(build_csv(build_row(Name="Blue kettle", Consignee="Arjun Rao")))

    assert report["columnMapping"]["consigneeName"] == "Consignee"


def test_offers_headers_and_fields_when_required_columns_are_unmatched(import_file):
    report = import_file(GERMAN_FILE, skipInvalidRows=True)

    required_fields = [field["name"] for field in report["fields"] if field["isRequired"]]
    assert (report["isMappingComplete"], report["isWritten"]) == (False, False)
    assert report["headers"] == ["Sendung", "Empfänger", "Anschrift"]
    assert required_fields == ["awb", "consigneeName", "address"]
    assert [error["columnName"] for error in report["errors"]] == [
        "AWB",
        "Consignee name",
        "Address",
    ]


def test_explicit_mapping_reads_unmatched_columns(preview_file):
    mapping = {"awb": "Sendung", "consigneeName": "Empfänger", "address": "Anschrift"}

    [row] = preview_file(GERMAN_FILE, mapping)["preview"]

    assert (row["awb"], row["consigneeName"], row["address"]) == ("DS01", "Zoë", "Ring 1")


def test_null_in_the_mapping_ignores_a_matched_column(preview_file):
    report = preview_file(build_csv(build_row(Phone="12")), {"phone": None})

    assert (report["errors"], report["preview"][0]["phone"]) == ([], "")


def test_repeated_and_empty_headers_get_unique_names(preview_file):
    report = preview_file(b"AWB,Name,Name,,Address\nDS01,Sender,Receiver,x,HAL\n")

    assert report["headers"][1:4] == ["Name (column B)", "Name (column C)", "Column D"]


def test_an_optional_field_with_two_columns_needs_a_choice(preview_file):
    content = b"AWB,Name,Address,COD,COD\nDS01,Meera,HAL,500,700\n"

    assert preview_file(content)["isMappingComplete"] is False
    assert preview_file(content, {"codAmount": "COD (column E)"})["createdCount"] == 1


@pytest.mark.parametrize(
    ("mapping", "code"),
    [
        ({"awb": "Missing"}, "INVALID_MANIFEST"),
        ({"colour": "AWB"}, "INVALID_REQUEST"),
        (["AWB"], "INVALID_REQUEST"),
    ],
)
def test_refuses_an_invalid_mapping(api, mapping, code):
    assert get_error(post_manifest(api, build_csv(build_row()), mapping)) == (422, code)
