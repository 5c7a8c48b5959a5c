from datetime import date, datetime
from enum import StrEnum
from itertools import pairwise
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field, ValidationInfo, field_validator

from farelane.approvals.schemas import ApprovalProgress
from farelane.cities.catalog import CityId
from farelane.cities.schemas import CitySummary
from farelane.companies.schemas import CostCentreView, Person
from farelane.core.errors import FieldValueError
from farelane.core.language import LocalizedText
from farelane.core.schemas import (
    CalendarDate,
    Fen,
    Name,
    RequestSchema,
    ResponseSchema,
    create_date_order_validator,
)
from farelane.travel.orders.schemas import OrderView
from farelane.travel.trips.models import TripStatus

MAX_CITY_COUNT = 20
MAX_TRAVELLER_COUNT = 50
MAX_DAY_COUNT = 366
TOO_LONG = LocalizedText(en="A trip can last at most {count} days.", zh="行程最长 {count} 天。")
SAME_CITY = LocalizedText(
    en="Choose a destination other than the city that you leave from.", zh="目的地不能与出发城市相同。"
)


class TripForm(RequestSchema):
    purpose: Name
    origin_city_id: CityId
    destination_city_ids: list[CityId] = Field(min_length=1, max_length=MAX_CITY_COUNT - 1)
    start_date: CalendarDate
    end_date: Annotated[CalendarDate, AfterValidator(create_date_order_validator("start_date"))]
    traveller_ids: list[UUID] = Field(min_length=1, max_length=MAX_TRAVELLER_COUNT)
    cost_centre_id: UUID | None
    budget_fen: Fen
    # False submits the trip for approval.
    is_draft: bool

    @field_validator("destination_city_ids")
    @classmethod
    def validate_route(cls, city_ids: list[str], info: ValidationInfo) -> list[str]:
        if any(first == second for first, second in pairwise([info.data.get("origin_city_id"), *city_ids])):
            raise FieldValueError(SAME_CITY)
        return city_ids

    @field_validator("end_date")
    @classmethod
    def validate_duration(cls, end_date: date, info: ValidationInfo) -> date:
        if (end_date - info.data.get("start_date", end_date)).days >= MAX_DAY_COUNT:
            raise FieldValueError(TOO_LONG.interpolate(count=MAX_DAY_COUNT))
        return end_date


class TripReference(ResponseSchema):
    id: UUID
    purpose: str


class TripView(TripReference):
    status: TripStatus
    requester: Person
    travellers: list[Person]
    origin: CitySummary
    destinations: list[CitySummary]
    start_date: date
    end_date: date
    cost_centre: CostCentreView | None
    budget_fen: int
    # The net cost of all travellers' orders, including those that the viewer may not see.
    spent_fen: int
    created_at: datetime


class RouteGapKind(StrEnum):
    OUTBOUND = "outbound"
    RETURN = "return"


class RouteGap(ResponseSchema):
    """A missing flight or train, which departs on `date`."""

    kind: Literal[RouteGapKind.OUTBOUND, RouteGapKind.RETURN]
    date: date
    origin: CitySummary
    destination: CitySummary


class HotelGap(ResponseSchema):
    """Consecutive nights in one city without a hotel. `date` is the check-in date."""

    kind: Literal["hotel"] = "hotel"
    check_out_date: date
    date: date
    night_count: int
    city: CitySummary


Gap = Annotated[RouteGap | HotelGap, Field(discriminator="kind")]


class StayReference(ResponseSchema):
    # The order's id.
    id: UUID
    title: LocalizedText
    traveller: Person


class ItineraryDay(ResponseSchema):
    date: date
    # The orders that start on this local date, by start time, in any status.
    orders: list[OrderView]
    # The hotels that cover this night after an earlier check-in.
    continuing_stays: list[StayReference]
    gaps: list[Gap]


class TripDetail(TripView):
    orders: list[OrderView]
    days: list[ItineraryDay]
    # What the viewer has yet to book. Empty unless the trip is approved and the viewer travels on it.
    gaps: list[Gap]
    approval: ApprovalProgress | None
    can_edit: bool
    can_cancel: bool
