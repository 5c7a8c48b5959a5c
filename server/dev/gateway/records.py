"""A stored booking, what the gateway reports about it, and how the clock advances it."""

from dataclasses import dataclass, replace
from datetime import datetime, timedelta
from random import Random

from dev.gateway.context import CallContext
from dev.gateway.flights.status import compute_flight_status
from dev.gateway.rides.status import MATCHING_DURATION, MATCHING_TIMEOUT, compute_ride_status
from dev.gateway.trains.seats import assign_seat
from farelane.suppliers.details import CarDetails, FlightDetails, MealDetails, TrainDetails
from farelane.suppliers.schemas import Booking, BookingOptions, BookingStatus, RideState, SupplierOffer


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
    match details := record.offer.details:
        case FlightDetails() if status is not BookingStatus.REFUNDED:
            booking.flight_status = compute_flight_status(
                details,
                now=context.now,
                delay_minutes=context.modes.flight_delay_minutes,
                is_cancelled=status is BookingStatus.SUPPLIER_CANCELLED,
            )
        case TrainDetails() if status is BookingStatus.CONFIRMED:
            booking.seat = assign_seat(
                details, booking_id=record.id, preference=record.options.seat_preference
            )
        case CarDetails():
            booking.ride_status = compute_ride_status(
                details,
                booking_id=record.id,
                status=status,
                booked_at=record.created_at,
                now=context.now,
                flight_delay_minutes=context.modes.flight_delay_minutes,
            )
            booking.ride_status.final_fare_fen = record.final_fare_fen
        case MealDetails() if status is BookingStatus.CONFIRMED:
            booking.voucher_code = str(Random(record.id).randrange(10**7, 10**8))
    return booking


def get_ride_state(context: CallContext, record: BookingRecord) -> RideState | None:
    ride_status = serialize_booking(context, record).ride_status
    return ride_status.state if ride_status else None


def resolve_waitlist(context: CallContext, record: BookingRecord) -> BookingStatus:
    modes = context.modes
    if isinstance(record.offer.details, CarDetails):
        delay = None if modes.has_no_driver else MATCHING_DURATION
        expires_at = record.created_at + MATCHING_TIMEOUT
    else:
        delay = (
            None if modes.waitlist_delay_seconds is None else timedelta(seconds=modes.waitlist_delay_seconds)
        )
        expires_at = record.offer.details.starts_at
    if delay is not None and record.created_at + delay <= min(context.now, expires_at):
        return BookingStatus.CONFIRMED
    return BookingStatus.EXPIRED if context.now >= expires_at else BookingStatus.WAITLISTED


def advance_record(context: CallContext, record: BookingRecord) -> BookingRecord:
    """Return `record` at `context.now`. The caller stores it, so that a later mode cannot undo it."""
    if record.status == BookingStatus.WAITLISTED:
        record = replace(record, status=resolve_waitlist(context, record))
    if record.final_fare_fen is None and get_ride_state(context, record) is RideState.COMPLETED:
        record = replace(
            record, final_fare_fen=max(0, record.offer.price_fen + context.modes.final_fare_change_fen)
        )
    return record
