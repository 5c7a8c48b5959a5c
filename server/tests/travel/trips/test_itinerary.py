from datetime import datetime

import pytest

from dev.api_client import book_offer, refund_order
from tests.factories import (
    FLIGHT_QUERY,
    book_flight,
    book_train,
    book_transfer,
    create_approved_trip,
    create_trip,
    find_meal,
    find_room,
    join_waitlist,
    reload_trip,
    search_offers,
)

OUTBOUND = ("outbound", "2027-03-05", "beijing", "shanghai")
HOTEL = ("hotel", "2027-03-05", "2027-03-07", "shanghai")
RETURN = ("return", "2027-03-07", "shanghai", "beijing")
EUROPE_PLAN = {
    "origin_city_id": "shenzhen",
    "destination_city_ids": ["shanghai", "frankfurt", "munich"],
    "onward_dates": ["2027-03-07", "2027-03-10"],
    "end_date": "2027-03-13",
}


@pytest.fixture
async def trip(admin, colleague):
    return await create_approved_trip(colleague, admin)


async def list_gaps(member, trip):
    return [
        (gap["kind"], gap["date"], gap["check_out_date"], gap["city"]["id"])
        if gap["kind"] == "hotel"
        else (gap["kind"], gap["date"], gap["origin"]["id"], gap["destination"]["id"])
        for gap in (await reload_trip(member, trip))["gaps"]
    ]


async def book_cheapest_flight(member, origin_id, destination_id, departure_date):
    query = {
        "origin_city_id": origin_id,
        "destination_city_id": destination_id,
        "departure_date": departure_date,
    }
    return await book_offer(member, (await search_offers(member, **FLIGHT_QUERY | query))[0])


async def test_new_trip_lacks_its_outbound_hotel_and_return(colleague, trip):
    assert await list_gaps(colleague, trip) == [OUTBOUND, HOTEL, RETURN]


async def test_days_group_orders_stays_and_gaps_by_local_date(colleague, trip):
    await book_offer(colleague, await find_meal(colleague))
    await book_offer(colleague, await find_room(colleague, 900_00, check_out_date="2027-03-07"))
    await book_train(colleague)

    days = (await reload_trip(colleague, trip))["days"]

    assert [
        (
            day["date"],
            [order["type"] for order in day["orders"]],
            len(day["continuing_stays"]),
            [gap["kind"] for gap in day["gaps"]],
        )
        for day in days
    ] == [
        ("2027-03-05", ["train", "hotel", "meal"], 0, []),
        ("2027-03-06", [], 1, []),
        ("2027-03-07", [], 0, ["return"]),
    ]


async def test_booked_night_and_waitlist_leave_the_other_night_and_the_return(colleague, trip):
    await join_waitlist(colleague)
    await book_offer(colleague, await find_room(colleague))

    assert await list_gaps(colleague, trip) == [("hotel", "2027-03-06", "2027-03-07", "shanghai"), RETURN]


async def test_refund_reopens_its_gap(colleague, trip):
    await refund_order(colleague, await book_flight(colleague))

    assert await list_gaps(colleague, trip) == [OUTBOUND, HOTEL, RETURN]


async def test_night_after_an_early_return_needs_no_hotel(colleague, trip):
    await book_cheapest_flight(colleague, "shanghai", "beijing", "2027-03-06")

    assert await list_gaps(colleague, trip) == [OUTBOUND, ("hotel", "2027-03-05", "2027-03-06", "shanghai")]


async def test_nights_follow_the_traveller_between_destinations(admin, colleague):
    trip = await create_approved_trip(colleague, admin, destination_city_ids=["shanghai", "chengdu"])
    await book_train(colleague)
    await book_cheapest_flight(colleague, "shanghai", "chengdu", "2027-03-06")

    assert await list_gaps(colleague, trip) == [
        ("hotel", "2027-03-05", "2027-03-06", "shanghai"),
        ("hotel", "2027-03-06", "2027-03-07", "chengdu"),
        ("return", "2027-03-07", "chengdu", "beijing"),
    ]


async def test_each_leg_has_its_gap_and_its_nights(admin, colleague):
    trip = await create_approved_trip(colleague, admin, **EUROPE_PLAN)

    assert await list_gaps(colleague, trip) == [
        ("outbound", "2027-03-05", "shenzhen", "shanghai"),
        ("hotel", "2027-03-05", "2027-03-07", "shanghai"),
        ("onward", "2027-03-07", "shanghai", "frankfurt"),
        ("hotel", "2027-03-07", "2027-03-10", "frankfurt"),
        ("onward", "2027-03-10", "frankfurt", "munich"),
        ("hotel", "2027-03-10", "2027-03-13", "munich"),
        ("return", "2027-03-13", "munich", "shenzhen"),
    ]


async def test_return_from_abroad_has_no_rail_route(admin, colleague):
    trip = await create_approved_trip(colleague, admin, **EUROPE_PLAN)

    assert [trip["gaps"][index]["has_rail_route"] for index in (0, -1)] == [True, False]


async def test_ticket_for_an_earlier_day_moves_the_nights_of_its_leg(admin, colleague):
    trip = await create_approved_trip(
        colleague, admin, destination_city_ids=["shanghai", "chengdu"], onward_dates=["2027-03-07"]
    )
    await book_cheapest_flight(colleague, "shanghai", "chengdu", "2027-03-06")

    assert (await list_gaps(colleague, trip))[1:3] == [
        ("hotel", "2027-03-05", "2027-03-06", "shanghai"),
        ("hotel", "2027-03-06", "2027-03-07", "chengdu"),
    ]


async def test_flight_to_the_nearest_airport_reaches_a_city_without_one(admin, colleague):
    trip = await create_approved_trip(colleague, admin, destination_city_ids=["kunshan"])
    await book_cheapest_flight(colleague, *trip["gaps"][0]["flight_route"].values(), "2027-03-05")

    assert await list_gaps(colleague, trip) == [
        ("hotel", "2027-03-05", "2027-03-07", "kunshan"),
        ("return", "2027-03-07", "kunshan", "beijing"),
    ]


@pytest.mark.parametrize(
    ("city_ids", "expected_dates"),
    [
        (["shanghai", "chengdu"], ["2027-03-05", "2027-03-06", "2027-03-07"]),
        (["shanghai", "beijing"], ["2027-03-05", "2027-03-07"]),
    ],
)
async def test_form_without_onward_dates_divides_the_nights_evenly(colleague, city_ids, expected_dates):
    trip = await create_trip(colleague, destination_city_ids=city_ids)

    assert [leg["date"] for leg in trip["legs"]] == expected_dates


async def test_transfer_is_a_complete_outbound(admin, colleague):
    trip = await create_approved_trip(
        colleague, admin, origin_city_id="yangzhou", destination_city_ids=["luoyang"]
    )
    await book_transfer(colleague)

    assert [gap[0] for gap in await list_gaps(colleague, trip)] == ["hotel", "return"]


async def test_past_gaps_are_omitted(colleague, trip, clock):
    clock.set_now(datetime.fromisoformat("2027-03-06T09:00+08:00"))

    assert await list_gaps(colleague, trip) == [("hotel", "2027-03-06", "2027-03-07", "shanghai"), RETURN]


async def test_another_travellers_order_fills_no_gap(admin, approver, colleague):
    trip = await create_approved_trip(colleague, admin, traveller_ids=[colleague.id, approver.id])
    await book_flight(colleague)

    assert await list_gaps(approver, trip) == [OUTBOUND, HOTEL, RETURN]


async def test_viewer_who_does_not_travel_has_no_gaps(admin, trip):
    assert await list_gaps(admin, trip) == []


async def test_pending_trip_has_no_gaps(colleague):
    assert (await create_trip(colleague))["gaps"] == []
