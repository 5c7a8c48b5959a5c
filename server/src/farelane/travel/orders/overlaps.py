"""A passenger cannot hold two train tickets whose times overlap."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import and_, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.core.errors import ApiError
from farelane.core.language import LocalizedText
from farelane.core.schemas import ResponseSchema
from farelane.suppliers.details import Details, TravelType
from farelane.travel.orders.models import Amendment, AmendmentKind, Order
from farelane.travel.orders.statuses import ACTIVE_STATUSES, OPEN_AMENDMENT_STATUSES


class OrderReference(ResponseSchema):
    id: UUID


class ScheduleConflictError(ApiError):
    """The times of an offer conflict with those of the passenger's order `order_id`."""

    def __init__(self, order_id: UUID, details: Details) -> None:
        super().__init__(title=details.title, departure=details.starts_at, arrival=details.ends_at)
        self.order_id = order_id
        self.attachments["order"] = OrderReference(id=order_id)


class TrainOverlapError(ScheduleConflictError):
    code = "train_overlap"
    message = LocalizedText(
        en="This overlaps your train {title}, which departs at {departure:%H:%M} on {departure:%Y-%m-%d}.",
        zh="与你已有的车次行程冲突：{title}，{departure:%Y-%m-%d %H:%M} 发车。",
    )


def is_overlapping(first: Details, second: Details) -> bool:
    return first.starts_at < second.ends_at and second.starts_at < first.ends_at


async def list_held_trains(
    session: AsyncSession,
    *,
    user_id: UUID,
    guest_id: UUID | None,
    ends_after: datetime,
    changed_order_id: UUID | None = None,
) -> list[tuple[UUID, Details]]:
    """Return each train with its order's id. Pending orders, waitlists and open changes count."""
    is_open_change = and_(
        Amendment.order_id == Order.id,
        Amendment.kind == AmendmentKind.CHANGE,
        Amendment.status.in_(OPEN_AMENDMENT_STATUSES),
    )
    rows = await session.execute(
        select(Order.id, Order.offer, Amendment.change)
        .outerjoin(Amendment, is_open_change)
        .where(
            Order.user_id == user_id,
            Order.guest_id.is_not_distinct_from(guest_id),
            Order.type == TravelType.TRAIN,
            Order.status.in_(ACTIVE_STATUSES),
            Order.id.is_distinct_from(changed_order_id),
            or_(Order.ends_at > ends_after, Amendment.id.is_not(None)),
        )
    )
    return [
        (order_id, held.details)
        for order_id, offer, change in rows
        for held in ([offer, change.offer] if change else [offer])
    ]


async def find_overlap(
    session: AsyncSession,
    details: Details,
    *,
    user_id: UUID,
    guest_id: UUID | None,
    changed_order_id: UUID | None = None,
) -> ScheduleConflictError | None:
    """Return the refusal that names the passenger's train that overlaps `details`."""
    if details.type is not TravelType.TRAIN:
        return None
    held_trains = await list_held_trains(
        session,
        user_id=user_id,
        guest_id=guest_id,
        ends_after=details.starts_at,
        changed_order_id=changed_order_id,
    )
    overlaps = (TrainOverlapError(id_, held) for id_, held in held_trains if is_overlapping(held, details))
    return next(overlaps, None)
