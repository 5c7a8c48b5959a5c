from datetime import timedelta
from uuid import UUID

from farelane.billing.models import BillingAccount
from farelane.billing.settlement import settle_due_month
from farelane.due_rows import RowQueue, process_due_rows
from farelane.runtime import Runtime

SETTLEMENTS = RowQueue(
    name="settlements", due_at=BillingAccount.settlement_due_at, retry_delay=timedelta(minutes=10)
)


async def settle_accounts(runtime: Runtime) -> None:
    await process_due_rows(runtime, SETTLEMENTS, settle_account)


async def settle_account(runtime: Runtime, account_id: UUID) -> None:
    """Close every due month, oldest first, each in its own transaction."""
    is_due = True
    while is_due:
        async with runtime.sessions.begin() as session:
            account = await session.get_one(BillingAccount, account_id)
            is_due = await settle_due_month(session, company_id=account.company_id, now=runtime.get_now())
