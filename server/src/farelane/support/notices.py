"""The notifications about a ticket, which are also mailed."""

from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from farelane.companies.models import User
from farelane.core.language import LocalizedText
from farelane.notifications.models import NotificationKind, TargetType
from farelane.notifications.service import NotificationContent, notify_users
from farelane.support.models import Ticket
from farelane.support.staff import build_responder_filter, list_ticket_users

REQUEST_TITLE = LocalizedText(en="{name} needs help: {subject}", zh="{name} 需要帮助：{subject}")
REPLY_TITLE = LocalizedText(en="{name} replied: {subject}", zh="{name} 回复了你：{subject}")
CLOSED_TITLE = LocalizedText(en="{name} closed your ticket: {subject}", zh="{name} 关闭了你的工单：{subject}")
CLOSED_BODY = LocalizedText(
    en="If you still need help, reopen it in the app.", zh="如仍需帮助，可在应用中重新打开工单。"
)


def describe_ticket(
    ticket: Ticket, kind: NotificationKind, title: LocalizedText, *, name: str, text: str | LocalizedText
) -> NotificationContent:
    return NotificationContent(
        kind=kind,
        title=title.interpolate(name=name, subject=ticket.subject),
        body=LocalizedText.from_text(text),
        target_type=TargetType.TICKET,
        target_id=ticket.id,
    )


async def notify_responders(
    session: AsyncSession, ticket: Ticket, *, actor: User, text: str, now: datetime
) -> None:
    requester = await session.get_one(User, ticket.requester_id)
    content = describe_ticket(
        ticket, NotificationKind.ACTION_REQUIRED, REQUEST_TITLE, name=requester.name, text=text
    )
    responders = await list_ticket_users(session, ticket, build_responder_filter())
    notify_users(session, [user for user in responders if user.id != actor.id], content, now=now)


async def notify_requester(
    session: AsyncSession,
    ticket: Ticket,
    title: LocalizedText,
    *,
    actor: User,
    text: str | LocalizedText,
    now: datetime,
) -> None:
    content = describe_ticket(ticket, NotificationKind.INFORMATION, title, name=actor.name, text=text)
    notify_users(session, [await session.get_one(User, ticket.requester_id)], content, now=now)
