"""Stores and shows transfers. A transfer's id is the offer ids of its two legs."""

from datetime import datetime, timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from farelane.companies.models import User
from farelane.policies.schemas import TravelPolicy
from farelane.travel.budgets.checks import RemainingBudget
from farelane.travel.offers.connections import SHORT_CONNECTION_THRESHOLD, Connection, get_train_details
from farelane.travel.offers.schemas import OfferView, TransferView
from farelane.travel.offers.store import OfferNotFoundError, StoredOffer, get_stored_offer, store_offers
from farelane.travel.offers.views import apply_order_budget, build_offer_view

SEPARATOR = "_"
MINUTE = timedelta(minutes=1)


def build_transfer_view(first: OfferView, second: OfferView) -> TransferView:
    connection = Connection(first.offer, second.offer)
    return TransferView(
        id=f"{first.id}{SEPARATOR}{second.id}",
        legs=[first, second],
        transfer_city=get_train_details(first.offer).arrival.city,
        price_fen=connection.price_fen,
        duration_minutes=connection.duration // MINUTE,
        connection_minutes=connection.connection_time // MINUTE,
        is_same_station=connection.is_same_station,
        is_short_connection=connection.connection_time < SHORT_CONNECTION_THRESHOLD,
        is_overnight=second.offer.details.starts_at.date() > first.offer.details.ends_at.date(),
        in_policy=first.verdict.in_policy and second.verdict.in_policy,
        points=first.verdict.points + second.verdict.points,
    )


def store_transfer(
    session: AsyncSession,
    connection: Connection,
    *,
    user: User,
    rules: TravelPolicy,
    budget: RemainingBudget | None,
    now: datetime,
) -> TransferView:
    """Each leg is the cheapest available class of its train, so it is its own lowest price."""
    first, second = (
        build_offer_view(
            store_offers(session, [leg], user=user, lowest_price_fen=leg.price_fen, now=now)[0],
            rules,
            now=now,
        )
        for leg in (connection.first, connection.second)
    )
    apply_order_budget([first, second], budget)
    return build_transfer_view(first, second)


async def get_stored_legs(session: AsyncSession, *, user: User, transfer_id: str) -> list[StoredOffer]:
    first_id, _, second_id = transfer_id.partition(SEPARATOR)
    legs = [
        await get_stored_offer(session, user=user, offer_id=offer_id) for offer_id in (first_id, second_id)
    ]
    if not Connection(*(leg.offer for leg in legs)).is_valid():
        raise OfferNotFoundError
    return legs
