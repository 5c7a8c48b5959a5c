from datetime import timedelta

import pytest

from dev.api_client import book_offer, create_idempotency_header, decide_approval
from tests.factories import (
    TRAIN_QUERY,
    TRANSFER_ROUTE,
    book_transfer,
    create_approved_trip,
    earn_points,
    find_train,
    find_transfer,
    get_points_balance,
    list_ids,
    list_items,
    reload_order,
    reload_trip,
    sync_order,
    update_policy,
)
from tests.responses import get_error, send_request


def list_statuses(order):
    return [order["status"], order["linked_order"]["status"]]


async def post_transfer(member, transfer, headers=None):
    form = {"transfer_id": transfer["id"], "price_fen": transfer["price_fen"]}
    return await send_request(member, "POST", "/orders/transfers", form, headers)


@pytest.fixture
async def pending_order(admin, traveller):
    await update_policy(admin, train_max_seat="hard_seat")
    return await book_transfer(traveller, policy_reason="No direct train")


async def test_route_without_a_direct_train_suggests_ranked_transfers(admin):
    result = await admin.get_json("/offers", **TRAIN_QUERY | TRANSFER_ROUTE)

    ranks = [(transfer["duration_minutes"], transfer["price_fen"]) for transfer in result["transfers"]]
    assert (result["offers"], ranks) == ([], sorted(ranks))
    assert {transfer["is_overnight"] for transfer in result["transfers"]} == {False, True}


async def test_sold_out_route_lists_its_waitlists_and_transfers(admin):
    result = await admin.get_json(
        "/offers", **TRAIN_QUERY | {"origin_city_id": "jinan", "destination_city_id": "hefei"}
    )

    assert {view["offer"]["details"]["availability"] for view in result["offers"]} == {"waitlist"}
    assert result["transfers"]


async def test_route_with_direct_seats_has_no_transfers(admin):
    assert (await admin.get_json("/offers", **TRAIN_QUERY))["transfers"] == []


async def test_checkout_covers_both_legs(admin):
    await earn_points(admin)
    transfer = await find_transfer(admin)

    checkout = await admin.get_json(f"/offers/transfers/{transfer['id']}")

    assert (
        checkout["price_after_points_fen"] == sum(leg["offer"]["price_fen"] for leg in transfer["legs"]) - 120
    )


async def test_repeated_request_books_two_linked_tickets_once(admin):
    transfer, headers = await find_transfer(admin), create_idempotency_header()

    order, repeat = [(await post_transfer(admin, transfer, headers)).json() for _ in range(2)]

    assert (list_statuses(order), order["linked_order"]["linked_order_id"]) == (
        ["ticketed"] * 2,
        repeat["id"],
    )
    assert sum(item["net_cost_fen"] for item in await list_items(admin, "/orders")) == transfer["price_fen"]


async def test_legs_that_do_not_connect_are_not_found(admin):
    first, second = (await find_transfer(admin))["legs"]

    response = await post_transfer(admin, {"id": f"{second['id']}_{first['id']}", "price_fen": 0})

    assert get_error(response) == (404, "offer_not_found")


async def test_expired_transfer_returns_a_fresh_checkout(admin, clock):
    transfer = await find_transfer(admin)
    clock.advance(timedelta(minutes=16))

    response = await post_transfer(admin, transfer)

    assert get_error(response) == (409, "offer_expired")
    assert list_statuses((await post_transfer(admin, response.json()["checkout"])).json()) == ["ticketed"] * 2


async def test_one_approval_books_both_legs(pending_order, traveller, approver):
    [approval_id] = await list_ids(approver, "/approvals")
    second_leg = await reload_order(traveller, pending_order["linked_order"])

    approval = await decide_approval(approver, second_leg)

    assert (approval["id"], approval["amount_fen"]) == (
        approval_id,
        pending_order["price_fen"] + second_leg["price_fen"],
    )
    assert [approval[field]["status"] for field in ("order", "linked_order")] == ["ticketed"] * 2


async def test_rejection_cancels_both_legs(pending_order, traveller, approver):
    await decide_approval(approver, pending_order, "reject", "Take a flight")

    assert list_statuses(await reload_order(traveller, pending_order)) == ["cancelled"] * 2


async def test_withdrawing_the_second_leg_cancels_both(pending_order, traveller):
    order = await traveller.send_json("POST", f"/orders/{pending_order['linked_order_id']}/withdraw")

    assert list_statuses(order) == ["cancelled"] * 2


async def test_expired_approval_cancels_both_legs(server, pending_order, traveller):
    assert list_statuses(await sync_order(server, traveller, pending_order, days=5)) == ["cancelled"] * 2


async def test_transfer_that_sold_out_before_approval_fails_both_legs(
    pending_order, traveller, approver, gateway
):
    gateway.modes.is_sold_out = True

    await decide_approval(approver, pending_order)

    assert list_statuses(await reload_order(traveller, pending_order)) == ["failed"] * 2


async def test_failed_second_leg_is_uncharged_and_shown_on_the_first(admin, gateway):
    gateway.modes.sold_out_arrival_city_id = "luoyang"

    order = await book_transfer(admin)

    assert (list_statuses(order), order["linked_order"]["net_cost_fen"]) == (["ticketed", "failed"], 0)
    assert (order["is_connection_broken"], order["can_refund"]) == (True, True)


async def test_failed_leg_is_a_gap_that_another_train_fills_under_the_same_trip(admin, colleague, gateway):
    await update_policy(admin, require_request=True)
    trip = await create_approved_trip(
        colleague, admin, origin_city_id="yangzhou", destination_city_ids=["luoyang"]
    )
    gateway.modes.sold_out_arrival_city_id = "luoyang"
    order = await book_transfer(colleague)
    gateway.modes.sold_out_arrival_city_id = None
    gap = (await reload_trip(colleague, trip))["gaps"][0]
    route = {"origin_city_id": gap["origin"]["id"], "destination_city_id": gap["destination"]["id"]}

    offer = await find_train(
        colleague, order["linked_order"]["price_fen"], departure_date=gap["date"], **route
    )
    replacement = await book_offer(colleague, offer)

    assert (replacement["trip_id"], replacement["status"]) == (trip["id"], "ticketed")
    assert not (await reload_order(colleague, order))["is_connection_broken"]


@pytest.mark.parametrize(
    ("mode", "expected_status", "expected_balance"),
    [("timeout_after_booking", "ticketed", 20), ("timeout_before_booking", "failed", 120)],
)
async def test_timeout_ends_both_legs_by_lookup(
    server, admin, gateway, mode, expected_status, expected_balance
):
    await earn_points(admin)
    gateway.modes.write, gateway.timeout_seconds = mode, 0
    order = await book_transfer(admin, points_spent=100)
    assert list_statuses(order) == ["processing"] * 2

    order = await sync_order(server, admin, order, minutes=1)

    earned_points = order["points_earned"] + order["linked_order"]["points_earned"]
    assert list_statuses(order) == [expected_status] * 2
    assert await get_points_balance(admin) == expected_balance + earned_points
