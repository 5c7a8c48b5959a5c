from datetime import datetime, timedelta

from dev.api_client import book_offer
from farelane.cities.distances import compute_distance_metres
from farelane.cities.schemas import Coordinates
from tests import factories
from tests.factories import (
    find_flight,
    find_room,
    find_train,
    reload_order,
    request_out_of_policy_room,
    search_offers,
)
from tests.responses import get_departure, get_error, post_decision, post_order, send_request
from tests.travel.budgets.factories import create_budget


async def get_alternative(member, view):
    return (await member.get_json(f"/offers/{view['id']}"))["alternative"]


async def reject_with_alternative(approver, order):
    return await post_decision(approver, order, "reject", comment="Too dear", suggests_alternative=True)


async def post_quote(member, order):
    return await send_request(member, "POST", f"/orders/{order['id']}/alternative-quote")


def get_coordinates(view):
    return Coordinates(**view["offer"]["details"]["hotel"]["coordinates"])


async def test_flight_gets_the_nearest_departure_within_policy(traveller):
    views = await search_offers(traveller, **factories.FLIGHT_QUERY)
    chosen = next(view for view in views if view["offer"]["price_fen"] == 2180_00)

    alternative = await get_alternative(traveller, chosen)

    assert abs(get_departure(alternative) - get_departure(chosen)) == min(
        abs(get_departure(view) - get_departure(chosen)) for view in views if view["verdict"]["in_policy"]
    )
    assert alternative["saving_fen"] == 2180_00 - alternative["offer"]["price_fen"]


async def test_refundable_room_gets_a_refundable_room_of_the_same_hotel(traveller):
    alternative = await get_alternative(traveller, await find_room(traveller, 820_00))

    assert (alternative["offer"]["price_fen"], alternative["saving_fen"]) == (450_00, 370_00)


async def test_hotel_without_a_room_within_policy_gets_the_nearest_hotel(admin, traveller):
    caps = (await admin.get_json("/policy"))["hotel_max_per_night_fen"]
    await factories.update_policy(admin, hotel_max_per_night_fen=dict.fromkeys(caps, 440_00))
    views = await search_offers(traveller, **factories.HOTEL_QUERY)
    chosen = next(view for view in views if view["offer"]["price_fen"] == 650_00)

    alternative = await get_alternative(traveller, chosen)

    assert compute_distance_metres(get_coordinates(chosen), get_coordinates(alternative)) == min(
        compute_distance_metres(get_coordinates(chosen), get_coordinates(view))
        for view in views
        if view["verdict"]["in_policy"]
    )


async def test_train_gets_an_allowed_class_of_the_same_train(traveller):
    alternative = await get_alternative(traveller, await find_train(traveller, 1998_00))

    assert alternative["offer"]["details"]["train_number"] == "G3"
    assert alternative["verdict"]["in_policy"]


async def test_waitlisted_and_overlapping_trains_are_skipped(traveller):
    await factories.book_train(traveller, 598_00)

    alternative = await get_alternative(traveller, await find_train(traveller, 2158_00))

    checkout = await traveller.get_json(f"/offers/{alternative['id']}")
    assert (checkout["offer"]["details"]["availability"], checkout["overlap_message"]) == ("available", None)


async def test_offer_within_policy_has_no_alternative(traveller):
    assert await get_alternative(traveller, await find_flight(traveller, 1480_00)) is None


async def test_budget_only_violation_has_no_alternative(admin, traveller):
    await create_budget(admin, 1000_00, traveller)

    checkout = await traveller.get_json(f"/offers/{(await find_flight(traveller, 1480_00))['id']}")

    assert [violation["kind"] for violation in checkout["verdict"]["violations"]] == ["budget"]
    assert checkout["alternative"] is None


async def test_alternative_fits_the_remaining_budget(admin, traveller):
    await create_budget(admin, 1000_00, traveller)

    alternative = await get_alternative(traveller, await find_flight(traveller, 2180_00))

    assert (await book_offer(traveller, alternative))["status"] == "ticketed"


async def test_requoted_offer_keeps_its_alternative(clock, traveller):
    room = await find_room(traveller, 650_00)
    clock.advance(timedelta(minutes=20))

    response = await post_order(traveller, room, policy_reason="Next to the client")

    assert response.json()["checkout"]["alternative"]["offer"]["price_fen"] == 450_00


async def test_approver_sees_the_alternative_that_the_traveller_saw(approver, traveller):
    room = await find_room(traveller, 650_00)
    expected_alternative = await get_alternative(traveller, room)
    order = await book_offer(traveller, room, policy_reason="Next to the client")

    approval = await approver.get_json(f"/approvals/{order['approval']['id']}")

    assert (approval["alternative"], approval["excess_fen"]) == (expected_alternative, 150_00)


async def test_attaching_a_missing_alternative_is_refused(approver, traveller):
    trip = await factories.create_trip(traveller)

    assert get_error(await reject_with_alternative(approver, trip)) == (409, "no_alternative")
    assert (await factories.reload_trip(traveller, trip))["approval"]["status"] == "pending"


async def test_alternative_that_was_not_attached_has_no_quote(traveller):
    order = await request_out_of_policy_room(traveller)

    assert get_error(await post_quote(traveller, order)) == (409, "no_alternative")


async def test_ordering_the_suggestion_removes_it(approver, traveller):
    order = await request_out_of_policy_room(traveller)
    await reject_with_alternative(approver, order)
    offer_id = (await post_quote(traveller, order)).json()["offer_id"]

    await book_offer(traveller, await traveller.get_json(f"/offers/{offer_id}"))

    assert (await reload_order(traveller, order))["suggested_alternative"] is None


async def test_departed_suggestion_has_no_quote(server, approver, traveller):
    order = await factories.book_flight(traveller, 2180_00, policy_reason="The meeting ends early")
    await reject_with_alternative(approver, order)
    details = (await reload_order(traveller, order))["suggested_alternative"]["offer"]["details"]

    server.clock.advance(
        datetime.fromisoformat(details["departure"]["local_time"]) - server.runtime.get_now()
    )

    assert get_error(await post_quote(traveller, order)) == (409, "no_alternative")
