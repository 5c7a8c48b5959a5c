"""Orders and changes that wait for approval: requesting it, and ending the wait."""

from contextlib import suppress
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from farelane.approvals.directory import route_approval
from farelane.approvals.models import Approval, ApprovalKind, ApprovalStatus
from farelane.approvals.service import close_approval, list_pending_approvals, open_approval
from farelane.audit.actions import AuditAction
from farelane.companies.access import lock_user
from farelane.companies.models import User
from farelane.core.language import LocalizedText
from farelane.notifications.models import NotificationKind
from farelane.policies.schemas import Verdict, Violation
from farelane.policies.verdicts import reevaluate_offer
from farelane.runtime import Runtime
from farelane.suppliers.details import CarDetails, Details, MealDetails
from farelane.suppliers.schemas import ChangeQuote
from farelane.travel.fulfilment import accounting
from farelane.travel.fulfilment.errors import NothingToWithdrawError, ReasonRequiredError
from farelane.travel.fulfilment.locked_order import (
    LockedOrder,
    list_locked_orders,
    lock_order,
    notify_traveller,
    record_history,
)
from farelane.travel.fulfilment.on_behalf import notify_booker, report_action_on_behalf
from farelane.travel.fulfilment.operations import SupplierCall, prepare_amendment_call
from farelane.travel.orders.models import Amendment, ChangeTerms, HistoryEntryKind, Order
from farelane.travel.orders.queries import build_approval_filter
from farelane.travel.orders.rules import find_change_deadline, get_sale_deadline
from farelane.travel.orders.statuses import AmendmentStatus, CancellationReason, OrderStatus

# How long at least the approval of a ride or a meal lasts.
IMMEDIATE_SERVICE_TIMEOUT = timedelta(minutes=30)

GROUP_TITLE = LocalizedText(en="{first} and {count} more", zh="{first} 等 {total_count} 个订单")
ENDED_TITLE = LocalizedText(en="Your order was not approved", zh="你的订单未通过审批")
ENDED_DETAIL = LocalizedText(
    en="It was part of {name}'s request, which has ended. Nothing was charged.",
    zh="该订单属于 {name} 的申请，申请已结束，未产生费用。",
)

ENDINGS = {
    ApprovalStatus.REJECTED: (CancellationReason.REJECTED, HistoryEntryKind.REJECTED),
    ApprovalStatus.WITHDRAWN: (CancellationReason.WITHDRAWN, HistoryEntryKind.WITHDRAWN),
    ApprovalStatus.EXPIRED: (CancellationReason.APPROVAL_EXPIRED, HistoryEntryKind.APPROVAL_EXPIRED),
}


def require_policy_reason(verdict: Verdict, policy_reason: str) -> str:
    """Return the reason to store, which is empty for an offer in policy."""
    if verdict.in_policy:
        return ""
    if not policy_reason:
        raise ReasonRequiredError
    return policy_reason


def merge_violations(verdicts: list[Verdict]) -> list[Violation]:
    """The orders of one approval can have the same violation, which is listed once."""
    violations = [violation for verdict in verdicts for violation in verdict.violations]
    return [item for index, item in enumerate(violations) if item not in violations[:index]]


async def lock_requester(session: AsyncSession, approval: Approval, *, now: datetime) -> User:
    """The approval of an order also locks the other employees of its booking."""
    if approval.order_id:
        return (await lock_order(session, approval.order_id, now=now)).traveller
    return await lock_user(session, approval.requester_id)


def calculate_expiry(details: Details, now: datetime) -> datetime:
    if isinstance(details, CarDetails | MealDetails):
        return max(details.starts_at, now + IMMEDIATE_SERVICE_TIMEOUT)
    return get_sale_deadline(details)


def calculate_change_expiry(order: Order, details: Details, now: datetime) -> datetime:
    """A supplier can quote a change after the deadline that is known here."""
    deadline = find_change_deadline(order)
    if deadline is None or deadline <= now:
        deadline = now + IMMEDIATE_SERVICE_TIMEOUT
    return min(deadline, calculate_expiry(details, now))


async def request_change_approval(locked: LockedOrder, amendment: Amendment, *, actor: User) -> None:
    order, change = locked.order, amendment.get_change()
    approval = Approval(
        company_id=order.company_id,
        kind=ApprovalKind.CHANGE,
        requester_id=order.user_id,
        excluded_user_ids=list({order.user_id, actor.id}),
        order_id=order.id,
        amendment_id=amendment.id,
        title=change.offer.details.title,
        amount_fen=amendment.total_fen,
        travel_type=order.type,
        violations=change.verdict.violations,
        expires_at=calculate_change_expiry(order, change.offer.details, locked.now),
        created_at=locked.now,
    )
    await open_approval(locked.session, approval, requester=locked.traveller, now=locked.now)


async def group_by_assignees(locked_orders: list[LockedOrder], *, actor: User) -> list[list[LockedOrder]]:
    employees = {locked.traveller for locked in locked_orders}
    if len(employees) == 1:
        return [locked_orders]
    path_by_employee = {}
    for employee in employees:
        # A step has its assignees whatever the amount.
        steps = await route_approval(
            locked_orders[0].session, employee, [actor.id], kind=ApprovalKind.ORDER, amount_fen=0
        )
        path_by_employee[employee] = tuple(
            frozenset(assignee.id for assignee in step.assignees) for step in steps
        )
    groups: dict[tuple[frozenset[UUID], ...], list[LockedOrder]] = {}
    for locked in locked_orders:
        groups.setdefault(path_by_employee[locked.traveller], []).append(locked)
    return list(groups.values())


async def request_order_approvals(locked_orders: list[LockedOrder], *, actor: User) -> None:
    """Open one approval for each distinct path. Its requester is the employee of its first order."""
    for group in await group_by_assignees(locked_orders, actor=actor):
        first, orders = group[0], [locked.order for locked in group]
        title = first.order.title
        if len(orders) > 1:
            title = GROUP_TITLE.interpolate(first=title, count=len(orders) - 1, total_count=len(orders))
        approval = Approval(
            company_id=first.order.company_id,
            kind=ApprovalKind.ORDER,
            requester_id=first.traveller.id,
            excluded_user_ids=list({actor.id, *(order.user_id for order in orders)}),
            other_employee_ids=list({order.user_id for order in orders} - {first.traveller.id}),
            order_id=first.order.id,
            title=title,
            amount_fen=sum(order.price_fen for order in orders),
            travel_type=first.order.type,
            violations=merge_violations([order.verdict for order in orders]),
            expires_at=min(calculate_expiry(order.offer.details, first.now) for order in orders),
            created_at=first.now,
        )
        for order in orders:
            order.approval_id = approval.id
        await open_approval(first.session, approval, requester=first.traveller, now=first.now)


async def cancel_waiting_order(locked: LockedOrder, approval: Approval, *, actor: User | None) -> None:
    reason, history_kind = ENDINGS[approval.status]
    locked.order.set_status(OrderStatus.CANCELLED)
    locked.order.cancellation_reason = reason
    await accounting.set_spent_points(locked, 0)
    await record_history(locked, history_kind, actor=actor, comment=approval.comment)
    await notify_booker(locked, NotificationKind.FAILURE, actor=actor)
    # The approval itself tells its requester of a rejection or an expiry.
    if locked.traveller.id != approval.requester_id and locked.traveller is not actor:
        requester = await locked.session.get_one(User, approval.requester_id)
        detail = ENDED_DETAIL.interpolate(name=requester.name)
        notify_traveller(locked, NotificationKind.FAILURE, title=ENDED_TITLE, detail=detail)


async def cancel_unapproved(locked: LockedOrder, approval: Approval, *, actor: User | None) -> None:
    """Cancel the orders or the change of an `approval` that was rejected, was withdrawn or expired.

    A shared room cannot be booked for one guest, so the other guest's approval is withdrawn too.
    """
    if approval.amendment_id:
        amendment = await locked.session.get_one(Amendment, approval.amendment_id)
        amendment.status = AmendmentStatus.CANCELLED
        await record_history(locked, ENDINGS[approval.status][1], actor=actor, comment=approval.comment)
        return
    waiting_orders = await list_locked_orders(locked, Order.status == OrderStatus.PENDING_APPROVAL)
    covered_orders = [waiting for waiting in waiting_orders if waiting.order.approval_id == approval.id]
    for covered in covered_orders:
        await cancel_waiting_order(covered, approval, actor=actor)
    room_ids = {covered.order.shared_room_id for covered in covered_orders} - {None}
    for roommate in waiting_orders:
        if (
            roommate.order.shared_room_id in room_ids
            and roommate.order.status is OrderStatus.PENDING_APPROVAL
        ):
            await cancel_waiting_order(roommate, approval, actor=actor)
            with suppress(NothingToWithdrawError):
                await withdraw_pending_approval(roommate, actor=None)


async def withdraw_pending_approval(locked: LockedOrder, *, actor: User | None) -> None:
    approvals = await list_pending_approvals(locked.session, build_approval_filter(locked.order))
    if not approvals:
        raise NothingToWithdrawError
    [approval] = approvals
    requester = await locked.session.get_one(User, approval.requester_id)
    await close_approval(
        locked.session, approval, ApprovalStatus.WITHDRAWN, requester=requester, now=locked.now
    )
    await cancel_unapproved(locked, approval, actor=actor)
    if actor:
        report_action_on_behalf(locked, AuditAction.ORDER_WITHDRAWN, actor=actor)


def reevaluate_change(order: Order, change: ChangeTerms, quote: ChangeQuote) -> Verdict:
    return reevaluate_offer(change.verdict, quote.offer, fees_fen=order.fees_fen + quote.fee_fen)


def confirm_approved_change(
    runtime: Runtime, locked: LockedOrder, amendment: Amendment, quote: ChangeQuote
) -> SupplierCall:
    change = amendment.get_change()
    amendment.supplier_quote_id = quote.id
    amendment.fee_fen = quote.fee_fen
    amendment.change = change.model_copy(
        update={
            "offer": quote.offer,
            "verdict": reevaluate_change(locked.order, change, quote),
            "fare_difference_fen": quote.offer.price_fen - locked.order.price_fen,
        }
    )
    return prepare_amendment_call(runtime, locked, amendment)
