from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from farelane.auth.dependencies import CurrentUser
from farelane.core.idempotency import Idempotency
from farelane.core.pagination import Page, PageQuery, fetch_newest_first
from farelane.runtime import AppRuntime, ReadSession, Transaction
from farelane.travel.trips import service
from farelane.travel.trips.models import Trip, TripStatus
from farelane.travel.trips.queries import get_trip_detail, select_own_trips
from farelane.travel.trips.schemas import TripDetail, TripForm, TripView

router = APIRouter(prefix="/trips", tags=["trips"])


@router.get("")
async def list_trips(
    user: CurrentUser,
    page: PageQuery,
    session: ReadSession,
    status: Annotated[list[TripStatus] | None, Query()] = None,
) -> Page[TripView]:
    rows = await fetch_newest_first(session, Trip, select_own_trips(user, set(status or ())), page)
    return Page[TripView].model_validate(rows)


@router.post("", status_code=201)
async def create_trip(
    form: TripForm, user: CurrentUser, idempotency: Idempotency, session: Transaction, runtime: AppRuntime
) -> TripDetail:
    trip_id = await service.create_trip(
        session, user=user, form=form, idempotency=idempotency, now=runtime.get_now()
    )
    return await get_trip_detail(session, viewer=user, trip_id=trip_id, now=runtime.get_now())


@router.get("/{trip_id}")
async def get_trip(trip_id: UUID, user: CurrentUser, session: ReadSession, runtime: AppRuntime) -> TripDetail:
    return await get_trip_detail(session, viewer=user, trip_id=trip_id, now=runtime.get_now())


@router.put("/{trip_id}")
async def update_trip(
    trip_id: UUID, form: TripForm, user: CurrentUser, session: Transaction, runtime: AppRuntime
) -> TripDetail:
    await service.update_trip(session, user=user, trip_id=trip_id, form=form, now=runtime.get_now())
    return await get_trip_detail(session, viewer=user, trip_id=trip_id, now=runtime.get_now())


@router.post("/{trip_id}/cancel")
async def cancel_trip(
    trip_id: UUID, user: CurrentUser, session: Transaction, runtime: AppRuntime
) -> TripDetail:
    await service.cancel_trip(session, user=user, trip_id=trip_id, now=runtime.get_now())
    return await get_trip_detail(session, viewer=user, trip_id=trip_id, now=runtime.get_now())
