"""The production entry point: the app factory that `farelane serve` or `uvicorn --factory` runs."""

import gc
from collections.abc import AsyncIterator
from contextlib import aclosing, asynccontextmanager
from datetime import UTC, datetime

from fastapi import FastAPI

from farelane.app import create_app, run_background_work
from farelane.logs import configure_logging
from farelane.runtime import Dependencies
from farelane.settings import ProductionSettings, load_settings
from farelane.suppliers.http_gateway import HttpGateway, create_gateway_client

# With the default of 700, one list response would trigger several collections.
GC_ALLOCATION_THRESHOLD = 20_000


def create_production_app() -> FastAPI:
    settings = load_settings(ProductionSettings)
    configure_logging(settings.log_level)
    client = create_gateway_client(
        base_url=str(settings.supplier_gateway_url), token=settings.supplier_gateway_token.get_secret_value()
    )
    dependencies = Dependencies(
        gateway=HttpGateway(client), get_now=lambda: datetime.now(UTC), activates_new_companies=False
    )

    @asynccontextmanager
    async def manage_resources(app: FastAPI) -> AsyncIterator[None]:
        async with aclosing(client), run_background_work(app):
            # The modules and schemas are permanent, so full collections need not traverse them.
            gc.freeze()
            gc.set_threshold(GC_ALLOCATION_THRESHOLD)
            yield

    return create_app(settings, dependencies, manage_resources)
