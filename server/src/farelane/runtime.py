from collections.abc import AsyncIterator, Callable
from contextlib import aclosing
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, async_sessionmaker

from farelane.core.job_monitor import JobMonitor
from farelane.core.tokens import TokenSigner
from farelane.core.topics import TopicBroker
from farelane.settings import Settings
from farelane.suppliers.gateway import SupplierGateway


@dataclass(frozen=True)
class Dependencies:
    """What an entry point passes to `create_app`."""

    gateway: SupplierGateway
    get_now: Callable[[], datetime]
    activates_new_companies: bool


@dataclass(frozen=True)
class Runtime:
    """The process-wide objects that requests and jobs share."""

    settings: Settings
    dependencies: Dependencies
    engine: AsyncEngine
    # One connection, so that the readiness check never waits behind requests.
    probe_engine: AsyncEngine
    sessions: async_sessionmaker[AsyncSession]
    read_sessions: async_sessionmaker[AsyncSession]
    token_signer: TokenSigner
    topic_broker: TopicBroker
    job_monitor: JobMonitor

    @property
    def gateway(self) -> SupplierGateway:
        return self.dependencies.gateway

    def get_now(self) -> datetime:
        return self.dependencies.get_now()

    async def close_connections(self) -> None:
        await self.engine.dispose()
        await self.probe_engine.dispose()


async def get_runtime(request: Request) -> Runtime:
    runtime: Runtime = request.app.state.runtime
    return runtime


AppRuntime = Annotated[Runtime, Depends(get_runtime)]


async def open_transaction(runtime: AppRuntime) -> AsyncIterator[AsyncSession]:
    async with runtime.sessions.begin() as session:
        yield session


# scope="function" commits before the response is sent, so a failed commit is not reported as success.
Transaction = Annotated[AsyncSession, Depends(open_transaction, scope="function")]


async def open_read_session(request: Request) -> AsyncIterator[AsyncSession]:
    # The session's own context manager starts a task to close it.
    async with aclosing(request.app.state.runtime.read_sessions()) as session:
        yield session
        if session.new or session.dirty:
            raise RuntimeError("a read session runs only SELECT, but one of its models was changed")


# Refuses writes. It saves the round trips of BEGIN and COMMIT, and at READ COMMITTED each statement has its
# own snapshot in a transaction too.
ReadSession = Annotated[AsyncSession, Depends(open_read_session, scope="function")]


async def open_snapshot_session(runtime: AppRuntime) -> AsyncIterator[AsyncSession]:
    async with runtime.sessions.begin() as session:
        await session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
        yield session


# For a route whose statements must agree with each other while other transactions commit.
SnapshotSession = Annotated[AsyncSession, Depends(open_snapshot_session, scope="function")]
