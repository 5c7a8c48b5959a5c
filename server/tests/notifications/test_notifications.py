import asyncio
from datetime import timedelta

from dev.api_client import decide_approval
from tests.factories import create_trip, list_items
from tests.loopback import reserve_closed_port


async def count_unread_notifications(member):
    return (await member.get_json("/home"))["unread_notification_count"]


def list_notification_mails(server, member):
    return [mail for mail in server.mailbox.list_mails(member.email) if "/open?path=" in mail.body]


async def run_jobs_without_smtp(server):
    with reserve_closed_port() as port:
        server.runtime.settings.smtp_port = port
        await server.run_jobs()
    server.runtime.settings.smtp_port = server.mailbox.port


async def test_request_notification_links_to_its_approval(admin, colleague):
    trip = await create_trip(colleague)

    [notification] = await list_items(admin, "/notifications")

    assert notification["link_path"] == f"approvals/{trip['approval']['id']}"


async def test_reading_one_notification_leaves_the_other_unread(admin, colleague):
    await create_trip(colleague)
    await create_trip(colleague)
    notification, _ = await list_items(admin, "/notifications")

    await admin.send_json("POST", f"/notifications/{notification['id']}/read")

    assert await count_unread_notifications(admin) == 1


async def test_reading_all_notifications_affects_only_the_caller(admin, colleague):
    await decide_approval(admin, await create_trip(colleague))

    await admin.send_json("POST", "/notifications/read")

    assert (await count_unread_notifications(admin), await count_unread_notifications(colleague)) == (0, 1)


async def test_decision_is_mailed_in_the_recipients_language_with_a_link(server, admin, colleague):
    await colleague.send_json("PATCH", "/me", {"language": "zh"})
    trip = await create_trip(colleague)
    await decide_approval(admin, trip)

    await server.run_jobs()

    [mail] = list_notification_mails(server, colleague)
    assert mail.subject == "你的出差申请已通过"
    assert f"/open?path=trips/{trip['id']}" in mail.body


async def test_concurrent_and_later_job_runs_send_a_mail_once(server, admin, colleague, clock):
    await create_trip(colleague)

    await asyncio.gather(server.run_jobs(), server.run_jobs())
    clock.advance(timedelta(hours=1))
    await server.run_jobs()

    assert len(list_notification_mails(server, admin)) == 1


async def test_mail_is_sent_after_the_smtp_server_recovers(server, admin, colleague, clock):
    await create_trip(colleague)
    await run_jobs_without_smtp(server)
    assert list_notification_mails(server, admin) == []
    clock.advance(timedelta(minutes=5))

    await server.run_jobs()

    assert len(list_notification_mails(server, admin)) == 1


async def test_mail_is_dropped_after_seven_days(server, admin, colleague, clock):
    await decide_approval(admin, await create_trip(colleague))
    clock.advance(timedelta(days=7))

    await server.run_jobs()

    assert list_notification_mails(server, colleague) == []
