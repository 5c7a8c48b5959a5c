"""Finds the header among a sheet's rows, and collects the rows under it as text."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass, field
from itertools import islice

from farelane.core.csv_files import FORMULA_PREFIXES
from farelane.workflows.employees.imports import errors
from farelane.workflows.employees.imports.columns import COLUMN_BY_LABEL, Column, normalize_label

MAX_ROW_COUNT = 50_000
MAX_COLUMN_COUNT = 200
MAX_HEADER_ROW_NUMBER = 50
# A spreadsheet's own limit. It bounds the blank rows, which `MAX_ROW_COUNT` does not count.
MAX_ROW_NUMBER = 1_048_576
ZERO_WIDTH_CHARACTERS = dict.fromkeys(map(ord, "\u200b\u200e\u200f\u2060\ufeff"))


@dataclass(eq=False)
class Table:
    headings: list[str]
    index_by_column: dict[Column, int]
    # By row number and then column index. Ignored columns are left out, since they can fill the memory.
    cells_by_row_number: dict[int, dict[int, str]] = field(default_factory=dict)
    # None for a CSV file.
    sheet_name: str | None = None
    # Set for a CSV file that neither has a byte order mark nor came with its encoding.
    guessed_encoding: str | None = None

    def add_row(self, row_number: int, cells: list[str]) -> None:
        """Keep the cells of the known columns, and the first value to the right of the header."""
        surplus_indexes = (index for index in range(len(self.headings), len(cells)) if cells[index])
        indexes = [*self.index_by_column.values(), *islice(surplus_indexes, 1)]
        self.cells_by_row_number[row_number] = {
            index: cells[index] for index in indexes if index < len(cells)
        }

    def get_cell(self, row_number: int, index: int) -> str:
        return self.cells_by_row_number[row_number].get(index, "")

    def find_surplus_index(self, row_number: int) -> int | None:
        return next(
            (index for index in self.cells_by_row_number[row_number] if index >= len(self.headings)), None
        )

    def list_ignored_headings(self) -> list[str]:
        used_indexes = set(self.index_by_column.values())
        return [
            heading[:200]
            for index, heading in enumerate(self.headings)
            if heading and index not in used_indexes
        ]


def clean_cell(cell: str) -> str:
    """Also removes the apostrophe that an export puts before text which resembles a formula."""
    text = " ".join(cell.translate(ZERO_WIDTH_CHARACTERS).split())
    return text[1:] if text.startswith("'") and text[1:].startswith(FORMULA_PREFIXES) else text


def clean_row(row: Sequence[str]) -> list[str]:
    return [clean_cell(cell) for cell in row[:MAX_COLUMN_COUNT]]


def parse_header(headings: list[str]) -> Table | None:
    columns = [COLUMN_BY_LABEL.get(normalize_label(heading[:200])) for heading in headings]
    if Column.NAME not in columns or Column.EMAIL not in columns:
        return None
    index_by_column: dict[Column, int] = {}
    for index, column in enumerate(columns):
        if column and (first_index := index_by_column.setdefault(column, index)) != index:
            raise errors.DuplicateColumnError(first=headings[first_index], second=headings[index])
    return Table(headings, index_by_column)


def find_header(rows: Iterable[tuple[int, Sequence[str]]]) -> Table | None:
    tables = (parse_header(clean_row(row)) for _, row in islice(rows, MAX_HEADER_ROW_NUMBER))
    return next(filter(None, tables), None)


def collect_rows(
    rows: Iterable[Sequence[str]], *, has_fixed_width: bool = False, max_row_count: int = MAX_ROW_COUNT
) -> Table | None:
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
        cells = clean_row(row[:width] if has_fixed_width else row) if any(row) else []
        if any(cells) and cells != table.headings:
            table.add_row(row_number, cells)
        if len(table.cells_by_row_number) > max_row_count or row_number > MAX_ROW_NUMBER:
            raise errors.TooManyRowsError(limit=MAX_ROW_COUNT)
    return table
