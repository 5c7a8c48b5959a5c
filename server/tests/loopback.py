import asyncio
import socket
from contextlib import asynccontextmanager, contextmanager
from dataclasses import replace

import uvicorn
from sqlalchemy import make_url

from dev.api_client import create_client
from dev.sockets import create_listener
from farelane.app import create_app

# Only bounds a hang. No test depends on how long anything takes.
HANG_TIMEOUT_SECONDS = 30


async def wait_until(check_condition, *, timeout_seconds=HANG_TIMEOUT_SECONDS, interval_seconds=0.01):
    async with asyncio.timeout(timeout_seconds):
        while not await check_condition():  # noqa: ASYNC110
            await asyncio.sleep(interval_seconds)


@asynccontextmanager
async def serve_on_loopback(app):
    """Yield the URL of `app`, served by uvicorn without its lifespan, so that no scheduler starts."""
    with create_listener("127.0.0.1", 0) as listener:
        server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_config=None))
        url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        task = asyncio.create_task(server.serve([listener]))
        try:
            yield url
        finally:
            server.should_exit = True
            await task


@contextmanager
def reserve_closed_port():
    """Yield a loopback port that refuses connections, because it is bound but does not listen."""
    with socket.socket() as reserved:
        reserved.bind(("127.0.0.1", 0))
        yield reserved.getsockname()[1]


@asynccontextmanager
async def create_client_for_port(server, port):
    """Yield a client of an app that expects the database on loopback `port`."""
    url = make_url(server.runtime.settings.database_url).set(host="127.0.0.1", port=port)
    settings = server.runtime.settings.model_copy(update={"database_url": url.render_as_string(False)})
    app = create_app(settings, server.runtime.dependencies)
    yield create_client(replace(server, app=app))
    await app.state.runtime.close_connections()
