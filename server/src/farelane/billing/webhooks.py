from datetime import date, datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.billing.lines import select_billed_lines
from farelane.billing.models import Bill
from farelane.companies.models import CostCentre
from farelane.core.database import sum_integers
from farelane.core.language import LocalizedText
from farelane.core.money import format_fen
from farelane.core.schemas import ResponseSchema
from farelane.suppliers.details import TravelType
from farelane.webhooks.models import WebhookEventType
from farelane.webhooks.outbox import EventContent, enqueue_event
from farelane.webhooks.payloads import CostCentreData

CLOSED_EVENT = (WebhookEventType.BILL_CLOSED, LocalizedText(en="Bill ready", zh="账单已出"))
ISSUED_EVENT = (WebhookEventType.BILL_INVOICE_ISSUED, LocalizedText(en="Invoice issued", zh="账单已开票"))
MESSAGE = LocalizedText(
    en="{heading}\n{start:%B %Y} · {number} · Total {total}",
    zh="{heading}\n{start.year}年{start.month}月 · {number} · 合计 {total}",
)


class BillSubtotalData(ResponseSchema):
    cost_centre: CostCentreData | None
    travel_type: TravelType
    amount_fen: int


class BillData(ResponseSchema):
    id: UUID
    month: str
    invoice_number: str
    total_fen: int
    order_count: int
    line_count: int
    subtotals: list[BillSubtotalData]
    closed_at: datetime
    issued_at: datetime | None
    fapiao_numbers: list[str]


async def load_bill_content(session: AsyncSession, bill: Bill, heading: LocalizedText) -> EventContent:
    lines = select_billed_lines(bill.id)
    rows = await session.execute(
        select(CostCentre, lines.c.travel_type, sum_integers(lines.c.amount_fen))
        .select_from(lines)
        .outerjoin(CostCentre, CostCentre.id == lines.c.cost_centre_id)
        .group_by(CostCentre.id, lines.c.travel_type)
        .order_by(CostCentre.code, lines.c.travel_type)
    )
    subtotals = [
        {"cost_centre": cost_centre, "travel_type": travel_type, "amount_fen": amount_fen}
        for cost_centre, travel_type, amount_fen in rows
    ]
    message = MESSAGE.interpolate(
        heading=heading,
        start=date.fromisoformat(f"{bill.month}-01"),
        number=bill.invoice_number,
        total=format_fen(bill.total_fen),
    )
    return EventContent(
        BillData(
            id=bill.id,
            month=bill.month,
            invoice_number=bill.invoice_number,
            total_fen=bill.total_fen,
            order_count=bill.order_count,
            line_count=bill.line_count,
            closed_at=bill.closed_at,
            issued_at=bill.issued_at,
            fapiao_numbers=bill.fapiao_numbers,
            subtotals=subtotals,
        ),
        message,
    )


async def enqueue_bill_event(session: AsyncSession, bill: Bill, *, now: datetime) -> None:
    """Announce that `bill` has just been closed, or that its invoice has been issued or corrected."""
    event_type, heading = ISSUED_EVENT if bill.issued_at else CLOSED_EVENT
    await enqueue_event(
        session,
        event_type,
        lambda: load_bill_content(session, bill, heading),
        company_id=bill.company_id,
        now=now,
    )
