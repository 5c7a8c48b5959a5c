from datetime import datetime, timedelta

import pytest

from tests.factories import (
    book_flight,
    get_points_balance,
    list_items,
    list_notification_titles,
    reload_order,
    request_out_of_policy_change,
)


async def test_supplier_cancellation_refunds_in_full(server, admin, gateway):
    order = await book_flight(admin)
    await gateway.cancel_as_supplier(order["booking"]["id"])

    await server.run_jobs()

    order = await reload_order(admin, order)
    assert (order["status"], order["cancellation_reason"]) == ("cancelled", "supplier_cancelled")
    assert (order["net_cost_fen"], await get_points_balance(admin)) == (0, 0)


async def test_supplier_cancellation_notifies_the_traveller(server, admin, gateway):
    order = await book_flight(admin)
    await gateway.cancel_as_supplier(order["booking"]["id"])

    await server.run_jobs()

    assert (await list_notification_titles(admin))[0] == "The supplier cancelled your booking"


async def test_supplier_cancellation_withdraws_a_pending_change(server, admin, gateway):
    order = await request_out_of_policy_change(admin, await book_flight(admin))
    await gateway.cancel_as_supplier(order["booking"]["id"])

    await server.run_jobs()

    order = await reload_order(admin, order)
    assert (order["status"], order["approval"]["status"]) == ("cancelled", "withdrawn")


async def test_flight_delay_is_notified_once_in_local_time(server, admin, gateway, clock):
    await book_flight(admin, 800_00)
    gateway.modes.flight_delay_minutes = 45

    for _ in range(2):
        clock.advance(timedelta(hours=1))
        await server.run_jobs()

    delay_notification, _booking_notification = await list_items(admin, "/notifications")
    assert delay_notification["body"]["en"].endswith("Now expected on 5 Mar at 20:15, local time.")


@pytest.mark.parametrize(
    ("now", "expected_state"),
    [
        ("2027-03-05T19:00+08:00", "on_time"),
        ("2027-03-05T20:00+08:00", "departed"),
        ("2027-03-06T01:00+08:00", "landed"),
    ],
)
async def test_flight_status_follows_the_supplier(server, admin, clock, now, expected_state):
    order = await book_flight(admin, 800_00)
    clock.set_now(datetime.fromisoformat(now))

    await server.run_jobs()

    assert (await reload_order(admin, order))["booking"]["flight_status"]["state"] == expected_state
