from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import and_, exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.approvals.models import Approval, ApprovalAssignee, ApprovalKind
from farelane.approvals.queries import build_decidable_filter, select_assigned_ids
from farelane.approvals.routing import can_decide, can_forward
from farelane.approvals.schemas import ApprovalProgress
from farelane.companies.access import build_visibility_filter
from farelane.companies.models import CostCentre, User
from farelane.core.errors import require_found
from farelane.core.pagination import Page, PageRequest, fetch_newest_first
from farelane.expenses.detail import build_claim_detail
from farelane.travel.budgets.checks import RemainingBudget, find_budget, get_budgeted_id, load_budgets
from farelane.travel.trips.models import Trip, TripChange, TripTraveller
from farelane.workflows.decisions.schemas import (
    ApprovalDetail,
    ApprovalView,
    InboxFilter,
    InboxItem,
)
from farelane.workflows.decisions.subjects import (
    ApprovalSubject,
    find_blocker,
    find_latest_approval,
    find_trip_blocker,
    is_outdated,
    load_subject,
)

HAS_ACTIVE_TRAVELLER = exists().where(
    TripTraveller.trip_id == Trip.id, TripTraveller.user_id == User.id, User.is_active
)
IS_BUDGETED_COST_CENTRE = and_(
    CostCentre.id == Trip.cost_centre_id, CostCentre.is_active, CostCentre.monthly_budget_fen.is_not(None)
)


async def filter_routine_ids(
    session: AsyncSession, approvals: Sequence[Approval], *, viewer: User, now: datetime
) -> set[UUID]:
    """Return those that `viewer` may approve without opening them.

    That excludes an order or a change, which has a violation or is for a guest, a claim with a flag, and a
    trip that can only be rejected or is above its cost centre's remaining budget.
    """
    candidate_by_id = {
        approval.id: approval
        for approval in approvals
        if viewer.id in approval.assignee_ids and not (approval.order_id or approval.claim_flags)
    }
    routine_ids = set(candidate_by_id)
    if not any(approval.trip_id for approval in candidate_by_id.values()):
        return routine_ids
    statement = (
        select(Approval.id, Trip, TripChange.plan, HAS_ACTIVE_TRAVELLER, CostCentre.id.label("budgeted_id"))
        .join_from(Approval, Trip, Trip.id == Approval.trip_id)
        .outerjoin(TripChange, TripChange.approval_id == Approval.id)
        .outerjoin(CostCentre, IS_BUDGETED_COST_CENTRE)
        .where(Approval.id.in_(routine_ids))
    )
    rows = (await session.execute(statement)).all()
    budgets = await load_budgets(session, [row.budgeted_id for row in rows if row.budgeted_id], now=now)
    for approval_id, trip, changed_plan, has_active_traveller, budgeted_id in rows:
        blocker = find_trip_blocker(
            changed_plan or trip.plan, has_active_traveller=has_active_traveller, now=now
        )
        budget = budgets.get(budgeted_id)
        if blocker or (budget and budget.list_violations(candidate_by_id[approval_id].amount_fen)):
            routine_ids.remove(approval_id)
    return routine_ids


async def list_approvals(
    session: AsyncSession, *, viewer: User, inbox_filter: InboxFilter, page: PageRequest, now: datetime
) -> Page[InboxItem]:
    condition = (
        build_decidable_filter(viewer)
        if inbox_filter is InboxFilter.PENDING
        else Approval.id.in_(select_assigned_ids(viewer, ApprovalAssignee.has_decided.expression))
    )
    rows = await fetch_newest_first(session, Approval, select(Approval).where(condition), page)
    routine_ids = await filter_routine_ids(session, rows.items, viewer=viewer, now=now)
    items = [
        InboxItem(**dict(ApprovalView.model_validate(row)), is_routine=row.id in routine_ids)
        for row in rows.items
    ]
    return Page[InboxItem](items=items, next_cursor=rows.next_cursor)


async def require_visible(session: AsyncSession, approval: Approval, *, viewer: User) -> None:
    """The steps show that an assignee or a decider may see it, so only others need the costly filter."""
    if viewer.id in approval.assignee_ids | approval.decider_ids:
        return
    is_visible = or_(
        build_visibility_filter(viewer, company_id=Approval.company_id, user_id=Approval.requester_id),
        select_assigned_ids(viewer).where(ApprovalAssignee.approval_id == approval.id).exists(),
    )
    require_found(await session.scalar(select(Approval.id).where(Approval.id == approval.id, is_visible)))


async def get_visible_approval(session: AsyncSession, *, viewer: User, approval_id: UUID) -> Approval:
    approval = require_found(await session.get(Approval, approval_id))
    await require_visible(session, approval, viewer=viewer)
    return approval


async def find_remaining_budget(
    session: AsyncSession, approval: Approval, subject: ApprovalSubject, *, now: datetime
) -> RemainingBudget | None:
    record = subject.orders[0] if subject.orders else subject.trip
    cost_centre = (
        await session.get(CostCentre, record.cost_centre_id) if record and record.cost_centre_id else None
    )
    budget = await find_budget(session, get_budgeted_id(cost_centre), now=now)
    # The usage includes pending orders and changes, but not trips.
    return budget.add_back(max(0, approval.amount_fen)) if budget and subject.orders else budget


async def build_approval_detail(
    session: AsyncSession,
    approval: Approval,
    subject: ApprovalSubject,
    latest: ApprovalProgress | None,
    *,
    viewer: User,
    now: datetime,
) -> ApprovalDetail:
    """`latest` is the latest approval of the same trip or claim."""
    is_decidable, outdated = can_decide(viewer, approval), is_outdated(approval, subject, latest)
    blocker = await find_blocker(session, approval, subject, now=now) if is_decidable else None
    claim = None
    if subject.claim and not outdated:
        claim = await build_claim_detail(
            session, subject.claim, latest, viewer=viewer, orders=subject.claim_orders
        )
    requested_orders = [] if subject.amendment else subject.orders
    order = requested_orders[0] if requested_orders else None
    caps_fen = [requested.cap_fen for requested in requested_orders]
    return ApprovalDetail(
        **dict(ApprovalView.model_validate(approval)),
        earlier_rejection=latest.earlier_rejection if latest and not outdated else None,
        can_decide=is_decidable,
        can_forward=can_forward(viewer, approval),
        blocker=blocker.text if blocker else None,
        budget=await find_remaining_budget(session, approval, subject, now=now) if is_decidable else None,
        limit_fen=sum(caps_fen) if caps_fen and all(caps_fen) else None,
        is_outdated=outdated,
        decided_lines=approval.decided_lines,
        trip=None if outdated and approval.kind is ApprovalKind.TRIP else subject.trip,
        trip_change=subject.trip_change,
        claim=claim,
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
    latest = await find_latest_approval(session, approval)
    return await build_approval_detail(session, approval, subject, latest, viewer=viewer, now=now)
