"""Writes to tickets. The ticket's row lock serializes them."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from farelane.companies.models import User
from farelane.core.database import generate_id
from farelane.core.errors import ForbiddenError, require_found
from farelane.core.idempotency import IdempotentRequest, reserve_idempotency_key
from farelane.core.schemas import collapse_whitespace
from farelane.core.topics import Topic, publish_topic
from farelane.notifications.models import TargetType
from farelane.notifications.service import mark_actions_read
from farelane.support import notices
from farelane.support.errors import TicketFullError, TicketNotClosedError
from farelane.support.models import Ticket, TicketMessage, TicketStatus
from farelane.support.queries import build_ticket_filter
from farelane.support.schemas import RatingForm, TicketForm
from farelane.support.staff import build_staff_filter, list_ticket_users
from farelane.travel.orders.queries import get_visible_order

MAX_MESSAGE_COUNT = 500
EXCERPT_LENGTH = 120


async def lock_ticket(session: AsyncSession, *, user: User, ticket_id: UUID) -> Ticket:
    statement = select(Ticket).where(Ticket.id == ticket_id, build_ticket_filter(user))
    return require_found(await session.scalar(statement.with_for_update(key_share=True)))


async def publish_ticket_change(session: AsyncSession, ticket: Ticket) -> None:
    staff_ids = [user.id for user in await list_ticket_users(session, ticket, build_staff_filter())]
    publish_topic(session, Topic.SUPPORT, [ticket.requester_id, *staff_ids])


def append_message(session: AsyncSession, ticket: Ticket, *, author: User, text: str, now: datetime) -> None:
    if ticket.message_count >= MAX_MESSAGE_COUNT:
        raise TicketFullError(limit=MAX_MESSAGE_COUNT)
    ticket.message_count += 1
    ticket.last_message_excerpt = collapse_whitespace(text)[:EXCERPT_LENGTH]
    ticket.last_message_at = now
    if author.id == ticket.requester_id:
        ticket.requester_unread_count, ticket.staff_unread_count = 0, ticket.staff_unread_count + 1
    else:
        ticket.requester_unread_count, ticket.staff_unread_count = ticket.requester_unread_count + 1, 0
    session.add(
        TicketMessage(
            company_id=ticket.company_id,
            ticket_id=ticket.id,
            sequence_number=ticket.message_count,
            author_id=author.id,
            text=text,
            created_at=now,
        )
    )


async def open_ticket(
    session: AsyncSession, ticket: Ticket, *, actor: User, text: str, now: datetime
) -> None:
    ticket.status = TicketStatus.OPEN
    ticket.opened_at = now
    await notices.notify_responders(session, ticket, actor=actor, text=text, now=now)


async def create_ticket(
    session: AsyncSession, *, user: User, form: TicketForm, idempotency: IdempotentRequest, now: datetime
) -> UUID:
    ticket_id = generate_id()
    if previous_id := await reserve_idempotency_key(
        session, idempotency, user_id=user.id, company_id=user.company_id, resource_id=ticket_id, now=now
    ):
        return previous_id
    if form.order_id:
        await get_visible_order(session, viewer=user, order_id=form.order_id)
    ticket = Ticket(
        id=ticket_id,
        company_id=user.company_id,
        requester_id=user.id,
        order_id=form.order_id,
        subject=form.subject,
        opened_at=now,
        last_message_at=now,
        created_at=now,
    )
    session.add(ticket)
    append_message(session, ticket, author=user, text=form.text, now=now)
    await open_ticket(session, ticket, actor=user, text=form.text, now=now)
    await publish_ticket_change(session, ticket)
    return ticket_id


async def add_message(
    session: AsyncSession,
    *,
    user: User,
    ticket_id: UUID,
    text: str,
    idempotency: IdempotentRequest,
    now: datetime,
) -> None:
    """A further message in an open ticket keeps its waiting time and notifies nobody again."""
    if await reserve_idempotency_key(
        session, idempotency, user_id=user.id, company_id=user.company_id, resource_id=ticket_id, now=now
    ):
        return
    ticket = await lock_ticket(session, user=user, ticket_id=ticket_id)
    append_message(session, ticket, author=user, text=text, now=now)
    if user.id != ticket.requester_id:
        ticket.status = TicketStatus.ANSWERED
        await mark_actions_read(session, TargetType.TICKET, [ticket.id])
        await notices.notify_requester(session, ticket, notices.REPLY_TITLE, actor=user, text=text, now=now)
    elif ticket.status is not TicketStatus.OPEN:
        await open_ticket(session, ticket, actor=user, text=text, now=now)
    await publish_ticket_change(session, ticket)


async def close_ticket(session: AsyncSession, *, user: User, ticket_id: UUID, now: datetime) -> None:
    ticket = await lock_ticket(session, user=user, ticket_id=ticket_id)
    if ticket.status is TicketStatus.CLOSED:
        return
    ticket.status = TicketStatus.CLOSED
    await mark_actions_read(session, TargetType.TICKET, [ticket.id])
    if user.id != ticket.requester_id:
        await notices.notify_requester(
            session, ticket, notices.CLOSED_TITLE, actor=user, text=notices.CLOSED_BODY, now=now
        )
    await publish_ticket_change(session, ticket)


async def reopen_ticket(session: AsyncSession, *, user: User, ticket_id: UUID, now: datetime) -> None:
    ticket = await lock_ticket(session, user=user, ticket_id=ticket_id)
    if ticket.status is TicketStatus.CLOSED:
        await open_ticket(session, ticket, actor=user, text=ticket.last_message_excerpt, now=now)
        await publish_ticket_change(session, ticket)


async def rate_ticket(session: AsyncSession, *, user: User, ticket_id: UUID, form: RatingForm) -> None:
    """Store the rating, which replaces an earlier one."""
    ticket = await lock_ticket(session, user=user, ticket_id=ticket_id)
    if user.id != ticket.requester_id:
        raise ForbiddenError
    if ticket.status is not TicketStatus.CLOSED:
        raise TicketNotClosedError
    ticket.rating_score, ticket.rating_comment = form.score, form.comment
    await publish_ticket_change(session, ticket)


async def mark_ticket_read(session: AsyncSession, *, user: User, ticket_id: UUID) -> None:
    """Publishes only a change, so that an app which marks each refetched thread as read does not loop."""
    ticket = await lock_ticket(session, user=user, ticket_id=ticket_id)
    if user.id == ticket.requester_id:
        ticket.requester_unread_count = 0
    else:
        ticket.staff_unread_count = 0
    if session.is_modified(ticket):
        await publish_ticket_change(session, ticket)
