"""What remains to be done before a month is in the books."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import and_, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.accounting.models import VoucherExport, VoucherSource
from farelane.accounting.schemas import MonthEnd, PendingVouchers
from farelane.accounting.sources import build_claim_month_filter, select_unbooked_totals
from farelane.billing.accounts import CompanyAccount, get_account
from farelane.billing.labels import format_month
from farelane.billing.queries import list_bills
from farelane.companies.models import Company
from farelane.companies.queries import build_invoice_title, get_legal_entity
from farelane.core.database import sum_integers
from farelane.core.errors import NotFoundError
from farelane.core.periods import Period
from farelane.expenses.models import Claim, ClaimItem, ClaimStatus


def get_month_range(billing: CompanyAccount, now: datetime) -> tuple[Period, Period]:
    """Return the company's first month and the current one."""
    time_zone = billing.company.time_zone
    return Period.from_instant(billing.company.created_at, time_zone), Period.from_instant(now, time_zone)


async def list_pending_vouchers(
    session: AsyncSession, company: Company, period: Period
) -> list[PendingVouchers]:
    pending = []
    for source in VoucherSource:
        totals = await session.execute(select_unbooked_totals(company.id, period, source))
        for entity_id, record_count, total_fen in totals.all():
            entity = await get_legal_entity(session, company_id=company.id, legal_entity_id=entity_id)
            pending.append(
                PendingVouchers(
                    source=source,
                    legal_entity_id=entity_id,
                    entity_name=build_invoice_title(company, entity).name,
                    record_count=record_count,
                    total_fen=total_fen,
                )
            )
    return sorted(pending, key=lambda item: item.entity_name)


async def count_open_claims(session: AsyncSession, company_id: UUID, period: Period) -> dict[str, int]:
    is_undecided = and_(Claim.status == ClaimStatus.SUBMITTED, Claim.submitted_at < period.ends_at)
    is_owed = and_(Claim.status == ClaimStatus.APPROVED, Claim.approved_at < period.ends_at)
    is_unbatched = and_(is_owed, Claim.payment_batch_id.is_(None))
    statement = select(
        func.count().filter(is_undecided).label("undecided_claim_count"),
        func.count().filter(is_unbatched).label("unpaid_claim_count"),
        func.coalesce(func.sum(Claim.reimbursable_fen).filter(is_unbatched), 0).label("unpaid_fen"),
        func.count().filter(is_unbatched, func.cardinality(Claim.flags) > 0).label("flagged_claim_count"),
        func.count(Claim.payment_batch_id.distinct()).filter(is_owed).label("open_batch_count"),
    ).where(Claim.company_id == company_id, Claim.status.in_([ClaimStatus.SUBMITTED, ClaimStatus.APPROVED]))
    return (await session.execute(statement)).one()._asdict()


async def get_month_end(
    session: AsyncSession, *, company_id: UUID, month: str | None, now: datetime
) -> MonthEnd:
    """Without `month`, return the latest month that has ended, or else the company's first."""
    billing = await get_account(session, company_id)
    first, current = get_month_range(billing, now)
    period = billing.get_period(month or max(first.month, current.get_previous_period().month))
    if not first.month <= period.month <= current.month:
        raise NotFoundError
    bills = await list_bills(session, company_id=company_id, now=now)
    bill = next((bill for bill in bills if bill.month == period.month), None)
    exports = select(VoucherExport).filter_by(company_id=company_id, month=period.month)
    receipts = (
        select(func.count(ClaimItem.receipt_id.distinct()), sum_integers(ClaimItem.tax_fen))
        .join_from(Claim, ClaimItem, ClaimItem.claim_id == Claim.id)
        .where(build_claim_month_filter(company_id, period, VoucherSource.CLAIMS))
    )
    receipt_count, claim_tax_fen = (await session.execute(receipts)).one()
    due_date = period.get_settlement_time(billing.company.settlement_day).date()
    return MonthEnd(
        month=period.month,
        title=format_month(period),
        previous_month=None if period == first else period.get_previous_period().month,
        next_month=None if period == current else period.get_next_period().month,
        bill_status=bill.status if bill else None,
        bill_total_fen=bill.total_fen if bill else 0,
        settlement_date=bill.settlement_date if bill else due_date,
        **await count_open_claims(session, company_id, period),
        pending_vouchers=await list_pending_vouchers(session, billing.company, period),
        exports=(await session.scalars(exports.order_by(VoucherExport.sequence_number.desc()))).all(),
        receipt_count=receipt_count,
        claim_tax_fen=claim_tax_fen,
    )
