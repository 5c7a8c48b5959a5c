"""Lets the control API run the jobs without racing the scheduler for their rows."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager
from typing import Self

from sqlalchemy import update

from farelane.runtime import Runtime
from farelane.scheduler import run_scheduler
from farelane.travel.orders.models import Order


class PausableScheduler:
    def __init__(self, runtime: Runtime) -> None:
        self._runtime = runtime
        self._exit_stack = AsyncExitStack()
        self._pause_lock = asyncio.Lock()

    async def __aenter__(self) -> Self:
        await self._start()
        return self

    async def __aexit__(self, *_exception_info: object) -> None:
        await self._exit_stack.aclose()

    @asynccontextmanager
    async def pause(self) -> AsyncIterator[None]:
        """Wait for the running jobs, and start none until the block ends."""
        async with self._pause_lock:
            await self._exit_stack.aclose()
            try:
                yield
            finally:
                await self._start()

    async def _start(self) -> None:
        await self._exit_stack.enter_async_context(run_scheduler(self._runtime))


async def make_syncs_due(runtime: Runtime) -> None:
    """A booking that was just polled is otherwise not polled again for up to 30 minutes."""
    now = runtime.get_now()
    async with runtime.sessions.begin() as session:
        await session.execute(update(Order).where(Order.sync_due_at > now).values(sync_due_at=now))
