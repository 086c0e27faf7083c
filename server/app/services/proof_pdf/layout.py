"""Draws the page. Lengths are in millimetres."""

from dataclasses import dataclass
from io import BytesIO
from pathlib import Path

from fpdf.enums import Align
from PIL import Image, ImageOps

from app.services.proof_pdf.document import UnicodeDocument

MARGIN = 16
GUTTER = 8
CONTENT_WIDTH = 210 - 2 * MARGIN
COLUMN_WIDTH = (CONTENT_WIDTH - GUTTER) / 2
RIGHT_COLUMN_X = MARGIN + COLUMN_WIDTH + GUTTER
FOOTER_Y = 282
SIGNATURE_HEIGHT = 46
DOCUMENT_HEIGHT = 119
FRAME_PADDING = 2
MAX_IMAGE_SIZE_PX = (1600, 1600)
# A longer value is set in smaller type, so that the longest allowed values fit on the page.
LONG_VALUE_LENGTH = 120

BRAND_COLOR = "#0F3D26"
ON_BRAND_COLOR = "#FFFFFF"
ON_BRAND_MUTED_COLOR = "#C9DDD1"
TEXT_COLOR = "#0F172A"
MUTED_COLOR = "#526074"
BORDER_COLOR = "#CBD5E1"


@dataclass(frozen=True, slots=True)
class ProofImage:
    path: Path | None
    absence_text: str


@dataclass(frozen=True, slots=True)
class ProofContent:
    title: str
    awb: str
    # Label and value, in print order. Empty values are left out.
    shipment_facts: dict[str, str]
    handover_facts: dict[str, str]
    signature: ProofImage
    document: ProofImage
    footer: str


def render_proof(content: ProofContent, font_directory: Path) -> bytes:
    pdf = UnicodeDocument(font_directory)
    pdf.set_title(f"{content.title} {content.awb}")
    pdf.set_draw_color(BORDER_COLOR)
    top = draw_banner(pdf, content) + 8

    left_bottom = draw_facts(pdf, MARGIN, top, "Shipment", content.shipment_facts)
    right_bottom = draw_facts(pdf, RIGHT_COLUMN_X, top, "Handover", content.handover_facts)
    top = max(left_bottom, right_bottom) + 4
    frame_top = draw_heading(pdf, MARGIN, top, "Document")
    draw_heading(pdf, RIGHT_COLUMN_X, top, "Signature")
    available_height = FOOTER_Y - 4 - frame_top
    document_height = DOCUMENT_HEIGHT if content.document.path else SIGNATURE_HEIGHT
    for x, height, image in (
        (MARGIN, document_height, content.document),
        (RIGHT_COLUMN_X, SIGNATURE_HEIGHT, content.signature),
    ):
        draw_image(pdf, x, frame_top, min(height, available_height), image)

    pdf.set_xy(MARGIN, FOOTER_Y)
    pdf.write_text(content.footer, CONTENT_WIDTH, 7.5, MUTED_COLOR)
    return bytes(pdf.output())


def draw_banner(pdf: UnicodeDocument, content: ProofContent) -> float:
    height = 34
    pdf.set_fill_color(BRAND_COLOR)
    pdf.rect(0, 0, pdf.w, height, style="F")
    pdf.set_xy(MARGIN, 10)
    pdf.write_text(content.title, COLUMN_WIDTH, 11, ON_BRAND_MUTED_COLOR)
    awb_size = 20 if len(content.awb) <= 24 else 13
    pdf.write_text(content.awb, CONTENT_WIDTH, awb_size, ON_BRAND_COLOR, is_bold=True)
    pdf.set_xy(RIGHT_COLUMN_X, 10)
    pdf.write_text("Doorstamp", COLUMN_WIDTH, 11, ON_BRAND_COLOR, is_bold=True, align=Align.R)
    return height


def draw_heading(pdf: UnicodeDocument, x: float, y: float, heading: str) -> float:
    pdf.set_xy(x, y)
    pdf.write_text(heading, COLUMN_WIDTH, 11, BRAND_COLOR, is_bold=True)
    return pdf.y + 1


def draw_facts(
    pdf: UnicodeDocument, x: float, y: float, heading: str, facts: dict[str, str]
) -> float:
    y = draw_heading(pdf, x, y, heading)
    pdf.line(x, y, x + COLUMN_WIDTH, y)
    for label, value in facts.items():
        if value:
            pdf.set_xy(x, y + 2)
            pdf.write_text(label, COLUMN_WIDTH, 7.5, MUTED_COLOR)
            value_size = 7.5 if len(value) > LONG_VALUE_LENGTH else 10
            pdf.write_text(value, COLUMN_WIDTH, value_size, TEXT_COLOR)
            y = pdf.y
    return y + 2


def draw_image(pdf: UnicodeDocument, x: float, y: float, height: float, image: ProofImage) -> None:
    pdf.rect(x, y, COLUMN_WIDTH, height, round_corners=True, corner_radius=2)
    if image.path is None:
        pdf.set_xy(x, y + height / 2 - 2.5)
        pdf.write_text(image.absence_text, COLUMN_WIDTH, 9, MUTED_COLOR, align=Align.C)
        return
    pdf.image(
        load_image(image.path),
        x + FRAME_PADDING,
        y + FRAME_PADDING,
        COLUMN_WIDTH - 2 * FRAME_PADDING,
        height - 2 * FRAME_PADDING,
        keep_aspect_ratio=True,
    )


def load_image(path: Path) -> BytesIO:
    """Returns the image upright and of bounded size, in its own format."""
    output = BytesIO()
    with Image.open(path) as image:
        upright_image = ImageOps.exif_transpose(image)
        upright_image = upright_image.convert("RGBA" if image.format == "PNG" else "RGB")
        upright_image.thumbnail(MAX_IMAGE_SIZE_PX)
        upright_image.save(output, image.format, quality=90)
    output.seek(0)
    return output
