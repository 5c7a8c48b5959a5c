"""Parses files in a child process, which can be limited in memory and killed, unlike a thread."""

import asyncio
import logging
import subprocess
import sys
from concurrent.futures import ThreadPoolExecutor
from multiprocessing import Pipe
from multiprocessing.connection import Connection
from typing import cast

from farelane.expenses.documents.document import Document, ParseRequest, RenderRequest
from farelane.expenses.documents.errors import Defect, DocumentError

TIMEOUT_SECONDS = 10
MEMORY_LIMIT_BYTES = 300 * 1024 * 1024

logger = logging.getLogger(__name__)


class ParserProcess:
    """Starts on first use, and again after a file has made it crash or time out."""

    def __init__(self) -> None:
        # The single thread serializes requests, also when the task that awaits one is cancelled.
        self.executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="parser")
        self.child: tuple[subprocess.Popen[bytes], Connection] | None = None

    def start(self) -> tuple[subprocess.Popen[bytes], Connection]:
        connection, child_connection = Pipe()
        with child_connection:
            descriptor = child_connection.fileno()
            arguments = ["-m", f"{__package__}.worker", str(descriptor), str(MEMORY_LIMIT_BYTES)]
            return subprocess.Popen([sys.executable, *arguments], pass_fds=[descriptor]), connection

    def stop(self) -> None:
        if self.child:
            process, connection = self.child
            process.kill()
            process.wait()
            connection.close()
            self.child = None

    def send_request(self, request: ParseRequest | RenderRequest) -> object:
        if self.child is None or self.child[0].poll() is not None:
            self.child = self.start()
        _, connection = self.child
        try:
            connection.send(request)
            if not connection.poll(TIMEOUT_SECONDS):
                raise TimeoutError(f"No response within TIMEOUT_SECONDS={TIMEOUT_SECONDS}")
            response = connection.recv()
        except (OSError, EOFError) as error:
            logger.warning("The parser process failed on a file of %d bytes: %r", len(request.content), error)
            self.stop()
            raise DocumentError(Defect.TOO_COMPLEX) from error
        if isinstance(response, Defect):
            raise DocumentError(response)
        return response

    async def parse_document(self, content: bytes) -> Document:
        future = self.executor.submit(self.send_request, ParseRequest(content))
        return cast(Document, await asyncio.wrap_future(future))

    async def render_pdf_page(self, content: bytes, page_index: int) -> bytes:
        future = self.executor.submit(self.send_request, RenderRequest(content, page_index))
        return cast(bytes, await asyncio.wrap_future(future))
