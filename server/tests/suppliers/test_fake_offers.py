from collections import Counter
from datetime import date, datetime, time, timedelta

import pytest

from dev.gateway.hotels.inventory import generate_hotels
from farelane.cities.catalog import iterate_cities
from farelane.suppliers.details import Cabin
from farelane.suppliers.schemas import RateType
from tests.suppliers.factories import (
    TRAVEL_DATE,
    create_flight_query,
    create_hotel_query,
    find_offer,
    list_offers,
)

DATES = [TRAVEL_DATE + timedelta(days=index) for index in range(40)]


async def count_prices(gateway, query) -> Counter[int]:
    """Count the offers by price, with the agreement rates of every supplier."""
    supplier_ids = tuple(supplier.id for supplier in await gateway.list_suppliers())
    offers = await list_offers(gateway, query, agreement_supplier_ids=supplier_ids)
    return Counter(offer.price_fen for offer in offers)


def list_fees_by_lead_time(offer) -> list[tuple[timedelta, int]]:
    return [(offer.details.starts_at - tier.until, tier.fee_fen) for tier in offer.refund_fee_tiers]


async def test_fixed_flight_prices_occur_once_on_every_date(gateway):
    counts = [await count_prices(gateway, create_flight_query(departure_date=day)) for day in DATES]

    assert {(count[620_00], count[800_00], count[900_00], count[1480_00]) for count in counts} == {
        (1, 1, 1, 1)
    }


async def test_fixed_room_prices_occur_once_on_every_date(gateway):
    counts = [await count_prices(gateway, create_hotel_query(check_in_date=day)) for day in DATES]

    assert {(count[450_00], count[650_00]) for count in counts} == {(1, 1)}


async def test_800_yuan_flight_has_four_fee_tiers(gateway):
    assert list_fees_by_lead_time(await find_offer(gateway, 800_00)) == [
        (timedelta(days=7), 0),
        (timedelta(hours=48), 80_00),
        (timedelta(hours=4), 160_00),
        (timedelta(), 320_00),
    ]


async def test_900_yuan_flight_has_one_fee_until_departure(gateway):
    assert list_fees_by_lead_time(await find_offer(gateway, 900_00)) == [(timedelta(), 90_00)]


@pytest.mark.parametrize("nightly_fen", [450_00, 650_00])
async def test_fixed_rooms_are_in_the_harbourlight_hotel(gateway, nightly_fen):
    offer = await find_offer(gateway, 3 * nightly_fen, create_hotel_query(night_count=3))

    assert offer.details.hotel.name.en == "Harbourlight Hotel Lujiazui"


async def test_650_yuan_room_is_free_to_cancel_until_18_on_the_check_in_day(gateway):
    [tier] = (await find_offer(gateway, 650_00, create_hotel_query())).refund_fee_tiers

    assert (tier.until.isoformat(), tier.fee_fen) == ("2027-03-10T18:00:00+08:00", 0)


async def test_shanghai_to_los_angeles_has_a_flight_at_13(gateway):
    offers = await list_offers(gateway, create_flight_query("shanghai", "los-angeles"))

    assert time(13) in [offer.details.starts_at.time() for offer in offers]


@pytest.mark.parametrize("query", [create_flight_query(), create_hotel_query()])
async def test_repeated_search_returns_the_same_offers(gateway, query):
    first, second = [
        [offer.model_dump(exclude={"expires_at"}) for offer in await list_offers(gateway, query)]
        for _ in range(2)
    ]

    assert first == second != []


async def test_offer_expires_after_15_minutes(gateway, clock):
    start = clock.get_now()
    offer = await find_offer(gateway, 800_00)

    assert start <= offer.expires_at - timedelta(minutes=15) <= clock.get_now()


async def test_departed_flights_are_omitted(gateway, clock):
    clock.set_now(datetime.fromisoformat("2027-03-10T19:29+08:00"))

    offers = await list_offers(gateway, create_flight_query())

    assert min(offer.details.starts_at for offer in offers).time() == time(19, 30)


async def test_search_returns_only_the_queried_cabin(gateway):
    offers = await list_offers(gateway, create_flight_query(cabin=Cabin.BUSINESS))

    assert {offer.details.cabin for offer in offers} == {Cabin.BUSINESS}


async def test_large_route_mixes_corporate_public_and_direct_store_offers(gateway):
    offers = await list_offers(gateway, create_flight_query())

    assert {(offer.rate_type, offer.is_direct_store) for offer in offers} == {
        (RateType.CORPORATE, False),
        (RateType.PUBLIC, False),
        (RateType.PUBLIC, True),
    }


async def test_long_route_has_nonstop_and_one_stop_flights(gateway):
    offers = await list_offers(gateway, create_flight_query("beijing", "london"))

    assert {len(offer.details.stops) for offer in offers} == {0, 1}


async def test_city_without_an_airport_has_no_flights(gateway):
    assert await list_offers(gateway, create_flight_query("beijing", "suzhou-jiangsu")) == []


async def test_every_city_with_an_airport_has_flights_to_lhasa(gateway):
    city_ids = [city.id for city in iterate_cities() if city.airports and city.id != "lhasa"]

    assert [
        item for item in city_ids if not await list_offers(gateway, create_flight_query(item, "lhasa"))
    ] == []


def test_every_city_has_hotels():
    assert [city.id for city in iterate_cities() if not generate_hotels(city.id)] == []


async def test_stay_across_a_dst_transition_has_both_offsets(gateway):
    query = create_hotel_query("los-angeles", check_in_date=date(2027, 3, 13))

    details = (await list_offers(gateway, query))[0].details

    assert details.check_in_time.isoformat() == "2027-03-13T14:00:00-08:00"
    assert details.check_out_time.isoformat() == "2027-03-14T12:00:00-07:00"


@pytest.mark.parametrize(
    ("now", "has_offers"), [("2027-03-11T05:59+08:00", True), ("2027-03-11T06:00+08:00", False)]
)
async def test_night_under_way_is_sold_until_six_in_the_morning(gateway, clock, now, has_offers):
    clock.set_now(datetime.fromisoformat(now))

    assert bool(await list_offers(gateway, create_hotel_query())) is has_offers
