"""Groups a trip's orders by day, and finds what a traveller has yet to book. Pure functions."""

from collections.abc import Iterator, Sequence
from datetime import date, datetime
from itertools import groupby

from farelane.cities.catalog import get_city, get_local_date, get_night_date
from farelane.suppliers.details import HotelDetails, LegDetails
from farelane.suppliers.schemas import MAX_NIGHT_COUNT
from farelane.travel.orders.models import Order
from farelane.travel.orders.statuses import ACTIVE_STATUSES
from farelane.travel.trips.models import Trip
from farelane.travel.trips.movements import LegKind, Movement, find_night_city_id, list_movements
from farelane.travel.trips.plans import DAY, list_dates
from farelane.travel.trips.routing import find_flight_route, has_rail_route
from farelane.travel.trips.schemas import Gap, HotelGap, ItineraryDay, RouteGap


def build_route_gap(movement: Movement, kind: LegKind) -> RouteGap:
    origin, destination = get_city(movement.origin_id), get_city(movement.destination_id)
    return RouteGap(
        kind=kind,
        date=movement.departure_date,
        origin=origin,
        destination=destination,
        flight_route=find_flight_route(origin, destination),
        has_rail_route=has_rail_route(origin, destination),
    )


def generate_hotel_gaps(
    trip: Trip, movements: list[Movement], hotels: list[HotelDetails], *, now: datetime
) -> Iterator[HotelGap]:
    booked_nights = {
        night for hotel in hotels for night in list_dates(hotel.starts_at.date(), hotel.ends_at.date())
    }
    for city_id, group in groupby(
        list_dates(trip.start_date, trip.end_date),
        key=lambda night: None if night in booked_nights else find_night_city_id(movements, night),
    ):
        if city_id is None or city_id == trip.origin_city_id:
            continue
        current_night = get_night_date(city_id, now)
        nights = [night for night in group if night >= current_night]
        for index in range(0, len(nights), MAX_NIGHT_COUNT):
            stay = nights[index : index + MAX_NIGHT_COUNT]
            yield HotelGap(
                date=stay[0], check_out_date=stay[-1] + DAY, night_count=len(stay), city=get_city(city_id)
            )


def list_gaps(trip: Trip, orders: Sequence[Order], *, now: datetime) -> list[Gap]:
    """Return the remaining gaps in the order of travel. `orders` are one traveller's, by start time."""
    details = [order.offer.details for order in orders if order.status in ACTIVE_STATUSES]
    movements = list_movements(trip.plan, [item for item in details if isinstance(item, LegDetails)])
    gaps: list[Gap] = [
        build_route_gap(movement, movement.leg_kind)
        for movement in movements
        if movement.leg_kind and movement.departure_date >= get_local_date(movement.origin_id, now)
    ]
    hotels = [item for item in details if isinstance(item, HotelDetails)]
    gaps += generate_hotel_gaps(trip, movements, hotels, now=now)
    return sorted(gaps, key=lambda gap: gap.date)


def build_days(trip: Trip, orders: Sequence[Order], gaps: list[Gap]) -> list[ItineraryDay]:
    """Return every date of `trip`, and any other local date on which an order or a gap starts."""
    orders_by_date: dict[date, list[Order]] = {
        day: [] for day in [*list_dates(trip.start_date, trip.end_date + DAY), *(gap.date for gap in gaps)]
    }
    stays_by_date: dict[date, list[Order]] = {}
    for order in orders:
        details = order.offer.details
        orders_by_date.setdefault(details.starts_at.date(), []).append(order)
        if isinstance(details, HotelDetails) and order.status in ACTIVE_STATUSES:
            for night in list_dates(details.starts_at.date() + DAY, details.ends_at.date()):
                stays_by_date.setdefault(night, []).append(order)
    return [
        ItineraryDay(
            date=day,
            orders=orders_by_date[day],
            continuing_stays=stays_by_date.get(day, []),
            gaps=[gap for gap in gaps if gap.date == day],
        )
        for day in sorted(orders_by_date)
    ]
