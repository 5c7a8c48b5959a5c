"""Triggers the jobs. Every process runs them all; each job claims its own rows."""

import asyncio
from collections.abc import Awaitable, Callable
from contextlib import suppress
from datetime import UTC

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from farelane.approvals.jobs import check_pending_approvals
from farelane.billing.jobs import settle_accounts
from farelane.cleanup import delete_expired_rows
from farelane.employees.jobs import send_invitation_mails
from farelane.expenses.jobs import delete_unattached_receipts
from farelane.integrations.jobs import send_webhooks
from farelane.notifications.jobs import send_notification_mails
from farelane.orders.jobs import finish_supplier_operations, sync_bookings
from farelane.refund_fees.jobs import send_fee_warnings
from farelane.runtime import Runtime

Job = Callable[[Runtime], Awaitable[None]]

INTERVAL_SECONDS_BY_JOB: dict[Job, int] = {
    finish_supplier_operations: 2,
    sync_bookings: 2,
    check_pending_approvals: 15,
    send_fee_warnings: 30,
    settle_accounts: 60,
    send_notification_mails: 2,
    send_invitation_mails: 5,
    send_webhooks: 1,
    delete_expired_rows: 3600,
    delete_unattached_receipts: 3600,
}


async def run_job(job: Job, runtime: Runtime) -> None:
    """A shutdown cancels running jobs. That is not an error, since their rows are retried."""
    with suppress(asyncio.CancelledError):
        await job(runtime)


def create_scheduler(runtime: Runtime) -> AsyncIOScheduler:
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"coalesce": True, "misfire_grace_time": None})
    for job, interval_seconds in INTERVAL_SECONDS_BY_JOB.items():
        scheduler.add_job(
            run_job, "interval", args=[job, runtime], name=job.__name__, seconds=interval_seconds
        )
    return scheduler
