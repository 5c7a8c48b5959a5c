from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.alternatives.schemas import Alternative
from farelane.alternatives.selection import is_on_sale, select_alternative
from farelane.offers.parties import BookingParties
from farelane.offers.schemas import OfferView
from farelane.offers.store import list_sibling_offers
from farelane.orders.models import Order
from farelane.orders.overlaps import is_overlapping, list_held_trains
from farelane.orders.statuses import ACTIVE_STATUSES
from farelane.policies.agreements import get_agreement_codes
from farelane.suppliers.details import TravelType
from farelane.suppliers.schemas import RateType


async def find_alternative(
    session: AsyncSession, view: OfferView, *, parties: BookingParties, now: datetime
) -> Alternative | None:
    """Select among the offers of `view`'s search that the traveller could order."""
    if view.verdict.in_policy:
        return None
    details, traveller = view.offer.details, parties.traveller
    agreement_codes = await get_agreement_codes(
        session,
        company_id=traveller.company_id,
        travel_type=details.type,
        travel_date=details.starts_at.date(),
    )
    held_trains = (
        await list_held_trains(session, user_id=traveller.id, ends_after=now)
        if details.type is TravelType.TRAIN
        else []
    )
    candidates = [
        stored
        for stored in await list_sibling_offers(session, user=parties.actor, offer_id=view.id)
        if (stored.offer.rate_type is not RateType.AGREEMENT or stored.offer.supplier.id in agreement_codes)
        and not any(is_overlapping(held, stored.offer.details) for held in held_trains)
    ]
    return select_alternative(view.offer, view.verdict, candidates, now=now)


async def find_open_suggestion(session: AsyncSession, order: Order, *, now: datetime) -> Alternative | None:
    """Return the alternative attached to `order`'s rejection, unless it is off sale or already ordered."""
    alternative = order.alternative if order.is_alternative_suggested else None
    if alternative is None or not is_on_sale(alternative.offer.details, now):
        return None
    later_offers = select(Order.offer).where(
        Order.user_id == order.user_id,
        Order.id > order.id,
        Order.type == order.type,
        Order.status.in_(ACTIVE_STATUSES),
    )
    is_ordered = any(offer.id == alternative.offer.id for offer in await session.scalars(later_offers))
    return None if is_ordered else alternative
