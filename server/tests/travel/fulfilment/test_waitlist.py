import asyncio
from datetime import datetime, timedelta

import pytest

from dev.api_client import create_idempotency_header, decide_approval
from dev.stand_ins import create_dev_server
from tests.factories import (
    book_train,
    earn_points,
    find_train,
    get_points_balance,
    join_waitlist,
    list_notification_titles,
    reload_order,
    sync_order,
)
from tests.responses import (
    get_error,
    list_ledger_entries,
    post_order,
    post_refund,
    post_waitlist_cancellation,
)


async def test_waitlist_charges_nothing(admin):
    order = await join_waitlist(admin)

    assert (order["status"], order["ledger_entries"]) == ("waitlisted", [])
    assert (order["can_cancel_waitlist"], order["can_refund"], order["can_change"]) == (True, False, False)


async def test_confirmed_waitlist_is_ticketed_and_charged(server, admin):
    order = await sync_order(server, admin, await join_waitlist(admin), seconds=30)

    assert (order["status"], list_ledger_entries(order)) == ("ticketed", [("charge", 626_00)])
    assert order["booking"]["seat"]["carriage"]


async def test_confirmed_waitlist_notifies_the_traveller(server, admin):
    await sync_order(server, admin, await join_waitlist(admin), seconds=30)

    assert await list_notification_titles(admin) == ["Your booking is confirmed"]


async def test_waitlist_is_ticketed_by_a_restarted_server(admin, clock, database_url):
    order = await join_waitlist(admin)
    clock.advance(timedelta(minutes=1))

    async with create_dev_server(database_url, clock) as restarted_server:
        await restarted_server.run_jobs()

    assert (await reload_order(admin, order))["status"] == "ticketed"


async def test_unconfirmed_waitlist_is_cancelled_at_departure(server, admin, gateway, clock):
    gateway.modes.waitlist_delay_seconds = None
    order = await join_waitlist(admin)
    clock.set_now(datetime.fromisoformat("2027-03-05T18:58+08:00"))
    assert (await sync_order(server, admin, order))["status"] == "waitlisted"

    order = await sync_order(server, admin, order, minutes=2)

    assert (order["status"], order["cancellation_reason"]) == ("cancelled", "waitlist_expired")
    assert order["ledger_entries"] == []


async def test_expired_waitlist_returns_its_points(server, admin, gateway, clock):
    gateway.modes.waitlist_delay_seconds = None
    await earn_points(admin)
    order = await join_waitlist(admin, points_spent=100)
    clock.set_now(datetime.fromisoformat("2027-03-05T18:58+08:00"))

    await sync_order(server, admin, order, minutes=2)

    assert await get_points_balance(admin) == 120


async def test_waitlist_that_the_supplier_lost_is_cancelled_after_departure(server, admin, gateway):
    order = await join_waitlist(admin)
    await gateway.delete_all()

    assert (await sync_order(server, admin, order, days=5))["cancellation_reason"] == "waitlist_expired"


async def test_out_of_policy_waitlist_is_approved_first(traveller, approver):
    order = await book_train(traveller, 1035_00, policy_reason="The only train")

    await decide_approval(approver, order)

    assert (order["status"], (await reload_order(traveller, order))["status"]) == (
        "pending_approval",
        "waitlisted",
    )


async def test_waitlist_refuses_an_overlapping_waitlist(admin):
    await join_waitlist(admin)

    assert get_error(await post_order(admin, await find_train(admin, 626_00))) == (409, "train_overlap")


async def test_cancellation_is_free(admin):
    order = await join_waitlist(admin)

    await post_waitlist_cancellation(admin, order)

    order = await reload_order(admin, order)
    assert (order["cancellation_reason"], order["ledger_entries"]) == ("waitlist_cancelled", [])


async def test_repeated_cancellation_returns_the_points_once(admin):
    await earn_points(admin)
    order = await join_waitlist(admin, points_spent=100)

    responses = await asyncio.gather(*(post_waitlist_cancellation(admin, order) for _ in range(2)))

    assert [response.status_code for response in responses] == [200, 200]
    assert await get_points_balance(admin) == 120


@pytest.mark.parametrize("has_synced", [False, True])
async def test_confirmation_before_the_cancellation_gives_the_ticket_and_its_refund_quote(
    server, admin, clock, has_synced
):
    order = await join_waitlist(admin)
    clock.advance(timedelta(seconds=30))
    if has_synced:
        await server.run_jobs()

    response = await post_waitlist_cancellation(admin, order)

    assert get_error(response) == (409, "waitlist_confirmed")
    assert (await reload_order(admin, order))["status"] == "ticketed"
    assert (await post_refund(admin, order, response.json()["quote"])).json()["net_cost_fen"] == 31_50


async def test_declined_cancellation_leaves_the_waitlist(admin, gateway):
    order = await join_waitlist(admin)
    gateway.modes.write = "reject"

    assert get_error(await post_waitlist_cancellation(admin, order)) == (409, "supplier_rejected")
    assert (await reload_order(admin, order))["can_cancel_waitlist"]


async def test_retry_finishes_a_cancellation_that_timed_out(admin, gateway):
    order = await join_waitlist(admin)
    gateway.modes.write, gateway.timeout_seconds = "timeout_after_booking", 0
    headers = create_idempotency_header()

    first, second = [(await post_waitlist_cancellation(admin, order, headers)).json() for _ in range(2)]

    assert (first["status"], first["is_cancelling_waitlist"], first["can_cancel_waitlist"]) == (
        "waitlisted",
        True,
        False,
    )
    assert second["cancellation_reason"] == "waitlist_cancelled"


async def test_second_request_after_a_refusal_reaches_the_supplier(admin, gateway):
    order, headers = await join_waitlist(admin), create_idempotency_header()
    gateway.modes.write = "reject"
    await post_waitlist_cancellation(admin, order, headers)
    gateway.modes.write = "normal"

    assert (await post_waitlist_cancellation(admin, order, headers)).json()["status"] == "cancelled"


async def test_cancellation_that_never_arrived_is_repeated_until_it_is_settled(server, admin, gateway):
    gateway.modes.waitlist_delay_seconds = None
    order = await join_waitlist(admin)
    gateway.modes.write, gateway.timeout_seconds = "timeout_before_booking", 0
    await post_waitlist_cancellation(admin, order)
    for _ in range(3):
        assert (await sync_order(server, admin, order, minutes=1))["is_cancelling_waitlist"]
    gateway.modes.write = "normal"

    for _ in range(2):
        order = await sync_order(server, admin, order, minutes=1)

    assert order["cancellation_reason"] == "waitlist_cancelled"
    assert await list_notification_titles(admin) == ["Your cancellation is complete"]


async def test_cancellation_that_never_arrived_does_not_block_the_confirmation(server, admin, gateway):
    order = await join_waitlist(admin)
    gateway.modes.write, gateway.timeout_seconds = "timeout_before_booking", 0
    await post_waitlist_cancellation(admin, order)

    assert (await sync_order(server, admin, order, minutes=1))["status"] == "ticketed"


async def test_ticket_that_was_never_waitlisted_has_no_waitlist_to_cancel(admin):
    assert get_error(await post_waitlist_cancellation(admin, await book_train(admin))) == (
        409,
        "not_waitlisted",
    )


async def test_approver_cannot_cancel_a_travellers_waitlist(traveller, approver):
    assert get_error(await post_waitlist_cancellation(approver, await join_waitlist(traveller))) == (
        403,
        "forbidden",
    )
