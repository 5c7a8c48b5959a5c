from datetime import timedelta

from sqlalchemy import select

from farelane.due_rows import claim_due_batches, log_row_failure, process_due_rows
from farelane.orders.locked_order import lock_order
from farelane.orders.models import Order, SupplierOperation
from farelane.orders.operations import look_up_operation
from farelane.orders.sync import IMMINENT_SYNC_INTERVAL, apply_booking_state, schedule_next_sync
from farelane.runtime import Runtime
from farelane.suppliers.calls import call_supplier

LOOKUP_RETRY_DELAY = timedelta(seconds=10)


async def finish_supplier_operations(runtime: Runtime) -> None:
    """Finish the operations that a timeout, a crash or a `pending` answer left open."""
    await process_due_rows(
        runtime, SupplierOperation.lookup_due_at, look_up_operation, retry_delay=LOOKUP_RETRY_DELAY
    )


async def sync_bookings(runtime: Runtime) -> None:
    """Poll the gateway for flight status and suppliers' own cancellations."""
    async for order_ids in claim_due_batches(runtime, Order.sync_due_at, retry_delay=IMMINENT_SYNC_INTERVAL):
        async with runtime.autocommit_sessions() as session:
            orders = (await session.scalars(select(Order).where(Order.id.in_(order_ids)))).all()
        bookings = await call_supplier(
            runtime, runtime.gateway.get_bookings([order.booking_id for order in orders])
        )
        booking_by_id = {booking.id: booking for booking in bookings}
        for order in orders:
            with log_row_failure(order.id):
                async with runtime.sessions.begin() as session:
                    locked = await lock_order(session, order.id, now=runtime.get_now())
                    booking = booking_by_id.get(order.booking_id)
                    # After a change in the meantime, `booking` describes the previous offer.
                    if booking and locked.order.revision == order.revision:
                        await apply_booking_state(locked, booking)
                    schedule_next_sync(locked)
