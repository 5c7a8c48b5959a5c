"""An order as lists show it. Trips and approvals embed it too."""

from datetime import datetime
from functools import cache
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload, with_expression

from farelane.companies.access import Viewer, build_visibility_filter
from farelane.companies.schemas import Person
from farelane.companies.views import build_person_view
from farelane.core.json_views import build_json_view
from farelane.core.language import LocalizedText
from farelane.core.schemas import ResponseSchema
from farelane.orders.models import ORDER_NET_COST_FEN, Order
from farelane.orders.statuses import CancellationReason, OrderStatus
from farelane.policies.schemas import Verdict
from farelane.suppliers.details import TravelType
from farelane.suppliers.schemas import Booking, BookingOptions, RejectionReason, SupplierOffer


class OrderView(ResponseSchema):
    id: UUID
    reference: str
    type: TravelType
    title: LocalizedText
    status: OrderStatus
    cancellation_reason: CancellationReason | None
    failure_reason: RejectionReason | None
    traveller: Person
    trip_id: UUID | None
    offer: SupplierOffer
    verdict: Verdict
    policy_reason: str
    price_fen: int
    lowest_price_fen: int
    # The sum of the order's ledger entries. Zero until the supplier confirms.
    net_cost_fen: int
    points_earned: int
    points_spent: int
    cost_centre_name: str | None
    options: BookingOptions
    mail_to_company: bool
    # The other leg of a transfer.
    linked_order_id: UUID | None
    booking: Booking | None
    confirmed_at: datetime | None
    created_at: datetime


ORDER_VIEW = build_json_view(
    OrderView, Order, traveller=build_person_view(Order.user_id), net_cost_fen=ORDER_NET_COST_FEN
)


@cache
def select_orders() -> Select[Order]:
    """Select the models with everything that `OrderView` reads. A query that only shows orders selects
    `ORDER_VIEW`.
    """
    return (
        select(Order)
        .options(joinedload(Order.traveller), with_expression(Order.net_cost_fen, ORDER_NET_COST_FEN))
        .execution_options(populate_existing=True)
    )


def select_visible_orders(viewer: Viewer) -> Select[Order]:
    return select_orders().where(
        build_visibility_filter(viewer, company_id=Order.company_id, user_id=Order.user_id)
    )


async def find_linked_order(session: AsyncSession, order: Order) -> Order | None:
    if order.linked_order_id is None:
        return None
    return await session.scalar(select_orders().where(Order.id == order.linked_order_id))
