"""A passenger cannot hold two flights or trains whose times overlap."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import and_, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.core.database import match_constants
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


class FlightOverlapError(ScheduleConflictError):
    code = "flight_overlap"
    message = LocalizedText(
        en="This overlaps your flight {title}, which departs at {departure:%H:%M} on {departure:%Y-%m-%d}.",
        zh="与你已有的航班行程冲突：{title}，{departure:%Y-%m-%d %H:%M} 起飞。",
    )


OVERLAP_ERRORS = {TravelType.FLIGHT: FlightOverlapError, TravelType.TRAIN: TrainOverlapError}


@dataclass(frozen=True)
class HeldService:
    order: Order
    # Those of `order`, or of its open change.
    details: Details


def is_overlapping(first: Details, second: Details) -> bool:
    return first.starts_at < second.ends_at and second.starts_at < first.ends_at


IS_OPEN_CHANGE = and_(
    Amendment.order_id == Order.id,
    match_constants(Amendment.kind, [AmendmentKind.CHANGE]),
    match_constants(Amendment.status, OPEN_AMENDMENT_STATUSES),
)
SELECT_HELD_SERVICES = (
    select(Order, Amendment.change)
    .outerjoin(Amendment, IS_OPEN_CHANGE)
    .where(match_constants(Order.status, ACTIVE_STATUSES))
)


async def list_held_services(
    session: AsyncSession,
    travel_type: TravelType,
    *,
    user_id: UUID,
    guest_id: UUID | None,
    ends_after: datetime,
    changed_order_id: UUID | None = None,
) -> list[HeldService]:
    """Return the passenger's services of `travel_type`. Flights and trains are one type here.

    Pending orders, waitlists and open changes count.
    """
    travel_types = [*OVERLAP_ERRORS] if travel_type in OVERLAP_ERRORS else [travel_type]
    rows = await session.execute(
        SELECT_HELD_SERVICES.where(
            Order.user_id == user_id,
            Order.guest_id.is_not_distinct_from(guest_id),
            Order.type.in_(travel_types),
            Order.id.is_distinct_from(changed_order_id),
            or_(Order.ends_at > ends_after, Amendment.id.is_not(None)),
        )
    )
    return [
        HeldService(order, offer.details)
        for order, change in rows
        for offer in ([order.offer, change.offer] if change else [order.offer])
    ]


async def find_overlap(
    session: AsyncSession,
    details: Details,
    *,
    user_id: UUID,
    guest_id: UUID | None,
    changed_order_id: UUID | None = None,
) -> ScheduleConflictError | None:
    """Return the refusal that names the passenger's flight or train that overlaps `details`."""
    if details.type not in OVERLAP_ERRORS:
        return None
    held_legs = await list_held_services(
        session,
        details.type,
        user_id=user_id,
        guest_id=guest_id,
        ends_after=details.starts_at,
        changed_order_id=changed_order_id,
    )
    held = next((held for held in held_legs if is_overlapping(held.details, details)), None)
    return OVERLAP_ERRORS[held.details.type](held.order.id, held.details) if held else None
