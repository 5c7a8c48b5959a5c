"""Refuses a workbook that would exhaust memory, before openpyxl reads it."""

import io
import zipfile
from contextlib import suppress
from typing import IO
from xml.parsers import expat

from farelane.core.body_limit import BYTES_PER_MB
from farelane.workflows.employees.imports import errors

MAX_UNPACKED_MB = 100
# openpyxl streams sheets and shared strings, but builds a whole tree from each other XML part.
MAX_UNSTREAMED_MB = 10
STREAMED_PREFIXES = ("xl/worksheets/sheet", "xl/sharedStrings")
UNREAD_PREFIXES = ("xl/media/", "xl/calcChain", "xl/pivotCache/")
# A streamed part releases the content of each row or shared string, but keeps its empty element.
RECORD_NAMES = ("row", "si")
MAX_RECORD_COUNT = 1_200_000
MAX_HELD_ELEMENT_COUNT = 200_000
MAX_HELD_ATTRIBUTE_COUNT = 1_000_000


class HeldNodeCounter:
    """Counts the XML nodes of one part that openpyxl would hold in memory at once."""

    def __init__(self, *, is_streamed: bool) -> None:
        self.record_names = RECORD_NAMES if is_streamed else ()
        self.record_count = self.element_count = self.attribute_count = 0
        self.counts_before_record = (0, 0)

    def start_element(self, name: str, attributes: dict[str, str]) -> None:
        if name.rpartition(":")[2] in self.record_names:
            self.record_count += 1
            self.counts_before_record = (self.element_count, self.attribute_count)
        self.element_count += 1
        self.attribute_count += len(attributes)
        if (
            self.record_count > MAX_RECORD_COUNT
            or self.element_count > MAX_HELD_ELEMENT_COUNT
            or self.attribute_count > MAX_HELD_ATTRIBUTE_COUNT
        ):
            raise errors.WorkbookTooComplexError

    def end_element(self, name: str) -> None:
        if name.rpartition(":")[2] in self.record_names:
            self.element_count, self.attribute_count = self.counts_before_record


def refuse_doctype(*_declaration: object) -> None:
    """No workbook has one, and its entities could expand without bound."""
    raise errors.NotSpreadsheetError


def validate_node_count(part: IO[bytes], *, is_streamed: bool) -> None:
    counter = HeldNodeCounter(is_streamed=is_streamed)
    parser = expat.ParserCreate()
    parser.StartElementHandler, parser.EndElementHandler = counter.start_element, counter.end_element
    parser.StartDoctypeDeclHandler = refuse_doctype
    # A part need not be XML. If openpyxl reads it, it stops at the same error.
    with suppress(expat.ExpatError):
        while chunk := part.read(BYTES_PER_MB):
            parser.Parse(chunk)
            # The handlers see a tag only once all of its attributes are in memory.
            if len(chunk) == BYTES_PER_MB and b"<" not in chunk:
                raise errors.WorkbookTooComplexError


def validate_workbook_size(content: bytes) -> None:
    """The declared sizes are reliable, because `zipfile` reads no more of a part than it declares."""
    with zipfile.ZipFile(io.BytesIO(content)) as archive:
        parts = archive.infolist()
        read_parts = [part for part in parts if not part.filename.startswith(UNREAD_PREFIXES)]
        unstreamed_parts = [part for part in read_parts if not part.filename.startswith(STREAMED_PREFIXES)]
        for limit_mb, counted_parts in [(MAX_UNPACKED_MB, parts), (MAX_UNSTREAMED_MB, unstreamed_parts)]:
            if sum(part.file_size for part in counted_parts) > limit_mb * BYTES_PER_MB:
                raise errors.WorkbookTooLargeError(limit_mb=limit_mb)
        for part in read_parts:
            with archive.open(part) as stream:
                validate_node_count(stream, is_streamed=part.filename.startswith(STREAMED_PREFIXES))
