import pytest

from dev.api_client import book_offer, decide_approval, refund_order
from tests.factories import MEAL_QUERY, find_meal, find_room, reload_order, search_offers
from tests.responses import get_error, list_invalid_fields, list_ledger_entries, post_order, send_request


async def test_restaurants_are_listed_by_distance(admin):
    offers = await search_offers(admin, **MEAL_QUERY)

    distances = [view["offer"]["details"]["distance_metres"] for view in offers]
    assert len(distances) > 10
    assert distances == sorted(distances)


async def test_search_without_a_time_is_for_the_current_minute(admin):
    offers = (await admin.get_json("/offers", type="meal", latitude=31.24, longitude=121.5))["offers"]

    assert offers[0]["offer"]["details"]["dining_time"] == "2027-03-01T10:00:00+08:00"


@pytest.mark.parametrize(
    ("query", "expected_field"),
    [
        ({"diner_count": 0}, "diner_count"),
        ({"diner_count": 21}, "diner_count"),
        ({"dining_date": "2027-03-01", "dining_time": "09:00"}, "dining_time"),
    ],
)
async def test_invalid_party_or_time_is_a_field_error(admin, query, expected_field):
    assert list_invalid_fields(await admin.client.get("/offers", params=MEAL_QUERY | query)) == [
        expected_field
    ]


async def test_meal_under_the_cap_is_confirmed_with_a_voucher(admin):
    order = await book_offer(admin, await find_meal(admin, 136_00))

    assert (order["status"], order["net_cost_fen"]) == ("confirmed", 136_00)
    assert (len(order["booking"]["voucher_code"]), order["can_change"]) == (8, False)


async def test_meal_earns_the_points_of_one_diner(admin):
    order = await book_offer(admin, await find_meal(admin, 136_00))

    assert order["points_earned"] == 3


async def test_meal_over_the_cap_states_both_choices(admin):
    offer = await find_meal(admin, 276_00)

    checkout = await admin.get_json(f"/offers/{offer['id']}", pays_excess=True)

    assert (offer["verdict"]["in_policy"], offer["company_paid_fen"]) == (False, 276_00)
    assert offer["excess_option"] == {
        "company_paid_fen": 200_00,
        "traveller_paid_fen": 76_00,
        "in_policy": True,
    }
    assert (checkout["verdict"]["in_policy"], checkout["price_after_points_fen"]) == (True, 200_00)


async def test_paying_the_excess_charges_only_the_cap(admin):
    order = await book_offer(admin, await find_meal(admin, 276_00), pays_excess=True)

    assert (order["price_fen"], order["verdict"]["traveller_paid_fen"]) == (200_00, 76_00)


async def test_refund_after_paying_the_excess_returns_only_the_cap(admin):
    order = await book_offer(admin, await find_meal(admin, 276_00), pays_excess=True)

    assert list_ledger_entries(await refund_order(admin, order)) == [("charge", 200_00), ("refund", -200_00)]


async def test_approval_charges_the_full_amount(traveller, approver):
    order = await book_offer(traveller, await find_meal(traveller, 276_00), policy_reason="Client dinner")

    await decide_approval(approver, order)

    assert (await reload_order(traveller, order))["net_cost_fen"] == 276_00


async def test_party_over_the_diner_limit_needs_approval_and_keeps_its_excess(traveller, approver):
    offer = await find_meal(traveller, 7 * 138_00, diner_count=7)
    order = await book_offer(traveller, offer, pays_excess=True, policy_reason="Team dinner")

    await decide_approval(approver, order)

    assert order["verdict"]["violations"] == [{"kind": "diner_count", "limit": 6, "actual": 7}]
    assert (await reload_order(traveller, order))["net_cost_fen"] == 700_00


async def test_excess_cannot_be_paid_for_another_travel_type(admin):
    response = await post_order(admin, await find_room(admin, 650_00), pays_excess=True)

    assert get_error(response) == (422, "reason_required")


async def test_meal_has_no_change_quote(admin):
    order = await book_offer(admin, await find_meal(admin))
    form = {"offer_id": (await find_meal(admin, dining_time="19:00"))["id"]}

    response = await send_request(admin, "POST", f"/orders/{order['id']}/change-quote", form)

    assert get_error(response) == (409, "supplier_rejected")
