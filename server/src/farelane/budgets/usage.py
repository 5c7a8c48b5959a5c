"""What cost centres have spent in a month, and what they are about to spend."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, func, literal, select, type_coerce, union_all
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.billing.periods import Period
from farelane.companies.models import Company, CostCentre
from farelane.ledger.models import NET_COST_FEN, LedgerEntry
from farelane.orders.models import Amendment, AmendmentKind, Order
from farelane.orders.statuses import ACTIVE_STATUSES, BOOKED_STATUSES, OPEN_AMENDMENT_STATUSES

UNCHARGED_STATUSES = ACTIVE_STATUSES - BOOKED_STATUSES
FARE_DIFFERENCE_FEN = type_coerce(Amendment.change, JSONB)["fare_difference_fen"].astext.cast(BigInteger)


@dataclass(frozen=True)
class BudgetUsage:
    spent_fen: int = 0
    pending_fen: int = 0

    def get_remaining_fen(self, budget_fen: int) -> int:
        """Negative if the usage exceeds `budget_fen`."""
        return budget_fen - self.spent_fen - self.pending_fen


async def get_current_period(session: AsyncSession, company_id: UUID, *, now: datetime) -> Period:
    return Period.from_instant(now, (await session.get_one(Company, company_id)).time_zone)


async def get_usage_by_cost_centre_id(
    session: AsyncSession, *, company_id: UUID, cost_centre_ids: Sequence[UUID], period: Period
) -> dict[UUID, BudgetUsage]:
    """One statement reads one snapshot, so an order that is charged concurrently counts exactly once."""
    orders = (
        select(Order.cost_centre_id)
        .where(Order.company_id == company_id, Order.cost_centre_id.in_(cost_centre_ids))
        .group_by(Order.cost_centre_id)
    )
    ledger_totals = (
        orders.add_columns(NET_COST_FEN.label("spent_fen"), literal(0).label("pending_fen"))
        .join_from(Order, LedgerEntry, LedgerEntry.order_id == Order.id)
        .where(
            LedgerEntry.company_id == company_id,
            LedgerEntry.posted_at >= period.starts_at,
            LedgerEntry.posted_at < period.ends_at,
        )
    )
    order_totals = orders.add_columns(literal(0), func.sum(Order.price_fen - Order.points_spent)).where(
        Order.status.in_(UNCHARGED_STATUSES)
    )
    change_totals = (
        orders.add_columns(literal(0), func.sum(func.greatest(0, Amendment.fee_fen + FARE_DIFFERENCE_FEN)))
        .join_from(Order, Amendment, Amendment.order_id == Order.id)
        .where(Amendment.kind == AmendmentKind.CHANGE, Amendment.status.in_(OPEN_AMENDMENT_STATUSES))
    )
    totals = union_all(ledger_totals, order_totals, change_totals).subquery().c
    rows = await session.execute(
        select(totals.cost_centre_id, func.sum(totals.spent_fen), func.sum(totals.pending_fen)).group_by(
            totals.cost_centre_id
        )
    )
    return dict.fromkeys(cost_centre_ids, BudgetUsage()) | {
        cost_centre_id: BudgetUsage(int(spent_fen), int(pending_fen))
        for cost_centre_id, spent_fen, pending_fen in rows
    }


async def get_usage(session: AsyncSession, cost_centre: CostCentre, period: Period) -> BudgetUsage:
    usage_by_id = await get_usage_by_cost_centre_id(
        session, company_id=cost_centre.company_id, cost_centre_ids=[cost_centre.id], period=period
    )
    return usage_by_id[cost_centre.id]
