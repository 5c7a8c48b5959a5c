from collections.abc import Iterator
from datetime import date, time, timedelta
from random import Random

from dev.gateway.geography import create_local_time
from dev.gateway.hotels.inventory import generate_hotels, generate_rooms
from dev.gateway.hotels.rates import CancellationPolicy, Rate, generate_rates
from dev.gateway.offer_ids import encode_query
from dev.gateway.products import FEN_PER_YUAN, Product, create_price_components
from farelane.cities.catalog import find_city
from farelane.cities.schemas import City
from farelane.suppliers.details import HotelDetails
from farelane.suppliers.schemas import FeeTier, HotelQuery, PriceComponent, PriceComponentKind

CHECK_IN_TIME = time(14)
CHECK_OUT_TIME = time(12)
CANCELLATION_TIME = time(18)
TAX_PERCENT = 6


def create_fee_tiers(rate: Rate, check_in_date: date, city: City) -> list[FeeTier]:
    last_deadline = create_local_time(check_in_date, CANCELLATION_TIME, city)
    match rate.cancellation_policy:
        case CancellationPolicy.FREE_UNTIL_CHECK_IN_DAY:
            return [FeeTier(until=last_deadline, fee_fen=0)]
        case CancellationPolicy.FREE_UNTIL_PREVIOUS_DAY:
            free_deadline = create_local_time(check_in_date - timedelta(days=1), CANCELLATION_TIME, city)
            return [
                FeeTier(until=free_deadline, fee_fen=0),
                FeeTier(until=last_deadline, fee_fen=rate.nightly_yuan // 2 * FEN_PER_YUAN),
            ]
        case CancellationPolicy.NON_REFUNDABLE:
            return []


def split_price(price_yuan: int) -> list[PriceComponent]:
    tax_yuan = price_yuan * TAX_PERCENT // (100 + TAX_PERCENT)
    return create_price_components(
        {PriceComponentKind.ROOM_RATE: price_yuan - tax_yuan, PriceComponentKind.TAXES: tax_yuan}
    )


def generate_hotel_products(query: HotelQuery) -> Iterator[Product]:
    city = find_city(query.city_id)
    night_count = (query.check_out_date - query.check_in_date).days
    if city is None or night_count < 1:
        return
    random = Random(encode_query(query))
    check_in_time = create_local_time(query.check_in_date, CHECK_IN_TIME, city)
    check_out_time = create_local_time(query.check_out_date, CHECK_OUT_TIME, city)
    sales_end_at = create_local_time(query.check_in_date + timedelta(days=1), time(6), city)
    for hotel in generate_hotels(city.id):
        for room_index, room in enumerate(generate_rooms(hotel)):
            for rate in generate_rates(random, city, hotel, room, room_index):
                yield Product(
                    details=HotelDetails(
                        hotel=hotel,
                        room=room,
                        has_breakfast=rate.has_breakfast,
                        check_in_time=check_in_time,
                        check_out_time=check_out_time,
                    ),
                    supplier=rate.supplier,
                    rate_type=rate.rate_type,
                    price_components=split_price(rate.nightly_yuan * night_count),
                    refund_fee_tiers=create_fee_tiers(rate, query.check_in_date, city),
                    sales_end_at=sales_end_at,
                )
