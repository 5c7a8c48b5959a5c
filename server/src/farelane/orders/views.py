"""An order as lists show it. Trips and approvals embed it too."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import joinedload, with_expression

from farelane.companies.access import build_visibility_filter
from farelane.companies.models import User
from farelane.companies.schemas import Person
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


def select_orders() -> Select[Order]:
    """Select orders with everything that `OrderView` reads."""
    return (
        select(Order)
        .options(joinedload(Order.traveller), with_expression(Order.net_cost_fen, ORDER_NET_COST_FEN))
        .execution_options(populate_existing=True)
    )


def select_visible_orders(viewer: User) -> Select[Order]:
    return select_orders().where(
        build_visibility_filter(viewer, company_id=Order.company_id, user_id=Order.user_id)
    )
