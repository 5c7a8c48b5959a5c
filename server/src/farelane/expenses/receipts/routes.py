from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request, Response

from farelane.auth.dependencies import CurrentUser
from farelane.core.pagination import Page, PageQuery, fetch_newest_first
from farelane.expenses.models import Receipt
from farelane.expenses.receipts import downloads, inbox, uploads
from farelane.expenses.receipts.schemas import InboxReceipt, ReceiptVariant
from farelane.runtime import AppRuntime, ReadSession, Transaction

router = APIRouter(prefix="/receipts", tags=["expenses"])

UPLOAD_SCHEMA = {
    "type": "object",
    "properties": {"file": {"type": "string", "format": "binary"}},
    "required": ["file"],
}
UPLOAD_BODY = {"required": True, "content": {"multipart/form-data": {"schema": UPLOAD_SCHEMA}}}


@router.get("")
async def list_inbox_receipts(user: CurrentUser, page: PageQuery, session: ReadSession) -> Page[InboxReceipt]:
    rows = await fetch_newest_first(session, Receipt, inbox.select_inbox_receipts(user), page)
    return Page(items=[inbox.build_inbox_receipt(row) for row in rows.items], next_cursor=rows.next_cursor)


@router.post("", status_code=201, openapi_extra={"requestBody": UPLOAD_BODY})
async def upload_receipt(request: Request, user: CurrentUser, runtime: AppRuntime) -> InboxReceipt:
    return inbox.build_inbox_receipt(await uploads.receive_receipt(runtime, request, user))


@router.get("/{receipt_id}", response_class=Response)
async def download_receipt(
    receipt_id: UUID, user: CurrentUser, runtime: AppRuntime, variant: ReceiptVariant = ReceiptVariant.FULL
) -> Response:
    download = downloads.get_thumbnail if variant is ReceiptVariant.THUMBNAIL else downloads.stream_file
    return await download(runtime, viewer=user, receipt_id=receipt_id)


@router.get("/{receipt_id}/page", response_class=Response)
async def render_receipt_page(
    receipt_id: UUID, user: CurrentUser, runtime: AppRuntime, number: Annotated[int, Query(ge=1)] = 1
) -> Response:
    return await downloads.render_page(runtime, viewer=user, receipt_id=receipt_id, page_number=number)


@router.delete("/{receipt_id}", status_code=204)
async def delete_receipt(receipt_id: UUID, user: CurrentUser, session: Transaction) -> None:
    await inbox.delete_receipt(session, user=user, receipt_id=receipt_id)
