from dev.api_client import decide_approval
from tests.factories import (
    FLIGHT_QUERY,
    MEAL_QUERY,
    book_flight,
    create_approved_trip,
    find_flight,
    find_transfer,
    search_offers,
)
from tests.responses import get_error
from tests.travel.budgets.factories import build_violation, create_budget


async def test_offer_above_the_remainder_has_the_verdict_of_its_checkout(admin, traveller):
    await create_budget(admin, 1599_99, traveller)
    await book_flight(traveller, 800_00)

    offer = await find_flight(traveller, 800_00)

    assert offer["verdict"]["violations"] == [build_violation(remaining_fen=799_99, actual_fen=800_00)]
    assert offer["verdict"] == (await traveller.get_json(f"/offers/{offer['id']}"))["verdict"]


async def test_offer_equal_to_the_remainder_is_in_policy_with_points(admin, traveller):
    await create_budget(admin, 800_00, traveller)

    verdict = (await find_flight(traveller, 800_00))["verdict"]

    assert (verdict["in_policy"], verdict["points"]) == (True, 120)


async def test_transfer_is_checked_on_the_sum_of_its_legs(admin, traveller):
    await create_budget(admin, (await find_transfer(traveller))["price_fen"] - 1, traveller)

    transfer = await find_transfer(traveller)

    assert (transfer["in_policy"], transfer["points"]) == (False, 0)


async def test_meals_excess_option_above_the_remainder_is_out_of_policy(admin, traveller):
    await create_budget(admin, 199_99, traveller)

    offers = await search_offers(traveller, **MEAL_QUERY)

    assert {view["excess_option"]["in_policy"] for view in offers if view["excess_option"]} == {False}


async def test_search_for_a_change_checks_only_the_fare_difference(admin, traveller):
    await create_budget(admin, 900_00, traveller)
    order = await book_flight(traveller, 800_00)

    within, above = [
        (await find_flight(traveller, price_fen, changed_order_id=order["id"]))["verdict"]
        for price_fen in (900_00, 1480_00)
    ]

    assert within["in_policy"]
    assert above["violations"] == [build_violation(remaining_fen=100_00, actual_fen=680_00)]


async def test_search_for_a_change_of_an_over_budget_order_shows_no_points(admin, approver, traveller):
    await create_budget(admin, 0, traveller)
    order = await book_flight(traveller, 800_00, policy_reason="The client is waiting")
    await decide_approval(approver, order)

    verdict = (await find_flight(traveller, 620_00, changed_order_id=order["id"]))["verdict"]

    assert (verdict["in_policy"], verdict["points"]) == (True, 0)


async def test_admins_search_for_a_change_uses_the_travellers_trip(admin, approver, traveller):
    trip = await create_approved_trip(traveller, approver)
    order = await book_flight(traveller)

    response = await admin.get_json("/offers", **FLIGHT_QUERY, changed_order_id=order["id"])

    assert response["trip"]["id"] == trip["id"]


async def test_search_for_a_change_of_a_colleagues_order_is_not_found(traveller, colleague):
    order = await book_flight(traveller)

    response = await colleague.client.get("/offers", params=FLIGHT_QUERY | {"changed_order_id": order["id"]})

    assert get_error(response) == (404, "not_found")
