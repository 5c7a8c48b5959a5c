import pytest
from sqlalchemy import text

from dev.api_client import build_order_form, create_idempotency_header, decide_approval, update_employee
from tests.factories import (
    GUEST_FORM,
    book_train,
    change_flight,
    create_approved_trip,
    create_cost_centre,
    create_guest,
    earn_points,
    find_flight,
    find_train,
    get_points_balance,
    reload_order,
    request_guest_order,
    update_policy,
)
from tests.responses import get_error, list_invalid_fields, post_booking, send_request

REASON = "Final interview"


@pytest.fixture
async def guest(traveller):
    return await create_guest(traveller)


@pytest.fixture
async def guest_order(traveller, approver, guest):
    order = await request_guest_order(traveller, guest, await find_flight(traveller))
    await decide_approval(approver, order)
    return await reload_order(traveller, order)


async def test_order_in_policy_waits_for_the_hosts_approver(traveller, approver, guest):
    order = await request_guest_order(traveller, guest, await find_flight(traveller))

    assert (order["status"], order["verdict"]["in_policy"]) == ("pending_approval", True)
    assert [assignee["id"] for assignee in order["approval"]["assignees"]] == [approver.id]


async def test_order_needs_a_reason(traveller, guest):
    response = await post_booking(
        traveller, [build_order_form(await find_flight(traveller))], traveller_ids=[guest["id"]]
    )

    assert get_error(response) == (422, "reason_required")


async def test_supplier_gets_the_guests_document(traveller, approver, guest, gateway, monkeypatch):
    create_booking, passengers = gateway.create_booking, []

    def record_passenger(request):
        passengers.append(request.passenger)
        return create_booking(request)

    monkeypatch.setattr(gateway, "create_booking", record_passenger)

    await decide_approval(approver, await request_guest_order(traveller, guest, await find_flight(traveller)))

    assert [(passenger.name, passenger.document.number) for passenger in passengers] == [
        ("SUN LI", "E12345678")
    ]


async def test_order_earns_no_points_even_after_a_change(traveller, guest_order):
    order = await change_flight(traveller, guest_order, 620_00)

    assert (order["status"], await get_points_balance(traveller)) == ("changed", 0)


async def test_cheaper_alternative_promises_no_points(traveller, guest):
    form = {
        "items": [build_order_form(await find_flight(traveller, 2180_00))],
        "traveller_ids": [guest["id"]],
    }

    [order] = (await traveller.send_json("POST", "/bookings/preview", form))["orders"]

    assert order["alternative"]["verdict"]["points"] == 0


async def test_hosts_points_cannot_pay_for_a_guest(traveller, guest):
    await earn_points(traveller)
    items = [build_order_form(await find_flight(traveller))]

    response = await post_booking(
        traveller, items, traveller_ids=[guest["id"]], policy_reason=REASON, points_spent=1
    )

    assert get_error(response) == (422, "too_many_points")


async def test_order_takes_the_hosts_cost_centre_and_no_trip(admin, traveller, approver, guest):
    await update_policy(admin, require_request=True)
    await update_employee(admin, traveller, cost_centre_id=(await create_cost_centre(admin))["id"])
    await create_approved_trip(traveller, approver)

    order = await request_guest_order(traveller, guest, await find_flight(traveller))

    assert (order["cost_centre_name"], order["trip_id"]) == ("SAL-01", None)


async def test_guest_can_take_the_hosts_train(traveller, guest):
    await book_train(traveller)

    order = await request_guest_order(traveller, guest, await find_train(traveller))

    assert order["status"] == "pending_approval"


async def test_order_is_not_the_hosts_next_booking(traveller, guest_order):
    assert (await traveller.get_json("/home"))["next_order"] is None


async def test_details_are_masked_and_stored_encrypted(guest, engine):
    async with engine.connect() as connection:
        row = await connection.scalar(
            text("SELECT encode(encrypted_traveller_details, 'escape') FROM guests")
        )

    assert not any(secret in f"{guest} {row}" for secret in ("E12345678", "13900139000"))


async def test_invalid_details_are_refused_by_field(traveller):
    form = GUEST_FORM | {
        "mobile": "12",
        "document": {"type": "resident_id", "legal_name": "孙丽", "number": "1"},
    }

    assert list_invalid_fields(await send_request(traveller, "POST", "/guests", form)) == [
        "document.number",
        "mobile",
    ]


async def test_repeated_request_creates_one_guest(traveller):
    headers = create_idempotency_header()

    for _ in range(2):
        await send_request(traveller, "POST", "/guests", GUEST_FORM, headers)

    assert len((await traveller.get_json("/travellers"))["guests"]) == 1


async def test_removed_guest_keeps_their_order_and_cannot_be_booked(traveller, guest, guest_order):
    await traveller.send_json("DELETE", f"/guests/{guest['id']}")

    response = await post_booking(
        traveller, [build_order_form(await find_flight(traveller))], traveller_ids=[guest["id"]]
    )

    assert get_error(response) == (404, "not_found")
    assert (await reload_order(traveller, guest_order))["guest_name"] == "Sun Li"


async def test_only_the_host_books_for_a_guest(admin, guest):
    response = await post_booking(
        admin, [build_order_form(await find_flight(admin))], traveller_ids=[guest["id"]]
    )

    assert get_error(response) == (404, "not_found")


@pytest.mark.usefixtures("guest_order")
async def test_guests_airports_are_not_among_the_hosts_places(traveller):
    assert (await traveller.get_json("/me/places"))["booked"] == []
