"""What follows when someone acts on another employee's order: an audit entry and notifications."""

from sqlalchemy import select

from farelane.audit.actions import AuditAction
from farelane.audit.fields import AuditField, Snapshot
from farelane.audit.service import Subject, record_audit_entry
from farelane.companies.models import User
from farelane.core.language import LocalizedText
from farelane.notifications.models import NotificationKind
from farelane.suppliers.schemas import SupplierOffer
from farelane.travel.fulfilment.locked_order import LockedOrder, notify_about_order, notify_traveller
from farelane.travel.orders.models import Booking, Order
from farelane.travel.orders.queries import build_managed_filter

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
OUTCOME_TITLES = {
    NotificationKind.SUCCESS: LocalizedText(
        en="Your booking for {name} is confirmed", zh="你为 {name} 预订的订单已确认"
    ),
    NotificationKind.FAILURE: LocalizedText(
        en="Your booking for {name} fell through", zh="你为 {name} 预订的订单未能成行"
    ),
}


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


async def notify_booker(locked: LockedOrder, kind: NotificationKind, *, actor: User | None = None) -> None:
    """Tell the order's outcome to whoever placed it for its traveller, if they still manage it."""
    order = locked.order
    booker = await locked.session.scalar(
        select(User)
        .join(Booking, Booking.booker_id == User.id)
        .where(Booking.id == order.booking_id, User.id != order.user_id, User.is_active)
    )
    if booker is None or (actor and actor.id == booker.id):
        return
    if await locked.session.scalar(
        select(Order.id).where(Order.id == order.id, build_managed_filter(booker))
    ):
        title = OUTCOME_TITLES[kind].interpolate(name=locked.traveller.name)
        notify_about_order(
            locked, [booker], kind, title=title, detail=DETAIL.interpolate(reference=order.reference)
        )
