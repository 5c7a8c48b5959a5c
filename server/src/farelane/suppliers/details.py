"""What an offer sells. Every travel type has the properties that the one booking path reads."""

from datetime import datetime, time, timedelta
from enum import StrEnum
from typing import Annotated, Literal

from pydantic import AwareDatetime, Field, computed_field

from farelane.cities.schemas import CitySummary, Coordinates, Location
from farelane.core.language import LocalizedText
from farelane.core.schemas import ResponseSchema


class TravelType(StrEnum):
    FLIGHT = "flight"
    HOTEL = "hotel"
    TRAIN = "train"
    CAR = "car"
    MEAL = "meal"


class Cabin(StrEnum):
    """In ascending order."""

    ECONOMY = "economy"
    PREMIUM_ECONOMY = "premium_economy"
    BUSINESS = "business"
    FIRST = "first"


class SeatClass(StrEnum):
    """In ascending order."""

    HARD_SEAT = "hard_seat"
    SECOND_CLASS = "second_class"
    HARD_SLEEPER = "hard_sleeper"
    FIRST_CLASS = "first_class"
    SOFT_SLEEPER = "soft_sleeper"
    BUSINESS = "business"


class Amenity(StrEnum):
    WIFI = "wifi"
    GYM = "gym"
    POOL = "pool"
    PARKING = "parking"
    LAUNDRY = "laundry"
    RESTAURANT = "restaurant"
    MEETING_ROOM = "meeting_room"


class NamedEntity(ResponseSchema):
    id: str
    name: LocalizedText


class Endpoint(ResponseSchema):
    city: CitySummary
    # Carries the UTC offset of `city`.
    local_time: AwareDatetime


class FlightEndpoint(Endpoint):
    airport: NamedEntity
    terminal: str | None


class Baggage(ResponseSchema):
    cabin_kg: int
    checked_kg: int


class LegDetails(ResponseSchema):
    """A scheduled journey between two cities."""

    departure: Endpoint
    arrival: Endpoint

    @computed_field  # type: ignore[prop-decorator]
    @property
    def duration_minutes(self) -> int:
        return int((self.ends_at - self.starts_at).total_seconds()) // 60

    @property
    def starts_at(self) -> datetime:
        return self.departure.local_time

    @property
    def ends_at(self) -> datetime:
        return self.arrival.local_time

    @property
    def city_ids(self) -> list[str]:
        return [self.departure.city.id, self.arrival.city.id]

    @property
    def unit_count(self) -> int:
        return 1

    def build_title(self, number: str) -> LocalizedText:
        return LocalizedText(
            en="{origin} to {destination}, {number}", zh="{origin}至{destination} {number}"
        ).interpolate(origin=self.departure.city.name, destination=self.arrival.city.name, number=number)


class FlightDetails(LegDetails):
    type: Literal[TravelType.FLIGHT] = TravelType.FLIGHT
    carrier: NamedEntity
    flight_number: str
    aircraft: str
    cabin: Cabin
    departure: FlightEndpoint
    arrival: FlightEndpoint
    stops: list[CitySummary]
    baggage: Baggage
    has_meal: bool
    # None when the supplier reports no scarcity.
    remaining_seat_count: int | None

    @property
    def title(self) -> LocalizedText:
        return self.build_title(self.flight_number)


class TrainEndpoint(Endpoint):
    station: NamedEntity


class SeatAvailability(StrEnum):
    AVAILABLE = "available"
    # Sold out, but the supplier accepts a waitlist order.
    WAITLIST = "waitlist"
    SOLD_OUT = "sold_out"


class ClassFare(ResponseSchema):
    seat_class: SeatClass
    price_fen: int


class TrainDetails(LegDetails):
    """One seat class of one train."""

    type: Literal[TravelType.TRAIN] = TravelType.TRAIN
    train_number: str
    is_high_speed: bool
    seat_class: SeatClass
    departure: TrainEndpoint
    arrival: TrainEndpoint
    availability: SeatAvailability
    # None when the supplier reports no scarcity.
    remaining_seat_count: int | None
    # Every class of this train, sold out or not. The policy cap is one of these fares.
    class_fares: list[ClassFare]

    @property
    def title(self) -> LocalizedText:
        return self.build_title(self.train_number)


class Hotel(ResponseSchema):
    id: str
    name: LocalizedText
    # None for an independent hotel.
    chain: NamedEntity | None
    star_count: int = Field(ge=1, le=5)
    guest_rating: float = Field(ge=0, le=5)
    city: CitySummary
    district: NamedEntity
    address: LocalizedText
    coordinates: Coordinates
    amenities: list[Amenity]
    review_count: int | None = Field(default=None, ge=0)
    phone: str | None = None
    # The first is the cover.
    photo_urls: list[str] = Field(default_factory=list)


class Room(ResponseSchema):
    id: str
    name: LocalizedText
    bed: LocalizedText
    area_square_metres: int


class HotelDetails(ResponseSchema):
    type: Literal[TravelType.HOTEL] = TravelType.HOTEL
    hotel: Hotel
    room: Room
    has_breakfast: bool
    # Both carry the UTC offset of the hotel's city.
    check_in_time: AwareDatetime
    check_out_time: AwareDatetime

    @computed_field  # type: ignore[prop-decorator]
    @property
    def night_count(self) -> int:
        return (self.check_out_time.date() - self.check_in_time.date()).days

    @property
    def starts_at(self) -> datetime:
        return self.check_in_time

    @property
    def ends_at(self) -> datetime:
        return self.check_out_time

    @property
    def city_ids(self) -> list[str]:
        return [self.hotel.city.id]

    @property
    def unit_count(self) -> int:
        return self.night_count

    @property
    def title(self) -> LocalizedText:
        return self.hotel.name


class VehicleClass(StrEnum):
    ECONOMY = "economy"
    COMFORT = "comfort"
    BUSINESS = "business"
    VAN = "van"


class CarDetails(ResponseSchema):
    type: Literal[TravelType.CAR] = TravelType.CAR
    pickup: Location
    drop_off: Location
    vehicle_class: VehicleClass
    seat_count: int
    # When the ride was quoted, with the UTC offset of the pickup city.
    request_time: AwareDatetime
    # None for an immediate ride. It carries the same offset.
    pickup_time: AwareDatetime | None = None
    # Set if the supplier moves the pickup by this flight's delay.
    flight_number: str | None = None
    wait_minutes: int
    duration_minutes: int
    distance_metres: int

    @property
    def starts_at(self) -> datetime:
        return self.pickup_time or self.request_time

    @property
    def ends_at(self) -> datetime:
        return self.starts_at + timedelta(minutes=self.wait_minutes + self.duration_minutes)

    @property
    def city_ids(self) -> list[str]:
        return [self.pickup.city.id, self.drop_off.city.id]

    @property
    def unit_count(self) -> int:
        return 1

    @property
    def title(self) -> LocalizedText:
        return LocalizedText(en="{pickup} to {drop_off}", zh="{pickup}至{drop_off}").interpolate(
            pickup=self.pickup.name, drop_off=self.drop_off.name
        )


class Restaurant(ResponseSchema):
    id: str
    name: LocalizedText
    cuisine: NamedEntity
    guest_rating: float = Field(ge=0, le=5)
    city: CitySummary
    address: LocalizedText
    coordinates: Coordinates
    # Local times. If they are equal, the restaurant never closes.
    opening_time: time
    closing_time: time


class MealDetails(ResponseSchema):
    type: Literal[TravelType.MEAL] = TravelType.MEAL
    restaurant: Restaurant
    # From the point that was searched.
    distance_metres: int
    # Carries the UTC offset of the restaurant's city.
    dining_time: AwareDatetime
    duration_minutes: int
    diner_count: int = Field(ge=1)

    @property
    def starts_at(self) -> datetime:
        return self.dining_time

    @property
    def ends_at(self) -> datetime:
        return self.dining_time + timedelta(minutes=self.duration_minutes)

    @property
    def city_ids(self) -> list[str]:
        return [self.restaurant.city.id]

    @property
    def unit_count(self) -> int:
        return self.diner_count

    @property
    def title(self) -> LocalizedText:
        return self.restaurant.name


Details = Annotated[
    FlightDetails | HotelDetails | TrainDetails | CarDetails | MealDetails, Field(discriminator="type")
]


def get_availability(details: Details) -> SeatAvailability:
    """Suppliers list sold-out offers only for trains."""
    return details.availability if isinstance(details, TrainDetails) else SeatAvailability.AVAILABLE
