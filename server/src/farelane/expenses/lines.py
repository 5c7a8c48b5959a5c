"""Writes a claim's orders and items. Callers hold the claimant's lock."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.companies.models import User
from farelane.core.errors import InvalidFieldError
from farelane.core.language import LocalizedText
from farelane.expenses.caps import calculate_item_cap
from farelane.expenses.errors import OrderAlreadyClaimedError
from farelane.expenses.models import Claim, ClaimItem, ClaimOrder, Receipt
from farelane.expenses.queries import build_confirmed_order_filter
from farelane.expenses.receipts import UNATTACHED_RETENTION
from farelane.expenses.schemas import ClaimForm
from farelane.policies.queries import get_user_policy
from farelane.travel.orders.models import ORDER_NET_COST_FEN, Order
from farelane.travel.trips.models import Trip

# A date is in the future only if it has not begun in any time zone.
MAX_UTC_OFFSET = timedelta(hours=14)
UNKNOWN_ORDER = LocalizedText(en="Choose from your own confirmed orders.", zh="请选择你本人已确认的订单。")
RECEIPT_REQUIRED = LocalizedText(en="Add a photo or PDF of the receipt.", zh="请添加票据的照片或 PDF。")
UNKNOWN_RECEIPT = LocalizedText(en="Upload this receipt again.", zh="请重新上传该票据。")
FUTURE_DATE = LocalizedText(en="This date is in the future.", zh="日期不能晚于今天。")


async def delete_lines(session: AsyncSession, claim: Claim, *, now: datetime) -> None:
    """Release the claim's orders, and schedule the deletion of receipts that no other claim references."""
    await session.execute(delete(ClaimOrder).where(ClaimOrder.claim_id == claim.id))
    receipt_ids = await session.scalars(
        delete(ClaimItem).where(ClaimItem.claim_id == claim.id).returning(ClaimItem.receipt_id)
    )
    is_attached = select(ClaimItem.id).where(ClaimItem.receipt_id == Receipt.id).exists()
    await session.execute(
        update(Receipt)
        .where(Receipt.id.in_([receipt_id for receipt_id in receipt_ids if receipt_id]), ~is_attached)
        .values(delete_due_at=now + UNATTACHED_RETENTION)
    )


async def build_order_lines(session: AsyncSession, claim: Claim, order_ids: list[UUID]) -> list[ClaimOrder]:
    if not order_ids:
        return []
    statement = (
        select(Order.id, Order.title, ORDER_NET_COST_FEN, Claim.reference)
        .outerjoin(ClaimOrder, ClaimOrder.order_id == Order.id)
        .outerjoin(Claim, Claim.id == ClaimOrder.claim_id)
        .where(build_confirmed_order_filter(claim.user_id), Order.id.in_(order_ids))
    )
    rows = (await session.execute(statement)).all()
    if len(rows) != len(set(order_ids)):
        raise InvalidFieldError("order_ids", UNKNOWN_ORDER)
    lines = []
    for order_id, title, net_cost_fen, other_claim_reference in rows:
        if other_claim_reference:
            raise OrderAlreadyClaimedError(title=title, reference=other_claim_reference)
        lines.append(
            ClaimOrder(
                order_id=order_id,
                claim_id=claim.id,
                company_id=claim.company_id,
                saved_net_cost_fen=net_cost_fen,
            )
        )
    return lines


async def build_items(
    session: AsyncSession, claim: Claim, *, claimant: User, form: ClaimForm, trip: Trip | None, now: datetime
) -> list[ClaimItem]:
    """Also cancels the scheduled deletion of the items' receipts."""
    if not form.items:
        return []
    receipt_ids = [item.receipt_id for item in form.items if item.receipt_id]
    attach_receipts = (
        update(Receipt)
        .where(Receipt.id.in_(receipt_ids), Receipt.user_id == claim.user_id)
        .values(delete_due_at=None)
        .returning(Receipt.id)
        .execution_options(synchronize_session=False)
    )
    attached_ids = set(await session.scalars(attach_receipts))
    lines = []
    rules = await get_user_policy(session, claimant)
    for index, item in enumerate(form.items):
        if item.receipt_id is None and not form.is_draft:
            raise InvalidFieldError(f"items.{index}.receipt_id", RECEIPT_REQUIRED)
        if item.receipt_id and item.receipt_id not in attached_ids:
            raise InvalidFieldError(f"items.{index}.receipt_id", UNKNOWN_RECEIPT)
        if item.expense_date > (now + MAX_UTC_OFFSET).date():
            raise InvalidFieldError(f"items.{index}.expense_date", FUTURE_DATE)
        lines.append(
            ClaimItem(
                company_id=claim.company_id,
                claim_id=claim.id,
                line_index=index,
                cap_fen=calculate_item_cap(rules, item, trip),
                **item.model_dump(),
            )
        )
    return lines
