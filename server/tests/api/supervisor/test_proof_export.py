from datetime import UTC, datetime
from io import BytesIO
from uuid import uuid4

import pytest
from pypdf import PdfReader

from app.services.proof_pdf.document import UnicodeDocument
from app.services.proof_pdf.fonts import (
    BOLD_FONT,
    REGULAR_FONT,
    FontSettings,
    MissingFontError,
    find_font_path,
)
from tests.support.payloads import build_image
from tests.support.supervisor_client import get_error


@pytest.fixture
def get_proof(api):
    return lambda task: api.get(f"/tasks/{task.id}/proof-of-delivery")


@pytest.fixture
def get_page(get_proof):
    def get_only_page(task):
        [page] = PdfReader(BytesIO(get_proof(task).raise_for_status().content)).pages
        return page

    return get_only_page


@pytest.fixture
def deliver_task(factory, sheet):
    """`deliver_task(task_columns, **attempt_columns)` returns the task and its attempt."""

    def create_delivery(task_columns=None, **attempt_columns):
        task = factory.create_task(sheet, **task_columns or {})
        return task, factory.create_attempt(task, **attempt_columns)

    return create_delivery


def test_shows_the_signature_and_the_document(get_page, factory, deliver_task):
    task, attempt = deliver_task(pod_media_id=uuid4())
    factory.create_media(attempt, content=build_image(size=(300, 100)))
    factory.create_media(attempt, attempt.pod_media_id, "POD", build_image("JPEG", size=(90, 120)))

    assert {item.image.size for item in get_page(task).images} == {(300, 100), (90, 120)}


def test_shows_the_hubs_local_time_the_position_and_the_cash(get_page, deliver_task):
    captured_at = datetime(2027, 3, 24, 20, 0, tzinfo=UTC)
    task, _ = deliver_task({"payment_mode": "COD", "cod_amount": 500}, captured_at=captured_at)

    text = get_page(task).extract_text()

    assert "25 March 2027, 01:30:00 (UTC+05:30)" in text
    assert "12.971900, 77.641200 (± 8 m)" in text
    assert "₹500.00" in text


def test_says_which_proof_is_absent(get_page, deliver_task):
    task, _ = deliver_task(lat=None, lng=None)

    text = get_page(task).extract_text()

    assert "Position\nNot recorded" in text
    assert "Not captured" in text
    assert "not yet received" in text


def test_shows_the_winner_of_a_clash(get_page, factory, deliver_task):
    task, _ = deliver_task(receiver_name="First Receiver")
    factory.create_attempt(task, receiver_name="Second Receiver", is_applied=False)

    assert "First Receiver" in get_page(task).extract_text()


def test_discloses_a_simulated_position(get_page, deliver_task):
    task, _ = deliver_task(review_reasons=["MOCK_LOCATION"])

    assert "simulated position" in get_page(task).extract_text()


def test_prints_markup_and_characters_without_a_font_literally(get_page, deliver_task):
    task, _ = deliver_task({"consignee_name": "<b>Shop</b> **{nb}** 🙂"})

    assert "<b>Shop</b> **{nb}** [U+1F642]" in get_page(task).extract_text()


@pytest.mark.parametrize(
    ("name", "font_name"),
    [
        ("लक्ष्मी शर्मा", "Devanagari"),
        ("ಲಕ್ಷ್ಮಿ ಗೌಡ", "Kannada"),
        ("கார்த்திக்", "Tamil"),
        ("محمد علي", "Arabic"),
        ("王秀英", "CJK"),
        ("김민준", "CJK"),
        ("Paid ฿50", "Thai"),
    ],
)
def test_embeds_the_font_of_a_names_script(get_page, deliver_task, name, font_name):
    task, _ = deliver_task(receiver_name=name)

    page = get_page(task)

    fonts = page["/Resources"]["/Font"].values()
    assert any(font_name in font["/BaseFont"] for font in fonts)
    assert "[U+" not in page.extract_text()


def test_the_longest_values_end_above_the_proof(get_page, deliver_task):
    task, _ = deliver_task(
        {"awb": "W" * 40, "consignee_name": "W" * 100, "address": "W" * 500},
        receiver_name="W" * 60,
        remark="W" * 200,
    )
    heights = {}

    def record_height(text, matrix, text_matrix, font, size):
        heights[text.strip()] = text_matrix[5]

    page = get_page(task)
    page.extract_text(visitor_text=record_height)

    assert heights["Document"] > page.mediabox.height / 4


def test_names_a_missing_font_and_its_package(tmp_path):
    for font_name in (REGULAR_FONT, BOLD_FONT):
        (tmp_path / font_name).symlink_to(find_font_path(FontSettings().font_directory, font_name))

    with pytest.raises(MissingFontError, match=r"NotoSansTamil-Regular.*fonts-noto-core"):
        UnicodeDocument(tmp_path).write_text("கார்த்திக்", 80, 10, "#000000")


def test_a_failed_task_has_no_proof_of_delivery(get_proof, deliver_task):
    task, _ = deliver_task(outcome="FAILED")

    assert get_error(get_proof(task)) == (409, "NOT_COMPLETED")


def test_the_file_name_has_no_special_character_of_the_awb(get_proof, deliver_task):
    task, _ = deliver_task({"awb": '../"DS1'})

    disposition = get_proof(task).headers["Content-Disposition"]

    assert disposition == 'attachment; filename="proof-..__DS1.pdf"'
