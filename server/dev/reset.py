"""Returns a running dev server to its initial state, so that tests can share one."""

import asyncio
from datetime import datetime

from asyncpg import LockNotAvailableError
from sqlalchemy.exc import OperationalError
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine

from dev.gateway.fake import TIMEOUT_SECONDS
from dev.gateway.modes import GatewayModes
from dev.stand_ins import DevServer
from farelane.core.database import Base

APPEND_ONLY_TABLES = ["ledger_entries", "points_transactions", "bills", "bill_lines", "audit_entries"]

# Each table precedes those that it refers to.
TABLE_NAMES = [table.name for table in reversed(Base.metadata.sorted_tables)]
SELECT_FILLED_TABLES = " UNION ALL ".join(f"(SELECT '{name}' FROM {name} LIMIT 1)" for name in TABLE_NAMES)


async def run_statements(connection: AsyncConnection, *statements: str) -> None:
    await connection.exec_driver_sql(f"DO $$ BEGIN {'; '.join(statements)}; END $$")


async def empty_tables(connection: AsyncConnection) -> None:
    """On small tables, DELETE with the append-only triggers disabled is much faster than TRUNCATE."""
    # Shorter than deadlock_timeout: in a deadlock with a running request, this transaction is aborted.
    await run_statements(
        connection,
        "SET LOCAL lock_timeout = '200ms'",
        f"LOCK TABLE {', '.join(TABLE_NAMES)} IN EXCLUSIVE MODE",
    )
    filled_names = set((await connection.exec_driver_sql(SELECT_FILLED_TABLES)).scalars())
    append_only_names = filled_names.intersection(APPEND_ONLY_TABLES)
    await run_statements(
        connection,
        *(f"ALTER TABLE {name} DISABLE TRIGGER append_only" for name in append_only_names),
        *(f"DELETE FROM {name}" for name in TABLE_NAMES if name in filled_names),
        # ALTER TABLE fails while deferred foreign key checks are pending.
        "SET CONSTRAINTS ALL IMMEDIATE",
        *(f"ALTER TABLE {name} ENABLE TRIGGER append_only" for name in append_only_names),
    )


async def delete_all_rows(engine: AsyncEngine, max_attempts: int = 100) -> None:
    for attempt in range(1, max_attempts + 1):
        try:
            async with engine.begin() as connection:
                await empty_tables(connection)
            return
        except OperationalError as error:
            if not isinstance(error.driver_exception, LockNotAvailableError) or attempt == max_attempts:
                raise


async def reset_server(server: DevServer, now: datetime) -> None:
    """Delete all data, restore the stand-ins' defaults and set the clock to `now`."""
    await asyncio.gather(delete_all_rows(server.runtime.engine), server.gateway.delete_all())
    server.clock.set_now(now)
    server.gateway.modes = GatewayModes()
    server.gateway.timeout_seconds = TIMEOUT_SECONDS
    server.mailbox.reset_state()
    server.webhook_receiver.reset_state()
