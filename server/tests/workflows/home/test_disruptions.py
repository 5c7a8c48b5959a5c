from datetime import datetime, timedelta

import pytest

from dev.api_client import book_offer, find_offer
from tests.factories import (
    RETURN_QUERY,
    RIDE_QUERY,
    TRAVEL_DATE,
    book_flight,
    find_room,
    quote_change,
    search_offers,
    update_policy,
)
from tests.responses import get_departure, post_change


async def list_disruptions(member):
    return (await member.get_json("/home"))["disruptions"]


async def fetch_replacements(member, order):
    return await member.get_json(f"/orders/{order['id']}/replacements")


async def cancel_as_supplier(server, order):
    await server.gateway.cancel_as_supplier(order["booking"]["id"])
    await server.run_jobs()


@pytest.fixture
async def cancelled_flight(server, traveller):
    """The 19:30 from Beijing to Shanghai."""
    order = await book_flight(traveller)
    await cancel_as_supplier(server, order)
    return order


async def test_cancelled_flight_is_a_disruption(traveller, cancelled_flight):
    [disruption] = await list_disruptions(traveller)

    assert (disruption["order"]["id"], disruption["delayed_order"]) == (cancelled_flight["id"], None)


@pytest.mark.usefixtures("cancelled_flight")
async def test_disruption_names_the_stay_and_the_pickup_at_the_destination(traveller):
    room = await book_offer(traveller, await find_room(traveller))
    await book_offer(
        traveller, await find_room(traveller, check_in_date="2027-03-09", check_out_date="2027-03-10")
    )
    query = RIDE_QUERY | {"pickup_date": TRAVEL_DATE, "pickup_time": "22:15"}
    ride = await book_offer(traveller, await find_offer(traveller, price_fen=68_00, **query))

    [disruption] = await list_disruptions(traveller)

    assert [order["id"] for order in disruption["affected_orders"]] == [room["id"], ride["id"]]


async def test_replacements_are_the_closest_other_flights_in_policy(admin, traveller, cancelled_flight):
    await update_policy(admin, flight_max_domestic_price_fen=900_00)

    offers = (await fetch_replacements(traveller, cancelled_flight))["offers"]

    distances = [abs(get_departure(view) - get_departure(cancelled_flight)) for view in offers]
    assert (len(offers), distances) == (3, sorted(distances))
    assert all(view["offer"]["price_fen"] <= 900_00 for view in offers)
    assert cancelled_flight["offer"]["id"] not in [view["offer"]["id"] for view in offers]


async def test_late_replacements_can_be_reached_and_include_the_next_day(traveller, cancelled_flight, clock):
    clock.set_now(datetime.fromisoformat("2027-03-05T21:20+08:00"))

    offers = (await fetch_replacements(traveller, cancelled_flight))["offers"]

    departures = sorted(map(get_departure, offers))
    assert departures[0] >= datetime.fromisoformat("2027-03-05T22:05+08:00")
    assert str(departures[-1].date()) == "2027-03-06"


async def test_replacement_without_time_to_connect_is_left_out(traveller, cancelled_flight):
    closest = (await fetch_replacements(traveller, cancelled_flight))["offers"][0]
    arrival = datetime.fromisoformat(closest["offer"]["details"]["arrival"]["local_time"])
    onward_offers = await search_offers(traveller, **RETURN_QUERY | {"departure_date": TRAVEL_DATE})
    onward = next(
        view for view in onward_offers if arrival <= get_departure(view) < arrival + timedelta(minutes=45)
    )
    await book_offer(traveller, onward, policy_reason="Onward meeting")

    offers = (await fetch_replacements(traveller, cancelled_flight))["offers"]

    assert closest["offer"]["id"] not in [view["offer"]["id"] for view in offers]


async def test_booking_a_replacement_ends_the_disruption(traveller, cancelled_flight):
    await book_offer(traveller, (await fetch_replacements(traveller, cancelled_flight))["offers"][0])

    assert await list_disruptions(traveller) == []


async def test_dismissed_disruption_leaves_home(traveller, cancelled_flight):
    await traveller.send_json("POST", f"/orders/{cancelled_flight['id']}/dismiss-disruption")

    assert await list_disruptions(traveller) == []


async def test_cancelled_room_is_replaced_by_other_hotels(server, traveller):
    room = await book_offer(traveller, await find_room(traveller))
    await cancel_as_supplier(server, room)

    offers = (await fetch_replacements(traveller, room))["offers"]

    hotel_ids = {view["offer"]["details"]["hotel"]["id"] for view in [room, *offers]}
    assert len(hotel_ids) == 4


@pytest.fixture
async def connecting_train(traveller):
    """A train from Shanghai on the morning after the 21:45 flight lands there."""
    await book_flight(traveller, 620_00)
    query = RETURN_QUERY | {"type": "train", "departure_date": "2027-03-06"}
    offers = await search_offers(traveller, **query)
    available = [
        view
        for view in offers
        if view["verdict"]["in_policy"] and view["offer"]["details"]["availability"] == "available"
    ]
    return await book_offer(traveller, min(available, key=get_departure))


async def delay_flights(server, minutes):
    server.gateway.modes.flight_delay_minutes = minutes
    await server.run_jobs()


@pytest.mark.usefixtures("connecting_train")
async def test_delay_that_keeps_the_connection_is_no_disruption(server, traveller):
    await delay_flights(server, 30)

    assert await list_disruptions(traveller) == []


async def test_delay_that_breaks_a_connection_disrupts_the_onward_leg(server, traveller, connecting_train):
    await delay_flights(server, 9 * 60)

    [disruption] = await list_disruptions(traveller)

    assert (disruption["order"]["id"], disruption["delayed_order"]["type"]) == (
        connecting_train["id"],
        "flight",
    )


@pytest.mark.parametrize(("delay_minutes", "is_named"), [(30, False), (9 * 60, True)])
async def test_delay_notification_names_only_a_missed_connection(
    server, traveller, connecting_train, delay_minutes, is_named
):
    await delay_flights(server, delay_minutes)

    notification = (await traveller.get_json("/notifications"))["items"][0]

    assert notification["title"]["en"] == "Your flight's departure time changed"
    assert (connecting_train["offer"]["details"]["train_number"] in notification["body"]["en"]) is is_named


async def test_replacements_of_a_missed_train_leave_on_the_same_day(server, traveller, connecting_train):
    await delay_flights(server, 9 * 60)

    offers = (await fetch_replacements(traveller, connecting_train))["offers"]

    assert {str(get_departure(view).date()) for view in offers} == {"2027-03-06"}


async def test_changing_to_a_replacement_restores_the_connection(server, traveller, connecting_train):
    await delay_flights(server, 9 * 60)
    replacements = await fetch_replacements(traveller, connecting_train)

    quote = await quote_change(traveller, connecting_train, replacements["offers"][0])
    await post_change(traveller, connecting_train, quote)

    assert (replacements["is_change"], await list_disruptions(traveller)) == (True, [])
