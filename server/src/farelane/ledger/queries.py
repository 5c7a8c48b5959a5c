from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.ledger.models import LedgerEntry


async def list_ledger_entries(session: AsyncSession, order_id: UUID) -> Sequence[LedgerEntry]:
    statement = select(LedgerEntry).where(LedgerEntry.order_id == order_id).order_by(LedgerEntry.id)
    return (await session.scalars(statement)).all()
