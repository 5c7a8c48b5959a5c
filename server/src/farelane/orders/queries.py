from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.alternatives.queries import find_open_suggestion
from farelane.approvals.models import Approval, ApprovalKind, ApprovalStatus
from farelane.approvals.progress import find_latest_progress
from farelane.companies.models import Role, User
from farelane.core.errors import ForbiddenError, require_found
from farelane.core.schemas import build_schema
from farelane.ledger.models import LedgerEntry
from farelane.orders.models import Amendment, Order, OrderEvent, SupplierOperation
from farelane.orders.rules import is_changeable, is_refundable
from farelane.orders.schemas import OrderDetail
from farelane.orders.statuses import (
    ACTIVE_STATUSES,
    BOOKED_STATUSES,
    OPEN_AMENDMENT_STATUSES,
    AmendmentStatus,
    OrderStatus,
)
from farelane.orders.views import find_linked_order, select_orders, select_visible_orders
from farelane.trips.models import Trip

# How far from a failed leg's departure another train on its route counts as its replacement.
REPLACEMENT_PERIOD = timedelta(days=2)


def can_manage_order(user: User, order: Order) -> bool:
    return user.id == order.user_id or user.role is Role.ADMIN


def is_amendable(order: Order, latest_amendment: Amendment | None) -> bool:
    has_open_amendment = latest_amendment is not None and latest_amendment.status in OPEN_AMENDMENT_STATUSES
    return order.status in BOOKED_STATUSES and not has_open_amendment


async def get_visible_order(session: AsyncSession, *, viewer: User, order_id: UUID) -> Order:
    return require_found(await session.scalar(select_visible_orders(viewer).where(Order.id == order_id)))


async def get_managed_order(session: AsyncSession, *, user: User, order_id: UUID) -> Order:
    """Return an order that `user` may refund, change or withdraw."""
    order = await get_visible_order(session, viewer=user, order_id=order_id)
    if not can_manage_order(user, order):
        raise ForbiddenError
    return order


async def find_latest_amendment(session: AsyncSession, order_id: UUID) -> Amendment | None:
    """Return the refund or change that was requested last. Quotes are not requests."""
    statement = select(Amendment).where(
        Amendment.order_id == order_id, Amendment.status != AmendmentStatus.QUOTED
    )
    # An open amendment is the latest, even if another host's clock gave an older one a later time.
    is_open = Amendment.status.in_(OPEN_AMENDMENT_STATUSES)
    return await session.scalar(statement.order_by(is_open.desc(), Amendment.requested_at.desc()).limit(1))


def build_approval_filter(order: Order) -> ColumnElement[bool]:
    """A transfer has one approval, which is stored on its first leg."""
    if order.linked_order_id is None:
        return Approval.order_id == order.id
    is_shared = and_(Approval.order_id == order.linked_order_id, Approval.kind == ApprovalKind.ORDER)
    return or_(Approval.order_id == order.id, is_shared)


async def is_cancelling_waitlist(session: AsyncSession, order: Order) -> bool:
    statement = select(SupplierOperation.id).where(
        SupplierOperation.order_id == order.id, SupplierOperation.lookup_due_at.is_not(None)
    )
    return order.status is OrderStatus.WAITLISTED and await session.scalar(statement) is not None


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
    order = await get_visible_order(session, viewer=viewer, order_id=order_id)
    history = select(OrderEvent).where(OrderEvent.order_id == order_id).order_by(OrderEvent.id)
    entries = select(LedgerEntry).where(LedgerEntry.order_id == order_id).order_by(LedgerEntry.id)
    approval = await find_latest_progress(session, build_approval_filter(order))
    amendment = await find_latest_amendment(session, order_id)
    can_manage = can_manage_order(viewer, order)
    can_amend = can_manage and is_amendable(order, amendment)
    is_cancelling = await is_cancelling_waitlist(session, order)
    linked_order = await find_linked_order(session, order)
    return build_schema(
        OrderDetail,
        order,
        trip=await session.get(Trip, order.trip_id) if order.trip_id else None,
        history=(await session.scalars(history)).all(),
        ledger_entries=(await session.scalars(entries)).all(),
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


async def find_next_order(session: AsyncSession, *, user: User, now: datetime) -> Order | None:
    statement = select_orders().where(
        Order.user_id == user.id, Order.status.in_(BOOKED_STATUSES), Order.ends_at > now
    )
    return await session.scalar(statement.order_by(Order.starts_at).limit(1))
