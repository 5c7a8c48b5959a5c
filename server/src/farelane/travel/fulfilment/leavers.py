"""Ends what could still be booked for deactivated employees. Their valid bookings are left to the admins."""

from collections.abc import Collection
from contextlib import suppress
from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.approvals.models import Approval, ApprovalStatus
from farelane.approvals.service import list_pending_approvals
from farelane.companies.models import User
from farelane.travel.fulfilment.errors import NothingToWithdrawError
from farelane.travel.fulfilment.locked_order import LockedOrder, list_locked_orders, lock_order
from farelane.travel.fulfilment.outcomes import queue_cancellation
from farelane.travel.fulfilment.pending_approval import request_order_approvals, withdraw_pending_approval
from farelane.travel.orders.models import Booking, Order
from farelane.travel.orders.queries import is_cancelling_waitlist
from farelane.travel.orders.statuses import ACTIVE_STATUSES, BOOKED_STATUSES, OrderStatus
from farelane.travel.trips.changes import withdraw_change
from farelane.travel.trips.models import Trip, TripStatus, TripTraveller
from farelane.travel.trips.service import cancel_trip


async def cancel_trip_requests(
    session: AsyncSession, employee_ids: Collection[UUID], *, now: datetime
) -> None:
    """A request that lists a remaining colleague stays pending. An approved trip loses only its change."""
    has_other_traveller = exists().where(
        TripTraveller.trip_id == Trip.id, TripTraveller.user_id.not_in(employee_ids)
    )
    has_request = exists().where(Approval.trip_id == Trip.id, Approval.status == ApprovalStatus.PENDING)
    trips = await session.scalars(
        select(Trip).where(Trip.user_id.in_(employee_ids), has_request, ~has_other_traveller)
    )
    for trip in trips.all():
        end_request = cancel_trip if trip.status is TripStatus.PENDING else withdraw_change
        await end_request(session, user=await session.get_one(User, trip.user_id), trip_id=trip.id, now=now)


async def withdraw_waiting_orders(locked: LockedOrder, employee_ids: Collection[UUID]) -> None:
    """End the leavers' waiting orders of the booking, and those that share a room with one.

    Colleagues' orders under the same approvals get new ones, for their own amounts.
    """
    session = locked.session
    waiting = await list_locked_orders(locked, Order.status == OrderStatus.PENDING_APPROVAL)
    own = [item for item in waiting if item.traveller.id in employee_ids]
    room_ids = {item.order.shared_room_id for item in own} - {None}
    ended = [item for item in waiting if item in own or item.order.shared_room_id in room_ids]
    approvals = await list_pending_approvals(
        session, Approval.id.in_({item.order.approval_id for item in ended})
    )
    approval_ids = {approval.id for approval in approvals}
    kept = [item for item in waiting if item not in ended and item.order.approval_id in approval_ids]
    for item in kept:
        item.order.approval_id = None
    for item in ended:
        with suppress(NothingToWithdrawError):
            await withdraw_pending_approval(item, actor=None)
    if kept:
        booking = await session.get_one(Booking, locked.order.booking_id)
        await request_order_approvals(kept, actor=await session.get_one(User, booking.booker_id))


async def end_open_requests(session: AsyncSession, employee_ids: Collection[UUID], *, now: datetime) -> None:
    """Withdraw the pending trips, orders and changes, cancel the waitlists, and repeat the fee warnings.

    It locks users, so call it before the approvals are rerouted.
    """
    if not employee_ids:
        return
    await cancel_trip_requests(session, employee_ids, now=now)
    order_ids = await session.scalars(
        select(Order.id)
        .where(Order.user_id.in_(employee_ids), Order.ends_at > now, Order.status.in_(ACTIVE_STATUSES))
        .order_by(Order.id)
    )
    for order_id in order_ids.all():
        locked = await lock_order(session, order_id, now=now)
        order = locked.order
        if order.status is OrderStatus.PENDING_APPROVAL:
            await withdraw_waiting_orders(locked, employee_ids)
        if order.status is OrderStatus.WAITLISTED and not await is_cancelling_waitlist(session, order):
            queue_cancellation(locked)
        if order.status in BOOKED_STATUSES:
            with suppress(NothingToWithdrawError):
                await withdraw_pending_approval(locked, actor=None)
            order.fee_warning_due_at, order.warned_fee_deadline = now, None
