import asyncio
from datetime import timedelta

import pytest

from dev.gateway.fake import FakeGateway
from dev.gateway.modes import GatewayModes
from farelane.suppliers.schemas import (
    BookingStatus,
    FlightState,
    NotFound,
    Rejection,
    RejectionReason,
    Success,
)
from tests.suppliers.factories import book_offer, create_booking_request, create_confirmation, find_offer

TIMEOUT_SECONDS = 0.01


@pytest.fixture
async def offer(gateway):
    return await find_offer(gateway, 800_00)


@pytest.fixture
async def booking(gateway, offer):
    return await book_offer(gateway, offer)


async def get_flight_status(gateway):
    [booking] = await gateway.list_bookings()
    return booking.flight_status


async def test_reject_mode_books_nothing(gateway, offer):
    gateway.modes = GatewayModes(write="reject")

    assert await gateway.create_booking(create_booking_request(offer)) == Rejection(
        reason=RejectionReason.DECLINED
    )
    assert await gateway.list_bookings() == []


async def test_pending_write_succeeds_when_the_mode_ends(gateway, offer):
    gateway.modes = GatewayModes(write="pending")
    request = create_booking_request(offer)
    await gateway.create_booking(request)

    gateway.modes = GatewayModes()

    [booking] = await gateway.list_bookings()
    assert await gateway.get_operation(request.operation_id) == Success(booking=booking)


@pytest.mark.parametrize(
    ("mode", "result_class"), [("timeout_before_booking", NotFound), ("timeout_after_booking", Success)]
)
async def test_lookup_tells_whether_a_timed_out_write_ran(gateway, offer, mode, result_class):
    gateway.modes = GatewayModes(write=mode)
    request = create_booking_request(offer)

    with pytest.raises(TimeoutError):
        await asyncio.wait_for(gateway.create_booking(request), TIMEOUT_SECONDS)

    assert isinstance(await gateway.get_operation(request.operation_id), result_class)


async def test_read_timeout_blocks_repricing(gateway, offer):
    gateway.modes = GatewayModes(read="timeout")

    with pytest.raises(TimeoutError):
        await asyncio.wait_for(gateway.reprice_offer(offer.id), TIMEOUT_SECONDS)


async def test_price_change_applies_to_repricing_but_not_to_searches(gateway):
    gateway.modes = GatewayModes(price_change_fen=50_00)

    offer = await find_offer(gateway, 800_00)

    assert (await gateway.reprice_offer(offer.id)).price_fen == 850_00


async def test_price_change_rejects_a_booking_at_the_search_price(gateway, offer):
    gateway.modes = GatewayModes(price_change_fen=50_00)

    result = await gateway.create_booking(create_booking_request(offer))

    assert result == Rejection(reason=RejectionReason.PRICE_CHANGED)


async def test_price_change_after_a_change_quote_rejects_the_change(gateway, booking):
    quote = await gateway.quote_change(booking.id, (await find_offer(gateway, 900_00)).id)
    gateway.modes = GatewayModes(price_change_fen=50_00)

    result = await gateway.confirm_change(create_confirmation(booking, quote))

    assert result == Rejection(reason=RejectionReason.PRICE_CHANGED)


async def test_sold_out_mode_rejects_a_booking(gateway, offer):
    gateway.modes = GatewayModes(is_sold_out=True)

    assert await gateway.create_booking(create_booking_request(offer)) == Rejection(
        reason=RejectionReason.SOLD_OUT
    )


@pytest.mark.parametrize(
    ("minutes_after_departure", "delay_minutes", "state"),
    [
        (-1, 0, FlightState.ON_TIME),
        (1, 0, FlightState.DEPARTED),
        (180, 0, FlightState.LANDED),
        (1, 90, FlightState.DELAYED),
        (180, 90, FlightState.DEPARTED),
    ],
)
@pytest.mark.usefixtures("booking")
async def test_flight_state_follows_the_clock_and_the_delay(
    gateway, offer, clock, minutes_after_departure, delay_minutes, state
):
    gateway.modes = GatewayModes(flight_delay_minutes=delay_minutes)
    clock.set_now(offer.details.starts_at + timedelta(minutes=minutes_after_departure))

    assert (await get_flight_status(gateway)).state is state


async def test_gate_appears_shortly_before_departure(gateway, offer, booking, clock):
    clock.set_now(offer.details.starts_at - timedelta(hours=2))

    assert booking.flight_status.gate is None
    assert (await get_flight_status(gateway)).gate


async def test_supplier_cancellation_cancels_the_booking_and_its_flight(gateway, booking):
    await gateway.cancel_as_supplier(booking.id)

    [cancelled] = await gateway.get_bookings([booking.id])
    assert cancelled.status is BookingStatus.SUPPLIER_CANCELLED
    assert cancelled.flight_status.state is FlightState.CANCELLED


async def test_bookings_survive_a_restart(engine, clock, booking):
    restarted_gateway = FakeGateway(engine, clock.get_now)
    await restarted_gateway.create_tables()

    assert await restarted_gateway.list_bookings() == [booking]


@pytest.mark.usefixtures("booking")
async def test_delete_all_removes_the_bookings(gateway):
    await gateway.delete_all()

    assert await gateway.list_bookings() == []
