"""Groups a trip's orders by day, and finds what a traveller has yet to book. Pure functions."""

from collections.abc import Iterator, Sequence
from datetime import date, datetime, timedelta
from itertools import groupby
from typing import NamedTuple

from farelane.cities.catalog import get_city, get_local_date, get_night_date
from farelane.suppliers.details import HotelDetails, LegDetails
from farelane.suppliers.schemas import MAX_NIGHT_COUNT
from farelane.travel.orders.models import Order
from farelane.travel.orders.statuses import ACTIVE_STATUSES
from farelane.travel.trips.models import Trip
from farelane.travel.trips.schemas import Gap, HotelGap, ItineraryDay, RouteGap, RouteGapKind

DAY = timedelta(days=1)


class Route(NamedTuple):
    origin_id: str
    destination_id: str

    def reverse(self) -> "Route":
        return Route(self.destination_id, self.origin_id)


def list_dates(start_date: date, end_date: date) -> list[date]:
    """`end_date` is excluded."""
    return [start_date + DAY * index for index in range((end_date - start_date).days)]


def find_missing_route(routes: list[Route], *, home_id: str, destination_ids: list[str]) -> Route | None:
    """Return the part of the way from `home_id` to a destination that `routes` lack."""
    first = next((route for route in routes if route.origin_id == home_id), None)
    # The second legs of transfers, which start in a city that is not on the trip.
    hub_ids = [
        route.origin_id
        for route in routes
        if route.origin_id not in (home_id, *destination_ids) and route.destination_id in destination_ids
    ]
    if first is None:
        return Route(home_id, (hub_ids or destination_ids)[0])
    if first.destination_id in (*destination_ids, *hub_ids):
        return None
    return Route(first.destination_id, destination_ids[0])


def build_route_gap(kind: RouteGapKind, route: Route, gap_date: date) -> RouteGap:
    return RouteGap(
        kind=kind, date=gap_date, origin=get_city(route.origin_id), destination=get_city(route.destination_id)
    )


def find_night_city_id(night: date, legs: list[LegDetails], trip: Trip) -> str | None:
    """Return where the traveller needs a bed, or None if they are at home or on board."""
    departed_legs = [leg for leg in legs if leg.starts_at.date() <= night]
    if not departed_legs:
        city_id = legs[0].departure.city.id if legs else trip.destination_city_ids[0]
    elif get_night_date(departed_legs[-1].arrival.city.id, departed_legs[-1].ends_at) > night:
        return None
    else:
        city_id = departed_legs[-1].arrival.city.id
    return None if city_id == trip.origin_city_id else city_id


def generate_hotel_gaps(
    trip: Trip, legs: list[LegDetails], hotels: list[HotelDetails], *, first_night: date
) -> Iterator[HotelGap]:
    booked_nights = {
        night for hotel in hotels for night in list_dates(hotel.starts_at.date(), hotel.ends_at.date())
    }
    for city_id, group in groupby(
        list_dates(max(trip.start_date, first_night), trip.end_date),
        key=lambda night: None if night in booked_nights else find_night_city_id(night, legs, trip),
    ):
        if city_id is None:
            continue
        nights = list(group)
        for index in range(0, len(nights), MAX_NIGHT_COUNT):
            stay = nights[index : index + MAX_NIGHT_COUNT]
            yield HotelGap(
                date=stay[0], check_out_date=stay[-1] + DAY, night_count=len(stay), city=get_city(city_id)
            )


def list_gaps(trip: Trip, orders: Sequence[Order], *, now: datetime) -> list[Gap]:
    """`orders` are one traveller's, by start time. A gap that lies before `now` is omitted."""
    details = [order.offer.details for order in orders if order.status in ACTIVE_STATUSES]
    legs: list[LegDetails] = [item for item in details if isinstance(item, LegDetails)]
    gaps: list[Gap] = list(
        generate_hotel_gaps(
            trip,
            legs,
            [item for item in details if isinstance(item, HotelDetails)],
            first_night=get_night_date(trip.origin_city_id, now),
        )
    )
    home_id = trip.origin_city_id
    if destination_ids := [city_id for city_id in trip.destination_city_ids if city_id != home_id]:
        routes = [Route(*leg.city_ids) for leg in legs]
        if route := find_missing_route(routes, home_id=home_id, destination_ids=destination_ids):
            arrival_dates = [leg.ends_at.date() for leg in legs if leg.city_ids == [home_id, route.origin_id]]
            gaps.insert(
                0, build_route_gap(RouteGapKind.OUTBOUND, route, min(arrival_dates, default=trip.start_date))
            )
        # The way home is the way out of the reversed journey.
        reversed_routes = [route.reverse() for route in reversed(routes)]
        if route := find_missing_route(
            reversed_routes, home_id=home_id, destination_ids=destination_ids[::-1]
        ):
            onward_dates = [
                leg.starts_at.date() for leg in legs if leg.city_ids == [route.origin_id, home_id]
            ]
            gaps.append(
                build_route_gap(
                    RouteGapKind.RETURN, route.reverse(), max(onward_dates, default=trip.end_date)
                )
            )
    today = get_local_date(home_id, now)
    return [gap for gap in gaps if isinstance(gap, HotelGap) or gap.date >= today]


def build_days(trip: Trip, orders: Sequence[Order], gaps: list[Gap]) -> list[ItineraryDay]:
    """Return every date of `trip`, and any other local date on which one of `orders` starts."""
    orders_by_date: dict[date, list[Order]] = {
        day: [] for day in list_dates(trip.start_date, trip.end_date + DAY)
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
