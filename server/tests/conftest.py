from datetime import UTC, datetime

import psycopg
import pytest
from hypothesis import settings

from dev.clock import ControllableClock
from dev.databases import create_temporary_database
from dev.stand_ins import create_dev_server
from farelane.core.database import Base
from tests.factories import create_admin, create_member

settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
settings.load_profile("seeded")


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture
def clock():
    clock = ControllableClock()
    clock.set_now(datetime(2027, 3, 1, 2, 0, tzinfo=UTC))
    return clock


@pytest.fixture
async def server(database_url, clock):
    """The app on an empty database. Jobs run only through `server.run_jobs()`."""
    with psycopg.connect(database_url) as connection:
        connection.execute(f"TRUNCATE {', '.join(Base.metadata.tables)}")
    async with create_dev_server(database_url, clock) as server:
        await server.gateway.delete_all()
        yield server


@pytest.fixture
def engine(server):
    return server.runtime.engine


@pytest.fixture
def gateway(server):
    return server.gateway


@pytest.fixture
async def admin(server):
    return await create_admin(server)


@pytest.fixture
async def approver(server, admin):
    return await create_member(server, admin, "approver", role="approver")


@pytest.fixture
async def traveller(server, admin, approver):
    return await create_member(server, admin, "traveller", approver_id=approver.id)
