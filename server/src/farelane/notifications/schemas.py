from datetime import datetime
from uuid import UUID

from farelane.core.language import LocalizedText
from farelane.core.schemas import ResponseSchema
from farelane.core.topics import Topic
from farelane.notifications.models import NotificationKind


class NotificationView(ResponseSchema):
    id: UUID
    kind: NotificationKind
    title: LocalizedText
    body: LocalizedText
    link_path: str | None
    is_read: bool
    created_at: datetime


class StreamMessage(ResponseSchema):
    """One message of the stream. A message without topics is a heartbeat."""

    topics: list[Topic]
