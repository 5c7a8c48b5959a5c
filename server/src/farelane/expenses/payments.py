"""What follows a claim's submission: the decision and the payment."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from farelane.audit.actions import AuditAction
from farelane.audit.fields import AuditField
from farelane.audit.service import Subject, record_audit_entry
from farelane.companies.access import filter_finance_recipients, list_finance_staff, lock_user
from farelane.companies.models import User
from farelane.core.idempotency import IdempotentRequest, reserve_idempotency_key
from farelane.core.language import LocalizedText
from farelane.core.money import format_fen
from farelane.core.topics import Topic, publish_topic
from farelane.expenses.errors import ClaimNotPayableError, OwnPaymentError
from farelane.expenses.models import Claim, ClaimStatus
from farelane.expenses.queries import (
    can_record_payment,
    filter_payers,
    get_cost_centre_id,
    get_visible_claim,
    load_claim,
    lock_unbatched_claim,
)
from farelane.expenses.schemas import ClaimPaymentForm
from farelane.expenses.webhooks import enqueue_claim_event
from farelane.notifications.models import NotificationKind, TargetType
from farelane.notifications.service import NotificationContent, notify_users

PAYABLE_TITLE = LocalizedText(en="{name}'s expense claim is ready to pay", zh="{name} 的报销单待付款")
PAID_TITLE = LocalizedText(en="Your expense claim was paid", zh="你的报销单已付款")
PAYMENT_SUMMARY = LocalizedText(en="{title} · {amount} reimbursable", zh="{title} · 报销金额 {amount}")


def describe_payment(claim: Claim, kind: NotificationKind, title: LocalizedText) -> NotificationContent:
    return NotificationContent(
        kind=kind,
        title=title.interpolate(name=claim.claimant.name),
        body=PAYMENT_SUMMARY.interpolate(title=claim.title, amount=format_fen(claim.reimbursable_fen)),
        target_type=TargetType.CLAIM,
        target_id=claim.id,
    )


def charge_claim(claim: Claim, now: datetime) -> None:
    claim.approved_at = now
    claim.legal_entity_id = claim.claimant.legal_entity_id
    claim.department_id = claim.claimant.department_id
    claim.cost_centre_id = get_cost_centre_id(claim)


async def apply_claim_decision(
    session: AsyncSession, claim_id: UUID, *, is_approved: bool, now: datetime
) -> None:
    """The caller holds the claimant's lock."""
    # A decision changes neither, so its rows are left to one later flush.
    with session.no_autoflush:
        claim = await load_claim(session, claim_id)
        staff = await list_finance_staff(session, claim.company_id)
    if is_approved:
        charge_claim(claim, now)
    if not is_approved:
        claim.status = ClaimStatus.REJECTED
    elif claim.reimbursable_fen == 0:
        claim.status = ClaimStatus.PAID
        claim.paid_at = now
    else:
        claim.status = ClaimStatus.APPROVED
        content = describe_payment(claim, NotificationKind.ACTION_REQUIRED, PAYABLE_TITLE)
        notify_users(
            session, filter_finance_recipients(filter_payers(staff, claim.user_id)), content, now=now
        )
    await enqueue_claim_event(session, claim, ClaimStatus.APPROVED if is_approved else claim.status, now=now)
    publish_topic(session, Topic.EXPENSES, [claim.user_id, *(user.id for user in staff)])


async def record_payment(
    session: AsyncSession,
    *,
    actor: User,
    claim_id: UUID,
    form: ClaimPaymentForm,
    idempotency: IdempotentRequest,
    now: datetime,
) -> None:
    claimant_id = (await get_visible_claim(session, viewer=actor, claim_id=claim_id)).user_id
    if await reserve_idempotency_key(
        session, idempotency, user_id=actor.id, company_id=actor.company_id, resource_id=claim_id, now=now
    ):
        return
    claimant = await lock_user(session, claimant_id)
    claim = await lock_unbatched_claim(session, claim_id)
    if claim.status is not ClaimStatus.APPROVED:
        raise ClaimNotPayableError
    if not await can_record_payment(session, viewer=actor, status=claim.status, claimant_id=claim.user_id):
        raise OwnPaymentError
    claim.status = ClaimStatus.PAID
    claim.payer_id = actor.id
    claim.payment_reference = form.payment_reference
    claim.paid_at = now
    record_audit_entry(
        session,
        AuditAction.CLAIM_PAID,
        actor=actor,
        subject=Subject(claim.id, claim.title),
        after={
            AuditField.EMPLOYEE: claimant.name,
            AuditField.REFERENCE: claim.reference,
            AuditField.AMOUNT_FEN: claim.reimbursable_fen,
            AuditField.PAYMENT_REFERENCE: form.payment_reference,
        },
        now=now,
    )
    await enqueue_claim_event(session, claim, ClaimStatus.PAID, now=now)
    content = describe_payment(claim, NotificationKind.SUCCESS, PAID_TITLE)
    notify_users(session, [claimant], content, now=now)
    staff = await list_finance_staff(session, claim.company_id)
    publish_topic(session, Topic.EXPENSES, [claimant_id, *(user.id for user in staff)])
