"""Rides to an address, scheduled rides and airport pickups. The clock starts on 1 March 2027."""

from datetime import datetime, timedelta

import pytest

from dev.api_client import book_offer, refund_order
from dev.gateway.modes import GatewayModes
from farelane.suppliers.schemas import CarQuery
from tests.factories import RIDE_QUERY, list_notification_titles, sync_order
from tests.responses import list_invalid_fields

ADDRESS = "世纪大道100号 ~ 50%7E"
LATER = {"pickup_date": "2027-03-05", "pickup_time": "09:00"}
PICKUP_TIME = datetime.fromisoformat("2027-03-05T09:00+08:00")
FLIGHT = {"flight_number": "2Q1234", "flight_arrival_time": "2027-03-05T08:30:00+08:00"}
RELEASED_QUERY_FIELDS = {"pickup_place_id", "pickup_latitude", "pickup_longitude", "drop_off_place_id"}


async def list_quotes(member, **query):
    return (await member.get_json("/offers", **RIDE_QUERY | query))["offers"]


async def book_cheapest_ride(member, **query):
    return await book_offer(member, (await list_quotes(member, **query))[0])


async def sync_order_at(server, member, order, instant):
    return await sync_order(server, member, order, seconds=(instant - server.clock.get_now()).total_seconds())


def get_ride_status(order):
    return order["booking"]["ride_status"]


async def test_supplier_books_the_typed_address_as_an_approximate_point(admin):
    order = await book_cheapest_ride(admin, drop_off_address=ADDRESS)

    drop_off = order["offer"]["details"]["drop_off"]
    assert (order["status"], drop_off["address"], drop_off["is_approximate"]) == ("waitlisted", ADDRESS, True)


async def test_ride_ends_at_the_pin(admin):
    pin = {"drop_off_latitude": 31.2366, "drop_off_longitude": 121.503}

    result = await admin.get_json("/offers", type="car", place_id="SHA", **pin)

    drop_off = result["offers"][0]["offer"]["details"]["drop_off"]
    assert (drop_off["coordinates"], drop_off["is_approximate"]) == (
        {"latitude": 31.2366, "longitude": 121.503},
        False,
    )


async def test_two_addresses_in_one_district_are_quoted(admin):
    query = {"place_id": "shanghai-lujiazui", "address": "银城中路1号", "drop_off_address": ADDRESS}

    assert len(await list_quotes(admin, **query)) == 12


@pytest.mark.parametrize(
    ("query", "expected_field"),
    [
        ({"pickup_date": "2027-03-09", "pickup_time": "09:00"}, "pickup_date"),
        ({"pickup_date": "2027-03-01", "pickup_time": "00:00"}, "pickup_time"),
        ({"pickup_date": "2027-03-05"}, "pickup_time"),
        ({"flight_number": "2Q1234"}, "flight_arrival_time"),
        (FLIGHT | {"flight_arrival_time": "2027-03-09T08:30:00+08:00"}, "flight_arrival_time"),
        (FLIGHT | {"flight_arrival_time": "2027-02-27T08:30:00+08:00"}, "flight_arrival_time"),
        (FLIGHT | {"place_id": "shanghai-xujiahui"}, "place_id"),
    ],
)
async def test_invalid_pickup_time_is_a_field_error(admin, query, expected_field):
    response = await admin.client.get("/offers", params=RIDE_QUERY | query)

    assert list_invalid_fields(response) == [expected_field]


async def test_ride_can_be_scheduled_on_the_seventh_day(admin):
    order = await book_cheapest_ride(admin, pickup_date="2027-03-08", pickup_time="23:30")

    assert (order["status"], get_ride_status(order)["state"]) == ("confirmed", "scheduled")


async def test_scheduled_ride_gets_a_driver_before_the_pickup(server, admin):
    order = await book_cheapest_ride(admin, **LATER)

    order = await sync_order_at(server, admin, order, PICKUP_TIME - timedelta(minutes=10))

    assert get_ride_status(order)["state"] == "driver_en_route"
    assert (await list_notification_titles(admin))[0] == "Your driver is on the way"


async def test_scheduled_ride_is_cancelled_free_of_charge(admin):
    order = await refund_order(admin, await book_cheapest_ride(admin, **LATER))

    assert (order["status"], order["net_cost_fen"]) == ("refunded", 0)


async def test_airport_pickup_follows_the_delay_of_the_flight(server, admin):
    order = await book_cheapest_ride(admin, **FLIGHT)
    server.gateway.modes = GatewayModes(flight_delay_minutes=90)

    order = await sync_order_at(server, admin, order, PICKUP_TIME)

    assert get_ride_status(order)["estimated_pickup_time"] == "2027-03-05T10:30:00+08:00"
    assert (await list_notification_titles(admin))[0] == "Your pickup time changed"


async def test_airport_pickup_is_listed_until_it_is_cancelled(admin):
    order = await book_cheapest_ride(admin, **FLIGHT)
    [pickup] = (await admin.get_json("/me/places"))["airport_pickups"]

    await refund_order(admin, order)

    assert (pickup["order_id"], pickup["flight_number"]) == (order["id"], "2Q1234")
    assert (await admin.get_json("/me/places"))["airport_pickups"] == []


async def test_scheduled_ride_without_a_flight_ignores_delays(server, admin):
    order = await book_cheapest_ride(admin, **LATER)
    server.gateway.modes = GatewayModes(flight_delay_minutes=90)

    order = await sync_order(server, admin, order, hours=1)

    assert get_ride_status(order)["estimated_pickup_time"] == "2027-03-05T09:00:00+08:00"


@pytest.fixture
def released_gateway(server, monkeypatch):
    """Make the gateway ignore the optional fields of a ride's query."""
    search_offers = server.gateway.search_offers

    async def search_without_optional_fields(request):
        query = CarQuery(**request.query.model_dump(include=RELEASED_QUERY_FIELDS))
        return await search_offers(request.model_copy(update={"query": query}))

    monkeypatch.setattr(server.gateway, "search_offers", search_without_optional_fields)


@pytest.mark.usefixtures("released_gateway")
@pytest.mark.parametrize(
    ("query", "expected_count"), [({}, 12), ({"drop_off_address": ADDRESS}, 0), (LATER, 0), (FLIGHT, 0)]
)
async def test_quotes_of_a_gateway_that_ignores_an_option_are_dropped(admin, query, expected_count):
    assert len(await list_quotes(admin, **query)) == expected_count


async def test_features_are_those_that_the_suppliers_declare(admin):
    assert await admin.get_json("/rides/features") == ["addresses", "scheduling", "flight_tracking"]
