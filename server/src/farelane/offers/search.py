from farelane.companies.models import User
from farelane.offers.eligibility import check_eligibility
from farelane.offers.queries import parse_query
from farelane.offers.schemas import OfferView, SearchParameters, SearchResponse
from farelane.offers.store import StoredOffer, store_offers
from farelane.policies.agreements import get_agreement_codes
from farelane.policies.schemas import PolicyRules
from farelane.policies.verdicts import evaluate_offer, get_limit
from farelane.runtime import Runtime
from farelane.suppliers.calls import SupplierUnavailableError, call_supplier
from farelane.suppliers.details import SeatAvailability, TrainDetails, get_availability
from farelane.suppliers.schemas import RateType, SearchRequest, SupplierOffer


def build_offer_view(stored: StoredOffer, rules: PolicyRules) -> OfferView:
    return OfferView(
        id=stored.id,
        offer=stored.offer,
        verdict=evaluate_offer(rules, stored.offer),
        is_lowest_price=stored.offer.price_fen <= stored.lowest_price_fen,
    )


def matches_stations(offer: SupplierOffer, *, origin_id: str | None, destination_id: str | None) -> bool:
    details = offer.details
    return not isinstance(details, TrainDetails) or (
        origin_id in (None, details.departure.station.id)
        and destination_id in (None, details.arrival.station.id)
    )


async def search_offers(runtime: Runtime, *, user: User, parameters: SearchParameters) -> SearchResponse:
    parsed = parse_query(parameters, runtime.get_now())
    async with runtime.autocommit_sessions() as session:
        eligibility = await check_eligibility(
            session,
            user=user,
            city_ids=parsed.city_ids,
            start_date=parsed.start_date,
            end_date=parsed.end_date,
        )
        agreement_codes = await get_agreement_codes(
            session, company_id=user.company_id, travel_type=parameters.type, travel_date=parsed.start_date
        )

    request = SearchRequest(query=parsed.query, agreement_codes=agreement_codes)
    result = await call_supplier(runtime, runtime.gateway.search_offers(request))
    offers = [
        offer
        for offer in sorted(result.offers, key=lambda offer: offer.price_fen)
        if (offer.rate_type is not RateType.AGREEMENT or offer.supplier.id in agreement_codes)
        and matches_stations(
            offer, origin_id=parameters.origin_station_id, destination_id=parameters.destination_station_id
        )
    ]
    if not offers and result.failed_suppliers:
        raise SupplierUnavailableError

    async with runtime.sessions.begin() as session:
        available_offers = [
            offer for offer in offers if get_availability(offer.details) is SeatAvailability.AVAILABLE
        ]
        lowest_price_fen = min((offer.price_fen for offer in available_offers or offers), default=0)
        stored = store_offers(
            session, offers, user=user, lowest_price_fen=lowest_price_fen, now=runtime.get_now()
        )
    return SearchResponse(
        offers=[build_offer_view(offer, eligibility.rules) for offer in stored],
        failed_suppliers=result.failed_suppliers,
        sales_open_at=result.sales_open_at,
        limit=get_limit(eligibility.rules, parameters.type, parsed.city_ids),
        trip=eligibility.trip,
        blocker=eligibility.blocker,
    )
