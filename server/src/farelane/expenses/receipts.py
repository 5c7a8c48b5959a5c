"""Storing and serving receipts."""

import asyncio
from concurrent.futures import ThreadPoolExecutor
from dataclasses import asdict
from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from fastapi import Request, Response
from sqlalchemy import case, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.datastructures import UploadFile

from farelane.companies.models import User
from farelane.core.body_limit import BYTES_PER_MB, MAX_RECEIPT_MB
from farelane.core.database import generate_id
from farelane.core.errors import BodyTooLargeError, InvalidFieldError, require_found
from farelane.core.validation_messages import REQUIRED
from farelane.expenses.models import Claim, ClaimItem, Receipt, ReceiptType
from farelane.expenses.queries import build_claim_visibility_filter
from farelane.expenses.receipt_files import ReceiptFile, process_upload

UNATTACHED_RETENTION = timedelta(days=7)
# Decoding 100 megapixels takes hundreds of MB, so the worker count bounds the memory in use.
UPLOAD_EXECUTOR = ThreadPoolExecutor(max_workers=2, thread_name_prefix="receipt")
DOWNLOAD_HEADERS = {
    "Content-Security-Policy": "default-src 'none'; sandbox",
    "X-Content-Type-Options": "nosniff",
}


class ReceiptVariant(StrEnum):
    FULL = "full"
    THUMBNAIL = "thumbnail"


async def read_upload(request: Request) -> ReceiptFile:
    """Parse the body here, because FastAPI would parse a declared file parameter before authentication."""
    async with request.form(max_files=1, max_fields=10) as form:
        upload = form.get("file")
        if not isinstance(upload, UploadFile):
            raise InvalidFieldError("file", REQUIRED)
        if (upload.size or 0) > MAX_RECEIPT_MB * BYTES_PER_MB:
            raise BodyTooLargeError(limit_mb=MAX_RECEIPT_MB)
        return await asyncio.get_running_loop().run_in_executor(
            UPLOAD_EXECUTOR, lambda: process_upload(upload.file.read())
        )


async def store_receipt(session: AsyncSession, *, user: User, file: ReceiptFile, now: datetime) -> Receipt:
    """A repeated upload returns the existing receipt, and restarts its retention if it is unattached."""
    delete_due_at = now + UNATTACHED_RETENTION
    statement = (
        insert(Receipt)
        .values(
            id=generate_id(),
            company_id=user.company_id,
            user_id=user.id,
            byte_count=len(file.content),
            delete_due_at=delete_due_at,
            created_at=now,
            **asdict(file),
        )
        .on_conflict_do_update(
            index_elements=[Receipt.company_id, Receipt.upload_hash, Receipt.user_id],
            set_={"delete_due_at": case((Receipt.delete_due_at.is_not(None), delete_due_at))},
        )
    )
    return await session.get_one(Receipt, await session.scalar(statement.returning(Receipt.id)))


async def build_receipt_response(
    session: AsyncSession, *, viewer: User, receipt_id: UUID, variant: ReceiptVariant
) -> Response:
    is_in_visible_claim = (
        select(ClaimItem.id)
        .join(Claim, Claim.id == ClaimItem.claim_id)
        .where(ClaimItem.receipt_id == Receipt.id, build_claim_visibility_filter(viewer))
        .exists()
    )
    column = Receipt.thumbnail if variant is ReceiptVariant.THUMBNAIL else Receipt.content
    statement = select(column, Receipt.content_type).where(
        Receipt.id == receipt_id, column.is_not(None), or_(Receipt.user_id == viewer.id, is_in_visible_claim)
    )
    content, content_type = require_found((await session.execute(statement)).first())
    disposition = (
        f'attachment; filename="{receipt_id}.pdf"'
        if content_type is ReceiptType.PDF
        else f'inline; filename="{receipt_id}.jpg"'
    )
    return Response(
        content, media_type=content_type, headers=DOWNLOAD_HEADERS | {"Content-Disposition": disposition}
    )
