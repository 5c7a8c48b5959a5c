from datetime import timedelta

from farelane.due_rows import RowQueue, process_due_batches, process_due_rows
from farelane.runtime import Runtime
from farelane.suppliers.details import TravelType
from farelane.travel.fulfilment.operations import finish_operation
from farelane.travel.fulfilment.polling import sync_orders
from farelane.travel.orders.models import Order, SupplierOperation
from farelane.travel.orders.statuses import OrderStatus

SYNC_RETRY_DELAY = timedelta(seconds=15)
SYNC_BATCH_SIZE = 20
IS_RIDE_OR_WAITLIST = (Order.type == TravelType.CAR) | (Order.status == OrderStatus.WAITLISTED)

OPEN_OPERATIONS = RowQueue(
    name="supplier_operations",
    due_at=SupplierOperation.lookup_due_at,
    retry_delay=timedelta(seconds=10),
    concurrency=100,
)
RIDES_AND_WAITLISTS = RowQueue(
    name="rides_and_waitlists",
    due_at=Order.sync_due_at,
    retry_delay=SYNC_RETRY_DELAY,
    condition=IS_RIDE_OR_WAITLIST,
    batch_size=SYNC_BATCH_SIZE,
    concurrency=50,
)
OTHER_BOOKINGS = RowQueue(
    name="bookings",
    due_at=Order.sync_due_at,
    retry_delay=SYNC_RETRY_DELAY,
    condition=~IS_RIDE_OR_WAITLIST,
    batch_size=SYNC_BATCH_SIZE,
    concurrency=30,
)


async def finish_supplier_operations(runtime: Runtime) -> None:
    """Finish the operations that a timeout, a crash or a `pending` answer left open."""
    await process_due_rows(runtime, OPEN_OPERATIONS, finish_operation)


async def sync_rides_and_waitlists(runtime: Runtime) -> None:
    await process_due_batches(runtime, RIDES_AND_WAITLISTS, sync_orders)


async def sync_bookings(runtime: Runtime) -> None:
    """Poll the gateway for flight status and suppliers' own cancellations."""
    await process_due_batches(runtime, OTHER_BOOKINGS, sync_orders)
