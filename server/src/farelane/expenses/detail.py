"""A claim with its lines and flags, as its claimant and its approver see it."""

from uuid import UUID

from sqlalchemy import ColumnElement, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager, joinedload, undefer_group

from farelane.approvals.models import Approval
from farelane.approvals.queries import find_latest_progress
from farelane.approvals.schemas import ApprovalProgress
from farelane.companies.models import User
from farelane.companies.permissions import Permission, has_permission
from farelane.core.errors import require_found
from farelane.expenses.models import (
    EDITABLE_STATUSES,
    FILE_MATCHES,
    INVOICE_MATCHES,
    RETURNABLE_STATUSES,
    VIEW_GROUP,
    Claim,
    ClaimItem,
    ClaimOrder,
    ClaimStatus,
)
from farelane.expenses.queries import build_claim_visibility_filter, can_record_payment
from farelane.expenses.schemas import ClaimDetail, ClaimItemView, ClaimOrderView
from farelane.expenses.views import SELECT_CLAIM_VIEWS, build_claim_view
from farelane.travel.orders.models import Order
from farelane.travel.orders.queries import select_orders

SELECT_CLAIM_DETAILS = (
    SELECT_CLAIM_VIEWS.outerjoin(ClaimItem, ClaimItem.claim_id == Claim.id)
    .outerjoin(ClaimItem.receipt)
    .options(
        contains_eager(Claim.items).options(
            undefer_group(VIEW_GROUP),
            contains_eager(ClaimItem.receipt),
            joinedload(ClaimItem.company_category),
        ),
    )
    .order_by(ClaimItem.line_index)
)


async def find_detailed_claim(
    session: AsyncSession, claim_id: UUID, is_visible: ColumnElement[bool]
) -> Claim | None:
    """Load the claim with what `build_claim_detail` reads."""
    claims = await session.scalars(SELECT_CLAIM_DETAILS.where(Claim.id == claim_id, is_visible))
    return claims.unique().one_or_none()


async def list_order_lines(session: AsyncSession, claim: Claim) -> list[ClaimOrderView]:
    if not claim.has_orders:
        return []
    rows = await session.execute(
        select_orders()
        .add_columns(ClaimOrder.saved_net_cost_fen)
        .join(ClaimOrder, ClaimOrder.order_id == Order.id)
        .where(ClaimOrder.claim_id == claim.id)
        .order_by(Order.starts_at, Order.id)
    )
    lines = []
    for order, saved_net_cost_fen in rows:
        amount_fen = order.net_cost_fen if claim.status is ClaimStatus.DRAFT else saved_net_cost_fen
        lines.append(
            ClaimOrderView(order=order, amount_fen=amount_fen, adjustment_fen=order.net_cost_fen - amount_fen)
        )
    return lines


async def find_duplicate_claim_ids(
    session: AsyncSession, *, viewer: User, claim_id: UUID
) -> dict[UUID, UUID]:
    """Return, by item id, another claim with the item's file or invoice number that `viewer` may open."""
    duplicate_claim_id = (
        select(Claim.id)
        .where(Claim.id.in_(union_all(FILE_MATCHES, INVOICE_MATCHES)), Claim.id != claim_id)
        .where(build_claim_visibility_filter(viewer))
        .limit(1)
    )
    statement = select(ClaimItem.id, duplicate_claim_id.scalar_subquery()).outerjoin(ClaimItem.receipt)
    return dict((await session.execute(statement.where(ClaimItem.claim_id == claim_id))).all())


async def list_item_lines(session: AsyncSession, claim: Claim, *, viewer: User) -> list[ClaimItemView]:
    lines = [ClaimItemView.model_validate(item) for item in claim.items]
    if any(line.is_duplicate_file or line.is_duplicate_invoice for line in lines):
        other_claim_ids = await find_duplicate_claim_ids(session, viewer=viewer, claim_id=claim.id)
        for line in lines:
            line.duplicate_claim_id = other_claim_ids[line.id]
    return lines


async def build_claim_detail(
    session: AsyncSession,
    claim: Claim,
    approval: ApprovalProgress | None,
    *,
    viewer: User,
    orders: list[ClaimOrderView] | None = None,
) -> ClaimDetail:
    """`claim` comes from `find_detailed_claim` or `save_claim`. Pass `orders` if they are loaded."""
    items = await list_item_lines(session, claim, viewer=viewer)
    is_claimant = viewer.id == claim.user_id
    return ClaimDetail(
        **dict(build_claim_view(claim)),
        purpose=claim.purpose,
        orders=orders or await list_order_lines(session, claim),
        items=items,
        over_cap_count=sum(item.excess_fen > 0 for item in items),
        duplicate_count=sum(item.is_duplicate_file or item.is_duplicate_invoice for item in items),
        approval=approval,
        can_edit=is_claimant and claim.status in EDITABLE_STATUSES,
        can_withdraw=is_claimant and claim.status is ClaimStatus.SUBMITTED,
        can_return=has_permission(viewer, Permission.MANAGE_FINANCE)
        and not is_claimant
        and claim.status in RETURNABLE_STATUSES
        and not (claim.payment_batch_id or claim.approval_export_id),
        payment_batch_id=claim.payment_batch_id,
        can_record_payment=claim.payment_batch_id is None
        and await can_record_payment(session, viewer, claim),
    )


async def get_claim_detail(session: AsyncSession, *, viewer: User, claim_id: UUID) -> ClaimDetail:
    """Most viewers open their own claim, which needs none of the costly visibility filter."""
    claim = require_found(
        await find_detailed_claim(session, claim_id, Claim.user_id == viewer.id)
        or await find_detailed_claim(session, claim_id, build_claim_visibility_filter(viewer))
    )
    approval = await find_latest_progress(session, Approval.claim_id, claim_id)
    return await build_claim_detail(session, claim, approval, viewer=viewer)
