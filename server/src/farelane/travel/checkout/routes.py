from uuid import UUID

from fastapi import APIRouter

from farelane.auth.dependencies import CurrentUser
from farelane.core.idempotency import Idempotency
from farelane.runtime import AppRuntime, ReadSession
from farelane.travel.checkout import alternatives, service, terms
from farelane.travel.checkout.schemas import (
    AlternativeQuote,
    Checkout,
    OrderConflict,
    OrderForm,
    TransferCheckout,
    TransferConflict,
    TransferForm,
)
from farelane.travel.fulfilment.schemas import OrderDetail
from farelane.travel.offers.parties import RequestedParties
from farelane.travel.offers.store import get_stored_offer
from farelane.travel.offers.transfers import get_stored_legs

offers_router = APIRouter(prefix="/offers", tags=["offers"])
orders_router = APIRouter(prefix="/orders", tags=["orders"])


@offers_router.get("/{offer_id}")
async def get_checkout(
    offer_id: str,
    parties: RequestedParties,
    session: ReadSession,
    runtime: AppRuntime,
    pays_excess: bool = False,
) -> Checkout:
    stored = await get_stored_offer(session, user=parties.actor, offer_id=offer_id)
    return await terms.get_checkout(
        session,
        runtime.settings,
        parties=parties,
        stored=stored,
        now=runtime.get_now(),
        pays_excess=pays_excess,
    )


@offers_router.get("/transfers/{transfer_id}")
async def get_transfer_checkout(
    transfer_id: str, parties: RequestedParties, session: ReadSession, runtime: AppRuntime
) -> TransferCheckout:
    legs = await get_stored_legs(session, user=parties.actor, transfer_id=transfer_id)
    return await terms.get_transfer_checkout(
        session, runtime.settings, parties=parties, legs=legs, now=runtime.get_now()
    )


@orders_router.post("", status_code=201, responses={409: {"model": OrderConflict}})
async def create_order(
    form: OrderForm, user: CurrentUser, idempotency: Idempotency, runtime: AppRuntime
) -> OrderDetail:
    return await service.place_order(runtime, user=user, form=form, idempotency=idempotency)


@orders_router.post("/transfers", status_code=201, responses={409: {"model": TransferConflict}})
async def create_transfer_orders(
    form: TransferForm, user: CurrentUser, idempotency: Idempotency, runtime: AppRuntime
) -> OrderDetail:
    """Order both legs. The response is the first leg, with the second as its `linked_order`."""
    return await service.place_order(runtime, user=user, form=form, idempotency=idempotency)


@orders_router.post("/{order_id}/alternative-quote")
async def quote_alternative(order_id: UUID, user: CurrentUser, runtime: AppRuntime) -> AlternativeQuote:
    """Re-quote the alternative that was attached to the order's rejection."""
    return await alternatives.quote_alternative(runtime, user=user, order_id=order_id)
