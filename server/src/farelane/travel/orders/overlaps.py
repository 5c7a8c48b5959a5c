"""A traveller cannot hold two train tickets whose times overlap."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.core.errors import ApiError
from farelane.core.language import LocalizedText
from farelane.suppliers.details import Details, TravelType
from farelane.travel.orders.models import Amendment, AmendmentKind, Order
from farelane.travel.orders.statuses import ACTIVE_STATUSES, OPEN_AMENDMENT_STATUSES

OVERLAP_MESSAGE = LocalizedText(
    en="This overlaps your train {title}, which departs at {departure:%H:%M} on {departure:%Y-%m-%d}.",
    zh="与你已有的车次行程冲突：{title}，{departure:%Y-%m-%d %H:%M} 发车。",
)


class TrainOverlapError(ApiError):
    code = "train_overlap"
    message = LocalizedText(en="{reason}", zh="{reason}")


def is_overlapping(first: Details, second: Details) -> bool:
    return first.starts_at < second.ends_at and second.starts_at < first.ends_at


async def list_held_trains(
    session: AsyncSession, *, user_id: UUID, ends_after: datetime, changed_order_id: UUID | None = None
) -> list[Details]:
    """Pending orders, waitlists and open changes count."""
    conditions = (
        Order.user_id == user_id,
        Order.type == TravelType.TRAIN,
        Order.status.in_(ACTIVE_STATUSES),
        Order.id.is_distinct_from(changed_order_id),
    )
    offers = list(await session.scalars(select(Order.offer).where(*conditions, Order.ends_at > ends_after)))
    open_changes = (
        select(Amendment)
        .join(Order, Order.id == Amendment.order_id)
        .where(
            *conditions, Amendment.kind == AmendmentKind.CHANGE, Amendment.status.in_(OPEN_AMENDMENT_STATUSES)
        )
    )
    offers += [amendment.get_change().offer for amendment in await session.scalars(open_changes)]
    return [offer.details for offer in offers]


async def describe_overlap(
    session: AsyncSession, details: Details, *, user_id: UUID, changed_order_id: UUID | None = None
) -> LocalizedText | None:
    """Name the user's train that overlaps `details`."""
    if details.type is not TravelType.TRAIN:
        return None
    for held in await list_held_trains(
        session, user_id=user_id, ends_after=details.starts_at, changed_order_id=changed_order_id
    ):
        if is_overlapping(held, details):
            return OVERLAP_MESSAGE.interpolate(title=held.title, departure=held.starts_at)
    return None


async def require_no_overlap(
    session: AsyncSession, details: Details, *, user_id: UUID, changed_order_id: UUID | None = None
) -> None:
    if message := await describe_overlap(
        session, details, user_id=user_id, changed_order_id=changed_order_id
    ):
        raise TrainOverlapError(reason=message)
