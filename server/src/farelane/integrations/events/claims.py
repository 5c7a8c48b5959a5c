from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.companies.models import CostCentre
from farelane.core.language import LocalizedText
from farelane.core.money import format_fen
from farelane.core.schemas import build_schema
from farelane.expenses.models import Claim, ClaimItem, ClaimOrder, ClaimStatus
from farelane.integrations.models import WebhookEventType
from farelane.integrations.outbox import EventContent, enqueue_event
from farelane.integrations.payloads import ClaimData

EVENTS_BY_STATUS = {
    ClaimStatus.SUBMITTED: (
        WebhookEventType.CLAIM_SUBMITTED,
        LocalizedText(en="Claim submitted", zh="报销单已提交"),
    ),
    ClaimStatus.APPROVED: (
        WebhookEventType.CLAIM_APPROVED,
        LocalizedText(en="Claim approved", zh="报销单已通过"),
    ),
    ClaimStatus.REJECTED: (
        WebhookEventType.CLAIM_REJECTED,
        LocalizedText(en="Claim rejected", zh="报销单已驳回"),
    ),
    ClaimStatus.PAID: (WebhookEventType.CLAIM_PAID, LocalizedText(en="Claim paid", zh="报销单已付款")),
}
MESSAGE = LocalizedText(
    en="{heading}\n{name} · {title}\nTotal {total} · Reimbursable {reimbursable}",
    zh="{heading}\n{name} · {title}\n合计 {total} · 报销金额 {reimbursable}",
)


async def load_claim_content(session: AsyncSession, claim: Claim, heading: LocalizedText) -> EventContent:
    items = select(ClaimItem).where(ClaimItem.claim_id == claim.id).order_by(ClaimItem.line_index)
    order_ids = (
        select(ClaimOrder.order_id).where(ClaimOrder.claim_id == claim.id).order_by(ClaimOrder.order_id)
    )
    cost_centre_id = (claim.trip.cost_centre_id if claim.trip else None) or claim.claimant.cost_centre_id
    data = build_schema(
        ClaimData,
        claim,
        cost_centre=await session.get(CostCentre, cost_centre_id) if cost_centre_id else None,
        order_ids=(await session.scalars(order_ids)).all(),
        items=(await session.scalars(items)).all(),
    )
    message = MESSAGE.interpolate(
        heading=heading,
        name=claim.claimant.name,
        title=claim.title,
        total=format_fen(claim.total_fen),
        reimbursable=format_fen(claim.reimbursable_fen),
    )
    return EventContent(data, message)


async def enqueue_claim_event(
    session: AsyncSession, claim: Claim, status: ClaimStatus, *, now: datetime
) -> None:
    """Announce that `claim`, as loaded by `select_claims`, has reached `status`."""
    event_type, heading = EVENTS_BY_STATUS[status]
    await enqueue_event(
        session,
        event_type,
        lambda: load_claim_content(session, claim, heading),
        company_id=claim.company_id,
        now=now,
    )
