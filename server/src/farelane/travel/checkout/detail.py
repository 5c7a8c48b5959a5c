from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from farelane.approvals.models import Approval
from farelane.approvals.queries import find_latest_progress
from farelane.companies.models import User
from farelane.core.errors import NotFoundError
from farelane.travel.checkout.schemas import BookingDetail
from farelane.travel.orders.models import Booking, Order
from farelane.travel.orders.queries import build_managed_filter, select_orders


async def get_booking_detail(session: AsyncSession, *, booker: User, booking_id: UUID) -> BookingDetail:
    """Only its booker reads a booking as a whole."""
    statement = (
        select_orders()
        .add_columns(build_managed_filter(booker))
        .join(Booking, Booking.id == Order.booking_id)
        .where(Booking.id == booking_id, Booking.booker_id == booker.id)
        .order_by(Order.id)
    )
    rows = (await session.execute(statement)).all()
    if not rows:
        raise NotFoundError
    approval_ids = dict.fromkeys(order.approval_id for order, _ in rows if order.approval_id)
    return BookingDetail(
        id=booking_id,
        orders=[order for order, _ in rows],
        approvals=[await find_latest_progress(session, Approval.id, id_) for id_ in approval_ids],
        managed_order_ids=[order.id for order, is_managed in rows if is_managed],
    )
