"""The policy's cap for an expense that an employee paid. Exceeding it is flagged, and blocks nothing."""

from farelane.cities.catalog import get_city
from farelane.cities.schemas import CityTier
from farelane.expenses.models import ExpenseCategory
from farelane.expenses.schemas import ClaimItemForm
from farelane.policies.schemas import PolicyRules
from farelane.travel.trips.models import Trip


def list_possible_city_ids(item: ClaimItemForm, trip: Trip | None) -> list[str]:
    if item.city_id:
        return [item.city_id]
    return [city.id for city in trip.destinations] if trip else []


def calculate_item_cap(rules: PolicyRules, item: ClaimItemForm, trip: Trip | None) -> int | None:
    city_ids = list_possible_city_ids(item, trip)
    match item.category:
        case ExpenseCategory.FLIGHT:
            route_city_ids = [*city_ids, trip.origin_city_id] if trip else city_ids
            if any(get_city(city_id).tier is CityTier.OUTSIDE_MAINLAND for city_id in route_city_ids):
                return rules.flight_max_international_price_fen
            return rules.flight_max_domestic_price_fen
        case ExpenseCategory.HOTEL:
            nightly_caps = [rules.get_hotel_cap_fen(city_id, item.expense_date) for city_id in city_ids]
            return max(nightly_caps, default=rules.hotel_max_per_night_fen.tier_1) * item.unit_count
        case ExpenseCategory.CAR:
            return rules.car_max_per_ride_fen
        case ExpenseCategory.MEAL:
            return rules.meal_max_per_person_fen * min(item.unit_count, rules.meal_max_diner_count)
        case _:
            return None
