from datetime import timedelta
from uuid import UUID

from farelane.companies.access import list_permitted_users
from farelane.companies.permissions import Permission
from farelane.core.language import LocalizedText
from farelane.core.money import format_fen
from farelane.due_rows import RowQueue, process_due_rows
from farelane.notifications.models import NotificationKind
from farelane.runtime import Runtime
from farelane.suppliers.details import TravelType
from farelane.travel.fulfilment.locked_order import (
    LockedOrder,
    lock_order,
    notify_about_order,
    notify_traveller,
)
from farelane.travel.fulfilment.orphaned_orders import is_orphaned
from farelane.travel.orders.models import Order
from farelane.travel.orders.queries import find_latest_amendment
from farelane.travel.orders.statuses import BOOKED_STATUSES, AmendmentStatus
from farelane.travel.refund_fees.boundaries import FeeBoundary, get_warning_time, list_fee_boundaries

FEE_WARNINGS = RowQueue(
    name="fee_warnings", due_at=Order.fee_warning_due_at, retry_delay=timedelta(minutes=1), batch_size=20
)

FREE_PERIOD_TITLE = LocalizedText(en="Free cancellation ends soon", zh="免费取消即将截止")
FEE_INCREASE_TITLE = LocalizedText(en="Your refund fee rises soon", zh="退订手续费即将上涨")
REFUND_PERIOD_TITLE = LocalizedText(en="Last chance for a refund", zh="退订即将截止")
DEADLINE = LocalizedText(
    en="{time.day} {time:%b}, {time:%H:%M}", zh="{time.month}月{time.day}日 {time:%H:%M}"
)
FEE_INCREASE_DETAIL = LocalizedText(
    en="Plans changed? Cancel by {deadline}, local time. After that the fee rises from {fee} to {next_fee}.",
    zh="如行程有变，请在当地时间 {deadline} 前退订，此后手续费将由 {fee} 涨至 {next_fee}。",
)
REFUND_PERIOD_DETAIL = LocalizedText(
    en="Plans changed? Cancel by {deadline}, local time, to get {refund} back. There is no refund later.",
    zh="如行程有变，请在当地时间 {deadline} 前退订，可退 {refund}，此后不可退。",
)
ORPHANED_TITLE = LocalizedText(en="A booking to refund loses value soon", zh="待退订单的退款即将减少")
ORPHANED_DETAIL = LocalizedText(
    en="{name} may no longer need it. Refund it by {deadline}, local time, to get {refund} back.",
    zh="{name} 可能不再出行。在当地时间 {deadline} 前退订，可退 {refund}。",
)


async def send_fee_warnings(runtime: Runtime) -> None:
    await process_due_rows(runtime, FEE_WARNINGS, process_fee_warning)


async def notify_fee_boundary(locked: LockedOrder, boundary: FeeBoundary) -> None:
    deadline = DEADLINE.interpolate(time=boundary.deadline)
    refund = format_fen(max(0, locked.order.price_fen - boundary.fee_fen))
    if boundary.next_fee_fen is None:
        title = REFUND_PERIOD_TITLE
        detail = REFUND_PERIOD_DETAIL.interpolate(deadline=deadline, refund=refund)
    else:
        title = FEE_INCREASE_TITLE
        detail = FEE_INCREASE_DETAIL.interpolate(
            deadline=deadline, fee=format_fen(boundary.fee_fen), next_fee=format_fen(boundary.next_fee_fen)
        )
    notify_traveller(
        locked,
        NotificationKind.INFORMATION,
        title=title if boundary.fee_fen else FREE_PERIOD_TITLE,
        detail=detail,
        is_routine=True,
    )
    if await is_orphaned(locked):
        admins = await list_permitted_users(locked.session, locked.order.company_id, Permission.MANAGE_ORDERS)
        notify_about_order(
            locked,
            [admin for admin in admins if admin is not locked.traveller],
            NotificationKind.ACTION_REQUIRED,
            title=ORPHANED_TITLE,
            detail=ORPHANED_DETAIL.interpolate(name=locked.traveller.name, deadline=deadline, refund=refund),
        )


async def process_fee_warning(runtime: Runtime, order_id: UUID) -> None:
    """Send the warnings that are due, and set `fee_warning_due_at` to the time of the next one."""
    async with runtime.sessions.begin() as session:
        locked = await lock_order(session, order_id, now=runtime.get_now())
        order = locked.order
        amendment = await find_latest_amendment(session, locked.order)
        if amendment and amendment.status is AmendmentStatus.PROCESSING:
            # The refund or change can make the warning obsolete. The row is retried when its lease ends.
            return
        order.fee_warning_due_at = None
        # A ride's fee depends on its state, not on the time.
        if order.status not in BOOKED_STATUSES or order.type is TravelType.CAR:
            return
        for boundary in list_fee_boundaries(order.offer):
            if boundary.deadline <= max(locked.now, order.warned_fee_deadline or locked.now):
                continue
            warning_time = get_warning_time(boundary.deadline)
            if locked.now < warning_time:
                order.fee_warning_due_at = warning_time
                return
            await notify_fee_boundary(locked, boundary)
            order.warned_fee_deadline = boundary.deadline
