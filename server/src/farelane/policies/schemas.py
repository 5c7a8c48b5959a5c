from datetime import date
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, BaseModel, Field

from farelane.core.schemas import (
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


class HotelCaps(BaseModel):
    """One field for each `CityTier`."""

    tier_1: CapFen
    tier_2: CapFen
    tier_3: CapFen
    outside_mainland: CapFen


class PolicyRules(BaseModel):
    flight_max_cabin: Cabin
    flight_max_domestic_price_fen: CapFen
    flight_max_international_price_fen: CapFen
    hotel_max_per_night_fen: HotelCaps
    train_max_seat: SeatClass
    car_max_per_ride_fen: CapFen
    meal_max_per_person_fen: CapFen
    meal_max_diner_count: int = Field(ge=1, le=20)
    require_request: bool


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


class BudgetViolation(ResponseSchema):
    """The amounts are those at submission. Repricing does not update them."""

    kind: Literal["budget"] = "budget"
    cost_centre_name: str
    remaining_fen: int
    # The price before points, of both legs in a transfer. For a change, its fee and fare difference.
    actual_fen: int


Violation = Annotated[
    PriceViolation | CabinViolation | SeatClassViolation | DinerCountViolation | BudgetViolation,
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
