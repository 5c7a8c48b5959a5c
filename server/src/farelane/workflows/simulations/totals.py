"""Applies the policy check to stored orders and sums the verdicts. No database access."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass, field
from datetime import date
from functools import cache
from uuid import UUID

from farelane.policies.inputs import PolicyInput
from farelane.policies.schemas import PolicyLimit, TravelPolicy, Verdict
from farelane.policies.verdicts import evaluate_input, get_limit
from farelane.suppliers.details import TravelType
from farelane.workflows.simulations.schemas import PolicyComparison, PolicyTotals

# The traveller's id, `Order.price_fen`, whether the order has a trip, and the `PolicyInput` as JSON text.
OrderRow = tuple[UUID, int, bool, str]


@dataclass(slots=True)
class TotalsAccumulator:
    out_of_policy_count: int = 0
    excess_fen: int = 0
    points: int = 0
    missing_request_count: int = 0

    def add_verdict(self, verdict: Verdict, *, price_fen: int) -> None:
        self.points += verdict.points
        if not verdict.in_policy:
            self.out_of_policy_count += 1
            self.excess_fen += max(0, price_fen - verdict.traveller_paid_fen - verdict.cap_fen)


@dataclass(slots=True)
class ComparisonAccumulator:
    order_count: int = 0
    current: TotalsAccumulator = field(default_factory=TotalsAccumulator)
    proposed: TotalsAccumulator = field(default_factory=TotalsAccumulator)


def sum_totals(accumulators: list[TotalsAccumulator]) -> PolicyTotals:
    return PolicyTotals(
        out_of_policy_count=sum(totals.out_of_policy_count for totals in accumulators),
        excess_fen=sum(totals.excess_fen for totals in accumulators),
        points=sum(totals.points for totals in accumulators),
        missing_request_count=sum(totals.missing_request_count for totals in accumulators),
    )


def build_comparison(accumulators: list[ComparisonAccumulator]) -> PolicyComparison:
    current = sum_totals([accumulator.current for accumulator in accumulators])
    proposed = sum_totals([accumulator.proposed for accumulator in accumulators])
    return PolicyComparison(
        order_count=sum(accumulator.order_count for accumulator in accumulators),
        current=current,
        proposed=proposed,
        change=PolicyTotals(**{name: value - getattr(current, name) for name, value in proposed}),
    )


def compare_policies(
    rows: Iterable[OrderRow], *, current: TravelPolicy, proposed: TravelPolicy
) -> dict[UUID, ComparisonAccumulator]:
    """Return the totals under both policies, by traveller id."""

    @cache
    def get_limits(
        travel_type: TravelType, start_date: date | None, unit_count: int, *city_ids: str
    ) -> tuple[PolicyLimit, PolicyLimit | None]:
        """Return the current limit, and the proposed limit if it differs."""
        limit, proposed_limit = (
            get_limit(rules, travel_type, [*city_ids], start_date=start_date, night_count=unit_count)
            for rules in (current, proposed)
        )
        return limit, None if proposed_limit == limit else proposed_limit

    accumulators: dict[UUID, ComparisonAccumulator] = defaultdict(ComparisonAccumulator)
    for user_id, company_paid_fen, has_trip, input_json in rows:
        policy_input = PolicyInput.model_validate_json(input_json)
        # A traveller who paid a meal's excess is assumed to pay it under either policy.
        pays_excess = company_paid_fen < policy_input.price_fen
        accumulator = accumulators[user_id]
        accumulator.order_count += 1
        if not has_trip:
            accumulator.current.missing_request_count += current.requires_request(policy_input.type)
            accumulator.proposed.missing_request_count += proposed.requires_request(policy_input.type)
        start_date = policy_input.start_date if policy_input.type is TravelType.HOTEL else None
        limit, proposed_limit = get_limits(
            policy_input.type, start_date, policy_input.unit_count, *policy_input.city_ids
        )
        verdict = evaluate_input(limit, policy_input, pays_excess=pays_excess)
        accumulator.current.add_verdict(verdict, price_fen=policy_input.price_fen)
        if proposed_limit:
            verdict = evaluate_input(proposed_limit, policy_input, pays_excess=pays_excess)
        accumulator.proposed.add_verdict(verdict, price_fen=policy_input.price_fen)
    return accumulators
