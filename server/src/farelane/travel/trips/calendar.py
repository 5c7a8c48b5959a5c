"""A trip's itinerary as an iCalendar file."""

from collections.abc import Sequence
from datetime import UTC, datetime

from farelane.core.language import Language, LocalizedText
from farelane.suppliers.details import CarDetails, Details, FlightDetails, HotelDetails, TrainDetails
from farelane.travel.orders.models import Order
from farelane.travel.orders.statuses import ACTIVE_STATUSES, BOOKED_STATUSES
from farelane.travel.trips.models import Trip, TripStatus
from farelane.travel.trips.plans import DAY

DESCRIPTION = LocalizedText(en="{name} · Order {reference}", zh="{name} · 订单号 {reference}")


def describe_location(details: Details, language: Language) -> str:
    match details:
        case FlightDetails(departure=departure):
            return f"{departure.airport.name.translate(language)} {departure.terminal or ''}".strip()
        case TrainDetails(departure=departure):
            return departure.station.name.translate(language)
        case HotelDetails(hotel=hotel):
            return hotel.address.translate(language)
        case CarDetails(pickup=pickup):
            return pickup.address or pickup.name.translate(language)
        case _:
            return details.restaurant.address.translate(language)


def build_calendar(trip: Trip, orders: Sequence[Order], *, language: Language, now: datetime) -> bytes:
    """An event's UID is its record's id, so that a second import updates the event."""
    from icalendar import STATUS, TRANSP, Calendar, Event  # noqa: PLC0415

    calendar = Calendar.new(prodid="-//Farelane//Itinerary//EN")
    calendar.add_component(
        Event.new(
            uid=trip.id,
            stamp=now,
            summary=trip.purpose,
            start=trip.start_date,
            end=trip.end_date + DAY,
            location=" → ".join(city.name.translate(language) for city in trip.destinations),
            status=STATUS.CONFIRMED if trip.status is TripStatus.APPROVED else STATUS.TENTATIVE,
            transparency=TRANSP.TRANSPARENT,
        )
    )
    for order in orders:
        if order.status not in ACTIVE_STATUSES:
            continue
        details = order.offer.details
        is_stay = isinstance(details, HotelDetails)
        description = DESCRIPTION.interpolate(name=order.traveller.name, reference=order.reference)
        calendar.add_component(
            Event.new(
                uid=order.id,
                stamp=now,
                sequence=order.revision,
                summary=details.title.translate(language),
                description=description.translate(language),
                start=details.starts_at.date() if is_stay else details.starts_at.astimezone(UTC),
                end=details.ends_at.date() if is_stay else details.ends_at.astimezone(UTC),
                location=describe_location(details, language),
                status=STATUS.CONFIRMED if order.status in BOOKED_STATUSES else STATUS.TENTATIVE,
                transparency=TRANSP.TRANSPARENT if is_stay else TRANSP.OPAQUE,
            )
        )
    content: bytes = calendar.to_ical()
    return content
