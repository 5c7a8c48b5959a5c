import pytest

from dev.api_client import decide_approval
from tests.concurrency import list_outcomes, send_concurrently
from tests.factories import (
    MEAL_QUERY,
    book_flight,
    book_transfer,
    change_flight,
    create_approved_trip,
    find_flight,
    find_transfer,
    get_points_balance,
    quote_change,
    reload_order,
    search_offers,
)
from tests.responses import get_error, post_change, post_order
from tests.travel.budgets.factories import build_violation, create_budget, get_usage, update_budget

REASON = "The client is waiting"


async def test_order_equal_to_the_remainder_is_in_policy(admin, traveller):
    await create_budget(admin, 800_00, traveller)

    assert (await book_flight(traveller, 800_00))["status"] == "ticketed"


async def test_order_one_fen_above_the_remainder_needs_a_reason(admin, traveller):
    await create_budget(admin, 799_99, traveller)

    response = await post_order(traveller, await find_flight(traveller, 800_00))

    assert get_error(response) == (422, "reason_required")
    assert await get_usage(admin) == (0, 0)


async def test_checkout_above_the_remainder_has_the_violation_and_no_points(admin, approver, traveller):
    await create_budget(admin, 1599_99, traveller)
    await book_flight(traveller, 800_00)

    checkout = await traveller.get_json(f"/offers/{(await find_flight(traveller, 800_00))['id']}")

    verdict = checkout["verdict"]
    assert verdict["violations"] == [build_violation(remaining_fen=799_99, actual_fen=800_00)]
    assert (verdict["in_policy"], verdict["points"]) == (False, 0)
    assert [assignee["id"] for assignee in checkout["assignees"]] == [approver.id]


async def test_order_that_awaits_the_supplier_reduces_the_remainder(admin, traveller, gateway):
    await create_budget(admin, 1000_00, traveller)
    gateway.modes.write = "pending"
    await book_flight(traveller, 800_00)

    response = await post_order(traveller, await find_flight(traveller, 620_00))

    assert get_error(response) == (422, "reason_required")


async def test_trips_cost_centre_provides_the_budget(admin, approver, traveller):
    cost_centre = await create_budget(admin, 500_00)
    await create_approved_trip(traveller, approver, cost_centre_id=cost_centre["id"])

    assert (await book_flight(traveller, policy_reason=REASON))["status"] == "pending_approval"


async def test_meal_excess_that_the_traveller_pays_does_not_count(admin, traveller):
    await create_budget(admin, 1_00, traveller)
    offers = await search_offers(traveller, **MEAL_QUERY)
    meal = next(view for view in offers if view["excess_option"])

    checkout = await traveller.get_json(f"/offers/{meal['id']}", pays_excess=True)

    expected = build_violation(remaining_fen=1_00, actual_fen=meal["excess_option"]["company_paid_fen"])
    assert checkout["verdict"]["violations"] == [expected]


async def test_transfer_has_one_violation_for_the_sum_of_its_legs(admin, approver, traveller):
    price_fen = (await find_transfer(traveller))["price_fen"]
    await create_budget(admin, price_fen - 1, traveller)

    order = await book_transfer(traveller, policy_reason=REASON)

    approval = await approver.get_json(f"/approvals/{order['approval']['id']}")
    assert approval["violations"] == [build_violation(remaining_fen=price_fen - 1, actual_fen=price_fen)]


async def test_repriced_order_keeps_the_violation_and_earns_no_points(admin, approver, traveller, gateway):
    await create_budget(admin, 790_00, traveller)
    order = await book_flight(traveller, 800_00, policy_reason=REASON)
    gateway.modes.price_change_fen = -50_00

    approval = await decide_approval(approver, order)

    order = await reload_order(traveller, order)
    expected = [build_violation(remaining_fen=790_00, actual_fen=800_00)]
    assert (order["status"], order["price_fen"]) == ("ticketed", 750_00)
    assert order["verdict"]["violations"] == approval["violations"] == expected
    assert await get_points_balance(traveller) == 0


async def test_report_names_the_budget_violation(admin, approver, traveller):
    await create_budget(admin, 0, traveller)
    await decide_approval(approver, await book_flight(traveller, policy_reason=REASON))

    [violation] = (await admin.get_json("/reports/overview"))["violations"]

    assert violation["name"]["en"] == "Flights over the monthly budget"


async def test_change_quote_compares_its_fee_and_fare_difference_with_the_remainder(admin, traveller):
    await create_budget(admin, 939_00, traveller)
    order = await book_flight(traveller, 800_00)

    quote = await quote_change(traveller, order, await find_flight(traveller, 900_00))

    expected = build_violation(remaining_fen=139_00, actual_fen=140_00)
    assert quote["change"]["verdict"]["violations"] == [expected]


async def test_approved_change_keeps_the_violation(admin, approver, traveller):
    await create_budget(admin, 800_00, traveller)
    order = await change_flight(traveller, await book_flight(traveller), 900_00, policy_reason=REASON)

    approval = await decide_approval(approver, order)

    order = await reload_order(traveller, order)
    expected = [build_violation(remaining_fen=0, actual_fen=140_00)]
    assert order["verdict"]["violations"] == approval["violations"] == expected
    assert (order["status"], await get_points_balance(traveller)) == ("changed", 0)


async def test_cheaper_change_is_in_policy_although_the_budget_is_exceeded(admin, traveller):
    cost_centre = await create_budget(admin, None, traveller)
    order = await book_flight(traveller, 800_00)
    await update_budget(admin, cost_centre, 100_00)

    assert (await change_flight(traveller, order, 620_00))["status"] == "changed"


@pytest.mark.parametrize(("budget_fen", "price_fen"), [(0, 620_00), (5000_00, 900_00)])
async def test_over_budget_order_stays_an_exception_after_a_change_that_needs_no_approval(
    admin, approver, traveller, budget_fen, price_fen
):
    cost_centre = await create_budget(admin, 0, traveller)
    order = await book_flight(traveller, 800_00, policy_reason=REASON)
    await decide_approval(approver, order)
    await update_budget(admin, cost_centre, budget_fen)

    order = await change_flight(traveller, order, price_fen)

    assert (order["status"], order["policy_reason"]) == ("changed", REASON)
    assert order["verdict"]["violations"] == [build_violation(remaining_fen=0, actual_fen=800_00)]
    assert (order["verdict"]["in_policy"], await get_points_balance(traveller)) == (False, 0)


async def test_free_change_of_an_over_budget_order_is_quoted_without_points(admin, approver, traveller):
    await create_budget(admin, 0, traveller)
    order = await book_flight(traveller, 800_00, policy_reason=REASON)
    await decide_approval(approver, order)

    quote = await quote_change(traveller, order, await find_flight(traveller, 620_00))

    assert (quote["change"]["verdict"]["points"], quote["assignees"]) == (0, [])


async def test_one_of_two_concurrent_orders_gets_the_remainder(server, admin, traveller, colleague):
    await create_budget(admin, 1000_00, traveller, colleague)
    offers = {member.id: await find_flight(member, 800_00) for member in (traveller, colleague)}

    responses = await send_concurrently(
        server,
        *(post_order(member, offers[member.id]) for member in (traveller, colleague)),
        table_name="orders",
    )

    assert list_outcomes(responses) == [(201, None), (422, "reason_required")]
    assert await get_usage(admin) == (800_00, 0)


async def test_one_of_two_concurrent_changes_gets_the_remainder(server, admin, traveller, colleague):
    await create_budget(admin, 1800_00, traveller, colleague)
    requests = []
    for member in (traveller, colleague):
        order = await book_flight(member, 800_00)
        quote = await quote_change(member, order, await find_flight(member, 900_00))
        requests.append(post_change(member, order, quote))

    responses = await send_concurrently(server, *requests, table_name="order_events")

    assert list_outcomes(responses) == [(200, None), (422, "reason_required")]
    assert await get_usage(admin) == (1740_00, 0)
