from collections import defaultdict
from collections.abc import Sequence
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.companies.models import CostCentre
from farelane.core.language import LocalizedText
from farelane.core.money import format_fen
from farelane.core.schemas import ResponseSchema
from farelane.expenses.models import Claim, ClaimItem, ClaimOrder, ClaimStatus, ExpenseCategory
from farelane.expenses.queries import get_cost_centre_id, select_claims
from farelane.webhooks.models import WebhookEventType
from farelane.webhooks.outbox import EventContent, build_delivery, enqueue_event, lock_integrations
from farelane.webhooks.payloads import CostCentreData, EmployeeData

EVENT_PAGE_SIZE = 500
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


def build_claim_content(
    claim: Claim,
    heading: LocalizedText,
    *,
    items: list[ClaimItemData],
    order_ids: list[UUID],
    cost_centre: CostCentre | None,
) -> EventContent:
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
        cost_centre=cost_centre,
        order_ids=order_ids,
        items=items,
    )
    message = MESSAGE.interpolate(
        heading=heading,
        name=claim.claimant.name,
        title=claim.title,
        total=format_fen(claim.total_fen),
        reimbursable=format_fen(claim.reimbursable_fen),
    )
    return EventContent(data, message)


async def load_claim_contents(
    session: AsyncSession, claims: Sequence[Claim], heading: LocalizedText
) -> list[EventContent]:
    claim_ids = [claim.id for claim in claims]
    items, order_ids = defaultdict[UUID, list[ClaimItemData]](list), defaultdict[UUID, list[UUID]](list)
    item_rows = select(ClaimItem.claim_id, *(getattr(ClaimItem, name) for name in ClaimItemData.model_fields))
    for row in await session.execute(
        item_rows.where(ClaimItem.claim_id.in_(claim_ids)).order_by(ClaimItem.line_index)
    ):
        items[row.claim_id].append(ClaimItemData.model_validate(row._asdict()))
    order_rows = select(ClaimOrder.claim_id, ClaimOrder.order_id).where(ClaimOrder.claim_id.in_(claim_ids))
    for claim_id, order_id in await session.execute(order_rows.order_by(ClaimOrder.order_id)):
        order_ids[claim_id].append(order_id)
    cost_centres = {
        cost_centre_id: await session.get(CostCentre, cost_centre_id) if cost_centre_id else None
        for cost_centre_id in {get_cost_centre_id(claim) for claim in claims}
    }
    return [
        build_claim_content(
            claim,
            heading,
            items=items[claim.id],
            order_ids=order_ids[claim.id],
            cost_centre=cost_centres[get_cost_centre_id(claim)],
        )
        for claim in claims
    ]


async def enqueue_paid_events(
    session: AsyncSession, claim_ids: Sequence[UUID], *, company_id: UUID, now: datetime
) -> None:
    """Announce a batch's claims, one page of them at a time."""
    event_type, heading = EVENTS_BY_STATUS[ClaimStatus.PAID]
    subscribers = [row for row in await lock_integrations(session, company_id) if event_type in row.events]
    if not subscribers:
        return
    for start in range(0, len(claim_ids), EVENT_PAGE_SIZE):
        claims = await session.scalars(
            select_claims().where(Claim.id.in_(claim_ids[start : start + EVENT_PAGE_SIZE]))
        )
        for content in await load_claim_contents(session, claims.all(), heading):
            session.add_all(build_delivery(row, event_type, content, now=now) for row in subscribers)


async def enqueue_claim_event(
    session: AsyncSession, claim: Claim, status: ClaimStatus, *, now: datetime
) -> None:
    """Announce that `claim`, as loaded by `select_claims`, has reached `status`."""
    event_type, heading = EVENTS_BY_STATUS[status]

    async def load_content() -> EventContent:
        return (await load_claim_contents(session, [claim], heading))[0]

    await enqueue_event(session, event_type, load_content, company_id=claim.company_id, now=now)
