import io

from openpyxl import load_workbook


def load_sheet(content):
    return load_workbook(io.BytesIO(content)).active


def read_workbook(content):
    """Return the rows of an XLSX file as dictionaries, keyed by its first row."""
    header, *rows = load_sheet(content).values
    return [dict(zip(header, row, strict=True)) for row in rows]
