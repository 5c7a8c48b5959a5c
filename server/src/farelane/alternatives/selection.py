"""Selects the alternative to an out-of-policy offer. Pure functions."""

from collections.abc import Iterable
from datetime import datetime

from farelane.alternatives.schemas import Alternative
from farelane.cities.distances import compute_distance_metres
from farelane.offers.store import StoredOffer
from farelane.policies.schemas import Verdict
from farelane.policies.verdicts import apply_limit, get_budget_violations
from farelane.suppliers.details import (
    Details,
    HotelDetails,
    LegDetails,
    MealDetails,
    SeatAvailability,
    TrainDetails,
    get_availability,
)
from farelane.suppliers.schemas import SupplierOffer


def is_on_sale(details: Details, now: datetime) -> bool:
    """A flight or train is sold until it departs. A stay, ride or meal can be booked after its start."""
    deadline = details.starts_at if isinstance(details, LegDetails) else details.ends_at
    return now < deadline and get_availability(details) is SeatAvailability.AVAILABLE


def measure_difference(chosen: Details, candidate: Details) -> tuple[bool, int]:
    """Return whether the train, hotel or restaurant differs, and the distance in seconds or metres."""
    if isinstance(chosen, HotelDetails) and isinstance(candidate, HotelDetails):
        distance_metres = compute_distance_metres(chosen.hotel.coordinates, candidate.hotel.coordinates)
        return chosen.hotel.id != candidate.hotel.id, distance_metres
    if isinstance(chosen, MealDetails) and isinstance(candidate, MealDetails):
        first, second = chosen.restaurant, candidate.restaurant
        return first.id != second.id, compute_distance_metres(first.coordinates, second.coordinates)
    offset_seconds = abs(int((candidate.starts_at - chosen.starts_at).total_seconds()))
    if isinstance(chosen, TrainDetails) and isinstance(candidate, TrainDetails):
        return chosen.train_number != candidate.train_number, offset_seconds
    return False, offset_seconds


def get_sort_key(chosen: SupplierOffer, candidate: SupplierOffer) -> tuple[bool, int, bool, int]:
    """Among equally close candidates, one that keeps the right to a refund precedes a cheaper one."""
    loses_refund = bool(chosen.refund_fee_tiers) and not candidate.refund_fee_tiers
    return *measure_difference(chosen.details, candidate.details), loses_refund, candidate.price_fen


def select_alternative(
    chosen: SupplierOffer, verdict: Verdict, candidates: Iterable[StoredOffer], *, now: datetime
) -> Alternative | None:
    """Return the closest cheaper candidate that is on sale, within `verdict.limit` and within any budget.

    Return None if `chosen` is itself within that limit, as it is when only a budget is exceeded.
    """
    if apply_limit(verdict.limit, chosen, pays_excess=verdict.traveller_paid_fen > 0).in_policy:
        return None
    company_paid_fen = chosen.price_fen - verdict.traveller_paid_fen
    remaining_amounts_fen = [violation.remaining_fen for violation in get_budget_violations(verdict)]
    max_price_fen = min([company_paid_fen - 1, *remaining_amounts_fen])
    alternatives = [
        Alternative(
            id=candidate.id,
            offer=candidate.offer,
            verdict=candidate_verdict,
            saving_fen=company_paid_fen - candidate.offer.price_fen,
        )
        for candidate in candidates
        if candidate.offer.price_fen <= max_price_fen
        and is_on_sale(candidate.offer.details, now)
        and (candidate_verdict := apply_limit(verdict.limit, candidate.offer)).in_policy
    ]
    return min(alternatives, key=lambda item: get_sort_key(chosen, item.offer), default=None)
