from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends

from farelane.auth.dependencies import CurrentAdmin, CurrentUser
from farelane.core.pagination import Page, PageQuery
from farelane.core.schemas import ShortText
from farelane.profiles.queries import get_arranged_employee
from farelane.runtime import ReadSession
from farelane.travel.orders import listing
from farelane.travel.orders.schemas import OrderSummary, OrderView

router = APIRouter(prefix="/orders", tags=["orders"])
company_router = APIRouter(prefix="/admin/orders", tags=["orders"])

OrderFilterQuery = Annotated[listing.OrderFilter, Depends(listing.get_order_filter)]


@company_router.get("")
async def list_company_orders(
    admin: CurrentAdmin,
    order_filter: OrderFilterQuery,
    page: PageQuery,
    session: ReadSession,
    search: ShortText = "",
) -> Page[OrderView]:
    return await listing.search_company_orders(
        session, company_id=admin.company_id, search=search, order_filter=order_filter, page=page
    )


@router.get("/summaries")
async def list_order_summaries(
    user: CurrentUser, order_filter: OrderFilterQuery, page: PageQuery, session: ReadSession
) -> Page[OrderSummary]:
    return await listing.list_own_summaries(session, user=user, order_filter=order_filter, page=page)


@router.get("")
async def list_orders(
    user: CurrentUser,
    order_filter: OrderFilterQuery,
    page: PageQuery,
    session: ReadSession,
    employee_id: UUID | None = None,
) -> Page[OrderView]:
    """List the user's orders or, for an arranger or an admin, those of `employee_id`."""
    owner = (
        await get_arranged_employee(session, arranger=user, employee_id=employee_id) if employee_id else user
    )
    return await listing.list_own_orders(session, user=owner, order_filter=order_filter, page=page)
