"""The connection pool, and its recovery from connections that have died."""

import time
from functools import partial
from typing import Any

import asyncpg
from sqlalchemy import Connection, Engine, event, make_url
from sqlalchemy.engine import AdaptedConnection, ExceptionContext
from sqlalchemy.exc import DisconnectionError, InvalidatePoolError, OperationalError
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, async_sessionmaker, create_async_engine
from sqlalchemy.orm import Session
from sqlalchemy.pool import ConnectionPoolEntry, QueuePool

SERVER_SETTINGS = {
    "timezone": "UTC",
    # JIT compilation takes longer than it saves on any of our queries.
    "jit": "off",
    # The default of 4 describes spinning disks, and makes a month's bill scan all the orders.
    "random_page_cost": "1.1",
    "statement_timeout": "25s",
    # Releases the locks of a process that can no longer reach its connection.
    "idle_in_transaction_session_timeout": "30s",
}
# Above `statement_timeout`, so it ends only a statement whose connection has stopped answering.
COMMAND_TIMEOUT_SECONDS = 30
CONNECT_TIMEOUT_SECONDS = 10
PING_TIMEOUT_SECONDS = 3
POOL_SIZE = 10
# For each connection. The default of 100 is less than the routes and jobs use.
MAX_PREPARED_STATEMENT_COUNT = 400
MAX_IDLE_SECONDS_WITHOUT_PING = 1


async def connect_to_database(database_url: str) -> asyncpg.Connection:
    """asyncpg parses the URL itself, since SQLAlchemy does not translate parameters such as `sslmode`."""
    url = make_url(database_url).set(drivername="postgresql")
    timeout_seconds = int(str(url.query.get("connect_timeout", 0))) or CONNECT_TIMEOUT_SECONDS
    dsn = url.difference_update_query(["connect_timeout"]).render_as_string(hide_password=False)
    try:
        return await asyncpg.connect(
            dsn,
            timeout=timeout_seconds,
            command_timeout=COMMAND_TIMEOUT_SECONDS,
            server_settings=SERVER_SETTINGS,
        )
    except (OSError, asyncpg.PostgresError) as error:
        # SQLAlchemy translates this class to `OperationalError`.
        raise asyncpg.ConnectionFailureError(f"connection failed: {str(error) or repr(error)}") from error


async def ping_connection(connection: asyncpg.Connection) -> None:
    try:
        await connection.execute("SELECT", timeout=PING_TIMEOUT_SECONDS)
    except TimeoutError:
        # A graceful close would wait for the same connection.
        connection.terminate()
        raise


def record_checkin(_connection: AdaptedConnection, entry: ConnectionPoolEntry) -> None:
    entry.info["checked_in_at"] = time.monotonic()


def verify_connection(connection: AdaptedConnection, entry: ConnectionPoolEntry, _proxy: object) -> None:
    """Make the pool replace a dead connection.

    asyncpg notices a closed socket without a round trip. Only a ping finds one that a firewall has dropped.
    """
    if connection.driver_connection.is_closed():
        raise DisconnectionError("the connection was closed while in the pool")
    now = time.monotonic()
    if now - entry.info.get("checked_in_at", now) > MAX_IDLE_SECONDS_WITHOUT_PING:
        try:
            connection.run_async(ping_connection)
        except Exception as error:
            # What broke this connection has probably broken the pool's others too.
            raise InvalidatePoolError("the idle connection failed its ping") from error


def translate_disconnection(context: ExceptionContext) -> None:
    """asyncpg reports a lost connection with several classes, and callers handle only `OperationalError`."""
    error = context.original_exception
    if context.is_disconnect and isinstance(error, Exception):
        context.invalidate_pool_on_disconnect = True
        raise OperationalError(None, None, error, connection_invalidated=True)


def create_database_engine(
    database_url: str, *, pool_size: int = POOL_SIZE, max_overflow: int = 10
) -> AsyncEngine:
    engine = create_async_engine(
        "postgresql+asyncpg://",
        connect_args={
            "async_creator_fn": partial(connect_to_database, database_url),
            "prepared_statement_cache_size": MAX_PREPARED_STATEMENT_COUNT,
        },
        pool_size=pool_size,
        max_overflow=max_overflow,
        # The connection that was used last has the most prepared statements.
        pool_use_lifo=True,
        hide_parameters=True,
    )
    event.listen(engine.sync_engine, "checkin", record_checkin)
    event.listen(engine.sync_engine, "checkout", verify_connection)
    event.listen(engine.sync_engine, "handle_error", translate_disconnection)
    return engine


def is_pool_busy(engine: AsyncEngine) -> bool:
    """The overflow connections are left to jobs and to the requests that have started."""
    return isinstance(engine.pool, QueuePool) and engine.pool.checkedout() >= POOL_SIZE


class ReadOnlySession(Session):
    """Refuses writes. An engine event could too, but any listener slows each of the engine's statements."""

    def get_bind(self, *arguments: Any, **options: Any) -> Engine | Connection:
        # A flush has no statement.
        statement = options.get("clause")
        if statement is None or not statement.is_select:
            raise RuntimeError(f"a read session runs only SELECT, got {type(statement).__name__}")
        return super().get_bind(*arguments, **options)


def create_read_sessions(engine: AsyncEngine) -> async_sessionmaker[AsyncSession]:
    """These sessions send no BEGIN or COMMIT."""
    return async_sessionmaker(
        engine,
        sync_session_class=ReadOnlySession,
        autoflush=False,
        execution_options={"isolation_level": "AUTOCOMMIT"},
    )
