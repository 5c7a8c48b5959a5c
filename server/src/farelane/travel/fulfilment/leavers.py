"""Ends what could still be booked for deactivated employees. Their valid bookings are left to the admins."""

from collections.abc import Collection
from contextlib import suppress
from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.approvals.models import Approval, ApprovalStatus
from farelane.companies.models import User
from farelane.travel.fulfilment.errors import NothingToWithdrawError
from farelane.travel.fulfilment.locked_order import lock_order
from farelane.travel.fulfilment.outcomes import queue_cancellation
from farelane.travel.fulfilment.pending_approval import withdraw_pending_approval
from farelane.travel.orders.models import Order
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
        with suppress(NothingToWithdrawError):
            await withdraw_pending_approval(locked, actor=None)
        if order.status is OrderStatus.WAITLISTED and not await is_cancelling_waitlist(session, order):
            queue_cancellation(locked)
        if order.status in BOOKED_STATUSES:
            order.fee_warning_due_at, order.warned_fee_deadline = now, None
