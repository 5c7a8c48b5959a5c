import pytest

from tests.factories import create_member


@pytest.fixture
async def director(server, admin):
    return await create_member(server, admin, "director", role="approver")
