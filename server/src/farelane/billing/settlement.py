"""Closes months into bills."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import func, insert, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.billing.accounts import CompanyAccount, lock_account
from farelane.billing.labels import format_month
from farelane.billing.lines import IS_UNBILLED, select_billed_lines, select_totals, select_unbilled_lines
from farelane.billing.models import Bill, BillLine
from farelane.billing.notices import notify_finance
from farelane.billing.ticket_batches.creation import create_ticket_batch
from farelane.billing.webhooks import enqueue_bill_event
from farelane.core.database import generate_id
from farelane.core.language import LocalizedText
from farelane.core.money import format_fen
from farelane.notifications.models import NotificationKind, TargetType
from farelane.notifications.service import NotificationContent

BILL_TITLE = LocalizedText(en="Your {month} bill is ready", zh="{month}账单已出")
BILL_BODY = LocalizedText(
    en="The total is {total}. Its invoice number is {number}.", zh="账单合计 {total}，结算单号 {number}。"
)


async def settle_due_month(session: AsyncSession, *, company_id: UUID, now: datetime) -> bool:
    """Close the open month if its settlement day has come. Return whether the next month is due too."""
    billing = await lock_account(session, company_id)
    if billing.next_settlement_at <= now:
        await close_open_month(session, billing, now=now)
    billing.schedule_settlement()
    return billing.next_settlement_at <= now


async def close_open_month(session: AsyncSession, billing: CompanyAccount, *, now: datetime) -> None:
    """`billing` must be locked. A month without entries gets no bill and uses no invoice number."""
    period = billing.open_period
    if bill := await create_bill(session, billing, now=now):
        content = NotificationContent(
            kind=NotificationKind.INFORMATION,
            title=BILL_TITLE.interpolate(month=format_month(period)),
            body=BILL_BODY.interpolate(total=format_fen(bill.total_fen), number=bill.invoice_number),
            target_type=TargetType.BILL,
            target_id=bill.month,
        )
        await notify_finance(session, company_id=bill.company_id, content=content, now=now)
        await enqueue_bill_event(session, bill, now=now)
    billing.account.open_month = period.get_next_period().month
    # A run that catches up makes one batch, with its last month.
    if billing.next_settlement_at > now:
        await create_ticket_batch(session, billing, period=period, now=now)


async def create_bill(session: AsyncSession, billing: CompanyAccount, *, now: datetime) -> Bill | None:
    bill_id, company_id = generate_id(), billing.company.id
    lines = select_unbilled_lines(billing, billing.open_period, IS_UNBILLED)
    await session.execute(
        insert(BillLine).from_select(["bill_id", *lines.c.keys()], select(literal(bill_id), lines))
    )
    # The totals come from the stored lines. The ledger may have gained an entry since they were copied.
    totals = (await session.execute(select_totals(select_billed_lines(bill_id)))).one()
    if totals.line_count == 0:
        return None
    # Unlike a sequence, this loses no number in a rollback.
    last_number = await session.scalar(
        select(func.max(Bill.sequence_number)).where(Bill.company_id == company_id)
    )
    bill = Bill(
        id=bill_id,
        company_id=company_id,
        month=billing.account.open_month,
        sequence_number=(last_number or 0) + 1,
        closed_at=now,
        **totals._asdict(),
    )
    session.add(bill)
    return bill
