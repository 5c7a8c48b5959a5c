from datetime import datetime
from urllib.parse import quote
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from farelane.companies.models import Company, User
from farelane.company_settings.service import edit_company
from farelane.core.topics import Topic, publish_topic
from farelane.profiles.documents import compact_number
from farelane.support.schemas import SupportContacts, SupportContactsForm


async def get_contacts(session: AsyncSession, company_id: UUID) -> SupportContacts:
    company = await session.get_one(Company, company_id)
    hotline, email = company.support_hotline, company.support_email
    return SupportContacts(
        hotline=hotline,
        hotline_url=f"tel:{compact_number(hotline)}" if hotline else None,
        email=email,
        email_url=f"mailto:{quote(email, safe='@')}" if email else None,
    )


async def update_contacts(
    session: AsyncSession, *, admin: User, form: SupportContactsForm, now: datetime
) -> None:
    async with edit_company(session, admin=admin, now=now) as company:
        company.support_hotline = form.hotline
        company.support_email = form.email
    publish_topic(session, Topic.SUPPORT, [company.id])
