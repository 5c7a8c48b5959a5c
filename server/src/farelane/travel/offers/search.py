from farelane.companies.models import User
from farelane.policies.agreements import get_agreement_codes
from farelane.policies.verdicts import add_violations
from farelane.runtime import Runtime
from farelane.supplier_calls import SupplierUnavailableError
from farelane.suppliers.details import MealDetails, SeatAvailability, get_availability
from farelane.suppliers.schemas import HotelQuery, SupplierOffer, TrainQuery
from farelane.travel.budgets.checks import find_budget, get_budgeted_id
from farelane.travel.offers.connections import Connection
from farelane.travel.offers.groups import check_group_eligibility
from farelane.travel.offers.hotels import arrange_hotels
from farelane.travel.offers.schemas import SearchParameters, SearchResponse
from farelane.travel.offers.store import get_stored_offer, store_offers
from farelane.travel.offers.supplier_queries import parse_query
from farelane.travel.offers.supplier_search import OfferFilters, fetch_connections, fetch_offers
from farelane.travel.offers.transfers import store_transfer
from farelane.travel.offers.views import apply_change_budget, apply_order_budget, build_offer_view
from farelane.travel.orders.duplicates import list_duplicate_violations, list_held_rooms_or_rides
from farelane.travel.orders.queries import get_managed_order
from farelane.travel.travellers.resolution import get_order_traveller, resolve_travellers


def get_sort_key(offer: SupplierOffer) -> int:
    return offer.details.distance_metres if isinstance(offer.details, MealDetails) else offer.price_fen


async def search_offers(runtime: Runtime, *, user: User, parameters: SearchParameters) -> SearchResponse:
    parsed = parse_query(parameters, runtime.get_now())
    async with runtime.read_sessions() as session:
        traveller_ids = [*parameters.traveller_ids, *filter(None, [parameters.employee_id])]
        travellers = await resolve_travellers(
            session, booker=user, traveller_ids=traveller_ids, now=runtime.get_now()
        )
        changed_order = None
        if parameters.changed_order_id:
            changed_order = await get_managed_order(session, user=user, order_id=parameters.changed_order_id)
            travellers = [await get_order_traveller(session, changed_order)]
        group = await check_group_eligibility(session, travellers, parsed, shares_room=parameters.shares_room)
        eligibility = group.strictest
        earliest_start = None
        if parameters.previous_offer_id:
            previous = await get_stored_offer(session, user=user, offer_id=parameters.previous_offer_id)
            earliest_start = previous.offer.details.ends_at
        agreement_codes = await get_agreement_codes(
            session, company_id=user.company_id, travel_type=parameters.type, travel_date=parsed.start_date
        )
        cost_centre_id = (
            changed_order.cost_centre_id if changed_order else get_budgeted_id(eligibility.cost_centre)
        )
        budget = await find_budget(session, cost_centre_id, now=runtime.get_now())
        # In a group, the checkout shows whose order is a duplicate.
        held_services = []
        if len(travellers) == 1 and not group.blocker:
            held_services = await list_held_rooms_or_rides(
                session,
                parameters.type,
                user_id=travellers[0].employee.id,
                guest_id=travellers[0].guest_id,
                now=runtime.get_now(),
                changed_order_id=parameters.changed_order_id,
            )

    filters = OfferFilters(parameters.origin_station_id, parameters.destination_station_id, earliest_start)
    result = await fetch_offers(runtime, parsed.query, agreement_codes=agreement_codes, filters=filters)
    held_offer_id = changed_order.offer.id if changed_order else None
    offers = sorted((offer for offer in result.offers if offer.id != held_offer_id), key=get_sort_key)
    available_offers = [
        offer for offer in offers if get_availability(offer.details) is SeatAvailability.AVAILABLE
    ]
    connections: list[Connection] = []
    has_failed_leg = False
    # A change replaces one ticket with one ticket, so it has no transfers.
    if isinstance(parsed.query, TrainQuery) and not (
        available_offers or result.sales_open_at or changed_order
    ):
        connections, has_failed_leg = await fetch_connections(
            runtime, parsed.query, agreement_codes=agreement_codes, filters=filters
        )
    if has_failed_leg and not offers and not connections:
        raise SupplierUnavailableError

    now = runtime.get_now()
    async with runtime.sessions.begin() as session:
        lowest_price_fen = min((offer.price_fen for offer in available_offers or offers), default=0)
        stored = store_offers(session, offers, user=user, lowest_price_fen=lowest_price_fen, now=now)
        transfers = [
            store_transfer(session, connection, user=user, rules=eligibility.rules, budget=budget, now=now)
            for connection in connections
        ]
    views = [
        build_offer_view(offer, eligibility.rules, now=changed_order.created_at if changed_order else now)
        for offer in stored
    ]
    for view in views:
        group.adjust_view(view)
        view.verdict = add_violations(
            view.verdict, list_duplicate_violations(view.offer.details, held_services)
        )
        if changed_order:
            apply_change_budget(view, budget, order=changed_order)
        else:
            apply_order_budget([view], budget)
    response = SearchResponse(
        offers=views,
        failed_suppliers=result.failed_suppliers,
        transfers=transfers,
        are_transfers_incomplete=has_failed_leg,
        sales_open_at=result.sales_open_at,
        limit=group.limit,
        trip=None if group.blocker else eligibility.trip,
        blocker=group.blocker,
        blocked_traveller=group.blocked_traveller,
    )
    if isinstance(parsed.query, HotelQuery):
        arrange_hotels(response, parsed.query)
    return response
