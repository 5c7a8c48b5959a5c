from uuid import UUID

from sqlalchemy import and_, func, literal, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.companies.models import User
from farelane.companies.search import build_person_filter
from farelane.core.errors import require_found
from farelane.core.pagination import Page, PageRequest, build_page
from farelane.expenses.bank_accounts.models import BankAccount
from farelane.expenses.payment_batches.models import PaymentBatch, PaymentBatchStatus, PaymentRow
from farelane.expenses.payment_batches.schemas import PaymentBatchDetail, PaymentBatchView, PaymentRowView

IS_ACCOUNT_OUTDATED = (
    select(BankAccount.id)
    .where(BankAccount.user_id == PaymentRow.user_id, BankAccount.revision != PaymentRow.account_revision)
    .exists()
)


async def get_batch(session: AsyncSession, *, company_id: UUID, batch_id: UUID) -> PaymentBatch:
    statement = select(PaymentBatch).where(PaymentBatch.id == batch_id, PaymentBatch.company_id == company_id)
    return require_found(await session.scalar(statement))


async def get_batch_detail(session: AsyncSession, *, company_id: UUID, batch_id: UUID) -> PaymentBatchDetail:
    batch = await get_batch(session, company_id=company_id, batch_id=batch_id)
    changed_rows = select(func.count()).where(
        PaymentRow.batch_id == batch_id, or_(PaymentRow.is_account_changed, IS_ACCOUNT_OUTDATED)
    )
    is_open = batch.status is PaymentBatchStatus.OPEN
    return PaymentBatchDetail(
        **dict(PaymentBatchView.model_validate(batch)),
        changed_account_count=(await session.scalars(changed_rows)).one() if is_open else 0,
    )


async def fetch_rows(
    session: AsyncSession, batch: PaymentBatch, *, search: str, page: PageRequest
) -> Page[PaymentRowView]:
    """Fetch one page, in the order of the bank's file."""
    is_outdated = and_(literal(batch.status is PaymentBatchStatus.OPEN), IS_ACCOUNT_OUTDATED)
    statement = select(PaymentRow.__table__, is_outdated.label("is_account_outdated")).where(
        PaymentRow.batch_id == batch.id
    )
    if search:
        statement = statement.join(User, User.id == PaymentRow.user_id).where(build_person_filter(search))
    if page.cursor:
        statement = statement.where(PaymentRow.id > page.cursor)
    rows = await session.execute(statement.order_by(PaymentRow.id).limit(page.limit + 1))
    return Page[PaymentRowView].model_validate(
        build_page([PaymentRowView.model_validate(row) for row in rows], page)
    )
