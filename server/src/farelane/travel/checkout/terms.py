"""The terms of an order. The checkout screen shows them and the booking applies them."""

from dataclasses import dataclass
from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from farelane.approvals.routing import route_approval
from farelane.cities.catalog import is_international_route
from farelane.companies.models import CostCentre
from farelane.core.language import LocalizedText
from farelane.points.rules import calculate_spendable_points
from farelane.policies.verdicts import add_budget_violations
from farelane.profiles.traveller_details import (
    StoredDocument,
    mask_document,
    mask_mobile,
    read_traveller_details,
)
from farelane.settings import Settings
from farelane.suppliers.details import Details, LegDetails, SeatAvailability, get_availability
from farelane.suppliers.schemas import DocumentType
from farelane.travel.budgets.checks import list_budget_violations
from farelane.travel.checkout.alternatives import find_alternative
from farelane.travel.checkout.schemas import Checkout, CheckoutTerms, MaskedPassenger, TransferCheckout
from farelane.travel.offers.eligibility import check_offer_eligibility
from farelane.travel.offers.parties import BookingParties
from farelane.travel.offers.schemas import Blocker, OfferView
from farelane.travel.offers.store import StoredOffer
from farelane.travel.offers.transfers import build_transfer_view
from farelane.travel.offers.views import build_offer_view
from farelane.travel.orders.overlaps import describe_overlap
from farelane.travel.trips.models import Trip

# In order of preference.
DOMESTIC_DOCUMENT_TYPES = [
    DocumentType.RESIDENT_ID,
    DocumentType.HONG_KONG_MACAO_PERMIT,
    DocumentType.TAIWAN_PERMIT,
    DocumentType.PASSPORT,
]


@dataclass(frozen=True)
class OrderTerms:
    # One offer, or the two legs of a transfer.
    views: list[OfferView]
    trip: Trip | None
    cost_centre: CostCentre | None
    mobile: str | None
    document: StoredDocument | None
    blocker: Blocker | None
    overlap_message: LocalizedText | None
    spendable_points: int

    @property
    def in_policy(self) -> bool:
        return all(view.verdict.in_policy for view in self.views)


def list_accepted_documents(details: Details) -> list[DocumentType]:
    """Return an empty list if the travel type needs no document."""
    if not isinstance(details, LegDetails):
        return []
    return [DocumentType.PASSPORT] if is_international_route(*details.city_ids) else DOMESTIC_DOCUMENT_TYPES


async def get_order_terms(
    session: AsyncSession,
    settings: Settings,
    *,
    parties: BookingParties,
    legs: list[StoredOffer],
    now: datetime,
    pays_excess: bool = False,
    for_update: bool = False,
) -> OrderTerms:
    """`legs` is one offer, or the two legs of a transfer. `for_update` locks the cost centre's budget."""
    user = parties.traveller
    details = [leg.offer.details for leg in legs]
    eligibility = await check_offer_eligibility(session, user=user, details=details[0], last_leg=details[-1])
    traveller = read_traveller_details(settings, user)
    accepted_types = list_accepted_documents(details[0])
    document = next(
        (traveller.documents[kind] for kind in accepted_types if kind in traveller.documents), None
    )

    is_sold_out = SeatAvailability.SOLD_OUT in map(get_availability, details)
    blocker = Blocker.SOLD_OUT if is_sold_out else eligibility.blocker
    if blocker is None and accepted_types and not (document and traveller.mobile):
        needs_passport = accepted_types == [DocumentType.PASSPORT]
        blocker = Blocker.PASSPORT_REQUIRED if needs_passport else Blocker.TRAVELLER_DETAILS_REQUIRED
    views = [build_offer_view(leg, eligibility.rules, now=now, pays_excess=pays_excess) for leg in legs]
    cost_centre = eligibility.cost_centre
    budget_violations = await list_budget_violations(
        session,
        cost_centre.id if cost_centre and cost_centre.monthly_budget_fen is not None else None,
        amount_fen=sum(view.company_paid_fen for view in views),
        now=now,
        for_update=for_update,
    )
    for view in views:
        view.verdict = add_budget_violations(view.verdict, budget_violations)
    overlap_messages = [await describe_overlap(session, leg, user_id=user.id) for leg in details]
    return OrderTerms(
        views=views,
        trip=eligibility.trip,
        cost_centre=cost_centre,
        mobile=traveller.mobile,
        document=document,
        blocker=blocker,
        overlap_message=next(filter(None, overlap_messages), None),
        # Only their owner spends points.
        spendable_points=0 if parties.is_on_behalf else sum(allocate_points(user.points_balance, views)),
    )


def allocate_points(points: int, views: list[OfferView]) -> list[int]:
    """Spend as many of `points` on each offer as it allows, in order."""
    allocations: list[int] = []
    for view in views:
        allocations.append(
            calculate_spendable_points(balance=points - sum(allocations), price_fen=view.company_paid_fen)
        )
    return allocations


async def build_checkout_terms(
    session: AsyncSession, terms: OrderTerms, *, parties: BookingParties
) -> CheckoutTerms:
    passenger = None
    if terms.document:
        passenger = MaskedPassenger(
            masked_mobile=mask_mobile(terms.mobile), document=mask_document(terms.document)
        )
    return CheckoutTerms(
        trip=terms.trip,
        blocker=terms.blocker,
        overlap_message=terms.overlap_message,
        spendable_points=terms.spendable_points,
        cost_centre_name=terms.cost_centre.name if terms.cost_centre else None,
        passenger=passenger,
        assignees=[]
        if terms.in_policy
        else await route_approval(session, parties.traveller, [parties.actor.id]),
        points_balance=0 if parties.is_on_behalf else parties.traveller.points_balance,
        price_after_points_fen=sum(view.company_paid_fen for view in terms.views) - terms.spendable_points,
    )


async def get_checkout(
    session: AsyncSession,
    settings: Settings,
    *,
    parties: BookingParties,
    stored: StoredOffer,
    now: datetime,
    pays_excess: bool = False,
) -> Checkout:
    terms = await get_order_terms(
        session, settings, parties=parties, legs=[stored], now=now, pays_excess=pays_excess
    )
    return Checkout(
        **dict(terms.views[0]),
        alternative=await find_alternative(session, terms.views[0], parties=parties, now=now),
        **dict(await build_checkout_terms(session, terms, parties=parties)),
    )


async def get_transfer_checkout(
    session: AsyncSession,
    settings: Settings,
    *,
    parties: BookingParties,
    legs: list[StoredOffer],
    now: datetime,
) -> TransferCheckout:
    terms = await get_order_terms(session, settings, parties=parties, legs=legs, now=now)
    view = build_transfer_view(*terms.views)
    return TransferCheckout(**dict(view), **dict(await build_checkout_terms(session, terms, parties=parties)))
