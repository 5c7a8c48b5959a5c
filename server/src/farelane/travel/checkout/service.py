"""The one booking path, for every travel type."""

import asyncio
from contextlib import suppress
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from farelane.audit.actions import AuditAction
from farelane.companies.access import lock_user
from farelane.companies.models import User
from farelane.core.codes import generate_code
from farelane.core.database import generate_id
from farelane.core.encryption import encrypt_model
from farelane.core.errors import ApiError
from farelane.core.idempotency import IdempotentRequest, release_idempotency_key, reserve_idempotency_key
from farelane.runtime import Runtime
from farelane.suppliers.details import Details, SeatAvailability, TravelType, get_availability
from farelane.suppliers.schemas import BookingOptions, Document, Passenger, RejectionReason
from farelane.travel.checkout.alternatives import find_alternative
from farelane.travel.checkout.errors import OfferExpiredError, TooManyPointsError
from farelane.travel.checkout.schemas import BookingForm, Checkout, OrderForm, TransferCheckout, TransferForm
from farelane.travel.checkout.terms import (
    OrderTerms,
    allocate_points,
    get_checkout,
    get_order_terms,
    get_transfer_checkout,
)
from farelane.travel.fulfilment import accounting
from farelane.travel.fulfilment.detail import get_order_detail
from farelane.travel.fulfilment.errors import InactiveTravellerError
from farelane.travel.fulfilment.locked_order import LockedOrder, record_history
from farelane.travel.fulfilment.on_behalf import capture_offer, report_action_on_behalf
from farelane.travel.fulfilment.operations import (
    SupplierCall,
    execute_calls,
    look_up_open_operation,
    prepare_booking_call,
)
from farelane.travel.fulfilment.pending_approval import request_approval, require_policy_reason
from farelane.travel.fulfilment.schemas import OrderDetail
from farelane.travel.offers.eligibility import BookingBlockedError
from farelane.travel.offers.parties import BookingParties, resolve_parties
from farelane.travel.offers.store import StoredOffer, get_stored_offer, requote_offer
from farelane.travel.offers.transfers import get_stored_legs
from farelane.travel.orders.models import HistoryEntryKind, Order
from farelane.travel.orders.overlaps import TrainOverlapError
from farelane.travel.orders.statuses import OrderStatus

REFERENCE_LENGTH = 10


class StaleOfferError(Exception):
    """Ends the transaction, so that the offers can be repriced without holding a connection."""

    def __init__(self, legs: list[StoredOffer]) -> None:
        super().__init__(f"offer_ids={[leg.id for leg in legs]} have expired or have another price")
        self.legs = legs


async def place_order(
    runtime: Runtime, *, user: User, form: OrderForm | TransferForm, idempotency: IdempotentRequest
) -> OrderDetail:
    """Return the order, or a transfer's first leg. If the price is stale, raise with a fresh checkout."""
    parties = await resolve_parties(runtime, actor=user, employee_id=form.employee_id)
    order_id = generate_id()
    try:
        async with runtime.sessions.begin() as session:
            previous_id = await reserve_idempotency_key(
                session,
                idempotency,
                user_id=user.id,
                company_id=user.company_id,
                resource_id=order_id,
                now=runtime.get_now(),
            )
            calls = (
                []
                if previous_id
                else await submit_order(runtime, session, order_id, parties=parties, form=form)
            )
    except StaleOfferError as error:
        checkout = await requote_checkout(runtime, error.legs, parties=parties, form=form)
        raise OfferExpiredError(checkout) from error

    if previous_id:
        await look_up_open_operation(runtime, previous_id)
    await execute_calls(runtime, calls)
    async with runtime.read_sessions() as session:
        order = await get_order_detail(
            session, viewer=user, order_id=previous_id or order_id, now=runtime.get_now()
        )
    if has_failed_on_price(order) and (
        fresh_checkout := await find_fresh_checkout(runtime, parties=parties, form=form)
    ):
        async with runtime.sessions.begin() as session:
            await release_idempotency_key(session, idempotency, user_id=user.id, resource_id=order.id)
        raise OfferExpiredError(fresh_checkout)
    return order


def has_failed_on_price(order: OrderDetail) -> bool:
    """False for a transfer of which one leg is or may be booked, since a new order would book it twice."""
    legs = [order, order.linked_order] if order.linked_order else [order]
    return all(leg.status is OrderStatus.FAILED for leg in legs) and any(
        leg.failure_reason is RejectionReason.PRICE_CHANGED for leg in legs
    )


async def get_ordered_legs(
    session: AsyncSession, *, user: User, form: OrderForm | TransferForm
) -> list[StoredOffer]:
    if isinstance(form, TransferForm):
        return await get_stored_legs(session, user=user, transfer_id=form.transfer_id)
    return [await get_stored_offer(session, user=user, offer_id=form.offer_id)]


async def find_fresh_checkout(
    runtime: Runtime, *, parties: BookingParties, form: OrderForm | TransferForm
) -> Checkout | TransferCheckout | None:
    """Return None if the offer is deleted or sold out, or if the supplier does not answer."""
    with suppress(ApiError):
        async with runtime.read_sessions() as session:
            legs = await get_ordered_legs(session, user=parties.actor, form=form)
        return await requote_checkout(runtime, legs, parties=parties, form=form)
    return None


async def requote_checkout(
    runtime: Runtime, legs: list[StoredOffer], *, parties: BookingParties, form: OrderForm | TransferForm
) -> Checkout | TransferCheckout:
    legs = await asyncio.gather(*(requote_offer(runtime, user=parties.actor, stored=leg) for leg in legs))
    async with runtime.read_sessions() as session:
        if isinstance(form, TransferForm):
            return await get_transfer_checkout(
                session, runtime.settings, parties=parties, legs=legs, now=runtime.get_now()
            )
        return await get_checkout(
            session,
            runtime.settings,
            parties=parties,
            stored=legs[0],
            now=runtime.get_now(),
            pays_excess=form.pays_excess,
        )


def build_passenger(traveller: User, terms: OrderTerms) -> Passenger:
    if terms.document is None:
        return Passenger(name=traveller.name, mobile=terms.mobile, document=None)
    document = Document(type=terms.document.type, number=terms.document.number)
    return Passenger(name=terms.document.legal_name, mobile=terms.mobile, document=document)


def build_options(form: BookingForm, details: Details) -> BookingOptions:
    """Ordering an offer that is shown as `waitlist` is the traveller's consent to wait."""
    return BookingOptions(
        seat_preference=form.seat_preference if details.type is TravelType.TRAIN else None,
        accepts_waitlist=get_availability(details) is SeatAvailability.WAITLIST,
        driver_note=form.driver_note
        if isinstance(form, OrderForm) and details.type is TravelType.CAR
        else "",
    )


def link_legs(first: Order, second: Order) -> None:
    first.linked_order_id, second.linked_order_id = second.id, first.id
    first.transfer_city_id = second.transfer_city_id = first.offer.details.city_ids[-1]


async def submit_order(
    runtime: Runtime,
    session: AsyncSession,
    order_id: UUID,
    *,
    parties: BookingParties,
    form: OrderForm | TransferForm,
) -> list[SupplierCall]:
    """Store one order, or one for each leg. Return the supplier calls: none if approval is needed."""
    now = runtime.get_now()
    user, traveller = parties.actor, await lock_user(session, parties.traveller.id)
    if not traveller.is_active:
        raise InactiveTravellerError(name=traveller.name)
    legs = await get_ordered_legs(session, user=user, form=form)
    if (
        any(leg.offer.expires_at <= now for leg in legs)
        or sum(leg.offer.price_fen for leg in legs) != form.price_fen
    ):
        raise StaleOfferError(legs)
    pays_excess = isinstance(form, OrderForm) and form.pays_excess
    terms = await get_order_terms(
        session,
        runtime.settings,
        parties=BookingParties(user, traveller),
        legs=legs,
        now=now,
        pays_excess=pays_excess,
        for_update=True,
    )
    if terms.blocker:
        raise BookingBlockedError(terms.blocker)
    if terms.overlap_message:
        raise TrainOverlapError(reason=terms.overlap_message)
    if form.points_spent > terms.spendable_points:
        raise TooManyPointsError(count=terms.spendable_points)

    locked_legs: list[LockedOrder] = []
    for stored, view, points in zip(
        legs, terms.views, allocate_points(form.points_spent, terms.views), strict=True
    ):
        order = Order(
            id=generate_id() if locked_legs else order_id,
            company_id=traveller.company_id,
            reference=generate_code(REFERENCE_LENGTH),
            user_id=traveller.id,
            trip_id=terms.trip.id if terms.trip else None,
            status=OrderStatus.PROCESSING if terms.in_policy else OrderStatus.PENDING_APPROVAL,
            lowest_price_fen=min(stored.lowest_price_fen, view.company_paid_fen),
            policy_reason=require_policy_reason(view.verdict, form.policy_reason),
            cost_centre_id=terms.cost_centre.id if terms.cost_centre else None,
            cost_centre_name=terms.cost_centre.name if terms.cost_centre else None,
            department_id=traveller.department_id,
            legal_entity_id=traveller.legal_entity_id,
            encrypted_passenger=encrypt_model(runtime.settings, build_passenger(traveller, terms)),
            options=build_options(form, stored.offer.details),
            mail_to_company=form.mail_to_company and stored.offer.details.type is TravelType.TRAIN,
            created_at=now,
        )
        order.set_offer(stored.offer, view.verdict)
        if isinstance(form, OrderForm):
            order.alternative = await find_alternative(session, view, parties=parties, now=now)
        if locked_legs:
            link_legs(locked_legs[0].order, order)
        session.add(order)
        locked = LockedOrder(session, order, traveller, now)
        accounting.set_spent_points(locked, points)
        await record_history(locked, HistoryEntryKind.SUBMITTED, actor=user, comment=order.policy_reason)
        report_action_on_behalf(
            locked, AuditAction.ORDER_SUBMITTED, actor=user, after=capture_offer(stored.offer)
        )
        locked_legs.append(locked)
    if terms.in_policy:
        return [prepare_booking_call(runtime, locked) for locked in locked_legs]
    await request_approval(locked_legs[0], actor=user)
    return []
