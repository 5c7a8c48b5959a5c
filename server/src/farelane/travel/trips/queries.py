from datetime import datetime
from functools import cache
from uuid import UUID

from sqlalchemy import Select, and_, bindparam, or_, select, union
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from farelane.approvals.models import Approval
from farelane.approvals.queries import find_latest_progress
from farelane.cities.catalog import get_local_date
from farelane.companies.access import ViewerParameters, bind_viewer, build_visibility_filter
from farelane.companies.models import CostCentre, Role, User
from farelane.companies.queries import build_person_view
from farelane.companies.schemas import CostCentreView, Person
from farelane.core.database import match_constants
from farelane.core.errors import require_found
from farelane.core.json_views import build_json_list, build_json_record, build_json_view
from farelane.core.schemas import build_schema
from farelane.travel.orders.models import Order
from farelane.travel.orders.queries import select_visible_orders
from farelane.travel.trips.itinerary import build_days, list_gaps
from farelane.travel.trips.models import TRIP_SPENT_FEN, Trip, TripStatus, TripTraveller
from farelane.travel.trips.schemas import TripDetail, TripView

EDITABLE_STATUSES = (TripStatus.DRAFT, TripStatus.REJECTED)


TRAVELLER_IDS = select(TripTraveller.user_id).where(TripTraveller.trip_id == Trip.id).correlate(Trip)
TRIP_VIEW = build_json_view(
    TripView,
    Trip,
    requester=build_person_view(Trip.user_id),
    travellers=build_json_list(Person, User, User.id.in_(TRAVELLER_IDS), order_by=User.name),
    origin=Trip.origin_city_id,
    destinations=Trip.destination_city_ids,
    cost_centre=build_json_record(CostCentreView, CostCentre, CostCentre.id == Trip.cost_centre_id),
    spent_fen=TRIP_SPENT_FEN,
)
# A draft is private to its requester, and stays so if it is cancelled without being submitted.
IS_SHARED_WITH_VIEWER = or_(
    Trip.user_id == ViewerParameters.id,
    and_(Trip.status != TripStatus.DRAFT, select(Approval.id).where(Approval.trip_id == Trip.id).exists()),
)
# The trips that the viewer requested or travels on.
IS_OWN_TRIP = and_(
    Trip.id.in_(
        union(
            select(Trip.id).where(Trip.user_id == ViewerParameters.id),
            select(TripTraveller.trip_id).where(TripTraveller.user_id == ViewerParameters.id),
        )
    ),
    IS_SHARED_WITH_VIEWER,
)
SELECT_TRIP_VIEW = select(TRIP_VIEW).where(Trip.id == bindparam("trip_id"), IS_SHARED_WITH_VIEWER)


@cache
def select_own_trips(statuses: frozenset[TripStatus]) -> Select[TripView]:
    """Without `statuses`, select trips of every status."""
    statement = select(TRIP_VIEW).where(IS_OWN_TRIP)
    return statement.where(match_constants(Trip.status, statuses)) if statuses else statement


@cache
def select_trip_with_people() -> Select[Trip]:
    return (
        select(Trip)
        .options(joinedload(Trip.requester), joinedload(Trip.cost_centre), joinedload(Trip.travellers))
        .where(Trip.id == bindparam("trip_id"))
        .execution_options(populate_existing=True)
    )


async def load_trip_with_people(session: AsyncSession, trip_id: UUID | None) -> Trip:
    return (await session.scalars(select_trip_with_people(), {"trip_id": trip_id})).unique().one()


async def find_trip_view(session: AsyncSession, *, viewer: User, trip_id: UUID) -> TripView | None:
    """Return None for a draft of another user. The caller checks that `viewer` may see the trip."""
    return await session.scalar(SELECT_TRIP_VIEW, bind_viewer(viewer, trip_id=trip_id))


@cache
def select_visible_trip(role: Role) -> Select[Trip, TripView]:
    viewer = ViewerParameters(role)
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
    is_visible = and_(IS_SHARED_WITH_VIEWER, or_(has_visible_requester, has_visible_traveller))
    statement = select(Trip, TRIP_VIEW).where(Trip.id == bindparam("trip_id"), is_visible)
    return statement.execution_options(populate_existing=True)


async def get_visible_trip(session: AsyncSession, *, viewer: User, trip_id: UUID) -> tuple[Trip, TripView]:
    rows = await session.execute(select_visible_trip(viewer.role), bind_viewer(viewer, trip_id=trip_id))
    trip, view = require_found(rows.first())
    return trip, view


@cache
def select_trip_orders(role: Role) -> Select[Order]:
    statement = select_visible_orders(ViewerParameters(role)).where(Order.trip_id == bindparam("trip_id"))
    return statement.order_by(Order.starts_at, Order.id)


def can_manage_trip(user: User, trip: Trip) -> bool:
    return user.id == trip.user_id or user.role is Role.ADMIN


async def get_trip_detail(session: AsyncSession, *, viewer: User, trip_id: UUID, now: datetime) -> TripDetail:
    trip, view = await get_visible_trip(session, viewer=viewer, trip_id=trip_id)
    parameters = bind_viewer(viewer, trip_id=trip_id)
    orders = (await session.scalars(select_trip_orders(viewer.role), parameters)).all()
    gaps = []
    if trip.status is TripStatus.APPROVED and any(traveller.id == viewer.id for traveller in view.travellers):
        own_orders = [order for order in orders if order.user_id == viewer.id]
        gaps = list_gaps(trip, own_orders, today=get_local_date(trip.origin_city_id, now))
    return build_schema(
        TripDetail,
        view,
        orders=orders,
        days=build_days(trip, orders, gaps),
        gaps=gaps,
        approval=await find_latest_progress(session, Approval.trip_id, trip_id),
        can_edit=viewer.id == trip.user_id and trip.status in EDITABLE_STATUSES,
        can_cancel=can_manage_trip(viewer, trip) and trip.status is not TripStatus.CANCELLED,
    )
