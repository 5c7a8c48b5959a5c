"""Asks the gateway about active bookings, each as often as it can change."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select, tuple_, update

from farelane.due_rows import log_row_failure
from farelane.runtime import Runtime
from farelane.supplier_calls import call_supplier
from farelane.suppliers.schemas import Booking, RideState
from farelane.travel.fulfilment.locked_order import lock_order
from farelane.travel.fulfilment.sync import apply_booking, has_update
from farelane.travel.orders.models import Order
from farelane.travel.orders.rules import MAX_DELAY, get_ride_status
from farelane.travel.orders.statuses import BOOKED_STATUSES, OrderStatus

LIVE_SYNC_INTERVAL = timedelta(seconds=3)
# How long after its submission a waitlist is synced at `LIVE_SYNC_INTERVAL`.
LIVE_WAITLIST_PERIOD = timedelta(hours=1)
IMMINENT_PERIOD = timedelta(days=1)
IMMINENT_SYNC_INTERVAL = timedelta(minutes=1)
DISTANT_SYNC_INTERVAL = timedelta(minutes=30)


def get_next_sync_time(order: Order, now: datetime) -> datetime | None:
    ride_status = get_ride_status(order)
    if order.status is OrderStatus.WAITLISTED:
        is_recent = now < order.created_at + LIVE_WAITLIST_PERIOD
        return now + (LIVE_SYNC_INTERVAL if is_recent else IMMINENT_SYNC_INTERVAL)
    if (
        order.status not in BOOKED_STATUSES
        or now > order.ends_at + MAX_DELAY
        or (ride_status and ride_status.state is RideState.COMPLETED)
    ):
        return None
    if ride_status and ride_status.state is not RideState.SCHEDULED:
        return now + LIVE_SYNC_INTERVAL
    if now > order.starts_at - IMMINENT_PERIOD:
        return now + IMMINENT_SYNC_INTERVAL
    return now + DISTANT_SYNC_INTERVAL


async def apply_update(runtime: Runtime, order: Order, booking: Booking | None) -> None:
    async with runtime.sessions.begin() as session:
        locked = await lock_order(session, order.id, now=runtime.get_now())
        # After a concurrent change or sync, `booking` can be older than the stored state.
        if (locked.order.revision, locked.order.booking) == (order.revision, order.booking):
            await apply_booking(locked, booking)
        locked.order.sync_due_at = get_next_sync_time(locked.order, locked.now)


async def reschedule_orders(runtime: Runtime, orders: Sequence[Order], *, polled_at: datetime) -> None:
    """Skips an order that another transaction has locked or rescheduled since it was read."""
    leases_by_time = defaultdict(list)
    for order in orders:
        leases_by_time[get_next_sync_time(order, polled_at)].append((order.id, order.sync_due_at))
    async with runtime.sessions.begin() as session:
        for sync_due_at, leases in leases_by_time.items():
            leased_ids = (
                select(Order.id)
                .where(tuple_(Order.id, Order.sync_due_at).in_(leases))
                .with_for_update(skip_locked=True, key_share=True)
            )
            await session.execute(
                update(Order).where(Order.id.in_(leased_ids)).values(sync_due_at=sync_due_at)
            )


async def sync_orders(runtime: Runtime, order_ids: Sequence[UUID]) -> None:
    polled_at = runtime.get_now()
    async with runtime.read_sessions() as session:
        orders = (await session.scalars(select(Order).where(Order.id.in_(order_ids)))).all()
    bookings = await call_supplier(
        runtime, runtime.gateway.get_bookings([order.supplier_booking_id for order in orders])
    )
    booking_by_id = {booking.id: booking for booking in bookings}
    unchanged_orders = []
    for order in orders:
        booking = booking_by_id.get(order.supplier_booking_id)
        if has_update(order, booking, runtime.get_now()):
            with log_row_failure(order.id):
                await apply_update(runtime, order, booking)
        else:
            unchanged_orders.append(order)
    await reschedule_orders(runtime, unchanged_orders, polled_at=polled_at)
