from typing import Annotated

from fastapi import APIRouter, Depends, Query

from farelane.auth.dependencies import CurrentUser
from farelane.runtime import AppRuntime
from farelane.travel.offers import search
from farelane.travel.offers.rate_limit import enforce_search_limit
from farelane.travel.offers.schemas import SearchParameters, SearchResponse

router = APIRouter(prefix="/offers", tags=["offers"])


@router.get("", dependencies=[Depends(enforce_search_limit)])
async def search_offers(
    parameters: Annotated[SearchParameters, Query()], user: CurrentUser, runtime: AppRuntime
) -> SearchResponse:
    return await search.search_offers(runtime, user=user, parameters=parameters)
