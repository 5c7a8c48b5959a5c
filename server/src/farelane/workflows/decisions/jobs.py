from datetime import timedelta
from uuid import UUID

from farelane.approvals.models import Approval, ApprovalStatus
from farelane.approvals.notices import describe_request
from farelane.approvals.routing import can_forward
from farelane.approvals.service import close_approval, lock_approval
from farelane.companies.access import list_admins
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
        approval = await lock_approval(session, approval_id)
        if approval.status is not ApprovalStatus.PENDING:
            return
        if approval.has_expired(now):
            await close_approval(session, approval, ApprovalStatus.EXPIRED, requester=requester, now=now)
            await cancel_unapproved(
                await lock_order(session, approval.order_id, now=now), approval, actor=None
            )
            return
        admins = [
            admin for admin in await list_admins(session, approval.company_id) if can_forward(admin, approval)
        ]
        notify_users(session, admins, describe_request(approval, requester, REMINDER_TITLE), now=now)
        approval.check_due_at = approval.expires_at
