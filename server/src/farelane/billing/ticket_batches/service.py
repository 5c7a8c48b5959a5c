from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.billing.accounts import CompanyAccount, get_account, lock_account
from farelane.billing.errors import MailingAddressMissingError
from farelane.billing.labels import format_month
from farelane.billing.models import TicketBatch
from farelane.billing.notices import publish_billing_change
from farelane.billing.ticket_batches.schemas import TicketBatchStatus, TicketBatchView, TrackingForm
from farelane.companies.models import User
from farelane.core.errors import require_found
from farelane.core.pagination import Page, PageRequest, fetch_newest_first
from farelane.notifications.models import TargetType
from farelane.notifications.service import mark_actions_read


def get_batch_status(batch: TicketBatch) -> TicketBatchStatus:
    if batch.received_at:
        return TicketBatchStatus.RECEIVED
    return TicketBatchStatus.MAILED if batch.tracking_number else TicketBatchStatus.PREPARING


def build_batch_view(billing: CompanyAccount, batch: TicketBatch) -> TicketBatchView:
    mailing_address = batch.mailing_address or billing.account.mailing_address
    return TicketBatchView(
        id=batch.id,
        month=batch.month,
        ticket_count=batch.ticket_count,
        total_fen=batch.total_fen,
        carrier=batch.carrier,
        tracking_number=batch.tracking_number,
        received_at=batch.received_at,
        receiver_name=batch.receiver_name,
        created_at=batch.created_at,
        title=format_month(billing.get_period(batch.month)),
        status=get_batch_status(batch),
        mailing_address=mailing_address,
        can_record_tracking=mailing_address is not None,
        can_record_receipt=batch.received_at is None,
    )


async def get_batch(session: AsyncSession, *, company_id: UUID, batch_id: UUID) -> TicketBatch:
    statement = select(TicketBatch).where(TicketBatch.id == batch_id, TicketBatch.company_id == company_id)
    return require_found(await session.scalar(statement))


async def list_batches(
    session: AsyncSession, *, company_id: UUID, page: PageRequest
) -> Page[TicketBatchView]:
    billing = await get_account(session, company_id)
    statement = select(TicketBatch).where(TicketBatch.company_id == company_id)
    batches = await fetch_newest_first(session, TicketBatch, statement, page)
    return Page[TicketBatchView](
        items=[build_batch_view(billing, batch) for batch in batches.items], next_cursor=batches.next_cursor
    )


async def record_tracking(
    session: AsyncSession, *, company_id: UUID, batch_id: UUID, form: TrackingForm
) -> TicketBatchView:
    """A repeat replaces the carrier and number, and keeps the address of the first request."""
    billing = await lock_account(session, company_id)
    batch = await get_batch(session, company_id=company_id, batch_id=batch_id)
    batch.mailing_address = batch.mailing_address or billing.account.mailing_address
    if batch.mailing_address is None:
        raise MailingAddressMissingError
    batch.carrier = form.carrier
    batch.tracking_number = form.tracking_number
    await publish_billing_change(session, company_id)
    return build_batch_view(billing, batch)


async def record_receipt(
    session: AsyncSession, *, actor: User, batch_id: UUID, now: datetime
) -> TicketBatchView:
    """A repeat changes nothing. A batch can arrive without a recorded tracking number."""
    billing = await lock_account(session, actor.company_id)
    batch = await get_batch(session, company_id=actor.company_id, batch_id=batch_id)
    if batch.received_at is None:
        batch.mailing_address = batch.mailing_address or billing.account.mailing_address
        batch.received_at = now
        batch.receiver_name = actor.name
        await mark_actions_read(session, TargetType.TICKET_BATCH, [batch_id])
        await publish_billing_change(session, actor.company_id)
    return build_batch_view(billing, batch)
