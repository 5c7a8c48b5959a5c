"""Finds the bookings of an agenda that their traveller can no longer use. Pure functions."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from itertools import pairwise

from farelane.suppliers.details import Details, LegDetails, TravelType
from farelane.travel.orders.missed_connections import get_connection_time, is_connection_missed
from farelane.travel.orders.models import Order
from farelane.travel.orders.rules import is_scheduled_ride
from farelane.travel.orders.statuses import ACTIVE_STATUSES, BOOKED_STATUSES, CancellationReason

# How far from a disrupted booking's start its replacement starts, at most.
REPLACEMENT_WINDOW = timedelta(hours=48)
# How long before a departure, or after an arrival, a ride belongs to that journey.
RIDE_WINDOW = timedelta(hours=4)


@dataclass(frozen=True)
class Disruption:
    # What needs replacing: a cancelled booking, or the connection that `delayed_order` misses.
    order: Order
    delayed_order: Order | None
    affected_orders: list[Order]

    @property
    def earliest_start(self) -> datetime | None:
        """The first departure that `delayed_order` still connects with."""
        return (
            get_connection_time(self.delayed_order, self.order.offer.details) if self.delayed_order else None
        )


def is_replacement(candidate: Order, order: Order) -> bool:
    """A train can replace a flight, and a flight a train."""
    return (
        candidate.id > order.id
        and candidate.status in ACTIVE_STATUSES
        and candidate.type not in (TravelType.CAR, TravelType.MEAL)
        and candidate.offer.details.city_ids == order.offer.details.city_ids
        and abs(candidate.starts_at - order.starts_at) <= REPLACEMENT_WINDOW
    )


def is_stay_on_arrival(stay: Details, leg: Details) -> bool:
    return (
        stay.type is TravelType.HOTEL
        and isinstance(leg, LegDetails)
        and stay.city_ids[0] == leg.arrival.city.id
        and leg.starts_at.date() <= stay.starts_at.date() <= leg.ends_at.date()
    )


def is_affected(candidate: Order, leg: Order) -> bool:
    """True for the stay that `leg` arrives for, and for a scheduled ride to or from it."""
    details, leg_details = candidate.offer.details, leg.offer.details
    if candidate.status not in BOOKED_STATUSES or not isinstance(leg_details, LegDetails):
        return False
    return is_stay_on_arrival(details, leg_details) or (
        is_scheduled_ride(candidate)
        and not set(details.city_ids).isdisjoint(leg_details.city_ids)
        and leg.starts_at - RIDE_WINDOW <= candidate.starts_at <= leg.ends_at + RIDE_WINDOW
    )


def list_disruptions(agenda: Sequence[Order], now: datetime) -> list[Disruption]:
    """A disruption lasts until its booking is replaced, changed or refunded, or would have ended."""
    legs = [
        order
        for order in agenda
        if order.status in BOOKED_STATUSES and isinstance(order.offer.details, LegDetails)
    ]
    delayed_by_id = {
        onward.id: arriving for arriving, onward in pairwise(legs) if is_connection_missed(arriving, onward)
    }
    return [
        Disruption(order, delayed_by_id.get(order.id), [item for item in agenda if is_affected(item, order)])
        for order in agenda
        if (order.id in delayed_by_id or order.cancellation_reason is CancellationReason.SUPPLIER_CANCELLED)
        and order.type not in (TravelType.CAR, TravelType.MEAL)
        and order.ends_at > now
        and not order.is_disruption_dismissed
        and not any(is_replacement(item, order) for item in agenda)
    ]
