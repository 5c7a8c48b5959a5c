from datetime import timedelta

import pytest

from dev.api_client import decide_approval
from tests.factories import (
    CHECK_IN_TIME,
    book_flight,
    list_ids,
    list_items,
    list_notification_titles,
    reload_order,
    request_out_of_policy_change,
    request_out_of_policy_room,
)
from tests.responses import get_error, list_invalid_fields, post_decision, send_request

REMINDER_TITLE = "Traveller's out-of-policy order is still waiting"

ROOM_SALE_END = CHECK_IN_TIME + timedelta(hours=16)


@pytest.fixture
async def order(traveller):
    return await request_out_of_policy_room(traveller)


async def test_inbox_shows_the_policy_gap(approver, order):
    [approval] = await list_items(approver, "/approvals")

    [violation] = approval["violations"]
    assert (approval["amount_fen"], violation["limit_fen"], violation["actual_fen"]) == (
        650_00,
        500_00,
        650_00,
    )


async def test_approved_order_is_confirmed_without_points(traveller, approver, order):
    await decide_approval(approver, order)

    order = await reload_order(traveller, order)
    assert (order["status"], order["net_cost_fen"], order["points_earned"]) == ("confirmed", 650_00, 0)


async def test_order_history_records_the_approval(traveller, approver, order):
    await decide_approval(approver, order)

    order = await reload_order(traveller, order)
    assert [event["kind"] for event in order["history"]] == ["submitted", "approved", "booked"]


async def test_approval_notifies_the_traveller(traveller, approver, order):
    await decide_approval(approver, order)

    assert "Your out-of-policy order was approved" in await list_notification_titles(traveller)


async def test_decided_approval_moves_from_pending_to_decided(approver, order):
    approval = await decide_approval(approver, order)

    assert await list_ids(approver, "/approvals") == []
    assert await list_ids(approver, "/approvals", status="decided") == [approval["id"]]


async def test_rejected_order_is_cancelled_with_the_comment(traveller, approver, order):
    await decide_approval(approver, order, "reject", "Over {budget}")

    order = await reload_order(traveller, order)
    assert (order["status"], order["cancellation_reason"]) == ("cancelled", "rejected")
    assert (await list_items(traveller, "/notifications"))[0]["body"]["en"].endswith(
        "Approver: Over {budget}"
    )


async def test_rejection_without_a_comment_is_a_field_error(approver, order):
    assert list_invalid_fields(await post_decision(approver, order, "reject", comment=" ")) == ["comment"]


async def test_second_decision_is_a_conflict(admin, approver, order):
    await decide_approval(approver, order, "reject", "No")

    assert get_error(await post_decision(admin, order)) == (409, "approval_closed")


async def test_withdrawn_order_cannot_be_approved(traveller, approver, order):
    await traveller.send_json("POST", f"/orders/{order['id']}/withdraw")

    assert get_error(await post_decision(approver, order)) == (409, "approval_closed")


async def test_approved_order_cannot_be_withdrawn(traveller, approver, order):
    await decide_approval(approver, order)

    response = await send_request(traveller, "POST", f"/orders/{order['id']}/withdraw")

    assert get_error(response) == (409, "nothing_to_withdraw")


async def test_approval_at_a_lower_price_books_at_that_price(approver, order, gateway):
    gateway.modes.price_change_fen = -50_00

    approval = await decide_approval(approver, order)

    assert (approval["amount_fen"], approval["order"]["net_cost_fen"]) == (600_00, 600_00)


async def test_approval_at_a_higher_price_shows_it_and_books_nothing(approver, order, gateway):
    gateway.modes.price_change_fen = 50_00

    response = await post_decision(approver, order)

    assert get_error(response) == (409, "price_increased")
    assert (response.json()["price_increase"]["amount_fen"], await gateway.list_bookings()) == (700_00, [])


async def test_confirming_the_higher_price_books_at_that_price(approver, order, gateway):
    gateway.modes.price_change_fen = 50_00

    approval = (await post_decision(approver, order, amount_fen=700_00)).json()

    assert (approval["order"]["status"], approval["order"]["net_cost_fen"]) == ("confirmed", 700_00)


@pytest.mark.parametrize(("price_fen", "expected_excesses_fen"), [(700_00, [200_00]), (450_00, [])])
async def test_approval_at_a_new_price_stores_that_prices_violations(
    approver, order, gateway, price_fen, expected_excesses_fen
):
    gateway.modes.price_change_fen = price_fen - order["price_fen"]

    approval = (await post_decision(approver, order, amount_fen=price_fen)).json()

    assert [violation["total_excess_fen"] for violation in approval["violations"]] == expected_excesses_fen


async def test_change_approved_at_a_new_price_stores_that_prices_violations(approver, traveller, gateway):
    order = await request_out_of_policy_change(traveller, await book_flight(traveller))
    gateway.modes.price_change_fen = -80_00

    approval = await decide_approval(approver, order)

    assert [violation["actual_fen"] for violation in approval["violations"]] == [2100_00 + 40_00]


async def test_approved_order_that_sold_out_fails(approver, order, gateway):
    gateway.modes.is_sold_out = True

    order = (await decide_approval(approver, order))["order"]

    assert (order["status"], order["failure_reason"]) == ("failed", "sold_out")


async def test_approval_stays_pending_when_repricing_fails(approver, order, gateway):
    gateway.modes.read = "fail"

    assert get_error(await post_decision(approver, order)) == (503, "supplier_unavailable")
    assert await list_ids(approver, "/approvals") == [order["approval"]["id"]]


async def test_pending_order_expires_when_its_sale_ends(server, traveller, order, clock):
    for now in (ROOM_SALE_END - timedelta(hours=1), ROOM_SALE_END):
        assert (await reload_order(traveller, order))["status"] == "pending_approval"
        clock.set_now(now)
        await server.run_jobs()

    assert (await reload_order(traveller, order))["cancellation_reason"] == "approval_expired"
    assert await list_notification_titles(traveller) == ["Your out-of-policy order expired undecided"]


async def test_expired_approval_cannot_be_decided_before_the_job_runs(approver, order, clock):
    clock.set_now(ROOM_SALE_END)

    assert get_error(await post_decision(approver, order)) == (409, "approval_closed")


async def test_expired_change_keeps_the_old_booking(server, admin, clock):
    order = await request_out_of_policy_change(admin, await book_flight(admin))
    clock.set_now(CHECK_IN_TIME + timedelta(hours=3))

    await server.run_jobs()

    order = await reload_order(admin, order)
    assert (order["status"], order["approval"]["status"]) == ("ticketed", "expired")


@pytest.mark.parametrize(
    ("elapsed_hours", "expected_titles"), [(3, []), (4, [REMINDER_TITLE]), (9, [REMINDER_TITLE])]
)
async def test_admin_is_reminded_once_after_four_hours(server, admin, order, elapsed_hours, expected_titles):
    for _ in range(elapsed_hours):
        server.clock.advance(timedelta(hours=1))
        await server.run_jobs()

    assert await list_notification_titles(admin) == expected_titles
