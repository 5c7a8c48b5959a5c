import pytest
from hypothesis import given
from hypothesis import strategies as st

from farelane.expenses.documents.invoice import Invoice, InvoiceKind
from farelane.expenses.input_vat import get_deductible_tax, set_input_vat
from farelane.expenses.models import ClaimItem, ExpenseCategory, Receipt
from tests.billing.factories import update_billing_settings
from tests.expenses.factories import create_claim, create_invoice_item, create_item


async def get_claimed_tax(member, item):
    return (await create_claim(member, items=[item]))["items"][0]["tax_fen"]


@pytest.mark.parametrize(
    ("fields", "expected_fen"),
    [
        ({"kind": InvoiceKind.SPECIAL}, 47_07),
        ({"kind": InvoiceKind.AIR}, 47_07),
        ({"kind": InvoiceKind.AIR, "tax_fen": None}, 0),
        ({"kind": InvoiceKind.AIR, "is_international": True}, 0),
        ({"kind": InvoiceKind.RAIL, "tax_fen": None, "total_fen": 553_00}, 45_66),
        ({"kind": InvoiceKind.RAIL, "is_refund_fee": True}, 0),
        ({"kind": InvoiceKind.ORDINARY, "item_name": "*住宿服务*住宿费"}, 0),
        ({"kind": InvoiceKind.ORDINARY, "item_name": "*运输服务*客运服务费"}, 0),
        ({"kind": InvoiceKind.ORDINARY, "item_name": "*经营租赁*通行费"}, 47_07),
        ({"kind": InvoiceKind.SPECIAL, "item_name": "*餐饮服务*餐费"}, 0),
    ],
)
def test_deductible_tax_follows_the_invoice(fields, expected_fen):
    assert get_deductible_tax(Invoice(**{"total_fen": 620_00, "tax_fen": 47_07} | fields)) == expected_fen


@given(st.integers(1, 10**8), st.integers(0, 13), st.lists(st.integers(1, 10**8), min_size=1, max_size=5))
def test_items_share_at_most_their_invoices_tax(net_fen, rate_percent, amounts_fen):
    tax_fen = net_fen * rate_percent // 100
    invoice = Invoice(kind=InvoiceKind.SPECIAL, number="1", total_fen=net_fen + tax_fen, tax_fen=tax_fen)
    unused = dict.fromkeys(["user_id", "upload_hash", "content_type", "byte_count", "width", "height"])
    unused |= dict.fromkeys(["company_id", "page_count", "content", "thumbnail", "created_at"])
    item_fields = dict.fromkeys(["company_id", "claim_id", "line_index", "expense_date", "city_id"])
    items = [ClaimItem(**item_fields, category=ExpenseCategory.HOTEL, amount_fen=fen) for fen in amounts_fen]
    for item in items:
        item.receipt, item.company_category = Receipt(**unused, invoice=invoice), None

    set_input_vat(items)

    assert all(0 <= item.tax_fen <= item.amount_fen for item in items)
    claimed_fen = min(sum(amounts_fen), invoice.total_fen)
    assert sum(item.tax_fen for item in items) == tax_fen * claimed_fen // invoice.total_fen


async def test_item_has_its_special_invoices_tax(admin):
    assert await get_claimed_tax(admin, await create_invoice_item(admin)) == 24_00


async def test_receipt_without_an_invoice_has_no_tax(admin):
    assert await get_claimed_tax(admin, await create_item(admin)) == 0


async def test_meal_has_no_tax_even_on_a_special_invoice(admin):
    assert await get_claimed_tax(admin, await create_invoice_item(admin) | {"category": "meal"}) == 0


async def test_invoice_to_another_buyer_has_no_tax(admin):
    await update_billing_settings(admin)

    assert await get_claimed_tax(admin, await create_invoice_item(admin, buyer_name="其他公司")) == 0


@pytest.mark.parametrize(("is_tax_deductible", "expected_fen"), [(True, 24_00), (False, 0)])
async def test_company_category_decides_the_deduction(admin, is_tax_deductible, expected_fen):
    form = {"name": "Conference", "is_tax_deductible": is_tax_deductible}
    category = await admin.send_json("POST", "/admin/expense-categories", form)
    item = await create_invoice_item(admin) | {"category": "other", "company_category_id": category["id"]}

    assert await get_claimed_tax(admin, item) == expected_fen
