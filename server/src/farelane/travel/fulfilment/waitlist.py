"""Cancels what the supplier has not issued yet: a train waitlist, or a ride without a driver."""

from contextlib import suppress
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.audit.actions import AuditAction
from farelane.companies.models import User
from farelane.core.errors import ApiError
from farelane.core.idempotency import IdempotentRequest
from farelane.core.topics import Topic, publish_topic
from farelane.runtime import Runtime
from farelane.supplier_calls import REJECTION_MESSAGES, SupplierRejectedError
from farelane.suppliers.schemas import RejectionReason
from farelane.travel.fulfilment.amendments import amend_order, release_refused_request
from farelane.travel.fulfilment.errors import NotWaitlistedError, WaitlistConfirmedError
from farelane.travel.fulfilment.locked_order import LockedOrder
from farelane.travel.fulfilment.on_behalf import report_action_on_behalf
from farelane.travel.fulfilment.operations import SupplierCall, prepare_cancellation_call
from farelane.travel.fulfilment.polling import sync_orders
from farelane.travel.fulfilment.refunds import quote_refund
from farelane.travel.orders.models import HistoryEntry, HistoryEntryKind, Order
from farelane.travel.orders.queries import is_cancelling_waitlist
from farelane.travel.orders.statuses import BOOKED_STATUSES, OrderStatus


async def cancel_waitlist(
    runtime: Runtime, *, user: User, order_id: UUID, idempotency: IdempotentRequest
) -> None:
    """Return if the order is cancelled, or if the result is not known yet."""

    async def submit_cancellation(locked: LockedOrder) -> SupplierCall | None:
        order = locked.order
        if not await was_waitlisted(locked.session, order):
            raise NotWaitlistedError
        if order.status is not OrderStatus.WAITLISTED or await is_cancelling_waitlist(locked.session, order):
            return None
        publish_topic(locked.session, Topic.ORDERS, [order.user_id])
        report_action_on_behalf(locked, AuditAction.WAITLIST_CANCELLATION_REQUESTED, actor=user)
        return prepare_cancellation_call(runtime, locked)

    await amend_order(runtime, submit_cancellation, user=user, order_id=order_id, idempotency=idempotency)
    async with runtime.read_sessions() as session:
        order = await session.get_one(Order, order_id)
        if await is_cancelling_waitlist(session, order):
            return
    if order.status is OrderStatus.WAITLISTED:
        await sync_orders(runtime, [order_id])
        async with runtime.read_sessions() as session:
            order = await session.get_one(Order, order_id)

    if order.status is OrderStatus.WAITLISTED:
        await release_refused_request(runtime, idempotency, user=user, order_id=order_id)
        raise SupplierRejectedError(reason=REJECTION_MESSAGES[RejectionReason.DECLINED])
    if order.status in BOOKED_STATUSES:
        quote = None
        # The confirmation is reported even if no refund can be quoted.
        with suppress(ApiError):
            quote = await quote_refund(runtime, user=user, order_id=order_id)
        raise WaitlistConfirmedError(quote)


async def was_waitlisted(session: AsyncSession, order: Order) -> bool:
    statement = select(HistoryEntry.id).where(
        HistoryEntry.order_id == order.id, HistoryEntry.kind == HistoryEntryKind.WAITLISTED
    )
    return await session.scalar(statement) is not None
