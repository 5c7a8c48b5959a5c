from uuid import UUID

from fastapi import APIRouter, Depends

from farelane.auth.dependencies import CurrentFinance, CurrentUser
from farelane.runtime import AppRuntime, ReadSession, Transaction
from farelane.travel.fulfilment.locked_order import lock_order
from farelane.travel.offers.rate_limit import enforce_search_limit
from farelane.travel.orders.queries import get_managed_order
from farelane.workflows.home import finance_overview, service
from farelane.workflows.home.replacements import search_replacements
from farelane.workflows.home.schemas import Home, Replacements

router = APIRouter(tags=["home"])


@router.get("/home")
async def get_home(user: CurrentUser, session: ReadSession, runtime: AppRuntime) -> Home:
    return await service.get_home(session, user=user, now=runtime.get_now())


@router.get("/admin/finance-overview")
async def get_finance_overview(
    actor: CurrentFinance, session: ReadSession
) -> finance_overview.FinanceOverview:
    return await finance_overview.get_finance_overview(session, actor.company_id)


@router.get("/orders/{order_id}/replacements", dependencies=[Depends(enforce_search_limit)])
async def list_replacements(order_id: UUID, user: CurrentUser, runtime: AppRuntime) -> Replacements:
    """Search for what could replace the order. There is nothing unless it is one of Home's disruptions."""
    return await search_replacements(runtime, user=user, order_id=order_id)


@router.post("/orders/{order_id}/dismiss-disruption", status_code=204)
async def dismiss_disruption(
    order_id: UUID, user: CurrentUser, session: Transaction, runtime: AppRuntime
) -> None:
    await get_managed_order(session, user=user, order_id=order_id)
    (await lock_order(session, order_id, now=runtime.get_now())).order.is_disruption_dismissed = True
