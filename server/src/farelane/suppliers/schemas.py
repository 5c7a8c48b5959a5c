"""The supplier gateway's contract. The HTTP adapter sends these models as JSON."""

from datetime import date
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AwareDatetime, BaseModel, Field

from farelane.core.language import LocalizedText
from farelane.core.schemas import ResponseSchema
from farelane.suppliers.details import Cabin, Details, NamedEntity, TravelType

# The longest stay that one hotel booking covers.
MAX_NIGHT_COUNT = 30


class RideFeature(StrEnum):
    """The optional fields of a `CarQuery` that a supplier reads."""

    ADDRESSES = "addresses"
    SCHEDULING = "scheduling"
    FLIGHT_TRACKING = "flight_tracking"


class Supplier(NamedEntity):
    travel_type: TravelType
    ride_features: list[RideFeature] = Field(default_factory=list)


class FlightQuery(BaseModel):
    type: Literal[TravelType.FLIGHT] = TravelType.FLIGHT
    origin_city_id: str
    destination_city_id: str
    departure_date: date
    cabin: Cabin


class HotelQuery(BaseModel):
    type: Literal[TravelType.HOTEL] = TravelType.HOTEL
    city_id: str
    check_in_date: date
    check_out_date: date
    # A gateway that returns only some of the city's hotels includes those near this point and of this name.
    latitude: float | None = None
    longitude: float | None = None
    hotel_name: str = ""


class TrainQuery(BaseModel):
    type: Literal[TravelType.TRAIN] = TravelType.TRAIN
    origin_city_id: str
    destination_city_id: str
    departure_date: date


class CarQuery(BaseModel):
    type: Literal[TravelType.CAR] = TravelType.CAR
    # The bundled place that is nearest to the pickup coordinates.
    pickup_place_id: str
    pickup_latitude: float
    pickup_longitude: float
    drop_off_place_id: str
    # Null if the ride ends at the bundled place itself.
    drop_off_latitude: float | None = None
    drop_off_longitude: float | None = None
    # The traveller's text for the driver. An approximate point only indicates the area.
    pickup_address: str = ""
    drop_off_address: str = ""
    is_pickup_approximate: bool = False
    is_drop_off_approximate: bool = False
    # Null for an immediate ride.
    pickup_time: AwareDatetime | None = None
    # A flight that lands at the pickup. `pickup_time` assumes that it is on time.
    flight_number: str | None = None


class MealQuery(BaseModel):
    type: Literal[TravelType.MEAL] = TravelType.MEAL
    city_id: str
    latitude: float
    longitude: float
    dining_time: AwareDatetime
    diner_count: int = Field(ge=1)


SearchQuery = Annotated[
    FlightQuery | HotelQuery | TrainQuery | CarQuery | MealQuery, Field(discriminator="type")
]


class SearchRequest(BaseModel):
    query: SearchQuery
    # The company's agreement codes by supplier id. Only these suppliers may return agreement rates.
    agreement_codes: dict[str, str]


class RateType(StrEnum):
    CORPORATE = "corporate"
    AGREEMENT = "agreement"
    PUBLIC = "public"


class PriceComponentKind(StrEnum):
    BASE_FARE = "base_fare"
    AIRPORT_FEE = "airport_fee"
    FUEL_SURCHARGE = "fuel_surcharge"
    ROOM_RATE = "room_rate"
    MEAL = "meal"
    TAXES = "taxes"


class PriceComponent(ResponseSchema):
    kind: PriceComponentKind
    amount_fen: int


class FeeTier(ResponseSchema):
    """The refund fee up to and including `until`, which carries the UTC offset of the service's city."""

    until: AwareDatetime
    fee_fen: int = Field(ge=0)


class SupplierOffer(ResponseSchema):
    # Opaque. It identifies the product, and stays valid for `reprice_offer` after `expires_at`.
    id: str
    supplier: NamedEntity
    rate_type: RateType
    is_direct_store: bool
    price_fen: int = Field(ge=0)
    # The amounts sum to `price_fen`.
    price_components: list[PriceComponent]
    # In ascending order of `until`. There is no refund after the last tier.
    refund_fee_tiers: list[FeeTier]
    expires_at: AwareDatetime
    details: Details


class SearchResult(BaseModel):
    offers: list[SupplierOffer]
    failed_suppliers: list[NamedEntity]
    # Set, with no offers, if the date is beyond the sales window.
    sales_open_at: AwareDatetime | None = None


class DocumentType(StrEnum):
    RESIDENT_ID = "resident_id"
    PASSPORT = "passport"
    HONG_KONG_MACAO_PERMIT = "hong_kong_macao_permit"
    TAIWAN_PERMIT = "taiwan_permit"


class Document(BaseModel):
    type: DocumentType
    number: str = Field(repr=False)


class Passenger(BaseModel):
    name: str = Field(repr=False)
    mobile: str | None = Field(repr=False)
    document: Document | None


class RejectionReason(StrEnum):
    SOLD_OUT = "sold_out"
    PRICE_CHANGED = "price_changed"
    QUOTE_EXPIRED = "quote_expired"
    NOT_REFUNDABLE = "not_refundable"
    NOT_CHANGEABLE = "not_changeable"
    DEADLINE_PASSED = "deadline_passed"
    DECLINED = "declined"


class Rejection(BaseModel):
    status: Literal["rejected"] = "rejected"
    reason: RejectionReason


class RefundQuote(BaseModel):
    id: str
    fee_fen: int = Field(ge=0)
    # No later than the next fee tier boundary.
    expires_at: AwareDatetime


class ChangeQuote(RefundQuote):
    """`fee_fen` excludes the fare difference."""

    # The new offer at its current price, with the refund fee tiers that the booking has after the change.
    offer: SupplierOffer


class WriteRequest(BaseModel):
    """A repeat with the same `operation_id` returns the first result. No write starts after `deadline`."""

    operation_id: UUID
    deadline: AwareDatetime


class SeatPreference(StrEnum):
    WINDOW = "window"
    AISLE = "aisle"


class BookingOptions(ResponseSchema):
    """The traveller's choices that the supplier needs."""

    seat_preference: SeatPreference | None = None
    # If false, a sold-out train is rejected with `sold_out`.
    accepts_waitlist: bool = False
    driver_note: str = ""


class BookingRequest(WriteRequest):
    offer_id: str
    # The gateway rejects with `price_changed` if it cannot book at this price.
    price_fen: int
    passenger: Passenger
    # The other guests of a hotel room.
    roommates: list[Passenger] = []
    options: BookingOptions = BookingOptions()
    # The part of `price_fen` that the traveller pays at the restaurant. The company is charged the rest.
    traveller_paid_fen: int = 0


class ConfirmationRequest(WriteRequest):
    booking_id: str
    quote_id: str


class CancellationRequest(WriteRequest):
    booking_id: str


class BookingStatus(StrEnum):
    # A train waitlist, or a ride without a driver. It ends `confirmed`, `cancelled` or `expired`.
    WAITLISTED = "waitlisted"
    EXPIRED = "expired"
    CONFIRMED = "confirmed"
    REFUNDED = "refunded"
    CANCELLED = "cancelled"
    SUPPLIER_CANCELLED = "supplier_cancelled"


class FlightState(StrEnum):
    ON_TIME = "on_time"
    DELAYED = "delayed"
    DEPARTED = "departed"
    LANDED = "landed"
    CANCELLED = "cancelled"


class FlightStatus(ResponseSchema):
    state: FlightState
    delay_minutes: int
    # Both carry the UTC offset of their airport.
    estimated_departure_time: AwareDatetime
    estimated_arrival_time: AwareDatetime
    gate: str | None


class TrainSeat(ResponseSchema):
    carriage: str
    number: str


class RideState(StrEnum):
    # Booked for later. The driver has not set out.
    SCHEDULED = "scheduled"
    MATCHING = "matching"
    DRIVER_EN_ROUTE = "driver_en_route"
    DRIVER_ARRIVED = "driver_arrived"
    IN_PROGRESS = "in_progress"
    COMPLETED = "completed"
    NO_DRIVER = "no_driver"
    CANCELLED = "cancelled"


class Driver(ResponseSchema):
    name: LocalizedText
    rating: float = Field(ge=0, le=5)
    vehicle: LocalizedText
    plate: str
    phone: str | None = None


class RideStatus(ResponseSchema):
    state: RideState
    # None until a driver is matched, except for the times of a scheduled ride.
    # The times carry the UTC offset of the pickup city.
    driver: Driver | None = None
    estimated_pickup_time: AwareDatetime | None = None
    estimated_drop_off_time: AwareDatetime | None = None
    # None until the ride is completed.
    final_fare_fen: int | None = Field(default=None, ge=0)


class Booking(ResponseSchema):
    id: str
    status: BookingStatus
    # What the traveller quotes at the counter.
    confirmation_number: str
    flight_status: FlightStatus | None = None
    seat: TrainSeat | None = None
    ride_status: RideStatus | None = None
    # What the traveller shows at a restaurant.
    voucher_code: str | None = None


class Success(BaseModel):
    status: Literal["succeeded"] = "succeeded"
    booking: Booking


class Pending(BaseModel):
    status: Literal["pending"] = "pending"


class NotFound(BaseModel):
    status: Literal["not_found"] = "not_found"


WriteResult = Annotated[Success | Pending | Rejection, Field(discriminator="status")]
OperationResult = Annotated[Success | Pending | Rejection | NotFound, Field(discriminator="status")]
