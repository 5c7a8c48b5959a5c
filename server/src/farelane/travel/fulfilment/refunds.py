from uuid import UUID

from farelane.audit.actions import AuditAction
from farelane.audit.fields import AuditField
from farelane.companies.models import User
from farelane.core.idempotency import IdempotentRequest
from farelane.points.rules import calculate_shortfall
from farelane.runtime import Runtime
from farelane.supplier_calls import call_supplier, require_accepted
from farelane.travel.fulfilment.amendments import (
    StaleQuoteError,
    accept_quote,
    amend_order,
    get_amendable_order,
    raise_if_quote_was_stale,
    store_quote,
)
from farelane.travel.fulfilment.errors import QuoteExpiredError
from farelane.travel.fulfilment.locked_order import LockedOrder, record_history
from farelane.travel.fulfilment.on_behalf import report_action_on_behalf
from farelane.travel.fulfilment.operations import SupplierCall, prepare_amendment_call
from farelane.travel.fulfilment.schemas import RefundForm, RefundQuoteView
from farelane.travel.orders.models import AmendmentKind, HistoryEntryKind
from farelane.travel.orders.queries import find_roommate_order
from farelane.travel.orders.transfer_legs import find_active_other_leg


async def quote_refund(runtime: Runtime, *, user: User, order_id: UUID) -> RefundQuoteView:
    order = await get_amendable_order(runtime, user=user, order_id=order_id)
    quote = require_accepted(
        await call_supplier(runtime, runtime.gateway.quote_refund(order.supplier_booking_id))
    )
    amendment = await store_quote(runtime, order, quote)
    async with runtime.read_sessions() as session:
        roommate_order = await find_roommate_order(session, order)
        other_leg = await find_active_other_leg(session, order)
    price_fen = order.price_fen + (roommate_order.price_fen if roommate_order else 0)
    points_charged_back = calculate_shortfall(
        balance=order.traveller.points_balance + order.points_spent, reversed_points=order.points_earned
    )
    discount_fen = order.points_spent + (roommate_order.points_spent if roommate_order else 0)
    return RefundQuoteView(
        id=amendment.id,
        price_fen=price_fen,
        fee_fen=quote.fee_fen,
        refund_fen=price_fen - quote.fee_fen,
        roommate_name=roommate_order.passenger_name if roommate_order else None,
        other_leg_title=other_leg.title if other_leg else None,
        points_returned=order.points_spent,
        points_reversed=order.points_earned - points_charged_back,
        points_charged_back=points_charged_back,
        cost_change_fen=quote.fee_fen - price_fen + discount_fen + points_charged_back,
        expires_at=quote.expires_at,
    )


async def refund_order(
    runtime: Runtime, *, user: User, order_id: UUID, form: RefundForm, idempotency: IdempotentRequest
) -> None:
    async def submit_refund(locked: LockedOrder) -> SupplierCall:
        amendment = await accept_quote(locked, quote_id=form.quote_id, kind=AmendmentKind.REFUND)
        await record_history(locked, HistoryEntryKind.REFUND_REQUESTED, actor=user)
        amounts = {AuditField.AMOUNT_FEN: locked.order.price_fen, AuditField.FEE_FEN: amendment.fee_fen}
        report_action_on_behalf(locked, AuditAction.ORDER_REFUND_REQUESTED, actor=user, after=amounts)
        return prepare_amendment_call(runtime, locked, amendment)

    try:
        await amend_order(runtime, submit_refund, user=user, order_id=order_id, idempotency=idempotency)
        await raise_if_quote_was_stale(runtime, form.quote_id, user=user, idempotency=idempotency)
    except StaleQuoteError as error:
        raise QuoteExpiredError(await quote_refund(runtime, user=user, order_id=order_id)) from error
