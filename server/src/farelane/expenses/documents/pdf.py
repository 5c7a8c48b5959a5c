"""Reads and renders a PDF. PDFium is not thread-safe."""

import math
import re
from collections.abc import Iterator
from contextlib import closing, contextmanager, suppress

import pypdfium2 as pdfium
from PIL import Image

from farelane.expenses.documents.document import Document, ReceiptType
from farelane.expenses.documents.errors import Defect, DocumentError
from farelane.expenses.documents.invoice import Invoice, merge_invoices
from farelane.expenses.documents.layout import MAX_GLYPH_COUNT, Glyph, Page
from farelane.expenses.documents.page_invoice import read_page_invoice
from farelane.expenses.documents.photo import encode_jpeg, encode_thumbnail
from farelane.expenses.documents.qr_code import list_qr_invoices
from farelane.expenses.documents.xml_invoice import read_attachment

# PDFium repairs a truncated file silently, which would lose pages or the signature.
TRAILER = re.compile(rb"startxref\s+\d+\s+%%EOF")
TRAILER_SEARCH_BYTES = 4096
MAX_ATTACHMENT_COUNT = 5
# Pixels per point: a QR code needs 144 dpi.
QR_SCALE = 2
VIEWER_SCALE = 3
MAX_RENDERED_PIXEL_COUNT = 5_000_000
MAX_RENDERED_EDGE_PIXELS = 8000


@contextmanager
def open_pdf(content: bytes) -> Iterator[pdfium.PdfDocument]:
    try:
        with closing(pdfium.PdfDocument(content)) as pdf:
            yield pdf
    except pdfium.PdfiumError as error:
        is_protected = error.err_code in (pdfium.raw.FPDF_ERR_PASSWORD, pdfium.raw.FPDF_ERR_SECURITY)
        raise DocumentError(Defect.PASSWORD_PROTECTED if is_protected else Defect.CORRUPT) from error


def render_page(page: pdfium.PdfPage, max_scale: float) -> Image.Image:
    width, height = page.get_size()
    if not 0 < width * height < math.inf:
        raise DocumentError(Defect.CORRUPT)
    area_scale = math.sqrt(MAX_RENDERED_PIXEL_COUNT / (width * height))
    scale = min(max_scale, area_scale, MAX_RENDERED_EDGE_PIXELS / max(width, height))
    image: Image.Image = page.render(scale=scale).to_pil().convert("RGB")
    return image


def list_glyphs(page: pdfium.PdfPage) -> list[Glyph]:
    """Return the characters in the orientation that most of them have, whatever the page's rotation."""
    text_page = page.get_textpage()
    indexes = range(min(text_page.count_chars(), MAX_GLYPH_COUNT))
    angles = [pdfium.raw.FPDFText_GetCharAngle(text_page, index) for index in indexes]
    turn_counts = [round(angle / (math.pi / 2)) % 4 if math.isfinite(angle) else None for angle in angles]
    turn_count = max(range(4), key=turn_counts.count)
    glyphs = []
    for index in indexes:
        code_point = pdfium.raw.FPDFText_GetUnicode(text_page, index)
        if turn_counts[index] != turn_count or code_point > 0x10FFFF:
            continue
        left, bottom, right, top = text_page.get_charbox(index, loose=True)
        for _ in range(turn_count):
            left, bottom, right, top = -top, left, -bottom, right
        glyphs.append(Glyph(chr(code_point), left, right, -(top + bottom) / 2, top - bottom))
    return glyphs


def read_attachments(pdf: pdfium.PdfDocument) -> list[Invoice | None]:
    invoices = []
    for index in range(min(pdf.count_attachments(), MAX_ATTACHMENT_COUNT)):
        with suppress(pdfium.PdfiumError):
            attachment = pdf.get_attachment(index)
            if attachment.get_name().lower().endswith(".xml"):
                invoices.append(read_attachment(bytes(attachment.get_data())))
    return invoices


def parse_pdf(content: bytes) -> Document:
    if not TRAILER.search(content[-TRAILER_SEARCH_BYTES:]):
        raise DocumentError(Defect.CORRUPT)
    with open_pdf(content) as pdf:
        first_page = pdf[0]
        image = render_page(first_page, QR_SCALE)
        qr_invoices = list_qr_invoices(image)
        sources = [*read_attachments(pdf), *qr_invoices, read_page_invoice(Page(list_glyphs(first_page)))]
        if len(pdf) > 1:
            # A long invoice prints its totals on the last page, which repeats its number.
            last_page = read_page_invoice(Page(list_glyphs(pdf[len(pdf) - 1])))
            sources.append(last_page if last_page.number else None)
        return Document(
            content_type=ReceiptType.PDF,
            # The text of several invoices on one page cannot be told apart.
            invoice=merge_invoices(sources) if len(qr_invoices) <= 1 else None,
            thumbnail=encode_thumbnail(image),
            width=image.width,
            height=image.height,
            page_count=len(pdf),
        )


def render_pdf_page(content: bytes, page_index: int) -> bytes:
    with open_pdf(content) as pdf:
        return encode_jpeg(render_page(pdf[page_index], VIEWER_SCALE))
