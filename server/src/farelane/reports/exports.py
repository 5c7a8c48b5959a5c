"""CSV files of reports. Neither has a totals row, so a column's sum equals the report's total."""

from collections.abc import AsyncIterator, Callable, Sequence
from decimal import Decimal
from typing import Any
from zoneinfo import ZoneInfo

from fastapi.responses import StreamingResponse
from sqlalchemy import Row, Select, func, select

from farelane.companies.models import CostCentre, User, build_department_path
from farelane.core.csv_files import BATCH_ROW_COUNT, Cell, convert_to_yuan, stream_csv
from farelane.core.language import Language, LocalizedText
from farelane.ledger.models import ReportEntry
from farelane.reports.groupings import GROUPING_NAMES, get_category_name
from farelane.reports.row_orders import select_order_spend
from farelane.reports.schemas import Grouping, ReportRowQuery
from farelane.reports.scope import ReportScope
from farelane.reports.totals import build_report_row, select_groups
from farelane.runtime import Runtime
from farelane.travel.orders.models import Order
from farelane.travel.trips.models import Trip

ResultRow = Row[*tuple[Any, ...]]

REPORT_FILE_NAME = LocalizedText(
    en="{company}-report-{start}-{end}.csv", zh="{company}-差旅报表-{start}-{end}.csv"
)
ORDERS_FILE_NAME = LocalizedText(
    en="{company}-orders-{start}-{end}.csv", zh="{company}-订单明细-{start}-{end}.csv"
)
YES, NO = LocalizedText(en="Yes", zh="是"), LocalizedText(en="No", zh="否")
AMOUNT_HEADER = [
    LocalizedText(en="Spend (CNY)", zh="支出（元）"),
    LocalizedText(en="Savings (CNY)", zh="节省（元）"),
    LocalizedText(en="Missed savings (CNY)", zh="错失节省（元）"),
]
COMPLIANCE_HEADER = [
    LocalizedText(en="Orders", zh="订单数"),
    LocalizedText(en="Orders in policy", zh="合规订单数"),
    LocalizedText(en="Compliance rate (%)", zh="合规率（%）"),
]
ORDER_HEADER = [
    LocalizedText(en="Order", zh="订单号"),
    LocalizedText(en="Confirmed", zh="确认日期"),
    GROUPING_NAMES[Grouping.CATEGORY],
    LocalizedText(en="Description", zh="内容"),
    GROUPING_NAMES[Grouping.TRAVELLER],
    GROUPING_NAMES[Grouping.DEPARTMENT],
    GROUPING_NAMES[Grouping.COST_CENTRE],
    LocalizedText(en="Trip purpose", zh="出差事由"),
    LocalizedText(en="In policy", zh="是否合规"),
    LocalizedText(en="Reason for exception", zh="超标原因"),
]


def list_amount_cells(row: ResultRow) -> list[Cell]:
    return [convert_to_yuan(fen or 0) for fen in (row.spend_fen, row.savings_fen, row.missed_savings_fen)]


def stream_statement(
    runtime: Runtime,
    scope: ReportScope,
    statement: Select[*tuple[Any, ...]],
    *,
    file_name: LocalizedText,
    header: Sequence[LocalizedText],
    build_cells: Callable[[ResultRow], list[Cell]],
    language: Language,
) -> StreamingResponse:
    async def generate_rows() -> AsyncIterator[list[Cell]]:
        async with runtime.sessions() as session:
            result = await session.stream(statement.execution_options(yield_per=BATCH_ROW_COUNT))
            async for rows in result.partitions():
                for row in rows:
                    yield build_cells(row)

    file_name = file_name.interpolate(company=scope.company.name, start=scope.start_date, end=scope.end_date)
    return stream_csv(file_name=file_name, header=header, rows=generate_rows(), language=language)


def export_report(
    runtime: Runtime, scope: ReportScope, *, grouping: Grouping, language: Language
) -> StreamingResponse:
    def build_cells(row: ResultRow) -> list[Cell]:
        name = build_report_row(row).name.translate(language)
        percentage = (
            round(Decimal(100 * row.in_policy_count) / row.order_count, 1) if row.order_count else None
        )
        return [name, *list_amount_cells(row), row.order_count, row.in_policy_count, percentage]

    return stream_statement(
        runtime,
        scope,
        select_groups(scope, [grouping]),
        file_name=REPORT_FILE_NAME,
        header=[GROUPING_NAMES[grouping], *AMOUNT_HEADER, *COMPLIANCE_HEADER],
        build_cells=build_cells,
        language=language,
    )


def export_orders(
    runtime: Runtime, scope: ReportScope, *, query: ReportRowQuery, language: Language
) -> StreamingResponse:
    time_zone = ZoneInfo(scope.company.time_zone)

    def build_cells(row: ResultRow) -> list[Cell]:
        return [
            row.reference,
            row.confirmed_at.astimezone(time_zone).date(),
            get_category_name(row.type).translate(language),
            row.title.translate(language),
            row.name,
            row.department,
            row.cost_centre_name,
            row.purpose,
            (YES if row.in_policy else NO).translate(language),
            row.policy_reason,
            *list_amount_cells(row),
        ]

    amounts = (
        select_order_spend(scope, query)
        .add_columns(
            func.max(ReportEntry.savings_fen).label("savings_fen"),
            func.max(ReportEntry.missed_savings_fen).label("missed_savings_fen"),
        )
        .subquery()
    )
    statement = (
        select(amounts, Order.reference, Order.confirmed_at, Order.type, Order.title, User.name, Trip.purpose)
        .add_columns(build_department_path(Order.department_id).label("department"))
        .add_columns(CostCentre.name.label("cost_centre_name"), Order.in_policy, Order.policy_reason)
        .join_from(amounts, Order, Order.id == amounts.c.id)
        .join(User, User.id == Order.user_id)
        .outerjoin(CostCentre, CostCentre.id == Order.cost_centre_id)
        .outerjoin(Trip, Trip.id == Order.trip_id)
        .order_by(amounts.c.id.desc())
    )
    return stream_statement(
        runtime,
        scope,
        statement,
        file_name=ORDERS_FILE_NAME,
        header=[*ORDER_HEADER, *AMOUNT_HEADER],
        build_cells=build_cells,
        language=language,
    )
