from dev.api_client import refund_order
from tests.factories import book_flight, deactivate_employee, list_ids, list_items
from tests.responses import get_error


async def test_compliance_list_has_the_orders_of_its_count(admin):
    await refund_order(admin, await book_flight(admin, 900_00))
    order = await book_flight(admin)

    rows = await list_items(admin, "/reports/orders", in_policy=True, is_counted_only=True)

    assert (await admin.get_json("/reports/overview"))["totals"]["in_policy_count"] == 1
    assert [row["order"]["id"] for row in rows] == [order["id"]]


async def test_traveller_filter_offers_an_approver_only_their_team(approver, traveller, colleague):
    await book_flight(traveller)
    await book_flight(colleague)

    assert await list_ids(approver, "/colleagues", is_in_reports=True) == [traveller.id]


async def test_traveller_filter_offers_a_leaver(admin, colleague):
    await book_flight(colleague)
    await deactivate_employee(admin, colleague)

    assert await list_ids(admin, "/colleagues", is_in_reports=True) == [colleague.id]


async def test_traveller_filter_requires_access_to_reports(colleague):
    response = await colleague.client.get("/colleagues", params={"is_in_reports": True})

    assert get_error(response) == (403, "forbidden")
