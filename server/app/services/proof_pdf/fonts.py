"""Chooses a Noto font of the operating system for each script in a text."""

from pathlib import Path

from fontTools import unicodedata  # type: ignore[import-untyped]

from app.core.errors import ServiceUnavailableError
from app.core.settings import EnvironmentSettings

REGULAR_FONT = "NotoSans-Regular.ttf"
BOLD_FONT = "NotoSans-Bold.ttf"
CJK_FONT = "NotoSansCJK-Regular.ttc"

# ISO 15924 codes. The "Z" codes are punctuation, symbols, combining marks and unassigned ones.
REGULAR_FONT_SCRIPTS = {"Latn", "Cyrl", "Grek", "Zyyy", "Zinh", "Zzzz"}
CJK_SCRIPTS = {"Hani", "Hira", "Kana", "Hang", "Bopo"}
# The signs in these blocks, such as ฿ and ￥, belong to no script, but only its font has them.
BLOCK_SCRIPTS = {
    "Arabic": "Arab",
    "Thai": "Thai",
    "CJK Symbols and Punctuation": "Hani",
    "Halfwidth and Fullwidth Forms": "Hani",
}
IRREGULAR_FONT_NAMES = {"Nkoo": "NotoSansNKo-Regular.ttf", "Tibt": "NotoSerifTibetan-Regular.ttf"}


class FontSettings(EnvironmentSettings):
    font_directory: Path = Path("/usr/share/fonts")


class MissingFontError(ServiceUnavailableError):
    code = "MISSING_FONT"


def get_font_name(script: str) -> str:
    if script in CJK_SCRIPTS:
        return CJK_FONT
    default_name = f"NotoSans{unicodedata.script_name(script).replace(' ', '')}-Regular.ttf"
    return IRREGULAR_FONT_NAMES.get(script, default_name)


def get_script(character: str) -> str:
    return BLOCK_SCRIPTS.get(unicodedata.block(character)) or unicodedata.script(character)


def list_fallback_font_names(text: str) -> list[str]:
    scripts = dict.fromkeys(map(get_script, text))
    names = (get_font_name(script) for script in scripts if script not in REGULAR_FONT_SCRIPTS)
    return list(dict.fromkeys(names))


def find_font_path(font_directory: Path, font_name: str) -> Path:
    path = next(font_directory.rglob(font_name), None)
    if path is None:
        package = "fonts-noto-cjk" if font_name == CJK_FONT else "fonts-noto-core"
        raise MissingFontError(
            f"The server lacks the font {font_name}. Install it under FONT_DIRECTORY; "
            f"the Debian package is {package}."
        )
    return path
