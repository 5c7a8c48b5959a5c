from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, case, exists, or_, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload, with_expression

from farelane.companies.access import build_visibility_filter
from farelane.companies.models import User
from farelane.core.errors import ForbiddenError, require_found
from farelane.core.pagination import PageRequest, RowPage, fetch_page
from farelane.support.models import Ticket, TicketMessage, TicketStatus
from farelane.support.schemas import TicketDetail, TicketFields, TicketMessageView
from farelane.support.staff import STAFF_ROLES, build_staff_filter, build_viewer_filter
from farelane.travel.orders.models import Order
from farelane.travel.orders.queries import select_orders
from farelane.travel.orders.statuses import OrderStatus

IMMINENT_WINDOW = timedelta(hours=24)


def build_imminent_filter(now: datetime) -> ColumnElement[bool]:
    """A cancelled or failed order counts, because its traveller may be stranded."""
    is_imminent = exists().where(
        Order.id == Ticket.order_id,
        Order.status != OrderStatus.REFUNDED,
        Order.starts_at <= now + IMMINENT_WINDOW,
        Order.ends_at > now,
    )
    return is_imminent.correlate(Ticket)


def build_ticket_filter(viewer: User) -> ColumnElement[bool]:
    return or_(Ticket.requester_id == viewer.id, build_viewer_filter(viewer, build_staff_filter()))


def select_tickets(viewer: User, now: datetime) -> Select[Ticket]:
    """Select the tickets that `viewer` may see, with everything that `TicketView` reads."""
    unread_count = case(
        (Ticket.requester_id == viewer.id, Ticket.requester_unread_count), else_=Ticket.staff_unread_count
    )
    return (
        select(Ticket)
        .where(build_ticket_filter(viewer))
        .options(
            joinedload(Ticket.requester),
            joinedload(Ticket.order),
            with_expression(Ticket.unread_count, unread_count),
            with_expression(Ticket.is_imminent, build_imminent_filter(now)),
        )
        .execution_options(populate_existing=True)
    )


def select_cursor_key(viewer: User, sort_key: list[Any], cursor: UUID) -> ColumnElement[Any]:
    statement = select(*sort_key).where(Ticket.id == cursor, Ticket.company_id == viewer.company_id)
    return statement.correlate(None).scalar_subquery()


async def fetch_tickets_by_latest_message(
    session: AsyncSession, statement: Select[Ticket], *, viewer: User, page: PageRequest
) -> RowPage[Ticket]:
    sort_key: list[Any] = [Ticket.last_message_at, Ticket.id]
    if page.cursor:
        statement = statement.where(tuple_(*sort_key) < select_cursor_key(viewer, sort_key, page.cursor))
    return await fetch_page(session, statement.order_by(*(column.desc() for column in sort_key)), page)


async def list_own_tickets(
    session: AsyncSession, *, user: User, page: PageRequest, now: datetime
) -> RowPage[Ticket]:
    statement = select_tickets(user, now).where(Ticket.requester_id == user.id)
    return await fetch_tickets_by_latest_message(session, statement, viewer=user, page=page)


async def list_inbox(
    session: AsyncSession, *, viewer: User, status: TicketStatus, page: PageRequest, now: datetime
) -> RowPage[Ticket]:
    if viewer.role not in STAFF_ROLES:
        raise ForbiddenError
    statement = select_tickets(viewer, now).where(
        build_viewer_filter(viewer, build_staff_filter()), Ticket.status == status
    )
    if status is not TicketStatus.OPEN:
        return await fetch_tickets_by_latest_message(session, statement, viewer=viewer, page=page)
    sort_key: list[Any] = [~build_imminent_filter(now), Ticket.opened_at, Ticket.id]
    if page.cursor:
        statement = statement.where(tuple_(*sort_key) > select_cursor_key(viewer, sort_key, page.cursor))
    return await fetch_page(session, statement.order_by(*sort_key), page)


async def get_ticket_detail(
    session: AsyncSession, *, viewer: User, ticket_id: UUID, now: datetime
) -> TicketDetail:
    ticket = require_found(await session.scalar(select_tickets(viewer, now).where(Ticket.id == ticket_id)))
    messages = await session.scalars(
        select(TicketMessage)
        .options(joinedload(TicketMessage.author))
        .where(TicketMessage.ticket_id == ticket_id)
        .order_by(TicketMessage.sequence_number)
    )
    is_order_visible = build_visibility_filter(viewer, company_id=Order.company_id, user_id=Order.user_id)
    order_statement = select_orders().add_columns(is_order_visible).where(Order.id == ticket.order_id)
    order, can_open_order = (await session.execute(order_statement)).first() or (None, False)
    return TicketDetail(
        **dict(TicketFields.model_validate(ticket)),
        order=order,
        messages=[
            TicketMessageView(
                id=message.id,
                author=message.author,
                text=message.text,
                created_at=message.created_at,
                is_from_staff=message.author_id != ticket.requester_id,
                is_own=message.author_id == viewer.id,
            )
            for message in messages
        ],
        is_own=ticket.requester_id == viewer.id,
        can_open_order=can_open_order,
        can_close=ticket.status is not TicketStatus.CLOSED,
        can_reopen=ticket.status is TicketStatus.CLOSED,
        can_rate=ticket.status is TicketStatus.CLOSED and ticket.requester_id == viewer.id,
    )
