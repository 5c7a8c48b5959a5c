from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from farelane.companies.models import CostCentre
from farelane.companies.queries import list_cost_centres
from farelane.companies.schemas import CostCentreView
from farelane.travel.budgets.schemas import BudgetStatus, BudgetView, CostCentreUsageView
from farelane.travel.budgets.usage import (
    BudgetUsage,
    get_current_period,
    get_reached_threshold,
    get_usage_by_cost_centre_id,
)


def build_budget_view(budget_fen: int, usage: BudgetUsage) -> BudgetView:
    remaining_fen = usage.get_remaining_fen(budget_fen)
    if remaining_fen <= 0:
        status = BudgetStatus.EXHAUSTED
    elif get_reached_threshold(spent_fen=budget_fen - remaining_fen, budget_fen=budget_fen):
        status = BudgetStatus.LOW
    else:
        status = BudgetStatus.AVAILABLE
    return BudgetView(amount_fen=budget_fen, remaining_fen=remaining_fen, status=status)


def build_usage_view(cost_centre: CostCentre, usage: BudgetUsage) -> CostCentreUsageView:
    budget_fen = cost_centre.monthly_budget_fen
    return CostCentreUsageView(
        **dict(CostCentreView.model_validate(cost_centre)),
        spent_fen=usage.spent_fen,
        pending_fen=usage.pending_fen,
        budget=None if budget_fen is None else build_budget_view(budget_fen, usage),
    )


async def list_usage_views(
    session: AsyncSession, company_id: UUID, *, now: datetime
) -> list[CostCentreUsageView]:
    cost_centres = await list_cost_centres(session, company_id)
    usage_by_id = await get_usage_by_cost_centre_id(
        session,
        [cost_centre.id for cost_centre in cost_centres],
        await get_current_period(session, company_id, now=now),
    )
    return [build_usage_view(cost_centre, usage_by_id[cost_centre.id]) for cost_centre in cost_centres]
