from sqlalchemy import delete, select

from farelane.expenses.models import Receipt
from farelane.runtime import Runtime


async def delete_unattached_receipts(runtime: Runtime) -> None:
    """A receipt that a claim is attaching is locked, and therefore skipped."""
    due_ids = (
        select(Receipt.id).where(Receipt.delete_due_at <= runtime.get_now()).with_for_update(skip_locked=True)
    )
    async with runtime.sessions.begin() as session:
        await session.execute(delete(Receipt).where(Receipt.id.in_(due_ids)))
