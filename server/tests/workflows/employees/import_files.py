"""Builds employee files, and sends them."""

import csv
import io
import zipfile

import openpyxl

from dev.api_client import read_json

IMPORT_PATH = "/admin/employee-import"


def build_csv(rows, encoding="utf-8", **dialect):
    buffer = io.StringIO()
    csv.writer(buffer, **dialect).writerows(rows)
    return buffer.getvalue().encode(encoding)


def create_workbook(*sheets, merged_ranges=()):
    workbook = openpyxl.Workbook()
    workbook.remove(workbook.active)
    for rows in sheets:
        sheet = workbook.create_sheet()
        for row in rows:
            sheet.append(row)
        for merged_range in merged_ranges:
            sheet.merge_cells(merged_range)
    return workbook


def encode_workbook(workbook):
    buffer = io.BytesIO()
    workbook.save(buffer)
    return buffer.getvalue()


def build_workbook(*sheets, merged_ranges=()):
    return encode_workbook(create_workbook(*sheets, merged_ranges=merged_ranges))


def build_padded_workbook(closing_tag, padding):
    """Insert `padding` before the first `closing_tag` in the XML of a valid workbook."""
    buffer = io.BytesIO()
    content = build_workbook([["Email", "Name"], ["wei@acme.example", "Wei"]])
    with (
        zipfile.ZipFile(io.BytesIO(content)) as source,
        zipfile.ZipFile(buffer, "w", zipfile.ZIP_DEFLATED) as target,
    ):
        for name in source.namelist():
            target.writestr(name, source.read(name).replace(closing_tag, padding + closing_tag, 1))
    return buffer.getvalue()


async def post_import(admin, content, mode="apply"):
    return await admin.client.post(IMPORT_PATH, params={"mode": mode}, files={"file": ("staff", content)})


async def import_rows(admin, rows, mode="apply"):
    return read_json(await post_import(admin, build_csv(rows), mode))


def list_cells(items):
    return [f"{item['column_letter']}{item['row_number']}" for item in items]
