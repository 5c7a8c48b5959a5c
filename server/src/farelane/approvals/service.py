"""Opening and closing approvals. Callers hold the requester's lock."""

from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.approvals.models import Approval, ApprovalKind, ApprovalStatus
from farelane.approvals.routing import filter_assignees, list_eligible_deciders
from farelane.approvals.webhooks import enqueue_approval_event
from farelane.companies.models import User
from farelane.core.language import LocalizedText
from farelane.core.money import format_fen
from farelane.core.topics import Topic, publish_topic
from farelane.notifications.models import NotificationKind, TargetType
from farelane.notifications.service import NotificationContent, notify_users

REMINDER_DELAY = timedelta(hours=4)

KIND_LABELS = {
    ApprovalKind.TRIP: LocalizedText(en="trip request", zh="出差申请"),
    ApprovalKind.ORDER: LocalizedText(en="out-of-policy order", zh="超标订单"),
    ApprovalKind.CHANGE: LocalizedText(en="out-of-policy change", zh="超标变更"),
    ApprovalKind.CLAIM: LocalizedText(en="expense claim", zh="报销单"),
}
TARGET_TYPES = {ApprovalKind.TRIP: TargetType.TRIP, ApprovalKind.CLAIM: TargetType.CLAIM}
REQUEST_TITLE = LocalizedText(en="{name}'s {kind} needs your approval", zh="{name} 的{kind}待你审批")
OUTCOME_TITLES = {
    ApprovalStatus.APPROVED: LocalizedText(en="Your {kind} was approved", zh="你的{kind}已通过"),
    ApprovalStatus.REJECTED: LocalizedText(en="Your {kind} was rejected", zh="你的{kind}已被驳回"),
    ApprovalStatus.EXPIRED: LocalizedText(en="Your {kind} expired undecided", zh="你的{kind}超时未审批"),
}
SUMMARY = LocalizedText(en="{title} · {amount}", zh="{title} · {amount}")
SUMMARY_WITH_COMMENT = LocalizedText(en="{summary}\n{name}: {comment}", zh="{summary}\n{name}：{comment}")


def summarize_approval(approval: Approval) -> LocalizedText:
    return SUMMARY.interpolate(title=approval.title, amount=format_fen(approval.amount_fen))


def describe_request(approval: Approval, requester: User, title: LocalizedText) -> NotificationContent:
    return NotificationContent(
        kind=NotificationKind.ACTION_REQUIRED,
        title=title.interpolate(name=requester.name, kind=KIND_LABELS[approval.kind]),
        body=summarize_approval(approval),
        target_type=TargetType.APPROVAL,
        target_id=approval.id,
    )


def describe_outcome(approval: Approval, decider: User | None) -> NotificationContent:
    body = summarize_approval(approval)
    if decider and approval.comment:
        body = SUMMARY_WITH_COMMENT.interpolate(summary=body, name=decider.name, comment=approval.comment)
    is_approved = approval.status is ApprovalStatus.APPROVED
    return NotificationContent(
        kind=NotificationKind.SUCCESS if is_approved else NotificationKind.FAILURE,
        title=OUTCOME_TITLES[approval.status].interpolate(kind=KIND_LABELS[approval.kind]),
        body=body,
        target_type=TARGET_TYPES.get(approval.kind, TargetType.ORDER),
        target_id=approval.trip_id or approval.claim_id or approval.order_id,
    )


def publish_approval_change(session: AsyncSession, requester: User, deciders: list[User]) -> None:
    publish_topic(session, Topic.APPROVALS, [requester.id, *(decider.id for decider in deciders)])


async def open_approval(session: AsyncSession, approval: Approval, *, requester: User, now: datetime) -> None:
    reminder_due_at = now + REMINDER_DELAY
    approval.check_due_at = min(reminder_due_at, approval.expires_at or reminder_due_at)
    deciders = await list_eligible_deciders(session, requester, approval.excluded_user_ids)
    session.add(approval)
    await enqueue_approval_event(session, approval, requester=requester, now=now)
    content = describe_request(approval, requester, REQUEST_TITLE)
    notify_users(session, filter_assignees(deciders, requester), content, now=now)
    publish_approval_change(session, requester, deciders)


async def close_approval(
    session: AsyncSession,
    approval: Approval,
    status: ApprovalStatus,
    *,
    requester: User,
    now: datetime,
    decider: User | None = None,
    comment: str = "",
) -> None:
    deciders = await list_eligible_deciders(session, requester, approval.excluded_user_ids)
    approval.status = status
    approval.decider_id = decider.id if decider else None
    approval.comment = comment
    approval.closed_at = now
    approval.check_due_at = None
    await enqueue_approval_event(session, approval, requester=requester, now=now)
    if status in OUTCOME_TITLES:
        notify_users(session, [requester], describe_outcome(approval, decider), now=now)
    publish_approval_change(session, requester, deciders)


async def list_pending_approvals(session: AsyncSession, condition: ColumnElement[bool]) -> list[Approval]:
    return list(
        await session.scalars(select(Approval).where(condition, Approval.status == ApprovalStatus.PENDING))
    )


async def withdraw_approvals(
    session: AsyncSession, condition: ColumnElement[bool], *, requester: User, now: datetime
) -> None:
    for approval in await list_pending_approvals(session, condition):
        await close_approval(session, approval, ApprovalStatus.WITHDRAWN, requester=requester, now=now)
