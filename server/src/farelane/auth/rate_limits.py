from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import case, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.auth.errors import RateLimitedError
from farelane.auth.models import RateLimitCounter
from farelane.runtime import Runtime


@dataclass(frozen=True)
class RateLimit:
    max_count: int
    window: timedelta
    error_type: type[RateLimitedError] = RateLimitedError


EMAIL_LIMIT = RateLimit(10, timedelta(hours=1))
# A whole office can share one IP address.
IP_LIMIT = RateLimit(1000, timedelta(hours=1))


@dataclass(frozen=True)
class CountedRequest:
    key: str
    window_expires_at: datetime


async def enforce_rate_limits(runtime: Runtime, *, action: str, email: str, client_ip: str) -> CountedRequest:
    """Count the request for `client_ip` and for `email`, and return the latter count.

    A request that either limit refuses counts for neither. One that fails afterwards counts for both.
    """
    now = runtime.get_now()
    async with runtime.sessions.begin() as session:
        await increment_counter(session, IP_LIMIT, key=f"{action}:ip:{client_ip}", now=now)
        return await increment_counter(session, EMAIL_LIMIT, key=f"{action}:email:{email}", now=now)


async def count_request(runtime: Runtime, limit: RateLimit, *, key: str) -> None:
    """Commits on its own, so that a request that fails afterwards still counts."""
    async with runtime.sessions.begin() as session:
        await increment_counter(session, limit, key=key, now=runtime.get_now())


async def increment_counter(
    session: AsyncSession, limit: RateLimit, *, key: str, now: datetime
) -> CountedRequest:
    """Raise if the request exceeds `limit`. The rollback then discards its count."""
    has_expired = RateLimitCounter.expires_at <= now
    upsert = (
        insert(RateLimitCounter)
        .values(key=key, request_count=1, expires_at=now + limit.window)
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key],
            set_={
                "request_count": case((has_expired, 1), else_=RateLimitCounter.request_count + 1),
                "expires_at": case((has_expired, now + limit.window), else_=RateLimitCounter.expires_at),
            },
        )
        .returning(RateLimitCounter.request_count, RateLimitCounter.expires_at)
    )
    request_count, expires_at = (await session.execute(upsert)).one()
    if request_count > limit.max_count:
        raise limit.error_type(expires_at - now)
    return CountedRequest(key, expires_at)


async def revert_count(runtime: Runtime, request: CountedRequest) -> None:
    """Does nothing if the request's window has been replaced by a new one."""
    statement = (
        update(RateLimitCounter)
        .where(RateLimitCounter.key == request.key, RateLimitCounter.expires_at == request.window_expires_at)
        .values(request_count=RateLimitCounter.request_count - 1)
    )
    async with runtime.sessions.begin() as session:
        await session.execute(statement)
