from datetime import datetime

import pytest

from dev.api_client import book_offer
from tests.factories import (
    FLIGHT_QUERY,
    HOTEL_QUERY,
    TRAVEL_DATE,
    create_approved_trip,
    find_room,
    reload_trip,
    search_offers,
    update_policy,
)
from tests.responses import list_invalid_fields

LATE_ROUTE = {"destination_city_id": "kunming"}


@pytest.fixture(autouse=True)
async def raise_flight_cap(admin):
    await update_policy(admin, flight_max_domestic_price_fen=5000_00)


async def find_flight_landing_after_midnight(member):
    offers = await search_offers(member, **FLIGHT_QUERY | LATE_ROUTE)
    return next(
        view
        for view in offers
        if view["offer"]["details"]["arrival"]["local_time"].startswith("2027-03-06T0")
    )


async def list_hotel_nights(member, trip):
    gaps = (await reload_trip(member, trip))["gaps"]
    return [(gap["date"], gap["check_out_date"]) for gap in gaps if gap["kind"] == "hotel"]


async def test_required_trip_covers_a_return_that_lands_after_its_last_day(admin, colleague):
    await update_policy(admin, require_request=True)
    trip = await create_approved_trip(
        colleague,
        admin,
        origin_city_id="kunming",
        destination_city_ids=["beijing"],
        start_date="2027-03-03",
        end_date=TRAVEL_DATE,
    )

    order = await book_offer(colleague, await find_flight_landing_after_midnight(colleague))

    assert order["trip_id"] == trip["id"]


async def test_landing_after_midnight_leaves_a_hotel_gap_for_that_night(admin, colleague):
    trip = await create_approved_trip(colleague, admin, destination_city_ids=["kunming"])
    await book_offer(colleague, await find_flight_landing_after_midnight(colleague))

    assert await list_hotel_nights(colleague, trip) == [("2027-03-05", "2027-03-07")]


@pytest.mark.parametrize(("local_time", "expected_date"), [("05:59", "2027-03-05"), ("06:00", "2027-03-06")])
async def test_hotel_gap_includes_the_current_night_until_six(
    admin, colleague, clock, local_time, expected_date
):
    trip = await create_approved_trip(colleague, admin)
    clock.set_now(datetime.fromisoformat(f"2027-03-06T{local_time}+08:00"))

    assert await list_hotel_nights(colleague, trip) == [(expected_date, "2027-03-07")]


async def test_room_for_the_current_night_is_booked_before_six(admin, colleague, clock):
    trip = await create_approved_trip(colleague, admin)
    clock.set_now(datetime.fromisoformat("2027-03-06T05:30+08:00"))

    order = await book_offer(colleague, await find_room(colleague))

    assert (order["status"], order["trip_id"]) == ("confirmed", trip["id"])


async def test_search_for_the_previous_night_is_refused_from_six(colleague, clock):
    clock.set_now(datetime.fromisoformat("2027-03-06T06:00+08:00"))

    assert list_invalid_fields(await colleague.client.get("/offers", params=HOTEL_QUERY)) == ["check_in_date"]
