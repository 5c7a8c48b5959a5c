"""Earned points that were spent before their order is refunded are charged back on the ledger."""

import pytest

from dev.api_client import refund_order
from tests.factories import (
    book_flight,
    earn_points,
    get_points_balance,
    quote_refund,
    reload_order,
    request_out_of_policy_room,
    update_policy,
)
from tests.responses import list_ledger_entries


@pytest.fixture
async def earning_order(admin):
    """Earns 120 points. Later flights earn none."""
    order = await earn_points(admin)
    await update_policy(admin, flight_max_domestic_price_fen=900_00)
    return order


async def test_refund_charges_back_the_points_that_were_spent(admin, earning_order):
    await book_flight(admin, 900_00, points_spent=100)

    refunded = await refund_order(admin, earning_order)

    assert list_ledger_entries(refunded)[-1] == ("points_redemption", 100)
    assert await get_points_balance(admin) == 0


async def test_refund_quote_states_the_chargeback(admin, earning_order):
    await book_flight(admin, 900_00, points_spent=100)

    quote = await quote_refund(admin, earning_order)

    assert (quote["points_charged_back"], quote["cost_change_fen"]) == (100, -720_00 + 100)


async def test_points_of_a_withdrawn_order_settle_the_chargeback(admin, earning_order):
    pending = await request_out_of_policy_room(admin, points_spent=120)
    await refund_order(admin, earning_order)

    await admin.send_json("POST", f"/orders/{pending['id']}/withdraw")

    assert (await reload_order(admin, earning_order))["net_cost_fen"] == 80_00
    assert await get_points_balance(admin) == 0


async def test_refunding_both_orders_leaves_only_their_fees(admin, earning_order):
    spending_order = await book_flight(admin, 900_00, points_spent=120)
    await refund_order(admin, earning_order)

    await refund_order(admin, spending_order)

    costs = [(await reload_order(admin, order))["net_cost_fen"] for order in (earning_order, spending_order)]
    assert (costs, await get_points_balance(admin)) == ([80_00, 90_00], 0)
