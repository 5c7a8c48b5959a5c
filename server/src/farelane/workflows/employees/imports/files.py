"""Reads a CSV or XLSX file into a table. It blocks, so call it in a thread."""

import csv
import io
import re
from collections.abc import Iterator
from contextlib import closing

import charset_normalizer
from openpyxl.reader.excel import ExcelReader
from openpyxl.utils import column_index_from_string

from farelane.workflows.employees.imports import errors
from farelane.workflows.employees.imports.tables import (
    MAX_COLUMN_COUNT,
    MAX_ROW_NUMBER,
    Table,
    collect_rows,
    find_header,
)
from farelane.workflows.employees.imports.workbook_size import validate_workbook_size

# `csv.reader` builds all the cells of a row before they can be counted.
MAX_CSV_ROW_LENGTH = 1_000_000
DELIMITERS = ",;\t|，"
ZIP_SIGNATURE = b"PK\x03\x04"
OLE_SIGNATURE = b"\xd0\xcf\x11\xe0"
MERGED_RANGE = re.compile(rb'mergeCell ref="([A-Z]{1,3})([0-9]{1,7}):[A-Z]{1,3}([0-9]{1,7})"')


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


def read_csv(content: bytes) -> Table | None:
    match = charset_normalizer.from_bytes(content, cp_isolation=["utf_8", "utf_16", "gb18030"]).best()
    if match is None:
        raise errors.NotSpreadsheetError
    text = str(match)
    for delimiter in DELIMITERS:
        if find_header(enumerate(split_rows(text, delimiter, strict=False))):
            return collect_rows(split_rows(text, delimiter, strict=True))
    return None


def fill_merged_cells(table: Table, sheet_xml: bytes) -> None:
    """Repeat a merged cell's value in each of its rows. openpyxl's streaming mode omits merged ranges."""
    for match in MERGED_RANGE.finditer(sheet_xml):
        index, first_row_number = column_index_from_string(match[1].decode()) - 1, int(match[2])
        if first_row_number not in table.cells_by_row_number:
            continue
        value = table.get_cell(first_row_number, index)
        for row_number in range(first_row_number + 1, int(match[3]) + 1) if value else ():
            if row_number not in table.cells_by_row_number or table.get_cell(row_number, index):
                break
            table.cells_by_row_number[row_number][index] = value


def read_workbook(content: bytes) -> Table | None:
    """Read the first visible sheet that has a header."""
    try:
        validate_workbook_size(content)
        reader = ExcelReader(io.BytesIO(content), read_only=True, data_only=True)
        reader.read()
        path_by_title = {sheet.name: relation.target for sheet, relation in reader.parser.find_sheets()}
        with closing(reader.wb) as workbook:
            for sheet in workbook.worksheets:
                rows = sheet.iter_rows(max_row=MAX_ROW_NUMBER, max_col=MAX_COLUMN_COUNT, values_only=True)
                if sheet.sheet_state == "visible" and (table := collect_rows(rows, has_fixed_width=True)):
                    fill_merged_cells(table, reader.archive.read(path_by_title[sheet.title]))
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
