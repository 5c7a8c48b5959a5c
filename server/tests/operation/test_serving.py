"""`farelane serve` as a real process."""

import asyncio
import json
import os
import sys
from contextlib import asynccontextmanager, suppress
from dataclasses import replace
from datetime import UTC, datetime
from pathlib import Path

import httpx
import pytest
from sqlalchemy import select

from dev.api_client import book_offer
from dev.gateway.http_app import create_gateway_app
from dev.gateway.standalone import GATEWAY_TOKEN
from dev.processes import START_TIMEOUT_SECONDS, build_production_environment, find_free_port
from farelane.auth.models import RateLimitCounter
from tests.factories import create_admin
from tests.loopback import HANG_TIMEOUT_SECONDS, serve_on_loopback
from tests.operation.factories import find_next_weeks_flight


class BlockingGatewayApp:
    """Holds each booking until `released` is set."""

    def __init__(self, gateway):
        self.app = create_gateway_app(gateway, token=GATEWAY_TOKEN)
        self.booking_received, self.released = asyncio.Event(), asyncio.Event()

    async def __call__(self, scope, receive, send):
        if scope["path"] == "/create-booking":
            self.booking_received.set()
            await self.released.wait()
        await self.app(scope, receive, send)


@pytest.fixture
def gateway_app(server):
    server.clock.set_now(datetime.now(UTC))
    return BlockingGatewayApp(server.gateway)


@pytest.fixture
async def environment(server, database_url, gateway_app):
    async with serve_on_loopback(gateway_app) as gateway_url:
        yield build_production_environment(
            database_url=database_url, smtp_port=server.mailbox.port, gateway_url=gateway_url
        )
        gateway_app.released.set()


@asynccontextmanager
async def run_server(environment):
    """Yield the process and a client of it."""
    port = find_free_port()
    process = await asyncio.create_subprocess_exec(
        sys.executable,
        Path(sys.executable).with_name("farelane"),
        "serve",
        f"--port={port}",
        "--workers=1",
        env=os.environ | environment,
        stderr=asyncio.subprocess.PIPE,
    )
    client = httpx.AsyncClient(
        base_url=f"http://127.0.0.1:{port}", timeout=HANG_TIMEOUT_SECONDS, trust_env=False
    )

    try:
        async with asyncio.timeout(START_TIMEOUT_SECONDS):
            await process.stderr.readuntil(b"Application startup complete")
            await process.stderr.readline()
        async with client:
            yield process, client
    finally:
        with suppress(ProcessLookupError):
            process.kill()
        await process.wait()


@pytest.mark.parametrize(
    ("forwarded_allow_ips", "expected_ip"), [("", "127.0.0.1"), ("10.0.0.0/8,127.0.0.1", "203.0.113.7")]
)
async def test_client_ip_is_taken_only_from_a_configured_proxy(
    engine, environment, forwarded_allow_ips, expected_ip
):
    # The client sent the first address, and the proxy appended the second.
    headers = {"X-Forwarded-For": "198.51.100.1, 203.0.113.7"}

    async with run_server(environment | {"FORWARDED_ALLOW_IPS": forwarded_allow_ips}) as (_, client):
        await client.post("/auth/code", json={"email": "wei@acme.example"}, headers=headers)

    async with engine.connect() as connection:
        statement = select(RateLimitCounter.key).where(RateLimitCounter.key.startswith("code:ip:"))
        assert (await connection.scalars(statement)).all() == [f"code:ip:{expected_ip}"]


async def test_trusting_every_peer_with_a_wildcard_is_refused(environment, monkeypatch, run_command):
    for name, value in (environment | {"FORWARDED_ALLOW_IPS": "*"}).items():
        monkeypatch.setenv(name, value)

    assert "FORWARDED_ALLOW_IPS: value is not a valid IPv4 or IPv6 network" in await run_command("serve")


async def test_sigterm_ends_streams_and_lets_a_booking_finish(server, environment, gateway_app):
    admin = await create_admin(server)
    offer = await find_next_weeks_flight(admin)

    async with run_server(environment) as (process, client), asyncio.timeout(HANG_TIMEOUT_SECONDS):
        client.headers = admin.client.headers
        async with client.stream("GET", "/events") as stream:
            booking = asyncio.create_task(book_offer(replace(admin, client=client), offer))
            await gateway_app.booking_received.wait()

            process.terminate()

            await stream.aread()
        gateway_app.released.set()
        order = await booking
        _, log = await process.communicate()

    assert order["status"] == "ticketed"
    assert [line for line in map(json.loads, log.splitlines()) if line["level"] != "info"] == []
