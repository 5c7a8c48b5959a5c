"""The transaction that checks a booking's terms and stores its orders."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from farelane.audit.actions import AuditAction
from farelane.companies.models import User
from farelane.core.codes import generate_code
from farelane.core.database import generate_id
from farelane.core.encryption import encrypt_model
from farelane.runtime import Runtime
from farelane.settings import Settings
from farelane.suppliers.details import Details, SeatAvailability, TravelType, get_availability
from farelane.suppliers.schemas import BookingOptions
from farelane.travel.budgets.checks import load_budgets
from farelane.travel.checkout.alternatives import find_alternative
from farelane.travel.checkout.errors import GuestReasonRequiredError, TooManyPointsError
from farelane.travel.checkout.items import load_items
from farelane.travel.checkout.schemas import BookingForm, BookingItem
from farelane.travel.checkout.terms import BudgetCheck, OrderTerms, list_order_terms, sum_budgeted_amounts
from farelane.travel.fulfilment import accounting
from farelane.travel.fulfilment.eligibility import find_refusal
from farelane.travel.fulfilment.errors import ReasonRequiredError
from farelane.travel.fulfilment.locked_order import LockedOrder, record_history
from farelane.travel.fulfilment.on_behalf import capture_offer, report_action_on_behalf
from farelane.travel.fulfilment.operations import SupplierCall, prepare_booking_call
from farelane.travel.fulfilment.pending_approval import request_order_approvals
from farelane.travel.orders.models import Booking, HistoryEntryKind, Order
from farelane.travel.orders.shared_rooms import ROOM_GUEST_COUNT
from farelane.travel.orders.statuses import OrderStatus
from farelane.travel.travellers.resolution import resolve_travellers

REFERENCE_LENGTH = 10


class StaleOfferError(Exception):
    """Ends the transaction, so that the offers can be repriced without holding a connection."""

    def __init__(self, offer_id: str) -> None:
        super().__init__(f"offer_id={offer_id} has expired, or has other amounts than the form")


def is_stale(terms: OrderTerms, shown: BookingItem, *, now: datetime) -> bool:
    offer = terms.item.stored.offer
    has_excess_risen = (
        shown.traveller_paid_fen is not None
        and terms.view.verdict.traveller_paid_fen > shown.traveller_paid_fen
    )
    return offer.expires_at <= now or offer.price_fen != shown.price_fen or has_excess_risen


def require_acceptable_terms(all_terms: list[OrderTerms], form: BookingForm, *, now: datetime) -> None:
    for terms in all_terms:
        if is_stale(terms, form.items[terms.item.index], now=now):
            raise StaleOfferError(terms.item.stored.id)
    for terms in all_terms:
        if refusal := find_refusal(terms.traveller.employee, terms.blocker, terms.conflict):
            raise refusal
    spendable_points = sum(terms.spendable_points for terms in all_terms)
    if form.points_spent > spendable_points:
        raise TooManyPointsError(count=spendable_points)
    for terms in all_terms:
        if terms.needs_reason and not form.policy_reason:
            raise GuestReasonRequiredError if terms.view.verdict.in_policy else ReasonRequiredError


async def require_budgets(
    session: AsyncSession, all_terms: list[OrderTerms], orders: list[Order], *, now: datetime
) -> None:
    """`orders` are already in `session`, so the budgets' usage includes them."""
    amounts_fen = sum_budgeted_amounts(all_terms)
    budgets = await load_budgets(session, amounts_fen, now=now, for_update=True)
    for cost_centre_id, budget in budgets.items():
        own_fen = sum(
            order.price_fen - order.points_spent for order in orders if order.cost_centre_id == cost_centre_id
        )
        if budget.add_back(own_fen).list_violations(amounts_fen[cost_centre_id]):
            raise ReasonRequiredError


def build_options(form: BookingForm, details: Details) -> BookingOptions:
    """Ordering an offer that is shown as `waitlist` is the traveller's consent to wait."""
    return BookingOptions(
        seat_preference=form.seat_preference if details.type is TravelType.TRAIN else None,
        accepts_waitlist=get_availability(details) is SeatAvailability.WAITLIST,
        driver_note=form.driver_note if details.type is TravelType.CAR else "",
    )


def build_order(
    settings: Settings, terms: OrderTerms, form: BookingForm, *, booking: Booking, order_id: UUID
) -> Order:
    traveller, view, details = terms.traveller, terms.view, terms.item.details
    lowest_price_fen = terms.item.stored.comparable_price_fen // (ROOM_GUEST_COUNT if terms.roommate else 1)
    order = Order(
        id=order_id,
        company_id=booking.company_id,
        booking_id=booking.id,
        reference=generate_code(REFERENCE_LENGTH),
        user_id=traveller.employee.id,
        guest_id=traveller.guest_id,
        guest_name=traveller.name if traveller.is_guest else None,
        trip_id=terms.trip.id if terms.trip else None,
        status=OrderStatus.PENDING_APPROVAL if terms.needs_approval else OrderStatus.PROCESSING,
        lowest_price_fen=min(lowest_price_fen, view.company_paid_fen),
        policy_reason=form.policy_reason if terms.needs_reason else "",
        cost_centre_id=terms.cost_centre.id if terms.cost_centre else None,
        cost_centre_name=terms.cost_centre.name if terms.cost_centre else None,
        department_id=traveller.employee.department_id,
        legal_entity_id=traveller.employee.legal_entity_id,
        encrypted_passenger=encrypt_model(settings, terms.passenger.build_passenger()),
        options=build_options(form, details),
        mail_to_company=form.mail_to_company and details.type is TravelType.TRAIN,
        transfer_city_id=terms.transfer_city_id,
        created_at=booking.created_at,
    )
    order.set_offer(view.offer, view.verdict)
    return order


async def submit_booking(
    runtime: Runtime, session: AsyncSession, booking_id: UUID, *, booker: User, form: BookingForm
) -> list[SupplierCall]:
    """Store an order for each item and traveller. Return the supplier calls of those without an approval."""
    now = runtime.get_now()
    travellers = await resolve_travellers(
        session, booker=booker, traveller_ids=form.traveller_ids, now=now, for_update=True
    )
    items = await load_items(session, form.items, booker=booker)
    # Without a reason, a budget can only refuse the booking. Checking it last holds its lock only briefly.
    budget_check = BudgetCheck.LOCKED if form.policy_reason else BudgetCheck.DEFERRED
    all_terms = await list_order_terms(
        session,
        runtime.settings,
        booker=booker,
        travellers=travellers,
        items=items,
        now=now,
        budget_check=budget_check,
    )
    require_acceptable_terms(all_terms, form, now=now)
    alternative = await find_alternative(session, all_terms, booker=booker, now=now)

    booking = Booking(id=booking_id, company_id=booker.company_id, booker_id=booker.id, created_at=now)
    session.add(booking)
    # The orders of each supplier booking, by the id of the first.
    orders_by_first_id: dict[UUID, list[LockedOrder]] = {}
    # The room whose second guest's order comes next.
    open_room_id: UUID | None = None
    unspent_points = form.points_spent
    for index, terms in enumerate(all_terms):
        order = build_order(
            runtime.settings, terms, form, booking=booking, order_id=generate_id() if index else booking_id
        )
        order.alternative = alternative
        if terms.roommate:
            order.shared_room_id = open_room_id or order.id
            open_room_id = None if open_room_id else order.id
        session.add(order)
        locked = LockedOrder(session, order, terms.traveller.employee, now)
        await accounting.set_spent_points(locked, min(unspent_points, terms.spendable_points))
        unspent_points -= order.points_spent
        await record_history(locked, HistoryEntryKind.SUBMITTED, actor=booker, comment=order.policy_reason)
        report_action_on_behalf(
            locked, AuditAction.ORDER_SUBMITTED, actor=booker, after=capture_offer(order.offer)
        )
        orders_by_first_id.setdefault(order.shared_room_id or order.id, []).append(locked)

    groups = orders_by_first_id.values()
    locked_orders = [locked for group in groups for locked in group]
    if waiting := [locked for locked in locked_orders if locked.order.status is OrderStatus.PENDING_APPROVAL]:
        await request_order_approvals(waiting, actor=booker)
    calls = [
        prepare_booking_call(runtime, group)
        for group in groups
        if group[0].order.status is OrderStatus.PROCESSING
    ]
    if budget_check is BudgetCheck.DEFERRED:
        await require_budgets(session, all_terms, [locked.order for locked in locked_orders], now=now)
    return calls
