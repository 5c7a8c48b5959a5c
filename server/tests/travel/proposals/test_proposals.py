import pytest

from dev.api_client import book_offer
from dev.gateway.modes import GatewayModes
from tests.factories import (
    FLIGHT_QUERY,
    HOTEL_QUERY,
    TRAVEL_DATE,
    book_train,
    create_approved_trip,
    create_trip,
    reload_trip,
    search_offers,
    update_policy,
)
from tests.travel.trips.factories import book_whole_trip, get_proposal

EARLIER_STAY = {"check_in_date": "2027-03-02", "check_out_date": "2027-03-03"}


@pytest.fixture
async def trip(admin, colleague):
    return await create_approved_trip(colleague, admin)


async def list_best_options(member, trip):
    return [item["options"][0] for item in (await get_proposal(member, trip))["items"]]


def get_details(option):
    return option["offers"][0]["offer"]["details"]


def is_overlapping(first, second):
    return (
        first["departure"]["local_time"] < second["arrival"]["local_time"]
        and second["departure"]["local_time"] < first["arrival"]["local_time"]
    )


async def book_most_expensive_offer_in_policy(member, query):
    offers = await search_offers(member, **query)
    order = await book_offer(member, [view for view in offers if view["verdict"]["in_policy"]][-1])
    return order["offer"]["details"]


@pytest.mark.parametrize(
    "fields",
    [
        {},
        {"end_date": TRAVEL_DATE},
        {"destination_city_ids": ["shanghai", "chengdu"]},
        {"destination_city_ids": ["kunshan"]},
    ],
    ids=["round trip", "day trip", "two cities", "no airport"],
)
async def test_booking_the_proposal_fills_every_gap_without_approval(admin, colleague, fields):
    trip = await create_approved_trip(colleague, admin, **fields)

    booking = await book_whole_trip(colleague, trip)

    assert {order["status"] for order in booking["orders"]} <= {"ticketed", "confirmed"}
    assert (await reload_trip(colleague, trip))["gaps"] == []


async def test_booked_leg_is_not_proposed_and_reduces_the_budget(colleague, trip):
    await book_train(colleague)

    proposal = await get_proposal(colleague, trip)

    assert [item["gap"]["kind"] for item in proposal["items"]] == ["hotel", "return"]
    assert proposal["remaining_budget_fen"] == 3000_00 - 553_00


async def test_journey_can_be_swapped_for_flights_and_trains(colleague, trip):
    options = (await get_proposal(colleague, trip))["items"][0]["options"]

    assert sorted(get_details(option)["type"] for option in options) == ["flight"] * 5 + ["train"] * 5


async def test_journey_that_overlaps_a_ticket_outside_the_trip_is_not_offered(colleague, trip):
    flight = await book_most_expensive_offer_in_policy(
        colleague, FLIGHT_QUERY | {"destination_city_id": "chengdu"}
    )

    options = (await get_proposal(colleague, trip))["items"][0]["options"]

    assert options
    assert [details for details in map(get_details, options) if is_overlapping(details, flight)] == []


async def test_earlier_hotel_comes_first(colleague, trip):
    stay = await book_most_expensive_offer_in_policy(colleague, HOTEL_QUERY | EARLIER_STAY)

    _, option, _ = await list_best_options(colleague, trip)

    assert (get_details(option)["hotel"]["id"], option["preferences"]) == (
        stay["hotel"]["id"],
        ["usual_hotel"],
    )


async def test_earlier_hotel_above_the_cap_is_not_first(admin, colleague, trip):
    await book_most_expensive_offer_in_policy(colleague, HOTEL_QUERY | EARLIER_STAY)
    caps = (await admin.get_json("/policy"))["hotel_max_per_night_fen"]
    await update_policy(admin, hotel_max_per_night_fen=caps | {"tier_1": 350_00})

    _, option, _ = await list_best_options(colleague, trip)

    assert (option["in_policy"], option["preferences"]) == (True, [])


async def test_earlier_time_and_airline_come_first(colleague, trip):
    offers = await search_offers(colleague, **FLIGHT_QUERY | {"departure_date": "2027-03-02"})
    await book_offer(
        colleague,
        next(view for view in offers if view["offer"]["details"]["departure"]["local_time"][11:] > "18"),
    )

    option, _, _ = await list_best_options(colleague, trip)

    assert option["preferences"] == ["usual_time", "usual_airline"]


async def test_failed_search_is_reported_on_its_item(server, colleague, trip):
    server.gateway.modes = GatewayModes(read="fail")

    items = (await get_proposal(colleague, trip))["items"]

    assert [(item["options"], item["has_failed_search"]) for item in items] == [([], True)] * 3


async def test_pending_trip_has_no_items(colleague):
    assert (await get_proposal(colleague, await create_trip(colleague)))["items"] == []
