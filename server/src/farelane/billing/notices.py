from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from farelane.companies.access import list_admins
from farelane.core.topics import Topic, publish_topic
from farelane.notifications.service import NotificationContent, notify_users


async def publish_billing_change(session: AsyncSession, company_id: UUID) -> None:
    publish_topic(session, Topic.BILLS, [admin.id for admin in await list_admins(session, company_id)])


async def notify_admins(
    session: AsyncSession, *, company_id: UUID, content: NotificationContent, now: datetime
) -> None:
    notify_users(session, await list_admins(session, company_id), content, now=now)
    await publish_billing_change(session, company_id)
