from collections.abc import Iterator
from contextlib import contextmanager

from farelane.expenses.documents.errors import DocumentError
from farelane.expenses.documents.process import ParserProcess
from farelane.expenses.receipts.errors import ERRORS_BY_DEFECT

# One for each server process. The child exits when this process does.
PARSER = ParserProcess()


@contextmanager
def convert_document_errors() -> Iterator[None]:
    try:
        yield
    except DocumentError as error:
        raise ERRORS_BY_DEFECT[error.defect] from error
