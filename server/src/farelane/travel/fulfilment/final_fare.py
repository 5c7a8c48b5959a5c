"""Charges a completed ride's final fare, and tells whom it concerns."""

from sqlalchemy import select

from farelane.approvals.directory import route_approval
from farelane.approvals.models import ApprovalKind
from farelane.approvals.steps import list_pending_assignees
from farelane.companies.models import User
from farelane.core.language import LocalizedText
from farelane.core.money import format_fen
from farelane.notifications.models import NotificationKind
from farelane.travel.fulfilment import accounting
from farelane.travel.fulfilment.locked_order import (
    LockedOrder,
    notify_about_order,
    notify_traveller,
    record_history,
)
from farelane.travel.orders.models import HistoryEntryKind, Order
from farelane.travel.orders.rules import get_ride_status
from farelane.travel.orders.statuses import BOOKED_STATUSES

FINAL_FARE_TITLE = LocalizedText(en="Your final fare differs from the quote", zh="实际车费与预估不同")
FINAL_FARE_DETAIL = LocalizedText(en="Quoted {quote}, charged {fare}.", zh="预估 {quote}，实付 {fare}。")
OVER_LIMIT_TITLE = LocalizedText(en="{name}'s ride ended over the limit", zh="{name} 的实际车费超标")
OVER_LIMIT_DETAIL = LocalizedText(
    en="Quoted {quote}, charged {fare}, against a limit of {limit}.",
    zh="预估 {quote}，实付 {fare}，标准为 {limit}。",
)


def find_new_final_fare(order: Order) -> int | None:
    ride_status = get_ride_status(order)
    fare_fen = ride_status.final_fare_fen if ride_status else None
    return fare_fen if order.status in BOOKED_STATUSES and fare_fen != order.price_fen else None


async def list_approvers(locked: LockedOrder) -> list[User]:
    """Return who would have decided first, had the fare been known."""
    steps = await route_approval(
        locked.session, locked.traveller, [], kind=ApprovalKind.ORDER, amount_fen=locked.order.price_fen
    )
    user_ids = [assignee.id for assignee in list_pending_assignees(steps)]
    return list(await locked.session.scalars(select(User).where(User.id.in_(user_ids))))


async def apply_final_fare(locked: LockedOrder) -> None:
    order = locked.order
    if (fare_fen := find_new_final_fare(order)) is None:
        return
    is_over_limit = fare_fen > max(order.cap_fen, order.price_fen)
    amounts = {"quote": format_fen(order.price_fen), "fare": format_fen(fare_fen)}
    await accounting.post_final_fare(locked, fare_fen)
    await record_history(locked, HistoryEntryKind.FARE_ADJUSTED)
    detail = FINAL_FARE_DETAIL.interpolate(**amounts)
    notify_traveller(locked, NotificationKind.INFORMATION, title=FINAL_FARE_TITLE, detail=detail)
    if is_over_limit:
        notify_about_order(
            locked,
            await list_approvers(locked),
            NotificationKind.INFORMATION,
            title=OVER_LIMIT_TITLE.interpolate(name=locked.traveller.name),
            detail=OVER_LIMIT_DETAIL.interpolate(**amounts, limit=format_fen(order.cap_fen)),
        )
