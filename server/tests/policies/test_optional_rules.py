from datetime import datetime, timedelta

import pytest

from dev.api_client import book_offer, decide_approval
from tests import factories
from tests.factories import FLIGHT_QUERY, HOTEL_QUERY, RIDE_QUERY, find_flight, search_offers, update_policy
from tests.responses import get_departure, list_invalid_fields, list_violation_kinds, send_request

SHANGHAI_CAP = {"city_id": "shanghai", "max_per_night_fen": 600_00}
FAIR_CAP = SHANGHAI_CAP | {"max_per_night_fen": 900_00, "start_date": "2027-03-06", "end_date": "2027-03-07"}


@pytest.mark.parametrize(
    ("query", "expected_cap_fen"),
    [
        ({}, 600_00),
        ({"city_id": "beijing"}, 500_00),
        ({"check_in_date": "2027-03-07", "check_out_date": "2027-03-08"}, 900_00),
        ({"check_out_date": "2027-03-12"}, 5 * 600_00 + 2 * 900_00),
    ],
)
async def test_stay_is_capped_at_the_sum_of_its_nights_caps(admin, query, expected_cap_fen):
    await update_policy(admin, hotel_city_caps=[SHANGHAI_CAP, FAIR_CAP])

    offers = await search_offers(admin, **HOTEL_QUERY | query)

    assert offers[0]["verdict"]["cap_fen"] == expected_cap_fen


@pytest.mark.parametrize(
    ("city_caps", "expected_field"),
    [
        ([SHANGHAI_CAP, SHANGHAI_CAP], "hotel_city_caps"),
        ([FAIR_CAP, FAIR_CAP | {"start_date": "2027-03-07"}], "hotel_city_caps"),
        ([FAIR_CAP | {"end_date": None}], "hotel_city_caps.0.end_date"),
        ([FAIR_CAP | {"end_date": "2027-03-05"}], "hotel_city_caps.0.end_date"),
        ([SHANGHAI_CAP | {"city_id": "atlantis"}], "hotel_city_caps.0.city_id"),
    ],
)
async def test_invalid_city_caps_are_refused(admin, city_caps, expected_field):
    rules = await admin.get_json("/policy") | {"hotel_city_caps": city_caps}

    assert list_invalid_fields(await send_request(admin, "PUT", "/admin/policy", rules)) == [expected_field]


@pytest.mark.parametrize(("min_days", "expected_kinds"), [(4, []), (5, ["advance"])])
async def test_flight_four_days_ahead_is_judged_by_the_minimum(admin, min_days, expected_kinds):
    await update_policy(admin, flight_min_advance_days=min_days)

    assert list_violation_kinds(await find_flight(admin)) == expected_kinds


async def test_advance_days_are_counted_at_submission_in_local_time(admin, clock):
    await update_policy(admin, flight_min_advance_days=4)
    clock.set_now(datetime.fromisoformat("2027-03-01T23:59+08:00"))
    offer = await find_flight(admin)
    clock.advance(timedelta(minutes=2))

    order = await book_offer(admin, offer, policy_reason="Late notice")

    assert order["verdict"]["violations"] == [{"kind": "advance", "limit_days": 4, "actual_days": 3}]


async def test_change_counts_advance_days_from_the_original_booking(admin, clock):
    await update_policy(admin, flight_min_advance_days=4)
    order = await factories.book_flight(admin)
    clock.advance(timedelta(days=3))

    assert (await factories.change_flight(admin, order, 900_00))["status"] == "changed"


async def test_fare_is_compared_only_with_departures_within_two_hours(admin):
    await update_policy(admin, flight_max_above_lowest_fen=100_00)

    views = await search_offers(admin, **FLIGHT_QUERY)

    expected = [
        any(
            abs(get_departure(other) - get_departure(view)) <= timedelta(hours=2)
            and view["offer"]["price_fen"] > other["offer"]["price_fen"] + 100_00
            for other in views
        )
        for view in views
    ]
    assert ["lowest_fare" in list_violation_kinds(view) for view in views] == expected
    assert set(expected) == {True, False}


async def test_order_above_the_nearby_fare_stays_out_of_policy_after_approval(admin, traveller):
    await update_policy(admin, flight_max_above_lowest_fen=0)
    views = await search_offers(traveller, **FLIGHT_QUERY)
    view = next(view for view in views if list_violation_kinds(view) == ["lowest_fare"])
    order = await book_offer(traveller, view, policy_reason="Baggage")

    await decide_approval(admin, order)

    assert list_violation_kinds(await factories.reload_order(traveller, order)) == ["lowest_fare"]


@pytest.mark.parametrize(("query", "expected_blocker"), [(RIDE_QUERY, None), (FLIGHT_QUERY, "trip_required")])
async def test_only_an_exempt_travel_type_needs_no_trip_request(admin, query, expected_blocker):
    await update_policy(admin, require_request=True, request_exempt_types=["car"])

    assert (await admin.get_json("/offers", **query))["blocker"] == expected_blocker


@pytest.mark.parametrize(
    ("changes", "field"),
    [
        ({"require_request": True}, "missing_request_count"),
        ({"flight_min_advance_days": 5}, "out_of_policy_count"),
        (
            {"hotel_city_caps": [FAIR_CAP | {"start_date": "2027-03-05", "max_per_night_fen": 1}]},
            "out_of_policy_count",
        ),
    ],
)
async def test_simulation_shows_the_effect_of_an_optional_rule(admin, changes, field):
    offer = await (factories.find_room if "hotel_city_caps" in changes else find_flight)(admin)
    await book_offer(admin, offer)

    simulation = await admin.send_json(
        "POST", "/admin/policy/simulation", await admin.get_json("/policy") | changes
    )

    assert (simulation["change"][field], simulation["affected_traveller_count"]) == (1, 1)
