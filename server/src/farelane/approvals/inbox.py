from uuid import UUID

from sqlalchemy import Select, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.approvals.models import Approval
from farelane.approvals.progress import LOAD_PEOPLE, list_assignees
from farelane.approvals.routing import build_decidable_filter
from farelane.approvals.schemas import ApprovalDetail, InboxFilter
from farelane.companies.access import build_visibility_filter
from farelane.companies.models import User
from farelane.core.errors import require_found
from farelane.core.schemas import build_schema
from farelane.expenses.detail import find_claim_detail
from farelane.orders.models import Amendment, Order
from farelane.orders.views import find_linked_order, select_orders
from farelane.trips.models import Trip
from farelane.trips.queries import build_draft_filter, select_trips


def select_inbox(viewer: User, inbox_filter: InboxFilter) -> Select[Approval]:
    is_pending = inbox_filter is InboxFilter.PENDING
    condition = build_decidable_filter(viewer) if is_pending else Approval.decider_id == viewer.id
    return select(Approval).options(*LOAD_PEOPLE).where(condition)


async def count_pending_approvals(session: AsyncSession, viewer: User) -> int:
    statement = select(func.count()).select_from(Approval).where(build_decidable_filter(viewer))
    return (await session.execute(statement)).scalar_one()


async def get_visible_approval(session: AsyncSession, *, viewer: User, approval_id: UUID) -> Approval:
    is_visible = or_(
        build_visibility_filter(viewer, company_id=Approval.company_id, user_id=Approval.requester_id),
        Approval.decider_id == viewer.id,
    )
    statement = select(Approval).options(*LOAD_PEOPLE).where(Approval.id == approval_id, is_visible)
    return require_found(await session.scalar(statement.execution_options(populate_existing=True)))


async def can_decide(session: AsyncSession, *, viewer: User, approval_id: UUID) -> bool:
    statement = select(Approval.id).where(Approval.id == approval_id, build_decidable_filter(viewer))
    return await session.scalar(statement) is not None


async def get_approval_detail(session: AsyncSession, *, viewer: User, approval_id: UUID) -> ApprovalDetail:
    approval = await get_visible_approval(session, viewer=viewer, approval_id=approval_id)
    order = (
        await session.scalar(select_orders().where(Order.id == approval.order_id))
        if approval.order_id
        else None
    )
    trip_id = order.trip_id if order else approval.trip_id
    trip_statement = select_trips().where(Trip.id == trip_id, build_draft_filter(viewer))
    claim_id = approval.claim_id
    requested_order = None if approval.amendment_id else order
    return build_schema(
        ApprovalDetail,
        approval,
        assignees=await list_assignees(session, approval),
        can_decide=await can_decide(session, viewer=viewer, approval_id=approval_id),
        trip=await session.scalar(trip_statement) if trip_id else None,
        order=order,
        excess_fen=max(0, requested_order.price_fen - requested_order.cap_fen) if requested_order else 0,
        alternative=requested_order.alternative if requested_order else None,
        is_alternative_suggested=requested_order is not None and requested_order.is_alternative_suggested,
        linked_order=await find_linked_order(session, order) if order and not approval.amendment_id else None,
        claim=await find_claim_detail(session, viewer=viewer, claim_id=claim_id) if claim_id else None,
        amendment=await session.get(Amendment, approval.amendment_id) if approval.amendment_id else None,
    )
