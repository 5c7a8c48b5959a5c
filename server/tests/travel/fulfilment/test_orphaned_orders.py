from datetime import datetime

from tests import factories
from tests.factories import deactivate_employee

PATH = "/admin/orphaned-orders"


async def test_booking_of_a_cancelled_trip_is_listed_with_the_suppliers_refund(admin, traveller, colleague):
    trip = await factories.create_approved_trip(traveller, admin)
    order = await factories.book_flight(traveller)
    await factories.book_flight(colleague)
    await traveller.send_json("POST", f"/trips/{trip['id']}/cancel")

    [item] = await factories.list_items(admin, PATH)

    assert (item["id"], item["orphan_reason"]) == (order["id"], "trip_cancelled")
    assert item["refund_fen"] == (await factories.quote_refund(admin, order))["refund_fen"] == 720_00


async def test_deactivated_employees_booking_has_no_refund_after_its_last_tier(admin, traveller, clock):
    await factories.book_flight(traveller, 620_00)
    await deactivate_employee(admin, traveller)
    clock.set_now(datetime.fromisoformat("2027-03-05T19:00+08:00"))

    [item] = await factories.list_items(admin, PATH)

    assert (item["orphan_reason"], item["fee_tier"], item["refund_fen"]) == ("employee_deactivated", None, 0)


async def test_ended_booking_is_not_listed(admin, traveller, clock):
    await factories.book_flight(traveller)
    await deactivate_employee(admin, traveller)
    clock.set_now(datetime.fromisoformat("2027-03-06T10:00+08:00"))

    assert await factories.list_items(admin, PATH) == []
