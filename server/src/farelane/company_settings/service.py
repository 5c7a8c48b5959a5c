from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from farelane.audit.actions import AuditAction
from farelane.audit.fields import AuditField, Snapshot
from farelane.audit.service import record_audit_entry
from farelane.companies.access import lock_company
from farelane.companies.models import Company, User
from farelane.core.codes import generate_code

INVITE_CODE_LENGTH = 10


def capture_company(company: Company) -> Snapshot:
    return {
        AuditField.NAME: company.name,
        AuditField.ALLOWED_EMAIL_DOMAINS: company.allowed_email_domains,
        AuditField.SUPPORT_HOTLINE: company.support_hotline,
        AuditField.SUPPORT_EMAIL: company.support_email,
    }


@asynccontextmanager
async def edit_company(session: AsyncSession, *, admin: User, now: datetime) -> AsyncIterator[Company]:
    """Lock the admin's company, and audit the settings that the block changes."""
    company = await lock_company(session, admin.company_id)
    before = capture_company(company)
    yield company
    after = capture_company(company)
    record_audit_entry(session, AuditAction.COMPANY_UPDATED, actor=admin, before=before, after=after, now=now)


def generate_invite_code() -> str:
    return generate_code(INVITE_CODE_LENGTH)


async def rotate_invite_code(session: AsyncSession, *, admin: User, now: datetime) -> Company:
    """The code is a secret, so the audit entry has no values."""
    company = await lock_company(session, admin.company_id)
    company.invite_code = generate_invite_code()
    record_audit_entry(session, AuditAction.INVITE_CODE_ROTATED, actor=admin, now=now)
    return company
