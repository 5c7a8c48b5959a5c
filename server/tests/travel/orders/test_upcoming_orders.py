from datetime import timedelta

from tests.factories import book_flight, list_ids


async def test_upcoming_orders_include_a_future_flight(admin):
    order = await book_flight(admin)

    assert await list_ids(admin, "/orders", is_upcoming=True) == [order["id"]]


async def test_upcoming_orders_exclude_a_flight_that_has_landed(admin, clock):
    await book_flight(admin)

    clock.set_now(clock.get_now() + timedelta(days=20))

    assert await list_ids(admin, "/orders", is_upcoming=True) == []
