"""Applies what the gateway reports about active bookings."""

from datetime import timedelta

from farelane.core.events import Topic, publish_event
from farelane.core.language import LocalizedText
from farelane.notifications.models import NotificationKind
from farelane.orders import accounting
from farelane.orders.locked_order import LockedOrder, notify_traveller, record_event
from farelane.orders.models import OrderEventKind
from farelane.orders.pending_approval import withdraw_pending_approval
from farelane.orders.queries import find_latest_amendment
from farelane.orders.statuses import BOOKED_STATUSES, AmendmentStatus, CancellationReason, OrderStatus
from farelane.suppliers.schemas import Booking, BookingStatus

IMMINENT_PERIOD = timedelta(days=1)
IMMINENT_SYNC_INTERVAL = timedelta(minutes=1)
DISTANT_SYNC_INTERVAL = timedelta(minutes=30)
# A delayed service ends later than scheduled.
SYNC_PERIOD_AFTER_END = timedelta(hours=12)

CANCELLED_TITLE = LocalizedText(en="The supplier cancelled your booking", zh="供应商取消了你的预订")
CANCELLED_DETAIL = LocalizedText(
    en="It was refunded in full. Book another option if you still travel.",
    zh="已全额退款，如仍需出行请重新预订。",
)
DEPARTURE_TITLE = LocalizedText(en="Your flight's departure time changed", zh="航班起飞时间有变")
DEPARTURE_DETAIL = LocalizedText(en="Now expected at {time}, local time.", zh="预计当地时间 {time} 起飞。")


def get_delay_minutes(booking: Booking | None) -> int:
    return booking.flight_status.delay_minutes if booking and booking.flight_status else 0


def schedule_next_sync(locked: LockedOrder) -> None:
    order, now = locked.order, locked.now
    if order.status not in BOOKED_STATUSES or now > order.ends_at + SYNC_PERIOD_AFTER_END:
        order.sync_due_at = None
    elif now > order.starts_at - IMMINENT_PERIOD:
        order.sync_due_at = now + IMMINENT_SYNC_INTERVAL
    else:
        order.sync_due_at = now + DISTANT_SYNC_INTERVAL


async def cancel_for_supplier(locked: LockedOrder) -> None:
    locked.order.set_status(OrderStatus.CANCELLED)
    locked.order.cancellation_reason = CancellationReason.SUPPLIER_CANCELLED
    accounting.post_refund(locked, fee_fen=0)
    await record_event(locked, OrderEventKind.SUPPLIER_CANCELLED)
    await notify_traveller(locked, NotificationKind.FAILURE, title=CANCELLED_TITLE, detail=CANCELLED_DETAIL)


async def apply_booking_state(locked: LockedOrder, booking: Booking) -> None:
    order = locked.order
    if order.status not in BOOKED_STATUSES or booking == order.booking:
        return
    amendment = await find_latest_amendment(locked.session, order.id)
    amendment_status = amendment.status if amendment else None
    if amendment_status is AmendmentStatus.PROCESSING:
        # The open operation's result comes first. The next sync sees what remains.
        return

    previous_delay_minutes = get_delay_minutes(order.booking)
    order.booking = booking
    if booking.status is BookingStatus.SUPPLIER_CANCELLED:
        if amendment_status is AmendmentStatus.PENDING_APPROVAL:
            await withdraw_pending_approval(locked, actor=None)
        await cancel_for_supplier(locked)
    elif booking.flight_status and get_delay_minutes(booking) != previous_delay_minutes:
        detail = DEPARTURE_DETAIL.interpolate(time=f"{booking.flight_status.estimated_departure_time:%H:%M}")
        await notify_traveller(locked, NotificationKind.INFORMATION, title=DEPARTURE_TITLE, detail=detail)
    await publish_event(locked.session, Topic.ORDERS, [order.user_id])
