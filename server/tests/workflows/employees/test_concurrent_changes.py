from dev.api_client import sign_in, update_employee
from tests.concurrency import list_outcomes, send_concurrently
from tests.factories import create_admin, invite_employee
from tests.responses import send_request
from tests.workflows.employees.import_files import build_csv, post_import


async def test_two_admins_cannot_deactivate_each_other(server, admin, colleague):
    await update_employee(admin, colleague, role="admin")

    responses = await send_concurrently(
        server,
        send_request(admin, "POST", f"/admin/employees/{colleague.id}/deactivate"),
        send_request(colleague, "POST", f"/admin/employees/{admin.id}/deactivate"),
        table_name="users",
    )

    assert list_outcomes(responses) == [(200, None), (409, "last_admin")]


async def test_two_imports_of_one_file_add_its_employee_once(server, admin):
    content = build_csv([["Name", "Email"], ["Wei", "wei@acme.example"]])

    responses = await send_concurrently(
        server, post_import(admin, content), post_import(admin, content), table_name="users"
    )

    assert sorted(response.json()["added_count"] for response in responses) == [0, 1]


async def test_only_one_of_two_invitations_is_accepted(server, admin):
    inviters = [admin, await create_admin(server, "rival.example")]
    ids = [(await invite_employee(inviter))["id"] for inviter in inviters]
    client = await sign_in(server, "new@acme.example")

    responses = await send_concurrently(
        server, *(client.post(f"/me/invitations/{item}/accept") for item in ids), table_name="users"
    )

    assert list_outcomes(responses) == [(204, None), (409, "already_member")]
