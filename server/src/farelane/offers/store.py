import re
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.companies.models import User
from farelane.core.errors import ApiError
from farelane.core.language import LocalizedText
from farelane.offers.models import Search
from farelane.policies.agreements import get_agreement_codes
from farelane.suppliers.schemas import RateType, SupplierOffer


class OfferNotFoundError(ApiError):
    status_code = 404
    code = "offer_not_found"
    message = LocalizedText(
        en="This offer is no longer available. Search again.", zh="该报价已失效，请重新搜索。"
    )


@dataclass(frozen=True)
class StoredOffer:
    id: str
    offer: SupplierOffer
    lowest_price_fen: int


def store_offers(
    session: AsyncSession, offers: list[SupplierOffer], *, user: User, lowest_price_fen: int, now: datetime
) -> list[StoredOffer]:
    search = Search(
        company_id=user.company_id,
        user_id=user.id,
        offers=[offer.model_dump(mode="json") for offer in offers],
        lowest_price_fen=lowest_price_fen,
        created_at=now,
    )
    session.add(search)
    return [
        StoredOffer(f"{search.id.hex}.{index}", offer, lowest_price_fen) for index, offer in enumerate(offers)
    ]


async def get_stored_offer(session: AsyncSession, *, user: User, offer_id: str) -> StoredOffer:
    match = re.fullmatch(r"([0-9a-f]{32})\.([0-9]{1,6})", offer_id)
    if match is None:
        raise OfferNotFoundError
    statement = select(Search.offers[int(match[2])], Search.lowest_price_fen).where(
        Search.id == UUID(match[1]), Search.user_id == user.id
    )
    offer, lowest_price_fen = (await session.execute(statement)).first() or (None, 0)
    if offer is None:
        raise OfferNotFoundError
    stored = StoredOffer(offer_id, SupplierOffer.model_validate(offer), lowest_price_fen)
    if stored.offer.rate_type is RateType.AGREEMENT:
        await require_agreement(session, stored.offer, company_id=user.company_id)
    return stored


async def list_sibling_offers(session: AsyncSession, *, user: User, offer_id: str) -> list[StoredOffer]:
    """Return the other offers of the valid `offer_id`'s search: none if `user` has no such search."""
    search_id, _, own_index = offer_id.partition(".")
    search = await session.scalar(
        select(Search).where(Search.id == UUID(search_id), Search.user_id == user.id)
    )
    if search is None:
        return []
    return [
        StoredOffer(f"{search_id}.{index}", SupplierOffer.model_validate(offer), search.lowest_price_fen)
        for index, offer in enumerate(search.offers)
        if index != int(own_index)
    ]


async def require_agreement(session: AsyncSession, offer: SupplierOffer, *, company_id: UUID) -> None:
    """An admin can delete or shorten an agreement after a search has returned its rates."""
    agreement_codes = await get_agreement_codes(
        session,
        company_id=company_id,
        travel_type=offer.details.type,
        travel_date=offer.details.starts_at.date(),
    )
    if offer.supplier.id not in agreement_codes:
        raise OfferNotFoundError
