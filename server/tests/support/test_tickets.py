from datetime import timedelta

import pytest
from sqlalchemy import update

from dev.api_client import create_idempotency_header
from farelane.support.models import Ticket
from farelane.support.service import MAX_MESSAGE_COUNT
from tests.concurrency import send_concurrently
from tests.factories import (
    CHECK_IN_TIME,
    book_flight,
    create_member,
    create_ticket,
    list_ids,
    list_items,
    list_notification_titles,
)
from tests.responses import get_error, list_invalid_fields, send_request


@pytest.fixture
async def agent(server, admin):
    return await create_member(server, admin, "agent", role="agent")


async def post_message(member, ticket, text="On it", headers=None):
    return await send_request(member, "POST", f"/tickets/{ticket['id']}/messages", {"text": text}, headers)


async def post_action(member, ticket, action):
    return await member.send_json("POST", f"/tickets/{ticket['id']}/{action}")


async def get_badges(member):
    home = await member.get_json("/home")
    return home["unread_ticket_count"], home["unread_inbox_ticket_count"]


async def test_reply_answers_the_ticket(agent, colleague):
    ticket = await create_ticket(colleague)

    await post_message(agent, ticket, "Rebooked")

    detail = await colleague.get_json(f"/tickets/{ticket['id']}")
    assert (detail["status"], detail["waiting_since"]) == ("answered", None)
    assert [(item["is_own"], item["is_from_staff"]) for item in detail["messages"]] == [
        (True, False),
        (False, True),
    ]


async def test_reply_is_mailed_with_a_link_to_the_ticket(server, agent, colleague):
    ticket = await create_ticket(colleague)

    await post_message(agent, ticket, "Rebooked {you}")
    await server.run_jobs()

    mail = server.mailbox.list_mails(colleague.email)[-1]
    assert "Rebooked {you}" in mail.body
    assert f"/open?path=tickets/{ticket['id']}" in mail.body


async def test_agent_is_asked_instead_of_the_admin(admin, agent, colleague):
    await create_ticket(colleague)

    assert await list_notification_titles(agent) == ["Colleague needs help: Seat change"]
    assert await list_notification_titles(admin) == []
    assert [await get_badges(agent), await get_badges(admin)] == [(0, 1), (0, 0)]


async def test_admin_is_asked_without_an_agent(admin, colleague):
    await create_ticket(colleague)

    assert (len(await list_notification_titles(admin)), await get_badges(admin)) == (1, (0, 1))


async def test_only_agents_own_ticket_goes_to_the_admin(admin, agent):
    await create_ticket(agent)

    assert (await list_ids(agent, "/support/inbox"), await get_badges(admin)) == ([], (0, 1))


async def test_replies_are_unread_until_the_requester_reads_them(admin, colleague):
    ticket = await create_ticket(colleague)
    for _ in range(2):
        await post_message(admin, ticket)
    [unread_item], unread_badges = await list_items(colleague, "/tickets"), await get_badges(colleague)

    await post_action(colleague, ticket, "read")

    assert (unread_item["unread_count"], unread_badges, await get_badges(colleague)) == (2, (1, 0), (0, 0))


async def test_requesters_message_reopens_a_closed_ticket(admin, colleague):
    ticket = await create_ticket(colleague)
    closed = await post_action(admin, ticket, "close")

    reopened = (await post_message(colleague, ticket)).json()

    assert (closed["status"], closed["can_reopen"], reopened["status"]) == ("closed", True, "open")


async def test_reopened_ticket_returns_to_the_end_of_the_inbox(admin, colleague):
    first, second = await create_ticket(colleague), await create_ticket(colleague)
    await post_action(colleague, first, "close")

    await post_action(colleague, first, "reopen")

    assert await list_ids(admin, "/support/inbox") == [second["id"], first["id"]]


async def test_further_message_keeps_the_waiting_time(admin, colleague):
    ticket = await create_ticket(colleague)

    assert (await post_message(colleague, ticket)).json()["waiting_since"] == ticket["waiting_since"]
    assert len(await list_notification_titles(admin)) == 1


async def list_paged_ids(member, path):
    pages = [await member.get_json(path, limit=1)]
    while cursor := pages[-1]["next_cursor"]:
        pages.append(await member.get_json(path, limit=1, cursor=cursor))
    return [item["id"] for page in pages for item in page["items"]]


@pytest.mark.parametrize(("day_count", "expected_indexes"), [(3, [0, 1, 2]), (1, [1, 0, 2])])
async def test_inbox_puts_imminent_departures_before_the_longest_wait(
    agent, colleague, clock, day_count, expected_indexes
):
    order_ids = [None, (await book_flight(colleague))["id"], None]
    tickets = [await create_ticket(colleague, order_id=order_id) for order_id in order_ids]

    clock.set_now(CHECK_IN_TIME - timedelta(days=day_count, hours=-9))

    assert await list_paged_ids(agent, "/support/inbox") == [
        tickets[index]["id"] for index in expected_indexes
    ]


async def test_own_tickets_are_ordered_by_latest_message(admin, colleague):
    tickets = [await create_ticket(colleague) for _ in range(3)]

    await post_message(admin, tickets[0])

    assert await list_paged_ids(colleague, "/tickets") == [tickets[index]["id"] for index in (0, 2, 1)]


async def test_agent_sees_the_linked_order_only_in_the_ticket(agent, colleague):
    order = await book_flight(colleague)
    ticket = await create_ticket(colleague, order_id=order["id"])

    detail = await agent.get_json(f"/tickets/{ticket['id']}")

    assert (detail["order"]["net_cost_fen"], detail["can_open_order"], ticket["can_open_order"]) == (
        800_00,
        False,
        True,
    )
    assert (await agent.client.get(f"/orders/{order['id']}")).status_code == 404


async def test_colleagues_order_cannot_be_linked(agent, colleague):
    form = {"subject": "Help", "text": "Help", "order_id": (await book_flight(colleague))["id"]}

    assert get_error(await send_request(agent, "POST", "/tickets", form)) == (404, "not_found")


async def test_approver_has_no_access_to_a_reports_ticket(approver, traveller):
    ticket = await create_ticket(traveller)

    assert get_error(await approver.client.get(f"/tickets/{ticket['id']}")) == (404, "not_found")
    assert get_error(await post_message(approver, ticket)) == (404, "not_found")
    assert get_error(await approver.client.get("/support/inbox")) == (403, "forbidden")


async def test_repeated_message_is_stored_once(colleague):
    ticket, headers = await create_ticket(colleague), create_idempotency_header()

    responses = [await post_message(colleague, ticket, headers=headers) for _ in range(2)]

    assert [len(response.json()["messages"]) for response in responses] == [2, 2]


@pytest.mark.parametrize("text", ["  ", "a\x00", "a" * 5001], ids=["blank", "nul", "too-long"])
async def test_invalid_message_is_refused(admin, text):
    assert list_invalid_fields(await post_message(admin, await create_ticket(admin), text)) == ["text"]


async def test_full_ticket_refuses_a_message(admin, engine):
    ticket = await create_ticket(admin)
    async with engine.begin() as connection:
        await connection.execute(update(Ticket).values(message_count=MAX_MESSAGE_COUNT))

    assert get_error(await post_message(admin, ticket)) == (409, "ticket_full")


async def test_two_concurrent_replies_are_both_counted(server, admin, agent, colleague):
    ticket = await create_ticket(colleague)

    await send_concurrently(
        server, post_message(admin, ticket), post_message(agent, ticket), table_name="tickets"
    )

    assert (await colleague.get_json(f"/tickets/{ticket['id']}"))["unread_count"] == 2
