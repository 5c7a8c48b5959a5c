from datetime import timedelta

from dev.api_client import create_idempotency_header, join_company, load_member, sign_in, update_employee
from tests.factories import (
    build_employee_form,
    create_admin,
    create_trip,
    invite_employee,
    list_ids,
    list_notification_titles,
    reload_trip,
    request_to_join,
)
from tests.loopback import reserve_closed_port
from tests.responses import get_error, list_assignee_ids, send_request

EMAIL = "new@acme.example"


async def accept_invitation(server, employee):
    client = await sign_in(server, employee["email"])
    (await client.post(f"/me/invitations/{employee['id']}/accept")).raise_for_status()
    return await load_member(client)


async def test_invited_address_sees_the_invitation(server, admin):
    employee = await invite_employee(admin, role="approver")
    client = await sign_in(server, EMAIL)

    account = (await client.get("/me")).json()

    assert account["invitations"] == [
        {"id": employee["id"], "company_name": "acme.example", "role": "approver"}
    ]


async def test_invited_address_sees_no_company_data(server, admin):
    await invite_employee(admin, role="approver")
    client = await sign_in(server, EMAIL)

    account = (await client.get("/me")).json()

    assert (account["profile"], (await client.get("/colleagues")).status_code) == (None, 401)


async def test_accepting_gives_the_assigned_role(server, admin):
    member = await accept_invitation(server, await invite_employee(admin, role="agent"))

    profile = (await member.get_json("/me"))["profile"]
    assert (profile["role"], profile["status"]) == ("agent", "active")


async def test_invitation_of_another_address_cannot_be_accepted(server, admin):
    employee = await invite_employee(admin)
    client = await sign_in(server, "other@acme.example")

    assert (await client.post(f"/me/invitations/{employee['id']}/accept")).status_code == 404


async def test_listing_an_address_does_not_stop_it_joining_another_company(server, admin):
    await invite_employee(await create_admin(server, "rival.example"), email=EMAIL)

    member = await join_company(server, admin, email=EMAIL, name="New")

    assert (await member.get_json("/me"))["profile"]["company"]["name"] == "acme.example"


async def test_another_company_cannot_claim_or_sign_out_a_member(server, colleague):
    other_admin = await create_admin(server, "rival.example")
    employee = await invite_employee(other_admin, email=colleague.email)

    await other_admin.send_json("POST", f"/admin/employees/{employee['id']}/deactivate")
    reactivated = await other_admin.send_json("POST", f"/admin/employees/{employee['id']}/reactivate")

    assert reactivated["status"] == "invited"
    assert (await colleague.get_json("/me"))["profile"]["id"] == colleague.id


async def test_reactivating_someone_who_never_accepted_only_invites(admin):
    path = f"/admin/employees/{(await invite_employee(admin))['id']}"
    await admin.send_json("POST", f"{path}/deactivate")

    assert (await admin.send_json("POST", f"{path}/reactivate"))["status"] == "invited"


async def test_invite_code_accepts_an_open_invitation(server, admin):
    employee = await invite_employee(admin)

    assert (await join_company(server, admin, email=EMAIL, name="New")).id == employee["id"]


async def test_confirming_a_join_request_accepts_a_later_invitation(server, admin):
    client = await request_to_join(server, admin)
    employee = await invite_employee(admin, email="guest@qq.com")
    [request_id] = await list_ids(admin, "/admin/join-requests")

    await admin.send_json("POST", f"/admin/join-requests/{request_id}/confirm")

    assert (await load_member(client)).id == employee["id"]


async def test_invited_approver_takes_over_pending_items_on_accepting(server, admin, colleague):
    employee = await invite_employee(admin, role="approver")
    await update_employee(admin, colleague, approver_id=employee["id"])
    trip = await create_trip(colleague)

    approver = await accept_invitation(server, employee)

    assert list_assignee_ids(trip) == [admin.id]
    assert list_assignee_ids(await reload_trip(colleague, trip)) == [approver.id]
    assert await list_notification_titles(approver) == ["Colleague's trip request needs your approval"]


async def test_colleagues_include_the_invited_only_on_request(admin):
    employee = await invite_employee(admin)

    assert await list_ids(admin, "/colleagues") == [admin.id]
    assert await list_ids(admin, "/colleagues", includes_invited=True) == [admin.id, employee["id"]]


async def test_address_of_an_employee_cannot_be_added_again(admin):
    response = await send_request(
        admin, "POST", "/admin/employees", build_employee_form(email=admin.email.upper())
    )

    assert get_error(response) == (409, "duplicate_employee")


async def test_repeated_request_returns_the_first_employee(admin):
    request = ("POST", "/admin/employees", build_employee_form(), create_idempotency_header())

    first, second = [(await send_request(admin, *request)).json() for _ in range(2)]

    assert (first["status"], second["id"]) == ("invited", first["id"])


async def test_invitation_is_mailed_once_after_an_smtp_outage(server, admin, clock):
    await invite_employee(admin)
    with reserve_closed_port() as port:
        server.runtime.settings.smtp_port = port
        await server.run_jobs()
    server.runtime.settings.smtp_port = server.mailbox.port

    for _ in range(2):
        clock.advance(timedelta(minutes=6))
        await server.run_jobs()

    assert [mail.subject for mail in server.mailbox.list_mails(EMAIL)] == [
        "acme.example invites you to Farelane"
    ]


async def test_withdrawn_invitation_is_not_mailed(server, admin):
    await admin.send_json("POST", f"/admin/employees/{(await invite_employee(admin))['id']}/deactivate")

    await server.run_jobs()

    assert server.mailbox.list_mails(EMAIL) == []


async def test_invitation_is_resent_three_times_an_hour(server, admin):
    path = f"/admin/employees/{(await invite_employee(admin))['id']}/resend-invitation"

    statuses = []
    for _ in range(4):
        await server.run_jobs()
        statuses.append((await send_request(admin, "POST", path)).status_code)

    assert (statuses, len(server.mailbox.list_mails(EMAIL))) == ([204, 204, 204, 429], 4)
