from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter, Depends, Query

from farelane.auth.dependencies import CurrentUser
from farelane.auth.errors import RateLimitedError
from farelane.auth.rate_limits import RateLimit, count_request
from farelane.core.language import LocalizedText
from farelane.runtime import AppRuntime
from farelane.travel.offers import search
from farelane.travel.offers.schemas import SearchParameters, SearchResponse

router = APIRouter(prefix="/offers", tags=["offers"])


class SearchLimitError(RateLimitedError):
    message = LocalizedText(
        en="That's a lot of searches in one minute. Wait a minute and search again.",
        zh="一分钟内搜索次数过多，请稍候再试。",
    )


SEARCH_LIMIT = RateLimit(120, timedelta(minutes=1), SearchLimitError)


async def enforce_search_limit(user: CurrentUser, runtime: AppRuntime) -> None:
    await count_request(runtime, SEARCH_LIMIT, key=f"search:{user.id}")


@router.get("", dependencies=[Depends(enforce_search_limit)])
async def search_offers(
    parameters: Annotated[SearchParameters, Query()], user: CurrentUser, runtime: AppRuntime
) -> SearchResponse:
    return await search.search_offers(runtime, user=user, parameters=parameters)
