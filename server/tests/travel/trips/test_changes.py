from datetime import datetime

import pytest

from dev.api_client import book_offer, decide_approval
from tests.concurrency import send_concurrently
from tests.factories import (
    book_flight,
    create_approved_trip,
    create_trip,
    find_flight,
    list_items,
    list_notification_titles,
    reload_trip,
)
from tests.responses import get_error, list_invalid_fields, send_request
from tests.travel.trips.factories import build_change_form, request_change


@pytest.fixture
async def trip(admin, colleague):
    return await create_approved_trip(colleague, admin)


def get_terms(trip):
    return trip["status"], trip["end_date"], trip["budget_fen"]


async def put_change(member, trip, **fields):
    return await send_request(
        member, "PUT", f"/trips/{trip['id']}/change", build_change_form(member, **fields)
    )


async def test_pending_change_leaves_the_approved_terms(colleague, trip):
    changed = await request_change(colleague, trip)

    assert (get_terms(changed), changed["approval"]["status"]) == (get_terms(trip), "pending")


async def test_pending_change_covers_the_approved_dates_only(colleague, trip):
    await request_change(colleague, trip)

    later_order = await book_offer(colleague, await find_flight(colleague, departure_date="2027-03-09"))

    assert ((await book_flight(colleague))["trip_id"], later_order["trip_id"]) == (trip["id"], None)


async def test_approval_is_for_the_added_budget(admin, colleague, trip):
    changed = await request_change(colleague, trip, reason="Second workshop")

    approval = await admin.get_json(f"/approvals/{changed['approval']['id']}")

    assert (approval["amount_fen"], approval["trip_change"]["reason"]) == (1000_00, "Second workshop")


async def test_approved_change_replaces_the_terms(admin, colleague, trip):
    await decide_approval(admin, await request_change(colleague, trip))

    assert get_terms(await reload_trip(colleague, trip)) == ("approved", "2027-03-09", 4000_00)


async def test_approved_change_notifies_the_other_travellers(admin, approver, colleague):
    trip = await create_approved_trip(colleague, admin, traveller_ids=[colleague.id, approver.id])

    await decide_approval(admin, await request_change(colleague, trip))

    assert (await list_notification_titles(approver))[0] == "A trip that you're on was changed"


async def test_rejected_change_leaves_the_trip_approved(admin, colleague, trip):
    await decide_approval(admin, await request_change(colleague, trip), "reject", "Too long")

    assert get_terms(await reload_trip(colleague, trip)) == get_terms(trip)


async def test_first_approval_keeps_the_dates_that_it_approved(admin, colleague, trip):
    await decide_approval(admin, await request_change(colleague, trip))

    approval = await admin.get_json(f"/approvals/{trip['approval']['id']}")

    assert (approval["is_outdated"], approval["decided_lines"][0]["end_date"]) == (True, "2027-03-07")


async def test_shorter_trip_needs_no_approval(colleague, trip):
    changed = await request_change(colleague, trip, end_date="2027-03-06", budget_fen=2000_00)

    assert (get_terms(changed), changed["change"]) == (("approved", "2027-03-06", 2000_00), None)


@pytest.mark.parametrize(
    "fields",
    [
        {"destination_city_ids": ["shanghai", "chengdu"]},
        {"start_date": "2027-03-04"},
        {"budget_fen": 3000_01},
    ],
    ids=["city", "day", "budget"],
)
async def test_any_addition_needs_approval(colleague, trip, fields):
    changed = await request_change(
        colleague, trip, **{"end_date": "2027-03-07", "budget_fen": 3000_00} | fields
    )

    assert changed["approval"]["status"] == "pending"


async def test_concurrent_repeats_open_one_approval(server, colleague, trip):
    first, second = await send_concurrently(
        server, request_change(colleague, trip), request_change(colleague, trip), table_name="approvals"
    )

    assert first["approval"]["id"] == second["approval"]["id"]


async def test_second_change_replaces_the_pending_one(admin, colleague, trip):
    await request_change(colleague, trip)

    await request_change(colleague, trip, budget_fen=5000_00)

    assert [item["amount_fen"] for item in await list_items(admin, "/approvals", status="pending")] == [
        2000_00
    ]


@pytest.mark.parametrize(("method", "action"), [("DELETE", "change"), ("POST", "cancel")])
async def test_withdrawal_or_cancellation_closes_the_change(admin, colleague, trip, method, action):
    await request_change(colleague, trip)

    await colleague.send_json(method, f"/trips/{trip['id']}/{action}")

    assert await list_items(admin, "/approvals", status="pending") == []


async def test_extension_is_approved_after_the_original_end_date(admin, colleague, trip, clock):
    changed = await request_change(colleague, trip)
    clock.set_now(datetime.fromisoformat("2027-03-08T09:00+08:00"))

    await decide_approval(admin, changed)

    assert (await reload_trip(colleague, trip))["end_date"] == "2027-03-09"


async def test_pending_trip_cannot_be_changed(colleague):
    assert get_error(await put_change(colleague, await create_trip(colleague))) == (
        409,
        "trip_not_changeable",
    )


async def test_change_to_past_dates_is_a_field_error(colleague, trip):
    response = await put_change(colleague, trip, start_date="2027-02-20", end_date="2027-02-22")

    assert list_invalid_fields(response) == ["end_date"]
