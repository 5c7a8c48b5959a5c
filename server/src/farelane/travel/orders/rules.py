"""What a valid booking of each travel type still allows. The supplier's quote has the last word."""

from datetime import datetime, time, timedelta

from farelane.cities.catalog import NIGHT_END_OFFSET
from farelane.suppliers.details import (
    Details,
    HotelDetails,
    LegDetails,
    SeatAvailability,
    TravelType,
    get_availability,
)
from farelane.suppliers.schemas import ChangeQuote, FeeTier, FlightStatus, RideState, RideStatus
from farelane.travel.orders.models import Order
from farelane.travel.orders.statuses import BOOKED_STATUSES, OrderStatus

# How long after its scheduled end a delayed service can still be under way.
MAX_DELAY = timedelta(hours=12)
LIVE_RIDE_STATES = (RideState.DRIVER_EN_ROUTE, RideState.DRIVER_ARRIVED, RideState.IN_PROGRESS)


def get_ride_status(order: Order) -> RideStatus | None:
    return order.booking.ride_status if order.booking else None


def get_ride_state(order: Order) -> RideState | None:
    """Return None unless `order` is a booked ride."""
    ride_status = get_ride_status(order)
    return ride_status.state if ride_status and order.status in BOOKED_STATUSES else None


def is_live_ride(order: Order) -> bool:
    is_matching = order.type is TravelType.CAR and order.status is OrderStatus.WAITLISTED
    return is_matching or get_ride_state(order) in LIVE_RIDE_STATES


def is_scheduled_ride(order: Order) -> bool:
    return get_ride_state(order) is RideState.SCHEDULED


def get_flight_status(order: Order) -> FlightStatus | None:
    return order.booking.flight_status if order.booking else None


def get_estimated_start(order: Order) -> datetime:
    status = get_flight_status(order)
    return status.estimated_departure_time if status else order.starts_at


def get_estimated_end(order: Order) -> datetime:
    status = get_flight_status(order)
    return status.estimated_arrival_time if status else order.ends_at


def find_fee_tier(order: Order, now: datetime) -> FeeTier | None:
    return next((tier for tier in order.offer.refund_fee_tiers if now <= tier.until), None)


def is_refundable(order: Order, now: datetime) -> bool:
    if ride_status := get_ride_status(order):
        return ride_status.state in (RideState.SCHEDULED, RideState.DRIVER_EN_ROUTE, RideState.DRIVER_ARRIVED)
    return find_fee_tier(order, now) is not None


def find_change_deadline(order: Order) -> datetime | None:
    """Return None if `order` cannot be changed at all.

    A train ticket is changed once, until the end of its day of travel. A stay is changed while it is
    refundable, and a shared room is only refunded.
    """
    starts_at, tiers = order.offer.details.starts_at, order.offer.refund_fee_tiers
    if order.type is TravelType.TRAIN and order.revision == 0:
        return datetime.combine(starts_at.date(), time.max, starts_at.tzinfo)
    if order.type is TravelType.HOTEL and tiers and not order.shared_room_id:
        return min(starts_at, tiers[-1].until)
    return starts_at if order.type is TravelType.FLIGHT else None


def is_changeable(order: Order, now: datetime) -> bool:
    deadline = find_change_deadline(order)
    return deadline is not None and now < deadline


def get_sale_deadline(details: Details) -> datetime:
    """A flight or train is sold until it departs, and a stay until its first night ends."""
    starts_at = details.starts_at
    if isinstance(details, HotelDetails):
        return (
            datetime.combine(starts_at.date() + timedelta(days=1), time(), starts_at.tzinfo)
            + NIGHT_END_OFFSET
        )
    return starts_at if isinstance(details, LegDetails) else details.ends_at


def is_on_sale(details: Details, now: datetime) -> bool:
    return now < get_sale_deadline(details) and get_availability(details) is SeatAvailability.AVAILABLE


def calculate_change_total(order: Order, quote: ChangeQuote) -> int:
    """Return the amount in fen that accepting `quote` adds to the price of `order`."""
    return quote.fee_fen + quote.offer.price_fen - order.price_fen
