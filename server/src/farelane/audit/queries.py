from dataclasses import dataclass
from datetime import datetime, time
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.audit.actions import AuditCategory
from farelane.audit.models import AuditEntry
from farelane.companies.access import get_company_user
from farelane.companies.models import Company
from farelane.core.errors import InvalidFieldError
from farelane.core.pagination import PageRequest, RowPage, fetch_newest_first
from farelane.core.schemas import END_BEFORE_START, CalendarDate


@dataclass(frozen=True)
class AuditFilter:
    category: AuditCategory | None = None
    actor_id: UUID | None = None
    # Matches what the employee did, and the changes to their record.
    employee_id: UUID | None = None
    # Inclusive, in the company's time zone.
    start_date: CalendarDate | None = None
    end_date: CalendarDate | None = None


async def fetch_entries(
    session: AsyncSession, *, company_id: UUID, audit_filter: AuditFilter, page: PageRequest
) -> RowPage[AuditEntry]:
    start_date, end_date = audit_filter.start_date, audit_filter.end_date
    if start_date and end_date and end_date < start_date:
        raise InvalidFieldError("end_date", END_BEFORE_START)
    zone = ZoneInfo((await session.get_one(Company, company_id)).time_zone)
    statement = select(AuditEntry).where(AuditEntry.company_id == company_id)
    if audit_filter.category:
        statement = statement.where(AuditEntry.category == audit_filter.category)
    if audit_filter.actor_id:
        actor = await get_company_user(session, company_id=company_id, user_id=audit_filter.actor_id)
        statement = statement.where(AuditEntry.actor_id == actor.id)
    if audit_filter.employee_id:
        employee = await get_company_user(session, company_id=company_id, user_id=audit_filter.employee_id)
        statement = statement.where(
            or_(AuditEntry.actor_id == employee.id, AuditEntry.subject_id == employee.id)
        )
    if start_date:
        statement = statement.where(AuditEntry.created_at >= datetime.combine(start_date, time.min, zone))
    if end_date:
        statement = statement.where(AuditEntry.created_at <= datetime.combine(end_date, time.max, zone))
    return await fetch_newest_first(session, AuditEntry, statement, page)
