import gc
import socket
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass

from fastapi import FastAPI

from dev.clock import ControllableClock
from dev.gateway.fake import FakeGateway
from dev.mailbox import Mailbox, serve_mailbox
from dev.settings import create_dev_settings
from dev.webhook_receiver import WebhookReceiver, serve_webhook_receiver
from farelane.app import create_app
from farelane.core.connections import create_database_engine
from farelane.main import GC_ALLOCATION_THRESHOLD
from farelane.runtime import Dependencies, Runtime
from farelane.scheduler import INTERVAL_SECONDS_BY_JOB


@dataclass(frozen=True)
class DevServer:
    """The product's app, and the stand-ins that it was given."""

    app: FastAPI
    clock: ControllableClock
    gateway: FakeGateway
    mailbox: Mailbox
    webhook_receiver: WebhookReceiver

    @property
    def runtime(self) -> Runtime:
        runtime: Runtime = self.app.state.runtime
        return runtime

    async def run_jobs(self) -> None:
        for job in INTERVAL_SECONDS_BY_JOB:
            await job(self.runtime)


@asynccontextmanager
async def create_dev_server(
    database_url: str, clock: ControllableClock, receiver_socket: socket.socket | None = None
) -> AsyncIterator[DevServer]:
    gateway_engine = create_database_engine(database_url)
    gateway = FakeGateway(gateway_engine, clock.get_now)
    await gateway.create_tables()
    async with serve_mailbox() as mailbox, serve_webhook_receiver(receiver_socket) as receiver:
        settings = create_dev_settings(database_url=database_url, smtp_port=mailbox.port)
        dependencies = Dependencies(gateway=gateway, get_now=clock.get_now, activates_new_companies=True)
        server = DevServer(create_app(settings, dependencies), clock, gateway, mailbox, receiver)
        # As in production.
        gc.freeze()
        gc.set_threshold(GC_ALLOCATION_THRESHOLD)
        try:
            yield server
        finally:
            await server.runtime.close_connections()
            await gateway_engine.dispose()
