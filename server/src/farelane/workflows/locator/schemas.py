from enum import StrEnum

from pydantic import BaseModel

from farelane.cities.catalog import CityId
from farelane.companies.schemas import Person
from farelane.core.language import LocalizedText
from farelane.core.schemas import CalendarDate, ResponseSchema
from farelane.suppliers.details import FlightDetails, TrainDetails
from farelane.travel.trips.schemas import TripReference


class LocatorQuery(BaseModel):
    city_id: CityId
    # Local to the city.
    date: CalendarDate


class Presence(StrEnum):
    STAYING = "staying"
    ARRIVING = "arriving"
    LEAVING = "leaving"
    # Arrives and leaves on the date.
    PASSING = "passing"


class HotelContact(ResponseSchema):
    name: LocalizedText
    address: LocalizedText
    phone: str | None


class LocatedTraveller(ResponseSchema):
    traveller: Person
    # Set for a guest, who has no department.
    host_name: str | None
    department: str
    # A mainland number has no country code.
    mobile: str | None
    presence: Presence
    # The tickets that are under way to the city, or leave it, on the date.
    tickets: list[FlightDetails | TrainDetails]
    hotel: HotelContact | None
    trip: TripReference | None
