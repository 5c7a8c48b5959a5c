"""A claim with its lines and flags, as its claimant and its approver see it."""

from uuid import UUID

from sqlalchemy import ColumnElement, exists, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased, contains_eager, joinedload

from farelane.approvals.models import Approval
from farelane.approvals.queries import find_latest_progress
from farelane.companies.models import User
from farelane.companies.permissions import Permission, has_permission
from farelane.core.errors import require_found
from farelane.expenses.models import EDITABLE_STATUSES, Claim, ClaimItem, ClaimOrder, ClaimStatus, Receipt
from farelane.expenses.queries import build_claim_visibility_filter, can_record_payment
from farelane.expenses.returns import RETURNABLE_STATUSES
from farelane.expenses.schemas import ClaimDetail, ClaimItemView, ClaimOrderView, ClaimView, StoredItem
from farelane.expenses.views import SELECT_CLAIM_VIEWS, build_claim_view
from farelane.travel.orders.models import Order
from farelane.travel.orders.queries import select_orders

OTHER_ITEM, OTHER_RECEIPT = aliased(ClaimItem), aliased(Receipt)
# The claims of the company's other items that have the same file, or the same invoice number.
OTHER_CLAIM_IDS = (
    select(OTHER_ITEM.claim_id)
    .where(OTHER_ITEM.company_id == ClaimItem.company_id, OTHER_ITEM.id != ClaimItem.id)
    .correlate(ClaimItem, Receipt)
)
FILE_MATCHES = OTHER_CLAIM_IDS.join(OTHER_RECEIPT, OTHER_RECEIPT.id == OTHER_ITEM.receipt_id).where(
    OTHER_RECEIPT.company_id == Receipt.company_id, OTHER_RECEIPT.upload_hash == Receipt.upload_hash
)
INVOICE_MATCHES = OTHER_CLAIM_IDS.where(OTHER_ITEM.invoice_number == ClaimItem.invoice_number)
SELECT_ITEM_LINES = (
    select(ClaimItem, FILE_MATCHES.exists(), INVOICE_MATCHES.exists())
    .outerjoin(ClaimItem.receipt)
    .options(contains_eager(ClaimItem.receipt), joinedload(ClaimItem.company_category))
    .order_by(ClaimItem.line_index)
)
SELECT_CLAIM_DETAILS = SELECT_CLAIM_VIEWS.add_columns(
    exists().where(ClaimOrder.claim_id == Claim.id).label("has_orders"),
    Claim.payment_batch_id,
    Claim.approval_export_id,
)


async def list_order_lines(session: AsyncSession, claim: ClaimView) -> list[ClaimOrderView]:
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


async def list_item_lines(session: AsyncSession, *, viewer: User, claim_id: UUID) -> list[ClaimItemView]:
    rows = (await session.execute(SELECT_ITEM_LINES.where(ClaimItem.claim_id == claim_id))).all()
    has_duplicate = any(is_same_file or is_same_invoice for _, is_same_file, is_same_invoice in rows)
    other_claim_ids = (
        await find_duplicate_claim_ids(session, viewer=viewer, claim_id=claim_id) if has_duplicate else {}
    )
    return [
        ClaimItemView(
            **dict(StoredItem.model_validate(item)),
            is_duplicate_file=is_duplicate_file,
            is_duplicate_invoice=is_duplicate_invoice,
            duplicate_claim_id=other_claim_ids.get(item.id),
        )
        for item, is_duplicate_file, is_duplicate_invoice in rows
    ]


async def find_claim_detail(
    session: AsyncSession, *, viewer: User, claim_id: UUID, is_visible: ColumnElement[bool]
) -> ClaimDetail | None:
    statement = SELECT_CLAIM_DETAILS.where(Claim.id == claim_id, is_visible)
    row = (await session.execute(statement)).first()
    if row is None:
        return None
    claim = build_claim_view(row)
    items = await list_item_lines(session, viewer=viewer, claim_id=claim_id)
    is_claimant = viewer.id == claim.claimant.id
    return ClaimDetail(
        **dict(claim),
        purpose=row.purpose,
        orders=await list_order_lines(session, claim) if row.has_orders else [],
        items=items,
        over_cap_count=sum(item.excess_fen > 0 for item in items),
        duplicate_count=sum(item.is_duplicate_file or item.is_duplicate_invoice for item in items),
        approval=await find_latest_progress(session, Approval.claim_id, claim_id),
        can_edit=is_claimant and claim.status in EDITABLE_STATUSES,
        can_withdraw=is_claimant and claim.status is ClaimStatus.SUBMITTED,
        can_return=has_permission(viewer, Permission.MANAGE_FINANCE)
        and not is_claimant
        and claim.status in RETURNABLE_STATUSES
        and not (row.payment_batch_id or row.approval_export_id),
        payment_batch_id=row.payment_batch_id,
        can_record_payment=row.payment_batch_id is None
        and await can_record_payment(
            session, viewer=viewer, status=claim.status, claimant_id=claim.claimant.id
        ),
    )


async def get_claim_detail(session: AsyncSession, *, viewer: User, claim_id: UUID) -> ClaimDetail:
    """Most viewers open their own claim, which needs none of the costly visibility filter."""
    claim = await find_claim_detail(
        session, viewer=viewer, claim_id=claim_id, is_visible=Claim.user_id == viewer.id
    )
    return require_found(
        claim
        or await find_claim_detail(
            session, viewer=viewer, claim_id=claim_id, is_visible=build_claim_visibility_filter(viewer)
        )
    )
