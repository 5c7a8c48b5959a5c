import io

import pytest
from pypdf import PdfReader

from farelane.billing.invoice_layout import render_invoice
from farelane.billing.schemas import BillDetail, BillLineView
from farelane.core.language import Language
from tests.billing.factories import (
    CREDIT_CODE,
    MARCH,
    download_file,
    read_pdf_pages,
    settle_march,
    update_billing_settings,
)
from tests.factories import book_flight, list_items

INVOICE_PATH = f"/bills/{MARCH}/invoice"


@pytest.fixture
async def order(server, admin):
    order = await book_flight(admin, 1480_00)
    await settle_march(server, admin)
    await update_billing_settings(admin)
    return order


async def read_invoice_text(admin, language="en"):
    return "".join(read_pdf_pages((await download_file(admin, INVOICE_PATH, language)).content))


async def get_bill_model(admin):
    return BillDetail.model_validate(await admin.get_json(f"/bills/{MARCH}"))


@pytest.mark.parametrize(("language", "disclaimer"), [("en", "notataxfapiao"), ("zh-CN", "不是税务发票")])
async def test_invoice_has_its_number_buyer_total_order_and_disclaimer(admin, order, language, disclaimer):
    text = await read_invoice_text(admin, language)

    parts = ["INV-000001", "北京星河科技有限公司", CREDIT_CODE, "¥1,480.00", order["reference"], disclaimer]
    assert [part for part in parts if part not in text] == []
    assert "□" not in text


@pytest.mark.usefixtures("order")
async def test_every_font_is_embedded(admin):
    content = (await download_file(admin, INVOICE_PATH, "zh-CN")).content

    fonts = PdfReader(io.BytesIO(content)).pages[0]["/Resources"]["/Font"].values()

    assert ["/FontFile2" in font["/DescendantFonts"][0]["/FontDescriptor"] for font in fonts] == [True] * 3


@pytest.mark.usefixtures("order")
async def test_characters_that_no_font_has_are_marked_and_the_rest_is_kept(admin):
    await update_billing_settings(admin, legal_name="喆堃𠮷😀\ufe0f\u202e\u0007 Zoe\u0308 {nb} **<b>")

    assert "喆堃□□Zoë{nb}**<b>" in await read_invoice_text(admin)


@pytest.mark.usefixtures("order")
async def test_long_table_repeats_its_header_and_numbers_every_page(admin):
    [line] = await list_items(admin, f"/bills/{MARCH}/lines")
    lines = [BillLineView(**line | {"order_reference": f"REF{index:03}"}) for index in range(70)]
    lines[40].traveller_name = "龘" * 200

    pages = read_pdf_pages(render_invoice(await get_bill_model(admin), lines, Language.EN))

    assert len(pages) > 2
    assert all(f"Page{number}of{len(pages)}" in page for number, page in enumerate(pages, 1))
    assert all("DateOrderDescription" in page for page in pages[1:])
    assert all("".join(pages).count(line.order_reference) == 1 for line in lines)


@pytest.mark.usefixtures("order")
async def test_invoice_without_lines_refers_to_the_csv_file(admin):
    [page] = read_pdf_pages(render_invoice(await get_bill_model(admin), None, Language.EN))

    assert "CSVfile" in page
