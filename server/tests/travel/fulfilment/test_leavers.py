"""Deactivating an employee ends what could still be booked for them."""

from datetime import datetime

from tests import factories
from tests.factories import deactivate_employee, reload_order, sync_order
from tests.travel.trips.factories import request_change
from tests.workflows.employees.import_files import import_rows


async def test_waitlist_is_cancelled_uncharged(server, admin, traveller):
    order = await factories.join_waitlist(traveller)

    await deactivate_employee(admin, traveller)

    await server.run_jobs()
    order = await sync_order(server, admin, order, minutes=1)
    assert (order["cancellation_reason"], order["ledger_entries"]) == ("waitlist_cancelled", [])


async def test_waitlist_that_the_supplier_accepts_afterwards_is_cancelled(server, admin, traveller, gateway):
    gateway.modes.write, gateway.timeout_seconds = "timeout_after_booking", 0
    gateway.modes.waitlist_delay_seconds = None
    order = await factories.join_waitlist(traveller)
    gateway.modes.write = "normal"

    await deactivate_employee(admin, traveller)

    await sync_order(server, admin, order, minutes=1)
    assert (await sync_order(server, admin, order, minutes=1))["cancellation_reason"] == "waitlist_cancelled"


async def test_pending_order_is_withdrawn(admin, traveller):
    order = await factories.request_out_of_policy_room(traveller)

    await deactivate_employee(admin, traveller)

    assert (await reload_order(admin, order))["cancellation_reason"] == "withdrawn"


async def test_pending_change_is_withdrawn_and_the_ticket_stays(admin, traveller):
    order = await factories.request_out_of_policy_change(traveller, await factories.book_flight(traveller))

    await deactivate_employee(admin, traveller)

    order = await reload_order(admin, order)
    assert (order["status"], order["approval"]["status"]) == ("ticketed", "withdrawn")


async def test_pending_trip_is_cancelled(admin, traveller):
    trip = await factories.create_trip(traveller)

    await deactivate_employee(admin, traveller)

    assert (await factories.reload_trip(admin, trip))["approval"]["status"] == "withdrawn"


async def test_pending_change_of_an_approved_trip_is_withdrawn(admin, traveller):
    trip = await request_change(traveller, await factories.create_approved_trip(traveller, admin))

    await deactivate_employee(admin, traveller)

    trip = await factories.reload_trip(admin, trip)
    assert (trip["status"], trip["approval"]["status"]) == ("approved", "withdrawn")


async def test_pending_trip_with_a_remaining_colleague_stays(admin, traveller, colleague):
    trip = await factories.create_trip(traveller, traveller_ids=[traveller.id, colleague.id])

    await deactivate_employee(admin, traveller)

    assert (await factories.reload_trip(admin, trip))["status"] == "pending"


async def test_import_that_lists_a_leaver_withdraws_their_order(admin, traveller):
    order = await factories.request_out_of_policy_room(traveller)

    await import_rows(admin, [["Email", "Name", "Status"], [traveller.email, "Traveller", "left"]])

    assert (await reload_order(admin, order))["cancellation_reason"] == "withdrawn"


async def test_admins_get_the_fee_warning_of_a_leavers_booking(server, admin, traveller):
    await factories.book_flight(traveller)
    await deactivate_employee(admin, traveller)
    server.clock.set_now(datetime.fromisoformat("2027-03-03T17:00+08:00"))

    await server.run_jobs()

    assert (await factories.list_notification_titles(admin))[0] == "A booking to refund loses value soon"


async def test_admins_get_no_fee_warning_of_a_booking_in_use(server, admin, traveller):
    await factories.book_flight(traveller)
    server.clock.set_now(datetime.fromisoformat("2027-03-03T17:00+08:00"))

    await server.run_jobs()

    assert await factories.list_notification_titles(admin) == []


async def test_overview_counts_the_bookings_to_refund(admin, traveller, colleague):
    for member in (traveller, colleague):
        await factories.book_flight(member)

    await deactivate_employee(admin, traveller)

    assert (await admin.get_json("/admin/overview"))["orphaned_order_count"] == 1
