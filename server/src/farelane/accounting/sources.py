"""What a month has yet to book, and the subtotals of what an export books."""

from collections.abc import Iterator
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Date,
    Select,
    Text,
    and_,
    cast,
    func,
    select,
)
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.accounting.models import VoucherExport, VoucherSource
from farelane.accounting.vouchers import Payment, Spend
from farelane.billing.models import Bill, BillLine
from farelane.companies.models import CostCentre, User
from farelane.core.database import sum_integers
from farelane.core.periods import Period
from farelane.expenses.models import (
    APPROVED_STATUSES,
    REIMBURSABLE_SUM_FEN,
    Claim,
    ClaimItem,
    CompanyCategory,
)

EXPORT_ID_BY_SOURCE = {
    VoucherSource.CLAIMS: Claim.approval_export_id,
    VoucherSource.PAYMENTS: Claim.payment_export_id,
}


def build_claim_month_filter(company_id: UUID, period: Period, source: VoucherSource) -> ColumnElement[bool]:
    """Match the claims with something to reimburse that were approved, or paid, in `period`."""
    instant = Claim.paid_at if source is VoucherSource.PAYMENTS else Claim.approved_at
    return and_(
        Claim.company_id == company_id,
        Claim.status.in_(APPROVED_STATUSES),
        Claim.reimbursable_fen > 0,
        instant >= period.starts_at,
        instant < period.ends_at,
    )


def build_unbooked_claim_filter(
    company_id: UUID, period: Period, source: VoucherSource
) -> ColumnElement[bool]:
    return and_(build_claim_month_filter(company_id, period, source), EXPORT_ID_BY_SOURCE[source].is_(None))


def build_unbooked_line_filter(company_id: UUID, period: Period) -> ColumnElement[bool]:
    bill_id = select(Bill.id).where(Bill.company_id == company_id, Bill.month == period.month)
    is_booked = select(VoucherExport.id).where(
        VoucherExport.company_id == company_id,
        VoucherExport.month == period.month,
        VoucherExport.source == VoucherSource.BILL,
        VoucherExport.legal_entity_id.is_not_distinct_from(BillLine.legal_entity_id),
        VoucherExport.voided_at.is_(None),
    )
    return and_(BillLine.bill_id == bill_id.scalar_subquery(), ~is_booked.exists())


def select_unbooked_totals(company_id: UUID, period: Period, source: VoucherSource) -> Select[Any, int, int]:
    """Select each legal entity's id, with the number and the sum of its unbooked records."""
    if source is VoucherSource.BILL:
        lines = select(BillLine.legal_entity_id, func.count(), sum_integers(BillLine.amount_fen))
        return lines.where(build_unbooked_line_filter(company_id, period)).group_by(BillLine.legal_entity_id)
    claims = select(Claim.legal_entity_id, func.count(), REIMBURSABLE_SUM_FEN)
    return claims.where(build_unbooked_claim_filter(company_id, period, source)).group_by(
        Claim.legal_entity_id
    )


async def list_bill_spends(
    session: AsyncSession, *, company_id: UUID, period: Period, legal_entity_id: UUID | None
) -> list[Spend]:
    code = func.coalesce(CostCentre.code, "").label("cost_centre_code")
    rows = await session.execute(
        select(
            CostCentre.id.label("cost_centre_id"),
            code,
            cast(BillLine.travel_type, Text).label("category_key"),
            sum_integers(BillLine.amount_fen).label("gross_fen"),
            sum_integers(BillLine.estimated_tax_fen).label("tax_fen"),
        )
        .outerjoin_from(BillLine, CostCentre, CostCentre.id == BillLine.cost_centre_id)
        .where(build_unbooked_line_filter(company_id, period), BillLine.legal_entity_id == legal_entity_id)
        .group_by(CostCentre.id, BillLine.travel_type)
        .order_by(code, BillLine.travel_type)
    )
    return [Spend(**row._asdict()) for row in rows]


async def fetch_claim_spends(session: AsyncSession, export_id: UUID) -> Iterator[Spend]:
    rows = await session.execute(
        select(
            User.id.label("user_id"),
            User.employee_number,
            User.name.label("employee_name"),
            CostCentre.id.label("cost_centre_id"),
            func.coalesce(CostCentre.code, "").label("cost_centre_code"),
            func.coalesce(cast(CompanyCategory.id, Text), cast(ClaimItem.category, Text)).label(
                "category_key"
            ),
            CompanyCategory.name.label("category_name"),
            sum_integers(ClaimItem.amount_fen).label("gross_fen"),
            sum_integers(ClaimItem.tax_fen).label("tax_fen"),
        )
        .join_from(Claim, ClaimItem, ClaimItem.claim_id == Claim.id)
        .join(User, User.id == Claim.user_id)
        .outerjoin(CostCentre, CostCentre.id == Claim.cost_centre_id)
        .outerjoin(CompanyCategory, CompanyCategory.id == ClaimItem.company_category_id)
        .where(Claim.approval_export_id == export_id)
        .group_by(User.id, CostCentre.id, ClaimItem.category, CompanyCategory.id)
        .order_by(User.employee_number, User.id, CostCentre.code, ClaimItem.category, CompanyCategory.id)
    )
    return (Spend(**row._asdict()) for row in rows)


async def fetch_payments(session: AsyncSession, export_id: UUID, time_zone: str) -> Iterator[Payment]:
    paid_on = cast(func.timezone(time_zone, Claim.paid_at), Date).label("paid_on")
    rows = await session.execute(
        select(
            paid_on,
            User.employee_number,
            User.name.label("employee_name"),
            REIMBURSABLE_SUM_FEN.label("amount_fen"),
        )
        .join_from(Claim, User, User.id == Claim.user_id)
        .where(Claim.payment_export_id == export_id)
        .group_by(paid_on, User.id)
        .order_by(paid_on, User.employee_number, User.id)
    )
    return (Payment(**row._asdict()) for row in rows)
