import pytest

from dev.api_client import decide_approval, update_employee
from tests.concurrency import send_concurrently, wait_for_blocked_connections
from tests.factories import (
    build_trip_form,
    create_member,
    create_trip,
    deactivate_employee,
    list_ids,
    list_notification_titles,
    reload_trip,
    request_out_of_policy_room,
)
from tests.responses import get_error, list_assignee_ids, post_decision, send_request

REQUEST_FACTORIES = pytest.mark.parametrize("create_request", [create_trip, request_out_of_policy_room])


@REQUEST_FACTORIES
async def test_request_notifies_only_the_requesters_approver(admin, approver, traveller, create_request):
    subject = await create_request(traveller)

    assert list_assignee_ids(subject) == [approver.id]
    assert (len(await list_notification_titles(approver)), await list_notification_titles(admin)) == (1, [])


async def test_request_without_an_approver_goes_to_the_admin(admin, colleague):
    assert list_assignee_ids(await create_trip(colleague)) == [admin.id]


async def test_request_of_someone_who_is_their_own_approver_goes_to_the_admin(admin, approver):
    await update_employee(admin, approver, approver_id=approver.id)

    assert list_assignee_ids(await create_trip(approver)) == [admin.id]
    assert await list_ids(approver, "/approvals") == []


async def test_trip_that_lists_the_approver_goes_to_the_admin(admin, approver, traveller):
    trip = await create_trip(traveller, traveller_ids=[traveller.id, approver.id])

    assert list_assignee_ids(trip) == [admin.id]
    assert get_error(await post_decision(approver, trip)) == (403, "own_approval")


async def test_request_of_the_only_admin_stays_pending_without_assignees(admin):
    trip = await create_trip(admin)

    assert (trip["status"], list_assignee_ids(trip)) == ("pending", [])


@REQUEST_FACTORIES
@pytest.mark.parametrize("decision", ["approve", "reject"])
async def test_admin_cannot_decide_their_own_request(admin, create_request, decision):
    response = await post_decision(admin, await create_request(admin), decision, comment="Mine")

    assert get_error(response) == (403, "own_approval")


async def test_admin_can_decide_a_request_assigned_to_an_approver(admin, traveller):
    assert (await decide_approval(admin, await create_trip(traveller)))["trip"]["status"] == "approved"


async def test_approver_cannot_decide_for_someone_elses_employee(approver, colleague):
    assert get_error(await post_decision(approver, await create_trip(colleague))) == (404, "not_found")


async def test_changing_the_approver_moves_pending_requests(server, admin, approver, traveller):
    successor = await create_member(server, admin, "successor", role="approver")
    trip = await create_trip(traveller)

    await update_employee(admin, traveller, approver_id=successor.id)

    assert await list_ids(approver, "/approvals") == []
    assert await list_ids(successor, "/approvals") == [trip["approval"]["id"]]
    assert await list_notification_titles(successor) == ["Traveller's trip request needs your approval"]


async def test_demoting_the_approver_moves_pending_requests_to_the_admin(admin, approver, traveller):
    trip = await create_trip(traveller)

    await update_employee(admin, approver, role="traveller")

    assert list_assignee_ids(await reload_trip(traveller, trip)) == [admin.id]
    assert await list_notification_titles(admin) == ["Traveller's trip request needs your approval"]


async def test_newly_appointed_admin_is_notified_of_a_request_that_nobody_could_decide(admin, colleague):
    await create_trip(admin)

    await update_employee(admin, colleague, role="admin")

    assert await list_notification_titles(colleague) == ["Admin's trip request needs your approval"]


async def test_edit_that_keeps_the_routing_notifies_nobody_again(admin, approver, traveller):
    await create_trip(traveller)

    await update_employee(admin, traveller, department="Sales")

    assert len(await list_notification_titles(approver)) == 1


async def test_approver_who_has_left_is_no_longer_in_effect(admin, approver, traveller):
    await deactivate_employee(admin, approver)

    assert (await admin.get_json(f"/admin/employees/{traveller.id}"))["approver"]["is_in_effect"] is False


async def test_request_submitted_while_its_approver_is_deactivated_reaches_the_admin(
    server, admin, approver, traveller
):
    async def deactivate_approver():
        # By then the submission has read the approver as active.
        await wait_for_blocked_connections(server)
        return await send_request(admin, "POST", f"/admin/employees/{approver.id}/deactivate")

    submission = send_request(traveller, "POST", "/trips", build_trip_form(traveller))
    response, _ = await send_concurrently(
        server, submission, deactivate_approver(), table_name="approval_assignees"
    )

    assert list_assignee_ids(await reload_trip(traveller, response.json())) == [admin.id]
