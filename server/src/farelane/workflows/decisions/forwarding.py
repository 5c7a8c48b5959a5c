"""Passes the pending step of one approval to a colleague."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from farelane.approvals.chains import get_approving_user
from farelane.approvals.directory import load_directory, lock_routing
from farelane.approvals.models import Approval
from farelane.approvals.rerouting import reroute_approval
from farelane.approvals.routing import RoutingRequest, can_forward
from farelane.approvals.service import lock_approval
from farelane.approvals.steps import Forwarding
from farelane.audit.actions import AuditAction
from farelane.audit.fields import AuditField
from farelane.audit.service import Subject, record_audit_entry
from farelane.companies.access import lock_user
from farelane.companies.models import User
from farelane.core.errors import InvalidFieldError
from farelane.core.language import LocalizedText
from farelane.workflows.decisions.errors import ApprovalClosedError, NotAssignedError, OwnApprovalError
from farelane.workflows.decisions.inbox import get_visible_approval
from farelane.workflows.decisions.schemas import ForwardingForm

OWN_REQUEST = LocalizedText(
    en="{name} can't decide their own request.", zh="{name} 不能审批与本人有关的申请。"
)
ALREADY_DECIDED = LocalizedText(en="{name} has already approved this request.", zh="{name} 已审批过该申请。")
ALREADY_ASSIGNED = LocalizedText(en="This request is already with {name}.", zh="该申请已由 {name} 处理。")


def find_recipient_problem(approval: Approval, recipient: User) -> LocalizedText | None:
    if recipient.id in approval.excluded_user_ids:
        return OWN_REQUEST
    if recipient.id in approval.decider_ids:
        return ALREADY_DECIDED
    return ALREADY_ASSIGNED if approval.assignee_ids == {recipient.id} else None


async def forward_approval(
    session: AsyncSession, *, sender: User, approval_id: UUID, form: ForwardingForm, now: datetime
) -> None:
    approval = await get_visible_approval(session, viewer=sender, approval_id=approval_id)
    requester = await lock_user(session, approval.requester_id)
    await lock_routing(session, approval.company_id, is_exclusive=False)
    approval = await lock_approval(session, approval_id)
    if sender.id in approval.excluded_user_ids:
        raise OwnApprovalError
    if approval.step_index is None or approval.has_expired(now):
        raise ApprovalClosedError
    if not can_forward(sender, approval):
        raise NotAssignedError
    recipient = await get_approving_user(
        session, company_id=approval.company_id, user_id=form.recipient_id, field="recipient_id"
    )
    if problem := find_recipient_problem(approval, recipient):
        raise InvalidFieldError("recipient_id", problem.interpolate(name=recipient.name))
    approval.update_pending_step(
        forwarding=Forwarding(sender=sender, recipient_id=recipient.id, comment=form.comment)
    )
    directory = await load_directory(
        session, approval.company_id, [RoutingRequest.from_approval(approval, requester)]
    )
    await reroute_approval(session, approval, directory, requester=requester, now=now)
    record_audit_entry(
        session,
        AuditAction.REQUEST_FORWARDED,
        actor=sender,
        subject=Subject(approval.id, approval.title),
        after={
            AuditField.EMPLOYEE: requester.name,
            AuditField.RECIPIENT: recipient.name,
            AuditField.COMMENT: form.comment,
        },
        now=now,
    )
