"""Finance's queue of claims to pay, and its CSV."""

from collections.abc import AsyncIterator
from enum import StrEnum
from zoneinfo import ZoneInfo

from fastapi.responses import StreamingResponse
from sqlalchemy import ColumnElement, and_, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.companies.access import list_finance_staff
from farelane.companies.models import Company, User
from farelane.core.csv_files import BATCH_ROW_COUNT, Cell, convert_to_yuan, stream_csv
from farelane.core.language import Language, LocalizedText
from farelane.core.pagination import PageRequest, fetch_newest_first
from farelane.expenses.bank_accounts.models import BankAccount
from farelane.expenses.models import REIMBURSABLE_SUM_FEN, Claim, ClaimStatus
from farelane.expenses.queries import is_payer, select_claims
from farelane.expenses.schemas import PayoutQueue, PayoutView
from farelane.expenses.views import SELECT_CLAIM_VIEWS, build_claim_view
from farelane.runtime import Runtime

FILE_NAME = LocalizedText(en="{company}-payouts-{today}.csv", zh="{company}-报销付款清单-{today}.csv")
HEADER = [
    LocalizedText(en="Claim", zh="报销单号"),
    LocalizedText(en="Employee", zh="员工"),
    LocalizedText(en="E-mail", zh="邮箱"),
    LocalizedText(en="Department", zh="部门"),
    LocalizedText(en="Purpose", zh="事由"),
    LocalizedText(en="Submitted", zh="提交日期"),
    LocalizedText(en="Amount to pay (CNY)", zh="应付金额（元）"),
]


class PayoutStatus(StrEnum):
    APPROVED = "approved"
    PAID = "paid"


def build_payout_filter(actor: User, status: PayoutStatus) -> ColumnElement[bool]:
    """A claim in an open batch is not in the queue, since it could then be paid twice."""
    condition = and_(
        Claim.company_id == actor.company_id, Claim.status == ClaimStatus(status), Claim.reimbursable_fen > 0
    )
    return and_(condition, Claim.payment_batch_id.is_(None)) if status is PayoutStatus.APPROVED else condition


async def get_payout_queue(
    session: AsyncSession, *, actor: User, status: PayoutStatus, page: PageRequest
) -> PayoutQueue:
    condition = build_payout_filter(actor, status)
    totals = select(func.count(), REIMBURSABLE_SUM_FEN)
    claim_count, reimbursable_fen = (await session.execute(totals.where(condition))).one()
    rows = await fetch_newest_first(session, Claim, SELECT_CLAIM_VIEWS.where(condition), page)
    staff = await list_finance_staff(session, actor.company_id)
    accounts = await session.scalars(
        select(BankAccount).where(BankAccount.user_id.in_({claim.user_id for claim in rows.items}))
    )
    account_by_user_id = {account.user_id: account for account in accounts}
    return PayoutQueue(
        items=[
            PayoutView(
                **dict(build_claim_view(claim)),
                account_label=account.label if (account := account_by_user_id.get(claim.user_id)) else None,
                is_account_changed=account is not None and account.is_changed,
                can_record_payment=status is PayoutStatus.APPROVED and is_payer(actor, staff, claim.user_id),
            )
            for claim in rows.items
        ],
        next_cursor=rows.next_cursor,
        claim_count=claim_count,
        reimbursable_fen=reimbursable_fen,
    )


async def export_payouts(
    runtime: Runtime, session: AsyncSession, *, actor: User, language: Language
) -> StreamingResponse:
    company = await session.get_one(Company, actor.company_id)
    time_zone = ZoneInfo(company.time_zone)
    statement = (
        select_claims()
        .where(build_payout_filter(actor, PayoutStatus.APPROVED))
        .order_by(Claim.user_id, Claim.id)
        .execution_options(yield_per=BATCH_ROW_COUNT)
    )

    async def generate_rows() -> AsyncIterator[list[Cell]]:
        async with runtime.sessions() as export_session:
            async for claim in await export_session.stream_scalars(statement):
                yield [
                    claim.reference,
                    claim.claimant.name,
                    claim.claimant.email,
                    claim.claimant.department,
                    claim.title.translate(language),
                    claim.submitted_at and claim.submitted_at.astimezone(time_zone).date(),
                    convert_to_yuan(claim.reimbursable_fen),
                ]

    file_name = FILE_NAME.interpolate(
        company=company.name, today=runtime.get_now().astimezone(time_zone).date()
    )
    return stream_csv(file_name=file_name, header=HEADER, rows=generate_rows(), language=language)
