"""A claim with its lines and flags, as its claimant and its approver see it."""

from functools import cache
from uuid import UUID

from sqlalchemy import Select, Uuid, bindparam, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased, contains_eager

from farelane.approvals.models import Approval
from farelane.approvals.queries import find_latest_progress
from farelane.companies.access import ViewerParameters, bind_viewer
from farelane.companies.models import Role, User
from farelane.core.errors import require_found
from farelane.core.schemas import build_schema
from farelane.expenses.models import EDITABLE_STATUSES, Claim, ClaimItem, ClaimOrder, ClaimStatus, Receipt
from farelane.expenses.queries import build_claim_visibility_filter, can_record_payment, find_visible_claim
from farelane.expenses.schemas import ClaimDetail, ClaimItemView, ClaimOrderView
from farelane.travel.orders.models import Order
from farelane.travel.orders.queries import ORDER_VIEW

SELECT_ORDER_LINES = (
    select(ORDER_VIEW, ClaimOrder.saved_net_cost_fen)
    .join_from(Order, ClaimOrder, ClaimOrder.order_id == Order.id)
    .where(ClaimOrder.claim_id == bindparam("claim_id"))
    .order_by(Order.starts_at, Order.id)
)


async def list_order_lines(session: AsyncSession, claim: Claim) -> list[ClaimOrderView]:
    lines = []
    for order, saved_net_cost_fen in await session.execute(SELECT_ORDER_LINES, {"claim_id": claim.id}):
        amount_fen = order.net_cost_fen if claim.status is ClaimStatus.DRAFT else saved_net_cost_fen
        lines.append(
            ClaimOrderView(order=order, amount_fen=amount_fen, adjustment_fen=order.net_cost_fen - amount_fen)
        )
    return lines


@cache
def select_item_lines(role: Role) -> Select[ClaimItem, bool, bool, UUID]:
    viewer, claim_id = ViewerParameters(role), bindparam("claim_id", type_=Uuid())
    other_item, other_receipt = aliased(ClaimItem), aliased(Receipt)
    other_items = (
        select(other_item.claim_id)
        .where(other_item.company_id == viewer.company_id, other_item.id != ClaimItem.id)
        .correlate(ClaimItem, Receipt)
    )
    file_matches = other_items.join(other_receipt, other_receipt.id == other_item.receipt_id).where(
        other_receipt.company_id == viewer.company_id, other_receipt.upload_hash == Receipt.upload_hash
    )
    invoice_matches = other_items.where(other_item.invoice_number == ClaimItem.invoice_number)
    duplicate_claim_id = (
        select(Claim.id)
        .where(Claim.id.in_(union_all(file_matches, invoice_matches)), Claim.id != claim_id)
        .where(build_claim_visibility_filter(viewer))
        .limit(1)
        .scalar_subquery()
    )
    return (
        select(ClaimItem, file_matches.exists(), invoice_matches.exists(), duplicate_claim_id)
        .outerjoin(ClaimItem.receipt)
        .options(contains_eager(ClaimItem.receipt))
        .where(ClaimItem.claim_id == claim_id)
        .order_by(ClaimItem.line_index)
        .execution_options(populate_existing=True)
    )


async def list_item_lines(session: AsyncSession, *, viewer: User, claim: Claim) -> list[ClaimItemView]:
    rows = await session.execute(select_item_lines(viewer.role), bind_viewer(viewer, claim_id=claim.id))
    return [
        build_schema(
            ClaimItemView,
            item,
            is_duplicate_file=is_duplicate_file,
            is_duplicate_invoice=is_duplicate_invoice,
            duplicate_claim_id=other_claim_id,
        )
        for item, is_duplicate_file, is_duplicate_invoice, other_claim_id in rows
    ]


async def find_claim_detail(session: AsyncSession, *, viewer: User, claim_id: UUID) -> ClaimDetail | None:
    claim = await find_visible_claim(session, viewer=viewer, claim_id=claim_id)
    if claim is None:
        return None
    items = await list_item_lines(session, viewer=viewer, claim=claim)
    is_claimant = viewer.id == claim.user_id
    return build_schema(
        ClaimDetail,
        claim,
        orders=await list_order_lines(session, claim),
        items=items,
        over_cap_count=sum(item.excess_fen > 0 for item in items),
        duplicate_count=sum(item.is_duplicate_file or item.is_duplicate_invoice for item in items),
        approval=await find_latest_progress(session, Approval.claim_id, claim_id),
        can_edit=is_claimant and claim.status in EDITABLE_STATUSES,
        can_withdraw=is_claimant and claim.status is ClaimStatus.SUBMITTED,
        can_record_payment=await can_record_payment(session, viewer=viewer, claim=claim),
    )


async def get_claim_detail(session: AsyncSession, *, viewer: User, claim_id: UUID) -> ClaimDetail:
    return require_found(await find_claim_detail(session, viewer=viewer, claim_id=claim_id))
