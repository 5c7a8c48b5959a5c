from datetime import UTC, date, datetime, timedelta
from itertools import product

import pytest
from hypothesis import given
from hypothesis import strategies as st

from dev.gateway.offers import generate_offers
from farelane.suppliers.details import SeatAvailability
from farelane.suppliers.schemas import TrainQuery
from farelane.travel.offers.connections import limit_connections, rank_connections

MIDNIGHT = datetime.fromisoformat("2027-03-05T00:00+08:00")


def generate_template(origin_id, destination_id):
    query = TrainQuery(
        origin_city_id=origin_id, destination_city_id=destination_id, departure_date=date(2027, 3, 5)
    )
    return next(generate_offers(query, datetime(2027, 3, 1, tzinfo=UTC)))


FIRST, SECOND = generate_template("beijing", "nanjing"), generate_template("nanjing", "shanghai")


def create_leg(
    template,
    start_minute,
    minutes,
    station_id="south",
    price_fen=100,
    availability=SeatAvailability.AVAILABLE,
):
    leg = template.model_copy(deep=True, update={"price_fen": price_fen})
    train = leg.details
    train.departure.local_time = MIDNIGHT + timedelta(minutes=start_minute)
    train.arrival.local_time = train.departure.local_time + timedelta(minutes=minutes)
    (train.arrival if template is FIRST else train.departure).station.id = station_id
    train.availability = availability
    return leg


def draw_legs(template):
    leg = st.builds(
        create_leg,
        st.just(template),
        st.integers(0, 60).map(lambda step: 1200 + step * 10),
        st.integers(10, 130),
        st.sampled_from(["south", "west"]),
        st.integers(1, 5),
        st.sampled_from([SeatAvailability.AVAILABLE, *SeatAvailability]),
    )
    return st.lists(leg, max_size=8)


def can_connect(first, second):
    minimum = 20 if first.details.arrival.station.id == second.details.departure.station.id else 120
    has_seats = first.details.availability == second.details.availability == "available"
    return has_seats and second.details.starts_at - first.details.ends_at >= timedelta(minutes=minimum)


def get_rank(first, second):
    return second.details.ends_at - first.details.starts_at, first.price_fen + second.price_fen


@given(draw_legs(FIRST), draw_legs(SECOND))
def test_no_transfer_breaks_a_minimum_and_the_fastest_and_cheapest_are_never_missed(first_legs, second_legs):
    valid_ranks = [get_rank(*pair) for pair in product(first_legs, second_legs) if can_connect(*pair)]

    connections = limit_connections(rank_connections(first_legs, second_legs), max_count=3)

    ranks = [get_rank(item.first, item.second) for item in connections]
    assert all(can_connect(item.first, item.second) for item in connections)
    assert ranks == sorted(ranks)
    assert ranks[:1] == sorted(valid_ranks)[:1]
    assert sorted(price for _, price in ranks)[:1] == sorted(price for _, price in valid_ranks)[:1]
    assert not any(one is not other and one.dominates(other) for one, other in product(connections, repeat=2))


@pytest.mark.parametrize(
    ("station_id", "minutes", "expected_count"),
    [("south", 19, 0), ("south", 20, 1), ("west", 119, 0), ("west", 120, 1)],
)
def test_connection_minimum_depends_on_the_station(station_id, minutes, expected_count):
    connections = rank_connections(
        [create_leg(FIRST, 0, 60)], [create_leg(SECOND, 60 + minutes, 60, station_id)]
    )

    assert len(connections) == expected_count


@pytest.mark.parametrize(("later_price_fen", "expected_count"), [(100, 1), (99, 2)])
def test_slower_transfer_is_kept_only_if_it_is_cheaper(later_price_fen, expected_count):
    second_legs = [create_leg(SECOND, 90, 60), create_leg(SECOND, 24 * 60, 60, price_fen=later_price_fen)]

    assert len(rank_connections([create_leg(FIRST, 0, 60)], second_legs)) == expected_count
