from datetime import datetime, timedelta

import pytest

from dev.api_client import book_offer, decide_approval, read_json, refund_order
from tests.factories import (
    FLIGHT_QUERY,
    RIDE_QUERY,
    book_flight,
    change_flight,
    list_items,
    list_pending_actions,
    quote_change,
)
from tests.responses import post_change

NOTICE_TITLE = "Check your airport pickup"


async def book_pickup(member, flight, *, day_offset=0):
    details = flight["offer"]["details"]
    arrival_time = datetime.fromisoformat(details["arrival"]["local_time"]) + timedelta(days=day_offset)
    query = RIDE_QUERY | {
        "place_id": details["arrival"]["airport"]["id"],
        "flight_number": details["flight_number"],
        "flight_arrival_time": arrival_time.isoformat(),
    }
    view = (await member.get_json("/offers", **query))["offers"][0]
    return await book_offer(member, view, policy_reason="Far from the airport")


@pytest.fixture
async def flight(traveller):
    return await book_flight(traveller)


async def test_changing_the_flight_notifies_the_traveller_with_a_link_to_the_pickup(traveller, flight):
    pickup = await book_pickup(traveller, flight)

    await change_flight(traveller, flight, 900_00)

    [notice] = [
        item for item in await list_items(traveller, "/notifications") if item["kind"] == "action_required"
    ]
    assert (notice["title"]["en"], notice["link_path"]) == (NOTICE_TITLE, f"orders/{pickup['id']}")


async def test_refunding_the_flight_notifies_the_traveller(traveller, flight):
    await book_pickup(traveller, flight)

    await refund_order(traveller, flight)

    assert await list_pending_actions(traveller) == [NOTICE_TITLE]


async def test_cancellation_by_the_supplier_notifies_the_traveller(server, traveller, flight):
    await book_pickup(traveller, flight)
    await server.gateway.cancel_as_supplier(flight["booking"]["id"])

    await server.run_jobs()

    assert await list_pending_actions(traveller) == [NOTICE_TITLE]


async def test_upgrade_on_the_same_flight_keeps_the_pickup(approver, traveller, flight):
    await book_pickup(traveller, flight)
    views = (await traveller.get_json("/offers", **FLIGHT_QUERY, cabin="business"))["offers"]
    view_by_number = {view["offer"]["details"]["flight_number"]: view for view in views}
    quote = await quote_change(traveller, flight, view_by_number[flight["offer"]["details"]["flight_number"]])
    request = read_json(await post_change(traveller, flight, quote, policy_reason="A bad back"))

    order = (await decide_approval(approver, request))["order"]

    assert (order["status"], await list_pending_actions(traveller)) == ("changed", [])


async def test_pickup_for_the_same_flight_on_another_day_is_unaffected(traveller, flight):
    await book_pickup(traveller, flight, day_offset=1)

    await refund_order(traveller, flight)

    assert await list_pending_actions(traveller) == []


async def test_cancelling_the_pickup_marks_the_notice_read(traveller, flight):
    pickup = await book_pickup(traveller, flight)
    await refund_order(traveller, flight)

    await refund_order(traveller, pickup)

    assert await list_pending_actions(traveller) == []
