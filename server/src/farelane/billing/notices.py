from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from farelane.companies.access import filter_finance_recipients, list_finance_staff
from farelane.core.topics import Topic, publish_topic
from farelane.notifications.service import NotificationContent, notify_users


async def publish_billing_change(session: AsyncSession, company_id: UUID) -> None:
    publish_topic(session, Topic.BILLS, [user.id for user in await list_finance_staff(session, company_id)])


async def notify_finance(
    session: AsyncSession, *, company_id: UUID, content: NotificationContent, now: datetime
) -> None:
    notify_users(
        session, filter_finance_recipients(await list_finance_staff(session, company_id)), content, now=now
    )
    await publish_billing_change(session, company_id)
