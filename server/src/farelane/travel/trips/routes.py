from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from farelane.auth.dependencies import CurrentUser, RequestLanguage
from farelane.core.downloads import build_attachment_headers
from farelane.core.idempotency import Idempotency
from farelane.core.pagination import Page, PageQuery, fetch_newest_first
from farelane.runtime import AppRuntime, ReadSession, Transaction
from farelane.travel.trips import changes, service
from farelane.travel.trips.calendar import build_calendar
from farelane.travel.trips.models import Trip, TripStatus
from farelane.travel.trips.queries import (
    get_trip_detail,
    get_visible_trip,
    is_traveller,
    list_trip_orders,
    select_own_trips,
)
from farelane.travel.trips.schemas import TripChangeForm, TripDetail, TripForm, TripView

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


@router.put("/{trip_id}/change")
async def request_trip_change(
    trip_id: UUID, form: TripChangeForm, user: CurrentUser, session: Transaction, runtime: AppRuntime
) -> TripDetail:
    """Ask for approval of new cities, dates or budget. A change that adds nothing applies at once."""
    await changes.request_change(session, user=user, trip_id=trip_id, form=form, now=runtime.get_now())
    return await get_trip_detail(session, viewer=user, trip_id=trip_id, now=runtime.get_now())


@router.delete("/{trip_id}/change")
async def withdraw_trip_change(
    trip_id: UUID, user: CurrentUser, session: Transaction, runtime: AppRuntime
) -> TripDetail:
    await changes.withdraw_change(session, user=user, trip_id=trip_id, now=runtime.get_now())
    return await get_trip_detail(session, viewer=user, trip_id=trip_id, now=runtime.get_now())


@router.get("/{trip_id}/calendar", response_class=Response)
async def export_trip_calendar(
    trip_id: UUID, user: CurrentUser, language: RequestLanguage, session: ReadSession, runtime: AppRuntime
) -> Response:
    """A traveller gets their own bookings, and anyone else those that they may see."""
    trip = await get_visible_trip(session, viewer=user, trip_id=trip_id)
    orders = await list_trip_orders(session, viewer=user, trip_id=trip_id)
    if is_traveller(user, trip):
        orders = [order for order in orders if order.user_id == user.id]
    return Response(
        build_calendar(trip, orders, language=language, now=runtime.get_now()),
        media_type="text/calendar",
        headers=build_attachment_headers(f"farelane-trip-{trip.start_date}.ics"),
    )
