"""Offers with their verdicts under the policy and the remaining budget, as the checkout will apply them."""

from datetime import datetime

from farelane.policies.schemas import TravelPolicy
from farelane.policies.verdicts import add_violations, build_change_verdict, evaluate_offer, reevaluate_offer
from farelane.suppliers.details import SeatAvailability, TravelType, get_availability
from farelane.suppliers.schemas import SupplierOffer
from farelane.travel.budgets.checks import RemainingBudget
from farelane.travel.offers.schemas import ExcessOption, OfferView
from farelane.travel.offers.store import StoredOffer
from farelane.travel.orders.models import Order


def find_excess_option(rules: TravelPolicy, offer: SupplierOffer) -> ExcessOption | None:
    if offer.details.type is not TravelType.MEAL:
        return None
    verdict = evaluate_offer(rules, offer, flight_context=None, pays_excess=True)
    if verdict.traveller_paid_fen == 0:
        return None
    return ExcessOption(
        company_paid_fen=verdict.cap_fen,
        traveller_paid_fen=verdict.traveller_paid_fen,
        in_policy=verdict.in_policy,
    )


def build_offer_view(
    stored: StoredOffer, rules: TravelPolicy, *, now: datetime, pays_excess: bool = False
) -> OfferView:
    offer = stored.offer
    verdict = evaluate_offer(
        rules, offer, flight_context=stored.get_flight_context(now), pays_excess=pays_excess
    )
    is_available = get_availability(offer.details) is SeatAvailability.AVAILABLE
    return OfferView(
        id=stored.id,
        offer=offer,
        verdict=verdict,
        is_lowest_price=is_available and offer.price_fen <= stored.lowest_price_fen,
        company_paid_fen=offer.price_fen - verdict.traveller_paid_fen,
        excess_option=find_excess_option(rules, offer),
    )


def apply_order_budget(legs: list[OfferView], budget: RemainingBudget | None) -> None:
    """`legs` is one offer, or the two legs of a transfer, whose sum is checked."""
    if budget is None:
        return
    violations = budget.list_violations(sum(leg.company_paid_fen for leg in legs))
    for leg in legs:
        leg.verdict = add_violations(leg.verdict, violations)
        if leg.excess_option and budget.list_violations(leg.excess_option.company_paid_fen):
            leg.excess_option.in_policy = False


def apply_change_budget(view: OfferView, budget: RemainingBudget | None, *, order: Order) -> None:
    """Count the fare difference and the earlier changes' fees. Only the quote has this change's fee."""
    if order.fees_fen:
        view.verdict = reevaluate_offer(view.verdict, view.offer, fees_fen=order.fees_fen)
    violations = budget.list_violations(view.offer.price_fen - order.price_fen) if budget else []
    view.verdict = build_change_verdict(view.verdict, violations, previous=order.verdict)
