from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query
from fastapi.responses import StreamingResponse

from farelane.accounting import archive, exports, mapping, month_end, service
from farelane.accounting.layouts import VoucherLayout
from farelane.accounting.schemas import (
    MappingEntry,
    MappingEntryForm,
    MonthEnd,
    VoucherExportForm,
    VoucherExportView,
)
from farelane.auth.dependencies import CurrentFinance, RequestLanguage
from farelane.companies.models import Company
from farelane.core.capacity import HEAVY_WORK
from farelane.core.downloads import describe_download
from farelane.core.file_layouts import XLSX_MEDIA_TYPE
from farelane.core.periods import MONTH_PATTERN
from farelane.runtime import AppRuntime, ReadSession, SnapshotSession, Transaction

router = APIRouter(prefix="/admin", tags=["accounting"])


@router.get("/account-mapping")
async def list_account_mapping(actor: CurrentFinance, session: ReadSession) -> list[MappingEntry]:
    return await mapping.list_mapping_entries(session, actor.company_id)


@router.put("/account-mapping")
async def save_account_mapping_entry(
    form: MappingEntryForm, actor: CurrentFinance, session: Transaction, runtime: AppRuntime
) -> list[MappingEntry]:
    return await mapping.save_mapping_entry(session, actor=actor, form=form, now=runtime.get_now())


@router.post("/voucher-exports", dependencies=[HEAVY_WORK])
async def create_voucher_export(
    form: VoucherExportForm,
    actor: CurrentFinance,
    language: RequestLanguage,
    session: Transaction,
    runtime: AppRuntime,
) -> VoucherExportView:
    export = await service.create_export(
        session, actor=actor, form=form, language=language, now=runtime.get_now()
    )
    return VoucherExportView.model_validate(export)


@router.get(
    "/voucher-exports/{export_id}/file",
    response_class=StreamingResponse,
    responses=describe_download(XLSX_MEDIA_TYPE, "text/plain"),
)
async def download_vouchers(
    export_id: UUID,
    actor: CurrentFinance,
    session: ReadSession,
    runtime: AppRuntime,
    layout: VoucherLayout = VoucherLayout.GENERIC,
) -> StreamingResponse:
    export = await service.get_export(session, company_id=actor.company_id, export_id=export_id)
    return exports.export_vouchers(runtime, export, layout)


@router.post("/voucher-exports/{export_id}/void")
async def void_voucher_export(
    export_id: UUID, actor: CurrentFinance, session: Transaction, runtime: AppRuntime
) -> VoucherExportView:
    export = await service.void_export(session, actor=actor, export_id=export_id, now=runtime.get_now())
    return VoucherExportView.model_validate(export)


@router.get("/month-end")
async def get_month_end(
    actor: CurrentFinance,
    session: SnapshotSession,
    runtime: AppRuntime,
    month: Annotated[str | None, Query(pattern=MONTH_PATTERN)] = None,
) -> MonthEnd:
    return await month_end.get_month_end(
        session, company_id=actor.company_id, month=month, now=runtime.get_now()
    )


@router.get(
    "/month-end/{month}/archive",
    response_class=StreamingResponse,
    responses=describe_download("application/zip"),
)
async def download_invoice_archive(
    month: Annotated[str, Path(pattern=MONTH_PATTERN)],
    actor: CurrentFinance,
    language: RequestLanguage,
    session: ReadSession,
    runtime: AppRuntime,
) -> StreamingResponse:
    company = await session.get_one(Company, actor.company_id)
    return archive.export_archive(runtime, company, month=month, language=language)
