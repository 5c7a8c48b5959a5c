"""The attributes of an offer that the policy check reads."""

from collections.abc import Sequence
from datetime import date, datetime, timedelta

from pydantic import BaseModel

from farelane.policies.schemas import FlightContext
from farelane.suppliers.details import (
    Cabin,
    ClassFare,
    FlightDetails,
    MealDetails,
    SeatClass,
    TrainDetails,
    TravelType,
)
from farelane.suppliers.schemas import SupplierOffer

NEARBY_DEPARTURE_WINDOW = timedelta(hours=2)


class PolicyInput(BaseModel):
    """Each order stores one, so that a simulation need not parse the much larger offer."""

    type: TravelType
    city_ids: list[str]
    # Includes the fees of the order's changes.
    price_fen: int
    unit_count: int
    # Each of these is None unless the travel type has it.
    cabin: Cabin | None
    seat_class: SeatClass | None
    class_fares: list[ClassFare] | None
    diner_count: int | None
    flight_context: FlightContext | None = None
    # The local date. None on an order that was too old to simulate when this field was added.
    start_date: date | None = None


def list_nearby_lowest_fares(offers: Sequence[SupplierOffer]) -> list[int]:
    """Return, for each flight of one search, the lowest fare within `NEARBY_DEPARTURE_WINDOW` of it."""
    fares = [
        (offer.details.starts_at, offer.price_fen)
        for offer in offers
        if offer.details.type is TravelType.FLIGHT
    ]
    # Timestamps compare much faster than datetimes, and the last fare of each time is its lowest.
    lowest_by_time = {
        starts_at.timestamp(): price_fen for starts_at, price_fen in sorted(fares, key=lambda fare: -fare[1])
    }
    window_seconds = NEARBY_DEPARTURE_WINDOW.total_seconds()
    nearby_lowest_by_time = {
        time: min(
            price_fen for other, price_fen in lowest_by_time.items() if abs(other - time) <= window_seconds
        )
        for time in lowest_by_time
    }
    return [nearby_lowest_by_time[starts_at.timestamp()] for starts_at, _ in fares]


def build_flight_context(
    offer: SupplierOffer, *, nearby_lowest_fen: int | None, booked_at: datetime
) -> FlightContext | None:
    if offer.details.type is not TravelType.FLIGHT:
        return None
    departure = offer.details.starts_at
    advance = departure.date() - booked_at.astimezone(departure.tzinfo).date()
    return FlightContext(advance_days=advance.days, nearby_lowest_fen=nearby_lowest_fen)


def build_policy_input(
    offer: SupplierOffer, flight_context: FlightContext | None, *, fees_fen: int = 0
) -> PolicyInput:
    details = offer.details
    return PolicyInput(
        type=details.type,
        city_ids=details.city_ids,
        price_fen=offer.price_fen + fees_fen,
        unit_count=details.unit_count,
        cabin=details.cabin if isinstance(details, FlightDetails) else None,
        seat_class=details.seat_class if isinstance(details, TrainDetails) else None,
        class_fares=details.class_fares if isinstance(details, TrainDetails) else None,
        diner_count=details.diner_count if isinstance(details, MealDetails) else None,
        flight_context=flight_context,
        start_date=details.starts_at.date(),
    )
