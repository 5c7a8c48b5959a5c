"""Reads an XLSX file. openpyxl is large, so this module is imported only when one arrives."""

import io
import re
from collections.abc import Iterator
from contextlib import closing

from openpyxl.reader.excel import ExcelReader
from openpyxl.utils import column_index_from_string

from farelane.workflows.employees.imports import errors
from farelane.workflows.employees.imports.sheet_rows import SheetReader
from farelane.workflows.employees.imports.tables import MAX_ROW_COUNT, Table, collect_rows
from farelane.workflows.employees.imports.workbook_size import validate_workbook_size

MERGED_RANGE = re.compile(rb'mergeCell ref="([A-Z]{1,3})([0-9]{1,7}):[A-Z]{1,3}([0-9]{1,7})"')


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


def read_sheets(reader: ExcelReader) -> Iterator[Table]:
    path_by_title = {sheet.name: relation.target for sheet, relation in reader.parser.find_sheets()}
    free_row_count = MAX_ROW_COUNT
    for sheet in reader.wb.worksheets:
        if sheet.sheet_state != "visible":
            continue
        with reader.archive.open(path_by_title[sheet.title]) as part:
            rows = SheetReader(sheet, reader.shared_strings).read_rows(part)
            table = collect_rows(rows, has_fixed_width=True, max_row_count=free_row_count)
        if table:
            fill_merged_cells(table, reader.archive.read(path_by_title[sheet.title]))
            table.sheet_name = sheet.title
            free_row_count -= len(table.cells_by_row_number)
            yield table


def read_workbook(content: bytes) -> list[Table]:
    """Read every visible sheet that has a header."""
    try:
        validate_workbook_size(content)
        reader = ExcelReader(io.BytesIO(content), read_only=True, data_only=True)
        reader.read()
        with closing(reader.wb):
            return list(read_sheets(reader))
    except errors.ImportFileError:
        raise
    except Exception as error:
        # For a damaged file, openpyxl passes on whatever its ZIP, XML and type layers raise.
        raise errors.NotSpreadsheetError from error
