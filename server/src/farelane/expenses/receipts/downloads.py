"""Serves receipts. No connection is held while a client reads or a page is rendered."""

from collections.abc import AsyncIterator
from uuid import UUID

from fastapi import Response
from fastapi.responses import StreamingResponse
from sqlalchemy import LargeBinary, Select, exists, func, or_, select

from farelane.companies.models import User
from farelane.core.capacity import limit_heavy_work
from farelane.core.errors import NotFoundError, require_found
from farelane.expenses.documents.document import ReceiptType
from farelane.expenses.models import Claim, ClaimItem, Receipt
from farelane.expenses.queries import build_claim_visibility_filter
from farelane.expenses.receipts.parsing import PARSER, PARSER_SLOTS, convert_document_errors
from farelane.runtime import Runtime

CHUNK_BYTES = 1024 * 1024
HEADERS = {"Content-Security-Policy": "default-src 'none'; sandbox", "X-Content-Type-Options": "nosniff"}
FILE_EXTENSIONS = {
    ReceiptType.JPEG: "jpg",
    ReceiptType.PDF: "pdf",
    ReceiptType.OFD: "ofd",
    ReceiptType.XML: "xml",
}


def select_visible_receipt(viewer: User, receipt_id: UUID) -> Select[Receipt]:
    is_in_visible_claim = exists().where(
        ClaimItem.receipt_id == Receipt.id,
        Claim.id == ClaimItem.claim_id,
        build_claim_visibility_filter(viewer),
    )
    return select(Receipt).where(
        Receipt.id == receipt_id, or_(Receipt.user_id == viewer.id, is_in_visible_claim)
    )


async def get_visible_receipt(runtime: Runtime, *, viewer: User, receipt_id: UUID) -> Receipt:
    async with runtime.read_sessions() as session:
        return require_found(await session.scalar(select_visible_receipt(viewer, receipt_id)))


async def generate_chunks(runtime: Runtime, receipt: Receipt) -> AsyncIterator[bytes]:
    for offset in range(0, receipt.byte_count, CHUNK_BYTES):
        chunk = func.substr(Receipt.content, offset + 1, CHUNK_BYTES, type_=LargeBinary)
        async with runtime.read_sessions() as session:
            content = (await session.scalars(select(chunk).where(Receipt.id == receipt.id))).one()
        yield content


async def stream_file(runtime: Runtime, *, viewer: User, receipt_id: UUID) -> Response:
    receipt = await get_visible_receipt(runtime, viewer=viewer, receipt_id=receipt_id)
    disposition = "inline" if receipt.content_type is ReceiptType.JPEG else "attachment"
    file_name = f"{receipt_id}.{FILE_EXTENSIONS[receipt.content_type]}"
    headers = {
        "Content-Disposition": f'{disposition}; filename="{file_name}"',
        "Content-Length": str(receipt.byte_count),
    }
    return StreamingResponse(
        generate_chunks(runtime, receipt), media_type=receipt.content_type, headers=HEADERS | headers
    )


async def get_thumbnail(runtime: Runtime, *, viewer: User, receipt_id: UUID) -> Response:
    statement = select_visible_receipt(viewer, receipt_id).with_only_columns(Receipt.thumbnail)
    async with runtime.read_sessions() as session:
        thumbnail = require_found(await session.scalar(statement))
    return Response(thumbnail, media_type=ReceiptType.JPEG, headers=HEADERS)


async def render_page(runtime: Runtime, *, viewer: User, receipt_id: UUID, page_number: int) -> Response:
    receipt = await get_visible_receipt(runtime, viewer=viewer, receipt_id=receipt_id)
    if receipt.content_type is not ReceiptType.PDF or page_number > (receipt.page_count or 1):
        raise NotFoundError
    async with limit_heavy_work(PARSER_SLOTS):
        content = b"".join([chunk async for chunk in generate_chunks(runtime, receipt)])
        with convert_document_errors():
            image = await PARSER.render_pdf_page(content, page_number - 1)
    return Response(image, media_type=ReceiptType.JPEG, headers=HEADERS)
