"""A second room for one night, or a second ride at one time, is out of policy."""

import pytest

from dev.api_client import book_offer, decide_approval, find_offer, refund_order
from tests.factories import RIDE_QUERY, book_ride, find_room, quote_change, sync_order
from tests.responses import get_error, list_violation_kinds, post_order

NEXT_NIGHT = {"check_in_date": "2027-03-06", "check_out_date": "2027-03-07"}


@pytest.fixture
async def room(traveller):
    return await book_offer(traveller, await find_room(traveller))


@pytest.mark.usefixtures("room")
async def test_second_room_for_a_night_needs_a_reason(traveller):
    assert get_error(await post_order(traveller, await find_room(traveller))) == (422, "reason_required")


@pytest.mark.usefixtures("room")
async def test_search_shows_a_second_room_as_out_of_policy(traveller):
    assert list_violation_kinds(await find_room(traveller)) == ["duplicate"]


@pytest.mark.usefixtures("room")
async def test_approved_second_room_stays_out_of_policy_and_earns_nothing(traveller, approver):
    second = await book_offer(traveller, await find_room(traveller), policy_reason="A meeting room")

    order = (await decide_approval(approver, second))["order"]

    assert (order["status"], order["verdict"]["in_policy"], order["points_earned"]) == ("confirmed", False, 0)


@pytest.mark.usefixtures("room")
async def test_room_from_the_check_out_day_is_in_policy(traveller):
    assert (await book_offer(traveller, await find_room(traveller, **NEXT_NIGHT)))["status"] == "confirmed"


async def test_refunded_room_frees_its_night(traveller, room):
    await refund_order(traveller, room)

    assert (await book_offer(traveller, await find_room(traveller)))["status"] == "confirmed"


async def test_two_rooms_for_one_night_in_one_booking_need_approval(traveller):
    item = {"offer_id": (await find_room(traveller))["id"], "price_fen": 450_00}
    other_item = {"offer_id": (await find_room(traveller))["id"], "price_fen": 450_00}

    booking = await traveller.send_json(
        "POST", "/bookings", {"items": [item, other_item], "policy_reason": "Two"}
    )

    assert [list_violation_kinds(order) for order in booking["orders"]] == [[], ["duplicate"]]


async def test_change_onto_a_held_night_is_out_of_policy(traveller, room):
    await book_offer(traveller, await find_room(traveller, **NEXT_NIGHT))

    quote = await quote_change(traveller, room, await find_room(traveller, **NEXT_NIGHT))

    assert list_violation_kinds(quote["change"]) == ["duplicate"]


async def test_second_ride_during_a_live_one_needs_a_reason(traveller):
    await book_ride(traveller)

    response = await post_order(traveller, await find_offer(traveller, price_fen=68_00, **RIDE_QUERY))

    assert get_error(response) == (422, "reason_required")


async def test_ride_after_a_completed_one_is_in_policy(server, traveller):
    await sync_order(server, traveller, await book_ride(traveller), hours=1)

    assert (await book_ride(traveller))["status"] == "waitlisted"
