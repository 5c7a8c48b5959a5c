"""The fake's train fees on a ¥553.00 ticket, at each boundary and one second after it."""

from datetime import date, datetime, timedelta

import pytest

from dev.gateway.fake import FakeGateway
from dev.gateway.trains.tariffs import calculate_fee_fen
from farelane.suppliers.schemas import Rejection
from tests.suppliers.factories import book_offer, create_train_query, find_offer

DEPARTURE_TIME = datetime.fromisoformat("2027-03-10T08:00+08:00")
SECOND = timedelta(seconds=1)


@pytest.fixture
async def booking(gateway):
    return await book_offer(gateway, await find_offer(gateway, 553_00, create_train_query()))


@pytest.fixture
def create_frozen_gateway(engine):
    """The shared clock advances at each read, so it cannot stay on a boundary."""
    return lambda lead_time: FakeGateway(engine, lambda: DEPARTURE_TIME - lead_time)


def get_fee_fen(quote):
    return None if isinstance(quote, Rejection) else quote.fee_fen


@pytest.mark.parametrize(
    ("lead_time", "expected_fee_fen"),
    [
        (timedelta(days=8), 0),
        (timedelta(days=8) - SECOND, 27_50),
        (timedelta(hours=48), 27_50),
        (timedelta(hours=48) - SECOND, 55_50),
        (timedelta(hours=24), 55_50),
        (timedelta(hours=24) - SECOND, 110_50),
        (timedelta(), 110_50),
        (-SECOND, None),
    ],
)
async def test_refund_fee_follows_the_time_before_departure(
    create_frozen_gateway, booking, lead_time, expected_fee_fen
):
    assert get_fee_fen(await create_frozen_gateway(lead_time).quote_refund(booking.id)) == expected_fee_fen


@pytest.mark.parametrize(
    ("lead_time", "expected_fee_fen"),
    [
        (timedelta(days=8), 0),
        (timedelta(hours=48), 0),
        (timedelta(hours=48) - SECOND, 27_50),
        (timedelta(hours=24), 27_50),
        (timedelta(hours=24) - SECOND, 83_00),
        (timedelta(), 83_00),
        (-SECOND, 221_00),
        (timedelta(hours=-16) + SECOND, 221_00),
        (timedelta(hours=-16), None),
    ],
)
async def test_fee_of_a_change_to_a_later_date_follows_the_time_before_departure(
    gateway, create_frozen_gateway, booking, lead_time, expected_fee_fen
):
    offer = await find_offer(gateway, 598_00, create_train_query(date(2027, 3, 11)))

    assert (
        get_fee_fen(await create_frozen_gateway(lead_time).quote_change(booking.id, offer.id))
        == expected_fee_fen
    )


@pytest.mark.parametrize(("day", "lead_hours"), [(9, 20), (10, 1), (10, -1)])
async def test_change_to_the_same_or_an_earlier_date_is_free(
    gateway, create_frozen_gateway, booking, day, lead_hours
):
    offer = await find_offer(gateway, 598_00, create_train_query(date(2027, 3, day)))

    assert (
        get_fee_fen(
            await create_frozen_gateway(timedelta(hours=lead_hours)).quote_change(booking.id, offer.id)
        )
        == 0
    )


async def test_change_quote_expires_at_the_next_boundary(gateway, create_frozen_gateway, booking):
    offer = await find_offer(gateway, 598_00, create_train_query(date(2027, 3, 11)))

    quote = await create_frozen_gateway(timedelta(hours=24, minutes=1)).quote_change(booking.id, offer.id)

    assert quote.expires_at == DEPARTURE_TIME - timedelta(hours=24)


@pytest.mark.parametrize(
    ("price_fen", "expected_fee_fen"),
    [(104_00, 5_00), (105_00, 5_50), (114_00, 5_50), (115_00, 6_00), (20_00, 2_00), (1_00, 1_00)],
)
def test_fee_rounds_halves_up_and_has_a_minimum(price_fen, expected_fee_fen):
    assert calculate_fee_fen(price_fen, 5) == expected_fee_fen
