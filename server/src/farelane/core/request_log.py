import logging
import secrets
import time
from contextvars import ContextVar

from starlette.types import ASGIApp, Message, Receive, Scope, Send

logger = logging.getLogger(__name__)

REQUEST_ID_HEADER = "x-request-id"
# Empty outside a request. It is never reset, because each request runs in its own task, and the 500 handler
# and uvicorn's exception log read it after the middleware has exited.
REQUEST_ID: ContextVar[str] = ContextVar("request_id", default="")


class RequestLogMiddleware:
    """Gives each request an id and logs its route template, never its path, query, headers or body."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        started_at = time.perf_counter()
        request_id = secrets.token_hex(12)
        REQUEST_ID.set(request_id)
        # The response to an unhandled exception is sent outside this middleware.
        status_code = 500

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                header = (REQUEST_ID_HEADER.encode(), request_id.encode())
                message["headers"] = [*message.get("headers", ()), header]
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        finally:
            fields = {
                "method": scope["method"],
                "route": scope["route"].path if "route" in scope else None,
                "status": status_code,
                "duration_ms": round((time.perf_counter() - started_at) * 1000, 1),
            }
            logger.info("Request", extra={"fields": fields})
