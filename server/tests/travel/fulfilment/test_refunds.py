from datetime import datetime, timedelta

from dev.api_client import create_idempotency_header, refund_order
from tests.factories import (
    book_flight,
    change_flight,
    find_flight,
    get_points_balance,
    quote_change,
    quote_refund,
    reload_order,
    request_out_of_policy_room,
)
from tests.responses import get_error, list_ledger_entries, post_refund, send_request


async def test_refund_reverses_earned_points(traveller):
    order = await book_flight(traveller)
    assert await get_points_balance(traveller) == 120

    await refund_order(traveller, order)

    assert await get_points_balance(traveller) == 0


async def test_refunded_order_costs_only_its_fee(traveller):
    order = await book_flight(traveller, 900_00)

    refunded = await refund_order(traveller, order)

    assert (refunded["status"], refunded["net_cost_fen"]) == ("refunded", 90_00)


async def post_refund_quote(member, order):
    return await send_request(member, "POST", f"/orders/{order['id']}/refund-quote")


async def test_refund_quote_shows_the_fee_and_leaves_the_order_unchanged(admin):
    order = await book_flight(admin, 800_00)

    quote = await quote_refund(admin, order)

    assert (quote["fee_fen"], quote["refund_fen"], quote["points_reversed"]) == (80_00, 720_00, 120)
    assert await reload_order(admin, order) == order


async def test_refund_after_a_fee_tier_boundary_returns_the_new_fee(admin, clock):
    order = await book_flight(admin, 800_00)
    clock.set_now(datetime.fromisoformat("2027-03-03T19:28+08:00"))
    quote = await quote_refund(admin, order)
    clock.advance(timedelta(minutes=3))

    response = await post_refund(admin, order, quote)

    assert get_error(response) == (409, "quote_expired")
    assert (quote["fee_fen"], response.json()["quote"]["fee_fen"]) == (80_00, 160_00)


async def test_refund_quote_from_before_a_change_is_replaced(admin):
    order = await book_flight(admin, 800_00)
    quote = await quote_refund(admin, order)
    await change_flight(admin, order, 900_00)

    response = await post_refund(admin, order, quote)

    assert (response.status_code, response.json()["quote"]["price_fen"]) == (409, 900_00)


async def test_repeated_refund_request_posts_one_refund(admin):
    order, headers = await book_flight(admin, 900_00), create_idempotency_header()
    quote = await quote_refund(admin, order)
    await post_refund(admin, order, quote, headers)

    repeat = (await post_refund(admin, order, quote, headers)).json()

    assert list_ledger_entries(repeat) == [("charge", 900_00), ("refund", -900_00), ("supplier_fee", 90_00)]


async def test_refunded_order_cannot_be_refunded_again(admin):
    order = await refund_order(admin, await book_flight(admin))

    assert get_error(await post_refund_quote(admin, order)) == (409, "order_not_amendable")


async def test_order_pending_approval_cannot_be_refunded(admin):
    order = await request_out_of_policy_room(admin)

    assert get_error(await post_refund_quote(admin, order)) == (409, "order_not_amendable")


async def test_departed_flight_cannot_be_refunded(admin, clock):
    order = await book_flight(admin)
    clock.advance(timedelta(days=5))

    assert (await reload_order(admin, order))["can_refund"] is False
    assert get_error(await post_refund_quote(admin, order)) == (409, "supplier_rejected")


async def test_refund_with_the_quote_of_another_order_is_not_found(admin):
    quote = await quote_refund(admin, await book_flight(admin, 800_00))

    assert get_error(await post_refund(admin, await book_flight(admin, 900_00), quote)) == (404, "not_found")


async def test_refund_with_a_change_quote_is_not_found(admin):
    order = await book_flight(admin, 800_00)
    quote = await quote_change(admin, order, await find_flight(admin, 900_00))

    assert get_error(await post_refund(admin, order, quote)) == (404, "not_found")


async def test_refund_that_the_supplier_refuses_leaves_the_booking_valid(admin, gateway):
    order = await book_flight(admin, 800_00)
    gateway.modes.write = "reject"

    order = await refund_order(admin, order)

    assert (order["status"], order["net_cost_fen"], order["can_refund"]) == ("ticketed", 800_00, True)
    assert order["amendment"]["status"] == "failed"


async def test_job_completes_a_refund_whose_response_was_lost(server, admin, gateway, clock):
    order = await book_flight(admin)
    gateway.modes.write, gateway.timeout_seconds = "timeout_after_booking", 0
    order = await refund_order(admin, order)
    assert (order["status"], order["amendment"]["status"]) == ("ticketed", "processing")
    clock.advance(timedelta(minutes=1))

    await server.run_jobs()

    assert (await reload_order(admin, order))["status"] == "refunded"


async def test_open_refund_blocks_another_although_the_clock_went_back(admin, gateway, clock):
    order = await book_flight(admin)
    gateway.modes.write = "reject"
    await refund_order(admin, order)
    clock.advance(timedelta(minutes=-1))
    gateway.modes.write = "pending"

    order = await refund_order(admin, order)

    assert (order["amendment"]["status"], order["can_refund"]) == ("processing", False)


async def test_admin_refunds_an_employees_order_from_the_employees_points(admin, colleague):
    order = await refund_order(admin, await book_flight(colleague))

    assert order["status"] == "refunded"
    assert (await get_points_balance(colleague), await get_points_balance(admin)) == (0, 0)


async def test_approver_cannot_refund_an_employees_order(traveller, approver):
    assert get_error(await post_refund_quote(approver, await book_flight(traveller))) == (403, "forbidden")


async def test_second_refund_after_a_refusal_reaches_the_supplier(admin, gateway):
    order, headers = await book_flight(admin), create_idempotency_header()
    gateway.modes.write = "reject"
    await post_refund(admin, order, await quote_refund(admin, order), headers)
    gateway.modes.write = "normal"

    response = await post_refund(admin, order, await quote_refund(admin, order), headers)

    assert response.json()["status"] == "refunded"
