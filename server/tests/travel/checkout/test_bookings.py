"""A booking of several items for one traveller."""

import pytest

from dev.api_client import build_order_form, create_idempotency_header, decide_approval
from tests.factories import (
    FLIGHT_QUERY,
    RETURN_QUERY,
    book_items,
    earn_points,
    find_flight,
    find_meal,
    find_room,
    find_train,
    get_points_balance,
    list_ids,
    list_items,
    update_policy,
)
from tests.responses import get_error, post_booking, send_request
from tests.travel.checkout.factories import find_return_flight, list_booking_statuses


@pytest.fixture
async def round_trip(traveller):
    return [
        build_order_form(await find_flight(traveller)),
        build_order_form(await find_return_flight(traveller)),
    ]


@pytest.fixture
async def whole_trip(traveller, round_trip):
    """Its room is out of policy."""
    return [round_trip[0], build_order_form(await find_room(traveller, 650_00)), round_trip[1]]


async def test_round_trip_is_one_booking_with_an_order_for_each_flight(traveller, round_trip):
    booking = await book_items(traveller, round_trip)

    assert [(order["status"], order["booking_id"], order["net_cost_fen"]) for order in booking["orders"]] == [
        ("ticketed", booking["id"], item["price_fen"]) for item in round_trip
    ]


async def test_return_that_departs_before_the_outbound_arrives_is_refused(traveller, round_trip):
    response = await post_booking(traveller, round_trip[::-1])

    assert get_error(response) == (409, "booking_blocked")


async def test_search_omits_departures_before_the_previous_leg_arrives(traveller):
    outbound = await find_flight(traveller)
    same_day = RETURN_QUERY | {"departure_date": FLIGHT_QUERY["departure_date"]}

    offers = (await traveller.get_json("/offers", previous_offer_id=outbound["id"], **same_day))["offers"]

    departures = [view["offer"]["details"]["departure"]["local_time"] for view in offers]
    assert min(departures) >= outbound["offer"]["details"]["arrival"]["local_time"]


async def test_one_stale_price_books_no_item(traveller, round_trip):
    response = await post_booking(traveller, [round_trip[0], round_trip[1] | {"price_fen": 1}])

    assert (get_error(response), await list_items(traveller, "/orders")) == ((409, "offer_expired"), [])


async def test_item_out_of_policy_holds_all_items_for_one_approval(traveller, approver, whole_trip):
    booking = await book_items(traveller, whole_trip, policy_reason="Next to the client")

    [approval] = await list_items(approver, "/approvals")
    assert await list_booking_statuses(traveller, booking) == ["pending_approval"] * 3
    assert approval["amount_fen"] == sum(item["price_fen"] for item in whole_trip)


async def test_approval_books_every_item(traveller, approver, whole_trip):
    booking = await book_items(traveller, whole_trip, policy_reason="Next to the client")

    await decide_approval(approver, {"approval": booking["approvals"][0]})

    assert await list_booking_statuses(traveller, booking) == ["ticketed", "confirmed", "ticketed"]


async def test_failed_item_is_uncharged_and_leaves_the_others_booked(traveller, gateway):
    items = [build_order_form(await find_train(traveller)), build_order_form(await find_room(traveller))]
    gateway.modes.sold_out_arrival_city_id = "shanghai"

    booking = await book_items(traveller, items)

    assert [(order["status"], order["net_cost_fen"]) for order in booking["orders"]] == [
        ("failed", 0),
        ("confirmed", 450_00),
    ]


async def test_retry_after_a_timeout_books_each_item_once(traveller, round_trip, gateway):
    headers = create_idempotency_header()
    gateway.modes.write, gateway.timeout_seconds = "timeout_after_booking", 0
    await post_booking(traveller, round_trip, headers)

    booking = (await post_booking(traveller, round_trip, headers)).json()

    assert [order["status"] for order in booking["orders"]] == ["ticketed"] * 2
    assert len(await gateway.list_bookings()) == 2


async def test_points_are_spent_once_across_the_items(admin):
    await earn_points(admin)
    items = [build_order_form(await find_room(admin)), build_order_form(await find_return_flight(admin))]

    booking = await book_items(admin, items, points_spent=120)

    assert [order["points_spent"] for order in booking["orders"]] == [120, 0]
    assert await get_points_balance(admin) == sum(order["points_earned"] for order in booking["orders"])


async def test_withdrawing_one_item_withdraws_the_whole_request(traveller, approver, whole_trip):
    booking = await book_items(traveller, whole_trip, policy_reason="Next to the client")

    await traveller.send_json("POST", f"/orders/{booking['orders'][2]['id']}/withdraw")

    assert await list_booking_statuses(traveller, booking) == ["cancelled"] * 3
    assert await list_ids(approver, "/approvals") == []


async def test_required_trip_blocks_every_item_in_the_preview(admin, traveller, round_trip):
    await update_policy(admin, require_request=True)

    checkout = await traveller.send_json("POST", "/bookings/preview", {"items": round_trip})

    assert [order["blocker"] for order in checkout["orders"]] == ["trip_required"] * 2


async def test_meal_for_several_travellers_is_refused(admin, traveller):
    items = [build_order_form(await find_meal(admin))]

    response = await post_booking(admin, items, traveller_ids=[admin.id, traveller.id])

    assert get_error(response) == (422, "single_traveller")


async def test_booking_without_an_item_is_refused(traveller):
    assert (await send_request(traveller, "POST", "/bookings", {"items": []})).status_code == 422
