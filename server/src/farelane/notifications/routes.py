import time
from collections.abc import AsyncIterator
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from fastapi.responses import HTMLResponse
from sqlalchemy import select
from sse_starlette import EventSourceResponse

from farelane.auth.dependencies import CurrentSignIn, CurrentUser, RequestLanguage, find_caller
from farelane.companies.models import Role, User
from farelane.companies.permissions import build_audience_id, list_permissions
from farelane.core.pagination import Page, PageQuery, fetch_newest_first
from farelane.core.topics import Topic
from farelane.notifications import service
from farelane.notifications.link_page import LINK_PATH_PATTERN, render_link_page
from farelane.notifications.models import Notification
from farelane.notifications.schemas import NotificationView, StreamMessage
from farelane.runtime import AppRuntime, ReadSession, Runtime, Transaction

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


@router.get("/open", response_class=HTMLResponse)
async def open_link(
    path: Annotated[str, Query(pattern=LINK_PATH_PATTERN)], language: RequestLanguage
) -> HTMLResponse:
    """The page that a mail's link leads to. It opens the app at `path`, and needs no sign-in."""
    return HTMLResponse(render_link_page(path, language))


@router.post("/notifications/read", status_code=204)
async def mark_all_notifications_read(user: CurrentUser, session: Transaction) -> None:
    await service.mark_all_notifications_read(session, user)


@router.post("/notifications/{notification_id}/read", status_code=204)
async def mark_notification_read(notification_id: UUID, user: CurrentUser, session: Transaction) -> None:
    await service.mark_notification_read(session, user=user, notification_id=notification_id)


async def find_current_role(runtime: Runtime, sign_in_id: UUID) -> Role | None:
    async with runtime.read_sessions() as session:
        caller = await find_caller(session, sign_in_id, now=runtime.get_now())
    return caller.user.role if caller and caller.user else None


async def generate_messages(runtime: Runtime, user: User, sign_in_id: UUID) -> AsyncIterator[str]:
    deadline = time.monotonic() + STREAM_LIFETIME_SECONDS
    role_ids = [build_audience_id(user.company_id, permission) for permission in list_permissions(user.role)]
    with runtime.topic_broker.subscribe([user.id, user.company_id, sign_in_id, *role_ids]) as subscription:
        # The first message tells the app that it is subscribed, and can refetch without missing a change.
        yield StreamMessage(topics=[]).model_dump_json()
        while time.monotonic() < deadline:
            topics = await subscription.wait_for_topics(timeout_seconds=HEARTBEAT_INTERVAL_SECONDS)
            # A sign-out, a deactivation and a new role publish this topic, and end the stream.
            if Topic.PROFILE in topics and await find_current_role(runtime, sign_in_id) is not user.role:
                yield StreamMessage(topics=[Topic.PROFILE]).model_dump_json()
                return
            yield StreamMessage(topics=topics).model_dump_json()


@router.get("/events", response_model=StreamMessage)
async def stream_events(
    user: CurrentUser, sign_in: CurrentSignIn, runtime: AppRuntime
) -> EventSourceResponse:
    """A `text/event-stream` that names the topics to refetch."""
    # The stream sends its own heartbeat.
    return EventSourceResponse(generate_messages(runtime, user, sign_in.id), ping=0, send_timeout=10)
