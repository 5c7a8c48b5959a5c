"""A bill's lines. A preview computes the columns that a closed bill stores, so both are read alike."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import (
    ColumnElement,
    Select,
    Subquery,
    and_,
    case,
    exists,
    func,
    or_,
    select,
    type_coerce,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.billing.accounts import CompanyAccount
from farelane.billing.models import Bill, BillLine, LineCategory
from farelane.billing.schemas import BillLineView
from farelane.companies.models import CostCentre, LegalEntity, User, build_department_path
from farelane.core.database import sum_integers
from farelane.core.pagination import Page, PageRequest, build_page
from farelane.core.periods import Period
from farelane.ledger.models import EntryKind, LedgerEntry
from farelane.suppliers.details import TravelType
from farelane.travel.orders.models import Order
from farelane.travel.trips.models import Trip

# No date bounds this: an entry can commit any time after its `posted_at`, and must still be found.
IS_UNBILLED = ~exists().where(BillLine.id == LedgerEntry.id)

SUPPLIER_NAME = type_coerce(type_coerce(Order.offer, JSONB)["supplier"]["name"], BillLine.supplier_name.type)

# The category for an order that was confirmed in the bill's month, and for one confirmed before it.
CATEGORIES_BY_KIND = {
    EntryKind.CHARGE: (LineCategory.ORDERS, LineCategory.EARLIER_ORDERS),
    EntryKind.REFUND: (LineCategory.REFUNDS, LineCategory.EARLIER_REFUNDS),
    EntryKind.FARE_DIFFERENCE: (LineCategory.CHANGES, LineCategory.EARLIER_CHANGES),
    EntryKind.SUPPLIER_FEE: (LineCategory.FEES, LineCategory.FEES),
    EntryKind.POINTS_REDEMPTION: (LineCategory.POINTS, LineCategory.POINTS),
}


@dataclass(frozen=True)
class LineFilter:
    travel_type: TravelType | None = None
    category: LineCategory | None = None
    cost_centre_id: UUID | None = None


def build_category_expression(kind_column: ColumnElement[EntryKind], period: Period) -> ColumnElement[str]:
    is_earlier = Order.confirmed_at < period.starts_at
    return case(
        *(
            (kind_column == kind, case((is_earlier, earlier.value), else_=current.value))
            for kind, (current, earlier) in CATEGORIES_BY_KIND.items()
        )
    )


def build_preview_filter(billing: CompanyAccount) -> ColumnElement[bool]:
    """Match the unbilled entries. Unlike `IS_UNBILLED`, this does not scan the company's whole history.

    An entry misses its bill only by committing during the settlement, so it is from the previous month.
    """
    previous_period = billing.open_period.get_previous_period()
    previous_bill_id = select(Bill.id).where(
        Bill.company_id == billing.company.id, Bill.month == previous_period.month
    )
    is_billed = exists().where(
        BillLine.id == LedgerEntry.id, BillLine.bill_id == previous_bill_id.scalar_subquery()
    )
    return and_(
        LedgerEntry.posted_at >= previous_period.starts_at,
        or_(LedgerEntry.posted_at >= previous_period.ends_at, ~is_billed),
    )


def select_unbilled_lines(
    billing: CompanyAccount, period: Period, is_unbilled: ColumnElement[bool]
) -> Subquery:
    """Select the lines of `period`. The open month also takes the entries that missed an earlier bill."""
    statement = select(LedgerEntry.__table__).where(
        LedgerEntry.company_id == billing.company.id, LedgerEntry.posted_at < period.ends_at, is_unbilled
    )
    if period != billing.open_period:
        statement = statement.where(LedgerEntry.posted_at >= period.starts_at)
    # Otherwise, for a page in id order, PostgreSQL scans the whole ledger from its oldest entry.
    entries = statement.cte().prefix_with("MATERIALIZED")
    return (
        select(
            entries.c.id,
            entries.c.company_id,
            entries.c.kind,
            build_category_expression(entries.c.kind, period).label("category"),
            entries.c.amount_fen,
            entries.c.posted_at,
            entries.c.order_id,
            Order.reference.label("order_reference"),
            Order.title.label("order_title"),
            Order.type.label("travel_type"),
            User.name.label("traveller_name"),
            build_department_path(Order.department_id).label("department"),
            Order.legal_entity_id,
            LegalEntity.name.label("legal_entity_name"),
            Order.cost_centre_id,
            CostCentre.name.label("cost_centre_name"),
            Trip.purpose.label("trip_purpose"),
            entries.c.estimated_tax_fen,
            SUPPLIER_NAME.label("supplier_name"),
            type_coerce(Order.booking, JSONB)["confirmation_number"].astext.label("ticket_number"),
            User.employee_number,
            CostCentre.code.label("cost_centre_code"),
        )
        .join_from(entries, Order, Order.id == entries.c.order_id)
        .join(User, User.id == Order.user_id)
        .outerjoin(LegalEntity, LegalEntity.id == Order.legal_entity_id)
        .outerjoin(CostCentre, CostCentre.id == Order.cost_centre_id)
        .outerjoin(Trip, Trip.id == Order.trip_id)
    ).subquery()


def select_billed_lines(bill_id: UUID) -> Subquery:
    return select(BillLine.__table__).where(BillLine.bill_id == bill_id).subquery()


def select_totals(lines: Subquery) -> Select[Any, Any, Any]:
    return select(
        sum_integers(lines.c.amount_fen).label("total_fen"),
        func.count().label("line_count"),
        func.count(lines.c.order_id.distinct()).label("order_count"),
    )


async def fetch_lines(
    session: AsyncSession,
    lines: Subquery,
    *,
    page: PageRequest,
    zone: ZoneInfo,
    line_filter: LineFilter | None = None,
) -> Page[BillLineView]:
    """Fetch one page, oldest first."""
    statement = select(*(lines.c[name] for name in BillLineView.model_fields))
    for name, value in vars(line_filter or LineFilter()).items():
        if value is not None:
            statement = statement.where(lines.c[name] == value)
    if page.cursor:
        statement = statement.where(lines.c.id > page.cursor)
    rows = (await session.execute(statement.order_by(lines.c.id).limit(page.limit + 1))).all()
    items = [BillLineView(**row._asdict() | {"posted_at": row.posted_at.astimezone(zone)}) for row in rows]
    return Page[BillLineView].model_validate(build_page(items, page))
