"""Optimistic locking of a company's settings and employees, for a client that reads, merges and writes."""

from uuid import UUID

from fastapi import Depends
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.audit.actions import AuditCategory
from farelane.audit.models import AuditEntry
from farelane.auth.dependencies import CurrentFinance
from farelane.companies.access import lock_company
from farelane.core.errors import ApiError
from farelane.core.language import LocalizedText
from farelane.runtime import Transaction

REVISED_CATEGORIES = [
    AuditCategory.POLICY,
    AuditCategory.COMPANY,
    AuditCategory.EMPLOYEES,
    AuditCategory.INTEGRATIONS,
]


class OutdatedRevisionError(ApiError):
    code = "outdated_revision"
    message = LocalizedText(
        en="Someone else is saving changes. Save again.", zh="其他人正在保存修改，请再次保存。"
    )


async def count_revisions(session: AsyncSession, company_id: UUID) -> int:
    """Every change appends an audit entry, so their count is the current revision."""
    statement = select(func.count()).where(
        AuditEntry.company_id == company_id, AuditEntry.category.in_(REVISED_CATEGORIES)
    )
    return (await session.execute(statement)).scalar_one()


async def require_revision(actor: CurrentFinance, session: Transaction, revision: int | None = None) -> None:
    """If `revision` is given, lock the company and refuse the request unless `revision` is current."""
    if revision is None:
        return
    await lock_company(session, actor.company_id)
    if revision != await count_revisions(session, actor.company_id):
        raise OutdatedRevisionError


REVISION_CHECK = Depends(require_revision)
