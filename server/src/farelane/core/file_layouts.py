"""Writes records in a layout that is described as data. Equal records always give equal bytes."""

import asyncio
from collections.abc import AsyncIterable, AsyncIterator, Mapping, Sequence
from dataclasses import dataclass
from datetime import UTC, date, datetime
from decimal import Decimal
from tempfile import TemporaryDirectory, TemporaryFile

from farelane.core.csv_files import BATCH_PAUSE_SECONDS, BATCH_ROW_COUNT, Cell
from farelane.core.downloads import GeneratedDownload, read_chunks
from farelane.core.language import Language, LocalizedText

XLSX_MEDIA_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
WORKBOOK_CREATED_AT = datetime(2000, 1, 1, tzinfo=UTC)
COLUMN_WIDTH = 22
# A text layout has no quoting, so a value may contain neither a separator nor a quote.
TEXT_REPLACEMENTS = str.maketrans({",": "，", '"': "＂", "\r": " ", "\n": " "})

Record = Mapping[str, Cell]


@dataclass(frozen=True)
class Column:
    heading: str | LocalizedText
    # The record's key. If there is none, or the record lacks it, the cell holds `constant`.
    field: str | None = None
    constant: Cell = None
    # The importer's name of the column, which is written in a row above the headings.
    key: str | None = None
    max_length: int | None = None

    def get_cell(self, record: Record) -> Cell:
        cell = record.get(self.field, self.constant) if self.field else self.constant
        return cell[: self.max_length] if self.max_length and isinstance(cell, str) else cell


@dataclass(frozen=True)
class WorkbookLayout:
    columns: Sequence[Column]
    sheet_name: str = "Sheet1"


@dataclass(frozen=True)
class TextLayout:
    """Comma-separated values, with `first_line` in place of headings."""

    columns: Sequence[Column]
    first_line: str
    encoding: str


FileLayout = WorkbookLayout | TextLayout


async def generate_cells(
    columns: Sequence[Column], records: AsyncIterable[Record]
) -> AsyncIterator[list[Cell]]:
    row_count = 0
    async for record in records:
        yield [column.get_cell(record) for column in columns]
        row_count += 1
        if row_count % BATCH_ROW_COUNT == 0:
            await asyncio.sleep(BATCH_PAUSE_SECONDS)


async def generate_text(layout: TextLayout, records: AsyncIterable[Record]) -> AsyncIterator[bytes]:
    yield f"{layout.first_line}\r\n".encode(layout.encoding)
    async for cells in generate_cells(layout.columns, records):
        line = ",".join("" if cell is None else str(cell).translate(TEXT_REPLACEMENTS) for cell in cells)
        yield f"{line}\r\n".encode(layout.encoding, errors="replace")


def list_heading_rows(layout: WorkbookLayout, language: Language) -> list[list[str]]:
    keys = [column.key or "" for column in layout.columns]
    headings = [LocalizedText.from_text(column.heading).translate(language) for column in layout.columns]
    return [keys, headings] if any(keys) else [headings]


async def generate_workbook(
    layout: WorkbookLayout, records: AsyncIterable[Record], language: Language
) -> AsyncIterator[bytes]:
    """A string becomes a text cell, so it is never evaluated or rounded."""
    from xlsxwriter import Workbook  # noqa: PLC0415 (It would enlarge every worker.)

    with TemporaryDirectory() as directory, TemporaryFile() as file:
        workbook = Workbook(file, {"constant_memory": True, "tmpdir": directory})
        workbook.set_properties({"created": WORKBOOK_CREATED_AT})
        text_format, amount_format, date_format = (
            workbook.add_format({"num_format": pattern}) for pattern in ("@", "0.00", "yyyy-mm-dd")
        )
        sheet = workbook.add_worksheet(layout.sheet_name)
        sheet.set_column(0, len(layout.columns) - 1, COLUMN_WIDTH)
        heading_format, row_index = workbook.add_format({"bold": True}), 0
        for headings in list_heading_rows(layout, language):
            sheet.write_row(row_index, 0, headings, heading_format)
            row_index += 1
        sheet.freeze_panes(row_index, 0)
        async for cells in generate_cells(layout.columns, records):
            for column_index, cell in enumerate(cells):
                if cell is None or cell == "":
                    continue
                if isinstance(cell, str):
                    # XlsxWriter copies "<r>...</r>" into the sheet as XML.
                    text = f"{cell} " if cell.endswith("</r>") else cell
                    sheet.write_string(row_index, column_index, text, text_format)
                elif isinstance(cell, date):
                    sheet.write_datetime(row_index, column_index, cell, date_format)
                else:
                    number_format = amount_format if isinstance(cell, Decimal) else None
                    sheet.write_number(row_index, column_index, cell, number_format)
            row_index += 1
        await asyncio.to_thread(workbook.close)
        async for chunk in read_chunks(file):
            yield chunk


def stream_layout(
    layout: FileLayout, records: AsyncIterable[Record], *, file_stem: LocalizedText, language: Language
) -> GeneratedDownload:
    """`records` is read after the request's transaction has ended, so it must open its own session."""
    stem = file_stem.translate(language)
    if isinstance(layout, TextLayout):
        media_type = f"text/plain; charset={layout.encoding}"
        return GeneratedDownload(
            generate_text(layout, records), file_name=f"{stem}.txt", media_type=media_type
        )
    chunks = generate_workbook(layout, records, language)
    return GeneratedDownload(chunks, file_name=f"{stem}.xlsx", media_type=XLSX_MEDIA_TYPE)
