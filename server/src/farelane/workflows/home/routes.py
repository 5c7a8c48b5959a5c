from fastapi import APIRouter

from farelane.auth.dependencies import CurrentFinance, CurrentUser
from farelane.runtime import AppRuntime, ReadSession
from farelane.workflows.home import finance_overview, service
from farelane.workflows.home.schemas import Home

router = APIRouter(tags=["home"])


@router.get("/home")
async def get_home(user: CurrentUser, session: ReadSession, runtime: AppRuntime) -> Home:
    return await service.get_home(session, user=user, now=runtime.get_now())


@router.get("/admin/finance-overview")
async def get_finance_overview(
    actor: CurrentFinance, session: ReadSession
) -> finance_overview.FinanceOverview:
    return await finance_overview.get_finance_overview(session, actor.company_id)
