import pytest

from dev.api_client import book_offer, read_json
from tests.factories import TRAIN_QUERY, find_train, quote_change
from tests.responses import post_change


async def list_available_seats(member, seat_class):
    """Cheapest first."""
    return [
        view
        for view in (await member.get_json("/offers", **TRAIN_QUERY))["offers"]
        if (view["offer"]["details"]["seat_class"], view["offer"]["details"]["availability"])
        == (seat_class, "available")
    ]


@pytest.mark.parametrize(
    ("seat_class", "compared_class"),
    [
        ("hard_seat", "hard_seat"),
        ("second_class", "second_class"),
        ("first_class", "second_class"),
        ("soft_sleeper", "hard_sleeper"),
    ],
)
async def test_train_order_records_the_lowest_comparable_fare(traveller, seat_class, compared_class):
    expected = (await list_available_seats(traveller, compared_class))[0]
    dearest = (await list_available_seats(traveller, seat_class))[-1]

    order = await book_offer(traveller, dearest, policy_reason="Overnight")

    assert order["lowest_price_fen"] == expected["offer"]["price_fen"]


async def test_changed_train_order_records_the_lowest_comparable_fare(traveller):
    order = await book_offer(traveller, await find_train(traveller, departure_date="2027-03-06"))
    seats = await list_available_seats(traveller, "second_class")

    changed = read_json(await post_change(traveller, order, await quote_change(traveller, order, seats[-1])))

    assert changed["lowest_price_fen"] == seats[0]["offer"]["price_fen"]
