from datetime import timedelta

import pytest
from sqlalchemy import func, select

from dev.api_client import create_client
from farelane.auth.models import RateLimitCounter, SignInCode
from farelane.cleanup import delete_expired_rows
from farelane.core.idempotency import IdempotencyRecord
from farelane.travel.offers.models import Search
from tests.factories import book_flight


async def count_rows_after_cleanup(server, model):
    await delete_expired_rows(server.runtime)
    async with server.runtime.engine.connect() as connection:
        return await connection.scalar(select(func.count()).select_from(model))


@pytest.mark.parametrize(
    ("model", "lifetime"),
    [
        (SignInCode, timedelta(minutes=10)),
        (RateLimitCounter, timedelta(hours=1)),
        (Search, timedelta(days=1)),
        (IdempotencyRecord, timedelta(days=7)),
    ],
)
async def test_row_is_deleted_only_after_its_lifetime(server, admin, clock, model, lifetime):
    await book_flight(admin)
    await create_client(server).post("/auth/code", json={"email": admin.email})

    clock.advance(lifetime - timedelta(minutes=1))
    assert await count_rows_after_cleanup(server, model) > 0
    clock.advance(timedelta(minutes=2))
    assert await count_rows_after_cleanup(server, model) == 0
