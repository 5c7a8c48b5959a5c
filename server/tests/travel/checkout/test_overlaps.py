from dev.api_client import book_offer, refund_order
from tests.factories import book_flight, book_train, find_flight, find_train, quote_change
from tests.responses import get_error, post_order, send_request


async def test_second_ticket_for_one_flight_is_refused_with_the_first_order(admin):
    first = await book_flight(admin)

    response = await post_order(admin, await find_flight(admin))

    assert get_error(response) == (409, "flight_overlap")
    assert response.json()["order"] == {"id": first["id"]}


async def test_flight_whose_booking_timed_out_refuses_a_second_ticket(admin, gateway):
    gateway.modes.write, gateway.timeout_seconds = "timeout_after_booking", 0
    await book_flight(admin)

    assert get_error(await post_order(admin, await find_flight(admin))) == (409, "flight_overlap")


async def test_train_during_a_held_flight_is_refused(admin):
    await book_flight(admin)

    assert get_error(await post_order(admin, await find_train(admin, 626_00))) == (409, "flight_overlap")


async def test_flight_during_a_held_train_is_refused(admin):
    await book_train(admin, 626_00)

    assert get_error(await post_order(admin, await find_flight(admin))) == (409, "train_overlap")


async def test_refunded_flight_can_be_booked_again(admin):
    await refund_order(admin, await book_flight(admin))

    assert (await book_offer(admin, await find_flight(admin)))["status"] == "ticketed"


async def test_colleagues_can_book_one_flight(admin, colleague):
    await book_flight(admin)

    assert (await book_offer(colleague, await find_flight(colleague)))["status"] == "ticketed"


async def test_change_onto_another_held_flight_is_refused(admin):
    await book_flight(admin)
    later = await book_offer(admin, await find_flight(admin, departure_date="2027-03-06"))
    form = {"offer_id": (await find_flight(admin, 900_00))["id"]}

    response = await send_request(admin, "POST", f"/orders/{later['id']}/change-quote", form)

    assert get_error(response) == (409, "flight_overlap")


async def test_change_may_overlap_the_ticket_that_it_replaces(admin):
    quote = await quote_change(admin, await book_flight(admin), await find_flight(admin, 900_00))

    assert quote["blocker"] is None
