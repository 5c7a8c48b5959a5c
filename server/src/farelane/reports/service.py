from collections import defaultdict
from collections.abc import Sequence

from sqlalchemy.ext.asyncio import AsyncSession

from farelane.reports.department_rows import list_branching_level, roll_up_departments
from farelane.reports.groupings import get_group_name, get_violation_name
from farelane.reports.periods import list_months
from farelane.reports.schemas import (
    CustomReport,
    Grouping,
    ReportOverview,
    ReportRow,
    ReportTotals,
    ViolationCount,
)
from farelane.reports.scope import ReportScope
from farelane.reports.totals import build_report_row, build_totals, select_groups, select_violation_counts

TOP_ROW_COUNT = 10
MAX_ROW_COUNT = 200
OVERVIEW_GROUPINGS = [grouping for grouping in Grouping if grouping is not Grouping.TRIP]


async def fetch_groups(
    session: AsyncSession, scope: ReportScope, groupings: Sequence[Grouping], *, max_row_count: int
) -> tuple[ReportTotals, dict[Grouping, list[ReportRow]]]:
    groups = (await session.execute(select_groups(scope, groupings, max_row_count=max_row_count))).all()
    totals = build_totals(groups[0]) if groups else ReportTotals()
    rows_by_grouping: dict[Grouping, list[ReportRow]] = defaultdict(list)
    for group in groups:
        rows_by_grouping[Grouping(group.dimension)].append(build_report_row(group))
    rows_by_grouping[Grouping.DEPARTMENT] = roll_up_departments(rows_by_grouping[Grouping.DEPARTMENT])
    row_by_month = {row.key: row for row in rows_by_grouping[Grouping.MONTH]}
    rows_by_grouping[Grouping.MONTH] = [
        row_by_month.get(month) or ReportRow(key=month, name=get_group_name(Grouping.MONTH, month))
        for month in list_months(scope.start_date, scope.end_date)
    ]
    return totals, rows_by_grouping


async def get_overview(session: AsyncSession, scope: ReportScope) -> ReportOverview:
    # One extra row, because the orders without a route are removed from the top routes.
    totals, rows = await fetch_groups(session, scope, OVERVIEW_GROUPINGS, max_row_count=TOP_ROW_COUNT + 1)
    violations = await session.execute(select_violation_counts(scope))
    return ReportOverview(
        start_date=scope.start_date,
        end_date=scope.end_date,
        totals=totals,
        months=rows[Grouping.MONTH],
        categories=rows[Grouping.CATEGORY],
        departments=list_branching_level(rows[Grouping.DEPARTMENT])[:TOP_ROW_COUNT],
        cost_centres=rows[Grouping.COST_CENTRE][:TOP_ROW_COUNT],
        top_routes=[row for row in rows[Grouping.ROUTE] if row.key][:TOP_ROW_COUNT],
        top_travellers=rows[Grouping.TRAVELLER][:TOP_ROW_COUNT],
        violations=[
            ViolationCount(
                travel_type=row.travel_type,
                violation_kind=row.violation_kind,
                order_count=row.order_count,
                name=get_violation_name(row.travel_type, row.violation_kind),
            )
            for row in violations
        ],
    )


async def get_custom_report(session: AsyncSession, scope: ReportScope, grouping: Grouping) -> CustomReport:
    totals, rows = await fetch_groups(session, scope, [grouping], max_row_count=MAX_ROW_COUNT + 1)
    return CustomReport(
        start_date=scope.start_date,
        end_date=scope.end_date,
        totals=totals,
        group_by=grouping,
        rows=rows[grouping][:MAX_ROW_COUNT],
        is_truncated=len(rows[grouping]) > MAX_ROW_COUNT,
    )
