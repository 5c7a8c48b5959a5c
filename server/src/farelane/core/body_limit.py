from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_BODY_MB = 1


class BodyLimitMiddleware:
    """Refuses a large body before it is parsed. Unlike Starlette's, its 413 reaches our error handler."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal byte_count
            message = await receive()
            byte_count += len(message.get("body", b""))
            if byte_count > MAX_BODY_MB * 1024 * 1024:
                raise HTTPException(413)
            return message

        await self.app(scope, receive_within_limit, send)
