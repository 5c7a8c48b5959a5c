"""Which searches can connect two cities."""

from farelane.cities.schemas import City
from farelane.travel.trips.schemas import FlightRoute


def find_flight_route(origin: City, destination: City) -> FlightRoute | None:
    """A city without an airport uses the nearest one. Return None if both cities use the same."""
    origin_id, destination_id = (
        city.nearest_airport.city_id if city.nearest_airport else city.id for city in (origin, destination)
    )
    if origin_id == destination_id:
        return None
    return FlightRoute(origin_city_id=origin_id, destination_city_id=destination_id)


def has_rail_route(origin: City, destination: City) -> bool:
    return bool(origin.stations and destination.stations)
