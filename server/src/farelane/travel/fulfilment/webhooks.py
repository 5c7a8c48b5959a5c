from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from farelane.companies.models import CostCentre, Department, User
from farelane.core.language import LocalizedText
from farelane.core.money import format_fen
from farelane.core.schemas import ResponseSchema
from farelane.ledger.models import EntryKind
from farelane.ledger.queries import list_ledger_entries
from farelane.suppliers.details import TravelType
from farelane.travel.orders.models import HistoryEntryKind, Order
from farelane.travel.orders.statuses import CancellationReason, OrderStatus
from farelane.webhooks.models import WebhookEventType
from farelane.webhooks.outbox import EventContent, enqueue_event
from farelane.webhooks.payloads import CostCentreData, EmployeeData, NamedData

EVENTS_BY_KIND = {
    HistoryEntryKind.BOOKED: (
        WebhookEventType.ORDER_BOOKED,
        LocalizedText(en="Order booked", zh="订单预订成功"),
    ),
    HistoryEntryKind.CHANGED: (
        WebhookEventType.ORDER_CHANGED,
        LocalizedText(en="Order changed", zh="订单已变更"),
    ),
    HistoryEntryKind.FARE_ADJUSTED: (
        WebhookEventType.ORDER_CHANGED,
        LocalizedText(en="Final fare recorded", zh="实际车费已更新"),
    ),
    HistoryEntryKind.CHARGEBACK_SETTLED: (
        WebhookEventType.ORDER_CHANGED,
        LocalizedText(en="Points chargeback credited", zh="积分补扣已退回"),
    ),
    HistoryEntryKind.REFUNDED: (
        WebhookEventType.ORDER_REFUNDED,
        LocalizedText(en="Order refunded", zh="订单已退订"),
    ),
    HistoryEntryKind.BOOKING_FAILED: (
        WebhookEventType.ORDER_FAILED,
        LocalizedText(en="Booking failed", zh="订单预订失败"),
    ),
}
CANCELLATION_EVENT = (WebhookEventType.ORDER_CANCELLED, LocalizedText(en="Order cancelled", zh="订单已取消"))
MESSAGE = LocalizedText(
    en="{heading}\n{name} · {title}\nOrder {reference} · Net cost {amount}",
    zh="{heading}\n{name} · {title}\n订单号 {reference} · 实付 {amount}",
)


class LedgerEntryData(ResponseSchema):
    id: UUID
    kind: EntryKind
    amount_fen: int
    posted_at: datetime


class OrderData(ResponseSchema):
    id: UUID
    reference: str
    type: TravelType
    status: OrderStatus
    cancellation_reason: CancellationReason | None
    title: LocalizedText
    supplier: NamedData
    traveller: EmployeeData
    department: str
    cost_centre: CostCentreData | None
    trip_id: UUID | None
    starts_at: datetime
    ends_at: datetime
    in_policy: bool
    price_fen: int
    net_cost_fen: int
    ledger_entries: list[LedgerEntryData]


async def get_department_path(session: AsyncSession, order: Order, traveller: User) -> str:
    """The order keeps the department that its traveller had at the time of booking."""
    if order.department_id == traveller.department_id:
        return traveller.department
    return (await session.get_one(Department, order.department_id)).path if order.department_id else ""


async def load_order_content(
    session: AsyncSession, order: Order, traveller: User, heading: LocalizedText
) -> EventContent:
    entries = await list_ledger_entries(session, order.id)
    data = OrderData(
        id=order.id,
        reference=order.reference,
        type=order.type,
        status=order.status,
        cancellation_reason=order.cancellation_reason,
        title=order.title,
        department=await get_department_path(session, order, traveller),
        trip_id=order.trip_id,
        starts_at=order.starts_at,
        ends_at=order.ends_at,
        in_policy=order.in_policy,
        price_fen=order.price_fen,
        supplier=order.offer.supplier,
        traveller=traveller,
        cost_centre=await session.get(CostCentre, order.cost_centre_id) if order.cost_centre_id else None,
        net_cost_fen=sum(entry.amount_fen for entry in entries),
        ledger_entries=entries,
    )
    message = MESSAGE.interpolate(
        heading=heading,
        name=traveller.name,
        title=order.title,
        reference=order.reference,
        amount=format_fen(data.net_cost_fen),
    )
    return EventContent(data, message)


async def enqueue_order_event(
    session: AsyncSession, order: Order, kind: HistoryEntryKind, *, traveller: User, now: datetime
) -> None:
    """Announce the history entry `kind` if it books, reprices or ends `order`."""
    # A rejection cancels the order or only its change, so the reason identifies the cancelling entry.
    is_cancellation = order.status is OrderStatus.CANCELLED and kind.value == order.cancellation_reason
    if event := CANCELLATION_EVENT if is_cancellation else EVENTS_BY_KIND.get(kind):
        event_type, heading = event
        await enqueue_event(
            session,
            event_type,
            lambda: load_order_content(session, order, traveller, heading),
            company_id=order.company_id,
            now=now,
        )
