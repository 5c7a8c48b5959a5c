"""The server processes start while their SMTP server is down."""

import asyncio

import pytest

from dev.api_client import decide_approval
from dev.mailbox import serve_mailbox
from dev.processes import find_free_port
from tests.factories import create_trip, list_items
from tests.faults.processes.cluster import poll_until
from tests.notifications.streams import open_stream, read_topics_until
from tests.responses import get_error, send_request


@pytest.fixture(scope="module")
def smtp_port():
    return find_free_port()


@pytest.fixture(scope="module")
def server_variables(smtp_port):
    return {"SMTP_PORT": str(smtp_port)}


async def test_event_raised_in_one_process_reaches_a_stream_on_the_other(cluster, admin, colleague):
    count_listeners = """
        SELECT count(*) = 2 FROM pg_stat_activity
        WHERE datname = current_database() AND starts_with(query, 'LISTEN')
    """
    await poll_until(lambda: cluster.fetch_value(count_listeners))

    async with open_stream(cluster.servers[1].url, colleague) as events:
        trip = await create_trip(colleague)
        await read_topics_until(events, "trips")

        await decide_approval(cluster.connect_member(admin, 0), trip)

        assert await read_topics_until(events, "trips") == {"approvals", "notifications", "trips"}


async def test_sign_in_without_smtp_says_that_the_code_was_not_sent(cluster, admin):
    response = await send_request(
        cluster.connect_member(admin, 0), "POST", "/auth/code", {"email": admin.email}
    )

    assert get_error(response) == (503, "code_not_sent")
    assert response.json()["message"].startswith("We couldn't send the code.")


async def test_notification_is_mailed_once_after_smtp_returns(cluster, smtp_port, admin, colleague):
    await decide_approval(cluster.connect_member(admin, 0), await create_trip(colleague))
    [notification] = await list_items(cluster.connect_member(colleague, 1), "/notifications")

    async def has_attempt_failed():
        return notification["id"] in await asyncio.to_thread(cluster.log_path.read_text)

    await poll_until(has_attempt_failed)

    async with serve_mailbox(smtp_port) as mailbox:
        # Stands in for the retry delay. It does not queue a mail that was dropped.
        await cluster.execute_sql(
            "UPDATE notifications SET mail_due_at = now() WHERE mail_due_at IS NOT NULL"
        )
        await poll_until(lambda: cluster.fetch_value("SELECT count(mail_due_at) = 0 FROM notifications"))

    assert [mail.subject for mail in mailbox.list_mails(colleague.email)] == [notification["title"]["en"]]
