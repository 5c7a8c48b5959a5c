from datetime import timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st

from dev.api_client import book_offer, refund_order
from farelane.points.rules import calculate_spendable_points
from tests.factories import (
    book_flight,
    change_flight,
    earn_points,
    find_flight,
    get_points_balance,
    list_items,
    quote_refund,
    request_out_of_policy_room,
    update_policy,
)
from tests.responses import get_error, list_invalid_fields, list_ledger_entries, post_order


@given(st.integers(-(10**9), 10**9), st.integers(0, 10**9))
def test_spendable_points_are_the_most_that_balance_and_half_the_price_allow(balance, price_fen):
    points = calculate_spendable_points(balance=balance, price_fen=price_fen)

    assert 0 <= points <= max(balance, 0)
    assert points * 2 <= price_fen
    assert points + 1 > balance or (points + 1) * 2 > price_fen


async def test_flight_of_800_under_a_cap_of_1000_earns_20_points(admin):
    await update_policy(admin, flight_max_domestic_price_fen=1000_00)

    await book_flight(admin, 800_00)

    assert (await admin.get_json("/points"))["balance"] == 20


async def test_order_earns_at_most_5_percent_of_its_price(admin):
    await update_policy(admin, flight_max_domestic_price_fen=100_000_00)

    assert (await book_flight(admin, 800_00))["points_earned"] == 40_00


async def test_spent_points_reduce_the_net_cost_but_not_the_points_earned(admin):
    await earn_points(admin)

    order = await book_flight(admin, 900_00, points_spent=120)

    assert list_ledger_entries(order) == [("charge", 900_00), ("points_redemption", -120)]
    assert order["points_earned"] == 110


async def test_spending_more_than_the_balance_is_refused(admin):
    await earn_points(admin)

    response = await post_order(admin, await find_flight(admin), points_spent=121)

    assert get_error(response) == (422, "too_many_points")


async def test_spending_negative_points_is_a_field_error(admin):
    response = await post_order(admin, await find_flight(admin), points_spent=-1)

    assert list_invalid_fields(response) == ["points_spent"]


@pytest.fixture
async def large_balance(admin):
    """Gives `admin` 44,400 points, which is more than half of an ¥800 flight."""
    await update_policy(admin, flight_max_domestic_price_fen=100_000_00)
    for day in range(10, 16):
        await book_offer(admin, await find_flight(admin, 1480_00, departure_date=f"2027-03-{day}"))


@pytest.mark.usefixtures("large_balance")
async def test_spending_more_than_half_of_the_price_is_refused(admin):
    response = await post_order(admin, await find_flight(admin, 800_00), points_spent=400_01)

    assert get_error(response) == (422, "too_many_points")


@pytest.mark.usefixtures("large_balance")
async def test_change_to_a_lower_price_returns_the_points_above_its_half(admin):
    order = await book_flight(admin, 800_00, points_spent=400_00)

    changed = await change_flight(admin, order, 620_00)

    assert (changed["points_spent"], changed["net_cost_fen"]) == (310_00, 620_00 - 310_00 + 40_00)


@pytest.mark.usefixtures("large_balance")
async def test_refund_quote_shows_a_fee_above_what_the_company_paid_as_a_higher_cost(admin, clock):
    order = await book_flight(admin, 620_00, points_spent=310_00)
    clock.advance(timedelta(days=3))

    assert (await quote_refund(admin, order))["cost_change_fen"] == 370_00 - 310_00


async def test_refund_returns_spent_points_and_reverses_their_redemption(admin):
    await earn_points(admin)

    order = await refund_order(admin, await book_flight(admin, 900_00, points_spent=100))

    assert (await get_points_balance(admin), order["net_cost_fen"]) == (120, 90_00)


async def test_failed_booking_returns_spent_points(admin, gateway):
    await earn_points(admin)
    gateway.modes.write = "reject"

    order = await book_flight(admin, points_spent=120)

    assert (await get_points_balance(admin), order["ledger_entries"]) == (120, [])


async def test_points_are_deducted_at_submission(admin):
    await earn_points(admin)

    await request_out_of_policy_room(admin, points_spent=120)

    assert await get_points_balance(admin) == 0


async def test_points_are_returned_on_withdrawal(admin):
    await earn_points(admin)
    order = await request_out_of_policy_room(admin, points_spent=120)

    await admin.send_json("POST", f"/orders/{order['id']}/withdraw")

    assert await get_points_balance(admin) == 120


async def test_wallet_and_profile_equal_the_sum_of_the_transactions(admin):
    first_order = await earn_points(admin)
    await book_flight(admin, 900_00, points_spent=120)
    await refund_order(admin, first_order)

    transactions = [(item["kind"], item["delta"]) for item in await list_items(admin, "/points/transactions")]

    assert transactions == [("reverse", -110), ("earn", 110), ("spend", -120), ("earn", 120)]
    assert await admin.get_json("/points") == {
        "balance": 0,
        "value_fen": 0,
        "total_earned": 120,
        "total_spent": 120,
    }
    assert await get_points_balance(admin) == 0
