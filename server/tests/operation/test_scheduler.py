import asyncio

import pytest

from farelane.scheduler import JobRunner, run_scheduler
from tests.loopback import HANG_TIMEOUT_SECONDS

SHORT_INTERVAL_SECONDS = 0.01


class BlockingJob:
    __name__ = "blocking_job"

    def __init__(self):
        self.start_count = 0
        self.has_finished = False
        self.started, self.released = asyncio.Event(), asyncio.Event()

    async def __call__(self, _runtime):
        self.start_count += 1
        self.started.set()
        await self.released.wait()
        self.has_finished = True


@pytest.fixture
def job():
    return BlockingJob()


async def run_for_intervals(interval_seconds_by_job, *, interval_count):
    """Run the scheduler until a job with the short interval has run `interval_count` times."""
    runs = asyncio.Queue()

    async def record_run(_runtime):
        runs.put_nowait(None)

    async with (
        asyncio.timeout(HANG_TIMEOUT_SECONDS),
        run_scheduler(None, interval_seconds_by_job | {record_run: SHORT_INTERVAL_SECONDS}),
    ):
        for _ in range(interval_count):
            await runs.get()
        for job in interval_seconds_by_job:
            if isinstance(job, BlockingJob):
                # The callback runs only if the scheduler's shutdown waits.
                asyncio.get_running_loop().call_later(SHORT_INTERVAL_SECONDS, job.released.set)


async def test_hourly_job_first_runs_at_start_up(job):
    await run_for_intervals({job: 3600}, interval_count=2)

    assert job.start_count == 1


async def test_job_that_outlasts_its_interval_neither_overlaps_nor_logs(job, caplog):
    await run_for_intervals({job: SHORT_INTERVAL_SECONDS}, interval_count=5)

    assert (job.start_count, caplog.messages) == (1, [])


async def test_shutdown_waits_for_a_running_job(job):
    await run_for_intervals({job: 3600}, interval_count=2)

    assert job.has_finished


async def test_failing_job_is_logged_and_runs_again(caplog):
    async def raise_error(_runtime):
        raise RuntimeError

    await run_for_intervals({raise_error: SHORT_INTERVAL_SECONDS}, interval_count=5)

    assert caplog.messages[:2] == ["Job raise_error failed"] * 2


async def test_job_that_exceeds_the_shutdown_timeout_is_cancelled(job, caplog):
    runner = JobRunner(None)
    await runner.start_job(job)
    await job.started.wait()

    await runner.stop_jobs(timeout_seconds=SHORT_INTERVAL_SECONDS)

    assert caplog.messages == ["Job blocking_job was cancelled at shutdown"]
