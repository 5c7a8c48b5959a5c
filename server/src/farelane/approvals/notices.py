from farelane.approvals.models import Approval, ApprovalKind, ApprovalStatus
from farelane.companies.models import User
from farelane.core.language import LocalizedText
from farelane.core.money import format_fen
from farelane.notifications.models import NotificationKind, TargetType
from farelane.notifications.service import NotificationContent

KIND_LABELS = {
    ApprovalKind.TRIP: LocalizedText(en="trip request", zh="出差申请"),
    ApprovalKind.ORDER: LocalizedText(en="out-of-policy order", zh="超标订单"),
    ApprovalKind.CHANGE: LocalizedText(en="out-of-policy change", zh="超标变更"),
    ApprovalKind.CLAIM: LocalizedText(en="expense claim", zh="报销单"),
}
PLAIN_ORDER_LABEL = LocalizedText(en="order", zh="订单")
TARGET_TYPES = {ApprovalKind.TRIP: TargetType.TRIP, ApprovalKind.CLAIM: TargetType.CLAIM}
REQUEST_TITLE = LocalizedText(en="{name}'s {kind} needs your approval", zh="{name} 的{kind}待你审批")
OUTCOME_TITLES = {
    ApprovalStatus.APPROVED: LocalizedText(en="Your {kind} was approved", zh="你的{kind}已通过"),
    ApprovalStatus.REJECTED: LocalizedText(en="Your {kind} was rejected", zh="你的{kind}已被驳回"),
    ApprovalStatus.EXPIRED: LocalizedText(en="Your {kind} expired undecided", zh="你的{kind}超时未审批"),
}
SUMMARY = LocalizedText(en="{title} · {amount}", zh="{title} · {amount}")
# The total includes what the company paid, so it can be more than the claimant gets back.
CLAIM_SUMMARY = LocalizedText(en="{title} · Total {amount}", zh="{title} · 费用合计 {amount}")
SUMMARY_WITH_COMMENT = LocalizedText(en="{summary}\n{name}: {comment}", zh="{summary}\n{name}：{comment}")


def get_kind_label(approval: Approval) -> LocalizedText:
    """An order for a guest needs approval without a violation."""
    is_plain_order = approval.kind is ApprovalKind.ORDER and not approval.violations
    return PLAIN_ORDER_LABEL if is_plain_order else KIND_LABELS[approval.kind]


def summarize_approval(approval: Approval) -> LocalizedText:
    summary = CLAIM_SUMMARY if approval.kind is ApprovalKind.CLAIM else SUMMARY
    return summary.interpolate(title=approval.title, amount=format_fen(approval.amount_fen))


def describe_request(approval: Approval, requester: User, title: LocalizedText) -> NotificationContent:
    return NotificationContent(
        kind=NotificationKind.ACTION_REQUIRED,
        title=title.interpolate(name=requester.name, kind=get_kind_label(approval)),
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
        title=OUTCOME_TITLES[approval.status].interpolate(kind=get_kind_label(approval)),
        body=body,
        target_type=TARGET_TYPES.get(approval.kind, TargetType.ORDER),
        target_id=approval.trip_id or approval.claim_id or approval.order_id,
    )
