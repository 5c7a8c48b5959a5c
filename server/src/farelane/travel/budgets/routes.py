from fastapi import APIRouter

from farelane.auth.dependencies import CurrentAdmin
from farelane.runtime import AppRuntime, ReadSession
from farelane.travel.budgets.queries import list_usage_views
from farelane.travel.budgets.schemas import CostCentreUsageView

router = APIRouter(tags=["budgets"])


@router.get("/admin/cost-centres")
async def list_cost_centre_usage(
    admin: CurrentAdmin, session: ReadSession, runtime: AppRuntime
) -> list[CostCentreUsageView]:
    return await list_usage_views(session, admin.company_id, now=runtime.get_now())
