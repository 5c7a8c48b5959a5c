from uuid import uuid4

import pytest

from dev.api_client import create_idempotency_header, decide_approval, refund_order
from tests.factories import (
    book_flight,
    build_trip_form,
    create_approved_trip,
    create_cost_centre,
    create_trip,
    list_ids,
    list_notification_titles,
    reload_trip,
)
from tests.responses import get_error, list_invalid_fields, send_request


async def put_trip(member, trip, **fields):
    return await send_request(member, "PUT", f"/trips/{trip['id']}", build_trip_form(member, **fields))


async def post_cancellation(member, trip):
    return await send_request(member, "POST", f"/trips/{trip['id']}/cancel")


async def test_draft_asks_for_no_approval(admin, colleague):
    trip = await create_trip(colleague, is_draft=True)

    assert (trip["status"], trip["approval"], await list_ids(admin, "/approvals")) == ("draft", None, [])


async def test_submitted_draft_is_pending_with_its_edits(admin, colleague):
    draft = await create_trip(colleague, is_draft=True, traveller_ids=[colleague.id, admin.id])

    trip = (await put_trip(colleague, draft, purpose="Audit")).json()

    assert (trip["status"], trip["purpose"]) == ("pending", "Audit")
    assert [person["id"] for person in trip["travellers"]] == [colleague.id]


async def test_status_in_the_request_body_is_ignored(admin):
    assert (await create_trip(admin, status="approved"))["status"] == "pending"


async def test_pending_trip_cannot_be_edited(admin):
    assert get_error(await put_trip(admin, await create_trip(admin))) == (409, "trip_not_editable")


async def test_rejected_trip_can_be_resubmitted(admin, colleague):
    trip = await create_trip(colleague)
    await decide_approval(admin, trip, "reject", "Too expensive")

    resubmitted = (await put_trip(colleague, trip, budget_fen=2000_00)).json()

    assert resubmitted["status"] == "pending"
    assert await list_ids(admin, "/approvals") == [resubmitted["approval"]["id"]]


async def test_repeated_request_creates_one_trip(admin):
    headers = create_idempotency_header()

    responses = [
        await send_request(admin, "POST", "/trips", build_trip_form(admin), headers) for _ in range(2)
    ]

    assert [response.json()["id"] for response in responses] == await list_ids(admin, "/trips") * 2


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"purpose": " "}, "purpose"),
        ({"purpose": "x" * 201}, "purpose"),
        ({"destination_city_ids": []}, "destination_city_ids"),
        ({"destination_city_ids": ["shanghai"] * 20}, "destination_city_ids"),
        ({"destination_city_ids": ["beijing"]}, "destination_city_ids"),
        ({"destination_city_ids": ["shanghai", "shanghai"]}, "destination_city_ids"),
        ({"start_date": "2026-03-10"}, "start_date"),
        ({"onward_dates": ["2027-03-06"]}, "onward_dates"),
        ({"destination_city_ids": ["shanghai", "chengdu"], "onward_dates": ["2027-03-08"]}, "onward_dates"),
        ({"end_date": "2027-03-04"}, "end_date"),
        ({"end_date": "2028-03-05"}, "end_date"),
        ({"start_date": "2027-02-01", "end_date": "2027-02-28"}, "end_date"),
        ({"traveller_ids": [str(uuid4())]}, "traveller_ids"),
        ({"budget_fen": -1}, "budget_fen"),
    ],
)
async def test_invalid_trip_is_a_field_error(admin, fields, expected_field):
    response = await send_request(admin, "POST", "/trips", build_trip_form(admin, **fields))

    assert list_invalid_fields(response) == [expected_field]


async def test_inactive_cost_centre_is_a_field_error(admin):
    cost_centre = await create_cost_centre(admin, is_active=False)

    response = await send_request(
        admin, "POST", "/trips", build_trip_form(admin, cost_centre_id=cost_centre["id"])
    )

    assert list_invalid_fields(response) == ["cost_centre_id"]


async def test_approval_notifies_the_other_travellers(admin, approver, colleague):
    await create_approved_trip(approver, admin, traveller_ids=[approver.id, colleague.id])

    assert await list_notification_titles(colleague) == ["A trip that you're on was approved"]


async def test_trip_spend_is_the_net_cost_of_its_orders_whatever_the_budget(admin, colleague):
    trip = await create_approved_trip(colleague, admin, budget_fen=100_00)
    await book_flight(colleague, 800_00)
    await refund_order(colleague, await book_flight(colleague, 900_00))

    trip = await reload_trip(colleague, trip)

    assert (trip["spent_fen"], [order["net_cost_fen"] for order in trip["orders"]]) == (
        890_00,
        [800_00, 90_00],
    )


async def test_cancelling_a_pending_trip_withdraws_its_approval(admin, colleague):
    trip = (await post_cancellation(colleague, await create_trip(colleague))).json()

    assert (trip["status"], trip["approval"]["status"]) == ("cancelled", "withdrawn")
    assert await list_ids(admin, "/approvals") == []


async def test_cancelled_trip_keeps_its_orders(admin, colleague):
    trip = await create_approved_trip(colleague, admin)
    await book_flight(colleague)

    trip = (await post_cancellation(colleague, trip)).json()

    assert [order["status"] for order in trip["orders"]] == ["ticketed"]


async def test_cancelled_trip_covers_no_new_order(admin, colleague):
    trip = await create_approved_trip(colleague, admin)

    await post_cancellation(colleague, trip)

    assert (await book_flight(colleague))["trip_id"] is None


async def test_admins_cancellation_of_a_pending_trip_notifies_the_requester(admin, colleague):
    await post_cancellation(admin, await create_trip(colleague))

    assert await list_notification_titles(colleague) == ["A trip that you're on was cancelled"]


async def test_listed_traveller_can_neither_edit_nor_cancel(admin, colleague):
    trip = await create_trip(admin, traveller_ids=[colleague.id])

    assert get_error(await put_trip(colleague, trip)) == (403, "forbidden")
    assert get_error(await post_cancellation(colleague, trip)) == (403, "forbidden")


async def test_trip_list_filters_by_status(admin):
    draft = await create_trip(admin, is_draft=True)
    await create_trip(admin)

    assert await list_ids(admin, "/trips", status="draft") == [draft["id"]]
