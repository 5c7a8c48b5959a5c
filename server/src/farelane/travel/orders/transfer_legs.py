"""Finds the other leg of a transfer: the passenger's train on the other side of the transfer city."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from farelane.suppliers.details import Details
from farelane.travel.orders.models import Order
from farelane.travel.orders.queries import select_orders
from farelane.travel.orders.statuses import ACTIVE_STATUSES

# How far apart two legs of different bookings depart at most, and a leg and its replacement.
REPLACEMENT_PERIOD = timedelta(days=3)


def is_first_leg(order: Order) -> bool:
    return order.offer.details.city_ids[-1] == order.transfer_city_id


def is_other_leg(order: Order, candidate: Order) -> bool:
    """False for a train that leads back to where `order` comes from, which belongs to the return journey."""
    return (
        order.transfer_city_id is not None
        and (candidate.user_id, candidate.guest_id, candidate.transfer_city_id)
        == (order.user_id, order.guest_id, order.transfer_city_id)
        and is_first_leg(candidate) != is_first_leg(order)
        and set(candidate.offer.details.city_ids) != set(order.offer.details.city_ids)
        and (
            candidate.booking_id == order.booking_id
            or abs(candidate.starts_at - order.starts_at) <= REPLACEMENT_PERIOD
        )
    )


def select_other_leg(order: Order, candidates: list[Order]) -> Order | None:
    """While `order` is active, an active replacement precedes the ended leg of its own booking."""

    def get_rank(leg: Order) -> tuple[bool, bool, UUID]:
        return {order.status, leg.status} <= ACTIVE_STATUSES, leg.booking_id == order.booking_id, leg.id

    return max((leg for leg in candidates if is_other_leg(order, leg)), key=get_rank, default=None)


async def list_transfer_legs(session: AsyncSession, *, user_id: UUID, city_ids: list[str]) -> list[Order]:
    statement = select_orders().where(Order.user_id == user_id, Order.transfer_city_id.in_(city_ids))
    return list(await session.scalars(statement))


async def find_other_leg(session: AsyncSession, order: Order) -> Order | None:
    if order.transfer_city_id is None:
        return None
    legs = await list_transfer_legs(session, user_id=order.user_id, city_ids=[order.transfer_city_id])
    return select_other_leg(order, legs)


async def find_active_other_leg(session: AsyncSession, order: Order) -> Order | None:
    leg = await find_other_leg(session, order)
    return leg if leg and leg.status in ACTIVE_STATUSES else None


async def find_remaining_leg(
    session: AsyncSession, details: Details, *, user_id: UUID, guest_id: UUID | None
) -> Order | None:
    """Return the passenger's active leg whose ended other leg the train `details` would replace."""
    legs = await list_transfer_legs(session, user_id=user_id, city_ids=details.city_ids)
    for leg in legs:
        other = select_other_leg(leg, legs) if leg.status in ACTIVE_STATUSES else None
        if (
            other
            and other.guest_id == guest_id
            and other.status not in ACTIVE_STATUSES
            and other.offer.details.city_ids == details.city_ids
            and abs(other.starts_at - details.starts_at) <= REPLACEMENT_PERIOD
        ):
            return leg
    return None
