from functools import partial
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from farelane.approvals.directory import route_approval
from farelane.approvals.models import ApprovalKind
from farelane.approvals.steps import list_pending_assignees
from farelane.audit.actions import AuditAction
from farelane.audit.fields import AuditField
from farelane.companies.models import User
from farelane.core.idempotency import IdempotentRequest
from farelane.policies.schemas import FlightContext
from farelane.policies.verdicts import build_change_verdict, evaluate_offer
from farelane.runtime import Runtime
from farelane.supplier_calls import call_supplier, require_accepted
from farelane.suppliers.schemas import SupplierOffer
from farelane.travel.budgets.checks import list_budget_violations
from farelane.travel.fulfilment.amendments import (
    StaleQuoteError,
    accept_quote,
    amend_order,
    get_amendable_order,
    raise_if_quote_was_stale,
    store_quote,
)
from farelane.travel.fulfilment.errors import (
    IncompatibleChangeError,
    QuoteExpiredError,
    SharedRoomChangeError,
)
from farelane.travel.fulfilment.locked_order import LockedOrder, record_history
from farelane.travel.fulfilment.on_behalf import capture_offer, report_action_on_behalf
from farelane.travel.fulfilment.operations import SupplierCall, prepare_amendment_call
from farelane.travel.fulfilment.pending_approval import request_change_approval, require_policy_reason
from farelane.travel.fulfilment.schemas import ChangeForm, ChangeQuoteView
from farelane.travel.offers.eligibility import BookingBlockedError, check_offer_eligibility
from farelane.travel.offers.store import get_stored_offer
from farelane.travel.offers.transfers import find_missed_connection
from farelane.travel.orders.models import AmendmentKind, ChangeTerms, HistoryEntryKind, Order
from farelane.travel.orders.overlaps import find_overlap
from farelane.travel.orders.rules import calculate_change_total
from farelane.travel.orders.statuses import AmendmentStatus
from farelane.travel.orders.transfer_legs import find_active_other_leg


async def require_no_conflict(session: AsyncSession, order: Order, offer: SupplierOffer) -> None:
    """Refuse a change to an `offer` that misses the order's other leg or overlaps another order."""
    conflict = find_missed_connection(
        offer, await find_active_other_leg(session, order)
    ) or await find_overlap(
        session, offer.details, user_id=order.user_id, guest_id=order.guest_id, changed_order_id=order.id
    )
    if conflict:
        raise conflict


async def quote_change(runtime: Runtime, *, user: User, order_id: UUID, offer_id: str) -> ChangeQuoteView:
    order = await get_amendable_order(runtime, user=user, order_id=order_id)
    if order.shared_room_id:
        raise SharedRoomChangeError
    async with runtime.read_sessions() as session:
        stored = await get_stored_offer(session, user=user, offer_id=offer_id)
    current, proposed = order.offer.details, stored.offer.details
    if (proposed.type, proposed.city_ids) != (current.type, current.city_ids):
        raise IncompatibleChangeError
    return await fetch_change_quote(
        runtime,
        order,
        user=user,
        supplier_offer_id=stored.offer.id,
        lowest_price_fen=stored.lowest_price_fen,
        flight_context=stored.get_flight_context(order.created_at),
    )


async def fetch_change_quote(
    runtime: Runtime,
    order: Order,
    *,
    user: User,
    supplier_offer_id: str,
    lowest_price_fen: int,
    flight_context: FlightContext | None,
) -> ChangeQuoteView:
    result = await call_supplier(
        runtime, runtime.gateway.quote_change(order.supplier_booking_id, supplier_offer_id)
    )
    quote = require_accepted(result)
    async with runtime.read_sessions() as session:
        await require_no_conflict(session, order, quote.offer)
        eligibility = await check_offer_eligibility(
            session, user=order.traveller, details=quote.offer.details, is_guest=order.guest_id is not None
        )
        budget_violations = await list_budget_violations(
            session,
            order.cost_centre_id,
            amount_fen=calculate_change_total(order, quote),
            now=runtime.get_now(),
            for_update=False,
        )
        verdict = build_change_verdict(
            evaluate_offer(eligibility.rules, quote.offer, flight_context=flight_context),
            budget_violations,
            previous=order.verdict,
        )
        steps = (
            []
            if verdict.in_policy
            else await route_approval(
                session,
                order.traveller,
                [user.id],
                kind=ApprovalKind.CHANGE,
                amount_fen=calculate_change_total(order, quote),
            )
        )
    change = ChangeTerms(
        offer=quote.offer,
        verdict=verdict,
        fare_difference_fen=quote.offer.price_fen - order.price_fen,
        lowest_price_fen=lowest_price_fen,
        trip_id=eligibility.trip.id if eligibility.trip else None,
        policy_reason="",
    )
    amendment = await store_quote(runtime, order, quote, change=change)
    return ChangeQuoteView(
        id=amendment.id,
        change=amendment.change,
        fee_fen=amendment.fee_fen,
        total_fen=amendment.total_fen,
        expires_at=amendment.expires_at,
        blocker=eligibility.blocker,
        assignees=list_pending_assignees(steps),
    )


async def submit_change(
    runtime: Runtime, locked: LockedOrder, *, user: User, form: ChangeForm
) -> SupplierCall | None:
    """Check the change against the current policy and trips. Return None if it waits for approval."""
    amendment = await accept_quote(locked, quote_id=form.quote_id, kind=AmendmentKind.CHANGE)
    change = amendment.get_change()
    await require_no_conflict(locked.session, locked.order, change.offer)
    eligibility = await check_offer_eligibility(
        locked.session,
        user=locked.traveller,
        details=change.offer.details,
        is_guest=locked.order.guest_id is not None,
    )
    if eligibility.blocker:
        raise BookingBlockedError(eligibility.blocker)
    budget_violations = await list_budget_violations(
        locked.session,
        locked.order.cost_centre_id,
        amount_fen=amendment.total_fen,
        now=locked.now,
        for_update=True,
    )
    verdict = build_change_verdict(
        evaluate_offer(eligibility.rules, change.offer, flight_context=change.verdict.flight_context),
        budget_violations,
        previous=locked.order.verdict,
    )
    policy_reason = require_policy_reason(verdict, form.policy_reason)
    amendment.change = change.model_copy(
        update={
            "verdict": verdict,
            "trip_id": eligibility.trip.id if eligibility.trip else None,
            "policy_reason": policy_reason,
        }
    )
    await record_history(locked, HistoryEntryKind.CHANGE_REQUESTED, actor=user, comment=policy_reason)
    report_action_on_behalf(
        locked,
        AuditAction.ORDER_CHANGE_REQUESTED,
        actor=user,
        before=capture_offer(locked.order.offer),
        after={**capture_offer(change.offer), AuditField.FEE_FEN: amendment.fee_fen},
    )
    if verdict.in_policy:
        return prepare_amendment_call(runtime, locked, amendment)
    amendment.status = AmendmentStatus.PENDING_APPROVAL
    await request_change_approval(locked, amendment, actor=user)
    return None


async def change_order(
    runtime: Runtime, *, user: User, order_id: UUID, form: ChangeForm, idempotency: IdempotentRequest
) -> None:
    submit = partial(submit_change, runtime, user=user, form=form)
    try:
        await amend_order(runtime, submit, user=user, order_id=order_id, idempotency=idempotency)
        await raise_if_quote_was_stale(runtime, form.quote_id, user=user, idempotency=idempotency)
    except StaleQuoteError as error:
        change = error.amendment.get_change()
        quote = await fetch_change_quote(
            runtime,
            await get_amendable_order(runtime, user=user, order_id=order_id),
            user=user,
            supplier_offer_id=change.offer.id,
            lowest_price_fen=change.lowest_price_fen,
            flight_context=change.verdict.flight_context,
        )
        raise QuoteExpiredError(quote) from error
