"""The daily timetable of a city pair."""

from dataclasses import dataclass
from datetime import time, timedelta
from random import Random

from dev.gateway.products import round_price
from farelane.cities.distances import compute_distance_km
from farelane.cities.schemas import City, CityTier, Place
from farelane.suppliers.details import SeatAvailability, SeatClass

TRACK_DISTANCE_FACTOR = 1.2
# Two tier 3 cities that are further apart have no direct train.
MAX_REGIONAL_DISTANCE_KM = 300
MAX_HIGH_SPEED_DISTANCE_KM = 2400
HIGH_SPEED_YUAN_PER_KM = {SeatClass.SECOND_CLASS: 0.45, SeatClass.FIRST_CLASS: 0.74, SeatClass.BUSINESS: 1.45}
CONVENTIONAL_YUAN_PER_KM = {
    SeatClass.HARD_SEAT: 0.13,
    SeatClass.HARD_SLEEPER: 0.24,
    SeatClass.SOFT_SLEEPER: 0.38,
}

FIXED_ROUTE = ("beijing", "shanghai")
# By train number: the departure time and the fares of the high-speed classes in yuan.
FIXED_TRAINS = {
    "G1": (time(8), (553, 930, 1873)),
    "G3": (time(10), (576, 969, 1998)),
    "G5": (time(14), (598, 1006, 2036)),
    "G7": (time(19), (626, 1035, 2158)),
}
FIXED_DURATION = timedelta(hours=4, minutes=30)
FIXED_WAITLIST_TRAIN_NUMBER = "G7"
FIXED_PRICES = {price for _, prices in FIXED_TRAINS.values() for price in prices}
# Every direct train of this route is sold out.
SOLD_OUT_ROUTE = ("jinan", "hefei")


@dataclass(frozen=True, kw_only=True)
class ScheduledTrain:
    number: str
    is_high_speed: bool
    departure_station: Place
    arrival_station: Place
    departure_time: time
    duration: timedelta
    yuan_by_class: dict[SeatClass, int]
    # A class that is absent here has an availability that varies by date.
    fixed_availabilities: dict[SeatClass, SeatAvailability]


def list_fixed_trains(origin: City, destination: City) -> list[ScheduledTrain]:
    if (origin.id, destination.id) != FIXED_ROUTE:
        return []
    available = dict.fromkeys(HIGH_SPEED_YUAN_PER_KM, SeatAvailability.AVAILABLE)
    sold_out = dict.fromkeys(available, SeatAvailability.WAITLIST) | {
        SeatClass.BUSINESS: SeatAvailability.SOLD_OUT
    }
    return [
        ScheduledTrain(
            number=number,
            is_high_speed=True,
            departure_station=origin.stations[0],
            arrival_station=destination.stations[0],
            departure_time=departure_time,
            duration=FIXED_DURATION,
            yuan_by_class=dict(zip(HIGH_SPEED_YUAN_PER_KM, prices, strict=True)),
            fixed_availabilities=sold_out if number == FIXED_WAITLIST_TRAIN_NUMBER else available,
        )
        for number, (departure_time, prices) in FIXED_TRAINS.items()
    ]


def choose_station(random: Random, city: City, *, is_high_speed: bool) -> Place:
    """A city's first station is its main high-speed station."""
    return city.stations[0] if is_high_speed and random.random() < 0.8 else random.choice(city.stations)


def generate_schedule(origin: City, destination: City) -> list[ScheduledTrain]:
    direct_distance_km = compute_distance_km(origin.coordinates, destination.coordinates)
    small_city_count = [origin.tier, destination.tier].count(CityTier.TIER_3)
    is_connected = small_city_count < 2 or direct_distance_km <= MAX_REGIONAL_DISTANCE_KM
    if not (origin.stations and destination.stations and is_connected):
        return []
    random = Random(f"train {origin.id} {destination.id}")
    distance_km = direct_distance_km * TRACK_DISTANCE_FACTOR
    train_count = random.randint(5, 8) if small_city_count else random.randint(9, 14)
    trains = list_fixed_trains(origin, destination)
    for index, number in enumerate(random.sample(range(100, 2000), train_count)):
        is_high_speed = distance_km <= MAX_HIGH_SPEED_DISTANCE_KM and index % 4 != 3
        # Departures are spread from 06:00 to 22:00.
        hour, minute = divmod(6 * 60 + int((index + random.random()) * 16 * 60 / train_count), 60)
        speed_km_per_hour = random.uniform(215, 265) if is_high_speed else random.uniform(90, 115)
        rates = HIGH_SPEED_YUAN_PER_KM if is_high_speed else CONVENTIONAL_YUAN_PER_KM
        price_factor = random.uniform(0.97, 1.12)
        is_sold_out = (origin.id, destination.id) == SOLD_OUT_ROUTE
        trains.append(
            ScheduledTrain(
                number=f"{'G' if is_high_speed else random.choice('KTZ')}{number}",
                is_high_speed=is_high_speed,
                departure_station=choose_station(random, origin, is_high_speed=is_high_speed),
                arrival_station=choose_station(random, destination, is_high_speed=is_high_speed),
                departure_time=time(hour, minute),
                duration=timedelta(minutes=10 + round(distance_km / speed_km_per_hour * 60)),
                yuan_by_class={
                    seat_class: round_price(
                        (distance_km + 20) * rate * price_factor, step_yuan=1, reserved_prices=FIXED_PRICES
                    )
                    for seat_class, rate in rates.items()
                },
                fixed_availabilities=dict.fromkeys(rates, SeatAvailability.WAITLIST) if is_sold_out else {},
            )
        )
    return trains
