"""Writes a claim's orders. Callers hold the claimant's lock."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.core.errors import InvalidFieldError
from farelane.core.language import LocalizedText
from farelane.expenses.errors import OrderAlreadyClaimedError
from farelane.expenses.models import Claim, ClaimItem, ClaimOrder
from farelane.expenses.queries import build_confirmed_order_filter
from farelane.travel.orders.models import ORDER_NET_COST_FEN, Order

UNKNOWN_ORDER = LocalizedText(en="Choose from your own confirmed orders.", zh="请选择你本人已确认的订单。")
OTHER_TRIP = LocalizedText(en="{title} belongs to another trip.", zh="“{title}”属于其他行程。")


async def delete_lines(session: AsyncSession, claim: Claim) -> None:
    """Release the claim's orders and days, and return its receipts to the inbox."""
    await session.execute(delete(ClaimOrder).where(ClaimOrder.claim_id == claim.id))
    await session.execute(delete(ClaimItem).where(ClaimItem.claim_id == claim.id))


async def build_order_lines(session: AsyncSession, claim: Claim, order_ids: list[UUID]) -> list[ClaimOrder]:
    if not order_ids:
        return []
    statement = (
        select(Order.id, Order.title, Order.trip_id, ORDER_NET_COST_FEN, Claim.reference)
        .outerjoin(ClaimOrder, ClaimOrder.order_id == Order.id)
        .outerjoin(Claim, Claim.id == ClaimOrder.claim_id)
        .where(build_confirmed_order_filter(claim.user_id), Order.id.in_(order_ids))
    )
    rows = (await session.execute(statement)).all()
    if len(rows) != len(set(order_ids)):
        raise InvalidFieldError("order_ids", UNKNOWN_ORDER)
    lines = []
    for order_id, title, trip_id, net_cost_fen, other_claim_reference in rows:
        if other_claim_reference:
            raise OrderAlreadyClaimedError(title=title, reference=other_claim_reference)
        if claim.trip_id and trip_id and trip_id != claim.trip_id:
            raise InvalidFieldError("order_ids", OTHER_TRIP.interpolate(title=title))
        lines.append(
            ClaimOrder(
                order_id=order_id,
                claim_id=claim.id,
                company_id=claim.company_id,
                saved_net_cost_fen=net_cost_fen,
            )
        )
    return lines
