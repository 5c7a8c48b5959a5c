"""The fake gateway as a service of its own. `GatewayProcess` starts it."""

import os
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import UTC, datetime

from fastapi import FastAPI
from sqlalchemy import make_url
from sqlalchemy.ext.asyncio import create_async_engine

from dev.gateway.fake import FakeGateway
from dev.gateway.http_app import create_gateway_app
from dev.gateway.modes import GatewayModes

GATEWAY_TOKEN = "gateway-token"
# Tells the gateway's connections from the server's in `pg_stat_activity`.
APPLICATION_NAME = "fake_gateway"


def create_standalone_app() -> FastAPI:
    # The fake adds no delay, so its commits do not wait for the disk.
    options = f"-c timezone=UTC -c synchronous_commit=off -c application_name={APPLICATION_NAME}"
    engine = create_async_engine(
        make_url(os.environ["DATABASE_URL"]).set(drivername="postgresql+psycopg"),
        connect_args={"options": options},
    )
    gateway = FakeGateway(engine, lambda: datetime.now(UTC))

    @asynccontextmanager
    async def manage_database(_app: FastAPI) -> AsyncIterator[None]:
        await gateway.create_tables()
        yield
        await engine.dispose()

    app = create_gateway_app(gateway, token=GATEWAY_TOKEN, lifespan=manage_database)

    @app.put("/modes", status_code=204)
    async def set_modes(modes: GatewayModes) -> None:
        gateway.modes = modes

    return app
