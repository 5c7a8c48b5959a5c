from dev.api_client import create_idempotency_header
from tests.factories import AGREEMENT_FORM, build_employee_form, build_trip_form, find_flight
from tests.responses import post_order, send_request


async def test_reused_key_names_the_saved_trip(admin):
    headers = create_idempotency_header()
    trip = await send_request(admin, "POST", "/trips", build_trip_form(admin), headers)

    response = await send_request(admin, "POST", "/trips", build_trip_form(admin, purpose="Edited"), headers)

    assert response.json()["resource"] == {"id": trip.json()["id"]}


async def test_reused_key_names_the_invited_employee_instead_of_refusing_a_duplicate(admin):
    headers, form = create_idempotency_header(), build_employee_form(email="new@acme.example")
    employee = await send_request(admin, "POST", "/admin/employees", form, headers)

    response = await send_request(admin, "POST", "/admin/employees", form | {"name": "Edited"}, headers)

    assert response.json()["resource"] == {"id": employee.json()["id"]}


async def test_reused_key_names_the_order_although_its_points_have_changed(admin):
    headers, offer = create_idempotency_header(), await find_flight(admin)
    order = await post_order(admin, offer, headers)

    response = await post_order(admin, offer, headers, points_spent=20)

    assert response.json()["resource"] == {"id": order.json()["id"]}


async def test_repeated_agreement_is_stored_once(admin):
    headers = create_idempotency_header()

    for _ in range(2):
        await send_request(admin, "POST", "/admin/agreements", AGREEMENT_FORM, headers)

    assert len(await admin.get_json("/admin/agreements")) == 1


async def test_agreement_needs_no_idempotency_key(admin):
    response = await admin.client.post("/admin/agreements", json=AGREEMENT_FORM)

    assert response.status_code == 201
