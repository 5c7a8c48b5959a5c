"""What a valid booking of each travel type still allows. The supplier's quote has the last word."""

from datetime import datetime

from farelane.cities.catalog import get_local_date
from farelane.suppliers.details import Details, LegDetails, SeatAvailability, TravelType, get_availability
from farelane.suppliers.schemas import ChangeQuote, FeeTier, RideState, RideStatus
from farelane.travel.orders.models import Order


def get_ride_status(order: Order) -> RideStatus | None:
    return order.booking.ride_status if order.booking else None


def find_fee_tier(order: Order, now: datetime) -> FeeTier | None:
    return next((tier for tier in order.offer.refund_fee_tiers if now <= tier.until), None)


def is_refundable(order: Order, now: datetime) -> bool:
    if ride_status := get_ride_status(order):
        return ride_status.state in (RideState.SCHEDULED, RideState.DRIVER_EN_ROUTE, RideState.DRIVER_ARRIVED)
    return find_fee_tier(order, now) is not None


def is_changeable(order: Order, now: datetime) -> bool:
    """A train ticket is changed once, until the end of its day of travel. A shared room is only refunded."""
    details = order.offer.details
    if order.shared_room_id:
        return False
    if order.type is TravelType.TRAIN:
        return order.revision == 0 and get_local_date(details.city_ids[0], now) <= details.starts_at.date()
    return order.type in (TravelType.FLIGHT, TravelType.HOTEL) and now < order.starts_at


def is_on_sale(details: Details, now: datetime) -> bool:
    """A flight or train is sold until it departs. A stay, ride or meal can be booked after its start."""
    deadline = details.starts_at if isinstance(details, LegDetails) else details.ends_at
    return now < deadline and get_availability(details) is SeatAvailability.AVAILABLE


def calculate_change_total(order: Order, quote: ChangeQuote) -> int:
    """Return the amount in fen that accepting `quote` adds to the price of `order`."""
    return quote.fee_fen + quote.offer.price_fen - order.price_fen
