"""Who sells each flight, at which price and with which refund fees."""

from dataclasses import dataclass
from random import Random

from dev.gateway.flights.fixed import FIXED_FARES_BY_ROUTE
from dev.gateway.flights.schedule import ScheduledFlight
from dev.gateway.products import AGREEMENT_PRICE_FACTOR, round_price
from dev.gateway.suppliers import FLIGHT_AGENCIES
from farelane.cities.catalog import is_international_route
from farelane.suppliers.details import Cabin, NamedEntity
from farelane.suppliers.schemas import FlightQuery, PriceComponentKind, RateType

CABIN_PRICE_FACTORS = {Cabin.ECONOMY: 1, Cabin.PREMIUM_ECONOMY: 1.5, Cabin.BUSINESS: 3, Cabin.FIRST: 4.5}
# A route's prices spread evenly over this range of the full fare.
MIN_FARE_RATIO = 0.35
MAX_FARE_RATIO = 1.2
AIRPORT_FEE_YUAN = 50
# Refund fees in percent of the price, by the number of hours before departure until which they apply.
RESTRICTED_FEE_PERCENTS = {168: 20, 48: 40, 4: 70}
STANDARD_FEE_PERCENTS = {168: 5, 48: 15, 4: 30, 0: 50}
FLEXIBLE_FEE_PERCENTS = {48: 0, 4: 5, 0: 10}


@dataclass(frozen=True)
class Fare:
    supplier: NamedEntity
    rate_type: RateType
    price_yuan: int
    # The refund fee in yuan, by the number of hours before departure until which it applies.
    refund_fees: dict[int, int]


def split_price(
    price_yuan: int, distance_km: float, *, is_international: bool
) -> dict[PriceComponentKind, int]:
    if is_international:
        surcharges = {PriceComponentKind.TAXES: round(180 + distance_km * 0.09)}
    else:
        surcharges = {
            PriceComponentKind.AIRPORT_FEE: AIRPORT_FEE_YUAN,
            PriceComponentKind.FUEL_SURCHARGE: 40 if distance_km > 800 else 20,
        }
    return {PriceComponentKind.BASE_FARE: price_yuan - sum(surcharges.values())} | surcharges


def select_fee_percents(fare_ratio: float) -> dict[int, int]:
    if fare_ratio < 0.5:
        return RESTRICTED_FEE_PERCENTS
    return STANDARD_FEE_PERCENTS if fare_ratio < 0.9 else FLEXIBLE_FEE_PERCENTS


def generate_fares(
    random: Random, query: FlightQuery, flights: list[ScheduledFlight], distance_km: float
) -> list[list[Fare]]:
    """Return the fares of each of `flights`: one for every company, then the agreement fares."""
    route = (query.origin_city_id, query.destination_city_id)
    fixed_fares = FIXED_FARES_BY_ROUTE.get(route, {}) if query.cabin is Cabin.ECONOMY else {}
    reserved_prices = {fare.price_yuan for fare in fixed_fares.values()}
    economy_fare_yuan = (2200 if is_international_route(*route) else 1100) + 0.85 * distance_km
    full_fare_yuan = economy_fare_yuan * CABIN_PRICE_FACTORS[query.cabin]

    def create_fare(supplier: NamedEntity, rate_type: RateType, fare_ratio: float) -> Fare:
        factor = AGREEMENT_PRICE_FACTOR if rate_type is RateType.AGREEMENT else 1
        price = round_price(
            full_fare_yuan * fare_ratio * factor, step_yuan=10, reserved_prices=reserved_prices
        )
        fees = {hours: price * percent // 100 for hours, percent in select_fee_percents(fare_ratio).items()}
        return Fare(supplier, rate_type, price, fees)

    fares_by_flight = []
    price_ranks = random.sample(range(len(flights)), len(flights))
    for index, (flight, rank) in enumerate(zip(flights, price_ranks, strict=True)):
        if fixed := fixed_fares.get(flight.departure_time):
            fare = Fare(FLIGHT_AGENCIES[0], RateType.CORPORATE, fixed.price_yuan, fixed.refund_fees)
            fares_by_flight.append([fare])
            continue
        ratio = MIN_FARE_RATIO + (MAX_FARE_RATIO - MIN_FARE_RATIO) * (rank + random.random()) / len(flights)
        sellers = [*FLIGHT_AGENCIES, flight.carrier]
        seller = sellers[index % len(sellers)]
        rate_type = RateType.CORPORATE if seller is FLIGHT_AGENCIES[0] else RateType.PUBLIC
        agreement_suppliers = [seller] if seller is flight.carrier else [seller, flight.carrier]
        fares_by_flight.append(
            [create_fare(seller, rate_type, ratio)]
            + [create_fare(supplier, RateType.AGREEMENT, ratio) for supplier in agreement_suppliers]
        )
    return fares_by_flight
