"""Writes to the supplier gateway.

One transaction stores the operation. The gateway is then called with no connection held, and a second
transaction applies the result. If the result is lost, a lookup fetches it and applies it the same way.
"""

import asyncio
from collections.abc import Awaitable, Callable
from contextlib import suppress
from dataclasses import dataclass
from datetime import timedelta
from functools import partial
from uuid import UUID

from sqlalchemy import ColumnElement, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.core.encryption import decrypt_model
from farelane.runtime import Runtime
from farelane.supplier_calls import SupplierUnavailableError, call_supplier
from farelane.suppliers.schemas import (
    BookingRequest,
    CancellationRequest,
    ConfirmationRequest,
    NotFound,
    OperationResult,
    Passenger,
    Rejection,
    RejectionReason,
    Success,
)
from farelane.travel.fulfilment import outcomes
from farelane.travel.fulfilment.locked_order import LockedOrder, list_room_orders, lock_order
from farelane.travel.orders.models import Amendment, AmendmentKind, Order, SupplierOperation
from farelane.travel.orders.statuses import AmendmentStatus, OrderStatus

# Allows for clock skew, and for a write that the gateway started just before its deadline.
DEADLINE_MARGIN = timedelta(seconds=30)

# None if the gateway did not answer.
CallResult = OperationResult | None


@dataclass(frozen=True)
class SupplierCall:
    """A stored operation. Pass it to `execute_calls` after its transaction has committed."""

    operation: SupplierOperation
    send: Callable[[], Awaitable[OperationResult]]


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


def prepare_booking_call(runtime: Runtime, room: list[LockedOrder]) -> SupplierCall:
    """`room` is one order, or the orders of a shared room's guests."""
    operation, order = create_operation(runtime, room[0], amendment_id=None), room[0].order
    passenger, *roommates = (
        decrypt_model(runtime.settings, Passenger, locked.order.encrypted_passenger) for locked in room
    )
    request = BookingRequest(
        operation_id=operation.id,
        deadline=operation.deadline,
        offer_id=order.offer.id,
        price_fen=sum(locked.order.offer.price_fen for locked in room),
        traveller_paid_fen=order.verdict.traveller_paid_fen,
        passenger=passenger,
        roommates=roommates,
        options=order.options,
    )
    return SupplierCall(operation, partial(runtime.gateway.create_booking, request))


def prepare_amendment_call(runtime: Runtime, locked: LockedOrder, amendment: Amendment) -> SupplierCall:
    amendment.status = AmendmentStatus.PROCESSING
    operation = create_operation(runtime, locked, amendment_id=amendment.id)
    request = ConfirmationRequest(
        operation_id=operation.id,
        deadline=operation.deadline,
        booking_id=locked.order.supplier_booking_id,
        quote_id=amendment.supplier_quote_id,
    )
    gateway = runtime.gateway
    confirm = gateway.confirm_refund if amendment.kind is AmendmentKind.REFUND else gateway.confirm_change
    return SupplierCall(operation, partial(confirm, request))


def prepare_cancellation_call(runtime: Runtime, locked: LockedOrder) -> SupplierCall:
    operation = create_operation(runtime, locked, amendment_id=None)
    operation.is_cancellation = True
    request = CancellationRequest(
        operation_id=operation.id, deadline=operation.deadline, booking_id=locked.order.supplier_booking_id
    )
    return SupplierCall(operation, partial(runtime.gateway.cancel_booking, request))


def prepare_lookup_call(runtime: Runtime, operation: SupplierOperation) -> SupplierCall:
    async def fetch_result() -> OperationResult:
        is_past_deadline = runtime.get_now() > operation.deadline + DEADLINE_MARGIN
        result = await runtime.gateway.get_operation(operation.id)
        if isinstance(result, NotFound) and is_past_deadline:
            return Rejection(reason=RejectionReason.DEADLINE_PASSED)
        return result

    return SupplierCall(operation, fetch_result)


async def list_lookup_calls(
    runtime: Runtime, session: AsyncSession, order_condition: ColumnElement[bool]
) -> list[SupplierCall]:
    """Return a lookup for each open operation of the orders that meet `order_condition`."""
    operations = await session.scalars(
        select(SupplierOperation)
        .join(Order, Order.id == SupplierOperation.order_id)
        .where(order_condition, SupplierOperation.lookup_due_at.is_not(None), ~SupplierOperation.is_queued)
    )
    return [prepare_lookup_call(runtime, operation) for operation in operations]


async def send_calls(runtime: Runtime, calls: list[SupplierCall]) -> list[CallResult]:
    """The operations of one transaction have the same deadline, so their calls run concurrently."""

    async def send_call(call: SupplierCall) -> CallResult:
        with suppress(SupplierUnavailableError):
            return await call_supplier(runtime, call.send())
        return None

    return await asyncio.gather(*map(send_call, calls))


async def apply_results(runtime: Runtime, calls: list[SupplierCall], results: list[CallResult]) -> None:
    """Without a final result an operation stays open, for `finish_operation`."""
    for call, result in zip(calls, results, strict=True):
        if isinstance(result, Success | Rejection):
            await apply_result(runtime, call.operation, result)


async def execute_calls(runtime: Runtime, calls: list[SupplierCall]) -> None:
    await apply_results(runtime, calls, await send_calls(runtime, calls))


async def send_queued_cancellation(runtime: Runtime, operation: SupplierOperation) -> None:
    async with runtime.sessions.begin() as session:
        locked = await lock_order(session, operation.order_id, now=runtime.get_now())
        if not await close_operation(session, operation) or locked.order.status is not OrderStatus.WAITLISTED:
            return
        call = prepare_cancellation_call(runtime, locked)
    await execute_calls(runtime, [call])


async def finish_operation(runtime: Runtime, operation_id: UUID) -> None:
    async with runtime.read_sessions() as session:
        operation = await session.get_one(SupplierOperation, operation_id)
    if operation.is_queued:
        await send_queued_cancellation(runtime, operation)
    else:
        await execute_calls(runtime, [prepare_lookup_call(runtime, operation)])


async def look_up_open_operation(runtime: Runtime, order_id: UUID) -> None:
    """Finish the order's open operation without waiting for the job."""
    async with runtime.read_sessions() as session:
        calls = await list_lookup_calls(runtime, session, Order.id == order_id)
    await execute_calls(runtime, calls)


async def close_operation(session: AsyncSession, operation: SupplierOperation) -> bool:
    """Return False if the operation's result was already applied."""
    closed_id = await session.scalar(
        update(SupplierOperation)
        .where(SupplierOperation.id == operation.id, SupplierOperation.lookup_due_at.is_not(None))
        .values(lookup_due_at=None)
        .returning(SupplierOperation.id)
        .execution_options(synchronize_session=False)
    )
    return closed_id is not None


async def apply_result(runtime: Runtime, operation: SupplierOperation, result: Success | Rejection) -> None:
    async with runtime.sessions.begin() as session:
        locked = await lock_order(session, operation.order_id, now=runtime.get_now())
        if not await close_operation(session, operation):
            return

        amendment = await session.get(Amendment, operation.amendment_id) if operation.amendment_id else None
        if operation.is_cancellation:
            await outcomes.finish_waitlist_cancellation(locked, result)
        elif isinstance(result, Success) and amendment:
            await outcomes.complete_amendment(locked, amendment, result.booking)
        elif isinstance(result, Success):
            for share in await list_room_orders(locked):
                await outcomes.accept_booking(share, result.booking)
        elif amendment:
            await outcomes.fail_amendment(locked, amendment, result.reason)
        else:
            for share in await list_room_orders(locked):
                await outcomes.fail_booking(share, result.reason)
