"""Reads closed bills and the previews of unbilled months."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import Subquery, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.billing import subtotals
from farelane.billing.accounts import CompanyAccount, get_account
from farelane.billing.entities import BillPart, EntityKey, get_bill_part
from farelane.billing.errors import BillNotClosedError
from farelane.billing.labels import format_month
from farelane.billing.lines import (
    build_preview_filter,
    select_billed_lines,
    select_totals,
    select_unbilled_lines,
)
from farelane.billing.models import Bill, Buyer
from farelane.billing.schemas import BillDetail, BillStatus, BillSummary
from farelane.core.errors import NotFoundError
from farelane.core.periods import Period
from farelane.ledger.models import LedgerEntry

EMPTY_TOTALS = {"total_fen": 0, "line_count": 0, "order_count": 0}


@dataclass(frozen=True)
class BillingMonth:
    billing: CompanyAccount
    period: Period
    # None for a preview.
    bill: Bill | None
    # Limits the lines and totals to one legal entity's.
    part: BillPart | None = None

    def get_closed_bill(self) -> Bill:
        if self.bill is None:
            raise BillNotClosedError
        return self.bill

    def select_lines(self) -> Subquery:
        if self.bill is None:
            lines = select_unbilled_lines(self.billing, self.period, build_preview_filter(self.billing))
        else:
            lines = select_billed_lines(self.bill.id)
        return self.part.filter_lines(lines) if self.part else lines


def list_unbilled_periods(billing: CompanyAccount, now: datetime) -> list[Period]:
    """Return the periods from the open month to the present, oldest first."""
    periods = [billing.open_period]
    while periods[-1].ends_at <= now:
        periods.append(periods[-1].get_next_period())
    return periods


async def get_billing_month(
    session: AsyncSession, *, company_id: UUID, month: str, entity_key: EntityKey | None = None, now: datetime
) -> BillingMonth:
    billing = await get_account(session, company_id)
    period = billing.get_period(month)
    bill = await session.scalar(select(Bill).where(Bill.company_id == company_id, Bill.month == month))
    if bill is None and period not in list_unbilled_periods(billing, now):
        raise NotFoundError
    part = await get_bill_part(session, company_id=company_id, key=entity_key) if entity_key else None
    return BillingMonth(billing, period, bill, part)


def summarize_bill(billing: CompanyAccount, bill: Bill) -> BillSummary:
    return BillSummary(
        month=bill.month,
        total_fen=bill.total_fen,
        line_count=bill.line_count,
        order_count=bill.order_count,
        invoice_number=bill.invoice_number,
        title=format_month(billing.get_period(bill.month)),
        status=BillStatus.ISSUED if bill.issued_at else BillStatus.PENDING,
        settlement_date=bill.closed_at.astimezone(billing.zone).date(),
    )


def summarize_preview(billing: CompanyAccount, period: Period, totals: Mapping[str, int]) -> BillSummary:
    return BillSummary(
        month=period.month,
        title=format_month(period),
        status=BillStatus.PREVIEW,
        settlement_date=period.get_settlement_time(billing.company.settlement_day).date(),
        invoice_number=None,
        **{name: totals[name] for name in EMPTY_TOTALS},
    )


async def list_previews(session: AsyncSession, billing: CompanyAccount, now: datetime) -> list[BillSummary]:
    posting_month = func.to_char(func.timezone(billing.company.time_zone, LedgerEntry.posted_at), "YYYY-MM")
    month = func.greatest(posting_month, billing.account.open_month).label("month")
    entries = (
        select(month, LedgerEntry.order_id, LedgerEntry.amount_fen)
        .where(LedgerEntry.company_id == billing.company.id, build_preview_filter(billing))
        .subquery()
    )
    rows = await session.execute(
        select_totals(entries).add_columns(entries.c.month).group_by(entries.c.month)
    )
    totals_by_month = {row.month: row._asdict() for row in rows}
    return [
        summarize_preview(billing, period, totals_by_month.get(period.month, EMPTY_TOTALS))
        for period in reversed(list_unbilled_periods(billing, now))
    ]


async def list_bills(session: AsyncSession, *, company_id: UUID, now: datetime) -> list[BillSummary]:
    billing = await get_account(session, company_id)
    bills = await session.scalars(
        select(Bill).where(Bill.company_id == company_id).order_by(Bill.month.desc())
    )
    return await list_previews(session, billing, now) + [summarize_bill(billing, bill) for bill in bills]


async def get_bill_detail(session: AsyncSession, billing_month: BillingMonth) -> BillDetail:
    billing, period, bill = billing_month.billing, billing_month.period, billing_month.bill
    summary = (
        summarize_bill(billing, bill)
        if bill
        else (await list_previews(session, billing, period.starts_at))[0]
    )
    groups = await subtotals.fetch_line_groups(session, billing_month.select_lines(), period)
    return BillDetail(
        **dict(summary),
        buyer=(bill and bill.buyer) or billing.buyer,
        issued_at=bill.issued_at.astimezone(billing.zone) if bill and bill.issued_at else None,
        fapiao_numbers=bill.fapiao_numbers if bill else [],
        by_travel_type=subtotals.sum_by_travel_type(groups),
        by_cost_centre=subtotals.sum_by_cost_centre(groups),
        by_legal_entity=await subtotals.sum_by_legal_entity(session, groups),
        reconciliation=await subtotals.reconcile_lines(
            session, groups, company_id=billing.company.id, period=period
        ),
        can_download=bill is not None,
        can_mark_issued=summary.status is BillStatus.PENDING,
    )


async def get_statement(session: AsyncSession, billing_month: BillingMonth, part: BillPart) -> BillDetail:
    """Return the bill with the totals and the buyer of `part`. An entity has the name that its lines have."""
    detail = await get_bill_detail(session, billing_month)
    totals = (await session.execute(select_totals(billing_month.select_lines()))).one()._asdict()
    buyer = detail.buyer
    if part.entity:
        name = next((subtotal.name.en for subtotal in detail.by_legal_entity), part.entity.name)
        buyer = Buyer(name=name, credit_code=part.entity.credit_code, mailing_address=None)
    return detail.model_copy(update=totals | {"buyer": buyer, "by_legal_entity": [], "fapiao_numbers": []})
