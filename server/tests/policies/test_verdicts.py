from datetime import UTC, datetime, timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st

from dev.gateway.modes import GatewayModes
from dev.gateway.offers import search_offers
from farelane.policies.schemas import PolicyLimit, PriceUnit
from farelane.policies.verdicts import apply_limit
from farelane.suppliers.schemas import SearchRequest
from tests.factories import (
    FLIGHT_QUERY,
    HOTEL_QUERY,
    LOS_ANGELES_ROUTE,
    find_flight,
    find_room,
    update_policy,
)
from tests.responses import list_invalid_fields, send_request

ROOM = search_offers(
    SearchRequest(query=HOTEL_QUERY, agreement_codes={}),
    now=datetime(2027, 3, 1, tzinfo=UTC),
    modes=GatewayModes(),
).offers[0]
CAPS_FEN = st.integers(0, 100_000_00)
NIGHT_COUNTS = st.integers(1, 30)


def evaluate_stay(*, nightly_cap_fen, night_count, price_fen):
    check_out_time = ROOM.details.check_in_time + timedelta(days=night_count)
    details = ROOM.details.model_copy(update={"check_out_time": check_out_time})
    limit = PolicyLimit(max_unit_price_fen=nightly_cap_fen, unit=PriceUnit.NIGHT)
    return apply_limit(limit, ROOM.model_copy(update={"price_fen": price_fen, "details": details}))


@given(CAPS_FEN, NIGHT_COUNTS)
def test_stay_at_exactly_the_cap_is_in_policy(cap_fen, night_count):
    verdict = evaluate_stay(nightly_cap_fen=cap_fen, night_count=night_count, price_fen=cap_fen * night_count)

    assert (verdict.in_policy, verdict.points) == (True, 0)


@given(CAPS_FEN, NIGHT_COUNTS, st.integers(1, 10_000_00))
def test_stay_above_the_cap_shows_a_nightly_price_above_the_limit(cap_fen, night_count, excess_fen):
    price_fen = cap_fen * night_count + excess_fen

    [violation] = evaluate_stay(
        nightly_cap_fen=cap_fen, night_count=night_count, price_fen=price_fen
    ).violations

    assert violation.actual_fen > violation.limit_fen == cap_fen
    assert violation.total_excess_fen == excess_fen


@given(CAPS_FEN, NIGHT_COUNTS, st.data())
def test_stay_earns_one_point_per_whole_ten_yuan_saved_up_to_5_percent_of_its_price(
    cap_fen, night_count, data
):
    saving_fen = data.draw(st.integers(0, cap_fen * night_count))
    price_fen = cap_fen * night_count - saving_fen

    points = evaluate_stay(nightly_cap_fen=cap_fen, night_count=night_count, price_fen=price_fen).points

    assert points * 10_00 <= saving_fen
    assert points * 20 <= price_fen
    assert saving_fen < (points + 1) * 10_00 or price_fen < (points + 1) * 20


def test_cap_of_512_30_and_price_of_312_30_earn_20_points():
    assert evaluate_stay(nightly_cap_fen=512_30, night_count=1, price_fen=312_30).points == 20


@pytest.mark.parametrize(
    ("query", "expected_limit_fen"),
    [
        (FLIGHT_QUERY, 2000_00),
        (FLIGHT_QUERY | LOS_ANGELES_ROUTE, 8000_00),
        (FLIGHT_QUERY | {"destination_city_id": "hong-kong"}, 8000_00),
        (HOTEL_QUERY, 500_00),
        (HOTEL_QUERY | {"city_id": "chengdu"}, 400_00),
        (HOTEL_QUERY | {"city_id": "guilin"}, 300_00),
        (HOTEL_QUERY | {"city_id": "los-angeles"}, 1200_00),
    ],
)
async def test_default_limit_follows_the_route_or_city_tier(admin, query, expected_limit_fen):
    assert (await admin.get_json("/offers", **query))["limit"]["max_unit_price_fen"] == expected_limit_fen


async def test_room_above_the_cap_lists_its_limit_and_actual_price(admin):
    room = await find_room(admin, 1300_00, check_out_date="2027-03-07")

    assert room["verdict"]["violations"] == [
        {
            "kind": "price",
            "unit": "night",
            "limit_fen": 500_00,
            "actual_fen": 650_00,
            "total_excess_fen": 300_00,
        }
    ]


async def test_higher_cabin_below_the_price_cap_is_a_violation_and_earns_nothing(admin):
    await update_policy(admin, flight_max_domestic_price_fen=100_000_00)

    verdict = (await admin.get_json("/offers", **FLIGHT_QUERY, cabin="business"))["offers"][0]["verdict"]

    assert verdict["violations"] == [{"kind": "cabin", "limit": "economy", "actual": "business"}]
    assert verdict["points"] == 0


async def test_edited_policy_applies_to_the_next_search(admin, colleague):
    await update_policy(admin, flight_max_domestic_price_fen=799_99)

    assert (await find_flight(colleague, 800_00))["verdict"]["in_policy"] is False


@pytest.mark.parametrize("cap_fen", [-1, 100_000_01, 500.5, "500"])
async def test_cap_that_is_not_an_integer_in_range_is_a_field_error(admin, cap_fen):
    rules = await admin.get_json("/policy") | {"car_max_per_ride_fen": cap_fen}

    response = await send_request(admin, "PUT", "/admin/policy", rules)

    assert list_invalid_fields(response) == ["car_max_per_ride_fen"]
