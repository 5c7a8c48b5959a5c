import re
import zlib
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.companies.models import User
from farelane.core.errors import ApiError
from farelane.core.language import LocalizedText
from farelane.policies.agreements import get_agreement_codes
from farelane.policies.inputs import build_flight_context, list_nearby_lowest_fares
from farelane.policies.schemas import FlightContext
from farelane.runtime import Runtime
from farelane.supplier_calls import call_supplier, require_accepted
from farelane.suppliers.details import TravelType
from farelane.suppliers.schemas import RateType, SupplierOffer
from farelane.travel.offers.comparable_fares import list_lowest_seat_fares
from farelane.travel.offers.models import Search

OFFER_ADAPTER = TypeAdapter(SupplierOffer)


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
    nearby_lowest_fen: int | None = None

    @property
    def comparable_price_fen(self) -> int:
        """The price that an order's missed savings are measured against."""
        is_train = self.offer.details.type is TravelType.TRAIN
        return self.nearby_lowest_fen if is_train and self.nearby_lowest_fen else self.lowest_price_fen

    def get_flight_context(self, booked_at: datetime) -> FlightContext | None:
        return build_flight_context(self.offer, nearby_lowest_fen=self.nearby_lowest_fen, booked_at=booked_at)


def build_stored_offer(search: Search, index: int, offer: SupplierOffer) -> StoredOffer:
    fares_fen = search.nearby_lowest_fares_fen
    return StoredOffer(
        f"{search.id.hex}.{index}", offer, search.lowest_price_fen, fares_fen[index] if fares_fen else None
    )


def store_offers(
    session: AsyncSession, offers: list[SupplierOffer], *, user: User, lowest_price_fen: int, now: datetime
) -> list[StoredOffer]:
    # A single offer has nothing to compare with, and `lowest_price_fen` can be that of its earlier search.
    seat_fares_fen = list_lowest_seat_fares(offers) if len(offers) > 1 else []
    search = Search(
        company_id=user.company_id,
        user_id=user.id,
        compressed_offers=zlib.compress(b"\n".join(map(OFFER_ADAPTER.dump_json, offers)), zlib.Z_BEST_SPEED),
        lowest_price_fen=lowest_price_fen,
        nearby_lowest_fares_fen=seat_fares_fen or list_nearby_lowest_fares(offers),
        created_at=now,
    )
    session.add(search)
    return [build_stored_offer(search, index, offer) for index, offer in enumerate(offers)]


async def find_search(session: AsyncSession, *, user: User, search_id: str) -> Search | None:
    return await session.scalar(select(Search).where(Search.id == UUID(search_id), Search.user_id == user.id))


def list_offer_lines(search: Search) -> list[bytes]:
    return zlib.decompress(search.compressed_offers).splitlines()


async def get_stored_offer(session: AsyncSession, *, user: User, offer_id: str) -> StoredOffer:
    match = re.fullmatch(r"([0-9a-f]{32})\.([0-9]{1,6})", offer_id)
    if match is None or (search := await find_search(session, user=user, search_id=match[1])) is None:
        raise OfferNotFoundError
    lines, index = list_offer_lines(search), int(match[2])
    if index >= len(lines):
        raise OfferNotFoundError
    stored = build_stored_offer(search, index, OFFER_ADAPTER.validate_json(lines[index]))
    if stored.offer.rate_type is RateType.AGREEMENT:
        await require_agreement(session, stored.offer, company_id=user.company_id)
    return stored


async def list_sibling_offers(session: AsyncSession, *, user: User, offer_id: str) -> list[StoredOffer]:
    """Return the other offers of the valid `offer_id`'s search: none if `user` has no such search."""
    search_id, _, own_index = offer_id.partition(".")
    search = await find_search(session, user=user, search_id=search_id)
    if search is None:
        return []
    return [
        build_stored_offer(search, index, OFFER_ADAPTER.validate_json(line))
        for index, line in enumerate(list_offer_lines(search))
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


async def requote_offer(runtime: Runtime, *, user: User, stored: StoredOffer) -> StoredOffer:
    """Get the current price of `stored` and store it under a new offer id, with the rest of its search."""
    async with runtime.read_sessions() as session:
        siblings = await list_sibling_offers(session, user=user, offer_id=stored.id)
    offers = [stored.offer, *(sibling.offer for sibling in siblings)]
    return await store_repriced_offer(runtime, offers, user=user, lowest_price_fen=stored.lowest_price_fen)


async def store_repriced_offer(
    runtime: Runtime, offers: list[SupplierOffer], *, user: User, lowest_price_fen: int
) -> StoredOffer:
    """Store `offers` as a search, the first of them at its current price, and return that one."""
    offer = require_accepted(await call_supplier(runtime, runtime.gateway.reprice_offer(offers[0].id)))
    async with runtime.sessions.begin() as session:
        fresh, *_ = store_offers(
            session,
            [offer, *offers[1:]],
            user=user,
            lowest_price_fen=min(lowest_price_fen, offer.price_fen),
            now=runtime.get_now(),
        )
    return fresh
