"""Triggers the jobs. Every process runs them all; each job leases its own rows."""

import asyncio
import logging
from collections.abc import AsyncIterator, Awaitable, Callable, Mapping
from contextlib import asynccontextmanager, suppress
from datetime import UTC, datetime

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from farelane.approvals.jobs import check_delegations
from farelane.billing.jobs import settle_accounts
from farelane.cleanup import delete_expired_rows, merge_report_subtotals
from farelane.expenses.jobs import draft_claims_of_ended_trips
from farelane.notifications.jobs import send_routine_mails, send_urgent_mails
from farelane.runtime import Runtime
from farelane.travel.budgets.jobs import send_budget_alerts
from farelane.travel.fulfilment.jobs import (
    finish_supplier_operations,
    sync_bookings,
    sync_rides_and_waitlists,
)
from farelane.travel.refund_fees.jobs import send_fee_warnings
from farelane.webhooks.jobs import send_webhooks
from farelane.workflows.decisions.jobs import check_pending_approvals
from farelane.workflows.employees.jobs import send_invitation_mails
from farelane.workflows.onboarding.jobs import send_decline_mails

logger = logging.getLogger(__name__)

Job = Callable[[Runtime], Awaitable[None]]

INTERVAL_SECONDS_BY_JOB: dict[Job, int] = {
    finish_supplier_operations: 2,
    sync_rides_and_waitlists: 1,
    sync_bookings: 5,
    check_pending_approvals: 15,
    check_delegations: 30,
    send_fee_warnings: 30,
    send_budget_alerts: 60,
    settle_accounts: 60,
    send_urgent_mails: 2,
    send_routine_mails: 5,
    send_invitation_mails: 5,
    send_decline_mails: 30,
    send_webhooks: 1,
    delete_expired_rows: 3600,
    merge_report_subtotals: 3600,
    draft_claims_of_ended_trips: 600,
}
# Long enough for one supplier call or one mail.
JOB_SHUTDOWN_TIMEOUT_SECONDS = 10


class JobRunner:
    """Owns the running jobs, because APScheduler warns about each overlap and cancels them at shutdown."""

    def __init__(self, runtime: Runtime) -> None:
        self._runtime = runtime
        self._task_by_job: dict[Job, asyncio.Task[None]] = {}
        self._is_stopping = False

    async def start_job(self, job: Job) -> None:
        """Does nothing while the previous run of `job` is active."""
        if job not in self._task_by_job and not self._is_stopping:
            self._task_by_job[job] = asyncio.create_task(self._run_job(job))

    async def stop_jobs(self, *, timeout_seconds: float) -> None:
        """Wait for the running jobs. One that exceeds the timeout is cancelled, and its rows are retried."""
        self._is_stopping = True
        with suppress(TimeoutError):
            await asyncio.wait_for(asyncio.gather(*self._task_by_job.values()), timeout_seconds)

    async def _run_job(self, job: Job) -> None:
        try:
            await job(self._runtime)
        except asyncio.CancelledError:
            logger.warning("Job %s was cancelled at shutdown", job.__name__)
        except Exception:
            logger.exception("Job %s failed", job.__name__)
        finally:
            del self._task_by_job[job]


@asynccontextmanager
async def run_scheduler(
    runtime: Runtime, interval_seconds_by_job: Mapping[Job, float] = INTERVAL_SECONDS_BY_JOB
) -> AsyncIterator[None]:
    runner = JobRunner(runtime)
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"coalesce": True, "misfire_grace_time": None})
    for job, interval_seconds in interval_seconds_by_job.items():
        # The first run is at start-up. Otherwise frequent restarts would keep an hourly job from running.
        scheduler.add_job(
            runner.start_job,
            "interval",
            args=[job],
            seconds=interval_seconds,
            next_run_time=datetime.now(UTC),
        )
    scheduler.start()
    try:
        yield
    finally:
        scheduler.pause()
        await runner.stop_jobs(timeout_seconds=JOB_SHUTDOWN_TIMEOUT_SECONDS)
        scheduler.shutdown()
