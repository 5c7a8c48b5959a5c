from uuid import UUID

from sqlalchemy import or_
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.approvals.models import Approval
from farelane.approvals.queries import list_pending_deciders, select_approvals
from farelane.approvals.routing import build_decidable_filter, filter_assignees
from farelane.companies.access import build_visibility_filter
from farelane.companies.models import User
from farelane.core.errors import require_found
from farelane.core.pagination import Page, PageRequest, fetch_newest_first
from farelane.expenses.detail import find_claim_detail
from farelane.travel.orders.models import Amendment, Order
from farelane.travel.orders.queries import select_orders
from farelane.travel.trips.queries import find_shared_trip
from farelane.workflows.decisions.schemas import ApprovalDetail, ApprovalView, InboxFilter


async def list_approvals(
    session: AsyncSession, *, viewer: User, inbox_filter: InboxFilter, page: PageRequest
) -> Page[ApprovalView]:
    is_pending = inbox_filter is InboxFilter.PENDING
    condition = build_decidable_filter(viewer) if is_pending else Approval.decider_id == viewer.id
    rows = await fetch_newest_first(session, Approval, select_approvals().where(condition), page)
    return Page[ApprovalView].model_validate(rows)


async def get_visible_approval(session: AsyncSession, *, viewer: User, approval_id: UUID) -> Approval:
    is_visible = or_(
        build_visibility_filter(viewer, company_id=Approval.company_id, user_id=Approval.requester_id),
        Approval.decider_id == viewer.id,
    )
    return require_found(
        await session.scalar(select_approvals().where(Approval.id == approval_id, is_visible))
    )


async def get_approval_detail(session: AsyncSession, *, viewer: User, approval_id: UUID) -> ApprovalDetail:
    approval = await get_visible_approval(session, viewer=viewer, approval_id=approval_id)
    order = (
        await session.scalar(select_orders().where(Order.id == approval.order_id))
        if approval.order_id
        else None
    )
    trip_id = order.trip_id if order else approval.trip_id
    claim_id = approval.claim_id
    requested_order = None if approval.amendment_id else order
    covered_orders = select_orders().where(Order.approval_id == approval.id).order_by(Order.id)
    deciders = await list_pending_deciders(session, approval)
    return ApprovalDetail(
        **dict(ApprovalView.model_validate(approval)),
        assignees=filter_assignees(deciders, approval.requester),
        can_decide=any(decider.id == viewer.id for decider in deciders),
        trip=await find_shared_trip(session, viewer=viewer, trip_id=trip_id) if trip_id else None,
        order=order,
        excess_fen=max(0, requested_order.price_fen - requested_order.cap_fen) if requested_order else 0,
        alternative=requested_order.alternative if requested_order else None,
        is_alternative_suggested=requested_order is not None and requested_order.is_alternative_suggested,
        orders=(await session.scalars(covered_orders)).all() if requested_order else [],
        claim=await find_claim_detail(session, viewer=viewer, claim_id=claim_id) if claim_id else None,
        amendment=await session.get(Amendment, approval.amendment_id) if approval.amendment_id else None,
    )
