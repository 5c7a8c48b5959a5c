from datetime import datetime
from uuid import UUID

from sqlalchemy import CompoundSelect, select, union
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.companies.models import User
from farelane.core.pagination import Page, PageRequest, fetch_newest_first
from farelane.travel.fulfilment.locked_order import LockedOrder
from farelane.travel.fulfilment.schemas import OrphanedOrder, OrphanReason
from farelane.travel.orders.models import Order
from farelane.travel.orders.queries import select_orders
from farelane.travel.orders.rules import find_fee_tier, is_refundable
from farelane.travel.orders.schemas import OrderView
from farelane.travel.orders.statuses import BOOKED_STATUSES
from farelane.travel.trips.models import Trip, TripStatus


def build_orphaned_order(order: Order, now: datetime) -> OrphanedOrder:
    tier = find_fee_tier(order, now) if is_refundable(order, now) else None
    reason = OrphanReason.TRIP_CANCELLED if order.traveller.is_active else OrphanReason.EMPLOYEE_DEACTIVATED
    refund_fen = max(0, order.price_fen - tier.fee_fen) if tier else 0
    return OrphanedOrder(
        **dict(OrderView.model_validate(order)), orphan_reason=reason, fee_tier=tier, refund_fen=refund_fen
    )


def select_orphaned_ids(company_id: UUID, now: datetime) -> CompoundSelect[UUID]:
    future_ids = select(Order.id).where(
        Order.company_id == company_id, Order.status.in_(BOOKED_STATUSES), Order.ends_at > now
    )
    # With OR instead of a union, PostgreSQL would scan the company's whole history in id order.
    return union(
        future_ids.join(Trip, Trip.id == Order.trip_id).where(Trip.status == TripStatus.CANCELLED),
        future_ids.join(User, User.id == Order.user_id).where(~User.is_active),
    )


async def is_orphaned(locked: LockedOrder) -> bool:
    trip = await locked.session.get(Trip, locked.order.trip_id) if locked.order.trip_id else None
    return not locked.traveller.is_active or (trip is not None and trip.status is TripStatus.CANCELLED)


async def list_orphaned_orders(
    session: AsyncSession, *, company_id: UUID, page: PageRequest, now: datetime
) -> Page[OrphanedOrder]:
    statement = select_orders().where(Order.id.in_(select_orphaned_ids(company_id, now)))
    rows = await fetch_newest_first(session, Order, statement, page)
    items = [build_orphaned_order(order, now) for order in rows.items]
    return Page[OrphanedOrder](items=items, next_cursor=rows.next_cursor)
