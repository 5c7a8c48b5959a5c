from collections.abc import Sequence
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, func, or_, select, union
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload, selectinload, with_expression

from farelane.approvals.models import Approval
from farelane.approvals.progress import find_latest_progress
from farelane.cities.catalog import get_local_date
from farelane.companies.access import build_visibility_filter
from farelane.companies.models import Role, User
from farelane.core.errors import require_found
from farelane.core.schemas import build_schema
from farelane.orders.models import Order
from farelane.orders.statuses import ACTIVE_STATUSES
from farelane.orders.views import select_visible_orders
from farelane.trips.itinerary import build_days, list_gaps
from farelane.trips.models import TRIP_SPENT_FEN, Trip, TripStatus, TripTraveller
from farelane.trips.schemas import TripDetail

EDITABLE_STATUSES = (TripStatus.DRAFT, TripStatus.REJECTED)


def select_trips() -> Select[Trip]:
    """Select trips with everything that `TripView` reads."""
    return (
        select(Trip)
        .options(
            joinedload(Trip.requester),
            joinedload(Trip.cost_centre),
            selectinload(Trip.travellers),
            with_expression(Trip.spent_fen, TRIP_SPENT_FEN),
        )
        .execution_options(populate_existing=True)
    )


def build_draft_filter(viewer: User) -> ColumnElement[bool]:
    """A draft is private to its requester, and stays so if it is cancelled without being submitted."""
    was_submitted = select(Approval.id).where(Approval.trip_id == Trip.id).exists()
    return or_(Trip.user_id == viewer.id, and_(Trip.status != TripStatus.DRAFT, was_submitted))


def select_own_trips(user: User) -> Select[Trip]:
    """Select the trips that `user` requested or travels on."""
    trip_ids = union(
        select(Trip.id).where(Trip.user_id == user.id),
        select(TripTraveller.trip_id).where(TripTraveller.user_id == user.id),
    )
    return select_trips().where(Trip.id.in_(trip_ids), build_draft_filter(user))


async def get_visible_trip(session: AsyncSession, *, viewer: User, trip_id: UUID) -> Trip:
    has_visible_traveller = (
        select(TripTraveller)
        .where(
            TripTraveller.trip_id == Trip.id,
            build_visibility_filter(
                viewer, company_id=TripTraveller.company_id, user_id=TripTraveller.user_id
            ),
        )
        .exists()
    )
    has_visible_requester = build_visibility_filter(viewer, company_id=Trip.company_id, user_id=Trip.user_id)
    is_visible = and_(build_draft_filter(viewer), or_(has_visible_requester, has_visible_traveller))
    return require_found(await session.scalar(select_trips().where(Trip.id == trip_id, is_visible)))


def can_manage_trip(user: User, trip: Trip) -> bool:
    return user.id == trip.user_id or user.role is Role.ADMIN


async def get_trip_detail(session: AsyncSession, *, viewer: User, trip_id: UUID, now: datetime) -> TripDetail:
    trip = await get_visible_trip(session, viewer=viewer, trip_id=trip_id)
    statement = (
        select_visible_orders(viewer).where(Order.trip_id == trip_id).order_by(Order.starts_at, Order.id)
    )
    orders = (await session.scalars(statement)).all()
    gaps = []
    if trip.status is TripStatus.APPROVED and any(traveller.id == viewer.id for traveller in trip.travellers):
        own_orders = [order for order in orders if order.user_id == viewer.id]
        gaps = list_gaps(trip, own_orders, today=get_local_date(trip.origin_city_id, now))
    return build_schema(
        TripDetail,
        trip,
        orders=orders,
        days=build_days(trip, orders, gaps),
        gaps=gaps,
        approval=await find_latest_progress(session, Approval.trip_id == trip_id),
        can_edit=viewer.id == trip.user_id and trip.status in EDITABLE_STATUSES,
        can_cancel=can_manage_trip(viewer, trip) and trip.status is not TripStatus.CANCELLED,
    )


async def list_upcoming_trips(
    session: AsyncSession, *, user: User, today: date, limit: int
) -> Sequence[Trip]:
    statement = select_own_trips(user).where(
        Trip.end_date >= today, Trip.status.in_([TripStatus.DRAFT, TripStatus.PENDING, TripStatus.APPROVED])
    )
    return (await session.scalars(statement.order_by(Trip.start_date, Trip.id).limit(limit))).all()


async def find_covering_trip(
    session: AsyncSession, *, user_id: UUID, city_ids: list[str], start_date: date, end_date: date
) -> Trip | None:
    """Return the user's newest approved trip that includes these cities and local dates.

    The city where the user changes trains counts as one of the trip's, so a leg can be changed or replaced.
    """
    transfer_city_ids = (
        select(func.array_agg(Order.transfer_city_id))
        .where(Order.trip_id == Trip.id, Order.user_id == user_id, Order.status.in_(ACTIVE_STATUSES))
        .scalar_subquery()
    )
    statement = (
        select(Trip, transfer_city_ids)
        .join(TripTraveller, TripTraveller.trip_id == Trip.id)
        .where(
            TripTraveller.user_id == user_id,
            Trip.status == TripStatus.APPROVED,
            # Across the date line, a flight can arrive on the day before it departs.
            Trip.start_date <= min(start_date, end_date),
            Trip.end_date >= max(start_date, end_date),
        )
        .order_by(Trip.id.desc())
    )
    for trip, hub_ids in await session.execute(statement):
        if {trip.origin_city_id, *trip.destination_city_ids, *(hub_ids or [])} >= set(city_ids):
            return trip
    return None
