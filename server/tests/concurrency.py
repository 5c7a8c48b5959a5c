"""Makes requests overlap on every run."""

import asyncio

from sqlalchemy import text

from tests.loopback import wait_until
from tests.responses import get_error

# A job's lease of due rows is not one of the requests.
COUNT_BLOCKED_CONNECTIONS = text("""
    SELECT count(*) FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock' AND strpos(query, 'SKIP LOCKED') = 0
""").columns()


async def wait_for_blocked_connections(server, count=1):
    async def are_blocked():
        async with server.runtime.read_sessions() as session:
            return await session.scalar(COUNT_BLOCKED_CONNECTIONS) >= count

    await wait_until(are_blocked)


async def send_concurrently(server, *requests, table_name):
    """Block writes to `table_name` until every request waits for some lock, then let them all continue.

    A request that takes no lock has then finished its checks, so a missing lock fails on every run.
    """
    async with server.runtime.engine.begin() as connection:
        await connection.execute(text(f"LOCK TABLE {table_name} IN SHARE MODE"))
        responses = asyncio.gather(*requests)
        await wait_for_blocked_connections(server, len(requests))
    return await responses


def list_outcomes(responses):
    return sorted(get_error(response) for response in responses)
