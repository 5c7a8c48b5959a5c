"""What HR's own files have: the organisation's columns, leavers, and Excel's formats."""

import pytest

from dev.api_client import read_json, update_employee
from farelane.workflows.employees.imports.number_formats import format_number
from tests.factories import create_cost_centre, deactivate_employee, list_items
from tests.workflows.employees.import_files import (
    IMPORT_PATH,
    build_csv,
    build_workbook,
    create_workbook,
    encode_workbook,
    import_rows,
    list_cells,
    post_import,
)
from tests.workflows.organisation.factories import (
    CREDIT_CODES,
    create_department,
    create_legal_entity,
    list_department_paths,
)

HEADER = ["姓名", "邮箱", "工号", "手机号", "部门", "职级", "法人主体"]
ROW = ["张伟", "wei@acme.example", "0042", "138 0013 8000", "研发中心/平台部", "P6", "星河（北京）有限公司"]


async def find_employee(admin, search):
    [employee] = await list_items(admin, "/admin/employees", search=search)
    return employee


async def post_with_options(admin, content, **options):
    return await admin.client.post(IMPORT_PATH, params={"mode": "apply", **options}, files={"file": content})


@pytest.fixture
async def entity(admin):
    return await create_legal_entity(admin, "星河(北京)有限公司")


@pytest.fixture
async def former_admin(admin, colleague):
    await update_employee(admin, colleague, role="admin")
    await deactivate_employee(admin, colleague)
    return colleague


async def test_number_mobile_department_grade_and_entity_are_imported(admin, entity):
    await import_rows(admin, [HEADER, ROW])

    employee = await find_employee(admin, "zhangwei")
    values = [employee[field] for field in ("employee_number", "mobile", "department", "legal_entity")]
    assert [*values, employee["grade"]["name"]] == ["0042", "13800138000", "研发中心/平台部", entity, "P6"]


async def test_preview_names_the_departments_and_grades_that_it_would_create(admin, entity):
    await create_department(admin, "研发中心")

    report = await import_rows(admin, [HEADER, ROW], "preview")

    assert (report["new_departments"], report["new_grades"]) == (["研发中心/平台部"], ["P6"])
    assert await list_department_paths(admin) == ["研发中心"]


async def test_export_with_the_organisations_columns_imports_back_unchanged(admin, entity):
    await import_rows(admin, [HEADER, [*ROW[:3], "+852 9123 4567", *ROW[4:6], CREDIT_CODES[0]]])

    report = read_json(await post_import(admin, (await admin.client.get("/admin/employee-export")).content))

    assert (report["unchanged_count"], report["ignored_headings"]) == (2, [])


async def test_two_employees_can_swap_numbers(admin, approver, colleague):
    header = ["Name", "E-mail", "Employee number"]
    await import_rows(admin, [header, ["A", approver.email, "1"], ["B", colleague.email, "2"]])

    report = await import_rows(admin, [header, ["A", approver.email, "2"], ["B", colleague.email, "1"]])

    assert report["updated_count"] == 2


async def test_all_errors_of_a_row_without_a_valid_address_show_at_once(admin, colleague):
    await update_employee(admin, colleague, employee_number="7")
    rows = [[*HEADER, "审批人", "成本中心"], ["张伟", "wei", "7", "123", "", "", "Unknown", "Nobody", "NONE"]]

    report = await import_rows(admin, rows, "preview")

    assert list_cells(report["errors"]) == ["B2", "C2", "D2", "G2", "H2", "I2"]


async def test_leaver_listed_as_active_stays_deactivated_without_a_confirmation(admin, former_admin):
    report = await import_rows(admin, [["Name", "E-mail", "Status"], ["Wei", former_admin.email, "Active"]])

    assert (report["returning_names"], report["updated_count"]) == (["Wei"], 0)
    assert (await find_employee(admin, former_admin.email))["status"] == "deactivated"


@pytest.mark.parametrize("role", ["", "Admin", "Finance"])
async def test_confirmed_leaver_is_invited_without_the_admin_role(admin, former_admin, role):
    content = build_csv([["Name", "E-mail", "Status", "Role"], ["Wei", former_admin.email, "Active", role]])

    read_json(await post_with_options(admin, content, restores_leavers=True))

    employee = await find_employee(admin, former_admin.email)
    assert (employee["status"], employee["role"]) == ("invited", "traveller")


async def test_repeated_import_does_not_give_a_restored_leaver_the_admin_role(admin, former_admin):
    content = build_csv(
        [["Name", "E-mail", "Status", "Role"], ["Wei", former_admin.email, "Active", "Admin"]]
    )
    await post_with_options(admin, content, restores_leavers=True)

    assert read_json(await post_import(admin, content))["updated_count"] == 0


async def test_unknown_leaver_without_an_address_is_skipped(admin):
    rows = [["姓名", "邮箱", "状态"], ["王芳", "", "离职"], ["张伟", "wei@acme.example", "在职"]]

    report = await import_rows(admin, rows)

    assert (report["added_count"], report["skipped_count"]) == (1, 1)


async def test_leaver_without_an_address_is_deactivated_by_number(admin, colleague):
    await update_employee(admin, colleague, employee_number="7")

    await import_rows(admin, [["姓名", "邮箱", "状态", "工号"], ["Colleague", "", "离职", "7"]])

    assert (await find_employee(admin, colleague.email))["status"] == "deactivated"


async def test_leaver_who_has_only_an_employees_name_gives_a_warning(admin, colleague):
    report = await import_rows(admin, [["姓名", "邮箱", "状态"], ["Colleague", "", "离职"]])

    assert (list_cells(report["warnings"]), report["deactivated_count"]) == (["A2"], 0)


@pytest.mark.parametrize(("name", "code", "expected_code"), [("Sales", "S2", "S2"), ("Support", "", "S3")])
async def test_code_column_takes_precedence_over_the_cost_centres_name(admin, name, code, expected_code):
    for existing_code, existing_name in [("S1", "Sales"), ("S2", "Sales"), ("S3", "Support")]:
        await create_cost_centre(admin, existing_code, name=existing_name)

    await import_rows(admin, [["姓名", "邮箱", "成本中心", "成本中心编码"], [*ROW[:2], name, code]])

    assert (await find_employee(admin, "张伟"))["cost_centre"]["code"] == expected_code


async def test_number_cell_is_read_as_its_format_shows_it(admin):
    for code in ("0010", "10"):
        await create_cost_centre(admin, code)
    workbook = create_workbook([["姓名", "邮箱", "成本中心"], [*ROW[:2], 10]])
    workbook.active["C2"].number_format = "0000"
    content = encode_workbook(workbook)

    read_json(await post_import(admin, content))

    assert (await find_employee(admin, "张伟"))["cost_centre"]["code"] == "0010"


@pytest.mark.parametrize(
    ("value", "number_format", "expected_text"),
    [
        (12345, "0000", "12345"),
        (42, '"XH"0000', "XH0042"),
        (13800138000, r"000\-0000\-0000", "138-0013-8000"),
        (13800138000.0, "General", "13800138000"),
        (13800138000, "0.00E+00", "13800138000"),
        (10, r"0_);[Red]\(0\)", "10"),
        (1.1, "0.00", "1.10"),
        (1.5, "General", "1.5"),
    ],
)
def test_number_is_formatted_as_a_code(value, number_format, expected_text):
    assert format_number(value, number_format) == expected_text


async def test_every_sheet_of_employees_is_read(admin):
    content = build_workbook([HEADER[:2], ROW[:2]], [["E-mail", "Name"], ["na@acme.example", "李娜"]])

    report = read_json(await post_import(admin, content))

    assert [(item["sheet_name"], item["name"]) for item in report["additions"]] == [
        ("Sheet", "张伟"),
        ("Sheet1", "李娜"),
    ]


async def test_address_on_two_sheets_is_an_error_that_names_the_first(admin):
    report = read_json(await post_import(admin, build_workbook(*[[HEADER[:2], ROW[:2]]] * 2), "preview"))

    assert [error["message"]["en"] for error in report["errors"]] == [
        "Row 2 of “Sheet” has the same address."
    ]


async def test_sheet_named_for_leavers_invites_nobody(admin):
    workbook = create_workbook([HEADER[:2], ROW[:2]])
    workbook.active.title = "离职人员"
    content = encode_workbook(workbook)

    report = read_json(await post_import(admin, content))

    assert (report["added_count"], report["skipped_count"]) == (0, 1)


GBK_FILE = build_csv([["Name", "E-mail"], ["钱平", "ping@acme.example"]], "gbk")


async def test_gbk_file_that_is_also_valid_utf_8_asks_for_its_encoding(admin):
    report = read_json(await post_import(admin, GBK_FILE, "preview"))

    assert (report["needs_encoding"], report["can_apply"]) == (True, False)


async def test_file_is_read_in_the_given_encoding(admin):
    read_json(await post_with_options(admin, GBK_FILE, encoding="gb18030"))

    assert (await find_employee(admin, "ping@"))["name"] == "钱平"


async def test_refusal_of_an_unsupported_encoding_names_the_cause(admin):
    content = build_csv([["Name", "E-mail"], ["José Müller", "a@acme.example"]], "cp1252")

    response = await post_import(admin, content)

    assert "text encoding" in response.json()["message"]


@pytest.mark.parametrize("name", ["Søren Berg", "Renée Dubois", "Émile Zola"])
async def test_western_file_that_is_also_valid_gbk_asks_for_its_encoding(admin, name):
    content = build_csv([["Name", "E-mail"], [name, "a@acme.example"]], "cp1252")

    report = read_json(await post_import(admin, content, "preview"))

    assert (report["needs_encoding"], report["can_apply"]) == (True, False)


async def test_western_file_is_read_in_the_given_encoding(admin):
    content = build_csv([["Name", "E-mail"], ["Anna Müller", "anna@acme.example"]], "cp1252")

    read_json(await post_with_options(admin, content, encoding="cp1252"))

    assert (await find_employee(admin, "anna@"))["name"] == "Anna Müller"


async def test_gbk_file_that_mixes_scripts_needs_no_encoding(admin):
    content = build_csv([["姓名", "邮箱", "部门"], ["Tony 王", "a@acme.example", "Java开发"]], "gbk")

    assert read_json(await post_import(admin, content, "preview"))["can_apply"]


async def test_accented_latin_names_need_no_encoding(admin):
    rows = [["Name", "E-mail"], ["José Müller", "a@acme.example"], ["Nguyễn Đức Hương", "b@acme.example"]]

    assert (await import_rows(admin, rows))["added_count"] == 2
