from datetime import UTC, datetime

import pytest
from hypothesis import settings

from dev.databases import create_temporary_database
from dev.reset import reset_server
from dev.stand_ins import create_dev_server
from tests.clock import TickingClock
from tests.factories import create_admin, create_member

settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
settings.load_profile("seeded")

# A Monday, 10:00 in Beijing.
START_TIME = datetime(2027, 3, 1, 2, 0, tzinfo=UTC)


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
async def shared_server(database_url):
    """One app per process, because building its routes and compiling its SQL take longer than a test."""
    async with create_dev_server(database_url, TickingClock()) as server:
        yield server


@pytest.fixture
async def server(shared_server):
    """The app on an empty database. Jobs run only through `server.run_jobs()`."""
    server = shared_server
    await reset_server(server, START_TIME)
    original_settings = dict(server.runtime.settings)
    yield server
    for name, value in original_settings.items():
        setattr(server.runtime.settings, name, value)


@pytest.fixture
def clock(server):
    return server.clock


@pytest.fixture
def engine(server):
    return server.runtime.engine


@pytest.fixture
def gateway(server):
    return server.gateway


@pytest.fixture
def receiver(server):
    return server.webhook_receiver


@pytest.fixture
async def admin(server):
    return await create_admin(server)


@pytest.fixture
async def approver(server, admin):
    return await create_member(server, admin, "approver", role="approver")


@pytest.fixture
async def finance(server, admin):
    return await create_member(server, admin, "finance", role="finance")


@pytest.fixture
async def traveller(server, admin, approver):
    return await create_member(server, admin, "traveller", approver_id=approver.id)


@pytest.fixture
async def colleague(server, admin):
    """A traveller who has no approver."""
    return await create_member(server, admin, "colleague")
