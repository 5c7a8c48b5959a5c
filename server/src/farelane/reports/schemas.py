from datetime import date
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, ValidationInfo, computed_field, field_validator

from farelane.companies.departments import DepartmentPath
from farelane.companies.schemas import CostCentreView
from farelane.core.errors import FieldValueError
from farelane.core.language import LocalizedText
from farelane.core.schemas import (
    END_BEFORE_START,
    CalendarDate,
    Name,
    RequestSchema,
    ResponseSchema,
    ShortText,
    reject_nul,
)
from farelane.core.validation_messages import REQUIRED
from farelane.reports.periods import Period
from farelane.suppliers.details import TravelType
from farelane.travel.orders.schemas import OrderView

MAX_FILTER_VALUE_COUNT = 50
MAX_YEAR_COUNT = 10
PERIOD_TOO_LONG = LocalizedText(en="A report can cover at most {count} years.", zh="报表最长 {count} 年。")


class Grouping(StrEnum):
    MONTH = "month"
    CATEGORY = "category"
    DEPARTMENT = "department"
    COST_CENTRE = "cost_centre"
    TRAVELLER = "traveller"
    ROUTE = "route"
    TRIP = "trip"


class ReportFilters(RequestSchema):
    """An empty list matches every order."""

    period: Period = Period.LAST_6_MONTHS
    # Both are required for a custom period, and ignored for any other.
    start_date: CalendarDate | None = Field(default=None, validate_default=True)
    end_date: CalendarDate | None = Field(default=None, validate_default=True)
    travel_types: list[TravelType] = Field(default=[], max_length=MAX_FILTER_VALUE_COUNT)
    # Paths. Each includes the departments below it.
    departments: list[DepartmentPath] = Field(default=[], max_length=MAX_FILTER_VALUE_COUNT)
    cost_centre_ids: list[UUID] = Field(default=[], max_length=MAX_FILTER_VALUE_COUNT)
    traveller_ids: list[UUID] = Field(default=[], max_length=MAX_FILTER_VALUE_COUNT)
    in_policy: bool | None = None
    # The `kind` of a policy violation.
    violation_kind: ShortText = ""

    @field_validator("start_date", "end_date")
    @classmethod
    def validate_custom_date(cls, value: date | None, info: ValidationInfo) -> date | None:
        if info.data.get("period") is not Period.CUSTOM:
            return None
        if value is None:
            raise FieldValueError(REQUIRED)
        start_date = info.data.get("start_date") or value
        if value < start_date:
            raise FieldValueError(END_BEFORE_START)
        if (value - start_date).days >= MAX_YEAR_COUNT * 366:
            raise FieldValueError(PERIOD_TOO_LONG.interpolate(count=MAX_YEAR_COUNT))
        return value


class ReportDefinition(ReportFilters):
    group_by: Grouping = Grouping.MONTH
    # Adds the items of approved claims to `spend_fen`.
    includes_reimbursed: bool = False


class ReportRowQuery(ReportFilters):
    """Selects the row with `group_key` in the grouping `group_by`, or the whole report without the latter."""

    group_by: Grouping | None = None
    group_key: Annotated[str, Field(max_length=200), AfterValidator(reject_nul)] = ""
    # Only the orders in `order_count`, without refunded ones and those with only a fee in the period.
    is_counted_only: bool = False
    # Only the orders that cost more than the lowest price on offer.
    has_missed_savings: bool = False


class ReportOrdersQuery(ReportRowQuery):
    # FastAPI documents a query model only if it is the route's sole query parameter.
    cursor: UUID | None = None
    limit: int = Field(default=20, ge=1, le=100)


class ReportTotals(ResponseSchema):
    spend_fen: int = 0
    # The rest cover the orders that were confirmed in the period and are not refunded.
    order_count: int = 0
    in_policy_count: int = 0
    savings_fen: int = 0
    missed_savings_fen: int = 0

    @computed_field  # type: ignore[prop-decorator]
    @property
    def compliance_rate(self) -> float | None:
        """From 0 to 1. None when there are no orders."""
        return self.in_policy_count / self.order_count if self.order_count else None


class ReportRow(ReportTotals):
    # The `group_key` of the row's orders. Empty for those without a department, cost centre or route.
    key: str
    name: LocalizedText
    # A department's level in the tree. Its figures include those of the deeper rows that follow it.
    depth: int = 0


class ViolationCount(ResponseSchema):
    travel_type: TravelType
    violation_kind: str
    name: LocalizedText
    order_count: int


class ReportSummary(ResponseSchema):
    start_date: date
    end_date: date
    totals: ReportTotals


class ReportOverview(ReportSummary):
    months: list[ReportRow]
    categories: list[ReportRow]
    departments: list[ReportRow]
    cost_centres: list[ReportRow]
    top_routes: list[ReportRow]
    top_travellers: list[ReportRow]
    violations: list[ViolationCount]


class SavingOpportunity(ResponseSchema):
    """The orders of one travel type and route that cost more than the lowest price on offer."""

    travel_type: TravelType
    # Empty for a travel type without routes.
    route_key: str
    name: LocalizedText
    order_count: int
    missed_savings_fen: int


class ReportInsights(ResponseSchema):
    # None for a period that has not started.
    previous: ReportSummary | None
    # In descending order of missed savings.
    opportunities: list[SavingOpportunity]


class CustomReport(ReportSummary):
    group_by: Grouping
    rows: list[ReportRow]
    # True if rows were omitted. `totals` and the CSV include them.
    is_truncated: bool


class ReportOrder(ResponseSchema):
    order: OrderView
    # The order's ledger entries in the period and row, which can differ from its net cost.
    spend_fen: int


class ReportFilterOptions(ResponseSchema):
    departments: list[str]
    cost_centres: list[CostCentreView]


class SavedReportForm(RequestSchema):
    name: Name
    definition: ReportDefinition


class SavedReportView(ResponseSchema):
    id: UUID
    name: str
    definition: ReportDefinition
