"""The one check that an order or a change passes, at its submission and again at its approval."""

from collections.abc import Iterable

from sqlalchemy.ext.asyncio import AsyncSession

from farelane.companies.models import User
from farelane.core.errors import ApiError
from farelane.suppliers.schemas import SupplierOffer
from farelane.travel.fulfilment.errors import InactiveTravellerError, RequiredTripCancelledError
from farelane.travel.offers.eligibility import BookingBlockedError, Eligibility, check_offer_eligibility
from farelane.travel.offers.schemas import Blocker
from farelane.travel.offers.transfers import find_missed_connection
from farelane.travel.orders.models import Amendment, Order
from farelane.travel.orders.overlaps import ScheduleConflictError, find_overlap
from farelane.travel.orders.statuses import OrderStatus
from farelane.travel.orders.transfer_legs import find_active_other_leg


def find_refusal(
    employee: User, blocker: Blocker | None, conflict: ScheduleConflictError | None
) -> ApiError | None:
    if not employee.is_active:
        return InactiveTravellerError(name=employee.name)
    return BookingBlockedError(blocker) if blocker else conflict


async def check_order_eligibility(
    session: AsyncSession, order: Order, offer: SupplierOffer, *, employee: User
) -> tuple[Eligibility, ScheduleConflictError | None]:
    """Check `offer` as what the stored `order` is booked as or changed to."""
    other_leg = await find_active_other_leg(session, order)
    journey = [offer.details]
    # The legs of a transfer were submitted as one journey.
    if other_leg and order.status is OrderStatus.PENDING_APPROVAL:
        journey = sorted([offer.details, other_leg.offer.details], key=lambda details: details.starts_at)
    eligibility = await check_offer_eligibility(
        session, user=employee, details=journey[0], last_leg=journey[-1], is_guest=order.guest_id is not None
    )
    conflict = find_missed_connection(offer, other_leg) or await find_overlap(
        session, offer.details, user_id=order.user_id, guest_id=order.guest_id, changed_order_id=order.id
    )
    return eligibility, conflict


async def find_approval_refusal(
    session: AsyncSession, orders: Iterable[Order], amendment: Amendment | None
) -> ApiError | None:
    """Return why the request can only be rejected. `orders` are loaded with their travellers."""
    for order in orders:
        offer = amendment.get_change().offer if amendment else order.offer
        eligibility, conflict = await check_order_eligibility(session, order, offer, employee=order.traveller)
        if eligibility.blocker is Blocker.TRIP_REQUIRED:
            return RequiredTripCancelledError()
        if refusal := find_refusal(order.traveller, eligibility.blocker, conflict):
            return refusal
    return None
