from dev.api_client import refund_order
from tests.factories import book_flight, get_points_balance


async def test_refund_reverses_earned_points(traveller):
    order = await book_flight(traveller)
    assert await get_points_balance(traveller) == 120

    await refund_order(traveller, order)

    assert await get_points_balance(traveller) == 0


async def test_refunded_order_costs_only_its_fee(traveller):
    order = await book_flight(traveller, 900_00)

    refunded = await refund_order(traveller, order)

    assert (refunded["status"], refunded["net_cost_fen"]) == ("refunded", 90_00)
