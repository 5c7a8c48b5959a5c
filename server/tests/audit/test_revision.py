from dev.api_client import decide_approval
from tests import factories
from tests.concurrency import send_concurrently
from tests.responses import get_error


async def get_revision(admin):
    return (await admin.get_json("/admin/revision"))["revision"]


def put_company_name(admin, name, revision):
    form = {"name": name, "allowed_email_domains": []}
    return admin.client.put("/admin/company", json=form, params={"revision": revision})


async def test_save_is_refused_after_another_change(admin):
    revision = await get_revision(admin)
    await factories.update_policy(admin, meal_max_diner_count=4)

    response = await put_company_name(admin, "Renamed", revision)

    assert get_error(response) == (409, "outdated_revision")


async def test_one_of_two_concurrent_saves_of_a_revision_is_refused(server, admin):
    revision = await get_revision(admin)

    responses = await send_concurrently(
        server,
        put_company_name(admin, "First", revision),
        put_company_name(admin, "Second", revision),
        table_name="audit_entries",
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_decision_keeps_the_revision(admin, approver, traveller):
    revision = await get_revision(admin)

    await decide_approval(approver, await factories.create_trip(traveller))

    assert await get_revision(admin) == revision
