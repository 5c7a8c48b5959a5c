import asyncio
import hashlib
from datetime import timedelta

from fastapi import Request
from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from starlette.datastructures import UploadFile

from farelane.auth.rate_limits import RateLimit, count_request
from farelane.companies.models import User
from farelane.core.body_limit import BYTES_PER_MB, MAX_RECEIPT_MB
from farelane.core.capacity import limit_heavy_work
from farelane.core.database import generate_id
from farelane.core.errors import BodyTooLargeError, InvalidFieldError
from farelane.core.topics import Topic, publish_topic
from farelane.core.validation_messages import REQUIRED
from farelane.expenses.documents.document import Document
from farelane.expenses.models import Receipt
from farelane.expenses.receipts.errors import (
    MAX_UPLOAD_COUNT,
    RedLetterInvoiceError,
    UploadCountError,
    UploadVolumeError,
)
from farelane.expenses.receipts.parsing import PARSER, PARSER_SLOTS, convert_document_errors
from farelane.runtime import Runtime

LIMIT_WINDOW = timedelta(hours=1)
UPLOAD_LIMIT = RateLimit(MAX_UPLOAD_COUNT, LIMIT_WINDOW, UploadCountError)
MAX_STORED_MB = 200


async def check_stored_volume(runtime: Runtime, user: User) -> None:
    statement = select(func.coalesce(func.sum(Receipt.byte_count), 0)).where(
        Receipt.user_id == user.id, Receipt.created_at > runtime.get_now() - LIMIT_WINDOW
    )
    async with runtime.read_sessions() as session:
        if (await session.scalars(statement)).one() >= MAX_STORED_MB * BYTES_PER_MB:
            raise UploadVolumeError(limit_mb=MAX_STORED_MB)


async def store_receipt(runtime: Runtime, *, user: User, upload: bytes, document: Document) -> Receipt:
    """A repeated upload returns the existing receipt, with the invoice as it is read now."""
    content = document.reencoded_content or upload
    readings = {
        "invoice": document.invoice,
        "page_count": document.page_count,
        "thumbnail": document.thumbnail,
        "width": document.width,
        "height": document.height,
    }
    statement = insert(Receipt).values(
        id=generate_id(),
        company_id=user.company_id,
        user_id=user.id,
        upload_hash=(await asyncio.to_thread(hashlib.sha256, upload)).hexdigest(),
        content_type=document.content_type,
        byte_count=len(content),
        created_at=runtime.get_now(),
        **readings,
    )
    upsert = statement.on_conflict_do_update(
        index_elements=[Receipt.company_id, Receipt.upload_hash, Receipt.user_id],
        set_={name: statement.excluded[name] for name in readings},
    )
    async with runtime.sessions.begin() as session:
        publish_topic(session, Topic.EXPENSES, [user.id])
        # A statement has reference cycles, so a value inside it would stay in memory until a collection.
        receipt_id = await (await session.connection()).scalar(
            upsert.returning(Receipt.id), {"content": content}
        )
        return await session.get_one(Receipt, receipt_id)


async def receive_receipt(runtime: Runtime, request: Request, user: User) -> Receipt:
    """Parse the body here, because FastAPI would parse a declared file parameter before authentication.

    The file waits on disk, and is in memory only while it holds a slot.
    """
    await count_request(runtime, UPLOAD_LIMIT, key=f"upload:{user.id}")
    async with request.form(max_files=1, max_fields=10) as form:
        file = form.get("file")
        if not isinstance(file, UploadFile):
            raise InvalidFieldError("file", REQUIRED)
        if (file.size or 0) > MAX_RECEIPT_MB * BYTES_PER_MB:
            raise BodyTooLargeError(limit_mb=MAX_RECEIPT_MB)
        async with limit_heavy_work(PARSER_SLOTS):
            await check_stored_volume(runtime, user)
            upload = await file.read()
            with convert_document_errors():
                document = await PARSER.parse_document(upload)
            if document.invoice and document.invoice.is_red_letter:
                raise RedLetterInvoiceError
            return await store_receipt(runtime, user=user, upload=upload, document=document)
