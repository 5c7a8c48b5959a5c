"""The policy check. Pure functions that searches, bookings, changes and approvals all call."""

from collections.abc import Sequence
from datetime import date, timedelta
from typing import assert_never

from farelane.cities.catalog import is_international_route
from farelane.points.rules import calculate_earned_points
from farelane.policies.inputs import PolicyInput, build_policy_input
from farelane.policies.schemas import (
    AdvanceViolation,
    BudgetViolation,
    CabinViolation,
    DinerCountViolation,
    DuplicateViolation,
    FlightContext,
    LowestFareViolation,
    PolicyLimit,
    PriceUnit,
    PriceViolation,
    SeatClassViolation,
    TravelPolicy,
    Verdict,
    Violation,
)
from farelane.suppliers.details import Cabin, SeatClass, TravelType
from farelane.suppliers.schemas import SupplierOffer

CABIN_RANKS = {cabin: rank for rank, cabin in enumerate(Cabin)}
SEAT_CLASS_RANKS = {seat_class: rank for rank, seat_class in enumerate(SeatClass)}


def get_hotel_limit(
    rules: TravelPolicy, city_id: str, check_in_date: date | None, night_count: int
) -> PolicyLimit:
    nights = [check_in_date and check_in_date + timedelta(days=index) for index in range(night_count)]
    caps_fen = [rules.get_hotel_cap_fen(city_id, night) for night in nights]
    return PolicyLimit(
        max_unit_price_fen=sum(caps_fen) // night_count,
        unit=PriceUnit.NIGHT,
        max_total_fen=sum(caps_fen) if len(set(caps_fen)) > 1 else None,
        policy_name=rules.name,
    )


def get_limit(
    rules: TravelPolicy,
    travel_type: TravelType,
    city_ids: list[str],
    *,
    start_date: date | None,
    night_count: int,
) -> PolicyLimit:
    """Only a hotel's limit depends on `start_date` and `night_count`."""
    match travel_type:
        case TravelType.FLIGHT:
            max_price_fen = (
                rules.flight_max_international_price_fen
                if is_international_route(*city_ids)
                else rules.flight_max_domestic_price_fen
            )
            return PolicyLimit(
                max_unit_price_fen=max_price_fen,
                unit=PriceUnit.TICKET,
                max_cabin=rules.flight_max_cabin,
                min_advance_days=rules.flight_min_advance_days,
                max_above_lowest_fen=rules.flight_max_above_lowest_fen,
                policy_name=rules.name,
            )
        case TravelType.HOTEL:
            return get_hotel_limit(rules, city_ids[0], start_date, night_count)
        case TravelType.TRAIN:
            return PolicyLimit(
                max_unit_price_fen=None,
                unit=PriceUnit.TICKET,
                max_seat_class=rules.train_max_seat,
                policy_name=rules.name,
            )
        case TravelType.CAR:
            return PolicyLimit(
                max_unit_price_fen=rules.car_max_per_ride_fen, unit=PriceUnit.RIDE, policy_name=rules.name
            )
        case TravelType.MEAL:
            return PolicyLimit(
                max_unit_price_fen=rules.meal_max_per_person_fen,
                unit=PriceUnit.PERSON,
                max_diner_count=rules.meal_max_diner_count,
                policy_name=rules.name,
            )
        case _:
            assert_never(travel_type)


def evaluate_offer(
    rules: TravelPolicy,
    offer: SupplierOffer,
    *,
    flight_context: FlightContext | None,
    pays_excess: bool = False,
    fees_fen: int = 0,
) -> Verdict:
    details = offer.details
    limit = get_limit(
        rules,
        details.type,
        details.city_ids,
        start_date=details.starts_at.date(),
        night_count=details.unit_count,
    )
    return apply_limit(
        limit, offer, flight_context=flight_context, pays_excess=pays_excess, fees_fen=fees_fen
    )


def get_cap_fen(limit: PolicyLimit, policy_input: PolicyInput) -> int:
    """A train's cap is the fare of its highest allowed class, or 0 if it has no allowed class."""
    if policy_input.class_fares is not None and limit.max_seat_class:
        fare_by_rank = {
            SEAT_CLASS_RANKS[fare.seat_class]: fare.price_fen for fare in policy_input.class_fares
        }
        allowed_ranks = [rank for rank in fare_by_rank if rank <= SEAT_CLASS_RANKS[limit.max_seat_class]]
        return fare_by_rank[max(allowed_ranks)] if allowed_ranks else 0
    return limit.max_total_fen or (limit.max_unit_price_fen or 0) * policy_input.unit_count


def list_detail_violations(limit: PolicyLimit, policy_input: PolicyInput) -> list[Violation]:
    """Return the violations of the limits other than the price."""
    cabin, seat_class, diner_count = policy_input.cabin, policy_input.seat_class, policy_input.diner_count
    max_seat_class = limit.max_seat_class
    if cabin and limit.max_cabin and CABIN_RANKS[cabin] > CABIN_RANKS[limit.max_cabin]:
        return [CabinViolation(limit=limit.max_cabin, actual=cabin)]
    if seat_class and max_seat_class and SEAT_CLASS_RANKS[seat_class] > SEAT_CLASS_RANKS[max_seat_class]:
        return [SeatClassViolation(limit=max_seat_class, actual=seat_class)]
    if diner_count and limit.max_diner_count and diner_count > limit.max_diner_count:
        return [DinerCountViolation(limit=limit.max_diner_count, actual=diner_count)]
    return []


def list_flight_violations(limit: PolicyLimit, context: FlightContext, *, price_fen: int) -> list[Violation]:
    violations: list[Violation] = []
    if limit.min_advance_days and context.advance_days < limit.min_advance_days:
        violations.append(
            AdvanceViolation(limit_days=limit.min_advance_days, actual_days=context.advance_days)
        )
    limit_fen, lowest_fen = limit.max_above_lowest_fen, context.nearby_lowest_fen
    if limit_fen is not None and lowest_fen is not None and price_fen - lowest_fen > limit_fen:
        violations.append(
            LowestFareViolation(lowest_fen=lowest_fen, limit_fen=limit_fen, actual_fen=price_fen - lowest_fen)
        )
    return violations


def apply_limit(
    limit: PolicyLimit,
    offer: SupplierOffer,
    *,
    flight_context: FlightContext | None = None,
    pays_excess: bool = False,
    fees_fen: int = 0,
) -> Verdict:
    policy_input = build_policy_input(offer, flight_context, fees_fen=fees_fen)
    verdict = evaluate_input(limit, policy_input, pays_excess=pays_excess)
    verdict.fees_fen = fees_fen
    return verdict


def evaluate_input(limit: PolicyLimit, policy_input: PolicyInput, *, pays_excess: bool) -> Verdict:
    """`pays_excess` leaves a meal's excess over the cap to the traveller. Other travel types ignore it."""
    price_fen, unit_count = policy_input.price_fen, policy_input.unit_count
    cap_fen = get_cap_fen(limit, policy_input)
    # Rounding up keeps the unit price above the limit whenever the total is above the cap.
    unit_price_fen = -(-price_fen // unit_count)
    is_meal = policy_input.type is TravelType.MEAL
    traveller_paid_fen = max(0, price_fen - cap_fen) if is_meal and pays_excess else 0
    # A meal earns the points of one diner.
    points = calculate_earned_points(cap_fen=cap_fen, price_fen=price_fen) // (unit_count if is_meal else 1)

    violations: list[Violation] = []
    if limit.max_unit_price_fen is not None and price_fen - traveller_paid_fen > cap_fen:
        violations.append(
            PriceViolation(
                unit=limit.unit,
                limit_fen=limit.max_unit_price_fen,
                actual_fen=unit_price_fen,
                total_excess_fen=price_fen - cap_fen,
            )
        )
    violations += list_detail_violations(limit, policy_input)
    if policy_input.flight_context:
        violations += list_flight_violations(limit, policy_input.flight_context, price_fen=price_fen)

    return Verdict(
        in_policy=not violations,
        limit=limit,
        cap_fen=cap_fen,
        unit_price_fen=unit_price_fen,
        violations=violations,
        points=0 if violations else points,
        traveller_paid_fen=traveller_paid_fen,
        flight_context=policy_input.flight_context,
    )


def get_budget_violations(verdict: Verdict) -> list[BudgetViolation]:
    return [violation for violation in verdict.violations if isinstance(violation, BudgetViolation)]


def add_violations(verdict: Verdict, violations: Sequence[Violation]) -> Verdict:
    if not violations:
        return verdict
    return verdict.model_copy(
        update={"in_policy": False, "violations": [*verdict.violations, *violations], "points": 0}
    )


def reevaluate_offer(previous: Verdict, offer: SupplierOffer, *, fees_fen: int = 0) -> Verdict:
    """Judge the repriced `offer` by the limit and payment choice of `previous`.

    Keep the violations that depend on other orders.
    """
    verdict = apply_limit(
        previous.limit,
        offer,
        flight_context=previous.flight_context,
        pays_excess=previous.traveller_paid_fen > 0,
        fees_fen=fees_fen,
    )
    kept = [item for item in previous.violations if isinstance(item, BudgetViolation | DuplicateViolation)]
    return add_violations(verdict, kept)


def build_change_verdict(verdict: Verdict, violations: Sequence[Violation], *, previous: Verdict) -> Verdict:
    """Combine the new offer's `verdict` with the `violations` that depend on other orders.

    A budget violation in the order's `previous` verdict needs no second approval, but still rules out points.
    """
    verdict = add_violations(verdict, violations)
    return verdict.model_copy(update={"points": 0}) if get_budget_violations(previous) else verdict


def keep_budget_exception(verdict: Verdict, *, previous: Verdict) -> Verdict:
    """Return the verdict of a changed order. One that was approved over budget stays an exception."""
    if get_budget_violations(verdict):
        return verdict
    return add_violations(verdict, get_budget_violations(previous))
