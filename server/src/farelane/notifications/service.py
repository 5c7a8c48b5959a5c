from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Text, any_, literal, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.companies.models import User
from farelane.core.database import match_constants
from farelane.core.errors import require_found
from farelane.core.language import LocalizedText
from farelane.core.topics import Topic, publish_topic
from farelane.notifications.models import Notification, NotificationKind, TargetType

MARK_ACTIONS_READ = (
    update(Notification)
    .where(match_constants(Notification.kind, [NotificationKind.ACTION_REQUIRED]), ~Notification.is_read)
    .values(is_read=True)
    .returning(Notification.user_id)
)


@dataclass(frozen=True)
class NotificationContent:
    kind: NotificationKind
    title: LocalizedText
    body: LocalizedText
    target_type: TargetType | None = None
    target_id: UUID | str | None = None
    # True for what many users receive at once and nobody waits for, such as a booking's confirmation.
    is_routine: bool = False


def build_link_path(target_type: TargetType | None, target_id: UUID | str | None) -> str | None:
    return f"{target_type}/{target_id}" if target_id else target_type


def notify_users(
    session: AsyncSession, users: Sequence[User], content: NotificationContent, *, now: datetime
) -> None:
    """Store a notification for each user. It is shown and mailed only if the transaction commits."""
    session.add_all(
        Notification(
            company_id=user.company_id,
            user_id=user.id,
            kind=content.kind,
            title=content.title,
            body=content.body,
            link_path=build_link_path(content.target_type, content.target_id),
            is_routine=content.is_routine,
            mail_due_at=now,
            created_at=now,
        )
        for user in users
    )
    publish_topic(session, Topic.NOTIFICATIONS, [user.id for user in users])


async def mark_notification_read(session: AsyncSession, *, user: User, notification_id: UUID) -> None:
    statement = select(Notification).where(
        Notification.id == notification_id, Notification.user_id == user.id
    )
    require_found(await session.scalar(statement)).is_read = True


async def mark_actions_read(
    session: AsyncSession,
    target_type: TargetType,
    target_ids: Iterable[UUID | None],
    *conditions: ColumnElement[bool],
) -> None:
    """Mark the notifications that ask for an action on the targets, which no longer need it."""
    link_paths = [build_link_path(target_type, target_id) for target_id in target_ids]
    is_linked = Notification.link_path == any_(literal(link_paths, ARRAY(Text)))
    statement = MARK_ACTIONS_READ.where(is_linked, *conditions)
    publish_topic(session, Topic.NOTIFICATIONS, await (await session.connection()).scalars(statement))


async def mark_all_notifications_read(session: AsyncSession, user: User) -> None:
    await session.execute(
        update(Notification)
        .where(Notification.user_id == user.id, ~Notification.is_read)
        .values(is_read=True)
    )
