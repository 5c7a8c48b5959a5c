from farelane.companies.models import User
from farelane.policies.agreements import get_agreement_codes
from farelane.policies.verdicts import get_limit
from farelane.runtime import Runtime
from farelane.supplier_calls import SupplierUnavailableError
from farelane.suppliers.details import MealDetails, SeatAvailability, get_availability
from farelane.suppliers.schemas import HotelQuery, SupplierOffer, TrainQuery
from farelane.travel.budgets.checks import find_budgeted_cost_centre, find_remaining_budget
from farelane.travel.offers.connections import Connection
from farelane.travel.offers.eligibility import check_eligibility
from farelane.travel.offers.hotels import arrange_hotels
from farelane.travel.offers.parties import resolve_parties
from farelane.travel.offers.schemas import SearchParameters, SearchResponse
from farelane.travel.offers.store import store_offers
from farelane.travel.offers.supplier_queries import parse_query
from farelane.travel.offers.supplier_search import fetch_connections, fetch_offers
from farelane.travel.offers.transfers import store_transfer
from farelane.travel.offers.views import apply_change_budget, apply_order_budget, build_offer_view
from farelane.travel.orders.queries import get_managed_order


def get_sort_key(offer: SupplierOffer) -> int:
    return offer.details.distance_metres if isinstance(offer.details, MealDetails) else offer.price_fen


async def search_offers(runtime: Runtime, *, user: User, parameters: SearchParameters) -> SearchResponse:
    parties = await resolve_parties(runtime, actor=user, employee_id=parameters.employee_id)
    parsed = parse_query(parameters, runtime.get_now())
    async with runtime.read_sessions() as session:
        changed_order = (
            await get_managed_order(session, user=user, order_id=parameters.changed_order_id)
            if parameters.changed_order_id
            else None
        )
        eligibility = await check_eligibility(
            session,
            user=changed_order.traveller if changed_order else parties.traveller,
            travel_type=parameters.type,
            city_ids=parsed.city_ids,
            start_date=parsed.start_date,
            end_date=parsed.end_date,
        )
        agreement_codes = await get_agreement_codes(
            session, company_id=user.company_id, travel_type=parameters.type, travel_date=parsed.start_date
        )
        cost_centre = (
            await find_budgeted_cost_centre(session, changed_order.cost_centre_id, for_update=False)
            if changed_order
            else eligibility.cost_centre
        )
        budget = await find_remaining_budget(session, cost_centre, now=runtime.get_now())

    station_ids = {
        "origin_station_id": parameters.origin_station_id,
        "destination_station_id": parameters.destination_station_id,
    }
    result = await fetch_offers(runtime, parsed.query, agreement_codes=agreement_codes, **station_ids)
    offers = sorted(result.offers, key=get_sort_key)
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
            runtime, parsed.query, agreement_codes=agreement_codes, **station_ids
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
        limit=get_limit(
            eligibility.rules,
            parameters.type,
            parsed.city_ids,
            start_date=parsed.start_date,
            night_count=(parsed.end_date - parsed.start_date).days,
        ),
        trip=eligibility.trip,
        blocker=eligibility.blocker,
    )
    if isinstance(parsed.query, HotelQuery):
        arrange_hotels(response, parsed.query)
    return response
