from farelane.companies.schemas import Person
from farelane.core.schemas import ResponseSchema


class PolicyTotals(ResponseSchema):
    """The sums of the verdicts that one policy gives a set of orders."""

    out_of_policy_count: int
    # What the company pays above the caps.
    excess_fen: int
    points: int
    # The orders that had no trip, and for which the policy requires a trip request.
    missing_request_count: int


class PolicyComparison(ResponseSchema):
    order_count: int
    current: PolicyTotals
    proposed: PolicyTotals
    # `proposed` minus `current`.
    change: PolicyTotals


class TravellerComparison(PolicyComparison):
    traveller: Person


class PolicySimulation(PolicyComparison):
    day_count: int
    affected_traveller_count: int
    # In descending order of impact.
    most_affected: list[TravellerComparison]
