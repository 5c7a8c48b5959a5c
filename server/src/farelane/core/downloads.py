from collections.abc import AsyncIterable, AsyncIterator
from functools import partial
from tempfile import TemporaryFile
from typing import IO, Any
from urllib.parse import quote

from fastapi.responses import StreamingResponse
from starlette.concurrency import iterate_in_threadpool
from starlette.types import Receive, Scope, Send

from farelane.core.capacity import limit_heavy_work

CHUNK_BYTE_COUNT = 64 * 1024


def build_attachment_headers(file_name: str) -> dict[str, str]:
    return {"Content-Disposition": f"attachment; filename*=UTF-8''{quote(file_name, safe='')}"}


def describe_download(*media_types: str) -> dict[int | str, dict[str, Any]]:
    """Return a route's `responses`."""
    return {
        200: {"content": {name: {"schema": {"type": "string", "format": "binary"}} for name in media_types}}
    }


def read_chunks(file: IO[bytes]) -> AsyncIterator[bytes]:
    """Read `file` from its start, in a thread."""
    file.seek(0)
    return iterate_in_threadpool(iter(partial(file.read, CHUNK_BYTE_COUNT), b""))


class GeneratedDownload(StreamingResponse):
    """Writes all of `chunks` to a temporary file, as heavy work, before it sends any.

    A slow client therefore holds no database connection, and a failure gives an error instead of half a file.
    """

    def __init__(self, chunks: AsyncIterable[bytes], *, file_name: str, media_type: str) -> None:
        super().__init__(chunks, media_type=media_type, headers=build_attachment_headers(file_name))
        self._chunks = chunks

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        with TemporaryFile() as file:
            async with limit_heavy_work():
                async for chunk in self._chunks:
                    file.write(chunk)
            self.headers["Content-Length"] = str(file.tell())
            self.body_iterator = read_chunks(file)
            await super().__call__(scope, receive, send)
