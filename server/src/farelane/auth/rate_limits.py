import math
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import case, func, update
from sqlalchemy.dialects.postgresql import insert

from farelane.auth.errors import RateLimitedError
from farelane.auth.models import RateLimitCounter
from farelane.runtime import Runtime

WINDOW = timedelta(hours=1)
MAX_REQUESTS_PER_EMAIL = 10
# A whole office can share one IP address.
MAX_REQUESTS_PER_IP = 1000


@dataclass(frozen=True)
class CountedRequest:
    key: str
    max_count: int
    window_expires_at: datetime


async def enforce_rate_limits(runtime: Runtime, *, action: str, email: str, client_ip: str) -> CountedRequest:
    """Count the request for `client_ip` and for `email`, and return the latter count."""
    await count_request(runtime, key=f"{action}:ip:{client_ip}", max_count=MAX_REQUESTS_PER_IP)
    return await count_request(runtime, key=f"{action}:email:{email}", max_count=MAX_REQUESTS_PER_EMAIL)


async def count_request(runtime: Runtime, *, key: str, max_count: int) -> CountedRequest:
    """Commits on its own, so that a request that fails afterwards still counts."""
    now = runtime.get_now()
    has_expired = RateLimitCounter.expires_at <= now
    upsert = (
        insert(RateLimitCounter)
        .values(key=key, request_count=1, expires_at=now + WINDOW)
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key],
            set_={
                "request_count": case((has_expired, 1), else_=RateLimitCounter.request_count + 1),
                "expires_at": case((has_expired, now + WINDOW), else_=RateLimitCounter.expires_at),
            },
        )
        .returning(RateLimitCounter.request_count, RateLimitCounter.expires_at)
    )
    async with runtime.sessions.begin() as session:
        request_count, expires_at = (await session.execute(upsert)).one()
    if request_count > max_count:
        raise RateLimitedError(minutes=math.ceil((expires_at - now) / timedelta(minutes=1)))
    return CountedRequest(key, max_count, expires_at)


async def revert_count(runtime: Runtime, request: CountedRequest) -> None:
    """Does nothing if the request's window has been replaced by a new one."""
    # The counter also includes the requests that were refused at `max_count`.
    accepted_count = func.least(RateLimitCounter.request_count, request.max_count)
    statement = (
        update(RateLimitCounter)
        .where(RateLimitCounter.key == request.key, RateLimitCounter.expires_at == request.window_expires_at)
        .values(request_count=accepted_count - 1)
    )
    async with runtime.sessions.begin() as session:
        await session.execute(statement)
