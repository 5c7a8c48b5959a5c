from datetime import datetime

from sqlalchemy import ColumnElement, Date, cast, exists, func, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.approvals.models import Approval
from farelane.approvals.queries import build_decidable_filter
from farelane.companies.models import Company, User
from farelane.core.database import Record, match_constants
from farelane.expenses.models import EDITABLE_STATUSES, Claim
from farelane.expenses.schemas import ClaimSummary
from farelane.expenses.summaries import SELECT_CLAIM_SUMMARIES, fetch_claim_summaries
from farelane.notifications.models import Notification
from farelane.support.models import Ticket, TicketStatus
from farelane.support.staff import STAFF_ROLES, build_responder_filter, build_viewer_filter
from farelane.travel.trips.models import Trip, TripStatus
from farelane.travel.trips.queries import build_own_trip_filter, select_own_trips
from farelane.workflows.home.agenda import find_live_ride, find_next_order, find_tonights_stay, list_agenda
from farelane.workflows.home.disruptions import list_disruptions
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


async def list_upcoming_trips(session: AsyncSession, *, user: User, now: datetime) -> list[Trip]:
    """If there are too many, approved trips are kept first and drafts last."""
    today = select(cast(func.timezone(Company.time_zone, now), Date)).where(Company.id == user.company_id)
    statement = (
        select_own_trips(user, UPCOMING_TRIP_STATUSES)
        .where(Trip.end_date >= today.scalar_subquery())
        .order_by(
            Trip.status != TripStatus.APPROVED, Trip.status == TripStatus.DRAFT, Trip.start_date, Trip.id
        )
        .limit(UPCOMING_TRIP_COUNT)
    )
    return sorted((await session.scalars(statement)).unique(), key=lambda trip: trip.start_date)


async def find_unsubmitted_claim(session: AsyncSession, user: User) -> ClaimSummary | None:
    statement = SELECT_CLAIM_SUMMARIES.where(
        Claim.user_id == user.id, match_constants(Claim.status, EDITABLE_STATUSES)
    )
    claims = await fetch_claim_summaries(session, statement.order_by(Claim.id.desc()).limit(1))
    return claims[0] if claims else None


async def get_home(session: AsyncSession, *, user: User, now: datetime) -> Home:
    counts = select(
        build_count(Approval, build_decidable_filter(user)),
        build_count(Notification, Notification.user_id == user.id, ~Notification.is_read),
        build_count(Ticket, Ticket.requester_id == user.id, Ticket.requester_unread_count > 0),
        build_inbox_count(user),
    )
    approval_count, notification_count, ticket_count, inbox_count = (await session.execute(counts)).one()
    agenda = await list_agenda(session, user_id=user.id, now=now)
    disruptions = list_disruptions(agenda, now)
    disrupted_ids = {disruption.order.id for disruption in disruptions}
    trips = await list_upcoming_trips(session, user=user, now=now)
    return Home(
        points_balance=user.points_balance,
        pending_approval_count=approval_count,
        unread_notification_count=notification_count,
        unread_ticket_count=ticket_count,
        unread_inbox_ticket_count=inbox_count,
        live_ride=find_live_ride(agenda),
        disruptions=disruptions,
        next_order=find_next_order([order for order in agenda if order.id not in disrupted_ids], now),
        tonights_stay=find_tonights_stay(agenda, now),
        unsubmitted_claim=await find_unsubmitted_claim(session, user),
        has_trips=bool(trips or await session.scalar(select(exists().where(build_own_trip_filter(user))))),
        upcoming_trips=trips,
    )
