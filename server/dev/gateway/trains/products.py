from collections.abc import Iterator
from datetime import datetime
from random import Random

from dev.gateway.geography import create_local_time, summarize_city
from dev.gateway.offer_ids import encode_query
from dev.gateway.products import FEN_PER_YUAN, Product, create_price_components
from dev.gateway.suppliers import RAIL_AGENCY
from dev.gateway.trains.schedule import generate_schedule
from dev.gateway.trains.tariffs import create_refund_tiers
from farelane.cities.catalog import find_city
from farelane.cities.schemas import City, Place
from farelane.suppliers.details import ClassFare, NamedEntity, SeatAvailability, TrainDetails, TrainEndpoint
from farelane.suppliers.schemas import PriceComponentKind, RateType, TrainQuery

AVAILABILITY_WEIGHTS = {
    SeatAvailability.AVAILABLE: 85,
    SeatAvailability.WAITLIST: 11,
    SeatAvailability.SOLD_OUT: 4,
}


def create_endpoint(city: City, station: Place, local_time: datetime) -> TrainEndpoint:
    return TrainEndpoint(
        city=summarize_city(city),
        station=NamedEntity(id=station.id, name=station.name),
        local_time=local_time,
    )


def generate_seat_count(random: Random, availability: SeatAvailability) -> int | None:
    if availability is not SeatAvailability.AVAILABLE:
        return 0
    return random.randint(1, 20) if random.random() < 0.3 else None


def generate_train_products(query: TrainQuery) -> Iterator[Product]:
    origin, destination = find_city(query.origin_city_id), find_city(query.destination_city_id)
    if origin is None or destination is None:
        return
    random = Random(encode_query(query))
    for train in generate_schedule(origin, destination):
        departs_at = create_local_time(query.departure_date, train.departure_time, origin)
        fares = [
            ClassFare(seat_class=seat_class, price_fen=yuan * FEN_PER_YUAN)
            for seat_class, yuan in train.yuan_by_class.items()
        ]
        for seat_class, yuan in train.yuan_by_class.items():
            [availability] = random.choices(list(AVAILABILITY_WEIGHTS), list(AVAILABILITY_WEIGHTS.values()))
            availability = train.fixed_availabilities.get(seat_class, availability)
            yield Product(
                details=TrainDetails(
                    train_number=train.number,
                    is_high_speed=train.is_high_speed,
                    seat_class=seat_class,
                    departure=create_endpoint(origin, train.departure_station, departs_at),
                    arrival=create_endpoint(destination, train.arrival_station, departs_at + train.duration),
                    availability=availability,
                    remaining_seat_count=generate_seat_count(random, availability),
                    class_fares=fares,
                ),
                supplier=RAIL_AGENCY,
                rate_type=RateType.PUBLIC,
                price_components=create_price_components({PriceComponentKind.BASE_FARE: yuan}),
                refund_fee_tiers=create_refund_tiers(yuan * FEN_PER_YUAN, departs_at),
                sales_end_at=departs_at,
            )
