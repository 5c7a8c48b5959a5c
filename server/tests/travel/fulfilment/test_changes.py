from datetime import timedelta

import pytest

from dev.api_client import book_offer, decide_approval
from tests.factories import (
    FLIGHT_QUERY,
    HOTEL_QUERY,
    book_flight,
    book_train,
    change_flight,
    create_approved_trip,
    find_flight,
    find_room,
    find_train,
    get_points_balance,
    quote_change,
    quote_refund,
    reload_order,
    request_out_of_policy_change,
    search_offers,
    update_policy,
)
from tests.responses import (
    get_error,
    list_assignee_ids,
    list_ledger_entries,
    post_change,
    post_decision,
    send_request,
)


@pytest.fixture
async def order(traveller):
    return await book_flight(traveller, 800_00)


async def test_change_quote_totals_the_fee_and_the_fare_difference(traveller, order):
    quote = await quote_change(traveller, order, await find_flight(traveller, 900_00))

    assert (quote["fee_fen"], quote["change"]["fare_difference_fen"], quote["total_fen"]) == (
        40_00,
        100_00,
        140_00,
    )


@pytest.mark.parametrize("price_fen", [900_00, 620_00])
async def test_change_posts_the_fare_difference_and_the_fee(traveller, order, price_fen):
    changed = await change_flight(traveller, order, price_fen)

    assert changed["status"] == "changed"
    assert list_ledger_entries(changed)[1:] == [
        ("fare_difference", price_fen - 800_00),
        ("supplier_fee", 40_00),
    ]


@pytest.mark.parametrize(("price_fen", "expected_points"), [(900_00, 106), (620_00, 134)])
async def test_change_recomputes_the_points(traveller, order, price_fen, expected_points):
    await change_flight(traveller, order, price_fen)

    assert await get_points_balance(traveller) == expected_points


async def test_longer_stay_is_charged_the_extra_night(admin):
    order = await book_offer(admin, await find_room(admin, 450_00))
    quote = await quote_change(admin, order, await find_room(admin, 900_00, check_out_date="2027-03-07"))

    changed = (await post_change(admin, order, quote)).json()

    assert (changed["status"], changed["net_cost_fen"]) == ("changed", 900_00)


async def test_change_to_another_route_is_refused(traveller, order):
    query = FLIGHT_QUERY | {"destination_city_id": "chengdu"}
    form = {"offer_id": (await search_offers(traveller, **query))[0]["id"]}

    response = await send_request(traveller, "POST", f"/orders/{order['id']}/change-quote", form)

    assert get_error(response) == (422, "incompatible_change")


async def test_expired_change_quote_returns_a_fresh_one(traveller, order, clock, gateway):
    quote = await quote_change(traveller, order, await find_flight(traveller, 900_00))
    clock.advance(timedelta(minutes=11))
    gateway.modes.price_change_fen = 10_00

    response = await post_change(traveller, order, quote)

    assert (get_error(response), response.json()["quote"]["total_fen"]) == ((409, "quote_expired"), 150_00)


async def test_change_that_the_supplier_refuses_keeps_the_old_booking(traveller, order, gateway):
    gateway.modes.write = "reject"

    result = await change_flight(traveller, order, 900_00)

    assert (result["status"], result["price_fen"], result["amendment"]["status"]) == (
        "ticketed",
        800_00,
        "failed",
    )


async def test_change_to_a_date_outside_the_required_trip_is_blocked(admin, traveller, order):
    await create_approved_trip(traveller, admin)
    await update_policy(admin, require_request=True)
    quote = await quote_change(traveller, order, await find_flight(traveller, departure_date="2027-03-08"))

    assert quote["blocker"] == "trip_required"
    assert get_error(await post_change(traveller, order, quote)) == (409, "booking_blocked")


async def test_order_changed_to_a_date_outside_its_trip_stays_on_it(admin, colleague):
    trip = await create_approved_trip(colleague, admin)
    order = await book_flight(colleague)
    quote = await quote_change(colleague, order, await find_flight(colleague, departure_date="2027-03-08"))

    changed = (await post_change(colleague, order, quote)).json()

    assert quote["exceeded_trip"]["id"] == changed["trip_id"] == trip["id"]


async def test_quote_of_a_change_within_the_trip_names_no_trip(admin, colleague):
    await create_approved_trip(colleague, admin)
    order = await book_flight(colleague)

    quote = await quote_change(colleague, order, await find_flight(colleague, departure_date="2027-03-07"))

    assert quote["exceeded_trip"] is None


async def test_search_for_a_change_omits_the_held_ticket(traveller, order):
    offers = (await traveller.get_json("/offers", changed_order_id=order["id"], **FLIGHT_QUERY))["offers"]

    assert 800_00 not in [view["offer"]["price_fen"] for view in offers]


async def test_non_refundable_room_cannot_be_changed(admin):
    offers = await search_offers(admin, **HOTEL_QUERY)
    room = next(
        view for view in offers if view["verdict"]["in_policy"] and not view["offer"]["refund_fee_tiers"]
    )

    assert (await book_offer(admin, room))["can_change"] is False


async def test_train_changed_in_its_last_8_days_has_no_free_refund(admin):
    order = await book_train(admin)
    quote = await quote_change(admin, order, await find_train(admin, departure_date="2027-03-14"))

    changed = (await post_change(admin, order, quote)).json()

    assert changed["offer"]["refund_fee_tiers"][0]["fee_fen"] == 27_50
    assert (await quote_refund(admin, order))["fee_fen"] == 27_50


async def test_out_of_policy_change_without_a_reason_is_refused(traveller, order):
    quote = await quote_change(traveller, order, await find_flight(traveller, 2180_00))

    assert get_error(await post_change(traveller, order, quote)) == (422, "reason_required")


async def test_change_pending_approval_keeps_the_old_booking(traveller, order):
    pending = await request_out_of_policy_change(traveller, order)

    assert (pending["status"], pending["net_cost_fen"]) == ("ticketed", 800_00)
    assert pending["amendment"]["status"] == "pending_approval"


async def test_change_pending_approval_blocks_a_refund(traveller, order):
    pending = await request_out_of_policy_change(traveller, order)

    assert pending["can_refund"] is False


async def test_change_approved_after_its_quote_expired_completes(traveller, approver, order, clock):
    pending = await request_out_of_policy_change(traveller, order)
    clock.advance(timedelta(hours=2))

    changed = (await decide_approval(approver, pending))["order"]

    assert (changed["status"], changed["net_cost_fen"], changed["points_earned"]) == ("changed", 2220_00, 0)


async def test_approving_a_change_whose_fee_rose_asks_again(traveller, approver, order, clock):
    pending = await request_out_of_policy_change(traveller, order)
    clock.advance(timedelta(days=3))

    response = await post_decision(approver, pending, amount_fen=pending["amendment"]["total_fen"])

    assert (response.status_code, response.json()["price_increase"]) == (409, {"amount_fen": 1460_00})


async def test_approved_change_that_sold_out_keeps_the_old_booking(traveller, approver, order, gateway):
    pending = await request_out_of_policy_change(traveller, order)
    gateway.modes.is_sold_out = True

    approval = await decide_approval(approver, pending)

    assert (approval["order"]["status"], approval["amendment"]["failure_reason"]) == ("ticketed", "sold_out")


async def test_rejected_change_keeps_the_old_booking(traveller, approver, order):
    await decide_approval(approver, await request_out_of_policy_change(traveller, order), "reject", "No")

    order = await reload_order(traveller, order)
    assert (order["status"], order["amendment"]["status"], order["can_change"]) == (
        "ticketed",
        "cancelled",
        True,
    )


async def test_withdrawn_change_keeps_the_old_booking(traveller, order):
    await request_out_of_policy_change(traveller, order)

    order = await traveller.send_json("POST", f"/orders/{order['id']}/withdraw")

    assert (order["status"], order["approval"]["status"]) == ("ticketed", "withdrawn")


async def test_admins_change_for_an_employee_goes_to_the_employees_approver(admin, approver, order):
    assert list_assignee_ids(await request_out_of_policy_change(admin, order)) == [approver.id]


async def test_admin_cannot_approve_a_change_that_they_requested_for_an_employee(admin, order):
    pending = await request_out_of_policy_change(admin, order)

    response = await post_decision(admin, pending, amount_fen=pending["amendment"]["total_fen"])

    assert get_error(response) == (403, "own_approval")
