"""The production entry point: `uvicorn --factory farelane.main:create_production_app`."""

from datetime import UTC, datetime

from fastapi import FastAPI

from farelane.app import create_app
from farelane.runtime import Dependencies
from farelane.settings import ProductionSettings, load_settings
from farelane.suppliers.http_gateway import HttpGateway, create_gateway_client


def create_production_app() -> FastAPI:
    settings = load_settings(ProductionSettings)
    client = create_gateway_client(
        base_url=str(settings.supplier_gateway_url), token=settings.supplier_gateway_token.get_secret_value()
    )
    dependencies = Dependencies(
        gateway=HttpGateway(client), get_now=lambda: datetime.now(UTC), activates_new_companies=False
    )
    return create_app(settings, dependencies)
