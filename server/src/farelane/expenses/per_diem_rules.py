"""The per diem of each day of a trip."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, time

from farelane.cities.catalog import get_city
from farelane.expenses.models import Meal, PerDiem
from farelane.policies.schemas import DayCounting, PerDiemRules
from farelane.suppliers.details import Details, HotelDetails, LegDetails, MealDetails
from farelane.travel.trips.models import Trip

NOON = time(12)
LUNCH_START, DINNER_START = time(10, 30), time(16)


@dataclass(frozen=True)
class Allowance:
    day: date
    city_id: str
    per_diem: PerDiem
    amount_fen: int


def list_provided_meals(bookings: Sequence[Details], day: date) -> list[Meal]:
    meals = set()
    for booking in bookings:
        start = booking.starts_at
        if isinstance(booking, HotelDetails) and booking.has_breakfast:
            if start.date() < day <= booking.ends_at.date():
                meals.add(Meal.BREAKFAST)
        elif isinstance(booking, MealDetails) and start.date() == day:
            is_breakfast, is_lunch = start.time() < LUNCH_START, start.time() < DINNER_START
            meals.add(Meal.BREAKFAST if is_breakfast else Meal.LUNCH if is_lunch else Meal.DINNER)
    return [meal for meal in Meal if meal in meals]


def is_half_day(trip: Trip, bookings: Sequence[Details], day: date) -> bool:
    """A day without a booked ticket has no known time, and counts whole."""
    tickets = [booking for booking in bookings if isinstance(booking, LegDetails)]
    leaves_late = day == trip.start_date and any(
        ticket.departure.city.id == trip.origin_city_id
        and ticket.starts_at.date() == day
        and ticket.starts_at.time() >= NOON
        for ticket in tickets
    )
    returns_early = day == trip.end_date and any(
        ticket.arrival.city.id == trip.origin_city_id
        and ticket.ends_at.date() == day
        and ticket.ends_at.time() < NOON
        for ticket in tickets
    )
    return leaves_late or returns_early


def calculate_allowance(
    rules: PerDiemRules, trip: Trip, bookings: Sequence[Details], day: date, city_id: str
) -> Allowance:
    daily_fen: int = getattr(rules.daily_fen, get_city(city_id).tier)
    meals = list_provided_meals(bookings, day)
    deduction_percent = sum(getattr(rules, f"{meal}_deduction_percent") for meal in meals)
    per_diem = PerDiem(
        daily_fen=daily_fen,
        is_half_day=rules.day_counting is DayCounting.NOON_CUTOFF and is_half_day(trip, bookings, day),
        provided_meals=meals,
        deduction_fen=daily_fen * deduction_percent // 100,
    )
    gross_fen = (daily_fen + 1) // 2 if per_diem.is_half_day else daily_fen
    return Allowance(day, city_id, per_diem, max(0, gross_fen - per_diem.deduction_fen))


def list_allowances(
    rules: PerDiemRules, trip: Trip, bookings: Sequence[Details], *, today: date
) -> list[Allowance]:
    """Return the days that have begun, except those spent at the origin."""
    return [
        calculate_allowance(rules, trip, bookings, day, city_id)
        for day, city_id in trip.plan.map_days_to_city_ids().items()
        if day <= today
    ]
