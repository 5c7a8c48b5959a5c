from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import ColumnElement, Date, cast, func, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.approvals.models import Approval
from farelane.approvals.queries import build_decidable_filter
from farelane.companies.models import Company, User
from farelane.core.database import Record, match_constants
from farelane.notifications.models import Notification
from farelane.support.models import Ticket, TicketStatus
from farelane.support.staff import STAFF_ROLES, build_responder_filter, build_viewer_filter
from farelane.travel.orders.models import Order
from farelane.travel.orders.queries import select_orders
from farelane.travel.orders.statuses import BOOKED_STATUSES
from farelane.travel.trips.models import Trip, TripStatus
from farelane.travel.trips.queries import select_own_trips
from farelane.workflows.home.schemas import Home

UPCOMING_TRIP_COUNT = 3
UPCOMING_TRIP_STATUSES = frozenset({TripStatus.DRAFT, TripStatus.PENDING, TripStatus.APPROVED})


def build_count(model: type[Record], *conditions: ColumnElement[bool]) -> ColumnElement[int]:
    return select(func.count()).select_from(model).where(*conditions).scalar_subquery()


def build_inbox_count(user: User) -> ColumnElement[int]:
    if user.role not in STAFF_ROLES:
        return literal(0)
    is_responder = build_viewer_filter(user, build_responder_filter())
    is_open = match_constants(Ticket.status, [TicketStatus.OPEN])
    return build_count(Ticket, is_responder, is_open, Ticket.staff_unread_count > 0)


async def list_upcoming_trips(session: AsyncSession, *, user: User, now: datetime) -> Sequence[Trip]:
    today = select(cast(func.timezone(Company.time_zone, now), Date)).where(Company.id == user.company_id)
    statement = (
        select_own_trips(user, UPCOMING_TRIP_STATUSES)
        .where(Trip.end_date >= today.scalar_subquery())
        .order_by(Trip.start_date, Trip.id)
        .limit(UPCOMING_TRIP_COUNT)
    )
    return (await session.scalars(statement)).unique().all()


async def find_next_order(session: AsyncSession, *, user: User, now: datetime) -> Order | None:
    return await session.scalar(
        select_orders()
        .where(
            Order.user_id == user.id,
            Order.guest_id.is_(None),
            match_constants(Order.status, BOOKED_STATUSES),
            Order.ends_at > now,
        )
        .order_by(Order.starts_at)
        .limit(1)
    )


async def get_home(session: AsyncSession, *, user: User, now: datetime) -> Home:
    counts = select(
        build_count(Approval, build_decidable_filter(user)),
        build_count(Notification, Notification.user_id == user.id, ~Notification.is_read),
        build_count(Ticket, Ticket.requester_id == user.id, Ticket.requester_unread_count > 0),
        build_inbox_count(user),
    )
    approval_count, notification_count, ticket_count, inbox_count = (await session.execute(counts)).one()
    return Home(
        points_balance=user.points_balance,
        pending_approval_count=approval_count,
        unread_notification_count=notification_count,
        unread_ticket_count=ticket_count,
        unread_inbox_ticket_count=inbox_count,
        next_order=await find_next_order(session, user=user, now=now),
        upcoming_trips=await list_upcoming_trips(session, user=user, now=now),
    )
