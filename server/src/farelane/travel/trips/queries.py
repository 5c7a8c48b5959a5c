from collections.abc import Collection, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, exists, or_, select, union
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload, with_expression

from farelane.approvals.models import Approval
from farelane.approvals.queries import build_assigned_filter, find_latest_progress
from farelane.cities.catalog import get_local_date
from farelane.companies.access import build_visibility_filter
from farelane.companies.models import User
from farelane.companies.permissions import Permission, has_permission
from farelane.core.database import match_constants
from farelane.core.errors import require_found
from farelane.travel.orders.models import Order
from farelane.travel.orders.queries import select_visible_orders
from farelane.travel.trips.itinerary import build_days, list_gaps
from farelane.travel.trips.models import (
    TRIP_SPENT_FEN,
    UNAPPROVED_STATUSES,
    Trip,
    TripChange,
    TripStatus,
    TripTraveller,
)
from farelane.travel.trips.schemas import Gap, TripDetail, TripView

EDITABLE_STATUSES = (TripStatus.DRAFT, TripStatus.REJECTED)
TRIP_VIEW_OPTIONS = (
    joinedload(Trip.requester),
    joinedload(Trip.cost_centre),
    joinedload(Trip.travellers),
    with_expression(Trip.spent_fen, TRIP_SPENT_FEN),
)
HAS_APPROVAL = exists().where(Approval.trip_id == Trip.id)


def select_trips() -> Select[Trip]:
    """Select trips with everything that `TripView` reads. The result needs `unique()`."""
    return select(Trip).options(*TRIP_VIEW_OPTIONS).execution_options(populate_existing=True)


def build_shared_trip_filter(viewer: User) -> ColumnElement[bool]:
    """A draft is private to its requester, and stays so if it is cancelled without being submitted."""
    return or_(Trip.user_id == viewer.id, and_(Trip.status != TripStatus.DRAFT, HAS_APPROVAL))


def build_own_trip_filter(user: User) -> ColumnElement[bool]:
    """Match the trips that `user` requested or travels on."""
    trip_ids = union(
        select(Trip.id).where(Trip.user_id == user.id),
        select(TripTraveller.trip_id).where(TripTraveller.user_id == user.id),
    )
    return and_(Trip.id.in_(trip_ids), build_shared_trip_filter(user))


def select_own_trips(user: User, statuses: Collection[TripStatus]) -> Select[Trip]:
    """Without `statuses`, select trips of every status."""
    statement = select_trips().where(build_own_trip_filter(user))
    return statement.where(match_constants(Trip.status, statuses)) if statuses else statement


async def load_trip_with_people(session: AsyncSession, trip_id: UUID | None) -> Trip:
    return (await session.scalars(select_trips().where(Trip.id == trip_id))).unique().one()


async def find_shared_trip(session: AsyncSession, *, viewer: User, trip_id: UUID) -> Trip | None:
    """Return None for a draft of another user. The caller checks that `viewer` may see the trip."""
    statement = select_trips().where(Trip.id == trip_id, build_shared_trip_filter(viewer))
    return (await session.scalars(statement)).unique().one_or_none()


async def get_visible_trip(session: AsyncSession, *, viewer: User, trip_id: UUID) -> Trip:
    has_visible_traveller = exists().where(
        TripTraveller.trip_id == Trip.id,
        build_visibility_filter(viewer, company_id=TripTraveller.company_id, user_id=TripTraveller.user_id),
    )
    has_visible_requester = build_visibility_filter(viewer, company_id=Trip.company_id, user_id=Trip.user_id)
    statement = select_trips().where(
        Trip.id == trip_id,
        build_shared_trip_filter(viewer),
        or_(
            has_visible_requester,
            has_visible_traveller,
            build_assigned_filter(viewer, Approval.trip_id == Trip.id),
        ),
    )
    return require_found((await session.scalars(statement)).unique().one_or_none())


def can_manage_trip(user: User, trip: Trip) -> bool:
    return user.id == trip.user_id or has_permission(user, Permission.MANAGE_ORDERS)


def can_change_trip(user: User, trip: Trip, *, now: datetime) -> bool:
    return (
        user.id == trip.user_id
        and trip.status is TripStatus.APPROVED
        and trip.end_date >= get_local_date(trip.origin_city_id, now)
    )


async def list_trip_orders(session: AsyncSession, *, viewer: User, trip_id: UUID) -> Sequence[Order]:
    statement = select_visible_orders(viewer).where(Order.trip_id == trip_id)
    return (await session.scalars(statement.order_by(Order.starts_at, Order.id))).all()


def is_traveller(user: User, trip: Trip) -> bool:
    return any(traveller.id == user.id for traveller in trip.travellers)


def list_own_gaps(viewer: User, trip: Trip, orders: Sequence[Order], *, now: datetime) -> list[Gap]:
    if trip.status is not TripStatus.APPROVED or not is_traveller(viewer, trip):
        return []
    return list_gaps(trip, [order for order in orders if order.user_id == viewer.id], now=now)


async def get_trip_detail(session: AsyncSession, *, viewer: User, trip_id: UUID, now: datetime) -> TripDetail:
    trip = await get_visible_trip(session, viewer=viewer, trip_id=trip_id)
    is_unapproved = trip.status in UNAPPROVED_STATUSES
    orders = [] if is_unapproved else await list_trip_orders(session, viewer=viewer, trip_id=trip_id)
    gaps = list_own_gaps(viewer, trip, orders, now=now)
    approval = await find_latest_progress(session, Approval.trip_id, trip_id)
    is_approved = trip.status is TripStatus.APPROVED
    return TripDetail(
        **dict(TripView.model_validate(trip)),
        orders=orders,
        days=build_days(trip, orders, gaps),
        gaps=gaps,
        approval=approval,
        change=await session.get(TripChange, approval.id) if approval and is_approved else None,
        can_edit=viewer.id == trip.user_id and trip.status in EDITABLE_STATUSES,
        can_change=can_change_trip(viewer, trip, now=now),
        can_cancel=can_manage_trip(viewer, trip) and trip.status is not TripStatus.CANCELLED,
    )
