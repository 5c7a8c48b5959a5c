import asyncio
from contextlib import asynccontextmanager

import pytest
from sqlalchemy import make_url, text
from sqlalchemy.exc import OperationalError

from dev.api_client import create_client
from dev.database_proxy import serve_database_proxy
from farelane.core import connections
from farelane.core.connections import connect_to_database, create_database_engine
from tests.loopback import create_client_for_port

TERMINATE_OTHER_CONNECTIONS = """
SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
WHERE datname = current_database() AND backend_type = 'client backend' AND pid <> pg_backend_pid()
"""


@asynccontextmanager
async def open_engine(url):
    engine = create_database_engine(url.render_as_string(hide_password=False))
    try:
        yield engine
    finally:
        await engine.dispose()


async def fetch_value(engine, query):
    async with engine.connect() as connection:
        return await connection.scalar(text(query))


async def terminate_connections(database_url):
    connection = await connect_to_database(database_url)
    await connection.execute(TERMINATE_OTHER_CONNECTIONS)
    await connection.close()


@pytest.fixture
async def proxy(database_url):
    async with serve_database_proxy(database_url) as proxy:
        yield proxy


async def test_request_succeeds_after_the_database_closed_its_connections(admin, database_url):
    await terminate_connections(database_url)

    assert (await admin.client.get("/orders")).status_code == 200


async def test_sign_in_succeeds_after_the_database_closed_its_connections(server, database_url):
    await terminate_connections(database_url)

    response = await create_client(server).post("/auth/code", json={"email": "wei@acme.example"})

    assert response.is_success


async def test_request_succeeds_on_a_recently_used_connection_that_a_firewall_dropped(server, admin, proxy):
    async with create_client_for_port(server, make_url(proxy.url).port) as client:
        await client.get("/orders", headers=admin.client.headers)
        proxy.forget_connections()

        assert (await client.get("/orders", headers=admin.client.headers)).status_code == 200


async def test_idle_connection_that_a_firewall_dropped_is_replaced(proxy, monkeypatch):
    monkeypatch.setattr(connections, "MAX_IDLE_SECONDS_WITHOUT_PING", 0)
    async with open_engine(make_url(proxy.url)) as engine:
        await fetch_value(engine, "SELECT 1")
        proxy.forget_connections()

        assert await fetch_value(engine, "SELECT 1") == 1


async def test_idle_connection_that_stopped_responding_is_replaced(proxy, monkeypatch):
    monkeypatch.setattr(connections, "MAX_IDLE_SECONDS_WITHOUT_PING", 0)
    monkeypatch.setattr(connections, "PING_TIMEOUT_SECONDS", 0.1)
    async with open_engine(make_url(proxy.url)) as engine:
        await fetch_value(engine, "SELECT 1")
        proxy.stall_connections()

        assert await fetch_value(engine, "SELECT 1") == 1


async def test_statement_on_a_connection_that_stopped_responding_is_an_operational_error(proxy, monkeypatch):
    monkeypatch.setattr(connections, "COMMAND_TIMEOUT_SECONDS", 1)
    async with open_engine(make_url(proxy.url)) as engine, engine.connect() as connection:
        proxy.stall_connections()

        with pytest.raises(OperationalError):
            await connection.execute(text("SELECT 1"))


async def test_statement_past_its_deadline_is_an_operational_error(database_url, monkeypatch):
    monkeypatch.setitem(connections.SERVER_SETTINGS, "statement_timeout", "500ms")
    async with open_engine(make_url(database_url)) as engine:
        with pytest.raises(OperationalError):
            await fetch_value(engine, "SELECT pg_sleep(20)")


async def test_connection_lost_in_a_transaction_is_an_operational_error(engine, database_url):
    async with engine.connect() as connection:
        await connection.execute(text("SELECT 1"))
        await terminate_connections(database_url)

        with pytest.raises(OperationalError):
            await connection.execute(text("SELECT 1"))


async def test_database_url_accepts_libpq_parameters(database_url):
    parameters = {"sslmode": "disable", "connect_timeout": "5", "application_name": "api"}

    async with open_engine(make_url(database_url).update_query_dict(parameters)) as engine:
        assert await fetch_value(engine, "SHOW application_name") == "api"


async def test_database_url_accepts_a_socket_directory_as_host(tmp_path):
    has_connected = asyncio.Event()

    def accept_connection(_reader, writer):
        has_connected.set()
        writer.close()

    async with (
        await asyncio.start_unix_server(accept_connection, tmp_path / ".s.PGSQL.5432"),
        open_engine(make_url(f"postgresql:///farelane?host={tmp_path}&port=5432")) as engine,
    ):
        with pytest.raises(OperationalError):
            await fetch_value(engine, "SELECT 1")

    assert has_connected.is_set()
