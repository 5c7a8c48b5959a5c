"""Gives each step of a background job a deadline, and reports the steps that take too long."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

logger = logging.getLogger(__name__)

STUCK_AFTER_SECONDS = 20
STEP_TIMEOUT_SECONDS = 120


class JobMonitor:
    def __init__(self) -> None:
        self._job_name_by_stuck_step: dict[object, str] = {}

    def list_stuck_jobs(self) -> list[str]:
        return sorted(set(self._job_name_by_stuck_step.values()))

    @asynccontextmanager
    async def watch_step(self, job_name: str) -> AsyncIterator[None]:
        """Raise `TimeoutError` if the block takes more than `STEP_TIMEOUT_SECONDS`."""
        step = object()

        def mark_as_stuck() -> None:
            logger.warning("Job %s has made no progress for %s s", job_name, STUCK_AFTER_SECONDS)
            self._job_name_by_stuck_step[step] = job_name

        timer = asyncio.get_running_loop().call_later(STUCK_AFTER_SECONDS, mark_as_stuck)
        try:
            async with asyncio.timeout(STEP_TIMEOUT_SECONDS):
                yield
        finally:
            timer.cancel()
            self._job_name_by_stuck_step.pop(step, None)
