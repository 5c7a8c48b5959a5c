from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

BYTES_PER_MB = 1024 * 1024
MAX_BODY_MB = 1
MAX_RECEIPT_MB = 20
MAX_UPLOAD_MB_BY_PATH = {"/receipts": MAX_RECEIPT_MB, "/admin/employee-import": 10}
# An allowance for boundaries and part headers, so that a file of exactly the limit is accepted.
MULTIPART_OVERHEAD_BYTES = 4096


def get_route_path(scope: Scope) -> str:
    path: str = scope["path"]
    return path.removeprefix(scope.get("root_path", ""))


def get_body_limit_mb(scope: Scope) -> int:
    return MAX_UPLOAD_MB_BY_PATH.get(get_route_path(scope), MAX_BODY_MB)


class BodyLimitMiddleware:
    """Refuses a large body before it is parsed. Unlike Starlette's, its 413 reaches our error handler."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        overhead_bytes = MULTIPART_OVERHEAD_BYTES if get_route_path(scope) in MAX_UPLOAD_MB_BY_PATH else 0
        max_byte_count = get_body_limit_mb(scope) * BYTES_PER_MB + overhead_bytes
        content_length = Headers(scope=scope).get("content-length", "")
        byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal byte_count
            if content_length.isdecimal() and int(content_length) > max_byte_count:
                raise HTTPException(413)
            message = await receive()
            byte_count += len(message.get("body", b""))
            if byte_count > max_byte_count:
                raise HTTPException(413)
            return message

        await self.app(scope, receive_within_limit, send)
