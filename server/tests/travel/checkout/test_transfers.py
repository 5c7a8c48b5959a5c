from datetime import timedelta

import pytest

from dev.api_client import book_offer, build_transfer_items, create_idempotency_header, decide_approval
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
    quote_change,
    quote_refund,
    reload_order,
    reload_trip,
    sync_order,
    update_policy,
)
from tests.responses import get_error, post_booking, post_order, send_request


def list_statuses(order):
    return [order["status"], order["linked_order"]["status"]]


async def list_leg_offers(member, leg, departure_date):
    """Return the available trains on the route of the order `leg`, by departure."""
    details = leg["offer"]["details"]
    route = {
        "origin_city_id": details["departure"]["city"]["id"],
        "destination_city_id": details["arrival"]["city"]["id"],
    }
    offers = (await member.get_json("/offers", type="train", departure_date=departure_date, **route))[
        "offers"
    ]
    return [view for view in offers if view["offer"]["details"]["availability"] == "available"]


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

    checkout = await admin.send_json("POST", "/bookings/preview", {"items": build_transfer_items(transfer)})

    assert (checkout["company_paid_fen"], checkout["spendable_points"]) == (transfer["price_fen"], 120)
    assert checkout["items"][1]["transfer"]["transfer_city"] == transfer["transfer_city"]


async def test_repeated_request_books_both_tickets_once(admin):
    transfer, headers = await find_transfer(admin), create_idempotency_header()

    booking, repeat = [
        (await post_booking(admin, build_transfer_items(transfer), headers)).json() for _ in range(2)
    ]

    assert booking == repeat
    assert sum(item["net_cost_fen"] for item in await list_items(admin, "/orders")) == transfer["price_fen"]


async def test_legs_that_do_not_connect_are_refused(admin):
    legs = (await find_transfer(admin))["legs"]

    response = await post_booking(admin, build_transfer_items({"legs": legs[::-1]}))

    assert get_error(response) == (422, "invalid_connection")


async def test_expired_transfer_returns_a_fresh_checkout(admin, clock):
    transfer = await find_transfer(admin)
    clock.advance(timedelta(minutes=16))

    response = await post_booking(admin, build_transfer_items(transfer))

    fresh_transfer = response.json()["checkout"]["items"][1]["transfer"]
    assert (await post_booking(admin, build_transfer_items(fresh_transfer))).status_code == 201


async def test_change_that_misses_the_other_leg_is_refused_and_names_it(admin):
    order = await book_transfer(admin)
    later_train, *_ = await list_leg_offers(admin, order, "2027-03-09")

    response = await send_request(
        admin, "POST", f"/orders/{order['id']}/change-quote", {"offer_id": later_train["id"]}
    )

    assert get_error(response) == (409, "missed_connection")
    assert response.json()["order"]["id"] == order["linked_order"]["id"]


async def test_second_leg_can_be_changed_to_a_later_train(admin):
    second_leg = (await book_transfer(admin))["linked_order"]
    later_train, *_ = await list_leg_offers(admin, second_leg, "2027-03-09")

    quote = await quote_change(admin, second_leg, later_train)

    assert quote["change"]["offer"]["id"] == later_train["offer"]["id"]


async def test_replacement_that_misses_the_remaining_leg_is_refused(admin, gateway):
    gateway.modes.sold_out_arrival_city_id = "luoyang"
    order = await book_transfer(admin)
    earlier_train, *_ = await list_leg_offers(admin, order["linked_order"], "2027-03-04")

    response = await post_order(admin, earlier_train, policy_reason="The only seat")

    assert (get_error(response), response.json()["order"]["id"]) == ((409, "missed_connection"), order["id"])


async def test_refund_quote_names_the_other_leg(admin):
    order = await book_transfer(admin)

    assert (await quote_refund(admin, order))["other_leg_title"] == order["linked_order"]["title"]


async def test_one_approval_books_both_legs(pending_order, traveller, approver):
    [approval_id] = await list_ids(approver, "/approvals")
    second_leg = await reload_order(traveller, pending_order["linked_order"])

    approval = await decide_approval(approver, second_leg)

    assert (approval["id"], approval["amount_fen"]) == (
        approval_id,
        pending_order["price_fen"] + second_leg["price_fen"],
    )
    assert [order["status"] for order in approval["orders"]] == ["ticketed"] * 2


async def test_rejection_cancels_both_legs(pending_order, traveller, approver):
    await decide_approval(approver, pending_order, "reject", "Take a flight")

    assert list_statuses(await reload_order(traveller, pending_order)) == ["cancelled"] * 2


async def test_withdrawing_the_second_leg_cancels_both(pending_order, traveller):
    order = await traveller.send_json("POST", f"/orders/{pending_order['linked_order']['id']}/withdraw")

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
