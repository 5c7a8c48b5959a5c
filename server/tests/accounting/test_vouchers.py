import pytest

from dev.api_client import refund_order, update_employee
from tests.accounting.factories import (
    EXPORTS_PATH,
    create_export,
    download_export,
    post_export,
    save_code,
    sum_export,
)
from tests.billing.factories import APRIL, book_train_on, set_time, settle_at, settle_march
from tests.concurrency import send_concurrently
from tests.expenses.factories import create_approved_claim, create_invoice_item, post_payment, post_return
from tests.factories import book_train, create_cost_centre
from tests.responses import get_error, list_invalid_fields, send_request
from tests.workbooks import load_sheet, read_workbook
from tests.workflows.organisation.factories import create_legal_entity


@pytest.fixture
async def claim(admin, colleague):
    """An approved hotel invoice of 42400 fen, which includes 2400 fen of tax."""
    return await create_approved_claim(colleague, admin, items=[await create_invoice_item(colleague)])


async def test_claim_debits_the_expense_and_tax_and_credits_the_employee(admin, claim):
    export = await create_export(admin, "claims")

    assert await sum_export(admin, export) == {"660201": 400_00, "22210101": 24_00, "2241": -424_00}


async def test_payment_is_booked_in_the_month_in_which_it_was_made(server, admin, claim):
    await set_time(server, "2027-04-01T00:01", admin)
    await post_payment(admin, claim)

    assert get_error(await post_export(admin, "payments")) == (409, "nothing_to_export")
    assert await sum_export(admin, await create_export(admin, "payments", APRIL)) == {
        "2241": 424_00,
        "1002": -424_00,
    }


async def test_bill_debits_the_estimated_tax_to_its_own_account(server, admin):
    await book_train(admin, 553_00)
    await settle_march(server, admin)

    export = await create_export(admin, "bill")

    assert await sum_export(admin, export) == {"660201": 507_34, "222103": 45_66, "2202": -553_00}


async def test_negative_bill_reverses_the_sides(server, admin):
    await set_time(server, "2027-03-30T10:00", admin)
    order = await book_train_on(admin, "2027-04-12")
    await settle_march(server, admin)
    await refund_order(admin, order)
    await settle_at(server, "2027-05-01T00:01", admin)

    export = await create_export(admin, "bill", APRIL)

    assert await sum_export(admin, export) == {"660201": -507_34, "222103": -45_66, "2202": 553_00}


async def test_open_bill_cannot_be_booked(admin):
    await book_train(admin)

    assert get_error(await post_export(admin, "bill")) == (409, "nothing_to_export")


async def test_expense_account_joins_the_cost_centres_code_and_the_categorys(admin, colleague):
    cost_centre = await create_cost_centre(admin)
    await update_employee(admin, colleague, cost_centre_id=cost_centre["id"])
    await create_approved_claim(colleague, admin)
    await save_code(admin, f"cost_centre:{cost_centre['id']}", "6601")
    await save_code(admin, "category:car", ".07")

    assert await sum_export(admin, await create_export(admin, "claims")) == {"6601.07": 60_00, "2241": -60_00}


async def test_empty_vat_account_books_the_tax_as_an_expense(admin, claim):
    await save_code(admin, "account:input_vat", "")

    assert await sum_export(admin, await create_export(admin, "claims")) == {
        "660201": 424_00,
        "2241": -424_00,
    }


async def test_empty_code_restores_the_default(admin):
    await save_code(admin, "account:bank", "100201")

    entries = await save_code(admin, "account:bank", "")

    assert [(row["code"], row["is_custom"]) for row in entries if row["key"] == "account:bank"] == [
        ("1002", False)
    ]


@pytest.mark.parametrize(("form", "field"), [({"key": "account:x"}, "key"), ({"code": "10,02"}, "code")])
async def test_invalid_mapping_entry_is_refused(admin, form, field):
    response = await send_request(
        admin, "PUT", "/admin/account-mapping", {"key": "account:bank", "code": "1"} | form
    )

    assert list_invalid_fields(response) == [field]


async def test_export_has_only_its_legal_entitys_claims(admin, colleague, claim):
    entity = await create_legal_entity(admin)
    await update_employee(admin, colleague, legal_entity_id=entity["id"])
    await create_approved_claim(colleague, admin)

    exports = [await create_export(admin, "claims", legal_entity_id=key) for key in (entity["id"], None)]

    assert [export["total_fen"] for export in exports] == [60_00, 424_00]


@pytest.mark.parametrize("layout", ["generic", "kingdee", "yonyou"])
async def test_repeat_gives_the_same_file_after_later_changes(server, admin, colleague, claim, layout):
    expected_content = await download_export(admin, await create_export(admin, "claims"), layout)
    await save_code(admin, "account:expense", "5602")
    await update_employee(admin, colleague, name="Renamed")
    await set_time(server, "2027-04-05T10:00", admin)

    assert (
        await download_export(admin, await create_export(admin, "claims"), layout, "zh") == expected_content
    )


async def test_second_export_has_only_the_new_claims_and_continues_the_numbers(admin, colleague, claim):
    await create_export(admin, "claims")
    await create_approved_claim(colleague, admin)

    export = await create_export(admin, "claims")

    assert (export["total_fen"], await sum_export(admin, export, "Voucher")) == (60_00, {2: 0})


@pytest.mark.parametrize(("has_company_name", "expected_number"), [(True, 2), (False, 1)])
async def test_only_an_entity_with_the_companys_name_continues_its_numbers(
    admin, colleague, claim, has_company_name, expected_number
):
    company_name = (await create_export(admin, "claims"))["entity_name"]
    entity = await create_legal_entity(admin, name=company_name if has_company_name else "Subsidiary")
    await update_employee(admin, colleague, legal_entity_id=entity["id"])
    await create_approved_claim(colleague, admin)

    export = await create_export(admin, "claims", legal_entity_id=entity["id"])

    assert await sum_export(admin, export, "Voucher") == {expected_number: 0}


async def test_concurrent_requests_record_one_export(server, admin, finance, claim):
    responses = await send_concurrently(
        server, post_export(admin, "claims"), post_export(finance, "claims"), table_name="voucher_exports"
    )

    assert responses[0].json()["id"] == responses[1].json()["id"]


async def test_booked_claim_can_be_returned_only_after_voiding_the_export(admin, claim):
    export = await create_export(admin, "claims")
    assert get_error(await post_return(admin, claim)) == (409, "claim_booked")

    await admin.send_json("POST", f"{EXPORTS_PATH}/{export['id']}/void")

    assert get_error(await post_return(admin, claim)) == (200, None)


async def test_voided_export_has_no_file(admin, claim):
    path = f"{EXPORTS_PATH}/{(await create_export(admin, 'claims'))['id']}"

    await admin.send_json("POST", f"{path}/void")

    assert get_error(await admin.client.get(f"{path}/file")) == (409, "export_voided")


async def test_voided_bill_is_booked_again_with_the_current_mapping(server, admin):
    await book_train(admin)
    await settle_march(server, admin)
    await admin.send_json("POST", f"{EXPORTS_PATH}/{(await create_export(admin, 'bill'))['id']}/void")
    await save_code(admin, "account:supplier_payable", "1123")

    assert "1123" in await sum_export(admin, await create_export(admin, "bill"))


async def test_kingdee_file_has_header_fields_on_a_vouchers_first_line_only(admin, claim):
    await save_code(admin, "book:", "001")

    content = await download_export(admin, await create_export(admin, "claims"), "kingdee")

    _captions, *rows = read_workbook(content)
    assert load_sheet(content).title == "凭证#单据头(FBillHead)"
    assert [(row["FAccountBookID"], row["FACCOUNTID"], row["FDEBIT"], row["FCREDIT"]) for row in rows] == [
        ("001", "660201", 400, None),
        (None, "22210101", 24, None),
        (None, "2241", None, 424),
    ]


async def test_yonyou_file_is_gbk_with_21_fields_whatever_the_name(admin, colleague, claim):
    await update_employee(admin, colleague, name='Zhang, "Wei" 😀' + "伟" * 80)

    content = await download_export(admin, await create_export(admin, "claims"), "yonyou")

    first_line, *lines = content.decode("gbk").splitlines()
    assert first_line == "填制凭证,V800"
    assert [(len(line.split(",")), len(line.split(",")[4])) for line in lines] == [(21, 60)] * 3
