"""A traveller's current and next bookings, and which of them Home shows. The selection is pure."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.cities.catalog import get_night_date
from farelane.core.database import match_constants
from farelane.suppliers.details import TravelType
from farelane.travel.orders.models import Order
from farelane.travel.orders.queries import select_orders
from farelane.travel.orders.rules import (
    MAX_DELAY,
    get_estimated_end,
    is_live_ride,
    is_scheduled_ride,
)
from farelane.travel.orders.statuses import ACTIVE_STATUSES, BOOKED_STATUSES, CancellationReason
from farelane.workflows.home.disruptions import is_stay_on_arrival

MAX_ORDER_COUNT = 20
IS_ACTIVE_OR_DISRUPTED = or_(
    match_constants(Order.status, ACTIVE_STATUSES),
    Order.cancellation_reason == CancellationReason.SUPPLIER_CANCELLED,
)


def build_unfinished_filter(user_id: UUID, now: datetime) -> ColumnElement[bool]:
    return and_(Order.user_id == user_id, Order.ends_at > now - MAX_DELAY)


async def list_agenda(session: AsyncSession, *, user_id: UUID, now: datetime) -> Sequence[Order]:
    """Return the user's next active orders, and those that a supplier cancelled, by their start."""
    statement = select_orders().where(
        build_unfinished_filter(user_id, now), Order.guest_id.is_(None), IS_ACTIVE_OR_DISRUPTED
    )
    return (await session.scalars(statement.order_by(Order.starts_at, Order.id).limit(MAX_ORDER_COUNT))).all()


def list_valid_bookings(agenda: Sequence[Order], now: datetime) -> list[Order]:
    return [order for order in agenda if order.status in BOOKED_STATUSES and get_estimated_end(order) > now]


def find_live_ride(agenda: Sequence[Order]) -> Order | None:
    return next(filter(is_live_ride, agenda), None)


def is_tonights_stay(order: Order, now: datetime) -> bool:
    details = order.offer.details
    night = get_night_date(details.city_ids[0], now)
    return order.type is TravelType.HOTEL and details.starts_at.date() <= night < details.ends_at.date()


def find_tonights_stay(agenda: Sequence[Order], now: datetime) -> Order | None:
    return next((order for order in list_valid_bookings(agenda, now) if is_tonights_stay(order, now)), None)


def is_next_candidate(order: Order, now: datetime) -> bool:
    """A stay that has begun would hide the return journey, and a ride that has begun is live or over."""
    if order.type is TravelType.HOTEL:
        return order.starts_at > now and not is_tonights_stay(order, now)
    return order.type is not TravelType.CAR or is_scheduled_ride(order)


def find_next_order(agenda: Sequence[Order], now: datetime) -> Order | None:
    """A stay follows the journey to it, even if check-in opens before the departure."""
    candidates = [order for order in list_valid_bookings(agenda, now) if is_next_candidate(order, now)]
    for order in candidates:
        if not any(is_stay_on_arrival(order.offer.details, leg.offer.details) for leg in candidates):
            return order
    return None
