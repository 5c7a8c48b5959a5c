"""What puts a report's totals in context: the previous period, and the largest missed savings."""

from datetime import datetime
from zoneinfo import ZoneInfo

from sqlalchemy import func
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.companies.models import User
from farelane.core.database import sum_integers
from farelane.core.language import LocalizedText
from farelane.ledger.models import ReportEntry
from farelane.reports.groupings import build_key_column, get_category_name, get_group_name
from farelane.reports.periods import Period, get_previous_period
from farelane.reports.schemas import Grouping, ReportFilters, ReportInsights, ReportSummary, SavingOpportunity
from farelane.reports.scope import ReportScope, build_scope
from farelane.reports.service import fetch_groups
from farelane.suppliers.details import TravelType

MAX_OPPORTUNITY_COUNT = 3
ROUTE_OPPORTUNITY_NAME = LocalizedText(en="{category}, {route}", zh="{route}{category}")


def get_opportunity_name(travel_type: TravelType, route_key: str) -> LocalizedText:
    category = get_category_name(travel_type)
    if not route_key:
        return category
    return ROUTE_OPPORTUNITY_NAME.interpolate(
        category=category, route=get_group_name(Grouping.ROUTE, route_key)
    )


async def list_opportunities(session: AsyncSession, scope: ReportScope) -> list[SavingOpportunity]:
    missed_fen = sum_integers(ReportEntry.missed_savings_fen)
    statement = (
        scope.select_entries(ReportEntry.type, build_key_column(Grouping.ROUTE), func.count(), missed_fen)
        .where(ReportEntry.missed_savings_fen > 0)
        .group_by(ReportEntry.type, ReportEntry.route_key)
        .order_by(missed_fen.desc(), ReportEntry.type, ReportEntry.route_key)
        .limit(MAX_OPPORTUNITY_COUNT)
    )
    return [
        SavingOpportunity(
            travel_type=travel_type,
            route_key=route_key,
            name=get_opportunity_name(travel_type, route_key),
            order_count=order_count,
            missed_savings_fen=missed_savings_fen,
        )
        for travel_type, route_key, order_count, missed_savings_fen in await session.execute(statement)
    ]


async def get_insights(
    session: AsyncSession, *, viewer: User, filters: ReportFilters, now: datetime
) -> ReportInsights:
    scope = await build_scope(session, viewer=viewer, filters=filters, now=now)
    today = now.astimezone(ZoneInfo(scope.company.time_zone)).date()
    previous = None
    if scope.start_date <= today:
        start_date, end_date = get_previous_period(filters.period, scope.start_date, scope.end_date, today)
        previous_filters = filters.model_copy(
            update={"period": Period.CUSTOM, "start_date": start_date, "end_date": end_date}
        )
        previous_scope = await build_scope(session, viewer=viewer, filters=previous_filters, now=now)
        totals, _ = await fetch_groups(session, previous_scope, [Grouping.CATEGORY], max_row_count=1)
        previous = ReportSummary(start_date=start_date, end_date=end_date, totals=totals)
    return ReportInsights(previous=previous, opportunities=await list_opportunities(session, scope))
