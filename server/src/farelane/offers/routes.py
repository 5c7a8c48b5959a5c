from typing import Annotated

from fastapi import APIRouter, Query

from farelane.auth.dependencies import CurrentUser
from farelane.offers import checkout, search
from farelane.offers.parties import RequestedParties
from farelane.offers.schemas import Checkout, SearchParameters, SearchResponse, TransferCheckout
from farelane.offers.store import get_stored_offer
from farelane.offers.transfers import get_stored_legs
from farelane.runtime import AppRuntime, ReadSession

router = APIRouter(prefix="/offers", tags=["offers"])


@router.get("")
async def search_offers(
    parameters: Annotated[SearchParameters, Query()], user: CurrentUser, runtime: AppRuntime
) -> SearchResponse:
    return await search.search_offers(runtime, user=user, parameters=parameters)


@router.get("/{offer_id}")
async def get_checkout(
    offer_id: str,
    parties: RequestedParties,
    session: ReadSession,
    runtime: AppRuntime,
    pays_excess: bool = False,
) -> Checkout:
    stored = await get_stored_offer(session, user=parties.actor, offer_id=offer_id)
    return await checkout.get_checkout(
        session,
        runtime.settings,
        parties=parties,
        stored=stored,
        now=runtime.get_now(),
        pays_excess=pays_excess,
    )


@router.get("/transfers/{transfer_id}")
async def get_transfer_checkout(
    transfer_id: str, parties: RequestedParties, session: ReadSession, runtime: AppRuntime
) -> TransferCheckout:
    legs = await get_stored_legs(session, user=parties.actor, transfer_id=transfer_id)
    return await checkout.get_transfer_checkout(
        session, runtime.settings, parties=parties, legs=legs, now=runtime.get_now()
    )
