import pytest

from dev.api_client import book_offer, update_employee
from tests.factories import (
    TRAVEL_DATE,
    book_flight,
    create_approved_trip,
    create_cost_centre,
    create_trip,
    find_flight,
    find_room,
    update_policy,
)
from tests.responses import get_error, post_order


async def test_order_attaches_to_a_covering_trip_when_none_is_required(admin, colleague):
    trip = await create_approved_trip(colleague, admin, start_date=TRAVEL_DATE, end_date=TRAVEL_DATE)

    assert (await book_flight(colleague))["trip_id"] == trip["id"]


async def test_required_trip_lets_a_listed_traveller_book(admin, approver, colleague):
    await update_policy(admin, require_request=True)
    trip = await create_approved_trip(approver, admin, traveller_ids=[colleague.id])

    assert (await book_flight(colleague))["trip_id"] == trip["id"]


async def test_required_trip_does_not_cover_a_requester_who_is_not_a_traveller(admin, colleague, approver):
    await update_policy(admin, require_request=True)
    await create_approved_trip(colleague, admin, traveller_ids=[approver.id])

    assert get_error(await post_order(colleague, await find_flight(colleague))) == (409, "booking_blocked")


async def test_pending_trip_does_not_cover_an_order(admin):
    await update_policy(admin, require_request=True)
    await create_trip(admin)

    assert get_error(await post_order(admin, await find_flight(admin))) == (409, "booking_blocked")


@pytest.mark.parametrize(
    "fields",
    [{"destination_city_ids": ["chengdu"]}, {"start_date": "2027-03-06"}, {"end_date": TRAVEL_DATE}],
    ids=["city", "check-in", "check-out"],
)
async def test_stay_outside_the_trip_does_not_attach(admin, colleague, fields):
    await create_approved_trip(colleague, admin, **fields)

    assert (await book_offer(colleague, await find_room(colleague)))["trip_id"] is None


async def test_trips_cost_centre_takes_precedence_over_the_travellers(admin, colleague):
    await update_employee(admin, colleague, cost_centre_id=(await create_cost_centre(admin, "Sales"))["id"])
    await create_approved_trip(
        colleague, admin, cost_centre_id=(await create_cost_centre(admin, "Expo"))["id"]
    )

    assert (await book_flight(colleague))["cost_centre_name"] == "Expo"


@pytest.mark.parametrize(
    ("deactivated_names", "expected_name"),
    [(["Expo"], "Sales"), (["Sales"], "Expo"), (["Expo", "Sales"], None)],
)
async def test_order_skips_a_deactivated_cost_centre(admin, colleague, deactivated_names, expected_name):
    cost_centres = {name: await create_cost_centre(admin, name) for name in ("Sales", "Expo")}
    await update_employee(admin, colleague, cost_centre_id=cost_centres["Sales"]["id"])
    await create_approved_trip(colleague, admin, cost_centre_id=cost_centres["Expo"]["id"])
    for name in deactivated_names:
        form = cost_centres[name] | {"is_active": False}
        await admin.send_json("PUT", f"/admin/cost-centres/{form['id']}", form)

    assert (await book_flight(colleague))["cost_centre_name"] == expected_name
