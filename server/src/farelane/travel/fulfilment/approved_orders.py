"""Reprices and books the orders that waited for one approval."""

import asyncio
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from farelane.approvals.models import Approval
from farelane.approvals.service import list_pending_approvals
from farelane.companies.models import User
from farelane.core.encryption import encrypt_model
from farelane.policies.schemas import Verdict, Violation
from farelane.policies.verdicts import reevaluate_offer
from farelane.profiles.models import Guest
from farelane.profiles.passengers import select_passenger_details
from farelane.runtime import Runtime
from farelane.settings import Settings
from farelane.supplier_calls import call_supplier
from farelane.suppliers.details import SeatAvailability, get_availability
from farelane.suppliers.schemas import Rejection, RejectionReason, SupplierOffer
from farelane.travel.fulfilment import accounting, outcomes
from farelane.travel.fulfilment.errors import MissingDocumentError
from farelane.travel.fulfilment.locked_order import (
    LockedOrder,
    list_locked_orders,
    list_room_orders,
    record_history,
)
from farelane.travel.fulfilment.operations import SupplierCall, prepare_booking_call
from farelane.travel.fulfilment.pending_approval import merge_violations
from farelane.travel.orders.models import HistoryEntryKind, Order
from farelane.travel.orders.shared_rooms import get_order_share
from farelane.travel.orders.statuses import OrderStatus
from farelane.travel.orders.transfer_legs import is_other_leg


@dataclass(frozen=True)
class RepricedOrders:
    # The supplier's whole offer, or why the order cannot be booked.
    result_by_order_id: dict[UUID, SupplierOffer | Rejection]
    # What the company would pay for all of them. An order that cannot be booked counts at its earlier price.
    amount_fen: int
    violations: list[Violation]


def reevaluate_order(order: Order, offer: SupplierOffer) -> tuple[SupplierOffer, Verdict]:
    """Judge `order`'s share of the repriced `offer` by the limit and payment choice of its submission."""
    share = get_order_share(order, offer)
    return share, reevaluate_offer(order.verdict, share)


def check_bookability(order: Order, result: SupplierOffer | Rejection) -> SupplierOffer | Rejection:
    if isinstance(result, Rejection):
        return result
    availability = get_availability(result.details)
    if availability is SeatAvailability.SOLD_OUT or (
        availability is SeatAvailability.WAITLIST and not order.options.accepts_waitlist
    ):
        return Rejection(reason=RejectionReason.SOLD_OUT)
    # A decider cannot confirm a rise in what the diner pays.
    if reevaluate_order(order, result)[1].traveller_paid_fen > order.verdict.traveller_paid_fen:
        return Rejection(reason=RejectionReason.PRICE_CHANGED)
    return result


async def reprice_orders(runtime: Runtime, approval_id: UUID) -> RepricedOrders:
    """A leg that is no longer available also rejects the other leg of its transfer."""
    async with runtime.read_sessions() as session:
        orders = (
            await session.scalars(select(Order).filter_by(approval_id=approval_id).order_by(Order.id))
        ).all()
    offer_ids = list({order.offer.id for order in orders})
    offers = await asyncio.gather(
        *(call_supplier(runtime, runtime.gateway.reprice_offer(id_)) for id_ in offer_ids)
    )
    own_results = {
        order: check_bookability(order, offers[offer_ids.index(order.offer.id)]) for order in orders
    }

    result_by_order_id, amount_fen, verdicts = {}, 0, []
    for order, own_result in own_results.items():
        leg_results = [result for leg, result in own_results.items() if is_other_leg(order, leg)]
        result = next(
            (item for item in (own_result, *leg_results) if isinstance(item, Rejection)), own_result
        )
        result_by_order_id[order.id] = result
        share, verdict = (
            (order.offer, order.verdict) if isinstance(result, Rejection) else reevaluate_order(order, result)
        )
        amount_fen += share.price_fen - verdict.traveller_paid_fen
        verdicts.append(verdict)
    return RepricedOrders(result_by_order_id, amount_fen, merge_violations(verdicts))


async def refresh_passenger(settings: Settings, locked: LockedOrder) -> None:
    """The passenger can correct their document while the order waits."""
    order = locked.order
    holder = await locked.session.get_one(Guest, order.guest_id) if order.guest_id else locked.traveller
    passenger = select_passenger_details(settings, holder, order.offer.details)
    if not passenger.is_complete:
        raise MissingDocumentError(name=holder.name)
    order.encrypted_passenger = encrypt_model(settings, passenger.build_passenger())


async def has_pending_approval(room: list[LockedOrder], *, decided_id: UUID) -> bool:
    other_ids = {locked.order.approval_id for locked in room} - {decided_id}
    return bool(other_ids and await list_pending_approvals(room[0].session, Approval.id.in_(other_ids)))


async def start_processing(locked: LockedOrder, offer: SupplierOffer) -> None:
    order = locked.order
    await accounting.reprice_order(locked, *reevaluate_order(order, offer))
    order.lowest_price_fen = min(order.lowest_price_fen, order.price_fen)
    order.set_status(OrderStatus.PROCESSING)


async def book_approved_orders(
    runtime: Runtime, first: LockedOrder, approval: Approval, repriced: RepricedOrders, *, decider: User
) -> list[SupplierCall]:
    """A room whose guests have different approvals is booked by the last of them."""
    locked_orders = await list_locked_orders(first, Order.approval_id == approval.id)
    for locked in locked_orders:
        await record_history(locked, HistoryEntryKind.APPROVED, actor=decider, comment=approval.comment)
    calls = []
    for locked in locked_orders:
        if locked.order.status is not OrderStatus.PENDING_APPROVAL:
            continue
        room = await list_room_orders(locked)
        if await has_pending_approval(room, decided_id=approval.id):
            continue
        result = repriced.result_by_order_id[locked.order.id]
        for share in room:
            if isinstance(result, Rejection):
                await outcomes.fail_booking(share, result.reason)
            else:
                await refresh_passenger(runtime.settings, share)
                await start_processing(share, result)
        if not isinstance(result, Rejection):
            calls.append(prepare_booking_call(runtime, room))
    return calls
