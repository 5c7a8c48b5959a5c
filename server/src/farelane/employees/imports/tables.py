"""Reads a CSV or XLSX file into rows of text under a header. It blocks, so call it in a thread."""

import csv
import io
import zipfile
from collections.abc import Iterable, Iterator, Sequence
from contextlib import closing
from dataclasses import dataclass, field
from itertools import islice

import charset_normalizer
import openpyxl
from openpyxl.utils import get_column_letter

from farelane.core.body_limit import BYTES_PER_MB
from farelane.core.csv_files import FORMULA_PREFIXES
from farelane.core.language import LocalizedText
from farelane.employees.imports import errors
from farelane.employees.imports.columns import COLUMN_BY_LABEL, Column, normalize_label
from farelane.employees.imports.schemas import RowError

MAX_ROW_COUNT = 50_000
MAX_COLUMN_COUNT = 200
MAX_HEADER_ROW_NUMBER = 50
# A spreadsheet's own limit. It bounds the blank rows, which `MAX_ROW_COUNT` does not count.
MAX_ROW_NUMBER = 1_048_576
MAX_UNPACKED_MB = 100
# openpyxl streams sheets and shared strings, but builds a whole tree from each other XML part.
MAX_UNSTREAMED_MB = 10
STREAMED_PREFIXES = ("xl/worksheets/sheet", "xl/sharedStrings", "xl/media/", "xl/calcChain")
DELIMITERS = ",;\t|，"
ZIP_SIGNATURE = b"PK\x03\x04"
OLE_SIGNATURE = b"\xd0\xcf\x11\xe0"
ZERO_WIDTH_CHARACTERS = dict.fromkeys(map(ord, "\u200b\u200e\u200f\u2060\ufeff"))


@dataclass
class Table:
    headings: list[str]
    index_by_column: dict[Column, int]
    cells_by_row_number: dict[int, list[str]] = field(default_factory=dict)

    def get_cell(self, row_number: int, index: int) -> str:
        cells = self.cells_by_row_number[row_number]
        return cells[index] if index < len(cells) else ""

    def build_error(self, row_number: int, index: int, message: LocalizedText) -> RowError:
        return RowError(
            row_number=row_number,
            column_letter=get_column_letter(index + 1),
            column_heading=self.headings[index] if index < len(self.headings) else "",
            value=self.get_cell(row_number, index)[:200],
            message=message,
        )


def convert_cell(value: object) -> str:
    """Also removes the apostrophe that an export puts before text which resembles a formula."""
    text = "" if value is None else " ".join(str(value).translate(ZERO_WIDTH_CHARACTERS).split())
    return text[1:] if text.startswith("'") and text[1:].startswith(FORMULA_PREFIXES) else text


def convert_row(row: Sequence[object]) -> list[str]:
    return [convert_cell(value) for value in row[:MAX_COLUMN_COUNT]]


def parse_header(headings: list[str]) -> Table | None:
    columns = [COLUMN_BY_LABEL.get(normalize_label(heading[:200])) for heading in headings]
    if Column.NAME not in columns or Column.EMAIL not in columns:
        return None
    index_by_column: dict[Column, int] = {}
    for index, column in enumerate(columns):
        if column and (first_index := index_by_column.setdefault(column, index)) != index:
            raise errors.DuplicateColumnError(first=headings[first_index], second=headings[index])
    return Table(headings, index_by_column)


def find_header(rows: Iterable[tuple[int, Sequence[object]]]) -> Table | None:
    tables = (parse_header(convert_row(row)) for _, row in islice(rows, MAX_HEADER_ROW_NUMBER))
    return next(filter(None, tables), None)


def collect_rows(rows: Iterable[Sequence[object]], *, has_fixed_width: bool = False) -> Table | None:
    """Return None without a header. Skips title rows, blank rows and repeats of the header."""
    numbered_rows = enumerate(rows, start=1)
    table = find_header(numbered_rows)
    if table is None:
        return None
    width = len(table.headings)
    if has_fixed_width:
        width = max(index for index, heading in enumerate(table.headings) if heading) + 1
        del table.headings[width:]
    for row_number, row in numbered_rows:
        cells = convert_row(row[:width] if has_fixed_width else row) if any(row) else []
        if any(cells) and cells != table.headings:
            table.cells_by_row_number[row_number] = cells
        if len(table.cells_by_row_number) > MAX_ROW_COUNT or row_number > MAX_ROW_NUMBER:
            raise errors.TooManyRowsError(limit=MAX_ROW_COUNT)
    return table


def split_rows(text: str, delimiter: str, *, strict: bool) -> Iterator[list[str]]:
    """Without `strict`, an unclosed quotation mark would merge the following rows into one cell."""
    lines = io.StringIO(text, newline="")
    row_number = 1
    try:
        for row in csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=strict):
            yield row
            row_number += 1
    except csv.Error as error:
        raise errors.MalformedCsvError(row_number=row_number) from error


def read_csv(content: bytes) -> Table | None:
    match = charset_normalizer.from_bytes(content, cp_isolation=["utf_8", "utf_16", "gb18030"]).best()
    if match is None:
        raise errors.NotSpreadsheetError
    text = str(match)
    for delimiter in DELIMITERS:
        if find_header(enumerate(split_rows(text, delimiter, strict=False))):
            return collect_rows(split_rows(text, delimiter, strict=True))
    return None


def validate_unpacked_size(content: bytes) -> None:
    """The declared sizes are reliable, because `zipfile` reads no more of a part than it declares."""
    with zipfile.ZipFile(io.BytesIO(content)) as archive:
        parts = archive.infolist()
    unstreamed_parts = [part for part in parts if not part.filename.startswith(STREAMED_PREFIXES)]
    for limit_mb, counted_parts in [(MAX_UNPACKED_MB, parts), (MAX_UNSTREAMED_MB, unstreamed_parts)]:
        if sum(part.file_size for part in counted_parts) > limit_mb * BYTES_PER_MB:
            raise errors.WorkbookTooLargeError(limit_mb=limit_mb)


def read_workbook(content: bytes) -> Table | None:
    """Read the first visible sheet that has a header."""
    try:
        validate_unpacked_size(content)
        with closing(openpyxl.load_workbook(io.BytesIO(content), read_only=True, data_only=True)) as workbook:
            for sheet in workbook.worksheets:
                rows = sheet.iter_rows(max_row=MAX_ROW_NUMBER, max_col=MAX_COLUMN_COUNT, values_only=True)
                if sheet.sheet_state == "visible" and (table := collect_rows(rows, has_fixed_width=True)):
                    return table
    except errors.ImportFileError:
        raise
    except Exception as error:
        # For a damaged file, openpyxl passes on whatever its ZIP, XML and type layers raise.
        raise errors.NotSpreadsheetError from error
    return None


def read_table(content: bytes) -> Table:
    """The content determines the format, because a phone's file picker can lose the file's extension."""
    if content.startswith(OLE_SIGNATURE):
        raise errors.LegacyWorkbookError
    table = read_workbook(content) if content.startswith(ZIP_SIGNATURE) else read_csv(content)
    if table is None:
        raise errors.MissingHeaderError
    if not table.cells_by_row_number:
        raise errors.NoEmployeesError
    return table
