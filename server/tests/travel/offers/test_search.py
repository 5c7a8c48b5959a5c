from datetime import datetime, timedelta

import pytest

from tests.factories import (
    FLIGHT_QUERY,
    HOTEL_QUERY,
    earn_points,
    find_flight,
    find_room,
    search_offers,
    update_policy,
)
from tests.responses import get_error, list_invalid_fields


@pytest.mark.parametrize("query", [FLIGHT_QUERY, HOTEL_QUERY])
async def test_offers_are_sorted_by_price_with_the_lowest_marked(admin, query):
    offers = await search_offers(admin, **query)

    prices = [view["offer"]["price_fen"] for view in offers]
    assert prices == sorted(prices)
    assert {view["offer"]["price_fen"] for view in offers if view["is_lowest_price"]} == {prices[0]}


async def test_route_without_flights_gives_an_empty_list(admin):
    query = FLIGHT_QUERY | {"destination_city_id": "tianjin"}

    assert await search_offers(admin, **query) == []


async def test_failed_supplier_is_reported_beside_the_other_offers(admin, gateway):
    gateway.modes.failed_supplier_ids = ["wingpost"]

    result = await admin.get_json("/offers", **FLIGHT_QUERY)

    assert [supplier["id"] for supplier in result["failed_suppliers"]] == ["wingpost"]
    assert result["offers"]


async def test_search_in_which_every_supplier_fails_is_unavailable(admin, gateway):
    gateway.modes.failed_supplier_ids = [supplier.id for supplier in await gateway.list_suppliers()]

    assert get_error(await admin.client.get("/offers", params=FLIGHT_QUERY)) == (503, "supplier_unavailable")


@pytest.mark.parametrize("read_mode", ["fail", "timeout"])
async def test_search_without_a_gateway_response_is_unavailable(server, admin, gateway, read_mode):
    gateway.modes.read = read_mode
    server.runtime.settings.supplier_timeout_seconds = 0.01

    assert get_error(await admin.client.get("/offers", params=FLIGHT_QUERY)) == (503, "supplier_unavailable")


@pytest.mark.parametrize(
    ("query", "expected_field"),
    [
        ({"type": "flight"}, "origin_city_id"),
        (FLIGHT_QUERY | {"origin_city_id": "atlantis"}, "origin_city_id"),
        (FLIGHT_QUERY | {"destination_city_id": "beijing"}, "destination_city_id"),
        (FLIGHT_QUERY | {"departure_date": "2027-02-28"}, "departure_date"),
        (FLIGHT_QUERY | {"departure_date": "2028-03-01"}, "departure_date"),
        (HOTEL_QUERY | {"check_out_date": "2027-03-05"}, "check_out_date"),
        (HOTEL_QUERY | {"check_out_date": "2027-04-05"}, "check_out_date"),
    ],
)
async def test_invalid_query_is_a_field_error(admin, query, expected_field):
    assert list_invalid_fields(await admin.client.get("/offers", params=query)) == [expected_field]


async def test_date_that_has_passed_in_beijing_is_bookable_in_los_angeles(admin, clock):
    clock.set_now(datetime.fromisoformat("2027-03-06T03:00+08:00"))

    assert await search_offers(admin, **HOTEL_QUERY | {"city_id": "los-angeles"})


async def test_search_reports_that_a_trip_request_is_required(admin):
    await update_policy(admin, require_request=True)

    assert (await admin.get_json("/offers", **FLIGHT_QUERY))["blocker"] == "trip_required"


async def test_checkout_shows_the_price_after_spendable_points(admin):
    await earn_points(admin)

    checkout = await admin.get_json(f"/offers/{(await find_room(admin, 450_00))['id']}")

    assert (checkout["spendable_points"], checkout["price_after_points_fen"]) == (120, 448_80)


async def test_checkout_of_an_out_of_policy_offer_names_the_approver(traveller, approver):
    checkout = await traveller.get_json(f"/offers/{(await find_room(traveller, 650_00))['id']}")

    assert [assignee["id"] for assignee in checkout["assignees"]] == [approver.id]


async def test_offer_from_a_colleagues_search_is_not_found(admin, colleague):
    offer = await find_flight(colleague)

    assert get_error(await admin.client.get(f"/offers/{offer['id']}")) == (404, "offer_not_found")


@pytest.mark.parametrize("suffix", [".999999", ".-1", ""])
async def test_offer_id_with_an_invalid_index_is_not_found(admin, suffix):
    search_id = (await find_flight(admin))["id"].partition(".")[0]

    assert get_error(await admin.client.get(f"/offers/{search_id}{suffix}")) == (404, "offer_not_found")


async def test_cleanup_job_deletes_a_search_after_a_day(server, admin, clock):
    offer = await find_flight(admin)
    clock.advance(timedelta(hours=25))

    await server.run_jobs()

    assert get_error(await admin.client.get(f"/offers/{offer['id']}")) == (404, "offer_not_found")
