"""The loop that every job shares: lease the rows that are due, and process them concurrently."""

import asyncio
import logging
from collections.abc import Awaitable, Callable, Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import partial
from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, select, update
from sqlalchemy.orm import InstrumentedAttribute

from farelane.runtime import Runtime

logger = logging.getLogger(__name__)

Lease = TypeVar("Lease")

POLL_INTERVAL_SECONDS = 0.5


@dataclass(frozen=True, kw_only=True)
class RowQueue:
    """The rows whose `due_at` has passed.

    To give some rows of a table priority, split it into two queues by `condition`. Each queue has its own
    job and concurrency, so a backlog in one never delays the other.
    """

    name: str
    due_at: InstrumentedAttribute[datetime | None]
    # Leasing a row postpones `due_at` by this. Other processes therefore skip the row, and it is retried
    # unless its handler sets `due_at` again.
    retry_delay: timedelta
    condition: ColumnElement[bool] | None = None
    batch_size: int = 1
    # The batches that one process handles at once.
    concurrency: int = 1


async def process_leases(
    runtime: Runtime,
    *,
    job_name: str,
    acquire_leases: Callable[[int], Awaitable[Sequence[Lease]]],
    process_lease: Callable[[Lease], Awaitable[None]],
    concurrency: int,
) -> None:
    """Process up to `concurrency` leases at once, until none is due or in progress.

    The scheduler starts no run while one is active, so this one keeps leasing while it waits.
    """

    async def process_with_deadline(lease: Lease) -> None:
        try:
            async with runtime.job_monitor.watch_step(job_name):
                await process_lease(lease)
        except Exception:
            logger.exception("Job %s failed", job_name)

    tasks: set[asyncio.Task[None]] = set()
    async with asyncio.TaskGroup() as group:
        while True:
            if len(tasks) < concurrency:
                leases: Sequence[Lease] = []
                # A failed lease must not cancel the tasks in progress, which may have sent a mail.
                try:
                    async with runtime.job_monitor.watch_step(job_name):
                        leases = await acquire_leases(concurrency - len(tasks))
                except Exception:
                    logger.exception("Job %s could not lease its rows", job_name)
                tasks.update(group.create_task(process_with_deadline(lease)) for lease in leases)
            if not tasks:
                return
            _, tasks = await asyncio.wait(
                tasks, timeout=POLL_INTERVAL_SECONDS, return_when=asyncio.FIRST_COMPLETED
            )


async def lease_batches(runtime: Runtime, queue: RowQueue, max_batch_count: int) -> list[list[UUID]]:
    """Return the ids of the rows that have been due the longest."""
    model, now = queue.due_at.class_, runtime.get_now()
    due_rows = select(model.id).where(queue.due_at <= now)
    if queue.condition is not None:
        due_rows = due_rows.where(queue.condition)
    due_ids = (
        due_rows.order_by(queue.due_at)
        .limit(max_batch_count * queue.batch_size)
        .with_for_update(skip_locked=True, key_share=True)
        .cte()
    )
    lease = update(model).where(model.id == due_ids.c.id).values({queue.due_at: now + queue.retry_delay})
    async with runtime.sessions.begin() as session:
        row_ids = sorted(await session.scalars(lease.returning(model.id)))
    return [row_ids[index : index + queue.batch_size] for index in range(0, len(row_ids), queue.batch_size)]


async def process_due_batches(
    runtime: Runtime, queue: RowQueue, process_batch: Callable[[Runtime, list[UUID]], Awaitable[None]]
) -> None:
    await process_leases(
        runtime,
        job_name=queue.name,
        acquire_leases=partial(lease_batches, runtime, queue),
        process_lease=partial(process_batch, runtime),
        concurrency=queue.concurrency,
    )


@contextmanager
def log_row_failure(row_id: UUID) -> Iterator[None]:
    """Keep one failing row from stopping the others of its batch."""
    try:
        yield
    except Exception:
        logger.exception("Job failed for row_id=%s", row_id)


async def process_due_rows(
    runtime: Runtime, queue: RowQueue, process_row: Callable[[Runtime, UUID], Awaitable[None]]
) -> None:
    async def process_batch(runtime: Runtime, row_ids: list[UUID]) -> None:
        for row_id in row_ids:
            with log_row_failure(row_id):
                await process_row(runtime, row_id)

    await process_due_batches(runtime, queue, process_batch)
