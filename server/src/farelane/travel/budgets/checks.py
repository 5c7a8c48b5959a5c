"""Checks an amount against its cost centre's budget."""

from collections.abc import Iterable
from dataclasses import dataclass, replace
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.companies.models import Company, CostCentre
from farelane.core.periods import Period
from farelane.policies.schemas import BudgetViolation
from farelane.travel.budgets.usage import get_usage_by_cost_centre_id

SELECT_BUDGETS = (
    select(CostCentre.id, CostCentre.name, CostCentre.monthly_budget_fen, Company.time_zone)
    .join_from(CostCentre, Company, Company.id == CostCentre.company_id)
    .where(CostCentre.monthly_budget_fen.is_not(None))
    .order_by(CostCentre.id)
)


@dataclass(frozen=True)
class RemainingBudget:
    cost_centre_name: str
    budget_fen: int
    # Negative if the budget is already exceeded.
    remaining_fen: int

    def add_back(self, amount_fen: int) -> "RemainingBudget":
        """Return the budget as it was before `amount_fen`, which its usage includes."""
        return replace(self, remaining_fen=self.remaining_fen + amount_fen)

    def list_violations(self, amount_fen: int) -> list[BudgetViolation]:
        remaining_fen = max(0, self.remaining_fen)
        if amount_fen <= remaining_fen:
            return []
        return [
            BudgetViolation(
                cost_centre_name=self.cost_centre_name, remaining_fen=remaining_fen, actual_fen=amount_fen
            )
        ]


async def load_budgets(
    session: AsyncSession, cost_centre_ids: Iterable[UUID | None], *, now: datetime, for_update: bool = False
) -> dict[UUID | None, RemainingBudget]:
    """Return the current month of one company's cost centres. Those without a budget are left out.

    `for_update` serializes the budgets' checks until the commit. Take it after the users' locks.
    """
    if not (ids := set(cost_centre_ids) - {None}):
        return {}
    statement = SELECT_BUDGETS.where(CostCentre.id.in_(ids))
    if for_update:
        statement = statement.with_for_update(of=CostCentre, key_share=True)
    if not (rows := (await session.execute(statement)).all()):
        return {}
    period = Period.from_instant(now, rows[0].time_zone)
    usages = await get_usage_by_cost_centre_id(session, [row.id for row in rows], period)
    return {
        id_: RemainingBudget(name, budget_fen, usages[id_].get_remaining_fen(budget_fen))
        for id_, name, budget_fen, _ in rows
        if budget_fen is not None
    }


async def find_budget(
    session: AsyncSession, cost_centre_id: UUID | None, *, now: datetime, for_update: bool = False
) -> RemainingBudget | None:
    budgets = await load_budgets(session, [cost_centre_id], now=now, for_update=for_update)
    return budgets.get(cost_centre_id)


def get_budgeted_id(cost_centre: CostCentre | None) -> UUID | None:
    """Saves the query for a loaded cost centre that has no budget to check."""
    has_budget = cost_centre and cost_centre.is_active and cost_centre.monthly_budget_fen is not None
    return cost_centre.id if cost_centre and has_budget else None
