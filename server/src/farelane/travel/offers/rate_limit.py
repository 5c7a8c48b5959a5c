"""The limit that every route which searches the gateway depends on."""

from datetime import timedelta

from farelane.auth.dependencies import CurrentUser
from farelane.auth.errors import RateLimitedError
from farelane.auth.rate_limits import RateLimit, count_request
from farelane.core.language import LocalizedText
from farelane.runtime import AppRuntime


class SearchLimitError(RateLimitedError):
    message = LocalizedText(
        en="That's a lot of searches in one minute. Wait a minute and search again.",
        zh="一分钟内搜索次数过多，请稍候再试。",
    )


SEARCH_LIMIT = RateLimit(120, timedelta(minutes=1), SearchLimitError)


async def enforce_search_limit(user: CurrentUser, runtime: AppRuntime) -> None:
    await count_request(runtime, SEARCH_LIMIT, key=f"search:{user.id}")
