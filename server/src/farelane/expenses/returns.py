"""Finance's review can send a claim back to its claimant, until it is paid."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from farelane.approvals.models import Approval
from farelane.approvals.service import withdraw_approvals
from farelane.audit.actions import AuditAction
from farelane.audit.fields import AuditField
from farelane.audit.service import Subject, record_audit_entry
from farelane.companies.access import list_finance_staff, lock_user
from farelane.companies.models import User
from farelane.core.errors import ApiError
from farelane.core.idempotency import IdempotentRequest, reserve_idempotency_key
from farelane.core.language import LocalizedText
from farelane.core.topics import Topic, publish_topic
from farelane.expenses.errors import ClaimBookedError
from farelane.expenses.models import Claim, ClaimStatus, ReturnNote
from farelane.expenses.queries import get_visible_claim, lock_unbatched_claim
from farelane.expenses.schemas import ClaimReturnForm
from farelane.expenses.webhooks import enqueue_claim_event
from farelane.notifications.models import NotificationKind, TargetType
from farelane.notifications.service import NotificationContent, notify_users

RETURNABLE_STATUSES = (ClaimStatus.SUBMITTED, ClaimStatus.APPROVED)
RETURNED_TITLE = LocalizedText(en="Your expense claim was returned", zh="你的报销单已被退回")
RETURNED_BODY = LocalizedText(en="{title}\n{name}: {comment}", zh="{title}\n{name}：{comment}")


class ClaimNotReturnableError(ApiError):
    code = "claim_not_returnable"
    message = LocalizedText(
        en="This claim has been paid, or is already back with its claimant.",
        zh="该报销单已付款或已退回给报销人。",
    )


def describe_return(claim: Claim, note: ReturnNote) -> NotificationContent:
    return NotificationContent(
        kind=NotificationKind.FAILURE,
        title=RETURNED_TITLE,
        body=RETURNED_BODY.interpolate(title=claim.title, name=note.reviewer_name, comment=note.comment),
        target_type=TargetType.CLAIM,
        target_id=claim.id,
    )


async def return_claim(
    session: AsyncSession,
    *,
    actor: User,
    claim_id: UUID,
    form: ClaimReturnForm,
    idempotency: IdempotentRequest,
    now: datetime,
) -> None:
    """The claim counts as rejected, so its claimant can edit it, and it then needs approval again."""
    claimant_id = (await get_visible_claim(session, viewer=actor, claim_id=claim_id)).user_id
    if await reserve_idempotency_key(
        session, idempotency, user_id=actor.id, company_id=actor.company_id, resource_id=claim_id, now=now
    ):
        return
    claimant = await lock_user(session, claimant_id)
    claim = await lock_unbatched_claim(session, claim_id)
    if claim.status not in RETURNABLE_STATUSES:
        raise ClaimNotReturnableError
    if claim.approval_export_id:
        raise ClaimBookedError
    await withdraw_approvals(session, Approval.claim_id == claim_id, requester=claimant, now=now)
    claim.status = ClaimStatus.REJECTED
    claim.return_note = ReturnNote(reviewer_name=actor.name, comment=form.comment, returned_at=now)
    record_audit_entry(
        session,
        AuditAction.CLAIM_RETURNED,
        actor=actor,
        subject=Subject(claim.id, claim.title),
        after={
            AuditField.EMPLOYEE: claimant.name,
            AuditField.REFERENCE: claim.reference,
            AuditField.AMOUNT_FEN: claim.reimbursable_fen,
            AuditField.COMMENT: form.comment,
        },
        now=now,
    )
    await enqueue_claim_event(session, claim, ClaimStatus.REJECTED, now=now)
    notify_users(session, [claimant], describe_return(claim, claim.return_note), now=now)
    staff = await list_finance_staff(session, claim.company_id)
    publish_topic(session, Topic.EXPENSES, [claimant_id, *(user.id for user in staff)])
