from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends

from farelane.alternatives import service as alternatives
from farelane.alternatives.schemas import AlternativeQuote
from farelane.auth.dependencies import CurrentAdmin, CurrentUser
from farelane.core.idempotency import Idempotency
from farelane.core.pagination import Page, PageQuery
from farelane.core.schemas import ShortText
from farelane.orders import booking, changes, listing, refunds, waitlist
from farelane.orders.detail import get_order_detail
from farelane.orders.locked_order import lock_order
from farelane.orders.pending_approval import withdraw_pending_approval
from farelane.orders.queries import get_managed_order
from farelane.orders.schemas import (
    ChangeConflict,
    ChangeForm,
    ChangeQuoteForm,
    ChangeQuoteView,
    OrderConflict,
    OrderDetail,
    OrderForm,
    RefundConflict,
    RefundForm,
    RefundQuoteView,
    TransferConflict,
    TransferForm,
)
from farelane.orders.views import OrderView
from farelane.runtime import AppRuntime, ReadSession, Transaction

# A session takes its connection on first use. The routes that call a supplier use it only afterwards.
router = APIRouter(prefix="/orders", tags=["orders"])
company_router = APIRouter(prefix="/admin/orders", tags=["orders"])

OrderFilterQuery = Annotated[listing.OrderFilter, Depends(listing.get_order_filter)]


@company_router.get("")
async def list_company_orders(
    admin: CurrentAdmin,
    order_filter: OrderFilterQuery,
    page: PageQuery,
    session: ReadSession,
    search: ShortText = "",
) -> Page[OrderView]:
    return await listing.search_company_orders(
        session, company_id=admin.company_id, search=search, order_filter=order_filter, page=page
    )


@router.get("")
async def list_orders(
    user: CurrentUser, order_filter: OrderFilterQuery, page: PageQuery, session: ReadSession
) -> Page[OrderView]:
    return await listing.list_own_orders(session, user=user, order_filter=order_filter, page=page)


@router.post("", status_code=201, responses={409: {"model": OrderConflict}})
async def create_order(
    form: OrderForm, user: CurrentUser, idempotency: Idempotency, runtime: AppRuntime
) -> OrderDetail:
    return await booking.place_order(runtime, user=user, form=form, idempotency=idempotency)


@router.post("/transfers", status_code=201, responses={409: {"model": TransferConflict}})
async def create_transfer_orders(
    form: TransferForm, user: CurrentUser, idempotency: Idempotency, runtime: AppRuntime
) -> OrderDetail:
    """Order both legs. The response is the first leg, with the second as its `linked_order`."""
    return await booking.place_order(runtime, user=user, form=form, idempotency=idempotency)


@router.get("/{order_id}")
async def get_order(
    order_id: UUID, user: CurrentUser, session: ReadSession, runtime: AppRuntime
) -> OrderDetail:
    return await get_order_detail(session, viewer=user, order_id=order_id, now=runtime.get_now())


@router.post("/{order_id}/withdraw")
async def withdraw_order(
    order_id: UUID, user: CurrentUser, session: Transaction, runtime: AppRuntime
) -> OrderDetail:
    """Withdraw the order, or its change, from approval."""
    await get_managed_order(session, user=user, order_id=order_id)
    await withdraw_pending_approval(await lock_order(session, order_id, now=runtime.get_now()), actor=user)
    return await get_order(order_id, user, session, runtime)


@router.post("/{order_id}/cancel-waitlist", responses={409: {"model": RefundConflict}})
async def cancel_waitlist(
    order_id: UUID, user: CurrentUser, idempotency: Idempotency, session: ReadSession, runtime: AppRuntime
) -> OrderDetail:
    """Cancel a train waitlist, or a ride that has no driver yet, free of charge."""
    await waitlist.cancel_waitlist(runtime, user=user, order_id=order_id, idempotency=idempotency)
    return await get_order(order_id, user, session, runtime)


@router.post("/{order_id}/alternative-quote")
async def quote_alternative(order_id: UUID, user: CurrentUser, runtime: AppRuntime) -> AlternativeQuote:
    """Re-quote the alternative that was attached to the order's rejection."""
    return await alternatives.quote_alternative(runtime, user=user, order_id=order_id)


@router.post("/{order_id}/refund-quote")
async def quote_refund(order_id: UUID, user: CurrentUser, runtime: AppRuntime) -> RefundQuoteView:
    return await refunds.quote_refund(runtime, user=user, order_id=order_id)


@router.post("/{order_id}/refund", responses={409: {"model": RefundConflict}})
async def refund_order(
    order_id: UUID,
    form: RefundForm,
    user: CurrentUser,
    idempotency: Idempotency,
    session: ReadSession,
    runtime: AppRuntime,
) -> OrderDetail:
    await refunds.refund_order(runtime, user=user, order_id=order_id, form=form, idempotency=idempotency)
    return await get_order(order_id, user, session, runtime)


@router.post("/{order_id}/change-quote")
async def quote_change(
    order_id: UUID, form: ChangeQuoteForm, user: CurrentUser, runtime: AppRuntime
) -> ChangeQuoteView:
    return await changes.quote_change(runtime, user=user, order_id=order_id, offer_id=form.offer_id)


@router.post("/{order_id}/change", responses={409: {"model": ChangeConflict}})
async def change_order(
    order_id: UUID,
    form: ChangeForm,
    user: CurrentUser,
    idempotency: Idempotency,
    session: ReadSession,
    runtime: AppRuntime,
) -> OrderDetail:
    await changes.change_order(runtime, user=user, order_id=order_id, form=form, idempotency=idempotency)
    return await get_order(order_id, user, session, runtime)
