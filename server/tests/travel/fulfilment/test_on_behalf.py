"""An admin books, changes and refunds for an employee."""

from datetime import timedelta

from dev.api_client import join_company, refund_order, update_employee
from tests import factories
from tests.audit.factories import get_latest_changes, list_actions
from tests.factories import FLIGHT_QUERY, deactivate_employee, list_notification_titles
from tests.responses import (
    get_error,
    list_assignee_ids,
    post_decision,
    post_order,
    post_waitlist_cancellation,
)


async def test_order_belongs_to_the_employee(admin, traveller):
    order = await factories.book_flight(admin, employee_id=traveller.id)

    assert await factories.list_ids(traveller, "/orders") == [order["id"]]


async def test_order_history_names_the_admin(admin, traveller):
    order = await factories.book_flight(admin, employee_id=traveller.id)

    assert (order["status"], order["history"][0]["actor_name"]) == ("ticketed", "Admin")


async def test_employee_is_notified_of_the_order(admin, traveller):
    await factories.book_flight(admin, employee_id=traveller.id)

    assert "Admin placed an order for you" in await list_notification_titles(traveller)


async def test_employee_earns_the_points_of_the_order(admin, traveller):
    await factories.book_flight(admin, employee_id=traveller.id)

    assert [await factories.get_points_balance(member) for member in (admin, traveller)] == [0, 120]


async def test_order_is_audited_without_the_travellers_document(admin, colleague):
    await factories.book_flight(admin, employee_id=colleague.id)

    action, changes = await get_latest_changes(admin)

    assert (action, changes["employee"]) == ("order_submitted", (None, "Colleague"))
    assert set(changes) == {"employee", "reference", "start_time", "amount_fen"}


async def test_admins_own_order_is_not_audited(admin):
    await refund_order(admin, await factories.book_flight(admin, employee_id=admin.id))

    assert await list_actions(admin) == []


async def test_search_and_order_use_the_employees_trip(admin, approver, traveller):
    await factories.update_policy(admin, require_request=True)
    trip = await factories.create_approved_trip(traveller, approver)

    search = await admin.get_json("/offers", **FLIGHT_QUERY, employee_id=traveller.id)
    order = await factories.book_flight(admin, employee_id=traveller.id)

    assert (search["blocker"], search["trip"]["id"], order["trip_id"]) == (None, trip["id"], trip["id"])


async def test_checkout_for_an_employee_without_a_document_has_a_blocker(server, admin):
    employee = await join_company(server, admin, email="new@acme.example", name="New")
    offer = await factories.find_flight(admin)

    checkout = await admin.get_json(f"/offers/{offer['id']}", employee_id=employee.id)

    assert (checkout["blocker"], checkout["passenger"]) == ("traveller_details_required", None)


async def test_order_for_an_employee_without_a_document_is_refused(server, admin):
    employee = await join_company(server, admin, email="new@acme.example", name="New")
    offer = await factories.find_flight(admin)

    assert get_error(await post_order(admin, offer, employee_id=employee.id)) == (409, "booking_blocked")


async def test_admin_cannot_spend_points(admin, traveller):
    for member in (admin, traveller):
        await factories.earn_points(member)

    response = await post_order(
        admin, await factories.find_flight(admin), employee_id=traveller.id, points_spent=1
    )

    assert get_error(response) == (422, "too_many_points")


async def test_approval_goes_to_the_employees_approver_and_not_to_the_admin(admin, approver, traveller):
    order = await factories.request_out_of_policy_room(admin, employee_id=traveller.id)

    assert list_assignee_ids(order) == [approver.id]
    assert get_error(await post_decision(admin, order)) == (403, "own_approval")


async def test_checkout_names_another_admin_if_the_admin_is_the_employees_approver(server, admin, colleague):
    second_admin = await factories.create_member(server, admin, "second", role="admin")
    await update_employee(admin, colleague, approver_id=admin.id)
    room = await factories.find_room(admin, 650_00)

    checkout = await admin.get_json(f"/offers/{room['id']}", employee_id=colleague.id)

    assert [assignee["id"] for assignee in checkout["assignees"]] == [second_admin.id]


async def test_expired_offer_is_requoted_for_the_employee(admin, approver, traveller, clock):
    room = await factories.find_room(admin, 650_00)
    clock.advance(timedelta(hours=2))

    checkout = (await post_order(admin, room, employee_id=traveller.id)).json()["checkout"]
    response = await post_order(admin, checkout, employee_id=traveller.id, policy_reason="Near the client")

    assert [assignee["id"] for assignee in checkout["assignees"]] == [approver.id]
    assert response.json()["traveller"]["id"] == traveller.id


async def test_both_legs_of_a_transfer_belong_to_the_employee(admin, traveller):
    order = await factories.book_transfer(admin, traveller_ids=[traveller.id])

    assert {leg["traveller"]["id"] for leg in (order, order["linked_order"])} == {traveller.id}


async def test_approver_cannot_search_check_out_or_order_for_an_employee(approver, traveller):
    offer = await factories.find_flight(approver)
    employee = {"employee_id": traveller.id}

    responses = [
        await approver.client.get("/offers", params=FLIGHT_QUERY | employee),
        await approver.client.get(f"/offers/{offer['id']}", params=employee),
        await post_order(approver, offer, **employee),
    ]

    assert [get_error(response) for response in responses] == [(403, "forbidden")] * 3


async def test_order_for_a_deactivated_employee_is_refused(admin, colleague):
    await deactivate_employee(admin, colleague)

    response = await post_order(admin, await factories.find_flight(admin), employee_id=colleague.id)

    assert get_error(response) == (409, "inactive_traveller")


async def test_change_is_audited_with_both_prices(admin, colleague):
    await factories.change_flight(admin, await factories.book_flight(colleague), 900_00)

    action, changes = await get_latest_changes(admin)

    assert (action, changes["amount_fen"]) == ("order_change_requested", (800_00, 900_00))


async def test_employee_is_notified_of_a_change(admin, colleague):
    await factories.change_flight(admin, await factories.book_flight(colleague), 900_00)

    assert "Admin asked to change your booking" in await list_notification_titles(colleague)


async def test_refund_is_audited(admin, colleague):
    await refund_order(admin, await factories.book_flight(colleague))

    assert await list_actions(admin) == ["order_refund_requested"]


async def test_employee_is_notified_of_a_refund(admin, colleague):
    await refund_order(admin, await factories.book_flight(colleague))

    assert "Admin asked to refund your booking" in await list_notification_titles(colleague)


async def test_withdrawal_and_waitlist_cancellation_are_audited(admin, colleague):
    room = await factories.request_out_of_policy_room(colleague)

    await admin.send_json("POST", f"/orders/{room['id']}/withdraw")
    await post_waitlist_cancellation(admin, await factories.join_waitlist(colleague))

    assert await list_actions(admin) == ["waitlist_cancellation_requested", "order_withdrawn"]
