"""Applies what the gateway reports about active bookings."""

from datetime import datetime, timedelta

from farelane.core.language import LocalizedText
from farelane.core.topics import Topic, publish_topic
from farelane.notifications.models import NotificationKind
from farelane.suppliers.details import TravelType
from farelane.suppliers.schemas import Booking, BookingStatus
from farelane.travel.fulfilment import accounting, outcomes
from farelane.travel.fulfilment.final_fare import apply_final_fare, find_new_final_fare
from farelane.travel.fulfilment.locked_order import LockedOrder, notify_traveller, record_history
from farelane.travel.fulfilment.on_behalf import notify_booker
from farelane.travel.fulfilment.pending_approval import withdraw_pending_approval
from farelane.travel.fulfilment.ride_notices import notify_scheduled_ride_change, notify_stale_pickups
from farelane.travel.orders.missed_connections import find_missed_connection
from farelane.travel.orders.models import HistoryEntryKind, Order
from farelane.travel.orders.queries import find_latest_amendment, is_cancelling_waitlist
from farelane.travel.orders.rules import get_ride_status
from farelane.travel.orders.statuses import BOOKED_STATUSES, AmendmentStatus, CancellationReason, OrderStatus

# The supplier ends a waitlist at departure. If it has not by this much later, the server does.
WAITLIST_EXPIRY_MARGIN = timedelta(minutes=5)

CANCELLED_DETAIL = LocalizedText(
    en="It was refunded in full. Book another option if you still travel.",
    zh="已全额退款，如仍需出行请重新预订。",
)
DEPARTURE_TITLE = LocalizedText(en="Your flight's departure time changed", zh="航班起飞时间有变")
DEPARTURE_DETAIL = LocalizedText(
    en="Now expected on {time.day} {time:%b} at {time:%H:%M}, local time.",
    zh="预计当地时间{time.month}月{time.day}日 {time:%H:%M} 起飞。",
)
MISSED_CONNECTION_DETAIL = LocalizedText(
    en="{detail} You may miss {title}.",
    zh="{detail}可能赶不上{title}。",
)


def get_delay_minutes(booking: Booking | None) -> int:
    return booking.flight_status.delay_minutes if booking and booking.flight_status else 0


async def notify_delay(locked: LockedOrder, departure_time: datetime) -> None:
    detail = DEPARTURE_DETAIL.interpolate(time=departure_time)
    if onward := await find_missed_connection(locked.session, locked.order):
        detail = MISSED_CONNECTION_DETAIL.interpolate(detail=detail, title=onward.title)
    notify_traveller(locked, NotificationKind.INFORMATION, title=DEPARTURE_TITLE, detail=detail)


async def cancel_for_supplier(locked: LockedOrder) -> None:
    locked.order.set_status(OrderStatus.CANCELLED)
    locked.order.cancellation_reason = CancellationReason.SUPPLIER_CANCELLED
    await accounting.post_refund(locked, fee_fen=0)
    await record_history(locked, HistoryEntryKind.SUPPLIER_CANCELLED)
    notify_traveller(
        locked, NotificationKind.FAILURE, title=outcomes.SUPPLIER_CANCELLED_TITLE, detail=CANCELLED_DETAIL
    )
    await notify_booker(locked, NotificationKind.FAILURE)
    await notify_stale_pickups(locked)


def find_waitlist_ending(order: Order, booking: Booking, now: datetime) -> CancellationReason | None:
    """Return None while the unconfirmed `booking` can still be confirmed."""
    if booking.status is BookingStatus.SUPPLIER_CANCELLED:
        return CancellationReason.SUPPLIER_CANCELLED
    is_ride = order.type is TravelType.CAR
    deadline = (order.ends_at if is_ride else order.starts_at) + WAITLIST_EXPIRY_MARGIN
    if booking.status is BookingStatus.WAITLISTED and now < deadline:
        return None
    return CancellationReason.NO_DRIVER if is_ride else CancellationReason.WAITLIST_EXPIRED


async def apply_waitlist_state(locked: LockedOrder, booking: Booking) -> None:
    if booking.status is BookingStatus.CANCELLED and await is_cancelling_waitlist(
        locked.session, locked.order
    ):
        # The cancellation's result comes first.
        return
    if booking.status is BookingStatus.CONFIRMED:
        await outcomes.complete_booking(locked, booking)
    elif reason := find_waitlist_ending(locked.order, booking, locked.now):
        locked.order.booking = booking
        await outcomes.end_waitlist(locked, reason)


async def apply_booking_state(locked: LockedOrder, booking: Booking) -> None:
    order = locked.order
    if order.status not in BOOKED_STATUSES or booking == order.booking:
        return
    amendment = await find_latest_amendment(locked.session, order)
    amendment_status = amendment.status if amendment else None
    if amendment_status is AmendmentStatus.PROCESSING:
        # The open operation's result comes first. The next sync sees what remains.
        return

    previous_delay_minutes = get_delay_minutes(order.booking)
    previous_ride_status = get_ride_status(order)
    order.booking = booking
    notify_scheduled_ride_change(locked, previous_ride_status)
    if booking.status is BookingStatus.SUPPLIER_CANCELLED:
        if amendment_status is AmendmentStatus.PENDING_APPROVAL:
            await withdraw_pending_approval(locked, actor=None)
        await cancel_for_supplier(locked)
    elif booking.flight_status and get_delay_minutes(booking) != previous_delay_minutes:
        await notify_delay(locked, booking.flight_status.estimated_departure_time)
    publish_topic(locked.session, Topic.ORDERS, [order.user_id])


def has_update(order: Order, booking: Booking | None, now: datetime) -> bool:
    """False if `apply_booking` would change nothing."""
    if booking not in (None, order.booking) or find_new_final_fare(order) is not None:
        return True
    is_waitlisted = order.status is OrderStatus.WAITLISTED
    return (
        is_waitlisted and order.booking is not None and bool(find_waitlist_ending(order, order.booking, now))
    )


async def apply_booking(locked: LockedOrder, booking: Booking | None) -> None:
    """`booking` is None if the gateway does not know it."""
    if locked.order.status is OrderStatus.WAITLISTED and (latest := booking or locked.order.booking):
        await apply_waitlist_state(locked, latest)
    elif booking:
        await apply_booking_state(locked, booking)
    await apply_final_fare(locked)
