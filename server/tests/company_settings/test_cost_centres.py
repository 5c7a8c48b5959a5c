from tests.factories import create_admin, create_cost_centre
from tests.responses import list_invalid_fields, send_request

PATH = "/admin/cost-centres"


async def test_duplicate_code_is_a_field_error(admin):
    await create_cost_centre(admin, "SAL-01")

    response = await send_request(admin, "POST", PATH, {"code": "SAL-01", "name": "Sales"})

    assert list_invalid_fields(response) == ["code"]


async def test_renaming_to_a_used_code_is_a_field_error(admin):
    await create_cost_centre(admin, "SAL-01")
    other = await create_cost_centre(admin, "ENG-01")

    response = await send_request(admin, "PUT", f"{PATH}/{other['id']}", other | {"code": "SAL-01"})

    assert list_invalid_fields(response) == ["code"]


async def test_two_companies_can_use_one_code(server, admin):
    await create_cost_centre(await create_admin(server, "other.example"), "SAL-01")

    assert (await create_cost_centre(admin, "SAL-01"))["code"] == "SAL-01"


async def test_deactivated_cost_centre_is_listed_last(admin):
    first = await create_cost_centre(admin, "A")
    await create_cost_centre(admin, "B")

    await admin.send_json("PUT", f"{PATH}/{first['id']}", first | {"is_active": False})

    rows = await admin.get_json("/cost-centres")
    assert [(row["code"], row["is_active"]) for row in rows] == [("B", True), ("A", False)]


async def test_code_that_differs_only_in_case_is_refused(admin):
    await create_cost_centre(admin, "SAL-01")

    response = await send_request(admin, "POST", "/admin/cost-centres", {"code": "sal-01", "name": "Other"})

    assert list_invalid_fields(response) == ["code"]
