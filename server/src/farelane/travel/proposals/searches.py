"""The searches that can fill a leg or a stay."""

from datetime import date

from farelane.cities.catalog import get_city
from farelane.cities.distances import compute_distance_km
from farelane.suppliers.details import TravelType
from farelane.travel.offers.schemas import SearchParameters
from farelane.travel.trips.routing import find_flight_route, has_rail_route
from farelane.travel.trips.schemas import Gap, HotelGap

# About seven hours by high-speed train.
MAX_RAIL_DISTANCE_KM = 1400


def list_leg_searches(origin_id: str, destination_id: str, departure_date: date) -> list[SearchParameters]:
    origin, destination = get_city(origin_id), get_city(destination_id)
    flight_route = find_flight_route(origin, destination)
    searches = []
    if flight_route:
        searches.append(
            SearchParameters(type=TravelType.FLIGHT, departure_date=departure_date, **dict(flight_route))
        )
    distance_km = compute_distance_km(origin.coordinates, destination.coordinates)
    if has_rail_route(origin, destination) and distance_km <= MAX_RAIL_DISTANCE_KM:
        searches.append(
            SearchParameters(
                type=TravelType.TRAIN,
                origin_city_id=origin_id,
                destination_city_id=destination_id,
                departure_date=departure_date,
            )
        )
    return searches


def list_gap_searches(gap: Gap) -> list[SearchParameters]:
    if not isinstance(gap, HotelGap):
        return list_leg_searches(gap.origin.id, gap.destination.id, gap.date)
    return [
        SearchParameters(
            type=TravelType.HOTEL,
            city_id=gap.city.id,
            check_in_date=gap.date,
            check_out_date=gap.check_out_date,
        )
    ]
