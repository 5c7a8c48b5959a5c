"""Selects a file's parser by its content."""

import re

from farelane.expenses.documents.document import Document, ReceiptType
from farelane.expenses.documents.errors import Defect, DocumentError
from farelane.expenses.documents.invoice import merge_invoices
from farelane.expenses.documents.ofd import parse_ofd
from farelane.expenses.documents.pdf import parse_pdf
from farelane.expenses.documents.photo import parse_photo
from farelane.expenses.documents.xml_invoice import parse_xml, read_xml_invoice

IMAGE_SIGNATURE = re.compile(rb"\xff\xd8\xff|\x89PNG\r\n\x1a\n|RIFF.{4}WEBP", re.DOTALL)
HEIC_SIGNATURE = re.compile(rb".{4}ftyp(hei[cxms]|hev[cx]|m[is]f1)", re.DOTALL)
XML_SIGNATURE = re.compile(rb"(\xef\xbb\xbf|\xff\xfe|\xfe\xff\x00)?\s*<")


def parse_xml_document(content: bytes) -> Document:
    invoice = merge_invoices([read_xml_invoice(parse_xml(content))])
    if invoice is None:
        raise DocumentError(Defect.UNSUPPORTED)
    return Document(content_type=ReceiptType.XML, invoice=invoice)


def parse_document(content: bytes) -> Document:
    if content.startswith(b"%PDF-"):
        return parse_pdf(content)
    if content.startswith(b"PK\x03\x04"):
        return parse_ofd(content)
    if IMAGE_SIGNATURE.match(content):
        return parse_photo(content)
    if XML_SIGNATURE.match(content):
        return parse_xml_document(content)
    raise DocumentError(Defect.HEIC if HEIC_SIGNATURE.match(content) else Defect.UNSUPPORTED)
