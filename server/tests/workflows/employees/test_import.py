import io
import zipfile

import pytest

from dev.api_client import read_json, update_employee
from tests.factories import (
    create_admin,
    create_cost_centre,
    create_trip,
    deactivate_employee,
    invite_employee,
    list_items,
    reload_trip,
)
from tests.responses import get_error, list_assignee_ids
from tests.workflows.employees.import_files import (
    build_csv,
    build_padded_workbook,
    build_workbook,
    import_rows,
    list_cells,
    post_import,
)

HEADER = ["Name", "E-mail", "Role", "Department", "Approver", "Cost centre"]
CHINESE_HEADER = ["姓名", "邮箱", "角色", "部门", "审批人", "成本中心"]
# The approver is listed after her report.
ROWS = [
    ["张伟", "Wei@acme.example", "员工", "销售部, 华东", "na@acme.example", "SAL-01"],
    ["李娜", "na@acme.example", "approver", "", "", ""],
]
EXPECTED_EMPLOYEES = {
    "wei@acme.example": ("张伟", "traveller", "销售部, 华东", "李娜", "SAL-01", "invited"),
    "na@acme.example": ("李娜", "approver", "", None, None, "invited"),
}
FILES = {
    "utf-8": build_csv([HEADER, *ROWS]),
    "utf-8-bom": build_csv([CHINESE_HEADER, *ROWS], "utf-8-sig"),
    "gbk": build_csv([CHINESE_HEADER, *ROWS], "gbk"),
    "utf-16-tabs": build_csv([CHINESE_HEADER, *ROWS], "utf-16", delimiter="\t"),
    "semicolons": build_csv([HEADER, *ROWS], delimiter=";"),
    "quoted-semicolons": build_csv([HEADER, *ROWS], delimiter=";", quoting=1),
    "upper-case-reversed": build_csv(row[::-1] for row in [[cell.upper() for cell in HEADER], *ROWS]),
    "decorated-headings": build_csv([["*姓名 Name", "邮箱（必填）", *HEADER[2:]], *ROWS]),
    "title-and-blank-rows": build_csv([["员工花名册"], [], HEADER, ROWS[0], [""] * 6, HEADER, ROWS[1]]),
    "xlsx": build_workbook([["员工花名册"], [], CHINESE_HEADER, ROWS[0], [], ROWS[1]]),
    "xlsx-second-sheet": build_workbook([["Notes"]], [HEADER, *ROWS]),
}


def build_archive(part_name, byte_count):
    buffer = io.BytesIO()
    with zipfile.ZipFile(buffer, "w", zipfile.ZIP_DEFLATED, compresslevel=1) as archive:
        archive.writestr(part_name, b" " * byte_count)
    return buffer.getvalue()


async def describe_employees(admin):
    return {
        item["email"]: (
            *(item["name"], item["role"], item["department"]),
            item["approver"] and item["approver"]["name"],
            item["cost_centre"] and item["cost_centre"]["code"],
            item["status"],
        )
        for item in await list_items(admin, "/admin/employees")
        if item["id"] != admin.id
    }


def get_counts(report):
    return report["added_count"], report["updated_count"], report["unchanged_count"], report["error_count"]


def list_error_cells(report):
    return list_cells(report["errors"])


@pytest.fixture(autouse=True)
async def cost_centre(admin):
    return await create_cost_centre(admin, name="Sales")


@pytest.mark.parametrize("file_name", FILES)
async def test_every_format_gives_the_same_employees(admin, file_name):
    read_json(await post_import(admin, FILES[file_name]))

    assert await describe_employees(admin) == EXPECTED_EMPLOYEES


async def test_merged_department_applies_to_each_of_its_rows(admin):
    rows = [["Staff"], [], HEADER[:4], ROWS[0][:4], ROWS[1][:3], ["Bo", "bo@acme.example"]]

    read_json(await post_import(admin, build_workbook(rows, merged_ranges=["A1:D2", "D4:D5"])))

    departments = {values[0]: values[2] for values in (await describe_employees(admin)).values()}
    assert departments == {"张伟": "销售部, 华东", "李娜": "销售部, 华东", "Bo": ""}


async def test_preview_lists_additions(admin):
    report = await import_rows(admin, [HEADER, *ROWS], "preview")

    assert [(item["row_number"], item["name"]) for item in report["additions"]] == [(2, "张伟"), (3, "李娜")]


async def test_preview_ignores_an_unknown_heading(admin):
    report = await import_rows(admin, [[*HEADER, "性别"], *ROWS], "preview")

    assert (report["can_apply"], report["ignored_headings"]) == (True, ["性别"])


async def test_preview_stores_nothing(admin):
    await import_rows(admin, [HEADER, *ROWS], "preview")

    assert await describe_employees(admin) == {}


async def test_preview_shows_an_update_with_both_values(admin, colleague):
    report = await import_rows(admin, [HEADER, ["Colleague", colleague.email, "admin"]], "preview")

    [field] = report["updates"][0]["fields"]
    assert [field[key]["en"] for key in ("label", "before", "after")] == ["Role", "Traveller", "Admin"]


async def test_second_import_changes_nothing_and_mails_nobody_again(server, admin):
    await import_rows(admin, [HEADER, *ROWS])
    await server.run_jobs()

    report = await import_rows(admin, [HEADER, *ROWS])
    await server.run_jobs()

    assert get_counts(report) == (0, 0, 2, 0)
    assert len(server.mailbox.list_mails("wei@acme.example")) == 1


async def test_invalid_rows_are_listed_by_cell_and_nothing_is_imported(admin):
    rows = [
        ["Staff list"],
        HEADER,
        ROWS[1],
        ["", "a@acme.example", "Chief", "#N/A"],
        ["\x1b[32mB", "not an address"],
        ["C", "NA@acme.example"],
        ["D", "d@acme.example", "", "\x00", "nobody@acme.example", "NONE", "surplus"],
    ]

    response = await post_import(admin, build_csv(rows))

    assert get_error(response) == (422, "invalid_rows")
    assert list_error_cells(response.json()["report"]) == [
        "A4",
        "C4",
        "D4",
        "A5",
        "B5",
        "B6",
        "D7",
        "E7",
        "F7",
        "G7",
    ]
    assert await describe_employees(admin) == {}


@pytest.mark.parametrize("language", ["en", "zh"])
async def test_export_imports_back_unchanged(admin, approver, traveller, colleague, cost_centre, language):
    await update_employee(
        admin, traveller, name="@SUM(A1)", department="=1+1", cost_centre_id=cost_centre["id"]
    )
    await invite_employee(admin, name='张 "Wei", 伟')
    await deactivate_employee(admin, approver)
    await admin.send_json(
        "PUT", f"/admin/cost-centres/{cost_centre['id']}", cost_centre | {"is_active": False}
    )
    export = await admin.client.get("/admin/employee-export", headers={"Accept-Language": language})

    report = read_json(await post_import(admin, export.content))

    assert "'@SUM(A1)" in export.text
    assert get_counts(report) == (0, 0, 5, 0)


async def test_untouched_template_changes_nothing(admin, colleague):
    template = await admin.client.get("/admin/employee-import/template")

    assert get_counts(read_json(await post_import(admin, template.content))) == (0, 0, 1, 0)


@pytest.mark.parametrize(("header", "expected_approver"), [(HEADER[:2], "Approver"), (HEADER, None)])
async def test_absent_column_keeps_a_value_and_blank_cell_clears_it(
    admin, traveller, header, expected_approver
):
    await import_rows(admin, [header, ["Wei", traveller.email]])

    assert (await describe_employees(admin))[traveller.email][:4] == (
        "Wei",
        "traveller",
        "",
        expected_approver,
    )


async def test_manager_named_without_a_role_becomes_an_approver(admin):
    rows = [
        ["姓名", "邮箱", "直属上级", "成本中心"],
        ["张伟", "wei@acme.example", "李娜", "sales"],
        ROWS[1][:2],
    ]

    await import_rows(admin, rows)

    employees = await describe_employees(admin)
    assert employees["wei@acme.example"][3:5] == ("李娜", "SAL-01")
    assert employees["na@acme.example"][1] == "approver"


@pytest.mark.parametrize(
    "approver_rows",
    [[["Na", "na@acme.example", "traveller"]], [["Na", "na@acme.example"], ["Na", "na2@acme.example"]]],
    ids=["stated-traveller", "ambiguous-name"],
)
async def test_unusable_approver_is_an_error(admin, approver_rows):
    report = await import_rows(
        admin, [HEADER, ["Wei", "wei@acme.example", "", "", "Na"], *approver_rows], "preview"
    )

    assert list_error_cells(report) == ["E2"]


@pytest.mark.parametrize(("cells", "expected_cell"), [(["traveller", ""], "C2"), (["", "离职"], "D2")])
async def test_file_cannot_remove_the_last_active_admin(admin, cells, expected_cell):
    rows = [[*HEADER[:3], "Status"], ["Admin", admin.email, *cells], ["New", "new@acme.example", "admin"]]

    assert list_error_cells(await import_rows(admin, rows, "preview")) == [expected_cell]


async def test_employee_listed_as_deactivated_is_signed_out(admin, colleague):
    report = await import_rows(admin, [["Name", "Email", "状态"], ["Colleague", colleague.email, "离职"]])

    assert report["deactivated_count"] == 1
    assert get_error(await colleague.client.get("/me")) == (401, "unauthenticated")


async def test_unknown_address_listed_as_deactivated_is_skipped(admin):
    report = await import_rows(admin, [["Name", "Email", "Status"], ["Old", "old@acme.example", "left"]])

    assert (report["skipped_count"], report["added_count"]) == (1, 0)


async def test_file_neither_changes_nor_references_another_companys_records(
    server, admin, approver, colleague
):
    other_admin, expected = await create_admin(server, "rival.example"), await describe_employees(admin)

    preview = await import_rows(
        other_admin, [HEADER, ["X", colleague.email, "", "", approver.email, "SAL-01"]], "preview"
    )
    report = await import_rows(other_admin, [HEADER, ["X", colleague.email, "admin"]])

    assert (list_error_cells(preview), get_counts(report)) == (["E2", "F2"], (1, 0, 0, 0))
    assert await describe_employees(admin) == expected


async def test_imported_approver_is_notified_of_pending_items(admin, approver, colleague):
    trip = await create_trip(colleague)

    await import_rows(admin, [HEADER, ["Colleague", colleague.email, "", "", approver.email]])

    assert list_assignee_ids(await reload_trip(colleague, trip)) == [approver.id]
    assert len(await list_items(approver, "/notifications")) == 1


@pytest.mark.parametrize(
    ("build_content", "expected_error"),
    [
        (lambda: b"", (422, "missing_header")),
        (lambda: build_csv(ROWS), (422, "missing_header")),
        (lambda: build_csv([HEADER]), (422, "no_employees")),
        (lambda: build_csv([[*HEADER, "邮箱"], *ROWS]), (422, "duplicate_column")),
        (lambda: b'Email,Name\na@acme.example,"A\nb@acme.example,B\n', (422, "malformed_csv")),
        (lambda: b"\x89PNG\r\n\x1a\n" + bytes(range(256)), (422, "not_a_spreadsheet")),
        (lambda: FILES["xlsx"][:900], (422, "not_a_spreadsheet")),
        (lambda: build_archive("word/document.xml", 10), (422, "not_a_spreadsheet")),
        (lambda: b"\xd0\xcf\x11\xe0" + bytes(100), (422, "legacy_workbook")),
        (lambda: build_archive("xl/sharedStrings.xml", 101 * 2**20), (422, "workbook_too_large")),
        (lambda: build_archive("xl/styles.xml", 11 * 2**20), (422, "workbook_too_large")),
        (lambda: build_padded_workbook(b"</row>", b"<c/>" * 200_000), (422, "workbook_too_complex")),
        (
            lambda: build_padded_workbook(b"</row>", b'<c r="%b"/>' % (b"A" * 2**21)),
            (422, "workbook_too_complex"),
        ),
        (lambda: b"Email,Name\n" + b"," * 1_000_001, (422, "malformed_csv")),
        (lambda: build_csv([HEADER, *[ROWS[1]] * 50_001]), (422, "too_many_rows")),
        (lambda: bytes(11 * 2**20), (413, "body_too_large")),
    ],
)
async def test_unusable_file_is_refused_with_its_cause(admin, build_content, expected_error):
    assert get_error(await post_import(admin, build_content())) == expected_error
    assert await describe_employees(admin) == {}


async def test_file_above_the_json_limit_is_accepted(admin):
    rows = [[f"Person {index}", f"p{index}@acme.example", "note " * 400] for index in range(1100)]

    report = await import_rows(admin, [["Name", "Email", "Notes"], *rows])

    assert (report["added_count"], len(report["additions"])) == (1100, 1000)
    assert (await admin.get_json("/admin/overview"))["invited_count"] == 1100
