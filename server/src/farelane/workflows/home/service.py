from datetime import date, datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, exists, func, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.approvals.models import Approval
from farelane.approvals.queries import build_decidable_filter
from farelane.companies.models import Company, User
from farelane.core.database import Record, fetch_dicts, match_constants
from farelane.expenses.models import EDITABLE_STATUSES, Claim
from farelane.expenses.schemas import ClaimSummary
from farelane.expenses.summaries import SELECT_CLAIM_SUMMARIES, fetch_claim_summaries
from farelane.notifications.models import Notification
from farelane.support.models import Ticket, TicketStatus
from farelane.support.staff import STAFF_ROLES, build_responder_filter, build_viewer_filter
from farelane.travel.trips.models import Trip, TripStatus
from farelane.travel.trips.queries import build_own_trip_filter, select_own_trips
from farelane.workflows.home.agenda import (
    build_unfinished_filter,
    find_live_ride,
    find_next_order,
    find_tonights_stay,
    list_agenda,
)
from farelane.workflows.home.disruptions import list_disruptions
from farelane.workflows.home.schemas import Home

UPCOMING_TRIP_COUNT = 3
UPCOMING_TRIP_STATUSES = frozenset({TripStatus.DRAFT, TripStatus.PENDING, TripStatus.APPROVED})
# If there are too many, approved trips are kept first and drafts last.
TRIP_PRIORITY = (
    Trip.status != TripStatus.APPROVED,
    Trip.status == TripStatus.DRAFT,
    Trip.start_date,
    Trip.id,
)


def build_count(model: type[Record], *conditions: ColumnElement[bool]) -> ColumnElement[int]:
    return select(func.count()).select_from(model).where(*conditions).scalar_subquery()


UNSUBMITTED_CLAIM_ID = (
    select(Claim.id)
    .where(Claim.user_id == User.id, match_constants(Claim.status, EDITABLE_STATUSES))
    .order_by(Claim.id.desc())
    .limit(1)
    .scalar_subquery()
)
SELECT_OVERVIEWS = select(
    Company.time_zone,
    build_count(Notification, Notification.user_id == User.id, ~Notification.is_read).label(
        "notification_count"
    ),
    build_count(Ticket, Ticket.requester_id == User.id, Ticket.requester_unread_count > 0).label(
        "ticket_count"
    ),
    UNSUBMITTED_CLAIM_ID.label("claim_id"),
).join_from(User, User.company)


def build_inbox_count(user: User) -> ColumnElement[int]:
    if user.role not in STAFF_ROLES:
        return literal(0)
    is_responder = build_viewer_filter(user, build_responder_filter())
    is_open = match_constants(Ticket.status, [TicketStatus.OPEN])
    return build_count(Ticket, is_responder, is_open, Ticket.staff_unread_count > 0)


async def list_upcoming_trips(session: AsyncSession, *, user: User, today: date) -> list[Trip]:
    statement = select_own_trips(user, UPCOMING_TRIP_STATUSES).where(Trip.end_date >= today)
    trips = await session.scalars(statement.order_by(*TRIP_PRIORITY).limit(UPCOMING_TRIP_COUNT))
    return sorted(trips.unique(), key=lambda trip: trip.start_date)


async def find_unsubmitted_claim(session: AsyncSession, claim_id: UUID | None) -> ClaimSummary | None:
    if claim_id is None:
        return None
    claims = await fetch_claim_summaries(session, SELECT_CLAIM_SUMMARIES.where(Claim.id == claim_id))
    return claims[0] if claims else None


async def get_home(session: AsyncSession, *, user: User, now: datetime) -> Home:
    """The first statement also shows whether there are orders or a claim to load. Most users have neither."""
    statement = SELECT_OVERVIEWS.where(User.id == user.id).add_columns(
        build_count(Approval, build_decidable_filter(user)).label("approval_count"),
        build_inbox_count(user).label("inbox_count"),
        exists().where(build_unfinished_filter(user.id, now)).label("has_unfinished_orders"),
    )
    [overview] = await fetch_dicts(session, statement)
    agenda = await list_agenda(session, user_id=user.id, now=now) if overview["has_unfinished_orders"] else []
    disruptions = list_disruptions(agenda, now)
    disrupted_ids = {disruption.order.id for disruption in disruptions}
    trips = await list_upcoming_trips(
        session, user=user, today=now.astimezone(ZoneInfo(overview["time_zone"])).date()
    )
    return Home(
        points_balance=user.points_balance,
        pending_approval_count=overview["approval_count"],
        unread_notification_count=overview["notification_count"],
        unread_ticket_count=overview["ticket_count"],
        unread_inbox_ticket_count=overview["inbox_count"],
        live_ride=find_live_ride(agenda),
        disruptions=disruptions,
        next_order=find_next_order([order for order in agenda if order.id not in disrupted_ids], now),
        tonights_stay=find_tonights_stay(agenda, now),
        unsubmitted_claim=await find_unsubmitted_claim(session, overview["claim_id"]),
        has_trips=bool(trips or await session.scalar(select(exists().where(build_own_trip_filter(user))))),
        upcoming_trips=trips,
    )
