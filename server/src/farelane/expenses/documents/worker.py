"""The parser process's entry point. It handles one request at a time, until the server closes the pipe."""

import resource
import signal
import sys
from contextlib import suppress
from multiprocessing.connection import Connection

from farelane.expenses.documents.document import Document, ParseRequest, RenderRequest
from farelane.expenses.documents.errors import Defect, DocumentError
from farelane.expenses.documents.parser import parse_document
from farelane.expenses.documents.pdf import render_pdf_page


def handle_request(request: ParseRequest | RenderRequest) -> Document | bytes | Defect:
    try:
        if isinstance(request, RenderRequest):
            return render_pdf_page(request.content, request.page_index)
        return parse_document(request.content)
    except DocumentError as error:
        return error.defect
    except MemoryError:
        return Defect.TOO_COMPLEX


def main() -> None:
    file_descriptor, memory_limit_bytes = map(int, sys.argv[1:])
    # Other systems do not apply this limit to mapped memory.
    if sys.platform == "linux":
        resource.setrlimit(resource.RLIMIT_DATA, (memory_limit_bytes, memory_limit_bytes))
    # Ctrl-C reaches the whole process group, and the server finishes its requests first.
    signal.signal(signal.SIGINT, signal.SIG_IGN)
    with Connection(file_descriptor) as connection, suppress(EOFError, ConnectionError):
        while True:
            connection.send(handle_request(connection.recv()))


if __name__ == "__main__":
    main()
