from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.billing.models import Bill, TicketBatch
from farelane.core.schemas import ResponseSchema
from farelane.expenses.models import Claim, ClaimStatus


class FinanceOverview(ResponseSchema):
    """The work that waits for finance."""

    payable_claim_count: int
    payable_fen: int
    unissued_bill_count: int
    unissued_fen: int
    unreceived_batch_count: int


async def get_finance_overview(session: AsyncSession, company_id: UUID) -> FinanceOverview:
    claims = select(func.count(), func.coalesce(func.sum(Claim.reimbursable_fen), 0)).where(
        Claim.company_id == company_id, Claim.status == ClaimStatus.APPROVED
    )
    bills = select(func.count(), func.coalesce(func.sum(Bill.total_fen), 0)).where(
        Bill.company_id == company_id, Bill.issued_at.is_(None)
    )
    batches = select(func.count()).where(
        TicketBatch.company_id == company_id, TicketBatch.received_at.is_(None)
    )
    payable_claim_count, payable_fen = (await session.execute(claims)).one()
    unissued_bill_count, unissued_fen = (await session.execute(bills)).one()
    return FinanceOverview(
        payable_claim_count=payable_claim_count,
        payable_fen=payable_fen,
        unissued_bill_count=unissued_bill_count,
        unissued_fen=unissued_fen,
        unreceived_batch_count=(await session.execute(batches)).scalar_one(),
    )
