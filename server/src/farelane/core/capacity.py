"""Keeps a process from starting more work than it can finish in time."""

import asyncio
from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager

from fastapi import Depends, Request
from starlette.types import ASGIApp, Receive, Scope, Send

from farelane.core.body_limit import get_route_path
from farelane.core.error_handlers import render_error
from farelane.core.errors import ServerBusyError

# With a supplier's 7 s, this leaves 3 s of the app's 15 s timeout for the work itself.
ADMISSION_TIMEOUT_SECONDS = 5
ADMISSION_POLL_INTERVAL_SECONDS = 0.002
MAX_HEAVY_WORK_COUNT = 2
# Below the 60 s that common proxies wait for a response.
HEAVY_WORK_TIMEOUT_SECONDS = 40

# The slots protect the process's CPU and memory, so all of its requests share them.
heavy_work_slots = asyncio.Semaphore(MAX_HEAVY_WORK_COUNT)


@asynccontextmanager
async def limit_heavy_work(slots: asyncio.Semaphore = heavy_work_slots) -> AsyncIterator[None]:
    """For work that takes seconds of CPU or much memory. Hold no database connection when entering it."""
    try:
        async with asyncio.timeout(HEAVY_WORK_TIMEOUT_SECONDS):
            await slots.acquire()
    except TimeoutError:
        raise ServerBusyError from None
    try:
        yield
    finally:
        slots.release()


async def hold_heavy_work_slot() -> AsyncIterator[None]:
    async with limit_heavy_work():
        yield


# For a whole route: `@router.get(..., dependencies=[HEAVY_WORK])`.
HEAVY_WORK = Depends(hold_heavy_work_slot, scope="function")


class AdmissionMiddleware:
    """Queues new requests while the process is busy, and refuses those that it cannot start in time.

    Requests that have started do not queue here again, so they finish first.
    """

    def __init__(self, app: ASGIApp, is_busy: Callable[[], bool]) -> None:
        self.app = app
        self._is_busy = is_busy
        self._queue = asyncio.Lock()

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http" and not get_route_path(scope).startswith("/health/"):
            try:
                async with asyncio.timeout(ADMISSION_TIMEOUT_SECONDS):
                    await self._wait_for_capacity()
            except TimeoutError:
                await render_error(Request(scope), ServerBusyError(), {})(scope, receive, send)
                return
        await self.app(scope, receive, send)

    async def _wait_for_capacity(self) -> None:
        async with self._queue:
            # Lets the previous request take its connection, so that a burst is not admitted whole.
            await asyncio.sleep(0)
            while self._is_busy():  # noqa: ASYNC110 (The pool has no event to wait for.)
                await asyncio.sleep(ADMISSION_POLL_INTERVAL_SECONDS)
