"""The verdict, the points and the savings use the price, the fees of every change and the final fare."""

from dev.api_client import decide_approval
from tests.factories import (
    book_flight,
    book_ride,
    change_flight,
    find_flight,
    list_items,
    quote_change,
    sync_order,
    update_policy,
)


async def test_fees_of_earlier_changes_count_towards_the_cap(admin, traveller):
    await update_policy(admin, flight_max_domestic_price_fen=1000_00)
    order = await book_flight(traveller, 620_00)
    for price_fen in (800_00, 620_00):
        order = await change_flight(traveller, order, price_fen)

    verdict = (await quote_change(traveller, order, await find_flight(traveller, 800_00)))["change"][
        "verdict"
    ]

    assert (verdict["in_policy"], verdict["fees_fen"]) == (False, 90_00 + 40_00 + 90_00)
    assert verdict["violations"][0]["total_excess_fen"] == 20_00


async def test_approved_change_that_fees_put_over_the_cap_stays_out_of_policy(admin, approver, traveller):
    await update_policy(admin, flight_max_domestic_price_fen=900_00)
    pending = await change_flight(traveller, await book_flight(traveller), 900_00, policy_reason="Later")

    order = (await decide_approval(approver, pending))["order"]

    assert (order["status"], order["verdict"]["in_policy"]) == ("changed", False)


async def complete_ride(server, member, *, fare_change_fen):
    server.gateway.modes.final_fare_change_fen = fare_change_fen
    return await sync_order(server, member, await book_ride(member), hours=1)


async def test_ride_that_ends_over_the_cap_is_out_of_policy(server, traveller):
    order = await complete_ride(server, traveller, fare_change_fen=900_00)

    assert (order["verdict"]["in_policy"], order["price_fen"], order["points_earned"]) == (False, 968_00, 0)


async def test_approver_is_told_of_a_ride_that_ends_over_the_cap(server, traveller, approver):
    await complete_ride(server, traveller, fare_change_fen=900_00)

    [notification] = await list_items(approver, "/notifications")

    assert notification["title"]["en"] == "Traveller's ride ended over the limit"
    assert notification["body"]["en"].endswith("Quoted ¥68, charged ¥968, against a limit of ¥150.")


async def test_approver_is_not_told_of_a_higher_fare_within_the_cap(server, traveller, approver):
    await complete_ride(server, traveller, fare_change_fen=82_00)

    assert await list_items(approver, "/notifications") == []
