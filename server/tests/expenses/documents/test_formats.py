import io
from dataclasses import replace
from datetime import date
from functools import cache

import pytest
from pypdf import PdfReader, PdfWriter

from dev.invoices.formats import create_pdf, create_xml, create_zip, draw_pdf, list_ofd_parts
from dev.invoices.layouts import Layout, Text, lay_out_invoice
from dev.invoices.sample import create_photo, draw_qr_code
from farelane.expenses.documents.errors import Defect
from farelane.expenses.documents.invoice import Invoice, InvoiceKind
from farelane.expenses.documents.qr_code import parse_qr_payload
from tests.expenses.documents.samples import (
    AIR,
    DIGITAL,
    EXPECTED_AIR,
    EXPECTED_DIGITAL,
    EXPECTED_LEGACY,
    EXPECTED_RAIL,
    LEGACY,
    RAIL,
    get_defect,
    read_invoice,
)

EMPTY_PAGE = Layout([], [])
PART_INDEX = "<Index><Entry><FileLoc>Part.xml</FileLoc></Entry></Index>"


@cache
def create_digital_pdf():
    return create_pdf(DIGITAL)


def copy_pdf(content):
    return PdfWriter(clone_from=io.BytesIO(content))


def write_pdf(writer):
    buffer = io.BytesIO()
    writer.write(buffer)
    return buffer.getvalue()


def create_ofd_with_part(layout, directory, content):
    linked_parts = {f"Doc_0/{directory}/Index.xml": PART_INDEX, f"Doc_0/{directory}/Part.xml": content}
    return create_zip(list_ofd_parts(layout) | linked_parts)


@pytest.mark.parametrize(
    ("invoice", "expected"),
    [
        (DIGITAL, EXPECTED_DIGITAL),
        (LEGACY, replace(EXPECTED_LEGACY, kind=None)),
        (RAIL, EXPECTED_RAIL),
        (AIR, EXPECTED_AIR),
    ],
    ids=["digital", "legacy", "rail", "air"],
)
def test_xml_is_read(invoice, expected):
    assert read_invoice(create_xml(invoice)) == expected


@pytest.mark.parametrize("encoding", ["utf-8-sig", "utf-16"])
def test_xml_with_a_byte_order_mark_is_read(encoding):
    text = create_xml(DIGITAL).decode().replace("UTF-8", encoding.removesuffix("-sig"))

    assert read_invoice(text.encode(encoding)) == EXPECTED_DIGITAL


def test_xml_labelled_as_red_letter_is_red_letter():
    label = b"<InherentLabel><InIssuType><LabelCode>N</LabelCode></InIssuType>"

    assert read_invoice(create_xml(DIGITAL).replace(b"<InherentLabel>", label)).is_red_letter


def test_ofd_is_read_from_its_attachment():
    assert read_invoice(create_ofd_with_part(EMPTY_PAGE, "Attachs", create_xml(AIR))) == EXPECTED_AIR


def test_ofd_is_read_from_the_objects_that_its_tags_refer_to():
    layout = Layout([], [Text(0, 0, DIGITAL.number), Text(0, 20, "¥"), Text(9, 20, "424.00")])
    tags = """<root><InvoiceNo><ObjectRef>0</ObjectRef></InvoiceNo>
        <TaxInclusiveTotalAmount><ObjectRef>1</ObjectRef><ObjectRef>2</ObjectRef></TaxInclusiveTotalAmount></root>"""

    invoice = read_invoice(create_ofd_with_part(layout, "Tags", tags))

    assert (invoice.number, invoice.total_fen) == (DIGITAL.number, 424_00)


def test_ofd_total_is_the_net_amount_and_tax_of_its_metadata():
    parts = list_ofd_parts(EMPTY_PAGE)
    fields = {"发票号码": DIGITAL.number, "合计金额": "400.00", "合计税额": "24.00"}
    metadata = "".join(f'<CustomData Name="{name}">{text}</CustomData>' for name, text in fields.items())
    parts["OFD.xml"] = parts["OFD.xml"].replace("<DocBody>", f"<DocBody>{metadata}")

    assert read_invoice(create_zip(parts)).total_fen == 424_00


def test_ofd_with_a_malformed_tag_file_is_read_from_its_page():
    assert read_invoice(create_ofd_with_part(lay_out_invoice(DIGITAL), "Tags", "<root>")) == EXPECTED_DIGITAL


def test_rail_pdf_has_the_tax_of_its_attachment():
    assert read_invoice(create_pdf(RAIL)) == EXPECTED_RAIL


@pytest.mark.parametrize("angle", [90, 180, 270])
def test_pdf_with_rotated_content_is_read(angle):
    writer = copy_pdf(create_digital_pdf())
    writer.pages[0].rotate(angle).transfer_rotation_to_content()

    assert read_invoice(write_pdf(writer)) == EXPECTED_DIGITAL


def test_totals_on_the_last_page_are_read():
    labels, values = lay_out_invoice(DIGITAL)
    first_page = draw_pdf(Layout(labels, [text for text in values if "¥" not in text.text]))
    writer = copy_pdf(first_page.output())
    writer.append(PdfReader(io.BytesIO(create_digital_pdf())))

    assert read_invoice(write_pdf(writer)) == EXPECTED_DIGITAL


def test_scanned_pdf_is_read_from_its_qr_code():
    buffer = io.BytesIO()
    draw_qr_code(DIGITAL.qr_payload).save(buffer, "PDF")

    assert read_invoice(buffer.getvalue()).total_fen == 424_00


def test_pdf_that_needs_a_password_is_refused():
    writer = copy_pdf(create_digital_pdf())
    writer.encrypt("secret", algorithm="AES-256")

    assert get_defect(write_pdf(writer)) is Defect.PASSWORD_PROTECTED


def test_pdf_that_only_restricts_editing_is_read():
    writer = copy_pdf(create_digital_pdf())
    writer.encrypt("", owner_password="secret", algorithm="AES-128")

    assert read_invoice(write_pdf(writer)) == EXPECTED_DIGITAL


def test_photo_has_only_the_fields_of_its_qr_code():
    assert read_invoice(create_photo(DIGITAL)) == Invoice(
        kind=InvoiceKind.SPECIAL,
        number=DIGITAL.number,
        issue_date=date(2027, 2, 26),
        total_fen=424_00,
        is_red_letter=False,
    )


def test_legacy_qr_amount_is_not_taken_for_the_total():
    invoice = read_invoice(create_photo(LEGACY))

    assert (invoice.full_number, invoice.net_fen, invoice.total_fen) == ("01100200031107150013", 400_00, None)


def test_photo_of_two_invoices_is_not_read_as_one_of_them():
    assert read_invoice(create_photo(DIGITAL, LEGACY)) is None


@pytest.mark.parametrize(
    "payload",
    ["01,32, ,27312000000012345678,620.00,20270226, ,9EBC", "01,32,,27312000000012345678,620,2027-02-26,,1,"],
)
def test_qr_payload_is_read_in_each_issuers_spelling(payload):
    invoice = parse_qr_payload(payload)

    assert (invoice.code, invoice.total_fen, invoice.issue_date) == (None, 620_00, date(2027, 2, 26))


def test_other_qr_code_is_not_an_invoice():
    assert parse_qr_payload("https://shop.example/pay?amount=1,2,3,4,5,6") is None
