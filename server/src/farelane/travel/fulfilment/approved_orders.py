"""Reprices and books an order that waited for approval, with its other leg if it is a transfer."""

import asyncio
from dataclasses import dataclass
from uuid import UUID

from farelane.companies.models import User
from farelane.policies.queries import get_user_policy
from farelane.policies.schemas import Violation
from farelane.runtime import Runtime
from farelane.supplier_calls import call_supplier
from farelane.suppliers.details import SeatAvailability, get_availability
from farelane.suppliers.schemas import Rejection, RejectionReason, SupplierOffer
from farelane.travel.fulfilment import outcomes
from farelane.travel.fulfilment.errors import InactiveTravellerError, RequiredTripCancelledError
from farelane.travel.fulfilment.locked_order import LockedOrder, list_locked_legs, record_history
from farelane.travel.fulfilment.operations import SupplierCall
from farelane.travel.fulfilment.pending_approval import (
    book_approved_order,
    merge_violations,
    reevaluate_order,
)
from farelane.travel.orders.models import HistoryEntryKind, Order
from farelane.travel.trips.models import Trip, TripStatus


@dataclass(frozen=True)
class RepricedOrders:
    offer_by_order_id: dict[UUID, SupplierOffer]
    # What the company would pay for all of them.
    amount_fen: int
    violations: list[Violation]


def is_bookable(order: Order, offer: SupplierOffer) -> bool:
    availability = get_availability(offer.details)
    return availability is SeatAvailability.AVAILABLE or (
        availability is SeatAvailability.WAITLIST and order.options.accepts_waitlist
    )


async def reprice_orders(runtime: Runtime, order: Order) -> RepricedOrders | Rejection:
    """One leg that is no longer available rejects both."""
    orders = [order]
    if order.linked_order_id:
        async with runtime.read_sessions() as session:
            orders.append(await session.get_one(Order, order.linked_order_id))
    results = await asyncio.gather(
        *(call_supplier(runtime, runtime.gateway.reprice_offer(leg.offer.id)) for leg in orders)
    )
    offer_by_order_id, amount_fen, verdicts = {}, 0, []
    for leg, result in zip(orders, results, strict=True):
        if isinstance(result, Rejection):
            return result
        if not is_bookable(leg, result):
            return Rejection(reason=RejectionReason.SOLD_OUT)
        offer_by_order_id[leg.id] = result
        verdict = reevaluate_order(leg, result)
        amount_fen += result.price_fen - verdict.traveller_paid_fen
        verdicts.append(verdict)
    return RepricedOrders(offer_by_order_id, amount_fen, merge_violations(verdicts))


async def require_eligible_order(locked: LockedOrder) -> None:
    """While an order waits for approval, its traveller can be deactivated and its trip can be cancelled."""
    if not locked.traveller.is_active:
        raise InactiveTravellerError(name=locked.traveller.name)
    trip = await locked.session.get(Trip, locked.order.trip_id) if locked.order.trip_id else None
    if trip and trip.status is TripStatus.CANCELLED:
        rules = await get_user_policy(locked.session, locked.traveller)
        if rules.requires_request(locked.order.type):
            raise RequiredTripCancelledError


async def book_approved_orders(
    runtime: Runtime, locked: LockedOrder, result: RepricedOrders | Rejection, *, decider: User, comment: str
) -> list[SupplierCall]:
    await require_eligible_order(locked)
    calls = []
    for leg in await list_locked_legs(locked):
        await record_history(leg, HistoryEntryKind.APPROVED, actor=decider, comment=comment)
        if isinstance(result, Rejection):
            await outcomes.fail_booking(leg, result.reason)
        else:
            calls.append(book_approved_order(runtime, leg, result.offer_by_order_id[leg.order.id]))
    return calls
