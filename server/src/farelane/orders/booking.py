"""The one booking path, for every travel type."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from farelane.companies.access import lock_user
from farelane.companies.models import User
from farelane.core.codes import generate_code
from farelane.core.database import generate_id
from farelane.core.encryption import encrypt_model
from farelane.core.idempotency import IdempotentRequest, claim_idempotency_key
from farelane.offers.checkout import OrderTerms, get_order_terms, requote_offer
from farelane.offers.eligibility import BookingBlockedError
from farelane.offers.store import StoredOffer, get_stored_offer
from farelane.orders import accounting
from farelane.orders.errors import OfferExpiredError, TooManyPointsError
from farelane.orders.locked_order import LockedOrder, record_event
from farelane.orders.models import Order, OrderEventKind
from farelane.orders.operations import (
    SupplierCall,
    execute_call,
    look_up_open_operation,
    prepare_booking_call,
)
from farelane.orders.pending_approval import request_approval, require_policy_reason
from farelane.orders.schemas import OrderForm
from farelane.orders.statuses import OrderStatus
from farelane.runtime import Runtime
from farelane.suppliers.details import TravelType
from farelane.suppliers.schemas import BookingOptions, Document, Passenger

REFERENCE_LENGTH = 10


class StaleOfferError(Exception):
    """Ends the transaction, so that the offer can be repriced without holding a connection."""

    def __init__(self, stored: StoredOffer) -> None:
        super().__init__(f"offer_id={stored.id} has expired or has another price")
        self.stored = stored


async def place_order(
    runtime: Runtime, *, user: User, form: OrderForm, idempotency: IdempotentRequest
) -> UUID:
    order_id = generate_id()
    try:
        async with runtime.sessions.begin() as session:
            previous_id = await claim_idempotency_key(
                session,
                idempotency,
                user_id=user.id,
                company_id=user.company_id,
                resource_id=order_id,
                now=runtime.get_now(),
            )
            call = (
                None if previous_id else await submit_order(runtime, session, order_id, user=user, form=form)
            )
    except StaleOfferError as error:
        raise OfferExpiredError(await requote_offer(runtime, user=user, stored=error.stored)) from error

    if previous_id:
        await look_up_open_operation(runtime, previous_id)
    elif call:
        await execute_call(runtime, call)
    return previous_id or order_id


def build_passenger(traveller: User, terms: OrderTerms) -> Passenger:
    if terms.document is None:
        return Passenger(name=traveller.name, mobile=terms.mobile, document=None)
    document = Document(type=terms.document.type, number=terms.document.number)
    return Passenger(name=terms.document.legal_name, mobile=terms.mobile, document=document)


async def submit_order(
    runtime: Runtime, session: AsyncSession, order_id: UUID, *, user: User, form: OrderForm
) -> SupplierCall | None:
    """Store the order. Return its supplier call, or None if it waits for approval."""
    now = runtime.get_now()
    traveller = await lock_user(session, user.id)
    stored = await get_stored_offer(session, user=user, offer_id=form.offer_id)
    if stored.offer.expires_at <= now or stored.offer.price_fen != form.price_fen:
        raise StaleOfferError(stored)
    terms = await get_order_terms(session, runtime.settings, user=traveller, stored=stored)
    if terms.blocker:
        raise BookingBlockedError(terms.blocker)
    if form.points_spent > terms.spendable_points:
        raise TooManyPointsError(count=terms.spendable_points)

    verdict = terms.view.verdict
    order = Order(
        id=order_id,
        company_id=traveller.company_id,
        reference=generate_code(REFERENCE_LENGTH),
        user_id=traveller.id,
        trip_id=terms.trip.id if terms.trip else None,
        status=OrderStatus.PROCESSING if verdict.in_policy else OrderStatus.PENDING_APPROVAL,
        lowest_price_fen=stored.lowest_price_fen,
        policy_reason=require_policy_reason(verdict, form.policy_reason),
        cost_centre_id=terms.cost_centre.id if terms.cost_centre else None,
        cost_centre_name=terms.cost_centre.name if terms.cost_centre else None,
        department=traveller.department,
        encrypted_passenger=encrypt_model(runtime.settings, build_passenger(traveller, terms)),
        options=BookingOptions(seat_preference=form.seat_preference),
        mail_to_company=form.mail_to_company and stored.offer.details.type is TravelType.TRAIN,
        created_at=now,
    )
    order.set_offer(stored.offer, verdict)
    session.add(order)
    locked = LockedOrder(session, order, traveller, now)
    accounting.set_spent_points(locked, form.points_spent)
    await record_event(locked, OrderEventKind.SUBMITTED, actor=user, comment=order.policy_reason)
    if verdict.in_policy:
        return prepare_booking_call(runtime, locked)
    await request_approval(locked, actor=user)
    return None
