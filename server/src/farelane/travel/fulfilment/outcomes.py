"""What each supplier result does to an order: status, money, history and notification."""

from farelane.core.language import LocalizedText
from farelane.core.money import format_fen
from farelane.core.topics import Topic, publish_topic
from farelane.notifications.models import NotificationKind
from farelane.policies.verdicts import keep_budget_exception
from farelane.supplier_calls import REJECTION_MESSAGES
from farelane.suppliers.schemas import Booking, BookingStatus, Rejection, RejectionReason, Success
from farelane.travel.fulfilment import accounting
from farelane.travel.fulfilment.locked_order import (
    LockedOrder,
    list_room_orders,
    notify_traveller,
    record_history,
)
from farelane.travel.fulfilment.on_behalf import notify_booker
from farelane.travel.fulfilment.ride_notices import notify_stale_pickups
from farelane.travel.orders.models import Amendment, AmendmentKind, HistoryEntryKind, SupplierOperation
from farelane.travel.orders.shared_rooms import calculate_share
from farelane.travel.orders.statuses import (
    BOOKED_STATUS_BY_TYPE,
    AmendmentStatus,
    CancellationReason,
    OrderStatus,
)

BOOKED_TITLE = LocalizedText(en="Your booking is confirmed", zh="预订成功")
BOOKED_DETAIL = LocalizedText(en="Confirmation number {number}.", zh="确认号 {number}。")
BOOKING_FAILED_TITLE = LocalizedText(en="Your booking failed", zh="预订失败")
BOOKING_FAILED_DETAIL = LocalizedText(en="{reason} Nothing was charged.", zh="{reason}未产生费用。")
SUPPLIER_CANCELLED_TITLE = LocalizedText(en="The supplier cancelled your booking", zh="供应商取消了你的预订")
UNFULFILLED_TITLES = {
    CancellationReason.SUPPLIER_CANCELLED: SUPPLIER_CANCELLED_TITLE,
    CancellationReason.WAITLIST_EXPIRED: LocalizedText(
        en="Your waitlist ended without a seat", zh="候补未成功"
    ),
    CancellationReason.NO_DRIVER: LocalizedText(en="No driver was found", zh="暂无司机接单"),
}
UNFULFILLED_DETAIL = LocalizedText(en="Nothing was charged.", zh="未产生费用。")
CANCELLED_TITLE = LocalizedText(en="Your cancellation is complete", zh="已取消")
CANCELLATION_REFUSED_TITLE = LocalizedText(en="Your cancellation was refused", zh="取消未成功")
CANCELLATION_REFUSED_DETAIL = LocalizedText(
    en="Open the order to cancel again, or to refund it if it was confirmed first.",
    zh="请打开订单再次取消；如已确认，可办理退订。",
)
REFUNDED_TITLE = LocalizedText(en="Your refund is complete", zh="退订成功")
CHANGED_TITLE = LocalizedText(en="Your booking was changed", zh="订单变更成功")
FEE_DETAIL = LocalizedText(en="Supplier fee: {fee}.", zh="手续费 {fee}。")
NO_FEE_DETAIL = LocalizedText(en="There was no fee.", zh="未收取手续费。")
AMENDMENT_FAILED_DETAIL = LocalizedText(
    en="{reason} Your booking is still valid.", zh="{reason}原预订仍然有效。"
)
AMENDMENT_FAILURES = {
    AmendmentKind.REFUND: (
        HistoryEntryKind.REFUND_FAILED,
        LocalizedText(en="Your refund failed", zh="退订失败"),
    ),
    AmendmentKind.CHANGE: (
        HistoryEntryKind.CHANGE_FAILED,
        LocalizedText(en="Your change failed", zh="订单变更失败"),
    ),
}


def describe_fee(fee_fen: int) -> LocalizedText:
    return FEE_DETAIL.interpolate(fee=format_fen(fee_fen)) if fee_fen else NO_FEE_DETAIL


async def accept_booking(locked: LockedOrder, booking: Booking) -> None:
    if booking.status is BookingStatus.CONFIRMED:
        await complete_booking(locked, booking)
        return
    # A booking that has ended by the time of a late lookup also waits, uncharged, for the sync to end it.
    locked.order.set_status(OrderStatus.WAITLISTED)
    locked.order.booking = booking
    locked.order.sync_due_at = locked.now
    await record_history(locked, HistoryEntryKind.WAITLISTED)
    if not locked.traveller.is_active:
        queue_cancellation(locked)


async def end_waitlist(locked: LockedOrder, reason: CancellationReason) -> None:
    locked.order.set_status(OrderStatus.CANCELLED)
    locked.order.cancellation_reason = reason
    locked.order.sync_due_at = None
    await accounting.set_spent_points(locked, 0)
    await record_history(locked, HistoryEntryKind(reason))
    if title := UNFULFILLED_TITLES.get(reason):
        notify_traveller(locked, NotificationKind.FAILURE, title=title, detail=UNFULFILLED_DETAIL)
        await notify_booker(locked, NotificationKind.FAILURE)


def queue_cancellation(locked: LockedOrder) -> None:
    """Have the job cancel the waitlisted order."""
    locked.session.add(
        SupplierOperation(
            company_id=locked.order.company_id,
            order_id=locked.order.id,
            amendment_id=None,
            is_cancellation=True,
            is_queued=True,
            deadline=locked.now,
            lookup_due_at=locked.now,
        )
    )


async def finish_waitlist_cancellation(locked: LockedOrder, result: Success | Rejection) -> None:
    """A request that never arrived is repeated. After a refusal, a sync finds any confirmation."""
    if locked.order.status is not OrderStatus.WAITLISTED:
        return
    if isinstance(result, Success):
        locked.order.booking = result.booking
        await end_waitlist(locked, CancellationReason.WAITLIST_CANCELLED)
        notify_traveller(
            locked,
            NotificationKind.INFORMATION,
            title=CANCELLED_TITLE,
            detail=UNFULFILLED_DETAIL,
            is_routine=True,
        )
    elif result.reason is RejectionReason.DEADLINE_PASSED:
        queue_cancellation(locked)
    else:
        locked.order.sync_due_at = locked.now
        publish_topic(locked.session, Topic.ORDERS, [locked.traveller.id])
        notify_traveller(
            locked,
            NotificationKind.FAILURE,
            title=CANCELLATION_REFUSED_TITLE,
            detail=CANCELLATION_REFUSED_DETAIL,
        )


async def complete_booking(locked: LockedOrder, booking: Booking) -> None:
    order = locked.order
    # After an approval or a waitlist, the confirmation is news that the traveller is waiting for.
    is_routine = order.approval_id is None and order.status is not OrderStatus.WAITLISTED
    order.set_status(BOOKED_STATUS_BY_TYPE[order.type])
    order.booking = booking
    order.sync_due_at = locked.now
    order.fee_warning_due_at = locked.now
    accounting.post_charge(locked)
    await record_history(locked, HistoryEntryKind.BOOKED)
    detail = BOOKED_DETAIL.interpolate(number=booking.confirmation_number)
    notify_traveller(
        locked, NotificationKind.SUCCESS, title=BOOKED_TITLE, detail=detail, is_routine=is_routine
    )
    if not is_routine:
        await notify_booker(locked, NotificationKind.SUCCESS)


async def fail_booking(locked: LockedOrder, reason: RejectionReason) -> None:
    locked.order.set_status(OrderStatus.FAILED)
    locked.order.failure_reason = reason
    await accounting.set_spent_points(locked, 0)
    await record_history(locked, HistoryEntryKind.BOOKING_FAILED)
    detail = BOOKING_FAILED_DETAIL.interpolate(reason=REJECTION_MESSAGES[reason])
    notify_traveller(locked, NotificationKind.FAILURE, title=BOOKING_FAILED_TITLE, detail=detail)
    await notify_booker(locked, NotificationKind.FAILURE)


async def complete_amendment(locked: LockedOrder, amendment: Amendment, booking: Booking) -> None:
    amendment.status = AmendmentStatus.COMPLETED
    for guest_index, share in enumerate(await list_room_orders(locked)):
        share.order.booking = booking
        if amendment.kind is AmendmentKind.CHANGE:
            await complete_change(share, amendment)
        elif share.order.shared_room_id:
            await complete_refund(share, fee_fen=calculate_share(amendment.fee_fen, guest_index))
        else:
            await complete_refund(share, fee_fen=amendment.fee_fen)


async def complete_refund(locked: LockedOrder, *, fee_fen: int) -> None:
    locked.order.set_status(OrderStatus.REFUNDED)
    locked.order.sync_due_at = None
    await accounting.post_refund(locked, fee_fen=fee_fen)
    await record_history(locked, HistoryEntryKind.REFUNDED)
    notify_traveller(locked, NotificationKind.INFORMATION, title=REFUNDED_TITLE, detail=describe_fee(fee_fen))
    await notify_stale_pickups(locked)


async def complete_change(locked: LockedOrder, amendment: Amendment) -> None:
    order, change = locked.order, amendment.get_change()
    await notify_stale_pickups(locked, replacement=change.offer.details)
    order.set_status(OrderStatus.CHANGED)
    order.revision += 1
    order.sync_due_at = locked.now
    order.fee_warning_due_at = locked.now
    order.warned_fee_deadline = None
    order.is_disruption_dismissed = False
    order.trip_id = change.trip_id
    verdict = keep_budget_exception(change.verdict, previous=order.verdict)
    order.policy_reason = "" if verdict.in_policy else change.policy_reason or order.policy_reason
    order.lowest_price_fen = min(change.lowest_price_fen, change.offer.price_fen)
    await accounting.post_change(locked, change.offer, verdict, fee_fen=amendment.fee_fen)
    await record_history(locked, HistoryEntryKind.CHANGED)
    detail = describe_fee(amendment.fee_fen)
    notify_traveller(locked, NotificationKind.SUCCESS, title=CHANGED_TITLE, detail=detail)


async def fail_amendment(locked: LockedOrder, amendment: Amendment, reason: RejectionReason) -> None:
    amendment.status = AmendmentStatus.FAILED
    amendment.failure_reason = reason
    history_kind, title = AMENDMENT_FAILURES[amendment.kind]
    await record_history(locked, history_kind)
    detail = AMENDMENT_FAILED_DETAIL.interpolate(reason=REJECTION_MESSAGES[reason])
    notify_traveller(locked, NotificationKind.FAILURE, title=title, detail=detail)
