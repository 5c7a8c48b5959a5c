"""CSV downloads that open correctly in a spreadsheet."""

import asyncio
import csv
import io
from collections.abc import AsyncIterable, AsyncIterator, Iterable, Sequence
from datetime import date
from decimal import Decimal

from fastapi.responses import StreamingResponse

from farelane.core.downloads import GeneratedDownload
from farelane.core.language import Language, LocalizedText

Cell = str | int | Decimal | date | None

BATCH_ROW_COUNT = 200
# Long enough for the event loop to serve other requests between two batches.
BATCH_PAUSE_SECONDS = 0.005
BYTE_ORDER_MARK = "\ufeff"
# Spreadsheets in East Asian locales also accept the full-width forms.
FORMULA_PREFIXES = ("=", "+", "-", "@", "＝", "＋", "－", "＠")


def convert_to_yuan(amount_fen: int) -> Decimal:
    """Return the exact amount with two decimal places: -55300 gives -553.00."""
    return Decimal(amount_fen).scaleb(-2)


def escape_cell(cell: Cell) -> Cell:
    """Prefix an apostrophe to text that a spreadsheet would evaluate. Numbers and dates are unchanged."""
    if isinstance(cell, str) and cell.lstrip().startswith(FORMULA_PREFIXES):
        return f"'{cell}"
    return cell


def encode_rows(rows: Sequence[Sequence[Cell]]) -> bytes:
    buffer = io.StringIO()
    csv.writer(buffer).writerows([escape_cell(cell) for cell in row] for row in rows)
    return buffer.getvalue().encode()


async def generate_chunks(header: Sequence[str], rows: AsyncIterable[Sequence[Cell]]) -> AsyncIterator[bytes]:
    yield BYTE_ORDER_MARK.encode() + encode_rows([header])
    batch: list[Sequence[Cell]] = []
    async for row in rows:
        batch.append(row)
        if len(batch) == BATCH_ROW_COUNT:
            yield encode_rows(batch)
            batch.clear()
            await asyncio.sleep(BATCH_PAUSE_SECONDS)
    if batch:
        yield encode_rows(batch)


def stream_csv(
    *,
    file_name: LocalizedText,
    header: Iterable[LocalizedText],
    rows: AsyncIterable[Sequence[Cell]],
    language: Language,
) -> StreamingResponse:
    """Return a UTF-8 download named `file_name`, which includes its extension.

    `rows` is read after the request's transaction has ended, so it must open its own session.
    """
    return GeneratedDownload(
        generate_chunks([heading.translate(language) for heading in header], rows),
        file_name=file_name.translate(language),
        media_type="text/csv; charset=utf-8",
    )
