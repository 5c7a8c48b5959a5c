import logging
from uuid import UUID

from sqlalchemy import select, update

from farelane.companies.models import User
from farelane.core.language import LocalizedText
from farelane.core.mail import (
    MAIL_BATCH_SIZE,
    MAIL_CONCURRENCY,
    MAIL_LIFETIME,
    MAIL_RETRY_DELAY,
    Mail,
    UndeliverableMailError,
    open_mailer,
)
from farelane.due_rows import RowQueue, log_row_failure, process_due_batches
from farelane.notifications.link_page import build_link_url
from farelane.notifications.models import Notification
from farelane.runtime import Runtime
from farelane.settings import Settings

logger = logging.getLogger(__name__)

URGENT_MAILS = RowQueue(
    name="urgent_mails",
    due_at=Notification.mail_due_at,
    retry_delay=MAIL_RETRY_DELAY,
    condition=~Notification.is_routine,
    concurrency=MAIL_CONCURRENCY,
)
ROUTINE_MAILS = RowQueue(
    name="routine_mails",
    due_at=Notification.mail_due_at,
    retry_delay=MAIL_RETRY_DELAY,
    condition=Notification.is_routine.is_(True),
    batch_size=MAIL_BATCH_SIZE,
    concurrency=MAIL_CONCURRENCY,
)

LINK_LINE = LocalizedText(en="Open in Farelane: {url}", zh="在 Farelane 中打开：{url}")


async def send_urgent_mails(runtime: Runtime) -> None:
    await process_due_batches(runtime, URGENT_MAILS, send_notification_mails)


async def send_routine_mails(runtime: Runtime) -> None:
    await process_due_batches(runtime, ROUTINE_MAILS, send_notification_mails)


def build_mail(settings: Settings, notification: Notification, user: User) -> Mail:
    paragraphs = [notification.body]
    if notification.link_path:
        paragraphs.append(LINK_LINE.interpolate(url=build_link_url(settings, notification.link_path)))
    return Mail(
        recipient=user.email,
        subject=notification.title.translate(user.language),
        body="\n\n".join(paragraph.translate(user.language) for paragraph in paragraphs),
    )


async def send_notification_mails(runtime: Runtime, notification_ids: list[UUID]) -> None:
    statement = (
        select(Notification, User)
        .join(User, User.id == Notification.user_id)
        .where(Notification.id.in_(notification_ids))
        .order_by(Notification.id)
    )
    async with runtime.read_sessions() as session:
        rows = (await session.execute(statement)).all()
    async with open_mailer(runtime.settings) as mailer:
        for notification, user in rows:
            with log_row_failure(notification.id):
                if user.is_active and runtime.get_now() < notification.created_at + MAIL_LIFETIME:
                    try:
                        await mailer.send_mail(build_mail(runtime.settings, notification, user))
                    except UndeliverableMailError:
                        logger.warning("Mail is undeliverable for notification_id=%s", notification.id)
                completion = update(Notification).where(Notification.id == notification.id)
                async with runtime.sessions.begin() as session:
                    await session.execute(completion.values(mail_due_at=None))
