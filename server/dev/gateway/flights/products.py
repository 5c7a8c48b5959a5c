from collections.abc import Iterator
from datetime import datetime, timedelta
from random import Random
from zlib import crc32

from dev.gateway.flights.fares import generate_fares, split_price
from dev.gateway.flights.schedule import ScheduledFlight, generate_schedule
from dev.gateway.geography import (
    convert_to_local_time,
    create_local_time,
    summarize_city,
)
from dev.gateway.offer_ids import encode_query
from dev.gateway.products import FEN_PER_YUAN, Product, create_price_components
from farelane.cities.catalog import find_city, get_city, is_international_route
from farelane.cities.distances import compute_distance_km
from farelane.cities.schemas import City, CityTier, Place
from farelane.suppliers.details import Baggage, Cabin, FlightDetails, FlightEndpoint, NamedEntity
from farelane.suppliers.schemas import FeeTier, FlightQuery, RateType

BAGGAGE_BY_CABIN = {
    Cabin.ECONOMY: Baggage(cabin_kg=5, checked_kg=20),
    Cabin.PREMIUM_ECONOMY: Baggage(cabin_kg=8, checked_kg=25),
    Cabin.BUSINESS: Baggage(cabin_kg=10, checked_kg=30),
    Cabin.FIRST: Baggage(cabin_kg=10, checked_kg=40),
}
MIN_MEAL_DURATION = timedelta(minutes=130)


def create_endpoint(city: City, airport: Place, carrier: NamedEntity, instant: datetime) -> FlightEndpoint:
    terminal_number = 1 + crc32(f"{airport.id} {carrier.id}".encode()) % 2
    return FlightEndpoint(
        city=summarize_city(city),
        airport=NamedEntity(id=airport.id, name=airport.name),
        terminal=None if city.tier is CityTier.TIER_3 else f"T{terminal_number}",
        local_time=convert_to_local_time(instant, city),
    )


def generate_details(random: Random, query: FlightQuery, flight: ScheduledFlight) -> FlightDetails:
    origin, destination = get_city(query.origin_city_id), get_city(query.destination_city_id)
    departs_at = create_local_time(query.departure_date, flight.departure_time, origin)
    return FlightDetails(
        carrier=flight.carrier,
        flight_number=flight.flight_number,
        aircraft=flight.aircraft,
        cabin=query.cabin,
        departure=create_endpoint(origin, flight.departure_airport, flight.carrier, departs_at),
        arrival=create_endpoint(
            destination, flight.arrival_airport, flight.carrier, departs_at + flight.duration
        ),
        stops=[summarize_city(stop) for stop in flight.stops],
        baggage=BAGGAGE_BY_CABIN[query.cabin],
        has_meal=query.cabin is not Cabin.ECONOMY or flight.duration >= MIN_MEAL_DURATION,
        remaining_seat_count=random.randint(1, 9) if random.random() < 0.25 else None,
    )


def generate_flight_products(query: FlightQuery) -> Iterator[Product]:
    origin, destination = find_city(query.origin_city_id), find_city(query.destination_city_id)
    if origin is None or destination is None:
        return
    random = Random(encode_query(query))
    distance_km = compute_distance_km(origin.coordinates, destination.coordinates)
    is_international = is_international_route(origin.id, destination.id)
    flights = generate_schedule(origin.id, destination.id)
    for flight, fares in zip(flights, generate_fares(random, query, flights, distance_km), strict=True):
        details = generate_details(random, query, flight)
        for fare in fares:
            yield Product(
                details=details,
                supplier=fare.supplier,
                rate_type=fare.rate_type,
                is_direct_store=fare.supplier is flight.carrier and fare.rate_type is RateType.PUBLIC,
                price_components=create_price_components(
                    split_price(fare.price_yuan, distance_km, is_international=is_international)
                ),
                refund_fee_tiers=[
                    FeeTier(
                        until=convert_to_local_time(details.starts_at - timedelta(hours=hours), origin),
                        fee_fen=fee_yuan * FEN_PER_YUAN,
                    )
                    for hours, fee_yuan in fare.refund_fees.items()
                ],
                sales_end_at=details.starts_at,
            )
