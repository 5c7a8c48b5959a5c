from datetime import datetime

from sqlalchemy import Date, cast, exists, func, insert, literal, select, type_coerce
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.billing.accounts import CompanyAccount
from farelane.billing.labels import format_month
from farelane.billing.models import BatchTicket, TicketBatch
from farelane.billing.notices import notify_finance
from farelane.companies.models import User
from farelane.core.database import generate_id, sum_integers
from farelane.core.language import LocalizedText
from farelane.core.periods import Period
from farelane.notifications.models import NotificationKind, TargetType
from farelane.notifications.service import NotificationContent
from farelane.travel.orders.models import Amendment, Order
from farelane.travel.orders.statuses import BOOKED_STATUSES, OPEN_AMENDMENT_STATUSES

BATCH_TITLE = LocalizedText(en="Paper train tickets for {month} are ready", zh="{month}纸质火车票已汇总")
BATCH_BODY = LocalizedText(en="Tickets in this batch: {count}.", zh="本批共 {count} 张。")
NO_ADDRESS_BODY = LocalizedText(
    en="Add a mailing address in the billing settings so that they can be mailed.",
    zh="请在结算设置中填写收件地址，以便寄出。",
)


async def create_ticket_batch(
    session: AsyncSession, billing: CompanyAccount, *, period: Period, now: datetime
) -> None:
    """Batch the valid tickets that departed before `now`, if there are any. `billing` must be locked."""
    batch_id, company_id = generate_id(), billing.company.id
    tickets = (
        select(
            Order.id,
            Order.company_id,
            literal(batch_id).label("batch_id"),
            Order.reference.label("order_reference"),
            Order.title.label("order_title"),
            type_coerce(Order.booking, JSONB)["confirmation_number"].astext.label("confirmation_number"),
            User.name.label("traveller_name"),
            cast(func.timezone(period.time_zone, Order.starts_at), Date).label("departure_date"),
            Order.price_fen,
        )
        .join(User, User.id == Order.user_id)
        .where(
            Order.company_id == company_id,
            Order.mail_to_company,
            Order.status.in_(BOOKED_STATUSES),
            Order.starts_at <= now,
            ~exists().where(BatchTicket.id == Order.id),
            # An open refund or change may yet void the ticket, so it is left for a later batch.
            ~exists().where(Amendment.order_id == Order.id, Amendment.status.in_(OPEN_AMENDMENT_STATUSES)),
        )
    )
    await session.execute(insert(BatchTicket).from_select(tickets.selected_columns.keys(), tickets))
    totals = select(func.count(), sum_integers(BatchTicket.price_fen))
    ticket_count, total_fen = (await session.execute(totals.where(BatchTicket.batch_id == batch_id))).one()
    if ticket_count == 0:
        return
    session.add(
        TicketBatch(
            id=batch_id,
            company_id=company_id,
            month=period.month,
            ticket_count=ticket_count,
            total_fen=total_fen,
            created_at=now,
        )
    )
    has_address = billing.account.mailing_address is not None
    content = NotificationContent(
        kind=NotificationKind.INFORMATION if has_address else NotificationKind.ACTION_REQUIRED,
        title=BATCH_TITLE.interpolate(month=format_month(period)),
        body=BATCH_BODY.interpolate(count=ticket_count) if has_address else NO_ADDRESS_BODY,
        target_type=TargetType.TICKET_BATCH,
        target_id=batch_id,
    )
    await notify_finance(session, company_id=company_id, content=content, now=now)
