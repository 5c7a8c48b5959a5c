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
    SeatClassViolation,
    Verdict,
    Violation,
)
from farelane.suppliers.details import Cabin, Details, FlightDetails, SeatClass, TrainDetails, TravelType
from farelane.suppliers.schemas import SupplierOffer

CABIN_RANKS = {cabin: rank for rank, cabin in enumerate(Cabin)}
SEAT_CLASS_RANKS = {seat_class: rank for rank, seat_class in enumerate(SeatClass)}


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
        case TravelType.TRAIN:
            return PolicyLimit(
                max_unit_price_fen=None, unit=PriceUnit.TICKET, max_seat_class=rules.train_max_seat
            )
        case _:
            assert_never(travel_type)


def evaluate_offer(rules: PolicyRules, offer: SupplierOffer) -> Verdict:
    return apply_limit(get_limit(rules, offer.details.type, offer.details.city_ids), offer)


def get_cap_fen(limit: PolicyLimit, details: Details) -> int:
    """A train's cap is the fare of its highest allowed class, or 0 if it has no allowed class."""
    if isinstance(details, TrainDetails) and limit.max_seat_class:
        fare_by_rank = {SEAT_CLASS_RANKS[fare.seat_class]: fare.price_fen for fare in details.class_fares}
        allowed_ranks = [rank for rank in fare_by_rank if rank <= SEAT_CLASS_RANKS[limit.max_seat_class]]
        return fare_by_rank[max(allowed_ranks)] if allowed_ranks else 0
    return (limit.max_unit_price_fen or 0) * details.unit_count


def list_detail_violations(limit: PolicyLimit, details: Details) -> list[Violation]:
    """Return the violations of the limits other than the price."""
    match details:
        case FlightDetails(cabin=cabin) if limit.max_cabin:
            if CABIN_RANKS[cabin] > CABIN_RANKS[limit.max_cabin]:
                return [CabinViolation(limit=limit.max_cabin, actual=cabin)]
        case TrainDetails(seat_class=seat_class) if limit.max_seat_class:
            if SEAT_CLASS_RANKS[seat_class] > SEAT_CLASS_RANKS[limit.max_seat_class]:
                return [SeatClassViolation(limit=limit.max_seat_class, actual=seat_class)]
    return []


def apply_limit(limit: PolicyLimit, offer: SupplierOffer) -> Verdict:
    details = offer.details
    cap_fen = get_cap_fen(limit, details)
    # Rounding up keeps the unit price above the limit whenever the total is above the cap.
    unit_price_fen = -(-offer.price_fen // details.unit_count)

    violations: list[Violation] = []
    if limit.max_unit_price_fen is not None and offer.price_fen > cap_fen:
        violations.append(
            PriceViolation(
                unit=limit.unit,
                limit_fen=limit.max_unit_price_fen,
                actual_fen=unit_price_fen,
                total_excess_fen=offer.price_fen - cap_fen,
            )
        )
    violations += list_detail_violations(limit, details)

    return Verdict(
        in_policy=not violations,
        limit=limit,
        cap_fen=cap_fen,
        unit_price_fen=unit_price_fen,
        violations=violations,
        points=0 if violations else calculate_earned_points(cap_fen=cap_fen, price_fen=offer.price_fen),
    )
