"""Merges a trip's planned legs with one traveller's tickets. Pure functions."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from enum import StrEnum

from farelane.cities.catalog import get_night_date
from farelane.suppliers.details import LegDetails
from farelane.travel.trips.plans import TripLeg, TripPlan, map_airport_city_ids


class LegKind(StrEnum):
    OUTBOUND = "outbound"
    ONWARD = "onward"
    RETURN = "return"


@dataclass(frozen=True)
class Movement:
    """A ticket, or a part of the route that has none and is assumed to take place within one day."""

    origin_id: str
    destination_id: str
    departure_date: date
    ticket: LegDetails | None = None
    # The planned leg that a movement without a ticket belongs to.
    leg_kind: LegKind | None = None

    @property
    def arrival_date(self) -> date:
        return self.ticket.ends_at.date() if self.ticket else self.departure_date

    @property
    def arrival_night(self) -> date:
        return (
            get_night_date(self.destination_id, self.ticket.ends_at) if self.ticket else self.departure_date
        )


def build_booked_movement(ticket: LegDetails, city_id_by_alias: dict[str, str]) -> Movement:
    origin_id, destination_id = (city_id_by_alias.get(city_id, city_id) for city_id in ticket.city_ids)
    return Movement(origin_id, destination_id, ticket.starts_at.date(), ticket)


def count_legs_to(legs: list[TripLeg], city_id: str) -> int:
    """Return how many of `legs` it takes to reach `city_id`, or 0 if none leads there."""
    return next((index + 1 for index, leg in enumerate(legs) if leg.destination.id == city_id), 0)


def list_movements(plan: TripPlan, tickets: Sequence[LegDetails]) -> list[Movement]:
    """Return a continuous route from the origin and back. `tickets` are in the order of departure.

    A ticket takes precedence over the plan: it can skip a destination, move a date or pass a transfer city.
    """
    remaining_legs = plan.legs
    leg_count = len(remaining_legs)
    city_id_by_alias = map_airport_city_ids(plan.city_ids)
    movements: list[Movement] = []

    def get_current_city_id() -> str:
        return movements[-1].destination_id if movements else plan.origin_city_id

    def add_movement(movement: Movement) -> None:
        movements.append(movement)
        del remaining_legs[: count_legs_to(remaining_legs, movement.destination_id)]

    def add_unbooked_movement(destination_id: str, *, latest_date: date) -> None:
        planned_date = remaining_legs[0].date if remaining_legs else plan.end_date
        earliest_date = movements[-1].arrival_date if movements else plan.start_date
        kind = LegKind.RETURN if len(remaining_legs) <= 1 else LegKind.ONWARD
        add_movement(
            Movement(
                get_current_city_id(),
                destination_id,
                min(max(planned_date, earliest_date), latest_date),
                leg_kind=LegKind.OUTBOUND if len(remaining_legs) == leg_count else kind,
            )
        )

    for ticket in tickets:
        booked = build_booked_movement(ticket, city_id_by_alias)
        previous_ticket = movements[-1].ticket if movements else None
        if previous_ticket and previous_ticket.city_ids == ticket.city_ids:
            continue
        while get_current_city_id() != booked.origin_id:
            is_planned = count_legs_to(remaining_legs, booked.origin_id) > 0
            add_unbooked_movement(
                remaining_legs[0].destination.id if is_planned else booked.origin_id,
                latest_date=booked.departure_date,
            )
        add_movement(booked)
    while remaining_legs or get_current_city_id() != plan.origin_city_id:
        add_unbooked_movement(
            remaining_legs[0].destination.id if remaining_legs else plan.origin_city_id, latest_date=date.max
        )
    return movements


def find_night_city_id(movements: list[Movement], night: date) -> str | None:
    """Return where the traveller is during `night`, or None while on board or before the first departure."""
    started = [movement for movement in movements if movement.departure_date <= night]
    if not started or started[-1].arrival_night > night:
        return None
    following = movements[len(started)] if len(started) < len(movements) else None
    # Changing trains after midnight needs no room.
    if following and following.ticket and started[-1].arrival_date > night:
        departure_night = get_night_date(following.origin_id, following.ticket.starts_at)
        return None if departure_night == night else following.origin_id
    return started[-1].destination_id
