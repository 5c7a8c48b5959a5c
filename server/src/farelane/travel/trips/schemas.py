from datetime import date, datetime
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
    Message,
    Name,
    RequestSchema,
    ResponseSchema,
    create_date_order_validator,
)
from farelane.travel.orders.schemas import OrderView
from farelane.travel.trips.models import TripStatus
from farelane.travel.trips.movements import LegKind
from farelane.travel.trips.plans import DAY, TripLeg, TripPlan

MAX_CITY_COUNT = 20
MAX_TRAVELLER_COUNT = 50
MAX_DAY_COUNT = 366
TOO_LONG = LocalizedText(en="A trip can last at most {count} days.", zh="行程最长 {count} 天。")
SAME_CITY = LocalizedText(
    en="Choose a destination other than the city that you leave from.", zh="目的地不能与出发城市相同。"
)
INVALID_ONWARD_DATES = LocalizedText(
    en="Give each leg a date within the trip, in the order of travel.",
    zh="请按出行顺序为每一程选择行程期间内的日期。",
)


class TripPlanForm(RequestSchema):
    origin_city_id: CityId
    destination_city_ids: list[CityId] = Field(min_length=1, max_length=MAX_CITY_COUNT - 1)
    start_date: CalendarDate
    end_date: Annotated[CalendarDate, AfterValidator(create_date_order_validator("start_date"))]
    # The dates of the legs to the second and later destinations. By default, the nights are divided evenly.
    onward_dates: list[CalendarDate] | None = Field(default=None, max_length=MAX_CITY_COUNT)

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

    @field_validator("onward_dates")
    @classmethod
    def validate_onward_dates(cls, dates: list[date] | None, info: ValidationInfo) -> list[date] | None:
        if dates is None or not {"destination_city_ids", "start_date", "end_date"} <= info.data.keys():
            return dates
        leg_dates = [info.data["start_date"], *dates, info.data["end_date"]]
        if len(dates) != len(info.data["destination_city_ids"]) - 1 or leg_dates != sorted(leg_dates):
            raise FieldValueError(INVALID_ONWARD_DATES)
        return dates

    def build_plan(self) -> TripPlan:
        city_ids = self.destination_city_ids
        stay_count = len(city_ids) - (city_ids[-1] == self.origin_city_id)
        night_count = (self.end_date - self.start_date).days
        even_dates = [
            self.start_date + DAY * (night_count * index // stay_count) for index in range(1, len(city_ids))
        ]
        return TripPlan.model_validate(dict(self) | {"onward_dates": self.onward_dates or even_dates})


class TripForm(TripPlanForm):
    purpose: Name
    traveller_ids: list[UUID] = Field(min_length=1, max_length=MAX_TRAVELLER_COUNT)
    cost_centre_id: UUID | None
    budget_fen: Fen
    # False submits the trip for approval.
    is_draft: bool


class TripChangeForm(TripPlanForm):
    budget_fen: Fen
    reason: Message = ""


class TripChangeView(ResponseSchema):
    previous_legs: list[TripLeg]
    previous_budget_fen: int
    legs: list[TripLeg]
    budget_fen: int
    reason: str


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
    legs: list[TripLeg]
    cost_centre: CostCentreView | None
    budget_fen: int
    # The net cost of all travellers' orders, including those that the viewer may not see.
    spent_fen: int
    created_at: datetime


class FlightRoute(ResponseSchema):
    origin_city_id: str
    destination_city_id: str


class RouteGap(ResponseSchema):
    """A missing flight or train, which departs on `date`."""

    kind: Literal[LegKind.OUTBOUND, LegKind.ONWARD, LegKind.RETURN]
    date: date
    origin: CitySummary
    destination: CitySummary
    # The cities of the airports to search. None if both ends use the same airport.
    flight_route: FlightRoute | None
    has_rail_route: bool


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
    # The latest request. It is that of `change`, if there is one.
    approval: ApprovalProgress | None
    change: TripChangeView | None
    can_edit: bool
    can_change: bool
    can_cancel: bool
