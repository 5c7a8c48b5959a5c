from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from farelane.approvals.models import Approval, ApprovalKind, ApprovalStatus
from farelane.companies.models import User
from farelane.core.language import LocalizedText
from farelane.core.money import format_fen
from farelane.core.schemas import ResponseSchema, collapse_whitespace
from farelane.webhooks.models import WebhookEventType
from farelane.webhooks.outbox import EventContent, enqueue_event
from farelane.webhooks.payloads import EmployeeData

HEADINGS = {
    ApprovalStatus.PENDING: LocalizedText(en="Approval needed", zh="有新的待审批事项"),
    ApprovalStatus.APPROVED: LocalizedText(en="Request approved", zh="审批已通过"),
    ApprovalStatus.REJECTED: LocalizedText(en="Request rejected", zh="审批已驳回"),
    ApprovalStatus.WITHDRAWN: LocalizedText(en="Request withdrawn", zh="申请已撤回"),
    ApprovalStatus.EXPIRED: LocalizedText(en="Request expired undecided", zh="申请超时未审批"),
}
MESSAGE = LocalizedText(
    en="{heading}\n{name} · {title} · {amount}", zh="{heading}\n{name} · {title} · {amount}"
)
WITH_APPROVERS = LocalizedText(en="{message}\nApprover: {names}", zh="{message}\n审批人：{names}")
WITH_COMMENT = LocalizedText(en="{message}\nComment: {comment}", zh="{message}\n审批意见：{comment}")


class ApprovalData(ResponseSchema):
    id: UUID
    kind: ApprovalKind
    status: ApprovalStatus
    title: LocalizedText
    amount_fen: int
    requester: EmployeeData
    assignees: list[EmployeeData]
    decider: EmployeeData | None
    comment: str
    trip_id: UUID | None
    order_id: UUID | None
    claim_id: UUID | None


async def load_approval_content(session: AsyncSession, approval: Approval, requester: User) -> EventContent:
    assignees = [await session.get_one(User, assignee.id) for assignee in approval.assignees]
    decider = await session.get(User, approval.decider_id) if approval.decider_id else None
    message = MESSAGE.interpolate(
        heading=HEADINGS[approval.status],
        name=requester.name,
        title=approval.title,
        amount=format_fen(approval.amount_fen),
    )
    if approvers := [decider] if decider else assignees:
        message = WITH_APPROVERS.interpolate(
            message=message, names=", ".join(user.name for user in approvers)
        )
    if approval.comment:
        message = WITH_COMMENT.interpolate(message=message, comment=collapse_whitespace(approval.comment))
    data = ApprovalData(
        id=approval.id,
        kind=approval.kind,
        status=approval.status,
        title=approval.title,
        amount_fen=approval.amount_fen,
        comment=approval.comment,
        trip_id=approval.trip_id,
        order_id=approval.order_id,
        claim_id=approval.claim_id,
        requester=requester,
        assignees=assignees,
        decider=decider,
    )
    return EventContent(data, message)


async def enqueue_approval_event(
    session: AsyncSession, approval: Approval, *, requester: User, now: datetime
) -> None:
    """Announce that `approval` has just been opened, reached another step or closed."""
    is_pending = approval.status is ApprovalStatus.PENDING
    await enqueue_event(
        session,
        WebhookEventType.APPROVAL_REQUESTED if is_pending else WebhookEventType.APPROVAL_CLOSED,
        lambda: load_approval_content(session, approval, requester),
        company_id=approval.company_id,
        now=now,
    )
