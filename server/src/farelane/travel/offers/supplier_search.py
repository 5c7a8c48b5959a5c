"""The gateway searches behind one GET /offers."""

import asyncio
from dataclasses import dataclass, replace
from datetime import datetime, timedelta
from functools import cache
from itertools import chain

from farelane.cities.catalog import get_city, iterate_cities
from farelane.cities.distances import compute_distance_km
from farelane.cities.schemas import City, CityTier
from farelane.runtime import Runtime
from farelane.supplier_calls import SupplierUnavailableError, call_supplier
from farelane.suppliers.details import Details, TrainDetails
from farelane.suppliers.schemas import (
    CarQuery,
    RateType,
    SearchQuery,
    SearchRequest,
    SearchResult,
    SupplierOffer,
    TrainQuery,
)
from farelane.travel.offers.connections import Connection, limit_connections, rank_connections
from farelane.travel.offers.ride_queries import answers_car_query

MAX_HUB_COUNT = 3
MAX_CONNECTION_COUNT = 10
# The second leg departs on the day of the first, or on one of the next two.
SECOND_LEG_DAY_COUNT = 3


@dataclass(frozen=True)
class OfferFilters:
    """What a search applies itself, because the gateway's query lacks it."""

    origin_station_id: str | None = None
    destination_station_id: str | None = None
    earliest_start: datetime | None = None

    def matches(self, details: Details) -> bool:
        if self.earliest_start and details.starts_at < self.earliest_start:
            return False
        return not isinstance(details, TrainDetails) or (
            self.origin_station_id in (None, details.departure.station.id)
            and self.destination_station_id in (None, details.arrival.station.id)
        )


async def fetch_offers(
    runtime: Runtime,
    query: SearchQuery,
    *,
    agreement_codes: dict[str, str],
    filters: OfferFilters | None = None,
) -> SearchResult:
    """Search the gateway, and drop offers that differ from `query` and rates without an agreement code."""
    request = SearchRequest(query=query, agreement_codes=agreement_codes)
    result = await call_supplier(runtime, runtime.gateway.search_offers(request))
    offers = [
        offer
        for offer in result.offers
        if (offer.rate_type is not RateType.AGREEMENT or offer.supplier.id in agreement_codes)
        and (filters is None or filters.matches(offer.details))
        and (not isinstance(query, CarQuery) or answers_car_query(offer.details, query))
    ]
    if not offers and result.failed_suppliers:
        raise SupplierUnavailableError
    return result.model_copy(update={"offers": offers})


@cache
def list_hub_cities() -> list[City]:
    return [city for city in iterate_cities() if city.stations and city.tier is not CityTier.TIER_3]


def list_hub_ids(query: TrainQuery) -> list[str]:
    """Return the large cities that add the least distance to the route."""
    ends = [get_city(query.origin_city_id), get_city(query.destination_city_id)]
    if not all(city.stations for city in ends):
        return []
    hubs = sorted(
        (hub for hub in list_hub_cities() if hub.id not in (query.origin_city_id, query.destination_city_id)),
        key=lambda hub: sum(compute_distance_km(hub.coordinates, city.coordinates) for city in ends),
    )
    return [hub.id for hub in hubs[:MAX_HUB_COUNT]]


async def fetch_connections(
    runtime: Runtime,
    query: TrainQuery,
    *,
    agreement_codes: dict[str, str],
    filters: OfferFilters,
) -> tuple[list[Connection], bool]:
    """Return the best connections, and whether the search of any leg failed.

    All legs are searched concurrently, so that they add one supplier timeout at most.
    """
    failed_queries: list[TrainQuery] = []

    async def fetch_leg(changes: dict[str, object], leg_filters: OfferFilters) -> list[SupplierOffer]:
        leg_query = query.model_copy(update=changes)
        try:
            return (
                await fetch_offers(runtime, leg_query, agreement_codes=agreement_codes, filters=leg_filters)
            ).offers
        except SupplierUnavailableError:
            failed_queries.append(leg_query)
            return []

    hub_ids = list_hub_ids(query)
    first_searches = [
        fetch_leg({"destination_city_id": hub_id}, replace(filters, destination_station_id=None))
        for hub_id in hub_ids
    ]
    second_searches = [
        fetch_leg(
            {"origin_city_id": hub_id, "departure_date": query.departure_date + timedelta(days=day_offset)},
            replace(filters, origin_station_id=None),
        )
        for hub_id in hub_ids
        for day_offset in range(SECOND_LEG_DAY_COUNT)
    ]
    first_legs, second_legs = await asyncio.gather(
        asyncio.gather(*first_searches), asyncio.gather(*second_searches)
    )
    connections = rank_connections(chain(*first_legs), chain(*second_legs))
    return limit_connections(connections, max_count=MAX_CONNECTION_COUNT), bool(failed_queries)
