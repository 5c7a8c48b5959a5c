"""Orders and changes that wait for approval: requesting it, and ending the wait."""

from datetime import timedelta

from farelane.approvals.models import Approval, ApprovalKind, ApprovalStatus
from farelane.approvals.service import close_approval, list_pending_approvals, open_approval
from farelane.audit.actions import AuditAction
from farelane.companies.models import User
from farelane.core.language import LocalizedText
from farelane.policies.schemas import Verdict, Violation
from farelane.policies.verdicts import reevaluate_offer
from farelane.runtime import Runtime
from farelane.suppliers.schemas import ChangeQuote, SupplierOffer
from farelane.travel.fulfilment import accounting
from farelane.travel.fulfilment.errors import NothingToWithdrawError, ReasonRequiredError
from farelane.travel.fulfilment.locked_order import LockedOrder, list_locked_legs, record_history
from farelane.travel.fulfilment.on_behalf import report_action_on_behalf
from farelane.travel.fulfilment.operations import SupplierCall, prepare_amendment_call, prepare_booking_call
from farelane.travel.orders.models import Amendment, ChangeTerms, HistoryEntryKind, Order
from farelane.travel.orders.queries import build_approval_filter
from farelane.travel.orders.statuses import AmendmentStatus, CancellationReason, OrderStatus

# How long an approval lasts for a service that has already started, such as tonight's room.
IMMEDIATE_SERVICE_TIMEOUT = timedelta(minutes=30)

TRANSFER_TITLE = LocalizedText(en="{first}, then {second}", zh="{first}，换乘{second}")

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
    """The legs of a transfer can have the same violation, which is listed once."""
    violations = [violation for verdict in verdicts for violation in verdict.violations]
    return [item for index, item in enumerate(violations) if item not in violations[:index]]


async def request_approval(locked: LockedOrder, amendment: Amendment | None = None, *, actor: User) -> None:
    """Ask for approval of the order with its other leg or, if given, of its change `amendment`."""
    order, now = locked.order, locked.now
    orders = [leg.order for leg in await list_locked_legs(locked)]
    subjects: list[ChangeTerms] | list[Order] = [amendment.get_change()] if amendment else orders
    details = subjects[0].offer.details
    title = details.title
    if len(subjects) > 1:
        title = TRANSFER_TITLE.interpolate(first=title, second=subjects[1].offer.details.title)
    approval = Approval(
        company_id=order.company_id,
        kind=ApprovalKind.CHANGE if amendment else ApprovalKind.ORDER,
        requester_id=order.user_id,
        excluded_user_ids=list({order.user_id, actor.id}),
        order_id=order.id,
        amendment_id=amendment.id if amendment else None,
        title=title,
        amount_fen=amendment.total_fen if amendment else sum(leg.price_fen for leg in orders),
        travel_type=details.type,
        violations=merge_violations([subject.verdict for subject in subjects]),
        expires_at=details.starts_at if details.starts_at > now else now + IMMEDIATE_SERVICE_TIMEOUT,
        created_at=now,
    )
    await open_approval(locked.session, approval, requester=locked.traveller, now=now)


async def cancel_unapproved(locked: LockedOrder, approval: Approval, *, actor: User | None) -> None:
    """Cancel the order or change of an `approval` that was rejected, was withdrawn or expired."""
    reason, history_kind = ENDINGS[approval.status]
    if approval.amendment_id:
        amendment = await locked.session.get_one(Amendment, approval.amendment_id)
        amendment.status = AmendmentStatus.CANCELLED
        await record_history(locked, history_kind, actor=actor, comment=approval.comment)
        return
    for leg in await list_locked_legs(locked):
        leg.order.set_status(OrderStatus.CANCELLED)
        leg.order.cancellation_reason = reason
        accounting.set_spent_points(leg, 0)
        await record_history(leg, history_kind, actor=actor, comment=approval.comment)


async def withdraw_pending_approval(locked: LockedOrder, *, actor: User | None) -> None:
    approvals = await list_pending_approvals(locked.session, build_approval_filter(locked.order))
    if not approvals:
        raise NothingToWithdrawError
    [approval] = approvals
    await close_approval(
        locked.session, approval, ApprovalStatus.WITHDRAWN, requester=locked.traveller, now=locked.now
    )
    await cancel_unapproved(locked, approval, actor=actor)
    if actor:
        report_action_on_behalf(locked, AuditAction.ORDER_WITHDRAWN, actor=actor)


def reevaluate_order(order: Order, offer: SupplierOffer) -> Verdict:
    """Judge the repriced `offer` by the limit and the payment choice that `order` was submitted with."""
    return reevaluate_offer(order.verdict, offer)


def book_approved_order(runtime: Runtime, locked: LockedOrder, offer: SupplierOffer) -> SupplierCall:
    order = locked.order
    accounting.reprice_order(locked, offer, reevaluate_order(order, offer))
    order.lowest_price_fen = min(order.lowest_price_fen, order.price_fen)
    order.set_status(OrderStatus.PROCESSING)
    return prepare_booking_call(runtime, locked)


def confirm_approved_change(
    runtime: Runtime, locked: LockedOrder, amendment: Amendment, quote: ChangeQuote
) -> SupplierCall:
    change = amendment.get_change()
    amendment.supplier_quote_id = quote.id
    amendment.fee_fen = quote.fee_fen
    amendment.change = change.model_copy(
        update={
            "offer": quote.offer,
            "verdict": reevaluate_offer(change.verdict, quote.offer),
            "fare_difference_fen": quote.offer.price_fen - locked.order.price_fen,
        }
    )
    return prepare_amendment_call(runtime, locked, amendment)
