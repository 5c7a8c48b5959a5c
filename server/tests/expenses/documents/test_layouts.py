"""Pages without a QR code, tags or attachments, so that only the text's positions are read."""

from dataclasses import replace
from datetime import date

import pytest

from dev.invoices.formats import create_ofd, create_zip, draw_pdf, list_ofd_parts
from dev.invoices.layouts import Layout, Text, lay_out_invoice
from tests.expenses.documents.samples import (
    AIR,
    DIGITAL,
    EXPECTED_AIR,
    EXPECTED_DIGITAL,
    EXPECTED_LEGACY,
    EXPECTED_RAIL,
    LEGACY,
    RAIL,
    read_invoice,
)

LAYOUTS = {
    "digital": (DIGITAL, EXPECTED_DIGITAL),
    "legacy": (LEGACY, EXPECTED_LEGACY),
    # A rail invoice does not print its tax.
    "rail": (RAIL, replace(EXPECTED_RAIL, net_fen=None, tax_fen=None, tax_rates=None)),
    "air": (AIR, EXPECTED_AIR),
}


def read_transformed(invoice, transform):
    layout = Layout(*([transform(text) for text in texts] for texts in lay_out_invoice(invoice)))
    return read_invoice(create_zip(list_ofd_parts(layout)))


def read_edited(invoice, replacements):
    return read_transformed(invoice, lambda text: text._replace(text=replacements.get(text.text, text.text)))


@pytest.mark.parametrize(("invoice", "expected"), LAYOUTS.values(), ids=LAYOUTS)
def test_pdf_text_is_read_by_position(invoice, expected):
    assert read_invoice(draw_pdf(lay_out_invoice(invoice)).output()) == expected


@pytest.mark.parametrize(("invoice", "expected"), LAYOUTS.values(), ids=LAYOUTS)
@pytest.mark.parametrize("scale", [0.5, 1, 3])
def test_ofd_text_is_read_at_any_scale_and_offset(invoice, expected, scale):
    def transform(text):
        return Text(text.left * scale + 40, text.baseline * scale + 300, text.text, text.size * scale)

    assert read_transformed(invoice, transform) == expected


def test_seller_printed_on_the_left_is_not_taken_for_the_buyer():
    def swap_parties(text):
        is_party = 95 < text.baseline < 150
        return text._replace(left=text.left + (285 if text.left < 305 else -285)) if is_party else text

    assert read_transformed(DIGITAL, swap_parties) == EXPECTED_DIGITAL


def test_name_that_fills_its_column_and_wraps_is_read_whole():
    name = "中国示例建设集团股份有限公司第三工程局华东区域总承包管理中心上海分公司"

    assert read_invoice(create_ofd(replace(DIGITAL, buyer_name=name))).buyer_name == name


def test_empty_buyer_tax_id_is_not_filled_from_a_neighbouring_cell():
    assert read_invoice(create_ofd(replace(LEGACY, buyer_tax_id=""))).buyer_tax_id is None


def test_radical_code_points_are_read_as_ordinary_characters():
    assert read_edited(DIGITAL, {DIGITAL.buyer_name: "⻓沙⼤⽅公司", "方": "⽅"}).buyer_name == "长沙大方公司"


def test_ride_invoice_has_its_passenger_and_travel_date():
    invoice = read_invoice(create_ofd(replace(DIGITAL, passenger_name="林晓")))

    assert (invoice.passenger_name, invoice.travel_date) == ("林晓", date(2027, 2, 25))


def test_exempt_invoice_has_no_tax_or_rate():
    invoice = read_edited(replace(DIGITAL, tax_fen=0), {"¥0.00": "***", "0.00": "***", "6%": "免税"})

    assert (invoice.total_fen, invoice.tax_fen, invoice.tax_rates) == (400_00, None, None)


def test_tax_that_contradicts_the_total_is_not_reported():
    invoice = read_edited(DIGITAL, {"¥24.00": "¥42.00"})

    assert (invoice.total_fen, invoice.net_fen, invoice.tax_fen) == (424_00, None, None)


def test_negative_total_is_a_red_letter_invoice():
    invoice = read_invoice(create_ofd(replace(DIGITAL, net_fen=-400_00, tax_fen=-24_00)))

    assert (invoice.is_red_letter, invoice.total_fen) == (True, -424_00)


def test_negative_line_alone_is_not_a_red_letter_invoice():
    assert read_edited(DIGITAL, {"400.00": "-10.00"}).is_red_letter is False


def test_rail_refund_fee_is_marked():
    invoice = read_transformed(
        RAIL, lambda text: text._replace(left=28, text="退票费:") if text.text == "票价:" else text
    )

    assert (invoice.is_refund_fee, invoice.total_fen) == (True, 272_50)


def test_page_without_an_invoice_number_is_not_an_invoice():
    assert read_edited(DIGITAL, {"发票号码：": "订单号码："}) is None
