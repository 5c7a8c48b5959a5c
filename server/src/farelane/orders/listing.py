"""The filters of an employee's order list and of the company's."""

from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Query
from sqlalchemy import ColumnElement, or_, select, type_coerce
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.companies.models import User
from farelane.core.language import Language
from farelane.core.pagination import Page, PageRequest, fetch_newest_first
from farelane.orders.models import Order
from farelane.orders.statuses import OrderStatus
from farelane.orders.views import ORDER_VIEW, OrderView
from farelane.suppliers.details import TravelType

TITLE_JSON = type_coerce(Order.title, JSONB)


@dataclass(frozen=True)
class OrderFilter:
    type: TravelType | None = None
    status: Annotated[list[OrderStatus] | None, Query()] = None


def build_search_filter(term: str, *, company_id: UUID) -> ColumnElement[bool]:
    """Match `term` in the reference, the title in either language, or the traveller's name or address."""
    traveller_ids = select(User.id).where(
        User.company_id == company_id,
        or_(*(column.icontains(term, autoescape=True) for column in (User.name, User.email))),
    )
    columns = [Order.reference, *(TITLE_JSON[language.value].astext for language in Language)]
    return or_(
        Order.user_id.in_(traveller_ids), *(column.icontains(term, autoescape=True) for column in columns)
    )


async def fetch_orders(
    session: AsyncSession, *conditions: ColumnElement[bool], order_filter: OrderFilter, page: PageRequest
) -> Page[OrderView]:
    statement = select(ORDER_VIEW).where(*conditions)
    if order_filter.type:
        statement = statement.where(Order.type == order_filter.type)
    if order_filter.status:
        statement = statement.where(Order.status.in_(order_filter.status))
    return Page[OrderView].model_validate(await fetch_newest_first(session, Order, statement, page))


async def search_company_orders(
    session: AsyncSession, *, company_id: UUID, search: str, order_filter: OrderFilter, page: PageRequest
) -> Page[OrderView]:
    """Every word of `search` must match."""
    conditions = [build_search_filter(term, company_id=company_id) for term in set(search.split())]
    return await fetch_orders(
        session, Order.company_id == company_id, *conditions, order_filter=order_filter, page=page
    )
