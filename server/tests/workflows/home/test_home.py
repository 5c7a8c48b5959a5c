from datetime import datetime

import pytest

from dev.api_client import book_offer, decide_approval, refund_order
from tests.expenses.factories import create_claim
from tests.factories import (
    book_flight,
    book_ride,
    create_approved_trip,
    create_trip,
    find_flight,
    find_room,
    sync_order,
)


async def test_home_of_a_new_company_is_empty(admin):
    assert await admin.get_json("/home") == {
        "points_balance": 0,
        "pending_approval_count": 0,
        "unread_notification_count": 0,
        "unread_ticket_count": 0,
        "unread_inbox_ticket_count": 0,
        "live_ride": None,
        "disruptions": [],
        "next_order": None,
        "tonights_stay": None,
        "unsubmitted_claim": None,
        "upcoming_trips": [],
        "has_trips": False,
    }


async def test_badge_counts_only_the_approvals_that_the_user_can_decide(admin, colleague):
    await create_trip(colleague)
    await create_trip(admin)

    assert (await admin.get_json("/home"))["pending_approval_count"] == 1


async def test_next_order_is_the_earliest_valid_booking(admin):
    await refund_order(admin, await book_flight(admin))
    await book_offer(admin, await find_flight(admin, departure_date="2027-03-07"))
    expected = await book_offer(admin, await find_flight(admin, departure_date="2027-03-06"))

    assert (await admin.get_json("/home"))["next_order"]["id"] == expected["id"]


async def test_upcoming_trips_are_the_three_earliest(admin):
    for day in (4, 2, 5, 3):
        await create_trip(admin, start_date=f"2027-03-0{day}")

    trips = (await admin.get_json("/home"))["upcoming_trips"]

    assert [trip["start_date"] for trip in trips] == ["2027-03-02", "2027-03-03", "2027-03-04"]


@pytest.mark.parametrize(("now", "expected_count"), [("2027-03-07T15:30Z", 1), ("2027-03-07T16:30Z", 0)])
async def test_trip_is_upcoming_until_its_last_day_ends_in_the_company_zone(
    admin, clock, now, expected_count
):
    await create_trip(admin, end_date="2027-03-07")
    clock.set_now(datetime.fromisoformat(now))

    assert len((await admin.get_json("/home"))["upcoming_trips"]) == expected_count


async def test_drafts_do_not_displace_an_approved_trip(admin, traveller):
    approved = await create_approved_trip(traveller, admin)
    for day in (2, 3, 4):
        await create_trip(traveller, start_date=f"2027-03-0{day}", is_draft=True)

    assert approved["id"] in [trip["id"] for trip in (await traveller.get_json("/home"))["upcoming_trips"]]


async def test_user_whose_only_trip_was_rejected_has_trips(admin, traveller):
    await decide_approval(admin, await create_trip(traveller), "reject", "Call instead")

    home = await traveller.get_json("/home")

    assert (home["upcoming_trips"], home["has_trips"]) == ([], True)


async def test_delayed_flight_stays_next_after_its_scheduled_arrival(server, admin):
    order = await book_flight(admin)
    server.gateway.modes.flight_delay_minutes = 300
    await server.run_jobs()
    server.clock.set_now(datetime.fromisoformat("2027-03-05T23:00+08:00"))

    assert (await admin.get_json("/home"))["next_order"]["id"] == order["id"]


@pytest.mark.parametrize(
    ("now", "is_tonight"), [("04T20:00", False), ("05T08:00", True), ("06T01:00", True), ("06T08:00", False)]
)
async def test_stay_is_tonights_from_its_first_morning_until_its_last(admin, clock, now, is_tonight):
    await book_offer(admin, await find_room(admin))
    clock.set_now(datetime.fromisoformat(f"2027-03-{now}+08:00"))

    assert bool((await admin.get_json("/home"))["tonights_stay"]) is is_tonight


async def test_evening_flight_precedes_the_stay_at_its_destination(admin):
    await book_offer(admin, await find_room(admin))
    flight = await book_flight(admin)

    assert (await admin.get_json("/home"))["next_order"]["id"] == flight["id"]


async def test_stay_under_way_does_not_hide_the_next_flight(admin, clock):
    await book_offer(admin, await find_room(admin))
    flight = await book_offer(admin, await find_flight(admin, departure_date="2027-03-06"))
    clock.set_now(datetime.fromisoformat("2027-03-06T08:00+08:00"))

    assert (await admin.get_json("/home"))["next_order"]["id"] == flight["id"]


async def test_ride_is_live_until_it_is_completed(server, admin):
    ride = await book_ride(admin)
    assert (await admin.get_json("/home"))["live_ride"]["id"] == ride["id"]

    await sync_order(server, admin, ride, hours=1)

    assert (await admin.get_json("/home"))["live_ride"] is None


async def test_draft_claim_is_the_claim_to_submit(admin):
    draft = await create_claim(admin, is_draft=True)
    await create_claim(admin, [await book_flight(admin)])

    assert (await admin.get_json("/home"))["unsubmitted_claim"]["id"] == draft["id"]
