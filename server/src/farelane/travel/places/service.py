"""A user's own places: home, office, and those of their current and next orders."""

from datetime import datetime, timedelta

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.cities.addresses import create_address
from farelane.cities.catalog import get_city
from farelane.cities.places import OutsideServiceAreaError, find_location, get_nearest_location
from farelane.cities.schemas import CityTier, Location
from farelane.companies.models import User
from farelane.core.database import generate_id
from farelane.core.language import Language
from farelane.suppliers.details import (
    CarDetails,
    Details,
    FlightDetails,
    Hotel,
    HotelDetails,
    TrainDetails,
    TravelType,
)
from farelane.travel.orders.models import Order
from farelane.travel.orders.statuses import ACTIVE_STATUSES, BOOKED_STATUSES
from farelane.travel.places.models import PlaceLabel, SavedPlace
from farelane.travel.places.schemas import AirportPickup, BookedPlace, PersonalPlaces

# An order's places are listed from this long before it starts, until `PERIOD_AFTER_END` after it ends.
PERIOD_BEFORE_START = timedelta(days=8)
PERIOD_AFTER_END = timedelta(hours=12)
MAX_ORDER_COUNT = 8
# That of `ShortText`, since the app sends the address back in a search.
MAX_ADDRESS_LENGTH = 200


def build_hotel_address(hotel: Hotel, city_id: str, language: Language) -> str:
    """Name the hotel in the driver's language, and then in the traveller's `language` if that differs."""
    driver_language = Language.EN if get_city(city_id).tier is CityTier.OUTSIDE_MAINLAND else Language.ZH
    names = dict.fromkeys(map(hotel.name.translate, (driver_language, language)))
    return " / ".join(names)[:MAX_ADDRESS_LENGTH]


def find_hotel_location(hotel: Hotel, language: Language) -> Location | None:
    try:
        place = get_nearest_location(hotel.coordinates)
    except OutsideServiceAreaError:
        return None
    address = build_hotel_address(hotel, place.city.id, language)
    location = create_address(place, address=address, coordinates=hotel.coordinates)
    return location.model_copy(update={"name": hotel.name})


def list_order_locations(details: Details, language: Language) -> list[Location]:
    """An airport or station that is not bundled is omitted."""
    match details:
        case FlightDetails(departure=departure, arrival=arrival):
            locations = [find_location(departure.airport.id), find_location(arrival.airport.id)]
        case TrainDetails():
            locations = [find_location(stop.station.id) for stop in (details.departure, details.arrival)]
        case HotelDetails():
            locations = [find_hotel_location(details.hotel, language)]
        case _:
            locations = []
    return [location for location in locations if location]


async def list_booked_places(
    session: AsyncSession, *, user: User, language: Language, now: datetime
) -> list[BookedPlace]:
    statement = (
        select(Order.offer)
        .where(
            Order.user_id == user.id,
            Order.guest_id.is_(None),
            Order.type.in_([TravelType.FLIGHT, TravelType.TRAIN, TravelType.HOTEL]),
            Order.status.in_(BOOKED_STATUSES),
            Order.ends_at > now - PERIOD_AFTER_END,
            Order.starts_at < now + PERIOD_BEFORE_START,
        )
        .order_by(Order.starts_at)
        .limit(MAX_ORDER_COUNT)
    )
    place_by_name: dict[str, BookedPlace] = {}
    for offer in await session.scalars(statement):
        details = offer.details
        is_current = details.type is TravelType.HOTEL and details.starts_at <= now < details.ends_at
        for location in list_order_locations(details, language):
            if is_current or location.name.en not in place_by_name:
                place = BookedPlace(location=location, type=details.type, is_current=is_current)
                place_by_name[location.name.en] = place
    return list(place_by_name.values())


async def list_airport_pickups(session: AsyncSession, *, user: User, now: datetime) -> list[AirportPickup]:
    statement = select(Order.id, Order.offer).where(
        Order.user_id == user.id,
        Order.guest_id.is_(None),
        Order.type == TravelType.CAR,
        Order.status.in_(ACTIVE_STATUSES),
        Order.ends_at > now - PERIOD_AFTER_END,
    )
    return [
        AirportPickup(order_id=order_id, flight_number=ride.flight_number, pickup_time=ride.starts_at)
        for order_id, offer in await session.execute(statement)
        if isinstance(ride := offer.details, CarDetails) and ride.flight_number
    ]


async def get_personal_places(
    session: AsyncSession, *, user: User, language: Language, now: datetime
) -> PersonalPlaces:
    saved_places = await session.scalars(select(SavedPlace).where(SavedPlace.user_id == user.id))
    location_by_label = {place.label: place.location for place in saved_places}
    return PersonalPlaces(
        home=location_by_label.get(PlaceLabel.HOME),
        office=location_by_label.get(PlaceLabel.OFFICE),
        booked=await list_booked_places(session, user=user, language=language, now=now),
        airport_pickups=await list_airport_pickups(session, user=user, now=now),
    )


async def save_place(session: AsyncSession, *, user: User, label: PlaceLabel, location: Location) -> None:
    statement = insert(SavedPlace).values(
        id=generate_id(), company_id=user.company_id, user_id=user.id, label=label, location=location
    )
    await session.execute(
        statement.on_conflict_do_update(index_elements=["user_id", "label"], set_={"location": location})
    )


async def delete_saved_place(session: AsyncSession, *, user: User, label: PlaceLabel) -> None:
    await session.execute(delete(SavedPlace).where(SavedPlace.user_id == user.id, SavedPlace.label == label))
