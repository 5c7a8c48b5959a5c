from dataclasses import dataclass, replace
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.companies.access import LOCK_USERS
from farelane.companies.models import User
from farelane.core.language import LocalizedText
from farelane.core.topics import Topic, publish_topic
from farelane.notifications.models import NotificationKind, TargetType
from farelane.notifications.service import NotificationContent, mark_actions_read, notify_users
from farelane.travel.fulfilment.webhooks import enqueue_order_event
from farelane.travel.orders.models import HistoryEntry, HistoryEntryKind, Order
from farelane.travel.orders.shared_rooms import build_room_filter
from farelane.travel.orders.statuses import ACTIVE_STATUSES


@dataclass(frozen=True)
class LockedOrder:
    """An order in a transaction that holds its traveller's lock. Every write to an order takes one."""

    session: AsyncSession
    order: Order
    traveller: User
    now: datetime


async def lock_order(session: AsyncSession, order_id: UUID | None, *, now: datetime) -> LockedOrder:
    """Lock every employee of the order's booking, by id, since an approval or a room can span them."""
    booking_id = select(Order.booking_id).where(Order.id == order_id).correlate(None).scalar_subquery()
    employee_ids = select(Order.user_id).where(Order.booking_id == booking_id)
    employees = (await session.scalars(LOCK_USERS.where(User.id.in_(employee_ids)).order_by(User.id))).all()
    # The order is read by a second statement, whose snapshot starts after the locks are granted.
    order = await session.get_one(Order, order_id, populate_existing=True)
    return LockedOrder(session, order, next(user for user in employees if user.id == order.user_id), now)


async def list_locked_orders(locked: LockedOrder, *conditions: ColumnElement[bool]) -> list[LockedOrder]:
    """Return the orders of `locked`'s booking that meet `conditions`. Its locks cover all of them."""
    statement = (
        select(Order, User)
        .join(User, User.id == Order.user_id)
        .where(Order.booking_id == locked.order.booking_id, *conditions)
        .order_by(Order.id)
        .execution_options(populate_existing=True)
    )
    return [
        replace(locked, order=order, traveller=user)
        for order, user in await locked.session.execute(statement)
    ]


async def list_room_orders(locked: LockedOrder) -> list[LockedOrder]:
    """Return the orders of `locked`'s supplier booking: itself, or both guests' of a shared room."""
    if locked.order.shared_room_id is None:
        return [locked]
    return await list_locked_orders(locked, build_room_filter(locked.order))


async def record_history(
    locked: LockedOrder, kind: HistoryEntryKind, *, actor: User | None = None, comment: str = ""
) -> None:
    """Append to the order's history, send its webhooks, and tell the app to refetch."""
    locked.session.add(
        HistoryEntry(
            company_id=locked.order.company_id,
            order_id=locked.order.id,
            kind=kind,
            actor_name=actor.name if actor else None,
            comment=comment,
            created_at=locked.now,
        )
    )
    if locked.order.status not in ACTIVE_STATUSES:
        await mark_actions_read(locked.session, TargetType.ORDER, [locked.order.id])
    await enqueue_order_event(locked.session, locked.order, kind, traveller=locked.traveller, now=locked.now)
    publish_topic(locked.session, Topic.ORDERS, [locked.traveller.id])


def notify_about_order(
    locked: LockedOrder,
    recipients: list[User],
    kind: NotificationKind,
    *,
    title: LocalizedText,
    detail: LocalizedText,
    is_routine: bool = False,
) -> None:
    body = LocalizedText(en="{order}\n{detail}", zh="{order}\n{detail}")
    content = NotificationContent(
        kind=kind,
        title=title,
        body=body.interpolate(order=locked.order.title, detail=detail),
        target_type=TargetType.ORDER,
        target_id=locked.order.id,
        is_routine=is_routine,
    )
    notify_users(locked.session, recipients, content, now=locked.now)


def notify_traveller(
    locked: LockedOrder,
    kind: NotificationKind,
    *,
    title: LocalizedText,
    detail: LocalizedText,
    is_routine: bool = False,
) -> None:
    notify_about_order(locked, [locked.traveller], kind, title=title, detail=detail, is_routine=is_routine)
