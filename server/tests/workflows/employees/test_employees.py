import pytest

from dev.api_client import join_company, update_employee
from tests.factories import create_cost_centre, create_trip, list_ids, request_to_join
from tests.responses import get_error, list_invalid_fields, send_request


async def put_employee(admin, employee, **fields):
    form = {"name": "Wei", "role": "traveller", "approver_id": None, "department": "", "cost_centre_id": None}
    return await send_request(admin, "PUT", f"/admin/employees/{employee.id}", form | fields)


async def test_assignment_appears_in_the_employees_profile(admin, colleague):
    cost_centre = await create_cost_centre(admin)

    await put_employee(
        admin, colleague, approver_id=admin.id, department="Sales", cost_centre_id=cost_centre["id"]
    )

    profile = (await colleague.get_json("/me"))["profile"]
    assert (profile["approver"]["id"], profile["department"], profile["cost_centre"]) == (
        admin.id,
        "Sales",
        cost_centre,
    )


async def test_update_returns_the_new_approver(admin, traveller):
    response = await put_employee(admin, traveller, approver_id=admin.id)

    assert response.json()["approver"]["id"] == admin.id


async def test_last_admin_cannot_be_demoted(admin):
    assert get_error(await put_employee(admin, admin, role="approver")) == (409, "last_admin")


async def test_demotion_takes_effect_on_the_next_request(admin, colleague):
    await update_employee(admin, colleague, role="admin")

    await update_employee(colleague, admin, role="traveller")

    assert get_error(await admin.client.get("/admin/employees")) == (403, "forbidden")


async def test_traveller_cannot_be_assigned_as_an_approver(admin, colleague):
    response = await put_employee(admin, admin, role="admin", approver_id=colleague.id)

    assert list_invalid_fields(response) == ["approver_id"]


async def test_employee_whose_approver_was_demoted_can_still_be_edited(admin, approver, traveller):
    await update_employee(admin, approver, role="traveller")

    assert (await put_employee(admin, traveller, approver_id=approver.id)).status_code == 200


@pytest.mark.parametrize(("search", "expected_count"), [("COLL", 1), ("@acme", 2), ("销售", 1), ("%", 0)])
async def test_search_matches_name_address_or_department_literally(admin, colleague, search, expected_count):
    await update_employee(admin, colleague, department="销售部")

    assert len(await list_ids(admin, "/admin/employees", search=search)) == expected_count


async def test_colleagues_filter_by_role(admin, approver, traveller):
    assert await list_ids(traveller, "/colleagues", role=["approver", "admin"]) == [admin.id, approver.id]


async def test_pages_of_employees_with_one_name_omit_and_repeat_nobody(server, admin):
    members = [await join_company(server, admin, email=f"wei{n}@acme.example", name="Wei") for n in range(2)]

    first_page = await admin.get_json("/admin/employees", limit=2)
    second_page = await admin.get_json("/admin/employees", limit=2, cursor=first_page["next_cursor"])

    ids = [item["id"] for item in first_page["items"] + second_page["items"]]
    assert ids == [admin.id, *(member.id for member in members)]


async def test_overview_counts_the_companys_records(server, admin, colleague):
    await create_cost_centre(admin)
    await create_trip(colleague)
    await request_to_join(server, admin)

    overview = await admin.get_json("/admin/overview")

    assert overview.pop("setup_checklist")["done_count"] == 2
    assert overview == {
        "employee_count": 2,
        "invited_count": 0,
        "join_request_count": 1,
        "cost_centre_count": 1,
        "agreement_count": 0,
        "pending_approval_count": 1,
        "integration_count": 0,
        "flagged_delivery_count": 0,
        "orphaned_order_count": 0,
    }
