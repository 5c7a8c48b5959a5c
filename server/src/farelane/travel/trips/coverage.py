"""Finds the approved trip that an order attaches to."""

from datetime import date
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.core.database import match_constants
from farelane.travel.orders.models import Order
from farelane.travel.orders.statuses import ACTIVE_STATUSES
from farelane.travel.trips.models import Trip, TripStatus, TripTraveller
from farelane.travel.trips.plans import map_airport_city_ids


async def find_covering_trip(
    session: AsyncSession, *, user_id: UUID, city_ids: list[str], start_date: date, end_date: date
) -> Trip | None:
    """Return the user's newest approved trip that includes these cities and local dates.

    The city where the user changes trains counts as one of the trip's, so a leg can be changed or replaced.
    So does the city of the nearest airport, for a city without one.
    """
    transfer_city_ids = select(func.array_agg(Order.transfer_city_id)).where(
        Order.trip_id == Trip.id, Order.user_id == user_id, match_constants(Order.status, ACTIVE_STATUSES)
    )
    rows = await session.execute(
        select(Trip, transfer_city_ids.scalar_subquery())
        .join(TripTraveller, TripTraveller.trip_id == Trip.id)
        .where(TripTraveller.user_id == user_id, Trip.status == TripStatus.APPROVED)
        .where(Trip.start_date <= start_date, Trip.end_date >= end_date)
        .order_by(Trip.id.desc())
    )
    for trip, hub_ids in rows:
        trip_city_ids = trip.plan.city_ids
        if {*trip_city_ids, *map_airport_city_ids(trip_city_ids), *(hub_ids or [])} >= set(city_ids):
            return trip
    return None
