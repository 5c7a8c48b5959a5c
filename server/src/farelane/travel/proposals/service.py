"""Proposes a booking for each gap of a trip."""

import asyncio
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.companies.models import User
from farelane.core.errors import InvalidFieldError
from farelane.runtime import Runtime
from farelane.supplier_calls import SupplierUnavailableError
from farelane.suppliers.details import Details, TravelType
from farelane.travel.offers.schemas import SearchParameters, SearchResponse
from farelane.travel.offers.search import search_offers
from farelane.travel.orders.models import Order
from farelane.travel.orders.overlaps import list_held_services
from farelane.travel.orders.statuses import BOOKED_STATUSES
from farelane.travel.proposals.ranking import rank_journeys, rank_stays
from farelane.travel.proposals.schemas import ProposalItem, TripProposal
from farelane.travel.proposals.searches import list_gap_searches
from farelane.travel.trips.queries import get_visible_trip, list_own_gaps, list_trip_orders
from farelane.travel.trips.schemas import Gap, HotelGap

# With two legs for every gap, this many still fit into one booking.
MAX_GAP_COUNT = 10
HISTORY_ORDER_COUNT = 30


@dataclass
class GapResults:
    responses: list[SearchResponse] = field(default_factory=list)
    has_failure: bool = False


async def search_gap(runtime: Runtime, gap: Gap, *, user: User) -> GapResults:
    results = GapResults()

    async def run_search(parameters: SearchParameters) -> None:
        try:
            results.responses.append(await search_offers(runtime, user=user, parameters=parameters))
        except SupplierUnavailableError:
            results.has_failure = True
        except InvalidFieldError:
            # The date is not on sale, so the gap has no options.
            return

    await asyncio.gather(*map(run_search, list_gap_searches(gap)))
    return results


async def list_history(session: AsyncSession, user: User) -> list[Details]:
    """Return the user's latest flights, trains and stays, newest first."""
    offers = await session.scalars(
        select(Order.offer)
        .where(Order.user_id == user.id, Order.guest_id.is_(None), Order.status.in_(BOOKED_STATUSES))
        .where(Order.type.in_([TravelType.FLIGHT, TravelType.TRAIN, TravelType.HOTEL]))
        .order_by(Order.id.desc())
        .limit(HISTORY_ORDER_COUNT)
    )
    return [offer.details for offer in offers]


async def propose_bookings(runtime: Runtime, *, user: User, trip_id: UUID) -> TripProposal:
    """All searches run concurrently, so the proposal waits for the gateway once."""
    async with runtime.read_sessions() as session:
        trip = await get_visible_trip(session, viewer=user, trip_id=trip_id)
        orders = await list_trip_orders(session, viewer=user, trip_id=trip_id)
        history = await list_history(session, user)
        held_tickets = await list_held_services(
            session, TravelType.FLIGHT, user_id=user.id, guest_id=None, ends_after=runtime.get_now()
        )
    gaps = list_own_gaps(user, trip, orders, now=runtime.get_now())[:MAX_GAP_COUNT]
    all_results = await asyncio.gather(*(search_gap(runtime, gap, user=user) for gap in gaps))

    items, previous_arrival = [], None
    for gap, results in zip(gaps, all_results, strict=True):
        if isinstance(gap, HotelGap):
            options = rank_stays(results.responses, history)
        else:
            options = rank_journeys(
                gap,
                results.responses,
                history,
                booked_tickets=[ticket.details for ticket in held_tickets],
                previous_arrival=previous_arrival,
            )
            previous_arrival = options[0].offers[-1].offer.details.ends_at if options else previous_arrival
        items.append(ProposalItem(gap=gap, options=options, has_failed_search=results.has_failure))
    return TripProposal(items=items, remaining_budget_fen=trip.budget_fen - trip.spent_fen)
