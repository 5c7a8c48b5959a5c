import pytest
from pydantic import TypeAdapter

from dev.api_client import book_offer
from farelane.suppliers.details import Details
from tests.factories import book_flight, book_ride, book_train, find_meal, find_room, list_ids, list_items


async def test_summary_agrees_with_the_order(admin):
    order = await book_flight(admin)

    [summary] = await list_items(admin, "/orders/summaries")

    fields = summary.keys() - {"local_start_time", "ride_state"}
    assert {name: summary[name] for name in fields} == {name: order[name] for name in fields}


async def test_summaries_omit_a_colleagues_order(admin, colleague):
    await book_flight(colleague)

    assert await list_ids(admin, "/orders/summaries") == []


async def test_summaries_are_filtered_by_type(admin):
    await book_flight(admin)
    train = await book_train(admin)

    assert await list_ids(admin, "/orders/summaries", type="train") == [train["id"]]


async def book_room(member):
    return await book_offer(member, await find_room(member))


async def book_meal(member):
    return await book_offer(member, await find_meal(member))


@pytest.mark.parametrize("book_order", [book_flight, book_train, book_room, book_ride, book_meal])
async def test_summary_has_the_local_start_time(admin, book_order):
    order = await book_order(admin)

    [summary] = await list_items(admin, "/orders/summaries")

    details = TypeAdapter(Details).validate_python(order["offer"]["details"])
    assert summary["local_start_time"] == details.starts_at.isoformat()


async def test_summary_of_a_ride_has_its_state(admin):
    order = await book_ride(admin)

    [summary] = await list_items(admin, "/orders/summaries")

    assert summary["ride_state"] == order["booking"]["ride_status"]["state"]
