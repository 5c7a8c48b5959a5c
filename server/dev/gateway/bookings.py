import secrets
from dataclasses import asdict, dataclass, replace
from datetime import datetime

from dev.gateway import tables
from dev.gateway.context import CallContext
from dev.gateway.flights.status import compute_flight_status
from dev.gateway.offers import verify_offer_price
from dev.gateway.trains.seats import assign_seat
from farelane.core.database import generate_id
from farelane.suppliers.details import FlightDetails, SeatAvailability, TrainDetails, get_availability
from farelane.suppliers.schemas import (
    Booking,
    BookingOptions,
    BookingRequest,
    BookingStatus,
    CancellationRequest,
    Rejection,
    RejectionReason,
    Success,
    SupplierOffer,
)

CONFIRMATION_ALPHABET = "ABCDEFGHJKLMNPQRSTUVWXYZ23456789"
CONFIRMATION_LENGTH = 6


@dataclass(frozen=True, kw_only=True)
class BookingRecord:
    id: str
    status: str
    confirmation_number: str
    offer: SupplierOffer
    change_count: int
    options: BookingOptions
    created_at: datetime
    final_fare_fen: int | None = None


def serialize_booking(context: CallContext, record: BookingRecord) -> Booking:
    status = BookingStatus(record.status)
    booking = Booking(id=record.id, status=status, confirmation_number=record.confirmation_number)
    if isinstance(record.offer.details, FlightDetails) and status is not BookingStatus.REFUNDED:
        booking.flight_status = compute_flight_status(
            record.offer.details,
            now=context.now,
            delay_minutes=context.modes.flight_delay_minutes,
            is_cancelled=status is BookingStatus.SUPPLIER_CANCELLED,
        )
    if isinstance(record.offer.details, TrainDetails) and status is BookingStatus.CONFIRMED:
        booking.seat = assign_seat(
            record.offer.details, booking_id=record.id, preference=record.options.seat_preference
        )
    return booking


async def list_bookings(context: CallContext, booking_ids: list[str] | None = None) -> list[Booking]:
    """Return the bookings in creation order: all of them if `booking_ids` is None."""
    statement = tables.bookings.select().order_by(tables.bookings.c.id)
    if booking_ids is not None:
        statement = statement.where(tables.bookings.c.id.in_(booking_ids))
    rows = await context.connection.execute(statement)
    return [serialize_booking(context, BookingRecord(**row._asdict())) for row in rows]


async def lock_confirmed_booking(context: CallContext, booking_id: str) -> BookingRecord | None:
    statement = tables.bookings.select().filter_by(id=booking_id, status=BookingStatus.CONFIRMED)
    row = (await context.connection.execute(statement.with_for_update())).one_or_none()
    return BookingRecord(**row._asdict()) if row else None


async def update_booking(context: CallContext, record: BookingRecord) -> Success:
    await context.connection.execute(tables.bookings.update().filter_by(id=record.id).values(asdict(record)))
    return Success(booking=serialize_booking(context, record))


async def create_booking(context: CallContext, request: BookingRequest) -> Success | Rejection:
    offer = verify_offer_price(request.offer_id, request.price_fen, now=context.now, modes=context.modes)
    if isinstance(offer, Rejection):
        return offer
    if get_availability(offer.details) is not SeatAvailability.AVAILABLE:
        return Rejection(reason=RejectionReason.SOLD_OUT)
    record = BookingRecord(
        id=str(generate_id()),
        status=BookingStatus.CONFIRMED,
        confirmation_number="".join(
            secrets.choice(CONFIRMATION_ALPHABET) for _ in range(CONFIRMATION_LENGTH)
        ),
        offer=offer,
        change_count=0,
        options=request.options,
        created_at=context.now,
    )
    await context.connection.execute(tables.bookings.insert().values(asdict(record)))
    return Success(booking=serialize_booking(context, record))


async def cancel_booking(_context: CallContext, _request: CancellationRequest) -> Success | Rejection:
    """Flights and hotels are issued when they are booked, so only a refund ends them."""
    return Rejection(reason=RejectionReason.DECLINED)


async def cancel_as_supplier(context: CallContext, booking_id: str) -> None:
    record = await lock_confirmed_booking(context, booking_id)
    if record is None:
        raise LookupError(f"booking_id {booking_id!r} is not a confirmed booking")
    await update_booking(context, replace(record, status=BookingStatus.SUPPLIER_CANCELLED))
