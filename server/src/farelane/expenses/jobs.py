import logging
from datetime import timedelta

from sqlalchemy import exists, select

from farelane.cities.catalog import get_local_date
from farelane.companies.models import User
from farelane.expenses.models import TripDraftCheck
from farelane.expenses.trip_drafts import draft_trip_claim
from farelane.runtime import Runtime
from farelane.travel.trips.models import Trip, TripStatus, TripTraveller

# How long after a trip the job catches up, and the size of the index range that it reads.
CATCH_UP_PERIOD = timedelta(days=14)

logger = logging.getLogger(__name__)


async def draft_claims_of_ended_trips(runtime: Runtime) -> None:
    now = runtime.get_now()
    is_checked = exists().where(
        TripDraftCheck.trip_id == Trip.id, TripDraftCheck.user_id == TripTraveller.user_id
    )
    statement = (
        select(Trip, TripTraveller.user_id)
        .join(TripTraveller, TripTraveller.trip_id == Trip.id)
        .join(User, User.id == TripTraveller.user_id)
        .where(Trip.end_date.between(now.date() - CATCH_UP_PERIOD, now.date()))
        .where(Trip.status == TripStatus.APPROVED, User.is_active, ~is_checked)
    )
    async with runtime.read_sessions() as session:
        rows = (await session.execute(statement)).all()
    for trip, user_id in rows:
        if trip.end_date >= get_local_date(trip.origin_city_id, now):
            continue
        try:
            async with runtime.sessions.begin() as session:
                await draft_trip_claim(session, runtime, trip=trip, user_id=user_id)
        except Exception:
            logger.exception("Drafting a claim failed for trip_id=%s user_id=%s", trip.id, user_id)
