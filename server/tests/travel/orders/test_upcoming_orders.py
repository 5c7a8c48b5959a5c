from datetime import datetime, timedelta

from tests.factories import book_flight, list_ids


async def test_upcoming_orders_include_a_future_flight(admin):
    order = await book_flight(admin)

    assert await list_ids(admin, "/orders", is_upcoming=True) == [order["id"]]


async def test_upcoming_orders_exclude_a_flight_that_has_landed(admin, clock):
    await book_flight(admin)

    clock.set_now(clock.get_now() + timedelta(days=20))

    assert await list_ids(admin, "/orders", is_upcoming=True) == []


async def test_upcoming_orders_include_a_flight_that_a_delay_can_keep_under_way(admin, clock):
    order = await book_flight(admin)

    arrival = datetime.fromisoformat(order["offer"]["details"]["arrival"]["local_time"])
    clock.set_now(arrival + timedelta(hours=3))

    assert await list_ids(admin, "/orders", is_upcoming=True) == [order["id"]]
