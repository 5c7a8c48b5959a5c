from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from farelane.alternatives.errors import NoAlternativeError
from farelane.alternatives.queries import find_open_suggestion
from farelane.alternatives.schemas import AlternativeQuote
from farelane.approvals.models import Approval, ApprovalKind
from farelane.companies.models import User
from farelane.offers.checkout import requote_offer
from farelane.offers.store import StoredOffer
from farelane.orders.models import Order
from farelane.orders.queries import get_managed_order
from farelane.runtime import Runtime


async def attach_alternative(session: AsyncSession, approval: Approval) -> None:
    """Suggest the snapshot on the rejected `approval`'s order. The caller holds the requester's lock."""
    order = await session.get_one(Order, approval.order_id) if approval.kind is ApprovalKind.ORDER else None
    if order is None or order.alternative is None:
        raise NoAlternativeError
    order.is_alternative_suggested = True


async def quote_alternative(runtime: Runtime, *, user: User, order_id: UUID) -> AlternativeQuote:
    """Reprice the order's snapshot, which outlives its search, and store the result for `user`."""
    async with runtime.autocommit_sessions() as session:
        order = await get_managed_order(session, user=user, order_id=order_id)
        alternative = await find_open_suggestion(session, order, now=runtime.get_now())
    if alternative is None:
        raise NoAlternativeError
    stored = StoredOffer(alternative.id, alternative.offer, order.lowest_price_fen)
    return AlternativeQuote(offer_id=(await requote_offer(runtime, user=user, stored=stored)).id)
