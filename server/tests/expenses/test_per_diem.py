import pytest

from dev import api_client as api
from tests.billing.factories import set_time
from tests.concurrency import send_concurrently
from tests.expenses.factories import create_claim, create_item, post_claim, reload_claim, set_per_diem
from tests.factories import (
    FLIGHT_QUERY,
    HOTEL_QUERY,
    RETURN_QUERY,
    book_items,
    create_approved_trip,
    create_guest,
    create_trip,
    find_meal,
    search_offers,
    update_policy,
)
from tests.responses import get_error, list_invalid_fields

TRIP_DATES = ["2027-03-05", "2027-03-06", "2027-03-07"]
AFTER_TRIP = "2027-03-08T10:00"


@pytest.fixture
async def trip(admin, traveller):
    await set_per_diem(admin)
    return await create_approved_trip(traveller, admin)


async def list_amounts(server, member, trip, beijing_time=AFTER_TRIP):
    await set_time(server, beijing_time, member)
    days = await member.get_json("/expenses/per-diem", trip_id=trip["id"])
    return [day["amount_fen"] for day in days]


async def book_matching_offer(member, query, is_match):
    offers = await search_offers(member, **query)
    offer = next(
        offer for offer in offers if offer["verdict"]["in_policy"] and is_match(offer["offer"]["details"])
    )
    return await api.book_offer(member, offer)


def get_hour(endpoint):
    return int(endpoint["local_time"][11:13])


async def test_claim_stores_one_item_a_day_and_needs_no_receipt(server, traveller, trip):
    await set_time(server, AFTER_TRIP, traveller)

    claim = await create_claim(traveller, items=[], trip_id=trip["id"], per_diem_dates=TRIP_DATES)

    assert [(item["expense_date"], item["city_id"]) for item in claim["items"]] == [
        (day, "shanghai") for day in TRIP_DATES
    ]
    assert (claim["status"], claim["reimbursable_fen"]) == ("submitted", 600_00)


async def test_rate_is_that_of_the_destinations_tier(server, admin, traveller):
    await set_per_diem(admin)
    trip = await create_approved_trip(traveller, admin, destination_city_ids=["chengdu"])

    assert await list_amounts(server, traveller, trip) == [150_00] * 3


async def test_each_day_has_the_rate_of_its_legs_city(server, admin, traveller):
    await set_per_diem(admin)
    trip = await create_approved_trip(
        traveller, admin, destination_city_ids=["shanghai", "chengdu"], onward_dates=["2027-03-06"]
    )

    assert await list_amounts(server, traveller, trip) == [200_00, 150_00, 150_00]


async def test_policy_without_per_diem_offers_no_days(server, admin, traveller):
    assert await list_amounts(server, traveller, await create_approved_trip(traveller, admin)) == []


async def test_unapproved_trip_offers_no_days(server, admin, traveller):
    await set_per_diem(admin)

    assert await list_amounts(server, traveller, await create_trip(traveller)) == []


async def test_requester_who_does_not_travel_gets_no_days(server, admin, traveller, colleague):
    await set_per_diem(admin)
    trip = await create_approved_trip(traveller, admin, traveller_ids=[colleague.id])

    assert await list_amounts(server, traveller, trip) == []


async def test_day_that_has_not_begun_is_refused(server, traveller, trip):
    await set_time(server, "2027-03-06T23:00", traveller)

    response = await post_claim(traveller, trip_id=trip["id"], per_diem_dates=TRIP_DATES)

    assert list_invalid_fields(response) == ["per_diem_dates"]


@pytest.mark.parametrize(
    ("day_counting", "expected_amounts"),
    [("noon_cutoff", [100_00, 200_00, 100_00]), ("whole_days", [200_00, 200_00, 200_00])],
)
async def test_afternoon_departure_and_morning_return_count_half_only_with_a_noon_cutoff(
    server, admin, traveller, trip, day_counting, expected_amounts
):
    await set_per_diem(admin, day_counting=day_counting)
    await book_matching_offer(traveller, FLIGHT_QUERY, lambda flight: get_hour(flight["departure"]) >= 12)
    await book_matching_offer(traveller, RETURN_QUERY, lambda flight: 6 < get_hour(flight["arrival"]) < 12)

    assert await list_amounts(server, traveller, trip) == expected_amounts


async def test_morning_departure_counts_whole_with_a_noon_cutoff(server, admin, traveller, trip):
    await set_per_diem(admin, day_counting="noon_cutoff")
    await book_matching_offer(traveller, FLIGHT_QUERY, lambda flight: get_hour(flight["departure"]) < 12)

    assert await list_amounts(server, traveller, trip) == [200_00] * 3


async def test_company_booked_dinner_is_deducted(server, traveller, trip):
    await api.book_offer(traveller, await find_meal(traveller))

    assert await list_amounts(server, traveller, trip) == [120_00, 200_00, 200_00]


async def test_guests_dinner_is_not_deducted(server, admin, traveller, trip):
    form = {"traveller_ids": [(await create_guest(traveller))["id"]], "policy_reason": "Interview"}
    booking = await book_items(traveller, [api.build_order_form(await find_meal(traveller))], **form)
    await api.decide_approval(admin, {"approval": booking["approvals"][0]})

    assert await list_amounts(server, traveller, trip) == [200_00] * 3


async def test_cancelled_meal_is_not_deducted(server, traveller, trip):
    await api.refund_order(traveller, await api.book_offer(traveller, await find_meal(traveller)))

    assert await list_amounts(server, traveller, trip) == [200_00] * 3


async def test_rooms_breakfast_is_deducted_on_the_morning_after_the_night(server, traveller, trip):
    await book_matching_offer(traveller, HOTEL_QUERY, lambda room: room["has_breakfast"])

    assert await list_amounts(server, traveller, trip) == [200_00, 160_00, 200_00]


async def test_day_of_an_overlapping_trip_is_not_claimed_twice(server, admin, traveller, trip):
    next_trip = await create_approved_trip(traveller, admin, start_date="2027-03-07", end_date="2027-03-08")
    await set_time(server, AFTER_TRIP, traveller)
    await create_claim(traveller, items=[], trip_id=trip["id"], per_diem_dates=TRIP_DATES)

    response = await post_claim(traveller, trip_id=next_trip["id"], per_diem_dates=["2027-03-07"])

    assert get_error(response) == (409, "per_diem_already_claimed")


async def test_two_concurrent_claims_of_one_day_create_one_claim(server, traveller, trip):
    await set_time(server, AFTER_TRIP, traveller)

    responses = await send_concurrently(
        server,
        *(post_claim(traveller, trip_id=trip["id"], per_diem_dates=TRIP_DATES) for _ in range(2)),
        table_name="claims",
    )

    assert sorted(response.status_code for response in responses) == [201, 409]


async def test_submitted_per_diem_keeps_its_amount_after_the_policy_changes(server, admin, traveller, trip):
    await set_time(server, AFTER_TRIP, admin, traveller)
    claim = await create_claim(traveller, items=[], trip_id=trip["id"], per_diem_dates=TRIP_DATES)

    await update_policy(admin, per_diem=None)

    assert (await reload_claim(traveller, claim))["items"] == claim["items"]


async def test_per_diem_cannot_be_entered_as_an_item(admin):
    response = await post_claim(admin, items=[await create_item(admin, category="per_diem")])

    assert list_invalid_fields(response) == ["items.0.category"]
