from dataclasses import dataclass, replace
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.companies.access import LOCK_USERS
from farelane.companies.models import User
from farelane.core.language import LocalizedText
from farelane.core.topics import Topic, publish_topic
from farelane.notifications.models import NotificationKind, TargetType
from farelane.notifications.service import NotificationContent, notify_users
from farelane.travel.budgets.alerts import send_budget_alert
from farelane.travel.fulfilment.webhooks import enqueue_order_event
from farelane.travel.orders.models import HistoryEntry, HistoryEntryKind, Order

# The history entries whose ledger entries can have a positive sum.
SPENDING_HISTORY_KINDS = frozenset(
    {
        HistoryEntryKind.BOOKED,
        HistoryEntryKind.CHANGED,
        HistoryEntryKind.FARE_ADJUSTED,
        HistoryEntryKind.REFUNDED,
    }
)


@dataclass(frozen=True)
class LockedOrder:
    """An order in a transaction that holds its traveller's lock. Every write to an order takes one."""

    session: AsyncSession
    order: Order
    traveller: User
    now: datetime


async def lock_order(session: AsyncSession, order_id: UUID | None, *, now: datetime) -> LockedOrder:
    traveller_id = select(Order.user_id).where(Order.id == order_id).scalar_subquery()
    traveller = (await session.scalars(LOCK_USERS.where(User.id == traveller_id))).one()
    # The order is read by a second statement, whose snapshot starts after the lock is granted.
    order = await session.get_one(Order, order_id, populate_existing=True)
    return LockedOrder(session, order, traveller, now)


async def list_locked_legs(locked: LockedOrder) -> list[LockedOrder]:
    """Return `locked` and, in a transfer, its other leg, in travel order. One lock covers both."""
    if locked.order.linked_order_id is None:
        return [locked]
    linked = await locked.session.get_one(Order, locked.order.linked_order_id, populate_existing=True)
    legs = [locked, replace(locked, order=linked)]
    return sorted(legs, key=lambda leg: leg.order.offer.details.city_ids[0] == leg.order.transfer_city_id)


async def record_history(
    locked: LockedOrder, kind: HistoryEntryKind, *, actor: User | None = None, comment: str = ""
) -> None:
    """Append to the order's history, send its webhooks and budget alert, and tell the app to refetch."""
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
    await enqueue_order_event(locked.session, locked.order, kind, traveller=locked.traveller, now=locked.now)
    if kind in SPENDING_HISTORY_KINDS:
        await send_budget_alert(locked.session, locked.order.cost_centre_id, now=locked.now)
    publish_topic(locked.session, Topic.ORDERS, [locked.traveller.id])


def notify_traveller(
    locked: LockedOrder,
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
    notify_users(locked.session, [locked.traveller], content, now=locked.now)
