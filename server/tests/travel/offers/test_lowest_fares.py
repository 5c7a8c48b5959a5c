from dataclasses import replace

from sqlalchemy import func, select

from farelane.auth.models import RateLimitCounter
from farelane.travel.offers import lowest_fares
from farelane.travel.offers.models import Search
from tests.factories import FLIGHT_QUERY, search_offers
from tests.responses import get_error

PATH = "/offers/flights/lowest-fare"


async def test_lowest_fare_is_the_price_of_the_first_search_result(admin):
    [cheapest, *_] = await search_offers(admin, **FLIGHT_QUERY)

    assert await admin.get_json(PATH, **FLIGHT_QUERY) == {"price_fen": cheapest["offer"]["price_fen"]}


async def test_day_without_flights_has_no_lowest_fare(admin):
    assert await admin.get_json(PATH, **FLIGHT_QUERY | {"destination_city_id": "tianjin"}) == {
        "price_fen": None
    }


async def test_lowest_fare_omits_departures_before_the_previous_leg_arrives(admin):
    offers = await search_offers(admin, **FLIGHT_QUERY)
    last = max(offers, key=lambda view: view["offer"]["details"]["departure"]["local_time"])

    assert await admin.get_json(PATH, **FLIGHT_QUERY, previous_offer_id=last["id"]) == {"price_fen": None}


async def test_lowest_fare_stores_no_search(server, admin):
    await admin.get_json(PATH, **FLIGHT_QUERY)

    async with server.runtime.read_sessions() as session:
        assert await session.scalar(select(func.count()).select_from(Search)) == 0


async def test_lowest_fare_does_not_count_towards_the_search_limit(server, admin):
    await admin.get_json(PATH, **FLIGHT_QUERY)

    async with server.runtime.read_sessions() as session:
        keys = await session.scalars(select(RateLimitCounter.key))
    assert [key for key in keys if key.startswith("search:")] == []


async def test_lowest_fare_above_its_limit_is_refused(admin, monkeypatch):
    monkeypatch.setattr(
        lowest_fares, "LOWEST_FARE_LIMIT", replace(lowest_fares.LOWEST_FARE_LIMIT, max_count=1)
    )
    await admin.get_json(PATH, **FLIGHT_QUERY)

    assert get_error(await admin.client.get(PATH, params=FLIGHT_QUERY)) == (429, "rate_limited")
