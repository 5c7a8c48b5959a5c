from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from farelane.companies.access import list_admins
from farelane.companies.permissions import Permission, build_audience_id
from farelane.core.language import LocalizedText
from farelane.core.topics import Topic, publish_topic
from farelane.notifications.models import NotificationKind, TargetType
from farelane.notifications.service import NotificationContent, notify_users
from farelane.webhooks.models import Integration, IntegrationSystem

SYSTEM_NAMES = {
    IntegrationSystem.OA: LocalizedText(en="office automation system", zh="OA 系统"),
    IntegrationSystem.FINANCE: LocalizedText(en="finance system", zh="财务系统"),
    IntegrationSystem.COLLABORATION: LocalizedText(en="collaboration tool", zh="协同办公工具"),
}
FAILURE_TITLE = LocalizedText(en="An event didn't reach your {system}", zh="{system}推送失败")
FAILURE_BODY = LocalizedText(
    en="{error}\nIt was retried 3 times. Check the connection, then redeliver it.",
    zh="{error}\n已重试 3 次，请检查配置后重新推送。",
)


def publish_integration_change(session: AsyncSession, company_id: UUID) -> None:
    publish_topic(session, Topic.INTEGRATIONS, [build_audience_id(company_id, Permission.MANAGE_COMPANY)])


async def notify_failure(
    session: AsyncSession, integration: Integration, *, error: LocalizedText, now: datetime
) -> None:
    content = NotificationContent(
        kind=NotificationKind.FAILURE,
        title=FAILURE_TITLE.interpolate(system=SYSTEM_NAMES[integration.system]),
        body=FAILURE_BODY.interpolate(error=error),
        target_type=TargetType.INTEGRATION,
        target_id=integration.system,
    )
    notify_users(session, await list_admins(session, integration.company_id), content, now=now)
