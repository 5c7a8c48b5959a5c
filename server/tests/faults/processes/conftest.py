from uuid import uuid4

import pytest

from tests.factories import create_admin
from tests.faults.processes.cluster import start_cluster


@pytest.fixture(scope="module")
def server_variables():
    """A module overrides this to change the environment of its server processes."""
    return {}


@pytest.fixture(scope="module")
async def cluster(tmp_path_factory, server_variables):
    async with start_cluster(tmp_path_factory.mktemp("cluster"), **server_variables) as cluster:
        yield cluster


@pytest.fixture
def server(cluster):
    return cluster.setup_server


@pytest.fixture
async def admin(server):
    """Each test has its own company, since deleting rows would race with the processes' jobs."""
    return await create_admin(server, f"{uuid4().hex}.example")
