import secrets
from dataclasses import asdict, replace

from dev.gateway import tables
from dev.gateway.context import CallContext
from dev.gateway.offers import verify_offer_price
from dev.gateway.records import BookingRecord, advance_record, serialize_booking
from farelane.core.database import generate_id
from farelane.suppliers.details import (
    CarDetails,
    Details,
    SeatAvailability,
    TrainDetails,
    get_availability,
)
from farelane.suppliers.schemas import (
    Booking,
    BookingOptions,
    BookingRequest,
    BookingStatus,
    CancellationRequest,
    Rejection,
    RejectionReason,
    Success,
)

CONFIRMATION_ALPHABET = "ABCDEFGHJKLMNPQRSTUVWXYZ23456789"
CONFIRMATION_LENGTH = 6


async def lock_bookings(context: CallContext, booking_ids: list[str] | None) -> list[BookingRecord]:
    """Return the current records in creation order: all of them if `booking_ids` is None."""
    statement = tables.bookings.select().order_by(tables.bookings.c.id).with_for_update()
    if booking_ids is not None:
        statement = statement.where(tables.bookings.c.id.in_(booking_ids))
    records = []
    for row in await context.connection.execute(statement):
        stored = BookingRecord(**row._asdict())
        record = advance_record(context, stored)
        if record != stored:
            await update_booking(context, record)
        records.append(record)
    return records


async def list_bookings(context: CallContext, booking_ids: list[str] | None = None) -> list[Booking]:
    return [serialize_booking(context, record) for record in await lock_bookings(context, booking_ids)]


async def lock_booking(context: CallContext, booking_id: str, status: BookingStatus) -> BookingRecord | None:
    return next(
        (record for record in await lock_bookings(context, [booking_id]) if record.status == status), None
    )


async def lock_confirmed_booking(context: CallContext, booking_id: str) -> BookingRecord | None:
    return await lock_booking(context, booking_id, BookingStatus.CONFIRMED)


def find_initial_status(
    context: CallContext, details: Details, options: BookingOptions
) -> BookingStatus | None:
    """Return None if the offer is sold out."""
    if (
        isinstance(details, TrainDetails)
        and details.arrival.city.id == context.modes.sold_out_arrival_city_id
    ):
        return None
    availability = get_availability(details)
    if (isinstance(details, CarDetails) and details.pickup_time is None) or (
        availability is SeatAvailability.WAITLIST and options.accepts_waitlist
    ):
        return BookingStatus.WAITLISTED
    return BookingStatus.CONFIRMED if availability is SeatAvailability.AVAILABLE else None


async def update_booking(context: CallContext, record: BookingRecord) -> Success:
    await context.connection.execute(tables.bookings.update().filter_by(id=record.id).values(asdict(record)))
    return Success(booking=serialize_booking(context, record))


async def create_booking(context: CallContext, request: BookingRequest) -> Success | Rejection:
    offer = verify_offer_price(request.offer_id, request.price_fen, now=context.now, modes=context.modes)
    if isinstance(offer, Rejection):
        return offer
    status = find_initial_status(context, offer.details, request.options)
    if status is None:
        return Rejection(reason=RejectionReason.SOLD_OUT)
    record = BookingRecord(
        id=str(generate_id()),
        status=status,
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


async def cancel_booking(context: CallContext, request: CancellationRequest) -> Success | Rejection:
    """Only a refund ends a confirmed booking."""
    record = await lock_booking(context, request.booking_id, BookingStatus.WAITLISTED)
    if record is None:
        return Rejection(reason=RejectionReason.DECLINED)
    return await update_booking(context, replace(record, status=BookingStatus.CANCELLED))


async def cancel_as_supplier(context: CallContext, booking_id: str) -> None:
    record = await lock_confirmed_booking(context, booking_id)
    if record is None:
        raise LookupError(f"booking_id {booking_id!r} is not a confirmed booking")
    await update_booking(context, replace(record, status=BookingStatus.SUPPLIER_CANCELLED))
