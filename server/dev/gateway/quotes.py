"""Refunds and changes. Each is quoted first and confirmed with the quote's id."""

from dataclasses import replace
from datetime import datetime, timedelta

from sqlalchemy import RowMapping

from dev.gateway import tables
from dev.gateway.bookings import lock_confirmed_booking, update_booking
from dev.gateway.context import CallContext
from dev.gateway.offers import reprice_offer, verify_offer_price
from dev.gateway.products import FEN_PER_YUAN
from dev.gateway.records import BookingRecord, get_ride_state
from dev.gateway.trains.tariffs import create_change_tiers, create_changed_refund_tiers
from farelane.core.database import generate_id
from farelane.suppliers.details import SeatAvailability, TravelType, get_availability
from farelane.suppliers.schemas import (
    BookingStatus,
    ChangeQuote,
    ConfirmationRequest,
    FeeTier,
    RefundQuote,
    Rejection,
    RejectionReason,
    RideState,
    Success,
    SupplierOffer,
)

QUOTE_LIFETIME = timedelta(minutes=10)
# The change fee in percent of the current refund fee.
CHANGE_FEE_PERCENTS = {TravelType.FLIGHT: 50, TravelType.HOTEL: 100}


def find_fee_tier(tiers: list[FeeTier], now: datetime) -> FeeTier | None:
    return next((tier for tier in tiers if now <= tier.until), None)


def list_change_tiers(booking: BookingRecord, new_offer: SupplierOffer) -> list[FeeTier]:
    """Return an empty list if `booking` cannot be changed. A train ticket is changed once."""
    travel_type = booking.offer.details.type
    if travel_type is TravelType.TRAIN and booking.change_count == 0:
        return create_change_tiers(booking.offer, new_offer)
    if travel_type not in CHANGE_FEE_PERCENTS:
        return []
    percent = CHANGE_FEE_PERCENTS[travel_type]
    return [
        FeeTier(until=tier.until, fee_fen=tier.fee_fen // FEN_PER_YUAN * percent // 100 * FEN_PER_YUAN)
        for tier in booking.offer.refund_fee_tiers
    ]


def is_valid_change(old: SupplierOffer, new: SupplierOffer) -> bool:
    return (
        new.id != old.id
        and new.details.type is old.details.type
        and new.details.city_ids == old.details.city_ids
    )


def build_changed_offer(booking: BookingRecord, offer: SupplierOffer, now: datetime) -> SupplierOffer:
    """Return `offer` with the refund tiers that `booking` has after changing to it."""
    if offer.details.type is not TravelType.TRAIN:
        return offer
    return offer.model_copy(
        update={"refund_fee_tiers": create_changed_refund_tiers(booking.offer, offer, now)}
    )


async def create_quote(
    context: CallContext, booking: BookingRecord, tier: FeeTier, new_offer: SupplierOffer | None = None
) -> RefundQuote:
    quote = RefundQuote(
        id=str(generate_id()), fee_fen=tier.fee_fen, expires_at=min(context.now + QUOTE_LIFETIME, tier.until)
    )
    await context.connection.execute(
        tables.quotes.insert().values(
            id=quote.id,
            booking_id=booking.id,
            change_count=booking.change_count,
            expires_at=quote.expires_at,
            new_offer_id=new_offer.id if new_offer else None,
            new_price_fen=new_offer.price_fen if new_offer else None,
        )
    )
    return quote


async def find_valid_quote(context: CallContext, booking: BookingRecord, quote_id: str) -> RowMapping | None:
    statement = (
        tables.quotes.select()
        .filter_by(id=quote_id, booking_id=booking.id, change_count=booking.change_count)
        .where(tables.quotes.c.expires_at >= context.now)
    )
    return (await context.connection.execute(statement)).mappings().one_or_none()


async def lock_refundable_booking(context: CallContext, booking_id: str) -> BookingRecord | None:
    """A ride cannot be cancelled once the traveller has boarded."""
    booking = await lock_confirmed_booking(context, booking_id)
    has_boarded = booking and get_ride_state(context, booking) in (RideState.IN_PROGRESS, RideState.COMPLETED)
    return None if has_boarded else booking


async def quote_refund(context: CallContext, booking_id: str) -> RefundQuote | Rejection:
    booking = await lock_refundable_booking(context, booking_id)
    if booking is None or (tier := find_fee_tier(booking.offer.refund_fee_tiers, context.now)) is None:
        return Rejection(reason=RejectionReason.NOT_REFUNDABLE)
    return await create_quote(context, booking, tier)


async def confirm_refund(context: CallContext, request: ConfirmationRequest) -> Success | Rejection:
    booking = await lock_refundable_booking(context, request.booking_id)
    if booking is None:
        return Rejection(reason=RejectionReason.NOT_REFUNDABLE)
    quote = await find_valid_quote(context, booking, request.quote_id)
    if quote is None or quote["new_offer_id"] is not None:
        return Rejection(reason=RejectionReason.QUOTE_EXPIRED)
    return await update_booking(context, replace(booking, status=BookingStatus.REFUNDED))


async def quote_change(context: CallContext, booking_id: str, offer_id: str) -> ChangeQuote | Rejection:
    booking = await lock_confirmed_booking(context, booking_id)
    if booking is None:
        return Rejection(reason=RejectionReason.NOT_CHANGEABLE)
    offer = reprice_offer(offer_id, now=context.now, modes=context.modes)
    if isinstance(offer, Rejection):
        return offer
    tier = find_fee_tier(list_change_tiers(booking, offer), context.now)
    if tier is None or not is_valid_change(booking.offer, offer):
        return Rejection(reason=RejectionReason.NOT_CHANGEABLE)
    if get_availability(offer.details) is not SeatAvailability.AVAILABLE:
        return Rejection(reason=RejectionReason.SOLD_OUT)
    quote = await create_quote(context, booking, tier, offer)
    changed_offer = build_changed_offer(booking, offer, context.now)
    return ChangeQuote(id=quote.id, fee_fen=quote.fee_fen, expires_at=quote.expires_at, offer=changed_offer)


async def confirm_change(context: CallContext, request: ConfirmationRequest) -> Success | Rejection:
    booking = await lock_confirmed_booking(context, request.booking_id)
    if booking is None:
        return Rejection(reason=RejectionReason.NOT_CHANGEABLE)
    quote = await find_valid_quote(context, booking, request.quote_id)
    if quote is None or quote["new_offer_id"] is None:
        return Rejection(reason=RejectionReason.QUOTE_EXPIRED)
    offer = verify_offer_price(
        quote["new_offer_id"], quote["new_price_fen"], now=context.now, modes=context.modes
    )
    if isinstance(offer, Rejection):
        return offer
    changed = replace(
        booking, offer=build_changed_offer(booking, offer, context.now), change_count=booking.change_count + 1
    )
    return await update_booking(context, changed)
