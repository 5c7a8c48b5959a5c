"""Applies a cost centre's remaining budget to search results, as the checkout or change quote will."""

from farelane.policies.verdicts import add_budget_violations, build_change_verdict
from farelane.travel.budgets.checks import RemainingBudget
from farelane.travel.offers.schemas import OfferView
from farelane.travel.orders.models import Order


def apply_order_budget(legs: list[OfferView], budget: RemainingBudget | None) -> None:
    """`legs` is one offer, or the two legs of a transfer, whose sum is checked."""
    if budget is None:
        return
    violations = budget.list_violations(sum(leg.company_paid_fen for leg in legs))
    for leg in legs:
        leg.verdict = add_budget_violations(leg.verdict, violations)
        if leg.excess_option and budget.list_violations(leg.excess_option.company_paid_fen):
            leg.excess_option.in_policy = False


def apply_change_budget(view: OfferView, budget: RemainingBudget | None, *, order: Order) -> None:
    """Check the fare difference alone, because only the change quote has the supplier's fee."""
    violations = budget.list_violations(view.offer.price_fen - order.price_fen) if budget else []
    view.verdict = build_change_verdict(view.verdict, violations, previous=order.verdict)
