from datetime import timedelta
from uuid import UUID

from farelane.approvals.models import Approval, ApprovalStatus
from farelane.approvals.routing import list_eligible_deciders
from farelane.approvals.service import close_approval, describe_request
from farelane.companies.models import Role
from farelane.core.language import LocalizedText
from farelane.due_rows import RowQueue, process_due_rows
from farelane.notifications.service import notify_users
from farelane.runtime import Runtime
from farelane.travel.fulfilment.locked_order import lock_order
from farelane.travel.fulfilment.pending_approval import cancel_unapproved, lock_requester

APPROVAL_CHECKS = RowQueue(
    name="approval_checks", due_at=Approval.check_due_at, retry_delay=timedelta(minutes=1), batch_size=20
)

REMINDER_TITLE = LocalizedText(en="{name}'s {kind} is still waiting", zh="{name} 的{kind}仍在等待审批")


async def check_pending_approvals(runtime: Runtime) -> None:
    """Expire the approvals whose service has started, and remind admins of those that have waited long."""
    await process_due_rows(runtime, APPROVAL_CHECKS, check_approval)


async def check_approval(runtime: Runtime, approval_id: UUID) -> None:
    now = runtime.get_now()
    async with runtime.sessions.begin() as session:
        approval = await session.get_one(Approval, approval_id)
        requester = await lock_requester(session, approval, now=now)
        await session.refresh(approval)
        if approval.status is not ApprovalStatus.PENDING:
            return
        if approval.has_expired(now):
            await close_approval(session, approval, ApprovalStatus.EXPIRED, requester=requester, now=now)
            await cancel_unapproved(
                await lock_order(session, approval.order_id, now=now), approval, actor=None
            )
            return
        deciders = await list_eligible_deciders(session, requester, approval.excluded_user_ids)
        admins = [decider for decider in deciders if decider.role is Role.ADMIN]
        notify_users(session, admins, describe_request(approval, requester, REMINDER_TITLE), now=now)
        approval.check_due_at = approval.expires_at
