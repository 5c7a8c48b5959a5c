from enum import StrEnum

from pydantic import AwareDatetime

from farelane.cities.catalog import CityId, StationId
from farelane.companies.schemas import Person
from farelane.core.schemas import CalendarDate, RequestSchema, ResponseSchema
from farelane.policies.schemas import PolicyLimit, Verdict
from farelane.profiles.schemas import MaskedDocument
from farelane.suppliers.details import Cabin, NamedEntity, TravelType
from farelane.suppliers.schemas import SupplierOffer
from farelane.trips.schemas import TripReference


class SearchParameters(RequestSchema):
    """The fields of every travel type's query. `type` determines which are required."""

    type: TravelType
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


class Blocker(StrEnum):
    """Why the user cannot book yet."""

    COMPANY_NOT_ACTIVATED = "company_not_activated"
    TRIP_REQUIRED = "trip_required"
    TRAVELLER_DETAILS_REQUIRED = "traveller_details_required"
    PASSPORT_REQUIRED = "passport_required"
    SOLD_OUT = "sold_out"


class OfferView(ResponseSchema):
    """`id` is what the app sends to book. `offer.id` is the supplier's own."""

    id: str
    offer: SupplierOffer
    verdict: Verdict
    is_lowest_price: bool


class SearchResponse(ResponseSchema):
    # In ascending order of price.
    offers: list[OfferView]
    failed_suppliers: list[NamedEntity]
    # Set if the date is beyond the sales window.
    sales_open_at: AwareDatetime | None
    limit: PolicyLimit
    trip: TripReference | None
    blocker: Blocker | None


class MaskedPassenger(ResponseSchema):
    masked_mobile: str | None
    document: MaskedDocument


class Checkout(OfferView):
    """Everything that the user confirms before ordering."""

    trip: TripReference | None
    cost_centre_name: str | None
    # None if the travel type needs no document, or the user has no suitable one.
    passenger: MaskedPassenger | None
    blocker: Blocker | None
    # Who would be asked to approve. Empty for an offer in policy, or when nobody can.
    assignees: list[Person]
    points_balance: int
    spendable_points: int
    price_after_points_fen: int
