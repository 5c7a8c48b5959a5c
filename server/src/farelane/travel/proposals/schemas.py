from enum import StrEnum

from pydantic import Field

from farelane.core.schemas import ResponseSchema
from farelane.travel.offers.schemas import OfferView
from farelane.travel.trips.schemas import MAX_TRAVELLER_COUNT, Gap, TripPlanForm


class Preference(StrEnum):
    """What an option has in common with the traveller's earlier bookings."""

    USUAL_TIME = "usual_time"
    USUAL_AIRLINE = "usual_airline"
    USUAL_HOTEL = "usual_hotel"


class ProposalOption(ResponseSchema):
    # One offer, or the two legs of a transfer.
    offers: list[OfferView]
    price_fen: int
    points: int
    in_policy: bool
    preferences: list[Preference]


class ProposalItem(ResponseSchema):
    gap: Gap
    # Best first. Those in policy precede the others.
    options: list[ProposalOption]
    has_failed_search: bool


class TripProposal(ResponseSchema):
    # In the order of travel.
    items: list[ProposalItem]
    # The trip's budget less its spend so far. Negative if it is exceeded.
    remaining_budget_fen: int


class EstimateForm(TripPlanForm):
    traveller_count: int = Field(default=1, ge=1, le=MAX_TRAVELLER_COUNT)


class BudgetEstimate(ResponseSchema):
    """The amounts cover all travellers."""

    transport_fen: int
    hotel_fen: int
    daily_expenses_fen: int
    # The sum, rounded up to ¥100.
    total_fen: int
    # False if a leg has no live fare in policy, and counts at the flight cap.
    has_live_fares: bool
