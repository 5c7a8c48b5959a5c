from datetime import timedelta

import pytest

from dev.api_client import book_offer, create_idempotency_header, join_company, update_employee
from tests.factories import (
    LOS_ANGELES_ROUTE,
    PASSPORT,
    book_flight,
    create_cost_centre,
    find_flight,
    find_room,
    list_ids,
    list_items,
    list_notification_titles,
    reload_order,
    request_out_of_policy_room,
    update_policy,
)
from tests.responses import get_error, list_invalid_fields, list_ledger_entries, post_order


async def test_flight_in_policy_is_ticketed_and_charged(admin):
    order = await book_flight(admin, 800_00)

    assert (order["status"], list_ledger_entries(order)) == ("ticketed", [("charge", 800_00)])


async def test_ticketed_flight_notifies_the_traveller(admin):
    await book_flight(admin)

    assert await list_notification_titles(admin) == ["Your booking is confirmed"]


async def test_room_in_policy_is_confirmed_without_traveller_details(server, admin):
    member = await join_company(server, admin, email="wei@acme.example", name="Wei")

    assert (await book_offer(member, await find_room(member)))["status"] == "confirmed"


async def test_order_records_the_lowest_price_of_its_search(admin):
    order = await book_flight(admin, 900_00)

    lowest = await find_flight(admin, order["lowest_price_fen"])
    assert lowest["is_lowest_price"] is True


@pytest.mark.parametrize("policy_reason", ["", "  "])
async def test_out_of_policy_order_without_a_reason_is_refused(admin, policy_reason):
    response = await post_order(admin, await find_room(admin, 650_00), policy_reason=policy_reason)

    assert get_error(response) == (422, "reason_required")


async def test_out_of_policy_order_is_neither_booked_nor_charged_before_approval(admin, gateway):
    order = await request_out_of_policy_room(admin)

    assert (order["status"], order["ledger_entries"]) == ("pending_approval", [])
    assert await gateway.list_bookings() == []


async def test_policy_tightened_after_the_search_applies_to_the_order(admin):
    offer = await find_flight(admin, 800_00)
    await update_policy(admin, flight_max_domestic_price_fen=700_00)

    assert get_error(await post_order(admin, offer)) == (422, "reason_required")


async def test_order_keeps_its_cap_and_cost_centre_after_they_change(admin):
    cost_centre = await create_cost_centre(admin, name="Sales")
    await update_employee(admin, admin, cost_centre_id=cost_centre["id"])
    order = await book_flight(admin)

    await update_policy(admin, flight_max_domestic_price_fen=700_00)
    await admin.send_json("PUT", f"/admin/cost-centres/{cost_centre['id']}", cost_centre | {"name": "Other"})

    order = await reload_order(admin, order)
    assert (order["verdict"]["cap_fen"], order["cost_centre_name"]) == (2000_00, "Sales")


async def test_repeated_request_returns_the_first_order_after_the_offer_expired(admin, gateway, clock):
    offer, headers = await find_flight(admin), create_idempotency_header()
    first = await post_order(admin, offer, headers)
    clock.advance(timedelta(hours=1))

    repeat = await post_order(admin, offer, headers)

    assert repeat.json()["id"] == first.json()["id"]
    assert len(await gateway.list_bookings()) == 1


async def test_idempotency_key_with_another_body_is_refused(admin):
    headers = create_idempotency_header()
    await post_order(admin, await find_flight(admin, 800_00), headers)

    response = await post_order(admin, await find_flight(admin, 900_00), headers)

    assert get_error(response) == (422, "idempotency_key_reused")


async def test_idempotency_key_of_a_refused_request_can_be_used_again(admin):
    offer, headers = await find_room(admin, 650_00), create_idempotency_header()
    await post_order(admin, offer, headers)

    assert (await post_order(admin, offer, headers, policy_reason="Near the client")).status_code == 201


async def test_order_without_an_idempotency_key_is_refused(admin):
    response = await post_order(admin, await find_flight(admin), {"Accept": "application/json"})

    assert list_invalid_fields(response) == ["idempotency-key"]


async def test_expired_offer_returns_a_fresh_quote_and_orders_nothing(admin, clock, gateway):
    offer = await find_flight(admin, 800_00)
    clock.advance(timedelta(minutes=16))
    gateway.modes.price_change_fen = 50_00

    response = await post_order(admin, offer)

    assert get_error(response) == (409, "offer_expired")
    assert response.json()["checkout"]["offer"]["price_fen"] == 850_00
    assert await list_ids(admin, "/orders") == []


async def test_fresh_quote_books_at_its_new_price(admin, clock, gateway):
    offer = await find_flight(admin, 800_00)
    clock.advance(timedelta(minutes=16))
    gateway.modes.price_change_fen = 50_00
    checkout = (await post_order(admin, offer)).json()["checkout"]

    order = await book_offer(admin, checkout)

    assert (order["status"], order["net_cost_fen"]) == ("ticketed", 850_00)


async def test_price_other_than_the_offers_returns_the_real_price(admin):
    response = await post_order(admin, await find_flight(admin, 800_00), price_fen=1)

    assert (response.status_code, response.json()["checkout"]["offer"]["price_fen"]) == (409, 800_00)


async def test_expired_offer_that_sold_out_is_refused(admin, clock, gateway):
    offer = await find_flight(admin)
    clock.advance(timedelta(minutes=16))
    gateway.modes.is_sold_out = True

    assert get_error(await post_order(admin, offer)) == (409, "supplier_rejected")


async def test_flight_without_a_document_is_blocked(admin):
    await admin.send_json("DELETE", "/me/traveller-details/documents/resident_id")
    offer = await find_flight(admin)

    assert (await admin.get_json(f"/offers/{offer['id']}"))["blocker"] == "traveller_details_required"
    assert get_error(await post_order(admin, offer)) == (409, "booking_blocked")


async def test_international_flight_without_a_passport_is_blocked(admin):
    offer = await find_flight(admin, 6800_00, **LOS_ANGELES_ROUTE)

    assert (await admin.get_json(f"/offers/{offer['id']}"))["blocker"] == "passport_required"
    assert get_error(await post_order(admin, offer)) == (409, "booking_blocked")


async def test_departure_from_shanghai_to_los_angeles_reads_13_00_in_every_response(admin):
    await admin.send_json("PATCH", "/me/traveller-details", {"document": PASSPORT})
    offer = await find_flight(admin, 6800_00, **LOS_ANGELES_ROUTE)

    views = [
        offer,
        await admin.get_json(f"/offers/{offer['id']}"),
        await book_offer(admin, offer),
        *await list_items(admin, "/orders"),
        (await admin.get_json("/home"))["next_order"],
    ]

    departure_times = [view["offer"]["details"]["departure"]["local_time"] for view in views]
    assert departure_times == ["2027-03-05T13:00:00+08:00"] * 5


async def test_order_list_filters_by_type(admin):
    flight = await book_flight(admin)
    await request_out_of_policy_room(admin)

    assert await list_ids(admin, "/orders", type="flight") == [flight["id"]]


async def test_order_list_filters_by_status(admin):
    await book_flight(admin)
    room = await request_out_of_policy_room(admin)

    assert await list_ids(admin, "/orders", status=["pending_approval", "failed"]) == [room["id"]]
