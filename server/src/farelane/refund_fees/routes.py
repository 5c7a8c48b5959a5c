from fastapi import APIRouter

from farelane.auth.dependencies import CurrentAdmin
from farelane.core.pagination import Page, PageQuery
from farelane.refund_fees import queries
from farelane.refund_fees.schemas import OrphanedOrder
from farelane.runtime import AppRuntime, ReadSession

router = APIRouter(tags=["orders"])


@router.get("/admin/orphaned-orders")
async def list_orphaned_orders(
    admin: CurrentAdmin, page: PageQuery, session: ReadSession, runtime: AppRuntime
) -> Page[OrphanedOrder]:
    return await queries.list_orphaned_orders(
        session, company_id=admin.company_id, page=page, now=runtime.get_now()
    )
