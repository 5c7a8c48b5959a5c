"""The lowest fare of one day, for the date strip. It stores no search, since nothing is booked from it."""

from datetime import timedelta

from pydantic import BaseModel

from farelane.auth.rate_limits import RateLimit, count_request
from farelane.cities.catalog import CityId
from farelane.companies.models import User
from farelane.core.schemas import CalendarDate, Name, ResponseSchema
from farelane.policies.agreements import get_agreement_codes
from farelane.runtime import Runtime
from farelane.suppliers.details import Cabin, TravelType
from farelane.travel.offers.schemas import SearchParameters
from farelane.travel.offers.store import get_stored_offer
from farelane.travel.offers.supplier_queries import parse_route_query
from farelane.travel.offers.supplier_search import OfferFilters, fetch_offers

# Counted apart from searches, so that the date strip cannot exhaust their limit.
LOWEST_FARE_LIMIT = RateLimit(120, timedelta(minutes=1))


class LowestFareParameters(BaseModel):
    origin_city_id: CityId
    destination_city_id: CityId
    departure_date: CalendarDate
    cabin: Cabin = Cabin.ECONOMY
    # As in a search, departures before this offer's arrival are omitted.
    previous_offer_id: Name | None = None


class LowestFare(ResponseSchema):
    # None if the day has no flight.
    price_fen: int | None


async def fetch_lowest_fare(runtime: Runtime, *, user: User, parameters: LowestFareParameters) -> LowestFare:
    await count_request(runtime, LOWEST_FARE_LIMIT, key=f"lowest_fare:{user.id}")
    search = SearchParameters(type=TravelType.FLIGHT, **parameters.model_dump())
    parsed = parse_route_query(search, runtime.get_now())
    filters = None
    async with runtime.read_sessions() as session:
        if parameters.previous_offer_id:
            previous = await get_stored_offer(session, user=user, offer_id=parameters.previous_offer_id)
            filters = OfferFilters(earliest_start=previous.offer.details.ends_at)
        agreement_codes = await get_agreement_codes(
            session, company_id=user.company_id, travel_type=search.type, travel_date=parsed.start_date
        )
    result = await fetch_offers(runtime, parsed.query, agreement_codes=agreement_codes, filters=filters)
    return LowestFare(price_fen=min((offer.price_fen for offer in result.offers), default=None))
