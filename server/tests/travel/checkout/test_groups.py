"""Several travellers in one booking, shared rooms, and what the travellers of a trip see of each other."""

from datetime import datetime, timedelta

import pytest

from dev.api_client import book_offer, build_order_form, decide_approval, refund_order, update_employee
from tests.factories import (
    HOTEL_QUERY,
    book_flight,
    book_items,
    create_approved_trip,
    create_cost_centre,
    create_member,
    deactivate_employee,
    find_flight,
    find_room,
    get_points_balance,
    list_items,
    list_notification_titles,
    quote_refund,
    reload_order,
    search_offers,
    update_policy,
)
from tests.responses import get_error, post_booking, send_request
from tests.travel.checkout.factories import list_booking_statuses

REASON = "The client's schedule"


@pytest.fixture
async def teammate(server, admin, approver):
    return await create_member(server, admin, "teammate", approver_id=approver.id)


@pytest.fixture
async def other_approver(server, admin, colleague):
    other_approver = await create_member(server, admin, "other", role="approver")
    await update_employee(admin, colleague, approver_id=other_approver.id)
    return other_approver


@pytest.fixture
async def shared_trip(traveller, colleague, approver):
    return await create_approved_trip(traveller, approver, traveller_ids=[traveller.id, colleague.id])


async def book_shared_room(booker, guests, **fields):
    """The room costs ¥650, which is above one guest's default cap of ¥500."""
    item = build_order_form(await find_room(booker, 650_00), shares_room=True)
    return await book_items(booker, [item], traveller_ids=[guest.id for guest in guests], **fields)


@pytest.fixture
async def pending_room(admin, traveller, colleague, other_approver):
    """A shared room above the sum of its guests' caps, whose guests have different approvers."""
    caps = (await admin.get_json("/policy"))["hotel_max_per_night_fen"]
    await update_policy(admin, hotel_max_per_night_fen=caps | {"tier_1": 300_00})
    return await book_shared_room(admin, [traveller, colleague], policy_reason=REASON)


async def test_each_passenger_has_their_own_cost_centre_and_points(admin, traveller, colleague):
    await update_employee(admin, colleague, cost_centre_id=(await create_cost_centre(admin))["id"])
    items = [build_order_form(await find_flight(admin))]

    booking = await book_items(admin, items, traveller_ids=[traveller.id, colleague.id])

    assert [order["cost_centre_name"] for order in booking["orders"]] == [None, "SAL-01"]
    assert [await get_points_balance(member) for member in (admin, traveller, colleague)] == [0, 120, 120]


async def test_each_approver_gets_one_approval(
    admin, traveller, teammate, colleague, approver, other_approver
):
    items = [build_order_form(await find_flight(admin, 2180_00))]

    await book_items(
        admin, items, traveller_ids=[traveller.id, colleague.id, teammate.id], policy_reason=REASON
    )

    inboxes = [await list_items(decider, "/approvals") for decider in (approver, other_approver)]
    assert [[approval["amount_fen"] for approval in inbox] for inbox in inboxes] == [[4360_00], [2180_00]]


async def test_rejection_tells_every_traveller_of_the_request(admin, traveller, teammate, approver):
    items = [build_order_form(await find_flight(admin, 2180_00))]
    booking = await book_items(admin, items, traveller_ids=[traveller.id, teammate.id], policy_reason=REASON)

    await decide_approval(approver, {"approval": booking["approvals"][0]}, "reject", "Too dear")

    assert (await list_notification_titles(teammate))[0] == "Your order was not approved"


async def test_budget_is_checked_against_all_passengers_of_its_cost_centre(admin, traveller, colleague):
    cost_centre = await create_cost_centre(admin, monthly_budget_fen=1000_00)
    for member in (traveller, colleague):
        await update_employee(admin, member, cost_centre_id=cost_centre["id"])
    items = [build_order_form(await find_flight(admin, 800_00))]

    response = await post_booking(admin, items, traveller_ids=[traveller.id, colleague.id])

    assert get_error(response) == (422, "reason_required")


async def test_shared_room_is_one_supplier_booking_within_the_sum_of_the_caps(
    admin, traveller, colleague, gateway
):
    booking = await book_shared_room(admin, [traveller, colleague])

    assert [(order["status"], order["net_cost_fen"]) for order in booking["orders"]] == [
        ("confirmed", 325_00)
    ] * 2
    assert len(await gateway.list_bookings()) == 1


async def test_shared_room_splits_an_odd_price_to_the_fen(admin, traveller, colleague, gateway):
    gateway.modes.price_change_fen = 1
    item = build_order_form(await find_room(admin, 650_00), shares_room=True)
    traveller_ids = [traveller.id, colleague.id]
    [fresh_item] = (await post_booking(admin, [item], traveller_ids=traveller_ids)).json()["checkout"][
        "items"
    ]

    booking = await book_items(admin, [fresh_item | {"price_fen": 650_01}], traveller_ids=traveller_ids)

    assert [order["net_cost_fen"] for order in booking["orders"]] == [325_01, 325_00]


async def test_third_traveller_has_a_room_of_their_own(admin, traveller, colleague, teammate):
    booking = await book_shared_room(admin, [traveller, colleague, teammate], policy_reason=REASON)

    assert [(order["status"], order["price_fen"]) for order in booking["orders"]] == [
        ("confirmed", 325_00),
        ("confirmed", 325_00),
        ("pending_approval", 650_00),
    ]


async def test_search_for_a_shared_room_applies_the_sum_of_the_caps(admin, traveller):
    result = await admin.get_json(
        "/offers", traveller_ids=[admin.id, traveller.id], shares_room=True, **HOTEL_QUERY
    )

    room = next(view for view in result["offers"] if view["offer"]["price_fen"] == 650_00)
    assert (result["limit"]["max_unit_price_fen"], room["verdict"]["in_policy"]) == (1000_00, True)


async def test_refund_by_either_guest_ends_the_room_and_splits_the_fee(admin, traveller, colleague, clock):
    offers = await search_offers(admin, **HOTEL_QUERY)
    room, tier = next(
        (view, tier) for view in offers for tier in view["offer"]["refund_fee_tiers"] if tier["fee_fen"]
    )
    items = [build_order_form(room, shares_room=True)]
    first, second = (await book_items(admin, items, traveller_ids=[traveller.id, colleague.id]))["orders"]
    clock.set_now(datetime.fromisoformat(tier["until"]) - timedelta(minutes=30))
    quote = await quote_refund(colleague, second)

    await refund_order(colleague, second)

    orders = [await reload_order(admin, order) for order in (first, second)]
    assert (quote["price_fen"], quote["roommate_name"]) == (room["offer"]["price_fen"], "Traveller")
    assert [(order["status"], order["net_cost_fen"]) for order in orders] == [
        ("refunded", tier["fee_fen"] // 2)
    ] * 2


async def test_shared_room_cannot_be_changed(admin, traveller, colleague):
    order = (await book_shared_room(admin, [traveller, colleague]))["orders"][0]
    form = {"offer_id": (await find_room(traveller))["id"]}

    response = await send_request(traveller, "POST", f"/orders/{order['id']}/change-quote", form)

    assert get_error(response) == (409, "shared_room_change")


async def test_shared_room_is_booked_by_the_last_of_its_approvals(
    admin, pending_room, approver, other_approver
):
    statuses = []
    for decider, approval in zip((approver, other_approver), pending_room["approvals"], strict=True):
        await decide_approval(decider, {"approval": approval})
        statuses.append(await list_booking_statuses(admin, pending_room))

    assert statuses == [["pending_approval"] * 2, ["confirmed"] * 2]


async def test_rejection_for_one_guest_ends_the_other_guests_request(
    admin, pending_room, approver, other_approver
):
    await decide_approval(approver, {"approval": pending_room["approvals"][0]}, "reject", "Too dear")

    assert await list_booking_statuses(admin, pending_room) == ["cancelled"] * 2
    assert await list_items(other_approver, "/approvals") == []


async def test_traveller_books_for_a_companion_without_seeing_their_document(
    traveller, colleague, shared_trip
):
    form = {
        "items": [build_order_form(await find_flight(traveller))],
        "traveller_ids": [traveller.id, colleague.id],
    }

    checkout = await traveller.send_json("POST", "/bookings/preview", form)
    booking = await traveller.send_json("POST", "/bookings", form)

    assert [order["passenger"] is None for order in checkout["orders"]] == [False, True]
    assert [order["trip_id"] for order in booking["orders"]] == [shared_trip["id"]] * 2
    assert booking["managed_order_ids"] == [booking["orders"][0]["id"]]


async def test_companion_cannot_be_booked_outside_the_shared_trip(traveller, colleague, shared_trip):
    items = [build_order_form(await find_flight(traveller, departure_date="2027-03-20"))]

    response = await post_booking(traveller, items, traveller_ids=[colleague.id])

    assert get_error(response) == (409, "booking_blocked")


async def test_colleague_without_a_shared_trip_cannot_be_booked(traveller, colleague):
    items = [build_order_form(await find_flight(traveller))]

    response = await post_booking(traveller, items, traveller_ids=[traveller.id, colleague.id])

    assert get_error(response) == (403, "forbidden")


async def test_companion_sees_only_the_details_of_a_flight(traveller, colleague, shared_trip):
    order = await book_flight(traveller)

    companion_orders = await colleague.get_json(f"/trips/{shared_trip['id']}/companion-orders")

    assert companion_orders == [
        {
            "id": order["id"],
            "traveller": order["traveller"],
            "details": order["offer"]["details"],
            "can_book_same": True,
        }
    ]


async def test_companion_books_the_same_flight_once(traveller, colleague, shared_trip):
    order = await book_flight(traveller)

    quote = await colleague.send_json("POST", f"/orders/{order['id']}/same-quote")
    same_order = await book_offer(colleague, await colleague.get_json(f"/offers/{quote['offer_id']}"))

    [companion_order] = await colleague.get_json(f"/trips/{shared_trip['id']}/companion-orders")
    assert (same_order["offer"]["id"], companion_order["can_book_same"]) == (order["offer"]["id"], False)


@pytest.fixture
async def pending_flights(admin, traveller, teammate):
    """One approval for the flights of two employees who have the same approver."""
    items = [build_order_form(await find_flight(admin, 2180_00))]
    return await book_items(admin, items, traveller_ids=[traveller.id, teammate.id], policy_reason=REASON)


async def test_shared_approval_falls_to_the_admins_when_its_employees_approvers_differ(
    server, admin, teammate, other_approver, pending_flights
):
    second_admin = await create_member(server, admin, "second", role="admin")

    await update_employee(admin, teammate, approver_id=other_approver.id)

    [approval] = await list_items(second_admin, "/approvals")
    assert [assignee["id"] for assignee in approval["assignees"]] == [second_admin.id]


async def test_shared_approval_follows_its_employees_to_their_new_approver(
    admin, traveller, teammate, other_approver, pending_flights
):
    for member in (traveller, teammate):
        await update_employee(admin, member, approver_id=other_approver.id)

    assert len(await list_items(other_approver, "/approvals")) == 1


@pytest.mark.parametrize("leaver_index", [0, 1])
async def test_leaver_ends_only_their_own_order_of_a_shared_approval(
    admin, traveller, teammate, approver, pending_flights, leaver_index
):
    leaver = [traveller, teammate][leaver_index]
    await deactivate_employee(admin, leaver)

    [approval] = await list_items(approver, "/approvals")
    await decide_approval(approver, {"approval": approval})

    statuses = await list_booking_statuses(admin, pending_flights)
    assert (statuses[leaver_index], statuses[1 - leaver_index]) == ("cancelled", "ticketed")
    assert approval["amount_fen"] == 2180_00


async def test_leaver_ends_the_waiting_room_of_both_guests(admin, traveller, other_approver, pending_room):
    await deactivate_employee(admin, traveller)

    assert await list_booking_statuses(admin, pending_room) == ["cancelled"] * 2
    assert await list_items(other_approver, "/approvals") == []


@pytest.mark.parametrize(("decision", "outcome"), [("approve", "is confirmed"), ("reject", "fell through")])
async def test_booker_is_told_the_outcome_of_each_order(admin, approver, pending_flights, decision, outcome):
    await decide_approval(approver, {"approval": pending_flights["approvals"][0]}, decision, "Checked")

    titles = set(await list_notification_titles(admin))
    assert titles == {f"Your booking for {name} {outcome}" for name in ("Traveller", "Teammate")}
