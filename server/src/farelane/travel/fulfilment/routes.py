from uuid import UUID

from fastapi import APIRouter

from farelane.auth.dependencies import CurrentAdmin, CurrentUser
from farelane.core.idempotency import Idempotency
from farelane.core.pagination import Page, PageQuery
from farelane.runtime import AppRuntime, ReadSession, Transaction
from farelane.travel.fulfilment import changes, orphaned_orders, refunds, waitlist
from farelane.travel.fulfilment.detail import get_order_detail
from farelane.travel.fulfilment.locked_order import lock_order
from farelane.travel.fulfilment.pending_approval import withdraw_pending_approval
from farelane.travel.fulfilment.schemas import (
    ChangeConflict,
    ChangeForm,
    ChangeQuoteForm,
    ChangeQuoteView,
    OrderDetail,
    OrphanedOrder,
    RefundConflict,
    RefundForm,
    RefundQuoteView,
)
from farelane.travel.orders.queries import get_managed_order

# A session takes its connection on first use. The routes that call a supplier use it only afterwards.
router = APIRouter(prefix="/orders", tags=["orders"])
company_router = APIRouter(tags=["orders"])


@router.get("/{order_id}")
async def get_order(
    order_id: UUID, user: CurrentUser, session: ReadSession, runtime: AppRuntime
) -> OrderDetail:
    return await get_order_detail(
        session, runtime.settings, viewer=user, order_id=order_id, now=runtime.get_now()
    )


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


@company_router.get("/admin/orphaned-orders")
async def list_orphaned_orders(
    admin: CurrentAdmin, page: PageQuery, session: ReadSession, runtime: AppRuntime
) -> Page[OrphanedOrder]:
    return await orphaned_orders.list_orphaned_orders(
        session, company_id=admin.company_id, page=page, now=runtime.get_now()
    )
