"""What cost centres have spent in a month, and what they are about to spend."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    Select,
    Uuid,
    any_,
    func,
    literal,
    select,
    union_all,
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


def select_usage(company_id: UUID, cost_centre_ids: Sequence[UUID], period: Period) -> Select[UUID, int, int]:
    """One statement reads one snapshot, so an order that is charged concurrently counts exactly once."""
    any_id = any_(literal(list(cost_centre_ids), ARRAY(Uuid)))
    spent_totals = (
        select(
            ReportEntry.cost_centre_id,
            func.sum(ReportEntry.spend_fen).label("spent_fen"),
            literal(0).label("pending_fen"),
        )
        .where(
            ReportEntry.company_id == company_id,
            ReportEntry.posted_at >= period.starts_at,
            ReportEntry.posted_at < period.ends_at,
            ReportEntry.cost_centre_id == any_id,
        )
        .group_by(ReportEntry.cost_centre_id)
    )
    orders = (
        select(Order.cost_centre_id, literal(0))
        .where(Order.cost_centre_id == any_id)
        .group_by(Order.cost_centre_id)
    )
    order_totals = orders.add_columns(func.sum(Order.price_fen - Order.points_spent)).where(
        match_constants(Order.status, UNCHARGED_STATUSES)
    )
    change_totals = (
        orders.add_columns(func.sum(func.greatest(0, Amendment.total_fen)))
        .join_from(Order, Amendment, Amendment.order_id == Order.id)
        .where(
            Amendment.kind == AmendmentKind.CHANGE, match_constants(Amendment.status, OPEN_AMENDMENT_STATUSES)
        )
    )
    totals = union_all(spent_totals, order_totals, change_totals).subquery().c
    return select(totals.cost_centre_id, func.sum(totals.spent_fen), func.sum(totals.pending_fen)).group_by(
        totals.cost_centre_id
    )


async def get_usage_by_cost_centre_id(
    session: AsyncSession, *, company_id: UUID, cost_centre_ids: Sequence[UUID], period: Period
) -> dict[UUID, BudgetUsage]:
    rows = await session.execute(select_usage(company_id, cost_centre_ids, period))
    return dict.fromkeys(cost_centre_ids, BudgetUsage()) | {
        cost_centre_id: BudgetUsage(int(spent_fen), int(pending_fen))
        for cost_centre_id, spent_fen, pending_fen in rows
    }


async def get_usage(session: AsyncSession, cost_centre: CostCentre, period: Period) -> BudgetUsage:
    usage_by_id = await get_usage_by_cost_centre_id(
        session, company_id=cost_centre.company_id, cost_centre_ids=[cost_centre.id], period=period
    )
    return usage_by_id[cost_centre.id]
