import asyncio
from contextlib import AsyncExitStack, asynccontextmanager

import httpx
import pytest
from fastapi.responses import JSONResponse

from dev.api_client import build_order_form, create_client
from farelane.core import capacity, job_monitor
from farelane.core.connections import POOL_SIZE
from farelane.due_rows import process_leases
from farelane.suppliers.http_gateway import HttpGateway, create_gateway_client
from tests.factories import book_flight, find_flight, list_items
from tests.loopback import HANG_TIMEOUT_SECONDS, serve_on_loopback, wait_until
from tests.responses import get_error, send_request

EXPORT_PATH = "/reports/orders.csv"
SHORT_TIMEOUT_SECONDS = 0.05


@asynccontextmanager
async def hold_connections(engine, count=POOL_SIZE):
    async with AsyncExitStack() as stack:
        for _ in range(count):
            await stack.enter_async_context(engine.connect())
        yield


@pytest.fixture
async def refused_order(admin, engine, monkeypatch):
    """The response to an order that was sent to a busy process."""
    form = build_order_form(await find_flight(admin))
    async with hold_connections(engine):
        with monkeypatch.context() as patch:
            patch.setattr(capacity, "ADMISSION_TIMEOUT_SECONDS", SHORT_TIMEOUT_SECONDS)
            return await send_request(admin, "POST", "/orders", form)


async def test_busy_process_says_when_to_retry(refused_order):
    assert (get_error(refused_order), refused_order.headers["Retry-After"]) == ((503, "server_busy"), "5")


async def test_order_that_a_busy_process_refused_is_not_stored(admin, refused_order):
    assert await list_items(admin, "/orders") == []


async def test_queued_request_starts_once_the_process_has_capacity(admin, engine):
    async with hold_connections(engine):
        request = asyncio.create_task(admin.client.get("/home"))
        await asyncio.sleep(SHORT_TIMEOUT_SECONDS)

    assert (await request).status_code == 200


async def test_process_with_every_connection_in_use_is_ready(server, engine):
    async with hold_connections(engine, 2 * POOL_SIZE):
        assert (await create_client(server).get("/health/ready")).status_code == 200


async def test_export_is_refused_while_other_heavy_work_has_every_slot(admin, monkeypatch):
    monkeypatch.setattr(capacity, "HEAVY_WORK_TIMEOUT_SECONDS", SHORT_TIMEOUT_SECONDS)
    async with AsyncExitStack() as stack:
        for _ in range(capacity.MAX_HEAVY_WORK_COUNT):
            await stack.enter_async_context(capacity.limit_heavy_work())

        assert get_error(await admin.client.get(EXPORT_PATH)) == (503, "server_busy")


async def test_download_holds_no_connection_while_it_sends(server, admin, engine):
    await book_flight(admin)
    connection_counts = []

    async def observe_app(scope, receive, send):
        async def observe_message(message):
            connection_counts.append(engine.pool.checkedout())
            await send(message)

        await server.app(scope, receive, observe_message)

    async with httpx.AsyncClient(transport=httpx.ASGITransport(observe_app)) as client:
        response = await client.get(admin.client.base_url.join(EXPORT_PATH), headers=admin.client.headers)

    assert (response.status_code, set(connection_counts)) == (200, {0})


async def test_gateway_client_makes_more_than_100_calls_at_once():
    call_count = 110
    barrier = asyncio.Barrier(call_count)

    async def respond_together(scope, receive, send):
        await barrier.wait()
        await JSONResponse([])(scope, receive, send)

    async with (
        asyncio.timeout(HANG_TIMEOUT_SECONDS),
        serve_on_loopback(respond_together) as url,
        create_gateway_client(base_url=url, token="token") as client,
    ):
        results = await asyncio.gather(*(HttpGateway(client).list_suppliers() for _ in range(call_count)))

    assert results == [[]] * call_count


async def run_job(server, process_lease, *, lease_count=1, concurrency=1):
    leases = list(range(lease_count))

    async def acquire_leases(limit):
        return [leases.pop() for _ in range(min(limit, len(leases)))]

    async with asyncio.timeout(HANG_TIMEOUT_SECONDS):
        await process_leases(
            server.runtime,
            job_name="example",
            acquire_leases=acquire_leases,
            process_lease=process_lease,
            concurrency=concurrency,
        )


async def test_job_processes_as_many_leases_at_once_as_its_concurrency(server):
    active_leases, active_counts = set(), []

    async def process_lease(lease):
        active_leases.add(lease)
        await asyncio.sleep(0)
        active_counts.append(len(active_leases))
        active_leases.remove(lease)

    await run_job(server, process_lease, lease_count=10, concurrency=3)

    assert (len(active_counts), max(active_counts)) == (10, 3)


async def test_lease_past_its_deadline_is_cancelled_and_logged(server, monkeypatch, caplog):
    monkeypatch.setattr(job_monitor, "STEP_TIMEOUT_SECONDS", SHORT_TIMEOUT_SECONDS)

    await run_job(server, lambda _lease: asyncio.Event().wait())

    assert "Job example failed" in caplog.messages


async def test_stuck_job_shows_in_health_until_it_continues(server, monkeypatch):
    monkeypatch.setattr(job_monitor, "STUCK_AFTER_SECONDS", 0)
    client = create_client(server)

    async def is_degraded():
        return (await client.get("/health/ready")).json() == {"status": "degraded", "stuck_jobs": ["example"]}

    await run_job(server, lambda _lease: wait_until(is_degraded))

    assert (await client.get("/health/ready")).json()["status"] == "ok"
