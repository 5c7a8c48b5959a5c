"""The policy check. Pure functions that searches, bookings, changes and approvals all call."""

from typing import assert_never

from farelane.cities.catalog import get_city, is_international_route
from farelane.points.rules import calculate_earned_points
from farelane.policies.schemas import (
    CabinViolation,
    PolicyLimit,
    PolicyRules,
    PriceUnit,
    PriceViolation,
    Verdict,
    Violation,
)
from farelane.suppliers.details import Cabin, FlightDetails, TravelType
from farelane.suppliers.schemas import SupplierOffer

CABIN_RANKS = {cabin: rank for rank, cabin in enumerate(Cabin)}


def get_limit(rules: PolicyRules, travel_type: TravelType, city_ids: list[str]) -> PolicyLimit:
    match travel_type:
        case TravelType.FLIGHT:
            max_price_fen = (
                rules.flight_max_international_price_fen
                if is_international_route(*city_ids)
                else rules.flight_max_domestic_price_fen
            )
            return PolicyLimit(
                max_unit_price_fen=max_price_fen, unit=PriceUnit.TICKET, max_cabin=rules.flight_max_cabin
            )
        case TravelType.HOTEL:
            max_price_fen = getattr(rules.hotel_max_per_night_fen, get_city(city_ids[0]).tier)
            return PolicyLimit(max_unit_price_fen=max_price_fen, unit=PriceUnit.NIGHT)
        case _:
            assert_never(travel_type)


def evaluate_offer(rules: PolicyRules, offer: SupplierOffer) -> Verdict:
    return apply_limit(get_limit(rules, offer.details.type, offer.details.city_ids), offer)


def apply_limit(limit: PolicyLimit, offer: SupplierOffer) -> Verdict:
    details = offer.details
    cap_fen = limit.max_unit_price_fen * details.unit_count
    # Rounding up keeps the unit price above the limit whenever the total is above the cap.
    unit_price_fen = -(-offer.price_fen // details.unit_count)

    violations: list[Violation] = []
    if offer.price_fen > cap_fen:
        violations.append(
            PriceViolation(
                unit=limit.unit,
                limit_fen=limit.max_unit_price_fen,
                actual_fen=unit_price_fen,
                total_excess_fen=offer.price_fen - cap_fen,
            )
        )
    if (
        isinstance(details, FlightDetails)
        and limit.max_cabin
        and CABIN_RANKS[details.cabin] > CABIN_RANKS[limit.max_cabin]
    ):
        violations.append(CabinViolation(limit=limit.max_cabin, actual=details.cabin))

    return Verdict(
        in_policy=not violations,
        limit=limit,
        cap_fen=cap_fen,
        unit_price_fen=unit_price_fen,
        violations=violations,
        points=0 if violations else calculate_earned_points(cap_fen=cap_fen, price_fen=offer.price_fen),
    )
