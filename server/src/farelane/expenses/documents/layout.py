"""Finds text on a page by position, since the order in a file separates labels from their values.

Distances are multiples of the text's height, so they hold for any page size and unit.
"""

from dataclasses import dataclass
from itertools import pairwise

from farelane.expenses.documents.values import normalize_text

MAX_GLYPH_COUNT = 10_000
WORD_GAP = 0.2
CELL_GAP = 0.9
# Between the characters of a justified label, such as "合　　计".
MAX_LABEL_GAP = 8
MAX_VALUE_GAP = 6
MAX_LINE_SPACING = 1.5
MAX_ROW_SPACING = 4


@dataclass(frozen=True, slots=True)
class Glyph:
    """One character. `middle` is its vertical centre, and grows down the page."""

    text: str
    left: float
    right: float
    middle: float
    height: float


Span = list[Glyph]


def join_text(span: Span) -> str:
    """Insert a space only between Latin characters, since Chinese is often letter-spaced."""
    text = span[0].text if span else ""
    for previous, glyph in pairwise(span):
        is_spaced = glyph.left - previous.right > WORD_GAP * glyph.height
        text += (" " if is_spaced and (previous.text + glyph.text).isascii() else "") + glyph.text
    return text


def split_cells(line: Span) -> list[Span]:
    cells: list[Span] = []
    for glyph in line:
        if not cells or glyph.left - cells[-1][-1].right > CELL_GAP * glyph.height:
            cells.append([])
        cells[-1].append(glyph)
    return cells


class Page:
    def __init__(self, glyphs: list[Glyph]) -> None:
        self.glyphs = [
            Glyph(text, glyph.left, glyph.right, glyph.middle, glyph.height)
            for glyph in glyphs
            if glyph.height > 0 and (text := normalize_text(glyph.text))
        ]
        # In the file's order, which keeps a title apart from the seal that is stamped over it.
        self.text = "".join(glyph.text for glyph in self.glyphs)

    def get_line(self, anchor: Glyph) -> Span:
        line = (glyph for glyph in self.glyphs if abs(glyph.middle - anchor.middle) < anchor.height / 2)
        return sorted(line, key=lambda glyph: glyph.left)

    def get_line_after(self, anchor: Glyph) -> Span:
        return [glyph for glyph in self.get_line(anchor) if glyph.left > anchor.left]

    def get_column_below(self, anchor: Glyph) -> Span:
        column = (glyph for glyph in self.glyphs if abs(glyph.left - anchor.left) < anchor.height / 3)
        below = (glyph for glyph in column if glyph.middle > anchor.middle)
        return sorted(below, key=lambda glyph: glyph.middle)

    def find_labels(self, label: str, *, is_vertical: bool = False) -> list[Span]:
        """Return the occurrences of `label` from the top of the page."""
        spans = []
        for first in (glyph for glyph in self.glyphs if glyph.text == label[0]):
            following = self.get_column_below(first) if is_vertical else self.get_line_after(first)
            span = [first, *following[: len(label) - 1]]
            gaps = (max(b.left - a.right, b.middle - a.middle) for a, b in pairwise(span))
            is_adjacent = all(gap < MAX_LABEL_GAP * first.height for gap in gaps)
            if is_adjacent and "".join(glyph.text for glyph in span) == label:
                spans.append(span)
        return sorted(spans, key=lambda span: span[0].middle)

    def read_right(self, label: Span) -> str:
        """Return the cell after `label`, with the lines that it wraps onto."""
        end = label[-1]
        starts = [
            glyph
            for glyph in self.glyphs
            if 0 < glyph.left - end.left < MAX_VALUE_GAP * end.height
            and abs(glyph.middle - end.middle) < MAX_LINE_SPACING * end.height
        ]
        text = ""
        while starts:
            line = self.get_line(min(starts, key=lambda glyph: glyph.middle))
            starts = [glyph for glyph in starts if glyph not in line]
            has_other_label = any(label[0].left <= g.left <= end.left and g not in label for g in line)
            if not has_other_label:
                text += join_text(split_cells([glyph for glyph in line if glyph.left > end.left])[0])
        return text

    def read_below(self, header: Span) -> str:
        """Return the cell under the column header `header`, whichever way the column is aligned."""
        start, end = header[0], header[-1]
        next_headers = self.get_line_after(end)
        right = next_headers[0].left if next_headers else float("inf")
        column = [
            glyph
            for glyph in self.glyphs
            if start.left <= (glyph.left + glyph.right) / 2 < right
            and start.height * 0.75 < glyph.middle - start.middle < MAX_ROW_SPACING * start.height
        ]
        if not column:
            return ""
        cells = split_cells(self.get_line(min(column, key=lambda glyph: glyph.middle)))
        return next((join_text(cell) for cell in cells if cell[-1] in column), "")

    def read_field(self, *labels: str) -> str | None:
        """Return the value after the first of `labels` that occurs with a colon."""
        spans = (span for label in labels for span in self.find_labels(f"{label}:"))
        return next(map(self.read_right, spans), None)

    def read_column(self, header: str) -> str | None:
        return next(map(self.read_below, self.find_labels(header)), None)

    def list_lines(self, label: str) -> list[str]:
        """Return the lines that contain `label`, with a tab between cells."""
        lines = (split_cells(self.get_line(span[0])) for span in self.find_labels(label))
        return ["\t".join(map(join_text, cells)) for cells in lines]
