import pytest

from dev.api_client import book_offer, refund_order, update_employee
from tests.expenses.factories import create_claim
from tests.factories import (
    book_flight,
    change_flight,
    create_trip,
    earn_points,
    find_flight,
    list_ids,
    list_items,
    list_notification_titles,
    request_out_of_policy_room,
)
from tests.responses import get_error, post_decision, post_order, send_request


def build_grant_path(employee, arranger):
    return f"/employees/{employee.id}/arrangers/{arranger.id}"


@pytest.fixture
async def arranger(traveller, colleague):
    await traveller.send_json("PUT", build_grant_path(traveller, colleague))
    return colleague


async def test_arranger_books_in_the_employees_name(arranger, traveller):
    order = await book_offer(arranger, await find_flight(arranger), employee_id=traveller.id)

    assert await list_ids(traveller, "/orders") == [order["id"]]
    assert "Colleague placed an order for you" in await list_notification_titles(traveller)


async def test_arranger_lists_the_employees_orders(arranger, traveller):
    order = await book_flight(traveller)

    assert await list_ids(arranger, "/orders", employee_id=traveller.id) == [order["id"]]


async def test_arranger_changes_and_refunds_the_employees_order(arranger, traveller):
    changed_order = await change_flight(arranger, await book_flight(traveller), 900_00)

    refunded_order = await refund_order(arranger, changed_order)

    assert (changed_order["status"], refunded_order["status"]) == ("changed", "refunded")


async def test_arranger_reads_no_trip_claim_or_approval(arranger, traveller):
    trip, claim = await create_trip(traveller), await create_claim(traveller)
    paths = [f"/trips/{trip['id']}", f"/expenses/{claim['id']}", f"/approvals/{trip['approval']['id']}"]

    assert [(await arranger.client.get(path)).status_code for path in paths] == [404] * 3


async def test_arranger_cannot_spend_the_employees_points(arranger, traveller):
    await earn_points(traveller)
    offer = await find_flight(arranger, departure_date="2027-03-08")

    response = await post_order(arranger, offer, employee_id=traveller.id, points_spent=1)

    assert get_error(response) == (422, "too_many_points")


async def test_arranger_cannot_decide_what_they_requested(admin, arranger, traveller):
    await update_employee(admin, arranger, role="approver")
    await update_employee(admin, traveller, approver_id=arranger.id)
    order = await request_out_of_policy_room(arranger, employee_id=traveller.id)

    assert (await post_decision(arranger, order)).status_code == 403


async def test_removal_ends_booking_and_reading(arranger, traveller):
    order = await book_flight(traveller)

    await traveller.send_json("DELETE", build_grant_path(traveller, arranger))

    booking_response = await post_order(arranger, await find_flight(arranger), employee_id=traveller.id)
    reading_response = await arranger.client.get(f"/orders/{order['id']}")
    assert (booking_response.status_code, reading_response.status_code) == (403, 404)


async def test_grant_by_an_admin_is_audited_and_announced_once(admin, traveller, colleague):
    for _ in range(2):
        await admin.send_json("PUT", build_grant_path(traveller, colleague))

    entry, *_ = await list_items(admin, "/admin/audit-log")
    assert entry["changes"] == [{"field": "arrangers", "before": None, "after": ["Colleague"]}]
    assert await list_notification_titles(traveller) == ["Colleague can now book travel for Traveller"]


async def test_employee_cannot_name_themselves(traveller):
    response = await send_request(traveller, "PUT", build_grant_path(traveller, traveller))

    assert get_error(response) == (422, "invalid_arranger")


async def test_employee_cannot_become_an_arranger_unasked(traveller, colleague):
    response = await send_request(colleague, "PUT", build_grant_path(traveller, colleague))

    assert get_error(response) == (403, "forbidden")
