from datetime import date
from enum import StrEnum
from itertools import combinations
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, BaseModel, Field, ValidationInfo, field_validator

from farelane.cities.catalog import CityId, get_city
from farelane.core.errors import FieldValueError
from farelane.core.language import LocalizedText
from farelane.core.schemas import (
    END_BEFORE_START,
    CalendarDate,
    Name,
    RequestSchema,
    ResponseSchema,
    create_amount_validator,
    create_date_order_validator,
)
from farelane.suppliers.details import Cabin, SeatClass, TravelType
from farelane.suppliers.schemas import Supplier

CapFen = Annotated[int, Field(strict=True), AfterValidator(create_amount_validator(100_000_00))]
MAX_CITY_CAP_COUNT = 200
INCOMPLETE_DATES = LocalizedText(en="Choose both dates, or neither.", zh="请同时选择起止日期，或都不选。")
OVERLAPPING_CITY_CAPS = LocalizedText(
    en="{city} has two limits for the same nights.", zh="{city}在相同日期有两个住宿标准。"
)


class HotelCaps(BaseModel):
    """One field for each `CityTier`."""

    tier_1: CapFen
    tier_2: CapFen
    tier_3: CapFen
    outside_mainland: CapFen


class CityCap(BaseModel):
    """Replaces the cap of the city's tier: always, or for the nights from `start_date` to `end_date`."""

    city_id: CityId
    max_per_night_fen: CapFen
    start_date: CalendarDate | None = None
    end_date: CalendarDate | None = Field(default=None, validate_default=True)

    @field_validator("end_date")
    @classmethod
    def validate_dates(cls, end_date: date | None, info: ValidationInfo) -> date | None:
        start_date = info.data.get("start_date")
        if (start_date is None) != (end_date is None):
            raise FieldValueError(INCOMPLETE_DATES)
        if start_date and end_date and end_date < start_date:
            raise FieldValueError(END_BEFORE_START)
        return end_date

    def includes_night(self, night: date | None) -> bool:
        return bool(night and self.start_date and self.end_date and self.start_date <= night <= self.end_date)

    def conflicts_with(self, other: "CityCap") -> bool:
        return self.city_id == other.city_id and (
            self.start_date == other.start_date
            or self.includes_night(other.start_date)
            or other.includes_night(self.start_date)
        )


class DayCounting(StrEnum):
    WHOLE_DAYS = "whole_days"
    # Leaving from noon on, or returning before noon, makes that day count half.
    NOON_CUTOFF = "noon_cutoff"


class DailyRates(HotelCaps):
    """The per diem of each `CityTier`."""


class PerDiemRules(BaseModel):
    daily_fen: DailyRates
    day_counting: DayCounting
    # Of the daily rate, for a meal that the company booked.
    breakfast_deduction_percent: int = Field(ge=0, le=100)
    lunch_deduction_percent: int = Field(ge=0, le=100)
    dinner_deduction_percent: int = Field(ge=0, le=100)


class PolicyRules(BaseModel):
    flight_max_cabin: Cabin
    flight_max_domestic_price_fen: CapFen
    flight_max_international_price_fen: CapFen
    hotel_max_per_night_fen: HotelCaps
    train_max_seat: SeatClass
    car_max_per_ride_fen: CapFen
    # None pays no per diem, or no mileage.
    per_diem: PerDiemRules | None = None
    mileage_fen_per_km: (
        Annotated[int, Field(strict=True), AfterValidator(create_amount_validator(100_00))] | None
    ) = None
    meal_max_per_person_fen: CapFen
    meal_max_diner_count: int = Field(ge=1, le=20)
    require_request: bool
    # The travel types that need no trip request despite `require_request`.
    request_exempt_types: list[TravelType] = Field(default=[], max_length=len(TravelType))
    hotel_city_caps: list[CityCap] = Field(default=[], max_length=MAX_CITY_CAP_COUNT)
    flight_min_advance_days: int | None = Field(default=None, ge=1, le=60)
    # How far a fare may exceed the lowest one that departs within two hours of it.
    flight_max_above_lowest_fen: CapFen | None = None

    def requires_request(self, travel_type: TravelType) -> bool:
        return self.require_request and travel_type not in self.request_exempt_types

    def get_hotel_cap_fen(self, city_id: str, night: date | None) -> int:
        """The city's cap for that date precedes its undated cap, which precedes that of its tier."""
        cap_fen: int = getattr(self.hotel_max_per_night_fen, get_city(city_id).tier)
        for city_cap in self.hotel_city_caps:
            if city_cap.city_id == city_id and city_cap.includes_night(night):
                return city_cap.max_per_night_fen
            if city_cap.city_id == city_id and city_cap.start_date is None:
                cap_fen = city_cap.max_per_night_fen
        return cap_fen

    @field_validator("hotel_city_caps")
    @classmethod
    def validate_city_caps(cls, city_caps: list[CityCap]) -> list[CityCap]:
        for first, second in combinations(city_caps, 2):
            if first.conflicts_with(second):
                raise FieldValueError(OVERLAPPING_CITY_CAPS.interpolate(city=get_city(first.city_id).name))
        return city_caps


class TravelPolicy(PolicyRules):
    """The policy that applies to one traveller."""

    # Empty for a default policy that was never named.
    name: str


class PolicyForm(RequestSchema):
    name: Name
    # Each grade leaves the policy that it had. The default policy ignores them.
    grade_ids: list[UUID] = Field(max_length=500)


class PolicyView(ResponseSchema):
    id: UUID
    name: str
    is_default: bool
    grade_ids: list[UUID]
    employee_count: int
    rules: PolicyRules


class PriceUnit(StrEnum):
    TICKET = "ticket"
    NIGHT = "night"
    RIDE = "ride"
    PERSON = "person"


class PolicyLimit(ResponseSchema):
    """The part of a policy that applies to one search or offer."""

    # None for trains, whose limit is a seat class.
    max_unit_price_fen: int | None
    unit: PriceUnit
    max_cabin: Cabin | None = None
    max_seat_class: SeatClass | None = None
    max_diner_count: int | None = None
    min_advance_days: int | None = None
    max_above_lowest_fen: int | None = None
    # Set for a stay whose nights have different caps. `max_unit_price_fen` is then their average.
    max_total_fen: int | None = None
    policy_name: str = ""


class FlightContext(ResponseSchema):
    """What the policy check reads beyond the offer. Repricing does not update it."""

    # The calendar days from booking to departure, at the origin.
    advance_days: int
    # The lowest fare of the search that departs within two hours, if it is known.
    nearby_lowest_fen: int | None = None


class PriceViolation(ResponseSchema):
    kind: Literal["price"] = "price"
    unit: PriceUnit
    limit_fen: int
    actual_fen: int
    # For the whole order, not per unit.
    total_excess_fen: int


class CabinViolation(ResponseSchema):
    kind: Literal["cabin"] = "cabin"
    limit: Cabin
    actual: Cabin


class SeatClassViolation(ResponseSchema):
    kind: Literal["seat_class"] = "seat_class"
    limit: SeatClass
    actual: SeatClass


class DinerCountViolation(ResponseSchema):
    kind: Literal["diner_count"] = "diner_count"
    limit: int
    actual: int


class AdvanceViolation(ResponseSchema):
    kind: Literal["advance"] = "advance"
    limit_days: int
    actual_days: int


class LowestFareViolation(ResponseSchema):
    """`limit_fen` and `actual_fen` are amounts above `lowest_fen`."""

    kind: Literal["lowest_fare"] = "lowest_fare"
    lowest_fen: int
    limit_fen: int
    actual_fen: int


class BudgetViolation(ResponseSchema):
    """The amounts are those at submission. Repricing does not update them."""

    kind: Literal["budget"] = "budget"
    cost_centre_name: str
    remaining_fen: int
    # The price before points, of both legs in a transfer. For a change, its fee and fare difference.
    actual_fen: int


class DuplicateViolation(ResponseSchema):
    """The passenger already has a room for one of the nights, or a ride at that time."""

    kind: Literal["duplicate"] = "duplicate"
    travel_type: TravelType
    held_title: LocalizedText


Violation = Annotated[
    PriceViolation
    | CabinViolation
    | SeatClassViolation
    | DinerCountViolation
    | AdvanceViolation
    | LowestFareViolation
    | BudgetViolation
    | DuplicateViolation,
    Field(discriminator="kind"),
]


class Verdict(ResponseSchema):
    in_policy: bool
    limit: PolicyLimit
    # The limit for the whole order.
    cap_fen: int
    # The price per `limit.unit`, rounded up.
    unit_price_fen: int
    violations: list[Violation]
    # What the order earns when the supplier confirms it.
    points: int
    # The excess over the cap that the traveller chose to pay at the restaurant.
    traveller_paid_fen: int = 0
    # The fees of the order's changes, which the check adds to its price.
    fees_fen: int = 0
    flight_context: FlightContext | None = None


class AgreementForm(RequestSchema):
    supplier_id: Name
    travel_type: TravelType
    code: Name
    valid_from: CalendarDate
    valid_until: Annotated[CalendarDate, AfterValidator(create_date_order_validator("valid_from"))]


class AgreementView(ResponseSchema):
    id: UUID
    supplier: Supplier
    code: str
    valid_from: date
    valid_until: date
