from collections.abc import Iterator
from datetime import datetime, timedelta
from random import Random

from dev.gateway.geography import convert_to_local_time
from dev.gateway.offer_ids import encode_query
from dev.gateway.products import FEN_PER_YUAN, Product, create_price_components, round_price
from dev.gateway.suppliers import RIDE_PROVIDERS
from farelane.cities.catalog import get_city
from farelane.cities.distances import compute_distance_km
from farelane.cities.places import LOCATION_BY_ID
from farelane.cities.schemas import CityTier, Coordinates
from farelane.core.language import LocalizedText
from farelane.suppliers.details import CarDetails, VehicleClass
from farelane.suppliers.schemas import CarQuery, FeeTier, PriceComponentKind, RateType

ROAD_DISTANCE_FACTOR = 1.3
CANCELLATION_FEE_YUAN = 5
# Longer than any wait for a driver. The ride's state, not this period, ends cancellation.
CANCELLATION_PERIOD = timedelta(hours=1)
PRICE_FACTORS = {
    VehicleClass.ECONOMY: 1.0,
    VehicleClass.COMFORT: 1.35,
    VehicleClass.BUSINESS: 2.1,
    VehicleClass.VAN: 2.5,
}
NEARBY_NAME = LocalizedText(en="Near {name}", zh="{name}附近")
# The first provider's fares in yuan, by pickup and drop-off. No other quote of the route has one of them.
FIXED_PRICES = {("SHA", "shanghai-lujiazui"): {VehicleClass.ECONOMY: 68, VehicleClass.BUSINESS: 188}}
FIXED_WAIT_MINUTES = 4
FIXED_DURATION_MINUTES = 35


def generate_ride_products(query: CarQuery, now: datetime) -> Iterator[Product]:
    pickup, drop_off = LOCATION_BY_ID.get(query.pickup_place_id), LOCATION_BY_ID.get(query.drop_off_place_id)
    if pickup is None or drop_off is None:
        return
    coordinates = Coordinates(latitude=query.pickup_latitude, longitude=query.pickup_longitude)
    if coordinates != pickup.coordinates:
        pickup = pickup.model_copy(
            update={"coordinates": coordinates, "name": NEARBY_NAME.interpolate(name=pickup.name)}
        )
    city = get_city(pickup.city.id)
    random = Random(encode_query(query))
    request_time = convert_to_local_time(now, city).replace(microsecond=0)
    distance_km = compute_distance_km(coordinates, drop_off.coordinates) * ROAD_DISTANCE_FACTOR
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
            yield Product(
                details=CarDetails(
                    pickup=pickup,
                    drop_off=drop_off,
                    vehicle_class=vehicle_class,
                    seat_count=6 if vehicle_class is VehicleClass.VAN else 4,
                    request_time=request_time,
                    wait_minutes=FIXED_WAIT_MINUTES
                    if vehicle_class in provider_prices
                    else random.randint(2, 9),
                    duration_minutes=FIXED_DURATION_MINUTES if fixed_prices else round(6 + distance_km * 1.2),
                    distance_metres=round(distance_km * 1000),
                ),
                supplier=provider,
                rate_type=RateType.CORPORATE,
                price_components=create_price_components({PriceComponentKind.BASE_FARE: price_yuan}),
                refund_fee_tiers=[
                    FeeTier(
                        until=request_time + CANCELLATION_PERIOD, fee_fen=CANCELLATION_FEE_YUAN * FEN_PER_YUAN
                    )
                ],
                sales_end_at=request_time + CANCELLATION_PERIOD,
            )
