from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends
from fastapi.responses import StreamingResponse
from sqlalchemy import select

from farelane.auth.dependencies import CurrentFinance, RequestLanguage
from farelane.core.downloads import describe_download
from farelane.core.file_layouts import XLSX_MEDIA_TYPE
from farelane.core.idempotency import Idempotency
from farelane.core.pagination import Page, PageQuery, fetch_newest_first
from farelane.core.schemas import ShortText
from farelane.expenses.bank_accounts.schemas import AccountNumber
from farelane.expenses.payment_batches import closing, creation, exports, queries
from farelane.expenses.payment_batches.layouts import BankLayout
from farelane.expenses.payment_batches.models import PaymentBatch
from farelane.expenses.payment_batches.schemas import (
    BatchPaymentForm,
    ClaimSelection,
    PaymentBatchDetail,
    PaymentBatchForm,
    PaymentBatchPreview,
    PaymentBatchView,
    PaymentRowView,
)
from farelane.runtime import AppRuntime, ReadSession, Transaction

router = APIRouter(prefix="/admin/payment-batches", tags=["expenses"])


async def get_requested_batch(
    payment_batch_id: UUID, actor: CurrentFinance, session: ReadSession
) -> PaymentBatch:
    return await queries.get_batch(session, company_id=actor.company_id, batch_id=payment_batch_id)


RequestedBatch = Annotated[PaymentBatch, Depends(get_requested_batch)]


@router.get("")
async def list_payment_batches(
    actor: CurrentFinance, page: PageQuery, session: ReadSession
) -> Page[PaymentBatchView]:
    statement = select(PaymentBatch).where(PaymentBatch.company_id == actor.company_id)
    return Page[PaymentBatchView].model_validate(
        await fetch_newest_first(session, PaymentBatch, statement, page)
    )


@router.post("/preview")
async def preview_payment_batches(
    selection: ClaimSelection, actor: CurrentFinance, session: ReadSession
) -> PaymentBatchPreview:
    return await creation.preview_batches(session, actor=actor, selection=selection)


@router.post("", status_code=201)
async def create_payment_batch(
    form: PaymentBatchForm,
    actor: CurrentFinance,
    idempotency: Idempotency,
    session: Transaction,
    runtime: AppRuntime,
) -> PaymentBatchDetail:
    batch_id = await creation.create_batch(
        session, actor=actor, form=form, idempotency=idempotency, now=runtime.get_now()
    )
    return await queries.get_batch_detail(session, company_id=actor.company_id, batch_id=batch_id)


@router.get("/{payment_batch_id}")
async def get_payment_batch(
    payment_batch_id: UUID, actor: CurrentFinance, session: ReadSession
) -> PaymentBatchDetail:
    return await queries.get_batch_detail(session, company_id=actor.company_id, batch_id=payment_batch_id)


@router.get("/{payment_batch_id}/rows")
async def list_payment_rows(
    batch: RequestedBatch, page: PageQuery, session: ReadSession, search: ShortText = ""
) -> Page[PaymentRowView]:
    return await queries.fetch_rows(session, batch, search=search, page=page)


@router.get(
    "/{payment_batch_id}/file", response_class=StreamingResponse, responses=describe_download(XLSX_MEDIA_TYPE)
)
async def download_payment_file(
    batch: RequestedBatch,
    language: RequestLanguage,
    session: ReadSession,
    runtime: AppRuntime,
    layout: BankLayout = BankLayout.GENERIC,
    paying_account: AccountNumber | None = None,
) -> StreamingResponse:
    return await exports.export_batch(
        runtime, session, batch, layout=layout, paying_account=paying_account, language=language
    )


@router.post("/{payment_batch_id}/payment")
async def record_batch_payment(
    payment_batch_id: UUID,
    form: BatchPaymentForm,
    actor: CurrentFinance,
    idempotency: Idempotency,
    session: Transaction,
    runtime: AppRuntime,
) -> PaymentBatchDetail:
    await closing.record_batch_payment(
        session,
        actor=actor,
        batch_id=payment_batch_id,
        form=form,
        idempotency=idempotency,
        now=runtime.get_now(),
    )
    return await queries.get_batch_detail(session, company_id=actor.company_id, batch_id=payment_batch_id)


@router.post("/{payment_batch_id}/cancel")
async def cancel_payment_batch(
    payment_batch_id: UUID, actor: CurrentFinance, session: Transaction, runtime: AppRuntime
) -> PaymentBatchDetail:
    await closing.cancel_batch(session, actor=actor, batch_id=payment_batch_id, now=runtime.get_now())
    return await queries.get_batch_detail(session, company_id=actor.company_id, batch_id=payment_batch_id)
