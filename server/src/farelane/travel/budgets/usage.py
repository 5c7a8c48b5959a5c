"""What cost centres have spent in a month, and what they are about to spend."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import (
    func,
    select,
)
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.companies.models import Company, CostCentre
from farelane.core.database import match_constants
from farelane.core.periods import Period
from farelane.ledger.models import ReportEntry
from farelane.travel.orders.models import Amendment, AmendmentKind, Order
from farelane.travel.orders.statuses import ACTIVE_STATUSES, BOOKED_STATUSES, OPEN_AMENDMENT_STATUSES

UNCHARGED_STATUSES = ACTIVE_STATUSES - BOOKED_STATUSES
WARNING_PERCENT = 80
LIMIT_PERCENT = 100

UNCHARGED_ORDERS_FEN = (
    select(func.sum(Order.price_fen - Order.points_spent))
    .where(Order.cost_centre_id == CostCentre.id, match_constants(Order.status, UNCHARGED_STATUSES))
    .scalar_subquery()
)
OPEN_CHANGES_FEN = (
    select(func.sum(func.greatest(0, Amendment.total_fen)))
    .join_from(Amendment, Order, Order.id == Amendment.order_id)
    .where(Order.cost_centre_id == CostCentre.id, Amendment.kind == AmendmentKind.CHANGE)
    .where(match_constants(Amendment.status, OPEN_AMENDMENT_STATUSES))
    .scalar_subquery()
)


@dataclass(frozen=True)
class BudgetUsage:
    spent_fen: int = 0
    pending_fen: int = 0

    def get_remaining_fen(self, budget_fen: int) -> int:
        """Negative if the usage exceeds `budget_fen`."""
        return budget_fen - self.spent_fen - self.pending_fen


def get_reached_threshold(*, spent_fen: int, budget_fen: int) -> int:
    """Return the highest threshold that `spent_fen` has reached, in per cent, or 0."""
    if spent_fen <= 0:
        return 0
    return max(
        (percent for percent in (WARNING_PERCENT, LIMIT_PERCENT) if spent_fen * 100 >= budget_fen * percent),
        default=0,
    )


async def get_current_period(session: AsyncSession, company_id: UUID, *, now: datetime) -> Period:
    return Period.from_instant(now, (await session.get_one(Company, company_id)).time_zone)


async def get_usage_by_cost_centre_id(
    session: AsyncSession, cost_centre_ids: Sequence[UUID], period: Period
) -> dict[UUID, BudgetUsage]:
    """One statement reads one snapshot, so an order that is charged concurrently counts exactly once."""
    spent_fen = select(func.sum(ReportEntry.spend_fen)).where(
        ReportEntry.cost_centre_id == CostCentre.id,
        ReportEntry.posted_at >= period.starts_at,
        ReportEntry.posted_at < period.ends_at,
    )
    statement = select(CostCentre.id, spent_fen.scalar_subquery(), UNCHARGED_ORDERS_FEN, OPEN_CHANGES_FEN)
    rows = await session.execute(statement.where(CostCentre.id.in_(cost_centre_ids)))
    return {
        cost_centre_id: BudgetUsage(int(spent or 0), int(orders or 0) + int(changes or 0))
        for cost_centre_id, spent, orders, changes in rows
    }
