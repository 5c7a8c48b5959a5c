from datetime import date, datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.companies.models import CostCentre
from farelane.core.language import LocalizedText
from farelane.core.money import format_fen
from farelane.core.schemas import ResponseSchema
from farelane.expenses.models import Claim, ClaimItem, ClaimOrder, ClaimStatus, ExpenseCategory
from farelane.webhooks.models import WebhookEventType
from farelane.webhooks.outbox import EventContent, enqueue_event
from farelane.webhooks.payloads import CostCentreData, EmployeeData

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


class ClaimItemData(ResponseSchema):
    expense_date: date
    category: ExpenseCategory
    amount_fen: int
    description: str
    invoice_number: str | None


class ClaimData(ResponseSchema):
    id: UUID
    reference: str
    status: ClaimStatus
    title: LocalizedText
    claimant: EmployeeData
    cost_centre: CostCentreData | None
    trip_id: UUID | None
    order_ids: list[UUID]
    items: list[ClaimItemData]
    company_paid_fen: int
    reimbursable_fen: int
    total_fen: int
    payment_reference: str
    paid_at: datetime | None


async def load_claim_content(session: AsyncSession, claim: Claim, heading: LocalizedText) -> EventContent:
    items = select(ClaimItem).where(ClaimItem.claim_id == claim.id).order_by(ClaimItem.line_index)
    order_ids = (
        select(ClaimOrder.order_id).where(ClaimOrder.claim_id == claim.id).order_by(ClaimOrder.order_id)
    )
    cost_centre_id = (claim.trip.cost_centre_id if claim.trip else None) or claim.claimant.cost_centre_id
    data = ClaimData(
        id=claim.id,
        reference=claim.reference,
        status=claim.status,
        title=claim.title,
        claimant=claim.claimant,
        trip_id=claim.trip_id,
        reimbursable_fen=claim.reimbursable_fen,
        total_fen=claim.total_fen,
        payment_reference=claim.payment_reference,
        paid_at=claim.paid_at,
        company_paid_fen=claim.submitted_net_cost_fen,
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
