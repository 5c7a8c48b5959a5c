"""Applies a decision to the trip, order, change or claim that waits for it."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import func
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.approvals.directory import lock_routing
from farelane.approvals.models import Approval, ApprovalKind, ApprovalStatus
from farelane.approvals.routing import can_decide
from farelane.approvals.schemas import ApprovalProgress
from farelane.approvals.service import decide_step, lock_approval
from farelane.approvals.steps import ApprovalStep, StepStatus
from farelane.audit.actions import AuditAction
from farelane.audit.fields import AuditField
from farelane.audit.service import Subject, record_audit_entry
from farelane.companies.access import LOCK_USERS
from farelane.companies.models import User
from farelane.expenses.payments import apply_claim_decision
from farelane.policies.schemas import Violation
from farelane.runtime import Runtime
from farelane.supplier_calls import call_supplier
from farelane.suppliers.schemas import ChangeQuote, Rejection
from farelane.travel.checkout.errors import NoAlternativeError
from farelane.travel.fulfilment import outcomes
from farelane.travel.fulfilment.approved_orders import RepricedOrders, book_approved_orders, reprice_orders
from farelane.travel.fulfilment.locked_order import lock_order, record_history
from farelane.travel.fulfilment.operations import SupplierCall, execute_calls
from farelane.travel.fulfilment.pending_approval import (
    cancel_unapproved,
    confirm_approved_change,
    lock_requester,
    reevaluate_change,
)
from farelane.travel.orders.models import Amendment, HistoryEntryKind, Order
from farelane.travel.orders.rules import calculate_change_total
from farelane.travel.trips.changes import apply_change_decision
from farelane.travel.trips.models import TripStatus
from farelane.travel.trips.service import set_trip_status
from farelane.workflows.decisions.errors import (
    ApprovalClosedError,
    NotAssignedError,
    OwnApprovalError,
    PriceIncreasedError,
)
from farelane.workflows.decisions.inbox import (
    build_approval_detail,
    get_approval_detail,
    get_visible_approval,
    require_visible,
)
from farelane.workflows.decisions.schemas import ApprovalDetail, Decision, DecisionForm
from farelane.workflows.decisions.subjects import (
    ApprovalSubject,
    find_blocker,
    find_latest_approval,
    list_lines,
    load_subject,
)

LOCK_TRIP_OR_CLAIM_REQUESTERS = (
    LOCK_USERS.add_columns(func.jsonb_array_length(Approval.steps))
    .join(Approval, Approval.requester_id == User.id)
    .where(Approval.order_id.is_(None))
    .with_for_update(of=User, key_share=True)
)


@dataclass(frozen=True)
class Repricing:
    result: RepricedOrders | ChangeQuote | Rejection
    amount_fen: int
    violations: list[Violation]


async def attach_alternative(session: AsyncSession, approval: Approval) -> None:
    """Suggest the snapshot on the rejected `approval`'s order. The caller holds the requester's lock."""
    order = await session.get_one(Order, approval.order_id) if approval.kind is ApprovalKind.ORDER else None
    if order is None or order.alternative is None:
        raise NoAlternativeError
    order.is_alternative_suggested = True


def audit_decision(
    session: AsyncSession,
    approval: Approval,
    step: ApprovalStep,
    *,
    requester: User,
    decider: User,
    now: datetime,
) -> None:
    is_approved = step.status is StepStatus.APPROVED
    principal = step.decider.on_behalf_of if step.decider else None
    record_audit_entry(
        session,
        AuditAction.REQUEST_APPROVED if is_approved else AuditAction.REQUEST_REJECTED,
        actor=decider,
        subject=Subject(approval.id, approval.title),
        before={AuditField.APPROVAL_STATUS: ApprovalStatus.PENDING},
        after={
            AuditField.EMPLOYEE: requester.name,
            AuditField.APPROVAL_KIND: approval.kind,
            AuditField.AMOUNT_FEN: approval.amount_fen,
            AuditField.APPROVAL_STATUS: approval.status,
            AuditField.ON_BEHALF_OF: principal.name if principal else None,
            AuditField.COMMENT: step.comment,
        },
        now=now,
    )


def require_decidable(approval: Approval, form: DecisionForm, *, decider: User, now: datetime) -> int:
    """Return the index of the pending step."""
    if decider.id in approval.excluded_user_ids:
        raise OwnApprovalError
    step_index = approval.step_index
    if step_index is None or form.step_index not in (None, step_index) or approval.has_expired(now):
        raise ApprovalClosedError
    if not can_decide(decider, approval):
        raise ApprovalClosedError if decider.id in approval.decider_ids else NotAssignedError
    return step_index


async def record_decision(
    session: AsyncSession,
    approval_id: UUID,
    form: DecisionForm,
    *,
    requester: User,
    decider: User,
    step_count: int,
    now: datetime,
    repricing: Repricing | None = None,
) -> tuple[Approval, ApprovalSubject]:
    """Decide the pending step, and leave the subject unchanged. The caller holds the requester's lock."""
    if step_count > 1:
        await lock_routing(session, decider.company_id, is_exclusive=False)
    approval = await lock_approval(session, approval_id)
    await require_visible(session, approval, viewer=decider)
    step_index = require_decidable(approval, form, decider=decider, now=now)
    is_approved = form.decision is Decision.APPROVE
    subject = await load_subject(session, viewer=decider, approval=approval)
    if is_approved and (blocker := await find_blocker(session, approval, subject, now=now)):
        raise blocker
    if repricing:
        approval.amount_fen = repricing.amount_fen
        approval.violations = repricing.violations
    if form.suggests_alternative and not is_approved:
        await attach_alternative(session, approval)
    await decide_step(
        session,
        approval,
        is_approved=is_approved,
        requester=requester,
        decider=decider,
        comment=form.comment,
        now=now,
    )
    audit_decision(
        session, approval, approval.steps[step_index], requester=requester, decider=decider, now=now
    )
    return approval, subject


async def decide_approval(
    runtime: Runtime, approval_id: UUID, *, decider: User, form: DecisionForm
) -> ApprovalDetail:
    """A trip or a claim needs no supplier, so one transaction decides it."""
    statement = LOCK_TRIP_OR_CLAIM_REQUESTERS.where(
        Approval.id == approval_id, Approval.company_id == decider.company_id
    )
    async with runtime.sessions.begin() as session:
        if row := (await session.execute(statement)).first():
            (requester, step_count), now = row, runtime.get_now()
            approval, subject = await record_decision(
                session,
                approval_id,
                form,
                requester=requester,
                decider=decider,
                step_count=step_count,
                now=now,
            )
            approval.decided_lines = list_lines(approval, subject)
            latest = await apply_request_decision(session, approval, subject, requester=requester, now=now)
            return await build_approval_detail(session, approval, subject, latest, viewer=decider, now=now)
        approval = await get_visible_approval(session, viewer=decider, approval_id=approval_id)
    return await decide_order(runtime, approval, decider=decider, form=form)


async def decide_order(
    runtime: Runtime, approval: Approval, *, decider: User, form: DecisionForm
) -> ApprovalDetail:
    """Decide orders or a change. `approval` was read without a lock, by a session that has ended."""
    require_decidable(approval, form, decider=decider, now=runtime.get_now())
    repricing = await reprice_subject(runtime, approval) if form.decision is Decision.APPROVE else None
    if repricing and not isinstance(repricing.result, Rejection) and repricing.amount_fen > form.amount_fen:
        raise PriceIncreasedError(repricing.amount_fen)

    async with runtime.sessions.begin() as session:
        now = runtime.get_now()
        approval, subject = await record_decision(
            session,
            approval.id,
            form,
            requester=await lock_requester(session, approval, now=now),
            decider=decider,
            step_count=len(approval.steps),
            now=now,
            repricing=repricing,
        )
        calls = await apply_order_decision(runtime, session, approval, repricing, decider=decider)
        approval.decided_lines = list_lines(approval, subject)
    await execute_calls(runtime, calls)
    async with runtime.read_sessions() as session:
        return await get_approval_detail(session, viewer=decider, approval_id=approval.id, now=now)


async def apply_request_decision(
    session: AsyncSession, approval: Approval, subject: ApprovalSubject, *, requester: User, now: datetime
) -> ApprovalProgress | None:
    """Apply a closing decision to the trip or claim. Return its latest approval."""
    if approval.status is ApprovalStatus.PENDING:
        return await find_latest_approval(session, approval)
    is_approved = approval.status is ApprovalStatus.APPROVED
    if subject.claim:
        await apply_claim_decision(
            session, subject.claim, claimant=requester, is_approved=is_approved, now=now
        )
    elif subject.trip and subject.trip_change:
        await apply_change_decision(
            session, subject.trip, subject.trip_change, is_approved=is_approved, now=now
        )
    elif subject.trip:
        status = TripStatus.APPROVED if is_approved else TripStatus.REJECTED
        await set_trip_status(session, subject.trip, status, informed_user_id=requester.id, now=now)
    return ApprovalProgress.model_validate(approval)


async def apply_order_decision(
    runtime: Runtime, session: AsyncSession, approval: Approval, repricing: Repricing | None, *, decider: User
) -> list[SupplierCall]:
    """Apply a closing decision to the orders or change. Return the calls to make after the commit."""
    if approval.status is ApprovalStatus.PENDING:
        return []
    locked = await lock_order(session, approval.order_id, now=runtime.get_now())
    if repricing is None:
        await cancel_unapproved(locked, approval, actor=decider)
        return []
    result = repricing.result
    if isinstance(result, RepricedOrders):
        return await book_approved_orders(runtime, locked, approval, result, decider=decider)
    await record_history(locked, HistoryEntryKind.APPROVED, actor=decider, comment=approval.comment)
    amendment = await session.get_one(Amendment, approval.amendment_id)
    if isinstance(result, ChangeQuote):
        return [confirm_approved_change(runtime, locked, amendment, result)]
    await outcomes.fail_amendment(locked, amendment, result.reason)
    return []


async def reprice_subject(runtime: Runtime, approval: Approval) -> Repricing:
    """Fetch the current price of the approval's order or change."""
    async with runtime.read_sessions() as session:
        order = await session.get_one(Order, approval.order_id)
        amendment = await session.get(Amendment, approval.amendment_id) if approval.amendment_id else None
    if amendment is None:
        result = await reprice_orders(runtime, approval.id)
        return Repricing(result, result.amount_fen, result.violations)
    change = amendment.get_change()
    quote = await call_supplier(
        runtime, runtime.gateway.quote_change(order.supplier_booking_id, change.offer.id)
    )
    if isinstance(quote, Rejection):
        return Repricing(quote, approval.amount_fen, approval.violations)
    violations = reevaluate_change(order, change, quote).violations
    return Repricing(quote, calculate_change_total(order, quote), violations)
