"""What follows when someone acts on another employee's order: an audit entry and a notification."""

from farelane.audit.actions import AuditAction
from farelane.audit.fields import AuditField, Snapshot
from farelane.audit.service import Subject, record_audit_entry
from farelane.companies.models import User
from farelane.core.language import LocalizedText
from farelane.notifications.models import NotificationKind
from farelane.suppliers.schemas import SupplierOffer
from farelane.travel.fulfilment.locked_order import LockedOrder, notify_traveller

TITLES = {
    AuditAction.ORDER_SUBMITTED: LocalizedText(
        en="{name} placed an order for you", zh="{name} 为你提交了订单"
    ),
    AuditAction.ORDER_CHANGE_REQUESTED: LocalizedText(
        en="{name} asked to change your booking", zh="{name} 为你申请了变更订单"
    ),
    AuditAction.ORDER_REFUND_REQUESTED: LocalizedText(
        en="{name} asked to refund your booking", zh="{name} 为你申请了退订"
    ),
    AuditAction.ORDER_WITHDRAWN: LocalizedText(en="{name} withdrew your request", zh="{name} 撤回了你的申请"),
    AuditAction.WAITLIST_CANCELLATION_REQUESTED: LocalizedText(
        en="{name} asked to cancel your order", zh="{name} 为你申请了取消订单"
    ),
}
DETAIL = LocalizedText(en="Order number {reference}.", zh="订单号 {reference}。")


def capture_offer(offer: SupplierOffer) -> Snapshot:
    return {
        AuditField.START_TIME: offer.details.starts_at.isoformat(),
        AuditField.AMOUNT_FEN: offer.price_fen,
    }


def report_action_on_behalf(
    locked: LockedOrder,
    action: AuditAction,
    *,
    actor: User,
    before: Snapshot | None = None,
    after: Snapshot | None = None,
) -> None:
    """Does nothing if `actor` is the order's traveller."""
    order = locked.order
    if actor.id == order.user_id:
        return
    record_audit_entry(
        locked.session,
        action,
        actor=actor,
        subject=Subject(order.id, order.title),
        before=before,
        after={
            AuditField.EMPLOYEE: locked.traveller.name,
            AuditField.REFERENCE: order.reference,
            **(after or {}),
        },
        now=locked.now,
    )
    notify_traveller(
        locked,
        NotificationKind.INFORMATION,
        title=TITLES[action].interpolate(name=actor.name),
        detail=DETAIL.interpolate(reference=order.reference),
    )
