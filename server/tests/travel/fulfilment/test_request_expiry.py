from datetime import datetime

import pytest

from tests.factories import book_flight, find_flight, quote_change, request_out_of_policy_room, sync_order
from tests.responses import post_change


async def get_approval_status(server, member, order, now):
    server.clock.set_now(datetime.fromisoformat(f"2027-03-{now}+08:00"))
    return (await sync_order(server, member, order))["approval"]["status"]


@pytest.mark.parametrize(("now", "expected"), [("05T19:29", "pending"), ("05T19:31", "expired")])
async def test_change_to_a_later_day_expires_with_the_held_ticket(server, traveller, now, expected):
    order = await book_flight(traveller)
    quote = await quote_change(
        traveller, order, await find_flight(traveller, 2180_00, departure_date="2027-03-07")
    )
    await post_change(traveller, order, quote, policy_reason="The meeting moved")

    assert await get_approval_status(server, traveller, order, now) == expected


@pytest.mark.parametrize(("now", "expected"), [("05T23:00", "pending"), ("06T06:01", "expired")])
async def test_room_requested_just_before_check_in_lasts_while_it_is_on_sale(
    server, traveller, now, expected
):
    server.clock.set_now(datetime.fromisoformat("2027-03-05T13:56+08:00"))
    order = await request_out_of_policy_room(traveller)

    assert await get_approval_status(server, traveller, order, now) == expected
