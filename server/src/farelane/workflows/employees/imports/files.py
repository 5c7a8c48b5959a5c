"""Reads a CSV or XLSX file into tables. It blocks, so call it in a thread."""

import csv
import io
from collections.abc import Iterator

from farelane.workflows.employees.imports import errors
from farelane.workflows.employees.imports.schemas import CsvEncoding
from farelane.workflows.employees.imports.tables import Table, collect_rows, find_header

# `csv.reader` builds all the cells of a row before they can be counted.
MAX_CSV_ROW_LENGTH = 1_000_000
# Without Windows-1252, which would be chosen for GBK files that have little Chinese text.
DETECTED_ENCODINGS = [CsvEncoding.UTF_8, CsvEncoding.UTF_16, CsvEncoding.GB18030]
DELIMITERS = ",;\t|，"
ZIP_SIGNATURE = b"PK\x03\x04"
OLE_SIGNATURE = b"\xd0\xcf\x11\xe0"


def split_rows(text: str, delimiter: str, *, strict: bool) -> Iterator[list[str]]:
    """Without `strict`, an unclosed quotation mark would merge the following rows into one cell."""
    row_number, row_length = 1, 0

    def read_lines() -> Iterator[str]:
        nonlocal row_length
        for line in io.StringIO(text, newline=""):
            row_length += len(line)
            if row_length > MAX_CSV_ROW_LENGTH:
                raise errors.MalformedCsvError(row_number=row_number)
            yield line

    try:
        for row in csv.reader(read_lines(), delimiter=delimiter, skipinitialspace=True, strict=strict):
            yield row
            row_number, row_length = row_number + 1, 0
    except csv.Error as error:
        raise errors.MalformedCsvError(row_number=row_number) from error


def read_csv(content: bytes, encoding: CsvEncoding | None) -> list[Table]:
    import charset_normalizer  # noqa: PLC0415

    match = charset_normalizer.from_bytes(
        content, cp_isolation=[encoding] if encoding else [*DETECTED_ENCODINGS]
    ).best()
    if match is None:
        raise errors.NotSpreadsheetError
    text = str(match)
    for delimiter in DELIMITERS:
        has_header = find_header(enumerate(split_rows(text, delimiter, strict=False)))
        if has_header and (table := collect_rows(split_rows(text, delimiter, strict=True))):
            table.guessed_encoding = None if encoding or match.bom else match.encoding
            return [table]
    return []


def read_tables(content: bytes, encoding: CsvEncoding | None) -> list[Table]:
    """The content determines the format, because a phone's file picker can lose the file's extension."""
    if content.startswith(OLE_SIGNATURE):
        raise errors.LegacyWorkbookError
    if content.startswith(ZIP_SIGNATURE):
        from farelane.workflows.employees.imports.workbooks import read_workbook  # noqa: PLC0415

        tables = read_workbook(content)
    else:
        tables = read_csv(content, encoding)
    if not tables:
        raise errors.MissingHeaderError
    if not any(table.cells_by_row_number for table in tables):
        raise errors.NoEmployeesError
    return tables
