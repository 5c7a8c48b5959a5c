"""Conflicting requests on separate connections."""

from dev.api_client import create_idempotency_header, sign_in, update_employee
from tests.concurrency import list_outcomes, send_concurrently
from tests.factories import (
    book_flight,
    earn_points,
    find_flight,
    get_points_balance,
    list_ids,
    quote_refund,
    reload_order,
    request_out_of_policy_room,
)
from tests.responses import (
    list_ledger_entries,
    post_decision,
    post_order,
    post_refund,
    send_request,
)


async def test_two_requests_with_one_idempotency_key_make_one_booking(server, admin):
    offer, headers = await find_flight(admin), create_idempotency_header()

    responses = await send_concurrently(
        server,
        post_order(admin, offer, headers),
        post_order(admin, offer, headers),
        table_name="idempotency_records",
    )

    [order_id] = await list_ids(admin, "/orders")
    assert [response.json()["id"] for response in responses] == [order_id] * 2
    assert len(await server.gateway.list_bookings()) == 1


async def test_two_refunds_of_one_order_refund_it_once(server, admin):
    order = await book_flight(admin, 900_00)
    quotes = [await quote_refund(admin, order) for _ in range(2)]

    responses = await send_concurrently(
        server, *(post_refund(admin, order, quote) for quote in quotes), table_name="amendments"
    )

    assert list_outcomes(responses) == [(200, None), (409, "order_not_amendable")]
    assert (await reload_order(admin, order))["net_cost_fen"] == 90_00


async def test_approval_and_withdrawal_of_one_order_cannot_both_succeed(server, admin, colleague):
    order = await request_out_of_policy_room(colleague)

    decision, withdrawal = await send_concurrently(
        server,
        post_decision(admin, order),
        send_request(colleague, "POST", f"/orders/{order['id']}/withdraw"),
        table_name="approvals",
    )

    status = (await reload_order(colleague, order))["status"]
    outcome = (
        decision.status_code,
        withdrawal.status_code,
        status,
        len(await server.gateway.list_bookings()),
    )
    assert outcome in [(200, 409, "confirmed", 1), (409, 200, "cancelled", 0)]


async def test_two_approvals_of_one_order_make_one_booking(server, admin, approver, traveller):
    order = await request_out_of_policy_room(traveller)

    responses = await send_concurrently(
        server, post_decision(admin, order), post_decision(approver, order), table_name="approvals"
    )

    assert list_outcomes(responses) == [(200, None), (409, "approval_closed")]
    assert len(await server.gateway.list_bookings()) == 1


async def test_two_orders_cannot_spend_the_same_points(server, admin):
    await earn_points(admin)
    offers = [await find_flight(admin, 1480_00, departure_date=day) for day in ("2027-03-05", "2027-03-06")]

    responses = await send_concurrently(
        server, *(post_order(admin, offer, points_spent=120) for offer in offers), table_name="orders"
    )

    assert list_outcomes(responses) == [(201, None), (422, "too_many_points")]
    assert await get_points_balance(admin) == 52


async def test_two_retries_of_a_processing_order_charge_it_once(server, admin, gateway):
    offer, headers = await find_flight(admin, 800_00), create_idempotency_header()
    gateway.modes.write, gateway.timeout_seconds = "timeout_after_booking", 0
    order = (await post_order(admin, offer, headers)).json()

    await send_concurrently(
        server, *(post_order(admin, offer, headers) for _ in range(2)), table_name="orders"
    )

    assert list_ledger_entries(await reload_order(admin, order)) == [("charge", 800_00)]


async def test_two_admins_who_demote_each_other_leave_one_admin(server, admin, colleague):
    await update_employee(admin, colleague, role="admin")
    form = {"name": "Wei", "role": "traveller", "approver_id": None, "department": "", "cost_centre_id": None}

    responses = await send_concurrently(
        server,
        send_request(admin, "PUT", f"/admin/employees/{colleague.id}", form),
        send_request(colleague, "PUT", f"/admin/employees/{admin.id}", form),
        table_name="users",
    )

    assert list_outcomes(responses) == [(200, None), (409, "last_admin")]
    assert len(await list_ids(admin, "/colleagues", role="admin")) == 1


async def test_two_checks_of_one_code_give_one_token(server, admin):
    await admin.send_json("POST", "/auth/code", {"email": admin.email})
    form = {"email": admin.email, "code": server.mailbox.find_sign_in_code(admin.email)}

    responses = await send_concurrently(
        server, *(admin.client.post("/auth/verify", json=form) for _ in range(2)), table_name="sign_in_codes"
    )

    assert list_outcomes(responses) == [(200, None), (422, "invalid_code")]


async def test_two_requests_to_create_a_company_create_one(server):
    client = await sign_in(server, "wei@acme.example")
    form = {"company_name": "Acme", "name": "Wei"}

    responses = await send_concurrently(
        server, *(client.post("/companies", json=form) for _ in range(2)), table_name="companies"
    )

    assert list_outcomes(responses) == [(204, None), (409, "already_member")]
