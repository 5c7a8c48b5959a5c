from dev.api_client import create_company, load_member, refund_order, sign_in
from tests.expenses.factories import create_approved_claim, create_claim, post_payment
from tests.factories import (
    book_flight,
    create_trip,
    get_invite_code,
    invite_employee,
    list_ids,
    list_notification_titles,
    reload_order,
    reload_trip,
    request_out_of_policy_room,
)
from tests.responses import get_error, list_assignee_ids, send_request


async def post_action(admin, employee, action):
    return await send_request(admin, "POST", f"/admin/employees/{employee.id}/{action}")


async def test_deactivating_an_approver_moves_pending_approvals_to_the_admin(admin, approver, traveller):
    trip, order = await create_trip(traveller), await request_out_of_policy_room(traveller)

    await post_action(admin, approver, "deactivate")

    assert list_assignee_ids(await reload_trip(traveller, trip)) == [admin.id]
    assert list_assignee_ids(await reload_order(traveller, order)) == [admin.id]
    assert len(await list_notification_titles(admin)) == 2


async def test_deactivation_revokes_the_token(admin, approver):
    await post_action(admin, approver, "deactivate")

    assert get_error(await approver.client.get("/me")) == (401, "unauthenticated")


async def test_preview_lists_future_bookings_and_what_moves(admin, approver, traveller):
    order = await book_flight(approver)
    await refund_order(approver, await book_flight(approver, 900_00))
    await create_trip(traveller)

    preview = await admin.get_json(f"/admin/employees/{approver.id}/deactivation-preview")

    assert [item["id"] for item in preview.pop("future_orders")] == [order["id"]]
    assert preview.pop("open_claims") == []
    assert preview == {"assigned_approval_count": 1, "report_count": 1, "is_last_admin": False}


async def test_preview_lists_submitted_and_unpaid_claims(admin, approver, traveller):
    submitted_claim = await create_claim(traveller)
    approved_claim = await create_approved_claim(traveller, approver)
    await post_payment(admin, await create_approved_claim(traveller, approver))
    await create_claim(traveller, is_draft=True)
    await create_claim(approver)

    preview = await admin.get_json(f"/admin/employees/{traveller.id}/deactivation-preview")

    assert [claim["id"] for claim in preview["open_claims"]] == [submitted_claim["id"], approved_claim["id"]]


async def test_last_admin_stays_although_another_is_invited(admin):
    await invite_employee(admin, role="admin")

    assert get_error(await post_action(admin, admin, "deactivate")) == (409, "last_admin")


async def test_deactivated_employee_cannot_rejoin_with_the_invite_code(server, admin, colleague):
    await post_action(admin, colleague, "deactivate")
    client = await sign_in(server, colleague.email)

    form = {"invite_code": await get_invite_code(admin), "name": "Colleague"}

    assert get_error(await client.post("/companies/join", json=form)) == (403, "deactivated_member")


async def test_reactivated_employee_needs_a_new_sign_in(server, admin, colleague):
    await post_action(admin, colleague, "deactivate")

    await post_action(admin, colleague, "reactivate")

    assert (await colleague.client.get("/home")).status_code == 401
    assert (await load_member(await sign_in(server, colleague.email))).id == colleague.id


async def test_reactivating_someone_who_moved_to_another_company_only_invites(server, admin, colleague):
    await post_action(admin, colleague, "deactivate")
    await create_company(server, email=colleague.email, name="Founder", company_name="Startup")

    assert (await post_action(admin, colleague, "reactivate")).json()["status"] == "invited"


async def test_employees_filter_by_status(admin, colleague):
    invited = await invite_employee(admin)
    await post_action(admin, colleague, "deactivate")

    ids = [
        await list_ids(admin, "/admin/employees", status=status)
        for status in ("active", "invited", "deactivated")
    ]

    assert ids == [[admin.id], [invited["id"]], [colleague.id]]
