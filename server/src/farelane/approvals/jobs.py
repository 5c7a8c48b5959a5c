from datetime import timedelta
from uuid import UUID

from farelane.approvals.delegations import apply_dates
from farelane.approvals.models import Delegation
from farelane.companies.access import lock_company
from farelane.due_rows import RowQueue, process_due_rows
from farelane.runtime import Runtime

DELEGATION_CHECKS = RowQueue(
    name="delegation_checks", due_at=Delegation.check_due_at, retry_delay=timedelta(minutes=1)
)


async def check_delegations(runtime: Runtime) -> None:
    """Start the delegations whose first day has begun, and end those whose last day has passed."""
    await process_due_rows(runtime, DELEGATION_CHECKS, check_delegation)


async def check_delegation(runtime: Runtime, delegation_id: UUID) -> None:
    async with runtime.sessions.begin() as session:
        if delegation := await session.get(Delegation, delegation_id):
            company = await lock_company(session, delegation.company_id)
            # Its owner can replace or end it until the lock is held.
            if delegation := await session.get(Delegation, delegation_id, populate_existing=True):
                await apply_dates(session, company, delegation, now=runtime.get_now())
