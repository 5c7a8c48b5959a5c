"""The supplier changes a price while its offer or quote is unexpired."""

from datetime import timedelta

from sqlalchemy import update

from dev.api_client import (
    book_offer,
    build_order_form,
    build_transfer_items,
    create_idempotency_header,
    decide_approval,
)
from dev.gateway.modes import GatewayModes
from farelane.travel.orders.models import Amendment
from tests.factories import (
    book_flight,
    book_transfer,
    earn_points,
    find_flight,
    find_meal,
    find_transfer,
    list_items,
    list_notification_titles,
    quote_change,
    quote_refund,
    reload_order,
    sync_order,
    update_policy,
)
from tests.responses import get_error, post_booking, post_change, post_order, post_refund


async def test_order_returns_the_new_price_and_books_nothing(admin, gateway):
    offer = await find_flight(admin, 800_00)
    gateway.modes.price_change_fen = 50_00

    response = await post_order(admin, offer)

    assert get_error(response) == (409, "offer_expired")
    assert response.json()["checkout"]["offer"]["price_fen"] == 850_00
    assert await gateway.list_bookings() == []


async def test_new_price_leaves_no_order_and_no_notification(admin, gateway):
    offer = await find_flight(admin, 800_00)
    gateway.modes.price_change_fen = 50_00

    await post_order(admin, offer)

    assert (await list_items(admin, "/orders"), await list_notification_titles(admin)) == ([], [])


async def test_price_change_that_a_job_finds_is_reported_as_a_failure(server, admin, gateway):
    offer = await find_flight(admin, 800_00)
    gateway.timeout_seconds = 0
    gateway.modes = GatewayModes(price_change_fen=50_00, write="timeout_after_booking")

    order = await sync_order(server, admin, await book_offer(admin, offer), minutes=1)

    assert (order["status"], await list_notification_titles(admin)) == ("failed", ["Your booking failed"])


async def test_rise_in_the_diners_share_needs_another_confirmation(admin):
    item = build_order_form(await find_meal(admin, 276_00), pays_excess=True, traveller_paid_fen=76_00)
    await update_policy(admin, meal_max_per_person_fen=60_00)

    response = await post_booking(admin, [item])

    assert (get_error(response), response.json()["checkout"]["traveller_paid_fen"]) == (
        (409, "offer_expired"),
        156_00,
    )


async def test_approval_does_not_book_a_meal_whose_excess_has_risen(admin, approver, traveller, gateway):
    await update_policy(admin, meal_max_diner_count=1)
    meal = await find_meal(traveller, 276_00)
    order = await book_offer(traveller, meal, pays_excess=True, policy_reason="With a client")
    gateway.modes.price_change_fen = 80_00

    await decide_approval(approver, order)

    assert (await reload_order(traveller, order))["failure_reason"] == "price_changed"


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


async def test_retry_after_a_timeout_returns_the_new_price_without_an_order(admin, gateway):
    offer, headers = await find_flight(admin, 800_00), create_idempotency_header()
    gateway.timeout_seconds = 0
    gateway.modes = GatewayModes(price_change_fen=50_00, write="timeout_after_booking")
    await post_order(admin, offer, headers)

    response = await post_order(admin, offer, headers)

    assert response.json()["checkout"]["offer"]["price_fen"] == 850_00
    assert await list_items(admin, "/orders") == []


async def test_transfer_returns_the_new_price_of_both_legs(admin, gateway):
    transfer = await find_transfer(admin)
    gateway.modes.price_change_fen = 10_00

    response = await post_booking(admin, build_transfer_items(transfer))

    assert response.json()["checkout"]["company_paid_fen"] == transfer["price_fen"] + 20_00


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
