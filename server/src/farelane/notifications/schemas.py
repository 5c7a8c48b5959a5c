from datetime import datetime
from uuid import UUID

from farelane.core.events import Topic
from farelane.core.language import LocalizedText
from farelane.core.schemas import ResponseSchema
from farelane.notifications.models import NotificationKind


class NotificationView(ResponseSchema):
    id: UUID
    kind: NotificationKind
    title: LocalizedText
    body: LocalizedText
    link_path: str | None
    is_read: bool
    created_at: datetime


class StreamEvent(ResponseSchema):
    """The data of one server-sent event. An event without topics is a heartbeat."""

    topics: list[Topic]
