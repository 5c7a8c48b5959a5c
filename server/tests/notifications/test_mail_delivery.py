"""Runs against the stand-in's SMTP server on loopback."""

import pytest

from farelane.core.mail import MAIL_RETRY_DELAY
from farelane.notifications.jobs import send_urgent_mails
from tests.factories import book_flight, create_trip, invite_employee

INVITED_EMAIL = "new@acme.example"


@pytest.fixture
def mailbox(server, admin, colleague):
    server.mailbox.reset_state()
    return server.mailbox


async def run_jobs_and_retries(server):
    await server.run_jobs()
    server.clock.advance(2 * MAIL_RETRY_DELAY)
    await server.run_jobs()


@pytest.mark.parametrize(
    ("refusal", "expected_attempt_count"),
    [("550 No such user", 1), ("451 Try later", 2), ("530 Authentication required", 2)],
)
async def test_only_a_permanent_refusal_stops_the_retries(
    server, mailbox, admin, colleague, refusal, expected_attempt_count
):
    mailbox.refusal_by_recipient[admin.email] = refusal
    await create_trip(colleague)

    await run_jobs_and_retries(server)

    assert mailbox.attempted_recipients.count(admin.email) == expected_attempt_count


async def test_accepted_mail_is_not_sent_again_when_quit_stalls(server, mailbox, admin, colleague):
    mailbox.stalls_on_quit = True
    await create_trip(colleague)

    await run_jobs_and_retries(server)

    assert len(mailbox.list_mails(admin.email)) == 1


async def test_approval_mail_does_not_queue_with_confirmations(server, mailbox, admin, colleague):
    await book_flight(colleague)
    await create_trip(colleague)

    await send_urgent_mails(server.runtime)

    assert mailbox.attempted_recipients == [admin.email]


async def test_invitations_share_a_connection(server, mailbox, admin):
    for index in range(3):
        await invite_employee(admin, email=f"new{index}@acme.example")

    await server.run_jobs()

    assert (len(mailbox.mails), mailbox.connection_count) == (3, 1)


@pytest.fixture
async def refused_employee(server, mailbox, admin):
    """Invited in one batch with other@acme.example."""
    mailbox.refusal_by_recipient[INVITED_EMAIL] = "550 No such user"
    employee = await invite_employee(admin, email=INVITED_EMAIL)
    await invite_employee(admin, email="other@acme.example")
    await server.run_jobs()
    return employee


async def test_refused_invitation_does_not_stop_the_rest_of_its_batch(mailbox, refused_employee):
    assert [mail.recipient for mail in mailbox.mails] == ["other@acme.example"]


async def test_admin_sees_that_an_invitation_is_undeliverable(admin, refused_employee):
    employee = await admin.get_json(f"/admin/employees/{refused_employee['id']}")

    assert employee["is_invitation_undeliverable"]


async def test_resent_invitation_is_no_longer_undeliverable(admin, refused_employee):
    path = f"/admin/employees/{refused_employee['id']}"

    await admin.send_json("POST", f"{path}/resend-invitation")

    assert not (await admin.get_json(path))["is_invitation_undeliverable"]
