from datetime import datetime

import pytest

from dev.api_client import book_offer, decide_approval, refund_order
from tests.concurrency import send_concurrently
from tests.factories import (
    TRAIN_QUERY,
    book_flight,
    book_train,
    find_train,
    quote_change,
    reload_order,
    update_policy,
)
from tests.responses import (
    get_error,
    list_invalid_fields,
    list_ledger_entries,
    post_change,
    post_order,
    send_request,
)


async def test_train_is_ticketed_with_the_preferred_seat(admin):
    order = await book_train(admin, seat_preference="window", mail_to_company=True)

    assert (order["status"], order["net_cost_fen"], order["mail_to_company"]) == ("ticketed", 553_00, True)
    assert order["booking"]["seat"]["number"][-1] in "AF"


async def test_mail_to_company_is_ignored_for_a_flight(admin):
    assert (await book_flight(admin, mail_to_company=True))["mail_to_company"] is False


async def test_train_refund_posts_the_quoted_fee(admin):
    order = await refund_order(admin, await book_train(admin))

    assert list_ledger_entries(order) == [("charge", 553_00), ("refund", -553_00), ("supplier_fee", 27_50)]


async def test_search_by_station_needs_no_city_and_returns_only_that_station(admin):
    stations = {
        "origin_station_id": "beijing-south-station",
        "destination_station_id": "shanghai-hongqiao-station",
    }

    result = await admin.get_json("/offers", type="train", departure_date="2027-03-05", **stations)

    trains = [view["offer"]["details"] for view in result["offers"]]
    assert {(train["departure"]["station"]["id"], train["arrival"]["station"]["id"]) for train in trains} == {
        tuple(stations.values())
    }


async def test_unknown_station_is_a_field_error(admin):
    response = await admin.client.get("/offers", params=TRAIN_QUERY | {"origin_station_id": "PEK"})

    assert list_invalid_fields(response) == ["origin_station_id"]


@pytest.mark.parametrize(
    ("departure_date", "expected_opening"),
    [("2027-03-15", None), ("2027-03-16", "2027-03-02T00:00:00+08:00")],
)
async def test_date_beyond_the_sales_window_says_when_sales_open(admin, departure_date, expected_opening):
    result = await admin.get_json("/offers", **TRAIN_QUERY | {"departure_date": departure_date})

    assert (result["sales_open_at"], result["offers"] == []) == (expected_opening, bool(expected_opening))


async def test_points_cap_is_the_fare_of_the_highest_allowed_class_on_the_train(admin):
    await update_policy(admin, train_max_seat="soft_sleeper")

    order = await book_train(admin)

    assert (order["verdict"]["cap_fen"], order["points_earned"]) == (930_00, 37)


async def test_class_above_the_policy_is_booked_after_approval(traveller, approver):
    order = await book_train(traveller, 930_00, policy_reason="I work on board", seat_preference="aisle")
    assert order["verdict"]["violations"] == [
        {"kind": "seat_class", "limit": "second_class", "actual": "first_class"}
    ]

    await decide_approval(approver, order)

    assert (await reload_order(traveller, order))["booking"]["seat"]["number"][-1] in "CD"


async def test_sold_out_class_without_a_waitlist_is_refused(admin):
    response = await post_order(admin, await find_train(admin, 2158_00), policy_reason="Urgent")

    assert get_error(response) == (409, "booking_blocked")


async def test_overlapping_ticket_is_refused_with_the_conflicting_train(admin):
    await book_train(admin, 553_00)
    offer = await find_train(admin, 576_00)

    response = await post_order(admin, offer)

    assert get_error(response) == (409, "train_overlap")
    assert "G1, which departs at 08:00 on 2027-03-05" in response.json()["message"]
    assert (await admin.get_json(f"/offers/{offer['id']}"))["overlap_message"]["en"] == response.json()[
        "message"
    ]


async def test_refunded_ticket_overlaps_nothing(admin):
    await refund_order(admin, await book_train(admin, 553_00))

    assert (await book_offer(admin, await find_train(admin, 576_00)))["status"] == "ticketed"


async def test_concurrent_overlapping_orders_book_one_ticket(server, admin):
    offers = [await find_train(admin, price_fen) for price_fen in (553_00, 576_00)]

    responses = await send_concurrently(
        server, *(post_order(admin, offer) for offer in offers * 2), table_name="orders"
    )

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


async def test_change_to_an_overlapping_train_is_refused_when_it_is_confirmed(admin):
    order = await book_train(admin, 598_00)
    quote = await quote_change(admin, order, await find_train(admin, 576_00))
    await book_train(admin, 553_00)

    assert get_error(await post_change(admin, order, quote)) == (409, "train_overlap")


async def test_change_that_awaits_approval_holds_its_train(traveller):
    order = await book_train(traveller, 598_00)
    quote = await quote_change(traveller, order, await find_train(traveller, 930_00))
    await traveller.send_json(
        "POST", f"/orders/{order['id']}/change", {"quote_id": quote["id"], "policy_reason": "Earlier"}
    )

    assert get_error(await post_order(traveller, await find_train(traveller, 576_00))) == (
        409,
        "train_overlap",
    )


async def test_change_to_a_later_date_posts_the_fee_on_the_lower_fare_and_the_difference(admin, clock):
    order = await book_train(admin, 598_00)
    clock.set_now(datetime.fromisoformat("2027-03-05T09:00+08:00"))
    quote = await quote_change(admin, order, await find_train(admin, 553_00, departure_date="2027-03-06"))

    order = (await post_change(admin, order, quote)).json()

    assert list_ledger_entries(order)[1:] == [("fare_difference", -45_00), ("supplier_fee", 83_00)]


async def test_ticket_is_changed_once(admin):
    order = await book_train(admin, 553_00)
    order = (
        await post_change(admin, order, await quote_change(admin, order, await find_train(admin, 576_00)))
    ).json()

    form = {"offer_id": (await find_train(admin, 598_00))["id"]}
    response = await send_request(admin, "POST", f"/orders/{order['id']}/change-quote", form)

    assert (order["status"], order["can_change"]) == ("changed", False)
    assert get_error(response) == (409, "supplier_rejected")


@pytest.mark.parametrize(
    ("now", "expected_flags"),
    [("2027-03-05T23:00+08:00", (False, True)), ("2027-03-06T00:01+08:00", (False, False))],
)
async def test_departed_ticket_is_changeable_on_the_day_of_travel_only(admin, clock, now, expected_flags):
    order = await book_train(admin)
    clock.set_now(datetime.fromisoformat(now))

    order = await reload_order(admin, order)

    assert (order["can_refund"], order["can_change"]) == expected_flags
