from uuid import UUID

from pydantic import AwareDatetime

from farelane.cities.schemas import Location
from farelane.core.schemas import ResponseSchema
from farelane.suppliers.details import TravelType


class BookedPlace(ResponseSchema):
    """The hotel, airport or station of an order."""

    location: Location
    type: TravelType
    # True for the hotel of a stay that is under way.
    is_current: bool


class AirportPickup(ResponseSchema):
    """A booked or requested ride that follows a flight."""

    order_id: UUID
    flight_number: str
    pickup_time: AwareDatetime


class PersonalPlaces(ResponseSchema):
    home: Location | None
    office: Location | None
    # In the order of travel.
    booked: list[BookedPlace]
    airport_pickups: list[AirportPickup]
