from datetime import datetime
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
from farelane.policies.schemas import FlightContext, TravelPolicy, Verdict, Violation
from farelane.policies.verdicts import build_change_verdict, evaluate_offer
from farelane.runtime import Runtime
from farelane.supplier_calls import call_supplier, require_accepted
from farelane.suppliers.details import Details, HotelDetails
from farelane.suppliers.schemas import SupplierOffer
from farelane.travel.budgets.checks import find_budget
from farelane.travel.fulfilment.amendments import (
    StaleQuoteError,
    accept_quote,
    amend_order,
    get_amendable_order,
    raise_if_quote_was_stale,
    store_quote,
)
from farelane.travel.fulfilment.eligibility import check_order_eligibility, find_refusal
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
from farelane.travel.offers.store import get_stored_offer
from farelane.travel.orders.duplicates import list_duplicate_violations, list_held_rooms_or_rides
from farelane.travel.orders.models import AmendmentKind, ChangeTerms, HistoryEntryKind, Order
from farelane.travel.orders.rules import calculate_change_total
from farelane.travel.orders.statuses import AmendmentStatus
from farelane.travel.trips.models import Trip, TripStatus


async def evaluate_change(
    session: AsyncSession,
    order: Order,
    offer: SupplierOffer,
    rules: TravelPolicy,
    *,
    fee_fen: int,
    flight_context: FlightContext | None,
    now: datetime,
    for_update: bool,
) -> Verdict:
    """Judge what `order` costs after changing to `offer`, with the fees of this and its earlier changes."""
    held_services = await list_held_rooms_or_rides(
        session,
        order.type,
        user_id=order.user_id,
        guest_id=order.guest_id,
        now=now,
        changed_order_id=order.id,
    )
    extra_fen = fee_fen + offer.price_fen - order.price_fen
    cost_centre_id = order.cost_centre_id if extra_fen > 0 else None
    budget = await find_budget(session, cost_centre_id, now=now, for_update=for_update)
    violations: list[Violation] = [
        *list_duplicate_violations(offer.details, held_services),
        *(budget.list_violations(extra_fen) if budget else []),
    ]
    verdict = evaluate_offer(rules, offer, flight_context=flight_context, fees_fen=order.fees_fen + fee_fen)
    return build_change_verdict(verdict, violations, previous=order.verdict)


async def find_trip_after_change(
    session: AsyncSession, order: Order, covering_trip: Trip | None
) -> Trip | None:
    """An order stays on its trip. Only one without an approved trip moves to the trip that covers it."""
    trip = await session.get(Trip, order.trip_id) if order.trip_id else None
    return trip if trip and trip.status is TripStatus.APPROVED else covering_trip or trip


def is_outside_trip(details: Details, trip: Trip) -> bool:
    """A flight or train belongs to the date of its departure."""
    end_date = (details.ends_at if isinstance(details, HotelDetails) else details.starts_at).date()
    return details.starts_at.date() < trip.start_date or end_date > trip.end_date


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
        lowest_price_fen=stored.comparable_price_fen,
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
        eligibility, conflict = await check_order_eligibility(
            session, order, quote.offer, employee=order.traveller
        )
        # The review shows a blocker, with the way to remove it.
        if refusal := find_refusal(order.traveller, None, conflict):
            raise refusal
        trip = await find_trip_after_change(session, order, eligibility.trip)
        verdict = await evaluate_change(
            session,
            order,
            quote.offer,
            eligibility.rules,
            fee_fen=quote.fee_fen,
            flight_context=flight_context,
            now=runtime.get_now(),
            for_update=False,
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
        trip_id=trip.id if trip else None,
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
        exceeded_trip=trip if trip and is_outside_trip(quote.offer.details, trip) else None,
        assignees=list_pending_assignees(steps),
    )


async def submit_change(
    runtime: Runtime, locked: LockedOrder, *, user: User, form: ChangeForm
) -> SupplierCall | None:
    """Check the change against the current policy and trips. Return None if it waits for approval."""
    amendment = await accept_quote(locked, quote_id=form.quote_id, kind=AmendmentKind.CHANGE)
    change = amendment.get_change()
    session, order = locked.session, locked.order
    eligibility, conflict = await check_order_eligibility(
        session, order, change.offer, employee=locked.traveller
    )
    if refusal := find_refusal(locked.traveller, eligibility.blocker, conflict):
        raise refusal
    trip = await find_trip_after_change(session, order, eligibility.trip)
    verdict = await evaluate_change(
        session,
        order,
        change.offer,
        eligibility.rules,
        fee_fen=amendment.fee_fen,
        flight_context=change.verdict.flight_context,
        now=locked.now,
        for_update=True,
    )
    policy_reason = require_policy_reason(verdict, form.policy_reason)
    amendment.change = change.model_copy(
        update={
            "verdict": verdict,
            "trip_id": trip.id if trip else None,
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
