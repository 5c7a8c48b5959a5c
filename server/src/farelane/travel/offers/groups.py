"""Which eligibility and limit a search shows when it is made for several travellers."""

from dataclasses import dataclass

from sqlalchemy.ext.asyncio import AsyncSession

from farelane.policies.schemas import PolicyLimit
from farelane.policies.verdicts import CABIN_RANKS, SEAT_CLASS_RANKS, apply_limit, get_limit
from farelane.suppliers.details import TravelType
from farelane.travel.offers.eligibility import Eligibility, check_eligibility, find_traveller_blocker
from farelane.travel.offers.schemas import Blocker, OfferView
from farelane.travel.offers.supplier_queries import ParsedQuery
from farelane.travel.orders.shared_rooms import (
    ROOM_GUEST_COUNT,
    build_offer_share,
    build_room_limit,
    build_share_limit,
)
from farelane.travel.travellers.resolution import Traveller


@dataclass(frozen=True)
class GroupEligibility:
    # That of the traveller with the lowest limit.
    strictest: Eligibility
    limit: PolicyLimit
    # The limit of each guest of the first room, if it is shared. `limit` is then that of the whole room.
    share_limit: PolicyLimit | None
    blocker: Blocker | None
    blocked_traveller: Traveller | None
    earns_points: bool

    def adjust_view(self, view: OfferView) -> None:
        """Points are those of one traveller. Prices and limits are those of the whole room."""
        if self.share_limit:
            points = apply_limit(self.share_limit, build_offer_share(view.offer, 0)).points
            view.verdict = apply_limit(self.limit, view.offer).model_copy(update={"points": points})
        if not self.earns_points:
            view.verdict.points = 0


def rank_limit(limit: PolicyLimit) -> tuple[int, int, int]:
    return (
        CABIN_RANKS[limit.max_cabin] if limit.max_cabin else 0,
        SEAT_CLASS_RANKS[limit.max_seat_class] if limit.max_seat_class else 0,
        limit.max_unit_price_fen or 0,
    )


async def check_group_eligibility(
    session: AsyncSession, travellers: list[Traveller], parsed: ParsedQuery, *, shares_room: bool
) -> GroupEligibility:
    travel_type = parsed.query.type
    eligibilities = [
        await check_eligibility(
            session,
            user=traveller.employee,
            travel_type=travel_type,
            city_ids=parsed.city_ids,
            start_date=parsed.start_date,
            end_date=parsed.end_date,
            is_guest=traveller.is_guest,
        )
        for traveller in travellers
    ]
    night_count = (parsed.end_date - parsed.start_date).days
    limits = [
        get_limit(
            eligibility.rules,
            travel_type,
            parsed.city_ids,
            start_date=parsed.start_date,
            night_count=night_count,
        )
        for eligibility in eligibilities
    ]
    limit, share_limit = min(limits, key=rank_limit), None
    strictest = eligibilities[limits.index(limit)]
    if shares_room and travel_type is TravelType.HOTEL and len(travellers) >= ROOM_GUEST_COUNT:
        limit = build_room_limit(limits[:ROOM_GUEST_COUNT], night_count=night_count)
        share_limit = build_share_limit(limit, 0)
    blockers = zip(map(find_traveller_blocker, travellers, eligibilities), travellers, strict=True)
    blocker, blocked_traveller = next((pair for pair in blockers if pair[0]), (None, None))
    earns_points = not all(traveller.is_guest for traveller in travellers)
    return GroupEligibility(strictest, limit, share_limit, blocker, blocked_traveller, earns_points)
