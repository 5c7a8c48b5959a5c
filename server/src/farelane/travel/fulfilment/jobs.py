from datetime import timedelta

from farelane.due_rows import lease_due_batches, process_due_rows
from farelane.runtime import Runtime
from farelane.travel.fulfilment.operations import look_up_operation
from farelane.travel.fulfilment.sync import sync_orders
from farelane.travel.orders.models import Order, SupplierOperation

LOOKUP_RETRY_DELAY = timedelta(seconds=10)
SYNC_RETRY_DELAY = timedelta(seconds=15)


async def finish_supplier_operations(runtime: Runtime) -> None:
    """Finish the operations that a timeout, a crash or a `pending` answer left open."""
    await process_due_rows(
        runtime, SupplierOperation.lookup_due_at, look_up_operation, retry_delay=LOOKUP_RETRY_DELAY
    )


async def sync_bookings(runtime: Runtime) -> None:
    """Poll the gateway for waitlists, ride progress, flight status and suppliers' own cancellations."""
    async for order_ids in lease_due_batches(runtime, Order.sync_due_at, retry_delay=SYNC_RETRY_DELAY):
        await sync_orders(runtime, order_ids)
