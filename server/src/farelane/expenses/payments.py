"""What follows a claim's submission: the decision, and finance's payment or return."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from farelane.approvals.models import Approval
from farelane.approvals.service import withdraw_approvals
from farelane.audit.actions import AuditAction
from farelane.audit.fields import AuditField, Snapshot
from farelane.audit.service import Subject, record_audit_entry
from farelane.companies.access import filter_finance_recipients, list_finance_staff, lock_user
from farelane.companies.models import User
from farelane.core.idempotency import IdempotentRequest, reserve_idempotency_key
from farelane.core.language import LocalizedText
from farelane.core.money import format_fen
from farelane.expenses.errors import (
    ClaimBookedError,
    ClaimNotPayableError,
    ClaimNotReturnableError,
    OwnPaymentError,
)
from farelane.expenses.models import RETURNABLE_STATUSES, Claim, ClaimStatus, ReturnNote
from farelane.expenses.queries import (
    can_record_payment,
    filter_payers,
    get_cost_centre_id,
    get_visible_claim,
    lock_unbatched_claim,
    publish_expenses,
)
from farelane.expenses.schemas import ClaimPaymentForm, ClaimReturnForm
from farelane.expenses.webhooks import enqueue_claim_event
from farelane.notifications.models import NotificationKind, TargetType
from farelane.notifications.service import NotificationContent, mark_actions_read, notify_users
from farelane.travel.trips.models import Trip

PAYABLE_TITLE = LocalizedText(en="{name}'s expense claim is ready to pay", zh="{name} 的报销单待付款")
PAID_TITLE = LocalizedText(en="Your expense claim was paid", zh="你的报销单已付款")
RETURNED_TITLE = LocalizedText(en="Your expense claim was returned", zh="你的报销单已被退回")
RETURNED_BODY = LocalizedText(en="{title}\n{name}: {comment}", zh="{title}\n{name}：{comment}")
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
    session: AsyncSession, claim: Claim, *, claimant: User, is_approved: bool, now: datetime
) -> None:
    """The caller holds the claimant's lock."""
    claim.claimant = claimant
    claim.trip = await session.get(Trip, claim.trip_id) if claim.trip_id else None
    if is_approved:
        charge_claim(claim, now)
    if not is_approved:
        claim.status = ClaimStatus.REJECTED
    elif claim.reimbursable_fen == 0:
        claim.status = ClaimStatus.PAID
        claim.paid_at = now
    else:
        claim.status = ClaimStatus.APPROVED
        # The staff are unchanged, so the decision's rows are left to one later flush.
        with session.no_autoflush:
            payers = filter_payers(await list_finance_staff(session, claim.company_id), claim.user_id)
        content = describe_payment(claim, NotificationKind.ACTION_REQUIRED, PAYABLE_TITLE)
        notify_users(session, filter_finance_recipients(payers), content, now=now)
    await enqueue_claim_event(session, claim, ClaimStatus.APPROVED if is_approved else claim.status, now=now)
    publish_expenses(session, claim.company_id, claim.user_id)


async def report_review(
    session: AsyncSession,
    claim: Claim,
    action: AuditAction,
    fields: Snapshot,
    content: NotificationContent,
    *,
    actor: User,
    now: datetime,
) -> None:
    """Audit the claim's new status with `fields`, announce it, and send `content` to the claimant."""
    record_audit_entry(
        session,
        action,
        actor=actor,
        subject=Subject(claim.id, claim.title),
        after={
            AuditField.EMPLOYEE: claim.claimant.name,
            AuditField.REFERENCE: claim.reference,
            AuditField.AMOUNT_FEN: claim.reimbursable_fen,
            **fields,
        },
        now=now,
    )
    await enqueue_claim_event(session, claim, claim.status, now=now)
    await mark_actions_read(session, TargetType.CLAIM, [claim.id])
    notify_users(session, [claim.claimant], content, now=now)
    publish_expenses(session, claim.company_id, claim.user_id)


async def record_payment(
    session: AsyncSession, claim: Claim, form: ClaimPaymentForm, *, actor: User, now: datetime
) -> None:
    if claim.status is not ClaimStatus.APPROVED:
        raise ClaimNotPayableError
    if not await can_record_payment(session, actor, claim):
        raise OwnPaymentError
    claim.status = ClaimStatus.PAID
    claim.payer_id = actor.id
    claim.payment_reference = form.payment_reference
    claim.paid_at = now
    fields = {AuditField.PAYMENT_REFERENCE: form.payment_reference}
    content = describe_payment(claim, NotificationKind.SUCCESS, PAID_TITLE)
    await report_review(session, claim, AuditAction.CLAIM_PAID, fields, content, actor=actor, now=now)


async def return_claim(
    session: AsyncSession, claim: Claim, form: ClaimReturnForm, *, actor: User, now: datetime
) -> None:
    """The claim counts as rejected, so its claimant can edit it, and it then needs approval again."""
    if claim.status not in RETURNABLE_STATUSES:
        raise ClaimNotReturnableError
    if claim.approval_export_id:
        raise ClaimBookedError
    await withdraw_approvals(session, Approval.claim_id == claim.id, requester=claim.claimant, now=now)
    claim.status = ClaimStatus.REJECTED
    claim.return_note = ReturnNote(reviewer_name=actor.name, comment=form.comment, returned_at=now)
    content = NotificationContent(
        kind=NotificationKind.FAILURE,
        title=RETURNED_TITLE,
        body=RETURNED_BODY.interpolate(title=claim.title, name=actor.name, comment=form.comment),
        target_type=TargetType.CLAIM,
        target_id=claim.id,
    )
    fields = {AuditField.COMMENT: form.comment}
    await report_review(session, claim, AuditAction.CLAIM_RETURNED, fields, content, actor=actor, now=now)


async def review_claim(
    session: AsyncSession,
    *,
    actor: User,
    claim_id: UUID,
    form: ClaimPaymentForm | ClaimReturnForm,
    idempotency: IdempotentRequest,
    now: datetime,
) -> None:
    """Record the claim's payment or return it, according to the type of `form`."""
    claimant_id = (await get_visible_claim(session, viewer=actor, claim_id=claim_id)).user_id
    if await reserve_idempotency_key(
        session, idempotency, user_id=actor.id, company_id=actor.company_id, resource_id=claim_id, now=now
    ):
        return
    await lock_user(session, claimant_id)
    claim = await lock_unbatched_claim(session, claim_id)
    if isinstance(form, ClaimPaymentForm):
        await record_payment(session, claim, form, actor=actor, now=now)
    else:
        await return_claim(session, claim, form, actor=actor, now=now)
