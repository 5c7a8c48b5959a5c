"""Marks a batch paid, or cancels it."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.audit.actions import AuditAction
from farelane.companies.access import list_finance_staff, lock_company
from farelane.companies.models import User
from farelane.core.database import match_ids
from farelane.core.errors import InvalidFieldError
from farelane.core.idempotency import IdempotentRequest, reserve_idempotency_key
from farelane.core.language import LocalizedText
from farelane.core.money import format_fen
from farelane.core.topics import Topic, publish_topic
from farelane.expenses.bank_accounts.models import BankAccount
from farelane.expenses.errors import OwnPaymentError
from farelane.expenses.models import Claim, ClaimStatus
from farelane.expenses.payment_batches.auditing import record_batch_change
from farelane.expenses.payment_batches.errors import BatchClosedError
from farelane.expenses.payment_batches.models import PaymentBatch, PaymentBatchStatus, PaymentRow
from farelane.expenses.payment_batches.queries import get_batch
from farelane.expenses.payment_batches.schemas import BatchPaymentForm
from farelane.expenses.queries import is_payer
from farelane.expenses.webhooks import enqueue_paid_events
from farelane.notifications.models import NotificationKind, TargetType
from farelane.notifications.service import NotificationContent, mark_actions_read, notify_users

NOTICE_PAGE_SIZE = 500
UNKNOWN_ROW = LocalizedText(en="Choose rows of this batch.", zh="请选择本批次中的付款记录。")
PAID_TITLE = LocalizedText(en="Your expenses were reimbursed", zh="你的报销款已支付")
PAID_BODY = LocalizedText(en="{amount} was sent to {label}.", zh="{amount} 已转入 {label}。")
FAILED_TITLE = LocalizedText(en="Your reimbursement didn't go through", zh="你的报销款转账失败")
FAILED_BODY = LocalizedText(
    en="{amount} could not be sent to {label}. Check your bank account, and finance will pay it again.",
    zh="{amount} 未能转入 {label}。请核对收款账户，财务将重新付款。",
)


def describe_transfer(row: PaymentRow) -> NotificationContent:
    body = FAILED_BODY if row.is_failed else PAID_BODY
    return NotificationContent(
        kind=NotificationKind.FAILURE if row.is_failed else NotificationKind.SUCCESS,
        title=FAILED_TITLE if row.is_failed else PAID_TITLE,
        body=body.interpolate(amount=format_fen(row.amount_fen), label=row.account_label),
        target_type=TargetType.BANK_ACCOUNT if row.is_failed else None,
        is_routine=True,
    )


async def notify_payees(session: AsyncSession, batch: PaymentBatch, now: datetime) -> None:
    statement = select(PaymentRow, User).join(User, User.id == PaymentRow.user_id)
    for first_number in range(1, batch.row_count + 1, NOTICE_PAGE_SIZE):
        is_in_page = PaymentRow.row_number.between(first_number, first_number + NOTICE_PAGE_SIZE - 1)
        for row, user in await session.execute(statement.where(PaymentRow.batch_id == batch.id, is_in_page)):
            notify_users(session, [user], describe_transfer(row), now=now)
            publish_topic(session, Topic.EXPENSES, [user.id])


async def lock_batch(session: AsyncSession, *, actor: User, batch_id: UUID) -> PaymentBatch:
    await lock_company(session, actor.company_id)
    return await get_batch(session, company_id=actor.company_id, batch_id=batch_id)


async def release_claims(
    session: AsyncSession, batch: PaymentBatch, *conditions: ColumnElement[bool]
) -> None:
    statement = (
        update(Claim).where(Claim.payment_batch_id == batch.id, *conditions).values(payment_batch_id=None)
    )
    await session.execute(statement.execution_options(synchronize_session=False))


async def mark_failed_rows(session: AsyncSession, batch: PaymentBatch, row_ids: list[UUID]) -> None:
    statement = update(PaymentRow).where(PaymentRow.batch_id == batch.id, match_ids(PaymentRow.id, row_ids))
    rows = (
        await session.execute(
            statement.values(is_failed=True)
            .returning(PaymentRow.user_id, PaymentRow.amount_fen)
            .execution_options(synchronize_session=False)
        )
    ).all()
    if len(rows) != len(set(row_ids)):
        raise InvalidFieldError("failed_row_ids", UNKNOWN_ROW)
    batch.failed_row_count = len(rows)
    batch.paid_fen = batch.total_fen - sum(row.amount_fen for row in rows)
    await release_claims(session, batch, match_ids(Claim.user_id, [row.user_id for row in rows]))


async def check_payer(session: AsyncSession, batch: PaymentBatch, actor: User) -> None:
    own_claims = select(func.count()).where(Claim.payment_batch_id == batch.id, Claim.user_id == actor.id)
    staff = await list_finance_staff(session, actor.company_id)
    if not is_payer(actor, staff, actor.id) and await session.scalar(own_claims):
        raise OwnPaymentError


async def clear_account_flags(session: AsyncSession, batch: PaymentBatch) -> None:
    await session.execute(
        update(BankAccount)
        .where(
            BankAccount.is_changed,
            BankAccount.user_id == PaymentRow.user_id,
            BankAccount.revision == PaymentRow.account_revision,
            PaymentRow.batch_id == batch.id,
            ~PaymentRow.is_failed,
        )
        .values(is_changed=False)
        .execution_options(synchronize_session=False)
    )


async def record_batch_payment(
    session: AsyncSession,
    *,
    actor: User,
    batch_id: UUID,
    form: BatchPaymentForm,
    idempotency: IdempotentRequest,
    now: datetime,
) -> None:
    if await reserve_idempotency_key(
        session, idempotency, user_id=actor.id, company_id=actor.company_id, resource_id=batch_id, now=now
    ):
        return
    batch = await lock_batch(session, actor=actor, batch_id=batch_id)
    if batch.status is not PaymentBatchStatus.OPEN:
        raise BatchClosedError
    await mark_failed_rows(session, batch, form.failed_row_ids)
    await check_payer(session, batch, actor)
    batch.status, batch.closed_at = PaymentBatchStatus.PAID, now
    batch.payment_reference = form.payment_reference
    payment = (
        update(Claim)
        .where(Claim.payment_batch_id == batch_id)
        .values(
            status=ClaimStatus.PAID,
            payer_id=actor.id,
            payment_reference=form.payment_reference or batch.reference,
            paid_at=now,
        )
        .returning(Claim.id)
        .execution_options(synchronize_session=False)
    )
    claim_ids = (await session.scalars(payment)).all()
    await enqueue_paid_events(session, claim_ids, company_id=batch.company_id, now=now)
    await mark_actions_read(session, TargetType.CLAIM, claim_ids)
    await clear_account_flags(session, batch)
    await notify_payees(session, batch, now)
    record_batch_change(session, AuditAction.PAYMENT_BATCH_PAID, batch, actor=actor, now=now)


async def cancel_batch(session: AsyncSession, *, actor: User, batch_id: UUID, now: datetime) -> None:
    """Return its claims to the payout queue. A repeat changes nothing."""
    batch = await lock_batch(session, actor=actor, batch_id=batch_id)
    if batch.status is PaymentBatchStatus.PAID:
        raise BatchClosedError
    if batch.status is PaymentBatchStatus.OPEN:
        batch.status, batch.closed_at = PaymentBatchStatus.CANCELLED, now
        await release_claims(session, batch)
        record_batch_change(session, AuditAction.PAYMENT_BATCH_CANCELLED, batch, actor=actor, now=now)
