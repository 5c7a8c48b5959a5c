"""An order with its history, its approval and the actions that the viewer may take."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.approvals.models import Approval, ApprovalStatus
from farelane.approvals.queries import find_latest_progress
from farelane.companies.models import User
from farelane.core.errors import require_found
from farelane.ledger.queries import list_ledger_entries
from farelane.travel.fulfilment.schemas import OrderDetail
from farelane.travel.orders.models import Amendment, HistoryEntry, Order
from farelane.travel.orders.queries import (
    build_approval_filter,
    can_manage_order,
    find_latest_amendment,
    find_linked_order,
    find_open_suggestion,
    is_amendable,
    is_cancelling_waitlist,
    select_visible_orders,
)
from farelane.travel.orders.rules import is_changeable, is_refundable
from farelane.travel.orders.schemas import OrderView
from farelane.travel.orders.statuses import ACTIVE_STATUSES, OrderStatus
from farelane.travel.trips.models import Trip

# How far from a failed leg's departure another train on its route counts as its replacement.
REPLACEMENT_PERIOD = timedelta(days=2)


async def is_connection_broken(session: AsyncSession, order: Order, linked: Order | None) -> bool:
    if (
        linked is None
        or order.status not in ACTIVE_STATUSES
        or linked.status not in (OrderStatus.FAILED, OrderStatus.CANCELLED)
    ):
        return False
    statement = select(Order.offer).where(
        Order.user_id == order.user_id,
        Order.type == linked.type,
        Order.status.in_(ACTIVE_STATUSES),
        Order.starts_at.between(linked.starts_at - REPLACEMENT_PERIOD, linked.starts_at + REPLACEMENT_PERIOD),
    )
    return all(
        offer.details.city_ids != linked.offer.details.city_ids for offer in await session.scalars(statement)
    )


async def get_order_detail(
    session: AsyncSession, *, viewer: User, order_id: UUID, now: datetime
) -> OrderDetail:
    latest_approval_id = (
        select(Approval.id).where(build_approval_filter(Order)).order_by(Approval.id.desc()).limit(1)
    )
    amendment_ids = select(Amendment.id).where(Amendment.order_id == Order.id)
    rows = await session.execute(
        select_visible_orders(viewer)
        .add_columns(Trip, latest_approval_id.scalar_subquery(), amendment_ids.exists())
        .outerjoin(Trip, Trip.id == Order.trip_id)
        .where(Order.id == order_id)
    )
    order, trip, approval_id, has_amendment = require_found(rows.first())
    history = select(HistoryEntry).where(HistoryEntry.order_id == order_id).order_by(HistoryEntry.id)
    approval = await find_latest_progress(session, Approval.id, approval_id) if approval_id else None
    amendment = await find_latest_amendment(session, order_id) if has_amendment else None
    can_manage = can_manage_order(viewer, order)
    can_amend = can_manage and is_amendable(order, amendment)
    is_cancelling = await is_cancelling_waitlist(session, order)
    linked_order = await find_linked_order(session, order)
    return OrderDetail(
        **dict(OrderView.model_validate(order)),
        trip=trip,
        history=(await session.scalars(history)).all(),
        ledger_entries=await list_ledger_entries(session, order_id),
        approval=approval,
        amendment=amendment,
        can_refund=can_amend and is_refundable(order, now),
        can_change=can_amend and is_changeable(order, now),
        can_withdraw=can_manage and approval is not None and approval.status is ApprovalStatus.PENDING,
        can_cancel_waitlist=can_manage and order.status is OrderStatus.WAITLISTED and not is_cancelling,
        is_cancelling_waitlist=is_cancelling,
        linked_order=linked_order,
        is_connection_broken=await is_connection_broken(session, order, linked_order),
        suggested_alternative=await find_open_suggestion(session, order, now=now) if can_manage else None,
    )
