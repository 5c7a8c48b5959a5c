import time
from collections.abc import AsyncIterator
from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import select
from sse_starlette import EventSourceResponse

from farelane.auth.dependencies import CurrentUser
from farelane.core.pagination import Page, PageQuery, fetch_newest_first
from farelane.core.topics import TopicBroker
from farelane.notifications import service
from farelane.notifications.models import Notification
from farelane.notifications.schemas import NotificationView, StreamMessage
from farelane.runtime import AppRuntime, ReadSession, Transaction

router = APIRouter(tags=["notifications"])

HEARTBEAT_INTERVAL_SECONDS = 20
# The app reconnects when a stream ends, which authenticates it again.
STREAM_LIFETIME_SECONDS = 15 * 60


@router.get("/notifications")
async def list_notifications(
    user: CurrentUser, page: PageQuery, session: ReadSession
) -> Page[NotificationView]:
    statement = select(Notification).where(Notification.user_id == user.id)
    return Page[NotificationView].model_validate(
        await fetch_newest_first(session, Notification, statement, page)
    )


@router.post("/notifications/read", status_code=204)
async def mark_all_notifications_read(user: CurrentUser, session: Transaction) -> None:
    await service.mark_all_notifications_read(session, user)


@router.post("/notifications/{notification_id}/read", status_code=204)
async def mark_notification_read(notification_id: UUID, user: CurrentUser, session: Transaction) -> None:
    await service.mark_notification_read(session, user=user, notification_id=notification_id)


async def generate_messages(broker: TopicBroker, audience_ids: list[UUID]) -> AsyncIterator[str]:
    deadline = time.monotonic() + STREAM_LIFETIME_SECONDS
    with broker.subscribe(audience_ids) as subscription:
        # The first message tells the app that it is subscribed, and can refetch without missing a change.
        yield StreamMessage(topics=[]).model_dump_json()
        while time.monotonic() < deadline:
            topics = await subscription.wait_for_topics(timeout_seconds=HEARTBEAT_INTERVAL_SECONDS)
            yield StreamMessage(topics=topics).model_dump_json()


@router.get("/events", response_model=StreamMessage)
async def stream_events(user: CurrentUser, runtime: AppRuntime) -> EventSourceResponse:
    """A `text/event-stream` that names the topics to refetch."""
    messages = generate_messages(runtime.topic_broker, [user.id, user.company_id])
    # The stream sends its own heartbeat.
    return EventSourceResponse(messages, ping=0, send_timeout=10)
