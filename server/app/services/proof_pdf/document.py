import unicodedata
from pathlib import Path

from fpdf import FPDF
from fpdf.enums import Align, XPos, YPos

from app.services.proof_pdf import fonts

FONT_FAMILY = "text"
LINE_HEIGHT_RATIO = 1.45
# Everything but the zero-width non-joiner and joiner (U+200C, U+200D). They steer the shaping of
# Indic and Arabic words, so they must stay in the font of the surrounding letters.
BASE_FONT_RANGE = "U+0000-200B, U+200E-FFFF"


class UnicodeDocument(FPDF):
    """An A4 page on which text of any script is shaped, and is printed literally."""

    def __init__(self, font_directory: Path) -> None:
        super().__init__(format="A4")
        self.font_directory = font_directory
        for style, font_name in (("", fonts.REGULAR_FONT), ("B", fonts.BOLD_FONT)):
            font_path = fonts.find_font_path(font_directory, font_name)
            self.add_font(FONT_FAMILY, style, font_path, unicode_range=BASE_FONT_RANGE)
        self.set_font(FONT_FAMILY)
        self.set_text_shaping(True)
        # By default, "{nb}" in a name would be replaced by the page count.
        self.alias_nb_pages("")
        self.set_auto_page_break(False)
        self.c_margin = 0
        self.add_page()

    def write_text(
        self,
        text: str,
        width: float,
        size: float,
        color: str,
        *,
        is_bold: bool = False,
        align: Align = Align.L,
    ) -> None:
        """Wraps `text` at the current position, and moves the position below it."""
        text = unicodedata.normalize("NFC", " ".join(text.split()))
        self.set_font(FONT_FAMILY, "B" if is_bold else "", size)
        self.set_text_color(color)
        self.select_fallback_fonts(text)
        self.multi_cell(
            width,
            self.font_size * LINE_HEIGHT_RATIO,
            "".join(map(self.make_printable, text)),
            align=align,
            new_x=XPos.LEFT,
            new_y=YPos.NEXT,
        )

    def select_fallback_fonts(self, text: str) -> None:
        """Fonts are loaded on demand, because each takes time to parse and to subset."""
        families = []
        for font_name in fonts.list_fallback_font_names(text):
            family = font_name.lower()
            if family not in self.fonts:
                self.add_font(family, fname=fonts.find_font_path(self.font_directory, font_name))
            families.append(family)
        self.set_fallback_fonts(families, exact_match=False)

    def make_printable(self, character: str) -> str:
        """A character that no font has, such as an emoji, is printed as its code point."""
        has_base_glyph = ord(character) in getattr(self.current_font, "cmap", ())
        if has_base_glyph or self.get_fallback_font(character):
            return character
        is_invisible = unicodedata.category(character) in ("Cc", "Cf", "Mn")
        return "" if is_invisible else f"[U+{ord(character):04X}]"
