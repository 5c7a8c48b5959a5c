from datetime import timedelta

import pytest

from dev.api_client import book_offer, create_idempotency_header
from dev.gateway.modes import GatewayModes
from tests.factories import book_flight, find_flight, get_points_balance, reload_order
from tests.responses import list_ledger_entries, post_order


@pytest.fixture(autouse=True)
def disable_gateway_delay(gateway):
    gateway.timeout_seconds = 0


@pytest.mark.parametrize(
    ("modes", "expected_reason"),
    [
        (GatewayModes(write="reject"), "declined"),
        (GatewayModes(is_sold_out=True), "sold_out"),
        (GatewayModes(price_change_fen=1_00, read="fail"), "price_changed"),
    ],
)
async def test_rejected_booking_fails_without_a_charge(admin, gateway, modes, expected_reason):
    offer = await find_flight(admin)
    gateway.modes = modes

    order = await book_offer(admin, offer)

    assert (order["status"], order["failure_reason"]) == ("failed", expected_reason)
    assert (order["ledger_entries"], order["points_earned"]) == ([], 0)


@pytest.mark.parametrize("write_mode", ["pending", "timeout_before_booking", "timeout_after_booking"])
async def test_booking_without_a_result_is_processing_and_not_charged(admin, gateway, write_mode):
    gateway.modes.write = write_mode

    order = await book_flight(admin)

    assert (order["status"], order["ledger_entries"], order["points_earned"]) == ("processing", [], 0)


async def test_retry_after_the_supplier_booked_and_timed_out_tickets_one_booking(admin, gateway):
    offer, headers = await find_flight(admin), create_idempotency_header()
    gateway.modes.write = "timeout_after_booking"
    first = (await post_order(admin, offer, headers)).json()

    retry = (await post_order(admin, offer, headers)).json()

    assert (first["status"], retry["status"], retry["id"]) == ("processing", "ticketed", first["id"])
    assert len(await gateway.list_bookings()) == 1


@pytest.mark.parametrize("write_mode", ["pending", "timeout_after_booking"])
async def test_job_tickets_a_processing_order_that_the_supplier_booked(server, admin, clock, write_mode):
    server.gateway.modes.write = write_mode
    order = await book_flight(admin, 800_00)
    server.gateway.modes.write = "normal"

    for _ in range(2):
        clock.advance(timedelta(minutes=1))
        await server.run_jobs()

    order = await reload_order(admin, order)
    assert (order["status"], list_ledger_entries(order)) == ("ticketed", [("charge", 800_00)])
    assert await get_points_balance(admin) == 120


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(8, "processing"), (60, "failed")])
async def test_booking_unknown_to_the_supplier_fails_only_after_the_deadline_margin(
    server, admin, clock, elapsed_seconds, expected_status
):
    server.gateway.modes.write = "timeout_before_booking"
    order = await book_flight(admin)
    clock.advance(timedelta(seconds=elapsed_seconds))

    await server.run_jobs()

    assert (await reload_order(admin, order))["status"] == expected_status


async def test_booking_that_the_supplier_reports_pending_outlasts_the_deadline(server, admin, clock):
    server.gateway.modes.write = "pending"
    order = await book_flight(admin)
    clock.advance(timedelta(hours=1))

    await server.run_jobs()

    assert (await reload_order(admin, order))["status"] == "processing"
