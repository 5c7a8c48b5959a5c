import io
from datetime import date

import openpyxl
import pytest

from farelane.workflows.employees.imports.sheet_rows import SheetReader
from tests.workflows.employees.import_files import build_workbook

NAMESPACE = "http://schemas.openxmlformats.org/spreadsheetml/2006/main"
DATE_STYLE_ID = 1


def read_rows(rows_xml):
    workbook = openpyxl.load_workbook(io.BytesIO(build_workbook([[date(2027, 3, 1)]])), read_only=True)
    part = io.BytesIO(
        f'<worksheet xmlns="{NAMESPACE}"><sheetData>{rows_xml}</sheetData></worksheet>'.encode()
    )
    return list(SheetReader(workbook.active, ["Name", "王芳"]).read_rows(part))


@pytest.mark.parametrize(
    ("cell_xml", "expected_text"),
    [
        ('<c t="s"><v>1</v></c>', "王芳"),
        ('<c t="inlineStr"><is><r><t>Li </t></r><r><rPr><b/></rPr><t>Na</t></r></is></c>', "Li Na"),
        ('<c t="inlineStr"><is><t>王芳</t><rPh><t>wáng fāng</t></rPh></is></c>', "王芳"),
        ('<c t="str"><f>A1&amp;B1</f><v>E0042</v></c>', "E0042"),
        ("<c><v>1.3800138E10</v></c>", "13800138000"),
        (f'<c s="{DATE_STYLE_ID}"><v>46447</v></c>', "2027-03-01 00:00:00"),
        ('<c t="b"><v>1</v></c>', "TRUE"),
        (f'<c s="{DATE_STYLE_ID}"/>', ""),
    ],
)
def test_cell_is_read_as_text(cell_xml, expected_text):
    assert read_rows(f"<row>{cell_xml}</row>") == [[expected_text]]


def test_omitted_rows_and_cells_are_blank():
    assert read_rows('<row r="3"><c r="C3"><v>7</v></c></row>') == [[], [], ["", "", "7"]]


def test_cells_beyond_the_column_limit_are_ignored():
    assert read_rows('<row><c r="A1"><v>7</v></c><c r="XFD1"><v>8</v></c></row>') == [["7"]]
