import pytest

from dev.api_client import update_employee
from tests.audit.factories import get_latest_changes, list_actions
from tests.factories import build_employee_form, deactivate_employee
from tests.responses import get_error, list_invalid_fields, send_request
from tests.workflows.organisation.factories import (
    create_department,
    get_department,
    list_department_paths,
    update_department,
)


async def put_department(admin, path, **form):
    department = await get_department(admin, path)
    return await send_request(admin, "PUT", f"/admin/departments/{department['id']}", department | form)


async def delete_department(admin, path):
    return await send_request(
        admin, "DELETE", f"/admin/departments/{(await get_department(admin, path))['id']}"
    )


async def get_own_department(member):
    return (await member.get_json("/me"))["profile"]["department"]


async def test_employees_path_creates_its_missing_departments(admin, colleague):
    await create_department(admin, "R&D")

    await update_employee(admin, colleague, department=" r&d ／ Platform / Web ")

    assert await list_department_paths(admin) == ["R&D", "R&D/Platform", "R&D/Platform/Web"]


async def test_department_that_an_employees_path_creates_is_audited(admin, colleague):
    await update_employee(admin, colleague, department="Sales")

    assert await list_actions(admin) == ["employee_updated", "department_created"]


async def test_unique_name_finds_a_department_at_any_level(admin, colleague):
    await create_department(admin, "Platform", await create_department(admin, "R&D"))

    await update_employee(admin, colleague, department="Platform")

    assert await get_own_department(colleague) == "R&D/Platform"


async def test_name_of_several_departments_is_refused(admin):
    for name in ("North", "South"):
        await create_department(admin, "Sales", await create_department(admin, name))

    response = await send_request(admin, "POST", "/admin/employees", build_employee_form(department="Sales"))

    assert list_invalid_fields(response) == ["department"]


async def test_employee_count_includes_the_departments_below(admin, approver, colleague):
    await update_employee(admin, approver, department="R&D")
    await update_employee(admin, colleague, department="R&D/Platform/Web")

    departments = await admin.get_json("/admin/departments")

    assert [(item["depth"], item["employee_count"]) for item in departments] == [(0, 2), (1, 1), (2, 1)]


async def test_moved_department_takes_its_subtree_and_employees(admin, colleague):
    await update_employee(admin, colleague, department="Platform/Web")

    await update_department(
        admin, "Platform", name="Core", parent_id=(await create_department(admin, "R&D"))["id"]
    )

    assert await get_own_department(colleague) == "R&D/Core/Web"


async def test_renaming_leaves_a_department_whose_name_starts_the_same(admin):
    await create_department(admin, "Sales")
    await create_department(admin, "Sales support")

    await update_department(admin, "Sales", name="Commercial")

    assert await list_department_paths(admin) == ["Commercial", "Sales support"]


@pytest.mark.parametrize("parent_path", ["R&D", "R&D/Platform"])
async def test_department_cannot_move_into_its_own_subtree(admin, colleague, parent_path):
    await update_employee(admin, colleague, department="R&D/Platform")

    response = await put_department(admin, "R&D", parent_id=(await get_department(admin, parent_path))["id"])

    assert list_invalid_fields(response) == ["parent_id"]


@pytest.mark.parametrize("name", ["sales", "A/B", "x" * 197], ids=["duplicate", "slash", "long-child-path"])
async def test_unusable_name_is_refused(admin, colleague, name):
    await create_department(admin, "Sales")
    await update_employee(admin, colleague, department="R&D/Platform")

    assert list_invalid_fields(await put_department(admin, "R&D", name=name)) == ["name"]


async def test_traveller_cannot_head_a_department(admin, colleague):
    await create_department(admin, "Sales")

    assert list_invalid_fields(await put_department(admin, "Sales", head_id=colleague.id)) == ["head_id"]


async def test_department_whose_head_has_left_shows_none(admin, approver):
    await create_department(admin, "Sales", head_id=approver.id)

    await deactivate_employee(admin, approver)

    assert (await get_department(admin, "Sales"))["head"] is None


async def test_change_of_name_and_head_is_audited(admin, approver):
    await create_department(admin, "Sales")

    await update_department(admin, "Sales", name="Commercial", head_id=approver.id)

    changes = {"department": ("Sales", "Commercial"), "head": (None, f"Approver ({approver.email})")}
    assert await get_latest_changes(admin) == ("department_updated", changes)


@pytest.mark.parametrize(
    ("path", "expected_code"), [("R&D", "has_subdepartments"), ("R&D/Web", "has_employees")]
)
async def test_department_in_use_cannot_be_deleted(admin, colleague, path, expected_code):
    await update_employee(admin, colleague, department="R&D/Web")

    assert get_error(await delete_department(admin, path)) == (409, expected_code)


async def test_deleting_a_department_detaches_its_leavers(admin, colleague):
    await update_employee(admin, colleague, department="Sales")
    await deactivate_employee(admin, colleague)

    await delete_department(admin, "Sales")

    assert await list_department_paths(admin) == []
    assert (await admin.get_json(f"/admin/employees/{colleague.id}"))["department"] == ""
