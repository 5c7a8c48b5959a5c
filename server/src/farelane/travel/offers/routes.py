from typing import Annotated

from fastapi import APIRouter, Depends, Query

from farelane.auth.dependencies import CurrentUser
from farelane.runtime import AppRuntime
from farelane.travel.offers import search
from farelane.travel.offers.lowest_fares import LowestFare, LowestFareParameters, fetch_lowest_fare
from farelane.travel.offers.rate_limit import enforce_search_limit
from farelane.travel.offers.schemas import SearchParameters, SearchResponse

router = APIRouter(prefix="/offers", tags=["offers"])


@router.get("", dependencies=[Depends(enforce_search_limit)])
async def search_offers(
    parameters: Annotated[SearchParameters, Query()], user: CurrentUser, runtime: AppRuntime
) -> SearchResponse:
    return await search.search_offers(runtime, user=user, parameters=parameters)


@router.get("/flights/lowest-fare")
async def get_lowest_fare(
    parameters: Annotated[LowestFareParameters, Query()], user: CurrentUser, runtime: AppRuntime
) -> LowestFare:
    return await fetch_lowest_fare(runtime, user=user, parameters=parameters)
