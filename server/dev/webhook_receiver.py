"""A webhook endpoint on loopback that records every request. It answers 500 until it is switched."""

import asyncio
import socket
from collections.abc import AsyncIterator
from contextlib import AbstractContextManager, asynccontextmanager, nullcontext

import uvicorn
from fastapi import FastAPI, Request, Response
from pydantic import BaseModel, Field


class ReceiverResponse(BaseModel):
    status_code: int = Field(default=500, ge=200, le=599)
    # With status 200, the default body is a success in every format.
    body: str = '{"errcode": 0, "code": 0}'


class ReceivedRequest(BaseModel):
    path: str
    query: str
    headers: dict[str, str]
    body: str


class WebhookReceiver(BaseModel):
    url: str
    response: ReceiverResponse = ReceiverResponse()
    requests: list[ReceivedRequest] = []

    def reset_state(self) -> None:
        self.response = ReceiverResponse()
        self.requests = []


def create_receiver_app(receiver: WebhookReceiver) -> FastAPI:
    app = FastAPI(openapi_url=None)

    @app.post("/{path:path}")
    async def receive_webhook(request: Request) -> Response:
        body = (await request.body()).decode(errors="replace")
        receiver.requests.append(
            ReceivedRequest(
                path=request.url.path, query=request.url.query, headers=dict(request.headers), body=body
            )
        )
        return Response(receiver.response.body, receiver.response.status_code, media_type="application/json")

    return app


class EmbeddedServer(uvicorn.Server):
    """Leaves the signal handlers to the program that embeds it."""

    def capture_signals(self) -> AbstractContextManager[None]:  # type: ignore[override]
        return nullcontext()


@asynccontextmanager
async def serve_webhook_receiver(listener: socket.socket | None = None) -> AsyncIterator[WebhookReceiver]:
    """Serve on `listener`, or on a free loopback port."""
    with listener or socket.create_server(("127.0.0.1", 0)) as bound_socket:
        host, port = bound_socket.getsockname()
        receiver = WebhookReceiver(url=f"http://{host}:{port}")
        server = EmbeddedServer(
            uvicorn.Config(create_receiver_app(receiver), lifespan="off", log_config=None)
        )
        task = asyncio.create_task(server.serve([bound_socket]))
        try:
            yield receiver
        finally:
            server.should_exit = True
            await task
