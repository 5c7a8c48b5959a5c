from uuid import UUID

from sqlalchemy import update

from farelane.companies.models import User
from farelane.core.language import LocalizedText
from farelane.core.mail import MAIL_LIFETIME, MAIL_RETRY_DELAY, send_mail
from farelane.due_rows import process_due_rows
from farelane.notifications.models import Notification
from farelane.runtime import Runtime

LINK_LINE = LocalizedText(
    en="Open in Farelane: farelane://{path}", zh="在 Farelane 中打开：farelane://{path}"
)


async def send_notification_mails(runtime: Runtime) -> None:
    await process_due_rows(
        runtime, Notification.mail_due_at, send_notification_mail, retry_delay=MAIL_RETRY_DELAY
    )


async def send_notification_mail(runtime: Runtime, notification_id: UUID) -> None:
    async with runtime.sessions.begin() as session:
        notification = await session.get_one(Notification, notification_id)
        user = await session.get_one(User, notification.user_id)
    if user.is_active and runtime.get_now() < notification.created_at + MAIL_LIFETIME:
        paragraphs = [notification.body]
        if notification.link_path:
            paragraphs.append(LINK_LINE.interpolate(path=notification.link_path))
        await send_mail(
            runtime.settings,
            recipient=user.email,
            subject=notification.title.translate(user.language),
            body="\n\n".join(paragraph.translate(user.language) for paragraph in paragraphs),
        )
    async with runtime.sessions.begin() as session:
        await session.execute(
            update(Notification).where(Notification.id == notification_id).values(mail_due_at=None)
        )
