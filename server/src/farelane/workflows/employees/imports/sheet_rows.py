"""Streams the cells of a sheet as text, over twice as fast as openpyxl's `iter_rows`."""

from collections.abc import Iterator
from dataclasses import dataclass
from string import digits
from typing import IO, Any
from xml.etree.ElementTree import Element, iterparse

from openpyxl.cell.read_only import ReadOnlyCell
from openpyxl.styles.numbers import is_date_format
from openpyxl.utils import column_index_from_string
from openpyxl.utils.datetime import from_excel
from openpyxl.xml.constants import SHEET_MAIN_NS

from farelane.workflows.employees.imports.number_formats import format_number
from farelane.workflows.employees.imports.tables import MAX_COLUMN_COUNT, MAX_ROW_NUMBER

ROW_TAG, VALUE_TAG, INLINE_STRING_TAG, TEXT_TAG, PHONETIC_TAG = (
    f"{{{SHEET_MAIN_NS}}}{name}" for name in ("row", "v", "is", "t", "rPh")
)
# The serial number of 1 January 10000, which no date reaches.
MAX_DATE_SERIAL = 2_958_466


def read_string(element: Element) -> str:
    """Join the text runs of an inline string, without its phonetic guide."""
    runs = (child for child in element if child.tag != PHONETIC_TAG)
    return "".join(text.text or "" for run in runs for text in run.iter(TEXT_TAG))


@dataclass(frozen=True)
class SheetReader:
    # An openpyxl read-only sheet, which resolves the number formats.
    sheet: Any
    shared_strings: list[str]

    def read_number(self, value: str, style_id: int) -> str:
        number = int(value) if value.isdigit() else float(value)
        number_format = ReadOnlyCell(self.sheet, 1, 1, number, style_id=style_id).number_format
        if is_date_format(number_format) and 0 <= number < MAX_DATE_SERIAL:
            return str(from_excel(number, self.sheet.parent.epoch))
        return format_number(number, number_format)

    def read_cell(self, cell: Element) -> str:
        """A formula's cell gives its stored result."""
        if (inline_string := cell.find(INLINE_STRING_TAG)) is not None:
            return read_string(inline_string)
        if not (value := cell.findtext(VALUE_TAG)):
            return ""
        match cell.get("t", "n"):
            case "s":
                return self.shared_strings[int(value)]
            case "n":
                return self.read_number(value, int(cell.get("s") or 0))
            case "b":
                return "TRUE" if int(value) else "FALSE"
            case _:
                return value

    def read_row(self, row: Element) -> list[str]:
        """A sheet omits its empty cells, and can omit the reference of a cell that follows another."""
        texts: list[str] = []
        for cell in row:
            reference = cell.get("r")
            index = column_index_from_string(reference.rstrip(digits)) - 1 if reference else len(texts)
            if index < MAX_COLUMN_COUNT:
                texts.extend([""] * (index + 1 - len(texts)))
                texts[index] = self.read_cell(cell)
        return texts

    def read_rows(self, part: IO[bytes]) -> Iterator[list[str]]:
        """Also yields the omitted blank rows. `validate_workbook_size` must have accepted `part`."""
        row_count = 0
        for _, element in iterparse(part):
            if element.tag != ROW_TAG:
                continue
            row_number = int(float(element.get("r", row_count + 1)))
            if row_number > MAX_ROW_NUMBER:
                return
            yield from ([] for _ in range(row_count + 1, row_number))
            yield self.read_row(element)
            row_count = max(row_count + 1, row_number)
            element.clear()
