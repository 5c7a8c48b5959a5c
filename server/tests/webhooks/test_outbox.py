"""Transactions, restarts, several processes and slow endpoints."""

import asyncio
from contextlib import asynccontextmanager

import pytest
from fastapi import FastAPI
from fastapi.responses import RedirectResponse
from sqlalchemy import select

from farelane.app import create_runtime
from farelane.travel.trips.models import TripStatus
from farelane.travel.trips.queries import load_trip_with_people
from farelane.travel.trips.service import set_trip_status
from farelane.webhooks.attempts import LEASE_DURATION, lease_deliveries
from farelane.webhooks.jobs import send_webhooks
from farelane.webhooks.models import WebhookDelivery
from tests.factories import create_admin, create_trip
from tests.loopback import HANG_TIMEOUT_SECONDS, serve_on_loopback, wait_until
from tests.webhooks.factories import (
    SUCCESS,
    connect_system,
    create_test_delivery,
    list_deliveries,
    receive_payloads,
    send_after,
)


@asynccontextmanager
async def start_second_process(server):
    """Yield a runtime that shares only the database with `server`."""
    runtime = create_runtime(server.runtime.settings, server.runtime.dependencies)
    try:
        yield runtime
    finally:
        await runtime.engine.dispose()


class SlowEndpoint:
    """Holds every request open until `is_released` is set."""

    def __init__(self):
        self.request_count = 0
        self.is_released = asyncio.Event()
        self.url = None

    async def receive_request(self):
        self.request_count += 1
        await self.is_released.wait()

    async def has_request(self):
        return self.request_count > 0


@pytest.fixture
async def slow_endpoint():
    endpoint, app = SlowEndpoint(), FastAPI()
    app.post("/")(endpoint.receive_request)
    async with serve_on_loopback(app) as endpoint.url:
        yield endpoint
        endpoint.is_released.set()


@asynccontextmanager
async def hold_request_open(server, admin, slow_endpoint):
    """Run the job in the background, with a request to `slow_endpoint` open until the block ends."""
    server.runtime.settings.webhook_timeout_seconds = 2 * HANG_TIMEOUT_SECONDS
    await connect_system(server, admin, webhook_url=slow_endpoint.url)
    await create_test_delivery(admin)
    job = asyncio.create_task(send_webhooks(server.runtime))
    await wait_until(slow_endpoint.has_request)
    try:
        yield job
    finally:
        slow_endpoint.is_released.set()
        await asyncio.wait([job])


async def test_rolled_back_transaction_sends_nothing(server, admin, traveller):
    await connect_system(server, admin, events=["trip.approved"])
    trip = await create_trip(traveller)

    async with server.runtime.sessions() as session:
        now = server.clock.get_now()
        stored_trip = await load_trip_with_people(session, trip["id"])
        await set_trip_status(session, stored_trip, TripStatus.APPROVED, informed_user_id=admin.id, now=now)
        assert await session.scalar(select(WebhookDelivery.event_type)) == "trip.approved"
        await session.rollback()

    assert await receive_payloads(server) == []


async def test_restart_during_a_request_loses_nothing(server, admin, slow_endpoint):
    async with hold_request_open(server, admin, slow_endpoint) as job:
        job.cancel()
        await asyncio.wait([job])
    server.clock.advance(LEASE_DURATION)

    async with start_second_process(server) as runtime:
        await send_webhooks(runtime)

    assert (slow_endpoint.request_count, (await list_deliveries(admin))[0]["status"]) == (2, "succeeded")


async def test_second_process_does_not_repeat_an_open_request(server, admin, slow_endpoint):
    async with (
        hold_request_open(server, admin, slow_endpoint),
        start_second_process(server) as runtime,
        runtime.sessions.begin() as session,
    ):
        assert await lease_deliveries(session, limit=1, now=runtime.get_now()) == []


async def test_two_simultaneous_leases_get_a_delivery_once(server, admin):
    await connect_system(server, admin)
    await create_test_delivery(admin)

    async with server.runtime.sessions() as first, server.runtime.sessions() as second:
        leases = [
            await lease_deliveries(session, limit=1, now=server.clock.get_now())
            for session in (first, second)
        ]

    assert [len(leased) for leased in leases] == [1, 0]


async def test_two_processes_send_each_delivery_once(server, admin, receiver):
    await connect_system(server, admin)
    receiver.response = SUCCESS
    delivery_ids = [(await create_test_delivery(admin))["id"] for _ in range(10)]

    async with start_second_process(server) as runtime:
        await asyncio.gather(send_webhooks(server.runtime), send_webhooks(runtime))

    assert [request.headers["webhook-id"] for request in receiver.requests] == delivery_ids


async def test_slow_endpoint_does_not_delay_a_later_event_of_another_company(server, admin, slow_endpoint):
    other_admin = await create_admin(server, "other.example")
    await connect_system(server, other_admin)
    server.webhook_receiver.response = SUCCESS

    async with hold_request_open(server, admin, slow_endpoint):
        await create_test_delivery(other_admin)
        await wait_until(lambda: list_deliveries(other_admin, status="succeeded"))

        assert (await list_deliveries(admin))[0]["attempts"] == []


async def test_endpoint_that_never_responds_times_out(server, admin, slow_endpoint):
    server.runtime.settings.webhook_timeout_seconds = 0.05
    await connect_system(server, admin, webhook_url=slow_endpoint.url)
    await create_test_delivery(admin)

    await send_after(server)

    assert "in time" in (await list_deliveries(admin))[0]["attempts"][0]["error"]["en"]


async def test_redirect_is_not_followed(server, admin, receiver):
    app = FastAPI()
    app.post("/")(lambda: RedirectResponse(receiver.url))
    async with serve_on_loopback(app) as url:
        await connect_system(server, admin, webhook_url=url)
        await create_test_delivery(admin)

        assert await receive_payloads(server) == []

    assert (await list_deliveries(admin))[0]["attempts"][0]["status_code"] == 307
