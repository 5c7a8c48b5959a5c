"""Selects and quotes the alternative to an out-of-policy offer."""

from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from farelane.cities.distances import compute_distance_metres
from farelane.companies.models import User
from farelane.policies.agreements import get_agreement_codes
from farelane.policies.schemas import DuplicateViolation, Verdict
from farelane.policies.verdicts import apply_limit, get_budget_violations
from farelane.runtime import Runtime
from farelane.suppliers.details import Details, HotelDetails, LegDetails, MealDetails, TrainDetails
from farelane.suppliers.schemas import RateType, SupplierOffer
from farelane.travel.checkout.errors import NoAlternativeError
from farelane.travel.checkout.schemas import AlternativeQuote
from farelane.travel.checkout.terms import OrderTerms
from farelane.travel.offers.store import StoredOffer, list_sibling_offers, requote_offer
from farelane.travel.orders.models import Alternative
from farelane.travel.orders.overlaps import is_overlapping, list_held_services
from farelane.travel.orders.queries import find_open_suggestion, get_managed_order
from farelane.travel.orders.rules import is_on_sale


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
    if apply_limit(
        verdict.limit,
        chosen,
        flight_context=verdict.flight_context,
        pays_excess=verdict.traveller_paid_fen > 0,
    ).in_policy:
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
        and (
            candidate_verdict := apply_limit(
                verdict.limit, candidate.offer, flight_context=candidate.get_flight_context(now)
            )
        ).in_policy
    ]
    return min(alternatives, key=lambda item: get_sort_key(chosen, item.offer), default=None)


async def find_alternative(
    session: AsyncSession, all_terms: list[OrderTerms], *, booker: User, now: datetime
) -> Alternative | None:
    """For a booking of one order, select among the offers of its search that the traveller could order."""
    view, traveller = all_terms[0].view, all_terms[0].traveller
    is_duplicate = any(isinstance(item, DuplicateViolation) for item in view.verdict.violations)
    if len(all_terms) > 1 or view.verdict.in_policy or is_duplicate:
        return None
    details = view.offer.details
    agreement_codes = await get_agreement_codes(
        session,
        company_id=booker.company_id,
        travel_type=details.type,
        travel_date=details.starts_at.date(),
    )
    held_legs = (
        await list_held_services(
            session, details.type, user_id=traveller.employee.id, guest_id=traveller.guest_id, ends_after=now
        )
        if isinstance(details, LegDetails)
        else []
    )
    candidates = [
        stored
        for stored in await list_sibling_offers(session, user=booker, offer_id=view.id)
        if (stored.offer.rate_type is not RateType.AGREEMENT or stored.offer.supplier.id in agreement_codes)
        and not any(is_overlapping(held.details, stored.offer.details) for held in held_legs)
    ]
    alternative = select_alternative(view.offer, view.verdict, candidates, now=now)
    if alternative and traveller.is_guest:
        alternative.verdict.points = 0
    return alternative


async def quote_alternative(runtime: Runtime, *, user: User, order_id: UUID) -> AlternativeQuote:
    """Reprice the order's snapshot, which outlives its search, and store the result for `user`."""
    async with runtime.read_sessions() as session:
        order = await get_managed_order(session, user=user, order_id=order_id)
        alternative = await find_open_suggestion(session, order, now=runtime.get_now())
    if alternative is None:
        raise NoAlternativeError
    stored = StoredOffer(alternative.id, alternative.offer, order.lowest_price_fen)
    return AlternativeQuote(offer_id=(await requote_offer(runtime, user=user, stored=stored)).id)
