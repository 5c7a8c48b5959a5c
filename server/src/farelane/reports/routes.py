from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query, Response
from fastapi.responses import StreamingResponse

from farelane.auth.dependencies import RequestLanguage, require_permission
from farelane.companies.models import User
from farelane.companies.permissions import (
    Permission,
)
from farelane.core.idempotency import Idempotency
from farelane.core.pagination import Page
from farelane.reports import exports, insights, row_orders, saved_reports, service
from farelane.reports.schemas import (
    CustomReport,
    ReportDefinition,
    ReportFilterOptions,
    ReportFilters,
    ReportInsights,
    ReportOrder,
    ReportOrdersQuery,
    ReportOverview,
    ReportRowQuery,
    SavedReportForm,
    SavedReportView,
)
from farelane.reports.scope import build_scope, get_filter_options
from farelane.runtime import AppRuntime, ReadSession, Transaction

router = APIRouter(prefix="/reports", tags=["reports"])


ReportViewer = Annotated[User, Depends(require_permission(Permission.VIEW_REPORTS))]


@router.get("/overview")
async def get_report_overview(
    query: Annotated[ReportFilters, Query()], viewer: ReportViewer, session: Transaction, runtime: AppRuntime
) -> ReportOverview:
    scope = await build_scope(session, viewer=viewer, filters=query, now=runtime.get_now())
    return await service.get_overview(session, scope)


@router.get("/insights")
async def get_report_insights(
    query: Annotated[ReportFilters, Query()], viewer: ReportViewer, session: Transaction, runtime: AppRuntime
) -> ReportInsights:
    return await insights.get_insights(session, viewer=viewer, filters=query, now=runtime.get_now())


@router.get("/custom")
async def get_custom_report(
    query: Annotated[ReportDefinition, Query()],
    viewer: ReportViewer,
    session: Transaction,
    runtime: AppRuntime,
) -> CustomReport:
    scope = await build_scope(session, viewer=viewer, filters=query, now=runtime.get_now())
    return await service.get_custom_report(session, scope, query.group_by)


@router.get("/custom.csv", response_class=Response)
async def export_custom_report(
    query: Annotated[ReportDefinition, Query()],
    viewer: ReportViewer,
    language: RequestLanguage,
    session: Transaction,
    runtime: AppRuntime,
) -> StreamingResponse:
    scope = await build_scope(session, viewer=viewer, filters=query, now=runtime.get_now())
    return exports.export_report(runtime, scope, grouping=query.group_by, language=language)


@router.get("/orders")
async def list_report_orders(
    query: Annotated[ReportOrdersQuery, Query()],
    viewer: ReportViewer,
    session: Transaction,
    runtime: AppRuntime,
) -> Page[ReportOrder]:
    scope = await build_scope(session, viewer=viewer, filters=query, now=runtime.get_now())
    return await row_orders.list_report_orders(session, scope, query)


@router.get("/orders.csv", response_class=Response)
async def export_report_orders(
    query: Annotated[ReportRowQuery, Query()],
    viewer: ReportViewer,
    language: RequestLanguage,
    session: Transaction,
    runtime: AppRuntime,
) -> StreamingResponse:
    scope = await build_scope(session, viewer=viewer, filters=query, now=runtime.get_now())
    return exports.export_orders(runtime, scope, query=query, language=language)


@router.get("/filter-options")
async def get_report_filter_options(viewer: ReportViewer, session: ReadSession) -> ReportFilterOptions:
    return await get_filter_options(session, viewer)


@router.get("/views")
async def list_saved_reports(viewer: ReportViewer, session: ReadSession) -> list[SavedReportView]:
    reports = await saved_reports.list_saved_reports(session, viewer)
    return [SavedReportView.model_validate(report) for report in reports]


@router.post("/views", status_code=201)
async def create_saved_report(
    form: SavedReportForm,
    viewer: ReportViewer,
    idempotency: Idempotency,
    session: Transaction,
    runtime: AppRuntime,
) -> SavedReportView:
    report = await saved_reports.create_saved_report(
        session, user=viewer, form=form, idempotency=idempotency, now=runtime.get_now()
    )
    return SavedReportView.model_validate(report)


@router.put("/views/{view_id}")
async def update_saved_report(
    view_id: UUID, form: SavedReportForm, viewer: ReportViewer, session: Transaction
) -> SavedReportView:
    report = await saved_reports.update_saved_report(session, user=viewer, report_id=view_id, form=form)
    return SavedReportView.model_validate(report)


@router.delete("/views/{view_id}", status_code=204)
async def delete_saved_report(view_id: UUID, viewer: ReportViewer, session: Transaction) -> None:
    await saved_reports.delete_saved_report(session, user=viewer, report_id=view_id)
