import io
from uuid import uuid4

from PIL import Image

from dev import api_client as api
from dev.invoices.formats import create_xml
from dev.invoices.sample import SampleInvoice
from tests.factories import update_policy
from tests.responses import send_request


def create_pdf():
    """Return a valid PDF whose bytes differ on every call."""
    return encode_image(Image.new("1", (8, 8)), "PDF", title=uuid4().hex)


def encode_image(image, image_format, **options):
    buffer = io.BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()


async def post_receipt(member, content):
    return await member.client.post("/receipts", files={"file": ("receipt.jpg", content, "image/jpeg")})


async def upload_receipt(member, content=None):
    return api.read_json(await post_receipt(member, content or create_pdf()))


async def create_item(member, content=None, **fields):
    receipt = await upload_receipt(member, content)
    item = {"expense_date": "2027-03-01", "category": "car", "amount_fen": 60_00, "receipt_id": receipt["id"]}
    return item | fields


def build_claim_form(orders=(), items=(), **fields):
    return {"order_ids": [order["id"] for order in orders], "items": list(items), "is_draft": False} | fields


async def post_claim(member, orders=(), items=(), headers=None, **fields):
    return await send_request(member, "POST", "/expenses", build_claim_form(orders, items, **fields), headers)


async def create_claim(member, orders=(), items=None, **fields):
    """Without orders or items, the claim has one receipt of 6000 fen."""
    if items is None:
        items = [] if orders else [await create_item(member)]
    return api.read_json(await post_claim(member, orders, items, **fields))


async def reload_claim(member, claim):
    return await member.get_json(f"/expenses/{claim['id']}")


async def create_approved_claim(member, decider, **fields):
    return (await api.decide_approval(decider, await create_claim(member, **fields)))["claim"]


async def post_payment(admin, claim, headers=None):
    path = f"/admin/expenses/{claim['id']}/payment"
    return await send_request(admin, "POST", path, {"payment_reference": "TRANSFER-1"}, headers)


async def post_return(reviewer, claim, comment="The fapiao names another buyer.", headers=None):
    path = f"/admin/expenses/{claim['id']}/return"
    return await send_request(reviewer, "POST", path, {"comment": comment}, headers)


async def create_invoice_item(member, create_file=create_xml, **invoice_fields):
    """Return the item that the invoice's suggestion gives."""
    receipt = await upload_receipt(member, create_file(SampleInvoice(**invoice_fields)))
    return receipt["suggestion"] | {"receipt_id": receipt["id"]}


async def preview_item(member, item, **fields):
    return (await member.send_json("POST", "/expenses/preview", {"items": [item]} | fields))["items"][0]


async def set_per_diem(admin, **changes):
    rules = {
        "daily_fen": {"tier_1": 200_00, "tier_2": 150_00, "tier_3": 100_00, "outside_mainland": 400_00},
        "day_counting": "whole_days",
        "breakfast_deduction_percent": 20,
        "lunch_deduction_percent": 40,
        "dinner_deduction_percent": 40,
    }
    await update_policy(admin, per_diem=rules | changes)


async def save_exchange_rate(admin, currency="EUR", yuan_per_unit="7.85", valid_from="2027-02-01"):
    form = {"currency": currency, "valid_from": valid_from, "yuan_per_unit": yuan_per_unit}
    return await admin.send_json("PUT", "/admin/exchange-rates", form)


async def create_category(admin, name="Conference fee"):
    return await admin.send_json("POST", "/admin/expense-categories", {"name": name})


BATCHES_PATH = "/admin/payment-batches"
BANK_ACCOUNT_FORM = {"holder_name": "张伟", "number": "6225880100001234567", "bank_name": "招商银行"}


async def save_bank_account(member, **fields):
    return (await member.send_json("PUT", "/me/bank-account", BANK_ACCOUNT_FORM | fields))["account"]


async def preview_batches(admin, **selection):
    return await admin.send_json("POST", f"{BATCHES_PATH}/preview", selection)


async def create_batch(admin, **selection):
    """Create the first batch that the preview offers."""
    candidate = (await preview_batches(admin, **selection))["candidates"][0]
    return await admin.send_json("POST", BATCHES_PATH, selection | candidate)


async def post_batch_payment(admin, batch, headers=None, **form):
    return await send_request(admin, "POST", f"{BATCHES_PATH}/{batch['id']}/payment", form, headers)
