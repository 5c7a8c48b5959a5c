from datetime import time
from enum import StrEnum
from uuid import UUID

from pydantic import AwareDatetime, Field

from farelane.cities.addresses import PlaceReference
from farelane.cities.catalog import CityId
from farelane.cities.places import Latitude, Longitude, PlaceId, StationId
from farelane.cities.schemas import CitySummary
from farelane.core.schemas import CalendarDate, Name, ResponseSchema, ShortText
from farelane.policies.schemas import PolicyLimit, Verdict
from farelane.suppliers.details import Cabin, NamedEntity, TravelType
from farelane.suppliers.schemas import SupplierOffer
from farelane.travel.travellers.schemas import MAX_TRAVELLER_COUNT, TravellerReference
from farelane.travel.trips.schemas import TripReference

MAX_DINER_COUNT = 20


class SearchParameters(PlaceReference):
    """The fields of every travel type's query. `type` determines which are required.

    The inherited place is a ride's pickup, or the centre of a restaurant or hotel search.
    """

    type: TravelType
    # The traveller, if it is not the user. `traveller_ids` names several employees or guests instead.
    employee_id: UUID | None = None
    traveller_ids: list[UUID] = Field(default=[], max_length=MAX_TRAVELLER_COUNT)
    # A room's limit is then the sum of the first two travellers' limits.
    shares_room: bool = False
    # The order that the chosen offer would change. Its passenger replaces the travellers.
    changed_order_id: UUID | None = None
    # The offer chosen for the previous leg of an itinerary. Departures before its arrival are omitted.
    previous_offer_id: Name | None = None
    origin_city_id: CityId | None = None
    destination_city_id: CityId | None = None
    # A station replaces its city in a train search, and limits the results to that station.
    origin_station_id: StationId | None = None
    destination_station_id: StationId | None = None
    departure_date: CalendarDate | None = None
    cabin: Cabin = Cabin.ECONOMY
    city_id: CityId | None = None
    check_in_date: CalendarDate | None = None
    check_out_date: CalendarDate | None = None
    hotel_name: ShortText = ""
    # These four are read like the inherited place.
    drop_off_place_id: PlaceId | None = None
    drop_off_latitude: Latitude | None = None
    drop_off_longitude: Longitude | None = None
    drop_off_address: ShortText = ""
    # Local to the pickup. Without both, the ride is immediate.
    pickup_date: CalendarDate | None = None
    pickup_time: time | None = None
    # An airport pickup follows this flight instead. The time is its scheduled arrival.
    flight_number: str | None = Field(default=None, pattern=r"^[A-Za-z0-9]{3,10}$")
    flight_arrival_time: AwareDatetime | None = None
    # Local to the restaurant. Without both, the meal is immediate.
    dining_date: CalendarDate | None = None
    dining_time: time | None = None
    diner_count: int = Field(default=1, ge=1, le=MAX_DINER_COUNT)


class Blocker(StrEnum):
    """Why the user cannot book yet."""

    COMPANY_NOT_ACTIVATED = "company_not_activated"
    TRIP_REQUIRED = "trip_required"
    TRAVELLER_DETAILS_REQUIRED = "traveller_details_required"
    PASSPORT_REQUIRED = "passport_required"
    SOLD_OUT = "sold_out"
    SHARED_TRIP_REQUIRED = "shared_trip_required"
    DEPARTS_BEFORE_ARRIVAL = "departs_before_arrival"


class ExcessOption(ResponseSchema):
    """The terms of a meal over the cap if the traveller pays the excess."""

    company_paid_fen: int
    traveller_paid_fen: int
    in_policy: bool


class OfferView(ResponseSchema):
    """`id` is what the app sends to book. `offer.id` is the supplier's own."""

    id: str
    offer: SupplierOffer
    verdict: Verdict
    is_lowest_price: bool
    # The price less `verdict.traveller_paid_fen`, before points.
    company_paid_fen: int
    excess_option: ExcessOption | None


class TransferView(ResponseSchema):
    """Two trains that connect. The price, duration and points cover both."""

    id: str
    legs: list[OfferView]
    transfer_city: CitySummary
    price_fen: int
    duration_minutes: int
    connection_minutes: int
    is_same_station: bool
    is_short_connection: bool
    # The second leg departs on a later date than the first arrives.
    is_overnight: bool
    in_policy: bool
    points: int


class SearchResponse(ResponseSchema):
    # In ascending order of price, or of distance for meals and for hotels near a place.
    offers: list[OfferView]
    # From the searched place, or else from the city centre.
    distance_metres_by_hotel_id: dict[str, int] = Field(default_factory=dict)
    failed_suppliers: list[NamedEntity]
    # By duration and then price. Only when no direct train has seats.
    transfers: list[TransferView]
    # True if the search of some legs failed.
    are_transfers_incomplete: bool
    # Set if the date is beyond the sales window.
    sales_open_at: AwareDatetime | None
    limit: PolicyLimit
    trip: TripReference | None
    blocker: Blocker | None
    # The first traveller whom `blocker` concerns.
    blocked_traveller: TravellerReference | None
