"""A route's daily timetable, which is the same for every date and cabin."""

from dataclasses import dataclass
from datetime import time, timedelta
from functools import lru_cache
from itertools import pairwise
from random import Random

from dev.gateway.flights.fixed import FIXED_FARES_BY_ROUTE
from dev.gateway.suppliers import AIRLINES
from farelane.cities.catalog import get_city, is_international_route
from farelane.cities.distances import compute_distance_km
from farelane.cities.schemas import City, CityTier, Place
from farelane.suppliers.details import NamedEntity

MIN_DISTANCE_KM = 150
LONG_HAUL_DISTANCE_KM = 5000
MAX_NONSTOP_DISTANCE_KM = 13_000
MIN_LEG_DISTANCE_KM = 500
CRUISE_SPEED_KM_PER_HOUR = 830
TAXI_AND_CLIMB_MINUTES = 50
MIN_FLIGHT_COUNT = 3
# A route's flight count is the product of its cities' weights.
TRAFFIC_WEIGHTS = {
    CityTier.TIER_1: 4.4,
    CityTier.TIER_2: 3.4,
    CityTier.TIER_3: 1.5,
    CityTier.OUTSIDE_MAINLAND: 2.5,
}
DEPARTURE_TIMES = [time(hour, minute) for hour in range(6, 23) for minute in range(0, 60, 5)]
HUB_CITY_IDS = ["beijing", "shanghai", "hong-kong", "seoul", "tokyo", "singapore", "dubai", "frankfurt"]
# The international flights of these airports' cities use another airport.
SECONDARY_AIRPORT_IDS = {"SHA", "CTU", "GMP", "TSA", "DMK"}
NARROW_BODY_AIRCRAFT = ["A320", "A321", "B737-800", "C919"]
WIDE_BODY_AIRCRAFT = ["A330-300", "A350-900", "B777-300ER", "B787-9"]


@dataclass(frozen=True, kw_only=True)
class ScheduledFlight:
    carrier: NamedEntity
    flight_number: str
    aircraft: str
    departure_time: time
    duration: timedelta
    departure_airport: Place
    arrival_airport: Place
    stops: list[City]


def list_airports(city: City, *, is_international: bool) -> list[Place]:
    return [
        airport for airport in city.airports if not (is_international and airport.id in SECONDARY_AIRPORT_IDS)
    ]


def is_regional(city: City) -> bool:
    """A regional city has no nonstop long-haul flights. Abroad, it is a city with one bundled district."""
    return city.tier is CityTier.TIER_3 or len(city.districts) == 1


def list_leg_distances(cities: list[City]) -> list[float]:
    return [compute_distance_km(start.coordinates, end.coordinates) for start, end in pairwise(cities)]


def select_hub(origin: City, destination: City) -> City:
    """Return the hub with the smallest detour."""
    legs_by_hub_id = {
        hub_id: list_leg_distances([origin, get_city(hub_id), destination]) for hub_id in HUB_CITY_IDS
    }
    hub_ids = [hub_id for hub_id, legs in legs_by_hub_id.items() if min(legs) >= MIN_LEG_DISTANCE_KM]
    return get_city(min(hub_ids, key=lambda hub_id: sum(legs_by_hub_id[hub_id])))


def generate_duration(random: Random, cities: list[City]) -> timedelta:
    legs = list_leg_distances(cities)
    minutes = sum(TAXI_AND_CLIMB_MINUTES + 60 * leg / CRUISE_SPEED_KM_PER_HOUR for leg in legs)
    minutes += random.randint(-5, 15) + random.randint(90, 240) * (len(legs) - 1)
    return timedelta(minutes=round(minutes / 5) * 5)


@lru_cache
def generate_schedule(origin_city_id: str, destination_city_id: str) -> list[ScheduledFlight]:
    origin, destination = get_city(origin_city_id), get_city(destination_city_id)
    distance_km = compute_distance_km(origin.coordinates, destination.coordinates)
    if not origin.airports or not destination.airports or distance_km < MIN_DISTANCE_KM:
        return []

    random = Random(f"{origin.id} {destination.id}")
    flight_count = max(
        MIN_FLIGHT_COUNT, round(TRAFFIC_WEIGHTS[origin.tier] * TRAFFIC_WEIGHTS[destination.tier])
    )
    fixed_times = FIXED_FARES_BY_ROUTE.get((origin.id, destination.id), {})
    departure_times = sorted({*random.sample(DEPARTURE_TIMES, flight_count), *fixed_times})
    numbers = random.sample(range(1000, 10_000), len(departure_times))
    airlines = random.sample(AIRLINES, len(AIRLINES))
    is_international = is_international_route(origin.id, destination.id)
    is_long_haul = distance_km > LONG_HAUL_DISTANCE_KM
    requires_stop = distance_km > MAX_NONSTOP_DISTANCE_KM or any(map(is_regional, (origin, destination)))

    flights = []
    for index, departure_time in enumerate(departure_times):
        has_stop = is_long_haul and departure_time not in fixed_times and (requires_stop or index % 3 == 1)
        stops = [select_hub(origin, destination)] if has_stop else []
        carrier = airlines[index % len(airlines)]
        is_wide_body = is_long_haul or (flight_count >= 10 and random.random() < 0.3)
        flights.append(
            ScheduledFlight(
                carrier=carrier,
                flight_number=f"{carrier.id}{numbers[index]}",
                aircraft=random.choice(WIDE_BODY_AIRCRAFT if is_wide_body else NARROW_BODY_AIRCRAFT),
                departure_time=departure_time,
                duration=generate_duration(random, [origin, *stops, destination]),
                departure_airport=random.choice(list_airports(origin, is_international=is_international)),
                arrival_airport=random.choice(list_airports(destination, is_international=is_international)),
                stops=stops,
            )
        )
    return flights
