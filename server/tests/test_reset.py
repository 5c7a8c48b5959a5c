import asyncio

from sqlalchemy import func, select

from dev.reset import reset_server
from farelane.core.database import Base
from tests.conftest import START_TIME
from tests.factories import book_flight
from tests.loopback import wait_until


async def count_rows(engine):
    async with engine.connect() as connection:
        queries = [select(func.count()).select_from(table) for table in Base.metadata.sorted_tables]
        return sum([await connection.scalar(query) for query in queries])


async def has_blocked_lock(connection):
    query = "SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
    return (await connection.exec_driver_sql(query)).rowcount > 0


async def test_reset_deletes_every_row(server, engine, admin):
    await book_flight(admin)

    await reset_server(server, START_TIME)

    assert await count_rows(engine) == 0


async def test_reset_does_not_abort_a_transaction_that_it_deadlocks_with(server, engine, admin):
    async with engine.begin() as connection:
        await connection.exec_driver_sql("SELECT FROM companies FOR UPDATE")
        reset_task = asyncio.create_task(reset_server(server, START_TIME))
        await wait_until(lambda: has_blocked_lock(connection))
        await connection.exec_driver_sql("SELECT FROM users FOR UPDATE")
    await reset_task

    assert await count_rows(engine) == 0
