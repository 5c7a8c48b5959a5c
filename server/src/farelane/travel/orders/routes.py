from typing import Annotated

from fastapi import APIRouter, Depends

from farelane.auth.dependencies import CurrentAdmin, CurrentUser
from farelane.core.pagination import Page, PageQuery
from farelane.core.schemas import ShortText
from farelane.runtime import ReadSession
from farelane.travel.orders import listing
from farelane.travel.orders.schemas import OrderView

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


@router.get("")
async def list_orders(
    user: CurrentUser, order_filter: OrderFilterQuery, page: PageQuery, session: ReadSession
) -> Page[OrderView]:
    return await listing.list_own_orders(session, user=user, order_filter=order_filter, page=page)
