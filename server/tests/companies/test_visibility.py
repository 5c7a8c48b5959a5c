import pytest

from dev.api_client import decide_approval
from tests.factories import (
    book_flight,
    build_trip_form,
    create_approved_trip,
    create_member,
    create_trip,
    list_ids,
    reload_trip,
    request_out_of_policy_room,
)


async def list_read_statuses(viewer, owner):
    """Return the statuses with which `viewer` reads an order, a trip and an approval of `owner`."""
    order, trip = await request_out_of_policy_room(owner), await create_trip(owner)
    paths = [f"/orders/{order['id']}", f"/trips/{trip['id']}", f"/approvals/{order['approval']['id']}"]
    return [(await viewer.client.get(path)).status_code for path in paths]


async def test_admin_sees_an_employees_records(admin, colleague):
    assert await list_read_statuses(admin, colleague) == [200] * 3


async def test_approver_sees_the_records_of_their_employee(approver, traveller):
    assert await list_read_statuses(approver, traveller) == [200] * 3


@pytest.mark.parametrize("role", ["traveller", "approver", "agent"])
async def test_unrelated_colleague_finds_no_record(server, admin, colleague, role):
    viewer = await create_member(server, admin, "viewer", role=role)

    assert await list_read_statuses(viewer, colleague) == [404] * 3


async def test_listed_traveller_sees_the_spend_but_no_colleagues_order(admin, approver, colleague):
    trip = await create_approved_trip(approver, admin, traveller_ids=[approver.id, colleague.id])
    await book_flight(approver, 800_00)

    trip = await reload_trip(colleague, trip)

    assert (trip["spent_fen"], trip["orders"]) == (800_00, [])


async def test_trip_is_in_the_list_of_a_listed_traveller(admin, approver, colleague):
    trip = await create_approved_trip(approver, admin, traveller_ids=[approver.id, colleague.id])

    assert await list_ids(colleague, "/trips") == [trip["id"]]


async def test_draft_is_hidden_from_an_admin_who_is_listed_on_it(admin, colleague):
    draft = await create_trip(colleague, is_draft=True, traveller_ids=[admin.id])

    assert (await admin.client.get(f"/trips/{draft['id']}")).status_code == 404
    assert await list_ids(admin, "/trips") == []


async def test_cancelled_draft_stays_hidden(admin, colleague):
    draft = await create_trip(colleague, is_draft=True, traveller_ids=[admin.id])

    await colleague.send_json("POST", f"/trips/{draft['id']}/cancel")

    assert (await admin.client.get(f"/trips/{draft['id']}")).status_code == 404
    assert await list_ids(admin, "/trips") == []


async def test_draft_of_a_rejected_trip_is_hidden_in_the_earlier_approval(admin, colleague):
    trip = await create_trip(colleague)
    approval = await decide_approval(admin, trip, "reject", "No")

    await colleague.send_json("PUT", f"/trips/{trip['id']}", build_trip_form(colleague, is_draft=True))

    assert (await admin.get_json(f"/approvals/{approval['id']}"))["trip"] is None
