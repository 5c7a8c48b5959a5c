"""The orders behind a report or one of its rows."""

from typing import Any

from sqlalchemy import Select, func
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.core.database import sum_integers
from farelane.core.pagination import Page
from farelane.ledger.models import ReportEntry
from farelane.reports.groupings import build_key_column
from farelane.reports.schemas import Grouping, ReportOrder, ReportOrdersQuery, ReportRowQuery
from farelane.reports.scope import ReportScope, build_department_filter
from farelane.travel.orders.models import Order
from farelane.travel.orders.queries import select_orders


def select_order_spend(scope: ReportScope, query: ReportRowQuery) -> Select[*tuple[Any, ...]]:
    """Select each order's id and its spend within the row, newest first."""
    spend_fen = sum_integers(ReportEntry.spend_fen)
    statement = scope.select_entries(ReportEntry.order_id.label("id"), spend_fen.label("spend_fen"))
    if query.group_by is Grouping.DEPARTMENT:
        statement = statement.where(build_department_filter(scope.company.id, [query.group_key]))
    elif query.group_by:
        statement = statement.where(build_key_column(query.group_by) == query.group_key)
    if query.is_counted_only:
        statement = statement.having(func.bool_or(ReportEntry.is_counted))
    if query.has_missed_savings:
        statement = statement.having(func.bool_or(ReportEntry.missed_savings_fen > 0))
    return statement.group_by(ReportEntry.order_id).order_by(ReportEntry.order_id.desc())


async def list_report_orders(
    session: AsyncSession, scope: ReportScope, query: ReportOrdersQuery
) -> Page[ReportOrder]:
    spend = select_order_spend(scope, query).limit(query.limit + 1)
    page = (spend.where(ReportEntry.order_id < query.cursor) if query.cursor else spend).subquery()
    statement = select_orders().add_columns(page.c.spend_fen).join(page, page.c.id == Order.id)
    rows = (await session.execute(statement.order_by(Order.id.desc()))).all()
    items = [ReportOrder(order=order, spend_fen=spend_fen) for order, spend_fen in rows[: query.limit]]
    return Page[ReportOrder](items=items, next_cursor=items[-1].order.id if len(rows) > query.limit else None)
