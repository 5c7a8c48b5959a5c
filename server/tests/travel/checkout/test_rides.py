import pytest

from dev.api_client import decide_approval, refund_order
from tests.factories import (
    RIDE_QUERY,
    book_ride,
    get_points_balance,
    list_notification_titles,
    reload_order,
    search_offers,
    sync_order,
)
from tests.responses import (
    get_error,
    list_invalid_fields,
    list_ledger_entries,
    post_waitlist_cancellation,
    send_request,
)


def get_ride_state(order):
    return order["booking"]["ride_status"]["state"]


async def test_quotes_come_from_several_providers_by_price(admin):
    offers = [view["offer"] for view in await search_offers(admin, **RIDE_QUERY)]

    assert [offer["price_fen"] for offer in offers] == sorted(offer["price_fen"] for offer in offers)
    assert len({offer["supplier"]["id"] for offer in offers}) == 3


async def test_current_location_is_the_pickup(admin):
    result = await admin.get_json(
        "/offers", type="car", latitude=31.2381, longitude=121.5012, drop_off_place_id="PVG"
    )

    pickup = result["offers"][0]["offer"]["details"]["pickup"]
    assert (pickup["name"]["en"], pickup["coordinates"]["latitude"]) == ("Near Lujiazui", 31.2381)


@pytest.mark.parametrize(
    ("query", "expected_field"),
    [
        ({"drop_off_place_id": "SHA"}, "place_id"),
        ({"latitude": 31.2, "drop_off_place_id": "SHA"}, "longitude"),
        ({"latitude": "nan", "longitude": 121, "drop_off_place_id": "SHA"}, "latitude"),
        ({"place_id": "SHA", "drop_off_place_id": "SHA"}, "drop_off_place_id"),
        ({"place_id": "SHA", "drop_off_place_id": "PEK"}, "drop_off_place_id"),
        ({"place_id": "SHA", "drop_off_place_id": "unknown"}, "drop_off_place_id"),
    ],
)
async def test_invalid_route_is_a_field_error(admin, query, expected_field):
    assert list_invalid_fields(await admin.client.get("/offers", params={"type": "car"} | query)) == [
        expected_field
    ]


async def test_ride_progresses_from_matching_to_completion_and_is_charged_once_matched(server, admin):
    orders = [await book_ride(admin)]

    for seconds in (10, 4 * 60, 60, 35 * 60):
        orders.append(await sync_order(server, admin, orders[0], seconds=seconds))

    assert [
        (get_ride_state(order), order["status"], order["net_cost_fen"], order["can_refund"])
        for order in orders
    ] == [
        ("matching", "waitlisted", 0, False),
        ("driver_en_route", "confirmed", 68_00, True),
        ("driver_arrived", "confirmed", 68_00, True),
        ("in_progress", "confirmed", 68_00, False),
        ("completed", "confirmed", 68_00, False),
    ]


async def test_completed_ride_has_its_drivers_plate(server, admin):
    order = await sync_order(server, admin, await book_ride(admin), hours=1)

    assert order["booking"]["ride_status"]["driver"]["plate"].startswith("沪")


async def test_ride_keeps_its_note_for_the_driver(server, admin):
    order = await sync_order(server, admin, await book_ride(admin, driver_note="Gate 3"), hours=1)

    assert order["options"]["driver_note"] == "Gate 3"


async def test_unmatched_ride_is_cancelled_free(admin):
    order = (await post_waitlist_cancellation(admin, await book_ride(admin))).json()

    assert (order["status"], get_ride_state(order), order["ledger_entries"]) == ("cancelled", "cancelled", [])


async def test_matched_ride_is_cancelled_for_its_fee(server, admin):
    order = await refund_order(admin, await sync_order(server, admin, await book_ride(admin), seconds=10))

    assert (order["status"], order["net_cost_fen"], await get_points_balance(admin)) == ("refunded", 5_00, 0)


async def test_ride_in_progress_has_no_refund_quote(server, admin):
    order = await sync_order(server, admin, await book_ride(admin), minutes=10)

    assert get_error(await send_request(admin, "POST", f"/orders/{order['id']}/refund-quote")) == (
        409,
        "supplier_rejected",
    )


async def test_ride_without_a_driver_is_cancelled_uncharged(server, admin, gateway):
    gateway.modes.has_no_driver = True

    order = await sync_order(server, admin, await book_ride(admin), seconds=60)

    assert (order["cancellation_reason"], get_ride_state(order), order["ledger_entries"]) == (
        "no_driver",
        "no_driver",
        [],
    )
    assert await list_notification_titles(admin) == ["No driver was found"]


@pytest.mark.parametrize(("change_fen", "expected_points"), [(25_50, 5), (-20_00, 10), (100_00, 0)])
async def test_final_fare_posts_its_difference_once_and_recomputes_points(
    server, admin, gateway, change_fen, expected_points
):
    gateway.modes.final_fare_change_fen = change_fen
    order = await sync_order(server, admin, await book_ride(admin), hours=1)

    order = await sync_order(server, admin, order, hours=1)

    assert list_ledger_entries(order) == [("charge", 68_00), ("fare_difference", change_fen)]
    assert order["price_fen"] == 68_00 + change_fen
    assert await get_points_balance(admin) == expected_points


async def test_ride_over_the_cap_is_requested_when_it_is_approved(server, traveller, approver):
    order = await book_ride(traveller, 188_00, policy_reason="With a client")
    await sync_order(server, traveller, order, minutes=25)

    await decide_approval(approver, order)

    assert get_ride_state(await reload_order(traveller, order)) == "matching"


async def test_undecided_ride_expires_after_30_minutes(server, traveller):
    order = await book_ride(traveller, 188_00, policy_reason="With a client")

    assert (await sync_order(server, traveller, order, minutes=30))[
        "cancellation_reason"
    ] == "approval_expired"


@pytest.mark.parametrize(
    ("mode", "expected_result"),
    [
        ("reject", ("failed", 0)),
        ("timeout_before_booking", ("failed", 0)),
        ("timeout_after_booking", ("confirmed", 68_00)),
    ],
)
async def test_gateway_fault_charges_only_a_booked_ride(server, admin, gateway, mode, expected_result):
    gateway.modes.write, gateway.timeout_seconds = mode, 0

    order = await sync_order(server, admin, await book_ride(admin), minutes=1)

    assert (order["status"], order["net_cost_fen"]) == expected_result
