import asyncio
from contextlib import suppress

import pytest

from dev.api_client import create_client
from tests.loopback import HANG_TIMEOUT_SECONDS, create_client_for_port, reserve_closed_port
from tests.responses import get_error


@pytest.fixture
async def client_without_database(server):
    with reserve_closed_port() as port:
        async with create_client_for_port(server, port) as client:
            yield client


async def test_server_with_a_database_is_ready(server):
    response = await create_client(server).get("/health/ready")

    assert (response.status_code, response.json()) == (200, {"status": "ok", "stuck_jobs": []})


async def test_server_without_a_database_is_live(client_without_database):
    assert (await client_without_database.get("/health/live")).status_code == 200


async def test_server_without_a_database_is_not_ready(client_without_database):
    assert get_error(await client_without_database.get("/health/ready")) == (503, "database_unavailable")


async def test_request_without_a_database_is_told_to_try_again(client_without_database, admin):
    response = await client_without_database.get("/orders", headers=admin.client.headers)

    assert get_error(response) == (503, "database_unavailable")


async def test_server_is_not_ready_when_the_database_does_not_respond(server):
    async def discard_input(reader, writer):
        with suppress(ConnectionError):
            await reader.read()
        writer.close()

    async with (
        asyncio.timeout(HANG_TIMEOUT_SECONDS),
        await asyncio.start_server(discard_input, "127.0.0.1", 0) as database,
        create_client_for_port(server, database.sockets[0].getsockname()[1]) as client,
    ):
        assert get_error(await client.get("/health/ready")) == (503, "database_unavailable")
