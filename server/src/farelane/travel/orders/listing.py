"""The filters of an employee's order list and of the company's."""

from dataclasses import dataclass
from datetime import datetime
from typing import Annotated
from uuid import UUID

from fastapi import Query
from sqlalchemy import ColumnElement, Text, func, literal_column, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.companies.models import User
from farelane.companies.search import build_person_filter
from farelane.core.database import fetch_dicts, match_constants
from farelane.core.pagination import (
    Page,
    PageRequest,
    Statement,
    build_page,
    fetch_newest_first,
    fetch_page,
    restrict_to_page,
)
from farelane.runtime import AppRuntime
from farelane.suppliers.details import TravelType
from farelane.travel.orders.models import ORDER_NET_COST_FEN, Order
from farelane.travel.orders.queries import select_orders
from farelane.travel.orders.rules import MAX_DELAY
from farelane.travel.orders.schemas import OrderSummary, OrderView
from farelane.travel.orders.statuses import OrderStatus

# `starts_at` has lost the UTC offset that the offer's own field carries.
LOCAL_START_TIME = (
    "coalesce(offer #>> '{details,departure,local_time}', offer #>> '{details,check_in_time}',"
    " offer #>> '{details,dining_time}', offer #>> '{details,pickup_time}',"
    " offer #>> '{details,request_time}')"
)
SELECT_ORDER_SUMMARIES = select(
    Order.id,
    Order.reference,
    Order.type,
    Order.title,
    Order.status,
    literal_column("booking #>> '{ride_status,state}'", Text).label("ride_state"),
    literal_column(LOCAL_START_TIME, Text).label("local_start_time"),
    Order.price_fen,
    ORDER_NET_COST_FEN.label("net_cost_fen"),
    Order.confirmed_at,
)


@dataclass(frozen=True)
class OrderFilter:
    type: TravelType | None
    statuses: frozenset[OrderStatus]
    ends_after: datetime | None


async def get_order_filter(
    runtime: AppRuntime,
    travel_type: Annotated[TravelType | None, Query(alias="type")] = None,
    status: Annotated[list[OrderStatus] | None, Query()] = None,
    is_upcoming: bool = False,
) -> OrderFilter:
    """FastAPI would call the class itself in a thread."""
    ends_after = runtime.get_now() - MAX_DELAY if is_upcoming else None
    return OrderFilter(travel_type, frozenset(status or ()), ends_after)


def build_search_filter(term: str, *, company_id: UUID) -> ColumnElement[bool]:
    """Match `term` in the reference, the title in either language, or the traveller."""
    traveller_ids = select(User.id).where(User.company_id == company_id, build_person_filter(term))
    return or_(Order.user_id.in_(traveller_ids), func.strpos(Order.search_text, func.lower(term)) > 0)


def apply_filter(statement: Statement, order_filter: OrderFilter) -> Statement:
    if order_filter.ends_after:
        statement = statement.where(Order.ends_at > order_filter.ends_after)
    if order_filter.type:
        statement = statement.where(Order.type == order_filter.type)
    if order_filter.statuses:
        return statement.where(match_constants(Order.status, order_filter.statuses))
    return statement.where(Order.status != OrderStatus.REPRICED)


async def list_own_orders(
    session: AsyncSession, *, user: User, order_filter: OrderFilter, page: PageRequest
) -> Page[OrderView]:
    statement = apply_filter(select_orders().where(Order.user_id == user.id), order_filter)
    rows = await fetch_newest_first(session, Order, statement, page)
    return Page[OrderView].model_validate(rows)


async def list_own_summaries(
    session: AsyncSession, *, user: User, order_filter: OrderFilter, page: PageRequest
) -> Page[OrderSummary]:
    statement = apply_filter(SELECT_ORDER_SUMMARIES.where(Order.user_id == user.id), order_filter)
    rows = await fetch_dicts(session, restrict_to_page(statement, Order, page))
    return Page[OrderSummary].model_validate(build_page([OrderSummary(**row) for row in rows], page))


async def search_company_orders(
    session: AsyncSession, *, company_id: UUID, search: str, order_filter: OrderFilter, page: PageRequest
) -> Page[OrderView]:
    """Every word of `search` must match."""
    conditions = [build_search_filter(term, company_id=company_id) for term in set(search.split())]
    # Selecting only the ids lets the scan stay in the index.
    matching_ids = apply_filter(
        select(Order.id).where(Order.company_id == company_id, *conditions), order_filter
    )
    page_ids = restrict_to_page(matching_ids, Order, page).correlate(None)
    statement = select_orders().where(Order.id.in_(page_ids)).order_by(Order.id.desc())
    return Page[OrderView].model_validate(await fetch_page(session, statement, page))
