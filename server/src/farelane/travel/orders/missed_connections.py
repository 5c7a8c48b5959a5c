"""Whether a delay leaves enough time for the traveller's next flight or train."""

from datetime import datetime, timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from farelane.suppliers.details import Details, FlightDetails
from farelane.travel.orders.models import Order
from farelane.travel.orders.overlaps import list_held_services
from farelane.travel.orders.rules import get_estimated_end, get_estimated_start
from farelane.travel.orders.statuses import BOOKED_STATUSES

SAME_AIRPORT_CONNECTION_TIME = timedelta(minutes=45)
CITY_CONNECTION_TIME = timedelta(hours=2)


def get_connection_time(arriving: Order, onward: Details) -> datetime:
    details = arriving.offer.details
    is_same_airport = (
        isinstance(details, FlightDetails)
        and isinstance(onward, FlightDetails)
        and details.arrival.airport.id == onward.departure.airport.id
    )
    return get_estimated_end(arriving) + (
        SAME_AIRPORT_CONNECTION_TIME if is_same_airport else CITY_CONNECTION_TIME
    )


def is_connection_missed(arriving: Order, onward: Order) -> bool:
    return (
        get_estimated_end(arriving) > arriving.ends_at
        and arriving.offer.details.city_ids[-1] == onward.offer.details.city_ids[0]
        and get_estimated_start(onward) < get_connection_time(arriving, onward.offer.details)
    )


async def find_missed_connection(session: AsyncSession, arriving: Order) -> Order | None:
    legs = await list_held_services(
        session,
        arriving.type,
        user_id=arriving.user_id,
        guest_id=arriving.guest_id,
        ends_after=arriving.ends_at,
        changed_order_id=arriving.id,
    )
    later_orders = [
        leg.order
        for leg in legs
        if leg.order.status in BOOKED_STATUSES and leg.order.starts_at > arriving.starts_at
    ]
    onward = min(later_orders, key=lambda order: order.starts_at, default=None)
    return onward if onward and is_connection_missed(arriving, onward) else None
