from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Result, Select, and_, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload, with_expression

from farelane.approvals.models import Approval
from farelane.approvals.queries import build_assigned_filter
from farelane.companies.access import build_visibility_filter
from farelane.companies.models import User
from farelane.core.errors import ForbiddenError, require_found
from farelane.profiles.queries import build_arrangement_filter
from farelane.travel.orders.models import ORDER_NET_COST_FEN, Alternative, Amendment, Order, SupplierOperation
from farelane.travel.orders.rules import is_on_sale
from farelane.travel.orders.shared_rooms import build_room_filter
from farelane.travel.orders.statuses import (
    ACTIVE_STATUSES,
    BOOKED_STATUSES,
    OPEN_AMENDMENT_STATUSES,
    AmendmentStatus,
    OrderStatus,
)


def build_managed_filter(user: User) -> ColumnElement[bool]:
    """Match the orders that `user` may refund, change or withdraw."""
    return and_(Order.company_id == user.company_id, build_arrangement_filter(user, Order.user_id))


def is_amendable(order: Order, latest_amendment: Amendment | None) -> bool:
    has_open_amendment = latest_amendment is not None and latest_amendment.status in OPEN_AMENDMENT_STATUSES
    return order.status in BOOKED_STATUSES and not has_open_amendment


ORDER_VIEW_OPTIONS = (joinedload(Order.traveller), with_expression(Order.net_cost_fen, ORDER_NET_COST_FEN))


def select_orders() -> Select[Order]:
    """Select orders with everything that `OrderView` reads."""
    return select(Order).options(*ORDER_VIEW_OPTIONS).execution_options(populate_existing=True)


def select_visible_orders(viewer: User) -> Select[Order]:
    is_visible = build_visibility_filter(
        viewer, company_id=Order.company_id, user_id=Order.user_id, department_id=Order.department_id
    )
    is_assigned = build_assigned_filter(viewer, build_approval_filter(Order))
    return select_orders().where(or_(is_visible, build_managed_filter(viewer), is_assigned))


async def get_visible_order(session: AsyncSession, *, viewer: User, order_id: UUID) -> Order:
    return require_found(await session.scalar(select_visible_orders(viewer).where(Order.id == order_id)))


async def get_managed_order(session: AsyncSession, *, user: User, order_id: UUID) -> Order:
    statement = (
        select_visible_orders(user).add_columns(build_managed_filter(user)).where(Order.id == order_id)
    )
    rows: Result[Order, bool] = await session.execute(statement)
    order, is_managed = require_found(rows.first())
    if not is_managed:
        raise ForbiddenError
    return order


async def find_roommate_order(session: AsyncSession, order: Order) -> Order | None:
    if order.shared_room_id is None:
        return None
    return await session.scalar(select_orders().where(build_room_filter(order), Order.id != order.id))


async def find_latest_amendment(session: AsyncSession, order: Order) -> Amendment | None:
    """Return the refund or change that was requested last, by either guest of a shared room."""
    statement = select(Amendment).where(
        Amendment.order_id.in_(select(Order.id).where(build_room_filter(order))),
        Amendment.status != AmendmentStatus.QUOTED,
    )
    # An open amendment is the latest, even if another host's clock gave an older one a later time.
    is_open = Amendment.status.in_(OPEN_AMENDMENT_STATUSES)
    return await session.scalar(statement.order_by(is_open.desc(), Amendment.requested_at.desc()).limit(1))


def build_approval_filter(order: Order | type[Order]) -> ColumnElement[bool]:
    """Match the approvals of the order and of its changes. The class gives a correlated filter."""
    return or_(Approval.id == order.approval_id, Approval.order_id == order.id)


async def is_cancelling_waitlist(session: AsyncSession, order: Order) -> bool:
    if order.status is not OrderStatus.WAITLISTED:
        return False
    statement = select(SupplierOperation.id).where(
        SupplierOperation.order_id == order.id, SupplierOperation.lookup_due_at.is_not(None)
    )
    return await session.scalar(statement) is not None


async def find_open_suggestion(session: AsyncSession, order: Order, *, now: datetime) -> Alternative | None:
    """Return the alternative attached to `order`'s rejection, unless it is off sale or already ordered."""
    alternative = order.alternative if order.is_alternative_suggested else None
    if alternative is None or not is_on_sale(alternative.offer.details, now):
        return None
    later_offers = select(Order.offer).where(
        Order.user_id == order.user_id,
        Order.guest_id.is_not_distinct_from(order.guest_id),
        Order.id > order.id,
        Order.type == order.type,
        Order.status.in_(ACTIVE_STATUSES),
    )
    is_ordered = any(offer.id == alternative.offer.id for offer in await session.scalars(later_offers))
    return None if is_ordered else alternative
