"""Checks an order or a change against its cost centre's budget."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.companies.models import CostCentre
from farelane.policies.schemas import BudgetViolation
from farelane.travel.budgets.usage import get_current_period, get_usage


@dataclass(frozen=True)
class RemainingBudget:
    cost_centre_name: str
    remaining_fen: int

    def list_violations(self, amount_fen: int) -> list[BudgetViolation]:
        if amount_fen <= self.remaining_fen:
            return []
        return [
            BudgetViolation(
                cost_centre_name=self.cost_centre_name,
                remaining_fen=self.remaining_fen,
                actual_fen=amount_fen,
            )
        ]


async def find_budgeted_cost_centre(
    session: AsyncSession, cost_centre_id: UUID | None, *, for_update: bool
) -> CostCentre | None:
    """`for_update` serializes the budget's checks. Take it after the user lock.

    A cost centre without a budget is neither returned nor locked.
    """
    if cost_centre_id is None:
        return None
    statement = select(CostCentre).where(
        CostCentre.id == cost_centre_id, CostCentre.monthly_budget_fen.is_not(None)
    )
    if for_update:
        statement = statement.with_for_update(key_share=True).execution_options(populate_existing=True)
    return await session.scalar(statement)


async def find_remaining_budget(
    session: AsyncSession, cost_centre: CostCentre | None, *, now: datetime
) -> RemainingBudget | None:
    """Return None, without a query, unless `cost_centre` has a budget."""
    if cost_centre is None or cost_centre.monthly_budget_fen is None:
        return None
    period = await get_current_period(session, cost_centre.company_id, now=now)
    usage = await get_usage(session, cost_centre, period)
    return RemainingBudget(cost_centre.name, max(0, usage.get_remaining_fen(cost_centre.monthly_budget_fen)))


async def list_budget_violations(
    session: AsyncSession, cost_centre_id: UUID | None, *, amount_fen: int, now: datetime, for_update: bool
) -> list[BudgetViolation]:
    """Return at most one violation. Pass `for_update` if this transaction goes on to store the order."""
    if amount_fen <= 0:
        return []
    cost_centre = await find_budgeted_cost_centre(session, cost_centre_id, for_update=for_update)
    budget = await find_remaining_budget(session, cost_centre, now=now)
    return budget.list_violations(amount_fen) if budget else []
