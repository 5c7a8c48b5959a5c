from dataclasses import dataclass
from enum import StrEnum

from farelane.expenses.documents.invoice import Invoice


class ReceiptType(StrEnum):
    JPEG = "image/jpeg"
    PDF = "application/pdf"
    OFD = "application/ofd"
    XML = "application/xml"


@dataclass(frozen=True, kw_only=True)
class Document:
    content_type: ReceiptType
    invoice: Invoice | None
    # A photo without its metadata. None for the other types, whose signatures need the original bytes.
    reencoded_content: bytes | None = None
    thumbnail: bytes | None = None
    width: int | None = None
    height: int | None = None
    page_count: int | None = None


@dataclass(frozen=True)
class ParseRequest:
    content: bytes


@dataclass(frozen=True)
class RenderRequest:
    content: bytes
    page_index: int
