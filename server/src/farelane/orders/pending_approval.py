"""Orders and changes that wait for approval: requesting it, and ending the wait."""

from datetime import timedelta

from farelane.approvals.models import Approval, ApprovalKind, ApprovalStatus
from farelane.approvals.service import close_approval, list_pending_approvals, open_approval
from farelane.companies.models import User
from farelane.orders import accounting
from farelane.orders.errors import NothingToWithdrawError, ReasonRequiredError
from farelane.orders.locked_order import LockedOrder, record_event
from farelane.orders.models import Amendment, OrderEventKind
from farelane.orders.operations import SupplierCall, prepare_amendment_call, prepare_booking_call
from farelane.orders.statuses import AmendmentStatus, CancellationReason, OrderStatus
from farelane.policies.schemas import Verdict
from farelane.policies.verdicts import apply_limit
from farelane.runtime import Runtime
from farelane.suppliers.schemas import ChangeQuote, SupplierOffer

# How long an approval lasts for a service that has already started, such as tonight's room.
IMMEDIATE_SERVICE_TIMEOUT = timedelta(minutes=30)

ENDINGS = {
    ApprovalStatus.REJECTED: (CancellationReason.REJECTED, OrderEventKind.REJECTED),
    ApprovalStatus.WITHDRAWN: (CancellationReason.WITHDRAWN, OrderEventKind.WITHDRAWN),
    ApprovalStatus.EXPIRED: (CancellationReason.APPROVAL_EXPIRED, OrderEventKind.APPROVAL_EXPIRED),
}


def require_policy_reason(verdict: Verdict, policy_reason: str) -> str:
    """Return the reason to store, which is empty for an offer in policy."""
    if verdict.in_policy:
        return ""
    if not policy_reason:
        raise ReasonRequiredError
    return policy_reason


async def request_approval(locked: LockedOrder, amendment: Amendment | None = None, *, actor: User) -> None:
    """Ask for approval of the order itself or, if given, of its change `amendment`."""
    order, now = locked.order, locked.now
    subject = amendment.get_change() if amendment else order
    details = subject.offer.details
    approval = Approval(
        company_id=order.company_id,
        kind=ApprovalKind.CHANGE if amendment else ApprovalKind.ORDER,
        requester_id=order.user_id,
        excluded_user_ids=list({order.user_id, actor.id}),
        order_id=order.id,
        amendment_id=amendment.id if amendment else None,
        title=details.title,
        amount_fen=amendment.total_fen if amendment else order.price_fen,
        travel_type=details.type,
        violations=subject.verdict.violations,
        expires_at=details.starts_at if details.starts_at > now else now + IMMEDIATE_SERVICE_TIMEOUT,
        created_at=now,
    )
    await open_approval(locked.session, approval, requester=locked.traveller, now=now)


async def cancel_unapproved(locked: LockedOrder, approval: Approval, *, actor: User | None) -> None:
    """Cancel the order or change of an `approval` that was rejected, was withdrawn or expired."""
    reason, event_kind = ENDINGS[approval.status]
    if approval.amendment_id:
        amendment = await locked.session.get_one(Amendment, approval.amendment_id)
        amendment.status = AmendmentStatus.CANCELLED
    else:
        locked.order.set_status(OrderStatus.CANCELLED)
        locked.order.cancellation_reason = reason
        accounting.set_spent_points(locked, 0)
    await record_event(locked, event_kind, actor=actor, comment=approval.comment)


async def withdraw_pending_approval(locked: LockedOrder, *, actor: User | None) -> None:
    approvals = await list_pending_approvals(locked.session, Approval.order_id == locked.order.id)
    if not approvals:
        raise NothingToWithdrawError
    [approval] = approvals
    await close_approval(
        locked.session, approval, ApprovalStatus.WITHDRAWN, requester=locked.traveller, now=locked.now
    )
    await cancel_unapproved(locked, approval, actor=actor)


def book_approved_order(runtime: Runtime, locked: LockedOrder, offer: SupplierOffer) -> SupplierCall:
    order = locked.order
    accounting.reprice_order(locked, offer, apply_limit(order.verdict.limit, offer))
    order.lowest_price_fen = min(order.lowest_price_fen, offer.price_fen)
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
            "verdict": apply_limit(change.verdict.limit, quote.offer),
            "fare_difference_fen": quote.offer.price_fen - locked.order.price_fen,
        }
    )
    return prepare_amendment_call(runtime, locked, amendment)
