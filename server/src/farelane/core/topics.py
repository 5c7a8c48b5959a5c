"""Tells connected apps what to refetch. LISTEN/NOTIFY carries the topics between processes."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import AsyncIterator, Iterable, Iterator
from contextlib import asynccontextmanager, contextmanager
from enum import StrEnum
from uuid import UUID

from sqlalchemy import event, text
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Session

from farelane.core.connections import connect_to_database, ping_connection

logger = logging.getLogger(__name__)

CHANNEL = "farelane_events"
RECONNECT_DELAY_SECONDS = 1
PING_INTERVAL_SECONDS = 10
PENDING_PAYLOADS_KEY = "pending_topic_payloads"
NOTIFY = text(f"SELECT pg_notify('{CHANNEL}', payload) FROM unnest(CAST(:payloads AS text[])) AS payload")


class Topic(StrEnum):
    APPROVALS = "approvals"
    BILLS = "bills"
    EXPENSES = "expenses"
    INTEGRATIONS = "integrations"
    NOTIFICATIONS = "notifications"
    ORDERS = "orders"
    POLICY = "policy"
    PROFILE = "profile"
    SUPPORT = "support"
    TRIPS = "trips"


def publish_topic(session: AsyncSession, topic: Topic, audience_ids: Iterable[UUID]) -> None:
    """Send `topic`, on commit, to the streams of the users or companies in `audience_ids`."""
    payloads = session.info.setdefault(PENDING_PAYLOADS_KEY, set())
    payloads.update(f"{audience_id} {topic}" for audience_id in audience_ids)


@event.listens_for(Session, "before_commit")
def send_pending_topics(session: Session) -> None:
    """One statement sends all of a transaction's topics."""
    if payloads := session.info.pop(PENDING_PAYLOADS_KEY, None):
        session.connection().execute(NOTIFY, {"payloads": list(payloads)})


class Subscription:
    """The topics that one stream has yet to send. Repeats merge, so a slow client uses bounded memory."""

    def __init__(self) -> None:
        self._topics: set[Topic] = set()
        self._has_topics = asyncio.Event()

    def add_topics(self, topics: Iterable[Topic]) -> None:
        self._topics.update(topics)
        self._has_topics.set()

    async def wait_for_topics(self, *, timeout_seconds: float) -> list[Topic]:
        """Return the pending topics, or an empty list after `timeout_seconds`."""
        try:
            async with asyncio.timeout(timeout_seconds):
                await self._has_topics.wait()
        except TimeoutError:
            return []
        topics = sorted(self._topics)
        self._topics.clear()
        self._has_topics.clear()
        return topics


class TopicBroker:
    """Distributes the notifications of one database connection to this process's streams."""

    def __init__(self, database_url: str) -> None:
        self._database_url = database_url
        self._subscriptions: defaultdict[UUID, set[Subscription]] = defaultdict(set)

    @contextmanager
    def subscribe(self, audience_ids: list[UUID]) -> Iterator[Subscription]:
        subscription = Subscription()
        for audience_id in audience_ids:
            self._subscriptions[audience_id].add(subscription)
        try:
            yield subscription
        finally:
            for audience_id in audience_ids:
                self._subscriptions[audience_id].discard(subscription)
                if not self._subscriptions[audience_id]:
                    del self._subscriptions[audience_id]

    @asynccontextmanager
    async def run_listener(self) -> AsyncIterator[None]:
        listener = asyncio.create_task(self._listen_forever())
        try:
            yield
        finally:
            listener.cancel()
            await asyncio.wait([listener])

    async def _listen_forever(self) -> None:
        while True:
            try:
                await self._listen()
            except Exception as error:
                logger.warning(
                    "Topic listener failed, restarting in %s s: %r", RECONNECT_DELAY_SECONDS, error
                )
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen(self) -> None:
        connection = await connect_to_database(self._database_url)
        try:
            is_closed = asyncio.Event()
            connection.add_termination_listener(lambda _connection: is_closed.set())
            await connection.add_listener(CHANNEL, self._receive_notification)
            # Topics sent while disconnected are lost, so every stream refetches everything.
            for audience_id in self._subscriptions:
                self._dispatch(audience_id, list(Topic))
            while not is_closed.is_set():
                try:
                    await asyncio.wait_for(is_closed.wait(), PING_INTERVAL_SECONDS)
                except TimeoutError:
                    # A connection that has stopped answering is otherwise the same as a quiet one.
                    await ping_connection(connection)
            raise ConnectionError("the LISTEN connection was closed")
        finally:
            connection.terminate()

    def _receive_notification(self, _connection: object, _pid: int, _channel: str, payload: str) -> None:
        audience, topic = payload.split()
        # During a rolling deployment, a newer process can send a topic that this one lacks.
        if topic in list(Topic):
            self._dispatch(UUID(audience), [Topic(topic)])

    def _dispatch(self, audience_id: UUID, topics: list[Topic]) -> None:
        for subscription in self._subscriptions.get(audience_id, ()):
            subscription.add_topics(topics)
