"""Estimates a trip's budget from live fares and the requester's policy."""

import asyncio
import math
from statistics import median_high

from farelane.cities.catalog import get_city
from farelane.companies.models import User
from farelane.core.errors import InvalidFieldError
from farelane.policies.queries import get_user_policy
from farelane.policies.schemas import TravelPolicy
from farelane.policies.verdicts import evaluate_offer, get_limit
from farelane.runtime import Runtime
from farelane.supplier_calls import SupplierUnavailableError
from farelane.suppliers.details import TravelType
from farelane.travel.offers.supplier_queries import parse_query
from farelane.travel.offers.supplier_search import fetch_offers
from farelane.travel.proposals.schemas import BudgetEstimate, EstimateForm
from farelane.travel.proposals.searches import list_leg_searches
from farelane.travel.trips.movements import find_night_city_id, list_movements
from farelane.travel.trips.plans import TripLeg, list_dates

ROUNDING_STEP_FEN = 100_00
MEALS_PER_DAY = 2


async def fetch_typical_fare(runtime: Runtime, leg: TripLeg, rules: TravelPolicy) -> int | None:
    """Return the median of the public fares in policy: of flights if there are any, otherwise of trains."""
    for parameters in list_leg_searches(leg.origin.id, leg.destination.id, leg.date):
        try:
            query = parse_query(parameters, runtime.get_now()).query
            offers = (await fetch_offers(runtime, query, agreement_codes={})).offers
        except (InvalidFieldError, SupplierUnavailableError):
            return None
        fares_fen = [
            offer.price_fen for offer in offers if evaluate_offer(rules, offer, flight_context=None).in_policy
        ]
        if fares_fen:
            return median_high(fares_fen)
    return None


def get_flight_cap_fen(rules: TravelPolicy, leg: TripLeg) -> int:
    city_ids = [leg.origin.id, leg.destination.id]
    return (
        get_limit(rules, TravelType.FLIGHT, city_ids, start_date=leg.date, night_count=0).max_unit_price_fen
        or 0
    )


def get_daily_expenses_fen(rules: TravelPolicy, city_id: str) -> int:
    """One ride, plus the per diem or else two meals."""
    if rules.per_diem is None:
        return rules.car_max_per_ride_fen + rules.meal_max_per_person_fen * MEALS_PER_DAY
    per_diem_fen: int = getattr(rules.per_diem.daily_fen, get_city(city_id).tier)
    return rules.car_max_per_ride_fen + per_diem_fen


async def estimate_budget(runtime: Runtime, *, user: User, form: EstimateForm) -> BudgetEstimate:
    async with runtime.read_sessions() as session:
        rules = await get_user_policy(session, user)
    plan = form.build_plan()
    fares_fen = await asyncio.gather(*(fetch_typical_fare(runtime, leg, rules) for leg in plan.legs))
    transport_fen = sum(
        fare_fen or get_flight_cap_fen(rules, leg) for fare_fen, leg in zip(fares_fen, plan.legs, strict=True)
    )
    movements = list_movements(plan, [])
    hotel_fen = sum(
        rules.get_hotel_cap_fen(city_id, night)
        for night in list_dates(plan.start_date, plan.end_date)
        if (city_id := find_night_city_id(movements, night)) and city_id != plan.origin_city_id
    )
    daily_fen = sum(
        get_daily_expenses_fen(rules, city_id) for city_id in plan.map_days_to_city_ids().values()
    )
    total_fen = (transport_fen + hotel_fen + daily_fen) * form.traveller_count
    return BudgetEstimate(
        transport_fen=transport_fen * form.traveller_count,
        hotel_fen=hotel_fen * form.traveller_count,
        daily_expenses_fen=daily_fen * form.traveller_count,
        total_fen=math.ceil(total_fen / ROUNDING_STEP_FEN) * ROUNDING_STEP_FEN,
        has_live_fares=None not in fares_fen,
    )
