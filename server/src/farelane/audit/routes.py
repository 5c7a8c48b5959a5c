from typing import Annotated

from fastapi import APIRouter, Depends

from farelane.audit.queries import AuditFilter, fetch_entries
from farelane.audit.revision import count_revisions
from farelane.audit.schemas import AuditEntryView, RevisionView
from farelane.auth.dependencies import CurrentAdmin, CurrentFinance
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


@router.get("/admin/revision")
async def get_revision(actor: CurrentFinance, session: ReadSession) -> RevisionView:
    """A PUT that takes `revision` is refused if the company's settings or employees have changed since."""
    return RevisionView(revision=await count_revisions(session, actor.company_id))
