"""What the travellers of a trip see of each other's bookings, and "Book the same"."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.companies.models import User
from farelane.core.errors import require_found
from farelane.runtime import Runtime
from farelane.suppliers.details import Details, TravelType
from farelane.travel.checkout.schemas import AlternativeQuote, CompanionOrder
from farelane.travel.offers.store import store_repriced_offer
from farelane.travel.orders.models import Order
from farelane.travel.orders.overlaps import is_overlapping
from farelane.travel.orders.queries import select_orders
from farelane.travel.orders.rules import is_on_sale
from farelane.travel.orders.shared_rooms import ROOM_GUEST_COUNT
from farelane.travel.orders.statuses import ACTIVE_STATUSES, BOOKED_STATUSES
from farelane.travel.trips.models import TripTraveller
from farelane.travel.trips.queries import get_visible_trip

SHARED_TYPES = [TravelType.FLIGHT, TravelType.TRAIN, TravelType.HOTEL]


def select_trip_orders(viewer: User) -> Select[Order]:
    """Select the active flights, trains and hotels of `viewer`, and of the trips on which they travel."""
    trip_ids = select(TripTraveller.trip_id).where(TripTraveller.user_id == viewer.id)
    return select_orders().where(
        or_(Order.user_id == viewer.id, Order.trip_id.in_(trip_ids)),
        Order.type.in_(SHARED_TYPES),
        Order.status.in_(ACTIVE_STATUSES),
    )


def is_held(details: Details, own_orders: list[Order]) -> bool:
    """True if an order of the viewer's already covers that stay, or that route on that day."""
    return any(
        (own.type is TravelType.HOTEL) == (details.type is TravelType.HOTEL)
        and (
            is_overlapping(own.offer.details, details)
            or (own.offer.details.city_ids, own.offer.details.starts_at.date())
            == (details.city_ids, details.starts_at.date())
        )
        for own in own_orders
    )


async def list_companion_orders(
    session: AsyncSession, *, viewer: User, trip_id: UUID, now: datetime
) -> list[CompanionOrder]:
    await get_visible_trip(session, viewer=viewer, trip_id=trip_id)
    statement = select_trip_orders(viewer).where(Order.trip_id == trip_id).order_by(Order.starts_at, Order.id)
    orders = (await session.scalars(statement)).all()
    own_orders = [order for order in orders if order.user_id == viewer.id]
    return [
        CompanionOrder(
            id=order.id,
            traveller=order.traveller,
            details=order.offer.details,
            can_book_same=is_on_sale(order.offer.details, now)
            and not is_held(order.offer.details, own_orders),
        )
        for order in orders
        if order.user_id != viewer.id and order.status in BOOKED_STATUSES
    ]


async def quote_same_offer(runtime: Runtime, *, user: User, order_id: UUID) -> AlternativeQuote:
    """Reprice the offer of a trip companion's order, and store the result for `user`."""
    statement = select_trip_orders(user).where(Order.id == order_id, Order.status.in_(BOOKED_STATUSES))
    async with runtime.read_sessions() as session:
        order = require_found(await session.scalar(statement))
    lowest_price_fen = order.lowest_price_fen * (ROOM_GUEST_COUNT if order.shared_room_id else 1)
    stored = await store_repriced_offer(runtime, [order.offer], user=user, lowest_price_fen=lowest_price_fen)
    return AlternativeQuote(offer_id=stored.id)
