import asyncio
from collections.abc import Iterator
from contextlib import contextmanager

from farelane.expenses.documents.errors import DocumentError
from farelane.expenses.documents.process import ParserProcess
from farelane.expenses.receipts.errors import ERRORS_BY_DEFECT

# One for each server process. The child exits when this process does.
PARSER = ParserProcess()
# The parser takes one file at a time, so only that file is held in memory. Receipts never wait for exports.
PARSER_SLOTS = asyncio.Semaphore(1)


@contextmanager
def convert_document_errors() -> Iterator[None]:
    try:
        yield
    except DocumentError as error:
        raise ERRORS_BY_DEFECT[error.defect] from error
