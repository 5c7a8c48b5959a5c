"""An order with its history, its approval and the actions that the viewer may take."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.approvals.models import Approval, ApprovalStatus
from farelane.approvals.queries import find_latest_progress
from farelane.companies.models import User
from farelane.core.encryption import decrypt_model
from farelane.core.errors import require_found
from farelane.ledger.queries import list_ledger_entries
from farelane.profiles.schemas import MaskedDocument
from farelane.profiles.traveller_details import StoredDocument, mask_document
from farelane.settings import Settings
from farelane.suppliers.schemas import Passenger
from farelane.travel.fulfilment.schemas import OrderDetail
from farelane.travel.orders.models import Amendment, HistoryEntry, Order
from farelane.travel.orders.queries import (
    build_approval_filter,
    build_managed_filter,
    find_latest_amendment,
    find_open_suggestion,
    find_roommate_order,
    is_amendable,
    is_cancelling_waitlist,
    select_visible_orders,
)
from farelane.travel.orders.rules import is_changeable, is_refundable
from farelane.travel.orders.schemas import OrderView
from farelane.travel.orders.statuses import ACTIVE_STATUSES, OrderStatus
from farelane.travel.orders.transfer_legs import find_other_leg
from farelane.travel.trips.models import Trip

LATEST_APPROVAL_ID = (
    select(Approval.id)
    .where(build_approval_filter(Order))
    .order_by(Approval.id.desc())
    .limit(1)
    .scalar_subquery()
)
HAS_AMENDMENT = select(Amendment.id).where(Amendment.order_id == Order.id).exists()


def is_connection_broken(order: Order, other_leg: Order | None) -> bool:
    return (
        other_leg is not None
        and order.status in ACTIVE_STATUSES
        and other_leg.status in (OrderStatus.FAILED, OrderStatus.CANCELLED)
    )


async def is_approval_shared(session: AsyncSession, order: Order) -> bool:
    if order.status is not OrderStatus.PENDING_APPROVAL:
        return False
    other_ids = select(Order.id).where(Order.approval_id == order.approval_id, Order.id != order.id)
    return order.shared_room_id is not None or bool(await session.scalar(select(other_ids.exists())))


def read_masked_document(settings: Settings, order: Order) -> MaskedDocument | None:
    passenger = decrypt_model(settings, Passenger, order.encrypted_passenger)
    if passenger.document is None:
        return None
    return mask_document(StoredDocument(**dict(passenger.document), legal_name=passenger.name))


async def get_order_detail(
    session: AsyncSession, settings: Settings, *, viewer: User, order_id: UUID, now: datetime
) -> OrderDetail:
    rows = await session.execute(
        select_visible_orders(viewer)
        .add_columns(Trip, LATEST_APPROVAL_ID, HAS_AMENDMENT, build_managed_filter(viewer))
        .outerjoin(Trip, Trip.id == Order.trip_id)
        .where(Order.id == order_id)
    )
    order, trip, approval_id, has_amendment, can_manage = require_found(rows.first())
    history = select(HistoryEntry).where(HistoryEntry.order_id == order_id).order_by(HistoryEntry.id)
    approval = await find_latest_progress(session, Approval.id, approval_id) if approval_id else None
    amendment = await find_latest_amendment(session, order) if has_amendment or order.shared_room_id else None
    roommate_order = await find_roommate_order(session, order)
    can_amend = can_manage and is_amendable(order, amendment)
    is_cancelling = await is_cancelling_waitlist(session, order)
    linked_order = await find_other_leg(session, order)
    return OrderDetail(
        **dict(OrderView.model_validate(order)),
        trip=trip,
        history=(await session.scalars(history)).all(),
        ledger_entries=await list_ledger_entries(session, order_id) if order.confirmed_at else [],
        approval=approval,
        amendment=amendment,
        can_refund=can_amend and is_refundable(order, now),
        can_change=can_amend and is_changeable(order, now),
        can_withdraw=can_manage and approval is not None and approval.status is ApprovalStatus.PENDING,
        can_cancel_waitlist=can_manage and order.status is OrderStatus.WAITLISTED and not is_cancelling,
        is_cancelling_waitlist=is_cancelling,
        linked_order=linked_order,
        is_connection_broken=is_connection_broken(order, linked_order),
        is_approval_shared=await is_approval_shared(session, order),
        document=read_masked_document(settings, order) if can_manage else None,
        roommate_name=roommate_order.passenger_name if roommate_order else None,
        suggested_alternative=await find_open_suggestion(session, order, now=now) if can_manage else None,
    )
