"""An A4 document with embedded Latin and CJK fonts, tables and a numbered footer."""

import logging
import secrets
import unicodedata
from collections.abc import Sequence
from pathlib import Path

from fpdf import FPDF, FontFace, XPos, YPos
from fpdf.fonts import TTFFont

from farelane.core.language import Language, LocalizedText

# fontTools logs every table that it subsets, and warns of the CJK font's creation date on each use.
logging.getLogger("fontTools").setLevel(logging.ERROR)

Colour = tuple[int, int, int]
Text = str | LocalizedText

FONT_DIRECTORY = Path(__file__).parent / "fonts"
LATIN_FAMILY, CJK_FAMILY = "lato", "droid"
MISSING_GLYPH = "□"
NAVY, GOLD, WHITE = (26, 60, 94), (201, 168, 76), (255, 255, 255)
TEXT_COLOUR = (13, 17, 23)
SECONDARY_TEXT_COLOUR = (97, 104, 114)
HEADER_FILL_COLOUR = (240, 243, 247)
BORDER_COLOUR = (218, 223, 230)
MARGIN_MM = 18
# A heading starts a new page unless this height remains for its first rows.
MIN_SECTION_HEIGHT_MM = 36
PAGE_NUMBER = LocalizedText(en="Page {number} of {count}", zh="第 {number} 页，共 {count} 页")


class Document(FPDF):
    def __init__(self, *, language: Language, footer_text: Text) -> None:
        super().__init__(format="A4")
        self.language = language
        self.footer_text = footer_text
        self.add_font(LATIN_FAMILY, "", FONT_DIRECTORY / "Lato-Regular.ttf")
        self.add_font(LATIN_FAMILY, "B", FONT_DIRECTORY / "Lato-Bold.ttf")
        self.add_font(CJK_FAMILY, "", FONT_DIRECTORY / "DroidSansFallbackFull.ttf")
        self.set_fallback_fonts([CJK_FAMILY], exact_match=False)
        self.code_points = {
            code_point
            for font in self.fonts.values()
            if isinstance(font, TTFFont)
            for code_point in font.cmap
        }
        # fpdf2 replaces the alias wherever it occurs, so it must not occur in a user's text.
        self.page_count_alias = secrets.token_hex(4)
        self.alias_nb_pages(self.page_count_alias)
        self.set_lang("zh-CN" if language is Language.ZH else "en")
        self.set_margins(MARGIN_MM, MARGIN_MM)
        self.set_auto_page_break(True, MARGIN_MM + 4)
        self.c_margin = 0
        self.add_page()

    def prepare_text(self, text: Text) -> str:
        """Translate `text`, drop invisible characters and mark those that no embedded font has."""
        value = text.translate(self.language) if isinstance(text, LocalizedText) else text
        characters = []
        for character in unicodedata.normalize("NFC", value):
            category = unicodedata.category(character)
            if character == "\n" or (ord(character) in self.code_points and category not in ("Cc", "Cf")):
                characters.append(character)
            elif category not in ("Cc", "Cf", "Mn", "Me"):
                characters.append(MISSING_GLYPH)
        return "".join(characters)

    def write_text(
        self,
        text: Text,
        *,
        size: float = 9.5,
        colour: Colour = TEXT_COLOUR,
        is_bold: bool = False,
        width: float = 0,
        align: str = "L",
    ) -> None:
        """Write a paragraph at the cursor, and move the cursor below its left edge."""
        self.set_font(LATIN_FAMILY, "B" if is_bold else "", size)
        self.set_text_color(colour)
        self.multi_cell(
            width, size * 0.52, self.prepare_text(text), align=align, new_x=XPos.LEFT, new_y=YPos.NEXT
        )

    def write_heading(self, text: Text) -> None:
        self.set_y(self.y + 7)
        if self.will_page_break(MIN_SECTION_HEIGHT_MM):
            self.add_page()
        self.write_text(text, size=11, colour=NAVY, is_bold=True)
        self.ln(1.5)

    def write_table(
        self,
        header: Sequence[Text],
        rows: Sequence[Sequence[Text]],
        *,
        widths: Sequence[float],
        alignments: Sequence[str],
        total_row: Sequence[Text] | None = None,
    ) -> None:
        """The header repeats on each page, and no row is split between pages."""
        self.set_font(LATIN_FAMILY, "", 8.5)
        self.set_text_color(TEXT_COLOUR)
        self.set_draw_color(BORDER_COLOUR)
        self.set_fill_color(WHITE)
        with self.table(
            col_widths=tuple(widths),
            text_align=tuple(alignments),
            v_align="TOP",
            line_height=4.2,
            padding=(1.2, 2),
            borders_layout="HORIZONTAL_LINES",
            headings_style=FontFace(color=SECONDARY_TEXT_COLOUR, fill_color=HEADER_FILL_COLOUR),
        ) as table:
            for row in (header, *rows):
                table.row([self.prepare_text(cell) for cell in row])
            if total_row:
                style = FontFace(emphasis="BOLD", color=NAVY)
                table.row([self.prepare_text(cell) for cell in total_row], style=style)

    def footer(self) -> None:
        self.set_y(-MARGIN_MM + 2)
        self.write_text(self.footer_text, size=7.5, colour=SECONDARY_TEXT_COLOUR, align="R")
        self.set_y(-MARGIN_MM + 2)
        page_number = PAGE_NUMBER.interpolate(number=self.page_no(), count=self.page_count_alias)
        self.write_text(page_number, size=7.5, colour=SECONDARY_TEXT_COLOUR)
