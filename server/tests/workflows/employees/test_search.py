import pytest

from dev.api_client import update_employee
from tests.factories import build_employee_form, list_ids
from tests.responses import list_invalid_fields, send_request
from tests.workflows.organisation.factories import create_grade, create_legal_entity


@pytest.mark.parametrize(
    ("name", "search"),
    [
        *[("张伟", search) for search in ("伟", "zhangwei", "Zhang Wei", "zw", "xh0042")],
        ("曾小强", "zengxiao"),
        ("单芳", "sf"),
        ("吕娜", "lvna"),
        ("Zhang Wei", "zw"),
    ],
)
async def test_colleague_is_found_by_name_pinyin_initials_or_number(admin, colleague, name, search):
    await update_employee(admin, colleague, name=name, employee_number="XH0042")

    assert await list_ids(colleague, "/colleagues", search=search) == [colleague.id]


async def test_pinyin_follows_a_name_that_its_owner_changes(admin, colleague):
    await colleague.send_json("PATCH", "/me", {"name": "王芳"})

    assert await list_ids(admin, "/colleagues", search="wf") == [colleague.id]


@pytest.mark.parametrize("search", ["139 0013", "p5", "星河"])
async def test_only_admins_search_by_mobile_grade_or_legal_entity(admin, colleague, search):
    grade, entity = await create_grade(admin), await create_legal_entity(admin)
    await update_employee(
        admin, colleague, mobile="+86 139-0013-9000", grade_id=grade["id"], legal_entity_id=entity["id"]
    )

    found_ids = [await list_ids(admin, path, search=search) for path in ("/admin/employees", "/colleagues")]

    assert found_ids == [[colleague.id], []]


@pytest.mark.parametrize(("field", "value"), [("employee_number", "xh0042"), ("mobile", "12345")])
async def test_duplicate_number_or_invalid_mobile_is_refused(admin, colleague, field, value):
    await update_employee(admin, colleague, employee_number="XH0042")

    response = await send_request(admin, "POST", "/admin/employees", build_employee_form(**{field: value}))

    assert list_invalid_fields(response) == [field]


async def test_form_without_the_number_and_grade_keeps_them(admin, colleague):
    grade = await create_grade(admin)
    await update_employee(admin, colleague, employee_number="XH0042", grade_id=grade["id"])

    employee = await admin.send_json("PUT", f"/admin/employees/{colleague.id}", build_employee_form())

    assert (employee["employee_number"], employee["grade"]) == ("XH0042", grade)
