import io
from datetime import timedelta

import pytest
from PIL import Image
from pypdf import PdfWriter

from dev.invoices.formats import create_ofd, create_xml
from dev.invoices.sample import SampleInvoice
from farelane.expenses.documents.invoice import InvoiceKind
from tests.expenses.factories import (
    create_claim,
    create_invoice_item,
    create_item,
    create_pdf,
    encode_image,
    post_receipt,
    upload_receipt,
)
from tests.factories import list_ids
from tests.responses import get_error, send_request


async def test_upload_returns_the_invoice(admin):
    receipt = await upload_receipt(admin, create_ofd(SampleInvoice()))

    assert (
        receipt["invoice"].items()
        >= {
            "kind": "special",
            "number": "27312000000012345678",
            "issue_date": "2027-02-26",
            "total_fen": 424_00,
            "tax_fen": 24_00,
            "buyer_name": "北京星河科技有限公司",
            "buyer_tax_id": "91110108MA01ABCD2X",
            "seller_name": "上海云栖酒店管理有限公司",
            "passenger_name": None,
        }.items()
    )


async def test_file_that_is_no_invoice_has_no_invoice_or_suggestion(admin):
    receipt = await upload_receipt(admin)

    assert (receipt["invoice"], receipt["suggestion"]) == (None, None)


@pytest.mark.parametrize(
    ("fields", "expected_category"),
    [
        ({}, "hotel"),
        ({"item_name": "*住宿服务*住宿费（含早餐）"}, "hotel"),
        ({"item_name": "*餐饮服务*餐费"}, "meal"),
        ({"item_name": "*餐饮服务*酒店早餐"}, "meal"),
        ({"item_name": "*运输服务*客运服务费"}, "car"),
        ({"item_name": "*纸制品*打印纸"}, "other"),
        ({"kind": InvoiceKind.RAIL}, "train"),
        ({"kind": InvoiceKind.AIR}, "flight"),
    ],
)
async def test_category_is_suggested_from_the_invoice(admin, fields, expected_category):
    assert (await create_invoice_item(admin, **fields))["category"] == expected_category


async def test_hotel_invoice_of_three_nights_is_capped_as_three_nights(admin):
    item = await create_invoice_item(admin, create_ofd, night_count=3, net_fen=1200_00, tax_fen=72_00)

    assert (await create_claim(admin, items=[item]))["flags"] == []


async def test_ticket_is_suggested_on_its_travel_date(admin):
    assert (await create_invoice_item(admin, kind=InvoiceKind.RAIL))["expense_date"] == "2027-02-25"


async def test_red_letter_invoice_is_refused(admin):
    response = await post_receipt(admin, create_xml(SampleInvoice(net_fen=-400_00, tax_fen=-24_00)))

    assert get_error(response) == (422, "invoice_red_letter")


async def test_password_protected_pdf_is_refused_by_name(admin):
    writer, buffer = PdfWriter(clone_from=io.BytesIO(create_pdf())), io.BytesIO()
    writer.encrypt("secret", algorithm="AES-256")
    writer.write(buffer)

    response = await post_receipt(admin, buffer.getvalue())

    assert "password" in response.json()["field_errors"]["file"]


@pytest.mark.parametrize(("create_file", "extension"), [(create_ofd, "ofd"), (create_xml, "xml")])
async def test_original_is_served_unchanged_as_an_attachment(admin, create_file, extension):
    content = create_file(SampleInvoice())
    receipt = await upload_receipt(admin, content)

    response = await admin.client.get(f"/receipts/{receipt['id']}")

    assert response.content == content
    assert response.headers["content-disposition"] == f'attachment; filename="{receipt["id"]}.{extension}"'


async def test_each_page_of_a_pdf_is_served_as_an_image(admin):
    pages = [Image.new("L", (100, 50), colour) for colour in ("white", "black")]
    receipt = await upload_receipt(
        admin, encode_image(pages[0], "PDF", save_all=True, append_images=pages[1:])
    )

    response = await admin.client.get(f"/receipts/{receipt['id']}/page", params={"number": 2})

    assert (receipt["page_count"], Image.open(io.BytesIO(response.content)).getpixel((9, 9))) == (
        2,
        (0, 0, 0),
    )


async def test_page_beyond_the_last_is_not_found(admin):
    receipt = await upload_receipt(admin)

    response = await admin.client.get(f"/receipts/{receipt['id']}/page", params={"number": 2})

    assert response.status_code == 404


async def test_inbox_has_only_the_users_receipts_that_are_in_no_claim(admin, colleague):
    await upload_receipt(colleague)
    await create_claim(admin, is_draft=True)
    receipt = await upload_receipt(admin)

    assert await list_ids(admin, "/receipts") == [receipt["id"]]


async def test_unclaimed_receipt_is_kept_beyond_a_week(server, admin, clock):
    receipt = await upload_receipt(admin)
    clock.advance(timedelta(days=8))

    await server.run_jobs()

    assert await list_ids(admin, "/receipts") == [receipt["id"]]


async def test_receipt_of_a_deleted_claim_returns_to_the_inbox(admin):
    item = await create_item(admin)
    draft = await create_claim(admin, items=[item], is_draft=True)

    await admin.send_json("DELETE", f"/expenses/{draft['id']}")

    assert await list_ids(admin, "/receipts") == [item["receipt_id"]]


async def test_deleted_receipt_leaves_the_inbox(admin):
    receipt = await upload_receipt(admin)

    await admin.send_json("DELETE", f"/receipts/{receipt['id']}")

    assert await list_ids(admin, "/receipts") == []


async def test_receipt_in_a_claim_cannot_be_deleted(admin):
    claim = await create_claim(admin)

    response = await send_request(admin, "DELETE", f"/receipts/{claim['items'][0]['receipt']['id']}")

    assert get_error(response) == (409, "receipt_in_claim")
