"""Writes to the supplier gateway.

One transaction stores the operation. The gateway is then called with no connection held, and a second
transaction applies the result. If the result is lost, a lookup fetches it and applies it the same way.
"""

import asyncio
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import timedelta
from functools import partial
from uuid import UUID

from sqlalchemy import select, update

from farelane.core.encryption import decrypt_model
from farelane.runtime import Runtime
from farelane.supplier_calls import SupplierUnavailableError, call_supplier
from farelane.suppliers.schemas import (
    BookingRequest,
    CancellationRequest,
    ConfirmationRequest,
    NotFound,
    Passenger,
    Rejection,
    RejectionReason,
    Success,
    WriteResult,
)
from farelane.travel.fulfilment import outcomes
from farelane.travel.fulfilment.locked_order import LockedOrder, lock_order
from farelane.travel.orders.models import Amendment, AmendmentKind, Order, SupplierOperation
from farelane.travel.orders.statuses import AmendmentStatus

# Allows for clock skew, and for a write that the gateway started just before its deadline.
DEADLINE_MARGIN = timedelta(seconds=30)
# Returns no row if the operation's result was already applied.


@dataclass(frozen=True)
class SupplierCall:
    """A stored operation. Pass it to `execute_call` after its transaction has committed."""

    operation: SupplierOperation
    send: Callable[[], Awaitable[WriteResult]]


def create_operation(
    runtime: Runtime, locked: LockedOrder, *, amendment_id: UUID | None
) -> SupplierOperation:
    deadline = runtime.get_now() + timedelta(seconds=runtime.settings.supplier_timeout_seconds)
    operation = SupplierOperation(
        company_id=locked.order.company_id,
        order_id=locked.order.id,
        amendment_id=amendment_id,
        deadline=deadline,
        lookup_due_at=deadline,
    )
    locked.session.add(operation)
    return operation


def prepare_booking_call(runtime: Runtime, locked: LockedOrder) -> SupplierCall:
    operation = create_operation(runtime, locked, amendment_id=None)
    request = BookingRequest(
        operation_id=operation.id,
        deadline=operation.deadline,
        offer_id=locked.order.offer.id,
        price_fen=locked.order.offer.price_fen,
        traveller_paid_fen=locked.order.verdict.traveller_paid_fen,
        passenger=decrypt_model(runtime.settings, Passenger, locked.order.encrypted_passenger),
        options=locked.order.options,
    )
    return SupplierCall(operation, partial(runtime.gateway.create_booking, request))


def prepare_amendment_call(runtime: Runtime, locked: LockedOrder, amendment: Amendment) -> SupplierCall:
    amendment.status = AmendmentStatus.PROCESSING
    operation = create_operation(runtime, locked, amendment_id=amendment.id)
    request = ConfirmationRequest(
        operation_id=operation.id,
        deadline=operation.deadline,
        booking_id=locked.order.booking_id,
        quote_id=amendment.supplier_quote_id,
    )
    gateway = runtime.gateway
    confirm = gateway.confirm_refund if amendment.kind is AmendmentKind.REFUND else gateway.confirm_change
    return SupplierCall(operation, partial(confirm, request))


def prepare_cancellation_call(runtime: Runtime, locked: LockedOrder) -> SupplierCall:
    operation = create_operation(runtime, locked, amendment_id=None)
    operation.is_cancellation = True
    request = CancellationRequest(
        operation_id=operation.id, deadline=operation.deadline, booking_id=locked.order.booking_id
    )
    return SupplierCall(operation, partial(runtime.gateway.cancel_booking, request))


async def execute_calls(runtime: Runtime, calls: list[SupplierCall]) -> None:
    """The legs of a transfer have the same deadline, so their calls run concurrently."""
    await asyncio.gather(*(execute_call(runtime, call) for call in calls))


async def execute_call(runtime: Runtime, call: SupplierCall) -> None:
    """Without an answer the operation stays open, for `look_up_operation` to finish."""
    try:
        result = await call_supplier(runtime, call.send())
    except SupplierUnavailableError:
        return
    if isinstance(result, Success | Rejection):
        await apply_result(runtime, call.operation, result)


async def look_up_operation(runtime: Runtime, operation_id: UUID) -> None:
    async with runtime.read_sessions() as session:
        operation = await session.get_one(SupplierOperation, operation_id)
    is_past_deadline = runtime.get_now() > operation.deadline + DEADLINE_MARGIN
    try:
        result = await call_supplier(runtime, runtime.gateway.get_operation(operation_id))
    except SupplierUnavailableError:
        return
    if isinstance(result, NotFound) and is_past_deadline:
        result = Rejection(reason=RejectionReason.DEADLINE_PASSED)
    if isinstance(result, Success | Rejection):
        await apply_result(runtime, operation, result)


async def look_up_open_operation(runtime: Runtime, order_id: UUID) -> None:
    """Finish the open operations of the order and of its other leg, without waiting for the job."""
    linked_order_id = select(Order.linked_order_id).where(Order.id == order_id).scalar_subquery()
    statement = select(SupplierOperation.id).where(
        SupplierOperation.order_id.in_([order_id, linked_order_id]),
        SupplierOperation.lookup_due_at.is_not(None),
    )
    async with runtime.read_sessions() as session:
        operation_ids = (await session.scalars(statement)).all()
    await asyncio.gather(*(look_up_operation(runtime, operation_id) for operation_id in operation_ids))


async def apply_result(runtime: Runtime, operation: SupplierOperation, result: Success | Rejection) -> None:
    async with runtime.sessions.begin() as session:
        locked = await lock_order(session, operation.order_id, now=runtime.get_now())
        closed_id = await session.scalar(
            update(SupplierOperation)
            .where(SupplierOperation.id == operation.id, SupplierOperation.lookup_due_at.is_not(None))
            .values(lookup_due_at=None)
            .returning(SupplierOperation.id)
            .execution_options(synchronize_session=False)
        )
        if closed_id is None:
            return

        amendment = await session.get(Amendment, operation.amendment_id) if operation.amendment_id else None
        if operation.is_cancellation:
            await outcomes.finish_waitlist_cancellation(locked, result)
        elif isinstance(result, Success) and amendment:
            await outcomes.complete_amendment(locked, amendment, result.booking)
        elif isinstance(result, Success):
            await outcomes.accept_booking(locked, result.booking)
        elif amendment:
            await outcomes.fail_amendment(locked, amendment, result.reason)
        else:
            await outcomes.fail_booking(locked, result.reason)
