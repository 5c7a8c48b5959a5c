"""The steps that refunds and changes share."""

from collections.abc import Awaitable, Callable
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.companies.models import User
from farelane.core.errors import require_found
from farelane.core.idempotency import IdempotentRequest, release_idempotency_key, reserve_idempotency_key
from farelane.runtime import Runtime
from farelane.suppliers.schemas import RefundQuote, RejectionReason
from farelane.travel.fulfilment.errors import OrderNotAmendableError
from farelane.travel.fulfilment.locked_order import LockedOrder, lock_order
from farelane.travel.fulfilment.operations import SupplierCall, execute_calls, look_up_open_operation
from farelane.travel.orders.models import Amendment, AmendmentKind, ChangeTerms, Order
from farelane.travel.orders.queries import find_latest_amendment, get_managed_order, is_amendable
from farelane.travel.orders.statuses import AmendmentStatus

STALE_QUOTE_REASONS = (RejectionReason.PRICE_CHANGED, RejectionReason.QUOTE_EXPIRED)


class StaleQuoteError(Exception):
    """Ends the transaction, so that a new quote can be fetched without holding a connection."""

    def __init__(self, amendment: Amendment) -> None:
        super().__init__(
            f"amendment_id={amendment.id} has expired, was used, was repriced or predates a change"
        )
        self.amendment = amendment


async def require_amendable(session: AsyncSession, order: Order) -> None:
    if not is_amendable(order, await find_latest_amendment(session, order)):
        raise OrderNotAmendableError


async def get_amendable_order(runtime: Runtime, *, user: User, order_id: UUID) -> Order:
    async with runtime.read_sessions() as session:
        order = await get_managed_order(session, user=user, order_id=order_id)
        await require_amendable(session, order)
    return order


async def store_quote(
    runtime: Runtime, order: Order, quote: RefundQuote, *, change: ChangeTerms | None = None
) -> Amendment:
    amendment = Amendment(
        company_id=order.company_id,
        order_id=order.id,
        order_revision=order.revision,
        kind=AmendmentKind.CHANGE if change else AmendmentKind.REFUND,
        supplier_quote_id=quote.id,
        fee_fen=quote.fee_fen,
        expires_at=quote.expires_at,
        change=change,
        created_at=runtime.get_now(),
    )
    async with runtime.sessions.begin() as session:
        session.add(amendment)
    return amendment


async def accept_quote(locked: LockedOrder, *, quote_id: UUID, kind: AmendmentKind) -> Amendment:
    order = locked.order
    await require_amendable(locked.session, order)
    statement = select(Amendment).where(
        Amendment.id == quote_id, Amendment.order_id == order.id, Amendment.kind == kind
    )
    amendment = require_found(await locked.session.scalar(statement))
    if (
        amendment.status is not AmendmentStatus.QUOTED
        or amendment.expires_at <= locked.now
        or amendment.order_revision != order.revision
    ):
        # The rollback would expire the attributes of an attached row.
        locked.session.expunge(amendment)
        raise StaleQuoteError(amendment)
    amendment.requested_at = locked.now
    return amendment


async def release_refused_request(
    runtime: Runtime, idempotency: IdempotentRequest, *, user: User, order_id: UUID
) -> None:
    async with runtime.sessions.begin() as session:
        await release_idempotency_key(session, idempotency, user_id=user.id, resource_id=order_id)


async def raise_if_quote_was_stale(
    runtime: Runtime, quote_id: UUID, *, user: User, idempotency: IdempotentRequest
) -> None:
    """The supplier can reject the amounts of a submitted quote before its `expires_at`.

    Any refusal releases the key, so that the next request reaches the supplier.
    """
    async with runtime.read_sessions() as session:
        amendment = await session.get_one(Amendment, quote_id)
    if amendment.failure_reason:
        await release_refused_request(runtime, idempotency, user=user, order_id=amendment.order_id)
    if amendment.failure_reason in STALE_QUOTE_REASONS:
        raise StaleQuoteError(amendment)


async def amend_order(
    runtime: Runtime,
    submit: Callable[[LockedOrder], Awaitable[SupplierCall | None]],
    *,
    user: User,
    order_id: UUID,
    idempotency: IdempotentRequest,
) -> None:
    """Run `submit` once per idempotency key, then make the supplier call that it returns."""
    now = runtime.get_now()
    async with runtime.sessions.begin() as session:
        await get_managed_order(session, user=user, order_id=order_id)
        is_repeat = await reserve_idempotency_key(
            session, idempotency, user_id=user.id, company_id=user.company_id, resource_id=order_id, now=now
        )
        call = None if is_repeat else await submit(await lock_order(session, order_id, now=now))
    if is_repeat:
        await look_up_open_operation(runtime, order_id)
    elif call:
        await execute_calls(runtime, [call])
