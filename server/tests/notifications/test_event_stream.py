from contextlib import asynccontextmanager
from uuid import UUID, uuid4

import pytest
from sqlalchemy import text

from dev.api_client import decide_approval, join_company, update_employee
from dev.database_proxy import serve_database_proxy
from farelane.core import connections
from farelane.core import topics as topics_module
from farelane.core.topics import CHANNEL, Topic, TopicBroker, publish_topic
from tests.factories import (
    book_flight,
    create_admin,
    create_ticket,
    create_trip,
    deactivate_employee,
    update_policy,
)
from tests.loopback import HANG_TIMEOUT_SECONDS, serve_on_loopback
from tests.notifications.streams import open_stream, read_topics_until


@asynccontextmanager
async def run_broker(broker):
    """Yield once `broker` listens, which it announces by sending every topic."""
    with broker.subscribe([uuid4()]) as subscription:
        async with broker.run_listener():
            assert await subscription.wait_for_topics(timeout_seconds=HANG_TIMEOUT_SECONDS) == sorted(Topic)
            yield


@pytest.fixture
async def api_url(server):
    async with run_broker(server.runtime.topic_broker), serve_on_loopback(server.app) as url:
        yield url


async def test_new_ticket_reaches_the_responders_stream(api_url, admin, colleague):
    async with open_stream(api_url, admin) as events:
        await create_ticket(colleague)
        assert await read_topics_until(events, "support") == {"notifications", "support"}


async def test_reply_reaches_the_requesters_stream(api_url, admin, colleague):
    async with open_stream(api_url, colleague) as events:
        ticket = await create_ticket(colleague)
        await read_topics_until(events, "support")

        await admin.send_json("POST", f"/tickets/{ticket['id']}/messages", {"text": "On it"})

        assert await read_topics_until(events, "support") == {"notifications", "support"}


async def test_request_reaches_the_approvers_stream(api_url, admin, colleague):
    async with open_stream(api_url, admin) as events:
        await create_trip(colleague)

        assert await read_topics_until(events, "approvals") == {"approvals", "notifications"}


async def test_request_to_an_approver_reaches_the_admins_stream(api_url, admin, traveller):
    async with open_stream(api_url, admin) as events:
        await create_trip(traveller)

        assert await read_topics_until(events, "approvals") == {"approvals"}


async def test_new_role_ends_the_stream(api_url, admin, colleague):
    async with open_stream(api_url, colleague) as events:
        await update_employee(admin, colleague, role="finance")

        assert [topics async for topics in events][-1] == ["profile"]


async def test_join_reaches_the_admins_stream(server, api_url, admin):
    async with open_stream(api_url, admin) as events:
        await join_company(server, admin, email="new@acme.example", name="New")

        assert await read_topics_until(events, "profile") == {"profile"}


async def test_decision_reaches_the_requesters_stream(api_url, admin, colleague):
    async with open_stream(api_url, colleague) as events:
        trip = await create_trip(colleague)
        await read_topics_until(events, "trips")

        await decide_approval(admin, trip)

        assert await read_topics_until(events, "trips") == {"approvals", "notifications", "trips"}


async def test_stream_omits_the_events_of_colleagues_and_other_companies(server, api_url, admin, colleague):
    other_admin = await create_admin(server, "other.example")
    async with open_stream(api_url, colleague) as events:
        await book_flight(admin)
        await create_trip(other_admin)
        await update_policy(admin)

        assert await read_topics_until(events, "policy") == {"policy"}


async def test_sign_out_ends_the_stream(api_url, colleague):
    async with open_stream(api_url, colleague) as events:
        await colleague.send_json("POST", "/auth/sign-out")

        assert [topics async for topics in events] == [["profile"]]


async def test_deactivation_ends_the_stream(api_url, admin, colleague):
    async with open_stream(api_url, colleague) as events:
        await deactivate_employee(admin, colleague)

        assert [topics async for topics in events][-1] == ["profile"]


async def test_broker_reconnects_when_its_connection_stops_responding(database_url, monkeypatch):
    monkeypatch.setattr(topics_module, "PING_INTERVAL_SECONDS", 0.1)
    monkeypatch.setattr(connections, "PING_TIMEOUT_SECONDS", 0.1)
    async with serve_database_proxy(database_url) as proxy:
        broker = TopicBroker(proxy.url)
        async with run_broker(broker):
            with broker.subscribe([uuid4()]) as subscription:
                proxy.stall_connections()

                assert await subscription.wait_for_topics(timeout_seconds=HANG_TIMEOUT_SECONDS) == sorted(
                    Topic
                )


async def test_open_stream_holds_no_database_connection(api_url, admin, engine):
    async with open_stream(api_url, admin):
        assert engine.pool.checkedout() == 0


async def test_stream_refetches_everything_after_the_event_connection_is_lost(api_url, admin, engine):
    statement = """
        SELECT pg_terminate_backend(pid) FROM pg_stat_activity
        WHERE datname = current_database() AND starts_with(query, 'LISTEN')
    """
    async with open_stream(api_url, admin) as events:
        async with engine.begin() as connection:
            await connection.execute(text(statement))

        assert await read_topics_until(events, "trips") == set(Topic)


async def test_stream_continues_after_a_topic_from_a_newer_release(api_url, admin, engine):
    async with open_stream(api_url, admin) as events:
        async with engine.begin() as connection:
            await connection.execute(text(f"NOTIFY {CHANNEL}, '{admin.id} future_topic'"))
        await update_policy(admin)

        assert await read_topics_until(events, "policy") == {"policy"}


async def test_broker_listens_with_a_database_url_that_names_the_driver(database_url, admin):
    broker = TopicBroker(database_url.replace("postgresql://", "postgresql+psycopg://"))
    company_id = (await admin.get_json("/admin/company"))["id"]

    async with run_broker(broker):
        with broker.subscribe([UUID(company_id)]) as subscription:
            await update_policy(admin)

            assert await subscription.wait_for_topics(timeout_seconds=HANG_TIMEOUT_SECONDS) == [Topic.POLICY]


async def test_event_of_a_rolled_back_transaction_is_not_sent_by_a_later_commit(server):
    broker, audience_id = server.runtime.topic_broker, uuid4()

    async with run_broker(broker), server.runtime.sessions() as session:
        with broker.subscribe([audience_id]) as subscription:
            async with session.begin() as transaction:
                publish_topic(session, Topic.ORDERS, [audience_id])
                await transaction.rollback()
            async with session.begin():
                publish_topic(session, Topic.TRIPS, [audience_id])

            assert await subscription.wait_for_topics(timeout_seconds=HANG_TIMEOUT_SECONDS) == [Topic.TRIPS]
