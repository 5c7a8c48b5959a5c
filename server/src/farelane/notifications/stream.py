import time
from collections.abc import AsyncIterator
from uuid import UUID

from farelane.core.topics import TopicBroker
from farelane.notifications.schemas import StreamMessage

HEARTBEAT_INTERVAL_SECONDS = 20
# The app reconnects when a stream ends, which authenticates it again.
STREAM_LIFETIME_SECONDS = 15 * 60


async def generate_messages(broker: TopicBroker, audience_ids: list[UUID]) -> AsyncIterator[str]:
    deadline = time.monotonic() + STREAM_LIFETIME_SECONDS
    with broker.subscribe(audience_ids) as subscription:
        # The first message tells the app that it is subscribed, and can refetch without missing a change.
        yield StreamMessage(topics=[]).model_dump_json()
        while time.monotonic() < deadline:
            topics = await subscription.wait_for_topics(timeout_seconds=HEARTBEAT_INTERVAL_SECONDS)
            yield StreamMessage(topics=topics).model_dump_json()
