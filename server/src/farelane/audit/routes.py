from typing import Annotated

from fastapi import APIRouter, Depends

from farelane.audit.queries import AuditFilter, fetch_entries
from farelane.audit.schemas import AuditEntryView
from farelane.auth.dependencies import CurrentAdmin
from farelane.core.pagination import Page, PageQuery
from farelane.runtime import ReadSession

router = APIRouter(tags=["audit"])


@router.get("/admin/audit-log")
async def list_audit_entries(
    admin: CurrentAdmin,
    audit_filter: Annotated[AuditFilter, Depends()],
    page: PageQuery,
    session: ReadSession,
) -> Page[AuditEntryView]:
    rows = await fetch_entries(session, company_id=admin.company_id, audit_filter=audit_filter, page=page)
    return Page[AuditEntryView].model_validate(rows)
