import pytest

from dev.api_client import update_employee
from tests.audit.factories import list_actions
from tests.billing.factories import CREDIT_CODE, update_billing_settings
from tests.factories import book_flight
from tests.responses import get_error, list_invalid_fields, send_request
from tests.workflows.organisation.factories import CREDIT_CODES, create_grade, create_legal_entity

RECORD_KINDS = pytest.mark.parametrize(
    ("create_record", "path", "kind"),
    [
        (create_grade, "/admin/grades", "grade"),
        (create_legal_entity, "/admin/legal-entities", "legal_entity"),
    ],
)


async def get_invoice_title(member):
    return (await member.get_json("/me"))["profile"]["invoice_title"]


async def test_grades_are_in_numeric_order(admin):
    for name in ("P10", "P9"):
        await create_grade(admin, name)

    assert [grade["name"] for grade in await admin.get_json("/admin/grades")] == ["P9", "P10"]


async def test_grade_name_in_another_case_is_refused(admin):
    await create_grade(admin, "P5")

    assert list_invalid_fields(await send_request(admin, "POST", "/admin/grades", {"name": "p5"})) == ["name"]


@RECORD_KINDS
async def test_record_with_employees_cannot_be_deleted(admin, colleague, create_record, path, kind):
    record = await create_record(admin)
    await update_employee(admin, colleague, **{f"{kind}_id": record["id"]})

    assert get_error(await send_request(admin, "DELETE", f"{path}/{record['id']}")) == (409, "has_employees")


@RECORD_KINDS
async def test_record_is_audited_from_creation_to_deletion(admin, create_record, path, kind):
    record = await create_record(admin)

    await admin.send_json("PUT", f"{path}/{record['id']}", record | {"name": "Renamed"})
    await admin.send_json("DELETE", f"{path}/{record['id']}")

    assert await list_actions(admin) == [f"{kind}_deleted", f"{kind}_updated", f"{kind}_created"]


@pytest.mark.parametrize("credit_code", ["", "-", CREDIT_CODES[1][:-1] + "0", CREDIT_CODES[0].lower()])
async def test_missing_invalid_or_duplicate_credit_code_is_refused(admin, credit_code):
    await create_legal_entity(admin)

    response = await send_request(
        admin, "POST", "/admin/legal-entities", {"name": "New", "credit_code": credit_code}
    )

    assert list_invalid_fields(response) == ["credit_code"]


async def test_credit_code_cannot_change_once_an_order_is_booked_under_it(admin):
    entity = await create_legal_entity(admin)
    await update_employee(admin, admin, legal_entity_id=entity["id"])
    await book_flight(admin)

    form = entity | {"credit_code": CREDIT_CODES[1]}
    response = await send_request(admin, "PUT", f"/admin/legal-entities/{entity['id']}", form)

    assert list_invalid_fields(response) == ["credit_code"]


async def test_invoice_title_is_that_of_the_employees_entity(admin, colleague):
    await update_billing_settings(admin)
    entity = await create_legal_entity(admin, "上海星河")

    await update_employee(admin, colleague, legal_entity_id=entity["id"])

    assert await get_invoice_title(colleague) == {"name": "上海星河", "credit_code": CREDIT_CODES[0]}


async def test_invoice_title_without_an_entity_is_the_companys(admin, colleague):
    await update_billing_settings(admin, legal_name="星河集团")

    assert await get_invoice_title(colleague) == {"name": "星河集团", "credit_code": CREDIT_CODE}
