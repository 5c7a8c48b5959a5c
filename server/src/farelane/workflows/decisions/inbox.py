from datetime import datetime
from uuid import UUID

from sqlalchemy import or_
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.approvals.models import Approval, ApprovalAssignee, ApprovalKind
from farelane.approvals.queries import build_decidable_filter, select_approvals, select_assigned_ids
from farelane.approvals.routing import can_decide, can_forward
from farelane.companies.access import build_visibility_filter
from farelane.companies.models import CostCentre, User
from farelane.core.errors import require_found
from farelane.core.pagination import Page, PageRequest, fetch_newest_first
from farelane.travel.budgets.usage import get_current_period, get_usage
from farelane.travel.fulfilment.eligibility import find_approval_refusal
from farelane.workflows.decisions.schemas import (
    ApprovalDetail,
    ApprovalView,
    InboxFilter,
    InboxItem,
    RemainingBudgetView,
)
from farelane.workflows.decisions.subjects import (
    ApprovalSubject,
    find_trip_refusal,
    is_outdated,
    load_subject,
)


def is_routine(approval: Approval, viewer: User) -> bool:
    """An order or a change has a violation, or is for a guest."""
    return viewer.id in approval.assignee_ids and not (approval.order_id or approval.claim_flags)


async def list_approvals(
    session: AsyncSession, *, viewer: User, inbox_filter: InboxFilter, page: PageRequest
) -> Page[InboxItem]:
    condition = (
        build_decidable_filter(viewer)
        if inbox_filter is InboxFilter.PENDING
        else Approval.id.in_(select_assigned_ids(viewer, ApprovalAssignee.has_decided.expression))
    )
    rows = await fetch_newest_first(session, Approval, select_approvals().where(condition), page)
    items = [
        InboxItem(**dict(ApprovalView.model_validate(row)), is_routine=is_routine(row, viewer))
        for row in rows.items
    ]
    return Page[InboxItem](items=items, next_cursor=rows.next_cursor)


async def get_visible_approval(session: AsyncSession, *, viewer: User, approval_id: UUID) -> Approval:
    is_visible = or_(
        build_visibility_filter(viewer, company_id=Approval.company_id, user_id=Approval.requester_id),
        select_assigned_ids(viewer).where(ApprovalAssignee.approval_id == approval_id).exists(),
    )
    return require_found(
        await session.scalar(select_approvals().where(Approval.id == approval_id, is_visible))
    )


async def get_approval_to_decide(session: AsyncSession, *, decider: User, approval_id: UUID) -> Approval:
    """Whoever can decide an approval can see it, so only a refusal needs the costlier visibility check."""
    approval = await session.get(Approval, approval_id)
    if approval and approval.company_id == decider.company_id and can_decide(decider, approval):
        return approval
    return await get_visible_approval(session, viewer=decider, approval_id=approval_id)


async def find_remaining_budget(
    session: AsyncSession, approval: Approval, subject: ApprovalSubject, *, now: datetime
) -> RemainingBudgetView | None:
    record = subject.orders[0] if subject.orders else subject.trip
    cost_centre = (
        await session.get(CostCentre, record.cost_centre_id) if record and record.cost_centre_id else None
    )
    if cost_centre is None or cost_centre.monthly_budget_fen is None or not cost_centre.is_active:
        return None
    usage = await get_usage(
        session, cost_centre, await get_current_period(session, approval.company_id, now=now)
    )
    # The usage includes pending orders and changes, but not trips.
    own_fen = max(0, approval.amount_fen) if subject.orders else 0
    return RemainingBudgetView(
        cost_centre_name=cost_centre.name,
        budget_fen=cost_centre.monthly_budget_fen,
        remaining_fen=usage.get_remaining_fen(cost_centre.monthly_budget_fen) + own_fen,
    )


async def build_approval_detail(
    session: AsyncSession, approval: Approval, subject: ApprovalSubject, *, viewer: User, now: datetime
) -> ApprovalDetail:
    is_decidable, outdated = can_decide(viewer, approval), is_outdated(approval, subject)
    requested_trip = subject.trip if approval.kind is ApprovalKind.TRIP else None
    refusal = (
        find_trip_refusal(requested_trip, subject.trip_change, now)
        if requested_trip and is_decidable
        else None
    )
    if subject.orders and is_decidable:
        refusal = await find_approval_refusal(session, subject.orders, subject.amendment)
    requested_orders = [] if subject.amendment else subject.orders
    order = requested_orders[0] if requested_orders else None
    caps_fen = [requested.cap_fen for requested in requested_orders]
    return ApprovalDetail(
        **dict(ApprovalView.model_validate(approval)),
        earlier_rejection=subject.latest.earlier_rejection if subject.latest and not outdated else None,
        can_decide=is_decidable,
        can_forward=can_forward(viewer, approval),
        blocker=refusal.text if refusal else None,
        budget=await find_remaining_budget(session, approval, subject, now=now) if is_decidable else None,
        limit_fen=sum(caps_fen) if caps_fen and all(caps_fen) else None,
        is_outdated=outdated,
        decided_lines=approval.decided_lines,
        trip=None if outdated and requested_trip else subject.trip,
        trip_change=subject.trip_change,
        claim=None if outdated else subject.claim,
        order=subject.orders[0] if subject.orders else None,
        orders=requested_orders,
        amendment=subject.amendment,
        excess_fen=max(0, order.price_fen - order.cap_fen) if order else 0,
        alternative=order.alternative if order else None,
        is_alternative_suggested=order is not None and order.is_alternative_suggested,
    )


async def get_approval_detail(
    session: AsyncSession, *, viewer: User, approval_id: UUID, now: datetime
) -> ApprovalDetail:
    approval = await get_visible_approval(session, viewer=viewer, approval_id=approval_id)
    subject = await load_subject(session, viewer=viewer, approval=approval)
    return await build_approval_detail(session, approval, subject, viewer=viewer, now=now)
