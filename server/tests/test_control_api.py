import asyncio
from contextlib import asynccontextmanager

import httpx
import pytest

from dev.control import create_control_app
from dev.scheduling import PausableScheduler
from tests.factories import book_flight, reload_order


@asynccontextmanager
async def open_control_api(server):
    """Also starts the scheduler, which runs every job at once."""
    async with PausableScheduler(server.runtime) as scheduler:
        transport = httpx.ASGITransport(create_control_app(server, scheduler, is_temporary=True))
        yield httpx.AsyncClient(transport=transport, base_url="http://control.example")


async def test_running_the_jobs_polls_a_booking_that_was_just_polled(server, admin):
    order = await book_flight(admin)
    await server.run_jobs()

    async with open_control_api(server) as control:
        await control.put("/gateway/modes", json={"flight_delay_minutes": 90})
        await control.post("/jobs/run")

    assert (await reload_order(admin, order))["booking"]["flight_status"]["delay_minutes"] == 90


@pytest.mark.parametrize("path", ["/jobs/run", "/reset"])
async def test_request_waits_for_the_scheduled_job_that_is_running(server, admin, monkeypatch, path):
    is_polling, has_polled = asyncio.Event(), asyncio.Event()

    async def delay_first_poll(_booking_ids):
        if not is_polling.is_set():
            is_polling.set()
            await asyncio.sleep(0.5)
            has_polled.set()
        return []

    await book_flight(admin)
    monkeypatch.setattr(server.gateway, "get_bookings", delay_first_poll)

    async with open_control_api(server) as control:
        await is_polling.wait()
        await control.post(path)

        assert has_polled.is_set()
