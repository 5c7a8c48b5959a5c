from collections.abc import Iterator
from datetime import datetime, timedelta
from random import Random

from dev.gateway.geography import convert_to_local_time
from dev.gateway.offer_ids import encode_query
from dev.gateway.products import FEN_PER_YUAN, Product, create_price_components, round_price
from dev.gateway.suppliers import RIDE_PROVIDERS
from farelane.cities.addresses import create_address
from farelane.cities.catalog import get_city
from farelane.cities.distances import compute_distance_km
from farelane.cities.places import find_location
from farelane.cities.schemas import CityTier, Coordinates, Location
from farelane.suppliers.details import CarDetails, VehicleClass
from farelane.suppliers.schemas import CarQuery, FeeTier, PriceComponentKind, RateType

ROAD_DISTANCE_FACTOR = 1.3
MIN_DISTANCE_KM = 0.5
CANCELLATION_FEE_YUAN = 5
# Longer than any wait for a driver. The ride's state, not this period, ends cancellation.
CANCELLATION_PERIOD = timedelta(hours=1)
FLIGHT_CANCELLATION_PERIOD = timedelta(hours=12)
FREE_CANCELLATION_LEAD_TIME = timedelta(hours=1)
PRICE_FACTORS = {
    VehicleClass.ECONOMY: 1.0,
    VehicleClass.COMFORT: 1.35,
    VehicleClass.BUSINESS: 2.1,
    VehicleClass.VAN: 2.5,
}
# The first provider's fares in yuan, by pickup and drop-off. No other quote of the route has one of them.
FIXED_PRICES = {("SHA", "shanghai-lujiazui"): {VehicleClass.ECONOMY: 68, VehicleClass.BUSINESS: 188}}
FIXED_WAIT_MINUTES = 4
FIXED_DURATION_MINUTES = 35


def create_stop(
    place: Location, *, latitude: float | None, longitude: float | None, address: str, is_approximate: bool
) -> Location:
    if latitude is None or longitude is None:
        return place
    coordinates = Coordinates(latitude=latitude, longitude=longitude)
    if not address and coordinates == place.coordinates:
        return place
    return create_address(place, address=address, coordinates=None if is_approximate else coordinates)


def create_fee_tiers(query: CarQuery, starts_at: datetime) -> list[FeeTier]:
    period = FLIGHT_CANCELLATION_PERIOD if query.flight_number else CANCELLATION_PERIOD
    last_tier = FeeTier(until=starts_at + period, fee_fen=CANCELLATION_FEE_YUAN * FEN_PER_YUAN)
    if query.pickup_time is None:
        return [last_tier]
    return [FeeTier(until=starts_at - FREE_CANCELLATION_LEAD_TIME, fee_fen=0), last_tier]


def generate_ride_products(query: CarQuery, now: datetime) -> Iterator[Product]:
    pickup, drop_off = find_location(query.pickup_place_id), find_location(query.drop_off_place_id)
    if pickup is None or drop_off is None:
        return
    pickup = create_stop(
        pickup,
        latitude=query.pickup_latitude,
        longitude=query.pickup_longitude,
        address=query.pickup_address,
        is_approximate=query.is_pickup_approximate,
    )
    drop_off = create_stop(
        drop_off,
        latitude=query.drop_off_latitude,
        longitude=query.drop_off_longitude,
        address=query.drop_off_address,
        is_approximate=query.is_drop_off_approximate,
    )
    city = get_city(pickup.city.id)
    random = Random(encode_query(query))
    request_time = convert_to_local_time(now, city).replace(microsecond=0)
    pickup_time = query.pickup_time and convert_to_local_time(query.pickup_time, city)
    fee_tiers = create_fee_tiers(query, pickup_time or request_time)
    direct_distance_km = compute_distance_km(pickup.coordinates, drop_off.coordinates)
    distance_km = max(MIN_DISTANCE_KM, direct_distance_km * ROAD_DISTANCE_FACTOR)
    base_yuan = (14 + 2.6 * distance_km) * (3 if city.tier is CityTier.OUTSIDE_MAINLAND else 1)
    fixed_prices = FIXED_PRICES.get((pickup.id, drop_off.id), {})
    for provider in RIDE_PROVIDERS:
        provider_prices = fixed_prices if provider is RIDE_PROVIDERS[0] else {}
        for vehicle_class, factor in PRICE_FACTORS.items():
            price_yuan = provider_prices.get(vehicle_class) or round_price(
                base_yuan * factor * random.uniform(0.92, 1.12),
                step_yuan=1,
                reserved_prices=fixed_prices.values(),
            )
            wait_minutes = FIXED_WAIT_MINUTES if vehicle_class in provider_prices else random.randint(2, 9)
            yield Product(
                details=CarDetails(
                    pickup=pickup,
                    drop_off=drop_off,
                    vehicle_class=vehicle_class,
                    seat_count=6 if vehicle_class is VehicleClass.VAN else 4,
                    request_time=request_time,
                    pickup_time=pickup_time,
                    flight_number=query.flight_number,
                    wait_minutes=0 if pickup_time else wait_minutes,
                    duration_minutes=FIXED_DURATION_MINUTES if fixed_prices else round(6 + distance_km * 1.2),
                    distance_metres=round(distance_km * 1000),
                ),
                supplier=provider,
                rate_type=RateType.CORPORATE,
                price_components=create_price_components({PriceComponentKind.BASE_FARE: price_yuan}),
                refund_fee_tiers=fee_tiers,
                sales_end_at=fee_tiers[-1].until,
            )
