"""The one booking path, for any items and travellers."""

from contextlib import suppress
from uuid import UUID

from farelane.companies.models import User
from farelane.core.database import generate_id
from farelane.core.errors import ApiError
from farelane.core.idempotency import IdempotentRequest, release_idempotency_key, reserve_idempotency_key
from farelane.runtime import Runtime
from farelane.suppliers.schemas import Rejection, RejectionReason
from farelane.travel.checkout.errors import OfferExpiredError
from farelane.travel.checkout.items import Item, requote_items
from farelane.travel.checkout.preview import preview_booking
from farelane.travel.checkout.schemas import BookingCheckout, BookingForm
from farelane.travel.checkout.submission import StaleOfferError, submit_booking
from farelane.travel.fulfilment import accounting
from farelane.travel.fulfilment.locked_order import list_locked_orders, lock_order
from farelane.travel.fulfilment.operations import (
    CallResult,
    SupplierCall,
    apply_results,
    close_operation,
    list_lookup_calls,
    send_calls,
)
from farelane.travel.orders.models import Order
from farelane.travel.orders.statuses import OrderStatus


async def place_booking(
    runtime: Runtime, *, booker: User, form: BookingForm, idempotency: IdempotentRequest
) -> UUID:
    """Return the booking's id. If a price is stale, book nothing and raise with a fresh checkout."""
    booking_id = generate_id()
    try:
        async with runtime.sessions.begin() as session:
            if previous_id := await reserve_idempotency_key(
                session,
                idempotency,
                user_id=booker.id,
                company_id=booker.company_id,
                resource_id=booking_id,
                now=runtime.get_now(),
            ):
                booking_id = previous_id
                calls = await list_lookup_calls(runtime, session, Order.booking_id == booking_id)
            else:
                calls = await submit_booking(runtime, session, booking_id, booker=booker, form=form)
    except StaleOfferError as error:
        items = await requote_items(runtime, form.items, booker=booker)
        raise OfferExpiredError(
            await build_fresh_checkout(runtime, items, booker=booker, form=form)
        ) from error

    results = await send_calls(runtime, calls)
    fresh_items = await find_fresh_items(runtime, results, booker=booker, form=form)
    if fresh_items and await end_as_repriced(
        runtime, booking_id, calls, booker=booker, idempotency=idempotency
    ):
        raise OfferExpiredError(await build_fresh_checkout(runtime, fresh_items, booker=booker, form=form))
    await apply_results(runtime, calls, results)
    return booking_id


async def find_fresh_items(
    runtime: Runtime, results: list[CallResult], *, booker: User, form: BookingForm
) -> list[Item] | None:
    """Requote the items if the supplier rejected all of them, and at least one for its price.

    Return None if an item is or may be booked, since a new booking would book it twice, and if one has no
    fresh price.
    """
    reasons = [result.reason if isinstance(result, Rejection) else None for result in results]
    if all(reasons) and RejectionReason.PRICE_CHANGED in reasons:
        with suppress(ApiError):
            return await requote_items(runtime, form.items, booker=booker)
    return None


async def end_as_repriced(
    runtime: Runtime,
    booking_id: UUID,
    calls: list[SupplierCall],
    *,
    booker: User,
    idempotency: IdempotentRequest,
) -> bool:
    """End the orders without a notification or a webhook, and release the key for the fresh price.

    Return False if an order waits for approval or already has a result.
    """
    async with runtime.sessions.begin() as session:
        first = await lock_order(session, booking_id, now=runtime.get_now())
        locked_orders = await list_locked_orders(first)
        if any(locked.order.status is not OrderStatus.PROCESSING for locked in locked_orders):
            return False
        for call in calls:
            await close_operation(session, call.operation)
        for locked in locked_orders:
            locked.order.set_status(OrderStatus.REPRICED)
            locked.order.trip_id = None
            await accounting.set_spent_points(locked, 0)
        await release_idempotency_key(session, idempotency, user_id=booker.id, resource_id=booking_id)
    return True


async def build_fresh_checkout(
    runtime: Runtime, items: list[Item], *, booker: User, form: BookingForm
) -> BookingCheckout:
    async with runtime.read_sessions() as session:
        return await preview_booking(
            session,
            runtime.settings,
            booker=booker,
            traveller_ids=form.traveller_ids,
            items=items,
            now=runtime.get_now(),
        )
