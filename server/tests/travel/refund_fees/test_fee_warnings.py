import asyncio
from datetime import datetime
from uuid import UUID

import pytest

from dev import api_client as api
from farelane.travel.refund_fees.boundaries import get_warning_time
from farelane.travel.refund_fees.jobs import process_fee_warning, send_fee_warnings
from tests import factories


def parse_beijing_time(text):
    return datetime.fromisoformat(f"2027-03-{text}+08:00")


async def run_warning_job(server, *times):
    for time in times:
        server.clock.set_now(parse_beijing_time(time))
        await send_fee_warnings(server.runtime)


async def list_warnings(member):
    """Return the English details, oldest first."""
    bodies = [item["body"]["en"] for item in await factories.list_items(member, "/notifications")]
    return [body.split("Plans changed? ")[1] for body in reversed(bodies) if "Plans changed? " in body]


@pytest.mark.parametrize(
    ("deadline", "expected_time"),
    [
        ("05T18:00", "05T15:00"),
        ("05T11:00", "05T08:00"),
        ("05T09:00", "05T08:00"),
        ("05T08:59", "04T21:00"),
        ("05T01:00", "04T21:00"),
        ("05T00:59", "04T21:59"),
    ],
)
def test_warning_time_is_outside_night_hours(deadline, expected_time):
    assert get_warning_time(parse_beijing_time(deadline)) == parse_beijing_time(expected_time)


async def test_each_boundary_is_warned_of_once_with_its_deadline_and_amount(server, traveller):
    await factories.book_flight(traveller)

    await run_warning_job(server, "03T16:30", "03T17:00", "05T12:30", "05T13:00", "05T16:30", "05T19:00")

    assert await list_warnings(traveller) == [
        "Cancel by 3 Mar, 19:30, local time. After that the fee rises from ¥80 to ¥160.",
        "Cancel by 5 Mar, 15:30, local time. After that the fee rises from ¥160 to ¥320.",
        "Cancel by 5 Mar, 19:30, local time, to get ¥480 back. There is no refund later.",
    ]


async def test_no_warning_is_sent_before_the_warning_time_or_after_the_deadline(server, traveller):
    await factories.book_flight(traveller)

    await run_warning_job(server, "03T16:29", "03T19:31")

    assert await list_warnings(traveller) == []


async def test_concurrent_handlers_send_one_warning(server, traveller):
    order = await factories.book_flight(traveller)
    server.clock.set_now(parse_beijing_time("03T16:30"))

    await asyncio.gather(*(process_fee_warning(server.runtime, UUID(order["id"])) for _ in range(4)))

    assert len(await list_warnings(traveller)) == 1


async def test_refunded_order_gets_no_warning(server, traveller):
    await api.refund_order(traveller, await factories.book_flight(traveller))

    await run_warning_job(server, "03T16:30")

    assert await list_warnings(traveller) == []


async def test_changed_order_is_warned_of_its_new_boundary_only(server, traveller):
    order = await factories.book_flight(traveller)
    await run_warning_job(server, "01T10:01")
    await factories.change_flight(traveller, order, 1480_00)

    await run_warning_job(server, "03T15:00", "03T16:30")

    assert await list_warnings(traveller) == [
        "Cancel by 3 Mar, 18:00, local time. After that the fee rises from ¥0 to ¥150."
    ]
