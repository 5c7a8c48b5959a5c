"""The terms of an order. The checkout screen shows them and the booking applies them."""

from dataclasses import dataclass

from sqlalchemy.ext.asyncio import AsyncSession

from farelane.approvals.routing import route_approval
from farelane.cities.catalog import is_international_route
from farelane.companies.models import CostCentre, User
from farelane.core.schemas import build_schema
from farelane.offers.eligibility import check_offer_eligibility
from farelane.offers.schemas import Blocker, Checkout, MaskedPassenger, OfferView
from farelane.offers.search import build_offer_view
from farelane.offers.store import StoredOffer, store_offers
from farelane.points.rules import calculate_spendable_points
from farelane.profiles.traveller_details import (
    StoredDocument,
    mask_document,
    mask_mobile,
    read_traveller_details,
)
from farelane.runtime import Runtime
from farelane.settings import Settings
from farelane.suppliers.calls import call_supplier, require_accepted
from farelane.suppliers.details import Details, LegDetails, SeatAvailability, get_availability
from farelane.suppliers.schemas import DocumentType
from farelane.trips.models import Trip

# In order of preference.
DOMESTIC_DOCUMENT_TYPES = [
    DocumentType.RESIDENT_ID,
    DocumentType.HONG_KONG_MACAO_PERMIT,
    DocumentType.TAIWAN_PERMIT,
    DocumentType.PASSPORT,
]


@dataclass(frozen=True)
class OrderTerms:
    view: OfferView
    trip: Trip | None
    cost_centre: CostCentre | None
    mobile: str | None
    document: StoredDocument | None
    blocker: Blocker | None
    spendable_points: int


def list_accepted_documents(details: Details) -> list[DocumentType]:
    """Return an empty list if the travel type needs no document."""
    if not isinstance(details, LegDetails):
        return []
    return [DocumentType.PASSPORT] if is_international_route(*details.city_ids) else DOMESTIC_DOCUMENT_TYPES


async def find_cost_centre(session: AsyncSession, *, user: User, trip: Trip | None) -> CostCentre | None:
    """A trip's cost centre takes precedence over the traveller's."""
    cost_centre_id = (trip.cost_centre_id if trip else None) or user.cost_centre_id
    return await session.get(CostCentre, cost_centre_id) if cost_centre_id else None


async def get_order_terms(
    session: AsyncSession, settings: Settings, *, user: User, stored: StoredOffer
) -> OrderTerms:
    eligibility = await check_offer_eligibility(session, user=user, details=stored.offer.details)
    traveller = read_traveller_details(settings, user)
    accepted_types = list_accepted_documents(stored.offer.details)
    document = next(
        (traveller.documents[kind] for kind in accepted_types if kind in traveller.documents), None
    )

    is_sold_out = get_availability(stored.offer.details) is SeatAvailability.SOLD_OUT
    blocker = Blocker.SOLD_OUT if is_sold_out else eligibility.blocker
    if blocker is None and accepted_types and not (document and traveller.mobile):
        needs_passport = accepted_types == [DocumentType.PASSPORT]
        blocker = Blocker.PASSPORT_REQUIRED if needs_passport else Blocker.TRAVELLER_DETAILS_REQUIRED
    return OrderTerms(
        view=build_offer_view(stored, eligibility.rules),
        trip=eligibility.trip,
        cost_centre=await find_cost_centre(session, user=user, trip=eligibility.trip),
        mobile=traveller.mobile,
        document=document,
        blocker=blocker,
        spendable_points=calculate_spendable_points(
            balance=user.points_balance, price_fen=stored.offer.price_fen
        ),
    )


async def get_checkout(
    session: AsyncSession, settings: Settings, *, user: User, stored: StoredOffer
) -> Checkout:
    terms = await get_order_terms(session, settings, user=user, stored=stored)
    passenger = None
    if terms.document:
        passenger = MaskedPassenger(
            masked_mobile=mask_mobile(terms.mobile), document=mask_document(terms.document)
        )
    return build_schema(
        Checkout,
        terms.view,
        trip=terms.trip,
        cost_centre_name=terms.cost_centre.name if terms.cost_centre else None,
        passenger=passenger,
        blocker=terms.blocker,
        assignees=[] if terms.view.verdict.in_policy else await route_approval(session, user),
        points_balance=user.points_balance,
        spendable_points=terms.spendable_points,
        price_after_points_fen=stored.offer.price_fen - terms.spendable_points,
    )


async def requote_offer(runtime: Runtime, *, user: User, stored: StoredOffer) -> Checkout:
    """Get the current price of `stored` and store it under a new offer id."""
    offer = require_accepted(await call_supplier(runtime, runtime.gateway.reprice_offer(stored.offer.id)))
    lowest_price_fen = min(stored.lowest_price_fen, offer.price_fen)
    async with runtime.sessions.begin() as session:
        [fresh] = store_offers(
            session, [offer], user=user, lowest_price_fen=lowest_price_fen, now=runtime.get_now()
        )
        return await get_checkout(session, runtime.settings, user=user, stored=fresh)
