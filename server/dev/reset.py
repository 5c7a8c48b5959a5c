"""Returns a running dev server to its initial state, so that tests can share one."""

import asyncio
from datetime import datetime

from asyncpg import LockNotAvailableError
from sqlalchemy.exc import OperationalError
from sqlalchemy.ext.asyncio import AsyncEngine

from dev.gateway.fake import TIMEOUT_SECONDS
from dev.gateway.modes import GatewayModes
from dev.stand_ins import DevServer
from farelane.core.database import Base

APPEND_ONLY_TABLES = ["ledger_entries", "points_transactions", "bills", "bill_lines", "audit_entries"]


def build_delete_script() -> str:
    """On small tables, DELETE with the append-only triggers disabled is much faster than TRUNCATE."""
    table_names = [table.name for table in reversed(Base.metadata.sorted_tables)]
    statements = [
        # Shorter than deadlock_timeout: in a deadlock with a running job, this transaction is aborted.
        "SET LOCAL lock_timeout = '200ms'",
        f"LOCK TABLE {', '.join(table_names)} IN EXCLUSIVE MODE",
        *(f"ALTER TABLE {name} DISABLE TRIGGER append_only" for name in APPEND_ONLY_TABLES),
        *(f"DELETE FROM {name}" for name in table_names),
        # ALTER TABLE fails while deferred foreign key checks are pending.
        "SET CONSTRAINTS ALL IMMEDIATE",
        *(f"ALTER TABLE {name} ENABLE TRIGGER append_only" for name in APPEND_ONLY_TABLES),
    ]
    return f"DO $$ BEGIN {'; '.join(statements)}; END $$"


async def delete_all_rows(engine: AsyncEngine, max_attempts: int = 100) -> None:
    for attempt in range(1, max_attempts + 1):
        try:
            async with engine.begin() as connection:
                await connection.exec_driver_sql(build_delete_script())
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
