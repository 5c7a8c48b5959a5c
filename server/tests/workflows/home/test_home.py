from datetime import datetime

import pytest

from dev.api_client import refund_order
from tests.factories import book_flight, create_trip


async def test_home_of_a_new_company_is_empty(admin):
    assert await admin.get_json("/home") == {
        "points_balance": 0,
        "pending_approval_count": 0,
        "unread_notification_count": 0,
        "unread_ticket_count": 0,
        "unread_inbox_ticket_count": 0,
        "next_order": None,
        "upcoming_trips": [],
    }


async def test_badge_counts_only_the_approvals_that_the_user_can_decide(admin, colleague):
    await create_trip(colleague)
    await create_trip(admin)

    assert (await admin.get_json("/home"))["pending_approval_count"] == 1


async def test_next_order_is_the_earliest_valid_booking(admin):
    await book_flight(admin, 900_00)
    expected = await book_flight(admin, 800_00)
    await refund_order(admin, await book_flight(admin, 1480_00))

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
