"""Reads an OFD file (GB/T 33190): a ZIP archive of XML parts."""

import io
import posixpath
import zlib
from collections.abc import Iterator
from contextlib import suppress
from itertools import chain, islice, repeat
from xml.etree.ElementTree import Element
from zipfile import ZIP_DEFLATED, ZIP_STORED, BadZipFile, ZipFile

from farelane.expenses.documents import values
from farelane.expenses.documents.document import Document, ReceiptType
from farelane.expenses.documents.errors import Defect, DocumentError
from farelane.expenses.documents.invoice import Invoice, merge_invoices
from farelane.expenses.documents.layout import MAX_GLYPH_COUNT, Glyph, Page
from farelane.expenses.documents.page_invoice import read_page_invoice
from farelane.expenses.documents.xml_invoice import (
    MAX_XML_BYTES,
    find_text,
    list_texts,
    parse_xml,
    read_attachment,
    read_xml_invoice,
)

ENTRY_PATH = "OFD.xml"
MAX_LINKED_PART_COUNT = 5
ZIP_ERRORS = (BadZipFile, zlib.error, EOFError, ValueError, RuntimeError, OSError)


def resolve_path(base_path: str, location: str | None) -> str:
    """`location` is absolute in the archive, or relative to the part at `base_path`."""
    relative_path = (location or "").strip().replace("\\", "/")
    return posixpath.normpath(posixpath.join(posixpath.dirname(base_path), relative_path)).lstrip("/")


def read_part(archive: ZipFile, path: str) -> bytes:
    try:
        # Only these two methods decompress incrementally, and the standard allows no other.
        if archive.getinfo(path).compress_type not in (ZIP_STORED, ZIP_DEFLATED):
            raise DocumentError(Defect.CORRUPT)
        with archive.open(path) as part:
            return part.read(MAX_XML_BYTES + 1)
    except (KeyError, *ZIP_ERRORS) as error:
        raise DocumentError(Defect.CORRUPT) from error


def load_part(archive: ZipFile, path: str) -> Element:
    return parse_xml(read_part(archive, path))


def list_linked_parts(archive: ZipFile, index_path: str) -> list[bytes]:
    """Return the parts that the index at `index_path` lists. Both are optional, so errors are ignored."""
    parts = []
    with suppress(DocumentError):
        for location in list_texts(load_part(archive, index_path), "FileLoc")[:MAX_LINKED_PART_COUNT]:
            with suppress(DocumentError):
                parts.append(read_part(archive, resolve_path(index_path, location)))
    return parts


def generate_offsets(text: str) -> Iterator[float]:
    """In `DeltaX` and `DeltaY`, "g 3 1.5" is 1.5 three times."""
    tokens = iter(text.split())
    for token in tokens:
        if token == "g":
            count = int(next(tokens, "0"))
            yield from repeat(float(next(tokens, "0")), min(count, MAX_GLYPH_COUNT))
        else:
            yield float(token)


def generate_glyphs(text_object: Element) -> Iterator[Glyph]:
    left, top, _, _ = map(float, text_object.get("Boundary", "").split())
    x_scale, _, _, y_scale, x_shift, y_shift = map(float, text_object.get("CTM", "1 0 0 1 0 0").split())
    size = float(text_object.get("Size", ""))
    x = y = 0.0
    for code in text_object.iter("TextCode"):
        x, y = float(code.get("X", x)), float(code.get("Y", y))
        x_offsets, y_offsets = (generate_offsets(code.get(name, "")) for name in ("DeltaX", "DeltaY"))
        for character in code.text or "":
            width = size / 2 if character.isascii() else size
            advance = next(x_offsets, width)
            start = left + x_shift + x * x_scale
            end = start + (advance if 0 < advance < width * 1.3 else width) * x_scale
            yield Glyph(character, start, end, top + y_shift + (y - size / 3) * y_scale, size * y_scale)
            x, y = x + advance, y + next(y_offsets, 0)


def read_layout(text_objects: list[Element]) -> Invoice | None:
    try:
        glyphs = list(islice(chain.from_iterable(map(generate_glyphs, text_objects)), MAX_GLYPH_COUNT))
    except ValueError:
        return None
    return read_page_invoice(Page(glyphs))


def read_tags(content: bytes, text_objects: list[Element]) -> Invoice | None:
    """A tag file names the fields, and refers to the text objects that print their values."""
    try:
        root = parse_xml(content)
    except DocumentError:
        return None
    texts = {element.get("ID"): "".join(list_texts(element, "TextCode")) for element in text_objects}
    for element in root.iter():
        if references := element.findall("ObjectRef"):
            element.text = "".join(texts.get((reference.text or "").strip(), "") for reference in references)
    return read_xml_invoice(root)


def read_metadata(entry: Element) -> Invoice:
    texts = {element.get("Name"): element.text for element in entry.iter("CustomData")}
    return Invoice(
        code=values.parse_code(texts.get("发票代码")),
        number=values.parse_number(texts.get("发票号码")),
        issue_date=values.parse_date(texts.get("开票日期")),
        total_fen=values.parse_fen(texts.get("价税合计")),
        net_fen=values.parse_fen(texts.get("合计金额")),
        tax_fen=values.parse_fen(texts.get("合计税额")),
        buyer_name=values.parse_name(texts.get("购买方名称")),
        buyer_tax_id=values.parse_tax_id(texts.get("购买方纳税人识别号")),
        seller_name=values.parse_name(texts.get("销售方名称")),
        seller_tax_id=values.parse_tax_id(texts.get("销售方纳税人识别号")),
    )


def read_archive(archive: ZipFile) -> Invoice | None:
    entry = load_part(archive, ENTRY_PATH)
    root_path = resolve_path(ENTRY_PATH, find_text(entry, "DocRoot"))
    root = load_part(archive, root_path)

    def load_text_objects(page_reference: Element) -> list[Element]:
        page = load_part(archive, resolve_path(root_path, page_reference.get("BaseLoc")))
        template_ids = {template.get("TemplateID") for template in page.iter("Template")}
        templates = [
            load_part(archive, resolve_path(root_path, template.get("BaseLoc")))
            for template in root.iter("TemplatePage")
            if template.get("ID") in template_ids
        ]
        return [element for part in (*templates, page) for element in part.iter("TextObject")]

    references = root.findall("Pages/Page")
    # A long invoice prints its totals on the last page, so only the first and the last are read.
    del references[1:-1]
    pages = [load_text_objects(reference) for reference in references]
    attachments = list_linked_parts(archive, resolve_path(root_path, find_text(root, "Attachments")))
    tag_files = list_linked_parts(archive, resolve_path(root_path, find_text(root, "CustomTags")))
    return merge_invoices(
        [
            *map(read_attachment, attachments),
            *(read_tags(content, list(chain(*pages))) for content in tag_files),
            read_metadata(entry),
            *map(read_layout, pages),
        ]
    )


def parse_ofd(content: bytes) -> Document:
    try:
        archive = ZipFile(io.BytesIO(content))
    except ZIP_ERRORS as error:
        raise DocumentError(Defect.CORRUPT) from error
    if ENTRY_PATH not in archive.namelist():
        raise DocumentError(Defect.UNSUPPORTED)
    return Document(content_type=ReceiptType.OFD, invoice=read_archive(archive))
