"""The supplier changes a price while its offer or quote is unexpired."""

from datetime import timedelta

from sqlalchemy import update

from dev.api_client import book_offer, create_idempotency_header
from dev.gateway.modes import GatewayModes
from farelane.travel.orders.models import Amendment
from tests.factories import (
    book_flight,
    book_transfer,
    earn_points,
    find_flight,
    find_transfer,
    list_items,
    quote_change,
    quote_refund,
    reload_order,
)
from tests.responses import get_error, post_change, post_order, post_refund, send_request


async def test_order_returns_the_new_price_and_books_nothing(admin, gateway):
    offer = await find_flight(admin, 800_00)
    gateway.modes.price_change_fen = 50_00

    response = await post_order(admin, offer)

    assert get_error(response) == (409, "offer_expired")
    assert response.json()["checkout"]["offer"]["price_fen"] == 850_00
    assert [order["status"] for order in await list_items(admin, "/orders")] == ["failed"]
    assert await gateway.list_bookings() == []


async def test_new_price_is_booked_with_the_points_of_the_failed_order(admin, gateway):
    await earn_points(admin)
    offer = await find_flight(admin, 900_00)
    gateway.modes.price_change_fen = 50_00
    checkout = (await post_order(admin, offer, points_spent=120)).json()["checkout"]

    order = await book_offer(admin, checkout, points_spent=checkout["spendable_points"])

    assert (order["status"], order["net_cost_fen"]) == ("ticketed", 950_00 - 120)


async def test_new_price_is_booked_once_with_the_same_idempotency_key(admin, gateway):
    offer, headers = await find_flight(admin, 800_00), create_idempotency_header()
    gateway.modes.price_change_fen = 50_00
    checkout = (await post_order(admin, offer, headers)).json()["checkout"]

    responses = [await post_order(admin, item, headers) for item in (checkout, checkout, offer)]

    assert [response.status_code for response in responses] == [201, 201, 422]
    assert len(await gateway.list_bookings()) == 1


async def test_retry_after_a_timeout_returns_the_new_price_without_a_second_order(admin, gateway):
    offer, headers = await find_flight(admin, 800_00), create_idempotency_header()
    gateway.timeout_seconds = 0
    gateway.modes = GatewayModes(price_change_fen=50_00, write="timeout_after_booking")
    await post_order(admin, offer, headers)

    response = await post_order(admin, offer, headers)

    assert response.json()["checkout"]["offer"]["price_fen"] == 850_00
    assert len(await list_items(admin, "/orders")) == 1


async def test_transfer_returns_the_new_price_of_both_legs(admin, gateway):
    transfer = await find_transfer(admin)
    gateway.modes.price_change_fen = 10_00

    form = {"transfer_id": transfer["id"], "price_fen": transfer["price_fen"]}
    response = await send_request(admin, "POST", "/orders/transfers", form)

    assert response.json()["checkout"]["price_fen"] == transfer["price_fen"] + 20_00


async def test_transfer_with_one_booked_leg_is_not_requoted(admin, gateway, monkeypatch):
    create_booking = gateway.create_booking
    price_changes_fen = [0, 10_00]

    def create_booking_with_price_change(request):
        return create_booking(
            request.model_copy(update={"price_fen": request.price_fen - price_changes_fen.pop(0)})
        )

    monkeypatch.setattr(gateway, "create_booking", create_booking_with_price_change)

    order = await book_transfer(admin)

    assert (order["status"], order["linked_order"]["failure_reason"]) == ("ticketed", "price_changed")


async def test_change_returns_a_fresh_quote_and_keeps_the_old_booking(admin, gateway):
    order = await book_flight(admin, 800_00)
    quote = await quote_change(admin, order, await find_flight(admin, 900_00))
    gateway.modes.price_change_fen = 10_00

    response = await post_change(admin, order, quote)

    assert (get_error(response), response.json()["quote"]["total_fen"]) == ((409, "quote_expired"), 150_00)
    assert (await reload_order(admin, order))["status"] == "ticketed"


async def test_fresh_change_quote_is_confirmed_with_the_same_idempotency_key(admin, gateway):
    order, headers = await book_flight(admin, 800_00), create_idempotency_header()
    quote = await quote_change(admin, order, await find_flight(admin, 900_00))
    gateway.modes.price_change_fen = 10_00
    fresh_quote = (await post_change(admin, order, quote, headers)).json()["quote"]

    order = (await post_change(admin, order, fresh_quote, headers)).json()

    assert (order["status"], order["price_fen"]) == ("changed", 910_00)


async def test_refund_quote_that_the_supplier_ends_early_returns_a_fresh_one(admin, clock, engine):
    order, headers = await book_flight(admin, 900_00), create_idempotency_header()
    quote = await quote_refund(admin, order)
    async with engine.begin() as connection:
        await connection.execute(
            update(Amendment).values(expires_at=Amendment.expires_at + timedelta(hours=1))
        )
    clock.advance(timedelta(minutes=11))
    fresh_quote = (await post_refund(admin, order, quote, headers)).json()["quote"]

    order = (await post_refund(admin, order, fresh_quote, headers)).json()

    assert (order["status"], order["net_cost_fen"]) == ("refunded", 90_00)
