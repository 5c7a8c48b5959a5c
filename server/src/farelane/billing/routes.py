from typing import Annotated
from urllib.parse import quote
from uuid import UUID

from fastapi import APIRouter, Depends, Path, Response
from fastapi.responses import StreamingResponse

from farelane.audit.revision import REVISION_CHECK
from farelane.auth.dependencies import CurrentFinance, RequestLanguage
from farelane.billing import accounts, exports, invoices, queries
from farelane.billing.entities import EntityKey
from farelane.billing.lines import LineFilter, fetch_lines
from farelane.billing.models import TicketBatch
from farelane.billing.schemas import (
    BillDetail,
    BillingSettings,
    BillingSettingsForm,
    BillLineView,
    BillSummary,
    InvoiceIssueForm,
)
from farelane.billing.ticket_batches import manifest
from farelane.billing.ticket_batches import service as batches
from farelane.billing.ticket_batches.schemas import BatchTicketView, TicketBatchView, TrackingForm
from farelane.companies.queries import find_cost_centre
from farelane.core.capacity import HEAVY_WORK
from farelane.core.downloads import describe_download
from farelane.core.errors import require_found
from farelane.core.file_layouts import XLSX_MEDIA_TYPE
from farelane.core.pagination import Page, PageQuery
from farelane.core.periods import MONTH_PATTERN
from farelane.runtime import AppRuntime, ReadSession, SnapshotSession, Transaction

router = APIRouter(tags=["billing"])


Month = Annotated[str, Path(pattern=MONTH_PATTERN)]


async def get_requested_month(
    month: Month,
    actor: CurrentFinance,
    session: SnapshotSession,
    runtime: AppRuntime,
    legal_entity_id: EntityKey | None = None,
) -> queries.BillingMonth:
    return await queries.get_billing_month(
        session, company_id=actor.company_id, month=month, entity_key=legal_entity_id, now=runtime.get_now()
    )


RequestedMonth = Annotated[queries.BillingMonth, Depends(get_requested_month)]


@router.get("/admin/billing-settings")
async def get_billing_settings(actor: CurrentFinance, session: ReadSession) -> BillingSettings:
    return accounts.build_settings(await accounts.get_account(session, actor.company_id))


@router.put("/admin/billing-settings", dependencies=[REVISION_CHECK])
async def update_billing_settings(
    form: BillingSettingsForm, actor: CurrentFinance, session: Transaction, runtime: AppRuntime
) -> BillingSettings:
    return await accounts.update_settings(session, actor=actor, form=form, now=runtime.get_now())


@router.get("/bills")
async def list_bills(
    actor: CurrentFinance, session: SnapshotSession, runtime: AppRuntime
) -> list[BillSummary]:
    """Every closed bill and a preview of every unbilled month, newest first."""
    return await queries.list_bills(session, company_id=actor.company_id, now=runtime.get_now())


@router.get("/bills/{month}")
async def get_bill(
    month: Month, actor: CurrentFinance, session: SnapshotSession, runtime: AppRuntime
) -> BillDetail:
    billing_month = await queries.get_billing_month(
        session, company_id=actor.company_id, month=month, now=runtime.get_now()
    )
    return await queries.get_bill_detail(session, billing_month)


@router.get("/bills/{month}/lines")
async def list_bill_lines(
    billing_month: RequestedMonth,
    line_filter: Annotated[LineFilter, Depends()],
    page: PageQuery,
    session: SnapshotSession,
) -> Page[BillLineView]:
    billing = billing_month.billing
    if cost_centre_id := line_filter.cost_centre_id:
        require_found(
            await find_cost_centre(session, company_id=billing.company.id, cost_centre_id=cost_centre_id)
        )
    return await fetch_lines(
        session, billing_month.select_lines(), page=page, zone=billing.zone, line_filter=line_filter
    )


@router.get("/bills/{month}/csv", response_class=StreamingResponse, responses=describe_download("text/csv"))
async def download_bill_csv(
    billing_month: RequestedMonth, language: RequestLanguage, runtime: AppRuntime
) -> StreamingResponse:
    return exports.export_bill_csv(runtime, billing_month, language)


@router.get(
    "/bills/{month}/xlsx", response_class=StreamingResponse, responses=describe_download(XLSX_MEDIA_TYPE)
)
async def download_bill_xlsx(
    billing_month: RequestedMonth, language: RequestLanguage, runtime: AppRuntime
) -> StreamingResponse:
    return exports.export_bill_xlsx(runtime, billing_month, language)


@router.get(
    "/bills/{month}/invoice",
    response_class=Response,
    responses=describe_download("application/pdf"),
    dependencies=[HEAVY_WORK],
)
async def download_invoice(
    month: Month,
    actor: CurrentFinance,
    language: RequestLanguage,
    runtime: AppRuntime,
    legal_entity_id: EntityKey | None = None,
) -> Response:
    file_name, content = await invoices.generate_invoice(
        runtime, company_id=actor.company_id, month=month, entity_key=legal_entity_id, language=language
    )
    headers = {"Content-Disposition": f"attachment; filename*=UTF-8''{quote(file_name, safe='')}"}
    return Response(content, media_type="application/pdf", headers=headers)


@router.put("/bills/{month}/issue")
async def mark_invoice_issued(
    month: Month, form: InvoiceIssueForm, actor: CurrentFinance, session: Transaction, runtime: AppRuntime
) -> BillDetail:
    return await invoices.mark_invoice_issued(
        session, actor=actor, month=month, form=form, now=runtime.get_now()
    )


async def get_requested_batch(batch_id: UUID, actor: CurrentFinance, session: ReadSession) -> TicketBatch:
    return await batches.get_batch(session, company_id=actor.company_id, batch_id=batch_id)


RequestedBatch = Annotated[TicketBatch, Depends(get_requested_batch)]


@router.get("/admin/ticket-batches")
async def list_ticket_batches(
    actor: CurrentFinance, page: PageQuery, session: ReadSession
) -> Page[TicketBatchView]:
    return await batches.list_batches(session, company_id=actor.company_id, page=page)


@router.get("/admin/ticket-batches/{batch_id}")
async def get_ticket_batch(batch: RequestedBatch, session: ReadSession) -> TicketBatchView:
    return batches.build_batch_view(await accounts.get_account(session, batch.company_id), batch)


@router.get("/admin/ticket-batches/{batch_id}/tickets")
async def list_batch_tickets(
    batch: RequestedBatch, page: PageQuery, session: ReadSession
) -> Page[BatchTicketView]:
    return Page[BatchTicketView].model_validate(await manifest.fetch_tickets(session, batch.id, page))


@router.get(
    "/admin/ticket-batches/{batch_id}/csv",
    response_class=StreamingResponse,
    responses=describe_download("text/csv"),
)
async def download_batch_manifest(
    batch: RequestedBatch, language: RequestLanguage, runtime: AppRuntime
) -> StreamingResponse:
    return manifest.export_manifest(runtime, batch, language)


@router.put("/admin/ticket-batches/{batch_id}/tracking")
async def record_batch_tracking(
    batch_id: UUID, form: TrackingForm, actor: CurrentFinance, session: Transaction
) -> TicketBatchView:
    return await batches.record_tracking(session, company_id=actor.company_id, batch_id=batch_id, form=form)


@router.post("/admin/ticket-batches/{batch_id}/receipt")
async def record_batch_receipt(
    batch_id: UUID, actor: CurrentFinance, session: Transaction, runtime: AppRuntime
) -> TicketBatchView:
    return await batches.record_receipt(session, actor=actor, batch_id=batch_id, now=runtime.get_now())
