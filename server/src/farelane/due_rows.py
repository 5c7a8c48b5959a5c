"""The loop that every job shares: lease the rows that are due, then process each on its own."""

import logging
from collections.abc import AsyncIterator, Awaitable, Callable, Iterator, Sequence
from contextlib import contextmanager
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import InstrumentedAttribute

from farelane.runtime import Runtime

logger = logging.getLogger(__name__)

BATCH_SIZE = 20


async def lease_due_batches(
    runtime: Runtime, due_at: InstrumentedAttribute[datetime | None], *, retry_delay: timedelta
) -> AsyncIterator[Sequence[UUID]]:
    """Yield the ids of the rows whose `due_at` has passed, in batches.

    Leasing a row postpones `due_at` by `retry_delay`. Other processes therefore skip the row, and it is
    retried unless its handler sets `due_at` again.
    """
    model = due_at.class_
    started_at = runtime.get_now()
    while True:
        due_ids = (
            select(model.id)
            .where(due_at <= started_at)
            .order_by(due_at)
            .limit(BATCH_SIZE)
            .with_for_update(skip_locked=True, key_share=True)
            .cte()
        )
        async with runtime.sessions.begin() as session:
            lease = update(model).where(model.id == due_ids.c.id).returning(model.id)
            row_ids = (await session.scalars(lease.values({due_at: runtime.get_now() + retry_delay}))).all()
        if not row_ids:
            return
        yield sorted(row_ids)


@contextmanager
def log_row_failure(row_id: UUID) -> Iterator[None]:
    """Keep one failing row from stopping the others."""
    try:
        yield
    except Exception:
        logger.exception("Job failed for row_id=%s", row_id)


async def process_due_rows(
    runtime: Runtime,
    due_at: InstrumentedAttribute[datetime | None],
    process_row: Callable[[Runtime, UUID], Awaitable[None]],
    *,
    retry_delay: timedelta,
) -> None:
    async for row_ids in lease_due_batches(runtime, due_at, retry_delay=retry_delay):
        for row_id in row_ids:
            with log_row_failure(row_id):
                await process_row(runtime, row_id)
