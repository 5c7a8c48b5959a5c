import io
from contextlib import suppress
from functools import cache

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from PIL import Image
from pypdf import PdfWriter

from dev.invoices.formats import create_ofd, create_pdf, create_xml, create_zip, draw_pdf, list_ofd_parts
from dev.invoices.layouts import lay_out_invoice
from dev.invoices.sample import create_photo
from farelane.expenses.documents.document import Document
from farelane.expenses.documents.errors import Defect, DocumentError
from farelane.expenses.documents.parser import parse_document
from farelane.expenses.documents.pdf import MAX_RENDERED_PIXEL_COUNT
from tests.expenses.documents.samples import AIR, DIGITAL, RAIL, get_defect, read_invoice
from tests.expenses.factories import encode_image

OFD_PARTS = list_ofd_parts(lay_out_invoice(DIGITAL))
PAGE_PATH = "Doc_0/Pages/First.xml"
MUTATIONS = st.lists(st.tuples(st.floats(0, 1), st.binary(min_size=1, max_size=4)), min_size=1, max_size=5)


@cache
def create_sample(create_file, invoice):
    return create_file(invoice)


def edit_ofd_page(old, new):
    return create_zip(OFD_PARTS | {PAGE_PATH: OFD_PARTS[PAGE_PATH].replace(old, new)})


@pytest.mark.parametrize(
    ("create_file", "invoice"),
    [(create_xml, AIR), (create_ofd, DIGITAL), (create_pdf, RAIL), (create_photo, DIGITAL)],
)
@settings(max_examples=25)
@given(mutations=MUTATIONS)
def test_mutated_file_is_parsed_or_refused_with_a_defect(create_file, invoice, mutations):
    content = bytearray(create_sample(create_file, invoice))
    for fraction, replacement in mutations:
        offset = int(fraction * len(content))
        content[offset : offset + len(replacement)] = replacement

    with suppress(DocumentError):
        assert isinstance(parse_document(bytes(content)), Document)


@pytest.mark.parametrize(
    ("content", "expected_defect"),
    [
        (create_xml(DIGITAL)[:-5], Defect.CORRUPT),
        (b'<?xml version="1.0" encoding="none"?><a/>', Defect.CORRUPT),
        (b'<!DOCTYPE a [<!ENTITY b "c">]><a>&b;</a>', Defect.CORRUPT),
        (b"<note>Lunch</note>", Defect.UNSUPPORTED),
        (b"<a>" + b" " * 5_000_000 + b"</a>", Defect.TOO_COMPLEX),
        (create_ofd(DIGITAL)[:-30], Defect.CORRUPT),
        (create_zip({"invoice.xml": create_xml(DIGITAL)}), Defect.UNSUPPORTED),
        (create_zip({"OFD.xml": OFD_PARTS["OFD.xml"]}), Defect.CORRUPT),
        (create_zip(OFD_PARTS | {PAGE_PATH: b" " * 5_000_000}), Defect.TOO_COMPLEX),
        (b"%PDF-1.7\nstartxref\n0\n%%EOF", Defect.CORRUPT),
    ],
    ids=[
        "truncated XML",
        "unknown encoding",
        "entity",
        "other XML",
        "large XML",
        "truncated OFD",
        "other ZIP",
        "OFD without a document",
        "OFD that expands",
        "PDF without objects",
    ],
)
def test_malformed_file_is_refused(content, expected_defect):
    assert get_defect(content) is expected_defect


@pytest.mark.parametrize("text", ["NaN", "1e9", "9" * 30, "4.245", "四百"])
def test_malformed_amount_is_null(text):
    # Without the tax, the total cannot be derived from the net amount.
    content = create_xml(RAIL).replace(b"272.50", text.encode()).replace(b"22.50", b"")

    assert read_invoice(content).total_fen is None


def test_impossible_date_is_null():
    assert read_invoice(create_xml(DIGITAL).replace(b"2027-02-26", b"2027-02-30")).issue_date is None


@pytest.mark.parametrize(
    "attributes", ['X="nan" Y="4"', 'X="0" Y="nan"', 'X="0" Y="inf"', 'X="a"', 'X="0" DeltaX="g 9999999999"']
)
def test_ofd_with_invalid_coordinates_has_no_invoice(attributes):
    assert read_invoice(edit_ofd_page('X="0" Y="4"', attributes)) is None


def test_pdf_with_a_huge_page_is_rendered_within_the_pixel_limit():
    writer, buffer = PdfWriter(), io.BytesIO()
    writer.add_blank_page(1_000_000, 1_000_000)
    writer.write(buffer)

    document = parse_document(buffer.getvalue())

    assert document.width * document.height == pytest.approx(MAX_RENDERED_PIXEL_COUNT, rel=0.01)


def test_very_narrow_photo_has_a_thumbnail():
    document = parse_document(encode_image(Image.new("RGB", (40, 45_342)), "JPEG"))

    assert Image.open(io.BytesIO(document.thumbnail)).size == (1, 320)


@pytest.mark.filterwarnings("ignore::UserWarning")
def test_photo_whose_orientation_tag_is_truncated_is_refused():
    exif = b"Exif\0\0MM\0*\0\0\0\x08\0\x01\x01\x12\0\x03\0\xff\0\x01\0\x06\0\0\0\0\0\0"

    assert (
        get_defect(encode_image(Image.new("RGB", (40, 30)), "JPEG", exif=exif, dpi=(72, 72)))
        is Defect.CORRUPT
    )


def test_pdf_text_whose_matrix_overflows_is_ignored():
    pdf = draw_pdf(lay_out_invoice(DIGITAL))
    pdf.compress = False
    pdf.pages[1].contents += b"q " + b"1000000000 0 0 1000000000 0 0 cm " * 6 + b"BT /F2 9 Tf <0001> Tj ET Q"

    assert read_invoice(pdf.output()).number == DIGITAL.number
