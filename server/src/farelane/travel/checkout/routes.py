from uuid import UUID

from fastapi import APIRouter

from farelane.auth.dependencies import CurrentUser
from farelane.core.idempotency import Idempotency
from farelane.core.schemas import Name
from farelane.runtime import AppRuntime, ReadSession
from farelane.travel.checkout import alternatives, companions, preview, service
from farelane.travel.checkout.detail import get_booking_detail
from farelane.travel.checkout.errors import OfferExpiredError
from farelane.travel.checkout.items import load_items
from farelane.travel.checkout.schemas import (
    AlternativeQuote,
    BookingCheckout,
    BookingConflict,
    BookingDetail,
    BookingForm,
    BookingItem,
    BookingSelection,
    Checkout,
    CompanionOrder,
    ItemSelection,
    OrderConflict,
    OrderForm,
)
from farelane.travel.fulfilment.detail import get_order_detail
from farelane.travel.fulfilment.schemas import OrderDetail

# A session takes its connection on first use. The routes that call a supplier use it only afterwards.
router = APIRouter(tags=["checkout"])


@router.post("/bookings/preview")
async def preview_booking(
    selection: BookingSelection, user: CurrentUser, session: ReadSession, runtime: AppRuntime
) -> BookingCheckout:
    """Return the terms that `POST /bookings` would apply. Nothing is stored."""
    return await preview.preview_booking(
        session,
        runtime.settings,
        booker=user,
        traveller_ids=selection.traveller_ids,
        items=await load_items(session, selection.items, booker=user),
        now=runtime.get_now(),
    )


@router.post("/bookings", status_code=201, responses={409: {"model": BookingConflict}})
async def create_booking(
    form: BookingForm, user: CurrentUser, idempotency: Idempotency, session: ReadSession, runtime: AppRuntime
) -> BookingDetail:
    booking_id = await service.place_booking(runtime, booker=user, form=form, idempotency=idempotency)
    return await get_booking_detail(session, booker=user, booking_id=booking_id)


@router.get("/bookings/{booking_id}")
async def get_booking(booking_id: UUID, user: CurrentUser, session: ReadSession) -> BookingDetail:
    return await get_booking_detail(session, booker=user, booking_id=booking_id)


@router.get("/offers/{offer_id}")
async def get_checkout(
    offer_id: Name,
    user: CurrentUser,
    session: ReadSession,
    runtime: AppRuntime,
    employee_id: UUID | None = None,
    pays_excess: bool = False,
) -> Checkout:
    """Return the terms that `POST /orders` would apply."""
    selection = BookingSelection(
        items=[ItemSelection(offer_id=offer_id, pays_excess=pays_excess)],
        traveller_ids=[employee_id or user.id],
    )
    return (await preview_booking(selection, user, session, runtime)).orders[0]


@router.post("/orders", status_code=201, responses={409: {"model": OrderConflict}})
async def create_order(
    form: OrderForm, user: CurrentUser, idempotency: Idempotency, session: ReadSession, runtime: AppRuntime
) -> OrderDetail:
    """Make a booking of one item for one traveller."""
    item = BookingItem(offer_id=form.offer_id, price_fen=form.price_fen, pays_excess=form.pays_excess)
    booking_form = BookingForm(**dict(form), items=[item], traveller_ids=[form.employee_id or user.id])
    try:
        booking_id = await service.place_booking(
            runtime, booker=user, form=booking_form, idempotency=idempotency
        )
    except OfferExpiredError as error:
        error.attachments["checkout"] = error.checkout.orders[0]
        raise
    return await get_order_detail(
        session, runtime.settings, viewer=user, order_id=booking_id, now=runtime.get_now()
    )


@router.post("/orders/{order_id}/alternative-quote")
async def quote_alternative(order_id: UUID, user: CurrentUser, runtime: AppRuntime) -> AlternativeQuote:
    """Re-quote the alternative that was attached to the order's rejection."""
    return await alternatives.quote_alternative(runtime, user=user, order_id=order_id)


@router.get("/trips/{trip_id}/companion-orders")
async def list_companion_orders(
    trip_id: UUID, user: CurrentUser, session: ReadSession, runtime: AppRuntime
) -> list[CompanionOrder]:
    """List the other travellers' flights, trains and hotels. Empty unless the user travels on the trip."""
    return await companions.list_companion_orders(
        session, viewer=user, trip_id=trip_id, now=runtime.get_now()
    )


@router.post("/orders/{order_id}/same-quote")
async def quote_same_offer(order_id: UUID, user: CurrentUser, runtime: AppRuntime) -> AlternativeQuote:
    """Quote for the user what another traveller of their trip has booked."""
    return await companions.quote_same_offer(runtime, user=user, order_id=order_id)
