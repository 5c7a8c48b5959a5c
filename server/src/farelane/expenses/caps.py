"""The policy's cap for an expense that an employee paid. Exceeding it is flagged, and blocks nothing."""

from farelane.cities.catalog import get_city
from farelane.cities.schemas import CityTier
from farelane.expenses.models import ExpenseCategory
from farelane.expenses.schemas import ClaimItemForm
from farelane.policies.schemas import PolicyRules
from farelane.travel.trips.models import Trip


def list_possible_tiers(item: ClaimItemForm, trip: Trip | None) -> list[CityTier]:
    if item.city_id:
        return [get_city(item.city_id).tier]
    return [city.tier for city in trip.destinations] if trip else [CityTier.TIER_1]


def calculate_item_cap(rules: PolicyRules, item: ClaimItemForm, trip: Trip | None) -> int | None:
    tiers = list_possible_tiers(item, trip)
    match item.category:
        case ExpenseCategory.FLIGHT:
            origin_tiers = [trip.origin.tier] if trip else []
            if CityTier.OUTSIDE_MAINLAND in (*tiers, *origin_tiers):
                return rules.flight_max_international_price_fen
            return rules.flight_max_domestic_price_fen
        case ExpenseCategory.HOTEL:
            nightly_cap_fen: int = max(getattr(rules.hotel_max_per_night_fen, tier) for tier in tiers)
            return nightly_cap_fen * item.unit_count
        case ExpenseCategory.CAR:
            return rules.car_max_per_ride_fen
        case ExpenseCategory.MEAL:
            return rules.meal_max_per_person_fen * min(item.unit_count, rules.meal_max_diner_count)
        case ExpenseCategory.TRAIN | ExpenseCategory.OTHER:
            return None
