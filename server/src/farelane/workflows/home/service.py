from datetime import datetime
from functools import cache

from sqlalchemy import ColumnElement, Date, DateTime, Select, bindparam, cast, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.approvals.models import Approval
from farelane.approvals.routing import build_decidable_filter
from farelane.companies.access import ViewerParameters, bind_viewer
from farelane.companies.models import Company, Role, User
from farelane.core.database import Record, match_constants
from farelane.core.json_views import build_json_view
from farelane.notifications.models import Notification
from farelane.support.models import Ticket, TicketStatus
from farelane.support.staff import build_responder_filter, build_viewer_filter
from farelane.travel.orders.models import Order
from farelane.travel.orders.queries import ORDER_VIEW
from farelane.travel.orders.statuses import BOOKED_STATUSES
from farelane.travel.trips.models import Trip, TripStatus
from farelane.travel.trips.queries import select_own_trips
from farelane.workflows.home.schemas import Home

UPCOMING_TRIP_COUNT = 3
UPCOMING_TRIP_STATUSES = frozenset({TripStatus.DRAFT, TripStatus.PENDING, TripStatus.APPROVED})
NOW = bindparam("now", type_=DateTime(timezone=True))


def build_count(model: type[Record], *conditions: ColumnElement[bool]) -> ColumnElement[int]:
    return select(func.count()).select_from(model).where(*conditions).scalar_subquery()


@cache
def select_home(role: Role) -> Select[Home]:
    viewer = ViewerParameters(role)
    today = select(cast(func.timezone(Company.time_zone, NOW), Date)).where(Company.id == viewer.company_id)
    upcoming_trips = (
        select_own_trips(UPCOMING_TRIP_STATUSES)
        .where(Trip.end_date >= today.scalar_subquery())
        .order_by(Trip.start_date, Trip.id)
        .limit(UPCOMING_TRIP_COUNT)
    )
    next_order = (
        select(ORDER_VIEW)
        .where(
            Order.user_id == viewer.id, match_constants(Order.status, BOOKED_STATUSES), Order.ends_at > NOW
        )
        .order_by(Order.starts_at)
        .limit(1)
    )
    return select(
        build_json_view(
            Home,
            points_balance=select(User.points_balance).where(User.id == viewer.id).scalar_subquery(),
            pending_approval_count=build_count(Approval, build_decidable_filter(viewer)),
            unread_notification_count=build_count(
                Notification, Notification.user_id == viewer.id, ~Notification.is_read
            ),
            unread_ticket_count=build_count(
                Ticket, Ticket.requester_id == viewer.id, Ticket.requester_unread_count > 0
            ),
            unread_inbox_ticket_count=build_count(
                Ticket,
                build_viewer_filter(viewer, build_responder_filter()),
                match_constants(Ticket.status, [TicketStatus.OPEN]),
                Ticket.staff_unread_count > 0,
            ),
            next_order=next_order.scalar_subquery(),
            upcoming_trips=func.array(upcoming_trips.scalar_subquery()),
        )
    )


async def get_home(session: AsyncSession, *, user: User, now: datetime) -> Home:
    return (await session.scalars(select_home(user.role), bind_viewer(user, now=now))).one()
